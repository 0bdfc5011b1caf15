"""Finds the sentences of a note that say to do something."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from datetime import datetime
from itertools import islice, takewhile
from threading import Lock

from cachetools import LRUCache, cached

from belfry.ai.dates.context import DateContext
from belfry.ai.dates.vocabulary import DAY_WORD, MERIDIEM, MONTH, ORDINAL_SUFFIX
from belfry.ai.schemas import TitleTime
from belfry.ai.text import Span, build_title, compile_words, normalize_punctuation
from belfry.ai.title_times import parse_title_time
from belfry.ai.word_lists import ACTION_VERB
from belfry.core.repeats.recurrence import Schedule

MAX_CANDIDATE_COUNT = 20
MAX_SENTENCE_LENGTH = 200
MAX_APPOINTMENT_WORD_COUNT = 8
MAX_CACHED_SENTENCES = 10_000

SENTENCE_PATTERN = re.compile(
    r"(?:\b(?:dr|mrs?|ms|st|[ap]\.m)\.|[^\n.!?;]|[.!?;](?=\S))+[.!?]?", re.IGNORECASE
)
LIST_MARKER_PATTERN = re.compile(r"(?:\d+\) |\W)*")
OBLIGATION_PATTERN = re.compile(
    r"^(?:to-? ?do|action(?: item)?|reminder|next step) ?[:-] *|(?:^|\b(?:i|we|you) )"
    r"(?:(?:really|still|also) )?(?:need to|have to|must|should|ought to|gotta|got to) (?!not\b|be\b|have\b)"
    r"|\b(?:remember to|(?:don'?t|do not) forget(?: to)?|make sure (?:to|i|we)|remind me to) ",
    re.IGNORECASE,
)
IMPERATIVE_PATTERN = re.compile(
    r"(?:(?:please|also|then|and) )?"
    rf"(?=(?:{DAY_WORD}[,:]? )?{ACTION_VERB} (?!(?:of|from|with|and|list|ideas|notes|club|number|\d+%)\b)\S)",
    re.IGNORECASE,
)
# A finite verb in the main clause makes the first word a noun: "Water bill was high".
STATEMENT_PATTERN = compile_words(
    "is|are|was|were|has|had|went|did|got|came|looks|seems|costs|paid|met|saw|said|called|bought|open|closed"
)
SUBORDINATE_CLAUSE_PATTERN = compile_words(
    r"(?:if|whether|that|when|what|why|how|who|which|where|before|after|because|sure|so)\b.*"
)
DEADLINE_PATTERN = compile_words("due|deadline|expires?|renews?|appointment")
DATE_HINT_PATTERN = compile_words(
    rf"{DAY_WORD}|{MONTH}|next \w+|[\d:.]+ ?{MERIDIEM}|\d+{ORDINAL_SUFFIX}|\d+/\d+"
)
REMARK_PATTERN = re.compile(rf" (?:- |\()(?=\w+.* {STATEMENT_PATTERN.pattern})", re.IGNORECASE)
NEXT_INSTRUCTION_PATTERN = re.compile(
    rf"(?:,? (?:and then|and|then|[&+-])|,) (?={ACTION_VERB} )", re.IGNORECASE
)


@dataclass(frozen=True)
class ActionItem:
    text: str
    """The sentence as written, which is the note's text at `span`."""
    span: Span
    title: str
    due_at: datetime | None
    repeat_rule: str | None
    has_time: bool = False


@dataclass(frozen=True)
class TextVersion:
    text: str
    edited_at: datetime


@dataclass(frozen=True)
class _Candidate:
    span: Span
    action: str
    requires_date: bool


def _split_clauses(sentence: str, offset: int) -> Iterator[tuple[str, int]]:
    """Yield each clause that can be an action item, without its list marker, and its offset in the text."""
    clause = LIST_MARKER_PATTERN.sub("", sentence, count=1)
    start = offset + len(sentence) - len(clause)
    if separator := _find_clause_separator(clause):
        yield clause[: separator.start()], start
        yield from _split_clauses(clause[separator.end() :], start + separator.end())
    else:
        yield clause, start


def _find_clause_separator(sentence: str) -> re.Match[str] | None:
    """Find the start of an instruction with its own date, or of a remark ("... - the sink is leaking")."""
    for separator in NEXT_INSTRUCTION_PATTERN.finditer(sentence):
        sides = (sentence[: separator.start()], sentence[separator.end() :])
        if _is_instruction(sides[0]) and all(map(DATE_HINT_PATTERN.search, sides)):
            return separator
    remark = REMARK_PATTERN.search(sentence)
    return remark if remark and _is_instruction(sentence[: remark.start()]) else None


def _is_instruction(clause: str) -> bool:
    return bool(IMPERATIVE_PATTERN.match(clause) or OBLIGATION_PATTERN.search(clause))


def _find_candidate(sentence: str, start: int) -> _Candidate | None:
    if sentence.endswith(("?", ":")) or sentence.lower().startswith("x]"):
        return None
    span = (start, start + len(sentence))
    if obligation := OBLIGATION_PATTERN.search(sentence):
        return _Candidate(span, sentence[obligation.end() :], requires_date=False)
    is_statement = STATEMENT_PATTERN.search(SUBORDINATE_CLAUSE_PATTERN.sub("", sentence.partition(", ")[0]))
    if not is_statement and (imperative := IMPERATIVE_PATTERN.match(sentence)):
        return _Candidate(span, sentence[imperative.end() :], requires_date=False)
    is_appointment = not is_statement and len(sentence.split()) <= MAX_APPOINTMENT_WORD_COUNT
    if (is_appointment or DEADLINE_PATTERN.search(sentence)) and DATE_HINT_PATTERN.search(sentence):
        return _Candidate(span, sentence, requires_date=True)
    return None


def _find_writing_time(sentence: str, history: Sequence[TextVersion], now: datetime) -> datetime:
    """Return the time since which the text has contained `sentence` without a break, in the zone of `now`."""
    versions = takewhile(lambda version: sentence in version.text, history)
    return min((version.edited_at for version in versions), default=now).astimezone(now.tzinfo)


# Equal instants compare equal in any zone, so the key also holds the zone.
@cached(
    LRUCache(MAX_CACHED_SENTENCES),
    key=lambda action, context: (action, context, context.now.tzinfo),
    lock=Lock(),
)
def _parse_action(action: str, context: DateContext) -> TitleTime | None:
    """Cached, because every pause in typing asks for all the sentences of a note again."""
    return parse_title_time(action, context)


def _build_item(
    candidate: _Candidate, text: str, context: DateContext, history: Sequence[TextVersion]
) -> ActionItem | None:
    """Once its time has passed, a repeat moves on, an instruction loses its date and an appointment ends."""
    sentence = text[slice(*candidate.span)]
    written_at = _find_writing_time(sentence, history, context.now)
    dated = _parse_action(candidate.action, replace(context, now=written_at.replace(second=0, microsecond=0)))
    title = dated.title if dated else build_title(candidate.action)
    if dated:
        schedule = Schedule(dated.due_at, str(context.now.tzinfo), dated.repeat_rule)
        upcoming = schedule if dated.due_at > context.now else schedule.advance_start(context.now)
        if upcoming:
            return ActionItem(
                sentence, candidate.span, title, upcoming.start_at, upcoming.repeat_rule, dated.has_time
            )
    if candidate.requires_date or not title:
        return None
    return ActionItem(sentence, candidate.span, title, None, None)


def find_action_items(
    text: str, context: DateContext, history: Sequence[TextVersion] = ()
) -> list[ActionItem]:
    """Return instructions ("call plumber"), obligations ("we need to ...") and upcoming appointments.

    A relative date counts from when its sentence was written, according to `history`, which is newest first.
    """
    candidates = (
        candidate
        for sentence in SENTENCE_PATTERN.finditer(normalize_punctuation(text))
        if len(sentence[0].strip()) <= MAX_SENTENCE_LENGTH
        for clause, offset in _split_clauses(sentence[0].rstrip(), sentence.start())
        if (candidate := _find_candidate(clause, offset))
    )
    return [
        item
        for candidate in islice(candidates, MAX_CANDIDATE_COUNT)
        if (item := _build_item(candidate, text, context, history))
    ]
