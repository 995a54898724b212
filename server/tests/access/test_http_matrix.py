import pytest

from tests.access.http_matrix import ROWS
from tests.access.openapi import OPERATIONS
from tests.access.scenario import ROLES


def send_request(scenario, row, role):
    operation = OPERATIONS[row.operation_id]
    url = "/api/v1" + operation["path"].format(**row.get_path_parameters(scenario))
    data = row.get_data(scenario)
    options = {"format": "multipart"} if "file" in data else {}
    return getattr(scenario.create_client(role), operation["method"])(url, data, **options)


def test_every_operation_has_row():
    assert {row.operation_id for row in ROWS} == set(OPERATIONS)


def test_every_success_status_is_documented():
    undocumented = {
        (row.operation_id, status)
        for row in ROWS
        for status in row.statuses
        if status < 400 and str(status) not in OPERATIONS[row.operation_id]["responses"]
    }

    assert undocumented == set()


@pytest.mark.parametrize(
    ("row", "role", "expected_status"),
    [
        pytest.param(row, role, status, id=f"{row.operation_id}-{role}-{status}")
        for row in ROWS
        for role, status in zip(ROLES, row.statuses, strict=True)
    ],
)
def test_role_receives_status(scenario, row, role, expected_status):
    response = send_request(scenario, row, role)

    assert response.status_code == expected_status, response.content


@pytest.mark.parametrize(
    "row",
    [row for row in ROWS if row.get_status("owner") < 300 and row.get_status("suspended") == 403],
    ids=lambda row: row.operation_id,
)
def test_suspension_also_stops_owner(scenario, row):
    scenario.owner.suspended_at = scenario.suspended.suspended_at
    scenario.owner.save()

    assert send_request(scenario, row, "owner").json()["code"] == "account_suspended"
