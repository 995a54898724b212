from typing import Any
from uuid import UUID

from django.core.management.base import BaseCommand, CommandError, CommandParser

from accounts.models import Role, User


class Command(BaseCommand):
    help = "Sets a user's role. `member` revokes moderation."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("user_id", type=UUID)
        parser.add_argument("role", choices=Role.values)

    def handle(self, *args: Any, **options: Any) -> None:
        user_id, role = options["user_id"], options["role"]
        if not User.objects.filter(id=user_id).update(role=role):
            raise CommandError(f"No user has the id {user_id}.")
        self.stdout.write(f"User {user_id} now has the role {role}.")
