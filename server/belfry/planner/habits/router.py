from uuid import UUID

from fastapi import APIRouter

from belfry.accounts.auth.dependencies import MutatingUser
from belfry.core.dependencies import RequestTransaction
from belfry.planner.habits import service
from belfry.planner.habits.schemas import HabitCheckIn, HabitCreate, HabitUpdate

router = APIRouter(prefix="/habits", tags=["habits"])


@router.post("", status_code=204)
def create_habit(transaction: RequestTransaction, user: MutatingUser, body: HabitCreate) -> None:
    service.create_habit(transaction, user.id, body)


@router.patch("/{habit_id}", status_code=204)
def update_habit(
    transaction: RequestTransaction, user: MutatingUser, habit_id: UUID, body: HabitUpdate
) -> None:
    service.update_habit(transaction, user.id, habit_id, body)


@router.delete("/{habit_id}", status_code=204)
def delete_habit(transaction: RequestTransaction, user: MutatingUser, habit_id: UUID) -> None:
    service.delete_habit(transaction, user.id, habit_id)


@router.post("/{habit_id}/check-ins", status_code=204)
def set_check_in(
    transaction: RequestTransaction, user: MutatingUser, habit_id: UUID, body: HabitCheckIn
) -> None:
    service.set_check_in(transaction, user.id, habit_id, body)
