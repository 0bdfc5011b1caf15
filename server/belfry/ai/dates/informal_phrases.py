"""Informal and British phrases, each with a replacement that the recogniser reads correctly."""

import re
from collections.abc import Callable

from babel.dates import get_day_names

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
from belfry.ai.text import MASK, compile_words, fold_text, join_alternatives

Replacement = str | Callable[[re.Match[str]], str]

WEEKDAY_NAMES = get_day_names(locale="en")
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
DAY_NUMBER = rf"\d\d?{ORDINAL_SUFFIX}?"
ORDINAL_DAY = rf"\d\d?{ORDINAL_SUFFIX}"
MONTH_AND_DAY = rf"(?:{MONTH}\.? {DAY_NUMBER}|{DAY_NUMBER} (?:of )?{MONTH})"
RELATIVE_MONTH = "(?:next|this|last) month"
RANGE_BOUND = rf"(?:the )?(\d\d?){ORDINAL_SUFFIX}"
RANGE_SEPARATOR = "(?: ?- ?| (?:to|until|till?) )"
HOUR_TO_TWELVE = "(?:1[0-2]|[1-9])"
MINUTE = r"[0-5]\d"
NUMERIC_TIME = rf"\d\d?(?::\d\d ?{MERIDIEM}?| ?{MERIDIEM})"  # "7:30", "7pm"
CLAUSE_END = r"(?:\W*$|,)"
DAY_PART_QUALIFIER = join_alternatives(
    "the|this|that|every|each|at|in|and|last|next",
    "early|late|mid",
    f"yesterday|[ap]m|clock|{DAY_WORD}|{MONTH}",
)
BEFORE_BARE_DAY = join_alternatives(
    r"(?:by|before|from(?=(?: the)? \w+\W*$)) ",
    *(f"(?<={prefix})" for prefix in ["due ", "for ", "and ", MASK, f"{MASK} ", "starting "]),
    "^",
)
AFTER_BARE_DAY = f"(?={CLAUSE_END}| (?:at |to |{MASK}))"
AFTER_BARE_HOUR = rf"(?={CLAUSE_END}| (?:to|with|at|in) \D)"
BEFORE_TITLE_WORD = rf"(?= (?!{MONTH}\b|hour|min|week|day)[a-z]{{4}})"
NOT_BEFORE_PROPER_NOUN = "(?! (?-i:[A-Z]))"  # Excludes "at 1600 Main Street".


def _parse_spelled_ordinal(text: str) -> int:
    text = fold_text(text)
    ending = next(ending for ending in CARDINALS_BY_ENDING if text.endswith(ending))
    return parse_small_number(text.removesuffix(ending) + CARDINALS_BY_ENDING[ending])


def _spell_in_minutes(match: re.Match[str]) -> str:
    duration = parse_duration(match[0])
    if is_whole_days(duration) or duration.months or duration.years:
        return match[0]
    return f"{(duration.days * 24 + duration.hours) * 60 + duration.minutes} minutes"


def _spell_weekday(match: re.Match[str]) -> str:
    return str(WEEKDAY_NAMES[parse_weekday(match[0])])


def _spell_weekend_day(match: re.Match[str]) -> str:
    abbreviation, next_word = match.groups()
    return f"{'saturday' if abbreviation.lower() == 'sat' else 'sunday'} {next_word}"


def _spell_ordinal_day(match: re.Match[str]) -> str:
    previous_word, ordinal = match.groups()
    return f"{previous_word} the {_parse_spelled_ordinal(ordinal)}th"


def _spell_minutes_past(match: re.Match[str]) -> str:
    minutes, hour = map(parse_small_number, match.groups())
    return f"{hour}:{minutes:02}"


def _spell_minutes_to(match: re.Match[str]) -> str:
    minutes, hour = map(parse_small_number, match.groups())
    return f"{hour - 1 or 12}:{60 - minutes}"


def _spell_half_past(match: re.Match[str]) -> str:
    return f"{parse_small_number(match[1])}:30"


def _spell_compact_duration(match: re.Match[str]) -> str:
    preposition, hours, minutes = match.groups()
    return f"{preposition} {int(hours) * 60 + int(minutes)} minutes"


# They apply in order, so each pattern sees the output of the earlier ones.
REPLACEMENTS: dict[str, Replacement] = {
    TOMORROW: "tomorrow",
    "tonite|2nite": "tonight",
    "2day|later today": "today",
    "yday|yest": "yesterday",
    "nxt": "next",
    "(this|next|last) wk": r"\1 week",
    rf"(?<=[\dm] )(sat|sun)(?={CLAUSE_END}| to )": _spell_weekday,  # "9am sat"
    f"{LONG_WEEKDAY}|weds": _spell_weekday,  # "wendesday"
    "febuary|feburary": "february",
    "arvo|afternon|aftenoon": "afternoon",
    "mornin|morn|mornig|moring": "morning",
    "evenin|evning|evenig": "evening",
    # In "open evening on the 28th", the evening is a noun of the title.
    rf"(?<!')(?!{DAY_PART_QUALIFIER}\b)([a-z']+) {DAY_PART}": r"\1 x",
    "by end of (?:day|play)": "at 5pm",
    "(?:the )?week after next": "in 2 weeks",
    "(?:the )?rest of (?:the|this) (week|month|year)": r"this \1",
    # "on the twenty-first"
    f"({WEEKDAY}|on|by|for) the ({SPELLED_ORDINAL})(?={CLAUSE_END}| (?:at|to|of) )": _spell_ordinal_day,
    # "3rd and 4th of May"
    rf"({DAY_NUMBER})(?= and (?:the )?{DAY_NUMBER} (?:of )?({MONTH})\b)": r"\1 \2",
    # "5th next month"
    rf"(?<!the )(?<!\d )(\d\d?){ORDINAL_SUFFIX}? (?:of )?({RELATIVE_MONTH})": r"the \1th of \2",
    # "3rd to the 7th of May"
    f"(?:from )?{RANGE_BOUND}{RANGE_SEPARATOR}{RANGE_BOUND} (?:of )?({MONTH})": r"from \3 \1 to \3 \2",
    f"{BEFORE_BARE_DAY}(?:the )?({ORDINAL_DAY}){AFTER_BARE_DAY}": r"on the \1",  # "by the 20th"
    rf"(\d\d?)({MONTH})(20\d\d)": r"\1 \2 \3",  # "5may2027"
    rf"(20\d\d),? ({MONTH} {DAY_NUMBER})": r"\2 \1",  # "2027 May 5"
    rf"({MONTH_AND_DAY}),? '(\d\d)": r"\1 20\2",  # "5 May '27"
    rf"(?<![:.])00:({MINUTE})(?![:.]\d| ?[ap]m)": r"12:\1am",  # "00:30"
    rf"({HOUR})({MINUTE})(?<=\d{{4}}) ?h(?:ou)?rs": r"\1:\2",  # "1830 hrs"
    "mid[ -]?morning": "10am",
    "midday|lunch ?time": "noon",
    "(?:by|before) the end of next week": "end of next week",
    "(?:the )?end of (?:the|this) week|eow": "this friday",
    rf"(sat|sun) (?=\d|at \d|{DAY_PART})(\w+)": _spell_weekend_day,  # "sat morning"
    r"tonight at (?:12|midnight)(?![:.]\d)|(?:12|midnight) tonight": "tomorrow at 12am",
    f"(5|10|20|25|five|ten|twenty(?:[ -]five)?) past ({SMALL_NUMBER})": _spell_minutes_past,
    f"(?<=at )(five|ten|twenty(?:[ -]five)?) to ({SMALL_NUMBER})": _spell_minutes_to,
    f"(?<=at )({HOUR}) ({MINUTE}) ?({MERIDIEM})": r"\1:\2\3",  # "at 7 30 pm"
    "first day of next month": "1st of next month",
    "xmas": "christmas",
    "eod|cob|close of business": "5pm",
    "first thing(?: in the morning)?": "at 8am",
    "(?:at|on|over) the weekend": "this weekend",
    r"@ ?(\d+\w*)": r"at \1",  # "@7pm"
    "(?:a )?quarter of an hour": "15 minutes",
    DURATION: _spell_in_minutes,
    "a couple(?: of)? (min(?:ute)?s|hours|days|weeks|months)": r"2 \1",
    "a fortnight": "2 weeks",
    r"(in|for) (\d{1,2}) ?h ?(\d{1,2})(?: ?m(?:ins?)?)?": _spell_compact_duration,  # "in 1h30"
    r"in (\d{1,2})(?: ?m|(?=\W*$| to \D))": r"in \1 minutes",  # "in 20m", "in 20"
    "(?:a|one) week (?:from )?(today|tomorrow)|(today|tomorrow) week": r"7 days after \1\2",
    f"(?:this )?(?:up)?coming ({WEEKDAY})": r"\1",
    f"({RELATIVE_MONTH}) on (the {ORDINAL_DAY})": r"\2 of \1",  # "next month on the 5th"
    f"half ({SMALL_NUMBER})": _spell_half_past,  # "half seven"
    # "730pm", "7.30 pm"
    rf"({HOUR})[. ]?({MINUTE}) ?({MERIDIEM})(?<! \d\d[ap]m)(?<! \d\d [ap]m)": r"\1:\2\3",
    rf"(?<![:.,/])(0\d)({MINUTE}){NOT_A_QUANTITY}": r"\1:\2am",  # "0730"
    f"({HOUR})h({MINUTE})": r"\1:\2",  # "19h30"
    rf"(at|{DAY_WORD}) ({HOUR})\.({MINUTE})": r"\1 \2:\3",  # "at 7.30"
    # "at 1930"
    f"(at|{DAY_WORD}) ({HOUR})(00|15|30|45){NOT_A_QUANTITY}{NOT_BEFORE_PROPER_NOUN}": r"\1 \2:\3",
    # "tomorrow 3 with the dentist"
    f"(today|tomorrow|tonight|{WEEKDAY}) ({HOUR_TO_TWELVE}){AFTER_BARE_HOUR}": r"\1 at \2",
    # "friday 3 dentist"
    f"({WEEKDAY}) ({HOUR_TO_TWELVE}){NOT_A_QUANTITY}{BEFORE_TITLE_WORD}": r"\1 at \2",
    r"(\d\d?) ?ish": r"\1 o'clock",  # "7ish"
    # "around six on Friday"
    f"(?:by|around|before) ({HOUR_TO_TWELVE}|{SPELLED_NUMBER})(?={CLAUSE_END}| (?:on )?{DAY_WORD})": r"at \1",
    # "May 5, 7pm"
    f"(?<![:.])({MONTH} {DAY_NUMBER}|{DAY_NUMBER} {MONTH}),? ({NUMERIC_TIME})": r"\1 at \2",
}
REWRITES = [(compile_words(pattern), replacement) for pattern, replacement in REPLACEMENTS.items()]
