"""Compares texts in whole lines, as `src/domain/notes/lineChanges.ts` does."""

from collections import Counter
from dataclasses import dataclass
from itertools import pairwise
from operator import attrgetter


@dataclass(frozen=True)
class LineChange:
    """Replaces the lines from index `start` to `end` with `lines`."""

    start: int
    end: int
    lines: tuple[str, ...]

    @property
    def starts_paragraph(self) -> bool:
        return self.lines[:1] == ("",)

    @property
    def has_paragraph_break(self) -> bool:
        return "" in self.lines[:-1]


def find_line_changes(lines: list[str], new_lines: list[str]) -> list[LineChange]:
    """Return the changes in ascending order. A repeated line is unchanged only below an unchanged line."""
    anchors = [(-1, -1), *_find_anchors(lines, new_lines), (len(lines), len(new_lines))]
    changes = []
    for (index, new_index), next_anchor in pairwise(anchors):
        start, new_start = index + 1, new_index + 1
        end, new_end = next_anchor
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


def _find_anchors(lines: list[str], new_lines: list[str]) -> list[tuple[int, int]]:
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
