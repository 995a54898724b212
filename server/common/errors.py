"""Exceptions that services raise. `code` is stable, and the app maps it to the user's words."""

import math
from http import HTTPStatus


class ApiError(Exception):
    status_code: int = HTTPStatus.BAD_REQUEST
    code = "bad_request"
    message = "The request cannot be processed."
    retry_after_seconds: int | None = None

    def __init__(
        self,
        message: str | None = None,
        *,
        code: str | None = None,
        fields: dict[str, list[str]] | None = None,
    ) -> None:
        """`fields` maps a camelCase field path, such as `event.endsAt`, to error codes."""
        self.message = message or self.message
        self.code = code or self.code
        self.fields = fields
        super().__init__(self.message)


class ValidationFailedError(ApiError):
    code = "validation_failed"
    message = "The request has invalid fields."


class InvalidImageError(ApiError):
    code = "invalid_image"
    message = "The file is not a supported image."


class NotAuthenticatedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "not_authenticated"
    message = "The token is missing, invalid or expired."


class PermissionDeniedError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    code = "permission_denied"
    message = "The caller may not perform this operation."


class ProRequiredError(PermissionDeniedError):
    code = "pro_required"
    message = "The operation requires a business whose proUntil is in the future."


class AccountSuspendedError(PermissionDeniedError):
    code = "account_suspended"
    message = "The account is suspended and may not write."


class NotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND
    code = "not_found"
    message = "The resource does not exist or is not visible to the caller."


class ConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "conflict"
    message = "The operation conflicts with the state of the resource."


class PayloadTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "payload_too_large"
    message = "The request body exceeds its size limit."


class RateLimitedError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"
    message = "The rate limit is exceeded."

    def __init__(self, message: str | None = None, *, retry_after_seconds: float) -> None:
        super().__init__(message)
        self.retry_after_seconds = max(1, math.ceil(retry_after_seconds))


class ServiceUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"
    message = "A service that the operation needs is unavailable."
