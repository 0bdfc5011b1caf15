from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from reportlab.lib.colors import HexColor
from reportlab.lib.pagesizes import A4
from reportlab.pdfgen.canvas import Canvas

from belfry.money.exports.pdf_text import BOLD_FONT, TextStyle, draw_line, wrap_text

PAGE_WIDTH, PAGE_HEIGHT = A4
MARGIN = 44
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
BOTTOM_MARGIN = 56
CELL_PADDING = 5
COLUMN_GAP = 8
MIN_SECTION_HEIGHT = 110

MUTED_COLOR = HexColor("#5B6472")
RULE_COLOR = HexColor("#E5E7EB")
BODY_STYLE = TextStyle(9)
CAPTION_STYLE = TextStyle(8, color=MUTED_COLOR)
COLUMN_TITLE_STYLE = TextStyle(8, BOLD_FONT, MUTED_COLOR)
HEADING_STYLE = TextStyle(14, BOLD_FONT)


@dataclass(frozen=True)
class Column:
    title: str
    width: float
    is_right_aligned: bool = False


class PageLayout:
    """Draws from the top of the page down, and starts a new page when the next item does not fit."""

    def __init__(self, canvas: Canvas, footer_text: str) -> None:
        self.canvas = canvas
        self.y = PAGE_HEIGHT
        self._footer_text = footer_text

    def draw_heading(self, title: str) -> None:
        if self.y - MIN_SECTION_HEIGHT < BOTTOM_MARGIN:
            self.end_page()
        self.y -= 38
        draw_line(self.canvas, MARGIN, self.y, title, HEADING_STYLE)
        self.y -= 8

    def draw_table(self, columns: Sequence[Column], rows: Iterable[Sequence[str]]) -> None:
        self._draw_column_titles(columns)
        for row in rows:
            self.draw_row(columns, row)

    def draw_row(
        self, columns: Sequence[Column], texts: Sequence[str], style: TextStyle = BODY_STYLE
    ) -> None:
        """The last column ends at the right margin."""
        cells = [
            wrap_text(text, style, column.width - COLUMN_GAP)
            for column, text in zip(columns, texts, strict=True)
        ]
        height = max(len(lines) for lines in cells) * style.line_height + 2 * CELL_PADDING
        if self.y - height < BOTTOM_MARGIN:
            self.end_page()
            self._draw_column_titles(columns)

        x = PAGE_WIDTH - MARGIN - sum(column.width for column in columns)
        self.canvas.setStrokeColor(RULE_COLOR)
        self.canvas.line(x, self.y - height, PAGE_WIDTH - MARGIN, self.y - height)
        for column, lines in zip(columns, cells, strict=True):
            anchor_x = x + column.width if column.is_right_aligned else x
            for line_index, line in enumerate(lines):
                baseline = self.y - CELL_PADDING - style.size - line_index * style.line_height
                draw_line(self.canvas, anchor_x, baseline, line, style, column.is_right_aligned)
            x += column.width
        self.y -= height

    def end_page(self) -> None:
        page_text = f"Page {self.canvas.getPageNumber()}"
        draw_line(self.canvas, MARGIN, 30, self._footer_text, CAPTION_STYLE)
        draw_line(self.canvas, PAGE_WIDTH - MARGIN, 30, page_text, CAPTION_STYLE, is_right_aligned=True)
        self.canvas.showPage()
        self.y = PAGE_HEIGHT - MARGIN

    def _draw_column_titles(self, columns: Sequence[Column]) -> None:
        self.draw_row(columns, [column.title for column in columns], COLUMN_TITLE_STYLE)
