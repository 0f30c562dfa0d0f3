"""Every route of the API, with who may call it and a valid request body.

A string that starts with `$` names a value of the sample data (see `sample_data.py`).
"""

from typing import NamedTuple

CALLERS = ["anonymous", "non_member", "pending", "revoked", "viewer", "editor", "owner", "key"]
SUCCESS = "success"

# The expected outcome for each of CALLERS.
PUBLIC = [SUCCESS] * 8
SIGNED_IN = [401] + [SUCCESS] * 6 + [401]
VIEWER = [401, 404, 404, 404, SUCCESS, SUCCESS, SUCCESS, 401]
EDITOR = [401, 404, 404, 404, 403, SUCCESS, SUCCESS, 401]
OWNER = [401, 404, 404, 404, 403, 403, SUCCESS, 401]
COLLABORATOR = [401, 404, 404, 404, SUCCESS, SUCCESS, 400, 401]
INVITEE = [401, 404, SUCCESS, 404, 404, 404, 404, 401]
DEVICE_OWNER = [401, 404, 404, 404, 404, 404, SUCCESS, 401]
API_KEY = [401] * 7 + [SUCCESS]


class Route(NamedTuple):
    outcomes: list
    body: dict | None = None

    def get_authorized_caller(self):
        return CALLERS[self.outcomes.index(SUCCESS)]


IN_DATABASE = {"databaseId": "$databases"}
INSERTION = {"operation": "insert", "tableId": "$tables", "values": {"name": "Bun"}}
TABLE = {**IN_DATABASE, "name": "orders", "columns": [{"name": "total", "type": "int"}]}
TABLE_UPDATE = {"version": 1, "name": "meals"}
TYPE = {**IN_DATABASE, "name": "even", "baseType": "int", "validator": "value % 2 === 0"}
QUERY = {**IN_DATABASE, "name": "One", "sql": "SELECT 1"}
FUNCTION = {**IN_DATABASE, "name": "triple", "params": ["x"], "body": "return x * 3"}
COMPONENT = {**IN_DATABASE, "name": "footer"}
SITE = {**IN_DATABASE, "slug": "second-site", "pages": [{"path": "/", "html": "Home"}]}
MEMBER = {**IN_DATABASE, "invitedEmail": "invitee@example.com", "role": "viewer"}
RESULT_SET = {**IN_DATABASE, "columns": [{"name": "total"}], "rows": [[1]]}
UPLOAD = {**IN_DATABASE, "file": "$csv_content"}

ROUTES = {
    # Accounts
    "GET /health": Route(PUBLIC),
    "POST /auth/code": Route(PUBLIC, {"email": "$sign_in_email"}),
    "POST /auth/session": Route(PUBLIC, {"email": "$sign_in_email", "code": "$sign_in_code"}),
    "POST /auth/signout": Route(SIGNED_IN),
    "GET /account": Route(SIGNED_IN),
    "PUT /account": Route(SIGNED_IN, {"displayName": "Renamed"}),
    "PATCH /account": Route(SIGNED_IN, {"displayName": "Renamed"}),
    "DELETE /account": Route(SIGNED_IN),
    "GET /devices": Route(SIGNED_IN),
    "DELETE /devices/{id}": Route(DEVICE_OWNER),
    # Databases and sharing
    "GET /time-zones": Route(SIGNED_IN),
    "GET /locales": Route(SIGNED_IN),
    "GET /databases": Route(SIGNED_IN),
    "POST /databases": Route(SIGNED_IN, {"name": "Blog"}),
    "GET /databases/{id}": Route(VIEWER),
    "PUT /databases/{id}": Route(OWNER, {"name": "Blog"}),
    "PATCH /databases/{id}": Route(OWNER, {"name": "Blog"}),
    "DELETE /databases/{id}": Route(OWNER),
    "POST /databases/{id}/leave": Route(COLLABORATOR),
    "GET /members": Route(OWNER),
    "POST /members": Route(OWNER, MEMBER),
    "PUT /members/{id}": Route(OWNER, {"role": "viewer"}),
    "PATCH /members/{id}": Route(OWNER, {"role": "viewer"}),
    "DELETE /members/{id}": Route(OWNER),
    "POST /members/{id}/resend": Route(OWNER),
    "GET /invitations": Route(SIGNED_IN),
    "POST /invitations/{id}/accept": Route(INVITEE),
    "POST /invitations/{id}/decline": Route(INVITEE),
    # Tables and rows
    "GET /tables": Route(VIEWER),
    "POST /tables": Route(EDITOR, TABLE),
    "GET /tables/{id}": Route(VIEWER),
    "PUT /tables/{id}": Route(EDITOR, TABLE_UPDATE),
    "DELETE /tables/{id}": Route(EDITOR),
    "POST /tables/{id}/migration-preview": Route(EDITOR, TABLE_UPDATE),
    "GET /tables/{id}/deletion-preview": Route(EDITOR),
    "GET /tables/{id}/snapshot": Route(VIEWER),
    "GET /tables/{id}/changes": Route(VIEWER),
    "GET /tables/{id}/operations": Route(VIEWER),
    "GET /tables/{id}/columns/{columnId}/choices": Route(VIEWER),
    "GET /databases/{id}/tables/{tableId}/rows": Route(VIEWER),
    "GET /databases/{id}/tables/{tableId}/rows/{rowId}": Route(VIEWER),
    "POST /databases/{id}/batch": Route(EDITOR, {"batchId": "$unused_id", "changes": [INSERTION]}),
    "POST /databases/{id}/operations/{operationId}/undo": Route(EDITOR, {}),
    # Datatypes
    "GET /types": Route(VIEWER),
    "POST /types": Route(EDITOR, TYPE),
    "GET /types/{id}": Route(VIEWER),
    "PUT /types/{id}": Route(EDITOR, TYPE),
    "PATCH /types/{id}": Route(EDITOR, TYPE),
    "DELETE /types/{id}": Route(EDITOR),
    "POST /types/test": Route(EDITOR, {**TYPE, "value": 2}),
    # Queries and functions
    "GET /queries": Route(VIEWER),
    "POST /queries": Route(EDITOR, QUERY),
    "GET /queries/{id}": Route(VIEWER),
    "PUT /queries/{id}": Route(EDITOR, QUERY),
    "PATCH /queries/{id}": Route(EDITOR, QUERY),
    "DELETE /queries/{id}": Route(EDITOR),
    "GET /functions": Route(VIEWER),
    "POST /functions": Route(EDITOR, FUNCTION),
    "GET /functions/{id}": Route(VIEWER),
    "PUT /functions/{id}": Route(EDITOR, FUNCTION),
    "PATCH /functions/{id}": Route(EDITOR, FUNCTION),
    "DELETE /functions/{id}": Route(EDITOR),
    # Files
    "GET /files": Route(VIEWER),
    "POST /files": Route(EDITOR, UPLOAD),
    "GET /files/{id}": Route(VIEWER),
    "PUT /files/{id}": Route(EDITOR, {"path": "/moved.txt"}),
    "PATCH /files/{id}": Route(EDITOR, {"path": "/moved.txt"}),
    "DELETE /files/{id}": Route(EDITOR),
    "GET /files/{id}/usage": Route(VIEWER),
    "GET /files/{id}/text": Route(VIEWER),
    "PUT /files/{id}/text": Route(EDITOR, {"text": "Edited"}),
    "GET /directories": Route(VIEWER),
    "POST /directories": Route(EDITOR, {**IN_DATABASE, "path": "/images"}),
    "PUT /directories/{id}": Route(EDITOR, {"path": "/moved"}),
    "PATCH /directories/{id}": Route(EDITOR, {"path": "/moved"}),
    "DELETE /directories/{id}": Route(EDITOR),
    "GET /directories/{id}/usage": Route(VIEWER),
    # CSV
    "POST /csv-imports": Route(EDITOR, UPLOAD),
    "POST /csv-imports/{id}/preview": Route(EDITOR, {}),
    "POST /csv-imports/{id}/commit": Route(EDITOR, {"tableName": "imported"}),
    "POST /csv-exports": Route(VIEWER, RESULT_SET),
    "GET /tables/{id}/csv": Route(VIEWER),
    # Components and sites
    "GET /components": Route(VIEWER),
    "POST /components": Route(EDITOR, COMPONENT),
    "GET /components/{id}": Route(VIEWER),
    "PUT /components/{id}": Route(EDITOR, COMPONENT),
    "PATCH /components/{id}": Route(EDITOR, COMPONENT),
    "DELETE /components/{id}": Route(EDITOR),
    "POST /components/{id}/deploy": Route(EDITOR),
    "POST /components/{id}/undeploy": Route(EDITOR),
    "POST /tables/{id}/form-html": Route(EDITOR, {"columnIds": ["$columns"]}),
    "GET /sites": Route(VIEWER),
    "POST /sites": Route(EDITOR, SITE),
    "GET /sites/{id}": Route(VIEWER),
    "PUT /sites/{id}": Route(EDITOR, SITE),
    "PATCH /sites/{id}": Route(EDITOR, SITE),
    "DELETE /sites/{id}": Route(EDITOR),
    "POST /sites/{id}/publish": Route(EDITOR),
    "POST /sites/{id}/unpublish": Route(EDITOR),
    # Backups
    "GET /databases/{id}/backup": Route(VIEWER),
    "POST /databases/from-backup": Route(SIGNED_IN, {"file": "$backup_content"}),
    "POST /databases/from-template": Route(SIGNED_IN, {"template": "cafe", "name": "Café"}),
    # Recordset API
    "GET /keys": Route(OWNER),
    "POST /keys": Route(OWNER, IN_DATABASE),
    "DELETE /keys/{id}": Route(OWNER),
    "POST /recordset": Route(API_KEY, {"operation": "read", "table": "dishes"}),
}
