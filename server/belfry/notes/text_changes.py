"""Finds where two texts differ, in whole words or in characters."""

from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import pairwise, product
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
BLANK_LINE = "\n"
# Beyond either limit, a text is replaced as a whole, which bounds the CPU time of an edit.
MAX_LINE_COMPARISON_COUNT = 10_000
MAX_SPLICE_COUNT = 500

RangePair = tuple[slice, slice]
"""A character range in a text, and the corresponding range in its new version."""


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
    lines, new_lines = LINE_PATTERN.findall(text), LINE_PATTERN.findall(new_text)
    counts, new_counts = Counter(lines), Counter(new_lines)
    unedited_lines = {line for line, count in counts.items() if count == new_counts[line]}
    ambiguous_lines = {line for line, count in (counts | new_counts).items() if count > 1} | {BLANK_LINE}
    blocks = _find_changed_ranges(
        _split_sections(lines, ambiguous_lines), _split_sections(new_lines, ambiguous_lines)
    )
    comparison_count = sum(text[old].count("\n") * new_text[new].count("\n") for old, new in blocks)
    if comparison_count > MAX_LINE_COMPARISON_COUNT:
        return whole_replacement

    splices: list[Splice] = []
    for old, new in blocks:
        pairs = _pair_lines(text[old], new_text[new], unedited_lines, ambiguous_lines)
        for splice in _find_block_splices(text[old], new_text[new], pairs):
            if splice.text or splice.start < splice.end:
                splices.append(Splice(old.start + splice.start, old.start + splice.end, splice.text))
            if len(splices) > MAX_SPLICE_COUNT:
                return whole_replacement
    return splices


def find_character_splices(text: str, new_text: str) -> list[Splice]:
    """Return splices that change few characters, in ascending order."""
    text, new_text = f"\n{text}", f"\n{new_text}"
    return [
        _remove_first_line_break(narrow_splice(text, splice)) for splice in find_word_splices(text, new_text)
    ]


def find_token_splices(line: str, new_line: str) -> list[Splice]:
    """Return splices of whole tokens, in ascending order, without aligning lines."""
    ranges = _find_changed_ranges(TOKEN_PATTERN.findall(line), TOKEN_PATTERN.findall(new_line))
    return [Splice(old.start, old.stop, new_line[new]) for old, new in ranges]


def _split_sections(lines: list[str], ambiguous_lines: set[str]) -> list[str]:
    """Join each of `ambiguous_lines` to the preceding line, which tells it from its duplicates."""
    sections: list[list[str]] = []
    for line in lines:
        if not sections or line not in ambiguous_lines:
            sections.append([])
        sections[-1].append(line)
    return ["".join(section) for section in sections]


def _find_block_splices(block: str, new_block: str, pairs: list[RangePair]) -> Iterator[Splice]:
    """Compare the lines of each pair, and replace the lines between `pairs` as a whole."""
    end = new_end = 0
    block_end = (slice(len(block), None), slice(len(new_block), None))
    for (line, new_line), (_next_line, next_new_line) in pairwise([*pairs, block_end]):
        yield Splice(end, line.start, new_block[new_end : new_line.start])
        end = line.stop
        # The lines typed into a blank line are one splice, so that concurrent typing does not separate them.
        new_end = next_new_line.start if block[line] == BLANK_LINE else new_line.stop
        for splice in find_token_splices(block[line], new_block[new_line.start : new_end]):
            yield Splice(line.start + splice.start, line.start + splice.end, splice.text)
    yield Splice(end, len(block), new_block[new_end:])


def _pair_lines(
    block: str, new_block: str, unedited_lines: set[str], ambiguous_lines: set[str]
) -> list[RangePair]:
    """Return the ranges of the lines that share the most text, in ascending order on both sides.

    One of `unedited_lines` pairs only with an equal line. `ambiguous_lines` pair after the others that share
    text. Blocks that differ only in whitespace are one pair.
    """
    if block.split() == new_block.split() != []:
        return [(slice(0, len(block)), slice(0, len(new_block)))]
    candidates = []
    for (line, tokens), (new_line, new_tokens) in product(*map(_list_line_tokens, (block, new_block))):
        texts = {block[line], new_block[new_line]}
        if len(texts) == 1 or texts.isdisjoint(unedited_lines):
            shared_text = "".join(tokens & new_tokens)
            is_distinctive = not shared_text.isspace() and texts.isdisjoint(ambiguous_lines)
            candidates.append(((is_distinctive, len(shared_text)), line, new_line))
    pairs: list[RangePair] = []
    for _priority, line, new_line in sorted(candidates, key=itemgetter(0), reverse=True):
        keeps_order = all((line.start - old.start) * (new_line.start - new.start) > 0 for old, new in pairs)
        if keeps_order:
            pairs.append((line, new_line))
    return sorted(pairs, key=lambda pair: pair[0].start)


def _list_line_tokens(block: str) -> list[tuple[slice, set[str]]]:
    return [
        (slice(*line.span()), set(TOKEN_PATTERN.findall(line[0]))) for line in LINE_PATTERN.finditer(block)
    ]


def _remove_first_line_break(splice: Splice) -> Splice:
    """The text has no line break before its first line, so a splice from there takes the following one."""
    if splice.start:
        return Splice(splice.start - 1, splice.end - 1, splice.text)
    return Splice(0, splice.end, f"{splice.text[1:]}\n" if splice.text else "")


def _find_changed_ranges(tokens: list[str], new_tokens: list[str]) -> list[RangePair]:
    """Return the character ranges of each run of changes, in the joined `tokens` and `new_tokens`."""
    text = "".join(tokens)
    ranges: list[RangePair] = []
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
