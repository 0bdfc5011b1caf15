"""The patterns for a repeat's period, weekdays and days of the month."""

import re

from belfry.ai.dates.vocabulary import (
    DAY_PART,
    MARKED_CLOCK_TIME,
    MONTH,
    ORDINAL_SUFFIX,
    ORDINAL_WEEKDAY,
    SMALL_NUMBER,
    WEEKDAY,
)
from belfry.ai.text import MASK, compile_words, join_alternatives
from belfry.ai.word_lists import EXCEPTION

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
    "nightly": "day",
    "biweekly": "fortnight",
    "annually": "year",
    "annual": "year",
}

PERIOD = join_alternatives(*PERIODS)
REPEAT_ADVERB = join_alternatives(*PERIODS_BY_ADVERB)
REPEAT_VERB = "(?:that |and |it )?(?:repeat(?:ing|s)?|recurring)(?: it)?"
EVERY = "(?:every(?: single)?|each|evry|evey)"
INTERVAL = f"(?: (?P<interval>other|second|2nd|third|3rd|(?!0){SMALL_NUMBER}))?"
SEPARATOR = "(?:,? and |, ?| ?[&/+] ?)"
WORD_AFTER_PHRASE = join_alternatives(
    "at|on|to|from|until|till|starting|for|by|via|in|and|about|with|due|next|except|but|please",
    f"{WEEKDAY}s?",
    r"(?:\w+ )?(?:reminder|nudge|alarm|task|to-?do|habit|event)",
)
# An adverb that is followed by a noun is part of the title, as in "send the weekly report".
END_OF_PHRASE = rf"(?=\W*$| ?[,.;:@$€£(\d{MASK}-]| {WORD_AFTER_PHRASE}\b)"
STATED_PERIOD = join_alternatives(
    # "every other week", "once a month"
    f"(?:(?:once )?{EVERY}{INTERVAL}|once (?:an?|per)) ?(?P<period>{PERIOD})s?",
    f"{EVERY} (?P<alternation>other )?{DAY_PART}",  # "every morning"
    f"(?P<adverb>{REPEAT_ADVERB}){END_OF_PHRASE}",  # "weekly"
)
PERIOD_PATTERN = compile_words(f"(?:{REPEAT_VERB} )?{STATED_PERIOD}")
CREATION_VERB = "(?:schedule|add|book|set up|create|put in|new)"
# In "schedule a weekly meeting", the adjective describes the new record itself.
LEADING_ADJECTIVE_PATTERN = re.compile(
    rf"^\W*(?:{CREATION_VERB} (?:an? )?)?(?!annual ){REPEAT_ADVERB}(?= )", re.IGNORECASE
)
# "3 times a day"
DAILY_COUNT_PATTERN = compile_words(
    f"(?:twice|(?P<count>{SMALL_NUMBER}) ?(?:times|x)) (?:(?:a|per|every) day|daily)"
)
COURSE_LENGTH = f"(?:{SMALL_NUMBER}|a) (?:days|week|fortnight|(?P<weeks>weeks))"
COURSE_PATTERN = compile_words(
    f"{MARKED_CLOCK_TIME},? for (?:the next )?{COURSE_LENGTH}",  # "at 8am for 5 days"
    f"for the next (?:{SMALL_NUMBER} days|week|fortnight)",
    r"morning(?:, \w+)?,? (?:and|&) (?:evening|night)",  # "morning, noon and night"
)

DAY_GROUP = r"(?:week ?day|week ?night|(?<!\d )(?:work(?:ing)? ?|business )day|weekend)"
WEEKDAY_RANGE = f"({WEEKDAY})(?: ?- ?| to | through | thru )({WEEKDAY})"  # "mon-fri"
WEEKDAY_ITEM = rf"(?:{WEEKDAY_RANGE}|{WEEKDAY}s?|{DAY_GROUP}s?)\b(?!')"
WEEKDAY_SEPARATOR = f"(?:{SEPARATOR}| )(?:{EVERY} |on )?"
WEEKDAY_LIST = f"{WEEKDAY_ITEM}(?:{WEEKDAY_SEPARATOR}{WEEKDAY_ITEM}){{0,6}}"  # "Fridays and weekends"
WEEKDAYS_PREFIX = join_alternatives(
    f"(?P<every>{EVERY}){INTERVAL} ",  # "every other Monday"
    "(?:on )?(?P<alternation>alternate) ",  # "on alternate Mondays"
    "on |at ",
)
WEEKDAYS_PATTERN = compile_words(f"(?:(?:but )?only )?{WEEKDAYS_PREFIX}?(?P<days>{WEEKDAY_LIST})(?: only)?")
# "but not at the weekend"
EXCLUSION_PATTERN = compile_words(
    f"(?:except for|{EXCEPTION}|(?:but )?not|but) (?:on |at )?(?:the )?{WEEKDAY_LIST}"
)

OF_THE_MONTH = f"(?P<of_month> (?:of|in) the month)?(?: (?:of|in)(?= {MASK}))?"
# "on the last Friday of the month"
MONTH_WEEKDAY_PATTERN = compile_words(f"(?:(?P<every>{EVERY}) |(?:on )?the )?{ORDINAL_WEEKDAY}{OF_THE_MONTH}")
MONTH_DAY = join_alternatives(
    rf"(?:3[01]|[12]\d|[1-9]){ORDINAL_SUFFIX}",  # "15th"
    "(?:first|last)(?! due)",
    "(?:end|start|beginning)(?= of)",
)
MONTH_DAY_LIST = f"{MONTH_DAY}(?:{SEPARATOR}(?:the )?{MONTH_DAY}){{0,5}}"  # "1st and the 15th"
MONTH_DAYS_PREFIX = f"(?:(?P<every>{EVERY}) |(?:(?:on|at|by) )?(?:the )?)"
NOT_A_DATE = rf"(?! (?:of )?{MONTH}\b| and (?:the )?\d)"  # Excludes "the 1st of May".
MONTH_DAYS_END = f"(?:(?<=month)|{END_OF_PHRASE}|(?= remind))"
# "on the 1st and 15th of the month"
MONTH_DAYS_PATTERN = compile_words(
    f"{MONTH_DAYS_PREFIX}(?P<days>{MONTH_DAY_LIST})(?: day)?{NOT_A_DATE}{OF_THE_MONTH}{MONTH_DAYS_END}"
)
