from datetime import timedelta
from uuid import UUID, uuid4

import pytest
import time_machine
from django.utils import timezone

from rowpress.core.errors import PlanLimitError
from rowpress.tables import snapshots
from rowpress.tables.models import AppliedBatch, ChangeSet, Table
from rowpress.tables.snapshots import build_snapshot
from rowpress.tables.tasks import prune_change_log
from rowpress.tables.tests.factories import (
    change_column,
    create_table,
    delete_row,
    insert_rows,
    set_columns,
    update_row,
    write_changes,
)
from rowpress.tables.writes import Change


def test_snapshot_has_all_rows_as_arrays(api_client, dishes, tea):
    [bun] = insert_rows(dishes, [{"name": "Bun"}])

    assert api_client.get(f"/tables/{dishes.id}/snapshot").json() == {
        "tableId": str(dishes.id),
        "version": 1,
        "dataRevision": 2,
        "columnIds": [column["id"] for column in dishes.columns],
        "isDelta": False,
        "rows": [[tea["id"], 1, "Tea", 250, 8], [bun["id"], 2, "Bun", None, None]],
        "deletedRowIds": [],
    }


def test_delta_has_only_the_changes_since_the_revision(api_client, dishes, tea):
    bun, _ = insert_rows(dishes, [{"name": "Bun"}, {"name": "Soup"}])
    revision = dishes.data_revision
    update_row(dishes, tea, stock=7)
    delete_row(dishes, bun)
    insert_rows(dishes, [{"name": "Cake"}])

    delta = api_client.get(f"/tables/{dishes.id}/snapshot", {"sinceRevision": revision}).json()

    assert delta["isDelta"] is True
    assert [row[2] for row in delta["rows"]] == ["Tea", "Cake"]
    assert delta["deletedRowIds"] == [bun["id"]]


def test_schema_change_requires_a_full_snapshot(dishes, tea):
    change_column(dishes, "stock", type="number")

    assert build_snapshot(dishes, tea["revision"])["isDelta"] is False


def test_delta_never_spans_two_table_versions(dishes, tea):
    set_columns(dishes, dishes.get_columns(), name="menu")

    assert build_snapshot(dishes, tea["revision"])["isDelta"] is False


def test_revision_ahead_of_the_table_gets_a_full_snapshot(dishes, tea):
    assert build_snapshot(dishes, since_revision=99)["isDelta"] is False


def test_row_that_was_deleted_and_inserted_again_requires_a_full_snapshot(dishes, tea):
    delete_row(dishes, tea)
    write_changes(dishes, [Change("insert", dishes.id, UUID(tea["id"]), {"name": "Tea"})])

    assert build_snapshot(dishes, tea["revision"])["isDelta"] is False


def test_snapshot_of_an_outdated_table_instance_is_current(dishes, tea):
    outdated_table = Table.objects.get()
    change_column(dishes, "stock", type="currency")

    snapshot = build_snapshot(outdated_table)

    assert (snapshot["version"], snapshot["rows"][0][4]) == (2, 800)


def test_table_above_the_size_limit_is_refused_with_the_limit(database, monkeypatch):
    monkeypatch.setattr(snapshots, "MAX_SNAPSHOT_BYTES", snapshots.MEGABYTE)
    table = create_table(database, "notes", body="text")
    insert_rows(table, [{"body": "a" * 65536}] * 17)

    with pytest.raises(PlanLimitError, match="1 MB"):
        build_snapshot(table)


def test_pruning_removes_only_entries_older_than_30_days(dishes):
    for age_days in [31, 29]:
        with time_machine.travel(timezone.now() - timedelta(days=age_days)):
            change = Change("insert", dishes.id, values={"name": "Tea"})
            write_changes(dishes, [change], batch_id=uuid4())

    prune_change_log()

    assert [change_set.revision for change_set in ChangeSet.objects.all()] == [2]
    assert AppliedBatch.objects.count() == 1


@pytest.mark.parametrize(("since_revision", "is_delta"), [(1, False), (2, True)])
def test_only_a_client_behind_the_pruned_log_gets_a_full_snapshot(
    dishes, tea, since_revision, is_delta
):
    delete_row(dishes, tea)
    with time_machine.travel(timezone.now() + timedelta(days=31)):
        prune_change_log()

    assert build_snapshot(dishes, since_revision)["isDelta"] is is_delta
