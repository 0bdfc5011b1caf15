import pytest

from tests.assistant.conversation import FLAT, PERSONAL, PRIYA, get_category_id


def get_query(conversation, message):
    (query,) = conversation.send_message(message).queries
    return query


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        ("What’s on today?", "agenda 2027-01-08 2027-01-08"),
        ("whats on next week", "agenda 2027-01-11 2027-01-17"),
        ("how much did I spend", "spending 2027-01-01 2027-01-31"),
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
        ("show my reminders", {"kind": "agenda", "item_kind": "reminder", "period": None}),
        ("when is my dentist appointment", {"kind": "agenda", "search_text": "dentist"}),
        (
            "how much have we spent on eating out in the flat",
            {"space_id": FLAT.id, "category_id": get_category_id(FLAT, "Dining")},
        ),
        ("where is my money going", {"space_id": PERSONAL.id, "category_id": None}),
        (
            "am i over budget on groceries",
            {"kind": "budget", "category_id": get_category_id(PERSONAL, "Groceries")},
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
