import pytest

from rowpress.backups.starter_templates import TEMPLATE_NAMES
from rowpress.databases.models import Database
from rowpress.publishing.models import RenderFailure
from rowpress.publishing.releases import publish_site
from rowpress.queries.catalog import build_catalog
from rowpress.queries.engine import analyze_statement, run_job, run_statement

pytestmark = pytest.mark.django_db


def create_from_template(api_client, template, name="My shop", **fields):
    response = api_client.post(
        "/databases/from-template", {"template": template, "name": name, **fields}
    )
    assert response.status_code == 201, response.json()
    return Database.objects.get(id=response.json()["id"])


@pytest.mark.parametrize("template", TEMPLATE_NAMES)
def test_every_page_renders_without_errors(api_client, client, template):
    site = create_from_template(api_client, template).sites.get()
    publish_site(site)

    responses = [client.get(f"/s/{site.slug}{page.path}") for page in site.pages.all()]

    assert {response.status_code for response in responses} == {200}
    assert list(RenderFailure.objects.values_list("errors")) == []


def test_every_lesson_ends_with_a_query_that_returns_rows(api_client):
    database = create_from_template(api_client, "tutorial")
    catalog = build_catalog(database)

    for query in database.saved_queries.all():
        sql = run_job(database, "outline", {"sql": query.sql})[-1]["sql"]
        result = run_statement(database, catalog, sql, analyze_statement(database, catalog, sql))
        assert result["rows"], query.name


@pytest.mark.parametrize(
    ("name", "expected_slug"), [("Café am Markt", "cafe-am-markt"), ("喫茶店", "cafe")]
)
def test_slug_follows_the_database_name(api_client, name, expected_slug):
    assert create_from_template(api_client, "cafe", name).sites.get().slug == expected_slug


def test_database_takes_the_time_zone_of_the_request(api_client):
    assert create_from_template(api_client, "cafe", timeZone="Asia/Tokyo").time_zone == "Asia/Tokyo"
