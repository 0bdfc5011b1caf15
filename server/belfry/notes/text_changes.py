"""Finds where two texts differ, in whole lines or whole words."""

from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice, product
from operator import itemgetter

import regex
from rapidfuzz.distance import Levenshtein, Postfix, Prefix

# A token is a word, a number such as 12.50 or 10:30, or one grapheme: an emoji, a space, or a character of a
# script that is written without spaces.
WORD_CHARACTER = r"[[\p{L}\p{N}]--[\p{Han}\p{Hiragana}\p{Katakana}\p{Line_Break=Complex_Context}]]"
# `\X` matches a flag too, but takes quadratic time on a run of them.
FLAG = r"\p{Regional_Indicator}{2}"
TOKEN_PATTERN = regex.compile(rf"(?:(?={WORD_CHARACTER})\X|(?<=\d)[.,:/-](?=\d))+|{FLAG}|\X", regex.VERSION1)
LINE_PATTERN = regex.compile(r"\n[^\n]*")
# Beyond either limit, a text is replaced as a whole, which bounds the CPU time of an edit.
MAX_LINE_COMPARISON_COUNT = 10_000
MAX_SPLICE_COUNT = 500


@dataclass(frozen=True)
class Splice:
    """Replaces the characters from `start` to `end` with `text`."""

    start: int
    end: int
    text: str


def find_word_splices(text: str, new_text: str) -> list[Splice]:
    """Return splices of whole tokens, in ascending order. Both texts must start with a line break.

    Lines are aligned first, so that similar lines do not exchange words. A line is inserted, deleted or moved
    with its leading line break, so a caret at the end of an unchanged line stays there.
    """
    whole_replacement = [Splice(0, len(text), new_text)]
    blocks = _find_changed_ranges(LINE_PATTERN, text, new_text)
    comparison_count = sum(text[old].count("\n") * new_text[new].count("\n") for old, new in blocks)
    if comparison_count > MAX_LINE_COMPARISON_COUNT:
        return whole_replacement

    line_count_changes = Counter(LINE_PATTERN.findall(new_text))
    line_count_changes.subtract(LINE_PATTERN.findall(text))
    moved_lines = {line for line, change in line_count_changes.items() if change == 0}
    all_splices = (
        Splice(block.start + splice.start, block.start + splice.end, splice.text)
        for block, new_block in blocks
        for splice in _find_block_splices(text[block], new_text[new_block], moved_lines)
        if splice.text or splice.start < splice.end
    )
    splices = list(islice(all_splices, MAX_SPLICE_COUNT + 1))
    return whole_replacement if len(splices) > MAX_SPLICE_COUNT else splices


def find_character_splices(text: str, new_text: str) -> list[Splice]:
    """Return splices that change few characters, in ascending order."""
    text, new_text = f"\n{text}", f"\n{new_text}"
    return [
        _remove_first_line_break(narrow_splice(text, splice)) for splice in find_word_splices(text, new_text)
    ]


def _find_block_splices(block: str, new_block: str, moved_lines: set[str]) -> Iterator[Splice]:
    """Compare each edited line with its new version, and replace the lines between them as a whole."""
    end = new_end = 0
    for line, new_line in _pair_edited_lines(block, new_block, moved_lines):
        yield Splice(end, line.start, new_block[new_end : new_line.start])
        for tokens, new_tokens in _find_changed_ranges(TOKEN_PATTERN, block[line], new_block[new_line]):
            yield Splice(line.start + tokens.start, line.start + tokens.stop, new_block[new_line][new_tokens])
        end, new_end = line.stop, new_line.stop
    yield Splice(end, len(block), new_block[new_end:])


def _pair_edited_lines(block: str, new_block: str, moved_lines: set[str]) -> list[tuple[slice, slice]]:
    """Return the ranges of the lines that share the most text, in ascending order on both sides.

    Blocks that differ only in whitespace are one pair.
    """
    lines, new_lines = (_list_line_tokens(side, moved_lines) for side in (block, new_block))
    if block.split() == new_block.split() != []:
        return [(slice(0, len(block)), slice(0, len(new_block)))]
    candidates = [
        (sum(map(len, tokens & new_tokens)), line, new_line)
        for (line, tokens), (new_line, new_tokens) in product(lines, new_lines)
    ]
    pairs: list[tuple[slice, slice]] = []
    for _shared_length, line, new_line in sorted(candidates, key=itemgetter(0), reverse=True):
        keeps_order = all((line.start - old.start) * (new_line.start - new.start) > 0 for old, new in pairs)
        if keeps_order:
            pairs.append((line, new_line))
    return sorted(pairs, key=lambda pair: pair[0].start)


def _list_line_tokens(block: str, excluded_lines: set[str]) -> list[tuple[slice, set[str]]]:
    return [
        (slice(*line.span()), set(TOKEN_PATTERN.findall(line[0])))
        for line in LINE_PATTERN.finditer(block)
        if line[0] not in excluded_lines
    ]


def _remove_first_line_break(splice: Splice) -> Splice:
    """The text has no line break before its first line, so a splice from there takes the following one."""
    if splice.start:
        return Splice(splice.start - 1, splice.end - 1, splice.text)
    return Splice(0, splice.end, f"{splice.text[1:]}\n" if splice.text else "")


def _find_changed_ranges(pattern: regex.Pattern[str], text: str, new_text: str) -> list[tuple[slice, slice]]:
    """Return the character ranges of each run of changed `pattern` matches, in `text` and in `new_text`."""
    tokens, new_tokens = pattern.findall(text), pattern.findall(new_text)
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
