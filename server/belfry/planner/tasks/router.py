from uuid import UUID

from fastapi import APIRouter

from belfry.accounts.auth.dependencies import MutatingUser
from belfry.core.dependencies import RequestTransaction
from belfry.planner.tasks import service
from belfry.planner.tasks.schemas import TaskCompletion, TaskCreate, TaskUpdate

router = APIRouter(prefix="/tasks", tags=["tasks"])


@router.post("", status_code=204)
def create_task(transaction: RequestTransaction, user: MutatingUser, body: TaskCreate) -> None:
    service.create_task(transaction, user.id, body)


@router.patch("/{task_id}", status_code=204)
def update_task(transaction: RequestTransaction, user: MutatingUser, task_id: UUID, body: TaskUpdate) -> None:
    service.update_task(transaction, user.id, task_id, body)


@router.delete("/{task_id}", status_code=204)
def delete_task(transaction: RequestTransaction, user: MutatingUser, task_id: UUID) -> None:
    service.delete_task(transaction, user.id, task_id)


@router.post("/{task_id}/complete", status_code=204)
def complete_task(
    transaction: RequestTransaction, user: MutatingUser, task_id: UUID, body: TaskCompletion
) -> None:
    service.complete_task(transaction, user.id, task_id, body)


@router.post("/{task_id}/reopen", status_code=204)
def reopen_task(transaction: RequestTransaction, user: MutatingUser, task_id: UUID) -> None:
    service.reopen_task(transaction, user.id, task_id)
