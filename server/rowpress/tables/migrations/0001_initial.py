import uuid

import django.db.models.deletion
from django.conf import settings
from django.db import migrations, models

import rowpress.tables.fields


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("databases", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="AppliedBatch",
            fields=[
                (
                    "pk",
                    models.CompositePrimaryKey(
                        "database_id",
                        "batch_id",
                        blank=True,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                ("batch_id", models.UUIDField()),
                ("result", rowpress.tables.fields.OrjsonField()),
                ("created_at", models.DateTimeField(auto_now_add=True, db_index=True)),
                (
                    "database",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="databases.database",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="ChangeSet",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("revision", models.PositiveBigIntegerField()),
                ("operation_id", models.UUIDField(db_index=True)),
                ("column_types", models.JSONField()),
                (
                    "source",
                    models.CharField(
                        choices=[
                            ("app", "App"),
                            ("sql", "Sql"),
                            ("recordset", "Recordset"),
                            ("form", "Form"),
                            ("csv", "Csv"),
                            ("undo", "Undo"),
                            ("backup", "Backup"),
                        ],
                        max_length=10,
                    ),
                ),
                ("created_at", models.DateTimeField(db_index=True)),
                (
                    "author",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="CustomType",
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
                ("base_type", models.CharField(max_length=10)),
                ("validator", models.TextField()),
                ("input_html", models.TextField(blank=True)),
                (
                    "database",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, to="databases.database"
                    ),
                ),
            ],
            options={
                "ordering": ["name"],
                "default_related_name": "custom_types",
            },
        ),
        migrations.CreateModel(
            name="RowChange",
            fields=[
                (
                    "pk",
                    models.CompositePrimaryKey(
                        "change_set_id",
                        "row_id",
                        blank=True,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                ("row_id", models.UUIDField(db_index=True)),
                ("position", models.PositiveBigIntegerField()),
                (
                    "operation",
                    models.CharField(
                        choices=[("insert", "Insert"), ("update", "Update"), ("delete", "Delete")],
                        max_length=6,
                    ),
                ),
                ("previous_values", rowpress.tables.fields.OrjsonField(null=True)),
                ("values", rowpress.tables.fields.OrjsonField(null=True)),
                (
                    "change_set",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="row_changes",
                        to="tables.changeset",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Table",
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
                ("columns", models.JSONField()),
                ("custom_html", models.TextField(blank=True)),
                ("custom_css", models.TextField(blank=True)),
                ("custom_js", models.TextField(blank=True)),
                ("version", models.PositiveIntegerField(default=1)),
                ("data_revision", models.PositiveBigIntegerField(default=0)),
                ("delta_base_revision", models.PositiveBigIntegerField(default=0)),
                ("row_count", models.PositiveIntegerField(default=0)),
                ("last_row_position", models.PositiveBigIntegerField(default=0)),
                ("auto_increment_values", models.JSONField(default=dict)),
                (
                    "database",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, to="databases.database"
                    ),
                ),
            ],
            options={
                "ordering": ["created_at", "name"],
                "default_related_name": "tables",
            },
        ),
        migrations.AddField(
            model_name="changeset",
            name="table",
            field=models.ForeignKey(
                db_index=False,
                on_delete=django.db.models.deletion.CASCADE,
                related_name="change_sets",
                to="tables.table",
            ),
        ),
        migrations.CreateModel(
            name="Row",
            fields=[
                (
                    "pk",
                    models.CompositePrimaryKey(
                        "table_id",
                        "id",
                        blank=True,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                ("id", models.UUIDField()),
                ("position", models.PositiveBigIntegerField()),
                ("values", rowpress.tables.fields.OrjsonField()),
                ("revision", models.PositiveBigIntegerField()),
                ("updated_at", models.DateTimeField()),
                (
                    "updated_by",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "table",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="rows",
                        to="tables.table",
                    ),
                ),
            ],
            options={
                "ordering": ["position"],
                "indexes": [
                    models.Index(fields=["table", "position"], name="row_insertion_order"),
                    models.Index(fields=["table", "revision"], name="row_revision"),
                ],
            },
        ),
        migrations.AddConstraint(
            model_name="changeset",
            constraint=models.UniqueConstraint(
                fields=("table", "revision"), name="unique_change_set_revision"
            ),
        ),
    ]
