"""Separates who a prompt addresses ("tell the team") from what it says."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import uuid4

from belfry.ai.context import NamedRecord
from belfry.ai.names import match_leading_name
from belfry.ai.text import MASK, Span, compile_words, normalize_punctuation
from belfry.core.errors import ApiError

MESSAGE_NOUN = (
    r"(?:an? )?(?:(?:urgent|formal|friendly|quick|polite|team) )*(?:alert|message|reminder|note|notice"
    r"|announcement|text|sms|e-?mail|whatsapp|heads.up)"
)
ADDRESSING_VERB_PATTERN = re.compile(
    rf"\b(?:(?:send|draft|write|compose) {MESSAGE_NOUN} (?:to|for)|(?:announce|broadcast) to"
    r"|tell|let|alert|notify|message|remind|ask|inform|warn|ping|text|sms|whatsapp|e-?mail|update"
    r"|send|give) ",
    re.IGNORECASE,
)
GROUP_NOUN = "(?:team|group|crew|staff|members)"
GROUP_PATTERN = compile_words(
    rf"(?:(?:the|my|our|an?|all) )*(?:whole )?(?:{GROUP_NOUN}|everyone|everybody|them|all)"
)
QUANTIFIER_PATTERN = re.compile("(?:everyone|everybody|all) (?:in|on|at|of) (?=the|my|our)", re.IGNORECASE)
NAME_SUFFIX_PATTERN = re.compile(rf"(?: {GROUP_NOUN}\b)?", re.IGNORECASE)
UNKNOWN_NAME_PATTERN = compile_words(rf"(?!an? )(?:(?:the|my|our|all) )*\w+(?: {GROUP_NOUN})?")
CONTENT_PREFIX_PATTERN = re.compile(
    rf"^[ ,{MASK}]*(?:know\b|(?=an? ){MESSAGE_NOUN}\b)?[^\w$€£\"(#]*(?:(?:that|saying|to say)\b(?!')[ :,]*)?",
    re.IGNORECASE,
)
UNADDRESSED_OPENING_PATTERN = re.compile(
    rf"^(?:(?:send|draft|write|compose|new) {MESSAGE_NOUN}|team alert|announce|say)\b", re.IGNORECASE
)


@dataclass(frozen=True)
class Addressee:
    verb_start: int
    span: Span
    teams: list[NamedRecord]
    """The teams that the words at `span` can name. It is empty for "everyone"."""


def find_addressee(text: str, teams: Sequence[NamedRecord]) -> Addressee | None:
    verb = ADDRESSING_VERB_PATTERN.search(text)
    if verb is None:
        return None
    quantifier = QUANTIFIER_PATTERN.match(text, verb.end())
    name_start = quantifier.end() if quantifier else verb.end()
    named_teams, length = match_leading_name(text[name_start:], teams)
    group = GROUP_PATTERN.match(text, name_start)
    if group and len(group[0]) >= length:
        return Addressee(
            verb.start(), (verb.end(), group.end()), named_teams if "team" not in group[0].lower() else []
        )
    suffix = NAME_SUFFIX_PATTERN.match(text, name_start + length)
    return (
        Addressee(verb.start(), (verb.end(), suffix.end()), named_teams) if named_teams and suffix else None
    )


def extract_content(text: str, addressee: Addressee | None) -> str:
    """Return what is to be said. It starts with "to" for a request and with "about" for a topic."""
    if addressee:
        return CONTENT_PREFIX_PATTERN.sub("", text[addressee.span[1] :]).strip()
    opening = UNADDRESSED_OPENING_PATTERN.match(text)
    return CONTENT_PREFIX_PATTERN.sub("", text[opening.end() :]).strip() if opening else text


def find_unknown_addressee(text: str) -> Addressee | None:
    """Find an addressee that is no team of the user's, as in "warn the drivers about the ice"."""
    verb = ADDRESSING_VERB_PATTERN.search(text)
    name = UNKNOWN_NAME_PATTERN.match(text, verb.end()) if verb else None
    return Addressee(verb.start(), name.span(), []) if verb and name else None


def read_prompt(prompt: str, team_name: str) -> str:
    """Return what a prompt of the alert composer says, without an opening such as "tell everyone that"."""
    text = re.sub(
        r"(?i)^(?:please |(?:can|could) you )+(?=tell|let|remind|ask)", "", normalize_punctuation(prompt)
    )
    addressee = find_addressee(text, [NamedRecord(uuid4(), team_name)])
    content = extract_content(text, addressee if addressee and addressee.verb_start == 0 else None)
    if not any(character.isalnum() for character in content):
        raise ApiError("empty_prompt", f"prompt={prompt!r} has nothing to tell the team", "prompt")
    return content
