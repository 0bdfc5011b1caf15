"""Scores texts by the query's words. Every text must be a result of `fold_text`."""

import math
import re
from collections.abc import Sequence

import numpy as np
import regex
from rapidfuzz.distance import OSA

from belfry.ai.embeddings.vectors import FloatArray
from belfry.ai.text import fold_text, remove_plural_ending
from belfry.ai.word_lists import STOP_WORDS

MAX_TERM_COUNT = 8
MIN_PREFIX_LENGTH = 4
MIN_LONG_NUMBER_LENGTH = 5
MIN_ONE_TYPO_LENGTH = 5
MIN_TWO_TYPO_LENGTH = 9
# Unlike in `re`, a word includes its combining marks, such as the vowels of Devanagari.
TERM_PATTERN = regex.compile(r"[\p{L}\p{N}_]\w*|\p{Extended_Pictographic}")


def split_terms(query: str) -> list[str]:
    words = list(dict.fromkeys(TERM_PATTERN.findall(fold_text(query))))
    return ([word for word in words if word not in STOP_WORDS] or words)[:MAX_TERM_COUNT]


def _build_word_start_pattern(prefix: str) -> str:
    # The lookbehind follows the literal so that `re` can scan for the literal first.
    return rf"{prefix}(?<![a-z0-9]{prefix})"


def compile_term(term: str) -> re.Pattern[str]:
    """Match `term`, without its plural ending, at the start of a word. A short one must be a whole word.

    A long number, such as a phone number, matches anywhere and however its digits are grouped.
    """
    if term.isdecimal() and len(term) >= MIN_LONG_NUMBER_LENGTH:
        return re.compile("[ ()-]{0,2}".join(term))
    stem = remove_plural_ending(term)
    is_whole_word = len(stem) < MIN_PREFIX_LENGTH and stem.isascii()
    return re.compile(_build_word_start_pattern(stem) + (r"(?=s?\b|\d)" if is_whole_word else ""))


def compile_corrected_terms(terms: Sequence[str], texts: Sequence[str]) -> list[re.Pattern[str]]:
    joined_text = "\n".join(texts)
    return [_compile_corrected_term(term, joined_text) for term in terms]


def _compile_corrected_term(term: str, text: str) -> re.Pattern[str]:
    """If `text` lacks `term`, match the words of `text` that have its first letter and a similar spelling."""
    pattern = compile_term(term)
    if len(term) < MIN_ONE_TYPO_LENGTH or not term.isalpha() or pattern.search(text):
        return pattern
    max_distance = 1 if len(term) < MIN_TWO_TYPO_LENGTH else 2
    words = set(re.findall(_build_word_start_pattern(term[0]) + r"\w+", text))
    corrections = [word for word in words if OSA.distance(term, word) <= max_distance]
    return re.compile(rf"(?:{'|'.join(map(_build_word_start_pattern, [term, *corrections]))})\b")


def score_keywords(texts: Sequence[str], patterns: Sequence[re.Pattern[str]]) -> FloatArray:
    """Return each text's share of `patterns`, weighted by inverse document frequency."""
    scores = np.zeros(len(texts), dtype=np.float32)
    total_weight = 0.0
    for pattern in patterns:
        hits = np.array([pattern.search(text) is not None for text in texts])
        weight = math.log(1 + len(texts) / max(1, hits.sum()))
        scores += weight * hits
        total_weight += weight
    return scores / np.float32(total_weight)
