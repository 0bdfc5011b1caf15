"""Three-way merge of plain text. Words are aligned first; each change is then narrowed to characters."""

import re
from bisect import bisect_left, bisect_right
from dataclasses import dataclass

from rapidfuzz.distance import Levenshtein, Postfix, Prefix

TOKEN_PATTERN = re.compile(r"\w+|.", re.DOTALL)


@dataclass(frozen=True)
class TextMerge:
    """Both texts hold every change that merged cleanly. They differ only where the sides conflict."""

    text: str
    """Has the incoming side of each conflict."""
    other_text: str
    """Has the stored side of each conflict."""


@dataclass(frozen=True)
class _Change:
    """Replaces `base[start:end]`, which lies within the whole words `base[word_start:word_end]`."""

    start: int
    end: int
    text: str
    word_start: int
    word_end: int

    @property
    def is_replacement(self) -> bool:
        return self.end > self.start and self.text != ""


def merge_text(base: str, stored: str, incoming: str) -> TextMerge:
    if incoming in (base, stored):
        return TextMerge(stored, stored)
    if stored == base:
        return TextMerge(incoming, incoming)
    incoming_changes = _find_changes(base, incoming)
    duplicate_changes = set(incoming_changes)
    stored_changes = [change for change in _find_changes(base, stored) if change not in duplicate_changes]
    return TextMerge(
        _apply_changes(base, incoming_changes + _remove_conflicts(stored_changes, incoming_changes)),
        _apply_changes(base, _remove_conflicts(incoming_changes, stored_changes) + stored_changes),
    )


def _find_changes(base: str, edited: str) -> list[_Change]:
    base_tokens, edited_tokens = TOKEN_PATTERN.findall(base), TOKEN_PATTERN.findall(edited)
    ranges: list[tuple[slice, slice]] = []
    base_end = edited_end = 0
    for opcode in Levenshtein.opcodes(base_tokens, edited_tokens, score_hint=1):
        base_start, edited_start = base_end, edited_end
        base_end += sum(map(len, base_tokens[opcode.src_start : opcode.src_end]))
        edited_end += sum(map(len, edited_tokens[opcode.dest_start : opcode.dest_end]))
        if opcode.tag == "equal":
            continue
        # A rewritten phrase is one change, although the spaces between its words match.
        if ranges and base[ranges[-1][0].stop : base_start] in ("", " "):
            base_start, edited_start = (previous_range.start for previous_range in ranges.pop())
        ranges.append((slice(base_start, base_end), slice(edited_start, edited_end)))
    return [_narrow_change(base, base_range, edited[edited_range]) for base_range, edited_range in ranges]


def _narrow_change(base: str, words: slice, text: str) -> _Change:
    prefix_length = Prefix.similarity(base[words], text)
    suffix_length = Postfix.similarity(base[words][prefix_length:], text[prefix_length:])
    return _Change(
        start=words.start + prefix_length,
        end=words.stop - suffix_length,
        text=text[prefix_length : len(text) - suffix_length],
        word_start=words.start,
        word_end=words.stop,
    )


def _is_conflict(first: _Change, second: _Change) -> bool:
    if not first.text and not second.text:
        return False
    if first.start < second.end and second.start < first.end:
        return True
    shares_word = first.word_start < second.word_end and second.word_start < first.word_end
    return shares_word and (first.is_replacement or second.is_replacement)


def _remove_conflicts(changes: list[_Change], preferred_changes: list[_Change]) -> list[_Change]:
    def has_conflict(change: _Change) -> bool:
        start_index = bisect_left(preferred_changes, change.word_start, key=lambda other: other.word_end)
        end_index = bisect_right(preferred_changes, change.word_end, key=lambda other: other.word_start)
        return any(_is_conflict(change, other) for other in preferred_changes[start_index:end_index])

    return [change for change in changes if not has_conflict(change)]


def _apply_changes(base: str, changes: list[_Change]) -> str:
    """Insertions at one offset keep the order of `changes`.

    The incoming one comes first, where it continues what its author typed before. In the other order, two
    people who type at the end of a note would interleave their characters.
    """
    parts: list[str] = []
    offset = 0
    previous_change = None
    for change in sorted(changes, key=lambda change: (change.start, change.end)):
        parts.append(base[offset : change.start])
        if previous_change and previous_change.start == change.end:
            parts.append(_choose_separator(base[: change.start], previous_change.text, change.text))
        parts.append(change.text)
        offset, previous_change = max(offset, change.end), change
    return "".join(parts) + base[offset:]


def _choose_separator(preceding_text: str, first_insertion: str, second_insertion: str) -> str:
    """Keep two insertions at the start of a line or word from running together."""
    if first_insertion[-1:].isspace() or second_insertion[:1].isspace():
        return ""
    preceding_character = preceding_text[-1:] or "\n"
    return preceding_character if preceding_character.isspace() else ""
