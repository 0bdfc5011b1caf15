"""Turns the bytes of a CSV or XLSX file into rows of text, within fixed limits."""

import csv
import re
from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from io import BytesIO, StringIO
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

import chardet
from clevercsv import Detector
from openpyxl import load_workbook

from belfry.core.errors import ApiError
from belfry.core.limits.body_limit import MAX_IMPORT_FILE_BYTES

MAX_ROW_COUNT = 20_000
MAX_ROW_NUMBER = 100_000
"""Bounds the blank rows, which do not count toward `MAX_ROW_COUNT`."""
MAX_COLUMN_COUNT = 64
MAX_SHEET_COUNT = 3
MAX_EXPANDED_BYTES = 25 * 1024 * 1024
MAX_CELL_TAG_COUNT = 1_000_000
MAX_OTHER_TAG_COUNT = 50_000
DIALECT_SAMPLE_LENGTH = 8000
DELIMITERS = ",;\t|~"
ZIP_SIGNATURE = b"PK\x03\x04"
CELL_PART_PATTERN = re.compile(r"xl/(worksheets/|sharedStrings)")
INVISIBLE_PATTERN = re.compile("[\x00\u200b\u200e\u200f\u202a-\u202e\ufeff]")


@dataclass(frozen=True)
class TableRow:
    number: int
    """The row's number in a spreadsheet, from 1."""
    cells: list[str]

    def get_cell(self, index: int | None) -> str:
        return self.cells[index] if index is not None and index < len(self.cells) else ""

    @property
    def filled_cells(self) -> list[str]:
        return [cell for cell in self.cells if cell]


@dataclass(frozen=True)
class Table:
    rows: list[TableRow]
    """Excludes blank rows."""
    sheet_name: str | None = None
    """Set if the workbook has other sheets, which are not imported."""


class FileTooLargeError(ApiError):
    status_code = 413

    def __init__(self, measure: str, limit: int) -> None:
        super().__init__("file_too_large", f"the file's {measure} exceeds {limit}", "content")


class UnreadableFileError(ApiError):
    def __init__(self, detail: str) -> None:
        super().__init__("unreadable_file", detail, "content")


def read_table(content: bytes) -> Table:
    if len(content) > MAX_IMPORT_FILE_BYTES:
        raise FileTooLargeError("size in bytes", MAX_IMPORT_FILE_BYTES)
    return _read_workbook(content) if content.startswith(ZIP_SIGNATURE) else _read_csv(content)


def _read_csv(content: bytes) -> Table:
    detection = chardet.detect(
        content, encoding_era=chardet.EncodingEra.MODERN_WEB, max_bytes=MAX_IMPORT_FILE_BYTES
    )
    if detection["encoding"] is None:
        raise UnreadableFileError("content is neither text nor an XLSX workbook")
    text = INVISIBLE_PATTERN.sub("", content.decode(detection["encoding"], errors="replace"))
    lines = StringIO(text, newline=None).readlines()
    dialect = Detector().detect("".join(lines)[:DIALECT_SAMPLE_LENGTH], delimiters=DELIMITERS)
    delimiter = (dialect and dialect.delimiter) or ","
    try:
        return Table(
            _collect_rows(csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True))
        )
    except csv.Error:
        # A lenient reader would let a stray quote swallow the rows that follow it.
        return Table(_collect_rows(_split_line(line, delimiter) for line in lines))


def _split_line(line: str, delimiter: str) -> list[str]:
    return next(csv.reader([line[: csv.field_size_limit()]], delimiter=delimiter, skipinitialspace=True))


def _read_workbook(content: bytes) -> Table:
    """Read the longest sheet. A formula yields its stored result and is never evaluated."""
    rows_by_sheet = {}
    try:
        _validate_archive_size(content)
        workbook = load_workbook(BytesIO(content), read_only=True, data_only=True, keep_links=False)
        for sheet in workbook.worksheets[:MAX_SHEET_COUNT]:
            # The explicit bounds replace the sheet's declared dimensions, which some banks get wrong.
            values = sheet.iter_rows(max_row=MAX_ROW_NUMBER + 1, max_col=MAX_COLUMN_COUNT, values_only=True)
            rows_by_sheet[sheet.title] = _collect_rows(
                ["" if value is None else _format_value(value) for value in row] for row in values
            )
    except ApiError:
        raise
    except Exception as error:
        # openpyxl passes on the errors of zipfile, zlib, the XML parser and its own descriptors.
        raise UnreadableFileError(f"content is not a valid XLSX workbook: {type(error).__name__}") from error
    name = max(rows_by_sheet, key=lambda name: len(rows_by_sheet[name]), default="")
    return Table(rows_by_sheet.get(name, []), name if len(rows_by_sheet) > 1 else None)


def _validate_archive_size(content: bytes) -> None:
    """`ZipFile` reads no more than a part's declared size. The number of tags bounds the parser's work."""
    with ZipFile(BytesIO(content)) as archive:
        if sum(part.file_size for part in archive.infolist()) > MAX_EXPANDED_BYTES:
            raise FileTooLargeError("expanded size in bytes", MAX_EXPANDED_BYTES)
        # Only these methods are decompressed in bounded chunks.
        if any(part.compress_type not in (ZIP_STORED, ZIP_DEFLATED) for part in archive.infolist()):
            raise UnreadableFileError("the archive uses a compression method that XLSX does not allow")
        tag_counts: Counter[int] = Counter()
        for part in archive.infolist():
            limit = MAX_CELL_TAG_COUNT if CELL_PART_PATTERN.match(part.filename) else MAX_OTHER_TAG_COUNT
            with archive.open(part) as file:
                xml = file.read(part.file_size)
            # Entities could expand further. Dropping the NUL bytes finds a declaration in UTF-16 too.
            if b"<!ENTITY" in xml.replace(b"\0", b""):
                raise UnreadableFileError("a part of the archive declares an XML entity")
            tag_counts[limit] += xml.count(b"<")
            if tag_counts[limit] > limit:
                raise FileTooLargeError("XML tag count", limit)


def _format_value(value: object) -> str:
    if isinstance(value, datetime):
        return value.isoformat(" ").removesuffix(" 00:00:00")
    if isinstance(value, float):
        # Three decimals would look like a group of thousands.
        return f"{value:.4f}".removesuffix("00")
    return str(value)


def _collect_rows(records: Iterable[Sequence[str]]) -> list[TableRow]:
    rows = []
    for number, record in enumerate(records, start=1):
        cells = [cell and INVISIBLE_PATTERN.sub("", cell).strip() for cell in record[:MAX_COLUMN_COUNT]]
        while cells and not cells[-1]:
            cells.pop()
        if cells:
            rows.append(TableRow(number, cells))
        if len(rows) > MAX_ROW_COUNT or number > MAX_ROW_NUMBER:
            raise FileTooLargeError("row count", MAX_ROW_COUNT)
    return rows
