"""The word lists that the language features and the assistant share."""

from pathlib import Path

DATA_DIRECTORY = Path(__file__).parent / "data"


def read_word_list(name: str) -> str:
    return (DATA_DIRECTORY / f"{name}.txt").read_text()


def read_word_pattern(name: str) -> str:
    """Return a pattern for any word of `data/<name>.txt`. Longer words come first."""
    return f"(?:{'|'.join(sorted(read_word_list(name).split(), key=len, reverse=True))})"


STOP_WORDS = frozenset(read_word_list("stop_words").split())
ACTION_VERB = read_word_pattern("action_verbs")
EXCEPTION = "(?:except|excluding|apart from|other than)"
QUESTION_WORD = "(?:what|when|where|which|who|why|how)"
