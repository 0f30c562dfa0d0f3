from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from rowpress.core.serializers import validate_data
from rowpress.databases.models import Role
from rowpress.databases.object_api import DatabaseScopedViewSet
from rowpress.tables.definitions import add_self_reference, build_table, create_tables
from rowpress.tables.grid import read_reference_choices
from rowpress.tables.history.listing import list_changes, list_operations
from rowpress.tables.models import Table
from rowpress.tables.schema_changes.deletion import delete_table
from rowpress.tables.schema_changes.impact import preview_deletion, preview_migration
from rowpress.tables.schema_changes.migration import TableUpdate, migrate_table
from rowpress.tables.serializers.fields import PageQuerySerializer
from rowpress.tables.serializers.history import (
    ChangeQuerySerializer,
    LoggedChangeSerializer,
    LoggedOperationSerializer,
)
from rowpress.tables.serializers.rows import (
    ReferenceChoiceSerializer,
    SearchQuerySerializer,
    SnapshotQuerySerializer,
    TableSnapshotSerializer,
)
from rowpress.tables.serializers.tables import (
    SchemaImpactSerializer,
    TableCreationSerializer,
    TableSerializer,
    TableUpdateSerializer,
    build_columns,
)
from rowpress.tables.snapshots import build_snapshot


class TableViewSet(
    mixins.ListModelMixin,
    mixins.RetrieveModelMixin,
    mixins.DestroyModelMixin,
    DatabaseScopedViewSet[Table],
):
    queryset = Table.objects.all()
    serializer_class = TableSerializer
    minimum_roles = {"preview_deletion": Role.EDITOR}

    @extend_schema(request=TableCreationSerializer, responses={201: TableSerializer})
    def create(self, request: Request) -> Response:
        data = validate_data(TableCreationSerializer, request.data)
        del data["database_id"]
        self_references = data.pop("self_references")
        table = build_table(self.database, columns=build_columns(data.pop("columns")), **data)
        for reference in self_references:
            add_self_reference(table, **reference)
        create_tables(self.database, [table])
        return Response(TableSerializer(table).data, status=status.HTTP_201_CREATED)

    @extend_schema(request=TableUpdateSerializer)
    def update(self, request: Request, pk: UUID) -> Response:
        table = self.get_object()
        migrated_table = migrate_table(table, _read_table_update(request, table))
        return Response(TableSerializer(migrated_table).data)

    def perform_destroy(self, instance: Table) -> None:
        delete_table(instance)

    @extend_schema(request=TableUpdateSerializer, responses=SchemaImpactSerializer)
    @action(["post"], detail=True, url_path="migration-preview")
    def preview_migration(self, request: Request, pk: UUID) -> Response:
        table = self.get_object()
        impact = preview_migration(table, _read_table_update(request, table))
        return Response(SchemaImpactSerializer(impact).data)

    @extend_schema(responses=SchemaImpactSerializer)
    @action(detail=True, url_path="deletion-preview")
    def preview_deletion(self, request: Request, pk: UUID) -> Response:
        return Response(SchemaImpactSerializer(preview_deletion(self.get_object())).data)

    @extend_schema(parameters=[SnapshotQuerySerializer], responses=TableSnapshotSerializer)
    @action(detail=True, url_path="snapshot")
    def get_snapshot(self, request: Request, pk: UUID) -> Response:
        query = validate_data(SnapshotQuerySerializer, request.query_params)
        return Response(build_snapshot(self.get_object(), **query))

    @extend_schema(parameters=[ChangeQuerySerializer], responses=LoggedChangeSerializer(many=True))
    @action(detail=True, url_path="changes")
    def list_changes(self, request: Request, pk: UUID) -> Response:
        query = validate_data(ChangeQuerySerializer, request.query_params)
        changes = list_changes(self.get_object(), **query)
        return Response(LoggedChangeSerializer(changes, many=True).data)

    @extend_schema(parameters=[PageQuerySerializer], responses=LoggedOperationSerializer(many=True))
    @action(detail=True, url_path="operations")
    def list_operations(self, request: Request, pk: UUID) -> Response:
        query = validate_data(PageQuerySerializer, request.query_params)
        operations = list_operations(self.get_object(), **query)
        return Response(LoggedOperationSerializer(operations, many=True).data)

    @extend_schema(
        parameters=[SearchQuerySerializer], responses=ReferenceChoiceSerializer(many=True)
    )
    @action(detail=True, url_path="columns/<uuid:column_id>/choices")
    def list_reference_choices(self, request: Request, pk: UUID, column_id: UUID) -> Response:
        query = validate_data(SearchQuerySerializer, request.query_params)
        return Response(read_reference_choices(self.get_object(), str(column_id), **query))


def _read_table_update(request: Request, table: Table) -> TableUpdate:
    data = validate_data(TableUpdateSerializer, request.data)
    if "columns" in data:
        data["columns"] = build_columns(data["columns"], table.get_columns())
    return TableUpdate(**data)
