import pytest

from rowpress.core.errors import ConflictError
from rowpress.files.tests.factories import store_test_file
from rowpress.publishing.releases import withdraw_release
from rowpress.publishing.tests.factories import (
    MENU,
    create_test_component,
    create_test_site,
    declare_form,
    deploy_test_component,
    publish_test_site,
)
from rowpress.tables.tests.factories import create_table, drop_column


@pytest.fixture
def preview_dependents(api_client):
    def list_dependents(table, columns):
        body = {"version": table.version, "columns": columns}
        impact = api_client.post(f"/tables/{table.id}/migration-preview", body).json()
        return [
            (item["name"], item["isBlocking"])
            for item in impact["dependents"]
            if item["kind"] != "query"
        ]

    return list_dependents


def rename_first_column(table):
    return [{**table.columns[0], "name": "title"}, *table.columns[1:]]


def test_dropping_a_column_that_a_live_template_prints_is_refused(database, dishes):
    deploy_test_component(database, **MENU)

    with pytest.raises(ConflictError, match='component "menu" uses the column "price"'):
        drop_column(dishes, "price")


def test_column_reached_only_through_a_wildcard_can_be_dropped(database, dishes):
    deploy_test_component(database, **MENU)

    drop_column(dishes, "supplier")

    assert dishes.find_column("supplier") is None


def test_column_can_be_dropped_after_undeploying(database, dishes):
    withdraw_release(deploy_test_component(database, **MENU))

    drop_column(dishes, "price")

    assert dishes.find_column("price") is None


def test_dropping_a_column_of_a_live_form_is_refused(database, bookings):
    deploy_test_component(database, form=declare_form(bookings, "name", "guests"))

    with pytest.raises(ConflictError, match='uses the column "guests"'):
        drop_column(bookings, "guests")


def test_deleting_a_table_that_a_site_only_counts_is_refused(api_client, database, dishes):
    create_test_component(database, sql="SELECT COUNT(*) FROM dishes")
    publish_test_site(database, "{{> menu}}")

    response = api_client.delete(f"/tables/{dishes.id}")

    assert response.status_code == 409
    assert 'site "my-cafe" uses the table "dishes"' in response.json()["message"]


def test_dropped_column_leaves_a_drafts_form(database, bookings):
    component = create_test_component(database, form=declare_form(bookings, "name", "guests"))

    drop_column(bookings, "guests")

    component.refresh_from_db()
    assert component.form == declare_form(bookings, "name")


def test_deleting_a_table_removes_a_drafts_form(api_client, database, bookings):
    component = create_test_component(database, form=declare_form(bookings, "name"))

    api_client.delete(f"/tables/{bookings.id}")

    component.refresh_from_db()
    assert component.form is None


def test_rename_lists_the_drafts_that_it_breaks(database, dishes, preview_dependents):
    deploy_test_component(database, **MENU)
    create_test_component(database, "prices", html="{{price}} {{typo}}", sql=MENU["sql"])
    create_test_site(database, "{{> menu}}")

    assert preview_dependents(dishes, rename_first_column(dishes)) == [
        ("menu", False),
        ("my-cafe", False),
    ]


def test_rename_lists_a_draft_whose_form_has_the_old_name(database, bookings, preview_dependents):
    html = '<form><input name="name"></form>'
    create_test_component(database, "booking", html=html, form=declare_form(bookings, "name"))

    assert preview_dependents(bookings, rename_first_column(bookings)) == [("booking", False)]


def test_drop_lists_a_live_component_as_blocking(database, dishes, preview_dependents):
    deploy_test_component(database, **MENU)

    assert preview_dependents(dishes, dishes.columns[1:]) == [("menu", True)]


def test_new_required_column_lists_the_live_form(database, bookings, preview_dependents):
    create_test_component(database, form=declare_form(bookings, "name"))
    publish_test_site(database, "{{> menu}}")
    database.components.all().delete()

    columns = [*bookings.columns, {"name": "day", "type": "date", "required": True}]

    assert preview_dependents(bookings, columns) == [("my-cafe", False)]


def test_file_usage_lists_the_live_releases_that_name_the_file(api_client, database):
    entry = store_test_file(database, "/paper.svg")
    publish_test_site(database, css="body { background: url(/paper.svg) }")
    deploy_test_component(database)

    usage = api_client.get(f"/files/{entry.id}/usage").json()

    assert usage["dependents"] == [{"kind": "site", "name": "my-cafe"}]


@pytest.mark.parametrize(
    ("fields", "expected_count"),
    [
        ({"sql": "SELECT * FROM orders WHERE status = 'open'"}, 1),
        ({"sql": "SELECT status FROM orders", "html": '<option value="open">'}, 1),
        ({"sql": "SELECT * FROM orders WHERE status = 'closed'", "html": "We are open"}, 0),
    ],
)
def test_removed_enum_value_lists_the_release_that_names_it(
    api_client, database, fields, expected_count
):
    orders = create_table(
        database, "orders", status={"type": "enum", "options": {"values": ["open", "closed"]}}
    )
    deploy_test_component(database, **fields)
    columns = [orders.columns[0] | {"options": {"values": ["active", "closed"]}}]

    response = api_client.post(
        f"/tables/{orders.id}/migration-preview", {"version": 1, "columns": columns}
    )

    assert len(response.json()["dependents"]) == expected_count
