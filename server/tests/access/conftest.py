import pytest

from tests.access.scenario import AccessScenario


@pytest.fixture
def scenario(db, settings):
    settings.IDEAS_API_URL = ""
    return AccessScenario()
