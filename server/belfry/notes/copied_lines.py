"""Detects an edit that a merge could apply to a copy of its line under another heading."""

import re
from itertools import dropwhile, islice

from rapidfuzz import fuzz, process

from belfry.notes.text_changes import Splice

MIN_COPY_SIMILARITY_PERCENT = 60
NONBLANK_LINE_PATTERN = re.compile(r"[^\n]+")


def edits_copied_line(base: str, splices: list[Splice], other_splices: list[Splice]) -> bool:
    """Return whether `splices` edit a line above which `other_splices` insert its copy and then a heading.

    "Gas, unpaid" that becomes "Gas, paid, Water, unpaid" compares as an insertion of "paid, Water". Its last
    new line is the heading, and the texts do not show which status line is the original.
    """
    base_lines = set(base.split("\n"))
    for insertion in other_splices:
        lines = [line for line in insertion.text.split("\n")[1:] if line]
        heading, *copies = list(dropwhile(lambda line: line in base_lines, reversed(lines))) or [""]
        for line in islice(NONBLANK_LINE_PATTERN.finditer(base, insertion.end), len(copies)):
            is_edited = any(line.start() <= splice.end <= line.end() for splice in splices)
            if is_edited and _has_copy(line[0], copies) and not _has_copy(line[0], [heading]):
                return True
    return False


def _has_copy(line: str, candidates: list[str]) -> bool:
    match = process.extractOne(line, candidates, scorer=fuzz.ratio, score_cutoff=MIN_COPY_SIMILARITY_PERCENT)
    return match is not None
