"""A reminder whose contacts are all clients is sent in the business's name."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, func, literal, select, update
from sqlalchemy.orm import Session

from belfry.contacts.models import Contact
from belfry.reminders.models import Reminder
from belfry.sync.tracking import track_changes
from belfry.teams.business.models import BusinessProfile


def assign_sender_name(session: Session, owner_id: UUID, reminder: Reminder) -> None:
    reminder.sender_name = find_sender_name(session, owner_id, reminder.recipient_ids)


def find_sender_name(session: Session, owner_id: UUID, contact_ids: list[UUID]) -> str | None:
    return session.scalar(_select_sender_name(owner_id, literal(contact_ids, Reminder.recipient_ids.type)))


def update_upcoming_sender_names(session: Session, owner_id: UUID) -> None:
    sender_name = _select_sender_name(owner_id, Reminder.recipient_ids).scalar_subquery()
    # Locking in id order, as the delivery engine does, prevents deadlocks.
    outdated_ids = (
        select(Reminder.id)
        .where(
            Reminder.owner_id == owner_id,
            Reminder.next_due_at.is_not(None),
            Reminder.sender_name.is_distinct_from(sender_name),
        )
        .order_by(Reminder.id)
        .with_for_update(key_share=True)
    )
    updated_ids = session.scalars(
        update(Reminder)
        .where(Reminder.id.in_(outdated_ids))
        .values(sender_name=sender_name)
        .returning(Reminder.id)
    )
    track_changes(session, Reminder, [(owner_id, reminder_id) for reminder_id in updated_ids])


def _select_sender_name(owner_id: UUID, recipient_ids: SQLColumnExpression[Any]) -> Select[str]:
    client_ids = select(Contact.id).where(Contact.owner_id == owner_id, Contact.is_client).scalar_subquery()
    return select(BusinessProfile.name).where(
        BusinessProfile.owner_id == owner_id,
        func.cardinality(recipient_ids) > 0,
        recipient_ids.bool_op("<@")(func.array(client_ids)),
    )
