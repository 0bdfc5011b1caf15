"""Splits a message into its commands. The classifier, not these patterns, decides what each one means."""

import re

from belfry.ai.dates.parser import parse_date_phrase
from belfry.ai.dates.vocabulary import DAY_WORD, MARKED_CLOCK_TIME
from belfry.ai.text import compile_words, join_alternatives
from belfry.ai.word_lists import ACTION_VERB
from belfry.assistant.alerts.builder import JOINED_REMINDER_PATTERN, is_alert_command
from belfry.assistant.changes.builder import is_change_command
from belfry.assistant.changes.matching import get_name_stems
from belfry.assistant.changes.verbs import opens_with_change
from belfry.assistant.context import UserContext
from belfry.assistant.parsing.background import is_background, remove_background
from belfry.assistant.parsing.stated_intents import (
    CLOCK_TIME_PATTERN,
    find_stated_intent,
    guess_intent_from_shape,
)
from belfry.assistant.parsing.vocabulary import CREATION_VERB, NO_ANSWER, POLITE_PREFIX

# Openings that are a new command even after a bare "and".
EXPLICIT_OPENING = join_alternatives(
    r"remind (?!him\b|her\b|them\b)\w+(?=.* (?:to|about|that|of) (?!do it))",  # "remind me at 6 to call"
    # "add a high priority task"
    rf"{CREATION_VERB} (?:an? )?(?:new )?(?:\w+ priority )?"
    "(?:reminder|task|to-?do|note|event|expense|habit|bill|budget)",
    r"(?:i |we )?(?:spent|paid) \W?\d[\w.,]*",  # "I spent £12"
    "(?:note|task|to-?do|reminder)(?=:)|note (?:that|to self)",  # "task: call the bank"
    "(?:an?|another) (?:reminder|task|note)(?= to | that | for )",  # "another task to call"
    r"schedule(?= .* at \d)",  # "schedule lunch at 1"
    "what'?s on|who owes|how much (?:did|have|do) (?:i|we)",
)
# Openings that could also continue a title: "remind me to call Ana and tell her the news".
POSSIBLE_OPENING = (
    r"(?:tell|let|alert|notify|message) (?!him\b|her\b|them\b|me\b|us\b)\w+|schedule|add|put|note|log|bought"
    r"|book|set|show|find|what(?:'?s)?|i (?:need|have) to"
)
EXPLICIT_OPENING_PATTERN = compile_words(f"{POLITE_PREFIX}(?:{EXPLICIT_OPENING})")
POSSIBLE_OPENING_PATTERN = compile_words(f"{POLITE_PREFIX}(?:{POSSIBLE_OPENING})")
DICTATION_PATTERN = compile_words(
    "note|list|checklist|(?:write|jot) down|tell|know|alert|notify|announce|message"
)
OPEN_TITLE_PATTERN = compile_words("to|task|to-?do")
DAY_PATTERN = compile_words(DAY_WORD)
WHEN = rf"(?:(?:on )?{DAY_WORD}|{MARKED_CLOCK_TIME})"
WHEN_PATTERN = compile_words(WHEN)
NO_ANSWER_PATTERN = compile_words(NO_ANSWER)
REMINDER_OPENING_PATTERN = compile_words(r"remind (?:my )?\w+")
NEXT_REMINDER_PATTERN = compile_words(
    rf"(?:{WHEN} )*(?:to|about) \w+|(?!remind){ACTION_VERB}(?! (?:me|him|her|them|it)\b)"
)
NEXT_PLAN_PATTERN = compile_words(
    rf"(?!(?:{WHEN}|on|at|every|again|next|this|the|remind|until|starting|from|not|or|but"
    rf"|{DAY_WORD}s)\b)[a-z]+"
)
REFERRING_CHANGE_PATTERN = compile_words(rf"{POLITE_PREFIX}\w+ (?:it|that|them|his|her)")
SEPARATOR_PATTERN = re.compile(
    r"(?:(?P<stop>(?<!\bdr)(?<!\bmr)(?<!\bmrs)(?<!\.m)[.!?;] +|\s*\n\s*)|, *| (?=(?:and|also|then|plus) ))"
    r"(?:(?:and|also|then|plus),? )*",
    re.IGNORECASE,
)


def _joins_separate_commands(before: str, separator: re.Match[str], after: str, context: UserContext) -> bool:
    """A change or an alert names a saved record or a team, so it is no part of a neighbouring command."""
    if is_alert_command(after, context):
        return separator[0].strip() != "," and not is_alert_command(f"{before}, {after}", context)
    if REFERRING_CHANGE_PATTERN.match(after):
        return False
    if is_change_command(after, context):
        is_title = OPEN_TITLE_PATTERN.search(before) and separator[0].strip() == "and"
        if is_change_command(before, context):
            return not get_name_stems(before) & get_name_stems(after) or opens_with_change(before)
        return (
            bool(find_stated_intent(before, context) or guess_intent_from_shape(before, context))
            and not is_title
        )
    is_command = opens_with_change(after) or POSSIBLE_OPENING_PATTERN.match(after)
    return bool(is_command) and (opens_with_change(before) or is_change_command(before, context))


def _starts_new_command(before: str, separator: re.Match[str], after: str, context: UserContext) -> bool:
    if re.fullmatch(POLITE_PREFIX, before, re.IGNORECASE):
        return False
    if NO_ANSWER_PATTERN.search(after) and not EXPLICIT_OPENING_PATTERN.match(after):
        return False
    if is_background(before, context):
        return False
    if JOINED_REMINDER_PATTERN.match(separator[0] + after) and is_alert_command(before, context):
        # Without a time of its own, it may be the rest of the alert's text.
        phrase = parse_date_phrase(after, context.dates)
        return bool(phrase and phrase.has_time)
    if EXPLICIT_OPENING_PATTERN.match(after):
        # A comma alone may follow a leading date: "tomorrow at 9, remind me to call".
        return separator[0].strip() != "," or bool(EXPLICIT_OPENING_PATTERN.search(before))
    if DICTATION_PATTERN.search(before):
        return False
    if _joins_separate_commands(before, separator, after, context):
        return True
    if POSSIBLE_OPENING_PATTERN.match(after):
        is_joined = separator[0].strip() != ","
        has_separate_days = all(DAY_PATTERN.search(part) for part in (before, after))
        return bool(separator["stop"]) or (
            is_joined and ("," in separator[0] or has_separate_days or not OPEN_TITLE_PATTERN.search(before))
        )
    has_own_times = (
        DAY_PATTERN.search(before)
        and DAY_PATTERN.search(after)
        and ("and" in separator[0] or all(CLOCK_TIME_PATTERN.search(part) for part in (before, after)))
    )
    if has_own_times and NEXT_PLAN_PATTERN.match(after) and "remind" not in before.lower():
        return True
    return bool(separator["stop"] and re.search(r"\d", before) and re.search(r"\d(?!\d* ?min)", after))


def _find_shared_opening(before: str, separator: re.Match[str], after: str) -> str:
    """Return the "remind me" of "remind me to call at 5 and to cook at 6", which both commands need."""
    opening = REMINDER_OPENING_PATTERN.search(before)
    is_complete = OPEN_TITLE_PATTERN.search(before) and WHEN_PATTERN.search(before)
    has_own_time = NEXT_REMINDER_PATTERN.match(after) and WHEN_PATTERN.search(after)
    return f"{opening[0]} " if opening and is_complete and has_own_time and "and" in separator[0] else ""


def split_commands(message: str, context: UserContext) -> list[str]:
    message = remove_background(message, context)
    clauses = []
    opening, start = "", 0
    for separator in SEPARATOR_PATTERN.finditer(message):
        before, after = opening + message[start : separator.start()], message[separator.end() :]
        if _starts_new_command(before, separator, after, context):
            clauses.append(before)
            opening, start = "", separator.end()
        elif shared_opening := _find_shared_opening(before, separator, after):
            clauses.append(before)
            opening, start = shared_opening, separator.end()
    return [clause for clause in [*clauses, opening + message[start:]] if clause.strip()]
