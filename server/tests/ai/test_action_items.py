from datetime import UTC, datetime

import pytest

from belfry.ai.action_items import TextVersion, find_action_items

MONDAY = datetime(2027, 1, 4, 12, tzinfo=UTC)
THURSDAY = datetime(2027, 1, 7, 12, tzinfo=UTC)


def find_items_on_thursday(ai, text, written_at=MONDAY, time_zone="UTC"):
    return ai.find_action_items(text, THURSDAY, time_zone, history=[TextVersion(text, written_at)])


def test_bare_weekday_is_its_next_occurrence_in_the_users_zone(ai):
    thursday_evening_in_los_angeles = datetime(2027, 1, 8, 3, 0, tzinfo=UTC)

    (item,) = ai.find_action_items(
        "call plumber Friday", thursday_evening_in_los_angeles, "America/Los_Angeles"
    )

    assert (item.title, item.due_at.isoformat()) == ("Call plumber", "2027-01-08T09:00:00-08:00")


@pytest.mark.parametrize("phrase", ["tomorrow", "on Wednesday", "in 20 minutes", "on 6 January"])
def test_instruction_whose_time_has_passed_has_no_date(ai, phrase):
    (item,) = find_items_on_thursday(ai, f"call the dentist {phrase}")

    assert (item.title, item.due_at) == ("Call the dentist", None)


def test_appointment_whose_time_has_passed_is_not_offered(ai):
    assert find_items_on_thursday(ai, "Dentist Wednesday 3pm") == []


def test_repeat_that_has_started_is_offered_from_its_next_occurrence(ai):
    (item,) = find_items_on_thursday(ai, "put out the bins every other Tuesday")

    assert item.due_at == datetime(2027, 1, 19, 9, tzinfo=UTC)


def test_day_of_writing_is_in_the_users_zone(ai):
    sunday_evening_in_los_angeles = datetime(2027, 1, 4, 3, tzinfo=UTC)

    (item,) = find_items_on_thursday(
        ai, "pay the rent in 5 days", sunday_evening_in_los_angeles, "America/Los_Angeles"
    )

    assert item.due_at.date().isoformat() == "2027-01-08"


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


@pytest.mark.parametrize(
    ("text", "expected_items"),
    [
        ("call plumber Friday - sink is leaking", [("Call plumber", "Fri")]),
        ("call plumber Friday (the sink is leaking)", [("Call plumber", "Fri")]),
        ("call plumber Friday and pay rent Monday", [("Call plumber", "Fri"), ("Pay rent", "Mon")]),
        (
            "- call plumber Friday, pay rent Monday – it is late",
            [("Call plumber", "Fri"), ("Pay rent", "Mon")],
        ),
        ("call Sam and book the hall Friday", [("Call Sam and book the hall", "Fri")]),
        ("Friday, call plumber at 3pm", [("Call plumber", "Fri")]),
    ],
)
def test_each_dated_instruction_of_a_sentence_is_an_item(date_context, text, expected_items):
    items = find_action_items(text, date_context)

    assert [(item.title, f"{item.due_at:%a}") for item in items] == expected_items


def test_appointment_needs_no_verb(date_context):
    (item,) = find_action_items("Dentist Tuesday 3pm", date_context)

    assert (item.title, f"{item.due_at:%F %R}") == ("Dentist", "2027-01-12 15:00")


@pytest.mark.parametrize(
    "text",
    [
        "we may need sun cream",
        "room 204",
        "Water bill was high",
        "Water bill - was high",
        "Call with Sam went well",
        "Met Ana on Monday",
        "[x] Buy milk",
        "Book ideas",
    ],
)
def test_statement_is_not_an_item(date_context, text):
    assert find_action_items(text, date_context) == []
