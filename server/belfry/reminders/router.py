from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from belfry.accounts.auth.dependencies import MutatingUser
from belfry.core.dependencies import RequestTransaction
from belfry.core.records import get_owned_record
from belfry.reminders import service
from belfry.reminders.delivery.actions import owner_actions
from belfry.reminders.delivery.schemas import (
    AcknowledgeRequest,
    OccurrenceRequest,
    RestoreRequest,
    SnoozeRequest,
)
from belfry.reminders.managed import reject_managed_source
from belfry.reminders.models import Reminder
from belfry.reminders.schemas import ReminderCreate, ReminderUpdate

router = APIRouter(prefix="/reminders", tags=["reminders"])


def get_reminder(transaction: RequestTransaction, user: MutatingUser, reminder_id: UUID) -> Reminder:
    return get_owned_record(transaction.session, Reminder, user.id, reminder_id)


OwnedReminder = Annotated[Reminder, Depends(get_reminder)]


@router.post("", status_code=204)
def create_reminder(transaction: RequestTransaction, user: MutatingUser, body: ReminderCreate) -> None:
    reject_managed_source(body.source_kind)
    service.create_reminder(transaction, user, body)


@router.patch("/{reminder_id}", status_code=204)
def update_reminder(
    transaction: RequestTransaction, user: MutatingUser, reminder: OwnedReminder, body: ReminderUpdate
) -> None:
    reject_managed_source(reminder.source_kind)
    service.update_reminder(transaction, user, reminder, body)


@router.delete("/{reminder_id}", status_code=204)
def delete_reminder(transaction: RequestTransaction, reminder: OwnedReminder) -> None:
    reject_managed_source(reminder.source_kind)
    service.delete_reminder(transaction, reminder)


@router.post("/{reminder_id}/acknowledge", status_code=204)
def acknowledge_occurrence(
    transaction: RequestTransaction, reminder: OwnedReminder, body: AcknowledgeRequest
) -> None:
    owner_actions.acknowledge_occurrence(transaction, reminder, body)


@router.post("/{reminder_id}/snooze", status_code=204)
def snooze_occurrence(transaction: RequestTransaction, reminder: OwnedReminder, body: SnoozeRequest) -> None:
    owner_actions.snooze_occurrence(transaction, reminder, body)


@router.post("/{reminder_id}/skip", status_code=204)
def skip_occurrence(
    transaction: RequestTransaction, reminder: OwnedReminder, body: OccurrenceRequest
) -> None:
    owner_actions.skip_occurrence(transaction, reminder, body.key)


@router.post("/{reminder_id}/take-over", status_code=204)
def take_over_occurrence(
    transaction: RequestTransaction, reminder: OwnedReminder, body: OccurrenceRequest
) -> None:
    """Stop alerting backups, because the owner will check. The reminder is not recorded as done."""
    owner_actions.take_over_occurrence(transaction, reminder, body.key)


@router.post("/{reminder_id}/restore", status_code=204)
def restore_occurrence(
    transaction: RequestTransaction, reminder: OwnedReminder, body: RestoreRequest
) -> None:
    """Undo the owner's acknowledgement or skip."""
    owner_actions.restore_occurrence(transaction, reminder, body.key, body.expected_status)
