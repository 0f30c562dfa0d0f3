import threading
from concurrent.futures import ThreadPoolExecutor

import pytest
from django.core.cache import cache
from django.db import connection
from django.test import Client

from rowpress.hosting import rendering
from rowpress.publishing import bound_queries
from rowpress.publishing.tests.factories import (
    MENU,
    create_dishes,
    create_test_component,
    publish_test_site,
)
from rowpress.tables.tests.factories import create_table, delete_row, insert_rows

HOME_URL = "/s/my-cafe"


@pytest.fixture
def failing_site(database, dishes):
    """Its component `offer` fails while the table has fewer than two rows."""
    body = 'if (count < 2) throw new Error("Too few dishes"); return count'
    database.custom_functions.create(name="requirePair", params=["count"], body=body)
    create_test_component(database, **MENU)
    create_test_component(
        database, "offer", html="Two for one", sql="SELECT requirePair(COUNT(*)) FROM dishes"
    )
    [second_row] = insert_rows(dishes, [{"name": "Bun"}])
    site = publish_test_site(database, "{{> offer}}{{> menu}}")
    delete_row(dishes, second_row)
    return site


def test_visitor_sees_the_rest_of_the_page_and_no_error(client, failing_site):
    text = client.get(HOME_URL).text

    assert [part for part in ["Tea 2.50", "Two for one", "Too few"] if part in text] == ["Tea 2.50"]


def test_members_see_the_error_on_the_site(client, viewer_client, failing_site):
    client.get(HOME_URL)

    [error] = viewer_client.get(f"/sites/{failing_site.id}").json()["renderErrors"]

    assert (error["componentName"], error["source"], error["pagePath"]) == ("offer", "query", "/")
    assert "Too few dishes" in error["message"]


def test_members_see_the_error_on_the_failing_component(client, api_client, database, failing_site):
    client.get(HOME_URL)

    components = api_client.get(f"/components?databaseId={database.id}").json()

    assert [item["name"] for item in components if item["renderErrors"]] == ["offer"]


def test_error_clears_when_the_page_renders_again(client, api_client, dishes, failing_site):
    client.get(HOME_URL)
    insert_rows(dishes, [{"name": "Bun"}])

    client.get(HOME_URL)

    assert api_client.get(f"/sites/{failing_site.id}").json()["renderErrors"] == []


def test_repeated_error_is_published_once(failing_site, capture_events):
    release = rendering.load_release(failing_site.release_id)

    with capture_events() as events:
        rendering.render_page(release, "/", base_path="")
        rendering.render_page(release, "/", base_path="")

    assert [event["objectType"] for event in events] == ["site"]


def test_cleared_error_is_published(client, dishes, failing_site, capture_events):
    client.get(HOME_URL)
    insert_rows(dishes, [{"name": "Bun"}])

    with capture_events() as events:
        client.get(HOME_URL)

    assert [event["objectType"] for event in events] == ["site"]


def test_late_rendering_of_older_data_keeps_a_newer_error(database, dishes):
    release = rendering.load_release(publish_test_site(database).release_id)
    insert_rows(dishes, [{"name": "Bun"}])
    release.render_failures.create(page_path="/", errors=[{"message": "Newer error"}])

    rendering.render_page(release, "/", base_path="")

    assert release.render_failures.exists()


def test_page_above_5_mb_is_unavailable_and_names_the_limit_to_members(
    client, api_client, database
):
    create_test_component(database, html="{{text}}", sql="SELECT 'x'.repeat(1000000) AS text")
    site = publish_test_site(database, "{{> menu}}" * 6)

    assert client.get(HOME_URL).status_code == 503
    assert "5 MB" in api_client.get(f"/sites/{site.id}").json()["renderErrors"][0]["message"]


def test_table_above_the_size_limit_fails_only_its_component(client, database, dishes, monkeypatch):
    create_test_component(database, **MENU)
    publish_test_site(database, "Welcome {{> menu}}")
    insert_rows(dishes, [{"name": "Bun"}])
    monkeypatch.setattr("rowpress.tables.snapshots.MAX_SNAPSHOT_BYTES", 1)

    assert "Welcome" in client.get(HOME_URL).text


def get_page_text(url):
    try:
        return Client().get(url).text
    finally:
        connection.close()


@pytest.mark.django_db(transaction=True)
def test_endless_function_does_not_delay_another_databases_page(
    database, other_database, monkeypatch
):
    jobs = create_table(database, "jobs", name="varchar")
    database.custom_functions.create(name="spin", body="while (true) {}")
    create_test_component(database, sql="SELECT spin() FROM jobs")
    publish_test_site(database, "Welcome {{> menu}}")
    insert_rows(jobs, [{"name": "Job A"}])
    create_dishes(other_database)
    create_test_component(other_database, **MENU)
    publish_test_site(other_database, "{{> menu}}", slug="other-site")
    cache.clear()

    query_started = threading.Event()
    run_statement = bound_queries.run_statement

    def signal_and_run_statement(*arguments, **options):
        query_started.set()
        return run_statement(*arguments, **options)

    monkeypatch.setattr(bound_queries, "run_statement", signal_and_run_statement)
    # More visitors than there are sandbox processes or PostgreSQL connections.
    with ThreadPoolExecutor(20) as executor:
        slow_requests = [executor.submit(get_page_text, HOME_URL) for _ in range(20)]
        assert query_started.wait(timeout=30)

        assert "Tea 2.50" in get_page_text("/s/other-site")
        assert not any(request.done() for request in slow_requests)
    assert all("Welcome" in request.result() for request in slow_requests)
