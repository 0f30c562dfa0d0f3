from rowpress.files.directories import create_directory
from rowpress.files.tests.factories import store_test_file
from rowpress.tables.tests.factories import create_table, insert_rows, read_values


def test_deletion_removes_the_content_and_thumbnail(
    api_client, photo, list_stored_files, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        response = api_client.delete(f"/files/{photo.id}")

    assert response.status_code == 204
    assert list_stored_files() == []


def test_deletion_subtracts_the_size_from_storage_bytes(api_client, database, photo):
    store_test_file(database, "/menu.txt", b"12345")

    api_client.delete(f"/files/{photo.id}")

    database.refresh_from_db()
    assert database.storage_bytes == 5


def test_database_deletion_removes_its_stored_files(
    database, photo, list_stored_files, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        database.delete()

    assert list_stored_files() == []


def test_directory_deletion_removes_only_its_descendants(
    api_client, database, directory_url, list_paths
):
    create_directory(database, "/img/old")
    store_test_file(database, "/img2/menu.txt")

    api_client.delete(directory_url)

    assert list_paths("/directories") == ["/img2"]
    assert list_paths("/files") == ["/img2/menu.txt"]


def test_file_usage_lists_tables_with_row_counts(api_client, photo, dishes):
    insert_rows(dishes, [{"photo": photo.path}, {"photo": None}])

    usage = api_client.get(f"/files/{photo.id}/usage").json()

    assert usage["tables"] == [
        {
            "tableId": str(dishes.id),
            "tableName": "dishes",
            "rowCount": 2,
            "requiredColumnName": None,
        }
    ]


def test_directory_usage_covers_its_files(api_client, directory_url, dishes):
    usage = api_client.get(f"{directory_url}/usage").json()

    assert [table["tableName"] for table in usage["tables"]] == ["dishes"]


def test_file_in_use_is_not_deleted_without_force(api_client, photo, dishes, list_paths):
    response = api_client.delete(f"/files/{photo.id}")

    assert response.status_code == 409
    assert response.json()["message"] == 'The file is used in 1 row of "dishes".'
    assert list_paths("/files") == [photo.path]


def test_directory_in_use_is_not_deleted_without_force(api_client, directory_url, dishes):
    assert api_client.delete(directory_url).json()["code"] == "file_in_use"


def test_forced_deletion_empties_the_cells(api_client, photo, dishes):
    api_client.delete(f"/files/{photo.id}?force=true")

    assert read_values(dishes) == [{"photo": None}]


def test_usage_names_a_required_column(api_client, database, photo):
    table = create_table(database, "slides", photo={"type": "fsimage", "required": True})
    insert_rows(table, [{"photo": photo.path}])

    usage = api_client.get(f"/files/{photo.id}/usage").json()

    assert usage["tables"][0]["requiredColumnName"] == "photo"


def test_usage_names_a_column_whose_default_is_the_file(api_client, database, photo):
    create_table(database, "slides", photo={"type": "fsimage", "defaultValue": photo.path})

    usage = api_client.get(f"/files/{photo.id}/usage").json()

    assert usage["columnDefaults"] == ["slides.photo"]


def test_file_in_a_required_column_is_not_deleted(api_client, database, photo, list_paths):
    table = create_table(database, "slides", photo={"type": "fsimage", "required": True})
    insert_rows(table, [{"photo": photo.path}])

    response = api_client.delete(f"/files/{photo.id}?force=true")

    assert response.json()["code"] == "file_required"
    assert list_paths("/files") == [photo.path]
