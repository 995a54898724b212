"""Signals for higher apps. Each is sent inside the transaction."""

from django.dispatch import Signal

# Arguments: message, audience. Not sent again for a repeated clientMessageId.
message_stored = Signal()

# Arguments: message, reporter, reason. A receiver may raise an `ApiError`, which becomes an
# `error` frame.
message_reported = Signal()

# Argument: messages, a queryset. They are being hidden or deleted, and their rows still exist.
messages_removing = Signal()

# Argument: messages, a queryset. Sent after messages_removing, when their threads remain.
messages_deleting = Signal()

# Arguments: thread_id, user.
thread_read = Signal()
