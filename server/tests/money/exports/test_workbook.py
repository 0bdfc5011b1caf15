from datetime import date
from io import BytesIO

import pytest
from openpyxl import load_workbook

from tests.money.exports.helpers import download_export


def read_rows(space, sheet_index=0):
    """Return each row's cells by column title."""
    header, *rows = load_workbook(BytesIO(download_export(space, "xlsx"))).worksheets[sheet_index].rows
    return [{title.value: cell for title, cell in zip(header, row, strict=True)} for row in rows]


def test_first_sheet_has_a_typed_date_for_each_expense_of_the_month(personal_space, shared_space):
    shared_space.create_expense(100)
    for day in ("2026-12-31", "2027-01-31", "2027-01-01", "2027-02-01"):
        personal_space.create_expense(100, date=day)

    assert [row["Date"].value.date() for row in read_rows(personal_space)] == [
        date(2027, 1, 1),
        date(2027, 1, 31),
    ]


def test_foreign_expense_has_its_original_and_base_amounts(personal_space):
    personal_space.create_expense(1000, currency="JPY", rate="0.0062")

    [row] = read_rows(personal_space)

    assert [row[title].value for title in ("Amount", "Currency", "Amount in EUR")] == [1000, "JPY", 6.2]


@pytest.mark.parametrize(
    ("note", "expected_text"),
    [("=1+1", "=1+1"), ("#N/A", "#N/A"), ("lunch <b> Sam", "lunch <b> Sam"), ("tea\vcake", "tea cake")],
)
def test_note_stays_text(personal_space, note, expected_text):
    personal_space.create_expense(100, note=note)

    cell = read_rows(personal_space)[0]["Description"]

    assert (cell.data_type, cell.value) == ("s", expected_text)


def test_refund_stays_a_number(personal_space):
    personal_space.create_expense(-500)

    assert read_rows(personal_space)[0]["Amount in EUR"].value == -5


def test_shared_space_has_a_share_column_per_member(shared_space):
    shared_space.create_expense(1001, shared_with=[shared_space.create_member("Jonas")])

    [row] = read_rows(shared_space)

    assert (row["Share of Maya"].value, row["Share of Jonas"].value) == (5.01, 5)


def test_category_sheet_ends_with_the_total(personal_space):
    personal_space.create_expense(1250)
    personal_space.create_expense(-500)

    assert [cell.value for cell in read_rows(personal_space, sheet_index=1)[-1].values()] == ["Total", 7.5]
