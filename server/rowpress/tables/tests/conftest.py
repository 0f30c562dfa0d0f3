from uuid import uuid4

import pytest

from rowpress.tables.tests.factories import build_reference, create_table, insert_rows


@pytest.fixture
def dishes(database):
    return create_table(
        database,
        "dishes",
        name={"type": "varchar", "required": True},
        price="currency",
        stock="int",
    )


@pytest.fixture
def tea(dishes):
    return insert_rows(dishes, [{"name": "Tea", "price": 250, "stock": 8}])[0]


@pytest.fixture
def post_batch(api_client):
    def post_changes(table, *changes, **body):
        body = {
            "batchId": str(uuid4()),
            "changes": [{"tableId": str(table.id)} | change for change in changes],
        } | body
        return api_client.post(f"/databases/{table.database_id}/batch", body)

    return post_changes


@pytest.fixture
def get_page(api_client):
    def get_row_page(table, **query):
        return api_client.get(f"/databases/{table.database_id}/tables/{table.id}/rows", query)

    return get_row_page


@pytest.fixture
def categories(database):
    table = create_table(
        database, "categories", id={"type": "int", "unique": True}, label="varchar"
    )
    insert_rows(table, [{"id": 10, "label": "Drinks"}, {"id": 20, "label": "Bakery"}])
    return table


@pytest.fixture
def products(database, categories):
    category_id = {"type": "int", "reference": build_reference(categories, "id", "label")}
    table = create_table(database, "products", name="varchar", category_id=category_id)
    insert_rows(table, [{"name": "Tea", "category_id": 10}])
    return table
