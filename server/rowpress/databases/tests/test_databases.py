from pathlib import Path

import pytest

from rowpress.accounts.tests.factories import create_api_client
from rowpress.core.tests.concurrency import run_concurrently
from rowpress.databases.tests.factories import DatabaseFactory, MembershipFactory
from rowpress.files.tests.factories import store_test_file
from rowpress.tables.tests.factories import create_table, insert_rows


def test_created_database_is_listed_with_the_owner_role(api_client):
    response = api_client.post("/databases", {"name": "Shop"})

    assert response.status_code == 201
    assert response.json().items() >= {"name": "Shop", "role": "owner", "plan": "free"}.items()
    assert api_client.get("/databases").json() == [response.json()]


def test_list_shows_the_role_of_the_caller(viewer_client, editor_client, other_database):
    databases = viewer_client.get("/databases").json()

    assert [(database["name"], database["role"]) for database in databases] == [("Shop", "viewer")]


def test_list_query_count_does_not_grow(owner, api_client, django_assert_num_queries):
    DatabaseFactory.create_batch(3, owner=owner)

    with django_assert_num_queries(1):
        api_client.get("/databases")


@pytest.mark.parametrize("name", ["", "ab", " ab ", "x" * 41])
def test_name_outside_3_to_40_characters_is_refused(api_client, name):
    response = api_client.post("/databases", {"name": name})

    assert response.json()["details"]["fields"] == {"name": ["Use 3 to 40 characters."]}


@pytest.mark.parametrize(
    ("field", "value"),
    [("timeZone", "Mars/Base"), ("timeZone", "Factory"), ("locale", "english"), ("locale", "en-")],
)
def test_invalid_regional_setting_is_refused(api_client, field, value):
    response = api_client.post("/databases", {"name": "Shop", field: value})

    assert list(response.json()["details"]["fields"]) == [field]


@pytest.mark.parametrize(
    ("locale", "expected"),
    [
        ("de_de", "de-DE"),
        ("en-US-u-hc-h23", "en-US"),
        ("zh-hant-TW", "zh-Hant-TW"),
        ("es-419", "es-419"),
        ("ca-valencia", "ca"),
    ],
)
def test_locale_is_normalized(api_client, locale, expected):
    response = api_client.post("/databases", {"name": "Shop", "locale": locale})

    assert response.json()["locale"] == expected


def test_fourth_database_is_refused_with_the_limit(owner, api_client):
    DatabaseFactory.create_batch(3, owner=owner)

    response = api_client.post("/databases", {"name": "Fourth"})

    assert response.json() == {
        "code": "plan_limit",
        "message": "Limit reached: the free plan allows 3 databases per user.",
        "details": {"limit": "databases", "maximum": 3},
    }


def test_shared_databases_do_not_count_towards_the_limit(owner, api_client, other_database):
    DatabaseFactory.create_batch(2, owner=owner)
    MembershipFactory(database=other_database, user=owner)

    assert api_client.post("/databases", {"name": "Third"}).status_code == 201


@pytest.mark.django_db(transaction=True)
def test_database_limit_holds_under_concurrent_requests(owner):
    clients = [create_api_client(owner) for _ in range(8)]

    responses = run_concurrently(
        lambda index: clients[index].post("/databases", {"name": "Shop"}), 8
    )

    assert sorted(response.status_code for response in responses) == [201] * 3 + [400] * 5


def test_update_changes_only_the_given_fields(api_client, database):
    response = api_client.patch(f"/databases/{database.id}", {"timeZone": "Europe/Berlin"})

    assert (response.json()["name"], response.json()["timeZone"]) == ("Shop", "Europe/Berlin")


def test_update_increments_the_revision(api_client, database):
    assert api_client.put(f"/databases/{database.id}", {"name": "Café"}).json()["revision"] == 1


def test_usage_counters_cannot_be_set(api_client, database):
    response = api_client.patch(f"/databases/{database.id}", {"rowCount": 5, "storageBytes": 5})

    assert (response.json()["rowCount"], response.json()["storageBytes"]) == (0, 0)


def test_deleted_database_disappears_for_its_members(api_client, viewer_client, database):
    assert api_client.delete(f"/databases/{database.id}").status_code == 204

    assert viewer_client.get("/databases").json() == []


def test_deletion_removes_stored_files(
    api_client, database, settings, django_capture_on_commit_callbacks
):
    store_test_file(database, "/notes.txt")

    with django_capture_on_commit_callbacks(execute=True):
        api_client.delete(f"/databases/{database.id}")

    assert [path for path in Path(settings.MEDIA_ROOT).rglob("*") if path.is_file()] == []


def test_usage_counts_tables_rows_and_file_bytes(api_client, viewer_client, database):
    insert_rows(
        create_table(database, "dishes", name="varchar"), [{"name": "Tea"}, {"name": "Bun"}]
    )
    store_test_file(database, "/notes.txt", content=b"12345")

    usage = api_client.get(f"/databases/{database.id}").json()

    assert (usage["tableCount"], usage["rowCount"], usage["storageBytes"]) == (1, 2, 5)


def test_time_zones_are_listed_by_city(api_client):
    time_zones = api_client.get("/time-zones").json()

    assert {"value": "America/New_York", "name": "New York, United States"} in time_zones


def test_locales_are_listed_by_english_name(api_client):
    assert {"value": "de-CH", "name": "German (Switzerland)"} in api_client.get("/locales").json()
