from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from rowpress.databases.models import MembershipStatus
from rowpress.databases.tests.factories import MembershipFactory
from rowpress.files.signed_urls import build_signed_url
from rowpress.files.tests.factories import build_image, store_test_file

PERIOD_START = datetime(2027, 3, 1, tzinfo=UTC)


def test_url_serves_the_content_without_authentication(upload_file, client):
    entry = upload_file("café.css", b"p {}").json()

    response = client.get(entry["url"])

    assert (response.content, response["Content-Type"]) == (b"p {}", "text/css; charset=utf-8")


def test_thumbnail_url_serves_a_webp_image(upload_file, client):
    entry = upload_file("photo.jpg", build_image()).json()

    assert client.get(entry["thumbnailUrl"])["Content-Type"] == "image/webp"


def test_response_has_the_sandbox_headers(upload_file, client):
    entry = upload_file("page.html", b"<script>alert(1)</script>").json()

    response = client.get(entry["url"])

    assert response["Content-Security-Policy"] == "sandbox"
    assert response["X-Content-Type-Options"] == "nosniff"
    assert response["Access-Control-Allow-Origin"] == "*"


def test_matching_etag_returns_304(client, photo, owner):
    url = build_signed_url(photo, owner.id)

    assert client.get(url, headers={"If-None-Match": client.get(url)["ETag"]}).status_code == 304


def test_url_is_constant_for_a_day(photo, owner):
    with time_machine.travel(PERIOD_START):
        first_url = build_signed_url(photo, owner.id)

    with time_machine.travel(PERIOD_START + timedelta(hours=23)):
        assert build_signed_url(photo, owner.id) == first_url


@pytest.mark.parametrize(("age_hours", "expected_status"), [(47, 200), (48, 404)])
def test_url_expires_after_two_days(client, photo, owner, age_hours, expected_status):
    with time_machine.travel(PERIOD_START):
        url = build_signed_url(photo, owner.id)

    with time_machine.travel(PERIOD_START + timedelta(hours=age_hours)):
        assert client.get(url).status_code == expected_status


def test_url_of_a_revoked_member_returns_404(client, database, photo):
    membership = MembershipFactory(database=database, status=MembershipStatus.REVOKED)

    assert client.get(build_signed_url(photo, membership.user_id)).status_code == 404


def test_token_is_valid_for_one_file_only(client, database, photo, owner):
    other_entry = store_test_file(database, "/private.txt")
    url = build_signed_url(photo, owner.id).replace(
        str(photo.storage_id), str(other_entry.storage_id)
    )

    assert client.get(url).status_code == 404


def test_url_without_a_token_returns_404(client, photo):
    assert client.get(f"/stored-files/{photo.storage_id}/content").status_code == 404


def test_style_sheet_for_a_preview_refers_to_signed_urls(client, database, photo, owner):
    style_sheet = store_test_file(database, "/site.css", b"p { background: url(img/tea.jpg) }")

    response = client.get(f"{build_signed_url(style_sheet, owner.id)}&scope=")

    assert build_signed_url(photo, owner.id) in response.text
