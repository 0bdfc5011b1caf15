"""Finds where two texts differ, in whole lines or whole words."""

from dataclasses import dataclass

import regex
from rapidfuzz.distance import Levenshtein, Postfix, Prefix

# A token is a word, a number such as 12.50 or 10:30, or one grapheme: an emoji, a space, or a character of a
# script that is written without spaces.
WORD_CHARACTER = r"[[\p{L}\p{N}]--[\p{Han}\p{Hiragana}\p{Katakana}\p{Line_Break=Complex_Context}]]"
TOKEN_PATTERN = regex.compile(rf"(?:(?={WORD_CHARACTER})\X|(?<=\d)[.,:/-](?=\d))+|\X", regex.VERSION1)


@dataclass(frozen=True)
class Splice:
    """Replaces the characters from `start` to `end` with `text`."""

    start: int
    end: int
    text: str


def find_word_splices(text: str, new_text: str) -> list[Splice]:
    """Return splices of whole tokens, in ascending order."""
    ranges = _find_changed_ranges(TOKEN_PATTERN.findall(text), TOKEN_PATTERN.findall(new_text))
    return [Splice(old_range.start, old_range.stop, new_text[new_range]) for old_range, new_range in ranges]


def find_character_splices(text: str, new_text: str) -> list[Splice]:
    """Return splices that change few characters, in ascending order.

    Lines are aligned first, and a new line is inserted with its leading line break, so a caret at the end
    of an unchanged line stays at the end of that line.
    """
    lines, new_lines = ([f"\n{line}" for line in side.split("\n")] for side in (text, new_text))
    splices = []
    for line_ranges in _find_changed_ranges(lines, new_lines):
        old_range, new_range = map(_remove_first_line_break, line_ranges)
        for splice in find_word_splices(text[old_range], new_text[new_range]):
            start, end = old_range.start + splice.start, old_range.start + splice.end
            splices.append(narrow_splice(text, Splice(start, end, splice.text)))
    return splices


def _remove_first_line_break(line_range: slice) -> slice:
    """The text has no line break before its first line, so a range from there takes the following one."""
    return slice(line_range.start - 1, line_range.stop - 1) if line_range.start else line_range


def _find_changed_ranges(tokens: list[str], new_tokens: list[str]) -> list[tuple[slice, slice]]:
    """Return the character ranges of each run of changed tokens, in the old and the new text."""
    text = "".join(tokens)
    ranges: list[tuple[slice, slice]] = []
    end = new_end = 0
    for opcode in Levenshtein.opcodes(tokens, new_tokens, score_hint=1):
        start, new_start = end, new_end
        end += sum(map(len, tokens[opcode.src_start : opcode.src_end]))
        new_end += sum(map(len, new_tokens[opcode.dest_start : opcode.dest_end]))
        if opcode.tag == "equal":
            continue
        # A rewritten phrase is one change, although the spaces between its words match.
        if ranges and text[ranges[-1][0].stop : start] in ("", " "):
            start, new_start = (previous_range.start for previous_range in ranges.pop())
        ranges.append((slice(start, end), slice(new_start, new_end)))
    return ranges


def narrow_splice(text: str, splice: Splice) -> Splice:
    """Return `splice` without the prefix and suffix that it leaves unchanged."""
    replaced_text = text[splice.start : splice.end]
    prefix_length = Prefix.similarity(replaced_text, splice.text)
    suffix_length = Postfix.similarity(replaced_text[prefix_length:], splice.text[prefix_length:])
    return Splice(
        splice.start + prefix_length,
        splice.end - suffix_length,
        splice.text[prefix_length : len(splice.text) - suffix_length],
    )
