from collections.abc import Callable
from typing import cast

from django.http import HttpResponse
from drf_spectacular.utils import OpenApiParameter, PolymorphicProxySerializer, extend_schema
from rest_framework.request import Request
from rest_framework.views import APIView

from rowpress.core.errors import InvalidRequestError
from rowpress.core.renderers import render_json
from rowpress.core.throttling import get_client_address
from rowpress.recordset import table_operations
from rowpress.recordset.authentication import ApiKeyAuthentication
from rowpress.recordset.models import ApiKey
from rowpress.recordset.query_operation import run_query
from rowpress.recordset.serializers import operations
from rowpress.recordset.throttling import enforce_request_rate
from rowpress.recordset.writes import RecordsetCall

OPERATION_HANDLERS: dict[str, Callable[[RecordsetCall], object]] = {
    "read": table_operations.read_records,
    "insert": table_operations.insert_records,
    "update": table_operations.update_records,
    "delete": table_operations.delete_records,
    "query": run_query,
}

REQUEST_SCHEMA = PolymorphicProxySerializer(
    component_name="RecordsetOperation",
    resource_type_field_name="operation",
    serializers={
        "read": operations.RecordsetReadSerializer,
        "insert": operations.RecordsetInsertSerializer,
        "update": operations.RecordsetUpdateSerializer,
        "delete": operations.RecordsetDeleteSerializer,
        "query": operations.RecordsetQuerySerializer,
    },
)


class RecordsetView(APIView):
    authentication_classes = [ApiKeyAuthentication]
    permission_classes = []

    @extend_schema(
        request=REQUEST_SCHEMA,
        parameters=[OpenApiParameter("Idempotency-Key", location=OpenApiParameter.HEADER)],
        responses=operations.RecordsetResultSerializer,
    )
    def post(self, request: Request) -> HttpResponse:
        api_key = cast(ApiKey, request.auth)
        enforce_request_rate(api_key, get_client_address(request))
        body = request.data if isinstance(request.data, dict) else {}
        handle_operation = OPERATION_HANDLERS.get(str(body.get("operation")))
        if handle_operation is None:
            raise InvalidRequestError(
                f'"operation" must be one of: {", ".join(OPERATION_HANDLERS)}.', field="operation"
            )
        call = RecordsetCall(api_key, body, request.headers.get("Idempotency-Key"))
        # A DRF Response would cost one more thread switch, to render it.
        return HttpResponse(render_json(handle_operation(call)), content_type="application/json")
