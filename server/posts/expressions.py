"""SQL expressions that Django does not provide."""

from typing import Any

from django.contrib.gis.db.models import PointField
from django.db.backends.base.base import BaseDatabaseWrapper
from django.db.models import BooleanField, FloatField, Func, Lookup
from django.db.models.sql.compiler import SQLCompiler


class EqualsAny(Lookup[Any]):
    """Like `__in`, but takes the values as one array parameter."""

    def as_sql(
        self, compiler: SQLCompiler, connection: BaseDatabaseWrapper
    ) -> tuple[str, tuple[Any, ...]]:
        value_sql, value_params = compiler.compile(self.lhs)
        array_sql, array_params = compiler.compile(self.rhs)
        return f"{value_sql} = ANY({array_sql})", (*value_params, *array_params)


class MakeGeography(Func):
    """The point at (longitude, latitude)."""

    arity = 2
    template = "ST_Point(%(expressions)s, 4326)::geography"
    output_field = PointField(geography=True)


class SphereDistance(Func):
    """Meters between two geography points. Ordering by it walks the spatial index."""

    arity = 2
    template = "(%(expressions)s)"
    arg_joiner = " <-> "
    output_field = FloatField()


class IsWithinSphereDistance(Func):
    """Like `__dwithin`, but on the sphere that `SphereDistance` measures, not the spheroid."""

    arity = 3
    template = "ST_DWithin(%(expressions)s, false)"
    output_field = BooleanField()


class Latitude(Func):
    arity = 1
    template = "ST_Y(%(expressions)s::geometry)"
    output_field = FloatField()


class Longitude(Func):
    arity = 1
    template = "ST_X(%(expressions)s::geometry)"
    output_field = FloatField()
