import pytest

from rowpress.databases.models import Database


def test_display_name_can_change(api_client):
    api_client.patch("/account", {"displayName": "Café owner"})

    assert api_client.get("/account").json()["displayName"] == "Café owner"


@pytest.mark.parametrize("display_name", ["", "   ", "x" * 61, None])
def test_invalid_display_name_is_refused(api_client, display_name):
    response = api_client.patch("/account", {"displayName": display_name})

    assert list(response.json()["details"]["fields"]) == ["displayName"]


def test_email_cannot_change(api_client):
    response = api_client.patch("/account", {"email": "other@example.com"})

    assert response.json()["email"] == "owner@example.com"


def test_account_deletion_revokes_the_token(api_client):
    assert api_client.delete("/account").status_code == 204

    assert api_client.get("/account").status_code == 401


def test_account_deletion_deletes_only_owned_databases(api_client, database, other_database):
    api_client.delete("/account")

    assert list(Database.objects.all()) == [other_database]


def test_account_deletion_removes_the_user_from_shared_databases(editor_client, database):
    editor_client.delete("/account")

    assert [membership.role for membership in database.memberships.all()] == ["owner"]
