"""Plain copies of the records around a due step. They cost a fraction of the time of ORM objects.

Fields have the names of the models' attributes, so each rule is written once, for `AnyDelivery` or
`AnyAttempt`. Changing a row stores nothing.
"""

from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from belfry.accounts.models import User
from belfry.contacts.models import Contact
from belfry.core.bulk_statements import bundle_columns, match_any
from belfry.core.pauses import PausableRow
from belfry.core.protocols.channel_sender import Channel, FailureReason
from belfry.reminders.delivery.models import (
    Attempt,
    AttemptResult,
    Delivery,
    DeliveryRole,
    Occurrence,
    OccurrenceStatus,
    SkipReason,
    has_expired,
)
from belfry.reminders.models import Reminder
from belfry.reminders.rows import OwnerRow, ReminderContentRow


@dataclass(slots=True, eq=False)
class ContactRow(PausableRow):
    id: UUID
    name: str
    phone: str | None
    email: str | None
    time_zone: str


@dataclass(slots=True, eq=False)
class OccurrenceRow:
    id: UUID
    owner_id: UUID
    local_date: date
    slot: int
    scheduled_at: datetime
    expires_at: datetime | None
    reminder: ReminderContentRow = field(kw_only=True)

    def has_expired(self, instant: datetime) -> bool:
        return has_expired(self.expires_at, instant)


@dataclass(slots=True, eq=False)
class DeliveryRow:
    id: UUID
    role: DeliveryRole
    is_owner: bool
    contact_id: UUID | None
    recipient_name: str
    due_at: datetime
    later_channels: list[Channel]
    lease_expires_at: datetime | None
    throttled_since: datetime | None
    group_key: str | None
    next_step: int
    occurrence: OccurrenceRow = field(kw_only=True)
    contact: ContactRow | None = field(kw_only=True)


@dataclass(slots=True, eq=False)
class AttemptRow:
    id: UUID
    delivery: DeliveryRow
    channel: Channel
    attempted_at: datetime
    result: AttemptResult
    address: str | None = None
    token: str | None = None
    skip_reason: SkipReason | None = None
    failure_reason: FailureReason | None = None
    reply_number: int | None = None
    shared_message_id: UUID | None = None
    announced_start: str | None = None


AnyContact = Contact | ContactRow
AnyDelivery = Delivery | DeliveryRow
AnyAttempt = Attempt | AttemptRow

SELECT_DELIVERY_ROWS = (
    select(
        bundle_columns(Delivery, DeliveryRow),
        bundle_columns(Occurrence, OccurrenceRow),
        bundle_columns(Reminder, ReminderContentRow),
        bundle_columns(User, OwnerRow),
        bundle_columns(Contact, ContactRow),
    )
    .join_from(Delivery, Occurrence)
    .join(Occurrence.reminder)
    .join(Reminder.owner)
    .outerjoin(Delivery.contact)
    .where(
        Occurrence.status == OccurrenceStatus.SENDING,
        Delivery.role == DeliveryRole.RECIPIENT,
        Delivery.lease_expires_at.is_(None),
        ~Delivery.is_snoozed,
    )
)


def load_delivery_rows(session: Session, delivery_ids: Collection[UUID]) -> list[DeliveryRow]:
    """Return the due `delivery_ids` whose step neither reads nor changes the rest of its occurrence.

    That excludes a backup, the end of a snooze, and the repetition of an expired lease.
    """
    query = SELECT_DELIVERY_ROWS.where(match_any(Delivery.id, delivery_ids))
    return [
        DeliveryRow(
            *delivery,
            occurrence=OccurrenceRow(
                *occurrence, reminder=ReminderContentRow(*reminder, owner=OwnerRow(*owner))
            ),
            contact=ContactRow(*contact) if contact.id else None,
        )
        for delivery, occurrence, reminder, owner, contact in session.execute(query)
    ]
