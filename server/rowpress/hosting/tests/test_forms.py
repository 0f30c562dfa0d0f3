from urllib.parse import urlencode

import pytest
from django.test import Client

from rowpress.core.models import PendingEmail
from rowpress.core.tests.concurrency import run_concurrently
from rowpress.core.throttling import RateLimit
from rowpress.databases.lifecycle import update_database
from rowpress.databases.limits import MAX_ROW_COUNT
from rowpress.hosting import form_submission
from rowpress.publishing.releases import withdraw_release
from rowpress.publishing.tests.factories import (
    create_test_component,
    declare_form,
    deploy_test_component,
)
from rowpress.tables.columns import Column
from rowpress.tables.tests.factories import (
    build_reference,
    change_column,
    create_table,
    read_column,
    read_values,
    set_columns,
)

IDENTIFIED_FIELDS = {"name": "Customer A", "rowpress-submission": "first"}


@pytest.fixture
def component(database, bookings):
    return deploy_test_component(database, "booking", form=declare_form(bookings, "name", "guests"))


def post_form(component, fields, **request_options):
    return Client().post(
        f"/embeds/{component.embed_key}",
        urlencode({"rowpress-form": f"{component.id}.0", **fields}, doseq=True),
        content_type="application/x-www-form-urlencoded",
        headers={"Accept": "application/json"},
        **request_options,
    )


def deploy_answer_form(database, column):
    table = create_table(database, "answers", answer=column)
    return table, deploy_test_component(database, form=declare_form(table, "answer"))


def test_submission_inserts_a_row_with_defaults(component, bookings):
    response = post_form(component, {"name": "Customer A", "guests": "2"})

    assert response.json() == {"message": "See you soon."}
    assert read_values(bookings) == [{"name": "Customer A", "guests": 2, "confirmed": False}]


def test_undeclared_column_cannot_be_filled(component, bookings):
    post_form(component, {"name": "Customer A", "confirmed": "true"})

    assert read_column(bookings, "confirmed") == [False]


def test_every_invalid_field_is_named_and_nothing_is_stored(component, bookings):
    response = post_form(component, {"name": " ", "guests": "two"})

    assert response.status_code == 400
    assert response.json()["details"]["fields"] == {
        "name": ['"name" is required.'],
        "guests": ['"guests" must be an integer.'],
    }
    assert read_values(bookings) == []


@pytest.mark.parametrize(
    "fields", [{"name": "a\0b"}, {"name": "A", "guests": "9" * 5000}, {"rowpress-form": "x"}]
)
def test_malformed_input_returns_400(component, fields):
    assert post_form(component, fields).status_code == 400


@pytest.mark.parametrize(
    ("column", "texts", "expected"),
    [
        ("currency", ["19.99"], 1999),
        ("currency", ["4,5"], 450),
        ("datetime", ["2027-06-10T19:30"], "2027-06-10T17:30:00Z"),
        ("date", ["2027-03-01"], "2027-03-01"),
        ("text", ["a\r\nb"], "a\nb"),
        ("varchar", ["hot", "vegan"], "hot, vegan"),
        ("int", ["4", ""], 4),
        ("int", ["4", "4"], 4),
        ("bool", ["on"], True),
        ("bool", ["false", "true"], True),
        ({"type": "bool", "defaultValue": True}, [], False),
        ({"type": "int", "required": True, "defaultValue": 0}, [""], 0),
        ({"type": "set", "options": {"values": ["a, b", "c", "d"]}}, ["a, b", "c"], ["a, b", "c"]),
    ],
)
def test_browser_text_becomes_a_stored_value(database, column, texts, expected):
    database.time_zone = "Europe/Berlin"
    database.save()
    table, component = deploy_answer_form(database, column)

    post_form(component, {"answer": texts})

    assert read_column(table, "answer") == [expected]


@pytest.mark.parametrize(
    ("locale", "column", "text", "expected"),
    [
        ("de-DE", "number", "2,250", 2.25),
        ("de-DE", "number", "2.250", 2.25),
        ("de-DE", "int", "1.000", 1000),
        ("en-US", "number", "2,250", 2250),
    ],
)
def test_locale_decides_a_number_with_two_readings(database, locale, column, text, expected):
    update_database(database.id, locale=locale)
    table, component = deploy_answer_form(database, column)

    post_form(component, {"answer": text})

    assert read_column(table, "answer") == [expected]


def test_required_set_needs_a_choice(database):
    column = {"type": "set", "required": True, "options": {"values": ["a"]}}
    _, component = deploy_answer_form(database, column)

    assert post_form(component, {}).json()["details"]["fields"] == {
        "answer": ['"answer" is required.']
    }


def test_several_choices_are_refused_after_a_set_becomes_an_enum(database):
    column = {"type": "set", "options": {"values": ["a", "b"]}}
    table, component = deploy_answer_form(database, column)
    change_column(table, "answer", type="enum")

    response = post_form(component, {"answer": ["a", "b"]})

    assert response.json()["details"]["fields"] == {
        "answer": ['"answer" must have only one value.']
    }


def test_field_keeps_its_released_name_after_a_rename(component, bookings):
    change_column(bookings, "name", name="customer", unique=True)

    post_form(component, {"name": "Customer A"})
    response = post_form(component, {"name": "Customer A", "guests": "3"})

    assert read_column(bookings, "customer") == ["Customer A"]
    assert response.json()["details"]["fields"]["name"][0].startswith('"name" must be unique')


def test_error_does_not_name_an_undeclared_column(component, bookings):
    set_columns(bookings, [*bookings.get_columns(), Column("secret", "int", required=True)])

    response = post_form(component, {"name": "Customer A"})

    assert (response.status_code, "secret" in response.text) == (400, False)


def test_error_does_not_name_a_referenced_table(database):
    vouchers = create_table(database, "vouchers", code={"type": "varchar", "unique": True})
    _, component = deploy_answer_form(
        database, {"type": "varchar", "reference": build_reference(vouchers, "code")}
    )

    response = post_form(component, {"answer": "FREE"})

    assert response.json()["details"]["fields"] == {
        "answer": ['"answer" is not an accepted value.']
    }


def test_column_that_became_a_file_column_refuses_submissions(component, bookings):
    change_column(bookings, "name", type="image")

    assert post_form(component, {"name": "https://example.com/a.png"}).status_code == 400


def test_form_of_a_component_outside_the_release_returns_404(database, component, bookings):
    draft = create_test_component(database, form=declare_form(bookings, "name"))

    assert post_form(component, {"rowpress-form": f"{draft.id}.0", "name": "A"}).status_code == 404


def test_undeployed_form_returns_404(component):
    withdraw_release(component)

    assert post_form(component, {"name": "Customer A"}).status_code == 404


def test_body_above_1_mb_is_refused(component):
    response = post_form(component, {"name": "x" * 1024 * 1024})

    assert (response.status_code, response.json()["message"]) == (
        413,
        "The form exceeds the limit of 1 MB.",
    )


def test_full_database_names_the_row_limit(database, component):
    database.row_count = MAX_ROW_COUNT
    database.save(update_fields=["row_count"])

    assert "10,000 rows" in post_form(component, {"name": "Customer A"}).json()["message"]


def test_eleventh_submission_in_a_minute_is_throttled_for_that_visitor_only(component):
    for index in range(10):
        post_form(component, {"name": f"Customer {index}"})

    assert post_form(component, {"name": "Customer A"}).status_code == 429
    assert post_form(component, {"name": "Customer B"}, REMOTE_ADDR="192.0.2.1").status_code == 200


def test_submissions_of_all_visitors_together_are_throttled(component, monkeypatch):
    monkeypatch.setattr(form_submission, "DATABASE_RATE_LIMIT", RateLimit("forms", 1, "hour"))
    post_form(component, {"name": "Customer A"})

    assert post_form(component, {"name": "Customer B"}, REMOTE_ADDR="192.0.2.1").status_code == 429


def test_each_submission_without_an_id_is_stored(component, bookings):
    post_form(component, {"name": "Customer A"})
    post_form(component, {"name": "Customer A"})

    assert len(read_values(bookings)) == 2


def test_submission_id_distinguishes_a_retry_from_a_new_submission(component, bookings):
    for submission_id in ["first", "first", "second"]:
        post_form(component, {"name": "Customer A", "rowpress-submission": submission_id})

    assert len(read_values(bookings)) == 2


@pytest.mark.django_db(transaction=True)
def test_simultaneous_submissions_are_stored_once(component, bookings):
    responses = run_concurrently(lambda index: post_form(component, IDENTIFIED_FIELDS), 4)

    assert [response.status_code for response in responses] == [200] * 4
    assert len(read_values(bookings)) == 1


@pytest.mark.parametrize(("notifies_owner", "expected_count"), [(True, 1), (False, 0)])
def test_owner_gets_one_email_if_the_form_asks_for_it(
    database,
    bookings,
    mailoutbox,
    django_capture_on_commit_callbacks,
    notifies_owner,
    expected_count,
):
    component = deploy_test_component(
        database, form=declare_form(bookings, "name", notifyOwner=notifies_owner)
    )

    with django_capture_on_commit_callbacks(execute=True):
        post_form(component, IDENTIFIED_FIELDS)
        post_form(component, IDENTIFIED_FIELDS)

    messages = [(message.to, message.body.splitlines()[-1]) for message in mailoutbox]
    assert messages == [(["owner@example.com"], "name: Customer A")] * expected_count


def test_email_gives_a_datetime_in_the_databases_time_zone(
    database, mailoutbox, django_capture_on_commit_callbacks
):
    update_database(database.id, time_zone="Europe/Berlin")
    table = create_table(database, "bookings", arrival="datetime")
    component = deploy_test_component(
        database, form=declare_form(table, "arrival", notifyOwner=True)
    )

    with django_capture_on_commit_callbacks(execute=True):
        post_form(component, {"arrival": "2027-06-10T19:30"})

    assert mailoutbox[0].body.splitlines()[-1] == "arrival: 2027-06-10 19:30 CEST"


@pytest.mark.parametrize(
    ("column", "texts", "expected_text"),
    [
        ("text", ["Hello\npaid: true"], "answer: Hello\n    paid: true"),
        ({"type": "set", "options": {"values": ["vegan"]}}, [], "answer: "),
    ],
)
def test_notification_shows_a_value_under_its_column(database, column, texts, expected_text):
    table = create_table(database, "answers", answer=column)
    form = declare_form(table, "answer", notifyOwner=True)

    post_form(deploy_test_component(database, form=form), {"answer": texts})

    assert PendingEmail.objects.get().body.endswith(expected_text)
