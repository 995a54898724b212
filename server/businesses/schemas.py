from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

import msgspec
from django.utils import timezone

from businesses import models
from businesses.hours import WEEKDAYS, get_open_state
from common.schemas import Schema


def build_logo_url(base_url: str, logo: str | None) -> str | None:
    """`logo` is the value of `Business.logo`, which is also the path below the API root."""
    return f"{base_url}/api/v1/{logo}" if logo else None


class BusinessSummary(Schema):
    id: UUID
    name: str
    logo_url: str | None

    @classmethod
    def from_business(cls, business: models.Business, base_url: str) -> Self:
        return cls(
            id=business.id, name=business.name, logo_url=build_logo_url(base_url, business.logo)
        )


class OpeningInterval(Schema):
    """Times are "HH:mm". A `close` at or before `open` is on the next day."""

    open: str
    close: str


class OpeningHours(Schema):
    monday: list[OpeningInterval]
    tuesday: list[OpeningInterval]
    wednesday: list[OpeningInterval]
    thursday: list[OpeningInterval]
    friday: list[OpeningInterval]
    saturday: list[OpeningInterval]
    sunday: list[OpeningInterval]


class OpenStatus(Schema):
    """`changesAt` is the next closing or opening, and null for a business that never closes."""

    is_open: bool
    changes_at: datetime | None


class Business(BusinessSummary):
    """`differentiator` and `proUntil` are null for everyone but the owner."""

    address: str
    lat: float
    lng: float
    country_code: str
    time_zone: str
    hours: OpeningHours
    open_status: Annotated[OpenStatus | None, msgspec.Meta(description="Null with no hours.")]
    whatsapp: str | None
    phone: str | None
    facebook: str | None
    instagram: str | None
    tiktok: str | None
    website: str | None
    hearts_count: int
    has_heart: bool
    is_owner: bool
    is_hidden: bool
    differentiator: str | None
    pro_until: datetime | None


def build_business(
    business: models.Business, base_url: str, *, is_owner: bool, has_heart: bool
) -> Business:
    open_state = get_open_state(business.hours, business.time_zone, timezone.now())
    hours = {weekday: business.hours.get(weekday, []) for weekday in WEEKDAYS}
    return Business(
        id=business.id,
        name=business.name,
        logo_url=build_logo_url(base_url, business.logo),
        address=business.address,
        lat=business.point.y,
        lng=business.point.x,
        country_code=business.country_code,
        time_zone=business.time_zone,
        hours=msgspec.convert(hours, OpeningHours),
        open_status=OpenStatus(**open_state._asdict()) if open_state else None,
        whatsapp=business.whatsapp or None,
        phone=business.phone or None,
        facebook=business.facebook or None,
        instagram=business.instagram or None,
        tiktok=business.tiktok or None,
        website=business.website or None,
        hearts_count=business.hearts_count,
        has_heart=has_heart,
        is_owner=is_owner,
        is_hidden=business.is_hidden,
        differentiator=(business.differentiator or None) if is_owner else None,
        pro_until=business.pro_until if is_owner else None,
    )


class OwnBusiness(Schema):
    """`business` is null until the caller creates one."""

    business: Business | None


class Region(Schema):
    country_code: str
    country_name: str
    calling_code: int
    time_zone: str


class RegionList(Schema):
    results: list[Region]


class Ideas(Schema):
    """Three texts of 1 to 500 characters."""

    ideas: list[str]
