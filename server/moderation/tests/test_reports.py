from datetime import timedelta

import pytest

from accounts.services.deletion import delete_account
from accounts.tests.clients import create_client
from chat.tests.factories import create_message
from chat.tests.sockets import run_sync
from moderation.models import EvidencePhoto, Report
from moderation.services.decisions import resolve_report
from moderation.tasks import delete_expired_reports
from moderation.tests.factories import file_report
from posts.tests.factories import EventFactory, PhotoFactory, PostFactory
from posts.tests.requests import get_post_url

pytestmark = pytest.mark.django_db


def request_report(client, post, reason="spam"):
    return client.post(get_post_url(post.id, "report"), {"reason": reason})


def fetch_queue(client, **query):
    return client.get("/api/v1/moderation/reports", query).json()["results"]


def list_evidence_files(media_root):
    return list((media_root / "evidence").glob("*.jpg"))


@pytest.mark.parametrize(
    ("path", "fixture_name", "expected_type", "expected_text"),
    [
        ("posts", "post", "post", "Cheap watches"),
        ("messages", "message", "message", "Cheap watches"),
        ("businesses", "business", "business", "Cheap watches\n12 Market Street"),
        ("users", "author", "user", "Ana"),
    ],
)
def test_report_enters_queue_with_copy(
    request, member_client, moderator_client, path, fixture_name, expected_type, expected_text
):
    content = request.getfixturevalue(fixture_name)

    member_client.post(f"/api/v1/{path}/{content.id}/report", {"reason": "spam"})

    [report] = fetch_queue(moderator_client)
    assert (report["targetType"], report["evidence"]["text"]) == (expected_type, expected_text)


async def test_socket_frame_stores_report(connect_socket, member, message):
    socket = await connect_socket(member)

    await socket.request(type="message:report", messageId=message.id, reason=" spam ")

    report = await run_sync(Report.objects.get)
    assert (report.target_id, report.reason) == (message.id, "spam")


def test_event_evidence_includes_title():
    report = file_report(EventFactory(text="Come along", event__title="Watch sale"))

    assert report.evidence_text == "Watch sale\nCome along"


def test_second_report_by_same_reporter_changes_nothing(member_client, post):
    request_report(member_client, post, "spam")

    response = request_report(member_client, post, "harassment")

    assert (response.status_code, Report.objects.get().reason) == (204, "spam")


@pytest.mark.parametrize(
    ("reason", "expected_code"),
    [("  ", "blank"), ("x" * 501, "max_length"), ("a\x00", "null_characters_not_allowed")],
)
def test_report_rejects_invalid_reason(member_client, post, reason, expected_code):
    assert request_report(member_client, post, reason).json()["fields"] == {
        "reason": [expected_code]
    }


def test_reports_are_rate_limited(member_client, post, settings):
    settings.REPORTS_PER_HOUR = 1
    request_report(member_client, post)

    assert request_report(member_client, PostFactory()).status_code == 429


def test_blocked_anonymous_post_can_be_reported(member_client):
    post = PostFactory(anonymous=True)
    member_client.post(get_post_url(post.id, "block"))

    assert request_report(member_client, post).status_code == 204


def test_message_of_blocked_anonymous_post_can_be_reported(member_client):
    post = PostFactory(anonymous=True)
    message = create_message(sender=post.author, thread_id=post.id)
    member_client.post(f"/api/v1/messages/{message.id}/block")

    response = member_client.post(f"/api/v1/messages/{message.id}/report", {"reason": "spam"})

    assert response.status_code == 204


def test_queue_names_anonymous_author_to_moderator(moderator_client, author):
    file_report(PostFactory(author=author, anonymous=True))

    [report] = fetch_queue(moderator_client)

    assert (report["author"]["id"], report["evidence"]["isAnonymous"]) == (str(author.id), True)


def test_queue_lists_oldest_report_first(moderator_client, post, clock):
    first_report = file_report(post)
    clock.shift(timedelta(minutes=1))
    second_report = file_report(post)

    report_ids = [report["id"] for report in fetch_queue(moderator_client)]

    assert report_ids == [str(first_report.id), str(second_report.id)]


def test_queue_has_fixed_query_count(moderator_client, django_assert_num_queries):
    for photo in PhotoFactory.create_batch(3):
        file_report(photo.post)

    with django_assert_num_queries(3):
        fetch_queue(moderator_client)


def test_evidence_survives_edit(moderator_client, post):
    file_report(post)

    create_client(post.author).patch(get_post_url(post.id), {"text": "Nice weather"})

    assert fetch_queue(moderator_client)[0]["evidence"]["text"] == "Cheap watches"


def test_evidence_photo_survives_deletion(
    moderator_client, post, media_root, django_capture_on_commit_callbacks
):
    expected_content = (media_root / PhotoFactory(post=post).file).read_bytes()
    file_report(post)

    with django_capture_on_commit_callbacks(execute=True):
        delete_account(user=post.author)

    [photo_url] = fetch_queue(moderator_client)[0]["evidence"]["photoUrls"]
    assert moderator_client.get(photo_url).content == expected_content


def test_reports_of_one_photo_share_copy(post, media_root):
    PhotoFactory(post=post)

    file_report(post)
    file_report(post)

    assert len(list_evidence_files(media_root)) == 1


def test_report_is_stored_when_photo_file_is_missing(post, media_root):
    (media_root / PhotoFactory(post=post).file).unlink()

    assert file_report(post).evidence_photos.count() == 0


@pytest.mark.parametrize(
    ("age", "expected_count"), [(timedelta(days=30, seconds=-1), 1), (timedelta(days=30), 0)]
)
def test_report_and_photo_are_deleted_30_days_after_resolution(
    clock, moderator, post, media_root, django_capture_on_commit_callbacks, age, expected_count
):
    PhotoFactory(post=post)
    resolve_report(moderator=moderator, report_id=file_report(post).id, action="dismiss")
    clock.shift(age)

    with django_capture_on_commit_callbacks(execute=True):
        delete_expired_reports()

    counts = (Report.objects.count(), len(list_evidence_files(media_root)))
    assert counts == (expected_count, expected_count)


def test_open_report_keeps_photo_shared_with_expired_report(clock, moderator, post):
    PhotoFactory(post=post)
    open_report = file_report(post)
    resolve_report(moderator=moderator, report_id=file_report(post).id, action="dismiss")
    clock.shift(timedelta(days=365))

    delete_expired_reports()

    assert list(EvidencePhoto.objects.get().reports.all()) == [open_report]


def test_deleting_reporter_keeps_report_without_their_words(member, post):
    file_report(post, reporter=member, reason="I live next door")

    delete_account(user=member)

    report = Report.objects.get()
    assert (report.reporter, report.reason, report.state) == (None, "", "open")
