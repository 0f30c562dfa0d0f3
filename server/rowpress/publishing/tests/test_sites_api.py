import pytest

from rowpress.publishing import sites
from rowpress.publishing.tests.factories import create_test_site


@pytest.fixture
def post_site(api_client, database):
    return lambda **fields: api_client.post(
        "/sites", {"databaseId": database.id, "slug": "my-cafe", **fields}
    )


def list_paths(response):
    return [page["path"] for page in response.json()["pages"]]


def test_new_site_is_a_draft_with_a_home_page(post_site):
    response = post_site()

    assert (response.status_code, response.json()["status"], list_paths(response)) == (
        201,
        "draft",
        ["/"],
    )


@pytest.mark.parametrize("slug", ["ab", "a" * 31, "My-Cafe", "my cafe", "café", "a/b", "a_b"])
def test_invalid_slug_is_refused_with_the_rule(post_site, slug):
    assert post_site(slug=slug).json()["details"]["fields"] == {
        "slug": ["Use 3 to 30 lowercase letters, digits and hyphens."]
    }


def test_slug_of_another_database_is_already_in_use(post_site, other_database):
    create_test_site(other_database, slug="my-cafe")

    response = post_site()

    assert (response.status_code, response.json()["message"]) == (409, "Address already in use")


def test_update_to_a_taken_slug_saves_nothing(api_client, database, other_database):
    create_test_site(other_database, slug="taken")
    site = create_test_site(database, "Old")

    response = api_client.patch(f"/sites/{site.id}", {"slug": "taken", "pages": [{"html": "New"}]})

    assert (response.json()["code"], site.pages.get().html) == ("slug_in_use", "Old")


def test_page_paths_are_normalized(post_site):
    response = post_site(pages=[{"path": path} for path in ["", "menu/", "/über/uns.html"]])

    assert list_paths(response) == ["/", "/menu", "/über/uns.html"]


def test_page_path_can_have_combining_vowels(post_site):
    assert list_paths(post_site(pages=[{"path": "/เมนู"}])) == ["/เมนู"]


@pytest.mark.parametrize("path", ["/a b", "/a?b", "/a#b", "/a//b", "/../a", "/a/.", "/%41"])
def test_invalid_page_path_is_refused(post_site, path):
    assert list(post_site(pages=[{"path": path}]).json()["details"]["fields"]) == ["pages.0.path"]


def test_two_pages_with_one_path_are_refused(post_site):
    response = post_site(pages=[{"path": "/menu"}, {"path": "menu/"}])

    assert response.json()["details"]["fields"] == {"pages": ["Two pages have the path /menu."]}


def test_more_than_100_pages_are_refused(post_site):
    response = post_site(pages=[{"path": f"/{index}"} for index in range(101)])

    assert "100" in response.json()["details"]["fields"]["pages"][0]


def test_site_above_the_count_limit_is_refused(post_site, monkeypatch):
    monkeypatch.setattr(sites, "MAX_SITE_COUNT", 1)
    post_site()

    assert post_site(slug="second").json()["details"] == {"limit": "sites", "maximum": 1}


def test_update_replaces_the_pages_in_order(api_client, database):
    site = create_test_site(database, other_pages=[{"path": "/old"}])

    response = api_client.put(
        f"/sites/{site.id}", {"slug": site.slug, "pages": [{"path": "/menu"}, {"path": "/"}]}
    )

    assert list_paths(response) == ["/menu", "/"]


def test_update_keeps_the_id_of_a_page_with_the_same_path(api_client, database):
    site = create_test_site(database)
    page_id = site.pages.get().id

    api_client.patch(f"/sites/{site.id}", {"pages": [{"path": "/", "html": "New"}]})

    assert site.pages.get(id=page_id).html == "New"


def test_update_without_pages_keeps_them(api_client, database):
    site = create_test_site(database, "Welcome")

    response = api_client.put(f"/sites/{site.id}", {"slug": "new-slug"})

    assert response.json()["pages"][0]["html"] == "Welcome"


def test_publish_returns_the_url(api_client, database):
    site = create_test_site(database)

    body = api_client.post(f"/sites/{site.id}/publish").json()

    assert (body["status"], body["url"]) == ("published", "http://testserver/s/my-cafe")
    assert body["publishedAt"] is not None


def test_site_without_a_home_page_is_not_published(api_client, post_site):
    site = post_site(pages=[{"path": "/menu"}]).json()

    response = api_client.post(f"/sites/{site['id']}/publish")

    assert response.json()["message"] == "Add a home page with the path / before publishing."
