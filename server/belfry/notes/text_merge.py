"""Three-way merge of plain text. Lines are aligned first, and a line that both sides edit merges in words."""

import re
from bisect import bisect_left, bisect_right
from collections.abc import Iterable
from itertools import chain, dropwhile, permutations

from rapidfuzz import fuzz

from belfry.notes.line_changes import LineChange, apply_line_changes, find_line_changes
from belfry.notes.word_merge import TextMerge, merge_words, rebase_words

Label = tuple[str, ...]

WORD_PATTERN = re.compile(r"\w+")
LIST_NUMBER_OR_TIME_PATTERN = re.compile(r"^\W*\d+[.):]\d*")
MAX_LABEL_WORD_COUNT = 4
MIN_COPY_SIMILARITY_PERCENT = 60
MAX_COPIED_LINE_COUNT = 30
"""Bounds the CPU time of the search for copies."""


def merge_text(base: str, stored: str, incoming: str) -> TextMerge:
    """Where a line could be misplaced or lost, the whole texts conflict."""
    lines = base.split("\n")
    sides = [find_line_changes(lines, text.split("\n")) for text in (stored, incoming)]
    stored_moves, incoming_moves = (_find_moved_lines(lines, changes, changes) for changes in sides)
    stored_changes, incoming_changes = _merge_line_edits(lines, sides, stored_moves | incoming_moves)
    independent_stored = _remove_conflicts(stored_changes, incoming_changes)
    independent_incoming = _remove_conflicts(incoming_changes, stored_changes)
    # A move is a deletion and an insertion, and a conflict can remove the insertion alone.
    can_lose_line = any(
        _find_moved_lines(lines, independent, set(changes) - set(independent))
        for changes, independent in (
            (stored_changes, independent_stored),
            (incoming_changes, independent_incoming),
        )
    )
    can_repeat_line = any(
        stored_moves & incoming_moves & set(change.lines) for change in set(sides[0]) ^ set(sides[1])
    )
    can_misplace_line = any(
        _edits_split_paragraph(lines, *pair)
        or _edits_copied_line(lines, *pair)
        or _edits_relabeled_line(lines, *pair)
        for pair in permutations(sides)
    )
    if can_lose_line or can_repeat_line or can_misplace_line:
        return TextMerge(incoming, stored)
    return TextMerge(
        "\n".join(apply_line_changes(lines, incoming_changes + independent_stored)),
        "\n".join(apply_line_changes(lines, independent_incoming + stored_changes)),
    )


def rebase_text(base: str, text: str, new_base: str) -> str:
    """Return `text` with each change from `base` to `new_base` that does not conflict with its own.

    The app also runs test-vectors/note-rebases.json.
    """
    lines = base.split("\n")
    changes, later_changes = (find_line_changes(lines, side.split("\n")) for side in (text, new_base))
    for index, later_index in _pair_line_edits(changes, later_changes):
        change = changes[index]
        line = rebase_words(lines[change.start], change.text, later_changes[later_index].text)
        changes[index] = change.replace_text(line)
    return "\n".join(apply_line_changes(lines, changes + _remove_conflicts(later_changes, changes)))


def _merge_line_edits(
    lines: list[str], sides: list[list[LineChange]], moved_lines: set[str]
) -> tuple[list[LineChange], list[LineChange]]:
    """Return the stored and incoming `sides`, where two edits of one line are equal unless words conflict."""
    stored_changes, incoming_changes = (list(changes) for changes in sides)
    inserted_text = "\n".join(change.text for change in chain(*sides) if not change.is_edit)
    for stored_index, incoming_index in _pair_line_edits(stored_changes, incoming_changes):
        stored, incoming = stored_changes[stored_index], incoming_changes[incoming_index]
        line = lines[stored.start]
        is_moved = not moved_lines.isdisjoint((line, stored.text, incoming.text))
        is_moved_and_extended = line in inserted_text and not (line in stored.text and line in incoming.text)
        if not is_moved and not is_moved_and_extended:
            merge = merge_words(line, stored.text, incoming.text)
            stored_changes[stored_index] = stored.replace_text(merge.other_text)
            incoming_changes[incoming_index] = incoming.replace_text(merge.text)
    return stored_changes, incoming_changes


def _pair_line_edits(changes: list[LineChange], other_changes: list[LineChange]) -> list[tuple[int, int]]:
    """Return an index of `changes` and one of `other_changes` for each line that both edit."""
    indexes, other_indexes = (
        {change.start: index for index, change in enumerate(side) if change.is_edit}
        for side in (changes, other_changes)
    )
    return [(index, other_indexes[start]) for start, index in indexes.items() if start in other_indexes]


def _remove_conflicts(changes: list[LineChange], preferred_changes: list[LineChange]) -> list[LineChange]:
    def has_conflict(change: LineChange) -> bool:
        nearby_changes = _list_changes_in_range(preferred_changes, change.start, change.end)
        return any(_is_conflict(change, other) for other in nearby_changes)

    return [change for change in changes if not has_conflict(change)]


def _list_changes_in_range(changes: list[LineChange], start: int, end: int) -> list[LineChange]:
    """Include a change that ends at `start` or starts at `end`."""
    start_index = bisect_left(changes, start, key=lambda change: change.end)
    return changes[start_index : bisect_right(changes, end, key=lambda change: change.start)]


def _is_conflict(first: LineChange, second: LineChange) -> bool:
    if first == second or not (first.lines or second.lines):
        return False
    is_overlap = first.start < second.end and second.start < first.end
    return is_overlap or _is_displaced(first, second) or _is_displaced(second, first)


def _is_displaced(insertion: LineChange, change: LineChange) -> bool:
    """Return whether `change` could put a heading between `insertion` and the line above it."""
    if not change.end == insertion.start == insertion.end or insertion.starts_paragraph:
        return False
    if change.start < change.end:
        return len(change.lines) > 1
    return insertion.has_paragraph_break and change.has_paragraph_break


def _find_moved_lines(
    lines: list[str], deletions: Iterable[LineChange], insertions: Iterable[LineChange]
) -> set[str]:
    """Return the lines that one of `deletions` replaces and one of `insertions` adds."""
    deleted_lines = {line for change in deletions for line in lines[change.start : change.end] if line}
    inserted_lines: set[str] = set()
    for change in insertions:
        inserted_lines |= set(change.lines) - set(lines[change.start : change.end])
    return deleted_lines & inserted_lines


def _edits_split_paragraph(
    lines: list[str], changes: list[LineChange], other_changes: list[LineChange]
) -> bool:
    """Return whether `other_changes` split a paragraph, and `changes` conflict there or edit its rest."""
    blank_indexes = [index for index, line in enumerate([*lines, ""]) if not line]
    for split in set(other_changes) - set(changes):
        if split.end > 0 and split.has_paragraph_break and split.lines[-1]:
            paragraph_end = blank_indexes[bisect_left(blank_indexes, split.end)]
            is_edited = _list_changes_in_range(changes, split.end + 1, paragraph_end)
            has_conflict = not _remove_conflicts([split], changes)
            if split.end < paragraph_end and (is_edited or has_conflict):
                return True
    return False


def _edits_copied_line(lines: list[str], changes: list[LineChange], other_changes: list[LineChange]) -> bool:
    """Return whether `changes` edit a line above which `other_changes` insert its copy and then a heading.

    "Gas, unpaid" that becomes "Gas, paid, Water, unpaid" compares as an insertion of "paid, Water". Its last
    new line is the heading, and the texts do not show which status line is the original.
    """
    base_lines = {"", *lines}
    for insertion in set(other_changes) - set(changes):
        heading, *copies = list(dropwhile(lambda line: line in base_lines, reversed(insertion.lines))) or [""]
        copies = copies[-MAX_COPIED_LINE_COUNT:]
        for index, line in enumerate(lines[insertion.end : insertion.end + len(copies)], insertion.end):
            is_edited = _list_changes_in_range(changes, index + 1, index + 1)
            if line and is_edited and _has_copy(line, copies) and not _has_copy(line, [heading]):
                return True
    return False


def _has_copy(line: str, candidates: list[str]) -> bool:
    return any(fuzz.token_set_ratio(line, other) >= MIN_COPY_SIMILARITY_PERCENT for other in candidates)


def _edits_relabeled_line(
    lines: list[str], changes: list[LineChange], other_changes: list[LineChange]
) -> bool:
    """Return whether `changes` edit a line whose label `other_changes` move to or from another line.

    "Ann: invited" that becomes "Ann: coming, Bob: invited" shares words with both new lines, and the texts
    do not show which is the original. Only if words are merely swapped does appended text follow them.
    """
    old_lines = [line for change in other_changes for line in lines[change.start : change.end]]
    new_lines = [line for change in other_changes for line in change.lines]
    label_changes = {change: _find_label_changes(lines, change) for change in other_changes}
    all_removed_labels = {label for removed, _ in label_changes.values() for label in removed}
    all_added_labels = {label for _, added in label_changes.values() for label in added}
    is_swap = sorted(" ".join(old_lines).split()) == sorted(" ".join(new_lines).split())
    for edit in {change for change in other_changes if change.is_edit} - set(changes):
        line = lines[edit.start]
        removed_labels, added_labels = label_changes[edit]
        replaces_label = removed_labels and added_labels and line not in edit.text and edit.text not in line
        if replaces_label and (removed_labels & all_added_labels or added_labels & all_removed_labels):
            line_changes = _list_changes_in_range(changes, edit.end, edit.end)
            if not all(is_swap and change.text.startswith(line) for change in line_changes):
                return True
    return False


def _find_label_changes(lines: list[str], change: LineChange) -> tuple[set[Label], set[Label]]:
    """Return the labels that `change` removes, and those that it adds."""
    labels, new_labels = _find_labels(lines[change.start : change.end]), _find_labels(change.lines)
    return labels - new_labels, new_labels - labels


def _find_labels(lines: Iterable[str]) -> set[Label]:
    """Return each prefix of `lines` of up to `MAX_LABEL_WORD_COUNT` words, after any list number or time."""
    word_lists = (WORD_PATTERN.findall(LIST_NUMBER_OR_TIME_PATTERN.sub("", line.lower())) for line in lines)
    return {tuple(words[: index + 1]) for words in word_lists for index in range(MAX_LABEL_WORD_COUNT)}
