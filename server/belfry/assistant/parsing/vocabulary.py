"""The words around a command's details, which several extractors share."""

import re

from belfry.ai.dates.vocabulary import DAY_PART, SMALL_NUMBER, WEEKDAY
from belfry.ai.text import MASK, compile_words, mask_matches, remove_masked_text

POLITE_PREFIX = (
    r"(?:(?:hey|hi|hiya|hello|yo|ok|okay|oh|ugh|um|so|also|and|actually|right(?=,)|sorry|belfry|please|pls"
    r"|plz|kindly|just|(?:can|could|would|will) (?:you|u|we)(?: mind)?|i(?: would|'?d) like (?:you )?to"
    r"|i (?:want|need) you to|i want to|i wanna|let'?s|go ahead and|quickly)\b[ ,!]*)*"
)
CREATION_VERB = (
    r"(?:set ?up|set|create|add|make|put in|put|start|new|schedule|log|record|save|take|write|enter)"
)
REQUEST = (
    rf"(?:(?:i need to )?{CREATION_VERB}|(?:chuck|stick|pop|bung)(?: in)?|i need|i want"
    rf"|i(?:'?d| would)(?: really)? (?:like|love|appreciate)|can i (?:get|have|add|set)|give me|need)"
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
NO_ANSWER = (
    r"(?:if (?:\w+(?:'s| is)? )?(?:still )?(?:(?:no|not|(?:do|does|has|have)(?:n'?t| not)|dosen'?t|nobody"
    r"|no one)(?: (?:answer|repl|respon|confirm|acknowledg|react)\w*(?: it)?| picks? up"
    r"| (?:see|do|done|tick) it|(?=\W*$|,))|(?:ignores?|miss(?:es)?|forgets?)(?: it| that| them)?)"
    r"|if that (?:fails|doesn'?t work)|failing that)"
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
    rf"(?:on )?(?:alternat\w+|most|some|odd|even|certain|those|working) {PERIOD}s"
    r"|on (?:school|work|week) ?(?:day|night)s|(?:at )?(?:the )?same (?:time|day)"
    rf"|(?:\d+|{SMALL_NUMBER}|noon|soon|late|early)[ -]?ish|or (?:so|thereabouts)|on the dot"
    rf"|the other {PERIOD}|(?:{PERIOD}s?|while) (?:back|ago)"
    rf"|from (?:now|then) on|(?:first|last) thing|(?<={MASK} )(?:sharp|onwards?)"
)
WORD_PATTERN = re.compile(r"\w[\w'&-]*")
POLITE_PREFIX_PATTERN = re.compile(rf"^[ ,{MASK}]*{POLITE_PREFIX}", re.IGNORECASE)
POLITE_SUFFIX_PATTERN = re.compile(
    r"(?:[ ,.!?]+(?:(?:for me )?(?:please|pls|plz)|(?:many )?thanks(?: a lot| so much)?|thank (?:you|u)|thx"
    r"|ty|ta|cheers|mate|yeah|innit|much appreciated|(?:kind |best )?regards(?:,? \w+)?"
    r"|when you (?:get|have) a \w+|bro|bruv|nice one|if that makes sense|(?:will|would) ya|very much|kindly"
    r"|(?:will|would|can|could) (?:you|u)|if (?:you (?:can|could|don'?t mind)|possible|that'?s ok(?:ay)?)|x+"
    r"|lol|so (?:that )?\w+ (?:don'?t|doesn'?t|won'?t) forget|(?:i|he|she) (?:always|keeps?) forget\w*"
    r"|(?:or|otherwise) (?:i|he|she)(?:'ll| will) forget|for me(?=\?)))+[ .!?]*$",
    re.IGNORECASE,
)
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
