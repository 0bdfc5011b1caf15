"""Reads Todoist's CSV export of one project."""

import datetime
import re
from dataclasses import dataclass, field, replace
from zoneinfo import ZoneInfo

from belfry.ai.dates.context import DateContext
from belfry.core.schemas import MAX_TITLE_LENGTH, TIME_ZONE_NAMES
from belfry.imports.reading.table import TableRow
from belfry.imports.reading.text import derive_name, shorten_text
from belfry.imports.rows import (
    Row,
    RowKind,
    RowProblem,
    RowRemark,
    SkippedRow,
    build_skipped_row,
    compute_fingerprint,
)
from belfry.imports.tasks.due_dates import Due, is_start_guessed, parse_english_due, parse_iso_due
from belfry.planner.tasks.models import TaskPriority
from belfry.planner.tasks.schemas import MAX_DESCRIPTION_LENGTH

MAX_TITLE_ROW_COUNT = 10
MAX_ESTIMATE_MINUTES = 24 * 60
MAX_PARSED_DATE_COUNT = 300
"""Bounds the date parser's time. A Todoist project holds at most this many tasks."""
PRIORITIES = {1: TaskPriority.HIGH, 2: TaskPriority.MEDIUM}
INTEGER_PATTERN = re.compile(r"(\d{1,6})(?:[.,]0+)?")
MINUTES_BY_UNIT = {"minute": 1, "day": MAX_ESTIMATE_MINUTES}


@dataclass(kw_only=True)
class TaskRow(Row):
    """`description` is the title."""

    paragraphs: list[str]
    priority: TaskPriority
    estimate_minutes: int | None = None
    due: Due | None = None
    time_zone: str | None = None
    """The zone in which `due` is read. None means the user's."""
    parent: "TaskRow | None" = None
    """The task of a subtask."""

    @property
    def text(self) -> str:
        return "\n\n".join(filter(None, self.paragraphs))[:MAX_DESCRIPTION_LENGTH]

    @property
    def parent_number(self) -> int | None:
        return self.parent.number if self.parent else None

    @property
    def date(self) -> datetime.date | None:
        return self.due.day if self.due else None


@dataclass(frozen=True)
class TodoistExport:
    project_name: str
    rows: list[TaskRow] = field(default_factory=list)
    skipped_rows: list[SkippedRow] = field(default_factory=list)


def find_todoist_header(rows: list[TableRow]) -> TableRow | None:
    headers = (
        row for row in rows[:MAX_TITLE_ROW_COUNT] if {"TYPE", "CONTENT"} <= set(map(str.upper, row.cells))
    )
    return next(headers, None)


def read_todoist(rows: list[TableRow], header: TableRow, file_name: str, dates: DateContext) -> TodoistExport:
    reader = _TodoistReader(header, TodoistExport(derive_name(file_name, "Todoist")), dates)
    for row in rows:
        if row.number > header.number:
            reader.read_row(row)
    for task in reader.export.rows:
        if len(task.text) == MAX_DESCRIPTION_LENGTH:
            task.remarks.append(RowRemark.TRUNCATED_TEXT)
    return reader.export


class _TodoistReader:
    def __init__(self, header: TableRow, export: TodoistExport, dates: DateContext) -> None:
        self.export = export
        self._indexes = {name.upper(): index for index, name in enumerate(header.cells)}
        self._dates = dates
        self._parsed_dues: dict[tuple[str, str | None], Due | None] = {}
        self._section = ""
        self._top_level_task: TaskRow | None = None
        self._previous_task: TaskRow | None = None

    def read_row(self, row: TableRow) -> None:
        content = self._get_value(row, "CONTENT")
        match self._get_value(row, "TYPE").lower():
            case "meta":
                pass
            case "section":
                self._section = shorten_text(content, MAX_TITLE_LENGTH)
                self._top_level_task = self._previous_task = None
            case "task" if content:
                self._previous_task = self._read_task(row, content)
                self.export.rows.append(self._previous_task)
            case "note" if self._previous_task:
                self._previous_task.paragraphs.append(content)
            case _:
                self.export.skipped_rows.append(build_skipped_row(row, RowProblem.NOT_A_TASK))

    def _get_value(self, row: TableRow, name: str) -> str:
        return row.get_cell(self._indexes.get(name))

    def _get_integer(self, row: TableRow, name: str) -> int:
        """Return 0 for any other value."""
        match = INTEGER_PATTERN.fullmatch(self._get_value(row, name))
        return int(match[1]) if match else 0

    def _read_task(self, row: TableRow, content: str) -> TaskRow:
        """Whatever has no field in Belfry is kept in the description."""
        parent = self._top_level_task if self._get_integer(row, "INDENT") > 1 else None
        task = TaskRow(
            number=row.number,
            kind=RowKind.TASK,
            description=shorten_text(content, MAX_TITLE_LENGTH),
            # The date is left out, because a task is rescheduled between two exports.
            fingerprint=compute_fingerprint(
                content, parent.fingerprint if parent else self.export.project_name.casefold()
            ),
            paragraphs=[self._get_value(row, "DESCRIPTION")],
            priority=PRIORITIES.get(self._get_integer(row, "PRIORITY"), TaskPriority.LOW),
        )
        if len(content) > MAX_TITLE_LENGTH:
            task.remarks.append(RowRemark.SHORTENED)
            task.paragraphs.insert(0, content)
        self._add_due(task, row)
        if parent is None:
            self._top_level_task = task
        elif task.due:
            # A step has no date, so it would be missing from Today.
            task.paragraphs.append(f"Part of: {parent.description}")
        else:
            task.kind, task.parent = RowKind.SUBTASK, parent
        self._add_estimate(task, row)
        if deadline := self._get_value(row, "DEADLINE"):
            task.paragraphs.append(f"Deadline: {deadline}")
        if self._section and task.kind is RowKind.TASK:
            task.paragraphs.append(f"Section: {self._section}")
        return task

    def _add_due(self, task: TaskRow, row: TableRow) -> None:
        text = self._get_value(row, "DATE")
        if not text:
            return
        time_zone = self._get_value(row, "TIMEZONE")
        task.time_zone = time_zone if time_zone in TIME_ZONE_NAMES else None
        task.due = self._parse_due(text, self._get_value(row, "DATE_LANG"), task.time_zone)
        if task.due is None:
            task.remarks.append(RowRemark.UNREAD_DATE)
            task.paragraphs.append(f"Date in Todoist: {text}")
        elif task.due.repeat_rule:
            task.remarks.append(RowRemark.REPEATS)
            if is_start_guessed(text, task.due.repeat_rule):
                task.remarks.append(RowRemark.GUESSED_START)

    def _parse_due(self, text: str, language: str, time_zone: str | None) -> Due | None:
        context = self._dates
        if time_zone:
            context = replace(context, now=context.now.astimezone(ZoneInfo(time_zone)))
        if (due := parse_iso_due(text, context)) or language.lower() not in ("", "en"):
            return due
        if (text, time_zone) not in self._parsed_dues and len(self._parsed_dues) < MAX_PARSED_DATE_COUNT:
            self._parsed_dues[text, time_zone] = parse_english_due(text, context)
        due = self._parsed_dues.get((text, time_zone))
        # A task repeats in the user's time zone, where the days of this rule would be other days.
        if (
            due
            and due.repeat_rule
            and due.instant
            and due.instant.astimezone(self._dates.now.tzinfo).date() != due.day
        ):
            return None
        return due

    def _add_estimate(self, task: TaskRow, row: TableRow) -> None:
        duration, unit = self._get_value(row, "DURATION"), self._get_value(row, "DURATION_UNIT").lower()
        minutes = self._get_integer(row, "DURATION") * MINUTES_BY_UNIT.get(unit, 0)
        if 0 < minutes <= MAX_ESTIMATE_MINUTES and task.kind is RowKind.TASK:
            task.estimate_minutes = minutes
        elif duration:
            task.paragraphs.append(f"Duration: {duration} {unit}")
