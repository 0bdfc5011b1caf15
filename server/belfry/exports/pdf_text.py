"""Draws text in any supported script. ReportLab has no font fallback, so each line is split by font."""

import re
import unicodedata
from dataclasses import dataclass
from functools import cache
from importlib.resources import files
from io import BytesIO
from itertools import groupby

import pymupdf_fonts
from bidi import get_display
from reportlab.lib.colors import Color, HexColor
from reportlab.pdfbase.pdfmetrics import registerFont, stringWidth
from reportlab.pdfbase.ttfonts import TTFont, shapeStr
from reportlab.pdfgen.canvas import Canvas

REGULAR_FONT = "NotoSans"
BOLD_FONT = "NotoSans-Bold"
SHAPED_FONT = "FiraGO"
"""For Arabic, Devanagari, Georgian, Hebrew and Thai."""
CJK_FONTS = ("NotoSansSC", "NotoSansKR", "NotoSansJP")
PYMUPDF_FONT_CODES = {REGULAR_FONT: "notos", BOLD_FONT: "notosbo", SHAPED_FONT: "figo"}
TEXT_COLOR = HexColor("#111827")


@dataclass(frozen=True)
class TextStyle:
    size: float
    font_name: str = REGULAR_FONT
    color: Color = TEXT_COLOR

    @property
    def line_height(self) -> float:
        return self.size * 1.35


def draw_line(
    canvas: Canvas, x: float, y: float, line: str, style: TextStyle, is_right_aligned: bool = False
) -> None:
    """Characters that no font has, such as emoji, are left out."""
    runs = [
        (font_name, _shape_run("".join(characters), font_name, style.size))
        for font_name, characters in groupby(
            get_display(line), lambda character: _find_font(character, style.font_name)
        )
        if font_name
    ]
    if is_right_aligned:
        x -= sum(stringWidth(text, font_name, style.size) for font_name, text in runs)
    text_object = canvas.beginText(x, y)
    text_object.setFillColor(style.color)
    for font_name, text in runs:
        text_object.setFont(font_name, style.size)
        text_object.textOut(text)
    canvas.drawText(text_object)


def wrap_text(text: str, style: TextStyle, max_width: float) -> list[str]:
    """Break between words, or between the characters of a word that is wider than `max_width`."""
    lines, line_width = [""], 0.0
    for word in re.findall(r"[^ ]+ ?", _replace_missing_letters(text, style)):
        for piece in [word] if _measure_text(word, style) <= max_width else word:
            piece_width = _measure_text(piece, style)
            if line_width + piece_width > max_width:
                lines.append("")
                line_width = 0
            lines[-1] += piece
            line_width += piece_width
    return [line.strip() for line in lines]


def _replace_missing_letters(text: str, style: TextStyle) -> str:
    """Text in a script that no font covers must not look like an empty cell."""
    return "".join(
        "?" if character.isalnum() and _find_font(character, style.font_name) is None else character
        for character in unicodedata.normalize("NFC", text)
    )


def _shape_run(visual_text: str, font_name: str, size: float) -> str:
    if font_name != SHAPED_FONT:
        return visual_text
    # HarfBuzz takes logical order and returns visual order.
    is_right_to_left = any(unicodedata.bidirectional(character) in ("R", "AL") for character in visual_text)
    shaped_text: str = shapeStr(visual_text[::-1] if is_right_to_left else visual_text, font_name, size)
    return shaped_text


def _measure_text(text: str, style: TextStyle) -> float:
    return style.size * sum(_measure_character(character, style.font_name) for character in text)


@cache
def _measure_character(character: str, preferred_font: str) -> float:
    font_name = _find_font(character, preferred_font)
    return stringWidth(character, font_name, 1) if font_name else 0


@cache
def _find_font(character: str, preferred_font: str) -> str | None:
    font_names = (preferred_font, SHAPED_FONT, *CJK_FONTS)
    return next((name for name in font_names if ord(character) in _register_font(name)), None)


@cache
def _register_font(font_name: str) -> frozenset[int]:
    """Register the font on first use and return its code points."""
    if font_name in CJK_FONTS:
        content = (files("rendercv_fonts") / "Noto Sans" / f"{font_name}-Regular.ttf").read_bytes()
    else:
        content = pymupdf_fonts.myfont(PYMUPDF_FONT_CODES[font_name])
    font = TTFont(font_name, BytesIO(content))
    registerFont(font)
    return frozenset(font.face.charToGlyph)
