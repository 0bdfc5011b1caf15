"""Three-way merge of plain text in whole lines: each line of a result is one that a side wrote."""

from bisect import bisect_left, bisect_right
from dataclasses import dataclass
from itertools import dropwhile, permutations

from rapidfuzz import fuzz

from belfry.notes.line_changes import LineChange, apply_line_changes, find_line_changes

MIN_COPY_SIMILARITY_PERCENT = 60
MAX_COPIED_LINE_COUNT = 30
"""Bounds the CPU time of the search for copies."""


@dataclass(frozen=True)
class TextMerge:
    """The two texts differ only if the sides conflict."""

    text: str
    """Has the incoming side of each conflict."""
    other_text: str
    """Has the stored side of each conflict."""


def merge_line(base: str, stored: str, incoming: str) -> TextMerge:
    return TextMerge(stored if incoming == base else incoming, incoming if stored == base else stored)


def merge_text(base: str, stored: str, incoming: str) -> TextMerge:
    """Where a line could be misplaced or lost, the whole texts conflict."""
    lines = base.split("\n")
    sides = [find_line_changes(lines, text.split("\n")) for text in (stored, incoming)]
    stored_changes, incoming_changes = sides
    independent_stored = _remove_conflicts(stored_changes, incoming_changes)
    independent_incoming = _remove_conflicts(incoming_changes, stored_changes)
    has_conflict = independent_stored != stored_changes
    can_lose_line = has_conflict and any(_moves_line(lines, changes) for changes in sides)
    can_misplace_line = any(
        _edits_split_paragraph(lines, *pair) or _edits_copied_line(lines, *pair)
        for pair in permutations(sides)
    )
    if can_lose_line or can_misplace_line:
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
    return "\n".join(apply_line_changes(lines, changes + _remove_conflicts(later_changes, changes)))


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


def _moves_line(lines: list[str], changes: list[LineChange]) -> bool:
    """Return whether one change deletes a line that another inserts. A conflict can remove either alone."""
    deleted_lines: set[str] = set()
    inserted_lines: set[str] = set()
    for change in changes:
        replaced_lines = set(lines[change.start : change.end])
        deleted_lines |= replaced_lines - set(change.lines)
        inserted_lines |= set(change.lines) - replaced_lines
    return any(deleted_lines & inserted_lines)


def _edits_split_paragraph(
    lines: list[str], changes: list[LineChange], other_changes: list[LineChange]
) -> bool:
    """Return whether `changes` edit lines that `other_changes` put below the start of a new paragraph."""
    blank_indexes = [index for index, line in enumerate([*lines, ""]) if not line]
    for split in set(other_changes) - set(changes):
        if split.has_paragraph_break and split.lines[-1]:
            paragraph_end = blank_indexes[bisect_left(blank_indexes, split.end)]
            if split.end < paragraph_end and _list_changes_in_range(changes, split.end + 1, paragraph_end):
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
