"""Serializers whose fields are snake_case in Python and camelCase in the API.

Only field names are converted, never the keys inside a JSONField or DictField value.
"""

from functools import cache
from typing import Any, TypeVar

import inflection
from django.db.models import Model
from rest_framework import serializers

ModelT = TypeVar("ModelT", bound=Model)


@cache
def convert_to_camel_case(name: str) -> str:
    return inflection.camelize(name, uppercase_first_letter=False)


class CamelCaseSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, Any]:
        fields = {}
        for python_name, field in super().get_fields().items():
            api_name = convert_to_camel_case(python_name)
            if api_name != python_name:
                self._bind_python_name(field, python_name, api_name)
            fields[api_name] = field
        return fields

    def _bind_python_name(self, field: Any, python_name: str, api_name: str) -> None:
        """Keep `python_name` for the attribute and the methods that DRF finds by field name."""
        field.source = field.source or python_name
        if isinstance(field, serializers.SerializerMethodField):
            field.method_name = field.method_name or f"get_{python_name}"
        if validate_field := getattr(self, f"validate_{python_name}", None):
            setattr(self, f"validate_{api_name}", validate_field)


class CamelCaseModelSerializer(CamelCaseSerializer, serializers.ModelSerializer[ModelT]):
    pass


def validate_data(serializer_class: type[serializers.Serializer[Any]], data: Any) -> dict[str, Any]:
    """Return the validated form of `data`, or raise DRF's ValidationError."""
    validated_data: dict[str, Any] = _get_validator(serializer_class).run_validation(data)
    return validated_data


@cache
def _get_validator(
    serializer_class: type[serializers.Serializer[Any]],
) -> serializers.Serializer[Any]:
    """Building the fields takes longer than validating, and `run_validation` keeps no state."""
    return serializer_class()
