import uuid

import django.contrib.postgres.fields
import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("databases", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="ApiKey",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("updated_at", models.DateTimeField(auto_now=True)),
                ("label", models.CharField(max_length=100)),
                ("hash", models.CharField(max_length=64, unique=True)),
                ("prefix", models.CharField(max_length=10)),
                (
                    "scope",
                    models.CharField(
                        choices=[("read", "Read"), ("readwrite", "Read Write")],
                        default="read",
                        max_length=10,
                    ),
                ),
                (
                    "table_ids",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.UUIDField(), null=True, size=None
                    ),
                ),
                ("revoked", models.BooleanField(default=False)),
                ("last_used_at", models.DateTimeField(null=True)),
                (
                    "database",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, to="databases.database"
                    ),
                ),
            ],
            options={
                "default_related_name": "api_keys",
            },
        ),
    ]
