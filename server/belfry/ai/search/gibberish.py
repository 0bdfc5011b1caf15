"""Detects codes and random letters, to which the encoder assigns an arbitrary meaning."""

from functools import cache

from belfry.ai.embeddings.encoder import SentenceEncoder
from belfry.ai.text import split_words

MIN_KNOWN_TRIGRAM_SHARE = 0.5
MAX_ABBREVIATION_LENGTH = 3


def _split_trigrams(text: str) -> list[str]:
    """Return one trigram per character of each word, which is padded with a space on either side."""
    return [f" {word} "[index : index + 3] for word in split_words(text) for index in range(len(word))]


@cache
def _collect_known_trigrams(encoder: SentenceEncoder) -> frozenset[str]:
    """Capitalised entries are names, whose spelling is not typical of English."""
    return frozenset(_split_trigrams(" ".join(filter(str.islower, encoder.vocabulary))))


def is_gibberish(encoder: SentenceEncoder, text: str) -> bool:
    """Return whether too few of the trigrams of `text` occur in the encoder's English vocabulary."""
    known_trigrams = _collect_known_trigrams(encoder)
    trigrams = _split_trigrams(text)
    known_count = sum(trigram in known_trigrams for trigram in trigrams)
    return len(trigrams) > MAX_ABBREVIATION_LENGTH and known_count / len(trigrams) < MIN_KNOWN_TRIGRAM_SHARE
