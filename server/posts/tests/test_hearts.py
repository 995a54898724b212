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
