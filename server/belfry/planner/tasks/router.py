from uuid import UUID

from fastapi import APIRouter

from belfry.accounts.auth.dependencies import MutatingUser
from belfry.core.dependencies import RequestTransaction
from belfry.planner.tasks import bulk, lists, service, steps
from belfry.planner.tasks.schemas import (
    BulkTaskChange,
    TaskCompletion,
    TaskCreate,
    TaskListCreate,
    TaskListUpdate,
    TaskStepCreate,
    TaskStepUpdate,
    TaskUpdate,
)

router = APIRouter(tags=["tasks"])


@router.post("/tasks", status_code=204)
def create_task(transaction: RequestTransaction, user: MutatingUser, body: TaskCreate) -> None:
    service.create_task(transaction, user.id, body)


@router.patch("/tasks/{task_id}", status_code=204)
def update_task(transaction: RequestTransaction, user: MutatingUser, task_id: UUID, body: TaskUpdate) -> None:
    service.update_task(transaction, user.id, task_id, body)


@router.delete("/tasks/{task_id}", status_code=204)
def delete_task(transaction: RequestTransaction, user: MutatingUser, task_id: UUID) -> None:
    service.delete_task(transaction, user.id, task_id)


@router.post("/tasks/{task_id}/complete", status_code=204)
def complete_task(
    transaction: RequestTransaction, user: MutatingUser, task_id: UUID, body: TaskCompletion
) -> None:
    service.complete_task(transaction, user.id, task_id, body)


@router.post("/tasks/{task_id}/reopen", status_code=204)
def reopen_task(transaction: RequestTransaction, user: MutatingUser, task_id: UUID) -> None:
    service.reopen_task(transaction, user.id, task_id)


@router.post("/tasks/bulk-change", status_code=204)
def apply_bulk_task_change(transaction: RequestTransaction, user: MutatingUser, body: BulkTaskChange) -> None:
    bulk.apply_bulk_change(transaction, user.id, body)


@router.post("/task-lists", status_code=204)
def create_task_list(transaction: RequestTransaction, user: MutatingUser, body: TaskListCreate) -> None:
    lists.create_task_list(transaction, user.id, body)


@router.patch("/task-lists/{task_list_id}", status_code=204)
def update_task_list(
    transaction: RequestTransaction, user: MutatingUser, task_list_id: UUID, body: TaskListUpdate
) -> None:
    lists.update_task_list(transaction, user.id, task_list_id, body)


@router.delete("/task-lists/{task_list_id}", status_code=204)
def delete_task_list(transaction: RequestTransaction, user: MutatingUser, task_list_id: UUID) -> None:
    lists.delete_task_list(transaction, user.id, task_list_id)


@router.post("/task-steps", status_code=204)
def create_task_step(transaction: RequestTransaction, user: MutatingUser, body: TaskStepCreate) -> None:
    steps.create_step(transaction, user.id, body)


@router.patch("/task-steps/{task_step_id}", status_code=204)
def update_task_step(
    transaction: RequestTransaction, user: MutatingUser, task_step_id: UUID, body: TaskStepUpdate
) -> None:
    steps.update_step(transaction, user.id, task_step_id, body)


@router.delete("/task-steps/{task_step_id}", status_code=204)
def delete_task_step(transaction: RequestTransaction, user: MutatingUser, task_step_id: UUID) -> None:
    steps.delete_step(transaction, user.id, task_step_id)
