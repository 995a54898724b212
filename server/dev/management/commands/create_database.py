from typing import Any

import psycopg
from django.conf import settings
from django.core.management.base import BaseCommand, CommandError, CommandParser
from psycopg import sql

CONNECT_TIMEOUT_SECONDS = 5


class Command(BaseCommand):
    help = "Creates the database that DATABASE_URL names, unless it exists."
    requires_system_checks = ()

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--recreate", action="store_true", help="Drop the database first.")

    def handle(self, *args: Any, **options: Any) -> None:
        database_name = str(settings.DATABASES["default"]["NAME"])
        with connect_to_maintenance_database() as connection:
            require_postgis(connection)
            if options["recreate"]:
                statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
                connection.execute(statement.format(sql.Identifier(database_name)))
            query = "SELECT 1 FROM pg_database WHERE datname = %s"
            if connection.execute(query, [database_name]).fetchone():
                return
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))
        self.stdout.write(f"Created database {database_name}.")


def connect_to_maintenance_database() -> psycopg.Connection:
    database: dict[str, Any] = settings.DATABASES["default"]
    try:
        return psycopg.connect(
            dbname="postgres",
            user=database["USER"] or None,
            password=database["PASSWORD"] or None,
            host=database["HOST"] or None,
            port=database["PORT"] or None,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            autocommit=True,
        )
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise CommandError(f"PostgreSQL is not reachable at DATABASE_URL: {reason}") from error


def require_postgis(connection: psycopg.Connection) -> None:
    query = "SELECT 1 FROM pg_available_extensions WHERE name = 'postgis'"
    if not connection.execute(query).fetchone():
        raise CommandError("PostGIS is not installed on the PostgreSQL server at DATABASE_URL.")
