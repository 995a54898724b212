"""API calls that the tests share. Points default to that of the factories."""

from datetime import timedelta

from django.utils import timezone

from common.geo import METERS_PER_DEGREE
from common.tests.images import create_image_upload

CENTER = {"lat": 40.4, "lng": -3.7}


def get_latitude_north_by(meters):
    return CENTER["lat"] + meters / METERS_PER_DEGREE


def get_post_url(post_id, action=None):
    return f"/api/v1/posts/{post_id}/{action}" if action else f"/api/v1/posts/{post_id}"


def publish_post(client, *, idempotency_key=None, **fields):
    headers = {"Idempotency-Key": idempotency_key} if idempotency_key else {}
    body = {"kind": "balloon", "text": "Hello", **CENTER, **fields}
    return client.post("/api/v1/posts", body, headers=headers)


def publish_event(client, *, event=None, **fields):
    details = {
        "title": "Jazz night",
        "category": "music",
        "startsAt": timezone.now() + timedelta(hours=2),
        "endsAt": timezone.now() + timedelta(hours=4),
        "timeZone": "Europe/Madrid",
        **(event or {}),
    }
    return publish_post(client, kind="event", event=details, **fields)


def upload_photo(client, post_id, *, idempotency_key=None, **fields):
    headers = {"Idempotency-Key": idempotency_key} if idempotency_key else {}
    body = {"file": create_image_upload(), **fields}
    return client.post(get_post_url(post_id, "photos"), body, format="multipart", headers=headers)


def cast_vote(client, post_id, vote, **fields):
    return client.post(get_post_url(post_id, "vote"), {"vote": vote, **fields})


def fetch_post(client, post_id, **query):
    return _fetch_json(client, get_post_url(post_id), query)


def fetch_nearby_page(client, **query):
    return _fetch_json(client, "/api/v1/posts", {**CENTER, **query})


def fetch_nearby_ids(client, **query):
    return [post["id"] for post in fetch_nearby_page(client, **query)["results"]]


def fetch_list_ids(client, path, **query):
    return [post["id"] for post in _fetch_json(client, f"/api/v1/{path}", query)["results"]]


def fetch_map(client, **query):
    return _fetch_json(client, "/api/v1/map", {**CENTER, **query})


def get_ids(*posts):
    return [str(post.id) for post in posts]


def _fetch_json(client, url, query):
    response = client.get(url, query)
    assert response.status_code == 200, response.content
    return response.json()
