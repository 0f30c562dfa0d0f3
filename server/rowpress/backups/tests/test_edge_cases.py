"""Backups of unusual but valid databases, and backups that other tools have rewritten."""

import codecs

import pytest

from rowpress.backups.tests.support import (
    build_backup,
    download_backup,
    post_backup,
    restore_backup,
)
from rowpress.tables.columns import ColumnReference
from rowpress.tables.tests.factories import (
    build_reference,
    change_column,
    create_table,
    insert_rows,
    read_column,
)


@pytest.fixture
def copy_database(api_client, database):
    return lambda: restore_backup(api_client, download_backup(api_client, database))


def test_null_in_an_auto_increment_column_stays_null(database, copy_database):
    table = create_table(database, "invoices", number="int")
    insert_rows(table, [{"number": None}, {"number": 1}])
    change_column(table, "number", default_generator="autoIncrement")

    assert read_column(copy_database().tables.get(), "number") == [None, 1]


def test_tables_that_reference_each_other_restore(database, copy_database):
    key = {"type": "int", "unique": True}
    teams = create_table(database, "teams", id=key)
    insert_rows(teams, [{"id": 1}])
    leaders = create_table(
        database, "leaders", id=key | {"reference": build_reference(teams, "id")}
    )
    insert_rows(leaders, [{"id": 1}])
    change_column(teams, "id", reference=ColumnReference(leaders.id, leaders.find_column("id").id))

    assert [read_column(table, "id") for table in copy_database().tables.all()] == [[1], [1]]


def test_longest_page_path_restores(api_client, database, copy_database):
    site = {"databaseId": database.id, "slug": "my-cafe", "pages": [{"path": "a" * 100}]}
    api_client.post("/sites", site)

    assert copy_database().sites.get().pages.get().path == "/" + "a" * 100


def test_byte_order_mark_of_a_source_text_is_removed(api_client):
    backup = build_backup(
        {"menu.css": codecs.BOM_UTF8 + b"p {}"},
        components=[{"name": "menu", "css": {"file": "menu.css"}}],
    )

    assert restore_backup(api_client, backup).components.get().css == "p {}"


def test_entry_names_with_backslashes_restore(api_client):
    backup = build_backup({"files\\menu.txt": "Tea"}, files=["/menu.txt"])

    assert restore_backup(api_client, backup).files.get().path == "/menu.txt"


def test_entry_names_in_a_dos_code_page_restore(api_client):
    backup = build_backup({"files/caf_.txt": "Tea"}, files=["/café.txt"])
    backup = backup.replace(b"caf_.txt", "café.txt".encode("cp850"))

    assert restore_backup(api_client, backup).files.get().path == "/café.txt"


def test_manifest_with_decomposed_accents_finds_its_entries(api_client):
    backup = build_backup({"files/caf\u00e9.txt": "Tea"}, files=["/cafe\u0301.txt"])

    assert restore_backup(api_client, backup).files.get().path == "/caf\u00e9.txt"


def build_counter_backup(last_value):
    column = {"name": "number", "type": "int", "defaultGenerator": "autoIncrement"}
    return build_backup(
        tables=[{"name": "invoices", "columns": [column | {"autoIncrementValue": last_value}]}]
    )


def test_auto_increment_value_with_a_decimal_point_is_kept(api_client):
    table = restore_backup(api_client, build_counter_backup(7.0)).tables.get()

    assert insert_rows(table, [{}])[0]["values"] == {"number": 8}


def test_invalid_auto_increment_value_is_refused_with_its_path(api_client):
    response = post_backup(api_client, build_counter_backup("seven"))

    assert "tables.0.columns.0.autoIncrementValue" in response.json()["message"]


def test_version_given_as_text_is_quoted_in_the_refusal(api_client):
    response = post_backup(api_client, build_backup(version="1"))

    assert 'format version "1".' in response.json()["message"]
