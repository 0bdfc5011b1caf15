from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from belfry.accounts.models import User
from belfry.business.sender_names import update_upcoming_sender_names
from belfry.contacts.models import Contact
from belfry.contacts.schemas import ContactCreate, ContactUpdate
from belfry.errors import ApiError, ConflictError
from belfry.events.models import Event
from belfry.events.service import detach_attendees
from belfry.records import apply_update, get_owned_record
from belfry.reminders.models import Reminder
from belfry.runtime import Transaction
from belfry.teams.service import remove_contact_from_teams


def create_contact(transaction: Transaction, owner_id: UUID, fields: ContactCreate) -> Contact:
    contact = Contact(owner_id=owner_id, **fields.model_dump())
    _validate_addresses(transaction.session, contact)
    transaction.session.add(contact)
    return contact


def update_contact(transaction: Transaction, owner_id: UUID, contact_id: UUID, update: ContactUpdate) -> None:
    contact = get_owned_record(transaction.session, Contact, owner_id, contact_id)
    apply_update(contact, update)
    _validate_addresses(transaction.session, contact)
    if "is_client" in update.model_fields_set:
        update_upcoming_sender_names(transaction.session, owner_id)


def delete_contact(transaction: Transaction, owner_id: UUID, contact_id: UUID) -> None:
    contact = get_owned_record(transaction.session, Contact, owner_id, contact_id)
    remove_contact_from_teams(transaction, transaction.session.get_one(User, owner_id), contact_id)
    reminder_id = transaction.session.scalar(
        select(Reminder.id).where(
            Reminder.owner_id == owner_id,
            Reminder.recipient_ids.contains([contact_id]),
            Reminder.next_due_at.is_not(None),
        )
    )
    if reminder_id:
        raise ConflictError(
            "contact_in_use", f"id={contact_id} is a recipient of reminder {reminder_id}", "id"
        )
    detach_attendees(transaction, Event.contact_id == contact_id)
    transaction.session.delete(contact)


def _validate_addresses(session: Session, contact: Contact) -> None:
    if contact.phone is None and contact.email is None:
        raise ApiError("address_required", "phone and email are both null", "phone")
    other_contact_ids = (
        select(Contact.id)
        .where(Contact.owner_id == contact.owner_id, Contact.id != contact.id)
        .execution_options(autoflush=False)
    )
    for column, address in ((Contact.phone, contact.phone), (Contact.email, contact.email)):
        if address and session.scalar(other_contact_ids.where(column == address)):
            detail = f"{column.key}={address} belongs to another contact"
            raise ConflictError("duplicate_contact", detail, column.key)
