"""The words around a command's details, which several extractors share."""

import re

from belfry.ai.dates.vocabulary import DAY_PART, SMALL_NUMBER, WEEKDAY
from belfry.ai.text import MASK, compile_words, join_alternatives, mask_matches, remove_masked_text

PLEASE = "(?:please|pls|plz)"
THIRD_PERSON_PRONOUN = "(?:him|her|them)"
OBJECT_PRONOUN = f"(?:me|{THIRD_PERSON_PRONOUN})"
TEXT_END = r"(?=\W*$)"
POLITE_OPENING = join_alternatives(
    "hey|hi|hiya|hello|yo",
    "ok|okay|oh|ugh|um|so|also|and|actually|right(?=,)|sorry|belfry",
    f"{PLEASE}|kindly|just",
    "(?:can|could|would|will) (?:you|u|we)(?: mind)?",  # "would you mind"
    "i(?: would|'?d) like (?:you )?to",  # "I'd like you to"
    "i (?:want|need) you to|i want to|i wanna",
    "let'?s|go ahead and|quickly",
)
POLITE_PREFIX = rf"(?:{POLITE_OPENING}\b[ ,!]*)*"
CREATION_VERB = (
    r"(?:set ?up|set|create|add|make|put in|put|start|new|schedule|log|record|save|take|write|enter)"
)
REQUEST = join_alternatives(
    f"(?:i need to )?{CREATION_VERB}",  # "I need to add"
    "(?:chuck|stick|pop|bung)(?: in)?",  # "pop in"
    "i need|i want",
    "i(?:'?d| would)(?: really)? (?:like|love|appreciate)",  # "I'd really like"
    "can i (?:get|have|add|set)|give me|need",
)
PLACING_VERB = "(?:add|put|stick|pop|include|chuck|throw|bung|whack|shove)"
SUBJECT = r"(?:(?:i|we|you|he|she|they|it)(?:'\w+)?|im|ive|(?:there|that)'s)"
FINITE_VERB = (
    r"(?:(?:is|are|was|were|has|does|did|would|could|should)(?:n'?t)?|am|can'?t|won'?t|must|needs|wants"
    r"|keeps)"
)
REMIND = r"(?:re?mi?n?d|remi[nd]+|remaind|reminde|reimnd|remnid|rmeind|remimd|remond|emind)"
TASK_NOUN = (
    r"(?:(?:to-?do|task|chore|to do(?=s| list|\W*$|:| -)|^to do)s?(?: list| item)?"
    r"|(?:(?<=my )|(?<=the ))(?:jobs? )?list(?: of (?:things to do|tasks)|(?! of| for)))"
)
CALENDAR = "(?:cal[ae]nd[ae]r|cal|diary|schedule|agenda|planner)"
NEGATION = "(?:no|not|(?:do|does|has|have)(?:n'?t| not)|dosen'?t|nobody|no one)"
ANSWERING = join_alternatives(
    r" (?:answer|repl|respon|confirm|acknowledg|react)\w*(?: it)?",
    " picks? up",
    " (?:see|do|done|tick) it",
    r"(?=\W*$|,)",  # The verb is implied, as in "if not, call".
)
IGNORING = "(?:ignores?|miss(?:es)?|forgets?)(?: it| that| them)?"
NO_ANSWER = join_alternatives(
    rf"if (?:\w+(?:'s| is)? )?(?:still )?(?:{NEGATION}{ANSWERING}|{IGNORING})",  # "if he doesn't pick up"
    "if that (?:fails|doesn'?t work)",
    "failing that",
)
WORD_SEPARATOR = rf"[ {MASK}]+"
"""The space between two words, which may hold claimed text."""
CLAUSE_END = rf"(?=\W*$|[,.;!)]| {MASK})"

REST_OF_CLAUSE = rf"(?: [^ ,;.?!{MASK}]+)*"
UP_TO_TITLE = rf"(?: (?!to )[^ ,;.?!{MASK}]+)*"
CONDITION = "(?:(?:but )?(?:only )?(?:if|whenever)|unless|in case|provided|as long as|only when|depending)"
PERIOD = rf"(?:day|week|weekend|fortnight|month|{DAY_PART}|{WEEKDAY})"
# These count from another date, whereas the date parser counts from today.
RELATIVE_DAY_PATTERN = compile_words(
    rf"(?:the )?(?:{PERIOD}|one) (?:after|before)(?: that)?(?=\W*$|,| (?:to|at|instead|then|please)\b)"
    rf"|the (?:following|previous) {PERIOD}|the next (?:day|morning)"
)
TIMING_WORDS_PATTERN = compile_words(
    rf"(?:on )?(?:alternat\w+|most|some|odd|even|certain|those|working) {PERIOD}s",  # "most mornings"
    "on (?:school|work|week) ?(?:day|night)s",  # "on school nights"
    "(?:at )?(?:the )?same (?:time|day)",  # "at the same time"
    rf"(?:\d+|{SMALL_NUMBER}|noon|soon|late|early)[ -]?ish",  # "6ish"
    "or (?:so|thereabouts)|on the dot",
    f"the other {PERIOD}",  # "the other day"
    f"(?:{PERIOD}s?|while) (?:back|ago)",  # "a while back"
    "from (?:now|then) on|(?:first|last) thing",
    f"(?<={MASK} )(?:sharp|onwards?)",  # "[at 6] sharp"
)
WORD_PATTERN = re.compile(r"\w[\w'&-]*")
POLITE_PREFIX_PATTERN = re.compile(rf"^[ ,{MASK}]*{POLITE_PREFIX}", re.IGNORECASE)
POLITE_CLOSING = join_alternatives(
    f"(?:for me )?{PLEASE}",
    "(?:many )?thanks(?: a lot| so much)?|thank (?:you|u)|thx|ty|ta|cheers",
    "mate|yeah|innit|much appreciated",
    r"(?:kind |best )?regards(?:,? \w+)?",  # "kind regards, Jo"
    r"when you (?:get|have) a \w+",  # "when you get a chance"
    "bro|bruv|nice one|if that makes sense|(?:will|would) ya|very much|kindly",
    "(?:will|would|can|could) (?:you|u)",
    "if (?:you (?:can|could|don'?t mind)|possible|that'?s ok(?:ay)?)",  # "if you don't mind"
    "x+|lol",
    r"so (?:that )?\w+ (?:don'?t|doesn'?t|won'?t) forget",  # "so I don't forget"
    r"(?:i|he|she) (?:always|keeps?) forget\w*",  # "he keeps forgetting"
    "(?:or|otherwise) (?:i|he|she)(?:'ll| will) forget",  # "or I'll forget"
    r"for me(?=\?)",
)
POLITE_SUFFIX_PATTERN = re.compile(f"(?:[ ,.!?]+{POLITE_CLOSING})+[ .!?]*$", re.IGNORECASE)
FILLER_PATTERN = compile_words(
    "no|oh|oops|sorry|wait|actually|please|pls|thanks|instead|rather|only|just|and|also|too|as well|then|but"
    "|maybe|how about|let'?s say|make it|it'?s|it|more|use|add|send|remind|by|via|for|to|in|on|as|an?|under"
    "|category|tone|sound|long"
)


def remove_filler(text: str) -> str:
    """Return what is left of a follow-up without its masked parts and the words that carry no detail."""
    return remove_masked_text(mask_matches(FILLER_PATTERN, text))


def remove_polite_prefix(text: str) -> str:
    return POLITE_PREFIX_PATTERN.sub("", text) or text
