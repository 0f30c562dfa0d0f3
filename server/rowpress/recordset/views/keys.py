from typing import cast

from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.request import Request
from rest_framework.response import Response

from rowpress.accounts.models import Device
from rowpress.databases.models import Role
from rowpress.databases.object_api import DatabaseScopedViewSet
from rowpress.recordset.keys import create_key, revoke_key
from rowpress.recordset.models import MAX_LABEL_LENGTH, ApiKey
from rowpress.recordset.serializers.keys import ApiKeySerializer, CreatedApiKeySerializer


class ApiKeyViewSet(mixins.ListModelMixin, mixins.DestroyModelMixin, DatabaseScopedViewSet[ApiKey]):
    queryset = ApiKey.objects.order_by("created_at")
    serializer_class = ApiKeySerializer
    minimum_roles = {"list": Role.OWNER, "create": Role.OWNER, "destroy": Role.OWNER}

    @extend_schema(responses={201: CreatedApiKeySerializer})
    def create(self, request: Request) -> Response:
        serializer = self.get_serializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        device_name = cast(Device, request.auth).name[:MAX_LABEL_LENGTH]
        api_key, secret = create_key(**{"label": device_name, **serializer.validated_data})
        created_key = CreatedApiKeySerializer(api_key, context={"secret": secret})
        return Response(created_key.data, status=status.HTTP_201_CREATED)

    def perform_destroy(self, instance: ApiKey) -> None:
        revoke_key(instance)
