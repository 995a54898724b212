"""Account deletion across every app, checked against the whole database and photo storage."""

from datetime import timedelta
from types import SimpleNamespace

import pytest
from django.apps import apps
from django.contrib.admin.models import CHANGE, LogEntry
from django.db import connection

from accounts.models import User
from accounts.services.sessions import start_session
from accounts.services.sign_in import create_sign_in_code
from accounts.tests.clients import create_client
from accounts.tests.factories import UserBlockFactory, UserFactory
from businesses.tests.factories import BusinessFactory
from chat.tests.factories import create_direct_thread, create_message
from circles.models import CircleRemoval
from circles.tests.factories import CircleFactory
from common.tests.images import create_image_upload
from moderation.models import Report
from moderation.services.decisions import moderate_target, resolve_report
from moderation.tasks import delete_expired_reports
from notifications.models import NotificationMute, NotificationType
from posts.models import Post
from posts.tests.factories import AlertFactory, EventFactory, PhotoFactory, PostFactory
from posts.tests.requests import CENTER, publish_event, publish_post, upload_photo

pytestmark = pytest.mark.django_db

# Occurs in the user's name, email and Google sub, and in every text that the user writes.
MARKER = "quillfeather"


def call_api(user, method, path, body=None, **options):
    response = getattr(create_client(user), method)(f"/api/v1/{path}", body, **options)
    assert response.status_code < 300, (path, response.content)
    return response


def create_own_content(user, neighbour):
    client = create_client(user)
    business = BusinessFactory(owner=user, name=MARKER, address=MARKER, pro=True)
    for path in ("me/avatar", f"businesses/{business.id}/logo"):
        call_api(user, "put", path, {"file": create_image_upload()}, format="multipart")
    circle = CircleFactory(admin=user, members=[neighbour], point=business.point)
    responses = [
        publish_post(client, text=MARKER, anonymous=True),
        publish_post(client, text=MARKER, circleId=circle.id, idempotency_key=MARKER),
        publish_post(client, text=MARKER, businessId=business.id),
        publish_post(client, text=MARKER, kind="alert", alertType="lost_pet"),
        publish_event(client, text=MARKER, event={"title": MARKER}),
    ]
    post_ids = [response.json()["id"] for response in responses]
    for post_id in post_ids:
        assert upload_photo(client, post_id, altText=MARKER).status_code == 201
        call_api(neighbour, "post", f"posts/{post_id}/heart")
        create_message(sender=neighbour, thread_id=post_id)
    call_api(neighbour, "post", f"posts/{post_ids[-1]}/rsvp", {"state": "going"})
    call_api(user, "delete", f"posts/{post_ids[0]}")
    create_message(sender=user, thread_id=create_direct_thread(user, neighbour).id, text=MARKER)
    return circle


def react_to_neighbour(user, neighbour, photo):
    business = BusinessFactory(owner=neighbour)
    alert = AlertFactory(author=neighbour, alert_type="lost_pet")
    event = EventFactory(author=neighbour)
    call_api(user, "post", f"businesses/{business.id}/heart")
    call_api(user, "post", f"posts/{alert.id}/heart")
    call_api(user, "post", f"posts/{alert.id}/vote", {"vote": "seen", **CENTER})
    call_api(user, "post", f"posts/{event.id}/rsvp", {"state": "going"})
    call_api(user, "post", f"photos/{photo.id}/view")
    create_message(sender=user, thread_id=alert.id, text=MARKER)
    return business, alert, event


def create_account_records(user):
    start_session(user=user)
    create_sign_in_code(user=user, code_challenge="challenge")
    UserBlockFactory(blocker=user)
    UserBlockFactory(blocked=user)
    CircleRemoval.objects.create(circle=CircleFactory(), user=user, invite_code="WEAVER27")
    NotificationMute.objects.create(user=user, type=NotificationType.SIGHTING)


def moderate_neighbour(user, neighbour):
    post = PostFactory(author=neighbour, anonymous=True)
    call_api(user, "post", f"posts/{post.id}/report", {"reason": MARKER})
    call_api(user, "post", f"posts/{post.id}/block")
    resolve_report(moderator=user, report_id=Report.objects.get().id, action="dismiss")
    LogEntry.objects.create(user=user, action_flag=CHANGE)


@pytest.fixture
def account(clock, django_capture_on_commit_callbacks):
    """A user who has used every feature, and a neighbour who owns one photo."""
    user = UserFactory(
        display_name=MARKER, email=f"{MARKER}@example.com", google_sub=MARKER, moderator=True
    )
    neighbour = UserFactory()
    photo = PhotoFactory(post=PostFactory(author=neighbour))
    with django_capture_on_commit_callbacks(execute=True):
        circle = create_own_content(user, neighbour)
        business, alert, event = react_to_neighbour(user, neighbour, photo)
        create_account_records(user)
        moderate_neighbour(user, neighbour)
    return SimpleNamespace(
        user=user,
        neighbour=neighbour,
        photo=photo,
        circle=circle,
        business=business,
        alert=alert,
        event=event,
    )


@pytest.fixture
def deleted_account(account, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        call_api(account.user, "delete", "me")
    return account


@pytest.fixture
def deleted_reported_account(account, django_capture_on_commit_callbacks):
    """The user and one of the user's posts were reported, and the reports resolved."""
    post = Post.objects.filter(author=account.user, kind="alert").get()
    moderator = UserFactory(moderator=True)
    for path in (f"posts/{post.id}/report", f"users/{account.user.id}/report"):
        call_api(account.neighbour, "post", path, {"reason": "Spam"})
    with django_capture_on_commit_callbacks(execute=True):
        for target_type, target_id, action in (
            ("post", post.id, "hide"),
            ("user", account.user.id, "suspend"),
        ):
            moderate_target(
                moderator=moderator,
                target_type=target_type,
                target_id=target_id,
                action=action,
                reason=f"{MARKER} posts spam",
            )
        call_api(account.user, "delete", "me")
    return account


def list_stored_files(media_root):
    return {str(file.relative_to(media_root)) for file in media_root.rglob("*.jpg")}


def find_tables_holding(text):
    matching_tables = set()
    with connection.cursor() as cursor:
        for table in connection.introspection.django_table_names():
            cursor.execute(f'SELECT 1 FROM "{table}" row WHERE row::text ILIKE %s', [f"%{text}%"])
            if cursor.fetchone():
                matching_tables.add(table)
    return matching_tables


def test_fixture_fills_every_table_that_refers_to_users(account):
    referring_tables = {
        model._meta.db_table
        for model in apps.get_models()
        if any(field.related_model is User for field in model._meta.fields)
    }

    assert referring_tables - find_tables_holding(account.user.id) == set()


def test_no_row_holds_user_id(deleted_account):
    assert find_tables_holding(deleted_account.user.id) == set()


def test_no_row_holds_name_email_or_content(deleted_account):
    assert find_tables_holding(MARKER) == set()


def test_no_post_of_user_remains(deleted_account):
    assert not Post.objects.exclude(author=deleted_account.neighbour).exists()


def test_only_files_of_others_remain(deleted_account, media_root):
    photo = deleted_account.photo

    assert list_stored_files(media_root) == {photo.file, photo.thumbnail}


def test_counts_on_content_of_others_are_corrected(deleted_account):
    alert, event, business = (
        call_api(deleted_account.neighbour, "get", path).json()
        for path in (
            f"posts/{deleted_account.alert.id}",
            f"posts/{deleted_account.event.id}",
            f"businesses/{deleted_account.business.id}",
        )
    )

    assert (alert["heartsCount"], alert["replyCount"], alert["alert"]["seenCount"]) == (0, 0, 0)
    assert (event["event"]["goingCount"], business["heartsCount"]) == (0, 0)


def test_circle_passes_to_remaining_member(deleted_account):
    deleted_account.circle.refresh_from_db()

    assert deleted_account.circle.admin == deleted_account.neighbour


def test_only_report_copies_remain_of_reported_user(deleted_reported_account):
    user_id = deleted_reported_account.user.id

    assert find_tables_holding(MARKER) | find_tables_holding(user_id) == {"moderation_report"}


def test_report_copies_are_erased_after_retention(
    deleted_reported_account, clock, media_root, django_capture_on_commit_callbacks
):
    user, photo = deleted_reported_account.user, deleted_reported_account.photo
    clock.shift(timedelta(days=31))

    with django_capture_on_commit_callbacks(execute=True):
        delete_expired_reports()

    assert find_tables_holding(MARKER) | find_tables_holding(user.id) == set()
    assert list_stored_files(media_root) == {photo.file, photo.thumbnail}
