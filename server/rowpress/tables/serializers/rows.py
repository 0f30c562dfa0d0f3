from typing import Any, get_args

from rest_framework import serializers

from rowpress.core.parsers import parse_json
from rowpress.core.serializers import CamelCaseSerializer
from rowpress.tables.filters import FilterOperator, RowFilter
from rowpress.tables.models import ChangeSource, RowOperation
from rowpress.tables.serializers.fields import (
    MAX_REVISION,
    CellsField,
    CellValueField,
    PageQuerySerializer,
)
from rowpress.tables.writes import Change

MAX_BATCH_SIZE = 100
MAX_SEARCH_LENGTH = 200


class RowSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    table_id = serializers.UUIDField()
    values = CellsField()
    revision = serializers.IntegerField()
    updated_by = serializers.UUIDField(allow_null=True)
    updated_at = serializers.DateTimeField()
    labels = serializers.DictField(
        child=serializers.CharField(),
        required=False,
        help_text="The label of each referenced row, by column name.",
    )
    thumbnail_urls = serializers.DictField(
        child=serializers.CharField(),
        required=False,
        help_text="A signed URL for each uploaded image, by column name.",
    )


class RowPageSerializer(CamelCaseSerializer):
    rows = RowSerializer(many=True)
    total_row_count = serializers.IntegerField()
    data_revision = serializers.IntegerField()
    table_version = serializers.IntegerField()


class RowFilterSerializer(CamelCaseSerializer):
    column = serializers.CharField()
    operator = serializers.ChoiceField(get_args(FilterOperator), default="eq")
    value = CellValueField(allow_null=True, default=None)

    def validate(self, attrs: dict[str, Any]) -> RowFilter:
        return RowFilter(**attrs)


class SearchQuerySerializer(PageQuerySerializer):
    search = serializers.CharField(required=False, allow_blank=True, max_length=MAX_SEARCH_LENGTH)


class RowPageQuerySerializer(SearchQuerySerializer):
    ordering = serializers.CharField(
        required=False,
        help_text="Column names separated by commas. A leading minus sorts in descending order.",
    )
    filters = serializers.CharField(
        required=False,
        help_text="A JSON array of {column, operator, value}. The operators are "
        f"{', '.join(get_args(FilterOperator))}.",
    )

    def validate_ordering(self, ordering: str) -> list[str]:
        return [term.strip() for term in ordering.split(",")]

    def validate_filters(self, filters: str) -> Any:
        return RowFilterSerializer(many=True).run_validation(parse_json(filters.encode()))


class ReferenceChoiceSerializer(CamelCaseSerializer):
    value = CellValueField()
    label = serializers.CharField()  # type: ignore[assignment]  # The metaclass removes declared fields, so Field.label is intact.


class SnapshotQuerySerializer(CamelCaseSerializer):
    since_revision = serializers.IntegerField(required=False, min_value=0, max_value=MAX_REVISION)


class TableSnapshotSerializer(CamelCaseSerializer):
    table_id = serializers.UUIDField()
    version = serializers.IntegerField()
    data_revision = serializers.IntegerField()
    column_ids = serializers.ListField(child=serializers.UUIDField())
    is_delta = serializers.BooleanField()
    rows = serializers.ListField(
        child=serializers.ListField(child=CellValueField(allow_null=True)),
        help_text="Each row is its id, its revision, and then its cells in the order of columnIds.",
    )
    deleted_row_ids = serializers.ListField(child=serializers.UUIDField())


class RowChangeSerializer(CamelCaseSerializer):
    operation = serializers.ChoiceField(RowOperation.values)
    table_id = serializers.UUIDField()
    row_id = serializers.UUIDField(required=False, help_text="Optional for an insert only.")
    values = CellsField(required=False)
    expected_revision = serializers.IntegerField(required=False, allow_null=True)
    table_version = serializers.IntegerField(required=False, allow_null=True)

    def validate(self, attrs: dict[str, Any]) -> Change:
        if attrs["operation"] != RowOperation.INSERT and "row_id" not in attrs:
            raise serializers.ValidationError({"rowId": "This field is required."})
        return Change(**attrs)


class BatchSerializer(CamelCaseSerializer):
    batch_id = serializers.UUIDField()
    operation_id = serializers.UUIDField(required=False)
    source = serializers.ChoiceField(  # type: ignore[assignment]  # The metaclass removes declared fields, so Field.source is intact.
        [ChangeSource.APP.value, ChangeSource.SQL.value], default=ChangeSource.APP.value
    )
    changes: serializers.ListSerializer[Any] = serializers.ListSerializer(
        child=RowChangeSerializer(),
        allow_empty=False,
        max_length=MAX_BATCH_SIZE,
        error_messages={"max_length": "A batch can have at most {max_length} changes."},
    )


class TableStateSerializer(CamelCaseSerializer):
    table_id = serializers.UUIDField()
    data_revision = serializers.IntegerField()
    row_count = serializers.IntegerField()


class WriteResultSerializer(CamelCaseSerializer):
    operation_id = serializers.UUIDField()
    affected_row_count = serializers.IntegerField()
    rows = RowSerializer(many=True, help_text="The inserted and updated rows. Empty for an undo.")
    tables = TableStateSerializer(many=True)
