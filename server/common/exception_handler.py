"""Gives every failure the `ErrorResponse` shape, whichever layer raised it."""

import logging
from collections.abc import Iterator
from http import HTTPStatus
from typing import Any

import msgspec
from django.core.exceptions import RequestDataTooBig
from django.db import OperationalError
from django.http import Http404, HttpRequest, HttpResponse
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.views import set_rollback

from common import errors
from common.schemas import ErrorResponse
from common.serializers import convert_to_camel_case

logger = logging.getLogger(__name__)


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    error = convert_exception(exception)
    if error is None:
        return None
    set_rollback()
    headers = {}
    if error.status_code == HTTPStatus.UNAUTHORIZED:
        headers["WWW-Authenticate"] = "Bearer"
    if error.retry_after_seconds is not None:
        headers["Retry-After"] = str(error.retry_after_seconds)
    return Response(build_error_body(error), status=error.status_code, headers=headers)


def convert_exception(exception: Exception) -> errors.ApiError | None:
    """Returns None for an unexpected exception, which Django then logs and answers with 500."""
    match exception:
        case errors.ApiError():
            return exception
        case exceptions.ValidationError():
            return convert_validation_error(exception)
        case exceptions.NotAuthenticated() | exceptions.AuthenticationFailed():
            return errors.NotAuthenticatedError()
        case exceptions.Throttled():
            return errors.RateLimitedError(retry_after_seconds=getattr(exception, "wait", 0) or 0)
        case exceptions.APIException():
            error = errors.ApiError(str(exception.detail), code=exception.default_code)
            error.status_code = exception.status_code
            return error
        case Http404():
            return errors.NotFoundError()
        case RequestDataTooBig():
            return errors.PayloadTooLargeError()
        case OperationalError():
            logger.error("The database operation failed.", exc_info=exception)
            return errors.ServiceUnavailableError("The database is unavailable.")
    return None


def convert_validation_error(exception: exceptions.ValidationError) -> errors.ApiError:
    fields: dict[str, list[str]] = {}
    messages = []
    for path, detail in flatten_error_details(exception.detail, ()):
        field_path = ".".join(path) or "nonFieldErrors"
        fields.setdefault(field_path, []).append(detail.code or "invalid")
        messages.append(f"{field_path}: {detail}")
    # A message can quote the input, which can hold a lone surrogate that UTF-8 cannot encode.
    message = " ".join(messages).encode(errors="replace").decode()
    return errors.ValidationFailedError(message, fields=fields)


def flatten_error_details(
    detail: Any, path: tuple[str, ...]
) -> Iterator[tuple[tuple[str, ...], exceptions.ErrorDetail]]:
    if isinstance(detail, dict):
        for key, child in detail.items():
            segments = () if key == "non_field_errors" else (convert_to_camel_case(str(key)),)
            yield from flatten_error_details(child, (*path, *segments))
    elif isinstance(detail, list):
        for index, child in enumerate(detail):
            segments = () if isinstance(child, str) else (str(index),)
            yield from flatten_error_details(child, (*path, *segments))
    else:
        yield path, detail


def build_error_body(error: errors.ApiError) -> ErrorResponse:
    return ErrorResponse(
        code=error.code,
        message=error.message,
        fields=error.fields or msgspec.UNSET,
        retry_after_seconds=error.retry_after_seconds or msgspec.UNSET,
    )


def render_error(error: errors.ApiError) -> HttpResponse:
    body = msgspec.json.encode(build_error_body(error))
    return HttpResponse(body, status=error.status_code, content_type="application/json")


def handle_bad_request(request: HttpRequest, exception: Exception) -> HttpResponse:
    return render_error(errors.ApiError())


def handle_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    return render_error(errors.NotFoundError())


def handle_server_error(request: HttpRequest) -> HttpResponse:
    error = errors.ApiError("The server failed to process the request.", code="internal_error")
    error.status_code = HTTPStatus.INTERNAL_SERVER_ERROR
    return render_error(error)
