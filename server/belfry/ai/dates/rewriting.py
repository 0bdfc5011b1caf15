"""Rewrites informal and British phrases into ones that the recogniser reads correctly."""

import re
from collections.abc import Callable
from dataclasses import dataclass

from babel.dates import get_month_names

from belfry.ai.dates.context import DateContext
from belfry.ai.dates.vocabulary import (
    DAY_WORD,
    HOUR,
    MERIDIEM,
    MONTH,
    NOT_A_QUANTITY,
    ORDINAL_SUFFIX,
    SMALL_NUMBER,
    TOMORROW,
    WEEKDAY,
    WEEKDAY_CODES,
    parse_small_number,
)
from belfry.ai.text import MASK, Span, compile_words

Replacement = str | Callable[[re.Match[str]], str]

MONTH_NAMES = get_month_names(locale="en")
REPLACEMENTS: dict[str, Replacement] = {
    TOMORROW: "tomorrow",
    "tonite|2nite": "tonight",
    "2day|later today": "today",
    "yday|yest": "yesterday",
    "nxt": "next",
    "weds": "wednesday",
    "midday|lunch ?time": "noon",
    "(?:the )?end of (?:the|this) week|eow": "this friday",
    r"(sat|sun) (?=\d|at \d|morning|afternoon|evening|night)(\w+)": lambda match: (
        f"{'saturday' if match[1].lower() == 'sat' else 'sunday'} {match[2]}"
    ),
    "tonight at (?:12|midnight)(?![:.]\\d)|(?:12|midnight) tonight": "tomorrow at 12am",
    r"(5|10|20|25) past (1[0-2]|[1-9])": lambda match: f"{match[2]}:{match[1]:0>2}",
    rf"({WEEKDAY}) (\d\d?{ORDINAL_SUFFIX})(?! (?:of )?{MONTH}\b)": r"\1 the \2",
    "last day of (the|this|next) month": r"end of \1 month",
    "first day of next month": "1st of next month",
    "xmas": "christmas",
    "eod|cob|close of business": "5pm",
    "first thing(?: in the morning)?": "at 8am",
    "(?:at|on|over) the weekend": "this weekend",
    r"@ ?(\d+\w*)": r"at \1",
    "(?:an|one|1) hour and a half": "90 minutes",
    "half an? (?:hour|hr)|a half hour": "30 minutes",
    "(?:a )?quarter of an hour": "15 minutes",
    "a couple(?: of)? (min(?:ute)?s|hours|days|weeks|months)": r"2 \1",
    "a fortnight": "2 weeks",
    r"(in|for) (\d{1,2}) ?h ?(\d{1,2})(?: ?m(?:ins?)?)?": lambda match: (
        f"{match[1]} {int(match[2]) * 60 + int(match[3])} minutes"
    ),
    r"in (\d{1,2})(?: ?m|(?=\W*$| to \D))": r"in \1 minutes",
    r"(?:a|one) week (?:from )?(today|tomorrow)": r"7 days after \1",
    rf"(?:this )?coming ({WEEKDAY})": r"\1",
    rf"((?:next|this|last) month) on (the \d\d?{ORDINAL_SUFFIX})": r"\2 of \1",
    rf"half ({SMALL_NUMBER})": lambda match: f"{parse_small_number(match[1])}:30",
    rf"({HOUR})[. ]?([0-5]\d) ?({MERIDIEM})(?<! \d\d[ap]m)(?<! \d\d [ap]m)": r"\1:\2\3",
    rf"({HOUR})h([0-5]\d)": r"\1:\2",
    rf"(at|{DAY_WORD}) ({HOUR})\.([0-5]\d)": r"\1 \2:\3",
    rf"(at|{DAY_WORD}) ({HOUR})(00|15|30|45){NOT_A_QUANTITY}(?! (?-i:[A-Z]))": r"\1 \2:\3",
    rf"(today|tomorrow|tonight|{WEEKDAY}) (1[0-2]|[1-9])(?=\W*$|,| (?:to|with|at|in) \D)": r"\1 at \2",
    r"(\d\d?) ?ish": r"\1 o'clock",
    rf"(?:by|around|before) (1[0-2]|[1-9])(?=\W*$|,| (?:on )?{DAY_WORD})": r"at \1",
    rf"(?<![:.])({MONTH} \d\d?{ORDINAL_SUFFIX}?|\d\d?{ORDINAL_SUFFIX}? {MONTH}),?"
    rf" (\d\d?(?::\d\d ?{MERIDIEM}?| ?{MERIDIEM}))": r"\1 at \2",
}
REWRITES = [(compile_words(pattern), replacement) for pattern, replacement in REPLACEMENTS.items()]
WEEK_AFTER_WEEKDAY_PATTERN = compile_words(rf"(?:a|one) week (?:on|from) ({WEEKDAY})")
DAY_FIRST_DATE_PATTERN = compile_words(
    r"(?<![/.:-])(?=\d+/|\d+[.-]\d+[.-]\d|(?<=on ))(3[01]|[0-2]?\d)[/.-](1[0-2]"
    r"|0?[1-9])(?:[/.-](?:20)?(\d\d))?(?![/.-]\d)"
)


@dataclass
class RewrittenText:
    text: str
    source_spans: list[Span]
    """For each character of `text`, the span of the original that it came from."""

    def get_source_span(self, start: int, end: int) -> Span:
        return self.source_spans[start][0], self.source_spans[end - 1][1]

    def replace_matches(self, pattern: re.Pattern[str], replacement: Replacement) -> None:
        for match in reversed(list(pattern.finditer(self.text))):
            new_text = match.expand(replacement) if isinstance(replacement, str) else replacement(match)
            start, end = match.span()
            self.source_spans[start:end] = [self.get_source_span(start, end)] * len(new_text)
            self.text = self.text[:start] + new_text + self.text[end:]


def _spell_day_first_date(match: re.Match[str]) -> str:
    day, month, year = match.groups()
    return f"{MONTH_NAMES[int(month)]} {int(day)}" + (f", 20{year}" if year else "")


def rewrite_text(text: str, context: DateContext) -> RewrittenText:
    # The recogniser lowercases its input, which changes the length of some non-ASCII characters.
    ascii_text = re.sub(rf"[^\x00-\x7f{MASK}]", lambda match: "x" if match[0].isalnum() else MASK, text)
    rewritten = RewrittenText(ascii_text, [(index, index + 1) for index in range(len(text))])
    rewritten.replace_matches(re.compile(rf"([ {MASK}])\1+"), r"\1")
    if context.is_day_first:
        rewritten.replace_matches(DAY_FIRST_DATE_PATTERN, _spell_day_first_date)
    rewritten.replace_matches(
        WEEK_AFTER_WEEKDAY_PATTERN,
        lambda match: (
            f"in {14 - (context.today.weekday() - WEEKDAY_CODES.index(match[1][:2].upper())) % 7} days"
        ),
    )
    for pattern, replacement in REWRITES:
        rewritten.replace_matches(pattern, replacement)
    return rewritten
