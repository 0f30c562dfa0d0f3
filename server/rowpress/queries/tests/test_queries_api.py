import pytest

from rowpress.queries.models import SavedQuery
from rowpress.queries.tests.factories import SavedQueryFactory


def post_query(api_client, database, **fields):
    body = {"databaseId": str(database.id), "name": "Menu", "sql": "SELECT 1", **fields}
    return api_client.post("/queries", body)


def test_create_keeps_sql_verbatim(api_client, database):
    response = post_query(api_client, database, sql="\nSELECT unfinished FROM\n")

    assert response.status_code == 201
    assert response.json()["sql"] == "\nSELECT unfinished FROM\n"
    assert response.json()["isScript"] is False


def test_list_has_own_queries_in_name_order(api_client, database, other_database):
    for name in ["Prices", "menu"]:
        SavedQueryFactory(database=database, name=name)
    SavedQueryFactory(database=other_database)

    response = api_client.get("/queries", {"databaseId": database.id})

    assert [query["name"] for query in response.json()] == ["menu", "Prices"]


def test_name_is_unique_in_any_case(api_client, database):
    SavedQueryFactory(database=database, name="MENU")

    response = post_query(api_client, database)

    assert (response.status_code, response.json()["code"]) == (409, "name_in_use")


@pytest.mark.parametrize("fields", [{"name": " "}, {"name": "n" * 65}, {"sql": ""}, {"sql": []}])
def test_invalid_field_is_named(api_client, database, fields):
    response = post_query(api_client, database, **fields)

    assert response.status_code == 400
    assert response.json()["details"]["fields"].keys() == fields.keys()


def test_sql_above_1_megabyte_is_refused(api_client, database):
    response = post_query(api_client, database, sql="é" * (512 * 1024 + 1))

    assert response.status_code == 400
    assert "limit of 1 MB" in response.json()["message"]


def test_query_above_count_limit_is_refused(api_client, database):
    SavedQuery.objects.bulk_create(SavedQueryFactory.build_batch(500, database=database))

    response = post_query(api_client, database)

    assert response.json()["message"] == "Limit reached: a database can have 500 saved queries."
