"""Composes a team alert from templates. It adds a greeting and calendar dates, and no other facts."""

import re

from belfry.ai.dates.context import DateContext
from belfry.ai.dates.parser import parse_date_phrase
from belfry.ai.dates.vocabulary import MERIDIEM, MONTH, ORDINAL_SUFFIX, TOMORROW
from belfry.ai.schemas import AlertDrafts
from belfry.ai.text import capitalize_first, compile_words, fold_text

MAX_BODY_LENGTH = 480
FULL_WEEKDAY = "(?:mon|tues|wednes|thurs|fri|satur|sun)day"
RELATIVE_DAY_PATTERN = compile_words(
    r"(?P<preposition>(?:on|by|to|until|till|from|for|before|after|of|and|or|due|starting|than) )?"
    rf"(?P<day>today|tonight|(?:the )?day after tomorrow|{TOMORROW}"
    rf"|(?:(?:this|next) )?(?:{FULL_WEEKDAY}|mon|tues?|thu(?:rs)?|fri)(?: next week)?)"
    r"(?P<part>'s| morning| afternoon| evening| night)?(?!,?"
    rf" (?:the )?(?:\d+{ORDINAL_SUFFIX}|\d+ {MONTH}|\d+/|{MONTH} \d))"
    rf"(?: (?P<time>\d\d?(?:[:.]\d\d)? ?{MERIDIEM}|\d\d?:\d\d))?"
)
# In these sentences a weekday need not be the next one, so a calendar date could be false.
UNRESOLVABLE_PATTERN = compile_words(
    r"was|were|last|ago|since|every|each|thanks? (?:you )?for|did|had|went|left|found|lost"
    r"|weeks?(?<!next week)"
)
SHORTHAND = {
    "pls": "please",
    "plz": "please",
    "u": "you",
    "ur": "your",
    "i": "I",
    "im": "I'm",
    "dont": "don't",
    "cant": "can't",
    "mtg": "meeting",
    "asap": "as soon as possible",
}
SHORTHAND_PATTERN = re.compile(rf"(?<!\S)(?:{'|'.join(SHORTHAND)})(?=[ ',!?]|\.?$)")
REQUEST_OPENINGS = {
    "to": "please",
    "not to": "please do not",
    "if": "please let me know if",
    "whether": "please let me know whether",
}
SECOND_PERSON = {"their": "your", "they": "you", "themselves": "yourselves"}


def _spell_day(match: re.Match[str], dates: DateContext) -> str:
    phrase = parse_date_phrase(match["day"], dates)
    if phrase is None:
        return match[0]
    day = phrase.start_at
    calendar_date = f"{day.day} {day:%B}" if dates.is_day_first else f"{day:%B} {day.day}"
    full_date = f"{day:%A}{'' if dates.is_day_first else ','} {calendar_date}"
    preposition = match["preposition"] or ""
    time_suffix = f" at {match['time']}" if match["time"] else ""
    if day.date() == dates.today:
        return f"{preposition}{match['day']}{match['part'] or ''} ({full_date}){time_suffix}"
    is_subject = match["part"] == "'s" or re.match(" (?:is|will)\\b", match.string[match.end() :])
    preposition = preposition or ("" if is_subject else "on ")
    spelled_day = f"{day:%A}{match['part']} ({calendar_date})" if match["part"] else full_date
    return f"{preposition}{spelled_day}{time_suffix}"


def _resolve_days(content: str, dates: DateContext) -> str:
    return " ".join(
        sentence
        if UNRESOLVABLE_PATTERN.search(sentence)
        else RELATIVE_DAY_PATTERN.sub(lambda match: _spell_day(match, dates), sentence)
        for sentence in re.split(r"(?<=[.!?]) ", content)
    )


def _build_body(content: str, dates: DateContext) -> str:
    body = SHORTHAND_PATTERN.sub(lambda match: SHORTHAND[match[0]], " ".join(content.split()))
    if request := re.match(r"(not to|to|if|whether) (?:please )?(.*)", body, re.IGNORECASE):
        action = compile_words("|".join(SECOND_PERSON)).sub(
            lambda match: SECOND_PERSON[fold_text(match[0])], request[2]
        )
        body = f"{REQUEST_OPENINGS[fold_text(request[1])]} {action}"
    elif re.match(r"(?:about|of) \D", body, re.IGNORECASE):
        body = f"this is a reminder {body}"
    resolved_body = _resolve_days(body, dates)
    if len(resolved_body) <= MAX_BODY_LENGTH:
        body = resolved_body
    body = " ".join(map(capitalize_first, re.split(r"(?<=\w\w[.!?]) ", body.rstrip(" ,;:"))))
    return body if body.endswith((".", "!", "?")) else f"{body}."


def compose_drafts(content: str, team_name: str, dates: DateContext) -> AlertDrafts:
    body = _build_body(content, dates)
    is_request = "please" in body.lower() and "thank" not in body.lower()
    return AlertDrafts(
        friendly=f"Hi {team_name}! {body}" + (" Thanks!" if is_request else ""),
        formal=f"To all members of {team_name}: {body}" + (" Thank you." if is_request else ""),
        urgent=f"URGENT, {team_name}: {body} Please confirm you have seen this.",
    )
