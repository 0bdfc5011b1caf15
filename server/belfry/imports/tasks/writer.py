"""Plans, writes and removes the tasks of a Todoist import."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session, aliased

from belfry.core.limits.usage_limits import LimitName, enforce_usage_limit
from belfry.core.records import get_owned_record, lock_rows
from belfry.core.runtime import Transaction
from belfry.imports.models import Import, ImportedRow, ImportKind
from belfry.imports.records import (
    EarlierRow,
    delete_unchanged_records,
    insert_records,
    load_earlier_rows,
    mark_duplicates,
)
from belfry.imports.rows import RowKind, RowStatus, apply_selections
from belfry.imports.schemas import ImportOptions, ImportPreview, PreviewRow
from belfry.imports.tasks.todoist import TaskRow, TodoistExport
from belfry.planner.tasks.lists import create_task_list
from belfry.planner.tasks.models import Task, TaskList, TaskStep
from belfry.planner.tasks.schemas import TaskListCreate
from belfry.sync.tracking import track_changes


def plan_task_import(
    session: Session, owner_id: UUID, file: TodoistExport, options: ImportOptions
) -> ImportPreview:
    """Set the status and selection of each row of `file`, and return the preview."""
    earlier_rows = load_earlier_rows(session, file.rows, Import.owner_id == owner_id)
    _mark_duplicate_tasks(session, file.rows, earlier_rows)
    apply_selections(file.rows, options.selections, options.duplicate_selections)
    for row in file.rows:
        if row.parent and not row.parent.is_selected and row.parent.earlier_record_id is None:
            row.is_selected = False
    task_list = _find_target_list(session, owner_id, file.project_name, earlier_rows)
    return ImportPreview(
        kind=ImportKind.TODOIST,
        target_id=task_list.id if task_list else None,
        target_name=task_list.name if task_list else file.project_name,
        rows=[PreviewRow.model_validate(row) for row in file.rows],
        skipped_rows=file.skipped_rows,
        questions=[],
        date_readings=[],
        rates=[],
    )


def write_task_import(
    transaction: Transaction, record: Import, file: TodoistExport, is_new_list: bool
) -> None:
    session = transaction.session
    if is_new_list:
        enforce_usage_limit(transaction, LimitName.TASK_LISTS, record.owner_id, 1)
        create_task_list(
            transaction, record.owner_id, TaskListCreate(id=record.target_id, name=record.target_name)
        )
        record.created_ids = [record.target_id]
    tasks = [row for row in file.rows if row.is_selected and row.kind is RowKind.TASK]
    steps = [row for row in file.rows if row.is_selected and row.kind is RowKind.SUBTASK]
    enforce_usage_limit(transaction, LimitName.TASKS, record.owner_id, len(tasks))
    enforce_usage_limit(transaction, LimitName.TASK_STEPS, record.owner_id, len(steps))

    task_values = [_build_task(record, row) for row in tasks]
    task_ids = insert_records(session, record.id, RowKind.TASK, tasks, task_values)
    task_ids_by_number = _load_earlier_task_ids(session, record.owner_id, file)
    task_ids_by_number |= {row.number: task_id for row, task_id in zip(tasks, task_ids, strict=True)}
    step_values = [_build_step(record, row, task_ids_by_number) for row in steps]
    step_ids = insert_records(session, record.id, RowKind.SUBTASK, steps, step_values)
    imported_ids = {*task_ids, *(row.earlier_record_id for row in file.rows)}
    for successor_id in {values["task_id"] for values in step_values} - imported_ids:
        # Reopening the previous occurrence would otherwise delete this one with its new steps.
        get_owned_record(session, Task, record.owner_id, successor_id).is_edited = True
    track_changes(session, Task, [(record.owner_id, task_id) for task_id in task_ids])
    track_changes(session, TaskStep, [(record.owner_id, step_id) for step_id in step_ids])


def undo_task_import(transaction: Transaction, record: Import) -> None:
    """A task to which a later import has added a step is kept like an edited one."""
    session = transaction.session
    record_ids = select(ImportedRow.record_id).filter_by(import_id=record.id)
    lock_rows(session, Task, Task.id.in_(record_ids))
    extended_task_ids = session.scalars(
        select(TaskStep.task_id)
        .where(TaskStep.task_id.in_(record_ids), TaskStep.id.not_in(record_ids))
        .distinct()
    ).all()
    step_ids = delete_unchanged_records(
        session, record.id, RowKind.SUBTASK, TaskStep.task_id.not_in(extended_task_ids)
    )
    task_ids = delete_unchanged_records(session, record.id, RowKind.TASK, Task.id.not_in(extended_task_ids))
    track_changes(session, TaskStep, [(record.owner_id, step_id) for step_id in step_ids])
    track_changes(session, Task, [(record.owner_id, task_id) for task_id in task_ids])
    empty_created_list = session.scalar(
        select(TaskList).where(
            TaskList.id.in_(record.created_ids),
            TaskList.owner_id == record.owner_id,
            ~exists().where(Task.list_id == TaskList.id),
        )
    )
    if empty_created_list:
        session.delete(empty_created_list)


def _mark_duplicate_tasks(
    session: Session, rows: Sequence[TaskRow], earlier_rows: Sequence[EarlierRow]
) -> None:
    """Tasks with one title share a fingerprint, so equal descriptions and schedules are paired first."""
    rows_by_details = defaultdict(list)
    for row in rows:
        schedule = (row.due.repeat_rule or row.due.instant or row.due.day) if row.due else None
        rows_by_details[row.fingerprint, row.text, schedule].append(row)
    unpaired = {earlier_row.record_id: earlier_row for earlier_row in earlier_rows}
    for task in session.scalars(select(Task).where(Task.id.in_(list(unpaired)))):
        schedule = task.repeat_rule or task.due_at or task.due_date
        if candidates := rows_by_details[unpaired[task.id].fingerprint, task.description, schedule]:
            mark_duplicates([candidates.pop(0)], [unpaired.pop(task.id)])
    mark_duplicates([row for row in rows if row.status is RowStatus.NEW], list(unpaired.values()))


def _find_target_list(
    session: Session, owner_id: UUID, name: str, earlier_rows: Sequence[EarlierRow]
) -> TaskList | None:
    """Prefer the list into which `earlier_rows` were imported, which may have been renamed since."""
    lists = select(TaskList).filter_by(owner_id=owner_id).order_by(TaskList.id)
    target_ids = (
        select(Import.target_id)
        .join(ImportedRow)
        .where(
            Import.owner_id == owner_id, ImportedRow.record_id.in_([row.record_id for row in earlier_rows])
        )
    )
    return session.scalar(lists.where(TaskList.id.in_(target_ids))) or session.scalar(
        lists.where(func.lower(TaskList.name) == func.lower(name))
    )


def _load_earlier_task_ids(session: Session, owner_id: UUID, file: TodoistExport) -> dict[int, UUID]:
    """Return the ids by row number. For a repeating task, it is that of the latest occurrence."""
    successor = aliased(Task)
    query = select(Task.id, successor.id).join(successor, successor.id == Task.next_task_id)
    query = query.where(Task.owner_id == owner_id, successor.owner_id == owner_id)
    successor_ids = dict(session.execute(query).all())
    task_ids = {row.number: row.earlier_record_id for row in file.rows if row.earlier_record_id}
    for number in task_ids:
        while task_ids[number] in successor_ids:
            task_ids[number] = successor_ids.pop(task_ids[number])
    return task_ids


def _build_common_values(record: Import, row: TaskRow) -> dict[str, Any]:
    return {"id": uuid4(), "owner_id": record.owner_id, "title": row.description, "description": row.text}


def _build_task(record: Import, row: TaskRow) -> dict[str, Any]:
    due = row.due
    return _build_common_values(record, row) | {
        "list_id": record.target_id,
        "priority": row.priority,
        "estimate_minutes": row.estimate_minutes,
        "due_date": due.day if due and not due.instant else None,
        "due_at": due.instant if due else None,
        "due_time_zone": row.time_zone if due and due.instant else None,
        "repeat_rule": due.repeat_rule if due else None,
        "repeats_from_completion": due.repeats_from_completion if due else False,
    }


def _build_step(record: Import, row: TaskRow, task_ids_by_number: dict[int, UUID]) -> dict[str, Any]:
    task_id = row.parent and task_ids_by_number[row.parent.number]
    return _build_common_values(record, row) | {"task_id": task_id, "is_done": False, "position": row.number}
