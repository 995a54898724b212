from accounts.models import User
from chat.models import Message, Thread
from chat.selectors.access import get_unblocked_messages
from common.pagination import decode_cursor, encode_cursor


def list_messages(
    *, viewer: User | None, thread: Thread, cursor: str | None, limit: int
) -> tuple[list[Message], str | None]:
    """Returns one page, newest first, and the cursor of the older messages."""
    messages = get_unblocked_messages(viewer).filter(thread_id=thread.id).select_related("sender")
    if cursor:
        messages = messages.filter(sequence__lt=decode_cursor(cursor, int))
    rows = list(messages.order_by("-sequence")[: limit + 1])
    page = rows[:limit]
    for message in page:
        message.thread = thread
    return page, encode_cursor(page[-1].sequence) if len(rows) > limit else None
