"""Reads the model-labelled training examples: one `<label>.txt` per label, with one text per line."""

import re
from itertools import cycle

from belfry.ai.word_lists import DATA_DIRECTORY

SLOT_PATTERN = re.compile(r"\{(\w+)\}")
EXPANSION_COUNT = 3


def _read_lines_by_file(directory_name: str) -> dict[str, list[str]]:
    paths = sorted((DATA_DIRECTORY / directory_name).glob("*.txt"))
    return {path.stem: path.read_text(encoding="utf-8").splitlines() for path in paths}


def read_examples(directory_name: str) -> list[tuple[str, str]]:
    """Return (text, label) pairs.

    A line with a `{slot}` is expanded with several values of `slots/<slot>.txt`. The same topics then
    occur under every label, so a classifier learns the wording around them instead.
    """
    slot_values = {name: cycle(lines) for name, lines in _read_lines_by_file("slots").items()}
    return [
        (SLOT_PATTERN.sub(lambda slot: next(slot_values[slot[1]]), line), label)
        for label, lines in _read_lines_by_file(directory_name).items()
        for line in lines
        for _ in range(EXPANSION_COUNT if SLOT_PATTERN.search(line) else 1)
    ]
