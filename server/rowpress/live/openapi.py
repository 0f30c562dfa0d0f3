from typing import Any

from drf_spectacular.plumbing import ComponentRegistry
from drf_spectacular.utils import PolymorphicProxySerializer
from rest_framework.views import APIView

from rowpress.core.openapi import ApiSchema
from rowpress.live import serializers

MESSAGE_UNIONS: dict[str, list[Any]] = {
    "ClientMessage": [serializers.AuthenticateMessageSerializer, serializers.PingMessageSerializer],
    "ServerEvent": [
        serializers.ReadyEventSerializer,
        serializers.PongEventSerializer,
        serializers.AccessChangedEventSerializer,
        serializers.RowChangedEventSerializer,
        serializers.ObjectChangedEventSerializer,
    ],
}


def add_socket_components(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Add the WebSocket messages, which belong to no route, to the OpenAPI document `result`."""
    schema = ApiSchema()
    schema.view = APIView(request=None)
    schema.registry = ComponentRegistry()
    for name, members in MESSAGE_UNIONS.items():
        union = PolymorphicProxySerializer(name, members, resource_type_field_name=None)
        schema.resolve_serializer(union, "response")
    result["components"]["schemas"].update(schema.registry.build({})["schemas"])
    return result
