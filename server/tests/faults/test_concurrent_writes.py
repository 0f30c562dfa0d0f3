from collections import Counter

import pytest

from rowpress.core.tests.concurrency import run_concurrently
from rowpress.databases.limits import MAX_ROW_COUNT
from rowpress.tables.tests.factories import insert_rows, read_column
from tests.faults.client import assert_row_count, build_insert_batch
from tests.faults.processes import wait_until

pytestmark = pytest.mark.xdist_group("cluster")


def count_status_codes(responses):
    return Counter(response.status_code for response in responses)


def test_fifty_writers_stop_exactly_at_the_row_limit(clients, table):
    insert_rows(table, [{}] * (MAX_ROW_COUNT - 20))

    responses = run_concurrently(lambda index: clients[index % 2].insert_rows(table, [{}]), 50)

    assert Counter(response.json().get("code") for response in responses) == {
        None: 20,
        "plan_limit": 30,
    }
    assert_row_count(table, MAX_ROW_COUNT)


def test_batch_sent_to_both_processes_is_applied_once(clients, table):
    batch = build_insert_batch(table, [{"name": "Tea"}, {"name": "Bun"}])

    responses = run_concurrently(lambda index: clients[index % 2].post_batch(table, batch), 10)

    assert count_status_codes(responses) == {200: 10}
    assert_row_count(table, 2)


def test_migration_during_writes_converts_every_acknowledged_row(clients, table, executor):
    acknowledged_numbers = []

    def write_until_migrated(writer_index):
        for number in range(writer_index * 1000, (writer_index + 1) * 1000):
            response = clients[writer_index % 2].insert_rows(table, [{"name": str(number)}])
            if response.is_error:
                return response.status_code
            acknowledged_numbers.append(number)
        return None

    writers = [executor.submit(write_until_migrated, index) for index in range(4)]
    wait_until(lambda: len(acknowledged_numbers) >= 10)
    columns = [{**table.columns[0], "type": "int"}]

    response = clients[0].put(f"/tables/{table.id}", json={"version": 1, "columns": columns})

    assert response.status_code == 200
    assert {writer.result() for writer in writers} <= {400, 409}
    assert sorted(read_column(table, "name")) == sorted(acknowledged_numbers)
    assert_row_count(table, len(acknowledged_numbers))


def test_database_deletion_during_writes_causes_no_server_error(clients, table):
    def send_request(index):
        if index == 10:
            return clients[0].delete(f"/databases/{table.database_id}")
        return clients[index % 2].insert_rows(table, [{}])

    status_codes = count_status_codes(run_concurrently(send_request, 20))

    assert status_codes[204] == 1
    assert status_codes.keys() <= {200, 204, 404}
