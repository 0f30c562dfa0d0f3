from celery import shared_task
from django.core.mail import send_mail
from django.core.management import call_command
from django.db import OperationalError
from django.utils import timezone

from rowpress.accounts.codes import CODE_LIFETIME_MINUTES, generate_code
from rowpress.accounts.models import SignInCode


@shared_task(
    autoretry_for=(OSError, OperationalError), retry_backoff=2, retry_backoff_max=60, max_retries=15
)
def deliver_sign_in_code(email: str) -> None:
    """Generate the code here, so that neither the broker nor PostgreSQL holds it in plain text."""
    code = generate_code(email)
    if code is None:
        return
    send_mail(
        f"{code} is your Rowpress sign-in code",
        f"Enter this code in the Rowpress app to sign in:\n\n{code}\n\n"
        f"It works once and expires in {CODE_LIFETIME_MINUTES} minutes. "
        "If you did not ask for it, you can ignore this message.\n",
        from_email=None,
        recipient_list=[email],
    )


@shared_task
def delete_expired_credentials() -> None:
    SignInCode.objects.filter(expires_at__lt=timezone.now()).delete()
    call_command("flushexpiredtokens")
