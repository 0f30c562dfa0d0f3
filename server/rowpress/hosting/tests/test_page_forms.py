import re
from uuid import uuid4

import pytest

from rowpress.publishing.tests.factories import (
    create_test_component,
    declare_form,
    publish_test_site,
)
from rowpress.tables.tests.factories import read_column

BOOKING_HTML = """
{{#rows}}<p>{{name}}</p>{{/rows}}
<form><input name="name"><input name="guests"></form>
"""


@pytest.fixture
def submit_form(client, database, bookings):
    form = declare_form(bookings, "name", "guests")
    component = create_test_component(
        database, "bookings", html=BOOKING_HTML, sql="SELECT name FROM bookings", form=form
    )
    publish_test_site(database, other_pages=[{"path": "/book", "html": "{{> bookings}}"}])

    def post_form(fields, url="/s/my-cafe/book"):
        return client.post(url, {"rowpress-form": f"{component.id}.0", **fields}, follow=True)

    return post_form


def test_accepted_submission_redirects_to_the_page_with_its_message(submit_form):
    response = submit_form({"name": "Customer A"})

    assert [status for _, status in response.redirect_chain] == [303]
    assert "See you soon." in response.text


def test_success_message_is_not_shown_to_other_visitors(client, submit_form):
    submit_form({"name": "Customer A"})

    assert "See you soon." not in client.get("/s/my-cafe/book").text


def test_refused_submission_shows_the_page_with_the_input_and_its_error(submit_form):
    response = submit_form({"name": "Customer A", "guests": "two"})

    assert response.status_code == 400
    assert '<input name="name" value="Customer A">' in response.text
    assert "&quot;guests&quot; must be an integer." in response.text


def test_refused_input_is_not_shown_to_other_visitors(client, submit_form):
    submit_form({"name": "Customer A", "guests": "two"})

    assert "Customer A" not in client.get("/s/my-cafe/book").text


def test_submitted_template_syntax_is_printed_as_text(submit_form):
    assert "<p>{{&gt; bookings}}</p>" in submit_form({"name": "{{> bookings}}"}).text


def test_page_without_the_form_returns_404(submit_form):
    assert submit_form({"name": "Customer A"}, url="/s/my-cafe").status_code == 404


def test_success_url_of_a_removed_form_shows_the_page(client, database):
    publish_test_site(database, "Fully booked")

    assert "Fully booked" in client.get(f"/s/my-cafe?sent={uuid4()}.0").text


def get_hidden_fields(response):
    return dict(re.findall(r'<input type="hidden" name="(.+?)" value="(.+?)">', response.text))


@pytest.fixture
def form_fields(client, submit_form):
    """The fields of one loaded and completed form."""
    return get_hidden_fields(client.get("/s/my-cafe/book")) | {"name": "Customer A"}


def test_one_form_sent_twice_adds_one_row(submit_form, form_fields, bookings):
    submit_form(form_fields)
    submit_form(form_fields)

    assert read_column(bookings, "name") == ["Customer A"]


def test_visitor_is_told_that_a_repeated_form_added_nothing(submit_form, form_fields):
    assert ["only once" in submit_form(form_fields).text for _ in range(2)] == [False, True]


def test_same_values_from_the_success_page_add_another_row(submit_form, form_fields, bookings):
    response = submit_form(form_fields)

    submit_form(form_fields | get_hidden_fields(response))

    assert read_column(bookings, "name") == ["Customer A"] * 2


def test_same_values_from_two_visitors_at_one_address_add_two_rows(
    client, submit_form, form_fields, bookings
):
    other_form_fields = form_fields | get_hidden_fields(client.get("/s/my-cafe/book"))

    submit_form(form_fields)
    submit_form(other_form_fields)

    assert read_column(bookings, "name") == ["Customer A"] * 2


def test_other_values_from_the_same_page_add_another_row(submit_form, form_fields, bookings):
    submit_form(form_fields)
    submit_form(form_fields | {"name": "Customer B"})

    assert read_column(bookings, "name") == ["Customer A", "Customer B"]


def test_page_with_a_form_cannot_be_revalidated(client, submit_form):
    assert "ETag" not in client.get("/s/my-cafe/book")
