"""Lengths of time. The recogniser misreads those with a fraction or with several units."""

import re

from dateutil.relativedelta import relativedelta

from belfry.ai.dates.vocabulary import SPELLED_NUMBER, parse_small_number
from belfry.ai.text import fold_text

MAX_YEAR_COUNT = 100
MINUTES_BY_UNIT = {"mi": 1, "ho": 60, "hr": 60, "da": 1440, "we": 10080, "wk": 10080, "fo": 20160}
MONTHS_BY_UNIT = {"mo": 1, "ye": 12}
COUNTS_BY_WORDS = {
    "a": 1,
    "an": 1,
    "half a": 0.5,
    "half an": 0.5,
    "a half": 0.5,
    "half": 0.5,
    "a couple of": 2,
}
COUNT = rf"(?:\d{{1,3}}(?:\.\d\d?)?|{SPELLED_NUMBER}|{'|'.join(COUNTS_BY_WORDS)})"
UNIT = r"(?:min(?:ute)?|h(?:ou)?r|day|week|wk|fortnight|month|year)s?\b"
PART = rf"{COUNT}(?: and a half)?[ -]?{UNIT}(?: and a half)?"
DURATION = rf"(?<![.\d]){PART}(?:,?(?: and)? {PART}){{0,3}}"
PART_PATTERN = re.compile(rf"({COUNT})( and a half)?[ -]?({UNIT})( and a half)?")


def parse_count(text: str) -> float:
    """Parse a lower-case match of `COUNT`."""
    return float(text) if text[0].isdigit() else COUNTS_BY_WORDS.get(text) or parse_small_number(text)


def parse_duration(text: str) -> relativedelta:
    """Parse a match of `DURATION`."""
    duration = relativedelta()
    for number, leading_half, unit, trailing_half in PART_PATTERN.findall(fold_text(text)):
        count = parse_count(number) + (0.5 if leading_half or trailing_half else 0)
        duration += relativedelta(
            months=round(count * MONTHS_BY_UNIT.get(unit[:2], 0)),
            minutes=round(count * MINUTES_BY_UNIT.get(unit[:2], 0)),
        )
    return duration


def is_whole_days(duration: relativedelta) -> bool:
    return not (duration.hours or duration.minutes)
