from typing import Any

from rest_framework import serializers

from rowpress.core.serializers import CamelCaseSerializer
from rowpress.queries.validation import validate_sql_size
from rowpress.recordset.serializers.fields import ParametersField, RecordsField, WhereField
from rowpress.tables.definitions import MAX_COLUMN_COUNT
from rowpress.tables.serializers.fields import PageQuerySerializer
from rowpress.tables.serializers.rows import MAX_SEARCH_LENGTH


# Refuses unknown fields: ignoring `limit` in a delete would remove more rows than intended.
class StrictSerializer(CamelCaseSerializer):
    def to_internal_value(self, data: Any) -> Any:
        for name in data:
            if name not in self.fields:
                raise serializers.ValidationError(
                    f'This operation has no field "{name}". It takes: {", ".join(self.fields)}.'
                )
        return super().to_internal_value(data)


class RecordsetReadSerializer(StrictSerializer, PageQuerySerializer):
    operation = serializers.ChoiceField(["read"])
    table = serializers.CharField()
    where = WhereField(default=list)
    search = serializers.CharField(default="", allow_blank=True, max_length=MAX_SEARCH_LENGTH)
    order_by = serializers.ListField(child=serializers.CharField(), default=list)
    columns = serializers.ListField(
        child=serializers.CharField(), default=list, max_length=MAX_COLUMN_COUNT
    )


class RecordsetInsertSerializer(StrictSerializer):
    operation = serializers.ChoiceField(["insert"])
    table = serializers.CharField()
    values = RecordsField()


class RecordsetUpdateSerializer(StrictSerializer):
    operation = serializers.ChoiceField(["update"])
    table = serializers.CharField()
    where = WhereField()
    values = serializers.DictField(allow_empty=False)


class RecordsetDeleteSerializer(StrictSerializer):
    operation = serializers.ChoiceField(["delete"])
    table = serializers.CharField()
    where = WhereField()


class RecordsetQuerySerializer(StrictSerializer):
    operation = serializers.ChoiceField(["query"])
    sql = serializers.CharField(
        required=False, trim_whitespace=False, validators=[validate_sql_size]
    )
    name = serializers.CharField(required=False, help_text="The name of a saved query.")
    params = ParametersField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("sql" in attrs) == ("name" in attrs):
            raise serializers.ValidationError('Give either "sql" or the "name" of a saved query.')
        return attrs


class RecordsetResultSerializer(CamelCaseSerializer):
    rows = serializers.ListField(child=serializers.DictField(), required=False)
    total_row_count = serializers.IntegerField(required=False)
    affected_row_count = serializers.IntegerField(required=False)
