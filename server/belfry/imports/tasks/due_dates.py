"""Reads Todoist's DATE, which is free text. Text that is only partly understood is not read at all."""

import re
from dataclasses import dataclass, replace
from datetime import date, datetime, time

from dateutil.relativedelta import relativedelta

from belfry.ai.dates.context import DateContext
from belfry.ai.dates.parser import DatePhrase, parse_date_phrase
from belfry.ai.dates.vocabulary import DAY_PART, MERIDIEM, MONTH
from belfry.ai.text import compile_words, mask_spans, split_words
from belfry.core.repeats.recurrence import Schedule
from belfry.core.schemas import MAX_INSTANT, MIN_INSTANT

MAX_TEXT_LENGTH = 60
ISO_PATTERN = re.compile(r"\d{4}-\d\d-\d\d([T ]\d\d:\d\d.*)?")
YEAR_PATTERN = re.compile(r"\d{4}")
MONTH_PATTERN = compile_words(rf"{MONTH}|\d+/\d+")
SUB_DAY_UNIT_PATTERN = compile_words(r"\d*(?:hour|hr|minute|min)s?")
START_PATTERN = compile_words("(?:starting|from) (.+?)(?= (?:at|until|ending|for) |$)")
TWELVE_HOUR_PATTERN = re.compile(rf"\d ?{MERIDIEM}|{DAY_PART}", re.IGNORECASE)
UNANCHORED_RULE_PATTERN = re.compile(r"INTERVAL|FREQ=(WEEK|MONTH|YEAR)LY(?!;BY)")
FILLER_WORDS = {"at", "on"}


@dataclass(frozen=True)
class Due:
    day: date
    instant: datetime | None = None
    repeat_rule: str | None = None
    repeats_from_completion: bool = False


def parse_iso_due(text: str, context: DateContext) -> Due | None:
    match = ISO_PATTERN.fullmatch(text)
    try:
        start_at = datetime.fromisoformat(text)
    except ValueError:
        return None
    if match is None or not _is_in_range(start_at):
        return None
    return Due(
        start_at.date(), start_at.replace(tzinfo=start_at.tzinfo or context.now.tzinfo) if match[1] else None
    )


def parse_english_due(text: str, context: DateContext) -> Due | None:
    """In Todoist, "every!" repeats from the completion."""
    # The file lacks the instant from which "in 2 hours" counts.
    if len(text) > MAX_TEXT_LENGTH or SUB_DAY_UNIT_PATTERN.search(text):
        return None
    phrase = _parse_schedule(_normalize_wording(text), context)
    # Only a reminder can repeat several times a day.
    if phrase is None or phrase.times_of_day or "FREQ=HOURLY" in (phrase.repeat_rule or ""):
        return None
    start_at, repeat_rule = phrase.start_at, phrase.repeat_rule
    return Due(
        start_at.date(), start_at if phrase.has_time else None, repeat_rule, bool(repeat_rule) and "!" in text
    )


def is_start_guessed(text: str, repeat_rule: str) -> bool:
    """Todoist exports a repeat as it was typed, without the date on which the task is due next."""
    if start := START_PATTERN.search(text):
        return not YEAR_PATTERN.search(start[1])
    return UNANCHORED_RULE_PATTERN.search(repeat_rule) is not None and not MONTH_PATTERN.search(text)


def _normalize_wording(text: str) -> str:
    """Expand "ev" and "every!", and zero-pad "6:30", which the parser would take for 18:30."""
    text = re.sub(r"^ev(ery)?\b!?", "every", text, flags=re.IGNORECASE)
    return text if TWELVE_HOUR_PATTERN.search(text) else re.sub(r"\b(\d:\d\d)", r"0\1", text)


def _parse_schedule(text: str, context: DateContext) -> DatePhrase | None:
    """A repeat that has started is parsed as of its start date, from which its intervals count."""
    start = START_PATTERN.search(text)
    start_phrase = _parse_phrase(start[1], context.today, context) if start else None
    if start is None or start_phrase is None or start_phrase.start_at.date() >= context.today:
        return _parse_phrase(text, context.today, context)
    # A relative start such as "yesterday" would move again with the reference date.
    start_text = start_phrase.start_at.strftime("%Y-%m-%d %H:%M" if start_phrase.has_time else "%Y-%m-%d")
    absolute_text = text[: start.start(1)] + start_text + text[start.end(1) :]
    phrase = _parse_phrase(absolute_text, start_phrase.start_at.date(), context)
    if phrase is None:
        return None
    zone = context.now.tzinfo
    schedule = Schedule(phrase.start_at, str(zone), phrase.repeat_rule)
    remaining = schedule.advance_start(datetime.combine(context.today, time.min, zone))
    if remaining is None:
        return None
    return replace(phrase, start_at=remaining.local_start, repeat_rule=remaining.repeat_rule)


def _parse_phrase(text: str, reference_date: date, context: DateContext) -> DatePhrase | None:
    """Parse `text` as of 00:00 on `reference_date`, so that a time that has passed stays on that date."""
    now = datetime.combine(reference_date, time.min, context.now.tzinfo)
    phrase = parse_date_phrase(text, replace(context, now=now))
    if phrase is None or set(split_words(mask_spans(text, phrase.spans))) - FILLER_WORDS:
        return None
    if MONTH_PATTERN.search(text) and not phrase.repeat_rule:
        # Without a year the parser looks ahead, but an overdue task's date is in the past.
        earlier_phrase = parse_date_phrase(text, replace(context, now=now - relativedelta(years=1)))
        phrase = min(phrase, earlier_phrase or phrase, key=lambda candidate: abs(candidate.start_at - now))
    return phrase if _is_in_range(phrase.start_at) else None


def _is_in_range(start_at: datetime) -> bool:
    return MIN_INSTANT.year < start_at.year < MAX_INSTANT.year - 1
