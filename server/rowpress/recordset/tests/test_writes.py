import pytest

from rowpress.databases.limits import MAX_ROW_COUNT
from rowpress.recordset.tests.factories import create_recordset_client
from rowpress.tables.custom_types import create_custom_type
from rowpress.tables.tests.factories import (
    build_reference,
    change_column,
    create_table,
    insert_rows,
    read_column,
    read_values,
)

pytestmark = pytest.mark.django_db

WRITE_REQUESTS = [
    ("insert", {"values": {"name": "Pie"}}),
    ("update", {"where": {"id": 1}, "values": {"name": "Pie"}}),
    ("delete", {"where": {"id": 1}}),
]


@pytest.mark.parametrize(("operation", "fields"), WRITE_REQUESTS)
def test_write_with_read_scope_key_returns_403(read_client, dishes, operation, fields):
    expected_rows = read_values(dishes)

    response = read_client.send_request(operation, table="dishes", **fields)

    assert (response.status_code, response.json()["message"]) == (403, "Read-only access")
    assert read_values(dishes) == expected_rows


@pytest.mark.parametrize(("operation", "fields"), WRITE_REQUESTS)
def test_write_to_an_unauthorized_table_returns_403(write_client, bookings, operation, fields):
    assert write_client.send_request(operation, table="bookings", **fields).status_code == 403


def test_insert_stores_currency_in_minor_units(write_client, dishes):
    write_client.send_request("insert", table="dishes", values={"name": "Pie", "price": 19.99})

    assert read_column(dishes, "price")[-1] == 1999


def test_insert_returns_the_row_with_its_generated_values(write_client):
    response = write_client.send_request(
        "insert", table="dishes", values={"name": "Pie", "price": 3}
    )

    assert response.json() == {
        "affectedRowCount": 1,
        "rows": [{"id": 4, "name": "Pie", "price": 3, "stock": None}],
    }


@pytest.mark.parametrize(
    ("values", "expected_column_name"),
    [
        ({"price": 1}, "name"),
        ({"name": "A", "price": "ask"}, "price"),
        ({"name": "A", "x": 1}, "x"),
    ],
)
def test_one_invalid_row_refuses_the_whole_insert(
    write_client, dishes, values, expected_column_name
):
    response = write_client.send_request("insert", table="dishes", values=[{"name": "Pie"}, values])

    assert f'"{expected_column_name}"' in response.json()["message"]
    assert dishes.rows.count() == 3


def test_insert_runs_the_custom_validator(database):
    postcode = create_custom_type(
        database, name="postcode", base_type="varchar", validator="value.length === 5"
    )
    create_table(database, "addresses", zip={"type": "varchar", "customTypeId": str(postcode.id)})
    client = create_recordset_client(database, scope="readwrite")

    response = client.send_request("insert", table="addresses", values={"zip": "123"})

    assert list(response.json()["details"]["fields"]) == ["zip"]


def test_insert_above_the_row_limit_names_the_limit(write_client):
    response = write_client.send_request(
        "insert", table="dishes", values=[{}] * (MAX_ROW_COUNT + 1)
    )

    assert "10,000 rows" in response.json()["message"]


def test_update_changes_the_matching_rows(write_client, dishes):
    response = write_client.send_request(
        "update", table="dishes", where={"price": {"lt": 3}}, values={"price": 3.1}
    )

    assert response.json() == {"affectedRowCount": 2}
    assert read_column(dishes, "price") == [310, 310, 620]


def test_delete_removes_the_matching_rows(write_client, dishes):
    write_client.send_request("delete", table="dishes", where={"stock": None})

    assert read_column(dishes, "name") == ["Tea", "Soup"]


def test_delete_without_a_match_affects_no_row(write_client):
    response = write_client.send_request("delete", table="dishes", where={"id": 9})

    assert response.json() == {"affectedRowCount": 0}


@pytest.mark.parametrize(
    "fields", [{}, {"where": {}}, {"where": None}, {"where": {"id": {}}}, {"filter": {"id": 1}}]
)
def test_delete_without_a_condition_is_refused(write_client, dishes, fields):
    response = write_client.send_request("delete", table="dishes", **fields)

    assert response.status_code == 400
    assert dishes.rows.count() == 3


def test_update_without_a_condition_is_refused(write_client):
    response = write_client.send_request("update", table="dishes", values={"stock": 0})

    assert list(response.json()["details"]["fields"]) == ["where"]


def test_repeated_idempotency_key_inserts_once(write_client, dishes):
    request = {"table": "dishes", "values": {"name": "Pie"}, "idempotency_key": "order-17"}

    first_response = write_client.send_request("insert", **request)
    second_response = write_client.send_request("insert", **request)

    assert second_response.json() == first_response.json()
    assert dishes.rows.count() == 4


def test_repeated_insert_returns_the_first_rows_after_a_schema_change(write_client, dishes):
    request = {"table": "dishes", "values": {"name": "Pie", "price": 4.2}}
    first_response = write_client.send_request("insert", "order-17", **request)
    change_column(dishes, "price", name="cost", type="number")

    second_response = write_client.send_request("insert", "order-17", **request)

    assert second_response.json() == first_response.json()


def test_idempotency_key_reused_for_another_body_returns_409(write_client):
    write_client.send_request("insert", "order-17", table="dishes", values={"name": "Pie"})

    response = write_client.send_request(
        "insert", "order-17", table="dishes", values={"name": "Tart"}
    )

    assert (response.status_code, response.json()["code"]) == (409, "idempotency_key_reused")


def test_record_that_was_read_can_be_written_back_with_its_id(database, bookings):
    client = create_recordset_client(database, scope="readwrite")
    [record] = client.send_request("read", table="bookings").json()["rows"]

    values = record | {"email": "other@example.com"}
    client.send_request("update", table="bookings", where={"id": record["id"]}, values=values)

    assert read_column(bookings, "email") == ["other@example.com"]


@pytest.fixture
def orders(database, dishes):
    change_column(dishes, "id", unique=True)
    item = {"type": "int", "reference": build_reference(dishes, "id")}
    table = create_table(database, "orders", item=item)
    insert_rows(table, [{"item": 1}])
    return table


def test_refused_delete_does_not_name_an_unauthorized_table(write_client, orders):
    response = write_client.send_request("delete", table="dishes", where={"id": 1})

    assert (response.status_code, "orders" in response.text) == (400, False)


@pytest.mark.parametrize("is_authorized", [True, False])
def test_refused_insert_names_only_an_authorized_table(database, orders, is_authorized):
    table_ids = None if is_authorized else [orders.id]
    client = create_recordset_client(database, scope="readwrite", table_ids=table_ids)

    response = client.send_request("insert", table="orders", values={"item": 9})

    assert (response.status_code, "dishes" in response.text) == (400, is_authorized)
