"""Operations on character spans, which every parser uses to claim its part of a text."""

import re
import textwrap
import unicodedata
from collections.abc import Iterable

from belfry.ai.word_lists import STOP_WORDS
from belfry.core.schemas import MAX_TITLE_LENGTH

Span = tuple[int, int]

MASK = "\N{FULL BLOCK}"
"""Replaces each claimed character. The examples beside patterns show claimed text in [brackets]."""
EDGE_CHARACTERS = " ,.;:!?-@\N{EN DASH}\N{EM DASH}"
DANGLING_WORDS_PATTERN = re.compile(
    r"^(?:(?:and|then|please|pls|to|that|about|abt|of|for)\b(?!['-])[ ,:]*)+"
    r"|(?:[ ,]+(?:and|then|please|pls|plz|thanks|thank you|thx|the))+$",
    re.IGNORECASE,
)
# These link a title to the field after it. With no field there, they are its own words: "the nurse is due".
LINKING_WORDS_PATTERN = re.compile(
    rf"(?<!\w)(?:(?:and|then|to|at|by|for|from|due|starting|the|is)\b[^\w{MASK}]*){{1,4}}(?={MASK}\W*$)",
    re.IGNORECASE,
)
LIST_SEPARATOR_PATTERN = re.compile(r",? and |, ?| ?[&+] ?", re.IGNORECASE)
ASCII_PUNCTUATION = str.maketrans("\u2018\u2019\u201c\u201d\u2013\u2014\u00a0\u202f\t", "''\"\"--   ")

# The Latin letters that Unicode does not decompose, as people type them on a keyboard that lacks them.
ASCII_SPELLINGS = {
    "æ": "ae",
    "ð": "d",
    "đ": "d",
    "ħ": "h",
    "\N{LATIN SMALL LETTER DOTLESS I}": "i",
    "ł": "l",
    "ø": "o",
    "œ": "oe",
    "þ": "th",
}


def join_alternatives(*alternatives: str) -> str:
    """Return a non-capturing group that tries `alternatives` in order."""
    return f"(?:{'|'.join(alternatives)})"


def compile_words(*alternatives: str) -> re.Pattern[str]:
    """Compile a case-insensitive pattern that matches any of `alternatives` as whole words."""
    return re.compile(rf"(?<!\w){join_alternatives(*alternatives)}(?!\w)", re.IGNORECASE)


def normalize_punctuation(text: str) -> str:
    """Replace the typographic quotes, dashes and spaces of phone keyboards. Offsets are preserved."""
    return text.translate(ASCII_PUNCTUATION)


def fold_text(text: str) -> str:
    """Remove case and accents, for comparison. The app also runs test-vectors/search-folding.json."""
    if text.isascii():
        return text.lower()
    text = re.sub("[\u0300-\u036f]", "", unicodedata.normalize("NFKD", text.casefold()))
    for letter, spelling in ASCII_SPELLINGS.items():
        text = text.replace(letter, spelling)
    return text


def split_words(text: str) -> list[str]:
    return re.findall(r"[^\W_]+", fold_text(normalize_punctuation(text)).replace("'", ""))


def split_stems(text: str) -> list[str]:
    """Return the words of `text` without their plural or possessive "s"."""
    return [remove_plural_ending(word) for word in split_words(text)]


def remove_plural_ending(word: str) -> str:
    return word.removesuffix("s") if len(word) > 3 and not word.endswith("ss") else word


def split_keywords(text: str) -> frozenset[str]:
    """Return the stems of `text` that are neither stop words nor numbers."""
    return frozenset(
        remove_plural_ending(word)
        for word in split_words(text)
        if word not in STOP_WORDS and not word.isdigit()
    )


def mask_spans(text: str, spans: Iterable[Span]) -> str:
    """Hide `spans` from later parsers. Offsets are preserved."""
    for start, end in spans:
        text = text[:start] + MASK * (end - start) + text[end:]
    return text


def mask_outside(text: str, span: Span) -> str:
    return mask_spans(text, [(0, span[0]), (span[1], len(text))])


def copy_spans(text: str, source: str, spans: Iterable[Span]) -> str:
    """Return `text` with the characters that `source` has at `spans`."""
    for start, end in spans:
        text = text[:start] + source[start:end] + text[end:]
    return text


def mask_matches(pattern: re.Pattern[str], text: str) -> str:
    return mask_spans(text, [match.span() for match in pattern.finditer(text)])


def extract_match(pattern: re.Pattern[str], text: str) -> tuple[re.Match[str] | None, str]:
    """Return the first match of `pattern`, and `text` with that match masked."""
    match = pattern.search(text)
    return match, mask_spans(text, [match.span()] if match else [])


def capitalize_first(text: str) -> str:
    """Capitalise the first word, unless it has its own casing ("iPhone")."""
    first_word = text.partition(" ")[0]
    return text[:1].upper() + text[1:] if first_word.islower() else text


def remove_masked_text(text: str) -> str:
    text = " ".join(text.replace(MASK, " ").split())
    return re.sub(r"[ ,;]+(?=[,;.!?](?: |$))|\( ?\)", "", text).strip(EDGE_CHARACTERS)


def build_title(text: str) -> str:
    """Turn what the parsers left unmasked into a title, which is empty if nothing is left."""
    while link := LINKING_WORDS_PATTERN.search(text):
        text = mask_spans(text, [link.span()])
    title = DANGLING_WORDS_PATTERN.sub("", remove_masked_text(text)).strip(EDGE_CHARACTERS)
    title = re.sub(r"""^(["'])(.*)\1$""", r"\2", title)
    lines = textwrap.wrap(capitalize_first(title), MAX_TITLE_LENGTH - 1)
    return f"{lines[0]}\N{HORIZONTAL ELLIPSIS}" if len(lines) > 1 else "".join(lines)
