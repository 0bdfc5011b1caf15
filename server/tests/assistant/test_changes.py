from dataclasses import replace
from datetime import date, time
from uuid import uuid4

import pytest

from belfry.assistant.context import SavedRecord
from belfry.core.repeats.recurrence import Schedule
from benchmarks.evaluation.cards.account import NOW, TIME_ZONE, get_name


def set_saved_records(conversation, *records):
    conversation.context = replace(conversation.context, saved_records=records)


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        ("move dentist to Friday 3pm", "move event Dentist"),
        ("I renewed my passport", "complete task Renew passport"),
        ("paid the rent", "complete bill Rent"),
        ("snooze the plumber for 20 minutes", "snooze reminder Call the plumber"),
        ("skip today's meditation", "skip habit Meditate"),
        ("cancel Dad's tablets tomorrow", "skip reminder Take tablets"),
        ("pause Dad's reminders until Friday", "pause contact Dad"),
        ("turn the bins reminder back on", "resume reminder Put the bins out"),
        ("cancel Maria's appointment", "delete event Haircut"),
    ],
)
def test_verb_with_a_saved_record_changes_that_record(account_conversation, message, expected):
    card = account_conversation.get_card(message)

    assert f"{card.action} {card.target_kind} {card.target_name}" == expected


@pytest.mark.parametrize(
    ("message", "expected_fields"),
    [
        ("move dentist to Friday 3pm", {"new_date": date(2027, 1, 15), "new_time": "15:00"}),
        ("move dentist to Friday", {"new_date": date(2027, 1, 15), "new_time": None}),
        ("move yoga to 8", {"new_date": None, "new_time": "20:00"}),
        ("move the dentist half an hour earlier", {"shift_minutes": -30}),
        ("snooze the plumber for fifty minutes", {"shift_minutes": 50}),
        ("pause Dad's reminders until Friday", {"new_date": date(2027, 1, 15)}),
        ("pause Dad's reminders this week", {"new_date": date(2027, 1, 18)}),
        ("snooze the plumber 1 hour 30 minutes", {"shift_minutes": 90}),
        ("pause Dad's reminders for a month", {"new_date": date(2027, 2, 12)}),
        ("skip yoga next week", {"date": date(2027, 1, 20)}),
        ("paid the internet bill, 35.50", {"amount": 3550}),
    ],
)
def test_card_holds_only_what_was_said(account_conversation, message, expected_fields):
    assert account_conversation.get_card(message).model_dump(include=set(expected_fields)) == expected_fields


@pytest.mark.parametrize(
    "message",
    [
        "move the sofa on Friday",
        "remind me to cancel Netflix tomorrow",
        "remind me to cancel the dentist tomorrow",
        "drop off the library books on Friday",
        "paid the plumber 80",
    ],
)
def test_verb_that_starts_something_new_is_not_a_change(account_conversation, message):
    assert account_conversation.get_card(message).kind != "change"


def test_several_matches_give_a_choice(account_conversation):
    question = account_conversation.send_message("cancel the meeting").question

    assert question.answers == ["Budget meeting (event, Wed 13 Jan)", "Project meeting (event, Fri 15 Jan)"]


@pytest.mark.parametrize("answer", ["Project meeting (event, Fri 15 Jan)", "the project one", "Friday's"])
def test_answer_chooses_the_record(account_conversation, answer):
    assert account_conversation.get_card("cancel the meeting", answer).target_name == "Project meeting"


def test_no_match_gives_a_plain_answer(account_conversation):
    reply = account_conversation.send_message("move physio to Friday 3pm")

    assert reply.text.startswith("I can't find “physio”")
    assert (reply.cards, reply.question) == ([], None)


@pytest.mark.parametrize("message", ["took my pills", "I have taken the tablets"])
def test_taking_medicine_completes_a_reminder_that_has_no_verb(account_conversation, message):
    set_saved_records(account_conversation, SavedRecord(uuid4(), "Blood pressure tablets", "reminder"))

    assert account_conversation.get_card(message).action == "complete"


def test_weekday_in_a_name_is_not_a_date(account_conversation):
    set_saved_records(account_conversation, SavedRecord(uuid4(), "Friday drinks", "event"))

    assert account_conversation.get_card("cancel Friday drinks").date is None


@pytest.mark.parametrize(
    ("message", "expected_kind"),
    [
        ("delete taxes", "task"),
        ("delete the taxes reminder", "reminder"),
        ("snooze taxes for 1 hour", "reminder"),
    ],
)
def test_task_is_told_apart_from_its_own_reminder(account_conversation, message, expected_kind):
    task = SavedRecord(uuid4(), "Taxes", "task")
    set_saved_records(
        account_conversation, task, SavedRecord(uuid4(), "Taxes", "reminder", source_id=task.id)
    )

    assert account_conversation.get_card(message).target_kind == expected_kind


def test_skipping_a_day_gives_a_card_for_each_of_its_times(account_conversation):
    schedule = Schedule(NOW, TIME_ZONE, "FREQ=DAILY", {0: time(8), 1: time(20)})
    set_saved_records(account_conversation, SavedRecord(uuid4(), "Tablets", "reminder", (), [schedule]))

    cards = account_conversation.send_message("skip my tablets tomorrow").cards

    assert [card.hours.start_time for card in cards] == ["08:00", "20:00"]


def test_new_time_keeps_the_day_of_the_open_change(account_conversation):
    card = account_conversation.get_card("move dentist to Friday 3pm", "make it 4pm")

    assert (card.new_date, card.new_time) == (date(2027, 1, 15), "16:00")


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        ("Jonas paid me back 30", ("Jonas", "me", 3000)),
        ("I paid Priya back", ("me", "Priya", None)),
        ("Jonas gave Priya £5", ("Jonas", "Priya", 500)),
    ],
)
def test_repayment(account_conversation, message, expected):
    card = account_conversation.get_card(message)

    assert (get_name(card.from_member_id), get_name(card.to_member_id), card.amount) == expected


def test_debt_of_a_client_is_not_an_expense(account_conversation):
    reply = account_conversation.send_message("Maria owes me 45")

    assert reply.cards == []
    assert "fee of an appointment" in reply.text


def test_repayment_cannot_be_amended_to_a_future_date(account_conversation):
    reply = account_conversation.send_messages("Jonas paid me back 10", "make it tomorrow")

    assert (reply.cards, reply.text) == ([], "I can record a repayment once it has been made.")
