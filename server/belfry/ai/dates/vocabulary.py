"""Regular expression fragments that the date modules share."""

from belfry.ai.text import fold_text

NUMBER_WORDS = [
    "one",
    "two",
    "three",
    "four",
    "five",
    "six",
    "seven",
    "eight",
    "nine",
    "ten",
    "eleven",
    "twelve",
]
WEEKDAY_CODES = ["MO", "TU", "WE", "TH", "FR", "SA", "SU"]
SMALL_NUMBER = rf"(?:\d{{1,2}}|{'|'.join(NUMBER_WORDS)})"
WEEKDAY = r"(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|mon|tues?|weds?|thu(?:rs?)?|fri|sat|sun)"
MONTH = (
    r"(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?"
    r"|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)"
)
TOMORROW = "(?:tomm?orr?ow|tmrw?|tmw|tomoz|tomo|2moro|2morrow)"
DAY_WORD = rf"(?:{WEEKDAY}|today|tomorrow|tonight)"
ORDINAL_SUFFIX = "(?:st|nd|rd|th)"
HOUR = r"(?:2[0-3]|[01]?\d)"
MERIDIEM = r"(?:[ap]\.m\.?|[ap]m)"
PREPOSITION = r"(?:at|on|by|due|from|before|around|about|until|till?|starting|for|in|next|this|since|@)"
# What may follow a bare number for it to be a time, not a quantity as in "look at 3 flats".
NOT_A_QUANTITY = (
    r"(?![%/]|[.,:-]?\d| (?!this\b|is\b|its\b|pls\b|thanks\b|\w*days\b)[a-z]+[a-rt-z]s\b| people\b)"
)


def parse_small_number(text: str) -> int:
    return int(text) if text.isdigit() else NUMBER_WORDS.index(fold_text(text)) + 1
