from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from django.utils import timezone

from chat.services.direct import open_direct_thread
from chat.services.messages import mark_thread_read, send_message
from dev.town.content import SampleDirectThread, SampleMessage
from dev.town.seeding.clock import spread_since
from dev.town.seeding.community import Residents


def seed_messages(
    residents: Residents, thread_id: UUID, start_time: datetime, messages: Sequence[SampleMessage]
) -> None:
    for index, (sender_name, text) in spread_since(start_time, enumerate(messages)):
        send_message(
            sender=residents[sender_name],
            thread_id=thread_id,
            client_message_id=f"sample-{index}",
            text=text,
        )


def seed_direct_thread(residents: Residents, sample: SampleDirectThread) -> None:
    """Leaves the thread as it is if the two residents already have one."""
    requester, recipient = residents[sample.messages[0][0]], residents[sample.recipient]
    thread, is_new = open_direct_thread(user=requester, peer_id=recipient.id)
    if not is_new:
        return
    start_time = timezone.now() - timedelta(minutes=sample.age_minutes)
    seed_messages(residents, thread.id, start_time, sample.messages)
    if sample.is_read:
        for user in (requester, recipient):
            mark_thread_read(user=user, thread_id=thread.id, sequence=len(sample.messages))
