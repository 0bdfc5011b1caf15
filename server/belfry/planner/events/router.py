from uuid import UUID

from fastapi import APIRouter

from belfry.accounts.auth.dependencies import MutatingUser
from belfry.core.dependencies import RequestTransaction
from belfry.planner.events import series_service, service
from belfry.planner.events.schemas import (
    EventCreate,
    EventDeletion,
    EventUpdate,
    OccurrenceChange,
    OccurrenceDeletion,
)

router = APIRouter(prefix="/events", tags=["events"])


@router.post("", status_code=204)
def create_event(transaction: RequestTransaction, user: MutatingUser, body: EventCreate) -> None:
    service.create_event(transaction, user.id, body)


@router.patch("/{event_id}", status_code=204)
def update_event(
    transaction: RequestTransaction, user: MutatingUser, event_id: UUID, body: EventUpdate
) -> None:
    service.update_event(transaction, user.id, event_id, body)


@router.delete("/{event_id}", status_code=204)
def delete_event(
    transaction: RequestTransaction, user: MutatingUser, event_id: UUID, body: EventDeletion | None = None
) -> None:
    service.delete_event(transaction, user.id, event_id, body.requested_at if body else None)


@router.post("/{event_id}/change-occurrences", status_code=204)
def change_occurrences(
    transaction: RequestTransaction, user: MutatingUser, event_id: UUID, body: OccurrenceChange
) -> None:
    series_service.change_occurrences(transaction, user.id, event_id, body)


@router.post("/{event_id}/delete-occurrences", status_code=204)
def delete_occurrences(
    transaction: RequestTransaction, user: MutatingUser, event_id: UUID, body: OccurrenceDeletion
) -> None:
    series_service.delete_occurrences(transaction, user.id, event_id, body)
