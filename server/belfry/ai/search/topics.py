"""Embeds what a text is about, apart from its length and its form."""

from collections.abc import Sequence
from functools import cache

import numpy as np
import regex

from belfry.ai.embeddings.encoder import DIMENSION_COUNT, SentenceEncoder
from belfry.ai.embeddings.vectors import FloatArray, normalize_rows
from belfry.ai.text import EDGE_CHARACTERS

# The encoder was trained on sentences, and represents a word or a list better within one.
SENTENCE_TEMPLATES = ["what about {}?", "what kind of {}?", "this is about {}.", "how is your {}?"]
TOPICLESS_WORD_GROUPS = [
    "thing matter point case part form fact side item piece sort area level order result example",
    "general usual certain whole various common simple recent early large small similar local special",
    "make take keep turn bring seem hold become include provide remain appear continue follow",
    "xqz brv klmn wprt zzyx aeiou qwop fjdk vunt glarb snee oxlu trm iddy",
]
# The encoder's vocabulary is English, so all texts in other scripts would have the same meaning.
OTHER_SCRIPT_PATTERN = regex.compile(r"[^\p{Latin}\p{Common}\p{Inherited}]+")
LATIN_LETTER_PATTERN = regex.compile(r"\p{Latin}")


def _embed_in_templates(encoder: SentenceEncoder, texts: Sequence[str]) -> FloatArray:
    phrases = [text.lower().strip(EDGE_CHARACTERS) for text in texts]
    vectors = encoder.embed_texts(
        [template.format(phrase) for phrase in phrases for template in SENTENCE_TEMPLATES]
    )
    means: FloatArray = vectors.reshape(len(texts), len(SENTENCE_TEMPLATES), DIMENSION_COUNT).mean(axis=1)
    return means


@cache
def _compute_topicless_basis(encoder: SentenceEncoder) -> FloatArray:
    means = [_embed_in_templates(encoder, words.split()).mean(axis=0) for words in TOPICLESS_WORD_GROUPS]
    return np.linalg.qr(np.transpose(means)).Q.astype(np.float32)


def has_latin_letter(text: str) -> bool:
    return LATIN_LETTER_PATTERN.search(text) is not None


def embed_topics(encoder: SentenceEncoder, texts: Sequence[str]) -> FloatArray:
    """Return one unit vector per text, without the components shared by the templates and short texts.

    The vector is meaningful only if the text has a Latin letter.
    """
    vectors = _embed_in_templates(encoder, [OTHER_SCRIPT_PATTERN.sub(" ", text) for text in texts])
    basis = _compute_topicless_basis(encoder)
    return normalize_rows(vectors - vectors @ basis @ basis.T)
