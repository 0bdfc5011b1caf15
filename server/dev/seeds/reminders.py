from datetime import datetime, timedelta
from typing import Any
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select

from belfry.accounts.models import User
from belfry.channels.sender import Channel, FailureReason
from belfry.contacts.models import Contact
from belfry.delivery import lifecycle
from belfry.delivery.models import AcknowledgementMethod, AttemptResult, DeliveryStatus, OccurrenceStatus
from belfry.delivery.steps import add_attempt
from belfry.reminders.models import Reminder
from belfry.reminders.schemas import ReminderCreate
from belfry.reminders.service import create_reminder
from belfry.runtime import Transaction

PAST_ACKNOWLEDGEMENTS = [AcknowledgementMethod.REPLY, None, AcknowledgementMethod.LINK]


def seed_records(transaction: Transaction, user: User) -> None:
    def add_reminder(title: str, due_at: datetime, channels: list[Channel], **fields: Any) -> Reminder:
        request = ReminderCreate(
            id=uuid4(), title=title, due_at=due_at, time_zone=user.time_zone, channels=channels, **fields
        )
        return create_reminder(transaction, user, request)

    now = transaction.now.astimezone(ZoneInfo(user.time_zone)).replace(second=0, microsecond=0)
    this_hour, tomorrow = now.replace(minute=0), now.replace(hour=0, minute=0) + timedelta(days=1)
    dad = transaction.session.scalars(select(Contact).filter_by(owner_id=user.id, name="Dad")).one()

    # Due now, so that an escalation is in progress as soon as the server starts.
    tablets = add_reminder(
        "Blood pressure tablets",
        now,
        [Channel.SMS, Channel.VOICE],
        repeat_rule="FREQ=DAILY",
        escalation_minutes=5,
        recipient_ids=[dad.id],
        includes_owner=False,
    )
    for day_count, method in enumerate(PAST_ACKNOWLEDGEMENTS, start=1):
        _add_past_occurrence(transaction, tablets, dad, now - timedelta(days=day_count), method)

    add_reminder("Call the plumber", this_hour + timedelta(hours=4), [Channel.PUSH, Channel.SMS])
    add_reminder(
        "Collect the parcel", this_hour + timedelta(hours=6, minutes=30), [Channel.PUSH, Channel.VOICE]
    )
    add_reminder("Renew parking permit", tomorrow.replace(hour=9), [Channel.PUSH, Channel.EMAIL])
    add_reminder("Water the plants", tomorrow.replace(hour=18), [Channel.PUSH], repeat_rule="FREQ=WEEKLY")


def _add_past_occurrence(
    transaction: Transaction,
    reminder: Reminder,
    contact: Contact,
    scheduled_at: datetime,
    method: AcknowledgementMethod | None,
) -> None:
    occurrence = lifecycle.create_occurrence(transaction, reminder, scheduled_at, [contact])
    [delivery] = occurrence.deliveries
    gap = lifecycle.get_escalation_gap(delivery)
    if method:
        add_attempt(delivery, Channel.SMS, AttemptResult.ACKNOWLEDGED, scheduled_at)
        lifecycle.end_delivery(delivery, DeliveryStatus.ACKNOWLEDGED, scheduled_at + gap / 2)
        delivery.acknowledgement_method = method
        occurrence.status, occurrence.acknowledged_at = OccurrenceStatus.ACKNOWLEDGED, delivery.ended_at
    else:
        add_attempt(delivery, Channel.SMS, AttemptResult.DELIVERED, scheduled_at)
        call = add_attempt(delivery, Channel.VOICE, AttemptResult.FAILED, scheduled_at + gap)
        call.failure_reason = FailureReason.NO_ANSWER
        lifecycle.end_delivery(delivery, DeliveryStatus.EXHAUSTED, scheduled_at + 2 * gap)
        occurrence.status = OccurrenceStatus.EXHAUSTED
