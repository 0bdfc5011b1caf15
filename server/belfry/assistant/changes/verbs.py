"""Finds the words that ask for a change. Whether they do depends on the record that the rest names."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from enum import Enum, auto

from belfry.ai.dates.vocabulary import DAY_WORD
from belfry.ai.text import Span, compile_words, join_alternatives
from belfry.assistant.cards import ChangeAction
from belfry.assistant.changes.matching import VERBS_BY_PAST_FORM
from belfry.assistant.parsing.vocabulary import POLITE_PREFIX

INTERJECTION = r"(?:(?:actually|right|no|yes|oops|sorry)\W+)"
LEADING_DAY = f"(?:(?:on |for )?{DAY_WORD},? )"
INTENTION = join_alternatives(
    "(?:(?:i|we)(?:'ll| will| shall)? )?(?:need|have|want) to ",  # "we'll have to move"
    "(?:can|could|shall) (?:we|i) |you can |(?:i|we)'ll ",
)
OPENING = f"{INTERJECTION}?{LEADING_DAY}?{POLITE_PREFIX}{INTENTION}?"
NOT_A_QUESTION = r"(?!.*\?$)"
FINISHED = "done|completed?|finished|sorted|smashed|nailed|dealt with|taken care of|ticked off"
DONE = f"(?:{FINISHED}|paid|taken|sent|confirmed)"
PAST_FORM = rf"(?:\w{{2,}}[^\We]ed|{'|'.join(VERBS_BY_PAST_FORM)})"
COPULA = r"(?:(?:is|are|was|were|has|have|got)(?: been| now| all)? )"
SPEAKER = "(?:(?:i|we)(?:'?ve| have)? )?(?:(?:just|already|finally) )?"
TOOK_MEDICINE = r"(?:took|taken)(?=.* (?:tablet|pill|med|dose|drop|vitamin|insulin|inhaler|antibiotic))"
REMINDING = r"(?:remind(?:ing)?|nag(?:ging)?|bother|text(?:ing)?|messag(?:e|ing)|send(?:ing)?)(?: me| us)?"
BEFORE_DAY = rf"(?=.* (?:{DAY_WORD}|this|next)\b)"
BEFORE_END = r"(?=.* (?:until|till?|for (?:a|now|\d+|\w+ (?:day|week)s))\b)"
PREAMBLE_END_PATTERN = re.compile(
    r"(?:[,.;:!]| -| so| (?:rang|phoned|called) and| says| (?:wants|needs|has|asked|would like) to"
    r"| can(?= you)) ",
    re.IGNORECASE,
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
    opening_end: int
    """The length of the preamble, and of what else precedes an imperative."""


def _compile_command(verb: str, ending: str | None = None) -> re.Pattern[str]:
    """The two parts of a verb can surround the name: "mark ... as done"."""
    ending_pattern = rf".*?\b(?P<ending>{ending})\b" if ending else ""
    return re.compile(rf"(?P<opening>{OPENING})(?P<verb>{verb})\b(?!'){ending_pattern}", re.IGNORECASE)


def _compile_statement(words: str) -> re.Pattern[str]:
    return re.compile(rf"{NOT_A_QUESTION}.+?\b(?P<verb>{words})\b", re.IGNORECASE)


ChangeForm = tuple[ChangeAction, re.Pattern[str]]

CERTAIN_FORMS: list[ChangeForm] = [
    ("complete", _compile_command("mark|tick|flag", f"(?:as )?{DONE}")),  # "mark the rent paid"
    ("complete", _compile_command("set|log|record", f"(?:as|to) {DONE}")),  # "set the invoice to done"
    ("complete", _compile_command("tick|check|cross|mark", "off")),
    ("complete", _compile_command("tick")),
    ("snooze", _compile_command("snooze")),
    ("skip", _compile_command("(?:i'?m |we'?re )?skip(?:ping)?(?! hire)")),
    ("pause", _compile_command("pause|suspend|mute|silence")),
    ("pause", _compile_command("put", "on (?:hold|pause)")),
    ("resume", _compile_command("resume|un-?pause|unmute|reactivate|re-?enable")),
    ("move", _compile_command("re-?schedule|resched|postpone|defer|push back|bring forward|put off")),
]
LIKELY_FORMS: list[ChangeForm] = [
    ("resume", _compile_command("turn|switch|put", "back on|on again")),
    ("resume", _compile_command(f"start(?: {REMINDING})?", "again|back up")),  # "start texting Dad again"
    ("resume", _compile_command("restart|enable|continue|(?:turn|switch)(?: back)? on")),
    ("pause", _compile_command("turn|switch", "off")),
    ("pause", _compile_command("hold(?! an? )(?: off)?|freeze|disable")),
    # "no more tablets until Friday"
    ("pause", _compile_command(f"(?:stop|no(?: more)?|don'?t)(?: {REMINDING})?{BEFORE_END}")),
    ("pause", _compile_command(r"stop(?=.* reminders\b)")),  # "stop Dad's reminders"
    # "don't remind me tomorrow"
    ("skip", _compile_command(f"(?:don'?t|do not|no need to) {REMINDING}{BEFORE_DAY}")),
    ("delete", _compile_command("delete|del|remove|cancel|scrap|erase|ditch|clear|get rid of|forget")),
    ("delete", _compile_command(f"stop(?: {REMINDING}| tracking)?")),
    ("delete", _compile_command("take", "(?:off|out of)(?= (?:my|the) )")),  # "take yoga off my calendar"
    ("delete", _compile_command("call", "off")),
    ("move", _compile_command("move|push|shift|bump|delay|change|switch|rearrange|rebook")),
]
NOT_ATTENDING = r"(?:no|(?:i'?m )?not(?: doing| going to|(?= \w+ing))|there'?s no)"
REBOOKING_VERB = "(?:do|have|put|book|come|remind(?: me)?|(?:they|s?he) (?:want|need)s?(?: me| to come)?)"
EDITING_VERB = join_alternatives(
    "extend|update",
    "make(?! an? | me | sure)",  # "make yoga 7:30"
    "set(?= (?:the|my) )|put(?= it )",  # "put it at 6"
    "leave(?= .* (?:un)?till? )",  # "leave the oven till Friday"
)
TIME_CHANGE = join_alternatives(
    "can wait",
    "(?= ?-> )",  # "dentist -> Friday"
    r"(?<=\w) instead(?! of)",  # "dentist Friday instead"
    "(?:running|starts|starting)(?= .* (?:later?|earlier))",  # "yoga starts an hour later"
)
WITHDRAWING_VERB = "(?:(?:sack|blow) off|bail on|no need for|(?:i )?(?:won'?t|can'?t) (?:make|go to))"
CANCELLED = join_alternatives(
    f"{COPULA}?(?:cancell?ed|called off)",  # "yoga has been called off"
    f"{COPULA}off|(?<='s )off",  # "yoga's off"
    "(?:isn'?t|(?:is )?not) (?:happening|going ahead)",
)
OWN_COMPLETION = f"(?:did|{FINISHED}|got a?round to|(?:went|been)(?: for| on)?)"
REPORTED_COMPLETION = f"(?:did|had|{FINISHED}|(?:gone|went|c[ao]me) (?:out|back|off))"
WEAK_FORMS: list[ChangeForm] = [
    ("snooze", _compile_command("(?:remind|nudge|ping) me(?! to )", "again|later")),
    # "give me another week for the invoice"
    ("move", _compile_command(r"(?:give me|i need)(?= (?:another|\w+ more)\b.* (?:day|week)s?\b)")),
    ("snooze", _compile_command(r"give me(?= another| \w+ more)")),  # "give me ten more minutes"
    ("skip", _compile_command(f"{NOT_ATTENDING}{BEFORE_DAY}")),  # "no yoga this week"
    ("move", _compile_command("bring|pull|put|start|shove|knock|kick", "back|forward|later|earlier")),
    ("move", _compile_command(REBOOKING_VERB, "instead")),  # "do yoga on Friday instead"
    ("move", _compile_command(EDITING_VERB)),
    ("move", _compile_statement(f"{COPULA}?(?:moved|postponed|rescheduled|pushed|changed|delayed)")),
    ("move", _compile_statement("(?:needs to|should|has to) (?:move|be moved|be)|needs moving|(?:is )?now")),
    ("move", _compile_statement(TIME_CHANGE)),
    ("move", _compile_command(r"(?!add|copy)\w+(?= (?:the|my) .* to )")),  # "swap the dentist to Friday"
    ("delete", _compile_command(WITHDRAWING_VERB)),  # "I can't make the dentist"
    ("delete", _compile_command("drop(?!.* off)|bin(?= the)|(?:i )?(?:don'?t|no longer) (?:need|want)")),
    ("delete", _compile_statement(CANCELLED)),
    ("delete", _compile_statement("can'?t (?:make(?: it)?|come)|(?:doesn'?t need|no longer needs)")),
    ("complete", _compile_command("complete|(?:(?:i'?m|i am|all) )?(?:done|finished)(?: with)?")),
    ("complete", _compile_command(f"{SPEAKER}{OWN_COMPLETION}{NOT_A_QUESTION}")),  # "I went for a run"
    ("complete", _compile_statement(f"{COPULA}?{REPORTED_COMPLETION}|are out")),  # "the bins went out"
    ("complete", _compile_command(f"{SPEAKER}(?:got|took|taken|dropped)", "in|done|back|off")),
    ("complete", _compile_command(f"{SPEAKER}{TOOK_MEDICINE}{NOT_A_QUESTION}")),  # "I took my pills"
    ("complete", _compile_statement(TOOK_MEDICINE)),  # "Dad has taken his tablets"
    ("complete", _compile_command(r"log(?=\D*$)")),  # "log my run"
    # The verb is part of the record's name, so it is not claimed: "I renewed my passport".
    ("complete", re.compile(rf"(?!.*\?$|{OPENING}(?:put|read)\b).*\b{PAST_FORM}\b", re.IGNORECASE)),
    ("delete", _compile_statement(f"off(?= {DAY_WORD}| this week)")),  # "yoga off tonight"
]
FORMS_BY_CERTAINTY = {
    Certainty.CERTAIN: CERTAIN_FORMS,
    Certainty.LIKELY: LIKELY_FORMS,
    Certainty.WEAK: WEAK_FORMS,
}


def _iterate_verbs_from(text: str, start: int) -> Iterator[ChangeVerb]:
    for certainty, forms in FORMS_BY_CERTAINTY.items():
        for action, pattern in forms:
            if match := pattern.match(text, start):
                spans = [match.span(name) for name in pattern.groupindex if name != "opening"]
                opening_end = match.end("opening") if "opening" in pattern.groupindex else start
                yield ChangeVerb(action, certainty, spans, opening_end)


def iterate_change_verbs(text: str) -> Iterator[ChangeVerb]:
    """Yield each reading of `text` as a change, also after a preamble such as "Dad is away,"."""
    yield from _iterate_verbs_from(text, 0)
    for preamble_end in PREAMBLE_END_PATTERN.finditer(text):
        if not NO_PREAMBLE_PATTERN.search(text, 0, preamble_end.start()):
            yield from _iterate_verbs_from(text, preamble_end.end())


def opens_with_change(text: str) -> bool:
    return any(verb.certainty is not Certainty.WEAK for verb in _iterate_verbs_from(text, 0))
