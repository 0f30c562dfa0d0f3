"""Properties of the change log under seeded random writes to a few row ids."""

from random import Random
from uuid import UUID

import pytest

from rowpress.tables.history.undo import undo_operation
from rowpress.tables.snapshots import build_snapshot
from rowpress.tables.tests.factories import read_rows, write_changes
from rowpress.tables.writes import Change

WRITE_COUNT = 12

pytestmark = pytest.mark.parametrize("seed", range(2))


def write_random_changes(table, random):
    row_ids = set(table.rows.values_list("id", flat=True))
    changes = []
    for _ in range(random.randint(1, 4)):
        row_id = UUID(int=random.randrange(5))
        operation = random.choice(["update", "delete"]) if row_id in row_ids else "insert"
        row_ids = row_ids - {row_id} if operation == "delete" else row_ids | {row_id}
        values = {"name": random.choice("abc"), "stock": random.choice([None, 1, 2])}
        changes.append(Change(operation, table.id, row_id, values))
    return write_changes(table, changes)


def apply_snapshot(rows, snapshot):
    rows_by_id = {
        row[0]: row for row in [*(rows if snapshot["isDelta"] else []), *snapshot["rows"]]
    }
    return [row for row_id, row in rows_by_id.items() if row_id not in snapshot["deletedRowIds"]]


def read_content(table):
    return [(row["id"], row["values"]) for row in read_rows(table)]


def test_delta_from_any_revision_gives_the_current_rows_in_order(dishes, seed):
    random = Random(seed)
    snapshots = []
    for _ in range(WRITE_COUNT):
        write_random_changes(dishes, random)
        snapshots.append(build_snapshot(dishes))

    for snapshot in snapshots:
        delta = build_snapshot(dishes, snapshot["dataRevision"])
        assert apply_snapshot(snapshot["rows"], delta) == snapshots[-1]["rows"]


def test_undoing_in_reverse_order_passes_through_every_earlier_state(database, owner, dishes, seed):
    random = Random(seed)
    content_before = {}
    for _ in range(WRITE_COUNT):
        content = read_content(dishes)
        operation_id = write_random_changes(dishes, random).operation_id
        if read_content(dishes) != content:
            content_before[operation_id] = content

    for operation_id, expected_content in reversed(content_before.items()):
        undo_operation(database, operation_id, author=owner)
        assert read_content(dishes) == expected_content
