from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from rowpress.databases.limits import MAX_ROW_COUNT
from rowpress.recordset.records import Record
from rowpress.tables.filters import FilterOperator, RowFilter

OPERATORS = ("eq", "ne", "lt", "lte", "gt", "gte", "in", "contains", "startsWith")
OBJECT_SCHEMA = {"type": "object", "additionalProperties": {}}


@extend_schema_field(OBJECT_SCHEMA)
class WhereField(serializers.Field[Any, Any, Any, Any]):
    """Reads `{column: value}` and `{column: {operator: value}}` as a list of RowFilter."""

    def to_internal_value(self, data: Any) -> list[RowFilter]:
        if not isinstance(data, dict):
            raise serializers.ValidationError('Expected an object such as {"id": 1}.')
        if self.required and not data:
            raise serializers.ValidationError("Give at least one condition.")

        filters = []
        for column_name, condition in data.items():
            operands: dict[FilterOperator, object] = (
                condition if isinstance(condition, dict) else {"eq": condition}
            )
            if not operands or not set(operands) <= set(OPERATORS):
                raise serializers.ValidationError(
                    f'The condition for "{column_name}" needs one of: {", ".join(OPERATORS)}.'
                )
            filters += [
                RowFilter(column_name, operator, value) for operator, value in operands.items()
            ]
        return filters


@extend_schema_field({"oneOf": [OBJECT_SCHEMA, {"type": "array", "items": OBJECT_SCHEMA}]})
class RecordsField(serializers.Field[Any, Any, Any, Any]):
    def to_internal_value(self, data: Any) -> list[Record]:
        records = data if isinstance(data, list) else [data]
        if len(records) > MAX_ROW_COUNT:
            raise serializers.ValidationError(f"The limit is {MAX_ROW_COUNT:,} rows.")
        if not all(isinstance(record, dict) for record in records):
            raise serializers.ValidationError("Expected an object or an array of objects.")
        return records


@extend_schema_field({"oneOf": [OBJECT_SCHEMA, {"type": "array", "items": {}}]})
class ParametersField(serializers.Field[Any, Any, Any, Any]):
    def to_internal_value(self, data: Any) -> list[Any] | dict[str, Any]:
        if not isinstance(data, list | dict):
            raise serializers.ValidationError("Expected an array or an object.")
        return data
