import pytest

from rowpress.queries.models import CustomFunction
from rowpress.queries.tests.factories import CustomFunctionFactory


def post_function(api_client, database, **fields):
    definition = {"name": "double", "params": ["x"], "body": "return x * 2", **fields}
    return api_client.post("/functions", {"databaseId": str(database.id), **definition})


def test_create_does_not_run_body(api_client, database):
    response = post_function(api_client, database, body="while (true);")

    assert response.status_code == 201
    assert database.custom_functions.get().body == "while (true);"


@pytest.mark.parametrize(
    "fields",
    [{"name": "with tax"}, {"params": ["x", "x"]}, {"params": "x"}, {"body": "return x *"}],
)
def test_invalid_field_is_named(api_client, database, fields):
    response = post_function(api_client, database, **fields)

    assert response.status_code == 400
    assert response.json()["details"]["fields"].keys() == fields.keys()


def test_body_above_256_kilobytes_is_refused(api_client, database):
    response = post_function(api_client, database, body=";" * (256 * 1024 + 1))

    assert response.status_code == 400
    assert "limit of 256 KB" in response.json()["message"]


def test_name_is_unique_in_any_case(api_client, database):
    CustomFunctionFactory(database=database, name="Double")

    response = post_function(api_client, database)

    assert (response.status_code, response.json()["code"]) == (409, "name_in_use")


def test_patch_keeps_omitted_fields(api_client, database):
    function = CustomFunctionFactory(database=database)

    response = api_client.patch(f"/functions/{function.id}", {"body": "return x * 3"})

    assert (response.json()["params"], response.json()["body"]) == (["x"], "return x * 3")


def test_function_above_count_limit_is_refused(api_client, database):
    CustomFunction.objects.bulk_create(
        CustomFunctionFactory.build(database=database, name=f"f{index}") for index in range(200)
    )

    response = post_function(api_client, database)

    assert response.json()["message"] == "Limit reached: a database can have 200 functions."
