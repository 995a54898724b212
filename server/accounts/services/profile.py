from typing import Any

from accounts.models import User


def update_profile(*, user: User, changes: dict[str, Any]) -> None:
    """Writes only the fields in `changes`, so concurrent updates of other fields survive."""
    for field_name, value in changes.items():
        setattr(user, field_name, value)
    user.save(update_fields=changes.keys())
