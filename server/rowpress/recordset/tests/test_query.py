import pytest

from rowpress.core.tests.concurrency import run_concurrently
from rowpress.tables.tests.factories import read_column, read_values

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("condition", "params"), [("price > ?", [6]), ("price > :minimum", {"minimum": 6})]
)
def test_select_binds_parameters(read_client, condition, params):
    sql = f"SELECT name.toUpperCase() AS name, price FROM dishes WHERE {condition}"

    response = read_client.send_request("query", sql=sql, params=params)

    assert response.json() == {"rows": [{"name": "SOUP", "price": 6.2}]}


def test_parameter_stays_text(read_client):
    response = read_client.send_request(
        "query", sql="SELECT name FROM dishes WHERE name = ?", params=["' OR 1=1 --"]
    )

    assert response.json() == {"rows": []}


def test_saved_query_runs_by_name(database, read_client):
    database.saved_queries.create(name="Total", sql="SELECT SUM(price) AS total FROM dishes")

    assert read_client.send_request("query", name="total").json() == {"rows": [{"total": 10.5}]}


def test_unknown_saved_query_returns_404(read_client):
    assert read_client.send_request("query", name="missing").json()["code"] == "query_not_found"


def test_repeated_column_names_keep_every_value(read_client):
    response = read_client.send_request("query", sql="SELECT 1 AS id, 2 AS id, 3 AS id_2")

    assert response.json()["rows"] == [{"id": 1, "id_3": 2, "id_2": 3}]


def test_error_has_its_line(read_client):
    response = read_client.send_request("query", sql="SELECT name,\n nme FROM dishes")

    assert (response.status_code, response.json()["details"]["line"]) == (400, 2)


@pytest.mark.parametrize(
    "sql",
    [
        "INSERT INTO dishes (name) VALUES ('Pie')",
        "UPDATE dishes SET stock = 0",
        "WITH cheap AS (SELECT 1) DELETE FROM dishes",
        "DROP TABLE dishes",
    ],
)
def test_write_statement_with_read_scope_key_returns_403(read_client, dishes, sql):
    expected_rows = read_values(dishes)

    assert read_client.send_request("query", sql=sql).status_code == 403
    assert read_values(dishes) == expected_rows


def test_second_statement_is_refused(write_client, dishes):
    response = write_client.send_request("query", sql="SELECT 1; DELETE FROM dishes")

    assert response.status_code == 400
    assert dishes.rows.count() == 3


def test_schema_statement_returns_403_for_a_write_key(write_client):
    assert (
        write_client.send_request("query", sql="CREATE TABLE notes (text TEXT)").status_code == 403
    )


@pytest.mark.parametrize(
    "sql",
    [
        "SELECT * FROM bookings",
        "SELECT (SELECT email FROM bookings) FROM dishes",
        "INSERT INTO dishes (name) SELECT email FROM bookings",
        "DELETE FROM bookings",
    ],
)
def test_unauthorized_table_is_unknown_to_sql(write_client, bookings, sql):
    assert write_client.send_request("query", sql=sql).json()["code"] == "unknown_name"


def test_error_does_not_suggest_an_unauthorized_table(read_client, bookings):
    response = read_client.send_request("query", sql="SELECT * FROM bokings")

    assert "bookings" not in response.json()["message"]


def test_update_statement_rounds_currency(write_client, dishes):
    response = write_client.send_request("query", sql="UPDATE dishes SET price = price * 0.25")

    assert response.json() == {"affectedRowCount": 3}
    assert read_column(dishes, "price") == [63, 45, 155]


def test_insert_statement_without_a_required_value_names_the_column(write_client, dishes):
    response = write_client.send_request("query", sql="INSERT INTO dishes (stock) VALUES (1)")

    assert response.json()["message"] == 'Column "name" is required.'
    assert dishes.rows.count() == 3


@pytest.mark.django_db(transaction=True)
def test_concurrent_decrements_all_apply(write_client, dishes):
    sql = "UPDATE dishes SET stock = stock - 1 WHERE name = 'Soup'"

    run_concurrently(lambda index: write_client.send_request("query", sql=sql), 6)

    assert read_column(dishes, "stock")[-1] == 2


def test_retry_returns_the_first_result_without_running_the_statement(database, write_client):
    body = 'if (stock < 4) throw new Error("Sold out"); return stock - 4'
    database.custom_functions.create(name="sell", params=["stock"], body=body)
    sql = "UPDATE dishes SET stock = sell(stock) WHERE id = 1"

    results = [write_client.send_request("query", "order-1", sql=sql).json() for _ in range(2)]

    assert results == [{"affectedRowCount": 1}] * 2


def test_saved_query_of_another_table_reveals_none_of_its_text(database, read_client, bookings):
    database.saved_queries.create(name="Guests", sql="SELECT email FROM bookings")

    response = read_client.send_request("query", name="Guests")

    assert (response.status_code, "bookings" in response.text) == (403, False)
