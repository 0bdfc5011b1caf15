from dataclasses import replace
from datetime import UTC

import pytest

from belfry.ai.dates.parser import parse_date_phrase
from belfry.ai.locales import parse_locale
from belfry.ai.text import build_title, mask_spans


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("tomorrow at 6", "2027-01-09 18:00"),
        ("wake me tomorrow at 6", "2027-01-09 06:00"),
        ("dinner tomorrow at 8", "2027-01-09 20:00"),
        ("tmrw 6.30pm", "2027-01-09 18:30"),
        ("tomorrow at 06:00", "2027-01-09 06:00"),
        ("in 20 minutes", "2027-01-08 10:40"),
        ("in half an hour", "2027-01-08 10:50"),
        ("half six tonight", "2027-01-08 18:30"),
        ("tonight at 12", "2027-01-09 00:00"),
        ("9am", "2027-01-09 09:00"),
        ("today", "2027-01-08 11:00"),
        ("on the 1st", "2027-02-01 09:00"),
        ("Friday", "2027-01-15 09:00"),
        ("this Monday", "2027-01-11 09:00"),
        ("sun 10am", "2027-01-10 10:00"),
        ("a week on Monday", "2027-01-18 09:00"),
        ("12 March 3pm", "2027-03-12 15:00"),
        ("end of the month", "2027-01-31 09:00"),
        ("by the end of February", "2027-02-28 09:00"),
        ("by the end of the year", "2027-12-31 09:00"),
        ("the last Friday of March", "2027-03-26 09:00"),
        ("on Good Friday", "2027-03-26 09:00"),
        ("Christmas 2028", "2028-12-25 09:00"),
        ("3 March next year", "2028-03-03 09:00"),
        ("Fri 19th", "2027-02-19 09:00"),
        ("wendesday", "2027-01-13 09:00"),
        ("Monday in two weeks", "2027-01-18 09:00"),
        ("two weeks from Monday", "2027-01-25 09:00"),
        ("the Monday after Christmas", "2027-12-27 09:00"),
        ("in 3 working days", "2027-01-13 09:00"),
        ("in 1 month and 3 days", "2027-02-11 09:00"),
        ("in an hour and 15 minutes", "2027-01-08 11:35"),
        ("in 1.5 hours", "2027-01-08 11:50"),
        ("at ten to five", "2027-01-08 16:50"),
        ("this time tomorrow", "2027-01-09 10:20"),
    ],
)
def test_start(date_context, text, expected):
    assert f"{parse_date_phrase(text, date_context).start_at:%F %R}" == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Monday 3-4pm", "01-11 15:00 to 01-11 16:00"),
        ("Monday 11-1pm", "01-11 11:00 to 01-11 13:00"),
        ("from 9 to 5 tomorrow", "01-09 09:00 to 01-09 17:00"),
        ("tomorrow 10pm to 2am", "01-09 22:00 to 01-10 02:00"),
        ("at 3pm for 45 minutes", "01-08 15:00 to 01-08 15:45"),
        ("3-7 March", "03-03 09:00 to 03-07 23:59"),
    ],
)
def test_range(date_context, text, expected):
    phrase = parse_date_phrase(text, date_context)

    assert f"{phrase.start_at:%m-%d %R} to {phrase.end_at:%m-%d %R}" == expected


@pytest.mark.parametrize(
    ("text", "expected_rule", "expected_start"),
    [
        ("every weekday at 8", "FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR", "01-11 08:00"),
        ("every day at 9", "FREQ=DAILY", "01-09 09:00"),
        ("every night", "FREQ=DAILY", "01-08 20:00"),
        ("daily at 9 for 10 days", "FREQ=DAILY;UNTIL=20270118", "01-09 09:00"),
        ("every other Tuesday evening", "FREQ=WEEKLY;INTERVAL=2;BYDAY=TU", "01-12 18:00"),
        ("mondays and thursdays 7pm until 1 March", "FREQ=WEEKLY;BYDAY=MO,TH;UNTIL=20270301", "01-11 19:00"),
        ("on the 1st of every month", "FREQ=MONTHLY;BYMONTHDAY=1", "02-01 09:00"),
        ("last Friday of every month", "FREQ=MONTHLY;BYDAY=-1FR", "01-29 09:00"),
        ("every year on 4 June", "FREQ=YEARLY", "06-04 09:00"),
        ("mon, wed and fri at 9, every week", "FREQ=WEEKLY;BYDAY=MO,WE,FR", "01-11 09:00"),
        ("fortnightly on Mondays", "FREQ=WEEKLY;INTERVAL=2;BYDAY=MO", "01-11 09:00"),
        ("every day at 8 except weekends", "FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR", "01-11 08:00"),
        ("every day next week at 8", "FREQ=DAILY;UNTIL=20270117", "01-11 08:00"),
        ("on the 1st and 15th", "FREQ=MONTHLY;BYMONTHDAY=1,15", "01-15 09:00"),
        ("at 8am and 8pm for a week", "FREQ=DAILY;UNTIL=20270114", "01-08 20:00"),
        ("every 2 hours, 4 times", "FREQ=HOURLY;INTERVAL=2;COUNT=4", "01-08 11:00"),
    ],
)
def test_repeat(date_context, text, expected_rule, expected_start):
    phrase = parse_date_phrase(text, date_context)

    assert (phrase.repeat_rule, f"{phrase.start_at:%m-%d %R}") == (expected_rule, expected_start)


@pytest.mark.parametrize(
    "text",
    [
        "we may need sun cream",
        "room 204",
        "Order Sunday roast kit",
        "Watch 28 Days Later",
        "add 1/2 cup of sugar",
        "buy 2-3 apples",
        "look at 3 flats",
        "buy Christmas presents",
        "pay 2000 rent",
        "31 February",
        "at 25:00",
        "in 99999999999 days",
    ],
)
def test_text_without_a_valid_date(date_context, text):
    assert parse_date_phrase(text, date_context) is None


@pytest.mark.parametrize(
    ("text", "expected_title"),
    [
        ("pay rent on the 1st", "Pay rent"),
        ("at 5 call İlkay 🎉 on Monday", "Call İlkay 🎉"),
        ("send the weekly report by tmrw", "Send the weekly report"),
        ("book a table for Friday tomorrow at 9", "Book a table for Friday"),
        ("turn the oven on at 6", "Turn the oven on"),
    ],
)
def test_spans_cover_only_the_schedule(date_context, text, expected_title):
    assert build_title(mask_spans(text, parse_date_phrase(text, date_context).spans)) == expected_title


@pytest.mark.parametrize(("locale", "expected"), [("en-US", "03-04"), ("en-GB", "04-03"), ("en-BR", "04-03")])
def test_locale_sets_the_order_of_day_and_month(date_context, locale, expected):
    phrase = parse_date_phrase("on 3/4", replace(date_context, locale=parse_locale(locale)))

    assert f"{phrase.start_at:%m-%d}" == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [("on Monday", "2027-01-04"), ("last Friday", "2027-01-01"), ("20 December", "2026-12-20")],
)
def test_past_mode_takes_the_latest_occurrence(date_context, text, expected):
    assert f"{parse_date_phrase(text, replace(date_context, prefers_past=True)).start_at:%F}" == expected


def test_elapsed_time_ignores_a_daylight_saving_change(date_context):
    context = replace(date_context, now=date_context.now.replace(month=3, day=28, hour=0, minute=30))

    assert f"{parse_date_phrase('in 2 hours', context).start_at.astimezone(UTC):%R}" == "02:30"


@pytest.mark.parametrize(
    ("text", "expected_date"),
    [
        ("every 2 weeks starting 2026-12-07", "2027-01-18"),
        ("every 3 months starting Nov 20 2026", "2027-02-20"),
        ("every other Monday starting 2027-01-01", "2027-01-18"),
    ],
)
def test_interval_counts_from_a_past_start(date_context, text, expected_date):
    assert parse_date_phrase(text, date_context).start_at.date().isoformat() == expected_date


@pytest.mark.parametrize(
    ("text", "expected_rule"),
    [
        ("every day at 8pm starting yesterday for a week", "FREQ=DAILY;UNTIL=20270113"),
        ("every day at 8pm starting yesterday, 7 times", "FREQ=DAILY;COUNT=6"),
    ],
)
def test_length_counts_from_a_past_start(date_context, text, expected_rule):
    phrase = parse_date_phrase(text, date_context)

    assert (f"{phrase.start_at:%F %R}", phrase.repeat_rule) == ("2027-01-08 20:00", expected_rule)


@pytest.mark.parametrize(
    ("text", "expected_date"),
    [
        ("every 2 weeks from 1 January", "2027-01-15"),
        ("every month starting 28 December", "2027-01-28"),
        ("every 2 weeks from 1 January 2028", "2028-01-01"),
        ("every 2 weeks from 1 September", "2027-09-01"),
    ],
)
def test_repeat_from_a_recent_date_without_a_year_has_started(date_context, text, expected_date):
    assert parse_date_phrase(text, date_context).start_at.date().isoformat() == expected_date


@pytest.mark.parametrize("ending", ["for 5 days", "5 times", "until 24 December", "until 3 January"])
def test_repeat_that_would_have_ended_starts_on_the_upcoming_date(date_context, ending):
    phrase = parse_date_phrase(f"every day from 20 December {ending}", date_context)

    assert phrase.start_at.date().isoformat() == "2027-12-20"


def test_repeat_does_not_start_after_its_stated_end(date_context):
    phrase = parse_date_phrase("every day at 8am from 4 January until 8 January", date_context)

    assert phrase.start_at.date().isoformat() == "2027-01-04"
