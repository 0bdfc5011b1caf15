"""A reminder whose contacts are all clients is sent in the business's name."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, load_only

from belfry.business.models import BusinessProfile
from belfry.contacts.models import Contact
from belfry.reminders.models import Reminder


def assign_sender_names(session: Session, owner_id: UUID, reminders: Sequence[Reminder]) -> None:
    contact_ids = {contact_id for reminder in reminders for contact_id in reminder.recipient_ids}
    clients = session.execute(
        select(Contact.id, BusinessProfile.name.label("business_name"))
        .join(BusinessProfile, BusinessProfile.owner_id == Contact.owner_id)
        .where(Contact.owner_id == owner_id, Contact.id.in_(contact_ids), Contact.is_client)
    ).all()
    client_ids = {client.id for client in clients}
    for reminder in reminders:
        is_for_clients = reminder.recipient_ids and client_ids.issuperset(reminder.recipient_ids)
        sender_name = clients[0].business_name if is_for_clients else None
        # Any assignment makes the reminder part of the next sync, even one of the same value.
        if reminder.sender_name != sender_name:
            reminder.sender_name = sender_name


def update_upcoming_sender_names(session: Session, owner_id: UUID) -> None:
    reminders = session.scalars(
        select(Reminder)
        .where(Reminder.owner_id == owner_id, Reminder.next_due_at.is_not(None), Reminder.recipient_ids != [])
        .options(load_only(Reminder.owner_id, Reminder.recipient_ids, Reminder.sender_name))
        .order_by(Reminder.id)
        .with_for_update(key_share=True)
    ).all()
    assign_sender_names(session, owner_id, reminders)
