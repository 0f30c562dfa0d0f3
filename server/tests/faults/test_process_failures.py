import os
import signal
from contextlib import contextmanager

import httpx
import pytest
from django.db import connection, transaction

from rowpress.core.tests.concurrency import run_concurrently
from rowpress.tables.models import AppliedBatch, CustomType
from rowpress.tables.tests.factories import create_table
from tests.faults.client import assert_row_count, build_insert_batch
from tests.faults.cluster import POOL_SIZE
from tests.faults.processes import wait_until

pytestmark = pytest.mark.xdist_group("cluster")

BATCH_TABLE_NAME = AppliedBatch._meta.db_table


@contextmanager
def block_batch_commits():
    """Block each batch after it has written its rows and before it commits."""
    with transaction.atomic(), connection.cursor() as cursor:
        cursor.execute(f"LOCK TABLE {BATCH_TABLE_NAME} IN SHARE MODE")
        yield


def has_blocked_batch():
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT 1 FROM pg_locks WHERE relation = %s::regclass AND NOT granted",
            [BATCH_TABLE_NAME],
        )
        return cursor.rowcount > 0


def test_batch_interrupted_by_a_killed_server_is_applied_once_on_retry(
    cluster, clients, table, executor
):
    batch = build_insert_batch(table, [{"name": "Tea"}] * 100)
    with block_batch_commits():
        interrupted_request = executor.submit(clients[1].post_batch, table, batch)
        wait_until(has_blocked_batch)
        cluster.servers[1].kill()
    assert isinstance(interrupted_request.exception(), httpx.TransportError)
    assert_row_count(table, 0)

    assert clients[0].post_batch(table, batch).status_code == 200

    assert_row_count(table, 100)


def test_batch_whose_responses_are_lost_is_applied_once(clients, table):
    batch = build_insert_batch(table, [{"name": "Tea"}])
    with block_batch_commits():
        # As many requests as connections: a connection leak would exhaust the pool.
        timeouts = run_concurrently(
            lambda index: clients[0].post_batch(table, batch, timeout=2), POOL_SIZE
        )
        wait_until(has_blocked_batch)
    assert all(isinstance(error, httpx.TimeoutException) for error in timeouts)

    assert clients[0].post_batch(table, batch).status_code == 200

    assert_row_count(table, 1)


def test_write_interrupted_by_a_killed_sandbox_is_applied_once_on_retry(
    cluster, clients, database, executor
):
    slow_type = CustomType.objects.create(
        database=database,
        name="slow",
        base_type="int",
        validator="(end => { while (Date.now() < end); return true; })(Date.now() + value)",
    )
    table = create_table(database, "jobs", delay={"type": "int", "customTypeId": str(slow_type.id)})
    batch = build_insert_batch(table, [{"delay": 500}])
    server = cluster.servers[0]
    previous_ids = set(server.list_child_ids())
    interrupted_request = executor.submit(clients[0].post_batch, table, batch)
    [sandbox_id] = wait_until(lambda: set(server.list_child_ids()) - previous_ids)
    os.kill(sandbox_id, signal.SIGKILL)
    assert interrupted_request.result().status_code != 500

    assert clients[0].post_batch(table, batch).status_code == 200

    assert_row_count(table, 1)


def test_no_request_fails_after_postgresql_closes_every_connection(cluster, clients):
    run_concurrently(lambda index: clients[0].get("/databases"), 2 * POOL_SIZE)
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
            "WHERE datname = current_database() AND application_name = %s",
            [cluster.servers[0].environment["PGAPPNAME"]],
        )

    status_codes = [clients[0].get("/health").status_code for _ in range(POOL_SIZE)]

    assert status_codes == [200] * POOL_SIZE
