"""Checks the structure of a manifest. The API's own serializers check the values on restore."""

import codecs
import json
from typing import Any, TypeAlias

from rest_framework import serializers

from rowpress.backups.archive import MANIFEST_NAME, BackupArchive
from rowpress.backups.errors import InvalidBackupError, attribute_errors_to
from rowpress.backups.limits import MAX_LIST_LENGTH
from rowpress.core.parsers import parse_json
from rowpress.tables.column_types.numeric import MAX_SAFE_INTEGER

FORMAT_NAME = "rowpress-backup"
FORMAT_VERSION = 1

# The manifest, or an object in it, with camelCase keys.
Definition: TypeAlias = dict[str, Any]


class DefinitionSerializer(serializers.Serializer[Any]):
    """Passes undeclared fields through, and replaces each `{"file": name}` with that text."""

    def to_internal_value(self, data: Any) -> Definition:
        declared_values = super().to_internal_value(data)
        return {key: self._resolve_text(value) for key, value in (data | declared_values).items()}

    def _resolve_text(self, value: object) -> object:
        match value:
            case {"file": str(name)}:
                try:
                    return self.context["archive"].read_entry(name).decode("utf-8-sig")
                except UnicodeDecodeError as error:
                    raise InvalidBackupError(f"{name} is not UTF-8 text.") from error
        return value


class NamedDefinitionSerializer(DefinitionSerializer):
    name = serializers.CharField()


def create_list_field(child: DefinitionSerializer) -> serializers.ListSerializer[Any]:
    return serializers.ListSerializer(child=child, default=list, max_length=MAX_LIST_LENGTH)


class ReferenceSerializer(DefinitionSerializer):
    table = serializers.CharField()
    column = serializers.CharField()


class ColumnSerializer(NamedDefinitionSerializer):
    reference = ReferenceSerializer(allow_null=True, default=None)

    def get_fields(self) -> dict[str, Any]:
        last_value = serializers.IntegerField(
            allow_null=True, default=None, min_value=0, max_value=MAX_SAFE_INTEGER
        )
        return {**super().get_fields(), "autoIncrementValue": last_value}


class TableSerializer(NamedDefinitionSerializer):
    columns = create_list_field(ColumnSerializer())
    rows = serializers.CharField(required=False)


class FormSerializer(DefinitionSerializer):
    table = serializers.CharField()
    columns = serializers.ListField(child=serializers.CharField())


class ComponentSerializer(NamedDefinitionSerializer):
    form = FormSerializer(allow_null=True, default=None)


class SiteSerializer(DefinitionSerializer):
    slug = serializers.CharField()
    pages = create_list_field(DefinitionSerializer())


class ManifestSerializer(DefinitionSerializer):
    types = create_list_field(NamedDefinitionSerializer())
    functions = create_list_field(NamedDefinitionSerializer())
    tables = create_list_field(TableSerializer())
    queries = create_list_field(NamedDefinitionSerializer())
    components = create_list_field(ComponentSerializer())
    sites = create_list_field(SiteSerializer())
    directories = serializers.ListField(child=serializers.CharField(), default=list)
    files = serializers.ListField(child=serializers.CharField(), default=list)


def parse_document(content: bytes) -> Any:
    return parse_json(content.removeprefix(codecs.BOM_UTF8))


def read_manifest(archive: BackupArchive) -> Definition:
    content = archive.read_entry(MANIFEST_NAME)
    with attribute_errors_to(MANIFEST_NAME):
        data = parse_document(content)
    if not isinstance(data, dict) or data.get("format") != FORMAT_NAME:
        raise InvalidBackupError("This is not a Rowpress backup: its manifest has another format.")
    if data.get("version") != FORMAT_VERSION:
        raise InvalidBackupError(
            f"This backup has format version {json.dumps(data.get('version'))}. "
            f"This server reads version {FORMAT_VERSION}."
        )
    with attribute_errors_to(MANIFEST_NAME):
        manifest: Definition = ManifestSerializer(context={"archive": archive}).run_validation(data)
    return manifest
