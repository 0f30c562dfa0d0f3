"""Each operation takes the same number of database queries for 2 rows as for 50."""

from uuid import uuid4

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from rowpress.files.tests.factories import FileEntryFactory
from rowpress.tables.tests.factories import build_reference, create_table, insert_rows, read_rows


@pytest.fixture
def tables(database, categories):
    """A table of 2 rows and one of 50, each with a unique, a reference and a file column."""
    FileEntryFactory(database=database, path="/tea.jpg", is_image=True)
    filled_tables = []
    for row_count in [2, 50]:
        table = create_table(
            database,
            f"dishes_{row_count}",
            code={"type": "int", "unique": True, "defaultGenerator": "autoIncrement"},
            category_id={
                "type": "int",
                "reference": build_reference(categories, "id"),
                "defaultValue": 10,
            },
            photo={"type": "fsimage", "defaultValue": "/tea.jpg"},
            price={"type": "varchar", "defaultValue": "3.80"},
        )
        insert_rows(table, [{}] * row_count)
        filled_tables.append(table)
    return filled_tables


def count_queries(send_request, *arguments, **options):
    with CaptureQueriesContext(connection) as queries:
        assert send_request(*arguments, **options).status_code == 200
    return len(queries)


def test_page_query_count_is_constant(get_page, tables):
    small_count, large_count = (count_queries(get_page, table) for table in tables)

    assert small_count == large_count


def test_cached_page_queries_only_the_session_and_the_membership(get_page, dishes):
    get_page(dishes)

    assert count_queries(get_page, dishes) <= 2


def test_batch_query_count_is_constant(post_batch, tables):
    def build_changes(table):
        for index, row in enumerate(read_rows(table)):
            operation = "update" if index % 2 else "delete"
            yield {"operation": operation, "rowId": row["id"], "values": {"category_id": 20}}
            yield {"operation": "insert", "rowId": str(uuid4())}

    small_count, large_count = (
        count_queries(post_batch, table, *build_changes(table)) for table in tables
    )

    assert small_count == large_count


def test_migration_query_count_is_constant(api_client, tables):
    def build_update(table):
        return {
            "version": 1,
            "columns": [*table.columns[:3], table.columns[3] | {"type": "currency"}],
        }

    small_count, large_count = (
        count_queries(api_client.put, f"/tables/{table.id}", build_update(table))
        for table in tables
    )

    assert small_count == large_count


def test_undo_query_count_is_constant(api_client, database, tables):
    operation_ids = [table.change_sets.get().operation_id for table in tables]

    small_count, large_count = (
        count_queries(api_client.post, f"/databases/{database.id}/operations/{operation_id}/undo")
        for operation_id in operation_ids
    )

    assert small_count == large_count


@pytest.mark.parametrize("route", ["snapshot", "changes", "operations"])
def test_read_query_count_is_constant(api_client, tables, route):
    small_count, large_count = (
        count_queries(api_client.get, f"/tables/{table.id}/{route}") for table in tables
    )

    assert small_count == large_count
