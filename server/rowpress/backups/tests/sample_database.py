"""A database with every kind of object, and its content in a form that has no generated ids."""

import json
import re
from uuid import UUID

from rowpress.files.directories import create_directory
from rowpress.files.storage import read_content
from rowpress.files.uploads import store_file
from rowpress.publishing.components import create_component
from rowpress.publishing.models import Page
from rowpress.publishing.sites import create_site
from rowpress.tables.custom_types import create_custom_type
from rowpress.tables.tests.factories import build_reference, create_table, write_changes
from rowpress.tables.writes import Change

LOGO = b'<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1 1"/>'
CELLS_BY_TYPE = {
    "varchar": "Crème brûlée",
    "text": 'Line 1\r\n"Line 2" 😀 ',
    "int": -7,
    "number": 0.1,
    "date": "2027-03-01",
    "datetime": "2027-06-10T17:30:00Z",
    "bool": False,
    "currency": 1999,
    "set": ["a", "b"],
    "enum": "b",
    "url": "https://example.com/a?b=c",
    "image": "https://example.com/photo.jpg",
    "fsimage": "/img/café.svg",
    "range": 2.5,
    "email": "owner@example.com",
    "tel": "+1 202 555 0100",
    "file": "/notes.txt",
}
OPTIONS_BY_TYPE = {
    "set": {"values": ["a", "b"]},
    "enum": {"values": ["a", "b"]},
    "range": {"min": 0, "max": 5, "step": 0.5},
}


def populate_database(database):
    database.description, database.time_zone, database.locale = "Menu", "Europe/Berlin", "de-DE"
    database.save()
    store_file(database, "/img/café.svg", LOGO)
    store_file(database, "/notes.txt", b"Notes")
    create_directory(database, "/empty/nested")
    _create_samples(database)
    dishes = _create_related_tables(database)

    database.custom_functions.create(name="double", params=["x"], body="return x * 2;\n")
    query = database.saved_queries.create(name="Menu", sql="SELECT * FROM dishes")
    database.saved_queries.create(name="Menu!", sql="SELECT 1; SELECT 2", is_script=True)
    form = {
        "tableId": str(dishes.id),
        "columnIds": [dishes.find_column("code").id],
        "successMessage": "Thanks",
        "notifyOwner": True,
    }
    create_component(
        database, name="menu", html="<p>", css="p {}", js="root", query=query, form=form
    )
    pages = [{"path": "/", "title": "Home", "html": "{{> menu}}"}, {"path": "/home", "html": "2"}]
    create_site(database, slug="my-cafe", css="h1 {}", head_html="<meta>", pages=pages)


def _create_samples(database):
    columns = {
        name: {"type": name, "options": OPTIONS_BY_TYPE.get(name, {})} for name in CELLS_BY_TYPE
    }
    table = create_table(database, "samples", **columns)
    _insert_rows(table, [CELLS_BY_TYPE, {}, {"varchar": ""}])
    database.tables.update(custom_html="<p>{{varchar}}</p>", custom_css="p {}", custom_js="root")


def _create_related_tables(database):
    code = create_custom_type(
        database,
        name="code",
        base_type="varchar",
        validator="value.length > 1",
        input_html="<input>",
    )
    key = {"type": "int", "unique": True, "required": True, "defaultGenerator": "autoIncrement"}
    categories = create_table(database, "categories", id=key, label="varchar")
    _insert_rows(categories, [{"label": "Drinks"}, {"label": "Deleted"}])
    write_changes(categories, [Change("delete", categories.id, UUID(int=1))])
    dishes = create_table(
        database,
        "dishes",
        code={"type": "varchar", "customTypeId": str(code.id)},
        category={"type": "int", "reference": build_reference(categories, "id", "label")},
        stock={"type": "int", "defaultValue": 5},
    )
    _insert_rows(dishes, [{"code": "T1", "category": 1, "stock": None}])
    return dishes


def _insert_rows(table, rows):
    changes = [Change("insert", table.id, UUID(int=index), row) for index, row in enumerate(rows)]
    write_changes(table, changes)


def describe_content(database):
    """Read the models directly, so that a field which the export omits causes a difference."""
    database.refresh_from_db()
    tables = database.tables.order_by("name")
    content = {
        "settings": [database.name, database.description, database.time_zone, database.locale],
        "counters": [database.row_count, database.storage_bytes],
        "tables": _read_fields(tables),
        "rows": [list(table.rows.values_list("id", "values")) for table in tables],
        "types": _read_fields(database.custom_types),
        "functions": _read_fields(database.custom_functions),
        "queries": _read_fields(database.saved_queries.order_by("name")),
        "components": _read_fields(database.components),
        "sites": _read_fields(database.sites),
        "pages": _read_fields(Page.objects.filter(site__database=database)),
        "directories": sorted(database.directories.values_list("path", flat=True)),
        "files": {file.path: read_content(file).decode() for file in database.files.all()},
    }
    named_objects = [*tables, *database.custom_types.all(), *database.saved_queries.all()]
    names_by_id = {str(item.id): item.name for item in named_objects} | {
        column["id"]: column["name"] for table in tables for column in table.columns
    }
    id_pattern = "|".join(names_by_id)
    text = re.sub(id_pattern, lambda match: names_by_id[match[0]], json.dumps(content, default=str))
    return json.loads(text)


GENERATED_FIELDS = {
    *("id", "database_id", "site_id", "release_id", "embed_key", "created_at", "updated_at"),
    *("version", "data_revision", "delta_base_revision", "last_row_position"),
}


def _read_fields(queryset):
    return [
        {name: value for name, value in fields.items() if name not in GENERATED_FIELDS}
        for fields in queryset.values()
    ]
