from typing import Any, cast

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.request import Request

from rowpress.accounts.models import Device, User
from rowpress.accounts.sessions import authenticate_token


class SessionTokenAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[User, Device] | None:
        encoded_token = get_bearer_token(request)
        if encoded_token is None:
            return None
        device = authenticate_token(encoded_token)
        return device.user, device


class SessionTokenScheme(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]  # The library's __init_subclass__ has no annotations.
    target_class = SessionTokenAuthentication
    name = "sessionToken"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}


def get_bearer_token(request: Request) -> str | None:
    header: str = request.META.get("HTTP_AUTHORIZATION", "")
    scheme, _, token = header.partition(" ")
    return token.strip() if scheme.lower() == "bearer" else None


def get_request_user(request: Request) -> User:
    """Return the user of a `request` that has passed the IsAuthenticated permission."""
    return cast(User, request.user)
