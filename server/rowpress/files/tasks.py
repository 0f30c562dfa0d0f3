from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from rowpress.files.storage import resolve_pending_content

MAX_TRANSACTION_AGE = timedelta(days=1)


@shared_task
def delete_orphaned_content() -> None:
    """Delete the content that a process left behind when it was killed in an upload or deletion."""
    resolve_pending_content(timezone.now() - MAX_TRANSACTION_AGE)
