from uuid import UUID

from sqlalchemy import select

from belfry.core.records import apply_update, get_owned_record
from belfry.core.runtime import Transaction
from belfry.planner.tasks.models import Task, TaskList
from belfry.planner.tasks.schemas import TaskListCreate, TaskListUpdate


def create_task_list(transaction: Transaction, owner_id: UUID, fields: TaskListCreate) -> TaskList:
    task_list = TaskList(owner_id=owner_id, **fields.model_dump())
    transaction.session.add(task_list)
    return task_list


def update_task_list(transaction: Transaction, owner_id: UUID, list_id: UUID, update: TaskListUpdate) -> None:
    apply_update(get_owned_record(transaction.session, TaskList, owner_id, list_id), update)


def delete_task_list(transaction: Transaction, owner_id: UUID, list_id: UUID) -> None:
    """Keep its tasks, without a list. The foreign key's SET NULL alone would not reach the devices."""
    session = transaction.session
    task_list = get_owned_record(session, TaskList, owner_id, list_id)
    query = select(Task).filter_by(list_id=list_id).order_by(Task.id).with_for_update(key_share=True)
    for task in session.scalars(query):
        task.list_id = None
    session.flush()
    session.delete(task_list)
