from rowpress.core.models import PendingEmail
from rowpress.core.task_queue import enqueue_on_commit
from rowpress.core.tasks import deliver_email


def send_email(recipient: str, subject: str, body: str) -> None:
    """Send a plain-text message after the current transaction commits.

    The message stays in PostgreSQL until the SMTP server accepts it, so it outlasts an outage of
    Redis or SMTP. Line breaks in `subject` become spaces.
    """
    email = PendingEmail.objects.create(
        recipient=recipient, subject=" ".join(subject.split()), body=body
    )
    enqueue_on_commit(deliver_email, str(email.id))
