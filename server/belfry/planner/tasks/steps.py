from collections.abc import Sequence
from uuid import UUID, uuid5

from sqlalchemy import select
from sqlalchemy.orm import Session

from belfry.core.records import apply_update, get_owned_record, get_owned_records
from belfry.core.runtime import Transaction
from belfry.planner.tasks.models import Task, TaskStep
from belfry.planner.tasks.schemas import TaskStepCreate, TaskStepUpdate


def create_step(transaction: Transaction, owner_id: UUID, fields: TaskStepCreate) -> TaskStep:
    get_owned_record(transaction.session, Task, owner_id, fields.task_id, "task_id").is_edited = True
    step = TaskStep(owner_id=owner_id, **fields.model_dump())
    transaction.session.add(step)
    return step


def update_step(transaction: Transaction, owner_id: UUID, step_id: UUID, update: TaskStepUpdate) -> None:
    apply_update(_begin_step_edit(transaction.session, owner_id, step_id), update)


def delete_step(transaction: Transaction, owner_id: UUID, step_id: UUID) -> None:
    transaction.session.delete(_begin_step_edit(transaction.session, owner_id, step_id))


def copy_steps(session: Session, task: Task, successor: Task) -> None:
    """Give `successor` the steps of `task`, none of them done. The app derives the same ids."""
    for step in _list_steps(session, task):
        session.add(
            TaskStep(
                id=uuid5(successor.id, str(step.id)),
                owner_id=step.owner_id,
                task_id=successor.id,
                title=step.title,
                description=step.description,
                is_done=False,
                position=step.position,
            )
        )


def delete_task_with_steps(session: Session, task: Task) -> None:
    """The foreign key's cascade alone would not reach the devices."""
    for step in _list_steps(session, task):
        session.delete(step)
    session.flush()
    session.delete(task)


def _list_steps(session: Session, task: Task) -> Sequence[TaskStep]:
    return session.scalars(select(TaskStep).filter_by(task_id=task.id)).all()


def _begin_step_edit(session: Session, owner_id: UUID, step_id: UUID) -> TaskStep:
    """Mark the task as edited and return the locked step. The task is locked first, as in its deletion."""
    [step] = get_owned_records(session, TaskStep, owner_id, [step_id])
    get_owned_record(session, Task, owner_id, step.task_id).is_edited = True
    session.expire(step)
    return get_owned_record(session, TaskStep, owner_id, step_id)
