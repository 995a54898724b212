"""Schemathesis checks each operation against openapi.yaml, as a caller who has access to it."""

import json

import pytest
import responses
import schemathesis
from django.core.cache import cache
from django.core.signals import request_finished, request_started
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections, connection, transaction
from hypothesis import HealthCheck, Phase, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from accounts.tests.clients import create_access_token
from businesses.tests.test_ideas import IDEAS, MODEL_URL, build_ideas_completion
from config.settings.base import BASE_DIR, env
from tests.access.http_matrix import ROWS
from tests.access.openapi import OPERATIONS

EXAMPLE_COUNT = env.int("SCHEMATHESIS_EXAMPLE_COUNT", default=15)
REFUSALS = range(400, 500)
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


def has_input(row):
    operation = OPERATIONS[row.operation_id]
    locations = {parameter["in"] for parameter in operation.get("parameters", [])}
    return "requestBody" in operation or "query" in locations


ROWS_WITH_INPUT = list({row.operation_id: row for row in reversed(ROWS) if has_input(row)}.values())


@pytest.fixture(scope="module")
def api_schema():
    # Otherwise a quarter of the invalid requests lack the token, and stop at 401.
    config = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
    return schemathesis.openapi.from_path(BASE_DIR / "openapi.yaml", config=config)


@pytest.fixture(scope="module")
def application():
    # As in Django's test client: these receivers would close the test's transaction.
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield get_wsgi_application()
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


@pytest.fixture(autouse=True)
def model_server(scenario, settings):
    settings.IDEAS_API_URL = MODEL_URL
    with responses.RequestsMock(assert_all_requests_are_fired=False) as mock:
        mock.post(MODEL_URL, json=build_ideas_completion(IDEAS))
        yield


class OperationCaller:
    def __init__(self, *, api_schema, application, scenario, row):
        self.application = application
        self.operation = api_schema.find_operation_by_id(row.operation_id)
        self.path_parameters = row.get_path_parameters(scenario)
        self.input_name = "query" if self.operation.method.lower() == "get" else "body"
        data = row.get_data(scenario)
        is_upload = "file" in data
        self.valid_input = (
            {"file": data["file"].read()}
            if is_upload
            else json.loads(json.dumps(data, default=str))
        )
        role = min(
            ("owner", "member", "moderator"), key=lambda role: row.get_status(role) in REFUSALS
        )
        self.headers = {"Authorization": f"Bearer {create_access_token(getattr(scenario, role))}"}

    def build_valid_case(self):
        inputs = {self.input_name: self.valid_input} if self.valid_input else {}
        return self.operation.Case(path_parameters=self.path_parameters, **inputs)

    def draw_case(self, data, mode):
        """Mixes in valid fields, since a wholly random input seldom gets past the serializer."""
        case = data.draw(self.operation.as_strategy(mode, path_parameters=self.path_parameters))
        generated_input = getattr(case, self.input_name)
        if isinstance(generated_input, dict):
            valid_fields = {
                name: value for name, value in self.valid_input.items() if data.draw(st.booleans())
            }
            setattr(case, self.input_name, {**generated_input, **valid_fields})
        return case

    def call_and_roll_back(self, case):
        cache.clear()
        with transaction.atomic():
            response = case.call(app=self.application, headers=self.headers)
            case.validate_response(response, checks=CHECKS)
            connection.check_constraints()
            transaction.set_rollback(True)
        return response


@pytest.fixture
def caller(api_schema, application, scenario, row):
    return OperationCaller(
        api_schema=api_schema, application=application, scenario=scenario, row=row
    )


@pytest.mark.parametrize("row", ROWS, ids=lambda row: row.operation_id)
def test_valid_request_gets_documented_response(caller, row):
    response = caller.call_and_roll_back(caller.build_valid_case())

    # No valid sign-in code exists without a round trip to Google.
    assert response.status_code < 400 or row.operation_id == "signIn", response.text


@pytest.mark.parametrize("mode", GenerationMode, ids=lambda mode: mode.value)
@pytest.mark.parametrize("row", ROWS_WITH_INPUT, ids=lambda row: row.operation_id)
@hypothesis_settings(
    max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
)
@given(data=st.data())
def test_generated_request_gets_documented_response(caller, mode, data):
    response = caller.call_and_roll_back(caller.draw_case(data, mode))

    assert response.status_code < 500
