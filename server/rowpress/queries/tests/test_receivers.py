import pytest

from rowpress.queries.tests.factories import SavedQueryFactory
from rowpress.tables.tests.factories import create_table

QUERIES = {
    "All": "SELECT * FROM dishes",
    "Already broken": "SELECT nothing FROM dishes",
    "Prices": "SELECT price FROM dishes",
    "Script": "CREATE TABLE log (n INT); INSERT INTO log VALUES (1); UPDATE dishes SET price = 1",
    "Unrelated": "SELECT 1",
}


@pytest.fixture
def dishes(database):
    for name, sql in QUERIES.items():
        SavedQueryFactory(database=database, name=name, sql=sql)
    return create_table(database, "dishes", name="varchar", price="currency")


def list_dependent_names(response):
    return [dependent["name"] for dependent in response.json()["dependents"]]


def test_column_rename_lists_queries_that_name_the_column(api_client, dishes):
    name_column, price_column = dishes.columns
    body = {"version": dishes.version, "columns": [name_column, {**price_column, "name": "cost"}]}

    response = api_client.post(f"/tables/{dishes.id}/migration-preview", body)

    assert list_dependent_names(response) == ["Prices", "Script"]


def test_table_deletion_lists_queries_that_work_now(api_client, dishes):
    response = api_client.get(f"/tables/{dishes.id}/deletion-preview")

    assert list_dependent_names(response) == ["All", "Prices", "Script"]
