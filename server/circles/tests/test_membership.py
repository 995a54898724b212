from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import connection

from accounts.tests.clients import create_client
from accounts.tests.factories import UserFactory
from circles.tests.factories import CircleFactory

pytestmark = pytest.mark.django_db

INVITE_CODE = "K7MQ2XWP"


@pytest.fixture
def circle():
    return CircleFactory(invite_code=INVITE_CODE)


def request_join(client, invite_code=INVITE_CODE):
    return client.post("/api/v1/circles/join", {"inviteCode": invite_code})


def request_removal(circle, user):
    return create_client(circle.admin).delete(f"/api/v1/circles/{circle.id}/members/{user.id}")


@pytest.mark.parametrize(
    "typed_code",
    [
        "K7MQ2XWP",
        "k7mq-2xwp",
        " K7MQ 2XWP\n",
        "K7MQ\u20132XWP",
        "K7MQ\u00a02XWP",
        "Ｋ７ＭＱ２ＸＷＰ",
    ],
)
def test_join_accepts_code_as_typed(circle, member_client, typed_code):
    body = request_join(member_client, typed_code).json()

    assert (body["id"], body["memberCount"]) == (str(circle.id), 2)


def test_join_twice_adds_one_member(circle, member_client):
    request_join(member_client)

    assert request_join(member_client).json()["memberCount"] == 2


def test_join_throttles_eleventh_attempt_in_minute(circle, member_client, clock):
    for _ in range(10):
        request_join(member_client, "ZZZZZZZZ")

    response = request_join(member_client)

    assert (response.status_code, response.json()["retryAfterSeconds"]) == (429, 60)


def test_join_rejects_full_circle(circle, member_client, settings):
    settings.MAX_CIRCLE_MEMBERS = 1

    response = request_join(member_client)

    assert (response.status_code, response.json()["code"]) == (409, "circle_full")


@pytest.mark.django_db(transaction=True)
def test_concurrent_joins_respect_member_limit(circle, settings):
    settings.MAX_CIRCLE_MEMBERS = 3
    clients = [create_client(user) for user in UserFactory.create_batch(6)]

    def join_in_thread(client):
        try:
            return request_join(client).status_code
        finally:
            connection.close()

    with ThreadPoolExecutor(len(clients)) as executor:
        status_codes = sorted(executor.map(join_in_thread, clients))

    assert status_codes == [200, 200, 409, 409, 409, 409]


def test_removed_member_cannot_rejoin_with_same_code(circle, member, member_client):
    request_join(member_client)
    request_removal(circle, member)

    response = request_join(member_client)

    assert (response.status_code, response.json()["code"]) == (403, "removed_from_circle")


def test_removed_member_can_rejoin_with_new_code(circle, member, member_client):
    request_join(member_client)
    request_removal(circle, member)
    create_client(circle.admin).put(
        f"/api/v1/circles/{circle.id}/invite-code", {"inviteCode": "ABCD2345"}
    )

    assert request_join(member_client, "ABCD2345").status_code == 200


def test_remove_member_answers_404_for_non_member(circle, member):
    assert request_removal(circle, member).status_code == 404


def test_admin_cannot_remove_self(circle):
    assert request_removal(circle, circle.admin).json()["code"] == "admin_cannot_leave"


def test_leave_ends_access(circle, member_client):
    request_join(member_client)

    member_client.post(f"/api/v1/circles/{circle.id}/leave")

    assert member_client.get(f"/api/v1/circles/{circle.id}").status_code == 404


def test_member_who_left_can_rejoin_with_same_code(circle, member_client):
    request_join(member_client)
    member_client.post(f"/api/v1/circles/{circle.id}/leave")

    assert request_join(member_client).status_code == 200


def test_admin_cannot_leave(circle):
    response = create_client(circle.admin).post(f"/api/v1/circles/{circle.id}/leave")

    assert (response.status_code, response.json()["code"]) == (409, "admin_cannot_leave")


def test_list_members_pages_through_each_member_once(member, member_client, clock):
    other_users = UserFactory.create_batch(4)
    circle = CircleFactory(admin=member, members=other_users)
    url = f"/api/v1/circles/{circle.id}/members"

    first_page = member_client.get(url, {"limit": 3}).json()
    second_page = member_client.get(url, {"cursor": first_page["nextCursor"]}).json()

    user_ids = [entry["user"]["id"] for entry in first_page["results"] + second_page["results"]]
    assert user_ids == [str(user.id) for user in [member, *other_users]]


def test_list_members_has_fixed_query_count(member, member_client, django_assert_num_queries):
    circle = CircleFactory(admin=member, members=UserFactory.create_batch(5))

    with django_assert_num_queries(3):
        member_client.get(f"/api/v1/circles/{circle.id}/members")
