from django.db import models

from rowpress.accounts.models import User
from rowpress.core.models import TimestampedModel


class Plan(models.TextChoices):
    FREE = "free"


class Role(models.TextChoices):
    OWNER = "owner"
    EDITOR = "editor"
    VIEWER = "viewer"


class MembershipStatus(models.TextChoices):
    PENDING = "pending"
    ACTIVE = "active"
    REVOKED = "revoked"


class Database(TimestampedModel):
    owner = models.ForeignKey(User, on_delete=models.CASCADE, related_name="owned_databases")
    name = models.CharField(max_length=40)
    description = models.CharField(max_length=500, blank=True)
    plan = models.CharField(max_length=10, choices=Plan, default=Plan.FREE)
    time_zone = models.CharField(max_length=64, default="UTC")
    locale = models.CharField(max_length=64, default="en-US")
    revision = models.PositiveBigIntegerField(default=0)
    row_count = models.PositiveIntegerField(default=0)
    storage_bytes = models.PositiveBigIntegerField(default=0)

    def __str__(self) -> str:
        return self.name


class Membership(TimestampedModel):
    """`user` is null until the invitation sent to `invited_email` is accepted."""

    database = models.ForeignKey(Database, on_delete=models.CASCADE, related_name="memberships")
    user = models.ForeignKey(User, on_delete=models.CASCADE, null=True, related_name="memberships")
    invited_email = models.EmailField(db_index=True)
    role = models.CharField(max_length=10, choices=Role)
    status = models.CharField(max_length=10, choices=MembershipStatus)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["database", "invited_email"], name="unique_membership_email"
            ),
            models.UniqueConstraint(fields=["database", "user"], name="unique_membership_user"),
        ]

    def __str__(self) -> str:
        return f"{self.invited_email} ({self.role})"


class DatabaseObject(TimestampedModel):
    """An object that belongs to one database and is deleted with it."""

    database = models.ForeignKey(Database, on_delete=models.CASCADE)

    class Meta:
        abstract = True
