from collections import Counter, defaultdict

from belfry.core.date_formats import format_date_with_year
from belfry.exports.pdf_layout import (
    CAPTION_STYLE,
    CONTENT_WIDTH,
    Column,
    HeaderBlock,
    PageLayout,
    render_document,
)
from belfry.reminders.delivery.content.time_formats import format_time, format_zone_name
from belfry.reminders.delivery.models import AcknowledgementMethod
from belfry.reminders.history.models import Outcome, OutcomeKind
from belfry.reminders.history.outcomes import LATE_MINUTES, ConfirmationRate, compute_rate
from belfry.reminders.history.pdf_grid import KIND_APPEARANCE, draw_grids, get_row_title
from belfry.reminders.history.report import HistoryReport

MAX_EXCEPTION_COUNT = 200
COUNTED_KINDS = [OutcomeKind.CONFIRMED, OutcomeKind.LATE, OutcomeKind.MISSED]
COUNT_COLUMN_WIDTH = 50
RATE_COLUMN_WIDTH = 62
METHOD_TEXTS = {
    AcknowledgementMethod.APP: "in the app",
    AcknowledgementMethod.REPLY: "by reply",
    AcknowledgementMethod.LINK: "by link",
    AcknowledgementMethod.KEYPAD: "during a call",
    None: "in the app",
}


def render_pdf(report: HistoryReport) -> bytes:
    title = f"{report.name} · {_format_period(report)}"
    return render_document(title, title, lambda layout: _draw_report(layout, report))


def _draw_report(layout: PageLayout, report: HistoryReport) -> None:
    rate = compute_rate(outcome.kind for outcome in report.outcomes)
    layout.draw_header(
        HeaderBlock("Reminder report", report.name, _format_period(report)),
        HeaderBlock("Confirmed", _format_rate(rate), f"{rate.confirmed_count:,} of {rate.asked_count:,}"),
    )
    if not report.outcomes:
        layout.draw_paragraph("No reminders were due in this period.")
        return
    layout.draw_paragraph(
        "“Confirmed” means that the reminder was answered or marked done. Belfry cannot see what "
        f"happened after that. “Late” is confirmed more than {LATE_MINUTES} minutes after it was due, and "
        "“missed” is sent but never confirmed. Reminders that were paused, skipped, not sent or "
        f"answered by others are not counted. Times are {format_zone_name(report.person.time_zone)}."
    )
    _draw_totals(layout, report)
    layout.draw_heading("Day by day")
    draw_grids(layout, report)
    _draw_exceptions(layout, report)


def _draw_totals(layout: PageLayout, report: HistoryReport) -> None:
    counts_by_title: dict[str, Counter[OutcomeKind]] = defaultdict(Counter)
    for outcome in report.outcomes:
        counts_by_title[get_row_title(outcome)][outcome.kind] += 1
    present_kinds = {*COUNTED_KINDS, *(outcome.kind for outcome in report.outcomes)}
    kinds = [kind for kind in KIND_APPEARANCE if kind in present_kinds]
    layout.draw_heading("By reminder")
    layout.draw_table(
        [
            Column("Reminder", CONTENT_WIDTH - len(kinds) * COUNT_COLUMN_WIDTH - RATE_COLUMN_WIDTH),
            *(Column(KIND_APPEARANCE[kind].label, COUNT_COLUMN_WIDTH, True) for kind in kinds),
            Column("Confirmed", RATE_COLUMN_WIDTH, True),
        ],
        (
            [title, *(f"{counts[kind]:,}" for kind in kinds), _format_rate(compute_rate(counts.elements()))]
            for title, counts in counts_by_title.items()
        ),
    )


def _draw_exceptions(layout: PageLayout, report: HistoryReport) -> None:
    outcomes = [
        outcome for outcome in report.outcomes if outcome.kind in (OutcomeKind.LATE, OutcomeKind.MISSED)
    ]
    if not outcomes:
        return
    layout.draw_heading("Late and missed")
    layout.draw_table(
        [
            Column("Date", 72),
            Column("Due", 52),
            Column("Reminder", CONTENT_WIDTH - 324),
            Column("Result", 200),
        ],
        (
            [
                format_date_with_year(report.to_local_time(outcome.scheduled_at)),
                report.format_time(outcome.scheduled_at),
                outcome.title,
                _describe_result(report, outcome),
            ]
            for outcome in outcomes[-MAX_EXCEPTION_COUNT:]
        ),
    )
    if len(outcomes) > MAX_EXCEPTION_COUNT:
        text = (
            f"These are the latest {MAX_EXCEPTION_COUNT} of {len(outcomes):,}. The totals include them all."
        )
        layout.draw_paragraph(text, CAPTION_STYLE)


def _describe_result(report: HistoryReport, outcome: Outcome) -> str:
    if outcome.kind is OutcomeKind.MISSED:
        return "Not confirmed"
    time_text = format_time(
        outcome.ended_at, report.person.time_zone, outcome.scheduled_at, report.person.phone
    )
    return f"Confirmed {METHOD_TEXTS[outcome.acknowledgement_method]}, {time_text}"


def _format_rate(rate: ConfirmationRate) -> str:
    return "\N{EN DASH}" if rate.percentage is None else f"{rate.percentage}%"


def _format_period(report: HistoryReport) -> str:
    return f"{format_date_with_year(report.first_date)} to {format_date_with_year(report.last_date)}"
