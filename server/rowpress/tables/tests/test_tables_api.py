import pytest

from rowpress.databases.limits import MAX_TABLE_COUNT
from rowpress.tables.models import ChangeSet, Row, Table
from rowpress.tables.tests.factories import change_column, create_table, read_values

NAME_COLUMN = {"name": "name", "type": "varchar"}


@pytest.fixture
def post_table(api_client, database):
    def post_definition(*columns, **fields):
        body = {"databaseId": str(database.id), "name": "menu", "columns": columns} | fields
        return api_client.post("/tables", body)

    return post_definition


def test_created_table_has_complete_columns(post_table):
    response = post_table(NAME_COLUMN)

    [column] = response.json()["columns"]
    assert response.status_code == 201
    assert column == NAME_COLUMN | {
        "id": column["id"],
        "required": False,
        "unique": False,
        "defaultValue": None,
        "defaultGenerator": None,
        "options": {},
        "reference": None,
        "customTypeId": None,
    }


def test_new_table_can_reference_itself(post_table):
    table = post_table(
        {"name": "id", "type": "int", "unique": True},
        {"name": "parent", "type": "int"},
        selfReferences=[{"columnName": "parent", "keyColumnName": "id"}],
    ).json()

    key_column, parent_column = table["columns"]
    assert parent_column["reference"] == {
        "tableId": table["id"],
        "columnId": key_column["id"],
        "labelColumnId": None,
    }


@pytest.mark.parametrize(
    ("key_column_name", "expected_message"),
    [("code", 'The table has no column "code".'), ("name", '"name" must be unique.')],
)
def test_invalid_self_reference_creates_no_table(post_table, key_column_name, expected_message):
    response = post_table(
        NAME_COLUMN,
        {"name": "parent", "type": "varchar"},
        selfReferences=[{"columnName": "parent", "keyColumnName": key_column_name}],
    )

    assert expected_message in response.json()["message"]
    assert not Table.objects.exists()


def test_list_contains_only_the_tables_of_the_database(api_client, dishes, other_database):
    create_table(other_database, "notes", body="text")

    response = api_client.get("/tables", {"databaseId": dishes.database_id})

    assert [table["name"] for table in response.json()] == ["dishes"]


@pytest.mark.parametrize("name", ["order items", "größe", "_draft", "मूल्य", "constructor"])
def test_valid_name_is_accepted(post_table, name):
    assert post_table({"name": name, "type": "int"}, name=name).status_code == 201


@pytest.mark.parametrize("name", ["1st", "a.b", "a  b", "<b>", "__proto__", "a" * 65])
def test_invalid_name_is_refused_for_the_table_and_the_column(post_table, name):
    response = post_table({"name": name, "type": "int"}, name=name)

    assert list(response.json()["details"]["fields"]) == ["name", "columns.0.name"]


def test_table_name_is_unique_in_any_letter_case(post_table, dishes):
    response = post_table(NAME_COLUMN, name="Dishes")

    assert response.json()["message"] == 'A table named "Dishes" already exists.'


def test_column_name_is_unique_in_any_letter_case(post_table):
    response = post_table(NAME_COLUMN, {"name": "Name", "type": "text"})

    assert list(response.json()["details"]["fields"]) == ["columns.1.name"]


@pytest.mark.parametrize(
    ("definition", "field"),
    [
        ({"type": "blob"}, "type"),
        ({"type": "enum"}, "options"),
        ({"type": "set", "options": {"values": ["a", "a"]}}, "options"),
        ({"type": "set", "options": {"values": ["a"]}, "unique": True}, "unique"),
        ({"type": "range", "options": {"min": 5, "max": 1}}, "options"),
        ({"type": "range", "options": {"step": 0}}, "options"),
        ({"type": "int", "defaultValue": "many"}, "defaultValue"),
        ({"type": "fsimage", "defaultValue": "/missing.png"}, "defaultValue"),
        ({"type": "int", "defaultValue": 1, "defaultGenerator": "autoIncrement"}, "defaultValue"),
        ({"type": "text", "defaultGenerator": "autoIncrement"}, "defaultGenerator"),
        ({"type": "int", "defaultGenerator": "currentTime"}, "defaultGenerator"),
    ],
)
def test_invalid_column_is_refused_under_its_field(post_table, definition, field):
    response = post_table({"name": "cell"} | definition)

    assert list(response.json()["details"]["fields"]) == [f"columns.0.{field}"]


def test_options_that_the_type_does_not_use_are_removed(post_table):
    response = post_table(
        {"name": "level", "type": "range", "options": {"values": ["a"], "max": 5}}
    )

    assert response.json()["columns"][0]["options"] == {"min": 0, "max": 5, "step": 1}


def test_table_without_columns_is_refused(post_table):
    assert post_table().json()["message"] == "A table needs at least one column."


def test_101_columns_are_refused_with_the_limit(post_table):
    response = post_table(*({"name": f"c{index}", "type": "int"} for index in range(101)))

    assert "at most 100 columns" in response.json()["message"]


def test_custom_source_above_256_kb_is_refused_with_the_limit(post_table):
    response = post_table(NAME_COLUMN, customCss="é" * (128 * 1024 + 1))

    assert "256 KB" in response.json()["message"]


def test_21st_table_is_refused_with_the_limit(post_table, database):
    Table.objects.bulk_create(
        Table(database=database, name=f"t{index}", columns=[]) for index in range(MAX_TABLE_COUNT)
    )

    response = post_table(NAME_COLUMN)

    assert response.json()["code"] == "plan_limit"
    assert "20 tables" in response.json()["message"]


def test_put_accepts_the_table_as_it_was_returned(api_client, dishes, tea):
    table = api_client.get(f"/tables/{dishes.id}").json()

    response = api_client.put(f"/tables/{dishes.id}", table | {"name": "menu"})

    assert (response.json()["name"], response.json()["version"]) == ("menu", 2)
    assert read_values(dishes) == [tea["values"]]


def test_put_keeps_omitted_fields(api_client, dishes):
    response = api_client.put(f"/tables/{dishes.id}", {"version": 1, "customJs": " go(); "})

    assert response.json()["columns"] == dishes.columns
    assert response.json()["customJs"] == " go(); "


def test_put_keeps_the_values_of_a_column_sent_without_its_id(api_client, dishes, tea):
    api_client.put(f"/tables/{dishes.id}", {"version": 1, "columns": [NAME_COLUMN]})

    assert read_values(dishes) == [{"name": "Tea"}]


def test_put_matches_a_column_without_its_id_in_any_letter_case(api_client, dishes, tea):
    columns = [NAME_COLUMN | {"name": "Name"}]

    api_client.put(f"/tables/{dishes.id}", {"version": 1, "columns": columns})

    assert read_values(dishes) == [{"Name": "Tea"}]


def test_put_with_a_stale_version_returns_409(api_client, dishes):
    change_column(dishes, "stock", name="portions")

    response = api_client.put(f"/tables/{dishes.id}", {"version": 1, "name": "menu"})

    assert (response.status_code, response.json()["code"]) == (409, "stale_version")


def test_delete_removes_the_rows_and_the_log_and_frees_their_quota(
    api_client, database, dishes, tea
):
    response = api_client.delete(f"/tables/{dishes.id}")

    database.refresh_from_db()
    assert response.status_code == 204
    assert (Row.objects.count(), ChangeSet.objects.count(), database.row_count) == (0, 0, 0)


def test_deleting_the_database_removes_its_rows(database, tea):
    database.delete()

    assert not Row.objects.exists()


def test_each_schema_change_publishes_an_event(api_client, post_table, capture_events):
    with capture_events() as events:
        url = f"/tables/{post_table(NAME_COLUMN).json()['id']}"
        api_client.put(url, {"version": 1, "name": "drinks"})
        api_client.delete(url)

    assert [event["action"] for event in events] == ["created", "updated", "deleted"]
