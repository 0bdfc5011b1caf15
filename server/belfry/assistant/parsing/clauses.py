"""Splits a message into its commands. The classifier, not these patterns, decides what each one means."""

import re

from belfry.ai.dates.vocabulary import DAY_WORD
from belfry.ai.text import compile_words

POLITE_PREFIX = (
    r"(?:(?:hey|hi|ok|okay|oh|so|also|and|belfry|please|pls|plz|kindly|just"
    r"|(?:can|could|would|will) (?:you|u)"
    r"|i(?: would|'?d) like (?:you )?to|i (?:want|need) you to|i want to|let'?s|go ahead and)\b[ ,!]*)*"
)
CREATION_VERB = (
    r"(?:set ?up|set|create|add|make|put in|put|start|new|schedule|log|record|save|take|write|enter)"
)
# Openings that are a new command even after a bare "and".
EXPLICIT_OPENING = (
    rf"remind (?!him\b|her\b|them\b)\w+|{CREATION_VERB}"
    r" (?:an? )?(?:new )?(?:\w+ priority )?(?:reminder|task|to-?do|note|event|expense)"
    r"|(?:i |we )?(?:spent|paid) \W?\d[\w.,]*|(?:note|task|to-?do|reminder)(?=:)|note (?:that|to self)"
    r"|what'?s on|who owes|how much (?:did|have|do) (?:i|we)"
)
# Openings that could also continue a title: "remind me to call Ana and tell her the news".
POSSIBLE_OPENING = (
    r"(?:tell|let|alert|notify|message) (?!him\b|her\b|them\b|me\b|us\b)\w+|schedule|add|put|note|log"
    r"|bought|show|find"
    r"|what(?:'?s)?|i (?:need|have) to"
)
EXPLICIT_OPENING_PATTERN = compile_words(f"{POLITE_PREFIX}(?:{EXPLICIT_OPENING})")
POSSIBLE_OPENING_PATTERN = compile_words(f"{POLITE_PREFIX}(?:{POSSIBLE_OPENING})")
DICTATION_PATTERN = compile_words(
    "note|list|checklist|(?:write|jot) down|tell|know|alert|notify|announce|message"
)
OPEN_TITLE_PATTERN = compile_words("to|task|to-?do")
DAY_PATTERN = compile_words(DAY_WORD)
SEPARATOR_PATTERN = re.compile(
    r"(?:(?P<stop>(?<!\bdr)(?<!\bmr)(?<!\bmrs)(?<!\.m)[.!?;] +|\s*\n\s*)|, *"
    r"| (?=(?:and|also|then|plus) ))(?:(?:and|also|then|plus),? )*",
    re.IGNORECASE,
)


def _starts_new_command(before: str, separator: re.Match[str], after: str) -> bool:
    if re.fullmatch(POLITE_PREFIX, before, re.IGNORECASE):
        return False
    if EXPLICIT_OPENING_PATTERN.match(after):
        # A comma alone may follow a leading date: "tomorrow at 9, remind me to call".
        return separator[0].strip() != "," or bool(EXPLICIT_OPENING_PATTERN.search(before))
    if DICTATION_PATTERN.search(before):
        return False
    if POSSIBLE_OPENING_PATTERN.match(after):
        is_joined = separator[0].strip() != ","
        has_separate_days = all(DAY_PATTERN.search(part) for part in (before, after))
        return bool(separator["stop"]) or (
            is_joined and ("," in separator[0] or has_separate_days or not OPEN_TITLE_PATTERN.search(before))
        )
    return bool(separator["stop"] and re.search(r"\d", before) and re.search(r"\d(?!\d* ?min)", after))


def split_clauses(message: str) -> list[str]:
    clauses = []
    start = 0
    for separator in SEPARATOR_PATTERN.finditer(message):
        before = message[start : separator.start()]
        if _starts_new_command(before, separator, message[separator.end() :]):
            clauses.append(before)
            start = separator.end()
    return [clause for clause in [*clauses, message[start:]] if clause.strip()]
