from typing import Any
from uuid import UUID

from drf_spectacular.utils import OpenApiParameter

from rowpress.core.openapi import ApiSchema


class DatabaseScopedSchema(ApiSchema):
    """Declares the `databaseId` query parameter on collection routes that have no body."""

    def get_override_parameters(self) -> list[Any]:
        if getattr(self.view, "detail", False) or self.method not in {"GET", "DELETE"}:
            return []
        return [OpenApiParameter("databaseId", UUID, required=True)]
