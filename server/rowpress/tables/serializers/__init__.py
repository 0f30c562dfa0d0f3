"""The serializers that other apps reuse."""

from rowpress.tables.serializers.fields import CellValueField
from rowpress.tables.serializers.rows import RowFilterSerializer
from rowpress.tables.serializers.tables import (
    ColumnDefinitionSerializer,
    TableSerializer,
    build_columns,
)

__all__ = [
    "CellValueField",
    "ColumnDefinitionSerializer",
    "RowFilterSerializer",
    "TableSerializer",
    "build_columns",
]
