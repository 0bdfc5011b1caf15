"""Compares texts in whole lines, as `src/domain/notes/lineChanges.ts` does."""

from collections import Counter
from dataclasses import dataclass, field, replace
from itertools import pairwise
from operator import attrgetter

from belfry.notes.line_pairs import LinePair, pair_edited_lines
from belfry.notes.text_changes import MAX_LINE_COMPARISON_COUNT


@dataclass(frozen=True)
class LineChange:
    """Replaces the lines from index `start` to `end` with `lines`."""

    start: int
    end: int
    lines: tuple[str, ...]
    is_edit: bool = field(default=False, compare=False)
    """Whether `lines` are a new version of one replaced line, so that their words can be compared."""

    @property
    def text(self) -> str:
        return "\n".join(self.lines)

    @property
    def starts_paragraph(self) -> bool:
        return self.lines[:1] == ("",)

    @property
    def has_paragraph_break(self) -> bool:
        return "" in self.lines[:-1]

    def replace_text(self, text: str) -> "LineChange":
        return replace(self, lines=tuple(text.split("\n")))


def find_line_changes(lines: list[str], new_lines: list[str]) -> list[LineChange]:
    """Return the changes in ascending order. Unchanged lines are aligned first, then edited lines."""
    blocks = _list_changes(lines, new_lines, _find_anchors(lines, new_lines))
    if sum((block.end - block.start) * len(block.lines) for block in blocks) > MAX_LINE_COMPARISON_COUNT:
        return blocks
    return [change for block in blocks for change in _split_block(lines, block)]


def _split_block(lines: list[str], block: LineChange) -> list[LineChange]:
    """A line that is only split into several is one edit."""
    old_lines, new_lines = lines[block.start : block.end], list(block.lines)
    if len(old_lines) == 1 and old_lines[0].split() == " ".join(new_lines).split() != []:
        return [replace(block, is_edit=True)]
    return [
        replace(change, start=block.start + change.start, end=block.start + change.end)
        for change in _list_changes(old_lines, new_lines, pair_edited_lines(old_lines, new_lines))
    ]


def _list_changes(lines: list[str], new_lines: list[str], pairs: list[LinePair]) -> list[LineChange]:
    """Return the changes in and between `pairs`. A repeated line is unchanged only below an aligned line."""
    changes = []
    for (index, new_index), next_pair in pairwise([(-1, -1), *pairs, (len(lines), len(new_lines))]):
        if index >= 0 and lines[index] != new_lines[new_index]:
            changes.append(LineChange(index, index + 1, (new_lines[new_index],), is_edit=True))
        start, new_start = index + 1, new_index + 1
        end, new_end = next_pair
        while start < end and new_start < new_end and lines[start] == new_lines[new_start]:
            start, new_start = start + 1, new_start + 1
        while start < end and new_start < new_end and lines[end - 1] == new_lines[new_end - 1] == "":
            end, new_end = end - 1, new_end - 1
        added_lines = tuple(new_lines[new_start:new_end])
        if any(lines[start:end]):
            changes.append(LineChange(start, end, added_lines))
        else:
            # Typing into a blank line is an insertion, so two people can both do it.
            changes += [LineChange(start, start, added_lines), LineChange(start, end, ())]
    return [change for change in changes if change.lines or change.start < change.end]


def _find_anchors(lines: list[str], new_lines: list[str]) -> list[LinePair]:
    """Return both indexes of each line that both texts have once, except in the range that is reordered."""
    indexes, new_indexes = _index_unique_lines(lines), _index_unique_lines(new_lines)
    anchors = [(index, new_indexes[line]) for line, index in indexes.items() if line in new_indexes]
    new_order = sorted(anchors, key=lambda anchor: anchor[1])
    moved_indexes = [index for index, anchor in enumerate(anchors) if anchor != new_order[index]]
    return anchors[: moved_indexes[0]] + anchors[moved_indexes[-1] + 1 :] if moved_indexes else anchors


def _index_unique_lines(lines: list[str]) -> dict[str, int]:
    counts = Counter(lines)
    return {line: index for index, line in enumerate(lines) if line and counts[line] == 1}


def apply_line_changes(lines: list[str], changes: list[LineChange]) -> list[str]:
    """Equal changes apply once. Of two insertions at one index, the one with a new paragraph comes last."""
    ordered_changes = sorted(
        dict.fromkeys(changes), key=attrgetter("start", "end", "starts_paragraph", "has_paragraph_break")
    )
    new_lines: list[str] = []
    index = 0
    for change in ordered_changes:
        new_lines += [*lines[index : change.start], *change.lines]
        index = max(index, change.end)
    return new_lines + lines[index:]
