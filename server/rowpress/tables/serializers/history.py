from rest_framework import serializers

from rowpress.core.serializers import CamelCaseSerializer
from rowpress.tables.models import ChangeSource, RowOperation
from rowpress.tables.serializers.fields import CellsField, PageQuerySerializer


class ChangeQuerySerializer(PageQuerySerializer):
    row_id = serializers.UUIDField(required=False)
    operation_id = serializers.UUIDField(required=False)
    operation = serializers.ChoiceField(RowOperation.values, required=False)


class LogEntrySerializer(CamelCaseSerializer):
    operation_id = serializers.UUIDField()
    author_name = serializers.CharField(allow_null=True)
    source = serializers.ChoiceField(ChangeSource.values)  # type: ignore[assignment]  # The metaclass removes declared fields, so Field.source is intact.
    created_at = serializers.DateTimeField()


class LoggedChangeSerializer(LogEntrySerializer):
    revision = serializers.IntegerField()
    row_id = serializers.UUIDField()
    row_label = serializers.CharField()
    row_exists = serializers.BooleanField()
    operation = serializers.ChoiceField(RowOperation.values)
    previous_values = CellsField(allow_null=True)
    values = CellsField(
        allow_null=True,
        help_text="An update lists the changed columns only. A value that its column can no longer "
        "hold after a type change is given as text.",
    )


class LoggedOperationSerializer(LogEntrySerializer):
    inserted_row_count = serializers.IntegerField()
    updated_row_count = serializers.IntegerField()
    deleted_row_count = serializers.IntegerField()
    changes = LoggedChangeSerializer(many=True, help_text="The first three changes.")


class UndoSerializer(CamelCaseSerializer):
    batch_id = serializers.UUIDField(required=False)
    row_id = serializers.UUIDField(required=False, help_text="Reverts only this row.")
    force = serializers.BooleanField(default=False, help_text="Overwrites later changes.")
