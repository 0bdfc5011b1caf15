from textwrap import shorten

from reportlab.lib.colors import HexColor, white

from belfry.core.date_formats import format_date_with_year, format_day_and_month
from belfry.exports.pdf_layout import CONTENT_WIDTH, MARGIN, Column, HeaderBlock, PageLayout, render_document
from belfry.exports.pdf_text import BOLD_FONT, TextStyle
from belfry.money.expenses.money import format_money
from belfry.money.exports.report import Report, ReportRow

TOTAL_STYLE = TextStyle(9, BOLD_FONT)
SLICE_COLORS = [
    HexColor(code)
    for code in ("#3B82F6", "#10B981", "#F59E0B", "#8B5CF6", "#EC4899", "#06B6D4", "#F97316", "#9CA3AF")
]
CHART_RADIUS = 68
CHART_HOLE_RADIUS = 44
MAX_PAYER_TEXT_LENGTH = 120
NOTICE_MARGIN = 12


def render_pdf(report: Report) -> bytes:
    return render_document(report.title, report.period_text, lambda layout: _draw_report(layout, report))


def _draw_report(layout: PageLayout, report: Report) -> None:
    count_text = "1 expense" if len(report.rows) == 1 else f"{len(report.rows):,} expenses"
    layout.draw_header(
        HeaderBlock("Expense report", report.space_name, report.period_text),
        HeaderBlock("Total spent", format_money(report.total_amount, report.currency), count_text),
    )
    if notice := report.describe_unconverted_shares():
        layout.y -= NOTICE_MARGIN
        layout.draw_row([Column("", CONTENT_WIDTH)], [notice], TOTAL_STYLE)
    if report.list_category_totals():
        _draw_categories(layout, report)
    if report.member_totals:
        _draw_members(layout, report)
    _draw_expenses(layout, report)


def _list_slices(report: Report) -> list[tuple[str, int]]:
    """The categories beyond the available colours share the last slice."""
    totals = report.list_category_totals()
    if len(totals) <= len(SLICE_COLORS):
        return totals
    last_index = len(SLICE_COLORS) - 1
    remainder = totals[last_index:]
    return [*totals[:last_index], (f"{len(remainder)} more", sum(amount for _name, amount in remainder))]


def _draw_categories(layout: PageLayout, report: Report) -> None:
    layout.draw_heading("By category")
    canvas, slices = layout.canvas, _list_slices(report)
    chart_top = layout.y - 6
    chart_bottom = chart_top - 2 * CHART_RADIUS
    columns = [Column("Category", 170), Column("Share", 50, True), Column("Amount", 100, True)]
    # A category whose refunds exceed its expenses has a row but no slice.
    positive_total = sum(amount for _name, amount in slices if amount > 0)
    angle = 90.0
    for (name, amount), color in zip(slices, SLICE_COLORS, strict=False):
        fraction = amount / positive_total if amount > 0 else 0
        canvas.setFillColor(color)
        canvas.circle(MARGIN + 175, layout.y - 11, 4, stroke=0, fill=1)
        if fraction:
            chart_right = MARGIN + 2 * CHART_RADIUS
            canvas.wedge(
                MARGIN, chart_bottom, chart_right, chart_top, angle, -360 * fraction, stroke=0, fill=1
            )
            angle -= 360 * fraction
        layout.draw_row(columns, [name, f"{fraction:.0%}", format_money(amount, report.currency)])
    canvas.setFillColor(white)
    canvas.circle(MARGIN + CHART_RADIUS, chart_top - CHART_RADIUS, CHART_HOLE_RADIUS, stroke=0, fill=1)
    layout.y = min(layout.y, chart_bottom)


def _draw_members(layout: PageLayout, report: Report) -> None:
    layout.draw_heading("By person")
    layout.draw_table(
        [Column("Person", CONTENT_WIDTH - 220), Column("Paid", 110, True), Column("Their share", 110, True)],
        [
            [
                member.name,
                format_money(member.paid_amount, report.currency),
                format_money(member.share_amount, report.currency),
            ]
            for member in report.member_totals
        ],
    )


def _format_original_amount(row: ReportRow, report: Report) -> str:
    if row.space_currency != report.currency:
        return format_money(row.space_amount, row.space_currency)
    is_whole_expense = row.space_amount == row.expense.base_amount
    if is_whole_expense and row.expense.currency != report.currency:
        return format_money(row.expense.amount, row.expense.currency)
    return ""


def _format_row(row: ReportRow, report: Report) -> dict[str, str]:
    """Return the row's texts by column title."""
    day = row.expense.date
    return {
        "Date": format_day_and_month(day) if report.period.is_calendar_month else format_date_with_year(day),
        "Description": row.description,
        "Category": row.category_name,
        "Space": row.space_name,
        "Paid by": shorten(row.payer_names, MAX_PAYER_TEXT_LENGTH, placeholder=" and others"),
        "Original": _format_original_amount(row, report),
        "Amount": "No rate" if row.amount is None else format_money(row.amount, report.currency),
    }


def _draw_expenses(layout: PageLayout, report: Report) -> None:
    columns = [Column("Date", 44 if report.period.is_calendar_month else 70), Column("Category", 82)]
    if report.includes_shares:
        columns.append(Column("Space", 70))
    if report.member_totals:
        columns.append(Column("Paid by", 70))
    if any(_format_original_amount(row, report) for row in report.rows):
        columns.append(Column("Original", 88, True))
    columns.append(Column("Amount", 88, True))
    columns.insert(1, Column("Description", CONTENT_WIDTH - sum(column.width for column in columns)))

    rows = [_format_row(row, report) for row in report.rows]
    total_row = {"Date": "Total", "Amount": format_money(report.total_amount, report.currency)}
    layout.draw_heading(
        "Your expenses, and your share of shared ones" if report.includes_shares else "Expenses"
    )
    layout.draw_table(columns, ([row[column.title] for column in columns] for row in rows))
    layout.draw_row(columns, [total_row.get(column.title, "") for column in columns], TOTAL_STYLE)
