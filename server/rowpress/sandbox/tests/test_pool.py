from concurrent.futures import ThreadPoolExecutor

import pytest

from rowpress.sandbox import pool as pool_module
from rowpress.sandbox.errors import SandboxBusyError
from rowpress.sandbox.pool import ProcessPool


class FakeProcess:
    def __init__(self, database_id):
        self.database_id = database_id
        self.is_running = True

    def kill(self):
        self.is_running = False


@pytest.fixture(autouse=True)
def _fake_processes(monkeypatch):
    monkeypatch.setattr(pool_module, "SandboxProcess", FakeProcess)


def create_pool(max_process_count=8, wait_timeout_seconds=0):
    return ProcessPool(
        max_process_count=max_process_count,
        max_count_per_database=2,
        wait_timeout_seconds=wait_timeout_seconds,
    )


def use_process(pool, database_id):
    with pool.acquire_process(database_id) as process:
        return process


def test_reuses_idle_process_of_same_database():
    pool = create_pool()

    assert use_process(pool, "a") is use_process(pool, "a")


def test_never_lends_process_to_another_database():
    pool = create_pool()
    use_process(pool, "a")

    assert use_process(pool, "b").database_id == "b"


def test_replaces_process_that_exited():
    pool = create_pool()
    use_process(pool, "a").kill()

    assert use_process(pool, "a").is_running


def test_kills_least_recently_used_process_at_total_limit():
    pool = create_pool(max_process_count=2)
    processes = [use_process(pool, database_id) for database_id in ["a", "b", "a", "c"]]

    assert [process.database_id for process in processes if not process.is_running] == ["b"]


def test_refuses_job_above_limit_per_database():
    pool = create_pool()

    with pool.acquire_process("a"), pool.acquire_process("a"), pytest.raises(SandboxBusyError):
        use_process(pool, "a")


def test_refuses_job_above_total_limit():
    pool = create_pool(max_process_count=2)

    with pool.acquire_process("a"), pool.acquire_process("b"), pytest.raises(SandboxBusyError):
        use_process(pool, "c")


def test_reserves_last_process_for_another_database():
    pool = create_pool(max_process_count=2)

    with pool.acquire_process("a"), pytest.raises(SandboxBusyError):
        use_process(pool, "a")


def test_waiting_job_gets_released_process():
    pool = create_pool(max_process_count=1, wait_timeout_seconds=10)

    with ThreadPoolExecutor() as executor:
        with pool.acquire_process("a") as process:
            waiting_job = executor.submit(use_process, pool, "a")

        assert waiting_job.result() is process
