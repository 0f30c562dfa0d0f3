from smtplib import SMTPRecipientsRefused
from unittest.mock import patch

import pytest
from kombu.exceptions import OperationalError

from rowpress.core.mail import send_email
from rowpress.core.models import PendingEmail
from rowpress.core.tasks import deliver_email, deliver_pending_emails

RECIPIENT = "owner@example.com"


@pytest.fixture
def send_and_commit(db, django_capture_on_commit_callbacks):
    def send_message(subject="Subject"):
        with django_capture_on_commit_callbacks(execute=True):
            send_email(RECIPIENT, subject, "Body")

    return send_message


def test_delivered_message_is_not_sent_again(send_and_commit, mailoutbox):
    send_and_commit()

    deliver_pending_emails()

    assert len(mailoutbox) == 1


def test_line_break_in_the_subject_stays_text(send_and_commit, mailoutbox):
    send_and_commit("Hello\r\nBcc: other@example.com")

    assert mailoutbox[0].subject == "Hello Bcc: other@example.com"


def test_message_is_retried_after_an_smtp_failure(send_and_commit, mailoutbox):
    with patch("rowpress.core.tasks.send_mail", side_effect=ConnectionRefusedError):
        send_and_commit()

    deliver_pending_emails()

    assert len(mailoutbox) == 1


@pytest.mark.parametrize(("reply_code", "is_kept"), [(450, True), (550, False)])
def test_only_a_permanent_refusal_discards_the_message(send_and_commit, reply_code, is_kept):
    refusal = SMTPRecipientsRefused({RECIPIENT: (reply_code, b"Refused")})

    with patch("rowpress.core.tasks.send_mail", side_effect=refusal):
        send_and_commit()

    assert PendingEmail.objects.exists() is is_kept


def test_message_is_sent_in_process_while_the_broker_is_unreachable(send_and_commit, mailoutbox):
    with patch.object(deliver_email, "delay", side_effect=OperationalError):
        send_and_commit()

    assert len(mailoutbox) == 1
