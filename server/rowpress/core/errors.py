"""Exceptions that domain code raises. Each becomes a `{code, message, details}` response."""

from typing import Any


class ApiError(Exception):
    status_code = 500
    code = "server_error"
    message = "Something went wrong on the server. Try again."

    def __init__(
        self,
        message: str | None = None,
        *,
        code: str | None = None,
        field: str | None = None,
        details: dict[str, Any] | None = None,
    ) -> None:
        """If `field` is given, `message` is also listed under `details.fields[field]`."""
        self.message = message or self.message
        self.code = code or self.code
        self.details = dict(details or {})
        self.headers: dict[str, str] = {}
        if field is not None:
            self.details["fields"] = {field: [self.message]}
        super().__init__(self.message)

    def to_dict(self) -> dict[str, Any]:
        return {"code": self.code, "message": self.message, "details": self.details}


class InvalidRequestError(ApiError):
    status_code = 400
    code = "invalid_request"
    message = "The request is not valid."


class PlanLimitError(ApiError):
    status_code = 400
    code = "plan_limit"

    def __init__(self, message: str, *, limit: str, maximum: int) -> None:
        super().__init__(message, details={"limit": limit, "maximum": maximum})


class UnauthenticatedError(ApiError):
    status_code = 401
    code = "unauthenticated"
    message = "Sign in to continue."

    def __init__(self, message: str | None = None, *, code: str | None = None) -> None:
        super().__init__(message, code=code)
        self.headers["WWW-Authenticate"] = "Bearer"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"
    message = "You do not have permission to do this."


class ReadOnlyError(ForbiddenError):
    code = "read_only"
    message = "Read-only access"


class OwnerOnlyError(ForbiddenError):
    code = "owner_only"
    message = "Only the owner of the database can do this."


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    message = "This item does not exist, or you no longer have access to it."


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"
    message = "This item was changed by someone else."


class TooLargeError(ApiError):
    status_code = 413
    code = "too_large"
    message = "The request is too large."


class RateLimitError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, message: str, *, retry_after_seconds: int) -> None:
        super().__init__(message, details={"retryAfterSeconds": retry_after_seconds})
        self.headers["Retry-After"] = str(retry_after_seconds)


class UnavailableError(ApiError):
    status_code = 503
    code = "unavailable"
    message = "The service is temporarily unavailable. Try again."
