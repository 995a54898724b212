from unittest import mock

import pytest
from django.db import OperationalError
from rest_framework import serializers

from common.exception_handler import convert_exception
from common.fields import TrimmedTextField
from common.serializers import RequestSerializer


class IntervalSerializer(RequestSerializer):
    ends_at = serializers.IntegerField()


class ScheduleSerializer(RequestSerializer):
    main_interval = IntervalSerializer(required=False)
    intervals = IntervalSerializer(many=True, required=False)
    text = TrimmedTextField(max_length=500, required=False)


def get_field_errors(data):
    with pytest.raises(serializers.ValidationError) as exception_info:
        ScheduleSerializer.parse(data)
    return convert_exception(exception_info.value).fields


def test_camel_case_keys_become_snake_case_values():
    values = ScheduleSerializer.parse({"mainInterval": {"endsAt": 1}})

    assert values == {"main_interval": {"ends_at": 1}}


def test_nested_error_has_dotted_path():
    assert get_field_errors({"mainInterval": {}}) == {"mainInterval.endsAt": ["required"]}


def test_list_error_has_index():
    assert get_field_errors({"intervals": [{"endsAt": 1}, {}]}) == {
        "intervals.1.endsAt": ["required"]
    }


def test_text_is_measured_in_code_points_after_trimming():
    text = "😀" * 500

    assert ScheduleSerializer.parse({"text": f"\ufeff {text}\n"}) == {"text": text}


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("😀" * 501, "max_length"),
        ("   ", "blank"),
        ("\ud83d", "surrogate_characters_not_allowed"),
        (5, "invalid"),
    ],
    ids=["long", "blank", "surrogate", "number"],
)
def test_invalid_text_is_rejected(text, expected_code):
    assert get_field_errors({"text": text}) == {"text": [expected_code]}


@pytest.mark.parametrize(
    ("body", "expected_status", "expected_code"),
    [
        ("{", 400, "parse_error"),
        ("[" * 60_000, 400, "parse_error"),
        ("[]", 400, "validation_failed"),
        ('{"defaultLocMode": "\\ud83d"}', 400, "validation_failed"),
        (" " * (64 * 1024 + 1), 413, "payload_too_large"),
    ],
    ids=["malformed", "deeply-nested", "array", "quoted-surrogate", "oversized"],
)
def test_bad_json_body_gets_error_code(member_client, body, expected_status, expected_code):
    response = member_client.patch("/api/v1/me", body, content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)


def test_unknown_path_gets_error_shape(guest_client):
    assert guest_client.get("/api/v1/unknown").json()["code"] == "not_found"


def test_health_is_ok_with_database(guest_client):
    assert guest_client.get("/api/v1/health").json() == {"status": "ok"}


def test_database_outage_answers_503(guest_client):
    with mock.patch("config.views.connection") as connection:
        connection.cursor.side_effect = OperationalError
        response = guest_client.get("/api/v1/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
