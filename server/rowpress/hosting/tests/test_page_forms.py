import pytest

from rowpress.publishing.tests.factories import (
    create_test_component,
    declare_form,
    publish_test_site,
)

BOOKING_HTML = """
{{#rows}}<p>{{name}}</p>{{/rows}}
<form><input name="name"><input name="guests"></form>
"""


@pytest.fixture
def submit(client, database, bookings):
    form = declare_form(bookings, "name", "guests")
    component = create_test_component(
        database, "bookings", html=BOOKING_HTML, sql="SELECT name FROM bookings", form=form
    )
    publish_test_site(database, other_pages=[{"path": "/book", "html": "{{> bookings}}"}])

    def post_form(fields, url="/s/my-cafe/book"):
        return client.post(url, {"rowpress-form": f"{component.id}.0", **fields}, follow=True)

    return post_form


def test_accepted_submission_redirects_to_the_page_with_its_message(submit):
    response = submit({"name": "Customer A"})

    assert [status for _, status in response.redirect_chain] == [303]
    assert "See you soon." in response.text


def test_success_message_is_not_shown_to_other_visitors(client, submit):
    submit({"name": "Customer A"})

    assert "See you soon." not in client.get("/s/my-cafe/book").text


def test_refused_submission_shows_the_page_with_the_input_and_its_error(submit):
    response = submit({"name": "Customer A", "guests": "two"})

    assert response.status_code == 400
    assert '<input name="name" value="Customer A">' in response.text
    assert "&quot;guests&quot; must be an integer." in response.text


def test_refused_input_is_not_shown_to_other_visitors(client, submit):
    submit({"name": "Customer A", "guests": "two"})

    assert "Customer A" not in client.get("/s/my-cafe/book").text


def test_submitted_template_syntax_is_printed_as_text(submit):
    assert "<p>{{&gt; bookings}}</p>" in submit({"name": "{{> bookings}}"}).text


def test_page_without_the_form_returns_404(submit):
    assert submit({"name": "Customer A"}, url="/s/my-cafe").status_code == 404
