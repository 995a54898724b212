"""Keyset pagination. A cursor is the sort key of the last row of a page."""

import base64
from datetime import datetime
from typing import Any, TypeVar
from uuid import UUID

import msgspec
from django.db.models import Model, Q, QuerySet
from rest_framework import serializers

from common.errors import ValidationFailedError
from common.serializers import RequestSerializer

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100
MAX_CURSOR_LENGTH = 256

KeyT = TypeVar("KeyT")
ModelT = TypeVar("ModelT", bound=Model)


class PageQuerySerializer(RequestSerializer):
    cursor = serializers.CharField(default=None, max_length=MAX_CURSOR_LENGTH)
    limit = serializers.IntegerField(
        min_value=1, max_value=MAX_PAGE_SIZE, default=DEFAULT_PAGE_SIZE
    )


def encode_cursor(key: Any) -> str:
    return base64.urlsafe_b64encode(msgspec.json.encode(key)).decode()


def decode_cursor(cursor: str, key_type: type[KeyT]) -> KeyT:
    try:
        return msgspec.json.decode(base64.urlsafe_b64decode(cursor), type=key_type)
    except (ValueError, msgspec.DecodeError) as error:
        raise ValidationFailedError(
            "cursor is not a nextCursor of this list.", fields={"cursor": ["invalid"]}
        ) from error


def paginate_by_time(
    queryset: QuerySet[ModelT],
    *,
    cursor: str | None,
    limit: int,
    time_field: str = "created_at",
    newest_first: bool = True,
) -> tuple[list[ModelT], str | None]:
    """Returns one page ordered by `(time_field, pk)`, and the cursor of the next page."""
    direction, lookup = ("-", "lt") if newest_first else ("", "gt")
    if cursor:
        is_uuid_key = queryset.model._meta.pk.get_internal_type() == "UUIDField"
        key_type: Any = tuple[datetime, UUID] if is_uuid_key else tuple[datetime, int]
        last_time, last_pk = decode_cursor(cursor, key_type)
        # The first condition is the one that an index scan can start from.
        queryset = queryset.filter(
            Q(**{f"{time_field}__{lookup}e": last_time}),
            Q(**{f"{time_field}__{lookup}": last_time}) | Q(**{f"pk__{lookup}": last_pk}),
        )
    rows = list(queryset.order_by(f"{direction}{time_field}", f"{direction}pk")[: limit + 1])
    if len(rows) <= limit:
        return rows, None
    last_row = rows[limit - 1]
    return rows[:limit], encode_cursor((getattr(last_row, time_field), last_row.pk))
