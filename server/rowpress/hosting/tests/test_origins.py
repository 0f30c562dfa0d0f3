from unittest.mock import Mock

import pytest
from django.db import OperationalError
from django.test import Client

from rowpress.hosting import page_views
from rowpress.publishing.tests.factories import publish_test_site

SITE_HOST = {"Host": "my-cafe.sites.example.com"}


@pytest.fixture(autouse=True)
def _publish_site(database):
    publish_test_site(
        database,
        '<a href="/tables">Book</a>',
        other_pages=[{"path": "/tables", "html": "Our tables"}],
    )


@pytest.fixture
def sites_domain(settings):
    settings.SITES_DOMAIN = "sites.example.com"


def test_page_on_the_shared_origin_is_sandboxed(client):
    assert client.get("/s/my-cafe")["Content-Security-Policy"] == (
        "sandbox allow-scripts allow-forms allow-popups allow-popups-to-escape-sandbox "
        "allow-modals allow-downloads"
    )


def test_url_redirects_to_the_sites_subdomain(client, sites_domain):
    assert (
        client.get("/s/my-cafe/tables?day=1")["Location"]
        == "http://my-cafe.sites.example.com/tables?day=1"
    )


def test_redirect_keeps_the_port_of_the_hosting_url(client, settings):
    settings.HOSTING_BASE_URL = "http://127.0.0.1:8000/s/"
    settings.SITES_DOMAIN = "localhost"

    assert client.get("/s/my-cafe")["Location"] == "http://my-cafe.localhost:8000/"


def test_unknown_site_does_not_redirect(client, sites_domain):
    assert client.get("/s/unknown").status_code == 404


def test_page_on_its_subdomain_is_not_sandboxed(client, sites_domain):
    response = client.get("/", headers=SITE_HOST)

    assert (response.status_code, response.get("Content-Security-Policy")) == (200, None)


def test_links_on_a_subdomain_have_no_prefix(client, sites_domain):
    assert '<a href="/tables">' in client.get("/", headers=SITE_HOST).text


def test_subdomain_serves_pages_instead_of_the_api(client, sites_domain):
    assert "Our tables" in client.get("/tables/", headers=SITE_HOST).text


def test_api_host_below_the_sites_domain_is_not_a_site(client, settings, sites_domain):
    settings.PUBLIC_BASE_URL = "http://my-cafe.sites.example.com"

    assert client.get("/tables", headers=SITE_HOST).status_code == 401


def test_hosting_url_can_be_the_root_of_its_own_host(client, settings):
    settings.HOSTING_BASE_URL = "http://pages.example.com/"

    response = client.get("/my-cafe", headers={"Host": "pages.example.com"})

    assert '<a href="/my-cafe/tables">' in response.text


@pytest.mark.parametrize(
    ("exception", "expected_status"), [(OperationalError, 503), (KeyError, 500)]
)
def test_server_failure_on_a_subdomain_shows_the_visitors_page(
    sites_domain, monkeypatch, exception, expected_status
):
    monkeypatch.setattr(page_views, "get_site_version", Mock(side_effect=exception))

    response = Client(raise_request_exception=False).get("/", headers=SITE_HOST)

    assert (response.status_code, "Page unavailable" in response.text) == (expected_status, True)
