from typing import Any
from uuid import UUID

from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from django.utils.http import content_disposition_header
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from rowpress.accounts.authentication import get_request_user
from rowpress.core.parsers import OrjsonParser
from rowpress.core.serializers import validate_data
from rowpress.csv_transfer.exporting import export_result, export_table
from rowpress.csv_transfer.importing import (
    ImportRequest,
    commit_import,
    create_import,
    prepare_import,
    suggest_table_name,
)
from rowpress.csv_transfer.models import CsvImport
from rowpress.csv_transfer.previews import build_preview
from rowpress.csv_transfer.serializers import (
    CsvCommitSerializer,
    CsvExportSerializer,
    CsvImportResultSerializer,
    CsvImportSerializer,
    CsvOptionsSerializer,
    CsvPreviewSerializer,
    CsvResultSetSerializer,
    CsvUploadSerializer,
    build_import_options,
)
from rowpress.databases.models import Role
from rowpress.databases.object_api import DatabaseIdSerializer, DatabaseScopedViewSet
from rowpress.databases.permissions import get_authorized_database
from rowpress.files.parsers import UploadParser
from rowpress.tables.models import Table


class CsvImportViewSet(DatabaseScopedViewSet[CsvImport]):
    queryset = CsvImport.objects.select_related("database")
    parser_classes = [UploadParser]

    @extend_schema(request=CsvUploadSerializer, responses={201: CsvImportSerializer})
    def create(self, request: Request) -> Response:
        upload = validate_data(CsvUploadSerializer, request.data)
        csv_import = create_import(self.database, upload["file"].read())
        table_name = suggest_table_name(self.database, upload.get("file_name", upload["file"].name))
        serializer = CsvImportSerializer({"id": csv_import.id, "suggested_table_name": table_name})
        return Response(serializer.data, status.HTTP_201_CREATED)

    @extend_schema(request=CsvOptionsSerializer, responses=CsvPreviewSerializer)
    @action(detail=True, methods=["post"], parser_classes=[OrjsonParser])
    def preview(self, request: Request, pk: UUID) -> Response:
        import_request = self._build_import_request(
            validate_data(CsvOptionsSerializer, request.data)
        )
        preview = build_preview(prepare_import(import_request), import_request.options)
        return Response(CsvPreviewSerializer(preview).data)

    @extend_schema(request=CsvCommitSerializer, responses=CsvImportResultSerializer)
    @action(detail=True, methods=["post"], parser_classes=[OrjsonParser])
    def commit(self, request: Request, pk: UUID) -> Response:
        data = validate_data(CsvCommitSerializer, request.data)
        result = commit_import(
            self._build_import_request(data), get_request_user(request), data["table_name"]
        )
        return Response(CsvImportResultSerializer(result).data)

    def _build_import_request(self, data: dict[str, Any]) -> ImportRequest:
        table_id = data.get("table_id")
        table = get_object_or_404(self.database.tables.all(), id=table_id) if table_id else None
        return ImportRequest(self.get_object(), build_import_options(data), table)


class TableExportViewSet(DatabaseScopedViewSet[Table]):
    queryset = Table.objects.all()

    def perform_content_negotiation(self, request: Request, force: bool = False) -> Any:
        """Ignore the Accept header: the export is always CSV, and an error is always JSON."""
        return super().perform_content_negotiation(request, force=True)

    @extend_schema(responses={(200, "text/csv"): str})
    @action(detail=True, url_path="csv")
    def retrieve_csv(self, request: Request, pk: UUID) -> HttpResponse:
        table = self.get_object()
        return HttpResponse(
            export_table(table),
            content_type="text/csv; charset=utf-8",
            headers={"Content-Disposition": content_disposition_header(True, f"{table.name}.csv")},
        )


class ResultExportView(APIView):
    @extend_schema(request=CsvResultSetSerializer, responses=CsvExportSerializer)
    def post(self, request: Request) -> Response:
        database_id = validate_data(DatabaseIdSerializer, request.data)["database_id"]
        get_authorized_database(request, database_id, Role.VIEWER)
        result_set = validate_data(CsvResultSetSerializer, request.data)
        return Response({"text": export_result(result_set["columns"], result_set["rows"])})
