"""Classifies a recipient's reply.

A reply has an intent only if it consists entirely of that intent's phrases and of courtesies. One token that
no phrase accounts for makes it a `MESSAGE`, so negations, questions and symptoms need no list of their own.
"""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date
from enum import StrEnum
from itertools import groupby

from belfry.reminders.replies.interpretation import phrases
from belfry.reminders.replies.interpretation.completions import (
    GENERIC_COMPLETION,
    PLURAL_COMPLETION,
    build_completion_patterns,
)
from belfry.reminders.replies.interpretation.event_days import mentions_other_day
from belfry.reminders.replies.interpretation.generated_texts import is_automatic_reply, parse_reaction
from belfry.reminders.replies.interpretation.signatures import remove_signature
from belfry.reminders.replies.interpretation.tokens import (
    SEPARATOR,
    remove_invisible_characters,
    split_tokens,
    split_words,
)
from belfry.reminders.replies.interpretation.vocabulary import GIVEN_NAMES, SIGNIFICANT_WORDS

MAX_TEXT_LENGTH = 3000
MAX_TOKEN_COUNT = 40
MAX_SNOOZE_MINUTES = 24 * 60
COMMON_SNOOZE_MINUTES = (10, 15, 20, 30, 45, 60, 90, 120)
"""`SNOOZE 30` gives minutes, whereas `SNOOZE 2` gives a reply number."""
LIST_SEPARATOR_PATTERN = re.compile(r"\b(and|then)\b|[&+]|, ", re.IGNORECASE)


class ReplyIntent(StrEnum):
    CONFIRM = "confirm"
    DECLINE = "decline"
    SNOOZE = "snooze"
    OPT_OUT = "opt_out"
    OPT_IN = "opt_in"
    HELP = "help"
    AUTOMATIC = "automatic"
    MESSAGE = "message"


@dataclass(frozen=True, slots=True)
class ReplyContext:
    names: Sequence[str] = ()
    """The names of the sender and the recipient, which a reply can use as a greeting or signature."""
    title: str = ""
    is_event: bool = False
    event_date: date | None = None
    today: date | None = None
    """Like `event_date`, in the recipient's time zone."""
    is_backup: bool = False
    has_several_reminders: bool = False


@dataclass(frozen=True, slots=True)
class Interpretation:
    intent: ReplyIntent
    numbers: tuple[int, ...] = ()
    """The reply numbers, as in `DONE 1 3`. A `MESSAGE` has them if it consists only of numbers."""
    snooze_minutes: int | None = None
    quotation: str | None = None
    """The text that a reaction quotes."""
    is_cancellation: bool = False
    """True for the opt-out keyword CANCEL, which also declines an appointment."""
    is_acknowledgement: bool = False
    """True for a confirmation that could answer any message, such as `ok`, unlike `done`."""


NO_CONTEXT = ReplyContext()


def interpret_reply(text: str, context: ReplyContext = NO_CONTEXT) -> Interpretation:
    if len(text) > MAX_TEXT_LENGTH:
        return Interpretation(ReplyIntent.MESSAGE)
    text = "\n".join(remove_invisible_characters(text).strip().splitlines())
    if reaction := parse_reaction(text):
        return replace(_interpret_text(reaction.emoji, context), quotation=reaction.quotation)
    if is_automatic_reply(text):
        return Interpretation(ReplyIntent.AUTOMATIC)
    return _interpret_text(text, context)


def _interpret_text(text: str, context: ReplyContext) -> Interpretation:
    names = GIVEN_NAMES | _list_name_forms(context.names)
    tokens = _remove_repetitions(split_tokens(remove_signature(text, names)))
    if len(tokens) > MAX_TOKEN_COUNT:
        return Interpretation(ReplyIntent.MESSAGE)
    bare_text = " ".join(tokens).strip(f"{SEPARATOR} ")
    if re.fullmatch(phrases.HELP_REQUEST, bare_text.rstrip("? ")):
        return Interpretation(ReplyIntent.HELP)
    if re.fullmatch(phrases.REPLY_NUMBERS, bare_text):
        return Interpretation(ReplyIntent.MESSAGE, _parse_numbers([bare_text], phrases.REPLY_NUMBERS))
    if re.fullmatch(phrases.BARE_HEART, bare_text):
        return Interpretation(ReplyIntent.CONFIRM, is_acknowledgement=True)
    for intent, (key_patterns, filler_patterns) in _build_grammar(context).items():
        if key_phrases := _find_key_phrases(
            tokens, key_patterns, [phrases.COURTESY, *filler_patterns], names
        ):
            is_statement = intent in (ReplyIntent.CONFIRM, ReplyIntent.DECLINE)
            is_unrelated = _has_third_person_subject(tokens, key_phrases, names) or _has_other_day(
                bare_text, context
            )
            if not (is_statement and is_unrelated):
                return _build_interpretation(intent, key_phrases)
    return Interpretation(ReplyIntent.MESSAGE)


def _list_name_forms(names: Sequence[str]) -> set[str]:
    """Return each name in full, and those of its words that cannot change a reply's meaning."""
    word_lists = [split_words(name) for name in (*names, "Belfry")]
    full_names = {" ".join(words) for words in word_lists}
    return full_names.union(*word_lists) - SIGNIFICANT_WORDS


def _remove_repetitions(tokens: list[str]) -> list[str]:
    return [token for token, _repetitions in groupby(tokens)]


def _build_grammar(context: ReplyContext) -> dict[ReplyIntent, tuple[list[str], list[str]]]:
    """Return each intent's key patterns, which express it, and filler patterns, which may accompany it."""
    confirmations = [phrases.AFFIRMATIVE, phrases.NUMBERED_CONFIRMATION]
    snoozes = [phrases.SNOOZE_REQUEST, phrases.NUMBERED_SNOOZE]
    consent_grammar = {
        ReplyIntent.OPT_OUT: ([phrases.OPT_OUT_REQUEST], [phrases.OPT_OUT_FILLER]),
        ReplyIntent.OPT_IN: ([phrases.OPT_IN_REQUEST], [phrases.OPT_IN_FILLER]),
    }
    if context.is_backup:
        return consent_grammar | {
            ReplyIntent.CONFIRM: ([*confirmations, phrases.TAKE_OVER, "done"], [phrases.CONFIRMATION_FILLER]),
            ReplyIntent.DECLINE: ([phrases.BACKUP_REFUSAL], [phrases.REFUSAL_FILLER]),
        }
    if context.is_event:
        # "10 minutes" announces a late arrival at an event, so only an explicit request snoozes.
        return consent_grammar | {
            ReplyIntent.CONFIRM: (
                [*confirmations, GENERIC_COMPLETION, phrases.ATTENDANCE],
                [phrases.CONFIRMATION_FILLER, phrases.ATTENDANCE_FILLER],
            ),
            ReplyIntent.DECLINE: ([phrases.NUMBERED_REFUSAL, phrases.REFUSAL], [phrases.REFUSAL_FILLER]),
            ReplyIntent.SNOOZE: (snoozes, [phrases.SNOOZE_FILLER]),
        }
    has_several_items = context.has_several_reminders or LIST_SEPARATOR_PATTERN.search(context.title)
    completions = [PLURAL_COMPLETION] if has_several_items else build_completion_patterns(context.title)
    return consent_grammar | {
        ReplyIntent.CONFIRM: (
            [*confirmations, GENERIC_COMPLETION, *completions],
            [phrases.CONFIRMATION_FILLER],
        ),
        ReplyIntent.SNOOZE: ([*snoozes, phrases.POSTPONEMENT], [phrases.SNOOZE_FILLER]),
    }


def _find_key_phrases(
    tokens: list[str], key_patterns: list[str], filler_patterns: list[str], names: frozenset[str]
) -> list[str]:
    """Split all of `tokens` into phrases and return the key phrases, or none if no such split exists."""
    key_phrases_by_end: dict[int, list[str]] = {0: []}
    for end in range(1, len(tokens) + 1):
        # The longest phrase is tried first, so that "love ya" is not read as "love" and "yes".
        for start, key_phrases in list(key_phrases_by_end.items()):
            phrase = " ".join(tokens[start:end])
            if any(re.fullmatch(pattern, phrase) for pattern in key_patterns):
                key_phrases_by_end[end] = [*key_phrases, phrase]
                break
            if phrase in names or any(re.fullmatch(pattern, phrase) for pattern in filler_patterns):
                key_phrases_by_end[end] = key_phrases
                break
    return key_phrases_by_end.get(len(tokens), [])


def _has_third_person_subject(tokens: list[str], key_phrases: list[str], names: frozenset[str]) -> bool:
    """Distinguish "Mum took them" from "Mum, took them", "hi Mum took them" and "Mum I took them"."""
    first_tokens = {phrase.split()[0] for phrase in key_phrases if not re.fullmatch(phrases.CLAUSE, phrase)}
    return any(
        next_token in first_tokens
        and (token in names or re.fullmatch(phrases.PERSON, token))
        and previous_token not in phrases.TOKENS_BEFORE_ADDRESSEE
        for previous_token, token, next_token in zip(["", *tokens], tokens, tokens[1:], strict=False)
    )


def _has_other_day(text: str, context: ReplyContext) -> bool:
    return bool(
        context.event_date and context.today and mentions_other_day(text, context.event_date, context.today)
    )


def _build_interpretation(intent: ReplyIntent, key_phrases: list[str]) -> Interpretation:
    match intent:
        case ReplyIntent.CONFIRM:
            pattern = phrases.join_alternatives(phrases.ACKNOWLEDGEMENT, phrases.AGREEMENT)
            return Interpretation(
                intent,
                _parse_numbers(key_phrases, phrases.NUMBERED_CONFIRMATION),
                is_acknowledgement=all(re.fullmatch(pattern, phrase) for phrase in key_phrases),
            )
        case ReplyIntent.DECLINE:
            return Interpretation(intent, _parse_numbers(key_phrases, phrases.NUMBERED_REFUSAL))
        case ReplyIntent.SNOOZE:
            return _build_snooze(key_phrases)
        case _:
            return Interpretation(intent, is_cancellation="cancel" in key_phrases)


def _build_snooze(key_phrases: list[str]) -> Interpretation:
    numbers = _parse_numbers(key_phrases, phrases.NUMBERED_SNOOZE)
    if len(numbers) == 1 and numbers[0] in COMMON_SNOOZE_MINUTES:
        return Interpretation(ReplyIntent.SNOOZE, snooze_minutes=numbers[0])
    minutes = _parse_minutes(" ".join(key_phrases))
    has_several_durations = any(_parse_minutes(phrase) not in (None, minutes) for phrase in key_phrases)
    if has_several_durations or (minutes is not None and not 0 < minutes <= MAX_SNOOZE_MINUTES):
        return Interpretation(ReplyIntent.MESSAGE)
    return Interpretation(ReplyIntent.SNOOZE, numbers, minutes)


def _parse_numbers(key_phrases: list[str], numbered_pattern: str) -> tuple[int, ...]:
    text = " ".join(phrase for phrase in key_phrases if re.fullmatch(numbered_pattern, phrase))
    return tuple(sorted({int(number) for number in re.findall("[0-9]+", text)}))


def _parse_minutes(text: str) -> int | None:
    match = re.search(rf"\b{phrases.DURATION}", text)
    if match is None:
        return None
    if match[0] in phrases.MINUTES_BY_IDIOM:
        return phrases.MINUTES_BY_IDIOM[match[0]]
    quantity, _, unit = match[0].replace(" more", "").rpartition(" ")
    return (phrases.NUMBERS_BY_WORD.get(quantity) or int(quantity)) * phrases.MINUTES_BY_UNIT[unit]
