"""Proposes an expense's category: from the user's own history first, then by meaning and merchant."""

from collections.abc import Sequence
from functools import lru_cache
from typing import Literal

from belfry.ai.context import NamedRecord, PastExpense
from belfry.ai.embeddings.classifier import TextClassifier
from belfry.ai.embeddings.encoder import SentenceEncoder
from belfry.ai.embeddings.examples import read_examples
from belfry.ai.schemas import CategoryProposal
from belfry.ai.text import split_keywords

MAX_CANDIDATE_COUNT = 6
MIN_HISTORY_SIMILARITY = 0.8
MIN_NAME_CONFIDENCE = 0.6
MIN_CONFIDENCE = 0.25
NAMED_CATEGORY_CONFIDENCE = 0.95

# Every proposal splits the history and the category names, which takes longer than the proposal itself.
_split_cached_keywords = lru_cache(maxsize=20_000)(split_keywords)


def _build_proposal(
    category: NamedRecord, confidence: float, source: Literal["history", "meaning"]
) -> CategoryProposal:
    return CategoryProposal(category_id=category.id, confidence=round(min(confidence, 1), 2), source=source)


class CategoryProposer:
    def __init__(self, encoder: SentenceEncoder) -> None:
        self._encoder = encoder
        self._classifier = TextClassifier(encoder, read_examples("categories"))
        self._classify_name = lru_cache(maxsize=2000)(self._classifier.predict_probabilities)

    def propose_category(
        self, note: str, categories: Sequence[NamedRecord], history: Sequence[PastExpense]
    ) -> CategoryProposal | None:
        """Return None rather than a poor guess. `history` is ordered latest first."""
        if not categories or not split_keywords(note):
            return None
        return (
            self._propose_from_history(note, categories, history)
            or self.propose_categories([note], categories)[0]
        )

    def propose_categories(
        self, notes: list[str], categories: Sequence[NamedRecord]
    ) -> list[CategoryProposal | None]:
        """Propose by name and meaning only. The encoder takes all of `notes` in batches."""
        return [
            self._propose_named_category(note, categories)
            or self._propose_from_label(*prediction, categories)
            for note, prediction in zip(notes, self._classifier.predict_labels(notes), strict=True)
        ]

    def _propose_from_history(
        self, note: str, categories: Sequence[NamedRecord], history: Sequence[PastExpense]
    ) -> CategoryProposal | None:
        """Embed only the notes that share most keywords. The latest wins a tie, so a correction holds."""
        categories_by_name = {category.name: category for category in categories}
        keywords = split_keywords(note)
        latest_by_keywords: dict[frozenset[str], PastExpense] = {}
        for expense in history:
            past_keywords = _split_cached_keywords(expense.note)
            if keywords & past_keywords and expense.category_name in categories_by_name:
                latest_by_keywords.setdefault(past_keywords, expense)
        if keywords in latest_by_keywords:
            return _build_proposal(
                categories_by_name[latest_by_keywords[keywords].category_name], 1, "history"
            )

        ranked_keywords = sorted(
            latest_by_keywords, key=lambda other: -len(keywords & other) / len(keywords | other)
        )
        candidates = [latest_by_keywords[other] for other in ranked_keywords[:MAX_CANDIDATE_COUNT]]
        if not candidates:
            return None
        index, similarity = self._find_nearest_text(note, [expense.note for expense in candidates])
        if similarity < MIN_HISTORY_SIMILARITY:
            return None
        return _build_proposal(categories_by_name[candidates[index].category_name], similarity, "history")

    def _propose_named_category(
        self, note: str, categories: Sequence[NamedRecord]
    ) -> CategoryProposal | None:
        keywords = split_keywords(note)
        named = [
            category
            for category in categories
            if frozenset() < _split_cached_keywords(category.name) <= keywords
        ]
        # A longer note can use a built-in name in another sense, as in "food shopping".
        if len(named) == 1 and (split_keywords(named[0].name) == keywords or not self._is_built_in(named[0])):
            return _build_proposal(named[0], NAMED_CATEGORY_CONFIDENCE, "meaning")
        return None

    def _propose_from_label(
        self, label: str, confidence: float, categories: Sequence[NamedRecord]
    ) -> CategoryProposal | None:
        if confidence < MIN_CONFIDENCE:
            return None
        for category in categories:
            if _split_cached_keywords(category.name) == _split_cached_keywords(label):
                return _build_proposal(category, confidence, "meaning")
        # The user renamed or replaced the built-in category, for example "Dining" by "Eating out".
        for category in categories:
            if not self._is_built_in(category):
                name_confidence = self._classify_name(category.name)[label]
                if name_confidence >= MIN_NAME_CONFIDENCE:
                    return _build_proposal(category, confidence * name_confidence, "meaning")
        return None

    def _is_built_in(self, category: NamedRecord) -> bool:
        return _split_cached_keywords(category.name) in map(_split_cached_keywords, self._classifier.labels)

    def _find_nearest_text(self, text: str, candidates: list[str]) -> tuple[int, float]:
        vectors = self._encoder.embed_texts([candidate.lower() for candidate in [text, *candidates]])
        similarities = vectors[1:] @ vectors[0]
        return int(similarities.argmax()), float(similarities.max())
