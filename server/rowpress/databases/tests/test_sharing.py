import pytest

from rowpress.accounts.tests.factories import UserFactory, create_api_client

INVITEE_EMAIL = "invitee@example.com"


@pytest.fixture
def post_invitation(api_client, database, django_capture_on_commit_callbacks):
    def post_member(email=INVITEE_EMAIL, role="editor"):
        with django_capture_on_commit_callbacks(execute=True):
            return api_client.post(
                "/members", {"databaseId": database.id, "invitedEmail": email, "role": role}
            )

    return post_member


@pytest.fixture
def invitee_client(db):
    return create_api_client(UserFactory(email=INVITEE_EMAIL, display_name="Invitee"))


@pytest.fixture
def invitation_id(post_invitation):
    return post_invitation().json()["id"]


@pytest.fixture
def member_id(invitation_id, invitee_client):
    invitee_client.post(f"/invitations/{invitation_id}/accept")
    return invitation_id


def test_invitation_is_sent_by_email(post_invitation, mailoutbox):
    assert post_invitation().status_code == 201

    assert [(message.to, message.subject) for message in mailoutbox] == [
        ([INVITEE_EMAIL], 'Owner invited you to "Shop" on Rowpress')
    ]


@pytest.mark.parametrize("email", [f"{INVITEE_EMAIL}\u200b", "invitee@\uff45xample.com"])
def test_invitation_to_a_pasted_address_reaches_the_account(post_invitation, invitee_client, email):
    post_invitation(email)

    assert len(invitee_client.get("/invitations").json()) == 1


def test_invitation_in_any_letter_case_reaches_an_account_created_later(post_invitation):
    post_invitation("Invitee@EXAMPLE.com")

    invitations = create_api_client(UserFactory(email=INVITEE_EMAIL)).get("/invitations").json()

    assert [(item["databaseName"], item["role"]) for item in invitations] == [("Shop", "editor")]


def test_pending_invitation_gives_no_access(invitation_id, invitee_client):
    assert invitee_client.get("/databases").json() == []


def test_accepted_invitation_becomes_a_database(invitation_id, invitee_client):
    response = invitee_client.post(f"/invitations/{invitation_id}/accept")

    assert invitee_client.get("/databases").json() == [response.json()]
    assert invitee_client.get("/invitations").json() == []


def test_declined_invitation_cannot_be_accepted(invitation_id, invitee_client):
    assert invitee_client.post(f"/invitations/{invitation_id}/decline").status_code == 204

    assert invitee_client.post(f"/invitations/{invitation_id}/accept").status_code == 404


def test_withdrawn_invitation_cannot_be_accepted(api_client, invitation_id, invitee_client):
    api_client.delete(f"/members/{invitation_id}")

    assert invitee_client.post(f"/invitations/{invitation_id}/accept").status_code == 404


def test_member_list_has_active_and_pending_members(
    api_client, database, member_id, post_invitation
):
    post_invitation("pending@example.com", "viewer")

    members = api_client.get("/members", {"databaseId": database.id}).json()

    assert [(member["displayName"], member["role"], member["status"]) for member in members] == [
        ("Owner", "owner", "active"),
        ("Invitee", "editor", "active"),
        (None, "viewer", "pending"),
    ]


def test_role_change_applies_to_the_next_request(api_client, member_id, invitee_client):
    api_client.patch(f"/members/{member_id}", {"role": "viewer"})

    assert invitee_client.get("/databases").json()[0]["role"] == "viewer"


def test_revoked_member_gets_404(api_client, database, member_id, invitee_client):
    api_client.delete(f"/members/{member_id}")

    assert invitee_client.get(f"/databases/{database.id}").status_code == 404


def test_revoked_member_can_be_invited_again(api_client, member_id, post_invitation):
    api_client.delete(f"/members/{member_id}")

    membership = post_invitation(role="viewer").json()

    assert (membership["role"], membership["status"]) == ("viewer", "pending")


def test_member_can_leave(database, member_id, invitee_client):
    assert invitee_client.post(f"/databases/{database.id}/leave").status_code == 204

    assert invitee_client.get("/databases").json() == []


@pytest.mark.parametrize("email", [INVITEE_EMAIL, "owner@example.com"])
def test_duplicate_invitation_returns_409(invitation_id, post_invitation, email):
    response = post_invitation(email)

    assert (response.status_code, response.json()["code"]) == (409, "already_member")


def test_owner_role_cannot_be_assigned(post_invitation):
    assert list(post_invitation(role="owner").json()["details"]["fields"]) == ["role"]


def test_owner_cannot_leave(api_client, database):
    assert api_client.post(f"/databases/{database.id}/leave").json()["code"] == "owner_membership"


@pytest.mark.parametrize("method", ["patch", "delete"])
def test_owner_membership_cannot_change(api_client, database, method):
    path = f"/members/{database.memberships.get().id}"

    response = getattr(api_client, method)(path, {"role": "viewer"})

    assert response.json()["code"] == "owner_membership"


def test_pending_invitation_can_be_resent(
    api_client, invitation_id, mailoutbox, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        api_client.post(f"/members/{invitation_id}/resend")

    assert [message.to for message in mailoutbox] == [[INVITEE_EMAIL], [INVITEE_EMAIL]]


def test_invitation_above_the_rate_limit_is_refused(database, post_invitation):
    for index in range(20):
        post_invitation(f"invitee{index}@example.com")

    response = post_invitation()

    assert "20 invitations per hour" in response.json()["message"]
    assert not database.memberships.filter(invited_email=INVITEE_EMAIL).exists()
