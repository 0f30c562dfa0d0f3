import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator

from rowpress.accounts.sessions import create_session_token
from rowpress.accounts.tests.factories import create_api_client
from rowpress.asgi import application
from rowpress.databases.models import Membership, MembershipStatus
from rowpress.databases.tests.factories import MembershipFactory
from rowpress.live import consumer

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 10


@pytest.fixture
def membership(database):
    return MembershipFactory(database=database)


@pytest.fixture
def token(membership):
    return create_session_token(membership.user)


@pytest.fixture
def other_owner_client(other_database):
    return create_api_client(other_database.owner)


@pytest.fixture
async def anonymous_socket():
    communicator = WebsocketCommunicator(application, "/ws")
    await communicator.connect(TIMEOUT_SECONDS)
    yield communicator
    await communicator.disconnect(timeout=TIMEOUT_SECONDS)


@pytest.fixture
async def socket(anonymous_socket, token):
    """An authenticated socket of an editor of `database`."""
    await anonymous_socket.send_json_to({"type": "authenticate", "token": token})
    await receive_event(anonymous_socket)
    return anonymous_socket


async def receive_event(socket):
    return await socket.receive_json_from(TIMEOUT_SECONDS)


async def receive_close_code(socket):
    return (await socket.receive_output(TIMEOUT_SECONDS))["code"]


async def call_sync(function, *args, **kwargs):
    return await database_sync_to_async(function)(*args, **kwargs)


async def assert_next_event_is_pong(socket):
    await socket.send_json_to({"type": "ping"})
    assert (await receive_event(socket))["type"] == "pong"


async def test_authentication_returns_the_revisions(anonymous_socket, token, database):
    await anonymous_socket.send_json_to({"type": "authenticate", "token": token})

    event = await receive_event(anonymous_socket)

    assert event == {"type": "ready", "revisions": {str(database.id): 0}}


@pytest.mark.parametrize(
    ("frame", "expected_code"),
    [
        ('{"type": "authenticate", "token": "invalid"}', 4401),
        ('{"type": "ping"}', 4401),
        ('{"type": "authenticate", "token": 1}', 4400),
        ("[]", 4400),
        ("not JSON", 4400),
    ],
)
async def test_invalid_first_message_closes_the_socket(anonymous_socket, frame, expected_code):
    await anonymous_socket.send_to(frame)

    assert await receive_close_code(anonymous_socket) == expected_code


async def test_idle_socket_is_closed(socket, monkeypatch):
    monkeypatch.setattr(consumer, "IDLE_TIMEOUT_SECONDS", 0)

    await socket.send_json_to({"type": "ping"})

    assert await receive_close_code(socket) == 4408


async def test_member_receives_changes(socket, api_client, database):
    await call_sync(api_client.patch, f"/databases/{database.id}", {"name": "Café"})

    event = await receive_event(socket)

    assert (event["type"], event["objectType"], event["revision"]) == (
        "object.changed",
        "database",
        1,
    )


async def test_non_member_receives_no_changes(socket, other_owner_client, other_database):
    await call_sync(other_owner_client.patch, f"/databases/{other_database.id}", {"name": "Café"})

    await assert_next_event_is_pong(socket)


async def test_revocation_stops_events_at_once(socket, api_client, database, membership):
    await call_sync(api_client.delete, f"/members/{membership.id}")
    await call_sync(api_client.patch, f"/databases/{database.id}", {"name": "Café"})

    assert await receive_event(socket) == {"type": "access.changed", "revisions": {}}
    await assert_next_event_is_pong(socket)


async def test_ping_detects_a_revocation_whose_message_was_lost(socket, membership):
    memberships = Membership.objects.filter(id=membership.id)
    await call_sync(memberships.update, status=MembershipStatus.REVOKED)

    await socket.send_json_to({"type": "ping"})

    assert await receive_event(socket) == {"type": "pong", "revisions": {}}


async def test_database_deletion_reaches_members(socket, api_client, database):
    await call_sync(api_client.delete, f"/databases/{database.id}")

    assert await receive_event(socket) == {"type": "access.changed", "revisions": {}}


async def test_invitation_reaches_the_invitee(
    socket, membership, other_owner_client, other_database
):
    body = {
        "databaseId": other_database.id,
        "invitedEmail": membership.user.email,
        "role": "viewer",
    }

    await call_sync(other_owner_client.post, "/members", body)

    assert (await receive_event(socket))["type"] == "access.changed"


async def test_open_socket_subscribes_to_a_new_database(socket, membership):
    client = await call_sync(create_api_client, membership.user)
    database_id = (await call_sync(client.post, "/databases", {"name": "Blog"})).json()["id"]
    await receive_event(socket)

    await call_sync(client.patch, f"/databases/{database_id}", {"name": "Journal"})

    assert (await receive_event(socket))["databaseId"] == database_id


async def test_sign_out_closes_the_socket(socket, token, anonymous_client):
    await call_sync(anonymous_client.post, "/auth/signout", HTTP_AUTHORIZATION=f"Bearer {token}")

    assert await receive_close_code(socket) == 4401


async def test_sign_out_of_another_device_keeps_the_socket_open(socket, membership):
    tablet_client = await call_sync(create_api_client, membership.user)

    await call_sync(tablet_client.post, "/auth/signout")

    await assert_next_event_is_pong(socket)


async def test_account_deletion_closes_the_socket(socket, membership):
    tablet_client = await call_sync(create_api_client, membership.user)

    await call_sync(tablet_client.delete, "/account")

    assert await receive_close_code(socket) == 4401
