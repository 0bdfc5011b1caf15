"""Recognises a sentence that only gives the reason for a command: "The boiler is leaking. Remind me ..."."""

import re

from belfry.ai.dates.parser import parse_date_phrase
from belfry.ai.names import find_names
from belfry.ai.text import compile_words
from belfry.assistant.alerts.builder import is_alert_command
from belfry.assistant.changes.builder import is_change_command
from belfry.assistant.commands import Intent
from belfry.assistant.context import UserContext
from belfry.assistant.parsing.stated_intents import (
    CLOCK_TIME_PATTERN,
    PLAN_PATTERN,
    find_stated_intent,
    guess_intent_from_shape,
)
from belfry.assistant.parsing.vocabulary import (
    CONDITION,
    FINITE_VERB,
    PLACING_VERB,
    POLITE_PREFIX,
    REMIND,
    REQUEST,
    SUBJECT,
    TIMING_WORDS_PATTERN,
)
from belfry.assistant.questions.kinds import QUESTION_PATTERN

STATEMENT_PATTERN = compile_words(rf"{SUBJECT}|{FINITE_VERB}|\w+'s|\w+[^e]ed|\w+ing")
NOT_BACKGROUND_PATTERN = compile_words(rf"{CONDITION}|^when|^once|urgent|[£$€]\d+|\d+\.\d\d")
BOUNDARY_PATTERN = re.compile(r"(?:[.!;,]| -)+ (?:so )?| so ", re.IGNORECASE)
COMMAND_OPENING_PATTERN = compile_words(
    rf"{POLITE_PREFIX}(?:{REMIND}|{REQUEST}|{PLACING_VERB}|book|text|nudge|ping|note|task|to-?do"
    r"|i (?:have to|must)|what|how|who|when|(?:did|has|am) \w+)"
)
BACK_REFERENCE_PATTERN = compile_words(
    r"(?:it|them|one|then|he|she|they)|(?:this|that)(?=\W*$| (?:in|on|to|as|down|a)\b)"
    r"|before(?:hand)?(?=\W*$| to )"
)
RECIPIENT_PRONOUN_PATTERN = compile_words(r"^((?:\w+ ){1,2}|.*?\breminder for )(?:him|her|he|she)")


def is_background(text: str, context: UserContext) -> bool:
    """Return whether `text` is a statement that asks for nothing."""
    if not STATEMENT_PATTERN.search(text) or len(text.split()) < 3 or NOT_BACKGROUND_PATTERN.search(text):
        return False
    if any(pattern.match(text) for pattern in (COMMAND_OPENING_PATTERN, PLAN_PATTERN, QUESTION_PATTERN)):
        return False
    if find_stated_intent(text, context) not in (None, Intent.UNSUPPORTED):
        return False
    return not (is_alert_command(text, context) or is_change_command(text, context))


def _needs_background(command: str, background: str, context: UserContext) -> bool:
    stated, own = (parse_date_phrase(text, context.dates) for text in (background, command))
    lacks_day = stated and stated.has_date and not (own and (own.has_date or own.repeat_rule))
    lacks_time = CLOCK_TIME_PATTERN.search(background) and not (own and own.has_time)
    has_repeat = (stated and stated.repeat_rule) or TIMING_WORDS_PATTERN.search(background)
    return bool(lacks_day or lacks_time or has_repeat or BACK_REFERENCE_PATTERN.search(command))


def remove_background(text: str, context: UserContext) -> str:
    """Return the command that follows a reason, if it is complete once "him" or "her" is a name."""
    for boundary in BOUNDARY_PATTERN.finditer(text):
        background, command = text[: boundary.start()], text[boundary.end() :]
        is_alert = is_alert_command(command, context) and not is_alert_command(text, context)
        is_plan = (
            boundary[0][0] in ".!"
            and guess_intent_from_shape(command, context)
            and not guess_intent_from_shape(background, context)
        )
        if not (is_alert or is_plan or COMMAND_OPENING_PATTERN.match(command)):
            continue
        if not is_background(background, context):
            return text
        if is_alert:
            return command
        if len(names := find_names(background, context.contacts)) == 1:
            name = background[slice(*names[0].span)].removesuffix("'s")
            if pronoun := RECIPIENT_PRONOUN_PATTERN.match(command):
                command = pronoun[1] + name + command[pronoun.end() :]
        return text if _needs_background(command, background, context) else command
    return text
