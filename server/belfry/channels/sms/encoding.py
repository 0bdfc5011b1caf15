"""Chooses the alphabet of an SMS. A segment holds 160 GSM 03.38 characters, but only 70 in UCS-2."""

import unicodedata
from enum import StrEnum

GSM_CHARACTERS = frozenset(
    "@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !\"#¤%&'()*+,-./0123456789:;<=>?"
    "¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà"
    "^{}\\[~]|€"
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
