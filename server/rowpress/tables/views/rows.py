from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from rowpress.accounts.authentication import get_request_user
from rowpress.core.compiled_lookup import CompiledLookup
from rowpress.core.renderers import render_json
from rowpress.core.response_cache import get_or_build_body
from rowpress.core.serializers import validate_data
from rowpress.databases.models import Database, Role
from rowpress.databases.permissions import get_authorized_database
from rowpress.tables.errors import TableNotFoundError
from rowpress.tables.grid import read_row, read_row_page
from rowpress.tables.history.undo import undo_operation
from rowpress.tables.models import Table
from rowpress.tables.serializers.history import UndoSerializer
from rowpress.tables.serializers.rows import (
    BatchSerializer,
    RowPageQuerySerializer,
    RowPageSerializer,
    RowSerializer,
    WriteResultSerializer,
)
from rowpress.tables.writes import write_rows

TABLE_LOOKUP = CompiledLookup(Table.objects.all(), lookups=["database_id", "id"])


class RowPageView(APIView):
    @extend_schema(
        operation_id="rows_list", parameters=[RowPageQuerySerializer], responses=RowPageSerializer
    )
    def get(self, request: Request, pk: UUID, table_id: UUID) -> HttpResponse:
        database = get_authorized_database(request, pk, Role.VIEWER)
        user = get_request_user(request)

        def build_body() -> bytes:
            query = validate_data(RowPageQuerySerializer, request.query_params)
            return render_json(read_row_page(_get_table(database, table_id), user.id, **query))

        # Every write increments the revision. The user matters because URLs are signed for one.
        cache_key = f"rows:{database.revision}:{user.id}:{request.get_full_path()}"
        body = get_or_build_body(cache_key, build_body)
        # Under ASGI, rendering a DRF Response costs one more thread switch.
        return HttpResponse(body, content_type="application/json")


class RowView(APIView):
    @extend_schema(operation_id="rows_retrieve", responses=RowSerializer)
    def get(self, request: Request, pk: UUID, table_id: UUID, row_id: UUID) -> Response:
        table = _get_table(get_authorized_database(request, pk, Role.VIEWER), table_id)
        return Response(read_row(table, row_id, get_request_user(request).id))


class BatchView(APIView):
    @extend_schema(request=BatchSerializer, responses=WriteResultSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        database = get_authorized_database(request, pk, Role.EDITOR)
        batch = validate_data(BatchSerializer, request.data)
        return Response(write_rows(database, author=get_request_user(request), **batch).to_json())


class UndoView(APIView):
    @extend_schema(request=UndoSerializer, responses=WriteResultSerializer)
    def post(self, request: Request, pk: UUID, operation_id: UUID) -> Response:
        database = get_authorized_database(request, pk, Role.EDITOR)
        options = validate_data(UndoSerializer, request.data)
        result = undo_operation(database, operation_id, author=get_request_user(request), **options)
        return Response(result.to_json())


def _get_table(database: Database, table_id: UUID) -> Table:
    table = TABLE_LOOKUP.find_object(database_id=database.id, id=table_id)
    if table is None:
        raise TableNotFoundError
    return table
