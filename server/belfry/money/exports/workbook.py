from collections.abc import Sequence
from io import BytesIO
from typing import Any

from openpyxl import Workbook
from openpyxl.cell import Cell
from openpyxl.styles import Font, PatternFill
from openpyxl.styles.numbers import FORMAT_DATE_XLSX14, FORMAT_GENERAL, FORMAT_TEXT
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.worksheet import Worksheet

from belfry.money.expenses.money import convert_to_major_units, get_exponent
from belfry.money.expenses.splits import sum_by_member
from belfry.money.exports.report import Report, ReportRow

FormattedValue = tuple[Any, str]
"""A cell's value and number format."""
ColumnHeader = tuple[str, int]
"""A column's title and width."""

HEADER_FONT = Font(bold=True, color="FFFFFF")
HEADER_FILL = PatternFill("solid", fgColor="047857")
SHARE_HEADERS = [("Space", 18), ("Your share", 14), ("Space currency", 16)]
NO_RATE_VALUE = ("No rate", FORMAT_TEXT)


def render_workbook(report: Report) -> bytes:
    workbook = Workbook()
    workbook.properties.creator, workbook.properties.title = "Belfry", report.title
    workbook.remove(workbook.worksheets[0])
    _fill_expense_sheet(workbook.create_sheet("Expenses"), report)
    _fill_category_sheet(workbook.create_sheet("Categories"), report)
    if report.member_totals:
        _fill_member_sheet(workbook.create_sheet("People"), report)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def _fill_expense_sheet(sheet: Worksheet, report: Report) -> None:
    headers = [
        ("Date", 12),
        ("Description", 40),
        ("Category", 18),
        ("Paid by", 18),
        ("Amount", 14),
        ("Currency", 12),
        ("Rate", 12),
        *(SHARE_HEADERS if report.includes_shares else []),
        (f"Amount in {report.currency}", 18),
        *((f"Share of {member.name}", 18) for member in report.member_totals),
    ]
    rows = []
    for row in report.rows:
        expense, shares = row.expense, sum_by_member(row.expense.shares)
        rows.append(
            [
                (expense.date, FORMAT_DATE_XLSX14),
                (row.description, FORMAT_TEXT),
                (row.category_name, FORMAT_TEXT),
                (row.payer_names, FORMAT_TEXT),
                _format_amount(expense.amount, expense.currency),
                (expense.currency, FORMAT_TEXT),
                (expense.rate, FORMAT_GENERAL),
                *(_format_share(row) if report.includes_shares else []),
                NO_RATE_VALUE if row.amount is None else _format_amount(row.amount, report.currency),
                *(
                    _format_amount(shares[member.member_id], report.currency)
                    for member in report.member_totals
                ),
            ]
        )
    _write_table(sheet, headers, rows)
    sheet.auto_filter.ref = sheet.dimensions


def _fill_category_sheet(sheet: Worksheet, report: Report) -> None:
    totals = [*report.list_category_totals(), ("Total", report.total_amount)]
    rows = [[(name, FORMAT_TEXT), _format_amount(amount, report.currency)] for name, amount in totals]
    if notice := report.describe_unconverted_shares():
        rows.append([(notice, FORMAT_TEXT)])
    _write_table(sheet, [("Category", 28), (f"Amount in {report.currency}", 18)], rows)


def _fill_member_sheet(sheet: Worksheet, report: Report) -> None:
    rows = [
        [
            (member.name, FORMAT_TEXT),
            _format_amount(member.paid_amount, report.currency),
            _format_amount(member.share_amount, report.currency),
        ]
        for member in report.member_totals
    ]
    headers = [("Person", 28), (f"Paid in {report.currency}", 18), (f"Share in {report.currency}", 18)]
    _write_table(sheet, headers, rows)


def _format_share(row: ReportRow) -> list[FormattedValue]:
    return [
        (row.space_name, FORMAT_TEXT),
        _format_amount(row.space_amount, row.space_currency),
        (row.space_currency, FORMAT_TEXT),
    ]


def _format_amount(amount: int, currency: str) -> FormattedValue:
    return convert_to_major_units(amount, currency), f"#,##{0:.{get_exponent(currency)}f}"


def _write_table(
    sheet: Worksheet, headers: Sequence[ColumnHeader], rows: Sequence[Sequence[FormattedValue]]
) -> None:
    header_cells = [_create_cell(sheet, title, FORMAT_TEXT) for title, _width in headers]
    for cell in header_cells:
        cell.font, cell.fill = HEADER_FONT, HEADER_FILL
    sheet.append(header_cells)
    sheet.freeze_panes = "A2"
    for column_number, (_title, width) in enumerate(headers, start=1):
        sheet.column_dimensions[get_column_letter(column_number)].width = width
    for row in rows:
        sheet.append([_create_cell(sheet, value, number_format) for value, number_format in row])


def _create_cell(sheet: Worksheet, value: Any, number_format: str) -> Cell:
    """`Worksheet.append` sets the cell's position."""
    cell = Cell(sheet, row=1, column=1, value=value)
    cell.number_format = number_format
    if isinstance(value, str):
        # openpyxl would store "=1+1" as a formula and "#N/A" as an error.
        cell.data_type = "s"
    return cell
