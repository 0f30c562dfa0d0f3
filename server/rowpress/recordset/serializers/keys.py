from uuid import UUID

from rest_framework import serializers

from rowpress.databases.limits import MAX_TABLE_COUNT
from rowpress.databases.object_api import DatabaseObjectSerializer
from rowpress.recordset.models import ApiKey


class ApiKeySerializer(DatabaseObjectSerializer[ApiKey]):
    table_ids = serializers.ListField(
        child=serializers.UUIDField(),
        allow_null=True,
        default=None,
        min_length=1,
        max_length=MAX_TABLE_COUNT,
        help_text="The authorized tables. Null authorizes every table, including future ones.",
    )

    class Meta:
        model = ApiKey
        read_only_fields = ["prefix", "revoked", "last_used_at", "created_at"]
        fields = ["id", "database_id", "label", "scope", "table_ids", *read_only_fields]
        extra_kwargs = {"label": {"required": False, "help_text": "Defaults to the device name."}}

    def validate_table_ids(self, table_ids: list[UUID] | None) -> list[UUID] | None:
        existing_ids = self.context["database"].tables.values_list("id", flat=True)
        if table_ids is not None and not set(table_ids) <= set(existing_ids):
            raise serializers.ValidationError("A table does not exist in this database.")
        return table_ids


class CreatedApiKeySerializer(ApiKeySerializer):
    key = serializers.SerializerMethodField(help_text="The secret. No other response has it.")

    class Meta(ApiKeySerializer.Meta):
        fields = [*ApiKeySerializer.Meta.fields, "key"]

    def get_key(self, api_key: ApiKey) -> str:
        return str(self.context["secret"])
