from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from rowpress.accounts.fields import AccountEmailField
from rowpress.core.serializers import (
    CamelCaseModelSerializer,
    CamelCaseSerializer,
)
from rowpress.databases import limits
from rowpress.databases.models import Database, Membership, Role
from rowpress.databases.regions import get_time_zone_names, normalize_locale

ASSIGNABLE_ROLES = [Role.EDITOR.value, Role.VIEWER.value]


class RegionalOptionSerializer(CamelCaseSerializer):
    value = serializers.CharField()
    name = serializers.CharField()


class PlanLimitsSerializer(CamelCaseSerializer):
    table_count = serializers.IntegerField()
    row_count = serializers.IntegerField()
    storage_bytes = serializers.IntegerField()
    file_bytes = serializers.IntegerField()


# Serializes the annotated instances that `permissions.get_member_databases` returns.
class DatabaseSerializer(CamelCaseModelSerializer[Database]):
    owner_id = serializers.UUIDField(read_only=True)
    name = serializers.CharField(
        min_length=3,
        max_length=40,
        error_messages=dict.fromkeys(
            ["blank", "min_length", "max_length"], "Use 3 to 40 characters."
        ),
    )
    role = serializers.ChoiceField(Role.values, read_only=True)
    table_count = serializers.IntegerField(read_only=True)
    limits = serializers.SerializerMethodField()

    class Meta:
        model = Database
        fields = [
            "id",
            "owner_id",
            "name",
            "description",
            "plan",
            "role",
            "time_zone",
            "locale",
            "revision",
            "table_count",
            "row_count",
            "storage_bytes",
            "limits",
            "created_at",
            "updated_at",
        ]
        read_only_fields = ["plan", "revision", "row_count", "storage_bytes"]

    @extend_schema_field(PlanLimitsSerializer)
    def get_limits(self, database: Database) -> dict[str, int]:
        return {
            "tableCount": limits.MAX_TABLE_COUNT,
            "rowCount": limits.MAX_ROW_COUNT,
            "storageBytes": limits.MAX_STORAGE_BYTES,
            "fileBytes": limits.MAX_FILE_BYTES,
        }

    def validate_time_zone(self, time_zone: str) -> str:
        if time_zone not in get_time_zone_names():
            raise serializers.ValidationError("Use a time zone name such as Europe/Berlin.")
        return time_zone

    def validate_locale(self, locale: str) -> str:
        normalized_locale = normalize_locale(locale)
        if normalized_locale is None:
            raise serializers.ValidationError("Use a language tag such as en-US or de.")
        return normalized_locale


class MemberRoleSerializer(CamelCaseSerializer):
    role = serializers.ChoiceField(ASSIGNABLE_ROLES)


class NewMemberSerializer(MemberRoleSerializer):
    database_id = serializers.UUIDField()
    invited_email = AccountEmailField()


class MembershipSerializer(CamelCaseModelSerializer[Membership]):
    database_id = serializers.UUIDField()
    user_id = serializers.UUIDField(allow_null=True)
    display_name = serializers.CharField(source="user.display_name", allow_null=True)

    class Meta:
        model = Membership
        fields = ["id", "database_id", "user_id", "display_name", "invited_email", "role", "status"]


class InvitationSerializer(CamelCaseModelSerializer[Membership]):
    database_id = serializers.UUIDField()
    database_name = serializers.CharField(source="database.name")
    owner_name = serializers.CharField(source="database.owner.display_name")
    owner_email = serializers.EmailField(source="database.owner.email")

    class Meta:
        model = Membership
        fields = [
            "id",
            "database_id",
            "database_name",
            "role",
            "owner_name",
            "owner_email",
            "created_at",
        ]
