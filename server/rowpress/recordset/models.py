from django.contrib.postgres.fields import ArrayField
from django.db import models

from rowpress.databases.models import DatabaseObject

MAX_LABEL_LENGTH = 100


class KeyScope(models.TextChoices):
    READ = "read"
    READ_WRITE = "readwrite"


class ApiKey(DatabaseObject):
    label = models.CharField(max_length=MAX_LABEL_LENGTH)
    # The SHA-256 digest of the secret, which is not stored.
    hash = models.CharField(max_length=64, unique=True)
    # The first characters of the secret, by which the owner recognizes it.
    prefix = models.CharField(max_length=10)
    scope = models.CharField(max_length=10, choices=KeyScope, default=KeyScope.READ)
    # The authorized tables. NULL authorizes every table, including those created later.
    table_ids = ArrayField(models.UUIDField(), null=True)
    revoked = models.BooleanField(default=False)
    last_used_at = models.DateTimeField(null=True)

    class Meta:
        default_related_name = "api_keys"

    def __str__(self) -> str:
        return self.label
