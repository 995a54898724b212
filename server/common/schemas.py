from typing import Generic, TypeVar

import msgspec

ItemT = TypeVar("ItemT")


class Schema(msgspec.Struct, rename="camel", kw_only=True):
    """Base of every response body and socket frame. The class name is the OpenAPI component."""


class Page(Schema, Generic[ItemT]):
    """Subclass it to name the component: `class PostPage(Page[Post])`."""

    results: list[ItemT]
    next_cursor: str | None


class ErrorResponse(Schema):
    code: str
    message: str
    fields: dict[str, list[str]] | msgspec.UnsetType = msgspec.UNSET
    retry_after_seconds: int | msgspec.UnsetType = msgspec.UNSET
