import logging
from datetime import timedelta
from smtplib import SMTPRecipientsRefused

from celery import shared_task
from django.core.mail import send_mail
from django.db import transaction
from django.utils import timezone

from rowpress.core.models import PendingEmail, RateCounter

logger = logging.getLogger(__name__)

MAX_EMAIL_AGE = timedelta(days=2)


@shared_task(autoretry_for=(OSError,), throws=(OSError,), retry_backoff=2, max_retries=6)
def deliver_email(email_id: str) -> None:
    """Send and delete the message. After the last retry, `deliver_pending_emails` takes over."""
    with transaction.atomic():
        email = PendingEmail.objects.select_for_update(skip_locked=True).filter(id=email_id).first()
        if email is None:
            return
        try:
            send_mail(email.subject, email.body, from_email=None, recipient_list=[email.recipient])
        except OSError as error:
            logger.warning("Delivery of e-mail %s failed: %r", email_id, error)
            if not _is_permanent_failure(error):
                raise
        email.delete()


@shared_task
def deliver_pending_emails() -> None:
    PendingEmail.objects.filter(created_at__lt=timezone.now() - MAX_EMAIL_AGE).delete()
    for email_id in PendingEmail.objects.order_by("created_at").values_list("id", flat=True):
        # The next scheduled run queues the message again, so attempts must not accumulate.
        deliver_email.apply_async((str(email_id),), expires=60)


@shared_task
def delete_expired_rate_counters() -> None:
    RateCounter.objects.filter(expires_at__lt=timezone.now()).delete()


def _is_permanent_failure(error: OSError) -> bool:
    return isinstance(error, SMTPRecipientsRefused) and all(
        reply_code >= 500 for reply_code, _ in error.recipients.values()
    )
