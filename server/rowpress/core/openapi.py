from typing import Any

from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import Direction
from rest_framework.fields import empty
from rest_framework.serializers import ModelSerializer

ERROR_SCHEMA = {
    "type": "object",
    "properties": {
        "code": {"type": "string", "description": "A stable snake_case identifier."},
        "message": {"type": "string", "description": "A sentence that can be shown to the user."},
        "details": {
            "type": "object",
            "properties": {
                "fields": {
                    "type": "object",
                    "description": "Messages by field name. Nested names are joined with dots.",
                    "additionalProperties": {"type": "array", "items": {"type": "string"}},
                }
            },
            "additionalProperties": True,
        },
    },
    "required": ["code", "message", "details"],
}


class ApiSchema(AutoSchema):
    def _map_basic_serializer(self, serializer: Any, direction: Direction) -> Any:
        """Mark model fields and fields with a default as required in responses."""
        schema = super()._map_basic_serializer(serializer, direction)  # type: ignore[no-untyped-call]  # The library has no annotations here.
        if direction == "response" and "properties" in schema:
            serializer = serializer() if isinstance(serializer, type) else serializer
            is_model = isinstance(serializer, ModelSerializer)
            present_names = {
                name
                for name in schema["properties"]
                if is_model or serializer.fields[name].default is not empty
            }
            if present_names:
                schema["required"] = sorted(present_names.union(schema.get("required", [])))
        return schema


def add_error_responses(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Declare the error response on every operation of the OpenAPI document `result`."""
    components = result["components"]
    components.setdefault("schemas", {})["Error"] = ERROR_SCHEMA
    components["responses"] = {
        "Error": {
            "description": "The request was refused.",
            "content": {"application/json": {"schema": {"$ref": "#/components/schemas/Error"}}},
        }
    }
    for operations in result["paths"].values():
        for operation in operations.values():
            for status in ["4XX", "503"]:
                operation["responses"][status] = {"$ref": "#/components/responses/Error"}
    return result
