"""Signals for higher apps. Each is sent inside the transaction, with the argument `post`."""

from django.dispatch import Signal

# A map or list that covers `post.display_point` would now show something different.
post_changed = Signal()

# The post became visible: on creation, at `publish_at`, or as a weekly occurrence.
post_published = Signal()

# The post's content is about to be erased. Its row stays, so foreign keys do not cascade.
post_deleted = Signal()

# A moderator hid the post.
post_hidden = Signal()

# Has the additional argument `by_author`, which is false when votes resolved the alert.
alert_resolved = Signal()

# Has the additional argument `sighting`.
sighting_added = Signal()

event_rescheduled = Signal()

# Sent while the event's RSVPs still exist.
event_cancelled = Signal()
