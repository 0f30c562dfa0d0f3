from unittest.mock import Mock

import pytest

from rowpress.queries import engine
from rowpress.queries.catalog import build_catalog
from rowpress.queries.engine import analyze_statement, run_statement
from rowpress.queries.tests.factories import CustomFunctionFactory
from rowpress.sandbox.errors import JobError
from rowpress.tables.tests.factories import create_table, insert_rows


@pytest.fixture
def dishes(database):
    table = create_table(database, "dishes", name="varchar", price="currency")
    insert_rows(table, [{"name": "Tea", "price": 110}, {"name": "Bun", "price": 220}])
    return table


@pytest.fixture
def build_snapshot(monkeypatch):
    spy = Mock(wraps=engine.build_snapshot)
    monkeypatch.setattr(engine, "build_snapshot", spy)
    return spy


def run_sql(database, sql, parameters=None):
    catalog = build_catalog(database)
    analysis = analyze_statement(database, catalog, sql)
    return run_statement(database, catalog, sql, analysis, parameters)


def test_select_uses_rows_functions_and_parameters(database, dishes):
    CustomFunctionFactory(database=database)

    result = run_sql(database, "SELECT double(price) FROM dishes WHERE name = ?", ["Tea"])

    assert result["rows"] == [[2.2]]


def test_update_returns_changes_in_minor_units(database, dishes):
    result = run_sql(database, "UPDATE dishes SET price = price + 1")

    assert [change["values"] for change in result["changes"]] == [{"price": 210}, {"price": 320}]


def test_error_has_position(database, dishes):
    with pytest.raises(JobError, match="prise") as raised:
        run_sql(database, "SELECT name,\n  prise FROM dishes")

    assert (raised.value.code, raised.value.line, raised.value.column) == ("unknown_name", 2, 3)


def test_loads_only_referenced_table_and_only_once(database, dishes, build_snapshot):
    create_table(database, "bookings", guest="varchar")

    for _ in range(2):
        run_sql(database, "SELECT * FROM dishes")

    build_snapshot.assert_called_once_with(dishes, None)


def test_write_reaches_loaded_table_as_delta(database, dishes, build_snapshot):
    run_sql(database, "SELECT * FROM dishes")
    insert_rows(dishes, [{"name": "Soup"}])

    result = run_sql(database, "SELECT name FROM dishes")

    assert result["rows"] == [["Tea"], ["Bun"], ["Soup"]]
    assert build_snapshot.call_args.args[1] is not None


@pytest.mark.parametrize("expressions", [["name", "name.trim()"], ["name.trim()", "name"]])
def test_delta_reaches_statements_with_and_without_javascript(database, dishes, expressions):
    first_sql, second_sql = (f"SELECT {expression} FROM dishes" for expression in expressions)
    run_sql(database, first_sql)
    insert_rows(dishes, [{"name": "Soup"}])
    run_sql(database, second_sql)

    result = run_sql(database, first_sql)

    assert result["rows"] == [["Tea"], ["Bun"], ["Soup"]]


def test_statement_with_javascript_sees_no_state_of_earlier_job(database):
    run_sql(database, "SELECT [globalThis[Symbol.for('state')] = 1]")

    result = run_sql(database, "SELECT [Symbol.for('state') in globalThis]")

    assert result["rows"] == [[[False]]]


@pytest.mark.parametrize("is_other_database", [False, True])
def test_job_cannot_read_table_outside_its_analysis_or_database(
    database, other_database, dishes, is_other_database
):
    sql = "SELECT * FROM dishes"
    run_sql(database, sql)
    job_database = other_database if is_other_database else database
    analysis = {"kind": "select", "readTableIds": [str(dishes.id)] if is_other_database else []}

    with pytest.raises(JobError) as raised:
        run_statement(job_database, build_catalog(database), sql, analysis)

    assert raised.value.code == "table_not_loaded"


@pytest.mark.parametrize(
    ("kind", "result"),
    [
        ("select", {"type": "rowChanges", "changes": []}),
        ("select", {"type": "schemaChange", "change": {}}),
        ("select", {"type": "rows", "columns": [], "rows": [[1]]}),
        ("insert", {"type": "rowChanges", "changes": [{"operation": "insert", "tableId": "b"}]}),
        ("insert", {"type": "rowChanges", "changes": [{"operation": "delete", "tableId": "a"}]}),
    ],
)
def test_result_that_contradicts_analysis_is_refused(monkeypatch, kind, result):
    monkeypatch.setattr(engine, "run_job", lambda *args: result)
    analysis = {"kind": kind, "readTableIds": [], "targetTableId": "a"}

    with pytest.raises(JobError, match="invalid result"):
        run_statement(None, {}, "", analysis)
