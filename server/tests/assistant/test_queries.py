from dataclasses import replace
from uuid import uuid4

import pytest

from belfry.assistant.context import KnownContact
from benchmarks.evaluation.cards.conversation import Conversation
from tests.assistant.conversation import (
    DAD,
    FAMILY,
    FLAT,
    PERSONAL,
    PRIYA,
    SKI_TRIP,
    STUDIO,
    create_user_context,
)


def get_query(conversation, message):
    (query,) = conversation.send_message(message).queries
    return query


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        ("What’s on today?", "agenda 2027-01-08 2027-01-08"),
        ("whats on next week", "agenda 2027-01-11 2027-01-17"),
        ("how much did I spend", "spending 2027-01-01 2027-01-31"),
        ("How much did I spend over the weekend?", "spending 2027-01-02 2027-01-03"),
        ("Was I over budget last month?", "budget 2026-12-01 2026-12-31"),
        ("What's on today and tomorrow?", "agenda 2027-01-08 2027-01-09"),
        ("who is coming on Monday?", "attendance 2027-01-11 2027-01-11"),
        ("when am I free tomorrow", "free_time 2027-01-09 2027-01-09"),
        ("did Dad confirm on Monday", "person 2027-01-04 2027-01-04"),
        ("spending in december", "spending 2026-12-01 2026-12-31"),
        ("how much did I spend in 2026", "spending 2026-01-01 2026-12-31"),
        ("what have I spent since Monday", "spending 2027-01-04 2027-01-08"),
    ],
)
def test_period(conversation, message, expected):
    query = get_query(conversation, message)

    assert f"{query.kind} {query.period.first_day} {query.period.last_day}" == expected


@pytest.mark.parametrize(
    ("message", "expected_fields"),
    [
        ("what should I do next", {"kind": "next_task"}),
        ("What time is my first meeting tomorrow?", {"position": "first", "search_text": None}),
        ("What do I need to do today?", {"is_to_do_list": True, "item_kind": None}),
        ("did Dad take his tablets?", {"contact_id": DAD.id, "search_text": "tablets"}),
        ("am I free tomorrow from 2 to 4", {"hours": {"start_time": "14:00", "end_time": "16:00"}}),
        ("summarize my spending including the flat", {"space_ids": [PERSONAL.id, FLAT.id]}),
        ("what did I spend in all spaces", {"space_ids": [PERSONAL.id, FLAT.id, SKI_TRIP.id]}),
        ("show my reminders", {"kind": "agenda", "item_kind": "reminder", "period": None}),
        ("when is my dentist appointment", {"kind": "agenda", "search_text": "dentist"}),
        (
            "how much have we spent on eating out in the flat",
            {"space_ids": [FLAT.id], "included": {"category_names": ["Dining"], "note_texts": []}},
        ),
        ("where is my money going", {"kind": "spending", "space_ids": [PERSONAL.id]}),
        (
            "am i over budget on groceries",
            {"kind": "budget", "category_names": ["Groceries"]},
        ),
        ("what do I owe priya", {"kind": "balances", "space_id": None, "member_ids": [PRIYA.id]}),
        ("find my note about the boiler pressure", {"kind": "note_search", "search_text": "boiler pressure"}),
    ],
)
def test_fields(conversation, message, expected_fields):
    assert get_query(conversation, message).model_dump(include=set(expected_fields)) == expected_fields


def test_question_about_overdue_tasks_excludes_the_others(conversation):
    assert conversation.send_message("what's overdue").queries[0].is_overdue_only


def test_question_about_bills_excludes_other_items(conversation):
    assert conversation.send_message("what bills are due this month").queries[0].item_kind == "bill"


@pytest.mark.parametrize(
    ("ending", "expected_included", "expected_excluded"),
    [
        ("", ([], []), ([], [])),
        ("including the flat", ([], []), ([], [])),
        ("excluding rent", ([], []), ([], ["rent"])),
        ("on coffee", ([], ["coffee"]), ([], [])),
        ("on groceries and dining", (["Groceries", "Dining"], []), ([], [])),
        ("on dining but not pizza", (["Dining"], []), ([], ["pizza"])),
    ],
)
def test_spending_filter_is_what_the_user_named(conversation, ending, expected_included, expected_excluded):
    query = get_query(conversation, f"summarize my spending {ending}")

    assert (query.included.category_names, query.included.note_texts) == expected_included
    assert (query.excluded.category_names, query.excluded.note_texts) == expected_excluded


def test_person_that_a_spending_query_cannot_use_gets_a_question(conversation):
    assert "Priya" in conversation.send_message("how much did Priya spend").question.text


def test_search_uses_the_spelling_of_the_saved_record(account_conversation):
    assert get_query(account_conversation, "has Dad taken his pills?").search_text == "tablets"


def test_debts_of_a_member_who_is_also_a_client_include_their_fees(ai, date_context):
    client = KnownContact(uuid4(), "Priya", "Europe/London", is_client=True)
    context = replace(create_user_context(date_context), contacts=[client])

    query = get_query(Conversation(ai, context), "does Priya owe me")

    assert (query.member_ids, query.contact_ids) == ([PRIYA.id], [client.id])


def test_unnamed_group_stands_for_every_team(conversation):
    query = get_query(conversation, "did the squad confirm")

    assert (query.attendee_ids, query.search_text) == ([FAMILY.id, STUDIO.id], None)


@pytest.mark.parametrize(
    "message", ["who came to training", "who didn't come to training", "who didn't show up"]
)
def test_past_attendance_is_not_about_the_next_date(account_conversation, message):
    assert get_query(account_conversation, message).period.last_day.isoformat() == "2027-01-12"


@pytest.mark.parametrize(
    "message",
    [
        "who was coming to training again?",
        "who was not coming to training",
        "who said they were available for training",
    ],
)
def test_planned_attendance_in_the_past_tense_is_about_the_next_date(account_conversation, message):
    assert get_query(account_conversation, message).period is None
