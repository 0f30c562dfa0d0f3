from uuid import UUID

from django.http import HttpResponse
from django.utils.http import content_disposition_header
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from rowpress.accounts.authentication import get_request_user
from rowpress.backups.archive import open_zip_archive
from rowpress.backups.export import export_database
from rowpress.backups.limits import validate_backup_size
from rowpress.backups.manifest import read_manifest
from rowpress.backups.restore import restore_database
from rowpress.backups.serializers import (
    DatabaseFromBackupSerializer,
    DatabaseFromTemplateSerializer,
)
from rowpress.backups.starter_templates import create_from_template
from rowpress.core.serializers import validate_data
from rowpress.databases.models import Database, Role
from rowpress.databases.permissions import get_authorized_database, get_member_databases
from rowpress.databases.serializers import DatabaseSerializer


class BackupView(APIView):
    @extend_schema(responses={(200, "application/zip"): OpenApiTypes.BINARY})
    def get(self, request: Request, pk: UUID) -> HttpResponse:
        database = get_authorized_database(request, pk, Role.VIEWER)
        return HttpResponse(
            export_database(database),
            content_type="application/zip",
            headers={
                "Content-Disposition": content_disposition_header(True, f"{database.name}.zip")
            },
        )


class DatabaseFromBackupView(APIView):
    parser_classes = [MultiPartParser]

    @extend_schema(request=DatabaseFromBackupSerializer, responses={201: DatabaseSerializer})
    def post(self, request: Request) -> Response:
        validate_backup_size(int(request.headers.get("Content-Length") or 0))
        fields = validate_data(DatabaseFromBackupSerializer, request.data)
        archive = open_zip_archive(fields.pop("file"))
        owner = get_request_user(request)
        return _build_response(restore_database(owner, archive, read_manifest(archive), **fields))


class DatabaseFromTemplateView(APIView):
    @extend_schema(request=DatabaseFromTemplateSerializer, responses={201: DatabaseSerializer})
    def post(self, request: Request) -> Response:
        fields = validate_data(DatabaseFromTemplateSerializer, request.data)
        return _build_response(create_from_template(get_request_user(request), **fields))


def _build_response(database: Database) -> Response:
    annotated_database = get_member_databases(database.owner).get(id=database.id)
    return Response(DatabaseSerializer(annotated_database).data, status=status.HTTP_201_CREATED)
