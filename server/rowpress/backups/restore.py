"""Creates a database from a backup, with the validation and limits of the API."""

import secrets
from typing import Any

from django.db import transaction
from rest_framework.serializers import Serializer

from rowpress.accounts.models import User
from rowpress.backups.archive import FILES_DIRECTORY, MANIFEST_NAME, BackupArchive
from rowpress.backups.errors import attribute_errors_to
from rowpress.backups.manifest import Definition
from rowpress.backups.names import resolve_name
from rowpress.backups.restore_tables import restore_tables
from rowpress.core.serializers import validate_data
from rowpress.databases.lifecycle import create_database
from rowpress.databases.models import Database
from rowpress.databases.object_api import convert_duplicate_name_error
from rowpress.databases.serializers import DatabaseSerializer
from rowpress.files.directories import create_directory
from rowpress.files.storage import discard_content_on_error
from rowpress.files.uploads import store_file
from rowpress.publishing.models import Site
from rowpress.publishing.serializers import ComponentSerializer, SiteSerializer
from rowpress.queries.serializers import CustomFunctionSerializer, SavedQuerySerializer
from rowpress.tables.custom_types import create_custom_type
from rowpress.tables.serializers.custom_types import CustomTypeSerializer

# Leaves room for a hyphen and a suffix within the 30 characters of a slug.
MAX_SLUG_STEM_LENGTH = 25


def restore_database(
    owner: User, archive: BackupArchive, manifest: Definition, **overrides: Any
) -> Database:
    """Create the whole database or nothing. `overrides` are validated Database fields."""
    with attribute_errors_to(MANIFEST_NAME):
        fields = validate_data(DatabaseSerializer, manifest)

    with discard_content_on_error(), transaction.atomic():
        database = create_database(owner, **(fields | overrides))
        _restore_files(database, archive, manifest)
        for definition in manifest["types"]:
            _restore_type(database, definition)
        restore_tables(database, archive, manifest["tables"])
        for definition in manifest["functions"]:
            with attribute_errors_to(f'Function "{definition["name"]}"'):
                _create_object(database, CustomFunctionSerializer, definition)
        for definition in manifest["queries"]:
            with attribute_errors_to(f'Query "{definition["name"]}"'):
                _create_object(database, SavedQuerySerializer, definition)
        for definition in manifest["components"]:
            _restore_component(database, definition)
        for definition in manifest["sites"]:
            _restore_site(database, definition)
    return database


def _restore_files(database: Database, archive: BackupArchive, manifest: Definition) -> None:
    for path in sorted(manifest["directories"]):
        with attribute_errors_to(path):
            create_directory(database, path)
    for path in manifest["files"]:
        content = archive.read_entry(FILES_DIRECTORY + path)
        with attribute_errors_to(path):
            store_file(database, path, content)


def _restore_type(database: Database, definition: Definition) -> None:
    with attribute_errors_to(f'Datatype "{definition["name"]}"'):
        fields = validate_data(CustomTypeSerializer, definition | {"databaseId": database.id})
        del fields["database_id"]
        create_custom_type(database, **fields)


def _restore_component(database: Database, definition: Definition) -> None:
    query_name, form = definition.get("query"), definition["form"]
    query_ids = dict(database.saved_queries.values_list("name", "id"))
    with attribute_errors_to(f'Component "{definition["name"]}"'):
        ids = {
            "queryId": resolve_name(query_ids, query_name, kind="query") if query_name else None,
            "form": form and _resolve_form(database, form),
        }
        _create_object(database, ComponentSerializer, definition | ids)


def _resolve_form(database: Database, form: Definition) -> Definition:
    tables_by_name = {table.name: table for table in database.tables.all()}
    table = resolve_name(tables_by_name, form["table"], kind="table")
    column_ids = {column.name: column.id for column in table.get_columns()}
    return form | {
        "tableId": table.id,
        "columnIds": [resolve_name(column_ids, name, kind="column") for name in form["columns"]],
    }


def _restore_site(database: Database, definition: Definition) -> None:
    slug = definition["slug"]
    while Site.objects.filter(slug=slug).exists():
        slug = f"{definition['slug'][:MAX_SLUG_STEM_LENGTH]}-{secrets.token_hex(2)}"
    with attribute_errors_to(f'Site "{definition["slug"]}"'):
        _create_object(database, SiteSerializer, definition | {"slug": slug})


def _create_object(
    database: Database, serializer_class: type[Serializer[Any]], definition: Definition
) -> None:
    serializer = serializer_class(
        data=definition | {"databaseId": database.id}, context={"database": database}
    )
    serializer.is_valid(raise_exception=True)
    with convert_duplicate_name_error():
        serializer.save()
