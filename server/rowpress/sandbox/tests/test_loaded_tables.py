import orjson
import pytest

from rowpress.databases.limits import MEGABYTE
from rowpress.sandbox.errors import JobError
from rowpress.sandbox.loaded_tables import (
    MAX_DELTA_COUNT,
    LoadedTable,
    TableSource,
    plan_table_update,
)


def create_source(table_id="a", version=1, data_revision=2, text=""):
    def build_snapshot(since_revision):
        return {
            "version": version,
            "dataRevision": data_revision,
            "isDelta": since_revision is not None,
            "rows": [text],
        }

    return TableSource(table_id, version, data_revision, build_snapshot)


def create_loaded_table(**overrides):
    defaults = {"version": 1, "data_revision": 1, "byte_count": 10, "delta_count": 0}
    return LoadedTable(**defaults | overrides)


def test_sends_nothing_for_current_table():
    update = plan_table_update({"a": create_loaded_table(data_revision=2)}, [create_source()])

    assert (update.snapshots, update.discarded_table_ids) == ({}, [])


def test_sends_delta_after_write():
    update = plan_table_update({"a": create_loaded_table()}, [create_source()])

    assert orjson.loads(update.snapshots["a"])["isDelta"]
    assert update.discarded_table_ids == []


@pytest.mark.parametrize(
    "overrides", [{"version": 0}, {"delta_count": MAX_DELTA_COUNT}, {"byte_count": 32 * MEGABYTE}]
)
def test_replaces_table_that_cannot_take_delta(overrides):
    update = plan_table_update({"a": create_loaded_table(**overrides)}, [create_source()])

    assert not orjson.loads(update.snapshots["a"])["isDelta"]
    assert "a" in update.discarded_table_ids


@pytest.mark.parametrize(("byte_count", "expected_ids"), [(10, {"a", "b"}), (32 * MEGABYTE, {"a"})])
def test_keeps_unused_table_only_within_size_limit(byte_count, expected_ids):
    update = plan_table_update({"b": create_loaded_table(byte_count=byte_count)}, [create_source()])

    assert update.loaded_tables.keys() == expected_ids


def test_refuses_tables_above_32_megabytes():
    text = "x" * (17 * MEGABYTE)

    with pytest.raises(JobError, match="limit of 32 MB"):
        plan_table_update({}, [create_source("a", text=text), create_source("b", text=text)])
