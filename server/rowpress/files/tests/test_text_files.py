import pytest

from rowpress.files.tests.factories import store_test_file

LIMIT_BYTES = 256 * 1024


@pytest.fixture
def text_url(database):
    return f"/files/{store_test_file(database, '/site.css', b'p {}').id}/text"


@pytest.mark.parametrize("text", ["", '  p::after { content: "é" }\r\n'])
def test_saved_text_is_read_back_unchanged(api_client, text_url, text):
    api_client.put(text_url, {"text": text})

    assert api_client.get(text_url).json()["text"] == text


def test_save_updates_storage_bytes(api_client, database, text_url):
    api_client.put(text_url, {"text": "é"})

    database.refresh_from_db()
    assert database.storage_bytes == 2


def test_save_with_a_stale_storage_id_returns_409(api_client, text_url):
    storage_id = api_client.get(text_url).json()["storageId"]
    api_client.put(text_url, {"text": "first", "expectedStorageId": storage_id})

    response = api_client.put(text_url, {"text": "second", "expectedStorageId": storage_id})

    assert (response.status_code, response.json()["code"]) == (409, "file_changed")
    assert api_client.get(text_url).json()["text"] == "first"


def test_save_with_the_storage_id_of_another_file_returns_409(api_client, database, text_url):
    other_entry = store_test_file(database, "/notes.txt")

    response = api_client.put(text_url, {"text": "", "expectedStorageId": other_entry.storage_id})

    assert response.status_code == 409


def test_binary_file_cannot_be_read_as_text(api_client, photo):
    assert api_client.get(f"/files/{photo.id}/text").json()["code"] == "not_a_text_file"


def test_reading_above_256_kb_names_the_limit(api_client, database):
    entry = store_test_file(database, "/library.js", b";" * (LIMIT_BYTES + 1))

    assert "256 KB" in api_client.get(f"/files/{entry.id}/text").json()["message"]


def test_saving_above_256_kb_names_the_limit(api_client, text_url):
    assert "256 KB" in api_client.put(text_url, {"text": ";" * (LIMIT_BYTES + 1)}).json()["message"]
