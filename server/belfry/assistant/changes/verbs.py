"""Finds the words that ask for a change. Whether they do depends on the record that the rest names."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from enum import Enum, auto

from belfry.ai.dates.vocabulary import DAY_WORD
from belfry.ai.text import Span, compile_words
from belfry.assistant.cards import ChangeAction
from belfry.assistant.changes.matching import VERBS_BY_PAST_FORM
from belfry.assistant.parsing.vocabulary import POLITE_PREFIX

OPENING = (
    rf"(?:(?:actually|right|no|yes|oops|sorry)\W+)?(?:(?:on |for )?{DAY_WORD},? )?{POLITE_PREFIX}"
    r"(?:(?:(?:i|we)(?:'ll)? )?(?:need|have|want) to |(?:can|could|shall) (?:we|i) |you can |(?:i|we)'ll )?"
)
FINISHED = "done|completed?|finished|sorted|dealt with|taken care of|ticked off"
DONE = f"(?:{FINISHED}|paid|taken|sent|confirmed)"
PAST_FORM = rf"(?:\w{{2,}}[^\We]ed|{'|'.join(VERBS_BY_PAST_FORM)})"
COPULA = r"(?:(?:is|are|was|were|has|have|got)(?: been| now| all)? )"
SPEAKER = "(?:(?:i|we)(?:'?ve| have)? )?(?:(?:just|already|finally) )?"
TOOK_MEDICINE = r"(?:took|taken)(?=.* (?:tablet|pill|med|dose|drop|vitamin|insulin|inhaler|antibiotic))"
REMINDING = r"(?:remind(?:ing)?|nag(?:ging)?|text(?:ing)?|messag(?:e|ing)|send(?:ing)?)(?: me| us)?"
BEFORE_DAY = rf"(?=.* (?:{DAY_WORD}|this|next)\b)"
BEFORE_END = r"(?=.* (?:until|till?|for (?:a|now|\d+|\w+ (?:day|week)s))\b)"
PREAMBLE_END_PATTERN = re.compile(
    r"(?:[,.;:!]| -| so| (?:wants|needs|has|asked|would like) to| can(?= you)) ", re.IGNORECASE
)
# After these, "cancel ..." is a new record's title, or depends on a condition.
NO_PREAMBLE_PATTERN = compile_words(
    "remind|add|create|new|note|task|to-?do|list|tell|book|schedule|if|unless"
)


class Certainty(Enum):
    CERTAIN = auto()
    """The verb has no other meaning: "snooze"."""
    LIKELY = auto()
    """The verb can also start a new record: "move the sofa"."""
    WEAK = auto()
    """It is a change only with a record's name: "make yoga 7:30"."""


@dataclass(frozen=True)
class ChangeVerb:
    action: ChangeAction
    certainty: Certainty
    spans: list[Span]
    opening_end: int | None
    """The length of what precedes an imperative. None for a statement, such as "training is off"."""


def _compile_command(verb: str, ending: str | None = None) -> re.Pattern[str]:
    """The two parts of a verb can surround the name: "mark ... as done"."""
    ending_pattern = rf".*?\b(?P<ending>{ending})\b" if ending else ""
    return re.compile(rf"(?P<opening>{OPENING})(?P<verb>{verb})\b(?!'){ending_pattern}", re.IGNORECASE)


def _compile_statement(words: str) -> re.Pattern[str]:
    return re.compile(rf"(?!.*\?$).+?\b(?P<verb>{words})\b", re.IGNORECASE)


FORMS_BY_CERTAINTY: dict[Certainty, list[tuple[ChangeAction, re.Pattern[str]]]] = {
    Certainty.CERTAIN: [
        ("complete", _compile_command("mark|tick|flag", f"(?:as )?{DONE}")),
        ("complete", _compile_command("set|log|record", f"(?:as|to) {DONE}")),
        ("complete", _compile_command("tick|check|cross|mark", "off")),
        ("complete", _compile_command("tick")),
        ("snooze", _compile_command("snooze")),
        ("skip", _compile_command("(?:i'?m |we'?re )?skip(?:ping)?(?! hire)")),
        ("pause", _compile_command("pause|suspend|mute|silence")),
        ("pause", _compile_command("put", "on (?:hold|pause)")),
        ("resume", _compile_command("resume|un-?pause|unmute|reactivate|re-?enable")),
        ("move", _compile_command("re-?schedule|resched|postpone|defer|push back|bring forward|put off")),
    ],
    Certainty.LIKELY: [
        ("resume", _compile_command("turn|switch|put", "back on|on again")),
        ("resume", _compile_command(f"start(?: {REMINDING})?", "again|back up")),
        ("resume", _compile_command("restart|enable|continue|(?:turn|switch)(?: back)? on")),
        ("pause", _compile_command("turn|switch", "off")),
        ("pause", _compile_command("hold(?! an? )(?: off)?|freeze|disable")),
        ("pause", _compile_command(f"(?:stop|no(?: more)?|don'?t)(?: {REMINDING})?{BEFORE_END}")),
        ("pause", _compile_command(r"stop(?=.* reminders\b)")),
        ("skip", _compile_command(f"(?:don'?t|do not|no need to) {REMINDING}{BEFORE_DAY}")),
        ("delete", _compile_command("delete|remove|cancel|scrap|erase|ditch|clear|get rid of|forget")),
        ("delete", _compile_command(f"stop(?: {REMINDING}| tracking)?")),
        ("delete", _compile_command("take", "(?:off|out of)(?= (?:my|the) )")),
        ("delete", _compile_command("call", "off")),
        ("move", _compile_command("move|push|shift|bump|delay|change|switch|rearrange|rebook")),
    ],
    Certainty.WEAK: [
        ("snooze", _compile_command("(?:remind|nudge|ping) me(?! to )", "again|later")),
        ("snooze", _compile_command(r"give me(?= another| \w+ more)")),
        ("skip", _compile_command(f"(?:no|(?:i'?m )?not (?:doing|going to)|there'?s no){BEFORE_DAY}")),
        ("move", _compile_command("bring|pull|put|start", "back|forward|later|earlier")),
        ("move", _compile_command("do|have|put|book|remind(?: me)?", "instead")),
        ("move", _compile_command("extend|update|make(?! an? | me | sure)|set(?= (?:the|my) )")),
        ("move", _compile_statement(f"{COPULA}?(?:moved|postponed|rescheduled|pushed|changed|delayed)")),
        (
            "move",
            _compile_statement("(?:needs to|should|has to) (?:move|be moved|be)|needs moving|(?=is now )"),
        ),
        ("delete", _compile_command("drop(?!.* off)|bin(?= the)|(?:i )?(?:don'?t|no longer) (?:need|want)")),
        ("delete", _compile_statement(f"{COPULA}?(?:cancell?ed|called off)|{COPULA}off")),
        ("delete", _compile_statement("can'?t (?:make(?: it)?|come)|(?:doesn'?t need|no longer needs)")),
        ("complete", _compile_command("complete|(?:(?:i'?m|i am|all) )?(?:done|finished)(?: with)?")),
        ("complete", _compile_command(rf"{SPEAKER}(?:did|{FINISHED}|(?:went|been)(?: for| on)?)(?!.*\?$)")),
        ("complete", _compile_statement(f"{COPULA}?(?:did|had|{FINISHED})|are out")),
        ("complete", _compile_command(f"{SPEAKER}got", "in|done")),
        ("complete", _compile_command(rf"{SPEAKER}{TOOK_MEDICINE}(?!.*\?$)")),
        ("complete", _compile_statement(TOOK_MEDICINE)),
        ("complete", _compile_command(r"log(?=\D*$)")),
        # The verb is part of the record's name, so it is not claimed: "I renewed my passport".
        ("complete", re.compile(rf"(?!.*\?$|{OPENING}(?:put|read)\b).*\b{PAST_FORM}\b", re.IGNORECASE)),
    ],
}


def _iterate_verbs_from(text: str, start: int) -> Iterator[ChangeVerb]:
    for certainty, forms in FORMS_BY_CERTAINTY.items():
        for action, pattern in forms:
            if match := pattern.match(text, start):
                spans = [match.span(name) for name in pattern.groupindex if name != "opening"]
                opening_end = match.end("opening") if "opening" in pattern.groupindex else None
                yield ChangeVerb(action, certainty, spans, opening_end)


def iterate_change_verbs(text: str) -> Iterator[ChangeVerb]:
    """Yield each reading of `text` as a change, also after a preamble such as "Dad is away,"."""
    yield from _iterate_verbs_from(text, 0)
    for preamble_end in PREAMBLE_END_PATTERN.finditer(text):
        if not NO_PREAMBLE_PATTERN.search(text, 0, preamble_end.start()):
            verbs = _iterate_verbs_from(text, preamble_end.end())
            yield from (verb for verb in verbs if verb.certainty is not Certainty.WEAK)


def _opens_with_change(text: str) -> bool:
    return any(verb.certainty is not Certainty.WEAK for verb in _iterate_verbs_from(text, 0))


def split_changes(clause: str) -> list[str]:
    """Split "move the dentist to Friday and cancel yoga", but not "remind me to call and cancel"."""
    if _opens_with_change(clause):
        for conjunction in re.finditer(r"(?i)(?:[,.;]| and| then)(?: and| then| also)* ", clause):
            if _opens_with_change(rest := clause[conjunction.end() :]):
                return [clause[: conjunction.start()], *split_changes(rest)]
    return [clause]
