from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from rowpress.csv_transfer.models import CsvImport

UPLOAD_LIFETIME = timedelta(days=1)


@shared_task
def delete_expired_csv_imports() -> None:
    CsvImport.objects.filter(created_at__lt=timezone.now() - UPLOAD_LIFETIME).delete()
