from typing import Any

from rest_framework import serializers

from rowpress.databases.object_api import DatabaseObjectSerializer
from rowpress.queries.models import CustomFunction, SavedQuery
from rowpress.queries.validation import (
    validate_function,
    validate_function_limit,
    validate_query_limit,
    validate_sql_size,
)

MAX_PARAMETER_COUNT = 100


class SavedQuerySerializer(DatabaseObjectSerializer[SavedQuery]):
    sql = serializers.CharField(trim_whitespace=False, validators=[validate_sql_size])

    class Meta:
        model = SavedQuery
        fields = ["id", "database_id", "name", "sql", "is_script", "updated_at"]

    def create(self, validated_data: dict[str, Any]) -> SavedQuery:
        validate_query_limit(self.context["database"])
        return super().create(validated_data)


class CustomFunctionSerializer(DatabaseObjectSerializer[CustomFunction]):
    params = serializers.ListField(
        child=serializers.CharField(max_length=64), max_length=MAX_PARAMETER_COUNT, default=list
    )
    body = serializers.CharField(trim_whitespace=False)

    class Meta:
        model = CustomFunction
        fields = ["id", "database_id", "name", "params", "body", "updated_at"]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        definition = {
            name: attrs[name] if name in attrs else getattr(self.instance, name)
            for name in ("name", "params", "body")
        }
        validate_function(self.context["database"], **definition)
        return attrs

    def create(self, validated_data: dict[str, Any]) -> CustomFunction:
        validate_function_limit(self.context["database"])
        return super().create(validated_data)
