from datetime import date
from uuid import UUID

from sqlalchemy import select

from belfry.accounts.models import User
from belfry.core.errors import ApiError
from belfry.core.limits.usage_limits import use_limit_reserve
from belfry.core.records import apply_update, get_owned_record
from belfry.core.repeats.rules import split_rule
from belfry.core.runtime import Transaction
from belfry.planner.tasks import reminders, steps
from belfry.planner.tasks.models import Task, TaskList
from belfry.planner.tasks.schemas import TaskCompletion, TaskCreate, TaskFields, TaskUpdate
from belfry.planner.tasks.successor import reconcile_successor
from belfry.reminders.service import delete_source_reminders
from belfry.reminders.source_changes import rename_source_reminders, reschedule_source_reminders


def create_task(transaction: Transaction, owner_id: UUID, fields: TaskCreate) -> Task:
    _validate_due_fields(fields)
    task = Task(owner_id=owner_id, **fields.model_dump())
    if fields.list_id:
        task.list_id = _find_list_id(transaction, owner_id, fields.list_id)
    _validate_repeat_end(task, _get_time_zone(transaction, task))
    transaction.session.add(task)
    return task


def update_task(transaction: Transaction, owner_id: UUID, task_id: UUID, update: TaskUpdate) -> None:
    _validate_due_fields(update)
    if update.list_id:
        update = update.model_copy(update={"list_id": _find_list_id(transaction, owner_id, update.list_id)})
    task = get_owned_record(transaction.session, Task, owner_id, task_id)
    time_zone = _get_time_zone(transaction, task)
    previous = Task(title=task.title, due_date=task.due_date, due_at=task.due_at)
    if update.due_date or update.due_at:
        if task.repeat_rule:
            task.scheduled_date, task.scheduled_time = task.get_scheduled_due(time_zone)
        # Another device may have set the other due field since this one last synced.
        task.due_date = task.due_at = None
    apply_update(task, update)
    if update.repeat_rule or update.scheduled_date:
        _validate_repeat_end(task, time_zone)
    task.is_edited = True
    rename_source_reminders(transaction, owner_id, task_id, previous.title, task.title)
    reminders.convert_own_times(transaction, task, previous)
    reschedule_source_reminders(transaction, owner_id, task_id)


def delete_task(transaction: Transaction, owner_id: UUID, task_id: UUID) -> None:
    task = get_owned_record(transaction.session, Task, owner_id, task_id)
    delete_source_reminders(transaction, owner_id, task_id)
    steps.delete_task_with_steps(transaction.session, task)


def complete_task(
    transaction: Transaction, owner_id: UUID, task_id: UUID, completion: TaskCompletion
) -> None:
    """Has no effect on a completed task, so two devices that both complete it create one successor."""
    task = get_owned_record(transaction.session, Task, owner_id, task_id)
    if task.done_at:
        return
    task.done_at = completion.done_at
    reminders.close_reminders(transaction, task)
    if task.next_task_id is None:
        _add_successor(transaction, task, completion)


def reopen_task(transaction: Transaction, owner_id: UUID, task_id: UUID) -> None:
    """Undo the completion. A successor is deleted unless it has been edited or completed."""
    task = get_owned_record(transaction.session, Task, owner_id, task_id)
    if task.done_at is None:
        return
    task.done_at = None
    if task.next_task_id:
        _delete_unchanged_successor(transaction, task, task.next_task_id)
    reminders.resume_reminders(transaction, task)


def _find_list_id(transaction: Transaction, owner_id: UUID, list_id: UUID) -> UUID | None:
    """Return None if another device has deleted the list, which leaves the task without one."""
    return transaction.session.scalar(select(TaskList.id).filter_by(id=list_id, owner_id=owner_id))


def _add_successor(transaction: Transaction, task: Task, completion: TaskCompletion) -> None:
    owner = transaction.session.get_one(User, task.owner_id)
    fields = reconcile_successor(task, completion.next_task, completion.done_at, owner.time_zone)
    if fields is None:
        return
    # Successor ids are derived, so a task that was deleted and created again can already have one.
    next_task = _lock_successor(transaction, task, fields.id)
    if next_task is None:
        with use_limit_reserve(transaction.session):
            next_task = create_task(transaction, owner.id, fields)
            steps.copy_steps(transaction.session, task, next_task)
    task.next_task_id = next_task.id
    if next_task.done_at is None:
        reminders.transfer_reminders(transaction, task, next_task)


def _lock_successor(transaction: Transaction, task: Task, successor_id: UUID) -> Task | None:
    # The id of a deleted successor may since have been taken by another account's task.
    query = select(Task).filter_by(id=successor_id, owner_id=task.owner_id)
    return transaction.session.scalar(query.with_for_update())


def _delete_unchanged_successor(transaction: Transaction, task: Task, successor_id: UUID) -> None:
    if next_task := _lock_successor(transaction, task, successor_id):
        if next_task.is_edited or next_task.done_at:
            return
        reminders.transfer_reminders(transaction, next_task, task)
        steps.delete_task_with_steps(transaction.session, next_task)
    task.next_task_id = None


def _validate_due_fields(fields: TaskFields) -> None:
    if fields.due_date and fields.due_at:
        detail = f"due_date={fields.due_date} and due_at={fields.due_at.isoformat()} are mutually exclusive"
        raise ApiError("conflicting_due_fields", detail, "due_at")


def _get_time_zone(transaction: Transaction, task: Task) -> str:
    return transaction.session.get_one(User, task.owner_id).time_zone


def _validate_repeat_end(task: Task, time_zone: str) -> None:
    start_date, _time = task.get_scheduled_due(time_zone)
    until = split_rule(task.repeat_rule or "").get("UNTIL")
    if start_date and until and date.fromisoformat(until) < start_date:
        detail = f"repeat_rule={task.repeat_rule} ends before the due date {start_date}"
        raise ApiError("repeat_ends_before_due_date", detail, "repeat_rule")
