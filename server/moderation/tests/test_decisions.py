import pytest

from accounts.services.deletion import delete_account
from accounts.tests.clients import create_client
from chat.tests.sockets import run_sync
from moderation.models import AuditEntry, Report
from moderation.tests.factories import file_report
from posts.tests.factories import PhotoFactory, PostFactory
from posts.tests.requests import fetch_nearby_ids, get_ids, get_post_url, publish_post

pytestmark = pytest.mark.django_db

REASON = "Adverts for counterfeit goods are not allowed."


@pytest.fixture
def resolve(moderator_client):
    def request_resolution(report, action, reason=REASON):
        url = f"/api/v1/moderation/reports/{report.id}/resolve"
        return moderator_client.post(url, {"action": action, "reason": reason})

    return request_resolution


def test_hide_removes_post_from_list(resolve, post, guest_client):
    resolve(file_report(post), "hide")

    assert fetch_nearby_ids(guest_client) == []


def test_hide_revokes_photo_url(resolve, post, guest_client):
    photo = PhotoFactory(post=post)

    resolve(file_report(post), "hide")

    assert guest_client.get(f"/api/v1/photos/{photo.id}").status_code == 404


def test_hide_removes_message_from_thread(resolve, message, guest_client):
    resolve(file_report(message), "hide")

    assert guest_client.get(f"/api/v1/threads/{message.thread_id}/messages").json()["results"] == []


def test_hide_removes_business_card(resolve, business, guest_client):
    resolve(file_report(business), "hide")

    assert guest_client.get(f"/api/v1/businesses/{business.id}").status_code == 404


def test_restore_returns_post_to_list(resolve, post, guest_client):
    report = file_report(post)
    resolve(report, "hide")

    resolve(report, "restore")

    assert fetch_nearby_ids(guest_client) == get_ids(post)


def test_restore_works_without_report(resolve, moderator_client, post, guest_client):
    resolve(file_report(post), "hide")
    Report.objects.all().delete()

    moderator_client.post(
        "/api/v1/moderation/actions",
        {"action": "restore", "targetType": "post", "targetId": post.id},
    )

    assert fetch_nearby_ids(guest_client) == get_ids(post)


@pytest.mark.parametrize(
    ("action", "expected_states"),
    [
        ("hide", ["actioned", "actioned", "open"]),
        ("suspend", ["actioned", "actioned", "open"]),
        ("dismiss", ["dismissed", "open", "open"]),
    ],
)
def test_action_closes_reports(resolve, author, post, action, expected_states):
    reports = [file_report(post), file_report(post), file_report(PostFactory(author=author))]

    resolve(reports[0], action)

    assert [Report.objects.get(id=report.id).state for report in reports] == expected_states


@pytest.mark.parametrize("action", ["hide", "suspend"])
def test_sanction_requires_reason(resolve, post, action):
    assert resolve(file_report(post), action, " ").json()["fields"] == {"reason": ["required"]}


@pytest.mark.parametrize("action", ["hide", "suspend", "dismiss"])
def test_repeated_action_conflicts(resolve, post, action):
    report = file_report(post)
    resolve(report, action)

    response = resolve(report, action)

    assert (response.status_code, response.json()["code"]) == (409, "action_not_available")


def test_user_cannot_be_hidden(resolve, author):
    assert resolve(file_report(author), "hide").status_code == 409


def test_moderator_cannot_suspend_self(resolve, moderator):
    assert resolve(file_report(moderator), "suspend").status_code == 409


def test_suspend_stops_author_of_deleted_post(resolve, author, post):
    report = file_report(post)
    author_client = create_client(author)
    author_client.delete(get_post_url(post.id))

    resolve(report, "suspend")

    assert publish_post(author_client).json()["code"] == "account_suspended"


async def test_suspend_closes_sockets(connect_socket, resolve, author):
    socket = await connect_socket(author)

    await run_sync(resolve, await run_sync(file_report, author), "suspend")

    assert (await socket.receive())["type"] == "error"
    assert await socket.receive_close_code() == 4401


def test_unsuspend_lets_author_post_again(resolve, author):
    report = file_report(author)
    resolve(report, "suspend")

    resolve(report, "unsuspend")

    assert publish_post(create_client(author)).status_code == 201


@pytest.mark.parametrize(
    ("fixture_name", "actions", "expected_notice"),
    [
        ("post", ["hide"], "post_hidden"),
        ("post", ["hide", "restore"], "post_restored"),
        ("message", ["hide"], "message_hidden"),
        ("message", ["hide", "restore"], "message_restored"),
        ("business", ["hide"], "business_hidden"),
        ("business", ["hide", "restore"], "business_restored"),
        ("post", ["suspend"], "account_suspended"),
        ("author", ["suspend", "unsuspend"], "account_restored"),
    ],
)
def test_author_reads_reason_in_inbox(
    request, resolve, author, fixture_name, actions, expected_notice
):
    report = file_report(request.getfixturevalue(fixture_name))
    for action in actions:
        resolve(report, action)

    entries = create_client(author).get("/api/v1/me/notifications").json()["results"]

    assert (expected_notice, REASON) in [(entry["action"], entry["reason"]) for entry in entries]


@pytest.fixture
def resolve_and_get_mail(resolve, mailoutbox, django_capture_on_commit_callbacks):
    def get_mail(*arguments):
        with django_capture_on_commit_callbacks(execute=True):
            resolve(*arguments)
        return mailoutbox

    return get_mail


def test_author_reads_reason_in_mail_as_typed(resolve_and_get_mail, author, post):
    reason = "<script> 100% 'no'\nممنوع"

    [mail] = resolve_and_get_mail(file_report(post), "hide", reason)

    assert (mail.to, mail.subject) == ([author.email], "Your post on Hereabouts was hidden")
    assert f"Why: {reason}\n" in mail.body


def test_mail_omits_reporter_and_their_words(resolve_and_get_mail, member, post):
    report = file_report(post, reporter=member, reason="I live next door")

    [mail] = resolve_and_get_mail(report, "hide")

    assert member.display_name not in mail.body
    assert "next door" not in mail.body


def test_dismiss_sends_no_mail(resolve_and_get_mail, post):
    assert resolve_and_get_mail(file_report(post), "dismiss") == []


def test_audit_log_records_decision(resolve, moderator, moderator_client, post):
    resolve(file_report(post), "hide")

    [entry] = moderator_client.get("/api/v1/moderation/actions").json()["results"]

    assert entry["moderator"]["id"] == str(moderator.id)
    assert (entry["action"], entry["targetId"], entry["reason"]) == ("hide", str(post.id), REASON)


def test_account_deletion_erases_author_from_audit_log(resolve, author):
    resolve(file_report(author), "suspend")

    delete_account(user=author)

    entry = AuditEntry.objects.get()
    assert (entry.author, entry.target_id, entry.reason) == (None, None, "")


def test_dismissal_after_account_deletion_logs_no_id(resolve, author):
    report = file_report(author)
    delete_account(user=author)

    resolve(report, "dismiss")

    assert AuditEntry.objects.get().target_id is None
