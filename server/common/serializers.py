from typing import Any

from rest_framework import serializers


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class RequestSerializer(serializers.Serializer[Any]):
    # Fields are declared in snake_case and read from camelCase keys. `validated_data` and the
    # `validate_<field>` methods keep the snake_case names. A docstring here would become the
    # OpenAPI description of every subclass.

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        fields = {}
        for name, field in super().get_fields().items():
            wire_name = convert_to_camel_case(name)
            if wire_name != name:
                field.source = field.source or name
                if validator := getattr(self, f"validate_{name}", None):
                    setattr(self, f"validate_{wire_name}", validator)
            fields[wire_name] = field
        return fields

    @classmethod
    def parse(cls, data: Any, **options: Any) -> dict[str, Any]:
        """Returns the validated values, or raises the error that becomes a 400 response."""
        serializer = cls(data=data, **options)
        serializer.is_valid(raise_exception=True)
        return dict(serializer.validated_data)
