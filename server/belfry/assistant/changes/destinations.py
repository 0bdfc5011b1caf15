"""Reads where a change moves a record to: "to Friday 3pm", "by an hour", "until Monday"."""

import re
from dataclasses import dataclass
from datetime import timedelta

from belfry.ai.dates.context import DateContext
from belfry.ai.dates.durations import COUNT, parse_count, parse_duration
from belfry.ai.dates.parser import DatePhrase, parse_date_phrase
from belfry.ai.dates.vocabulary import DAY_WORD, MONTH, ORDINAL_SUFFIX, SMALL_NUMBER
from belfry.ai.text import MASK, Span, compile_words, fold_text, mask_matches
from belfry.assistant.extractors.schedules import reject_contradicting_weekday
from belfry.assistant.parsing.state import ParseState
from belfry.assistant.parsing.vocabulary import RELATIVE_DAY_PATTERN

MAX_ATTEMPT_COUNT = 6
SHIFT_COUNTS_BY_WORDS = {"a quarter of an": 0.25, "another": 1}
UNITS_BY_INITIAL = {
    "m": timedelta(minutes=1),
    "h": timedelta(hours=1),
    "d": timedelta(days=1),
    "w": timedelta(weeks=1),
    "f": timedelta(weeks=2),
}
SHIFT_PATTERN = compile_words(
    rf"(?<!in )(?<!half )(?:(?:by|for) )?(?:another |the next )?(?P<count>{'|'.join(SHIFT_COUNTS_BY_WORDS)}"
    rf"|{COUNT})(?: |(?<=\d))(?:more )?(?P<unit>m|mins?|minutes?|h|hrs?|hours?|days?|weeks?|fortnight)"
    r"(?P<half> and a half)?(?:(?: and)? (?P<minutes>\d\d?) ?(?:m|mins?|minutes?))?"
    rf"(?! (?:from|today|tomorrow)\b)(?!(?<=week) on {DAY_WORD})"
)
MONTHS_PATTERN = compile_words(rf"for (?:the next )?((?:a|{SMALL_NUMBER}) months?)")
EARLIER_PATTERN = compile_words("earlier|sooner|forward|up(?= by| an? | \\d)")
PREPOSITION_PATTERNS = [
    re.compile(rf"(?<!\w)(?:{words}) ", re.IGNORECASE)
    for words in ["to|until|till?|through|into|is now|due|->", "for"]
]
BARE_TIME_PATTERN = re.compile(
    rf"\d\d?(?:[:.]\d\d)?\b(?!/| ?{ORDINAL_SUFFIX}\b| (?:of )?{MONTH}\b)", re.IGNORECASE
)
DESTINATION_WORD_PATTERN = compile_words(
    "until|till?|through|into|due|after|start|be|sooner|late|will|\\w+'ll"
)
LEADING_WORDS_PATTERN = re.compile(rf"(?:(?:the|on|at|after|start|be|{MASK}+),? )*", re.IGNORECASE)


@dataclass(frozen=True)
class Destination:
    phrase: DatePhrase | None = None
    shift: timedelta | None = None


def _parse_shift(text: str, whole_text: str) -> tuple[Destination, list[Span]] | None:
    match = SHIFT_PATTERN.search(text)
    if match is None:
        return None
    count_text = fold_text(match["count"])
    count = SHIFT_COUNTS_BY_WORDS.get(count_text) or parse_count(count_text)
    shift = (count + 0.5 * bool(match["half"])) * UNITS_BY_INITIAL[match["unit"][0].lower()]
    shift += timedelta(minutes=int(match["minutes"] or 0))
    return Destination(shift=-shift if EARLIER_PATTERN.search(whole_text) else shift), [match.span()]


def _parse_phrase_at(text: str, start: int, dates: DateContext) -> tuple[Destination, list[Span]] | None:
    """Parse the date or time that begins at `start`. A preposition makes "4" a time and "sat" a day."""
    preposition = "at " if BARE_TIME_PATTERN.match(text, start) else "on "
    if compile_words("at|on|in").match(text, start):
        preposition = ""
    phrase = parse_date_phrase(preposition + text[start:], dates)
    if phrase is None or phrase.repeat_rule or text.lower().startswith("before ", start):
        return None
    offset = start - len(preposition)
    spans = [(max(start, first + offset), last + offset) for first, last in phrase.spans]
    is_leading = LEADING_WORDS_PATTERN.fullmatch(text, start, spans[0][0])
    return (Destination(phrase), spans) if is_leading else None


def claim_destination(state: ParseState, allows_bare_date: bool) -> Destination | None:
    """With `allows_bare_date`, a date needs no "to", as in "remind me again in 20 minutes"."""
    reject_contradicting_weekday(state)
    text, dates = mask_matches(RELATIVE_DAY_PATTERN, state.remainder), state.context.dates
    starts = [match.end() for pattern in PREPOSITION_PATTERNS for match in pattern.finditer(text)]
    if allows_bare_date:
        starts += [
            match.start()
            for match in compile_words(
                rf"(?<=[ {MASK}])(?:in|at|on|next|this|half|{DAY_WORD}|\d\w*)"
            ).finditer(text)
        ]
    readings = (_parse_phrase_at(text, start, dates) for start in starts[:MAX_ATTEMPT_COUNT])
    reading = _parse_shift(text, state.command.text) or next(filter(None, readings), None)
    if reading:
        state.claim_spans(reading[1])
        state.claim_matches(DESTINATION_WORD_PATTERN)
    if answer := state.command.answers.get("time"):
        reading = _parse_shift(answer, answer) or _parse_phrase_at(answer, 0, dates) or reading
    return reading[0] if reading else None


def claim_months_from_today(state: ParseState) -> Destination | None:
    """Claim "for 2 months". Only a pause, which starts today, gives a month a known length."""
    match, today = state.claim_match(MONTHS_PATTERN), state.context.dates.today
    return Destination(shift=today + parse_duration(match[1]) - today) if match else None


def claim_duration(state: ParseState) -> timedelta | None:
    """Claim a length of less than a day, such as "half an hour"."""
    reading = _parse_shift(state.remainder, "")
    if not (reading and reading[0].shift and reading[0].shift < timedelta(days=1)):
        return None
    state.claim_spans(reading[1])
    return reading[0].shift
