from datetime import timedelta
from typing import Any
from uuid import UUID

from django.core.management.base import BaseCommand, CommandError, CommandParser

from businesses.models import Business
from businesses.services.pro import extend_pro

DEFAULT_DAYS = 30
MAX_DAYS = 3650


class Command(BaseCommand):
    help = "Adds days of Pro to a user's business."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("user_id", type=UUID, help="The id of the business's owner.")
        parser.add_argument("--days", type=int, default=DEFAULT_DAYS)

    def handle(self, *args: Any, user_id: UUID, days: int, **options: Any) -> None:
        if not 1 <= days <= MAX_DAYS:
            raise CommandError(f"--days must be between 1 and {MAX_DAYS}, not {days}.")
        business = Business.objects.filter(owner_id=user_id).first()
        if business is None:
            raise CommandError(f"No business has the owner {user_id}.")
        extend_pro(business=business, duration=timedelta(days=days))
        self.stdout.write(f"{business.name} has Pro until {business.pro_until:%Y-%m-%d %H:%M} UTC.")
