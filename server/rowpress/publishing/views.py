from typing import Any, TypeVar
from uuid import UUID

from django.db import transaction
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from rowpress.core.serializers import validate_data
from rowpress.databases.object_api import DatabaseObjectViewSet, DatabaseScopedViewSet
from rowpress.publishing.form_html import generate_form_html, get_form_css
from rowpress.publishing.forms import get_form_columns
from rowpress.publishing.models import Component, Site
from rowpress.publishing.release_status import ReleaseStatus
from rowpress.publishing.releases import deploy_component, publish_site, withdraw_release
from rowpress.publishing.serializers import (
    ComponentSerializer,
    FormColumnsSerializer,
    GeneratedFormSerializer,
    SiteSerializer,
)
from rowpress.tables.models import Table

DraftT = TypeVar("DraftT", bound=Component | Site)


class DraftViewSet(DatabaseObjectViewSet[DraftT]):
    def get_serializer_context(self) -> dict[str, Any]:
        context = super().get_serializer_context()
        return {**context, "release_status": ReleaseStatus(context["database"])}

    def perform_create(self, serializer: BaseSerializer[DraftT]) -> None:
        # create_component and create_site take the lock and publish the event themselves.
        serializer.save()

    def perform_destroy(self, instance: DraftT) -> None:
        with transaction.atomic():
            super().perform_destroy(instance)
            self.database.releases.filter(component=None, site=None).delete()

    def build_draft_response(self) -> Response:
        return Response(self.get_serializer(self.get_object()).data)


class ComponentViewSet(DraftViewSet[Component]):
    queryset = Component.objects.select_related("release").defer("release__content")
    serializer_class = ComponentSerializer
    object_type = "component"

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def deploy(self, request: Request, pk: UUID) -> Response:
        deploy_component(self.get_object())
        return self.build_draft_response()

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def undeploy(self, request: Request, pk: UUID) -> Response:
        withdraw_release(self.get_object())
        return self.build_draft_response()


class SiteViewSet(DraftViewSet[Site]):
    queryset = (
        Site.objects.select_related("release").defer("release__content").prefetch_related("pages")
    )
    serializer_class = SiteSerializer
    object_type = "site"

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def publish(self, request: Request, pk: UUID) -> Response:
        publish_site(self.get_object())
        return self.build_draft_response()

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def unpublish(self, request: Request, pk: UUID) -> Response:
        withdraw_release(self.get_object())
        return self.build_draft_response()


class FormHtmlViewSet(DatabaseScopedViewSet[Table]):
    queryset = Table.objects.all()

    @extend_schema(request=FormColumnsSerializer, responses=GeneratedFormSerializer)
    @action(detail=True, methods=["post"], url_path="form-html")
    def generate_form(self, request: Request, pk: UUID) -> Response:
        column_ids = validate_data(FormColumnsSerializer, request.data)["column_ids"]
        columns = get_form_columns(self.get_object(), column_ids, field="columnIds")
        return Response({"html": generate_form_html(columns), "css": get_form_css()})
