"""Rewrites informal and British phrases into ones that the recogniser reads correctly."""

import re
from dataclasses import dataclass
from functools import partial

from babel.dates import get_month_names

from belfry.ai.dates.calendar_phrases import RESOLVERS, Resolver, parse_year
from belfry.ai.dates.context import DateContext
from belfry.ai.dates.informal_phrases import MONTH_AND_DAY, REWRITES, Replacement
from belfry.ai.dates.vocabulary import DAY_WORD
from belfry.ai.text import MASK, Span, compile_words, join_alternatives

MONTH_NAMES = get_month_names(locale="en")
RELATIVE_YEAR = "(?:next|this|last) year"
RELATIVE_YEAR_PATTERN = compile_words(
    f"(?P<day>{MONTH_AND_DAY}),? (?:of )?(?P<year>{RELATIVE_YEAR})",  # "5 May next year"
    # "next year on 5 May"
    f"(?P<leading_year>{RELATIVE_YEAR}),? (?:on )?(?P<trailing_day>{MONTH_AND_DAY})",
)
# "same time tomorrow"
SAME_TIME_PATTERN = compile_words(f"(?:at )?(?:this|(?:the )?same) time(?= (?:on |next )?(?:{DAY_WORD}|in ))")
# Without one of these, "5.3" is a decimal and "5-3" is a range.
NUMERIC_DATE_CONDITION = join_alternatives(
    r"\d+/",  # "5/3"
    r"\d+[.-]\d+[.-]\d",  # "5.3.27"
    "(?<=on )",  # "on 5.3"
)
NUMERIC_DAY = r"(?:3[01]|[0-2]?\d)"
NUMERIC_MONTH = "(?:1[0-2]|0?[1-9])"
DAY_FIRST_DATE = rf"({NUMERIC_DAY})[/.-]({NUMERIC_MONTH})(?:[/.-](?:20)?(\d\d))?"
DAY_FIRST_DATE_PATTERN = compile_words(rf"(?<![/.:-])(?={NUMERIC_DATE_CONDITION}){DAY_FIRST_DATE}(?![/.-]\d)")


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
