from typing import Any

from django.db.models.signals import post_delete
from django.dispatch import receiver

from rowpress.files.models import FileEntry
from rowpress.files.storage import delete_content_on_commit


@receiver(post_delete, sender=FileEntry)
def delete_stored_content(instance: FileEntry, **kwargs: Any) -> None:
    """A signal also covers the cascade from a deleted database or account."""
    delete_content_on_commit(instance)
