from typing import get_args

from rest_framework import serializers

from rowpress.core.serializers import CamelCaseSerializer
from rowpress.databases.events import MAX_ROW_EVENTS_PER_WRITE, ObjectAction, ObjectType


class AuthenticateMessageSerializer(CamelCaseSerializer):
    """The first message on a connection."""

    type = serializers.ChoiceField(["authenticate"])
    token = serializers.CharField()


class PingMessageSerializer(CamelCaseSerializer):
    type = serializers.ChoiceField(["ping"])


class RevisionsSerializer(CamelCaseSerializer):
    revisions = serializers.DictField(
        child=serializers.IntegerField(),
        help_text="The current revision of every database that the user can open, by database id.",
    )


class ReadyEventSerializer(RevisionsSerializer):
    type = serializers.ChoiceField(["ready"])


class PongEventSerializer(RevisionsSerializer):
    type = serializers.ChoiceField(["pong"])


class AccessChangedEventSerializer(RevisionsSerializer):
    """The user's databases, roles or invitations have changed."""

    type = serializers.ChoiceField(["access.changed"])


class RowChangedEventSerializer(CamelCaseSerializer):
    type = serializers.ChoiceField(["row.changed"])
    database_id = serializers.UUIDField()
    revision = serializers.IntegerField()
    table_id = serializers.UUIDField()
    data_revision = serializers.IntegerField()
    row_id = serializers.UUIDField(
        allow_null=True,
        help_text=f"Null if the write changed more than {MAX_ROW_EVENTS_PER_WRITE} rows.",
    )
    updated_at = serializers.DateTimeField()
    batch_id = serializers.UUIDField(allow_null=True, help_text="The id that the writer sent.")


class ObjectChangedEventSerializer(CamelCaseSerializer):
    type = serializers.ChoiceField(["object.changed"])
    database_id = serializers.UUIDField()
    revision = serializers.IntegerField()
    object_type = serializers.ChoiceField(get_args(ObjectType))
    object_id = serializers.UUIDField(allow_null=True, help_text="Null if several objects changed.")
    action = serializers.ChoiceField(get_args(ObjectAction))
