import json
from uuid import uuid4

import pytest

from rowpress.tables.tests.every_type import VALID_VALUES, create_table_with_every_type
from rowpress.tables.tests.factories import create_table, insert_rows, read_rows, update_row


def get_names(response):
    return [row["values"]["name"] for row in response.json()["rows"]]


def test_page_has_50_rows_from_the_offset_and_the_total(get_page, dishes):
    insert_rows(dishes, [{"name": str(index)} for index in range(120)])

    response = get_page(dishes, offset=50)

    assert get_names(response) == [str(index) for index in range(50, 100)]
    assert response.json()["totalRowCount"] == 120


def test_page_applies_search_filters_and_ordering(get_page, dishes):
    stocks = {"Green tea": 1, "Black tea": 2, "Mint tea": 0, "Bun": 3}
    insert_rows(dishes, [{"name": name, "stock": stock} for name, stock in stocks.items()])
    filters = json.dumps([{"column": "stock", "operator": "gt", "value": 0}])

    response = get_page(dishes, search="tea", filters=filters, ordering="-stock", limit=1)

    assert get_names(response) == ["Black tea"]
    assert response.json()["totalRowCount"] == 2


def test_empty_parameters_are_ignored(get_page, dishes, tea):
    assert get_names(get_page(dishes, offset="", search="", filters="", ordering="")) == ["Tea"]


@pytest.mark.parametrize(
    "query",
    [
        {"limit": 201},
        {"offset": -1},
        {"offset": 10**30},
        {"filters": "["},
        {"filters": "{}"},
        {"filters": "null"},
        {"filters": "[1]"},
        {"search": "\0"},
    ],
)
def test_invalid_parameter_returns_400(get_page, dishes, query):
    assert get_page(dishes, **query).status_code == 400


def test_table_of_another_database_returns_404(api_client, database, other_database):
    other_table = create_table(other_database, "notes", body="text")

    response = api_client.get(f"/databases/{database.id}/tables/{other_table.id}/rows")

    assert response.status_code == 404


def test_cached_page_is_replaced_after_a_write(get_page, dishes, tea):
    get_page(dishes)

    update_row(dishes, tea, name="Green tea")

    assert get_names(get_page(dishes)) == ["Green tea"]


def test_cached_page_is_replaced_after_a_referenced_label_changes(get_page, categories, products):
    get_page(products)

    update_row(categories, read_rows(categories)[0], label="Hot drinks")

    assert get_page(products).json()["rows"][0]["labels"] == {"category_id": "Hot drinks"}


def test_only_uploaded_images_have_a_thumbnail_url(get_page, database):
    table = create_table_with_every_type(database)
    insert_rows(table, [VALID_VALUES])

    assert list(get_page(table).json()["rows"][0]["thumbnailUrls"]) == ["fsimage"]


def test_thumbnail_url_signed_for_one_member_is_not_served_to_another(
    api_client, viewer_client, database
):
    table = create_table_with_every_type(database)
    insert_rows(table, [VALID_VALUES])
    url = f"/databases/{database.id}/tables/{table.id}/rows"

    [owner_row] = api_client.get(url).json()["rows"]
    [viewer_row] = viewer_client.get(url).json()["rows"]

    assert owner_row["thumbnailUrls"] != viewer_row["thumbnailUrls"]


def test_single_row_equals_its_entry_in_the_page(api_client, get_page, database, products):
    [row] = get_page(products).json()["rows"]

    response = api_client.get(f"/databases/{database.id}/tables/{products.id}/rows/{row['id']}")

    assert response.json() == row


def test_unknown_row_returns_404(api_client, database, dishes):
    response = api_client.get(f"/databases/{database.id}/tables/{dishes.id}/rows/{uuid4()}")

    assert (response.status_code, response.json()["code"]) == (404, "row_not_found")


@pytest.mark.parametrize(
    ("search", "expected_choices"),
    [("", [(30, "30"), (20, "Bakery"), (10, "Drinks")]), ("dri", [(10, "Drinks")])],
)
def test_reference_choices_are_the_keyed_rows_sorted_by_label(
    api_client, categories, products, search, expected_choices
):
    insert_rows(categories, [{"id": 30}, {"label": "Dried fruit"}])
    url = f"/tables/{products.id}/columns/{products.find_column('category_id').id}/choices"

    choices = api_client.get(url, {"search": search}).json()

    assert [(choice["value"], choice["label"]) for choice in choices] == expected_choices
