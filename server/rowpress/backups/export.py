"""Writes a database as a zip file. docs/backups.md describes the format."""

from collections.abc import Iterable
from io import BytesIO
from typing import Any
from zipfile import ZIP_DEFLATED, ZipFile

import orjson
from django.db import transaction
from django.utils.text import slugify

from rowpress.backups.archive import FILES_DIRECTORY, MANIFEST_NAME
from rowpress.backups.limits import validate_backup_size
from rowpress.backups.manifest import FORMAT_NAME, FORMAT_VERSION, Definition
from rowpress.databases.models import Database
from rowpress.databases.revisions import lock_database
from rowpress.files.storage import read_content
from rowpress.publishing.models import Component, Site
from rowpress.publishing.protocol import FormDeclaration
from rowpress.queries.models import CustomFunction, SavedQuery
from rowpress.tables.column_types import FILE_TYPE_NAMES
from rowpress.tables.columns import Column, ColumnReference
from rowpress.tables.models import CustomType, Table

COLUMN_KEYS = ("name", "type", "required", "unique", "defaultValue", "defaultGenerator", "options")


@transaction.atomic
def export_database(database: Database) -> bytes:
    """The lock keeps rows, schema and stored files consistent with each other."""
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED, compresslevel=1) as zip_file:
        BackupWriter(lock_database(database.id), zip_file).write_backup()
    validate_backup_size(output.tell())
    return output.getvalue()


class BackupWriter:
    """Each `_write_` method stores an object's entries and returns its part of the manifest."""

    def __init__(self, database: Database, zip_file: ZipFile) -> None:
        self._database = database
        self._zip_file = zip_file
        self._tables_by_id = {str(table.id): table for table in database.tables.all()}
        self._type_names = dict(database.custom_types.values_list("id", "name"))
        self._base_names: set[str] = set()
        self._unpacked_bytes = 0

    def write_backup(self) -> None:
        database = self._database
        manifest = {
            "format": FORMAT_NAME,
            "version": FORMAT_VERSION,
            "name": database.name,
            "description": database.description,
            "timeZone": database.time_zone,
            "locale": database.locale,
            "types": list(map(self._write_type, database.custom_types.all())),
            "functions": list(
                map(self._write_function, database.custom_functions.order_by("name"))
            ),
            "tables": list(map(self._write_table, self._tables_by_id.values())),
            "queries": list(map(self._write_query, database.saved_queries.order_by("name"))),
            "components": list(
                map(self._write_component, database.components.select_related("query"))
            ),
            "sites": list(map(self._write_site, database.sites.prefetch_related("pages"))),
            "directories": sorted(database.directories.values_list("path", flat=True)),
            "files": self._write_files(),
        }
        self._write_entry(MANIFEST_NAME, [orjson.dumps(manifest, option=orjson.OPT_INDENT_2)])

    def _write_type(self, custom_type: CustomType) -> Definition:
        base_name = self._reserve_base_name("types", custom_type.name)
        return {
            "name": custom_type.name,
            "baseType": custom_type.base_type,
            "validator": self._write_text(f"{base_name}.js", custom_type.validator),
            "inputHtml": self._write_text(f"{base_name}.html", custom_type.input_html),
        }

    def _write_function(self, function: CustomFunction) -> Definition:
        base_name = self._reserve_base_name("functions", function.name)
        return {
            "name": function.name,
            "params": function.params,
            "body": self._write_text(f"{base_name}.js", function.body),
        }

    def _write_table(self, table: Table) -> Definition:
        base_name = self._reserve_base_name("tables", table.name)
        self._write_entry(f"{base_name}.jsonl", _serialize_rows(table))
        return {
            "name": table.name,
            "columns": [self._describe_column(table, column) for column in table.get_columns()],
            "rows": f"{base_name}.jsonl",
            "customHtml": self._write_text(f"{base_name}.html", table.custom_html),
            "customCss": self._write_text(f"{base_name}.css", table.custom_css),
            "customJs": self._write_text(f"{base_name}.js", table.custom_js),
        }

    def _describe_column(self, table: Table, column: Column) -> Definition:
        return {
            **{key: value for key, value in column.to_json().items() if key in COLUMN_KEYS},
            "customType": column.custom_type_id and self._type_names[column.custom_type_id],
            "reference": column.reference and self._describe_reference(column.reference),
            "autoIncrementValue": table.auto_increment_values.get(column.id),
        }

    def _describe_reference(self, reference: ColumnReference) -> Definition:
        table = self._tables_by_id[str(reference.table_id)]
        columns = table.get_columns_by_id()
        return {
            "table": table.name,
            "column": columns[reference.column_id].name,
            "labelColumn": reference.label_column_id and columns[reference.label_column_id].name,
        }

    def _write_query(self, query: SavedQuery) -> Definition:
        base_name = self._reserve_base_name("queries", query.name)
        return {
            "name": query.name,
            "isScript": query.is_script,
            "sql": self._write_text(f"{base_name}.sql", query.sql),
        }

    def _write_component(self, component: Component) -> Definition:
        base_name = self._reserve_base_name("components", component.name)
        return {
            "name": component.name,
            "source": component.source,
            "query": component.query and component.query.name,
            "form": component.form and self._describe_form(component.form),
            "html": self._write_text(f"{base_name}.html", component.html),
            "css": self._write_text(f"{base_name}.css", component.css),
            "js": self._write_text(f"{base_name}.js", component.js),
        }

    def _describe_form(self, form: FormDeclaration) -> Definition | None:
        """A draft's form can still name what was since dropped or changed to a file column."""
        table = self._tables_by_id.get(form["tableId"])
        columns = table.get_columns_by_id() if table else {}
        column_names = [
            column.name
            for column_id in form["columnIds"]
            if (column := columns.get(column_id)) and column.type not in FILE_TYPE_NAMES
        ]
        if table is None or not column_names:
            return None
        return {
            "table": table.name,
            "columns": column_names,
            "successMessage": form["successMessage"],
            "notifyOwner": form["notifyOwner"],
        }

    def _write_site(self, site: Site) -> Definition:
        directory = f"sites/{site.slug}"
        pages = []
        for page in site.pages.all():
            base_name = self._reserve_base_name(f"{directory}/pages", page.path[1:] or "home")
            html = self._write_text(f"{base_name}.html", page.html)
            pages.append({"path": page.path, "title": page.title, "html": html})
        return {
            "slug": site.slug,
            "css": self._write_text(f"{directory}/site.css", site.css),
            "headHtml": self._write_text(f"{directory}/head.html", site.head_html),
            "pages": pages,
        }

    def _write_files(self) -> list[str]:
        files = self._database.files.order_by("path")
        for file in files:
            self._write_entry(FILES_DIRECTORY + file.path, [read_content(file)])
        return [file.path for file in files]

    def _reserve_base_name(self, directory: str, object_name: str) -> str:
        """Return an unused entry name, without a suffix, that every file system accepts."""
        preferred_name = f"{directory}/{slugify(object_name) or 'item'}"
        base_name, number = preferred_name, 1
        while base_name in self._base_names:
            number += 1
            base_name = f"{preferred_name}-{number}"
        self._base_names.add(base_name)
        return base_name

    def _write_text(self, name: str, text: str) -> str | dict[str, Any]:
        if not text:
            return ""
        self._write_entry(name, [text.encode()])
        return {"file": name}

    def _write_entry(self, name: str, chunks: Iterable[bytes]) -> None:
        with self._zip_file.open(name, "w") as entry:
            for chunk in chunks:
                self._unpacked_bytes += len(chunk)
                validate_backup_size(self._unpacked_bytes)
                entry.write(chunk)


def _serialize_rows(table: Table) -> Iterable[bytes]:
    columns = table.get_columns()
    for row_id, cells in table.rows.values_list("id", "values").iterator():
        values = {column.name: cells.get(column.id) for column in columns}
        yield orjson.dumps({"id": row_id, "values": values}, option=orjson.OPT_APPEND_NEWLINE)
