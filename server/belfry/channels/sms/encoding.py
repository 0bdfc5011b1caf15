"""Chooses the alphabet of an SMS. A segment holds 160 GSM 03.38 characters, but only 70 in UCS-2."""

import math
import unicodedata
from enum import StrEnum

GSM_EXTENSION_CHARACTERS = frozenset("^{}\\[~]|€")
"""Each takes the space of two characters."""
GSM_CHARACTERS = GSM_EXTENSION_CHARACTERS | frozenset(
    "@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !\"#¤%&'()*+,-./0123456789:;<=>?"
    "¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà"
)
# Phone keyboards insert these by themselves, and a single one would switch the whole message to UCS-2.
GSM_REPLACEMENTS = str.maketrans(
    {
        "\N{LEFT SINGLE QUOTATION MARK}": "'",
        "\N{RIGHT SINGLE QUOTATION MARK}": "'",
        "\N{SINGLE LOW-9 QUOTATION MARK}": "'",
        "\N{ACUTE ACCENT}": "'",
        "\N{GRAVE ACCENT}": "'",
        "\N{LEFT DOUBLE QUOTATION MARK}": '"',
        "\N{RIGHT DOUBLE QUOTATION MARK}": '"',
        "\N{DOUBLE LOW-9 QUOTATION MARK}": '"',
        "\N{LEFT-POINTING DOUBLE ANGLE QUOTATION MARK}": '"',
        "\N{RIGHT-POINTING DOUBLE ANGLE QUOTATION MARK}": '"',
        "\N{HYPHEN}": "-",
        "\N{NON-BREAKING HYPHEN}": "-",
        "\N{EN DASH}": "-",
        "\N{EM DASH}": "-",
        "\N{MINUS SIGN}": "-",
        "\N{BULLET}": "-",
        "\N{MULTIPLICATION SIGN}": "x",
        "\N{HORIZONTAL ELLIPSIS}": "...",
        "\N{NO-BREAK SPACE}": " ",
        "\N{NARROW NO-BREAK SPACE}": " ",
        "\N{THIN SPACE}": " ",
        "\N{CHARACTER TABULATION}": " ",
        "\N{ZERO WIDTH SPACE}": "",
        "\N{LEFT-TO-RIGHT MARK}": "",
    }
)


class SmsCoding(StrEnum):
    """The values of Kannel's `coding` parameter."""

    GSM = "0"
    UCS2 = "2"


def select_coding(text: str) -> tuple[str, SmsCoding]:
    """Return the text to send and its coding. Punctuation is simplified only if that avoids UCS-2."""
    if GSM_CHARACTERS.issuperset(text):
        return text, SmsCoding.GSM
    simplified_text = unicodedata.normalize("NFC", text).translate(GSM_REPLACEMENTS)
    if GSM_CHARACTERS.issuperset(simplified_text):
        return simplified_text, SmsCoding.GSM
    return text, SmsCoding.UCS2


def count_segments(text: str) -> int:
    """Each segment of a longer message loses some characters to the concatenation header."""
    text, coding = select_coding(text)
    if coding is SmsCoding.GSM:
        length = len(text) + sum(map(text.count, GSM_EXTENSION_CHARACTERS))
        return 1 if length <= 160 else math.ceil(length / 153)
    length = len(text.encode("utf-16-be")) // 2
    return 1 if length <= 70 else math.ceil(length / 67)
