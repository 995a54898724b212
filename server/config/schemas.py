from typing import Literal

from common.schemas import Schema


class Health(Schema):
    status: Literal["ok"]


class Limits(Schema):
    posts_per_hour: int
    messages_per_minute: int
    ideas_per_hour: int
    max_circle_members: int
    max_photo_bytes: int


class ClientConfig(Schema):
    direct_messages_enabled: bool
    ideas_enabled: bool
    terms_url: str
    privacy_url: str
    contact_email: str
    limits: Limits
