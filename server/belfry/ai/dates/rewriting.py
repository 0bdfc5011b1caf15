"""Rewrites informal and British phrases into ones that the recogniser reads correctly."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from functools import partial

from babel.dates import get_day_names, get_month_names

from belfry.ai.dates.calendar_phrases import RESOLVERS, Resolver, parse_year
from belfry.ai.dates.context import DateContext
from belfry.ai.dates.durations import DURATION, is_whole_days, parse_duration
from belfry.ai.dates.vocabulary import (
    DAY_PART,
    DAY_WORD,
    HOUR,
    LONG_WEEKDAY,
    MERIDIEM,
    MONTH,
    NOT_A_QUANTITY,
    ORDINAL_SUFFIX,
    SMALL_NUMBER,
    SPELLED_NUMBER,
    TEEN_WORDS,
    TOMORROW,
    WEEKDAY,
    parse_small_number,
    parse_weekday,
)
from belfry.ai.text import MASK, Span, compile_words, fold_text

Replacement = str | Callable[[re.Match[str]], str]

MONTH_NAMES = get_month_names(locale="en")
WEEKDAY_NAMES = get_day_names(locale="en")
MONTH_AND_DAY = rf"(?:{MONTH}\.? \d\d?{ORDINAL_SUFFIX}?|\d\d?{ORDINAL_SUFFIX}? (?:of )?{MONTH})"
CARDINALS_BY_ENDING = {
    "first": "one",
    "second": "two",
    "third": "three",
    "fifth": "five",
    "eighth": "eight",
    "ninth": "nine",
    "twelfth": "twelve",
    "ieth": "y",
    "th": "",
}
SPELLED_ORDINAL = (
    "(?:(?:twenty|thirty)[ -])?(?:first|second|third|(?:four|fif|six|seven|eigh|nin)th)"
    f"|(?:ten|eleven|twelf|{'|'.join(TEEN_WORDS)}|twentie|thirtie)th"
)


def _parse_spelled_ordinal(text: str) -> int:
    text = fold_text(text)
    ending = next(ending for ending in CARDINALS_BY_ENDING if text.endswith(ending))
    return parse_small_number(text.removesuffix(ending) + CARDINALS_BY_ENDING[ending])


def _spell_in_minutes(text: str) -> str:
    duration = parse_duration(text)
    if is_whole_days(duration) or duration.months or duration.years:
        return text
    return f"{(duration.days * 24 + duration.hours) * 60 + duration.minutes} minutes"


REPLACEMENTS: dict[str, Replacement] = {
    TOMORROW: "tomorrow",
    "tonite|2nite": "tonight",
    "2day|later today": "today",
    "yday|yest": "yesterday",
    "nxt": "next",
    "(this|next|last) wk": r"\1 week",
    r"(?<=[\dm] )(sat|sun)(?=\W*$|,| to )": lambda match: WEEKDAY_NAMES[parse_weekday(match[1])],
    f"{LONG_WEEKDAY}|weds": lambda match: WEEKDAY_NAMES[parse_weekday(match[0])],
    "febuary|feburary": "february",
    "arvo|afternon|aftenoon": "afternoon",
    "mornin|morn|mornig|moring": "morning",
    "evenin|evning|evenig": "evening",
    # In "open evening on the 28th", the evening is a noun of the title.
    r"(?<!')(?!(?:the|this|that|every|each|at|in|and|last|next|early|late|mid|yesterday|[ap]m|clock"
    rf"|{DAY_WORD}|{MONTH})\b)([a-z']+) {DAY_PART}": r"\1 x",
    "by end of (?:day|play)": "at 5pm",
    "(?:the )?week after next": "in 2 weeks",
    "(?:the )?rest of (?:the|this) (week|month|year)": r"this \1",
    rf"({WEEKDAY}|on|by|for) the ({SPELLED_ORDINAL})(?=\W*$|,| (?:at|to|of) )": lambda match: (
        f"{match[1]} the {_parse_spelled_ordinal(match[2])}th"
    ),
    rf"(\d\d?{ORDINAL_SUFFIX}?)(?= and (?:the )?\d\d?{ORDINAL_SUFFIX}? (?:of )?({MONTH})\b)": r"\1 \2",
    rf"(?<!the )(?<!\d )(\d\d?){ORDINAL_SUFFIX}? (?:of )?((?:next|this|last) month)": r"the \1th of \2",
    rf"(?:from )?(?:the )?(\d\d?){ORDINAL_SUFFIX}(?: ?- ?| (?:to|until|till?) )(?:the )?"
    rf"(\d\d?){ORDINAL_SUFFIX} (?:of )?({MONTH})": r"from \3 \1 to \3 \2",
    rf"(?:(?:by|before|from(?=(?: the)? \w+\W*$)) |(?<=due )|(?<=for )|(?<=and )|(?<={MASK})|(?<={MASK} )"
    rf"|(?<=starting )"
    rf"|^)(?:the )?(\d\d?{ORDINAL_SUFFIX})(?=\W*$|,| (?:at |to |{MASK}))": r"on the \1",
    rf"(\d\d?)({MONTH})(20\d\d)": r"\1 \2 \3",
    rf"(20\d\d),? ({MONTH} \d\d?{ORDINAL_SUFFIX}?)": r"\2 \1",
    rf"({MONTH_AND_DAY}),? '(\d\d)": r"\1 20\2",
    r"(?<![:.])00:([0-5]\d)(?![:.]\d| ?[ap]m)": r"12:\1am",
    rf"({HOUR})([0-5]\d)(?<=\d{{4}}) ?h(?:ou)?rs": r"\1:\2",
    "mid[ -]?morning": "10am",
    "midday|lunch ?time": "noon",
    "(?:by|before) the end of next week": "end of next week",
    "(?:the )?end of (?:the|this) week|eow": "this friday",
    r"(sat|sun) (?=\d|at \d|morning|afternoon|evening|night)(\w+)": lambda match: (
        f"{'saturday' if match[1].lower() == 'sat' else 'sunday'} {match[2]}"
    ),
    "tonight at (?:12|midnight)(?![:.]\\d)|(?:12|midnight) tonight": "tomorrow at 12am",
    rf"(5|10|20|25|five|ten|twenty(?:[ -]five)?) past ({SMALL_NUMBER})": lambda match: (
        f"{parse_small_number(match[2])}:{parse_small_number(match[1]):02}"
    ),
    rf"(?<=at )(five|ten|twenty(?:[ -]five)?) to ({SMALL_NUMBER})": lambda match: (
        f"{parse_small_number(match[2]) - 1 or 12}:{60 - parse_small_number(match[1])}"
    ),
    rf"(?<=at )({HOUR}) ([0-5]\d) ?({MERIDIEM})": r"\1:\2\3",
    "first day of next month": "1st of next month",
    "xmas": "christmas",
    "eod|cob|close of business": "5pm",
    "first thing(?: in the morning)?": "at 8am",
    "(?:at|on|over) the weekend": "this weekend",
    r"@ ?(\d+\w*)": r"at \1",
    "(?:a )?quarter of an hour": "15 minutes",
    DURATION: lambda match: _spell_in_minutes(match[0]),
    "a couple(?: of)? (min(?:ute)?s|hours|days|weeks|months)": r"2 \1",
    "a fortnight": "2 weeks",
    r"(in|for) (\d{1,2}) ?h ?(\d{1,2})(?: ?m(?:ins?)?)?": lambda match: (
        f"{match[1]} {int(match[2]) * 60 + int(match[3])} minutes"
    ),
    r"in (\d{1,2})(?: ?m|(?=\W*$| to \D))": r"in \1 minutes",
    r"(?:a|one) week (?:from )?(today|tomorrow)|(today|tomorrow) week": r"7 days after \1\2",
    rf"(?:this )?(?:up)?coming ({WEEKDAY})": r"\1",
    rf"((?:next|this|last) month) on (the \d\d?{ORDINAL_SUFFIX})": r"\2 of \1",
    rf"half ({SMALL_NUMBER})": lambda match: f"{parse_small_number(match[1])}:30",
    rf"({HOUR})[. ]?([0-5]\d) ?({MERIDIEM})(?<! \d\d[ap]m)(?<! \d\d [ap]m)": r"\1:\2\3",
    rf"(?<![:.,/])(0\d)([0-5]\d){NOT_A_QUANTITY}": r"\1:\2am",
    rf"({HOUR})h([0-5]\d)": r"\1:\2",
    rf"(at|{DAY_WORD}) ({HOUR})\.([0-5]\d)": r"\1 \2:\3",
    rf"(at|{DAY_WORD}) ({HOUR})(00|15|30|45){NOT_A_QUANTITY}(?! (?-i:[A-Z]))": r"\1 \2:\3",
    rf"(today|tomorrow|tonight|{WEEKDAY}) (1[0-2]|[1-9])(?=\W*$|,| (?:to|with|at|in) \D)": r"\1 at \2",
    rf"({WEEKDAY}) (1[0-2]|[1-9]){NOT_A_QUANTITY}(?= (?!{MONTH}\b|hour|min|week|day)[a-z]{{4}})": r"\1 at \2",
    r"(\d\d?) ?ish": r"\1 o'clock",
    rf"(?:by|around|before) (1[0-2]|[1-9]|{SPELLED_NUMBER})(?=\W*$|,| (?:on )?{DAY_WORD})": r"at \1",
    rf"(?<![:.])({MONTH} \d\d?{ORDINAL_SUFFIX}?|\d\d?{ORDINAL_SUFFIX}? {MONTH}),?"
    rf" (\d\d?(?::\d\d ?{MERIDIEM}?| ?{MERIDIEM}))": r"\1 at \2",
}
REWRITES = [(compile_words(pattern), replacement) for pattern, replacement in REPLACEMENTS.items()]
RELATIVE_YEAR_PATTERN = compile_words(
    rf"(?P<day>{MONTH_AND_DAY}),? (?:of )?(?P<year>(?:next|this|last) year)"
    rf"|(?P<leading_year>(?:next|this|last) year),? (?:on )?(?P<trailing_day>{MONTH_AND_DAY})"
)
SAME_TIME_PATTERN = compile_words(
    rf"(?:at )?(?:this|(?:the )?same) time(?= (?:on |next )?(?:{DAY_WORD}|in ))"
)
DAY_FIRST_DATE_PATTERN = compile_words(
    r"(?<![/.:-])(?=\d+/|\d+[.-]\d+[.-]\d|(?<=on ))(3[01]|[0-2]?\d)[/.-](1[0-2]|0?[1-9])"
    r"(?:[/.-](?:20)?(\d\d))?(?![/.-]\d)"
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


def _spell_year(match: re.Match[str], context: DateContext) -> str:
    year = parse_year(match["year"] or match["leading_year"], context)
    return f"{match['day'] or match['trailing_day']} {year}"


def _spell_resolved_date(match: re.Match[str], resolver: Resolver, context: DateContext) -> str:
    day = resolver(match, context)
    return f"{MONTH_NAMES[day.month]} {day.day}, {day.year}" if day else match[0]


def rewrite_text(text: str, context: DateContext) -> RewrittenText:
    # The recogniser lowercases its input, which changes the length of some non-ASCII characters.
    ascii_text = re.sub(rf"[^\x00-\x7f{MASK}]", lambda match: "x" if match[0].isalnum() else MASK, text)
    rewritten = RewrittenText(ascii_text, [(index, index + 1) for index in range(len(text))])
    rewritten.replace_matches(re.compile(rf"([ {MASK}])\1+"), r"\1")
    if context.is_day_first:
        rewritten.replace_matches(DAY_FIRST_DATE_PATTERN, _spell_day_first_date)
    rewritten.replace_matches(RELATIVE_YEAR_PATTERN, partial(_spell_year, context=context))
    rewritten.replace_matches(SAME_TIME_PATTERN, f"at {context.now:%I:%M%p}")
    for pattern, replacement in REWRITES:
        rewritten.replace_matches(pattern, replacement)
    for pattern, resolver in RESOLVERS:
        rewritten.replace_matches(pattern, partial(_spell_resolved_date, resolver=resolver, context=context))
    return rewritten
