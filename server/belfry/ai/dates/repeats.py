"""Turns phrases such as "every other Tuesday" into the RRULE subset of `reminders.repeat_rules`."""

import re
from collections.abc import Callable
from dataclasses import dataclass

from belfry.ai.dates.vocabulary import (
    ORDINAL_SUFFIX,
    SMALL_NUMBER,
    WEEKDAY,
    WEEKDAY_CODES,
    parse_small_number,
)
from belfry.ai.text import MASK, Span, compile_words, fold_text

PERIODS = {
    "hour": ("HOURLY", 1),
    "day": ("DAILY", 1),
    "week": ("WEEKLY", 1),
    "fortnight": ("WEEKLY", 2),
    "month": ("MONTHLY", 1),
    "quarter": ("MONTHLY", 3),
    "year": ("YEARLY", 1),
}
PERIODS_BY_ADVERB = {f"{period}ly": period for period in PERIODS if period != "day"} | {
    "daily": "day",
    "everyday": "day",
    "biweekly": "fortnight",
    "annually": "year",
}
POSITIONS = {"first": 1, "second": 2, "third": 3, "fourth": 4, "last": -1}

EVERY = rf"(?:every|each)(?: (?P<interval>other|(?!0){SMALL_NUMBER}))?"
WEEKDAY_LIST = rf"{WEEKDAY}s?(?:(?:,? and |, ?| ?[&/] ?| ){WEEKDAY}s?\b)*"
MONTH_DAY = rf"(?P<position>(?:3[01]|[12]\d|[1-9]){ORDINAL_SUFFIX}|first|last)(?: day)?"
MONTH_WEEKDAY = rf"(?P<position>{'|'.join(POSITIONS)}|[1-4]{ORDINAL_SUFFIX}) (?P<weekday>{WEEKDAY})"
EVERY_MONTH = rf"(?:{EVERY} months?|monthly)"
# An adverb that is followed by a noun is part of the title, as in "send the weekly report".
END_OF_PHRASE = (
    rf"(?=\W*$| ?[,.;@\d{MASK}]| (?:at|on|to|from|until|till|starting|for|by|via|in|and|about|reminder)\b)"
)


@dataclass(frozen=True)
class Repeat:
    span: Span
    rule: str


def _build_rule(match: re.Match[str], period: str, *parts: str) -> str:
    frequency, interval = PERIODS[fold_text(period)]
    if multiplier := match.groupdict().get("interval"):
        interval *= 2 if multiplier.lower() == "other" else parse_small_number(multiplier)
    return ";".join([f"FREQ={frequency}", *([f"INTERVAL={interval}"] if interval > 1 else []), *parts])


def _find_weekday_codes(text: str) -> set[str]:
    codes = {name[:2].upper() for name in compile_words(f"{WEEKDAY}s?").findall(text)}
    if re.search("week ?day|week ?night|work(?:ing)? ?day|business", text, re.IGNORECASE):
        codes.update(WEEKDAY_CODES[:5])
    if "weekend" in text.lower():
        codes.update(WEEKDAY_CODES[5:])
    if bounds := compile_words(rf"({WEEKDAY})(?: ?- ?| to | through | thru )({WEEKDAY})").search(text):
        first, last = (WEEKDAY_CODES.index(name[:2].upper()) for name in bounds.groups())
        codes.update(WEEKDAY_CODES[(first + offset) % 7] for offset in range((last - first) % 7))
    return codes


def _build_weekly_rule(match: re.Match[str]) -> str:
    named_codes = _find_weekday_codes(match[0])
    is_exclusion = "excluded" in match.groupdict()
    codes = [code for code in WEEKDAY_CODES if (code in named_codes) != is_exclusion]
    return _build_rule(match, "week", f"BYDAY={','.join(codes)}")


def _build_monthly_rule(match: re.Match[str]) -> str:
    position = POSITIONS.get(fold_text(match["position"])) or int(match["position"][:-2])
    weekday = match.groupdict().get("weekday")
    return _build_rule(
        match, "month", f"BYDAY={position}{weekday[:2].upper()}" if weekday else f"BYMONTHDAY={position}"
    )


# The first pattern that matches wins, so the specific ones come first.
RULE_BUILDERS: dict[str, Callable[[re.Match[str]], str]] = {
    rf"(?:every |(?:on )?the )?{MONTH_WEEKDAY} (?:of |in )?(?:{EVERY_MONTH})": _build_monthly_rule,
    rf"(?:every|each) {MONTH_WEEKDAY} of the month": _build_monthly_rule,
    rf"{EVERY_MONTH} on the {MONTH_WEEKDAY}": _build_monthly_rule,
    rf"(?:on )?(?:the )?{MONTH_DAY} (?:of )?{EVERY_MONTH}": _build_monthly_rule,
    rf"{EVERY_MONTH},? on the {MONTH_DAY}": _build_monthly_rule,
    rf"(?:every|each) {MONTH_DAY}(?: of the month|(?<!day){END_OF_PHRASE})": _build_monthly_rule,
    rf"(?:at )?(?:the )?end of {EVERY} month": lambda match: _build_rule(match, "month", "BYMONTHDAY=-1"),
    r"(?:every ?day|daily),? (?:except|but not|but|apart from)"
    rf" (?:on )?(?P<excluded>{WEEKDAY_LIST}|weekends?)": _build_weekly_rule,
    rf"{EVERY} {WEEKDAY}(?: ?- ?| to | through | thru ){WEEKDAY}|mon ?- ?fri": _build_weekly_rule,
    rf"(?:{EVERY}(?: weeks? on)?|weekly on) {WEEKDAY_LIST}": _build_weekly_rule,
    rf"{EVERY} (?:week ?day|week ?night|work(?:ing)? ?day|business day|weekend)": _build_weekly_rule,
    rf"(?:on |at )?(?:weekdays|weekends|(?=\w+days\b){WEEKDAY_LIST})": _build_weekly_rule,
    rf"(?:{EVERY}|once an?) (?P<period>{'|'.join(PERIODS)})s?": lambda match: _build_rule(
        match, match["period"]
    ),
    rf"{EVERY} (?:morning|afternoon|evening|night)|nightly": lambda match: _build_rule(match, "day"),
    rf"({'|'.join(PERIODS_BY_ADVERB)}){END_OF_PHRASE}": lambda match: _build_rule(
        match, PERIODS_BY_ADVERB[fold_text(match[1])]
    ),
}
RULE_PATTERNS = [
    (compile_words(f"(?:repeat(?:ing|s)? )?(?:{pattern})"), build) for pattern, build in RULE_BUILDERS.items()
]


def find_repeat(text: str) -> Repeat | None:
    for pattern, build_rule in RULE_PATTERNS:
        if match := pattern.search(text):
            return Repeat(match.span(), build_rule(match))
    return None
