from uuid import uuid4

from chat.models import RequestAnswer
from chat.services.direct import answer_request, open_direct_thread
from chat.services.messages import send_message


def create_message(*, sender, thread_id, text="Hello"):
    return send_message(
        sender=sender, thread_id=thread_id, client_message_id=str(uuid4()), text=text
    )


def create_thread_request(requester, recipient, text="Hello"):
    thread, _ = open_direct_thread(user=requester, peer_id=recipient.id)
    return create_message(sender=requester, thread_id=thread.id, text=text).thread


def create_direct_thread(requester, recipient):
    """An accepted thread, which holds the requester's first message."""
    thread = create_thread_request(requester, recipient)
    return answer_request(user=recipient, thread_id=thread.id, answer=RequestAnswer.ACCEPTED)
