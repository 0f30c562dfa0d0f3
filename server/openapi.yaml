openapi: 3.0.3
info:
  title: Rowpress API
  version: 1.0.0
paths:
  /account:
    get:
      operationId: accountRetrieve
      tags:
      - account
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    put:
      operationId: accountUpdate
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UserRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    patch:
      operationId: accountPartialUpdate
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUserRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    delete:
      operationId: accountDestroy
      tags:
      - account
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /auth/code:
    post:
      operationId: authCodeCreate
      description: Send a sign-in code by e-mail. The response does not reveal whether
        an account exists.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInCodeRequest'
        required: true
      responses:
        '202':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /auth/session:
    post:
      operationId: authSessionCreate
      description: Exchange a sign-in code for a session token. The first sign-in
        creates the account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /auth/signout:
    post:
      operationId: authSignoutCreate
      description: Revoke the session token of this request.
      tags:
      - auth
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /databases:
    get:
      operationId: databasesList
      tags:
      - databases
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Database'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    post:
      operationId: databasesCreate
      tags:
      - databases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DatabaseRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Database'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /databases/{id}:
    get:
      operationId: databasesRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - databases
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Database'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    put:
      operationId: databasesUpdate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - databases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DatabaseRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Database'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    patch:
      operationId: databasesPartialUpdate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - databases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedDatabaseRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Database'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    delete:
      operationId: databasesDestroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - databases
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /databases/{id}/leave:
    post:
      operationId: databasesLeaveCreate
      description: End the caller's own membership.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - databases
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /devices:
    get:
      operationId: devicesList
      tags:
      - devices
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Device'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /devices/{id}:
    delete:
      operationId: devicesDestroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - devices
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /functions:
    get:
      operationId: functionsList
      parameters:
      - in: query
        name: databaseId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - functions
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/CustomFunction'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    post:
      operationId: functionsCreate
      tags:
      - functions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CustomFunctionRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomFunction'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /functions/{id}:
    get:
      operationId: functionsRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - functions
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomFunction'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    put:
      operationId: functionsUpdate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - functions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CustomFunctionRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomFunction'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    patch:
      operationId: functionsPartialUpdate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - functions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCustomFunctionRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomFunction'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    delete:
      operationId: functionsDestroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - functions
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /health:
    get:
      operationId: healthRetrieve
      description: Return 503 without PostgreSQL, and the status `degraded` without
        Redis.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /invitations:
    get:
      operationId: invitationsList
      tags:
      - invitations
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Invitation'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /invitations/{id}/accept:
    post:
      operationId: invitationsAcceptCreate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invitations
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Database'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /invitations/{id}/decline:
    post:
      operationId: invitationsDeclineCreate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invitations
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /members:
    get:
      operationId: membersList
      parameters:
      - in: query
        name: databaseId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Membership'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    post:
      operationId: membersCreate
      description: Invite an e-mail address, with or without an account.
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewMemberRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Membership'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /members/{id}:
    put:
      operationId: membersUpdate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MemberRoleRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Membership'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    patch:
      operationId: membersPartialUpdate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMemberRoleRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Membership'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    delete:
      operationId: membersDestroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /members/{id}/resend:
    post:
      operationId: membersResendCreate
      description: Send the e-mail of a pending invitation again.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - sessionToken: []
      responses:
        '202':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /queries:
    get:
      operationId: queriesList
      parameters:
      - in: query
        name: databaseId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - queries
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/SavedQuery'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    post:
      operationId: queriesCreate
      tags:
      - queries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SavedQueryRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedQuery'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /queries/{id}:
    get:
      operationId: queriesRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - queries
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedQuery'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    put:
      operationId: queriesUpdate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - queries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SavedQueryRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedQuery'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    patch:
      operationId: queriesPartialUpdate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - queries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSavedQueryRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedQuery'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    delete:
      operationId: queriesDestroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - queries
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
components:
  schemas:
    CustomFunction:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        databaseId:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 64
        params:
          type: array
          items:
            type: string
            maxLength: 64
          maxItems: 100
        body:
          type: string
        updatedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - body
      - databaseId
      - id
      - name
      - params
      - updatedAt
    CustomFunctionRequest:
      type: object
      properties:
        databaseId:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 64
        params:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 64
          maxItems: 100
        body:
          type: string
          minLength: 1
      required:
      - body
      - databaseId
      - name
    Database:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        ownerId:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 40
          minLength: 3
        description:
          type: string
          maxLength: 500
        plan:
          enum:
          - free
          type: string
          readOnly: true
        role:
          enum:
          - owner
          - editor
          - viewer
          type: string
          readOnly: true
        timeZone:
          type: string
          maxLength: 64
        locale:
          type: string
          maxLength: 64
        revision:
          type: integer
          readOnly: true
        tableCount:
          type: integer
          readOnly: true
        rowCount:
          type: integer
          readOnly: true
        storageBytes:
          type: integer
          readOnly: true
        limits:
          allOf:
          - $ref: '#/components/schemas/PlanLimits'
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - description
      - id
      - limits
      - locale
      - name
      - ownerId
      - plan
      - revision
      - role
      - rowCount
      - storageBytes
      - tableCount
      - timeZone
      - updatedAt
    DatabaseRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 3
          maxLength: 40
        description:
          type: string
          maxLength: 500
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
        locale:
          type: string
          minLength: 1
          maxLength: 64
      required:
      - name
    Device:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 100
        createdAt:
          type: string
          format: date-time
          readOnly: true
        lastUsedAt:
          type: string
          format: date-time
        isCurrent:
          type: boolean
          readOnly: true
      required:
      - createdAt
      - id
      - isCurrent
      - lastUsedAt
      - name
    Health:
      type: object
      properties:
        status:
          enum:
          - ok
          - degraded
          type: string
      required:
      - status
    Invitation:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        databaseId:
          type: string
          format: uuid
        databaseName:
          type: string
        role:
          enum:
          - owner
          - editor
          - viewer
          type: string
        ownerName:
          type: string
        ownerEmail:
          type: string
          format: email
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - databaseId
      - databaseName
      - id
      - ownerEmail
      - ownerName
      - role
    MemberRoleRequest:
      type: object
      properties:
        role:
          enum:
          - editor
          - viewer
          type: string
      required:
      - role
    Membership:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        databaseId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
          nullable: true
        displayName:
          type: string
          nullable: true
        invitedEmail:
          type: string
          format: email
          maxLength: 254
        role:
          enum:
          - owner
          - editor
          - viewer
          type: string
        status:
          enum:
          - pending
          - active
          - revoked
          type: string
      required:
      - databaseId
      - displayName
      - id
      - invitedEmail
      - role
      - status
      - userId
    NewMemberRequest:
      type: object
      properties:
        role:
          enum:
          - editor
          - viewer
          type: string
        databaseId:
          type: string
          format: uuid
        invitedEmail:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - databaseId
      - invitedEmail
      - role
    PatchedCustomFunctionRequest:
      type: object
      properties:
        databaseId:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 64
        params:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 64
          maxItems: 100
        body:
          type: string
          minLength: 1
    PatchedDatabaseRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 3
          maxLength: 40
        description:
          type: string
          maxLength: 500
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
        locale:
          type: string
          minLength: 1
          maxLength: 64
    PatchedMemberRoleRequest:
      type: object
      properties:
        role:
          enum:
          - editor
          - viewer
          type: string
    PatchedSavedQueryRequest:
      type: object
      properties:
        databaseId:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 64
        sql:
          type: string
          minLength: 1
        isScript:
          type: boolean
    PatchedUserRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 60
    PlanLimits:
      type: object
      properties:
        tableCount:
          type: integer
        rowCount:
          type: integer
        storageBytes:
          type: integer
        fileBytes:
          type: integer
      required:
      - fileBytes
      - rowCount
      - storageBytes
      - tableCount
    SavedQuery:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        databaseId:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 64
        sql:
          type: string
        isScript:
          type: boolean
        updatedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - databaseId
      - id
      - isScript
      - name
      - sql
      - updatedAt
    SavedQueryRequest:
      type: object
      properties:
        databaseId:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 64
        sql:
          type: string
          minLength: 1
        isScript:
          type: boolean
      required:
      - databaseId
      - name
      - sql
    Session:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    SignInCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    SignInRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
        deviceName:
          type: string
          default: ''
      required:
      - code
      - email
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
        displayName:
          type: string
          maxLength: 60
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - displayName
      - email
      - id
    UserRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 60
      required:
      - displayName
    Error:
      type: object
      properties:
        code:
          type: string
          description: A stable snake_case identifier.
        message:
          type: string
          description: A sentence that can be shown to the user.
        details:
          type: object
          properties:
            fields:
              type: object
              description: Messages by field name. Nested names are joined with dots.
              additionalProperties:
                type: array
                items:
                  type: string
          additionalProperties: true
      required:
      - code
      - message
      - details
    AccessChangedEvent:
      type: object
      description: The user's databases, roles or invitations have changed.
      properties:
        revisions:
          type: object
          additionalProperties:
            type: integer
          description: The current revision of every database that the user can open,
            by database id.
        type:
          enum:
          - access.changed
          type: string
          x-spec-enum-id: 4caec221219d1d60
      required:
      - revisions
      - type
    AuthenticateMessage:
      type: object
      description: The first message on a connection.
      properties:
        type:
          enum:
          - authenticate
          type: string
          x-spec-enum-id: 2df79ccf365de462
        token:
          type: string
      required:
      - token
      - type
    ClientMessage:
      oneOf:
      - $ref: '#/components/schemas/AuthenticateMessage'
      - $ref: '#/components/schemas/PingMessage'
    ObjectChangedEvent:
      type: object
      properties:
        type:
          enum:
          - object.changed
          type: string
          x-spec-enum-id: ef3f114dba113507
        databaseId:
          type: string
          format: uuid
        revision:
          type: integer
        objectType:
          enum:
          - database
          - member
          - table
          - type
          - query
          - function
          - component
          - site
          - file
          - key
          type: string
          x-spec-enum-id: 99995b2a9c33f329
        objectId:
          type: string
          format: uuid
          nullable: true
          description: Null if several objects changed.
        action:
          enum:
          - created
          - updated
          - deleted
          type: string
          x-spec-enum-id: de12c5a163ca6ae1
      required:
      - action
      - databaseId
      - objectId
      - objectType
      - revision
      - type
    PingMessage:
      type: object
      properties:
        type:
          enum:
          - ping
          type: string
          x-spec-enum-id: d564bd0b309a557a
      required:
      - type
    PongEvent:
      type: object
      properties:
        revisions:
          type: object
          additionalProperties:
            type: integer
          description: The current revision of every database that the user can open,
            by database id.
        type:
          enum:
          - pong
          type: string
          x-spec-enum-id: ecb397a11046cf26
      required:
      - revisions
      - type
    ReadyEvent:
      type: object
      properties:
        revisions:
          type: object
          additionalProperties:
            type: integer
          description: The current revision of every database that the user can open,
            by database id.
        type:
          enum:
          - ready
          type: string
          x-spec-enum-id: d28c4d24a671a61e
      required:
      - revisions
      - type
    RowChangedEvent:
      type: object
      properties:
        type:
          enum:
          - row.changed
          type: string
          x-spec-enum-id: d88e85d1030a5dff
        databaseId:
          type: string
          format: uuid
        revision:
          type: integer
        tableId:
          type: string
          format: uuid
        dataRevision:
          type: integer
        rowId:
          type: string
          format: uuid
          nullable: true
          description: Null if the write changed more than 10 rows.
        updatedAt:
          type: string
          format: date-time
        batchId:
          type: string
          format: uuid
          nullable: true
          description: The id that the writer sent.
      required:
      - batchId
      - dataRevision
      - databaseId
      - revision
      - rowId
      - tableId
      - type
      - updatedAt
    ServerEvent:
      oneOf:
      - $ref: '#/components/schemas/ReadyEvent'
      - $ref: '#/components/schemas/PongEvent'
      - $ref: '#/components/schemas/AccessChangedEvent'
      - $ref: '#/components/schemas/RowChangedEvent'
      - $ref: '#/components/schemas/ObjectChangedEvent'
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
  responses:
    Error:
      description: The request was refused.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
