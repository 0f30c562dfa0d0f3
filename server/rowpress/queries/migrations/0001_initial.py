import uuid

import django.db.models.deletion
import django.db.models.functions.text
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("databases", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="CustomFunction",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("updated_at", models.DateTimeField(auto_now=True)),
                ("name", models.CharField(max_length=64)),
                ("params", models.JSONField(default=list)),
                ("body", models.TextField()),
                (
                    "database",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, to="databases.database"
                    ),
                ),
            ],
            options={
                "default_related_name": "custom_functions",
                "constraints": [
                    models.UniqueConstraint(
                        models.F("database"),
                        django.db.models.functions.text.Lower("name"),
                        name="unique_custom_function_name",
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="SavedQuery",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("updated_at", models.DateTimeField(auto_now=True)),
                ("name", models.CharField(max_length=64)),
                ("sql", models.TextField()),
                ("is_script", models.BooleanField(default=False)),
                (
                    "database",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, to="databases.database"
                    ),
                ),
            ],
            options={
                "default_related_name": "saved_queries",
                "constraints": [
                    models.UniqueConstraint(
                        models.F("database"),
                        django.db.models.functions.text.Lower("name"),
                        name="unique_saved_query_name",
                    )
                ],
            },
        ),
    ]
