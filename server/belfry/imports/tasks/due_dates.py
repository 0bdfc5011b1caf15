"""Reads Todoist's DATE, which is free text. Text that is only partly understood is not read at all."""

import re
from dataclasses import dataclass
from datetime import date, datetime

from dateutil.relativedelta import relativedelta

from belfry.ai.dates.context import DateContext
from belfry.ai.dates.parser import parse_date_phrase
from belfry.ai.dates.vocabulary import MONTH
from belfry.ai.text import compile_words, mask_spans, split_words
from belfry.core.schemas import MAX_INSTANT, MIN_INSTANT

MAX_TEXT_LENGTH = 60
ISO_PATTERN = re.compile(r"\d{4}-\d\d-\d\d([T ]\d\d:\d\d.*)?")
YEAR_PATTERN = re.compile(r"\d{4}")
MONTH_PATTERN = compile_words(MONTH)
START_PATTERN = compile_words("starting|from")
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
    """In Todoist, "every!" repeats from the completion, and "ev" is short for "every"."""
    if len(text) > MAX_TEXT_LENGTH:
        return None
    plain_text = re.sub(r"^ev(ery)?\b!?", "every", text, flags=re.IGNORECASE)
    phrase = parse_date_phrase(plain_text, context)
    if phrase is None or set(split_words(mask_spans(plain_text, phrase.spans))) - FILLER_WORDS:
        return None
    start_at, repeat_rule = phrase.start_at, phrase.repeat_rule
    if MONTH_PATTERN.search(text) and not YEAR_PATTERN.search(text) and not repeat_rule:
        # The parser looks ahead, but an overdue task's date is in the past.
        start_at = min(
            start_at, start_at - relativedelta(years=1), key=lambda start: abs(start - context.now)
        )
    # Only a reminder can repeat hourly.
    if not _is_in_range(start_at) or "FREQ=HOURLY" in (repeat_rule or ""):
        return None
    return Due(
        start_at.date(), start_at if phrase.has_time else None, repeat_rule, bool(repeat_rule) and "!" in text
    )


def is_start_guessed(text: str, repeat_rule: str) -> bool:
    """Todoist exports "every month" without the date on which the task is due next."""
    return UNANCHORED_RULE_PATTERN.search(repeat_rule) is not None and not (
        START_PATTERN.search(text) or MONTH_PATTERN.search(text)
    )


def _is_in_range(start_at: datetime) -> bool:
    return MIN_INSTANT.year < start_at.year < MAX_INSTANT.year - 1
