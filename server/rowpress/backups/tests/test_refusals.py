from pathlib import Path

import pytest

from rowpress.backups import limits
from rowpress.backups.tests.support import build_backup, build_zip, post_backup
from rowpress.databases.models import Database
from rowpress.databases.tests.factories import DatabaseFactory
from rowpress.files.tests.factories import store_test_file

pytestmark = pytest.mark.django_db


def build_table_backup(rows, **column):
    columns = [{"name": "stock", "type": "int", **column}]
    return build_backup(
        {"t.jsonl": rows}, tables=[{"name": "t", "columns": columns, "rows": "t.jsonl"}]
    )


def build_damaged_backup():
    content = bytearray(build_backup())
    content[50] ^= 0xFF
    return bytes(content)


ROW = '{"values": {"stock": 1}}\n'
BACKUPS_BY_EXPECTED_TEXT = {
    "not a zip file": b"name,price",
    "incomplete": build_backup()[:-30],
    "manifest.json is damaged": build_damaged_backup(),
    "has no manifest.json": build_zip({"index.html": ""}),
    "manifest.json: Invalid JSON": build_zip({"manifest.json": "{"}),
    "another format": build_zip({"manifest.json": '{"name": "clock"}'}),
    "format version 2": build_backup(version=2),
    "manifest.json: Tables:": build_backup(tables={}),
    "manifest.json: Time zone:": build_backup(timeZone="Mars"),
    "lacks files/a.txt": build_backup(files=["/a.txt"]),
    "lacks /etc/hostname": build_backup(queries=[{"name": "q", "sql": {"file": "/etc/hostname"}}]),
    'Query "q": This name is already in use': build_backup(queries=[{"name": "q", "sql": "1"}] * 2),
    'query "q" is not in the backup': build_backup(components=[{"name": "c", "query": "q"}]),
    'Table "t": columns.0.type:': build_table_backup("", type="money"),
    't.jsonl, line 2: Column "stock" must be': build_table_backup(
        ROW + '{"values": {"stock": "a"}}'
    ),
    "t.jsonl, line 1: Expected an object": build_table_backup("[1]"),
    't.jsonl, line 2: Column "stock"': build_table_backup(ROW * 2, unique=True),
    "10,000 rows": build_table_backup(ROW * 10_001),
    "20 tables": build_backup(tables=[{"name": f"t{index}"} for index in range(21)]),
    "/a.bin: File exceeds 5 MB": build_backup({"files/a.bin": bytes(6_000_000)}, files=["/a.bin"]),
    "manifest.json exceeds 16 MB": build_zip({"manifest.json": " " * 17_000_000}),
}


@pytest.mark.parametrize("expected_text", BACKUPS_BY_EXPECTED_TEXT)
def test_invalid_backup_names_the_cause_and_creates_nothing(api_client, database, expected_text):
    response = post_backup(api_client, BACKUPS_BY_EXPECTED_TEXT[expected_text])

    assert expected_text in response.json()["message"]
    assert list(Database.objects.all()) == [database]


def test_dangling_reference_is_refused(api_client):
    columns = [
        {"name": "id", "type": "int", "unique": True},
        {"name": "parent", "type": "int", "reference": {"table": "t", "column": "id"}},
    ]
    backup = build_backup(
        {"t.jsonl": '{"values": {"id": 1, "parent": 2}}'},
        tables=[{"name": "t", "columns": columns, "rows": "t.jsonl"}],
    )

    assert 'line 1: Column "parent"' in post_backup(api_client, backup).json()["message"]


def test_failed_restore_leaves_no_stored_file(api_client, settings):
    post_backup(api_client, build_backup({"files/a.txt": "a"}, files=["/a.txt", "/missing.txt"]))

    assert not [path for path in Path(settings.MEDIA_ROOT).rglob("*") if path.is_file()]


def test_restore_counts_towards_the_database_limit(api_client, owner):
    DatabaseFactory.create_batch(3 - owner.owned_databases.count(), owner=owner)

    assert "3 databases" in post_backup(api_client, build_backup()).json()["message"]


def test_zip_that_unpacks_above_the_limit_returns_413(api_client, monkeypatch):
    monkeypatch.setattr(limits, "MAX_BACKUP_BYTES", 10_000)

    assert post_backup(api_client, build_backup({"zeros": bytes(10_001)})).status_code == 413


def test_entry_named_many_times_counts_each_time(api_client, monkeypatch):
    monkeypatch.setattr(limits, "MAX_BACKUP_BYTES", 10_000)
    queries = [{"name": f"q{index}", "sql": {"file": "q.sql"}} for index in range(3)]

    assert (
        post_backup(api_client, build_backup({"q.sql": "1" * 4000}, queries=queries)).status_code
        == 413
    )


def test_backup_too_large_to_restore_is_not_exported(api_client, database, monkeypatch):
    monkeypatch.setattr(limits, "MAX_BACKUP_BYTES", 10_000)
    store_test_file(database, "/zeros", bytes(10_001))

    assert api_client.get(f"/databases/{database.id}/backup").status_code == 413
