"""Two reminders that Dad gets in one message. He missed them yesterday, and Jonas checked on him."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select

from belfry.accounts.models import User
from belfry.contacts.backups import Backup
from belfry.contacts.models import Contact
from belfry.core.protocols.channel_sender import Channel
from belfry.core.runtime import Transaction
from belfry.reminders.delivery import lifecycle
from belfry.reminders.delivery.models import (
    AcknowledgementMethod,
    AttemptResult,
    DeliveryRole,
    DeliveryStatus,
    Occurrence,
    OccurrenceStatus,
)
from belfry.reminders.delivery.steps import add_attempt
from belfry.reminders.schemas import ReminderCreate
from belfry.reminders.service import create_reminder
from dev.delivery_history import add_past_occurrence, record_acknowledgement, record_exhaustion

TITLES = ["Calcium", "Statin"]


def seed_records(transaction: Transaction, user: User) -> None:
    contacts = {
        item.name: item for item in transaction.session.scalars(select(Contact).filter_by(owner_id=user.id))
    }
    dad, jonas = contacts["Dad"], contacts["Jonas"]
    yesterday = transaction.now.astimezone(ZoneInfo(user.time_zone)) - timedelta(days=1)
    due_at = yesterday.replace(hour=19, minute=0, second=0, microsecond=0)
    occurrences = []
    for title in TITLES:
        fields = ReminderCreate(
            id=uuid4(),
            title=title,
            due_at=due_at,
            time_zone=user.time_zone,
            repeat_rule="FREQ=DAILY",
            channels=[Channel.SMS, Channel.VOICE],
            recipient_ids=[dad.id],
            includes_owner=False,
            backups=[
                Backup(contact_id=None, channels=[Channel.PUSH, Channel.SMS]),
                Backup(contact_id=jonas.id, channels=[Channel.SMS, Channel.VOICE]),
            ],
            saved_at=transaction.now,
        )
        reminder = create_reminder(transaction, user, fields)
        dad.default_backups = reminder.backups
        occurrences.append(add_past_occurrence(transaction, reminder, due_at, {dad: None}))
        _record_backups(occurrences[-1], jonas, due_at)
    _share_messages(occurrences)


def _record_backups(occurrence: Occurrence, contact: Contact, due_at: datetime) -> None:
    owner_start, contact_start, confirmed_at = (
        due_at + timedelta(minutes=minutes) for minutes in (20, 40, 55)
    )
    owner_backup = lifecycle.add_delivery(occurrence, None, DeliveryRole.BACKUP)
    owner_backup.sequence_start_at = owner_start
    record_exhaustion(owner_backup, owner_start)

    contact_backup = lifecycle.add_delivery(occurrence, contact, DeliveryRole.BACKUP)
    contact_backup.sequence_start_at = contact_start
    record_acknowledgement(contact_backup, AcknowledgementMethod.REPLY, contact_start)

    [delivery] = occurrence.deliveries
    lifecycle.end_delivery(delivery, DeliveryStatus.ACKNOWLEDGED, confirmed_at)
    delivery.acknowledgement_method = AcknowledgementMethod.LINK
    occurrence.status, occurrence.acknowledged_at = OccurrenceStatus.ACKNOWLEDGED, confirmed_at

    follow_up = lifecycle.add_delivery(occurrence, contact, DeliveryRole.FOLLOW_UP)
    follow_up.sequence_start_at = confirmed_at
    add_attempt(follow_up, Channel.SMS, AttemptResult.DELIVERED, confirmed_at)
    lifecycle.end_delivery(follow_up, DeliveryStatus.STOPPED, confirmed_at)


def _share_messages(occurrences: Sequence[Occurrence]) -> None:
    for attempts in zip(*(occurrence.deliveries[0].attempts for occurrence in occurrences), strict=True):
        for reply_number, attempt in enumerate(attempts, start=1):
            attempt.reply_number, attempt.shared_message_id = reply_number, attempts[0].id
