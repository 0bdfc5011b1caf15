import pytest

from belfry.assistant.parsing.unused_words import KEEP_ANSWER, OMIT_ANSWER
from tests.assistant.conversation import DAD

CONDITIONAL_REMINDER = "remind me at 4pm to bring the washing in if it rains"


@pytest.mark.parametrize(
    ("message", "expected_words"),
    [
        (CONDITIONAL_REMINDER, "if it rains"),
        ("remind me every day at 7am to stretch except bank holidays", "except bank holidays"),
        ("remind me tomorrow or thursday to ring the council", "or thursday"),
        ("remind me at 5pm to stretch every so often", "every so often"),
        ("add a task for Dad to book the hall", "for Dad"),
        ("paid 40 for dinner plus 5 tip", "plus 5 tip"),
        ("set the dining budget to 200 for Priya", "Priya"),
    ],
)
def test_unused_words_get_a_question_and_no_card(conversation, message, expected_words):
    reply = conversation.send_message(message)

    assert reply.cards == []
    assert f"“{expected_words}”" in reply.question.text


@pytest.mark.parametrize(
    "title",
    [
        "Buy 2 pints of milk",
        "Call Dad",
        "Ask Dad if he ate",
        "Book a table for Friday",
        "Send the weekly report",
        "Meditate for 10 minutes",
        "Order Sunday roast kit",
    ],
)
def test_words_of_a_title_get_no_question(conversation, title):
    assert conversation.get_card(f"remind me at 5pm to {title}").title == title


@pytest.mark.parametrize(
    ("answer", "expected_title"),
    [
        (KEEP_ANSWER, "Bring the washing in if it rains"),
        ("keep it", "Bring the washing in if it rains"),
        (OMIT_ANSWER, "Bring the washing in"),
    ],
)
def test_unused_words_are_kept_or_left_out(conversation, answer, expected_title):
    assert conversation.get_card(CONDITIONAL_REMINDER, answer).title == expected_title


def test_typed_answer_replaces_the_unused_words(conversation):
    card = conversation.get_card("remind me at 5pm to stretch every so often", "every 3 days")

    assert card.repeat_rule == "FREQ=DAILY;INTERVAL=3"


def test_new_command_does_not_replace_the_unused_words(conversation):
    assert conversation.get_card(CONDITIONAL_REMINDER, "dentist tuesday 3pm").title == "Dentist"


def test_person_at_the_end_of_a_title_can_become_the_recipient(conversation):
    card = conversation.get_card("set a reminder at 8pm to take the pills for Dad", "Send it to Dad")

    assert (card.title, card.recipient_ids) == ("Take the pills", [DAD.id])
