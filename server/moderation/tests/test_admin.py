import pytest
from django.test import Client

from moderation.models import AuditEntry, Report
from moderation.services.decisions import resolve_report
from moderation.tests.factories import file_report
from posts.tests.factories import PhotoFactory, PostFactory
from posts.tests.requests import fetch_nearby_ids, get_ids

pytestmark = pytest.mark.django_db

QUEUE_URL = "/admin/moderation/report/"
AUDIT_LOG_URL = "/admin/moderation/auditentry/"


@pytest.fixture
def browser(client, moderator):
    client.force_login(moderator)
    return client


def get_report_url(report):
    return f"{QUEUE_URL}{report.id}/change/"


def test_queue_lists_open_reports_only(browser, moderator, post):
    open_report = file_report(post)
    resolve_report(moderator=moderator, report_id=file_report(post).id, action="dismiss")

    assert list(browser.get(QUEUE_URL).context["cl"].result_list) == [open_report]


@pytest.mark.parametrize("url", [QUEUE_URL, AUDIT_LOG_URL])
def test_list_has_fixed_query_count(browser, moderator, django_assert_num_queries, url):
    for post in PostFactory.create_batch(3):
        resolve_report(moderator=moderator, report_id=file_report(post).id, action="dismiss")
        file_report(post)

    with django_assert_num_queries(3):
        browser.get(url)


def test_report_page_escapes_user_text(browser):
    report = file_report(PostFactory(text="<script>post"), reason="<script>reason")

    html = browser.get(get_report_url(report)).text

    assert "&lt;script&gt;post" in html
    assert "&lt;script&gt;reason" in html


def test_report_page_offers_available_actions(browser, post):
    response = browser.get(get_report_url(file_report(post)))

    assert response.context["available_actions"] == ["hide", "suspend", "dismiss"]


def test_hide_from_report_page_removes_post(browser, post, guest_client):
    browser.post(get_report_url(file_report(post)), {"action": "hide", "reason": "Spam"})

    assert fetch_nearby_ids(guest_client) == []


def test_hide_without_reason_shows_field_error(browser, post):
    response = browser.post(get_report_url(file_report(post)), {"action": "hide"})

    assert "Tell the author why." in response.text


def test_stale_action_shows_error(browser, post):
    response = browser.post(get_report_url(file_report(post)), {"action": "restore"})

    assert "That no longer applies." in response.text


def test_restore_from_audit_log_returns_post(browser, moderator, post, guest_client):
    resolve_report(moderator=moderator, report_id=file_report(post).id, action="hide", reason="No")

    browser.post(f"{AUDIT_LOG_URL}{AuditEntry.objects.get().id}/change/", {"action": "restore"})

    assert fetch_nearby_ids(guest_client) == get_ids(post)


def test_report_cannot_be_deleted(browser, post):
    response = browser.post(f"{QUEUE_URL}{file_report(post).id}/delete/", {"post": "yes"})

    assert (response.status_code, Report.objects.count()) == (403, 1)


def test_decision_requires_csrf_token(moderator, post):
    client = Client(enforce_csrf_checks=True)
    client.force_login(moderator)

    assert client.post(get_report_url(file_report(post)), {"action": "dismiss"}).status_code == 403


def test_member_cannot_decide(client, member, post):
    client.force_login(member)

    client.post(get_report_url(file_report(post)), {"action": "dismiss"})

    assert Report.objects.get().state == "open"


@pytest.mark.parametrize(("fixture_name", "expected_status"), [("moderator", 200), ("member", 302)])
def test_evidence_photo_is_served_to_moderator_only(request, client, fixture_name, expected_status):
    photo = file_report(PhotoFactory().post).evidence_photos.get()
    client.force_login(request.getfixturevalue(fixture_name))

    assert client.get(f"{QUEUE_URL}photos/{photo.id}").status_code == expected_status
