import re
from datetime import timedelta

import pytest
from django.core import mail
from django.utils import timezone
from rest_framework.test import APIClient

from rowpress.accounts.models import SignInCode, User
from rowpress.accounts.tasks import delete_expired_credentials
from rowpress.accounts.tests.factories import UserFactory
from rowpress.core.tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db

EMAIL = "learner@example.com"


@pytest.fixture
def post_code_request(django_capture_on_commit_callbacks):
    def post_email(email=EMAIL, **headers):
        with django_capture_on_commit_callbacks(execute=True):
            return APIClient().post("/auth/code", {"email": email}, **headers)

    return post_email


@pytest.fixture
def code(post_code_request):
    post_code_request()
    return read_latest_code()


def read_latest_code():
    return re.search(r"\b\d{6}\b", mail.outbox[-1].body)[0]


def post_session(code, email=EMAIL):
    return APIClient().post("/auth/session", {"email": email, "code": code, "deviceName": "Phone"})


def get_different_code(code):
    return "000001" if code == "000000" else "000000"


def test_first_sign_in_creates_the_account(code):
    response = post_session(code)

    assert response.status_code == 200
    assert response.json()["user"]["id"] == str(User.objects.get(email=EMAIL).id)
    assert response.json()["user"]["displayName"] == "learner"


def test_returned_token_authenticates_requests(code):
    token = post_session(code).json()["token"]

    response = APIClient().get("/account", HTTP_AUTHORIZATION=f"Bearer {token}")

    assert response.json()["email"] == EMAIL


def test_email_case_does_not_create_a_second_account(owner, post_code_request):
    post_code_request("Owner@Example.com")

    response = post_session(read_latest_code(), email="OWNER@example.com")

    assert response.json()["user"]["id"] == str(owner.id)


@pytest.mark.parametrize("email", ["owner@example.com", "unknown@example.com"])
def test_code_response_is_the_same_for_known_and_unknown_addresses(owner, post_code_request, email):
    response = post_code_request(email)

    assert (response.status_code, response.content) == (202, b"")


def test_code_is_stored_hashed(code):
    assert re.fullmatch("[0-9a-f]{64}", SignInCode.objects.get().code_hash)


def test_wrong_code_is_refused(code):
    response = post_session(get_different_code(code))

    assert (response.status_code, response.json()["code"]) == (400, "invalid_code")
    assert not User.objects.exists()


def test_code_of_another_address_is_refused(code):
    assert post_session(code, email="other@example.com").status_code == 400


def test_code_works_once(code):
    post_session(code)

    assert post_session(code).json()["code"] == "expired_code"


def test_code_expires_after_ten_minutes(code, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=10))

    assert post_session(code).json()["code"] == "expired_code"


def test_new_request_invalidates_the_previous_code(code):
    APIClient().post("/auth/code", {"email": EMAIL})

    assert post_session(code).json()["code"] == "invalid_code"


def test_correct_code_is_accepted_on_the_fifth_attempt(code):
    for _ in range(4):
        post_session(get_different_code(code))

    assert post_session(code).status_code == 200


def test_correct_code_is_refused_after_five_wrong_attempts(code):
    for _ in range(5):
        post_session(get_different_code(code))

    assert "limit of 5 attempts" in post_session(code).json()["message"]


@pytest.mark.django_db(transaction=True)
def test_attempt_limit_holds_under_concurrent_requests(code):
    responses = run_concurrently(lambda index: post_session(get_different_code(code)), 8)

    assert [response.json()["code"] for response in responses].count("invalid_code") == 5


def test_code_requests_are_limited_per_email(post_code_request):
    for _ in range(10):
        post_code_request()

    response = post_code_request()

    assert response.status_code == 429
    assert "10 sign-in codes per hour" in response.json()["message"]
    assert len(mail.outbox) == 10


def test_client_limit_ignores_x_forwarded_for_without_a_proxy(post_code_request, settings):
    settings.SIGN_IN_CODES_PER_CLIENT_PER_HOUR = 1
    post_code_request("first@example.com", HTTP_X_FORWARDED_FOR="192.0.2.1")

    response = post_code_request("second@example.com", HTTP_X_FORWARDED_FOR="192.0.2.2")

    assert response.status_code == 429


def test_cleanup_deletes_expired_codes(code, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=11))

    delete_expired_credentials()

    assert not SignInCode.objects.exists()


def test_account_with_a_full_width_letter_in_its_address_can_sign_in(post_code_request):
    user = UserFactory(email="learner@\uff45xample.com")
    post_code_request(user.email)

    response = post_session(read_latest_code(), user.email)

    assert response.json()["user"]["id"] == str(user.id)
