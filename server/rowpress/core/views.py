from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from rowpress.core.cache import get_cached, set_cached
from rowpress.core.serializers import CamelCaseSerializer


class HealthSerializer(CamelCaseSerializer):
    status = serializers.ChoiceField(["ok", "degraded"])


class HealthView(APIView):
    authentication_classes = []
    permission_classes = []

    @extend_schema(responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        """Return 503 without PostgreSQL, and the status `degraded` without Redis."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        set_cached("health", True, timeout_seconds=10)
        return Response({"status": "ok" if get_cached("health") else "degraded"})
