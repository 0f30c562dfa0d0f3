import pytest

from rowpress.core.errors import ConflictError
from rowpress.files.tests.factories import store_test_file
from rowpress.publishing import releases
from rowpress.publishing.models import Release
from rowpress.publishing.tests.factories import (
    MENU,
    create_test_component,
    create_test_site,
    declare_form,
    deploy_test_component,
    publish_test_site,
)
from rowpress.tables.tests.factories import drop_column, insert_rows


@pytest.fixture
def has_changes(api_client):
    def get_has_unpublished_changes(draft):
        response = api_client.get(f"/{draft._meta.model_name}s/{draft.id}")
        return response.json()["hasUnpublishedChanges"]

    return get_has_unpublished_changes


@pytest.mark.parametrize(
    ("fields", "source", "line"),
    [
        ({"html": "\n{{#rows}}"}, "html", 2),
        ({"html": "{{> menu}}"}, "html", 1),
        ({"css": "\np {"}, "css", 2),
        ({"js": "\nif ("}, "js", 2),
        ({"sql": "SELECT *\nFROM missing"}, "query", 2),
        ({"sql": "DELETE FROM dishes"}, "query", None),
        ({"sql": "SELECT\nname.foo() FROM dishes"}, "query", 2),
    ],
)
def test_error_in_a_source_refuses_the_release(api_client, database, dishes, fields, source, line):
    component = create_test_component(database, **fields)

    response = api_client.post(f"/components/{component.id}/deploy")

    [error] = response.json()["details"]["errors"]
    assert (response.status_code, error["source"], error["line"]) == (400, source, line)
    assert not Release.objects.exists()


def test_refusal_names_the_page_and_line(api_client, database):
    site = create_test_site(database, other_pages=[{"path": "/menu", "html": "\n{{> dishes}}"}])

    response = api_client.post(f"/sites/{site.id}/publish")

    assert (
        response.json()["message"]
        == 'In the HTML of page /menu, line 2: Unknown component "dishes".'
    )


def test_syntax_error_in_an_imported_style_sheet_refuses_the_release(api_client, database):
    store_test_file(database, "/theme.css", b"\np {")
    site = create_test_site(database, css='@import "/theme.css";')

    response = api_client.post(f"/sites/{site.id}/publish")

    assert response.json()["message"] == "In the file /theme.css, line 2: Unclosed block."


def test_refused_release_leaves_the_previous_one_live(api_client, database):
    component = deploy_test_component(database)
    api_client.patch(f"/components/{component.id}", {"css": "p {"})

    api_client.post(f"/components/{component.id}/deploy")

    assert Release.objects.get(component=component) == component.release


def test_error_in_a_component_that_is_not_included_does_not_matter(api_client, database):
    create_test_component(database, html="{{#rows}}")
    site = create_test_site(database)

    assert api_client.post(f"/sites/{site.id}/publish").status_code == 200


@pytest.mark.parametrize(
    ("column_name", "html", "expected"),
    [
        ("guests", "<form></form>", 'lacks the required column "name"'),
        (
            "name",
            '<form>\n<input name="guests"></form>',
            'line 2: The field "guests" is not a column',
        ),
    ],
)
def test_form_that_would_lose_input_refuses_the_release(
    api_client, database, bookings, column_name, html, expected
):
    component = create_test_component(database, html=html, form=declare_form(bookings, column_name))

    assert expected in api_client.post(f"/components/{component.id}/deploy").json()["message"]


def test_column_dropped_during_analysis_refuses_the_release(database, dishes, monkeypatch):
    def drop_price(*arguments):
        drop_column(dishes, "price")
        return {}

    monkeypatch.setattr(releases, "capture_file_ids", drop_price)

    with pytest.raises(ConflictError):
        deploy_test_component(database, **MENU)


def test_deleting_a_site_deletes_only_its_release(api_client, database):
    component = deploy_test_component(database)
    site = publish_test_site(database)

    api_client.delete(f"/sites/{site.id}")

    assert Release.objects.get() == component.release


def test_saved_edit_is_unpublished_until_the_next_deploy(api_client, database, has_changes):
    component = deploy_test_component(database)

    api_client.patch(f"/components/{component.id}", {"html": "New"})
    assert has_changes(component)

    api_client.post(f"/components/{component.id}/deploy")
    assert not has_changes(component)


def test_page_edit_is_an_unpublished_change(api_client, database):
    site = publish_test_site(database)

    response = api_client.patch(f"/sites/{site.id}", {"pages": [{"html": "New"}]})

    assert response.json()["hasUnpublishedChanges"]


def test_edit_of_an_included_components_query_is_an_unpublished_change(database, has_changes):
    create_test_component(database, sql="SELECT 1")
    site = publish_test_site(database, "{{> menu}}")

    database.saved_queries.update(sql="SELECT 2")

    assert has_changes(site)


@pytest.mark.parametrize(("function_name", "expected"), [("rate", True), ("unused", False)])
def test_only_called_functions_count_as_changes(database, has_changes, function_name, expected):
    for name, body in {"tax": "return rate()", "rate": "return 1", "unused": "return 1"}.items():
        database.custom_functions.create(name=name, body=body)
    component = deploy_test_component(database, sql="SELECT tax()")

    database.custom_functions.filter(name=function_name).update(body="return 2")

    assert has_changes(component) is expected


def test_new_row_is_not_an_unpublished_change(database, dishes, has_changes):
    create_test_component(database, **MENU)
    site = publish_test_site(database, "{{> menu}}")

    insert_rows(dishes, [{"name": "Bun"}])

    assert not has_changes(site)


def test_deploy_lists_the_published_sites_with_an_older_copy(api_client, database):
    component = create_test_component(database)
    create_test_component(database, "layout", html="{{> menu}}")
    publish_test_site(database, "{{> layout}}", slug="earlier")
    api_client.patch(f"/components/{component.id}", {"html": "New"})
    publish_test_site(database, "{{> menu}}", slug="later")
    publish_test_site(database, slug="unrelated")

    sites = api_client.post(f"/components/{component.id}/deploy").json()["publishedSites"]

    assert {site["slug"]: site["isOutdated"] for site in sites} == {"earlier": True, "later": False}


def test_query_that_fails_when_run_refuses_publishing(api_client, database, dishes):
    create_test_component(database, sql="SELECT name.foo() FROM dishes")
    site = create_test_site(database, other_pages=[{"path": "/menu", "html": "{{> menu}}"}])

    [error] = api_client.post(f"/sites/{site.id}/publish").json()["details"]["errors"]

    assert (error["componentName"], error["source"], error["pagePath"]) == (
        "menu",
        "query",
        "/menu",
    )


@pytest.mark.parametrize(("title", "expected"), [("", True), ("Menu", False)])
def test_new_slug_outdates_only_a_site_with_an_untitled_page(
    api_client, database, has_changes, title, expected
):
    site = publish_test_site(database, other_pages=[{"path": "/menu", "title": title}])

    api_client.patch(f"/sites/{site.id}", {"slug": "new-cafe"})

    assert has_changes(site) is expected
