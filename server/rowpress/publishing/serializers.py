import re
import unicodedata
from collections import Counter
from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from rowpress.core.serializers import CamelCaseModelSerializer, CamelCaseSerializer
from rowpress.databases.object_api import DatabaseObjectSerializer, ModelT
from rowpress.publishing.components import create_component
from rowpress.publishing.errors import SOURCE_LABELS
from rowpress.publishing.forms import DEFAULT_SUCCESS_MESSAGE, get_form_columns
from rowpress.publishing.models import Component, ComponentStatus, Page, Site, SiteStatus
from rowpress.publishing.protocol import FormDeclaration
from rowpress.publishing.release_status import ReleaseStatus
from rowpress.publishing.sites import (
    HOME_PATH,
    MAX_PAGE_COUNT,
    convert_duplicate_slug_error,
    create_site,
    replace_pages,
)
from rowpress.tables.serializers.fields import SourceCodeField

MAX_PAGE_PATH_LENGTH = 100
PAGE_PATH_PATTERN = re.compile(r"/|(/(?!\.+(/|$))[\w.~-]+)+")


# The next two describe JSON whose keys are already camelCase.
class RenderErrorSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, Any]:
        return {
            "message": serializers.CharField(),
            "source": serializers.ChoiceField(list(SOURCE_LABELS)),
            "componentId": serializers.UUIDField(allow_null=True),
            "componentName": serializers.CharField(allow_null=True),
            "line": serializers.IntegerField(allow_null=True),
            "pagePath": serializers.CharField(allow_null=True),
        }


class FormDeclarationSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, Any]:
        return {
            "tableId": serializers.UUIDField(),
            "columnIds": serializers.ListField(child=serializers.CharField(), allow_empty=False),
            "successMessage": serializers.CharField(
                max_length=500, allow_blank=True, default=DEFAULT_SUCCESS_MESSAGE
            ),
            "notifyOwner": serializers.BooleanField(default=False),
        }

    def validate(self, attrs: dict[str, Any]) -> FormDeclaration:
        # In a PATCH, DRF applies neither `required` nor `default` to nested fields.
        table = self.context["database"].tables.filter(id=attrs.get("tableId")).first()
        if table is None or not attrs.get("columnIds"):
            raise serializers.ValidationError("Choose a table of this database and its columns.")
        columns = get_form_columns(table, attrs["columnIds"], field="form.columnIds")
        return {
            "tableId": str(table.id),
            "columnIds": [column.id for column in columns],
            "successMessage": attrs.get("successMessage") or DEFAULT_SUCCESS_MESSAGE,
            "notifyOwner": attrs.get("notifyOwner", False),
        }


class PublishedSiteSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    slug = serializers.CharField()
    is_outdated = serializers.BooleanField(
        help_text="The site's copy of the component differs from the draft."
    )


class DraftSerializer(DatabaseObjectSerializer[ModelT]):
    has_unpublished_changes = serializers.SerializerMethodField()
    render_errors = serializers.SerializerMethodField()

    @property
    def release_status(self) -> ReleaseStatus:
        release_status: ReleaseStatus = self.context["release_status"]
        return release_status

    def get_has_unpublished_changes(self, draft: Component | Site) -> bool:
        return self.release_status.has_unpublished_changes(draft)

    @extend_schema_field(RenderErrorSerializer(many=True))
    def get_render_errors(self, draft: Component | Site) -> list[dict[str, Any]]:
        return self.release_status.find_render_errors(draft)


class ComponentSerializer(DraftSerializer[Component]):
    name = serializers.RegexField(
        r"^[^{}\r\n]+$",
        max_length=60,
        error_messages={"invalid": "A name cannot contain braces or line breaks."},
    )
    html = SourceCodeField(required=False, allow_blank=True)
    css = SourceCodeField(required=False, allow_blank=True)
    js = SourceCodeField(required=False, allow_blank=True)
    query_id = serializers.UUIDField(required=False, allow_null=True)
    form = FormDeclarationSerializer(required=False, allow_null=True)
    status = serializers.ChoiceField(ComponentStatus.choices, read_only=True)
    published_sites = serializers.SerializerMethodField()

    class Meta:
        model = Component
        fields = [
            "id",
            "database_id",
            "name",
            "html",
            "css",
            "js",
            "query_id",
            "form",
            "source",
            "status",
            "embed_key",
            "snippet",
            "deployed_at",
            "has_unpublished_changes",
            "published_sites",
            "render_errors",
            "updated_at",
        ]

    @extend_schema_field(PublishedSiteSerializer(many=True))
    def get_published_sites(self, component: Component) -> Any:
        sites = self.release_status.find_published_sites(component)
        return PublishedSiteSerializer(sites, many=True).data

    def validate_query_id(self, query_id: UUID | None) -> UUID | None:
        if query_id and not self.context["database"].saved_queries.filter(id=query_id).exists():
            raise serializers.ValidationError("Choose a saved query of this database.")
        return query_id

    def create(self, validated_data: dict[str, Any]) -> Component:
        del validated_data["database_id"]
        return create_component(self.context["database"], **validated_data)


class PageSerializer(CamelCaseModelSerializer[Page]):
    site_id = serializers.UUIDField(read_only=True)
    path = serializers.CharField(allow_blank=True, required=False)
    html = SourceCodeField(required=False, allow_blank=True)

    class Meta:
        model = Page
        fields = ["id", "site_id", "path", "title", "html"]

    def validate_path(self, path: str) -> str:
        normalized_path = "/" + unicodedata.normalize("NFC", path).strip("/")
        if len(normalized_path.removeprefix("/")) > MAX_PAGE_PATH_LENGTH:
            raise serializers.ValidationError(f"Use at most {MAX_PAGE_PATH_LENGTH} characters.")
        # `\w` excludes combining marks, with which Thai and Indic scripts write their vowels.
        path_without_marks = "".join(
            character for character in normalized_path if unicodedata.category(character)[0] != "M"
        )
        if not PAGE_PATH_PATTERN.fullmatch(path_without_marks):
            raise serializers.ValidationError(
                "Use letters, digits, hyphens and slashes, as in /menu/drinks."
            )
        return normalized_path

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        return {"path": HOME_PATH, **attrs}


class SiteSerializer(DraftSerializer[Site]):
    slug = serializers.RegexField(
        r"^[a-z0-9-]{3,30}$",
        error_messages={"invalid": "Use 3 to 30 lowercase letters, digits and hyphens."},
    )
    css = SourceCodeField(required=False, allow_blank=True)
    head_html = SourceCodeField(required=False, allow_blank=True)
    pages = serializers.ListSerializer[Any](
        child=PageSerializer(), required=False, max_length=MAX_PAGE_COUNT
    )
    status = serializers.ChoiceField(SiteStatus.choices, read_only=True)

    class Meta:
        model = Site
        fields = [
            "id",
            "database_id",
            "slug",
            "css",
            "head_html",
            "pages",
            "status",
            "published_at",
            "url",
            "has_unpublished_changes",
            "render_errors",
            "updated_at",
        ]

    def validate_pages(self, pages: list[dict[str, str]]) -> list[dict[str, str]]:
        for path, page_count in Counter(page["path"] for page in pages).items():
            if page_count > 1:
                raise serializers.ValidationError(f"Two pages have the path {path}.")
        return pages

    def create(self, validated_data: dict[str, Any]) -> Site:
        del validated_data["database_id"]
        return create_site(self.context["database"], **validated_data)

    def update(self, instance: Site, validated_data: dict[str, Any]) -> Site:
        if "pages" in validated_data:
            replace_pages(instance, validated_data.pop("pages"))
            instance.refresh_from_db(fields=["pages"])
        with convert_duplicate_slug_error():
            return super().update(instance, validated_data)


class FormColumnsSerializer(CamelCaseSerializer):
    column_ids = serializers.ListField(child=serializers.CharField(), allow_empty=False)


class GeneratedFormSerializer(CamelCaseSerializer):
    html = serializers.CharField()
    css = serializers.CharField()
