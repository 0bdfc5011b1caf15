from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from io import BytesIO
from threading import Lock

from reportlab.lib.colors import HexColor
from reportlab.lib.pagesizes import A4
from reportlab.pdfgen.canvas import Canvas

from belfry.exports.pdf_text import BOLD_FONT, TextStyle, draw_line, wrap_text

PAGE_WIDTH, PAGE_HEIGHT = A4
MARGIN = 44
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
BOTTOM_MARGIN = 56
CELL_PADDING = 5
COLUMN_GAP = 8
PARAGRAPH_GAP = 12
MIN_SECTION_HEIGHT = 110

MUTED_COLOR = HexColor("#5B6472")
RULE_COLOR = HexColor("#E5E7EB")
BODY_STYLE = TextStyle(9)
CAPTION_STYLE = TextStyle(8, color=MUTED_COLOR)
COLUMN_TITLE_STYLE = TextStyle(8, BOLD_FONT, MUTED_COLOR)
HEADING_STYLE = TextStyle(14, BOLD_FONT)
HEADER_COLOR = HexColor("#D1FAE5")
LABEL_STYLE = TextStyle(10, BOLD_FONT, HexColor("#047857"))
TITLE_STYLE = TextStyle(24, BOLD_FONT)
SUBTITLE_STYLE = TextStyle(11)

# ReportLab's registered fonts hold mutable state that all documents share.
_render_lock = Lock()


@dataclass(frozen=True)
class HeaderBlock:
    label: str
    title: str
    subtitle: str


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

    def draw_header(self, subject: HeaderBlock, total: HeaderBlock) -> None:
        canvas, right_x = self.canvas, PAGE_WIDTH - MARGIN
        title_lines = wrap_text(subject.title, TITLE_STYLE, CONTENT_WIDTH / 2)
        self.y = PAGE_HEIGHT - 96 - len(title_lines) * TITLE_STYLE.line_height
        canvas.setFillColor(HEADER_COLOR)
        canvas.roundRect(0, self.y, PAGE_WIDTH, PAGE_HEIGHT, radius=28, stroke=0, fill=1)

        label_y, title_y, subtitle_y = PAGE_HEIGHT - 48, PAGE_HEIGHT - 78, self.y + 30
        draw_line(canvas, MARGIN, label_y, subject.label, LABEL_STYLE)
        for line_index, line in enumerate(title_lines):
            draw_line(canvas, MARGIN, title_y - line_index * TITLE_STYLE.line_height, line, TITLE_STYLE)
        draw_line(canvas, MARGIN, subtitle_y, subject.subtitle, SUBTITLE_STYLE)

        draw_line(canvas, right_x, label_y, total.label, LABEL_STYLE, is_right_aligned=True)
        draw_line(canvas, right_x, title_y, total.title, TITLE_STYLE, is_right_aligned=True)
        draw_line(canvas, right_x, subtitle_y, total.subtitle, SUBTITLE_STYLE, is_right_aligned=True)

    def reserve_height(self, height: float) -> bool:
        """Start a new page unless `height` fits on this one, and return whether a page was started."""
        is_full = self.y - height < BOTTOM_MARGIN
        if is_full:
            self.end_page()
        return is_full

    def draw_paragraph(self, text: str, style: TextStyle = BODY_STYLE) -> None:
        lines = wrap_text(text, style, CONTENT_WIDTH)
        self.reserve_height(PARAGRAPH_GAP + len(lines) * style.line_height)
        self.y -= PARAGRAPH_GAP
        for line in lines:
            self.y -= style.line_height
            draw_line(self.canvas, MARGIN, self.y, line, style)

    def draw_heading(self, title: str) -> None:
        self.reserve_height(MIN_SECTION_HEIGHT)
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
        if self.reserve_height(height):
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


def render_document(title: str, footer_text: str, draw_content: Callable[[PageLayout], None]) -> bytes:
    output = BytesIO()
    with _render_lock:
        canvas = Canvas(output, pagesize=A4)
        canvas.setTitle(title)
        canvas.setAuthor("Belfry")
        layout = PageLayout(canvas, f"Belfry · {footer_text}")
        draw_content(layout)
        layout.end_page()
        canvas.save()
    return output.getvalue()
