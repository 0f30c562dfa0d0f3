from contextlib import suppress
from datetime import timedelta

from celery import shared_task
from django.db import transaction
from django.db.models import Max
from django.utils import timezone

from rowpress.core.errors import NotFoundError
from rowpress.databases.revisions import lock_database
from rowpress.tables.models import AppliedBatch, ChangeSet, Table

CHANGE_LOG_RETENTION = timedelta(days=30)


@shared_task
def prune_change_log() -> None:
    """Delete the change sets and batch results that are older than CHANGE_LOG_RETENTION."""
    cutoff = timezone.now() - CHANGE_LOG_RETENTION
    AppliedBatch.objects.filter(created_at__lt=cutoff).delete()

    last_expired_revisions = (
        ChangeSet.objects.filter(created_at__lt=cutoff)
        .values_list("table__database", "table")
        .annotate(Max("revision"))
    )
    for database_id, table_id, revision in last_expired_revisions:
        # The database can be deleted while this task runs.
        with suppress(NotFoundError), transaction.atomic():
            lock_database(database_id)
            Table.objects.filter(id=table_id, delta_base_revision__lt=revision).update(
                delta_base_revision=revision
            )
            ChangeSet.objects.filter(table=table_id, revision__lte=revision).delete()
