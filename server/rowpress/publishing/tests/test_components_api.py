import pytest

from rowpress.publishing import components
from rowpress.publishing.forms import DEFAULT_SUCCESS_MESSAGE
from rowpress.publishing.tests.factories import (
    create_test_component,
    declare_form,
    deploy_test_component,
)
from rowpress.tables.tests.factories import create_table


@pytest.fixture
def post_component(api_client, database):
    return lambda **fields: api_client.post(
        "/components", {"databaseId": database.id, "name": "menu", **fields}
    )


def test_new_component_is_an_empty_draft(post_component):
    response = post_component()

    assert response.status_code == 201
    expected = {"html": "", "queryId": None, "form": None, "source": "user", "status": "draft"}
    assert response.json().items() >= expected.items()


def test_sources_keep_their_whitespace(post_component):
    assert post_component(js="\n  run();\n").json()["js"] == "\n  run();\n"


def test_name_is_unique_in_any_letter_case(post_component):
    post_component(name="Menu")

    response = post_component(name="menu")

    assert (response.status_code, response.json()["code"]) == (409, "name_in_use")


@pytest.mark.parametrize("name", ["", "a}}b", "a\nb", "x" * 61])
def test_invalid_name_is_refused(post_component, name):
    assert list(post_component(name=name).json()["details"]["fields"]) == ["name"]


@pytest.mark.parametrize("source", ["html", "css", "js"])
def test_source_above_256_kb_is_refused(post_component, source):
    response = post_component(**{source: "é" * (128 * 1024 + 1)})

    assert "256 KB" in response.json()["details"]["fields"][source][0]


def test_component_above_the_count_limit_is_refused(post_component, monkeypatch):
    monkeypatch.setattr(components, "MAX_COMPONENT_COUNT", 1)
    post_component()

    assert post_component(name="hours").json()["details"] == {
        "limit": "components",
        "maximum": 1,
    }


def test_query_of_another_database_is_refused(post_component, other_database):
    query = create_test_component(other_database, sql="SELECT 1").query

    assert list(post_component(queryId=query.id).json()["details"]["fields"]) == ["queryId"]


def test_form_on_a_table_of_another_database_is_refused(post_component, other_database):
    table = create_table(other_database, "bookings", name="varchar")

    assert list(post_component(form=declare_form(table, "name")).json()["details"]["fields"]) == [
        "form"
    ]


def test_form_with_a_column_of_another_table_is_refused(post_component, dishes, bookings):
    response = post_component(form=declare_form(dishes, "name", tableId=bookings.id))

    assert response.json()["message"] == 'Choose columns of the table "bookings".'


def test_form_with_a_file_column_is_refused(post_component, dishes):
    response = post_component(form=declare_form(dishes, "photo"))

    assert response.json()["message"] == 'Visitors cannot fill the file column "photo".'


def test_patch_fills_the_defaults_of_a_form(api_client, database, bookings):
    component = create_test_component(database)
    form = {"tableId": str(bookings.id), "columnIds": [bookings.columns[0]["id"]]}

    response = api_client.patch(f"/components/{component.id}", {"form": form})

    assert response.json()["form"] == {
        **form,
        "successMessage": DEFAULT_SUCCESS_MESSAGE,
        "notifyOwner": False,
    }


def test_patch_with_an_empty_form_is_refused(api_client, database):
    component = create_test_component(database)

    assert api_client.patch(f"/components/{component.id}", {"form": {}}).status_code == 400


def test_deploy_returns_a_script_tag_with_the_embed_key(api_client, database):
    component = create_test_component(database)

    body = api_client.post(f"/components/{component.id}/deploy").json()

    assert body["status"] == "deployed"
    assert body["snippet"] == (
        '<script async src="http://testserver/embed.js" '
        f'data-embed-key="{body["embedKey"]}"></script>'
    )


def test_embed_key_is_unchanged_after_undeploying(api_client, database):
    component = deploy_test_component(database)

    undeployed = api_client.post(f"/components/{component.id}/undeploy").json()
    redeployed = api_client.post(f"/components/{component.id}/deploy").json()

    assert (undeployed["status"], redeployed["embedKey"]) == ("draft", component.embed_key)


def test_list_takes_a_fixed_number_of_queries(api_client, database, django_assert_max_num_queries):
    for index in range(5):
        deploy_test_component(database, f"menu{index}", sql="SELECT 1")

    with django_assert_max_num_queries(8):
        assert len(api_client.get(f"/components?databaseId={database.id}").json()) == 5
