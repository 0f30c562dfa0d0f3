import json
import os
import signal
import sys

import pytest
from django.conf import settings
from django.db import connection

from rowpress.databases.models import Database
from rowpress.sandbox import limits
from rowpress.sandbox.errors import JobError
from rowpress.sandbox.jobs import process_pool, run_sandbox_job
from rowpress.sandbox.process import SandboxProcess
from rowpress.sandbox.validation import find_invalid_values

HOST_CASES = json.loads(
    (settings.REPOSITORY_DIRECTORY / "test/sandbox/hostCases.json").read_bytes()
)
BUSY_FOR_20_MS = "(end => { while (Date.now() < end); return true; })(Date.now() + 20)"


@pytest.mark.parametrize("case", HOST_CASES["cases"], ids=lambda case: case["name"])
def test_gives_same_result_as_app(unsaved_database, case):
    catalog = {
        "tables": [],
        "functions": [{"name": "custom", "params": [], "body": case["body"]}],
        "timeZone": "UTC",
        "locale": HOST_CASES["locale"],
    }
    request = {"catalog": catalog, "statement": {"sql": "SELECT custom()"}}

    result = run_sandbox_job(unsaved_database.id, "run", request)

    assert result["rows"] == [[case["expected"]]]


def test_global_object_belongs_to_job_context(is_true):
    assert is_true("return globalThis.constructor.constructor === Function")


def test_global_does_not_outlive_its_job(is_true):
    assert is_true("globalThis.counter = 1; return counter === 1")

    assert is_true("return typeof counter === 'undefined'")


def test_rejected_promise_does_not_end_process(is_true, caplog):
    is_true("Promise.reject(new Error('unhandled'))")

    assert is_true("return true")
    assert caplog.records == []


@pytest.mark.usefixtures("_short_function_timeout")
@pytest.mark.parametrize(
    "body",
    [
        "while (true);",
        "return /^(a+)+$/.test('a'.repeat(50) + '!')",
        "Promise.resolve().then(() => { while (true); })",
    ],
)
def test_endless_call_times_out_and_next_job_runs(is_true, body):
    with pytest.raises(JobError, match=r"^Function timed out$") as raised:
        is_true(body)

    assert raised.value.code == "function_timeout"
    assert is_true("return true")


@pytest.mark.usefixtures("_short_function_timeout")
def test_many_short_calls_reach_job_timeout_not_function_timeout(unsaved_database, monkeypatch):
    monkeypatch.setattr(limits, "JOB_TIMEOUT_SECONDS", 0.8)

    with pytest.raises(JobError, match=r"limit of 0\.8 seconds") as raised:
        find_invalid_values(
            unsaved_database, validator=BUSY_FOR_20_MS, base_type="int", values=[1] * 1000
        )

    assert raised.value.code == "statement_timeout"


@pytest.mark.skipif(sys.platform != "linux", reason="Only Linux enforces RLIMIT_DATA.")
def test_typed_array_above_memory_limit_is_refused(unsaved_database):
    [failure] = find_invalid_values(
        unsaved_database, validator="new Uint8Array(2 ** 30)", base_type="int", values=[1]
    )

    assert failure.error_message == "Array buffer allocation failed"


def test_unbounded_allocation_fails_only_its_job(is_true):
    with pytest.raises(JobError, match=r"out of memory|timed out"):
        is_true("const arrays = []; while (true) arrays.push(new Array(2 ** 24));")

    assert is_true("return true")


def test_response_above_size_limit_is_refused(is_true, monkeypatch):
    monkeypatch.setattr(limits, "MAX_RESPONSE_BYTES", 1024 * 1024)

    with pytest.raises(JobError, match="limit of 1 MB"):
        is_true("throw 'x'.repeat(2 ** 21)")


def test_job_is_repeated_when_its_process_is_killed(is_true, monkeypatch):
    receive_response = SandboxProcess._receive_response

    def kill_then_receive_response(process):
        monkeypatch.setattr(SandboxProcess, "_receive_response", receive_response)
        os.kill(process.pid, signal.SIGKILL)
        return receive_response(process)

    monkeypatch.setattr(SandboxProcess, "_receive_response", kill_then_receive_response)

    assert is_true(f"return {BUSY_FOR_20_MS}")


def test_killed_idle_process_is_replaced(is_true, unsaved_database):
    with process_pool.acquire_process(unsaved_database.id) as process:
        pid = process.pid
    os.kill(pid, signal.SIGKILL)

    assert is_true("return true")


def test_job_runs_while_other_database_occupies_all_its_processes(is_true):
    other_id = Database().id

    with process_pool.acquire_process(other_id), process_pool.acquire_process(other_id):
        assert is_true("return true")


@pytest.mark.django_db(transaction=True)
def test_job_releases_database_connection(is_true):
    connection.ensure_connection()

    is_true("return true")

    assert connection.connection is None


@pytest.mark.parametrize("value", [2**70, "\ud800"])
def test_request_that_json_cannot_encode_is_refused(unsaved_database, value):
    with pytest.raises(JobError) as raised:
        run_sandbox_job(unsaved_database.id, "outline", {"sql": value})

    assert raised.value.code == "invalid_value"


@pytest.mark.parametrize("engine_error", [None, {"code": "unauthenticated", "message": "Sign in"}])
def test_malformed_engine_error_becomes_sandbox_failure(engine_error):
    assert JobError.from_engine_error(engine_error).code == "sandbox_failure"
