import re
from contextlib import contextmanager
from uuid import uuid4

from django.core.files.uploadedfile import SimpleUploadedFile
from django.db import transaction
from rest_framework.test import APIClient

from rowpress.accounts.codes import generate_code, reset_code
from rowpress.accounts.sessions import create_session_token
from rowpress.backups.export import export_database
from rowpress.csv_transfer.importing import create_import
from rowpress.databases.tests.factories import DatabaseFactory, MembershipFactory
from rowpress.files.tests.factories import store_test_file
from rowpress.queries.models import CustomFunction, SavedQuery
from rowpress.recordset.keys import create_key
from rowpress.tables.tests.factories import build_reference, create_table, insert_rows

CSV_CONTENT = b"name\nSoup\n"


@contextmanager
def roll_back_changes():
    with transaction.atomic():
        yield
        transaction.set_rollback(True)


class SampleData:
    """A database with one object of every kind. `values` has their ids, by collection name."""

    def __init__(self, owner, name):
        self.database = database = DatabaseFactory(owner=owner, name=name)
        invitation = MembershipFactory(database=database, status="pending")
        users = {
            "non_member": DatabaseFactory().owner,
            "pending": invitation.user,
            "revoked": MembershipFactory(database=database, status="revoked").user,
            "viewer": MembershipFactory(database=database, role="viewer").user,
            "editor": MembershipFactory(database=database, role="editor").user,
            "owner": owner,
        }
        self.tokens = {caller: create_session_token(user, name) for caller, user in users.items()}
        api_key, self.tokens["key"] = create_key(database.id, scope="readwrite")
        sign_in_email = f"{name}@example.com"
        reset_code(sign_in_email)
        ids = {
            "databases": database.id,
            "devices": owner.devices.get(name=name).id,
            "members": invitation.id,
            "invitations": invitation.id,
            "keys": api_key.id,
            "unused_id": uuid4(),
            **create_sample_tables(database),
            **create_sample_objects(database),
        }
        self.values = {key: str(value) for key, value in ids.items()} | {
            "sign_in_email": sign_in_email,
            "sign_in_code": generate_code(sign_in_email),
            "file_path": database.files.get().path,
            "csv_content": CSV_CONTENT,
            "backup_content": export_database(database),
        }

    def build_headers(self, caller):
        return {} if caller == "anonymous" else {"Authorization": f"Bearer {self.tokens[caller]}"}


def create_sample_tables(database):
    categories = create_table(database, "categories", code={"type": "int", "unique": True})
    reference = build_reference(categories, "code")
    dishes = create_table(
        database,
        "dishes",
        name="varchar",
        category={"type": "int", "reference": reference},
        recipe="file",
    )
    insert_rows(categories, [{"code": 1}])
    [row] = insert_rows(dishes, [{"name": "Tea", "category": 1}])
    return {
        "tables": dishes.id,
        "table_name": dishes.name,
        "columns": dishes.find_column("category").id,
        "rows": row["id"],
        "operations": dishes.change_sets.get().operation_id,
        "referenced_table": reference["tableId"],
        "referenced_column": reference["columnId"],
    }


def create_sample_objects(database):
    query = SavedQuery.objects.create(database=database, name="Menu", sql="SELECT name FROM dishes")
    site = database.sites.create(slug=database.name)
    site.pages.create(position=0, path="/", html="{{> menu}}")
    objects = {
        "queries": query,
        "functions": CustomFunction.objects.create(database=database, name="one", body="return 1"),
        "types": database.custom_types.create(name="any", base_type="int", validator="true"),
        "components": database.components.create(name="menu", html="{{name}}", query=query),
        "sites": site,
        "files": store_test_file(database, f"/notes/{database.name}.txt"),
        "directories": database.directories.get(),
        "csv-imports": create_import(database, CSV_CONTENT),
    }
    return {collection: instance.id for collection, instance in objects.items()}


def get_path_parameters(path, values):
    """Give each parameter in `path` the id of the collection that precedes it."""
    return {name: values[collection] for collection, name in re.findall(r"([\w-]+)/{(\w+)}", path)}


def resolve_placeholders(template, values):
    match template:
        case dict():
            return {key: resolve_placeholders(item, values) for key, item in template.items()}
        case list():
            return [resolve_placeholders(item, values) for item in template]
        case str() if template.startswith("$"):
            return values[template[1:]]
    return template


def call_route(headers, route_name, body_template, values):
    """Send a request to `route_name`, such as `GET /tables/{id}`, and roll back what it changes."""
    client = APIClient(headers=headers)
    method, path = route_name.split()
    path = path.format(**get_path_parameters(path, values))
    body = resolve_placeholders(body_template, values)
    with roll_back_changes():
        if method == "GET":
            return client.get(path, {"databaseId": values["databases"]})
        if body and "file" in body:
            upload = SimpleUploadedFile("upload", body["file"])
            return client.post(path, {**body, "file": upload}, format="multipart")
        return getattr(client, method.lower())(path, body)
