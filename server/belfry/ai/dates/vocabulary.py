"""Regular expression fragments that the date modules share."""

from belfry.ai.text import fold_text, split_words
from belfry.core.repeats.rules import WEEKDAY_CODES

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
TEEN_WORDS = ["thirteen", "fourteen", "fifteen", "sixteen", "seventeen", "eighteen", "nineteen"]
TENS_WORDS = ["twenty", "thirty", "forty", "fifty", "sixty", "seventy", "eighty", "ninety"]
VALUES_BY_NUMBER_WORD = {word: value for value, word in enumerate(NUMBER_WORDS + TEEN_WORDS, 1)} | {
    word: 10 * value for value, word in enumerate(TENS_WORDS, 2)
}
POSITIONS = {"first": 1, "second": 2, "third": 3, "fourth": 4, "last": -1}
OFFSETS_BY_WORD = {"last": -1, "the": 0, "this": 0, "next": 1}
MONTH_CODES = ["jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec"]
SMALL_NUMBER = rf"(?:\d{{1,2}}|{'|'.join(NUMBER_WORDS)})"
SPELLED_NUMBER = (
    f"(?:(?:{'|'.join(TENS_WORDS)})(?:[ -](?:{'|'.join(NUMBER_WORDS[:9])}))?"
    f"|{'|'.join(TEEN_WORDS + NUMBER_WORDS)})"
)
# The middle letters are free, which accepts the usual misspellings: "wendesday", "thrusday".
LONG_WEEKDAY = r"(?:mon|tu[es]{1,3}|we[dnes]{2,5}|th[urse]{2,4}|fri|sat[uer]{1,3}|sun)day"
WEEKDAY = rf"(?:{LONG_WEEKDAY}|mon|tues?|weds?|thu(?:rs?)?|fri|sat|sun)"
MONTH = (
    r"(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?"
    r"|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)"
)
TOMORROW = "(?:tomm?orr?ow|tmrw?|tmw|tomoz|tomm?orr?o|tomrr?ow|2mrw|2morro|tomo|2moro|2morrow)"
DAY_WORD = rf"(?:{WEEKDAY}|today|{TOMORROW}|tonight)"
ORDINAL_SUFFIX = "(?:st|nd|rd|th)"
ORDINAL_WEEKDAY = f"(?P<position>{'|'.join(POSITIONS)}|[1-4]{ORDINAL_SUFFIX}) (?P<weekday>{WEEKDAY})"
HOUR = r"(?:2[0-3]|[01]?\d)"
MERIDIEM = r"(?:[ap]\.m\.?|[ap]m)"
CLOCK_TIME = rf"(?:{HOUR}(?:[:.][0-5]\d)?(?: ?{MERIDIEM})?|noon|midday|midnight)"
MARKED_CLOCK_TIME = rf"(?:at {CLOCK_TIME}|{HOUR}(?:[:.][0-5]\d)? ?{MERIDIEM}|{HOUR}:[0-5]\d|noon|midday)"
DAY_PART = "(?:morning|afternoon|evening|night)"
PREPOSITION = r"(?:at|on|by|due|from|before|around|about|until|till?|starting|for|in|next|this|since|@)"
# What may follow a bare number for it to be a time, not a quantity as in "look at 3 flats".
NOT_A_QUANTITY = (
    r"(?![%/]|[.,:-]?\d| (?!this\b|is\b|its\b|pls\b|thanks\b|\w*days\b)[a-z]+[a-rt-z]s\b| people\b)"
)


def parse_small_number(text: str) -> int:
    """Parse digits or a `SPELLED_NUMBER`."""
    return int(text) if text.isdigit() else sum(VALUES_BY_NUMBER_WORD[word] for word in split_words(text))


def parse_position(text: str) -> int:
    """Parse "third" or "15th". "Last" is -1."""
    return POSITIONS.get(fold_text(text)) or int(text[:-2])


def parse_weekday(text: str) -> int:
    return WEEKDAY_CODES.index(fold_text(text)[:2].upper())


def parse_month(text: str) -> int:
    return MONTH_CODES.index(fold_text(text)[:3]) + 1
