from typing import Any

from rest_framework import serializers

from rowpress.backups.starter_templates import TEMPLATE_NAMES
from rowpress.databases.serializers import DatabaseSerializer


class DatabaseFromBackupSerializer(DatabaseSerializer):
    file = serializers.FileField()

    class Meta(DatabaseSerializer.Meta):
        fields = ["file", "name", "description"]

    def get_fields(self) -> dict[str, Any]:
        fields = super().get_fields()
        fields["name"].required = False
        return fields


class DatabaseFromTemplateSerializer(DatabaseSerializer):
    template = serializers.ChoiceField(TEMPLATE_NAMES)

    class Meta(DatabaseSerializer.Meta):
        fields = ["template", "name", "description", "time_zone", "locale"]
