import pytest

from belfry.assistant.parsing.phrasing import simplify_message
from benchmarks.evaluation.cards.account import ACCOUNT


@pytest.mark.parametrize(
    ("message", "expected_text"),
    [
        ("ok so um remind me at 3 no wait 4 to leave", "remind me at 4 to leave"),
        ("remind Mum, I mean Dad, at 6 to lock up", "remind Dad, at 6 to lock up"),
        ("vet tomorrow, sorry, Thursday at 10", "vet Thursday at 10"),
        ("book Tom on Monday at 10 no Tuesday at 11", "book Tom on Tuesday at 11"),
        ("I was wondering if you could possibly cancel yoga? Many thanks", "cancel yoga"),
        ("Would you mind moving yoga to 8", "move yoga to 8"),
    ],
)
def test_corrections_are_applied_and_courtesy_is_removed(message, expected_text):
    assert simplify_message(message, ACCOUNT) == expected_text


@pytest.mark.parametrize(
    "message",
    [
        "tell the team it's at 6, sorry, 7. Could you please be early?",
        "note: Ana said 4, no wait, 5, thank you",
        "remind me at 5 to catch the no 4 bus",
    ],
)
def test_dictated_text_and_titles_keep_their_words(message):
    assert simplify_message(message, ACCOUNT) == message


@pytest.mark.parametrize(
    ("message", "expected_title"),
    [
        ("The car is making a noise. Remind me tomorrow to ring the garage.", "Ring the garage"),
        ("Remind me at 6 to take the mince out. We're having tacos.", "Take the mince out"),
        ("we've been invited to a housewarming on the 30th at 8pm, pop it in the diary", "Housewarming"),
        ("stick put the shelves up on the list", "Put the shelves up"),
    ],
)
def test_title_leaves_out_the_reason_and_the_frame(account_conversation, message, expected_title):
    assert account_conversation.get_card(message).title == expected_title


@pytest.mark.parametrize(
    "message",
    [
        "remind me at 5 to ring Jo, oh forget it",
        "remind me to call the bank I mean the building society at 3",
        "Signed up for a gym. It's 35 a month, first payment on 1 Feb.",
        "I nearly spent 200 on a coat",
        "I slept for 9 hours",
        "how much did Priya spend on pizza",
    ],
)
def test_reading_without_evidence_gives_no_result(account_conversation, message):
    reply = account_conversation.send_message(message)

    assert (reply.cards, reply.queries) == ([], [])


@pytest.mark.parametrize(
    "message",
    [
        "my sister swims three times a week",
        "Anna swims three times a week",
        "my sister has a habit of being late",
        "my boss spent 200 on a dinner",
        "my neighbour pays 900 a month in rent",
    ],
)
def test_statement_about_another_person_asks_what_it_is(account_conversation, message):
    assert account_conversation.send_message(message).question.detail == "intent"


@pytest.mark.parametrize(
    ("message", "expected_kind"),
    [
        ("morning walks three times a week", "habit"),
        ("my gym costs 30 a month on the 5th", "bill"),
        ("Jonas paid 30 for pizza", "expense"),
    ],
)
def test_statement_that_concerns_the_user_gets_a_card(account_conversation, message, expected_kind):
    assert account_conversation.get_card(message).kind == expected_kind


def test_weekday_that_contradicts_its_date_offers_both_days(account_conversation):
    reply = account_conversation.send_message("remind me on Thursday 15 January to bring the forms")

    assert reply.question.answers == ["Thursday 14 January", "Friday 15 January"]
    assert account_conversation.get_card("Thursday 14 January").due_at.day == 14


def test_unknown_verb_with_a_saved_record_offers_its_changes(account_conversation):
    card = account_conversation.get_card("knock the dentist on the head", "Remove it")

    assert (card.action, card.target_name) == ("delete", "Dentist")


def test_change_verb_without_a_saved_record_offers_a_task(account_conversation):
    card = account_conversation.get_card("cancel the milk order tomorrow", "Add a task")

    assert (card.kind, card.title) == ("task", "Cancel the milk order")


@pytest.mark.parametrize(
    ("message", "expected_kinds"),
    [
        ("move the dentist to 4 and tell the family I'll be late", ["change", "team_alert"]),
        ("coffee 3.20 and mark the invoice done", ["expense", "change"]),
        ("paid the rent and sent the invoice", ["change", "change"]),
    ],
)
def test_each_command_of_a_message_gets_a_card(account_conversation, message, expected_kinds):
    assert [card.kind for card in account_conversation.send_message(message).cards] == expected_kinds


def test_important_reminder_is_not_urgent(account_conversation):
    assert not account_conversation.get_card("remind me at 11pm to lock up. It's important").is_urgent


def test_question_about_a_streak_is_about_that_habit(account_conversation):
    (query,) = account_conversation.send_message("how is my running streak?").queries

    assert (query.item_kind, query.search_text) == ("habit", "Run")
