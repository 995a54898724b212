import json
import threading

import pytest
import requests
import responses

from accounts.tests.clients import create_client
from businesses.ideas import client as completions_client
from businesses.tests.factories import BusinessFactory

MODEL_URL = "https://model.example/v1/chat/completions"
IDEAS = ["Fresh bread", "Warm buns", "Rye today"]


@pytest.fixture(autouse=True)
def model_server(settings):
    settings.IDEAS_API_URL = MODEL_URL
    settings.IDEAS_API_KEY = ""
    with responses.RequestsMock(assert_all_requests_are_fired=False) as mock:
        yield mock


@pytest.fixture
def request_ideas(db):
    business = BusinessFactory(pro=True, name="Corner Bakery", differentiator="Wood oven")
    client = create_client(business.owner)
    return lambda **body: client.post("/api/v1/ideas", body)


def build_completion(content, finish_reason="stop"):
    message = {"role": "assistant", "content": content}
    return {"choices": [{"index": 0, "message": message, "finish_reason": finish_reason}]}


def build_ideas_completion(ideas, finish_reason="stop"):
    return build_completion(json.dumps({"ideas": ideas}), finish_reason)


def get_error(response):
    return response.status_code, response.json()["code"]


def test_ideas_returns_three_texts(request_ideas, model_server):
    model_server.post(MODEL_URL, json=build_ideas_completion(IDEAS))

    assert request_ideas().json() == {"ideas": IDEAS}


def test_ideas_accepts_500_emoji(request_ideas, model_server):
    model_server.post(MODEL_URL, json=build_ideas_completion(["😀" * 500] * 3))

    assert request_ideas().status_code == 200


def test_ideas_sends_name_differentiator_and_draft(request_ideas, model_server):
    model_server.post(MODEL_URL, json=build_ideas_completion(IDEAS))

    request_ideas(draft='2 for 1 on "rye"')

    user_message = json.loads(model_server.calls[0].request.body)["messages"][-1]
    assert json.loads(user_message["content"]) == {
        "name": "Corner Bakery",
        "differentiator": "Wood oven",
        "draft": '2 for 1 on "rye"',
    }


def test_ideas_sends_api_key_as_bearer_token(request_ideas, model_server, settings):
    settings.IDEAS_API_KEY = "model-key"
    model_server.post(MODEL_URL, json=build_ideas_completion(IDEAS))

    request_ideas()

    assert model_server.calls[0].request.headers["Authorization"] == "Bearer model-key"


def test_ideas_requires_pro(member_client, business):
    assert get_error(member_client.post("/api/v1/ideas", {})) == (403, "pro_required")


def test_ideas_requires_business(member_client):
    assert get_error(member_client.post("/api/v1/ideas", {})) == (403, "pro_required")


def test_ideas_reports_missing_endpoint(request_ideas, settings):
    settings.IDEAS_API_URL = ""

    assert get_error(request_ideas()) == (503, "ideas_not_configured")


def test_ideas_rejects_request_past_hourly_limit(request_ideas, model_server, settings):
    settings.IDEAS_PER_HOUR = 2
    model_server.post(MODEL_URL, json=build_ideas_completion(IDEAS))

    assert [request_ideas().status_code for _ in range(3)] == [200, 200, 429]


@pytest.mark.parametrize(
    "reply", [{"status": 503}, {"status": 401}, {"body": requests.ConnectionError()}]
)
def test_ideas_reports_unavailable_model_server(request_ideas, model_server, reply):
    model_server.post(MODEL_URL, **reply)

    assert get_error(request_ideas()) == (503, "ideas_unavailable")


def test_ideas_times_out_while_reply_is_still_pending(request_ideas, monkeypatch):
    reply_released = threading.Event()
    monkeypatch.setattr(completions_client, "TIMEOUT_SECONDS", 0.01)
    monkeypatch.setattr(completions_client, "post_payload", lambda _: reply_released.wait())

    try:
        assert get_error(request_ideas()) == (503, "ideas_timeout")
    finally:
        reply_released.set()


@pytest.mark.parametrize(
    "reply",
    [
        {"body": "<html>Welcome</html>"},
        {"body": b'{"choices": [{"message": {"content": "\xff"}}]}'},
        {"json": {"choices": []}},
        {"json": build_completion(None)},
        {"json": build_completion("Here are three ideas:")},
        {"json": build_ideas_completion(IDEAS, finish_reason="length")},
        {"json": build_ideas_completion(IDEAS[:2])},
        {"json": build_ideas_completion([*IDEAS[:2], " "])},
        {"json": build_ideas_completion([*IDEAS[:2], "x" * 501])},
        {"json": build_ideas_completion([1, 2, 3])},
    ],
)
def test_ideas_rejects_malformed_reply(request_ideas, model_server, reply):
    model_server.post(MODEL_URL, **reply)

    assert get_error(request_ideas()) == (503, "ideas_invalid_reply")
