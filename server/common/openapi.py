"""Teaches drf-spectacular about msgspec schemas and the error shape."""

from collections.abc import Iterable
from typing import Any

import msgspec
from django.conf import settings
from django.utils.module_loading import import_string
from drf_spectacular.extensions import OpenApiSerializerExtension
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.plumbing import ResolvedComponent
from drf_spectacular.utils import Direction

from common.schemas import ErrorResponse, Schema

REFERENCE_TEMPLATE = "#/components/schemas/{name}"


def build_components(types: Iterable[Any]) -> dict[str, Any]:
    _, components = msgspec.json.schema_components(types, ref_template=REFERENCE_TEMPLATE)
    return components


class SchemaExtension(OpenApiSerializerExtension):
    target_class = Schema
    match_subclasses = True

    def get_name(self, auto_schema: AutoSchema, direction: Direction) -> str:
        return str(self.target.__name__)

    def get_identity(self, auto_schema: AutoSchema, direction: Direction) -> str:
        return self.get_name(auto_schema, direction)

    def map_serializer(self, auto_schema: AutoSchema, direction: Direction) -> dict[str, Any]:
        components = build_components([self.target])
        own_schema: dict[str, Any] = components.pop(self.get_name(auto_schema, direction))
        for name, schema in components.items():
            component = ResolvedComponent(name, ResolvedComponent.SCHEMA, schema, object=name)
            auto_schema.registry.register_on_missing(component)
        return own_schema


class ApiSchema(AutoSchema):
    """Documents `ErrorResponse` as the default response of every operation."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            reference = {"$ref": REFERENCE_TEMPLATE.format(name=ErrorResponse.__name__)}
            operation["responses"]["default"] = {
                "description": "Error",
                "content": {"application/json": {"schema": reference}},
            }
        return operation


def add_extra_schemas(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Postprocessing hook that adds the components that no HTTP operation registers."""
    extra_types = [ErrorResponse, *map(import_string, settings.OPENAPI_EXTRA_SCHEMAS)]
    schemas = {**result["components"].get("schemas", {}), **build_components(extra_types)}
    result["components"]["schemas"] = dict(sorted(schemas.items()))
    return result
