"""Finds which new line is an edit of which old line, as `src/domain/notes/linePairs.ts` does."""

from collections import Counter, defaultdict
from itertools import product

from belfry.notes.text_changes import TOKEN_PATTERN

LinePair = tuple[int, int]
"""The index of a line in a text, and its index in the new version."""


def pair_edited_lines(lines: list[str], new_lines: list[str]) -> list[LinePair]:
    """Return pairs in ascending order on both sides. A moved line, which crosses others, has none."""
    pairs = _pair_by_shared_words(lines, new_lines)
    ordered_pairs: list[LinePair] = []
    for pair in sorted(pairs, key=lambda pair: _count_crossings(pair, pairs)):
        if not _count_crossings(pair, ordered_pairs):
            ordered_pairs.append(pair)
    return sorted(ordered_pairs)


def _pair_by_shared_words(lines: list[str], new_lines: list[str]) -> list[LinePair]:
    """The lines that share the most pair first. A line with two equally good candidates stays unpaired."""
    word_sets, new_word_sets = _index_words(lines), _index_words(new_lines)
    candidates_by_score: dict[int, list[LinePair]] = defaultdict(list)
    for (index, words), (new_index, new_words) in product(word_sets.items(), new_word_sets.items()):
        candidates_by_score[len("".join(words & new_words))].append((index, new_index))

    free_indexes, free_new_indexes = set(word_sets), set(new_word_sets)
    pairs: list[LinePair] = []
    for score, group in sorted(candidates_by_score.items(), reverse=True):
        candidates = [(old, new) for old, new in group if old in free_indexes and new in free_new_indexes]
        counts, new_counts = Counter(old for old, _ in candidates), Counter(new for _, new in candidates)
        unique_pairs = [(old, new) for old, new in candidates if counts[old] == new_counts[new] == 1]
        # Lines that share no word, such as "egg" and "eggs", pair only at one index of equally long blocks.
        pairs += [
            (old, new) for old, new in unique_pairs if score > 0 or (old, len(lines)) == (new, len(new_lines))
        ]
        free_indexes -= set(counts)
        free_new_indexes -= set(new_counts)
    return pairs


def _index_words(lines: list[str]) -> dict[int, set[str]]:
    return {
        index: set(TOKEN_PATTERN.findall(line.lower())) - {" "} for index, line in enumerate(lines) if line
    }


def _count_crossings(pair: LinePair, pairs: list[LinePair]) -> int:
    return sum((pair[0] - index) * (pair[1] - new_index) < 0 for index, new_index in pairs)
