"""SQL expressions that Django does not provide."""

from typing import Any

from django.contrib.gis.db.models import PointField
from django.db.backends.base.base import BaseDatabaseWrapper
from django.db.models import BooleanField, FloatField, Func, Lookup, Subquery
from django.db.models.sql.compiler import SQLCompiler


class EqualsAny(Lookup[Any]):
    """Like `__in`, but takes the values as one array parameter."""

    def as_sql(
        self, compiler: SQLCompiler, connection: BaseDatabaseWrapper
    ) -> tuple[str, tuple[Any, ...]]:
        value_sql, value_params = compiler.compile(self.lhs)
        array_sql, array_params = compiler.compile(self.rhs)
        return f"{value_sql} = ANY({array_sql})", (*value_params, *array_params)


class RowFilter(Func):
    """A condition that the planner applies to each row, and neither estimates nor indexes.

    PostgreSQL treats a post's status and its times as independent. It then underestimates the live
    posts by orders of magnitude, and scans all of them by expiry instead of by location.
    """

    arity = 1
    template = "COALESCE(%(expressions)s, false)"
    output_field = BooleanField()


class OpaqueIntegerArray(Func):
    """An array that the planner cannot inspect. Estimating each element takes milliseconds."""

    arity = 1
    template = "(SELECT %(expressions)s)::bigint[]"


class MakeGeography(Func):
    """The point at (longitude, latitude)."""

    arity = 2
    template = "ST_Point(%(expressions)s, 4326)::geography"
    output_field = PointField(geography=True)


class CircleBounds(Func):
    """The bounding box of the circle with a geography center and a radius in meters.

    `ST_DWithin` looks up the same box, but its row estimate ignores the radius, which makes the
    planner sort the whole circle instead of walking the index.
    """

    arity = 2
    function = "_ST_Expand"
    output_field = PointField(geography=True)


class SphereDistance(Func):
    """Meters between two geography points. Ordering by it walks the spatial index."""

    arity = 2
    template = "(%(expressions)s)"
    arg_joiner = " <-> "
    output_field = FloatField()


class FirstRowsWithTies(Subquery):
    """The first `row_count` rows of an ordered queryset, and any that tie with the last one."""

    template = "(%(subquery)s FETCH FIRST %(row_count)d ROWS WITH TIES)"


class Latitude(Func):
    arity = 1
    template = "ST_Y(%(expressions)s::geometry)"
    output_field = FloatField()


class Longitude(Func):
    arity = 1
    template = "ST_X(%(expressions)s::geometry)"
    output_field = FloatField()
