from collections.abc import Callable, Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from belfry.contacts.backups import remove_default_backup, validate_backup_contacts
from belfry.contacts.models import Contact
from belfry.contacts.schemas import ContactCreate, ContactUpdate
from belfry.core.errors import ApiError, ConflictError
from belfry.core.records import apply_update, get_owned_record
from belfry.core.runtime import Transaction


@dataclass(frozen=True)
class ContactHooks:
    after_client_change: Callable[[Session, UUID], None]
    """Takes the id of the contact's owner."""
    before_address_correction: Sequence[Callable[[Transaction, Contact, Collection[str]], None]]
    """Each takes the addresses that the contact is about to lose."""
    before_zone_correction: Callable[[Transaction, Contact, str], None]
    """Takes the new `time_zone`."""
    after_address_or_zone_change: Callable[[Transaction, Contact], None]
    before_delete: Sequence[Callable[[Transaction, Contact], None]]


def create_contact(transaction: Transaction, owner_id: UUID, fields: ContactCreate) -> Contact:
    contact = Contact(owner_id=owner_id, **fields.model_dump())
    _validate_addresses(transaction.session, contact)
    validate_backup_contacts(transaction.session, owner_id, contact.default_backups, "default_backups")
    transaction.session.add(contact)
    return contact


def update_contact(transaction: Transaction, owner_id: UUID, contact_id: UUID, update: ContactUpdate) -> None:
    contact = get_owned_record(transaction.session, Contact, owner_id, contact_id)
    hooks = transaction.runtime.get_hooks(ContactHooks)
    if not update.keeps_answers:
        _run_correction_hooks(transaction, contact, update)
    apply_update(contact, update)
    _validate_addresses(transaction.session, contact)
    validate_backup_contacts(transaction.session, owner_id, contact.default_backups, "default_backups")
    if "is_client" in update.model_fields_set:
        hooks.after_client_change(transaction.session, owner_id)
    if update.model_fields_set & {"phone", "email", "time_zone"}:
        hooks.after_address_or_zone_change(transaction, contact)


def delete_contact(transaction: Transaction, owner_id: UUID, contact_id: UUID) -> None:
    contact = get_owned_record(transaction.session, Contact, owner_id, contact_id)
    for hook in transaction.runtime.get_hooks(ContactHooks).before_delete:
        hook(transaction, contact)
    remove_default_backup(transaction.session, contact)
    transaction.session.delete(contact)


def _run_correction_hooks(transaction: Transaction, contact: Contact, update: ContactUpdate) -> None:
    hooks = transaction.runtime.get_hooks(ContactHooks)
    if replaced_addresses := _list_replaced_addresses(contact, update):
        for hook in hooks.before_address_correction:
            hook(transaction, contact, replaced_addresses)
    if "time_zone" in update.model_fields_set:
        hooks.before_zone_correction(transaction, contact, update.time_zone)


def _list_replaced_addresses(contact: Contact, update: ContactUpdate) -> list[str]:
    new_addresses = update.model_dump(include={"phone", "email"}, exclude_unset=True)
    return [
        address
        for field_name, new_address in new_addresses.items()
        if (address := getattr(contact, field_name)) not in (None, new_address)
    ]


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
