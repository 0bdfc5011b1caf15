"""Three-way merge of one line, in which a word, a number or an emoji changes as a whole."""

import re
from bisect import bisect_left, bisect_right
from collections.abc import Callable
from dataclasses import dataclass

from belfry.notes.text_changes import Splice, find_token_splices, narrow_splice

ConflictPredicate = Callable[[str, Splice, Splice], bool]

WORD_GAP_PATTERN = re.compile(r"\W*")
SEPARATOR_PATTERNS = [re.compile(pattern) for pattern in (r"[^\S\n]", r"[,;:](\s|$)", r"[.!?]+(\s|$)", r"\n")]
"""The separators of words, clauses, sentences and lines, in the order of insertions that start with them."""


@dataclass(frozen=True)
class TextMerge:
    """The two texts differ only if the sides conflict."""

    text: str
    """Has the incoming side of each conflict."""
    other_text: str
    """Has the stored side of each conflict."""


def merge_words(base: str, stored: str, incoming: str) -> TextMerge:
    stored_splices, incoming_splices = (find_token_splices(base, text) for text in (stored, incoming))
    independent_stored = _remove_conflicts(base, stored_splices, incoming_splices, _is_conflict)
    independent_incoming = _remove_conflicts(base, incoming_splices, stored_splices, _is_conflict)
    return TextMerge(
        _apply_splices(base, incoming_splices + independent_stored),
        _apply_splices(base, independent_incoming + stored_splices),
    )


def rebase_words(base: str, text: str, new_base: str) -> str:
    """Return `text` with each change from `base` to `new_base` that does not overlap its own changes."""
    splices, later_splices = (find_token_splices(base, side) for side in (text, new_base))
    return _apply_splices(base, splices + _remove_conflicts(base, later_splices, splices, _is_overlap))


def _remove_conflicts(
    base: str, splices: list[Splice], preferred_splices: list[Splice], is_conflict: ConflictPredicate
) -> list[Splice]:
    def has_conflict(splice: Splice) -> bool:
        start_index = bisect_left(preferred_splices, splice.start, key=lambda other: other.end)
        end_index = bisect_right(preferred_splices, splice.end, key=lambda other: other.start)
        nearby_splices = preferred_splices[max(0, start_index - 1) : end_index + 1]
        return any(is_conflict(base, splice, other) for other in set(nearby_splices) - own_splices)

    own_splices = set(splices)
    return [splice for splice in splices if not has_conflict(splice)]


def _is_conflict(base: str, first: Splice, second: Splice) -> bool:
    return _is_overlap(base, first, second) or _is_insertion_beside_removal(base, first, second)


def _is_overlap(base: str, first: Splice, second: Splice) -> bool:
    if not first.text and not second.text:
        return False
    if first.start == first.end == second.start == second.end:
        # "£" becomes "£5" and "£7": no separator keeps the two insertions apart.
        return not _is_word_start(base, first.start) and first.text[0].isalnum() and second.text[0].isalnum()
    return first.start < second.end and second.start < first.end


def _is_insertion_beside_removal(base: str, first: Splice, second: Splice) -> bool:
    """Inserted words describe the adjacent text: "eggs x12" and "batteries" do not make "batteries x12"."""
    left, right = sorted((first, second), key=_get_splice_order)
    is_adjacent = WORD_GAP_PATTERN.fullmatch(base, left.end, right.start) is not None
    has_insertion = left.start == left.end or right.start == right.end
    return is_adjacent and has_insertion and (_is_removal(base, left) or _is_removal(base, right))


def _is_removal(base: str, splice: Splice) -> bool:
    """Return whether `splice` deletes words, or replaces a phrase or all of `base`."""
    narrowed_splice = narrow_splice(base, splice)
    replaced_text = base[splice.start : splice.end]
    removed_text = base[narrowed_splice.start : narrowed_splice.end]
    removes_characters = removed_text.lower() not in ("", narrowed_splice.text.lower())
    return removes_characters and (not splice.text or " " in replaced_text or _has_all_words(base, splice))


def _has_all_words(base: str, splice: Splice) -> bool:
    return all(
        WORD_GAP_PATTERN.fullmatch(base, *span) for span in ((0, splice.start), (splice.end, len(base)))
    )


def _apply_splices(base: str, splices: list[Splice]) -> str:
    """Equal splices apply once, and a space separates two insertions at the start of a word."""
    parts: list[str] = []
    offset = 0
    previous_splice = None
    for splice in sorted(dict.fromkeys(splices), key=_get_splice_order):
        parts.append(base[offset : splice.start])
        if previous_splice and previous_splice.start == splice.end and _is_word_start(base, splice.start):
            has_space = previous_splice.text[-1].isspace() or splice.text[0].isspace()
            parts.append("" if has_space else " ")
        parts.append(splice.text)
        offset, previous_splice = max(offset, splice.end), splice
    return "".join(parts) + base[offset:]


def _get_splice_order(splice: Splice) -> tuple[int, int, int]:
    """Of two insertions at one offset, the one that continues the word comes first."""
    indexes = (index for index, pattern in enumerate(SEPARATOR_PATTERNS) if pattern.match(splice.text))
    return splice.start, splice.end, next(indexes, -1)


def _is_word_start(base: str, offset: int) -> bool:
    return offset == 0 or base[offset - 1].isspace()
