from dataclasses import replace

import pytest

from benchmarks.evaluation.cards.account import get_name
from tests.assistant.conversation import FAMILY, STUDIO


def test_task_with_deadline_and_priority(conversation):
    card = conversation.get_card("add a task to finish the report by monday, high priority")

    assert (card.title, str(card.due_date), card.priority) == ("Finish the report", "2027-01-11", "high")


def test_task_needs_no_deadline(conversation):
    card = conversation.get_card("put clean the oven on my to-do list")

    assert (card.kind, card.title, card.due_date) == ("task", "Clean the oven", None)


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        ("schedule a meeting with Jonas tomorrow 10-11:30", "Meeting with Jonas, 09 10:00-11:30"),
        ("optician tuesday 3pm", "Optician, 12 15:00-16:00"),
        ("block 2 hours tomorrow at 2 for writing", "Writing, 09 14:00-16:00"),
    ],
)
def test_event(conversation, message, expected):
    card = conversation.get_card(message)

    assert f"{card.title}, {card.start_at:%d %R}-{card.end_at:%R}" == expected


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        ("yoga class every tuesday at 6pm", "Yoga class, 01-12 18:00, FREQ=WEEKLY;BYDAY=TU"),
        (
            "schedule a weekly meeting with Jonas on monday at 10",
            "Meeting with Jonas, 01-11 10:00, FREQ=WEEKLY",
        ),
        ("book club first thursday of every month at 7pm", "Book club, 02-04 19:00, FREQ=MONTHLY;BYDAY=1TH"),
        ("add a recurring event piano every friday 4-5pm", "Piano, 01-08 16:00, FREQ=WEEKLY;BYDAY=FR"),
        ("add Nina's birthday on 4 march every year, all day", "Nina's birthday, 03-04 00:00, FREQ=YEARLY"),
    ],
)
def test_repeating_event(conversation, message, expected):
    card = conversation.get_card(message)

    assert f"{card.title}, {card.start_at:%m-%d %R}, {card.repeat_rule}" == expected


def test_hourly_event_is_refused_with_the_reason(conversation):
    reply = conversation.send_message("schedule a meeting every hour")

    assert reply.cards == []
    assert reply.text.startswith("An event can repeat once a day at most.")


def test_range_of_days_is_an_all_day_event(conversation):
    card = conversation.get_card("holiday 3-7 march")

    assert (card.is_all_day, f"{card.start_at:%d %R}", f"{card.end_at:%d %R}") == (
        True,
        "03 00:00",
        "08 00:00",
    )


def test_note_keeps_its_text_unchanged(conversation):
    card = conversation.get_card("note that Dad's blood pressure was 130/85 on Monday, and tell the nurse")

    assert card.body == "Dad's blood pressure was 130/85 on Monday, and tell the nurse"


def test_list_becomes_a_checklist(conversation):
    card = conversation.get_card("make a shopping list with milk, eggs and bread")

    assert (card.title, [item.text for item in card.checklist]) == (
        "Shopping list",
        ["Milk", "Eggs", "Bread"],
    )


def test_reminding_a_team_drafts_an_alert(conversation):
    card = conversation.get_card("remind the design studio to submit timesheets by monday")

    assert (card.team_id, card.send_at) == (STUDIO.id, None)
    assert card.message == "Hi Design studio! Submit timesheets by monday. Thanks!"


def test_time_before_the_verb_schedules_the_alert(conversation):
    card = conversation.get_card("tomorrow at 8 whatsapp the family to bring boots")

    assert (card.team_id, card.channels, f"{card.send_at:%d %R}") == (FAMILY.id, ["whatsapp"], "09 08:00")


def test_alert_without_a_team_says_what_to_do(conversation):
    conversation.context = replace(conversation.context, teams=[])

    assert "Create one under Teams" in conversation.send_message("tell the team I'm late").text


@pytest.mark.parametrize(
    ("message", "expected_kinds"),
    [
        (
            "Spent 42.50 on groceries, and remind me to pay rent on the 1st by text, then call",
            ["expense", "reminder"],
        ),
        ("remind me to take out the bins tonight and add a task to fix the gate", ["reminder", "task"]),
        ("Dentist tomorrow 3pm. Lunch 12.50", ["event", "expense"]),
        ("remind me at 5 to call Ana and tell the landlord", ["reminder"]),
    ],
)
def test_message_holds_one_card_per_command(conversation, message, expected_kinds):
    assert [card.kind for card in conversation.send_message(message).cards] == expected_kinds


@pytest.mark.parametrize(
    "message",
    [
        "what's the weather",
        "don't remind me about the dentist",
        "😀",
    ],
)
def test_unsupported_message_gets_examples_and_no_card(conversation, message):
    reply = conversation.send_message(message)

    assert (reply.cards, reply.question) == ([], None)
    assert reply.examples


def test_every_offered_example_works(conversation):
    replies = [conversation.send_message(example) for example in conversation.send_message("help").examples]

    assert [len(reply.cards + reply.queries) for reply in replies] == [1, 1, 1, 1]


def test_commands_joined_by_and_are_split_when_each_names_a_day(conversation):
    reply = conversation.send_message(
        "add a task to send the quote by Monday and schedule a call today 2-3pm"
    )

    assert [card.kind for card in reply.cards] == ["task", "event"]


@pytest.mark.parametrize(
    ("period", "expected"),
    [("January", "2027-01-31"), ("the month", "2027-01-31"), ("the year", "2027-12-31")],
)
def test_task_by_the_end_of_a_period_is_due_on_its_last_day(conversation, period, expected):
    assert str(conversation.get_card(f"File taxes by the end of {period}").due_date) == expected


def test_booking_a_client_gives_an_appointment(account_conversation):
    card = account_conversation.get_card("book Maria every Tuesday at 4pm")

    assert (get_name(card.contact_id), card.repeat_rule) == ("Maria Lopez", "FREQ=WEEKLY;BYDAY=TU")


def test_appointment_has_its_service_and_fee(account_conversation):
    card = account_conversation.get_card("Tom's coming in friday 10am for a massage, £45")

    assert (card.title, card.fee.amount) == ("Massage", 4500)


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        ("add a habit to stretch on mon wed and fri at 7am", ("Stretch", [0, 2, 4], None, "07:00")),
        ("I want to swim twice a week", ("Swim", list(range(7)), 2, None)),
    ],
)
def test_habit(conversation, message, expected):
    card = conversation.get_card(message)

    assert (card.name, card.weekdays, card.times_per_week, card.reminder_time) == expected
