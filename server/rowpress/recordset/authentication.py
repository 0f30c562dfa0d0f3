from typing import Any

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.request import Request

from rowpress.accounts.authentication import get_bearer_token
from rowpress.core.errors import UnauthenticatedError
from rowpress.recordset.keys import authenticate_key
from rowpress.recordset.models import ApiKey


class ApiKeyAuthentication(BaseAuthentication):
    """Sets `request.auth` to the key. A request without a key is refused."""

    def authenticate(self, request: Request) -> tuple[None, ApiKey]:
        secret = get_bearer_token(request)
        if not secret:
            raise UnauthenticatedError(
                'Send an API key in the header "Authorization: Bearer <key>".', code="missing_key"
            )
        return None, authenticate_key(secret)


class ApiKeyScheme(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]  # The library's __init_subclass__ has no annotations.
    target_class = ApiKeyAuthentication
    name = "apiKey"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer"}
