from typing import Self
from uuid import UUID

from businesses import models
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
