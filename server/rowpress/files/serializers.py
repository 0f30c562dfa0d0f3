from typing import get_args

from rest_framework import serializers

from rowpress.accounts.authentication import get_request_user
from rowpress.core.serializers import CamelCaseSerializer
from rowpress.databases.object_api import DatabaseIdSerializer, DatabaseObjectSerializer
from rowpress.files.models import Directory, FileEntry
from rowpress.files.paths import MAX_PATH_LENGTH
from rowpress.files.signed_urls import build_signed_url
from rowpress.files.uploads import ConflictPolicy


class FileEntrySerializer(DatabaseObjectSerializer[FileEntry]):
    url = serializers.SerializerMethodField()
    thumbnail_url = serializers.SerializerMethodField()

    class Meta:
        model = FileEntry
        fields = [
            "id",
            "database_id",
            "path",
            "mime_type",
            "size_bytes",
            "storage_id",
            "is_image",
            "is_text",
            "width",
            "height",
            "url",
            "thumbnail_url",
            "created_at",
            "updated_at",
        ]

    def get_url(self, entry: FileEntry) -> str:
        return build_signed_url(entry, get_request_user(self.context["request"]).id)

    def get_thumbnail_url(self, entry: FileEntry) -> str | None:
        if not entry.has_thumbnail:
            return None
        return build_signed_url(entry, get_request_user(self.context["request"]).id, "thumbnail")


class DirectorySerializer(DatabaseObjectSerializer[Directory]):
    class Meta:
        model = Directory
        fields = ["id", "database_id", "path"]


class FileUploadSerializer(DatabaseIdSerializer):
    file = serializers.FileField(allow_empty_file=True)
    path = serializers.CharField(
        default="/",
        max_length=MAX_PATH_LENGTH,
        help_text="The name of the uploaded file is appended to a path that ends with a slash.",
    )
    on_conflict = serializers.ChoiceField(get_args(ConflictPolicy), default="fail")


class FileMoveSerializer(CamelCaseSerializer):
    path = serializers.CharField(max_length=MAX_PATH_LENGTH)


class FileDeletionSerializer(CamelCaseSerializer):
    force = serializers.BooleanField(
        default=False, help_text="Also delete files that cells use, and empty those cells."
    )


class FileTextSerializer(CamelCaseSerializer):
    text = serializers.CharField()
    storage_id = serializers.UUIDField()


class FileTextUpdateSerializer(CamelCaseSerializer):
    text = serializers.CharField(allow_blank=True, trim_whitespace=False)
    expected_storage_id = serializers.UUIDField(required=False)


class FileUseSerializer(CamelCaseSerializer):
    table_id = serializers.UUIDField()
    table_name = serializers.CharField()
    row_count = serializers.IntegerField()
    required_column_name = serializers.CharField(
        allow_null=True, help_text="A required column that holds the file and prevents deletion."
    )


class FileDependentSerializer(CamelCaseSerializer):
    kind = serializers.ChoiceField(["component", "site"])
    name = serializers.CharField()


class FileUsageSerializer(CamelCaseSerializer):
    tables = FileUseSerializer(many=True)
    column_defaults = serializers.ListField(child=serializers.CharField())
    dependents = FileDependentSerializer(many=True)
