from collections.abc import Sequence
from typing import Any, get_args

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from rowpress.core.serializers import CamelCaseModelSerializer, CamelCaseSerializer
from rowpress.tables.column_types.choices import MAX_CHOICE_COUNT
from rowpress.tables.columns import Column, ColumnReference, DefaultGenerator
from rowpress.tables.definitions import MAX_COLUMN_COUNT
from rowpress.tables.models import Table
from rowpress.tables.serializers.fields import (
    CellValueField,
    ColumnIdField,
    ColumnTypeField,
    SourceCodeField,
)
from rowpress.tables.signals import DependentKind
from rowpress.tables.text_format import DateOrder


class ColumnOptionsSerializer(CamelCaseSerializer):
    values = serializers.ListField(
        child=serializers.CharField(), required=False, max_length=MAX_CHOICE_COUNT
    )
    min = serializers.FloatField(required=False)
    max = serializers.FloatField(required=False)
    step = serializers.FloatField(required=False)


class ColumnReferenceSerializer(CamelCaseSerializer):
    table_id = serializers.UUIDField()
    column_id = ColumnIdField()
    label_column_id = ColumnIdField(allow_null=True, default=None)

    def validate(self, attrs: dict[str, Any]) -> ColumnReference:
        return ColumnReference(**attrs)


class ColumnDefinitionSerializer(CamelCaseSerializer):
    id = ColumnIdField(required=False)
    name = serializers.CharField()
    type = ColumnTypeField()
    required = serializers.BooleanField(default=False)  # type: ignore[assignment]  # The metaclass removes declared fields, so Field.required is intact.
    unique = serializers.BooleanField(default=False)
    default_value = CellValueField(allow_null=True, default=None)
    default_generator = serializers.ChoiceField(
        get_args(DefaultGenerator), allow_null=True, default=None
    )
    options = ColumnOptionsSerializer(default=dict)
    reference = ColumnReferenceSerializer(allow_null=True, default=None)
    custom_type_id = serializers.UUIDField(allow_null=True, default=None)


class ColumnSerializer(ColumnDefinitionSerializer):
    id = ColumnIdField()


def build_columns(
    definitions: Sequence[dict[str, Any]], current_columns: Sequence[Column] = ()
) -> list[Column]:
    """Build columns from the validated data of ColumnDefinitionSerializer.

    A definition without an id continues the current column of the same name, if no other
    definition does, so that omitting ids never drops values.
    """
    claimed_ids = {definition.get("id") for definition in definitions}
    unclaimed_ids: dict[str, dict[str, Any]] = {
        column.name.lower(): {"id": column.id}
        for column in current_columns
        if column.id not in claimed_ids
    }
    return [
        Column(**(unclaimed_ids.get(definition["name"].lower(), {}) | definition))
        for definition in definitions
    ]


def create_column_list_field(*, required: bool) -> serializers.ListSerializer[Any]:
    return serializers.ListSerializer(
        child=ColumnDefinitionSerializer(),
        required=required,
        max_length=MAX_COLUMN_COUNT,
        error_messages={"max_length": "A table can have at most {max_length} columns."},
    )


class TableSerializer(CamelCaseModelSerializer[Table]):
    database_id = serializers.UUIDField()
    columns = serializers.SerializerMethodField()

    class Meta:
        model = Table
        fields = [
            "id",
            "database_id",
            "name",
            "columns",
            "custom_html",
            "custom_css",
            "custom_js",
            "version",
            "data_revision",
            "row_count",
            "updated_at",
        ]

    @extend_schema_field(ColumnSerializer(many=True))
    def get_columns(self, table: Table) -> Any:
        return table.columns


class CustomViewSerializer(CamelCaseSerializer):
    custom_html = SourceCodeField(required=False, allow_blank=True)
    custom_css = SourceCodeField(required=False, allow_blank=True)
    custom_js = SourceCodeField(required=False, allow_blank=True)


class SelfReferenceSerializer(CamelCaseSerializer):
    column_name = serializers.CharField()
    key_column_name = serializers.CharField()


class TableDefinitionSerializer(CustomViewSerializer):
    name = serializers.CharField()
    columns = create_column_list_field(required=True)


class TableCreationSerializer(TableDefinitionSerializer):
    database_id = serializers.UUIDField()
    self_references: serializers.ListSerializer[Any] = serializers.ListSerializer(
        child=SelfReferenceSerializer(),
        default=list,
        max_length=MAX_COLUMN_COUNT,
        help_text="References between the columns of this table, which has no id yet.",
    )


class TableUpdateSerializer(CustomViewSerializer):
    version = serializers.IntegerField()
    name = serializers.CharField(required=False)
    columns = create_column_list_field(required=False)
    date_order = serializers.ChoiceField(
        get_args(DateOrder),
        required=False,
        help_text="How to read text such as 03/04/2027 in a column that becomes a date.",
    )
    renamed_values = serializers.DictField(
        child=serializers.DictField(child=serializers.CharField()),
        required=False,
        help_text="By the id of an enum or set column, the new value for each old one.",
    )


class FailingRowSerializer(CamelCaseSerializer):
    row_id = serializers.UUIDField()
    row_number = serializers.IntegerField()
    row_label = serializers.CharField()
    column_name = serializers.CharField()
    value = serializers.CharField()
    message = serializers.CharField()


class DroppedColumnSerializer(CamelCaseSerializer):
    name = serializers.CharField()
    value_count = serializers.IntegerField()
    sample_values = serializers.ListField(child=serializers.CharField())


class ConversionSampleSerializer(CamelCaseSerializer):
    before = serializers.CharField()
    after = serializers.CharField()


class ConvertedColumnSerializer(CamelCaseSerializer):
    name = serializers.CharField()
    previous_type = ColumnTypeField()
    type = ColumnTypeField()
    samples = ConversionSampleSerializer(many=True)


class DependentSerializer(CamelCaseSerializer):
    kind = serializers.ChoiceField(get_args(DependentKind))
    id = serializers.UUIDField()
    name = serializers.CharField()
    reason = serializers.CharField()
    is_blocking = serializers.BooleanField()


class SchemaImpactSerializer(CamelCaseSerializer):
    row_count = serializers.IntegerField()
    failing_row_count = serializers.IntegerField()
    failing_rows = FailingRowSerializer(many=True)
    has_ambiguous_dates = serializers.BooleanField()
    dropped_columns = DroppedColumnSerializer(many=True)
    converted_columns = ConvertedColumnSerializer(many=True)
    dependents = DependentSerializer(many=True)
