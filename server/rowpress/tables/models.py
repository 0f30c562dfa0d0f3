from collections.abc import Iterable
from typing import Any

from django.db import models

from rowpress.accounts.models import User
from rowpress.databases.models import Database, DatabaseObject
from rowpress.tables.columns import Column
from rowpress.tables.fields import OrjsonField
from rowpress.tables.names import MAX_NAME_LENGTH


class RowOperation(models.TextChoices):
    INSERT = "insert"
    UPDATE = "update"
    DELETE = "delete"


class ChangeSource(models.TextChoices):
    APP = "app"
    SQL = "sql"
    RECORDSET = "recordset"
    FORM = "form"
    CSV = "csv"
    UNDO = "undo"
    BACKUP = "backup"


class Table(DatabaseObject):
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    # A list of Column.to_json() objects, in display order.
    columns = models.JSONField()
    custom_html = models.TextField(blank=True)
    custom_css = models.TextField(blank=True)
    custom_js = models.TextField(blank=True)
    # Incremented by each change to the definition above.
    version = models.PositiveIntegerField(default=1)
    # Incremented by each change to the rows or the definition.
    data_revision = models.PositiveBigIntegerField(default=0)
    # The oldest data_revision from which a snapshot delta can be built.
    delta_base_revision = models.PositiveBigIntegerField(default=0)
    row_count = models.PositiveIntegerField(default=0)
    last_row_position = models.PositiveBigIntegerField(default=0)
    # The highest value that each auto-increment column has held, by column id.
    auto_increment_values = models.JSONField(default=dict)

    class Meta:
        default_related_name = "tables"
        ordering = ["created_at", "name"]

    def __str__(self) -> str:
        return self.name

    def get_columns(self) -> list[Column]:
        return [Column.from_json(column) for column in self.columns]

    def set_columns(self, columns: Iterable[Column]) -> None:
        self.columns = [column.to_json() for column in columns]

    def get_columns_by_id(self) -> dict[str, Column]:
        return {column.id: column for column in self.get_columns()}

    def find_column(self, name: str) -> Column | None:
        """Return the column with that name in any letter case."""
        for column in self.columns:
            if column["name"].lower() == name.lower():
                return Column.from_json(column)
        return None

    def to_schema(self) -> dict[str, Any]:
        """Return the TableSchema of the engine protocol."""
        return {
            "id": str(self.id),
            "name": self.name,
            "version": self.version,
            "columns": self.columns,
        }


class Row(models.Model):
    # Clients choose row ids and backups keep them, so an id is unique only within its table.
    pk = models.CompositePrimaryKey("table_id", "id")
    table = models.ForeignKey(Table, models.CASCADE, related_name="rows", db_index=False)
    id = models.UUIDField()
    position = models.PositiveBigIntegerField()
    # Stored values by column id. A NULL cell has no key.
    values = OrjsonField()
    # The table's data_revision when the row last changed.
    revision = models.PositiveBigIntegerField()
    updated_by = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    updated_at = models.DateTimeField()

    class Meta:
        ordering = ["position"]
        indexes = [
            models.Index(fields=["table", "position"], name="row_insertion_order"),
            models.Index(fields=["table", "revision"], name="row_revision"),
        ]

    def __str__(self) -> str:
        return str(self.id)


class ChangeSet(models.Model):
    """The change log's entry for what one transaction did to one table."""

    table = models.ForeignKey(Table, models.CASCADE, related_name="change_sets", db_index=False)
    revision = models.PositiveBigIntegerField()
    # Shared by the change sets of one save, statement or import.
    operation_id = models.UUIDField(db_index=True)
    # The type of each column at the time, by column id. Logged values are never migrated.
    column_types = models.JSONField()
    source = models.CharField(max_length=10, choices=ChangeSource)
    author = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    created_at = models.DateTimeField(db_index=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["table", "revision"], name="unique_change_set_revision")
        ]

    def __str__(self) -> str:
        return f"{self.table_id} at revision {self.revision}"


class RowChange(models.Model):
    """An insert has only `values` and a delete only `previous_values`, both as in Row.values.

    An update has both, with a key for each changed cell and for no other.
    """

    pk = models.CompositePrimaryKey("change_set_id", "row_id")
    change_set = models.ForeignKey(
        ChangeSet, models.CASCADE, related_name="row_changes", db_index=False
    )
    row_id = models.UUIDField(db_index=True)
    position = models.PositiveBigIntegerField()
    operation = models.CharField(max_length=6, choices=RowOperation)
    previous_values = OrjsonField(null=True)
    values = OrjsonField(null=True)

    def __str__(self) -> str:
        return f"{self.operation} {self.row_id}"


class AppliedBatch(models.Model):
    """The result of a write, kept so that a repeated `batch_id` changes nothing."""

    pk = models.CompositePrimaryKey("database_id", "batch_id")
    database = models.ForeignKey(Database, models.CASCADE, related_name="+", db_index=False)
    batch_id = models.UUIDField()
    result = OrjsonField()
    created_at = models.DateTimeField(auto_now_add=True, db_index=True)

    def __str__(self) -> str:
        return str(self.batch_id)


class CustomType(DatabaseObject):
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    base_type = models.CharField(max_length=10)
    # A JavaScript expression over `value`.
    validator = models.TextField()
    input_html = models.TextField(blank=True)

    class Meta:
        default_related_name = "custom_types"
        ordering = ["name"]

    def __str__(self) -> str:
        return self.name
