import pytest

from rowpress.files.tests.factories import store_test_file


def test_empty_directory_is_listed(api_client, database, list_paths):
    response = api_client.post("/directories", {"databaseId": database.id, "path": "/img"})

    assert response.status_code == 201
    assert list_paths("/directories") == ["/img"]


def test_upload_creates_the_missing_ancestors(upload_file, list_paths):
    upload_file("menu.txt", path="/docs/2027/")

    assert list_paths("/directories") == ["/docs", "/docs/2027"]


@pytest.mark.parametrize(
    ("path", "expected_code"),
    [
        ("/docs", "path_in_use"),
        ("/docs/menu.txt", "path_in_use"),
        ("/docs/menu.txt/old", "not_a_directory"),
    ],
)
def test_directory_cannot_overlap_an_existing_path(api_client, database, path, expected_code):
    store_test_file(database, "/docs/menu.txt")

    response = api_client.post("/directories", {"databaseId": database.id, "path": path})

    assert (response.status_code, response.json()["code"]) == (409, expected_code)


def test_databases_have_separate_namespaces(upload_file, other_database):
    store_test_file(other_database, "/menu.txt")

    assert upload_file("menu.txt").status_code == 201
