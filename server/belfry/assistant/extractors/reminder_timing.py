"""Wording about time that only reminders have: several times at once, and "an hour before"."""

import re
from dataclasses import replace
from datetime import timedelta

from belfry.ai.dates.context import DateContext
from belfry.ai.dates.parser import DatePhrase
from belfry.ai.dates.repeats import find_repeat
from belfry.ai.dates.vocabulary import DAY_WORD, HOUR, MERIDIEM, SMALL_NUMBER, parse_small_number
from belfry.ai.text import LIST_SEPARATOR_PATTERN, compile_words, extract_match, fold_text, mask_matches
from belfry.assistant.commands import Command, MissingDetailError, UnsupportedCommandError
from belfry.assistant.extractors.schedules import TIME_ANSWERS, extract_schedule

CLOCK_TIME = rf"(?:{HOUR}(?:[:.][0-5]\d)?(?: ?{MERIDIEM})?|noon|midnight)"
TIME_LIST_PATTERN = compile_words(rf"(?<=at ){CLOCK_TIME}(?:, {CLOCK_TIME}){{0,4}},? and {CLOCK_TIME}")
DAY_LIST_PATTERN = compile_words(rf"(?<!for )(?<!about ){DAY_WORD}(?:, {DAY_WORD}){{0,4}},? and {DAY_WORD}")
DAILY_COUNT_PATTERN = compile_words(rf"(?:twice|{SMALL_NUMBER} times) (?:a day|daily|per day)")
MINUTE_REPEAT_PATTERN = compile_words(r"every (?:\w+ )?(?:min(?:ute)?s?|seconds|half (?:an )?hour)")
LEAD_TIME_PATTERN = compile_words(
    rf"(?:(?P<count>{SMALL_NUMBER}) ?|(?P<half>half )?(?:an?|the) )(?P<unit>min|h|day|week)(?:ute|our"
    r"|r)?s? (?:before|ahead of)"
)
LEAD_TIME_UNITS = {
    "min": timedelta(minutes=1),
    "h": timedelta(hours=1),
    "day": timedelta(days=1),
    "week": timedelta(weeks=1),
}
UNREAD_TIME_PATTERN = compile_words(rf"at \d+(?::\d+(?: ?{MERIDIEM})?| ?{MERIDIEM})")


def expand_schedules(text: str) -> list[str]:
    """Return one text per time of "at 8am and 8pm", or per day of "on Monday and Wednesday"."""
    if MINUTE_REPEAT_PATTERN.search(text):
        raise UnsupportedCommandError("A reminder can repeat every hour at most.")
    values = TIME_LIST_PATTERN.search(text) or (None if find_repeat(text) else DAY_LIST_PATTERN.search(text))
    if values:
        text = mask_matches(DAILY_COUNT_PATTERN, text)
        return [
            text[: values.start()] + value + text[values.end() :]
            for value in _add_meridiems(LIST_SEPARATOR_PATTERN.split(values[0]))
        ]
    if DAILY_COUNT_PATTERN.search(text):
        raise UnsupportedCommandError("Please ask again with the times, such as “every day at 8am and 8pm”.")
    return [text]


def _add_meridiems(values: list[str]) -> list[str]:
    """Times are listed in order, so the second 8 of "at 8 and 8" is in the evening."""
    hours = [int(hour[0]) if (hour := re.match(r"\d+", value)) else 12 for value in values]
    return [
        f"{value}pm"
        if value[-1].isdigit() and hours[index] <= min(11, max(hours[:index], default=-1))
        else value
        for index, value in enumerate(values)
    ]


def extract_reminder_schedule(
    text: str, command: Command, dates: DateContext
) -> tuple[DatePhrase | None, str]:
    lead, text = extract_match(LEAD_TIME_PATTERN, text)
    phrase, remainder = extract_schedule(text, command, dates)
    unread_time, masked_remainder = extract_match(UNREAD_TIME_PATTERN, remainder)
    if phrase and unread_time and not phrase.has_time:
        raise MissingDetailError("time_of_day", f"I can't read “{unread_time[0]}”. What time?", TIME_ANSWERS)
    if phrase and lead and "time" not in command.answers:
        count = parse_small_number(lead["count"]) if lead["count"] else 0.5 if lead["half"] else 1
        start_at = phrase.start_at - count * LEAD_TIME_UNITS[fold_text(lead["unit"])]
        if ";BY" in (phrase.repeat_rule or "") and start_at.date() != phrase.start_at.date():
            raise UnsupportedCommandError(
                "Please ask again with the days to remind you on, such as “every Sunday”."
            )
        phrase = replace(phrase, start_at=start_at)
    return phrase, masked_remainder if "time_of_day" in command.answers else remainder
