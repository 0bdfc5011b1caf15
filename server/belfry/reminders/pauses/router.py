from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends
from pydantic import Field

from belfry.accounts.auth.dependencies import MutatingUser
from belfry.contacts.models import Contact
from belfry.core.dependencies import RequestTransaction
from belfry.core.records import get_owned_record
from belfry.core.schemas import Instant, RequestSchema
from belfry.reminders.managed import reject_managed_source
from belfry.reminders.pauses import service
from belfry.reminders.router import OwnedReminder

router = APIRouter(tags=["reminders"])


class PauseRequest(RequestSchema):
    until: Instant | None = Field(description="Exclusive. Null pauses until the record is resumed.")


def get_contact(transaction: RequestTransaction, user: MutatingUser, contact_id: UUID) -> Contact:
    return get_owned_record(transaction.session, Contact, user.id, contact_id)


OwnedContact = Annotated[Contact, Depends(get_contact)]


@router.post("/reminders/{reminder_id}/pause", status_code=204)
def pause_reminder(transaction: RequestTransaction, reminder: OwnedReminder, body: PauseRequest) -> None:
    reject_managed_source(reminder.source_kind)
    service.pause_reminder(transaction, reminder, body.until)


@router.post("/reminders/{reminder_id}/resume", status_code=204)
def resume_reminder(transaction: RequestTransaction, reminder: OwnedReminder) -> None:
    reminder.end_pause(transaction.now)


@router.post("/contacts/{contact_id}/pause", status_code=204)
def pause_contact(transaction: RequestTransaction, contact: OwnedContact, body: PauseRequest) -> None:
    service.pause_contact(transaction, contact, body.until)


@router.post("/contacts/{contact_id}/resume", status_code=204)
def resume_contact(transaction: RequestTransaction, contact: OwnedContact) -> None:
    contact.end_pause(transaction.now)
