import re

import pytest

from rowpress.files.tests.factories import build_image, store_test_file
from rowpress.publishing.releases import withdraw_release
from rowpress.publishing.tests.factories import create_test_component, publish_test_site
from rowpress.tables.tests.factories import insert_rows

HOME_URL = "/s/my-cafe"
MENU_LINK = '<a href="{{#fileUrl}}/menu.txt{{/fileUrl}}">Menu</a>'


@pytest.fixture
def find_file_urls(client):
    return lambda url: re.findall(r'http://testserver/published-files/[^")]+', client.get(url).text)


@pytest.fixture
def menu_file(database):
    return store_test_file(database, "/menu.txt", b"Tea")


def test_photo_in_a_cell_loads_without_signing_in(client, database, dishes, find_file_urls):
    store_test_file(database, "/img/bun.jpg", build_image())
    insert_rows(dishes, [{"name": "Bun", "photo": "/img/bun.jpg"}])
    create_test_component(
        database, html='{{#rows}}<img src="{{photo}}">{{/rows}}', sql="SELECT * FROM dishes"
    )
    publish_test_site(database, "{{> menu}}")

    [url] = find_file_urls(HOME_URL)

    assert client.get(url)["Content-Type"] == "image/jpeg"


def test_file_is_sandboxed_and_revalidated(client, database, menu_file, find_file_urls):
    publish_test_site(database, MENU_LINK)

    response = client.get(find_file_urls(HOME_URL)[0])

    assert (response["Content-Security-Policy"], response["Cache-Control"]) == (
        "sandbox",
        "no-cache",
    )


def test_url_does_not_work_for_another_file(client, database, menu_file, find_file_urls):
    private_file = store_test_file(database, "/private.txt")
    publish_test_site(database, MENU_LINK)

    [url] = find_file_urls(HOME_URL)

    assert client.get(url.replace(menu_file.id.hex, private_file.id.hex)).status_code == 404


def test_url_returns_404_once_its_site_is_unpublished(client, database, menu_file, find_file_urls):
    site = publish_test_site(database, MENU_LINK)
    publish_test_site(database, MENU_LINK, slug="other-site")
    [url] = find_file_urls(HOME_URL)

    withdraw_release(site)

    assert client.get(url).status_code == 404


def test_renaming_a_file_keeps_it_in_the_release(
    client, api_client, database, menu_file, find_file_urls
):
    publish_test_site(database, MENU_LINK)

    api_client.patch(f"/files/{menu_file.id}", {"path": "/old/menu.txt"})

    assert client.get(find_file_urls(HOME_URL)[0]).text == "Tea"


def test_new_file_replaces_a_deleted_one(client, api_client, database, menu_file, find_file_urls):
    publish_test_site(database, MENU_LINK)

    api_client.delete(f"/files/{menu_file.id}")
    store_test_file(database, "/menu.txt", b"Coffee")

    assert client.get(find_file_urls(HOME_URL)[0]).text == "Coffee"


def test_uploaded_style_sheet_finds_a_renamed_file(
    client, api_client, database, menu_file, find_file_urls
):
    store_test_file(database, "/css/site.css", b"p { background: url(../menu.txt) }")
    publish_test_site(database, head_html='<link href="{{#fileUrl}}/css/site.css{{/fileUrl}}">')
    api_client.patch(f"/files/{menu_file.id}", {"path": "/renamed.txt"})

    [style_sheet_url] = find_file_urls(HOME_URL)

    assert client.get(find_file_urls(style_sheet_url)[0]).text == "Tea"


def test_style_sheet_imported_by_a_component_is_scoped(client, database, find_file_urls):
    store_test_file(database, "/theme.css", b"p { color: red }")
    component = create_test_component(database, css='@import "/theme.css";')
    publish_test_site(database, "{{> menu}}")

    css = client.get(find_file_urls(HOME_URL)[0]).text

    assert css.startswith(f'[data-rowpress="{component.id.hex[-12:]}"] p')


def test_moved_style_sheet_keeps_its_relative_paths(
    client, api_client, database, menu_file, find_file_urls
):
    style_sheet = store_test_file(database, "/site.css", b"p { background: url(menu.txt) }")
    publish_test_site(database, head_html='<link href="{{#fileUrl}}/site.css{{/fileUrl}}">')
    api_client.patch(f"/files/{style_sheet.id}", {"path": "/css/site.css"})

    [style_sheet_url] = find_file_urls(HOME_URL)

    assert [client.get(url).text for url in find_file_urls(style_sheet_url)] == ["Tea"]


def test_release_follows_a_file_that_was_deleted_and_uploaded_again(
    client, api_client, database, menu_file, find_file_urls
):
    publish_test_site(database, MENU_LINK)
    api_client.delete(f"/files/{menu_file.id}")
    new_file = store_test_file(database, "/menu.txt", b"Soup")

    api_client.patch(f"/files/{new_file.id}", {"path": "/menus/winter.txt"})

    assert [client.get(url).text for url in find_file_urls(HOME_URL)] == ["Soup"]


def test_file_uploaded_after_publishing_is_listed_as_used(api_client, database):
    publish_test_site(database, MENU_LINK)
    new_file = store_test_file(database, "/menu.txt", b"Soup")

    usage = api_client.get(f"/files/{new_file.id}/usage").json()

    assert usage["dependents"] == [{"kind": "site", "name": "my-cafe"}]


def test_release_follows_a_file_that_its_query_names(
    client, api_client, database, dishes, find_file_urls
):
    placeholder = store_test_file(database, "/none.jpg", build_image())
    sql = "SELECT COALESCE(photo, '/none.jpg') AS photo FROM dishes"
    create_test_component(database, html='<img src="{{photo}}">', sql=sql)
    publish_test_site(database, "{{> menu}}")

    api_client.patch(f"/files/{placeholder.id}", {"path": "/img/none.jpg"})

    assert [client.get(url).status_code for url in find_file_urls(HOME_URL)] == [200]


def test_css_url_with_an_encoded_nul_does_not_prevent_publishing(client, database):
    publish_test_site(database, css="p { background: url(/a%00.png) }")

    assert client.get(HOME_URL).status_code == 200


def test_release_follows_a_file_that_reached_its_path_by_a_directory_move(
    client, api_client, database, find_file_urls
):
    publish_test_site(database, '<a href="{{#fileUrl}}/menus/tea.txt{{/fileUrl}}">Menu</a>')
    store_test_file(database, "/drafts/tea.txt", b"Tea")

    for path in ["/menus", "/archive"]:
        api_client.patch(f"/directories/{database.directories.get().id}", {"path": path})

    assert [client.get(url).text for url in find_file_urls(HOME_URL)] == ["Tea"]
