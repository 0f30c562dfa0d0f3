import pytest

from rowpress.files.directories import create_directory
from rowpress.files.tests.factories import store_test_file
from rowpress.tables.tests.factories import read_values


@pytest.mark.parametrize("method", ["put", "patch"])
def test_file_moves_to_the_new_path(api_client, photo, list_paths, method):
    getattr(api_client, method)(f"/files/{photo.id}", {"path": "/menu/green-tea.jpg"})

    assert list_paths("/files") == ["/menu/green-tea.jpg"]


def test_cells_follow_a_renamed_file(api_client, photo, dishes):
    api_client.patch(f"/files/{photo.id}", {"path": "/img/green-tea.jpg"})

    assert read_values(dishes) == [{"photo": "/img/green-tea.jpg"}]


def test_cells_follow_a_moved_directory(api_client, directory_url, dishes):
    api_client.patch(directory_url, {"path": "/assets/photos"})

    assert read_values(dishes) == [{"photo": "/assets/photos/tea.jpg"}]


def test_move_to_the_same_path_succeeds(api_client, photo):
    assert api_client.patch(f"/files/{photo.id}", {"path": photo.path}).status_code == 200


def test_move_onto_another_file_returns_409(api_client, database, photo):
    store_test_file(database, "/menu.txt")

    assert api_client.patch(f"/files/{photo.id}", {"path": "/menu.txt"}).status_code == 409


def test_new_suffix_changes_the_type_of_a_text_file(api_client, database):
    entry = store_test_file(database, "/site.txt")

    assert (
        api_client.patch(f"/files/{entry.id}", {"path": "/site.css"}).json()["mimeType"]
        == "text/css"
    )


def test_new_suffix_keeps_the_type_of_an_image(api_client, photo):
    response = api_client.patch(f"/files/{photo.id}", {"path": "/tea.html"})

    assert response.json()["mimeType"] == "image/jpeg"


def test_directory_moves_with_its_empty_subdirectories(
    api_client, database, directory_url, list_paths
):
    create_directory(database, "/img/old")

    api_client.patch(directory_url, {"path": "/photos"})

    assert list_paths("/directories") == ["/photos", "/photos/old"]


def test_directory_move_ignores_a_sibling_with_the_same_prefix(
    api_client, database, directory_url, list_paths
):
    store_test_file(database, "/img2/menu.txt")

    api_client.patch(directory_url, {"path": "/photos"})

    assert list_paths("/files") == ["/img2/menu.txt", "/photos/tea.jpg"]


def test_directory_cannot_move_into_itself(api_client, directory_url):
    response = api_client.patch(directory_url, {"path": "/img/old/img"})

    assert response.json()["message"] == "A folder cannot be moved into itself."


def test_move_that_makes_a_descendant_path_too_long_changes_nothing(
    api_client, directory_url, list_paths
):
    response = api_client.patch(directory_url, {"path": "/" + "a" * 250})

    assert "255 characters" in response.json()["message"]
    assert list_paths("/files") == ["/img/tea.jpg"]
