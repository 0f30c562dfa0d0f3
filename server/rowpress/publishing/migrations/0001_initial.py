import uuid

import django.db.models.deletion
import django.db.models.functions.text
from django.db import migrations, models

import rowpress.publishing.models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("databases", "0001_initial"),
        ("queries", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Release",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("updated_at", models.DateTimeField(auto_now=True)),
                ("content", models.JSONField()),
                ("draft_hashes", models.JSONField()),
                ("used_column_ids", models.JSONField()),
                (
                    "database",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, to="databases.database"
                    ),
                ),
            ],
            options={
                "default_related_name": "releases",
            },
        ),
        migrations.CreateModel(
            name="Site",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("updated_at", models.DateTimeField(auto_now=True)),
                ("slug", models.CharField(max_length=30, unique=True)),
                ("css", models.TextField(blank=True)),
                ("head_html", models.TextField(blank=True)),
                (
                    "database",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, to="databases.database"
                    ),
                ),
                (
                    "release",
                    models.OneToOneField(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="site",
                        to="publishing.release",
                    ),
                ),
            ],
            options={
                "ordering": ["slug"],
                "default_related_name": "sites",
            },
        ),
        migrations.CreateModel(
            name="Component",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("updated_at", models.DateTimeField(auto_now=True)),
                ("name", models.CharField(max_length=60)),
                ("html", models.TextField(blank=True)),
                ("css", models.TextField(blank=True)),
                ("js", models.TextField(blank=True)),
                ("form", models.JSONField(blank=True, null=True)),
                (
                    "source",
                    models.CharField(
                        choices=[("user", "User"), ("imported", "Imported")],
                        default="user",
                        max_length=10,
                    ),
                ),
                (
                    "embed_key",
                    models.CharField(
                        default=rowpress.publishing.models.generate_embed_key,
                        editable=False,
                        max_length=24,
                        unique=True,
                    ),
                ),
                (
                    "database",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, to="databases.database"
                    ),
                ),
                (
                    "query",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        to="queries.savedquery",
                    ),
                ),
                (
                    "release",
                    models.OneToOneField(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="component",
                        to="publishing.release",
                    ),
                ),
            ],
            options={
                "ordering": [django.db.models.functions.text.Lower("name")],
                "default_related_name": "components",
                "constraints": [
                    models.UniqueConstraint(
                        models.F("database"),
                        django.db.models.functions.text.Lower("name"),
                        name="unique_component_name",
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="RenderFailure",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("page_path", models.CharField(blank=True, max_length=200)),
                ("errors", models.JSONField()),
                (
                    "release",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="render_failures",
                        to="publishing.release",
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(
                        fields=("release", "page_path"), name="unique_render_failure"
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="Page",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("position", models.PositiveSmallIntegerField()),
                ("path", models.CharField(max_length=200)),
                ("title", models.CharField(blank=True, max_length=200)),
                ("html", models.TextField(blank=True)),
                (
                    "site",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="pages",
                        to="publishing.site",
                    ),
                ),
            ],
            options={
                "ordering": ["position"],
                "constraints": [
                    models.UniqueConstraint(fields=("site", "path"), name="unique_page_path")
                ],
            },
        ),
    ]
