import pytest

from rowpress.recordset.tests.factories import create_recordset_client
from rowpress.tables.tests.factories import build_reference, create_table, insert_rows

pytestmark = pytest.mark.django_db


def read_names(client, **fields):
    response = client.send_request("read", table="dishes", **fields)
    return [row["name"] for row in response.json()["rows"]]


def test_rows_have_currency_in_major_units(read_client):
    response = read_client.send_request("read", table="dishes", limit=1)

    assert response.json()["rows"] == [{"id": 1, "name": "Tea", "price": 2.5, "stock": 4}]


@pytest.mark.parametrize(
    ("where", "expected_names"),
    [
        ({}, ["Tea", "Bun", "Soup"]),
        ({"name": "Bun"}, ["Bun"]),
        ({"NAME": "Bun"}, ["Bun"]),
        ({"price": {"gte": 2.5, "lt": 6}}, ["Tea"]),
        ({"stock": None}, ["Bun"]),
        ({"stock": {"ne": None}, "id": {"in": [2, 3]}}, ["Soup"]),
        ({"name": {"contains": "%"}}, []),
    ],
)
def test_where_selects_rows(read_client, where, expected_names):
    assert read_names(read_client, where=where) == expected_names


def test_paging_follows_the_order(read_client):
    assert read_names(read_client, orderBy=["-price"], offset=1, limit=2) == ["Tea", "Bun"]


def test_search_ignores_case(read_client):
    assert read_names(read_client, search="sou") == ["Soup"]


def test_total_counts_all_matching_rows(read_client):
    response = read_client.send_request("read", table="dishes", where={"price": {"gt": 2}}, limit=1)

    assert response.json()["totalRowCount"] == 2


def test_columns_limits_the_fields(read_client):
    response = read_client.send_request("read", table="dishes", columns=["name"], limit=1)

    assert response.json()["rows"] == [{"name": "Tea"}]


def test_id_is_the_row_uuid_in_a_table_without_that_column(database, bookings):
    response = create_recordset_client(database).send_request("read", table="bookings")

    assert response.json()["rows"][0]["id"] == str(bookings.rows.get().id)


def test_write_is_visible_in_the_next_read(read_client, dishes):
    read_names(read_client)
    insert_rows(dishes, [{"name": "Pie"}])

    assert read_names(read_client)[-1] == "Pie"


@pytest.mark.parametrize("table_name", ["bookings", "missing"])
def test_limited_key_gets_403_whether_or_not_the_table_exists(read_client, bookings, table_name):
    assert read_client.send_request("read", table=table_name).status_code == 403


def test_read_cached_for_another_key_is_not_shared(database, read_client, bookings):
    create_recordset_client(database).send_request("read", table="bookings")

    assert read_client.send_request("read", table="bookings").status_code == 403


def test_unlimited_key_gets_404_for_a_missing_table(database):
    response = create_recordset_client(database).send_request("read", table="missing")

    assert response.json()["message"] == 'There is no table named "missing".'


@pytest.mark.parametrize(
    ("fields", "expected_text"),
    [
        ({"filter": {"id": 1}}, 'no field "filter"'),
        ({"where": "id = 1"}, "Expected an object"),
        ({"where": {"colour": "red"}}, 'no column "colour"'),
        ({"where": {"price": {"above": 1}}}, "needs one of: eq"),
        ({"columns": ["colour"]}, 'no column "colour"'),
        ({"limit": 201}, "200"),
    ],
)
def test_invalid_request_names_the_cause(read_client, fields, expected_text):
    response = read_client.send_request("read", table="dishes", **fields)

    assert response.status_code == 400
    assert expected_text in response.json()["message"]


@pytest.mark.parametrize("operation", ["select", None, ["read"]])
def test_unknown_operation_lists_the_valid_ones(read_client, operation):
    assert "read, insert, update" in read_client.send_request(operation).json()["message"]


def test_search_cannot_probe_a_referenced_table(database):
    customers = create_table(database, "customers", id={"type": "int", "unique": True}, name="text")
    orders = create_table(
        database,
        "orders",
        customer_id={"type": "int", "reference": build_reference(customers, "id")},
    )
    insert_rows(customers, [{"id": 1, "name": "Customer A"}])
    insert_rows(orders, [{"customer_id": 1}])
    client = create_recordset_client(database, table_ids=[orders.id])

    assert client.send_request("read", table="orders", search="Customer").json()["rows"] == []
