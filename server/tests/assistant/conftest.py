import pytest

from tests.assistant.conversation import Conversation, create_user_context


@pytest.fixture
def conversation(ai, date_context):
    return Conversation(ai, create_user_context(date_context))
