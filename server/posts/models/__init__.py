from posts.choices import (
    AlertType,
    BalloonType,
    EventCategory,
    Layer,
    PostKind,
    PostStatus,
    RsvpState,
    Vote,
)
from posts.models.event import EventInfo, Rsvp
from posts.models.photo import Photo, PhotoView
from posts.models.post import Post, PostBlock
from posts.models.reaction import AlertVote, PostHeart, Sighting

__all__ = [
    "AlertType",
    "AlertVote",
    "BalloonType",
    "EventCategory",
    "EventInfo",
    "Layer",
    "Photo",
    "PhotoView",
    "Post",
    "PostBlock",
    "PostHeart",
    "PostKind",
    "PostStatus",
    "Rsvp",
    "RsvpState",
    "Sighting",
    "Vote",
]
