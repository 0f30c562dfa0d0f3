from datetime import timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from rowpress.accounts.tests.factories import create_api_client
from rowpress.core.tests.concurrency import run_concurrently
from rowpress.csv_transfer.importing import MAX_KEPT_UPLOAD_COUNT, create_import
from rowpress.csv_transfer.models import CsvImport
from rowpress.csv_transfer.tasks import delete_expired_csv_imports
from rowpress.databases.limits import MAX_FILE_BYTES, MAX_ROW_COUNT
from rowpress.databases.models import Database
from rowpress.tables.tests.factories import create_table, read_column, read_values

DISHES_CSV = "name;price\nTea;2,5\nBun;3\n"
DISHES = [{"name": "Tea", "price": 250}, {"name": "Bun", "price": 300}]


@pytest.fixture
def dishes(database):
    name_column = {"type": "varchar", "required": True, "unique": True}
    return create_table(database, "dishes", name=name_column, price="currency")


def test_upload_suggests_an_unused_table_name(post_csv, dishes):
    assert post_csv(DISHES_CSV, "Dishes.csv").json()["suggestedTableName"] == "dishes_2"


def test_upload_above_5_mb_is_refused(post_csv):
    assert post_csv(b"x" * (MAX_FILE_BYTES + 1)).json()["message"] == "File exceeds 5 MB"


def test_only_the_newest_uploads_are_kept(database):
    uploads = [create_import(database, b"") for _ in range(MAX_KEPT_UPLOAD_COUNT + 1)]

    assert set(CsvImport.objects.all()) == set(uploads[1:])


def test_scheduled_task_deletes_uploads_after_a_day(database):
    create_import(database, b"")
    CsvImport.objects.update(created_at=timezone.now() - timedelta(hours=25))
    recent_upload = create_import(database, b"")

    delete_expired_csv_imports()

    assert list(CsvImport.objects.all()) == [recent_upload]


def test_preview_has_inferred_types_and_converted_samples(preview_csv):
    assert preview_csv(DISHES_CSV)["columns"][1] == {
        "index": 1,
        "header": "price",
        "name": "price",
        "type": "currency",
        "samples": ["2.50", "3.00"],
    }


def test_preview_lists_failing_lines(preview_csv, dishes):
    preview = preview_csv(DISHES_CSV + "Soup;ask staff\n;1\n", tableId=dishes.id)

    assert not preview["canImport"]
    assert preview["lineErrors"] == [
        {
            "line": 4,
            "message": 'Column "price" must be an amount such as 19.99. Found "ask staff".',
        },
        {"line": 5, "message": 'Column "name" is required.'},
    ]


def test_import_creates_a_table_with_the_rows(import_csv, database):
    result = import_csv(DISHES_CSV, tableName="menu").json()

    assert read_values(database.tables.get(id=result["tableId"], name="menu")) == DISHES


def test_file_with_only_a_header_creates_an_empty_table(import_csv, database):
    result = import_csv("name,price\n").json()

    assert read_values(database.tables.get(id=result["tableId"])) == []


@pytest.mark.parametrize(
    ("override", "expected_row"),
    [
        ({"name": "cost"}, {"name": "Tea", "cost": 250}),
        ({"type": "varchar"}, {"name": "Tea", "price": "2,5"}),
        ({"isSkipped": True}, {"name": "Tea"}),
    ],
)
def test_override_changes_a_new_column(import_csv, database, override, expected_row):
    import_csv(DISHES_CSV, columns=[{"index": 1, **override}])

    assert read_values(database.tables.get())[0] == expected_row


def test_headers_match_existing_columns_in_any_order_and_spelling(import_csv, dishes):
    import_csv("Price (EUR);unknown;NAME\n2,5;x;Tea\n", tableId=dishes.id)

    assert read_values(dishes) == DISHES[:1]


def test_override_maps_a_header_to_an_existing_column(import_csv, dishes):
    import_csv("name,title\nx,Tea\n", tableId=dishes.id, columns=[{"index": 1, "name": "name"}])

    assert read_column(dishes, "name") == ["Tea"]


@pytest.mark.parametrize(
    ("override", "expected_message"),
    [
        ({"index": 0, "isSkipped": True}, 'Column "name" is required.'),
        ({"index": 0, "name": "title"}, 'Table "dishes" has no column "title".'),
    ],
)
def test_invalid_mapping_is_refused(import_csv, dishes, override, expected_message):
    response = import_csv(DISHES_CSV, tableId=dishes.id, columns=[override])

    assert response.json()["message"].startswith(expected_message)


def test_two_new_columns_cannot_share_a_name(import_csv):
    response = import_csv(DISHES_CSV, columns=[{"index": 1, "name": "Name"}])

    assert response.json()["message"] == 'Column "name" is used more than once.'


def test_blank_cell_of_a_required_column_gets_the_default(import_csv, database):
    stock_column = {"type": "int", "required": True, "defaultValue": 0}
    table = create_table(database, "products", name="varchar", stock=stock_column)

    import_csv("name,stock\nTea,\n", tableId=table.id)

    assert read_column(table, "stock") == [0]


def test_time_without_an_offset_is_in_the_database_time_zone(import_csv, database):
    Database.objects.update(time_zone="Europe/Berlin")

    import_csv("start\n2027-06-10 19:30\n")

    assert read_column(database.tables.get(), "start") == ["2027-06-10T17:30:00Z"]


@pytest.mark.parametrize("failing_line", ["Soup;ask staff", "Tea;4", "So\0up;4"])
def test_one_failing_line_prevents_the_whole_import(import_csv, dishes, failing_line):
    response = import_csv(f"{DISHES_CSV}\n{failing_line}", tableId=dishes.id)

    assert 5 in [error["line"] for error in response.json()["details"]["lineErrors"]]
    assert read_values(dishes) == []


def test_unanswered_ambiguity_creates_no_table(import_csv, database):
    assert import_csv("added\n03/04/2027\n").json()["code"] == "ambiguous_format"
    assert not database.tables.exists()


def test_import_above_the_row_limit_creates_no_table(import_csv, database):
    Database.objects.update(row_count=MAX_ROW_COUNT - 1)

    assert import_csv(DISHES_CSV).json()["details"]["limit"] == "rows"
    assert not database.tables.exists()


def test_table_of_another_database_returns_404(import_csv, other_database):
    table = create_table(other_database, "dishes", name="varchar")

    assert import_csv(DISHES_CSV, tableId=table.id).status_code == 404


def test_repeated_commit_returns_the_first_result(api_client, create_import_url, database):
    commit_url = f"{create_import_url(DISHES_CSV)}/commit"
    first_result = api_client.post(commit_url, {}).json()

    assert api_client.post(commit_url, {}).json() == first_result
    assert read_values(database.tables.get()) == DISHES


@pytest.mark.django_db(transaction=True)
def test_concurrent_commits_import_once(owner, create_import_url, database):
    commit_url = f"{create_import_url(DISHES_CSV)}/commit"
    clients = [create_api_client(owner) for _ in range(3)]

    responses = run_concurrently(lambda index: clients[index].post(commit_url, {}), len(clients))

    assert {response.status_code for response in responses} == {200}
    assert read_values(database.tables.get()) == DISHES


def test_one_undo_removes_all_imported_rows(api_client, import_csv, database, dishes):
    operation_id = import_csv(DISHES_CSV, tableId=dishes.id).json()["operationId"]

    api_client.post(f"/databases/{database.id}/operations/{operation_id}/undo", {})

    assert read_values(dishes) == []


def test_query_count_does_not_grow_with_the_row_count(import_csv, database):
    table = create_table(database, "notes", note="varchar")

    def count_queries(row_count):
        with CaptureQueriesContext(connection) as queries:
            import_csv("note\n" + "text\n" * row_count, tableId=table.id)
        return len(queries)

    assert count_queries(2) >= count_queries(200)
