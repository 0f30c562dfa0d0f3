from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from rowpress.core.parsers import OrjsonParser
from rowpress.core.serializers import validate_data
from rowpress.databases.object_api import DatabaseScopedViewSet
from rowpress.files.deletion import delete_directory, delete_file, find_usage
from rowpress.files.directories import create_directory
from rowpress.files.models import Directory, FileEntry
from rowpress.files.moves import move_directory, move_file
from rowpress.files.parsers import UploadParser
from rowpress.files.serializers import (
    DirectorySerializer,
    FileDeletionSerializer,
    FileEntrySerializer,
    FileMoveSerializer,
    FileTextSerializer,
    FileTextUpdateSerializer,
    FileUploadSerializer,
    FileUsageSerializer,
)
from rowpress.files.text_files import read_text, save_text
from rowpress.files.uploads import store_file


class FileViewSet(ListModelMixin, RetrieveModelMixin, DatabaseScopedViewSet[FileEntry]):
    queryset = FileEntry.objects.order_by("path")
    serializer_class = FileEntrySerializer
    parser_classes = [OrjsonParser, UploadParser]

    @extend_schema(request={"multipart/form-data": FileUploadSerializer})
    def create(self, request: Request) -> Response:
        upload = validate_data(FileUploadSerializer, request.data)
        path = upload["path"]
        if path.endswith("/"):
            path += upload["file"].name
        entry = store_file(self.database, path, upload["file"].read(), upload["on_conflict"])
        return Response(self.get_serializer(entry).data, status.HTTP_201_CREATED)

    @extend_schema(request={"application/json": FileMoveSerializer})
    def update(self, request: Request, pk: UUID) -> Response:
        new_path = validate_data(FileMoveSerializer, request.data)["path"]
        return Response(self.get_serializer(move_file(self.database, pk, new_path)).data)

    partial_update = update

    @extend_schema(parameters=[FileDeletionSerializer])
    def destroy(self, request: Request, pk: UUID) -> Response:
        force = validate_data(FileDeletionSerializer, request.query_params)["force"]
        delete_file(self.database, pk, force=force)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses=FileUsageSerializer)
    @action(detail=True, url_path="usage")
    def retrieve_usage(self, request: Request, pk: UUID) -> Response:
        return Response(FileUsageSerializer(find_usage(self.database, [self.get_object()])).data)

    @extend_schema(responses=FileTextSerializer)
    @action(detail=True, url_path="text", parser_classes=[OrjsonParser])
    def retrieve_text(self, request: Request, pk: UUID) -> Response:
        entry = self.get_object()
        file_text = {"text": read_text(entry), "storage_id": entry.storage_id}
        return Response(FileTextSerializer(file_text).data)

    @extend_schema(request=FileTextUpdateSerializer, responses=FileEntrySerializer)
    @retrieve_text.mapping.put
    def update_text(self, request: Request, pk: UUID) -> Response:
        update = validate_data(FileTextUpdateSerializer, request.data)
        entry = save_text(self.get_object(), update["text"], update.get("expected_storage_id"))
        return Response(self.get_serializer(entry).data)


class DirectoryViewSet(ListModelMixin, DatabaseScopedViewSet[Directory]):
    queryset = Directory.objects.order_by("path")
    serializer_class = DirectorySerializer

    def create(self, request: Request) -> Response:
        path = validate_data(DirectorySerializer, request.data)["path"]
        directory = create_directory(self.database, path)
        return Response(self.get_serializer(directory).data, status.HTTP_201_CREATED)

    @extend_schema(request=FileMoveSerializer)
    def update(self, request: Request, pk: UUID) -> Response:
        new_path = validate_data(FileMoveSerializer, request.data)["path"]
        return Response(self.get_serializer(move_directory(self.database, pk, new_path)).data)

    partial_update = update

    @extend_schema(parameters=[FileDeletionSerializer])
    def destroy(self, request: Request, pk: UUID) -> Response:
        force = validate_data(FileDeletionSerializer, request.query_params)["force"]
        delete_directory(self.database, pk, force=force)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses=FileUsageSerializer)
    @action(detail=True, url_path="usage")
    def retrieve_usage(self, request: Request, pk: UUID) -> Response:
        entries = list(self.get_object().get_descendant_files())
        return Response(FileUsageSerializer(find_usage(self.database, entries)).data)
