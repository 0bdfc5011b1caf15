"""One grid per month, with a row per reminder and time of day. Its symbols also differ in monochrome."""

from calendar import monthrange
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, time
from itertools import groupby
from typing import NamedTuple

from reportlab.lib.colors import Color, HexColor
from reportlab.pdfgen.canvas import Canvas

from belfry.exports.pdf_layout import CAPTION_STYLE, COLUMN_GAP, MARGIN, MUTED_COLOR, PAGE_WIDTH, PageLayout
from belfry.exports.pdf_text import BOLD_FONT, TextStyle, draw_line, wrap_text
from belfry.reminders.history.models import Outcome, OutcomeKind
from belfry.reminders.history.report import HistoryReport

CELL_SIZE = 10
CELL_PITCH = 11.5
ROW_GAP = 4
TIME_WIDTH = 42
LEGEND_ITEM_WIDTH = 66
MONTH_HEADER_HEIGHT = 28
GRID_LEFT = PAGE_WIDTH - MARGIN - 31 * CELL_PITCH
TITLE_WIDTH = GRID_LEFT - MARGIN - TIME_WIDTH - COLUMN_GAP
MONTH_STYLE = TextStyle(9, BOLD_FONT)
ROW_STYLE = TextStyle(8)
DAY_STYLE = TextStyle(6, color=MUTED_COLOR)
GRAY = HexColor("#EEF0EE")
CHECK_STROKES = [(2.6, 5, 4.3, 3.2), (4.3, 3.2, 7.5, 6.9)]


@dataclass(frozen=True)
class Appearance:
    label: str
    fill_color: Color
    stroke_color: Color
    strokes: Sequence[tuple[float, float, float, float]]
    """Line segments, in points from the cell's bottom left corner."""


KIND_APPEARANCE = {
    OutcomeKind.CONFIRMED: Appearance("On time", HexColor("#D1FAE5"), HexColor("#047857"), CHECK_STROKES),
    OutcomeKind.LATE: Appearance(
        "Late", HexColor("#FDE68A"), HexColor("#92400E"), [(3.8, 7.4, 3.8, 3), (3.8, 3, 6.8, 3)]
    ),
    OutcomeKind.MISSED: Appearance(
        "Missed", HexColor("#FECACA"), HexColor("#B91C1C"), [(3, 3, 7, 7), (3, 7, 7, 3)]
    ),
    OutcomeKind.CONFIRMED_BY_OTHER: Appearance("By others", GRAY, MUTED_COLOR, CHECK_STROKES),
    OutcomeKind.PAUSED: Appearance("Paused", GRAY, MUTED_COLOR, [(3.8, 3, 3.8, 7), (6.2, 3, 6.2, 7)]),
    OutcomeKind.SKIPPED: Appearance("Skipped", GRAY, MUTED_COLOR, [(3, 5, 7, 5)]),
    OutcomeKind.NOT_SENT: Appearance("Not sent", GRAY, MUTED_COLOR, [(3, 3, 7, 7)]),
}


class RowKey(NamedTuple):
    time_of_day: time
    time_text: str
    title: str


def get_row_title(outcome: Outcome) -> str:
    return outcome.title if outcome.is_repeating else "One-off reminders"


def draw_grids(layout: PageLayout, report: HistoryReport) -> None:
    _draw_legend(layout, {outcome.kind for outcome in report.outcomes})
    for month, outcomes in groupby(
        report.outcomes, lambda outcome: report.to_local_time(outcome.scheduled_at).date().replace(day=1)
    ):
        _draw_month(layout, month, _group_cells(report, outcomes))


def _group_cells(report: HistoryReport, outcomes: Iterable[Outcome]) -> dict[RowKey, dict[int, OutcomeKind]]:
    """Return each row's outcome by day of the month."""
    rows: dict[RowKey, dict[int, OutcomeKind]] = defaultdict(dict)
    precedence = list(OutcomeKind)
    for outcome in sorted(outcomes, key=lambda outcome: precedence.index(outcome.kind)):
        local_time, title = report.to_local_time(outcome.scheduled_at), get_row_title(outcome)
        if outcome.is_repeating:
            key = RowKey(local_time.time(), report.format_time(outcome.scheduled_at), title)
        else:
            key = RowKey(time.max, "", title)
        rows[key].setdefault(local_time.day, outcome.kind)
    return rows


def _draw_legend(layout: PageLayout, present_kinds: set[OutcomeKind]) -> None:
    layout.y -= CELL_SIZE + ROW_GAP
    for index, kind in enumerate(kind for kind in KIND_APPEARANCE if kind in present_kinds):
        x = MARGIN + index * LEGEND_ITEM_WIDTH
        _draw_cell(layout.canvas, x, layout.y, kind)
        draw_line(layout.canvas, x + CELL_SIZE + 4, layout.y + 2, KIND_APPEARANCE[kind].label, CAPTION_STYLE)


def _draw_month(layout: PageLayout, month: date, rows: dict[RowKey, dict[int, OutcomeKind]]) -> None:
    for row_index, key in enumerate(sorted(rows)):
        lines = wrap_text(key.title, ROW_STYLE, TITLE_WIDTH)
        height = len(lines) * ROW_STYLE.line_height + ROW_GAP
        is_new_page = layout.reserve_height(MONTH_HEADER_HEIGHT + height)
        if is_new_page or row_index == 0:
            _draw_month_header(layout, month)
        baseline = layout.y - ROW_STYLE.size
        draw_line(layout.canvas, MARGIN, baseline, key.time_text, CAPTION_STYLE)
        for line_index, line in enumerate(lines):
            line_y = baseline - line_index * ROW_STYLE.line_height
            draw_line(layout.canvas, MARGIN + TIME_WIDTH, line_y, line, ROW_STYLE)
        for day, kind in rows[key].items():
            _draw_cell(layout.canvas, _get_cell_x(day), layout.y - CELL_SIZE, kind)
        layout.y -= height


def _draw_month_header(layout: PageLayout, month: date) -> None:
    layout.y -= MONTH_HEADER_HEIGHT
    baseline = layout.y + 5
    draw_line(layout.canvas, MARGIN, baseline, f"{month:%B %Y}", MONTH_STYLE)
    for day in range(1, monthrange(month.year, month.month)[1] + 1):
        text_inset = 3.3 if day < 10 else 1.6
        draw_line(layout.canvas, _get_cell_x(day) + text_inset, baseline, str(day), DAY_STYLE)


def _get_cell_x(day: int) -> float:
    return GRID_LEFT + (day - 1) * CELL_PITCH


def _draw_cell(canvas: Canvas, x: float, y: float, kind: OutcomeKind) -> None:
    """Each symbol is defined once as a form XObject, because a long report has thousands of cells."""
    if not canvas.hasForm(kind):
        _define_symbol(canvas, kind)
    canvas.saveState()
    canvas.translate(x, y)
    canvas.doForm(kind)
    canvas.restoreState()


def _define_symbol(canvas: Canvas, kind: OutcomeKind) -> None:
    appearance = KIND_APPEARANCE[kind]
    canvas.beginForm(kind)
    canvas.setFillColor(appearance.fill_color)
    canvas.roundRect(0, 0, CELL_SIZE, CELL_SIZE, radius=2.5, stroke=0, fill=1)
    canvas.setStrokeColor(appearance.stroke_color)
    canvas.setLineCap(1)
    canvas.lines(appearance.strokes)
    canvas.endForm()
