"""Three-way merge of plain text, in which a word, a number or an emoji changes as a whole."""

import re
from bisect import bisect_left, bisect_right
from collections.abc import Callable
from dataclasses import dataclass
from itertools import permutations

from belfry.notes.copied_lines import edits_copied_line
from belfry.notes.text_changes import Splice, find_word_splices, narrow_splice

ConflictPredicate = Callable[[str, Splice, Splice], bool]

WORD_GAP_PATTERN = re.compile(r"[^\w\n]*")


@dataclass(frozen=True)
class TextMerge:
    """Both texts hold every change that merged cleanly. They differ only where the sides conflict."""

    text: str
    """Has the incoming side of each conflict."""
    other_text: str
    """Has the stored side of each conflict."""


def merge_text(base: str, stored: str, incoming: str) -> TextMerge:
    base = f"\n{base}"
    sides = _find_side_splices(base, f"\n{stored}", f"\n{incoming}")
    if any(edits_copied_line(base, *ordered_sides) for ordered_sides in permutations(sides)):
        return TextMerge(incoming, stored)
    merge = _merge_splices(base, *sides, _is_conflict)
    if merge.text == merge.other_text:
        return merge
    # A move is a deletion and an insertion, and a conflict can remove the insertion alone.
    kept_lines = set(stored.split("\n")) & set(incoming.split("\n"))
    has_kept_lines = all(kept_lines <= set(text.split("\n")) for text in (merge.text, merge.other_text))
    return merge if has_kept_lines else TextMerge(incoming, stored)


def rebase_text(base: str, text: str, new_base: str) -> str:
    """Return `text` with each change from `base` to `new_base` that does not overlap its own changes."""
    base = f"\n{base}"
    return _merge_splices(base, *_find_side_splices(base, f"\n{new_base}", f"\n{text}"), _is_overlap).text


def _find_side_splices(base: str, stored: str, incoming: str) -> tuple[list[Splice], list[Splice]]:
    """Return the splices of `stored` and of `incoming`. All three texts must start with a line break."""
    if incoming in (base, stored):
        return [Splice(0, len(base), stored)], []
    if stored == base:
        return [], [Splice(0, len(base), incoming)]
    incoming_splices = find_word_splices(base, incoming)
    duplicates = set(incoming_splices)
    return [
        splice for splice in find_word_splices(base, stored) if splice not in duplicates
    ], incoming_splices


def _merge_splices(
    base: str, stored_splices: list[Splice], incoming_splices: list[Splice], is_conflict: ConflictPredicate
) -> TextMerge:
    sides = (
        incoming_splices + _remove_conflicts(base, stored_splices, incoming_splices, is_conflict),
        _remove_conflicts(base, incoming_splices, stored_splices, is_conflict) + stored_splices,
    )
    return TextMerge(*(_apply_splices(base, splices).removeprefix("\n") for splices in sides))


def _is_conflict(base: str, first: Splice, second: Splice) -> bool:
    return _is_overlap(base, first, second) or _is_insertion_beside_removal(base, first, second)


def _is_insertion_beside_removal(base: str, first: Splice, second: Splice) -> bool:
    """Inserted words describe the adjacent one: "eggs x12" and "batteries" do not make "batteries x12"."""
    left, right = sorted((first, second), key=_get_splice_order)
    starts_line = (right.text or base[right.start : right.end]).startswith("\n")
    if starts_line or not WORD_GAP_PATTERN.fullmatch(base, left.end, right.start):
        return False
    has_insertion = left.start == left.end or right.start == right.end
    return has_insertion and (_removes_characters(base, left) or _removes_characters(base, right))


def _removes_characters(base: str, splice: Splice) -> bool:
    narrowed_splice = narrow_splice(base, splice)
    return narrowed_splice.start < narrowed_splice.end


def _is_overlap(base: str, first: Splice, second: Splice) -> bool:
    if not first.text and not second.text:
        return False
    if first.start == first.end == second.start == second.end:
        # "£" becomes "£5" and "£7": no separator keeps the two insertions apart.
        return not _get_separator(base, first.start) and first.text[0].isalnum() and second.text[0].isalnum()
    if _continues_deleted_line(base, first, second) or _continues_deleted_line(base, second, first):
        return True
    return first.start < second.end and second.start < first.end


def _continues_deleted_line(base: str, splice: Splice, deletion: Splice) -> bool:
    """Return whether `deletion` removes the line, or the end of the line, that `splice` continues."""
    is_continuation = splice.start == deletion.end and splice.text[:1] not in ("", "\n")
    removes_line_end = not deletion.text and base[deletion.end : deletion.end + 1] in ("", "\n")
    return is_continuation and (removes_line_end or "\n" in base[deletion.start : deletion.end])


def _remove_conflicts(
    base: str, splices: list[Splice], preferred_splices: list[Splice], is_conflict: ConflictPredicate
) -> list[Splice]:
    def has_conflict(splice: Splice) -> bool:
        start_index = bisect_left(preferred_splices, splice.start, key=lambda other: other.end)
        end_index = bisect_right(preferred_splices, splice.end, key=lambda other: other.start)
        nearby_splices = preferred_splices[max(0, start_index - 1) : end_index + 1]
        return any(is_conflict(base, splice, other) for other in nearby_splices)

    return [splice for splice in splices if not has_conflict(splice)]


def _apply_splices(base: str, splices: list[Splice]) -> str:
    parts: list[str] = []
    offset = 0
    previous_splice = None
    for splice in sorted(splices, key=_get_splice_order):
        parts.append(base[offset : splice.start])
        if previous_splice and previous_splice.start == splice.end:
            has_space = previous_splice.text[-1].isspace() or splice.text[0].isspace()
            parts.append("" if has_space else _get_separator(base, splice.start))
        parts.append(splice.text)
        offset, previous_splice = max(offset, splice.end), splice
    return "".join(parts) + base[offset:]


def _get_splice_order(splice: Splice) -> tuple[int, int, bool, int]:
    """Of two insertions at one offset, the one that continues the word, line or paragraph comes first."""
    line_break_count = len(splice.text) - len(splice.text.lstrip("\n"))
    return splice.start, splice.end, splice.text[:1].isspace(), line_break_count


def _get_separator(base: str, offset: int) -> str:
    """Return the whitespace before `offset`, which also separates two insertions there."""
    preceding_character = base[offset - 1] if offset else "\n"
    return preceding_character if preceding_character.isspace() else ""
