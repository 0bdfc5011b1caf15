from uuid import UUID

from sqlalchemy import select

from belfry.core.runtime import Transaction
from belfry.planner.tasks.models import Task
from belfry.planner.tasks.schemas import BulkTaskChange
from belfry.planner.tasks.service import complete_task, delete_task, update_task


def apply_bulk_change(transaction: Transaction, owner_id: UUID, change: BulkTaskChange) -> None:
    task_ids = {
        *(update.id for update in change.updates),
        *(completion.id for completion in change.completions),
        *change.deleted_ids,
    }
    # All tasks are locked before any of their reminders.
    query = select(Task.id).where(Task.owner_id == owner_id, Task.id.in_(task_ids)).order_by(Task.id)
    existing_ids = set(transaction.session.scalars(query.with_for_update(key_share=True)))
    for update in change.updates:
        if update.id in existing_ids:
            update_task(transaction, owner_id, update.id, update.changes)
    for completion in change.completions:
        if completion.id in existing_ids:
            complete_task(transaction, owner_id, completion.id, completion)
    for task_id in existing_ids.intersection(change.deleted_ids):
        delete_task(transaction, owner_id, task_id)
