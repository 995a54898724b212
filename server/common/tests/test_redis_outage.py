from unittest import mock
from uuid import uuid4

import pytest
import redis
from kombu.exceptions import OperationalError

from common.mail import send_mail_later
from common.realtime import publish_event
from common.tasks import deliver_mail
from common.throttling import enforce_rate_limit

pytestmark = pytest.mark.django_db


def test_rate_limit_allows_attempt(caplog):
    with mock.patch("common.throttling.cache") as cache:
        cache.get_or_set.side_effect = redis.ConnectionError
        enforce_rate_limit(scope="test", user_id=uuid4(), limit=0, window_seconds=60)

    assert "not enforced" in caplog.text


def test_event_is_dropped(caplog, django_capture_on_commit_callbacks):
    channel_layer = mock.Mock(group_send=mock.AsyncMock(side_effect=redis.ConnectionError))

    with (
        mock.patch("common.realtime.get_channel_layer", return_value=channel_layer),
        django_capture_on_commit_callbacks(execute=True),
    ):
        publish_event("group", {"type": "send.frame"})

    assert "Dropped a send.frame event" in caplog.text


def test_mail_is_sent_inline(mailoutbox, django_capture_on_commit_callbacks):
    with (
        mock.patch.object(deliver_mail, "delay", side_effect=OperationalError),
        django_capture_on_commit_callbacks(execute=True),
    ):
        send_mail_later(recipient="ana@example.com", subject="Two\nlines", body="Hello")

    assert [mail.subject for mail in mailoutbox] == ["Two lines"]
