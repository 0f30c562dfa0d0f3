"""Base classes for the API of objects that belong to a database.

They have comments instead of docstrings, which drf-spectacular would copy to every subclass.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any, TypeVar, cast
from uuid import UUID

from django.db import IntegrityError, transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from psycopg.errors import UniqueViolation
from rest_framework import serializers
from rest_framework.permissions import SAFE_METHODS
from rest_framework.request import Request
from rest_framework.serializers import BaseSerializer
from rest_framework.viewsets import GenericViewSet, ModelViewSet

from rowpress.core.errors import ConflictError, InvalidRequestError
from rowpress.core.models import UUIDModel
from rowpress.core.serializers import CamelCaseModelSerializer, CamelCaseSerializer, validate_data
from rowpress.databases.events import ObjectType
from rowpress.databases.models import Database, Role
from rowpress.databases.openapi import DatabaseScopedSchema
from rowpress.databases.permissions import get_authorized_database
from rowpress.databases.revisions import lock_database, record_object_change

ModelT = TypeVar("ModelT", bound=UUIDModel)


class DatabaseIdSerializer(CamelCaseSerializer):
    database_id = serializers.UUIDField()


# `databaseId` is required on creation. In an update it is optional.
class DatabaseObjectSerializer(CamelCaseModelSerializer[ModelT]):
    database_id = serializers.UUIDField()

    def get_fields(self) -> dict[str, Any]:
        fields = super().get_fields()
        fields["databaseId"].required = self.instance is None
        return fields


# Authorizes each request before its action runs, and sets `self.database`.
# `minimum_roles` maps actions to roles; the default is viewer for safe methods, else editor.
class DatabaseScopedViewSet(GenericViewSet[ModelT]):
    schema = DatabaseScopedSchema()
    lookup_value_converter = "uuid"
    minimum_roles: dict[str, Role] = {}
    database: Database

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        # Without an action, DRF answers 405.
        if self.action in self.action_map.values():
            self.database = get_authorized_database(
                request, self.get_database_id(), self.get_minimum_role()
            )
            if self.detail and request.method in {"PUT", "PATCH"}:
                self.validate_unchanged_database_id()

    def validate_unchanged_database_id(self) -> None:
        data = DatabaseIdSerializer(partial=True).run_validation(self.request.data)
        if data.get("database_id", self.database.id) != self.database.id:
            raise InvalidRequestError(
                "An object cannot move to another database.", field="databaseId"
            )

    def get_database_id(self) -> UUID:
        """Read the id from the object in the URL, or else from the query string or body."""
        if self.detail:
            objects: QuerySet[Any] = super().get_queryset().prefetch_related(None)
            database_ids = objects.values_list("database_id", flat=True)
            return cast(UUID, get_object_or_404(database_ids, pk=self.kwargs["pk"]))
        has_body = self.request.method in {"POST", "PUT", "PATCH"}
        data = self.request.data if has_body else self.request.query_params
        database_id: UUID = validate_data(DatabaseIdSerializer, data)["database_id"]
        return database_id

    def get_minimum_role(self) -> Role:
        default_role = Role.VIEWER if self.request.method in SAFE_METHODS else Role.EDITOR
        return self.minimum_roles.get(self.action, default_role)

    def get_queryset(self) -> QuerySet[ModelT]:
        if getattr(self, "swagger_fake_view", False):
            return super().get_queryset().none()
        return super().get_queryset().filter(database=self.database)

    def get_serializer_context(self) -> dict[str, Any]:
        # `database` is unset while the OpenAPI document is generated.
        return {**super().get_serializer_context(), "database": getattr(self, "database", None)}


# List, create, retrieve, update and delete. Each write holds the database lock, increments the
# revision and publishes `object.changed`.
class DatabaseObjectViewSet(DatabaseScopedViewSet[ModelT], ModelViewSet[ModelT]):
    object_type: ObjectType

    def perform_create(self, serializer: BaseSerializer[ModelT]) -> None:
        with convert_duplicate_name_error(), transaction.atomic():
            database = lock_database(self.database.id)
            instance = serializer.save()
            record_object_change(database, self.object_type, instance.id, "created")

    def perform_update(self, serializer: BaseSerializer[ModelT]) -> None:
        with convert_duplicate_name_error(), transaction.atomic():
            database = lock_database(self.database.id)
            # Another request may have changed or deleted the object before the lock was acquired.
            serializer.instance = self.get_object()
            instance = serializer.save()
            record_object_change(database, self.object_type, instance.id, "updated")

    def perform_destroy(self, instance: ModelT) -> None:
        with transaction.atomic():
            database = lock_database(self.database.id)
            record_object_change(database, self.object_type, instance.id, "deleted")
            instance.delete()


@contextmanager
def convert_duplicate_name_error() -> Iterator[None]:
    """Report a unique constraint violation as a 409 on the field `name`."""
    try:
        yield
    except IntegrityError as error:
        if not isinstance(error.__cause__, UniqueViolation):
            raise
        raise ConflictError(
            "This name is already in use.", code="name_in_use", field="name"
        ) from error
