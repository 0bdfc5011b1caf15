"""Separates who a prompt addresses ("tell the team") from what it says."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import uuid4

from belfry.ai.context import NamedRecord
from belfry.ai.names import match_leading_name
from belfry.ai.text import Span, compile_words, join_alternatives, normalize_punctuation
from belfry.ai.word_lists import QUESTION_WORD
from belfry.core.errors import ApiError

MESSAGE_NOUN = (
    r"(?:something(?: (?:formal|friendly|polite|short|urgent))?|(?:an? )?"
    r"(?:(?:urgent|formal|friendly|nice|kind|quick|short|polite|group|team|text|whatsapp) )*(?:alert|message"
    r"|msg|reminder|note|notice|announcement|text|sms|e-?mail|whatsapp|heads.up|line|shout|word))"
)
WRITING_VERB = r"(?:send(?: out)?|draft|write|compose|prepare|schedule|new)"
SPEECH_VERB = "tell|alert|notify|remind|inform|warn"
ADDRESSING_VERB_PATTERN = re.compile(
    rf"\b(?:(?:{WRITING_VERB} |^){MESSAGE_NOUN} (?:to|for|telling|asking|reminding|letting)"
    rf"|(?:announce|broadcast|write|say) to|{SPEECH_VERB}"
    r"|let|message|msg|ask|ping|text|txt|sms|whatsapp|e-?mail|update|send|give|drop|write) ",
    re.IGNORECASE,
)
GROUP_NOUN = "(?:team|group|crew|staff|members|squad)"
GROUP_PATTERN = compile_words(
    rf"(?:(?:the|my|our|an?|all) )*(?:whole )?(?:{GROUP_NOUN}(?: members)?|everyone|everybody|them(?: all)?"
    r"|all(?= ?(?:$|[:,]|(?:that|to|know)\b)))(?!'| (?:captain|leader|lead|manager)\b)"
)
QUANTIFIER_PATTERN = re.compile(
    "(?:everyone|everybody|all) (?:in|on|at|of) (?=the|my|our)|(?:the|my|our) whole ", re.IGNORECASE
)
NAME_SUFFIX_PATTERN = re.compile(rf"(?: {GROUP_NOUN}\b)?", re.IGNORECASE)
UNKNOWN_NAME_PATTERN = compile_words(rf"(?!an? |something\b)(?:(?:the|my|our|all) )*\w+(?: {GROUP_NOUN})?")
OBJECT_PATTERN = re.compile(rf"(?: know\b| (?=an? |something){MESSAGE_NOUN}\b| this(?=:))?", re.IGNORECASE)
LEADING_DECIMAL = r"(?<=[ :])\.\d"
SEPARATOR = f"(?:(?!{LEADING_DECIMAL})[ ,:;.]|- )"
SPEECH_CONNECTOR = join_alternatives(
    "(?:to let|and let|letting) them know",
    "(?:and |to )?(?:tell|ask)(?:ing)? them",
    "(?:to remind|reminding|to warn|warning) them",
    "and say|saying|to say|that says",
)
CONJUNCTION_THAT = r"(?<!: )that\b(?!'| (?:is|was)\b)"  # Excludes "that was our last game".
CONNECTOR_PATTERN = re.compile(
    rf"{SEPARATOR}*(?:{SPEECH_CONNECTOR}\b[ :,]*)?(?:{CONJUNCTION_THAT}[ :,]*)?", re.IGNORECASE
)
CONNECTING_WORD = f"(?:know|that|to|not to|about|saying|if|whether|{QUESTION_WORD}|(?=an? ){MESSAGE_NOUN})"
EXPLICIT_CONNECTOR_PATTERN = re.compile(rf"\s*(?:$|[:,-]|{CONNECTING_WORD}\b)", re.IGNORECASE)
UNADDRESSED_OPENING_PATTERN = compile_words(
    rf"{WRITING_VERB} {MESSAGE_NOUN}(?= ?(?:$|[:,?]|(?:that|about|saying|to say)\b))"
    r"|team alert|announce|say(?= that\b|:)"
)
POLITE_OPENING_PATTERN = re.compile(r"(?:(?:please|pls|(?:can|could|would) you),? )*", re.IGNORECASE)
INFINITIVE_PATTERN = re.compile(r"((?:please )?(?:not |never )?)to ", re.IGNORECASE)
TOPIC_PATTERN = compile_words(
    r"(?:about|regarding|re|of|against)(?= \D)",  # "about the match"
    rf"(?!who\b|.*\byou){QUESTION_WORD} [^?!,]*$",  # "what time the match starts"
    f"asking (?:if|whether|for|{QUESTION_WORD})",
)
REPORTED_QUESTION_PATTERN = compile_words("if|whether|for", r".*\bthey")
# In "tell the team to apologise", the team apologises. In "text the team to apologise", the sender does.
ORDERING_WORD_PATTERN = compile_words("(?:tell|ask|remind|warn)(?:ing)?", "reminder|know")
# These are orders after any verb, because none can be the purpose of sending a message.
UNAMBIGUOUS_ORDER_PATTERN = compile_words(
    "please|not|never",
    "to (?:please|not|never|bring|wear|come|arrive|meet|remember)",
    r"to (?!excuse|introduce)\w+ (?:me|us)",  # "to call me"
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
        return Addressee(verb.start(), (verb.end(), group.end()), named_teams)
    suffix = NAME_SUFFIX_PATTERN.match(text, name_start + length)
    return (
        Addressee(verb.start(), (verb.end(), suffix.end()), named_teams) if named_teams and suffix else None
    )


def find_unknown_addressee(text: str) -> Addressee | None:
    """Find an addressee that is no team of the user's, as in "warn the drivers about the ice"."""
    verb = ADDRESSING_VERB_PATTERN.search(text)
    name = UNKNOWN_NAME_PATTERN.match(text, verb.end()) if verb else None
    return Addressee(verb.start(), name.span(), []) if verb and name else None


def is_explicit_instruction(text: str, addressee: Addressee) -> bool:
    """False for "give everyone a copy" and "update the team calendar", which address nobody."""
    return bool(
        compile_words(SPEECH_VERB).match(text, addressee.verb_start)
        or EXPLICIT_CONNECTOR_PATTERN.match(text, addressee.span[1])
    )


def _skip_match(pattern: re.Pattern[str], text: str, offset: int) -> int:
    match = pattern.match(text, offset)
    return match.end() if match else offset


def find_instruction_end(text: str, addressee: Addressee | None) -> int:
    """Return the length of an opening such as "let the team know", or 0 if all of `text` is the message."""
    if addressee is None:
        opening = UNADDRESSED_OPENING_PATTERN.match(text, _skip_match(POLITE_OPENING_PATTERN, text, 0))
        return opening.end() if opening else 0
    takes_object = compile_words("let|letting|send|give|drop|write").search(text, 0, addressee.span[0])
    return _skip_match(OBJECT_PATTERN, text, addressee.span[1]) if takes_object else addressee.span[1]


def convert_to_imperative(content: str) -> str:
    """A leading "to come" becomes "come", and "not to come" or "to not come" becomes "do not come"."""
    infinitive = INFINITIVE_PATTERN.match(content)
    if infinitive is None:
        return content
    return re.sub(r"(?i)^(please )?(?=not )", r"\1do ", infinitive[1] + content[infinitive.end() :])


def is_order(content: str, instruction: str) -> bool:
    """True if `content` is an infinitive that only the recipient can be meant to act on: "to bring boots"."""
    return bool(
        INFINITIVE_PATTERN.match(content)
        and (ORDERING_WORD_PATTERN.search(instruction) or UNAMBIGUOUS_ORDER_PATTERN.match(content))
    )


def _only_describes_message(content: str, instruction: str) -> bool:
    """True for "about the match", "when they can come" and "to apologise", which lack the words to send."""
    if INFINITIVE_PATTERN.match(content):
        return not is_order(content, instruction)
    is_reported_question = re.search(r"\bask", instruction) and REPORTED_QUESTION_PATTERN.match(content)
    return bool(is_reported_question or TOPIC_PATTERN.match(content))


def extract_content(text: str, instruction_end: int) -> str:
    """Return the words after the instruction, or an empty text if they are not a message."""
    if instruction_end == 0:
        return text.strip()
    content_start = _skip_match(CONNECTOR_PATTERN, text, instruction_end)
    instruction = text[:content_start].lower()
    content = re.sub(r"""^(["'])([^"]*)\1$""", r"\2", text[content_start:].strip())
    if not re.search(r"\w", content):
        return ""
    if re.search(r"(?:[:-]|\b(?:that|saying|say|says))\W*$", instruction) or text[content_start] in "\"'":
        return content
    return "" if _only_describes_message(content, instruction) else convert_to_imperative(content)


def find_possible_order(text: str, instruction_end: int) -> str | None:
    """Return the "to move the car" of "text the family to move the car", which either side could do."""
    content = text[_skip_match(CONNECTOR_PATTERN, text, instruction_end) :].strip()
    return content if INFINITIVE_PATTERN.match(content) else None


def remove_instruction(prompt: str, team_name: str) -> str:
    """Return `prompt` without an opening such as "tell everyone that". The result can be empty."""
    text = normalize_punctuation(prompt)
    addressee = find_addressee(text, [NamedRecord(uuid4(), team_name)])
    is_instruction = (
        addressee
        and addressee.verb_start == _skip_match(POLITE_OPENING_PATTERN, text, 0)
        and is_explicit_instruction(text, addressee)
    )
    return extract_content(text, find_instruction_end(text, addressee if is_instruction else None))


def read_prompt(prompt: str, team_name: str) -> str:
    """Return what a `prompt` of the alert composer says."""
    content = remove_instruction(prompt, team_name)
    if not any(character.isalnum() for character in content):
        raise ApiError("empty_prompt", f"prompt={prompt!r} has nothing to tell the team", "prompt")
    return content
