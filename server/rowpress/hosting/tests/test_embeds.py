import pytest

from rowpress.publishing.releases import withdraw_release
from rowpress.publishing.tests.factories import MENU, deploy_test_component
from rowpress.tables.tests.factories import change_column


@pytest.fixture
def component(database, dishes):
    return deploy_test_component(database, **MENU)


def test_loader_is_under_2_kb_gzipped(client):
    response = client.get("/embed.js", headers={"Accept-Encoding": "gzip"})

    assert response["Content-Encoding"] == "gzip"
    assert len(response.content) < 2000


def test_embed_is_only_the_rendered_component(client, component):
    response = client.get(f"/embeds/{component.embed_key}")

    assert response.text == f'<div data-rowpress="{component.id.hex[-12:]}"><p>Tea 2.50</p></div>'


def test_embed_is_readable_from_any_origin(client, component):
    assert client.get(f"/embeds/{component.embed_key}")["Access-Control-Allow-Origin"] == "*"


def test_embed_opened_as_a_page_is_sandboxed(client, component):
    assert client.get(f"/embeds/{component.embed_key}")["Content-Security-Policy"].startswith(
        "sandbox "
    )


def test_renaming_a_column_leaves_the_embed_unchanged(client, component, dishes):
    change_column(dishes, "price", name="amount")

    assert "Tea 2.50" in client.get(f"/embeds/{component.embed_key}").text


def test_undeployed_embed_returns_404_at_once(client, component):
    client.get(f"/embeds/{component.embed_key}")

    withdraw_release(component)

    assert client.get(f"/embeds/{component.embed_key}").status_code == 404
