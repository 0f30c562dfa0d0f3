from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from rowpress.core.serializers import CamelCaseSerializer
from rowpress.databases.limits import KILOBYTE, MAX_SOURCE_BYTES
from rowpress.tables.column_types import COLUMN_TYPES

MAX_REVISION = 2**53 - 1
MAX_OFFSET = 1_000_000
MAX_PAGE_SIZE = 200
DEFAULT_PAGE_SIZE = 50

CELL_VALUE_SCHEMA = {
    "description": "A stored value. Currency is in minor units, and a file is its path.",
    "anyOf": [
        {"type": "string", "nullable": True},
        {"type": "number"},
        {"type": "boolean"},
        {"type": "array", "items": {"type": "string"}},
    ],
}


@extend_schema_field(CELL_VALUE_SCHEMA)
class CellValueField(serializers.Field[Any, Any, Any, Any]):
    """Passes any JSON through, because the column that receives the value validates it."""

    def to_internal_value(self, data: Any) -> Any:
        return data

    def to_representation(self, value: Any) -> Any:
        return value


class CellsField(serializers.DictField):
    child = CellValueField(allow_null=True)


class ColumnTypeField(serializers.ChoiceField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(list(COLUMN_TYPES), **kwargs)


class ColumnIdField(serializers.UUIDField):
    def to_internal_value(self, data: Any) -> Any:
        return str(super().to_internal_value(data))


class SourceCodeField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(trim_whitespace=False, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        source = super().to_internal_value(data)
        if len(source.encode()) > MAX_SOURCE_BYTES:
            raise serializers.ValidationError(f"The limit is {MAX_SOURCE_BYTES // KILOBYTE} KB.")
        return source


class PageQuerySerializer(CamelCaseSerializer):
    offset = serializers.IntegerField(default=0, min_value=0, max_value=MAX_OFFSET)
    limit = serializers.IntegerField(
        default=DEFAULT_PAGE_SIZE, min_value=1, max_value=MAX_PAGE_SIZE
    )
