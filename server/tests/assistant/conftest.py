import pytest

from benchmarks.evaluation.cards.account import ACCOUNT
from benchmarks.evaluation.cards.conversation import Conversation
from tests.assistant.conversation import create_user_context


@pytest.fixture
def conversation(ai, date_context):
    return Conversation(ai, create_user_context(date_context))


@pytest.fixture
def account_conversation(ai):
    """On Tuesday 12 January 2027, with the saved records of the evaluation's account."""
    return Conversation(ai, ACCOUNT)
