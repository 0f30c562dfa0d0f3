from pathlib import Path

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from rowpress.files.tests.factories import build_image, store_test_file
from rowpress.tables.tests.factories import create_table, insert_rows


@pytest.fixture
def upload_file(api_client, database):
    def post_file(name, content=b"content", **fields):
        data = {"databaseId": database.id, "file": SimpleUploadedFile(name, content), **fields}
        return api_client.post("/files", data, format="multipart")

    return post_file


@pytest.fixture
def list_stored_files(settings):
    """Lists content and thumbnails. Markers have no suffix."""
    return lambda: list(Path(settings.MEDIA_ROOT).rglob("*.*"))


@pytest.fixture
def list_paths(api_client, database):
    def get_paths(route):
        return [
            entry["path"] for entry in api_client.get(route, {"databaseId": database.id}).json()
        ]

    return get_paths


@pytest.fixture
def photo(database):
    return store_test_file(database, "/img/tea.jpg", build_image())


@pytest.fixture
def directory_url(database, photo):
    return f"/directories/{database.directories.get(path='/img').id}"


@pytest.fixture
def dishes(database, photo):
    table = create_table(database, "dishes", photo="fsimage")
    insert_rows(table, [{"photo": photo.path}])
    return table
