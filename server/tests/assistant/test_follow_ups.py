import pytest

from tests.assistant.conversation import FLAT, OWN_MEMBER_ID, PERSONAL, PRIYA, SAM_ROY, get_category_id

REMINDER = "remind me tomorrow at 5pm to call mum"
REPEATING_EVENT = "schedule yoga every tuesday at 6pm"
EXPENSE = "paid 60 for pizza"


def build_payments(member_id, amount):
    return [{"member_id": str(member_id), "amount": amount}]


@pytest.mark.parametrize(
    ("message", "expected_detail"),
    [
        ("remind me to call mum", "time"),
        ("remind me yesterday to call mum", "time"),
        ("remind me tomorrow at 25:00 to call mum", "time_of_day"),
        ("remind me in 5 mins", "title"),
        ("remind Bob about the tickets on monday", "recipient"),
        ("paid for parking", "amount"),
        ("spent 0 on parking", "amount"),
        ("paid 73 for electricity, split it", "space"),
        ("let everyone know I'm late", "team"),
        ("take a note", "content"),
    ],
)
def test_missing_detail_gets_a_question_and_no_card(conversation, message, expected_detail):
    reply = conversation.send_message(message)

    assert (reply.question.detail, reply.cards) == (expected_detail, [])


@pytest.mark.parametrize(
    "message",
    [
        "remind me to call mum",
        "lunch with Priya on tuesday",
        "remind Bob to pay on monday",
        "paid 73 for gas, split it",
        "let everyone know I'm late",
    ],
)
def test_every_offered_answer_gives_a_card(conversation, message):
    answers = conversation.send_message(message).question.answers
    conversation.send_message("never mind")

    assert len({conversation.get_card(message, answer).id for answer in answers}) >= 2


def test_answer_settles_an_ambiguous_name(conversation):
    assert conversation.get_card("remind sam to bring the keys at 8pm", "Sam Roy").recipient_ids == [
        SAM_ROY.id
    ]


def test_answers_accumulate(conversation):
    card = conversation.get_card("schedule a meeting with the bank", "tomorrow", "3")

    assert f"{card.start_at:%d %R}" == "09 15:00"


def test_second_unfinished_command_is_asked_about_next(conversation):
    conversation.send_message("remind me to stretch and remind me to shop")

    assert "Shop" in conversation.send_message("in 1 hour").question.text


def test_answer_about_the_time_keeps_the_repeat(conversation):
    card = conversation.get_card("schedule yoga every tuesday", "6pm")

    assert (f"{card.start_at:%d %R}", card.repeat_rule) == ("12 18:00", "FREQ=WEEKLY;BYDAY=TU")


def test_unclear_answer_repeats_the_question(conversation):
    question = conversation.send_message("remind me to stretch").question

    assert conversation.send_message("banana").question == question


def test_new_command_is_not_taken_as_an_answer(conversation):
    assert conversation.get_card("remind me to stretch", "dentist tuesday 3pm").title == "Dentist"


@pytest.mark.parametrize(
    ("message", "amendment", "expected_changes"),
    [
        (REMINDER, "make it 6pm", {"due_at": "2027-01-09T18:00:00Z"}),
        (REMINDER, "make it 7", {"due_at": "2027-01-09T19:00:00Z"}),
        (REMINDER, "actually monday", {"due_at": "2027-01-11T17:00:00Z"}),
        (REMINDER, "every week", {"repeat_rule": "FREQ=WEEKLY"}),
        (REMINDER, "whatsapp instead", {"channels": ["whatsapp"]}),
        (REMINDER, "also email", {"channels": ["push", "email"]}),
        (REMINDER, "make it urgent", {"is_urgent": True}),
        (REMINDER, "call it Ring home", {"title": "Ring home"}),
        ("add a task to buy milk", "low priority", {"priority": "low"}),
        ("dentist tomorrow 3pm", "make it 2 hours", {"end_at": "2027-01-09T17:00:00Z"}),
        ("dentist tomorrow 3pm", "every month", {"repeat_rule": "FREQ=MONTHLY"}),
        (REPEATING_EVENT, "just once", {"repeat_rule": None}),
        (
            REPEATING_EVENT,
            "every thursday",
            {
                "start_at": "2027-01-14T18:00:00Z",
                "end_at": "2027-01-14T19:00:00Z",
                "repeat_rule": "FREQ=WEEKLY;BYDAY=TH",
            },
        ),
        (EXPENSE, "make it 65", {"amount": 6500, "payments": build_payments(OWN_MEMBER_ID, 6500)}),
        (EXPENSE, "in yen", {"amount": 60, "currency": "JPY", "payments": build_payments(OWN_MEMBER_ID, 60)}),
        (EXPENSE, "it was on monday", {"date": "2027-01-04"}),
        (f"{EXPENSE}, split with the flat", "Priya paid", {"payments": build_payments(PRIYA.id, 6000)}),
        ("add a task to shop on monday", "at 5", {"due_date": None, "due_at": "2027-01-11T17:00:00Z"}),
    ],
)
def test_amendment_changes_only_what_it_names(conversation, message, amendment, expected_changes):
    original = conversation.get_card(message).model_dump(mode="json")

    assert conversation.get_card(amendment).model_dump(mode="json") == original | expected_changes


def test_items_are_added_to_an_open_checklist(conversation):
    card = conversation.get_card("shopping list: milk", "add eggs and jam")

    assert [item.text for item in card.checklist] == ["Milk", "Eggs", "Jam"]


def test_category_follows_an_expense_to_another_space(conversation):
    assert conversation.get_card(EXPENSE, "split with the flat").category_id == get_category_id(
        FLAT, "Dining"
    )


def test_chosen_category_has_no_confidence(conversation):
    card = conversation.get_card(EXPENSE, "make it groceries")

    assert (card.category_id, card.ai_category_confidence) == (get_category_id(PERSONAL, "Groceries"), None)


@pytest.mark.parametrize(
    ("message", "next_message"), [(EXPENSE, "groceries 30"), (REMINDER, "call Dad tomorrow at 6")]
)
def test_new_command_is_not_taken_as_an_amendment(conversation, message, next_message):
    assert conversation.get_card(message).id != conversation.get_card(next_message).id


@pytest.mark.parametrize(("clock_time", "expected"), [("3pm", "09 15:00"), ("10am", "09 10:00")])
def test_card_is_converted_to_another_kind(conversation, clock_time, expected):
    event = conversation.get_card(f"dentist tomorrow {clock_time}")

    reply = conversation.send_message("no, make it a reminder")

    assert reply.dismissed_card_id == event.id
    assert [(card.kind, card.title, f"{card.due_at:%d %R}") for card in reply.cards] == [
        ("reminder", "Dentist", expected)
    ]


def test_unclear_amendment_leaves_the_card(conversation):
    conversation.send_message(REMINDER)

    assert conversation.send_message("make it purple").cards == []


def test_never_mind_dismisses_the_card(conversation):
    card = conversation.get_card(REMINDER)

    assert conversation.send_message("never mind").dismissed_card_id == card.id


@pytest.mark.parametrize(
    ("message", "expected_first_day", "expected_category"),
    [("and last month?", "2026-12-01", "Dining"), ("what about groceries?", "2027-01-01", "Groceries")],
)
def test_follow_up_changes_one_part_of_a_spending_query(
    conversation, message, expected_first_day, expected_category
):
    conversation.send_message("how much did I spend on dining")

    [query] = conversation.send_message(message).queries

    assert query.period.first_day.isoformat() == expected_first_day
    assert query.included.category_names == [expected_category]


@pytest.mark.parametrize("message", ["and tomorrow?", "tomorrow?"])
def test_follow_up_to_a_query_does_not_amend_an_earlier_card(conversation, message):
    conversation.send_message("Dentist on Tuesday at 3pm")
    conversation.send_message("what's on today")

    reply = conversation.send_message(message)

    assert reply.cards == []
    assert reply.queries[0].period.first_day.isoformat() == "2027-01-09"


@pytest.mark.parametrize("message", ["make it tomorrow", "tomorrow 4pm instead"])
def test_card_can_be_amended_after_a_query(conversation, message):
    card = conversation.get_card("Dentist on Tuesday at 3pm", "what's on tomorrow", message)

    assert card.start_at.day == 9


def test_expense_after_a_spending_query_is_not_a_follow_up(conversation):
    assert conversation.get_card("how much did I spend", "groceries 30").amount == 3000


def test_cancellation_without_an_open_card_says_that_nothing_changed(conversation):
    assert conversation.send_message("delete that").text.startswith("I've left everything as it is.")
