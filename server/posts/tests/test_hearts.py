import pytest

from accounts.services.deletion import delete_account
from accounts.tests.factories import UserFactory
from circles.services.administration import delete_circle
from circles.tests.factories import CircleFactory
from posts.services.deletion import delete_post
from posts.services.hearts import add_heart, remove_heart
from posts.tests.factories import PostFactory
from posts.tests.requests import get_post_url


def test_repeated_heart_counts_once(member_client):
    url = get_post_url(PostFactory().id, "heart")
    member_client.post(url)

    post = member_client.post(url).json()

    assert (post["heartsCount"], post["hasHeart"]) == (1, True)


def test_removing_heart_twice_subtracts_once(member_client, other_client):
    url = get_post_url(PostFactory().id, "heart")
    other_client.post(url)
    member_client.post(url)
    member_client.delete(url)

    post = member_client.delete(url).json()

    assert (post["heartsCount"], post["hasHeart"]) == (1, False)


def test_guest_cannot_add_heart(guest_client):
    assert guest_client.post(get_post_url(PostFactory().id, "heart")).status_code == 401


def test_heart_on_business_post_adds_to_business_total(business, other_client):
    other_client.post(get_post_url(PostFactory(business=business).id, "heart"))

    business.refresh_from_db()
    assert business.hearts_count == 1


def test_removed_heart_leaves_business_total(business, other_client):
    url = get_post_url(PostFactory(business=business).id, "heart")
    other_client.post(url)

    other_client.delete(url)

    business.refresh_from_db()
    assert business.hearts_count == 0


def test_hearts_of_deleted_post_leave_business_total(business, member_client, other_client):
    deleted, kept = PostFactory.create_batch(2, business=business)
    for post in (deleted, kept):
        other_client.post(get_post_url(post.id, "heart"))

    member_client.delete(get_post_url(deleted.id))

    business.refresh_from_db()
    assert business.hearts_count == 1


@pytest.fixture
def other_user(db):
    return UserFactory()


@pytest.fixture
def hearted_circle_post(business, other_user):
    """The business also has a public post, with the owner's heart."""
    add_heart(user=business.owner, post_id=PostFactory(business=business).id)
    circle = CircleFactory(admin=business.owner, members=[other_user])
    post = PostFactory(business=business, circle=circle)
    add_heart(user=other_user, post_id=post.id)
    return post


def test_heart_on_circle_post_stays_out_of_business_total(business, hearted_circle_post):
    business.refresh_from_db()

    assert business.hearts_count == 1


@pytest.mark.parametrize(
    "remove_circle_heart",
    [
        lambda post, user: remove_heart(user=user, post_id=post.id),
        lambda post, user: delete_post(author=post.author, post_id=post.id),
        lambda post, user: delete_circle(user=post.author, circle_id=post.circle_id),
        lambda post, user: delete_account(user=user),
    ],
    ids=["heart", "post", "circle", "account"],
)
def test_removing_heart_of_circle_post_keeps_business_total(
    business, hearted_circle_post, other_user, remove_circle_heart
):
    remove_circle_heart(hearted_circle_post, other_user)

    business.refresh_from_db()
    assert business.hearts_count == 1
