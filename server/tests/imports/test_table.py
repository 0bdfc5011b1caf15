from datetime import date
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl import Workbook

from belfry.core.limits.body_limit import MAX_IMPORT_FILE_BYTES
from belfry.imports.reading import table
from belfry.imports.reading.table import FileTooLargeError, UnreadableFileError, read_table
from tests.imports.helpers import join_lines, read_file


def build_workbook(**rows_by_sheet):
    workbook, file = Workbook(write_only=True), BytesIO()
    for name, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    workbook.save(file)
    return file.getvalue()


def build_archive(name, content):
    file = BytesIO()
    with ZipFile(file, "w", ZIP_DEFLATED) as archive:
        archive.writestr(name, content)
    return file.getvalue()


def test_workbook_cells_are_read_by_value():
    content = build_workbook(Sheet=[["Date", "Text", "Amount"], [date(2026, 3, 4), "Rent", -1050.5]])

    [row] = read_file(content).rows

    assert (row.date, row.description, row.amount) == (date(2026, 3, 4), "Rent", 105050)


def test_longest_sheet_is_read_and_named():
    result = read_table(build_workbook(Cover=[["Bank"]], Transactions=[["a"], ["b"]]))

    assert (result.sheet_name, len(result.rows)) == ("Transactions", 2)


def test_blank_rows_keep_the_spreadsheet_numbering():
    assert [row.number for row in read_table(join_lines("a,b", "", ",", "c,d")).rows] == [1, 4]


def test_workbook_with_an_xml_entity_is_refused():
    content = build_archive("xl/workbook.xml", '<!DOCTYPE a [<!ENTITY b "c">]><a/>'.encode("utf-16"))

    with pytest.raises(UnreadableFileError, match="entity"):
        read_table(content)


def test_nul_character_is_dropped():
    content = join_lines(
        "Date,Description,Amount", *["2026-03-04,Corner shop,-7.50"] * 5, "2026-03-05,Gy\0m,-9.00"
    )

    assert read_table(content).rows[-1].cells[1] == "Gym"


def test_stray_quote_does_not_swallow_later_rows():
    rows = read_table(join_lines("a,b,c", 'd,"e,f', "g,h,i")).rows

    assert rows[2].cells == ["g", "h", "i"]


@pytest.mark.parametrize(
    "build_content",
    [
        pytest.param(lambda: b"a" * (MAX_IMPORT_FILE_BYTES + 1), id="bytes"),
        pytest.param(lambda: b"a,b\n" * (table.MAX_ROW_COUNT + 1), id="rows"),
        pytest.param(
            lambda: build_archive("xl/sharedStrings.xml", bytes(table.MAX_EXPANDED_BYTES + 1)), id="expanded"
        ),
        pytest.param(
            lambda: build_archive("xl/styles.xml", b"<xf/>" * (table.MAX_OTHER_TAG_COUNT + 1)), id="tags"
        ),
    ],
)
def test_file_past_a_limit_is_refused(build_content):
    with pytest.raises(FileTooLargeError):
        read_table(build_content())


@pytest.mark.parametrize(
    "content",
    [b"", bytes(range(256)), b"PK\x03\x04 truncated", build_archive("photo.jpg", b"x"), b"Dear Maya,\nhello"],
    ids=["empty", "binary", "truncated", "other archive", "prose"],
)
def test_file_without_transactions_is_unreadable(content):
    with pytest.raises(UnreadableFileError):
        read_file(content)
