from rest_framework import serializers

from rowpress.core.serializers import CamelCaseSerializer
from rowpress.databases.object_api import DatabaseObjectSerializer
from rowpress.tables.models import CustomType
from rowpress.tables.serializers.fields import CellValueField, ColumnTypeField, SourceCodeField


class CustomTypeSerializer(DatabaseObjectSerializer[CustomType]):
    base_type = ColumnTypeField()
    validator = SourceCodeField(help_text="A JavaScript expression over `value`.")
    input_html = SourceCodeField(required=False, allow_blank=True)

    class Meta:
        model = CustomType
        fields = ["id", "database_id", "name", "base_type", "validator", "input_html"]


class CustomTypeTestSerializer(CamelCaseSerializer):
    database_id = serializers.UUIDField()
    base_type = ColumnTypeField()
    validator = SourceCodeField()
    value = CellValueField()


class CustomTypeTestResultSerializer(CamelCaseSerializer):
    is_valid = serializers.BooleanField()  # type: ignore[assignment]  # The metaclass removes declared fields, so the method is intact.
    message = serializers.CharField(allow_null=True)
