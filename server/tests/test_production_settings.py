import os
import secrets
import subprocess
import sys

import pytest
from django.conf import settings

REQUIRED_VARIABLES = {
    "SECRET_KEY": secrets.token_urlsafe(50),
    "ALLOWED_HOSTS": "api.example.org",
    "DATABASE_URL": "postgres://database.invalid/hereabouts",
    "REDIS_URL": "redis://redis.invalid",
    "GOOGLE_CLIENT_ID": "client-id",
    "GOOGLE_CLIENT_SECRET": "client-secret",
    "TERMS_URL": "https://example.org/terms",
    "PRIVACY_URL": "https://example.org/privacy",
    "CONTACT_EMAIL": "hello@example.org",
    "EMAIL_URL": "smtp+tls://mail.invalid:587",
}


def run_python(*arguments, **variables):
    environment = {
        **os.environ,
        **REQUIRED_VARIABLES,
        **variables,
        "DJANGO_SETTINGS_MODULE": "config.settings.production",
    }
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=settings.BASE_DIR,
        env=environment,
        capture_output=True,
        text=True,
    )


def test_deploy_check_passes():
    result = run_python("manage.py", "check", "--deploy", "--fail-level", "WARNING")

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_empty_required_variable_stops_start(name):
    result = run_python("-c", "import config.settings.production", **{name: ""})

    assert f"{name} is missing or empty" in result.stderr


def test_short_secret_key_stops_start():
    result = run_python("-c", "import config.settings.production", SECRET_KEY="short")

    assert "SECRET_KEY needs 50 characters" in result.stderr


def test_production_application_imports_nothing_from_dev():
    script = "import sys, config.asgi, config.urls; print('dev' in sys.modules)"

    assert run_python("-c", script).stdout == "False\n"
