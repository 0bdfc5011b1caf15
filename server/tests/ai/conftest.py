from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from belfry.ai.dates.context import DateContext
from belfry.ai.locales import parse_locale
from belfry.ai.service import get_ai_service
from dev.settings import DevSettings
from tests.ai.conversation import Conversation, create_user_context


@pytest.fixture(scope="session")
def model_directory():
    return DevSettings().embedding_model_directory


@pytest.fixture(scope="session")
def ai(model_directory):
    return get_ai_service(model_directory)


@pytest.fixture
def date_context():
    """Friday 8 January 2027, 10:20 in London."""
    return DateContext(datetime(2027, 1, 8, 10, 20, tzinfo=ZoneInfo("Europe/London")), parse_locale("en-GB"))


@pytest.fixture
def conversation(ai, date_context):
    return Conversation(ai, create_user_context(date_context))
