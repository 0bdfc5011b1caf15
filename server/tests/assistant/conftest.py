import pytest

from benchmarks.evaluation.cards.conversation import Conversation
from tests.assistant.conversation import create_user_context


@pytest.fixture
def conversation(ai, date_context):
    return Conversation(ai, create_user_context(date_context))
