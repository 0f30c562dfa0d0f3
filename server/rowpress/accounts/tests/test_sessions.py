from datetime import timedelta

import pytest
from django.utils import timezone
from rest_framework_simplejwt.token_blacklist.models import OutstandingToken

from rowpress.accounts.sessions import authenticate_token, create_session_token
from rowpress.accounts.tests.factories import UserFactory, create_api_client


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a.b.c", "Bearer é", "Basic abc"])
def test_invalid_authorization_header_returns_401(anonymous_client, header):
    response = anonymous_client.get("/account", HTTP_AUTHORIZATION=header)

    assert (response.status_code, response.json()["code"]) == (401, "unauthenticated")


def test_authentication_makes_no_orm_query(owner, django_assert_num_queries):
    token = create_session_token(owner)

    with django_assert_num_queries(0):
        assert authenticate_token(token).user == owner


def test_signed_token_is_not_stored(owner):
    create_session_token(owner)

    assert OutstandingToken.objects.get().token == ""


def test_token_expires_after_a_year(api_client, time_machine):
    api_client.get("/account")
    time_machine.move_to(timezone.now() + timedelta(days=366))

    assert api_client.get("/account").status_code == 401


def test_sign_out_revokes_the_token(api_client):
    assert api_client.post("/auth/signout").status_code == 204

    assert api_client.get("/account").status_code == 401


def test_sign_out_removes_only_that_device_from_the_list(owner, api_client):
    create_api_client(owner, "Tablet").post("/auth/signout")

    assert [device["name"] for device in api_client.get("/devices").json()] == ["Test phone"]


def test_device_list_marks_the_current_device(owner, api_client):
    create_api_client(owner, "Tablet")

    devices = api_client.get("/devices").json()

    assert {device["name"]: device["isCurrent"] for device in devices} == {
        "Test phone": True,
        "Tablet": False,
    }


def test_request_updates_the_time_of_last_use(owner, api_client, time_machine):
    request_time = timezone.now().replace(microsecond=0) + timedelta(hours=1)
    time_machine.move_to(request_time, tick=False)

    api_client.get("/account")

    assert owner.devices.get().last_used_at == request_time


def test_remote_sign_out_revokes_the_other_device(owner, api_client):
    tablet_client = create_api_client(owner, "Tablet")

    api_client.delete(f"/devices/{owner.devices.get(name='Tablet').id}")

    assert tablet_client.get("/account").status_code == 401


def test_device_of_another_user_returns_404(owner, api_client):
    response = create_api_client(UserFactory()).delete(f"/devices/{owner.devices.get().id}")

    assert response.status_code == 404
