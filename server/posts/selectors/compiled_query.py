"""Querysets that the ORM compiles once per process and that then run with new values.

Building and compiling the map's and the list's querysets takes longer than PostgreSQL needs to
run them.
"""

from collections.abc import Callable, Iterable
from functools import cached_property
from typing import Any, Generic, TypeVar
from uuid import UUID

from django.contrib.postgres.fields import ArrayField
from django.db import connection
from django.db.backends.base.base import BaseDatabaseWrapper
from django.db.models import DateTimeField, Expression, Field, QuerySet, UUIDField
from django.db.models.sql.compiler import SQLCompiler
from psycopg import adapters, pq

RowT = TypeVar("RowT")

# Django replaces this C loader with one in Python, which takes a tenth of a list request's time.
# Both return UTC, the connection's time zone.
_TIMESTAMP_LOADER = adapters.get_loader(adapters.types["timestamptz"].oid, pq.Format.TEXT)


class Parameter(Expression):
    """A named placeholder for a value that `CompiledQuery.fetch_rows` binds."""

    def __init__(self, name: str, output_field: "Field[Any, Any]") -> None:
        super().__init__(output_field)
        self.name = name

    def as_sql(
        self, compiler: SQLCompiler, connection: BaseDatabaseWrapper
    ) -> tuple[str, tuple[Any, ...]]:
        return "%s", (self,)


class CompiledQuery(Generic[RowT]):
    """Runs a `values_list` queryset and passes each row's columns to `row_type`."""

    def __init__(self, queryset: QuerySet[Any, Any], row_type: Callable[..., RowT]) -> None:
        self._queryset = queryset
        self._row_type = row_type

    @cached_property
    def _statement(self) -> tuple[str, tuple[Any, ...]]:
        return self._queryset.query.clone().sql_with_params()

    def fetch_rows(self, **values: Any) -> list[RowT]:
        sql, params = self._statement
        arguments = [values[p.name] if isinstance(p, Parameter) else p for p in params]
        with connection.cursor() as cursor:
            cursor.adapters.register_loader("timestamptz", _TIMESTAMP_LOADER)
            cursor.execute(sql, arguments)
            return [self._row_type(*columns) for columns in cursor.fetchall()]


def format_array(values: Iterable[int | UUID]) -> str:
    """Return an array parameter's value. psycopg converts a long list many times more slowly."""
    return "{" + ",".join(map(str, values)) + "}"


# Null for a guest.
VIEWER_ID = Parameter("viewer_id", UUIDField())
NOW = Parameter("now", DateTimeField())
POST_IDS = Parameter("post_ids", ArrayField(UUIDField()))
