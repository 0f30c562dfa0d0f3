from datetime import timedelta

import pytest
import time_machine
from redis import RedisError

from rowpress.core.cache import get_cache_backend
from rowpress.publishing.releases import publish_site, withdraw_release
from rowpress.publishing.tests.factories import (
    MENU,
    create_test_component,
    create_test_site,
    publish_test_site,
)
from rowpress.tables.columns import Column
from rowpress.tables.tests.factories import change_column, drop_column, insert_rows, set_columns

HOME_URL = "/s/my-cafe"


@pytest.fixture
def site(database, dishes):
    create_test_component(database, **MENU)
    return publish_test_site(database, "{{> menu}}")


def test_page_shows_the_rows_to_a_visitor(client, site):
    response = client.get(HOME_URL)

    assert response["Content-Type"] == "text/html; charset=utf-8"
    assert "<title>Home</title>" in response.text
    assert "<p>Tea 2.50</p>" in response.text


def test_page_contains_only_what_the_template_prints(client, site):
    text = client.get(HOME_URL).text.lower()

    assert [word for word in ["supplier", "select", "dishes", "<script"] if word in text] == []


@pytest.mark.parametrize("url", ["/s/my-cafe/über/uns", "/s/my-cafe/%C3%BCber/uns/"])
def test_page_is_served_with_or_without_a_trailing_slash(client, database, url):
    publish_test_site(database, other_pages=[{"path": "/über/uns", "html": "About us"}])

    assert "About us" in client.get(url).text


@pytest.mark.parametrize(
    "url", ["/s/my-cafe/missing", "/s/my-cafe/%00", "/s/draft", "/s/unknown", "/s/%00"]
)
def test_unknown_page_returns_404(client, database, url):
    publish_test_site(database)
    create_test_site(database, slug="draft")

    assert client.get(url).status_code == 404


def test_unpublished_site_returns_404_at_once(client, site):
    client.get(HOME_URL)

    withdraw_release(site)

    assert client.get(HOME_URL).status_code == 404


def test_deleted_database_takes_its_site_offline(client, api_client, database, site):
    api_client.delete(f"/databases/{database.id}")

    assert client.get(HOME_URL).status_code == 404


def test_committed_write_shows_on_the_next_request(client, site, dishes):
    client.get(HOME_URL)

    insert_rows(dishes, [{"name": "Bun", "price": 300}])

    assert "Bun 3.00" in client.get(HOME_URL).text


def test_saved_drafts_show_only_after_publishing(client, api_client, database, site):
    api_client.patch(f"/components/{database.components.get().id}", {"html": "Closed"})
    assert "Tea 2.50" in client.get(HOME_URL).text

    publish_site(site)
    assert "Closed" in client.get(HOME_URL).text


def test_release_renders_after_its_sources_are_deleted(client, database):
    database.custom_functions.create(name="double", params=["x"], body="return x * 2")
    create_test_component(database, html="Total {{total}}", sql="SELECT double(5) AS total")
    publish_test_site(database, "{{> menu}}")

    for objects in [database.components, database.saved_queries, database.custom_functions]:
        objects.all().delete()

    assert "Total 10" in client.get(HOME_URL).text


def test_renaming_a_column_and_its_table_leaves_the_page_unchanged(client, site, dishes):
    expected = client.get(HOME_URL).text

    change_column(dishes, "name", name="title")
    change_column(dishes, "supplier", name="name")
    set_columns(dishes, dishes.get_columns(), name="products")

    assert client.get(HOME_URL).text == expected


def test_dropping_an_unprinted_column_leaves_the_page_intact(client, site, dishes):
    drop_column(dishes, "supplier")

    assert "Tea 2.50" in client.get(HOME_URL).text


def test_new_column_does_not_make_a_released_query_ambiguous(client, database, dishes, bookings):
    sql = "SELECT price FROM dishes LEFT JOIN bookings ON 1 = 1"
    create_test_component(database, html="{{price}}", sql=sql)
    publish_test_site(database, "{{> menu}}")

    set_columns(bookings, [*bookings.get_columns(), Column("price", "int")])

    assert "2.50" in client.get(HOME_URL).text


def test_datetimes_follow_the_databases_settings(client, api_client, database):
    sql = "SELECT CAST('2027-06-10T17:30:00Z' AS datetime) AS opening"
    create_test_component(database, html="{{opening}}", sql=sql)
    publish_test_site(database, "{{> menu}}")
    client.get(HOME_URL)

    api_client.patch(f"/databases/{database.id}", {"timeZone": "Europe/Berlin", "locale": "de-DE"})

    assert "10.06.2027, 19:30" in client.get(HOME_URL).text


def test_text_cut_inside_an_emoji_still_renders(client, database):
    create_test_component(
        database, html="{{summary}}", sql="SELECT 'Tea 🍵'.slice(0, 5) AS summary"
    )
    publish_test_site(database, "{{> menu}}")

    assert "Tea \N{REPLACEMENT CHARACTER}" in client.get(HOME_URL).text


def test_cached_page_is_not_rendered_again(client, site, monkeypatch):
    client.get(HOME_URL)
    monkeypatch.setattr("rowpress.hosting.pages.render_page", lambda *args: "Rendered again")

    assert "Tea" in client.get(f"{HOME_URL}/?utm_source=mail").text


def test_publishing_prerenders_the_pages(
    client, site, django_capture_on_commit_callbacks, monkeypatch
):
    with django_capture_on_commit_callbacks(execute=True):
        publish_site(site)
    monkeypatch.setattr("rowpress.hosting.pages.render_page", lambda *args: "Rendered again")

    assert "Tea" in client.get(HOME_URL).text


def test_output_is_cached_for_at_most_60_seconds(client, database):
    create_test_component(database, html="{{draw}}", sql="SELECT Math.random() AS draw")
    publish_test_site(database, "{{> menu}}")
    first_text = client.get(HOME_URL).text

    with time_machine.travel(timedelta(seconds=61)):
        assert client.get(HOME_URL).text != first_text


def test_cache_error_is_a_cache_miss(client, site, monkeypatch):
    def raise_redis_error(*arguments):
        raise RedisError

    monkeypatch.setattr(get_cache_backend(), "get", raise_redis_error)
    monkeypatch.setattr(get_cache_backend(), "set", raise_redis_error)

    assert "Tea 2.50" in client.get(HOME_URL).text


def test_unchanged_body_returns_304_after_an_unrelated_write(client, site, bookings):
    etag = client.get(HOME_URL, headers={"Accept-Encoding": "gzip"})["ETag"]

    insert_rows(bookings, [{"name": "Customer A"}])

    assert client.get(HOME_URL, headers={"If-None-Match": etag}).status_code == 304
