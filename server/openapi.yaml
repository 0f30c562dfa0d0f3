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
  /components:
    get:
      operationId: componentsList
      parameters:
      - in: query
        name: databaseId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - components
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Component'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    post:
      operationId: componentsCreate
      tags:
      - components
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ComponentRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Component'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /components/{id}:
    get:
      operationId: componentsRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - components
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Component'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    put:
      operationId: componentsUpdate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - components
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ComponentRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Component'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    patch:
      operationId: componentsPartialUpdate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - components
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedComponentRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Component'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    delete:
      operationId: componentsDestroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - components
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /components/{id}/deploy:
    post:
      operationId: componentsDeployCreate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - components
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Component'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /components/{id}/undeploy:
    post:
      operationId: componentsUndeployCreate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - components
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Component'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /csv-exports:
    post:
      operationId: csvExportsCreate
      tags:
      - csv-exports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CsvResultSetRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CsvExport'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /csv-imports:
    post:
      operationId: csvImportsCreate
      tags:
      - csv-imports
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/CsvUploadRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CsvImport'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /csv-imports/{id}/commit:
    post:
      operationId: csvImportsCommitCreate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - csv-imports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CsvCommitRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CsvImportResult'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /csv-imports/{id}/preview:
    post:
      operationId: csvImportsPreviewCreate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - csv-imports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CsvOptionsRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CsvPreview'
          description: ''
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
  /databases/{id}/backup:
    get:
      operationId: databasesBackupRetrieve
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
            application/zip:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /databases/{id}/batch:
    post:
      operationId: databasesBatchCreate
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
              $ref: '#/components/schemas/BatchRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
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
  /databases/{id}/operations/{operationId}/undo:
    post:
      operationId: databasesOperationsUndoCreate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: operationId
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
              $ref: '#/components/schemas/UndoRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WriteResult'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /databases/{id}/tables/{tableId}/rows:
    get:
      operationId: rowsList
      parameters:
      - in: query
        name: filters
        schema:
          type: string
          minLength: 1
        description: A JSON array of {column, operator, value}. The operators are
          eq, ne, lt, lte, gt, gte, in, contains, startsWith, isNull, isNotNull.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 1000000
          minimum: 0
          default: 0
      - in: query
        name: ordering
        schema:
          type: string
          minLength: 1
        description: Column names separated by commas. A leading minus sorts in descending
          order.
      - in: query
        name: search
        schema:
          type: string
          maxLength: 200
      - in: path
        name: tableId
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
                $ref: '#/components/schemas/RowPage'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /databases/{id}/tables/{tableId}/rows/{rowId}:
    get:
      operationId: rowsRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: rowId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: tableId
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
                $ref: '#/components/schemas/Row'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /databases/from-backup:
    post:
      operationId: databasesFromBackupCreate
      tags:
      - databases
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/DatabaseFromBackupRequest'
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
  /databases/from-template:
    post:
      operationId: databasesFromTemplateCreate
      tags:
      - databases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DatabaseFromTemplateRequest'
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
  /directories:
    get:
      operationId: directoriesList
      parameters:
      - in: query
        name: databaseId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - directories
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Directory'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    post:
      operationId: directoriesCreate
      tags:
      - directories
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DirectoryRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Directory'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /directories/{id}:
    put:
      operationId: directoriesUpdate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - directories
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FileMoveRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Directory'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    patch:
      operationId: directoriesPartialUpdate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - directories
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedFileMoveRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Directory'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    delete:
      operationId: directoriesDestroy
      parameters:
      - in: query
        name: force
        schema:
          type: boolean
          default: false
        description: Also delete files that cells use, and empty those cells.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - directories
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /directories/{id}/usage:
    get:
      operationId: directoriesUsageRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - directories
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FileUsage'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /files:
    get:
      operationId: filesList
      parameters:
      - in: query
        name: databaseId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - files
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/FileEntry'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    post:
      operationId: filesCreate
      tags:
      - files
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/FileUploadRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FileEntry'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /files/{id}:
    get:
      operationId: filesRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - files
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FileEntry'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    put:
      operationId: filesUpdate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - files
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FileMoveRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FileEntry'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    patch:
      operationId: filesPartialUpdate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - files
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedFileMoveRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FileEntry'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    delete:
      operationId: filesDestroy
      parameters:
      - in: query
        name: force
        schema:
          type: boolean
          default: false
        description: Also delete files that cells use, and empty those cells.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - files
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /files/{id}/text:
    get:
      operationId: filesTextRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - files
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FileText'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    put:
      operationId: filesTextUpdate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - files
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FileTextUpdateRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FileEntry'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /files/{id}/usage:
    get:
      operationId: filesUsageRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - files
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FileUsage'
          description: ''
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
  /keys:
    get:
      operationId: keysList
      parameters:
      - in: query
        name: databaseId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - keys
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ApiKey'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    post:
      operationId: keysCreate
      tags:
      - keys
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ApiKeyRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CreatedApiKey'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /keys/{id}:
    delete:
      operationId: keysDestroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - keys
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /locales:
    get:
      operationId: localesList
      tags:
      - locales
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/RegionalOption'
          description: ''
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
  /recordset:
    post:
      operationId: recordsetCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      tags:
      - recordset
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecordsetOperationRequest'
      security:
      - apiKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecordsetResult'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /sites:
    get:
      operationId: sitesList
      parameters:
      - in: query
        name: databaseId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Site'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    post:
      operationId: sitesCreate
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SiteRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Site'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /sites/{id}:
    get:
      operationId: sitesRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Site'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    put:
      operationId: sitesUpdate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SiteRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Site'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    patch:
      operationId: sitesPartialUpdate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSiteRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Site'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    delete:
      operationId: sitesDestroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /sites/{id}/publish:
    post:
      operationId: sitesPublishCreate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Site'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /sites/{id}/unpublish:
    post:
      operationId: sitesUnpublishCreate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Site'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /tables:
    get:
      operationId: tablesList
      parameters:
      - in: query
        name: databaseId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tables
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Table'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    post:
      operationId: tablesCreate
      tags:
      - tables
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TableCreationRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Table'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /tables/{id}:
    get:
      operationId: tablesRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tables
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Table'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    put:
      operationId: tablesUpdate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tables
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TableUpdateRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Table'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    delete:
      operationId: tablesDestroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tables
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /tables/{id}/changes:
    get:
      operationId: tablesChangesList
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 1000000
          minimum: 0
          default: 0
      - in: query
        name: operation
        schema:
          enum:
          - insert
          - update
          - delete
          type: string
          minLength: 1
      - in: query
        name: operationId
        schema:
          type: string
          format: uuid
      - in: query
        name: rowId
        schema:
          type: string
          format: uuid
      tags:
      - tables
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/LoggedChange'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /tables/{id}/columns/{columnId}/choices:
    get:
      operationId: tablesColumnsChoicesList
      parameters:
      - in: path
        name: columnId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 1000000
          minimum: 0
          default: 0
      - in: query
        name: search
        schema:
          type: string
          maxLength: 200
      tags:
      - tables
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ReferenceChoice'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /tables/{id}/csv:
    get:
      operationId: tablesCsvRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tables
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /tables/{id}/deletion-preview:
    get:
      operationId: tablesDeletionPreviewRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tables
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SchemaImpact'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /tables/{id}/form-html:
    post:
      operationId: tablesFormHtmlCreate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tables
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FormColumnsRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GeneratedForm'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /tables/{id}/migration-preview:
    post:
      operationId: tablesMigrationPreviewCreate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tables
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TableUpdateRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SchemaImpact'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /tables/{id}/operations:
    get:
      operationId: tablesOperationsList
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 1000000
          minimum: 0
          default: 0
      tags:
      - tables
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/LoggedOperation'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /tables/{id}/snapshot:
    get:
      operationId: tablesSnapshotRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: sinceRevision
        schema:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
      tags:
      - tables
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TableSnapshot'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /time-zones:
    get:
      operationId: timeZonesList
      tags:
      - time-zones
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/RegionalOption'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /types:
    get:
      operationId: typesList
      parameters:
      - in: query
        name: databaseId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - types
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/CustomType'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    post:
      operationId: typesCreate
      tags:
      - types
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CustomTypeRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomType'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /types/{id}:
    get:
      operationId: typesRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - types
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomType'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    put:
      operationId: typesUpdate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - types
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CustomTypeRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomType'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    patch:
      operationId: typesPartialUpdate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - types
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCustomTypeRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomType'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
    delete:
      operationId: typesDestroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - types
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
  /types/test:
    post:
      operationId: typesTestCreate
      tags:
      - types
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CustomTypeTestRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomTypeTestResult'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        '503':
          $ref: '#/components/responses/Error'
components:
  schemas:
    ApiKey:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        databaseId:
          type: string
          format: uuid
        label:
          type: string
          description: Defaults to the device name.
          maxLength: 100
        scope:
          enum:
          - read
          - readwrite
          type: string
        tableIds:
          type: array
          items:
            type: string
            format: uuid
          nullable: true
          description: The authorized tables. Null authorizes every table, including
            future ones.
          maxItems: 20
          minItems: 1
        prefix:
          type: string
          readOnly: true
        revoked:
          type: boolean
          readOnly: true
        lastUsedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - databaseId
      - id
      - label
      - lastUsedAt
      - prefix
      - revoked
      - scope
      - tableIds
    ApiKeyRequest:
      type: object
      properties:
        databaseId:
          type: string
          format: uuid
        label:
          type: string
          minLength: 1
          description: Defaults to the device name.
          maxLength: 100
        scope:
          enum:
          - read
          - readwrite
          type: string
        tableIds:
          type: array
          items:
            type: string
            format: uuid
          nullable: true
          description: The authorized tables. Null authorizes every table, including
            future ones.
          maxItems: 20
          minItems: 1
      required:
      - databaseId
    BatchRequest:
      type: object
      properties:
        batchId:
          type: string
          format: uuid
        operationId:
          type: string
          format: uuid
        source:
          enum:
          - app
          - sql
          type: string
          default: app
        changes:
          type: array
          items:
            $ref: '#/components/schemas/RowChangeRequest'
      required:
      - batchId
      - changes
    Column:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        type:
          enum:
          - varchar
          - text
          - int
          - number
          - date
          - datetime
          - bool
          - currency
          - set
          - enum
          - url
          - image
          - fsimage
          - range
          - email
          - tel
          - file
          type: string
        required:
          type: boolean
          default: false
        unique:
          type: boolean
          default: false
        defaultValue:
          description: A stored value. Currency is in minor units, and a file is its
            path.
          anyOf:
          - type: string
            nullable: true
          - type: number
          - type: boolean
          - type: array
            items:
              type: string
          nullable: true
        defaultGenerator:
          enum:
          - autoIncrement
          - currentTime
          - null
          type: string
          nullable: true
        options:
          $ref: '#/components/schemas/ColumnOptions'
        reference:
          allOf:
          - $ref: '#/components/schemas/ColumnReference'
          nullable: true
        customTypeId:
          type: string
          format: uuid
          nullable: true
      required:
      - customTypeId
      - defaultGenerator
      - defaultValue
      - id
      - name
      - options
      - reference
      - required
      - type
      - unique
    ColumnDefinitionRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
        type:
          enum:
          - varchar
          - text
          - int
          - number
          - date
          - datetime
          - bool
          - currency
          - set
          - enum
          - url
          - image
          - fsimage
          - range
          - email
          - tel
          - file
          type: string
        required:
          type: boolean
          default: false
        unique:
          type: boolean
          default: false
        defaultValue:
          description: A stored value. Currency is in minor units, and a file is its
            path.
          anyOf:
          - type: string
            nullable: true
          - type: number
          - type: boolean
          - type: array
            items:
              type: string
          nullable: true
        defaultGenerator:
          enum:
          - autoIncrement
          - currentTime
          - null
          type: string
          nullable: true
        options:
          $ref: '#/components/schemas/ColumnOptionsRequest'
        reference:
          allOf:
          - $ref: '#/components/schemas/ColumnReferenceRequest'
          nullable: true
        customTypeId:
          type: string
          format: uuid
          nullable: true
      required:
      - name
      - type
    ColumnOptions:
      type: object
      properties:
        values:
          type: array
          items:
            type: string
          maxItems: 500
        min:
          type: number
          format: double
        max:
          type: number
          format: double
        step:
          type: number
          format: double
    ColumnOptionsRequest:
      type: object
      properties:
        values:
          type: array
          items:
            type: string
            minLength: 1
          maxItems: 500
        min:
          type: number
          format: double
        max:
          type: number
          format: double
        step:
          type: number
          format: double
    ColumnReference:
      type: object
      properties:
        tableId:
          type: string
          format: uuid
        columnId:
          type: string
          format: uuid
        labelColumnId:
          type: string
          format: uuid
          nullable: true
      required:
      - columnId
      - labelColumnId
      - tableId
    ColumnReferenceRequest:
      type: object
      properties:
        tableId:
          type: string
          format: uuid
        columnId:
          type: string
          format: uuid
        labelColumnId:
          type: string
          format: uuid
          nullable: true
      required:
      - columnId
      - tableId
    Component:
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
          maxLength: 60
          pattern: ^[^{}\r\n]+$
        html:
          type: string
        css:
          type: string
        js:
          type: string
        queryId:
          type: string
          format: uuid
          nullable: true
        form:
          allOf:
          - $ref: '#/components/schemas/FormDeclaration'
          nullable: true
        source:
          enum:
          - user
          - imported
          type: string
        status:
          enum:
          - draft
          - deployed
          type: string
          readOnly: true
        embedKey:
          type: string
          readOnly: true
        snippet:
          type: string
          readOnly: true
        deployedAt:
          type: string
          format: date-time
          nullable: true
          readOnly: true
        hasUnpublishedChanges:
          type: boolean
          readOnly: true
        publishedSites:
          type: array
          items:
            $ref: '#/components/schemas/PublishedSite'
          readOnly: true
        renderErrors:
          type: array
          items:
            $ref: '#/components/schemas/RenderError'
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - css
      - databaseId
      - deployedAt
      - embedKey
      - form
      - hasUnpublishedChanges
      - html
      - id
      - js
      - name
      - publishedSites
      - queryId
      - renderErrors
      - snippet
      - source
      - status
      - updatedAt
    ComponentRequest:
      type: object
      properties:
        databaseId:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 60
          pattern: ^[^{}\r\n]+$
        html:
          type: string
        css:
          type: string
        js:
          type: string
        queryId:
          type: string
          format: uuid
          nullable: true
        form:
          allOf:
          - $ref: '#/components/schemas/FormDeclarationRequest'
          nullable: true
        source:
          enum:
          - user
          - imported
          type: string
      required:
      - databaseId
      - name
    ConversionSample:
      type: object
      properties:
        before:
          type: string
        after:
          type: string
      required:
      - after
      - before
    ConvertedColumn:
      type: object
      properties:
        name:
          type: string
        previousType:
          enum:
          - varchar
          - text
          - int
          - number
          - date
          - datetime
          - bool
          - currency
          - set
          - enum
          - url
          - image
          - fsimage
          - range
          - email
          - tel
          - file
          type: string
        type:
          enum:
          - varchar
          - text
          - int
          - number
          - date
          - datetime
          - bool
          - currency
          - set
          - enum
          - url
          - image
          - fsimage
          - range
          - email
          - tel
          - file
          type: string
        samples:
          type: array
          items:
            $ref: '#/components/schemas/ConversionSample'
      required:
      - name
      - previousType
      - samples
      - type
    CreatedApiKey:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        databaseId:
          type: string
          format: uuid
        label:
          type: string
          description: Defaults to the device name.
          maxLength: 100
        scope:
          enum:
          - read
          - readwrite
          type: string
        tableIds:
          type: array
          items:
            type: string
            format: uuid
          nullable: true
          description: The authorized tables. Null authorizes every table, including
            future ones.
          maxItems: 20
          minItems: 1
        prefix:
          type: string
          readOnly: true
        revoked:
          type: boolean
          readOnly: true
        lastUsedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        key:
          type: string
          readOnly: true
          description: The secret. No other response has it.
      required:
      - createdAt
      - databaseId
      - id
      - key
      - label
      - lastUsedAt
      - prefix
      - revoked
      - scope
      - tableIds
    CsvAmbiguity:
      type: object
      properties:
        line:
          type: integer
        text:
          type: string
        option:
          enum:
          - dateOrder
          - decimalSeparator
          type: string
        readings:
          type: array
          items:
            $ref: '#/components/schemas/CsvReading'
      required:
      - line
      - option
      - readings
      - text
    CsvColumn:
      type: object
      properties:
        index:
          type: integer
        header:
          type: string
        name:
          type: string
          nullable: true
          description: Null for a skipped column.
        type:
          enum:
          - varchar
          - text
          - int
          - number
          - date
          - datetime
          - bool
          - currency
          - set
          - enum
          - url
          - image
          - fsimage
          - range
          - email
          - tel
          - file
          - null
          type: string
          nullable: true
        samples:
          type: array
          items:
            type: string
      required:
      - header
      - index
      - name
      - samples
      - type
    CsvColumnOverrideRequest:
      type: object
      properties:
        index:
          type: integer
          minimum: 0
        name:
          type: string
          minLength: 1
          maxLength: 255
        type:
          enum:
          - varchar
          - text
          - int
          - number
          - currency
          - bool
          - date
          - datetime
          - email
          - tel
          - url
          - image
          type: string
        isSkipped:
          type: boolean
          default: false
      required:
      - index
    CsvCommitRequest:
      type: object
      properties:
        tableId:
          type: string
          format: uuid
          description: Omit it to create a table.
        codePage:
          enum:
          - cp1252
          - cp1250
          - cp1251
          - cp1253
          - cp1254
          - cp1255
          - cp1256
          - cp1257
          - cp932
          - gbk
          - cp949
          - cp950
          type: string
          default: cp1252
        headerLine:
          type: integer
          maximum: 10000
          minimum: 0
          description: 0 means no header.
        skippedLines:
          type: array
          items:
            type: integer
            minimum: 1
          maxItems: 10000
        dateOrder:
          enum:
          - dmy
          - mdy
          type: string
        decimalSeparator:
          enum:
          - .
          - ','
          type: string
        columns:
          type: array
          items:
            $ref: '#/components/schemas/CsvColumnOverrideRequest'
          maxItems: 100
        tableName:
          type: string
          minLength: 1
          default: imported
          description: The new table's name.
    CsvExport:
      type: object
      properties:
        text:
          type: string
      required:
      - text
    CsvImport:
      type: object
      properties:
        id:
          type: string
          format: uuid
        suggestedTableName:
          type: string
      required:
      - id
      - suggestedTableName
    CsvImportResult:
      type: object
      properties:
        tableId:
          type: string
          format: uuid
        operationId:
          type: string
          format: uuid
        rowCount:
          type: integer
      required:
      - operationId
      - rowCount
      - tableId
    CsvLine:
      type: object
      properties:
        line:
          type: integer
        text:
          type: string
      required:
      - line
      - text
    CsvLineProblem:
      type: object
      properties:
        line:
          type: integer
        message:
          type: string
      required:
      - line
      - message
    CsvOptionsRequest:
      type: object
      properties:
        tableId:
          type: string
          format: uuid
          description: Omit it to create a table.
        codePage:
          enum:
          - cp1252
          - cp1250
          - cp1251
          - cp1253
          - cp1254
          - cp1255
          - cp1256
          - cp1257
          - cp932
          - gbk
          - cp949
          - cp950
          type: string
          default: cp1252
        headerLine:
          type: integer
          maximum: 10000
          minimum: 0
          description: 0 means no header.
        skippedLines:
          type: array
          items:
            type: integer
            minimum: 1
          maxItems: 10000
        dateOrder:
          enum:
          - dmy
          - mdy
          type: string
        decimalSeparator:
          enum:
          - .
          - ','
          type: string
        columns:
          type: array
          items:
            $ref: '#/components/schemas/CsvColumnOverrideRequest'
          maxItems: 100
    CsvPreview:
      type: object
      properties:
        isUnicode:
          type: boolean
        headerLine:
          type: integer
        leadingLines:
          type: array
          items:
            $ref: '#/components/schemas/CsvLine'
        columns:
          type: array
          items:
            $ref: '#/components/schemas/CsvColumn'
        rowCount:
          type: integer
        ambiguities:
          type: array
          items:
            $ref: '#/components/schemas/CsvAmbiguity'
        mappingErrors:
          type: array
          items:
            type: string
        lineErrors:
          type: array
          items:
            $ref: '#/components/schemas/CsvLineProblem'
        failingLineCount:
          type: integer
        warnings:
          type: array
          items:
            $ref: '#/components/schemas/CsvLineProblem'
        canImport:
          type: boolean
      required:
      - ambiguities
      - canImport
      - columns
      - failingLineCount
      - headerLine
      - isUnicode
      - leadingLines
      - lineErrors
      - mappingErrors
      - rowCount
      - warnings
    CsvReading:
      type: object
      properties:
        answer:
          type: string
          description: The value of the option that selects this reading.
        value:
          type: string
      required:
      - answer
      - value
    CsvResultColumnRequest:
      type: object
      properties:
        name:
          type: string
        type:
          enum:
          - varchar
          - text
          - int
          - number
          - date
          - datetime
          - bool
          - currency
          - set
          - enum
          - url
          - image
          - fsimage
          - range
          - email
          - tel
          - file
          - null
          type: string
          nullable: true
      required:
      - name
    CsvResultSetRequest:
      type: object
      properties:
        databaseId:
          type: string
          format: uuid
        columns:
          type: array
          items:
            $ref: '#/components/schemas/CsvResultColumnRequest'
        rows:
          type: array
          items:
            type: array
            items: {}
      required:
      - columns
      - databaseId
      - rows
    CsvUploadRequest:
      type: object
      properties:
        databaseId:
          type: string
          format: uuid
        file:
          type: string
          format: binary
        fileName:
          type: string
          minLength: 1
          maxLength: 255
      required:
      - databaseId
      - file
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
    CustomType:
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
        baseType:
          enum:
          - varchar
          - text
          - int
          - number
          - date
          - datetime
          - bool
          - currency
          - set
          - enum
          - url
          - image
          - fsimage
          - range
          - email
          - tel
          - file
          type: string
        validator:
          type: string
          description: A JavaScript expression over `value`.
        inputHtml:
          type: string
      required:
      - baseType
      - databaseId
      - id
      - inputHtml
      - name
      - validator
    CustomTypeRequest:
      type: object
      properties:
        databaseId:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 64
        baseType:
          enum:
          - varchar
          - text
          - int
          - number
          - date
          - datetime
          - bool
          - currency
          - set
          - enum
          - url
          - image
          - fsimage
          - range
          - email
          - tel
          - file
          type: string
        validator:
          type: string
          minLength: 1
          description: A JavaScript expression over `value`.
        inputHtml:
          type: string
      required:
      - baseType
      - databaseId
      - name
      - validator
    CustomTypeTestRequest:
      type: object
      properties:
        databaseId:
          type: string
          format: uuid
        baseType:
          enum:
          - varchar
          - text
          - int
          - number
          - date
          - datetime
          - bool
          - currency
          - set
          - enum
          - url
          - image
          - fsimage
          - range
          - email
          - tel
          - file
          type: string
        validator:
          type: string
          minLength: 1
        value:
          description: A stored value. Currency is in minor units, and a file is its
            path.
          anyOf:
          - type: string
            nullable: true
          - type: number
          - type: boolean
          - type: array
            items:
              type: string
      required:
      - baseType
      - databaseId
      - validator
      - value
    CustomTypeTestResult:
      type: object
      properties:
        isValid:
          type: boolean
        message:
          type: string
          nullable: true
      required:
      - isValid
      - message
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
    DatabaseFromBackupRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
        name:
          type: string
          minLength: 3
          maxLength: 40
        description:
          type: string
          maxLength: 500
      required:
      - file
    DatabaseFromTemplateRequest:
      type: object
      properties:
        template:
          enum:
          - cafe
          - catalogue
          - tutorial
          type: string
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
      - template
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
    Dependent:
      type: object
      properties:
        kind:
          enum:
          - query
          - component
          - site
          - table
          type: string
        id:
          type: string
          format: uuid
        name:
          type: string
        reason:
          type: string
        isBlocking:
          type: boolean
      required:
      - id
      - isBlocking
      - kind
      - name
      - reason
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
    Directory:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        databaseId:
          type: string
          format: uuid
        path:
          type: string
          maxLength: 255
      required:
      - databaseId
      - id
      - path
    DirectoryRequest:
      type: object
      properties:
        databaseId:
          type: string
          format: uuid
        path:
          type: string
          minLength: 1
          maxLength: 255
      required:
      - databaseId
      - path
    DroppedColumn:
      type: object
      properties:
        name:
          type: string
        valueCount:
          type: integer
        sampleValues:
          type: array
          items:
            type: string
      required:
      - name
      - sampleValues
      - valueCount
    FailingRow:
      type: object
      properties:
        rowId:
          type: string
          format: uuid
        rowNumber:
          type: integer
        rowLabel:
          type: string
        columnName:
          type: string
        value:
          type: string
        message:
          type: string
      required:
      - columnName
      - message
      - rowId
      - rowLabel
      - rowNumber
      - value
    FileDependent:
      type: object
      properties:
        kind:
          enum:
          - component
          - site
          type: string
        name:
          type: string
      required:
      - kind
      - name
    FileEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        databaseId:
          type: string
          format: uuid
        path:
          type: string
          maxLength: 255
        mimeType:
          type: string
          maxLength: 255
        sizeBytes:
          type: integer
          maximum: 2147483647
          minimum: 0
        storageId:
          type: string
          format: uuid
        isImage:
          type: boolean
        isText:
          type: boolean
        width:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
        height:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
        url:
          type: string
          readOnly: true
        thumbnailUrl:
          type: string
          nullable: true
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
      - databaseId
      - height
      - id
      - isImage
      - isText
      - mimeType
      - path
      - sizeBytes
      - storageId
      - thumbnailUrl
      - updatedAt
      - url
      - width
    FileMoveRequest:
      type: object
      properties:
        path:
          type: string
          minLength: 1
          maxLength: 255
      required:
      - path
    FileText:
      type: object
      properties:
        text:
          type: string
        storageId:
          type: string
          format: uuid
      required:
      - storageId
      - text
    FileTextUpdateRequest:
      type: object
      properties:
        text:
          type: string
        expectedStorageId:
          type: string
          format: uuid
      required:
      - text
    FileUploadRequest:
      type: object
      properties:
        databaseId:
          type: string
          format: uuid
        file:
          type: string
          format: binary
        path:
          type: string
          minLength: 1
          default: /
          description: The name of the uploaded file is appended to a path that ends
            with a slash.
          maxLength: 255
        onConflict:
          enum:
          - fail
          - rename
          - replace
          type: string
          default: fail
      required:
      - databaseId
      - file
    FileUsage:
      type: object
      properties:
        tables:
          type: array
          items:
            $ref: '#/components/schemas/FileUse'
        columnDefaults:
          type: array
          items:
            type: string
        dependents:
          type: array
          items:
            $ref: '#/components/schemas/FileDependent'
      required:
      - columnDefaults
      - dependents
      - tables
    FileUse:
      type: object
      properties:
        tableId:
          type: string
          format: uuid
        tableName:
          type: string
        rowCount:
          type: integer
        requiredColumnName:
          type: string
          nullable: true
          description: A required column that holds the file and prevents deletion.
      required:
      - requiredColumnName
      - rowCount
      - tableId
      - tableName
    FormColumnsRequest:
      type: object
      properties:
        columnIds:
          type: array
          items:
            type: string
            minLength: 1
      required:
      - columnIds
    FormDeclaration:
      type: object
      properties:
        tableId:
          type: string
          format: uuid
        columnIds:
          type: array
          items:
            type: string
        successMessage:
          type: string
          default: Thank you. Your submission was received.
          maxLength: 500
        notifyOwner:
          type: boolean
          default: false
      required:
      - columnIds
      - notifyOwner
      - successMessage
      - tableId
    FormDeclarationRequest:
      type: object
      properties:
        tableId:
          type: string
          format: uuid
        columnIds:
          type: array
          items:
            type: string
            minLength: 1
        successMessage:
          type: string
          default: Thank you. Your submission was received.
          maxLength: 500
        notifyOwner:
          type: boolean
          default: false
      required:
      - columnIds
      - tableId
    GeneratedForm:
      type: object
      properties:
        html:
          type: string
        css:
          type: string
      required:
      - css
      - html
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
    LoggedChange:
      type: object
      properties:
        operationId:
          type: string
          format: uuid
        authorName:
          type: string
          nullable: true
        source:
          enum:
          - app
          - sql
          - recordset
          - form
          - csv
          - undo
          - backup
          type: string
        createdAt:
          type: string
          format: date-time
        revision:
          type: integer
        rowId:
          type: string
          format: uuid
        rowLabel:
          type: string
        rowExists:
          type: boolean
        operation:
          enum:
          - insert
          - update
          - delete
          type: string
        previousValues:
          type: object
          additionalProperties:
            description: A stored value. Currency is in minor units, and a file is
              its path.
            anyOf:
            - type: string
              nullable: true
            - type: number
            - type: boolean
            - type: array
              items:
                type: string
            nullable: true
          nullable: true
        values:
          type: object
          additionalProperties:
            description: A stored value. Currency is in minor units, and a file is
              its path.
            anyOf:
            - type: string
              nullable: true
            - type: number
            - type: boolean
            - type: array
              items:
                type: string
            nullable: true
          nullable: true
          description: An update lists the changed columns only. A value that its
            column can no longer hold after a type change is given as text.
      required:
      - authorName
      - createdAt
      - operation
      - operationId
      - previousValues
      - revision
      - rowExists
      - rowId
      - rowLabel
      - source
      - values
    LoggedOperation:
      type: object
      properties:
        operationId:
          type: string
          format: uuid
        authorName:
          type: string
          nullable: true
        source:
          enum:
          - app
          - sql
          - recordset
          - form
          - csv
          - undo
          - backup
          type: string
        createdAt:
          type: string
          format: date-time
        insertedRowCount:
          type: integer
        updatedRowCount:
          type: integer
        deletedRowCount:
          type: integer
        changes:
          type: array
          items:
            $ref: '#/components/schemas/LoggedChange'
          description: The first three changes.
      required:
      - authorName
      - changes
      - createdAt
      - deletedRowCount
      - insertedRowCount
      - operationId
      - source
      - updatedRowCount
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
    Page:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        siteId:
          type: string
          format: uuid
          readOnly: true
        path:
          type: string
        title:
          type: string
          maxLength: 200
        html:
          type: string
      required:
      - html
      - id
      - path
      - siteId
      - title
    PageRequest:
      type: object
      properties:
        path:
          type: string
        title:
          type: string
          maxLength: 200
        html:
          type: string
    PatchedComponentRequest:
      type: object
      properties:
        databaseId:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 60
          pattern: ^[^{}\r\n]+$
        html:
          type: string
        css:
          type: string
        js:
          type: string
        queryId:
          type: string
          format: uuid
          nullable: true
        form:
          allOf:
          - $ref: '#/components/schemas/FormDeclarationRequest'
          nullable: true
        source:
          enum:
          - user
          - imported
          type: string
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
    PatchedCustomTypeRequest:
      type: object
      properties:
        databaseId:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 64
        baseType:
          enum:
          - varchar
          - text
          - int
          - number
          - date
          - datetime
          - bool
          - currency
          - set
          - enum
          - url
          - image
          - fsimage
          - range
          - email
          - tel
          - file
          type: string
        validator:
          type: string
          minLength: 1
          description: A JavaScript expression over `value`.
        inputHtml:
          type: string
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
    PatchedFileMoveRequest:
      type: object
      properties:
        path:
          type: string
          minLength: 1
          maxLength: 255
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
    PatchedSiteRequest:
      type: object
      properties:
        databaseId:
          type: string
          format: uuid
        slug:
          type: string
          minLength: 1
          pattern: ^[a-z0-9-]{3,30}$
        css:
          type: string
        headHtml:
          type: string
        pages:
          type: array
          items:
            $ref: '#/components/schemas/PageRequest'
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
    PublishedSite:
      type: object
      properties:
        id:
          type: string
          format: uuid
        slug:
          type: string
        isOutdated:
          type: boolean
          description: The site's copy of the component differs from the draft.
      required:
      - id
      - isOutdated
      - slug
    RecordsetDeleteRequest:
      type: object
      properties:
        operation:
          enum:
          - delete
          type: string
        table:
          type: string
          minLength: 1
        where:
          type: object
          additionalProperties: {}
      required:
      - operation
      - table
      - where
    RecordsetInsertRequest:
      type: object
      properties:
        operation:
          enum:
          - insert
          type: string
        table:
          type: string
          minLength: 1
        values:
          oneOf:
          - type: object
            additionalProperties: {}
          - type: array
            items:
              type: object
              additionalProperties: {}
      required:
      - operation
      - table
      - values
    RecordsetOperationRequest:
      oneOf:
      - $ref: '#/components/schemas/RecordsetReadRequest'
      - $ref: '#/components/schemas/RecordsetInsertRequest'
      - $ref: '#/components/schemas/RecordsetUpdateRequest'
      - $ref: '#/components/schemas/RecordsetDeleteRequest'
      - $ref: '#/components/schemas/RecordsetQueryRequest'
      discriminator:
        propertyName: operation
        mapping:
          read: '#/components/schemas/RecordsetReadRequest'
          insert: '#/components/schemas/RecordsetInsertRequest'
          update: '#/components/schemas/RecordsetUpdateRequest'
          delete: '#/components/schemas/RecordsetDeleteRequest'
          query: '#/components/schemas/RecordsetQueryRequest'
    RecordsetQueryRequest:
      type: object
      properties:
        operation:
          enum:
          - query
          type: string
        sql:
          type: string
          minLength: 1
        name:
          type: string
          minLength: 1
          description: The name of a saved query.
        params:
          oneOf:
          - type: object
            additionalProperties: {}
          - type: array
            items: {}
      required:
      - operation
    RecordsetReadRequest:
      type: object
      properties:
        offset:
          type: integer
          maximum: 1000000
          minimum: 0
          default: 0
        limit:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
        operation:
          enum:
          - read
          type: string
        table:
          type: string
          minLength: 1
        where:
          type: object
          additionalProperties: {}
        search:
          type: string
          default: ''
          maxLength: 200
        orderBy:
          type: array
          items:
            type: string
            minLength: 1
        columns:
          type: array
          items:
            type: string
            minLength: 1
          maxItems: 100
      required:
      - operation
      - table
    RecordsetResult:
      type: object
      properties:
        rows:
          type: array
          items:
            type: object
            additionalProperties: {}
        totalRowCount:
          type: integer
        affectedRowCount:
          type: integer
    RecordsetUpdateRequest:
      type: object
      properties:
        operation:
          enum:
          - update
          type: string
        table:
          type: string
          minLength: 1
        where:
          type: object
          additionalProperties: {}
        values:
          type: object
          additionalProperties: {}
      required:
      - operation
      - table
      - values
      - where
    ReferenceChoice:
      type: object
      properties:
        value:
          description: A stored value. Currency is in minor units, and a file is its
            path.
          anyOf:
          - type: string
            nullable: true
          - type: number
          - type: boolean
          - type: array
            items:
              type: string
        label:
          type: string
      required:
      - label
      - value
    RegionalOption:
      type: object
      properties:
        value:
          type: string
        name:
          type: string
      required:
      - name
      - value
    RenderError:
      type: object
      properties:
        message:
          type: string
        source:
          enum:
          - html
          - css
          - js
          - query
          - headHtml
          type: string
        componentId:
          type: string
          format: uuid
          nullable: true
        componentName:
          type: string
          nullable: true
        line:
          type: integer
          nullable: true
        pagePath:
          type: string
          nullable: true
      required:
      - componentId
      - componentName
      - line
      - message
      - pagePath
      - source
    Row:
      type: object
      properties:
        id:
          type: string
          format: uuid
        tableId:
          type: string
          format: uuid
        values:
          type: object
          additionalProperties:
            description: A stored value. Currency is in minor units, and a file is
              its path.
            anyOf:
            - type: string
              nullable: true
            - type: number
            - type: boolean
            - type: array
              items:
                type: string
            nullable: true
        revision:
          type: integer
        updatedBy:
          type: string
          format: uuid
          nullable: true
        updatedAt:
          type: string
          format: date-time
        labels:
          type: object
          additionalProperties:
            type: string
          description: The label of each referenced row, by column name.
        thumbnailUrls:
          type: object
          additionalProperties:
            type: string
          description: A signed URL for each uploaded image, by column name.
      required:
      - id
      - revision
      - tableId
      - updatedAt
      - updatedBy
      - values
    RowChangeRequest:
      type: object
      properties:
        operation:
          enum:
          - insert
          - update
          - delete
          type: string
        tableId:
          type: string
          format: uuid
        rowId:
          type: string
          format: uuid
          description: Optional for an insert only.
        values:
          type: object
          additionalProperties:
            description: A stored value. Currency is in minor units, and a file is
              its path.
            anyOf:
            - type: string
              nullable: true
            - type: number
            - type: boolean
            - type: array
              items:
                type: string
            nullable: true
        expectedRevision:
          type: integer
          nullable: true
        tableVersion:
          type: integer
          nullable: true
      required:
      - operation
      - tableId
    RowPage:
      type: object
      properties:
        rows:
          type: array
          items:
            $ref: '#/components/schemas/Row'
        totalRowCount:
          type: integer
        dataRevision:
          type: integer
        tableVersion:
          type: integer
      required:
      - dataRevision
      - rows
      - tableVersion
      - totalRowCount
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
    SchemaImpact:
      type: object
      properties:
        rowCount:
          type: integer
        failingRowCount:
          type: integer
        failingRows:
          type: array
          items:
            $ref: '#/components/schemas/FailingRow'
        hasAmbiguousDates:
          type: boolean
        droppedColumns:
          type: array
          items:
            $ref: '#/components/schemas/DroppedColumn'
        convertedColumns:
          type: array
          items:
            $ref: '#/components/schemas/ConvertedColumn'
        dependents:
          type: array
          items:
            $ref: '#/components/schemas/Dependent'
      required:
      - convertedColumns
      - dependents
      - droppedColumns
      - failingRowCount
      - failingRows
      - hasAmbiguousDates
      - rowCount
    SelfReferenceRequest:
      type: object
      properties:
        columnName:
          type: string
          minLength: 1
        keyColumnName:
          type: string
          minLength: 1
      required:
      - columnName
      - keyColumnName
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
    Site:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        databaseId:
          type: string
          format: uuid
        slug:
          type: string
          pattern: ^[a-z0-9-]{3,30}$
        css:
          type: string
        headHtml:
          type: string
        pages:
          type: array
          items:
            $ref: '#/components/schemas/Page'
        status:
          enum:
          - draft
          - published
          type: string
          readOnly: true
        publishedAt:
          type: string
          format: date-time
          nullable: true
          readOnly: true
        url:
          type: string
          readOnly: true
        hasUnpublishedChanges:
          type: boolean
          readOnly: true
        renderErrors:
          type: array
          items:
            $ref: '#/components/schemas/RenderError'
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - css
      - databaseId
      - hasUnpublishedChanges
      - headHtml
      - id
      - pages
      - publishedAt
      - renderErrors
      - slug
      - status
      - updatedAt
      - url
    SiteRequest:
      type: object
      properties:
        databaseId:
          type: string
          format: uuid
        slug:
          type: string
          minLength: 1
          pattern: ^[a-z0-9-]{3,30}$
        css:
          type: string
        headHtml:
          type: string
        pages:
          type: array
          items:
            $ref: '#/components/schemas/PageRequest'
      required:
      - databaseId
      - slug
    Table:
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
        columns:
          type: array
          items:
            $ref: '#/components/schemas/Column'
          readOnly: true
        customHtml:
          type: string
        customCss:
          type: string
        customJs:
          type: string
        version:
          type: integer
          maximum: 2147483647
          minimum: 0
        dataRevision:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
        rowCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        updatedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - columns
      - customCss
      - customHtml
      - customJs
      - dataRevision
      - databaseId
      - id
      - name
      - rowCount
      - updatedAt
      - version
    TableCreationRequest:
      type: object
      properties:
        customHtml:
          type: string
        customCss:
          type: string
        customJs:
          type: string
        name:
          type: string
          minLength: 1
        columns:
          type: array
          items:
            $ref: '#/components/schemas/ColumnDefinitionRequest'
        databaseId:
          type: string
          format: uuid
        selfReferences:
          type: array
          items:
            $ref: '#/components/schemas/SelfReferenceRequest'
          description: References between the columns of this table, which has no
            id yet.
      required:
      - columns
      - databaseId
      - name
    TableSnapshot:
      type: object
      properties:
        tableId:
          type: string
          format: uuid
        version:
          type: integer
        dataRevision:
          type: integer
        columnIds:
          type: array
          items:
            type: string
            format: uuid
        isDelta:
          type: boolean
        rows:
          type: array
          items:
            type: array
            items:
              description: A stored value. Currency is in minor units, and a file
                is its path.
              anyOf:
              - type: string
                nullable: true
              - type: number
              - type: boolean
              - type: array
                items:
                  type: string
              nullable: true
          description: Each row is its id, its revision, and then its cells in the
            order of columnIds.
        deletedRowIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - columnIds
      - dataRevision
      - deletedRowIds
      - isDelta
      - rows
      - tableId
      - version
    TableState:
      type: object
      properties:
        tableId:
          type: string
          format: uuid
        dataRevision:
          type: integer
        rowCount:
          type: integer
      required:
      - dataRevision
      - rowCount
      - tableId
    TableUpdateRequest:
      type: object
      properties:
        customHtml:
          type: string
        customCss:
          type: string
        customJs:
          type: string
        version:
          type: integer
        name:
          type: string
          minLength: 1
        columns:
          type: array
          items:
            $ref: '#/components/schemas/ColumnDefinitionRequest'
        dateOrder:
          enum:
          - dmy
          - mdy
          type: string
          description: How to read text such as 03/04/2027 in a column that becomes
            a date.
        renamedValues:
          type: object
          additionalProperties:
            type: object
            additionalProperties:
              type: string
              minLength: 1
          description: By the id of an enum or set column, the new value for each
            old one.
      required:
      - version
    UndoRequest:
      type: object
      properties:
        batchId:
          type: string
          format: uuid
        rowId:
          type: string
          format: uuid
          description: Reverts only this row.
        force:
          type: boolean
          default: false
          description: Overwrites later changes.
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
    WriteResult:
      type: object
      properties:
        operationId:
          type: string
          format: uuid
        affectedRowCount:
          type: integer
        rows:
          type: array
          items:
            $ref: '#/components/schemas/Row'
          description: The inserted and updated rows. Empty for an undo.
        tables:
          type: array
          items:
            $ref: '#/components/schemas/TableState'
      required:
      - affectedRowCount
      - operationId
      - rows
      - tables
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
    apiKey:
      type: http
      scheme: bearer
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
