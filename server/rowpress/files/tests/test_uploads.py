import pytest
from django.core.files.storage import default_storage
from django.db import transaction
from django.http.multipartparser import MultiPartParser

from rowpress.core.errors import PlanLimitError
from rowpress.core.tests.concurrency import run_concurrently
from rowpress.databases.limits import MAX_FILE_BYTES, MAX_STORAGE_BYTES, MEGABYTE
from rowpress.databases.models import Database
from rowpress.files import directories
from rowpress.files.storage import discard_content_on_error, read_content
from rowpress.files.tests.factories import build_image, store_test_file
from rowpress.files.uploads import store_file

SVG_CONTENT = b'<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg"/>'


def set_remaining_storage(database, remaining_bytes):
    Database.objects.filter(id=database.id).update(
        storage_bytes=MAX_STORAGE_BYTES - remaining_bytes
    )


def test_upload_stores_the_content(upload_file, database):
    response = upload_file("app.js", b"alert(1)")

    assert response.status_code == 201
    assert read_content(database.files.get(id=response.json()["id"])) == b"alert(1)"


def test_upload_adds_its_size_to_storage_bytes(upload_file, database):
    upload_file("app.js", b"12345")

    database.refresh_from_db()
    assert database.storage_bytes == 5


def test_upload_publishes_an_object_event(upload_file, capture_events):
    with capture_events() as events:
        upload_file("app.js")

    assert [(event["objectType"], event["action"]) for event in events] == [("file", "created")]


@pytest.mark.parametrize(
    ("fields", "expected_path"),
    [
        ({}, "/menu.txt"),
        ({"path": "/docs/"}, "/docs/menu.txt"),
        ({"path": "docs//prices.txt"}, "/docs/prices.txt"),
        ({"path": "/ docs /cafe\u0301 menu.txt"}, "/docs/caf\u00e9 menu.txt"),
    ],
)
def test_upload_path_is_normalized(upload_file, fields, expected_path):
    assert upload_file("menu.txt", **fields).json()["path"] == expected_path


@pytest.mark.parametrize(
    "path", ["/../menu.txt", "/./menu.txt", "/a\\b", "/a\nb", "/a\0b", "a" * 255]
)
def test_invalid_path_is_refused(upload_file, path):
    response = upload_file("menu.txt", path=path)

    assert response.status_code == 400
    assert "path" in response.json()["details"]["fields"]


@pytest.mark.parametrize(
    ("name", "content", "expected_mime_type", "expected_is_image"),
    [
        ("photo.txt", build_image("PNG"), "image/png", True),
        ("logo", SVG_CONTENT, "image/svg+xml", True),
        ("photo.png", b"<script>alert(1)</script>", "text/plain", False),
        ("photo.jpg", b"\0\1\2", "application/octet-stream", False),
        ("SITE.CSS", b"p {}", "text/css", False),
        ("app.js", b"", "text/javascript", False),
        ("font.woff2", b"wOF2\0", "font/woff2", False),
        ("memo.m4a", b"\0\0\0\x20ftypM4A ", "audio/mp4", False),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
def test_only_content_makes_a_file_an_image(
    upload_file, name, content, expected_mime_type, expected_is_image
):
    entry = upload_file(name, content).json()

    assert (entry["mimeType"], entry["isImage"]) == (expected_mime_type, expected_is_image)


def test_heic_photo_is_stored_as_jpeg(upload_file):
    entry = upload_file("IMG_0001.HEIC", build_image("HEIF")).json()

    assert (entry["path"], entry["mimeType"]) == ("/IMG_0001.jpg", "image/jpeg")


def test_file_of_exactly_5_mb_is_accepted(upload_file):
    assert upload_file("data.bin", bytes(MAX_FILE_BYTES)).status_code == 201


@pytest.mark.parametrize("size_bytes", [MAX_FILE_BYTES + 1, 6 * MEGABYTE])
def test_file_above_5_mb_is_refused_and_not_stored(
    upload_file, database, list_stored_files, size_bytes
):
    response = upload_file("photo.jpg", build_image().ljust(size_bytes))

    assert (response.status_code, response.json()["message"]) == (413, "File exceeds 5 MB")
    assert not database.files.exists()
    assert list_stored_files() == []


def test_oversized_request_is_refused_without_parsing_its_body(upload_file, monkeypatch):
    monkeypatch.delattr(MultiPartParser, "parse")

    assert upload_file("data.bin", bytes(6 * MEGABYTE)).status_code == 413


def test_upload_above_the_storage_limit_names_the_limit(upload_file, database):
    set_remaining_storage(database, 4)

    error = upload_file("menu.txt", b"12345").json()

    assert error["code"] == "plan_limit"
    assert "50 MB" in error["message"]


@pytest.mark.django_db(transaction=True)
def test_storage_limit_is_exact_under_concurrent_uploads(database, list_stored_files):
    set_remaining_storage(database, 30)

    results = run_concurrently(lambda index: store_file(database, f"/{index}", bytes(10)), 8)

    database.refresh_from_db()
    assert sum(isinstance(result, PlanLimitError) for result in results) == 5
    assert database.storage_bytes == MAX_STORAGE_BYTES
    assert len(list_stored_files()) == 3


def test_upload_above_the_entry_limit_stores_nothing(
    upload_file, database, list_stored_files, monkeypatch
):
    monkeypatch.setattr(directories, "MAX_ENTRY_COUNT", 1)

    response = upload_file("photo.jpg", build_image(), path="/img/")

    assert response.json()["details"] == {"limit": "files", "maximum": 1}
    assert not database.directories.exists()
    assert list_stored_files() == []


def test_failed_thumbnail_write_stores_nothing(database, list_stored_files, monkeypatch):
    save_file = default_storage.save

    def save_unless_thumbnail(name, content):
        if name.endswith("thumbnail"):
            raise OSError("No space left on device")
        return save_file(name, content)

    monkeypatch.setattr(default_storage, "save", save_unless_thumbnail)

    with pytest.raises(OSError, match="No space"):
        store_file(database, "/photo.jpg", build_image())

    assert not database.files.exists()
    assert list_stored_files() == []


def test_failure_in_an_enclosing_block_discards_earlier_uploads(database, list_stored_files):
    @discard_content_on_error()
    @transaction.atomic
    def store_same_path_twice():
        store_test_file(database, "/menu.txt")
        store_test_file(database, "/menu.txt")

    with pytest.raises(directories.PathInUseError):
        store_same_path_twice()

    assert list_stored_files() == []


def test_upload_to_an_existing_path_returns_409(upload_file):
    upload_file("menu.txt")

    response = upload_file("menu.txt")

    assert (response.status_code, response.json()["code"]) == (409, "path_in_use")


def test_rename_policy_numbers_the_copies(upload_file):
    paths = [upload_file("menu.txt", onConflict="rename").json()["path"] for _ in range(3)]

    assert paths == ["/menu.txt", "/menu-2.txt", "/menu-3.txt"]


def test_replace_policy_keeps_the_entry_id(upload_file):
    original_entry = upload_file("menu.txt").json()

    assert upload_file("menu.txt", onConflict="replace").json()["id"] == original_entry["id"]


def test_replace_policy_releases_the_previous_content(
    upload_file, database, list_stored_files, django_capture_on_commit_callbacks
):
    upload_file("menu.txt", b"previous content")

    with django_capture_on_commit_callbacks(execute=True):
        upload_file("menu.txt", b"new", onConflict="replace")

    database.refresh_from_db()
    assert database.storage_bytes == 3
    assert [path.read_bytes() for path in list_stored_files()] == [b"new"]


def test_image_cannot_be_replaced_with_other_content(
    upload_file, database, django_capture_on_commit_callbacks
):
    upload_file("photo.jpg", build_image())

    with django_capture_on_commit_callbacks(execute=True):
        response = upload_file("photo.jpg", b"text", onConflict="replace")

    assert response.json()["code"] == "image_required"
    assert read_content(database.files.get()) == build_image()
