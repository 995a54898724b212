from typing import Any

from django.core.management.base import BaseCommand, CommandParser
from rest_framework_simplejwt.tokens import AccessToken

from dev.logins import get_or_create_test_user


class Command(BaseCommand):
    help = "Prints an access token for the test user NAME, which is created if necessary."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("name")

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write(str(AccessToken.for_user(get_or_create_test_user(options["name"]))))
