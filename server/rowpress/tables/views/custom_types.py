from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer
from rest_framework.viewsets import ModelViewSet

from rowpress.core.serializers import validate_data
from rowpress.databases.object_api import DatabaseScopedViewSet
from rowpress.tables.custom_types import (
    check_sample_value,
    create_custom_type,
    delete_custom_type,
    update_custom_type,
)
from rowpress.tables.models import CustomType
from rowpress.tables.serializers.custom_types import (
    CustomTypeSerializer,
    CustomTypeTestResultSerializer,
    CustomTypeTestSerializer,
)


class CustomTypeViewSet(DatabaseScopedViewSet[CustomType], ModelViewSet[CustomType]):
    queryset = CustomType.objects.all()
    serializer_class = CustomTypeSerializer

    def perform_create(self, serializer: BaseSerializer[CustomType]) -> None:
        fields = dict(serializer.validated_data)
        del fields["database_id"]
        serializer.instance = create_custom_type(self.database, **fields)

    def perform_update(self, serializer: BaseSerializer[CustomType]) -> None:
        custom_type = serializer.instance = self.get_object()
        for field_name, value in serializer.validated_data.items():
            setattr(custom_type, field_name, value)
        update_custom_type(custom_type)

    def perform_destroy(self, instance: CustomType) -> None:
        delete_custom_type(instance)

    @extend_schema(request=CustomTypeTestSerializer, responses=CustomTypeTestResultSerializer)
    @action(["post"], detail=False, url_path="test")
    def test_value(self, request: Request) -> Response:
        sample = validate_data(CustomTypeTestSerializer, request.data)
        del sample["database_id"]
        message = check_sample_value(self.database, **sample)
        return Response({"isValid": message is None, "message": message})
