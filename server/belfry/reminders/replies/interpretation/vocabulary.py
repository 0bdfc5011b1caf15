"""The word lists in data/."""

from pathlib import Path

DATA_DIRECTORY = Path(__file__).parent / "data"


def _load_words(file_name: str) -> frozenset[str]:
    return frozenset((DATA_DIRECTORY / file_name).read_text(encoding="utf-8").split())


def _load_standard_spellings() -> dict[str, str]:
    lines = (DATA_DIRECTORY / "spellings.txt").read_text(encoding="utf-8").splitlines()
    entries = (line.split(": ") for line in lines if not line.startswith("#"))
    return {variant: spelling for spelling, variants in entries for variant in variants.split()}


GIVEN_NAMES = _load_words("given_names.txt")
SIGNIFICANT_WORDS = _load_words("significant_words.txt")
"""Negations, conditions and symptoms. They are never ignored as part of a name, title or signature."""
SIGNATURE_WORDS = _load_words("signature_words.txt")
"""The last words of job titles, organisations and street addresses."""
STANDARD_SPELLINGS = _load_standard_spellings()
