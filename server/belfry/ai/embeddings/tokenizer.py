import unicodedata
from collections.abc import Sequence

WORD_PREFIX = "\N{LOWER ONE EIGHTH BLOCK}"
UNKNOWN_TOKEN_ID = 0
UNKNOWN_TOKEN_SCORE = -100.0
RESERVED_TOKEN_COUNT = 6


class UnigramTokenizer:
    """SentencePiece's unigram model: each word is split into its most probable sequence of pieces."""

    def __init__(self, vocabulary: Sequence[tuple[str, float | None]]) -> None:
        self._pieces = {
            piece: (token_id, score or 0.0)
            for token_id, (piece, score) in enumerate(vocabulary)
            if token_id >= RESERVED_TOKEN_COUNT
        }
        self._max_piece_length = max(map(len, self._pieces))

    def tokenize_text(self, text: str) -> list[int]:
        words = unicodedata.normalize("NFKC", text).split() or [""]
        return [token_id for word in words for token_id in self._tokenize_word(WORD_PREFIX + word)]

    def _tokenize_word(self, word: str) -> list[int]:
        """Viterbi search: `best_paths[end]` is the score and the token ids of `word[:end]`."""
        best_paths: list[tuple[float, list[int]]] = [(0.0, [])]
        for end in range(1, len(word) + 1):
            score, token_ids = best_paths[-1]
            if token_ids[-1:] != [UNKNOWN_TOKEN_ID]:
                token_ids = [*token_ids, UNKNOWN_TOKEN_ID]
            paths = [(score + UNKNOWN_TOKEN_SCORE, token_ids)]
            for start in range(max(0, end - self._max_piece_length), end):
                if word[start:end] in self._pieces:
                    token_id, piece_score = self._pieces[word[start:end]]
                    score, token_ids = best_paths[start]
                    paths.append((score + piece_score, [*token_ids, token_id]))
            best_paths.append(max(paths))
        return best_paths[-1][1]
