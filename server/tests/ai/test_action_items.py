from datetime import UTC, datetime

import pytest

from belfry.ai.action_items import find_action_items


def test_bare_weekday_is_its_next_occurrence_in_the_users_zone(ai):
    thursday_evening_in_los_angeles = datetime(2027, 1, 8, 3, 0, tzinfo=UTC)

    (item,) = ai.find_action_items(
        "call plumber Friday", thursday_evening_in_los_angeles, "America/Los_Angeles"
    )

    assert (item.title, item.due_at.isoformat()) == ("Call plumber", "2027-01-08T09:00:00-08:00")


def test_span_covers_the_sentence(date_context):
    text = "The drain is slow.\nCall plumber Friday. The landlord pays for parts."

    (item,) = find_action_items(text, date_context)

    assert text[slice(*item.span)] == item.text == "Call plumber Friday."


@pytest.mark.parametrize(
    ("text", "expected_title"),
    [
        ("- Empty the cupboard under the sink", "Empty the cupboard under the sink"),
        ("We need to renew the parking permit.", "Renew the parking permit"),
        ("TODO: tax return", "Tax return"),
        ("don’t forget to feed the cat", "Feed the cat"),
        ("Ask Dr. Rao if the results are in", "Ask Dr. Rao if the results are in"),
    ],
)
def test_undated_item(date_context, text, expected_title):
    assert [(item.title, item.due_at) for item in find_action_items(text, date_context)] == [
        (expected_title, None)
    ]


def test_appointment_needs_no_verb(date_context):
    (item,) = find_action_items("Dentist Tuesday 3pm", date_context)

    assert (item.title, f"{item.due_at:%F %R}") == ("Dentist", "2027-01-12 15:00")


@pytest.mark.parametrize(
    "text",
    [
        "we may need sun cream",
        "room 204",
        "Water bill was high",
        "Call with Sam went well",
        "Met Ana on Monday",
        "[x] Buy milk",
        "Book ideas",
    ],
)
def test_statement_is_not_an_item(date_context, text):
    assert find_action_items(text, date_context) == []
