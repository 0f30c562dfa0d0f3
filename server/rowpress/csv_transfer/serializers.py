from typing import Any, get_args

from rest_framework import serializers

from rowpress.core.serializers import CamelCaseSerializer
from rowpress.csv_transfer.formats import AmbiguousOption
from rowpress.csv_transfer.options import (
    CODE_PAGES,
    DEFAULT_CODE_PAGE,
    NEW_COLUMN_TYPES,
    ColumnOverride,
    ImportOptions,
)
from rowpress.databases.limits import MAX_ROW_COUNT
from rowpress.databases.object_api import DatabaseIdSerializer
from rowpress.tables.column_types import COLUMN_TYPES
from rowpress.tables.definitions import MAX_COLUMN_COUNT
from rowpress.tables.text_format import DateOrder, DecimalSeparator


class CsvUploadSerializer(DatabaseIdSerializer):
    file = serializers.FileField(allow_empty_file=True)
    file_name = serializers.CharField(required=False, max_length=255)


class CsvImportSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    suggested_table_name = serializers.CharField()


class CsvColumnOverrideSerializer(CamelCaseSerializer):
    index = serializers.IntegerField(min_value=0)
    name = serializers.CharField(required=False, max_length=255)
    type = serializers.ChoiceField(NEW_COLUMN_TYPES, required=False)
    is_skipped = serializers.BooleanField(default=False)


class CsvOptionsSerializer(CamelCaseSerializer):
    table_id = serializers.UUIDField(required=False, help_text="Omit it to create a table.")
    code_page = serializers.ChoiceField(CODE_PAGES, default=DEFAULT_CODE_PAGE)
    header_line = serializers.IntegerField(
        required=False, min_value=0, max_value=MAX_ROW_COUNT, help_text="0 means no header."
    )
    skipped_lines = serializers.ListField(
        child=serializers.IntegerField(min_value=1), default=list, max_length=MAX_ROW_COUNT
    )
    date_order = serializers.ChoiceField(get_args(DateOrder), required=False)
    decimal_separator = serializers.ChoiceField(get_args(DecimalSeparator), required=False)
    columns = serializers.ListField(
        child=CsvColumnOverrideSerializer(), default=list, max_length=MAX_COLUMN_COUNT
    )


class CsvCommitSerializer(CsvOptionsSerializer):
    table_name = serializers.CharField(default="imported", help_text="The new table's name.")


def build_import_options(data: dict[str, Any]) -> ImportOptions:
    """Convert the validated data of CsvOptionsSerializer."""
    return ImportOptions(
        code_page=data["code_page"],
        header_line=data.get("header_line"),
        skipped_lines=data["skipped_lines"],
        date_order=data.get("date_order"),
        decimal_separator=data.get("decimal_separator"),
        overrides_by_index={
            column["index"]: ColumnOverride(
                column.get("name"), column.get("type"), column["is_skipped"]
            )
            for column in data["columns"]
        },
    )


class CsvLineSerializer(CamelCaseSerializer):
    line = serializers.IntegerField()
    text = serializers.CharField()


class CsvLineProblemSerializer(CamelCaseSerializer):
    line = serializers.IntegerField()
    message = serializers.CharField()


class CsvColumnSerializer(CamelCaseSerializer):
    index = serializers.IntegerField()
    header = serializers.CharField()
    name = serializers.CharField(allow_null=True, help_text="Null for a skipped column.")
    type = serializers.ChoiceField(list(COLUMN_TYPES), allow_null=True)
    samples = serializers.ListField(child=serializers.CharField())


class CsvReadingSerializer(CamelCaseSerializer):
    answer = serializers.CharField(help_text="The value of the option that selects this reading.")
    value = serializers.CharField()


class CsvAmbiguitySerializer(CsvLineSerializer):
    option = serializers.ChoiceField(get_args(AmbiguousOption))
    readings = CsvReadingSerializer(many=True)


class CsvPreviewSerializer(CamelCaseSerializer):
    is_unicode = serializers.BooleanField()
    header_line = serializers.IntegerField()
    leading_lines = CsvLineSerializer(many=True)
    columns = CsvColumnSerializer(many=True)
    row_count = serializers.IntegerField()
    ambiguities = CsvAmbiguitySerializer(many=True)
    mapping_errors = serializers.ListField(child=serializers.CharField())
    line_errors = CsvLineProblemSerializer(many=True)
    failing_line_count = serializers.IntegerField()
    warnings = CsvLineProblemSerializer(many=True)
    can_import = serializers.BooleanField()


class CsvImportResultSerializer(CamelCaseSerializer):
    table_id = serializers.UUIDField()
    operation_id = serializers.UUIDField()
    row_count = serializers.IntegerField()


class CsvResultColumnSerializer(CamelCaseSerializer):
    name = serializers.CharField(allow_blank=True, trim_whitespace=False)
    type = serializers.ChoiceField(list(COLUMN_TYPES), allow_null=True, default=None)


class CsvResultSetSerializer(DatabaseIdSerializer):
    columns = CsvResultColumnSerializer(many=True, allow_empty=False)
    rows = serializers.ListField(child=serializers.ListField())

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if any(len(row) != len(attrs["columns"]) for row in attrs["rows"]):
            raise serializers.ValidationError({"rows": "Each row needs one value per column."})
        return attrs


class CsvExportSerializer(CamelCaseSerializer):
    text = serializers.CharField()
