from collections import Counter
from uuid import UUID, uuid4

import pytest

from rowpress.core.errors import PlanLimitError
from rowpress.core.tests.concurrency import run_concurrently
from rowpress.databases.limits import MAX_ROW_COUNT, MAX_TABLE_COUNT
from rowpress.databases.models import Database
from rowpress.tables.errors import InvalidRowsError, RowConflictError
from rowpress.tables.models import ChangeSource, Table
from rowpress.tables.tests.factories import create_table, read_column, read_rows
from rowpress.tables.writes import Change, WriteResult, write_rows

pytestmark = pytest.mark.django_db(transaction=True)


def count_outcomes(database, changes, **options):
    """Write each of `changes` on its own thread, and count the results and errors by type."""

    def write_change(index):
        return write_rows(
            database, [changes[index]], author=None, source=ChangeSource.APP, **options
        )

    return Counter(map(type, run_concurrently(write_change, len(changes))))


def test_row_limit_holds_under_concurrent_inserts(database, dishes):
    Database.objects.update(row_count=MAX_ROW_COUNT - 2)
    changes = [Change("insert", dishes.id, values={"name": "Tea"}) for _ in range(6)]

    assert count_outcomes(database, changes) == {WriteResult: 2, PlanLimitError: 4}
    assert Database.objects.get().row_count == MAX_ROW_COUNT


def test_table_limit_holds_under_concurrent_creation(database):
    Table.objects.bulk_create(
        Table(database=database, name=f"t{index}", columns=[])
        for index in range(MAX_TABLE_COUNT - 1)
    )

    outcomes = run_concurrently(lambda index: create_table(database, f"new{index}", a="int"), 4)

    assert Counter(map(type, outcomes)) == {Table: 1, PlanLimitError: 3}


def test_concurrent_inserts_of_one_unique_value_store_it_once(database, categories):
    changes = [Change("insert", categories.id, values={"id": 30}) for _ in range(4)]

    assert count_outcomes(database, changes) == {WriteResult: 1, InvalidRowsError: 3}


def test_concurrent_reference_and_deletion_of_its_row_exclude_each_other(
    database, categories, products
):
    changes = [
        Change("insert", products.id, values={"category_id": 20}),
        Change("delete", categories.id, UUID(read_rows(categories)[1]["id"])),
    ]

    assert count_outcomes(database, changes) == {WriteResult: 1, InvalidRowsError: 1}


def test_only_one_concurrent_update_of_a_revision_succeeds(database, dishes, tea):
    change = Change("update", dishes.id, UUID(tea["id"]), {"stock": 7}, tea["revision"])

    assert count_outcomes(database, [change] * 3) == {WriteResult: 1, RowConflictError: 2}


def test_concurrent_writes_with_one_batch_id_apply_once(database, dishes):
    changes = [Change("insert", dishes.id, values={"name": "Tea"}) for _ in range(4)]

    assert count_outcomes(database, changes, batch_id=uuid4()) == {WriteResult: 4}
    assert read_column(dishes, "name") == ["Tea"]
