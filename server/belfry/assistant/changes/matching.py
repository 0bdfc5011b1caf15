"""Matches the words of a command to saved records, whatever their tense: "took his pills", "Take tablets"."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from difflib import get_close_matches
from functools import lru_cache

from belfry.ai.text import Span, fold_text, remove_plural_ending
from belfry.ai.word_lists import STOP_WORDS
from belfry.assistant.context import RecordKind, SavedRecord, UserContext

MIN_TYPO_SIMILARITY = 0.85
MIN_TYPO_LENGTH = 5
WORD_PATTERN = re.compile(r"[^\W_]+(?:'\w+)?")
VERBS_BY_PAST_FORM = dict(
    pair.split(":")
    for pair in re.findall(
        r"\S+",
        "bought:buy brought:bring drank:drink ate:eat fed:feed found:find gave:give given:give got:get "
        "hung:hang made:make met:meet paid:pay payed:pay put:put ran:run rang:ring read:read sold:sell "
        "spoke:call spoken:call sent:send swam:swim swept:sweep took:take taken:take threw:throw "
        "wrote:write written:write",
    )
)
SYNONYM_GROUPS = [
    ["tablet", "pill", "med", "medication", "medicine", "dose"],
    ["call", "ring", "phoned"],
    ["bin", "rubbish", "trash", "garbage"],
    ["internet", "broadband", "wifi"],
    ["dentist", "dental"],
    ["run", "jog"],
    ["meeting", "mtg"],
]
SYNONYMS = {word: group[0] for group in SYNONYM_GROUPS for word in group}
KINDS_BY_NOUN: dict[str, RecordKind] = {
    "reminder": "reminder",
    "alarm": "reminder",
    "notification": "reminder",
    "message": "reminder",
    "text": "reminder",
    "task": "task",
    "todo": "task",
    "event": "event",
    "appointment": "event",
    "appt": "event",
    "booking": "event",
    "meeting": "event",
    "class": "event",
    "lesson": "event",
    "calendar": "event",
    "diary": "event",
    "habit": "habit",
    "bill": "bill",
    "payment": "bill",
}
FILLER_WORDS = STOP_WORDS | set(
    re.findall(
        r"\w+",
        "again all already altogether any anymore back been both completely earlier entirely everything "
        "finally forward has have her hes shes him his instead item its ive just later list more next now "
        "off once "
        "one only out over permanently please pls session thanks their them then they theyre theyve weve "
        "thing this time up was were your",
    )
)


@dataclass(frozen=True)
class Word:
    span: Span
    stem: str
    kind: RecordKind | None
    """Set for a noun such as "appointment", which a record's name need not contain."""


def stem_word(word: str) -> str:
    base = remove_plural_ending(VERBS_BY_PAST_FORM.get(word, word))
    base = re.sub(r"(?<=\w{3})(?:ing|ion|al|ied|ed|ie|e|y)$", "", SYNONYMS.get(base, base))
    return re.sub(r"(\w)\1$", r"\1", base)


@lru_cache(maxsize=8192)
def list_words(text: str) -> tuple[Word, ...]:
    """Return the words of `text` that can identify a record."""
    words = []
    for match in WORD_PATTERN.finditer(text):
        word = fold_text(match[0]).removesuffix("'s").replace("'", "")
        if word not in FILLER_WORDS:
            words.append(Word(match.span(), stem_word(word), KINDS_BY_NOUN.get(remove_plural_ending(word))))
    return tuple(words)


def get_name_stems(name: str) -> set[str]:
    return {word.stem for word in list_words(name)}


class Reference:
    """The words of a command that name a record among `records`."""

    def __init__(self, text: str, records: Sequence[SavedRecord], context: UserContext) -> None:
        names_by_id = {record.id: record.name for record in [*context.contacts, *context.teams]}
        self._records = records
        self._stems_by_id = {
            record.id: get_name_stems(record.name).union(
                *(get_name_stems(names_by_id.get(addressee_id, "")) for addressee_id in record.addressee_ids),
                {"pay"} if record.kind == "bill" else (),
            )
            for record in records
        }
        vocabulary = set().union(*self._stems_by_id.values())
        self.words = [_correct_typo(word, vocabulary) for word in list_words(text)]
        self.stems = {word.stem for word in self.words}
        self.kinds = {word.kind for word in self.words if word.kind}
        self.required_stems = {word.stem for word in self.words if not (word.kind or word.stem.isdigit())}

    def find_matches(self) -> list[SavedRecord]:
        """Return the records of the named kind that have every word. "The meeting" prefers "Team meeting"."""
        return self._keep_closest(
            [
                record
                for record in self._records
                if self.required_stems <= self._stems_by_id[record.id] and self._has_named_kind(record)
            ]
        )

    def find_similar_records(self) -> list[SavedRecord]:
        return self._keep_closest(
            [record for record in self._records if self.required_stems & self._stems_by_id[record.id]]
        )

    def names_whole_record(self, record: SavedRecord) -> bool:
        return bool(self.kinds) or get_name_stems(record.name) <= self.stems

    def list_used_spans(self, record: SavedRecord) -> list[Span]:
        return [word.span for word in self.words if word.stem in self._stems_by_id[record.id]]

    def _has_named_kind(self, record: SavedRecord) -> bool:
        kinds = {word.kind for word in self.words if word.stem not in self._stems_by_id[record.id]} - {None}
        return not kinds or record.kind in kinds

    def _keep_closest(self, records: list[SavedRecord]) -> list[SavedRecord]:
        def rank_record(record: SavedRecord) -> tuple[int, bool, bool]:
            is_exact = get_name_stems(record.name) <= self.stems
            return len(self.stems & self._stems_by_id[record.id]), not record.is_finished, is_exact

        best_rank = max(map(rank_record, records), default=None)
        return [record for record in records if rank_record(record) == best_rank]


def _correct_typo(word: Word, vocabulary: set[str]) -> Word:
    if word.kind or word.stem in vocabulary or len(word.stem) < MIN_TYPO_LENGTH:
        return word
    close_stems = get_close_matches(word.stem, vocabulary, 1, MIN_TYPO_SIMILARITY)
    return Word(word.span, close_stems[0], None) if close_stems else word
