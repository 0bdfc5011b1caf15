from datetime import datetime, timedelta
from typing import Any
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select

from belfry.accounts.models import User
from belfry.contacts.models import Contact
from belfry.core.protocols.channel_sender import Channel
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.models import AcknowledgementMethod
from belfry.reminders.models import Reminder
from belfry.reminders.schemas import ReminderCreate
from belfry.reminders.service import create_reminder
from dev.delivery_history import add_past_occurrence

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

    # Due now and urgent, so that a text and then a call go out whenever the server starts.
    tablets = add_reminder(
        "Blood pressure tablets",
        now - timedelta(days=len(PAST_ACKNOWLEDGEMENTS)),
        [Channel.SMS, Channel.VOICE],
        repeat_rule="FREQ=DAILY",
        escalation_minutes=5,
        recipient_ids=[dad.id],
        includes_owner=False,
        is_urgent=True,
        saved_at=now,
    )
    for day_count, method in enumerate(PAST_ACKNOWLEDGEMENTS, start=1):
        add_past_occurrence(transaction, tablets, now - timedelta(days=day_count), {dad: method})

    add_reminder("Call the plumber", this_hour + timedelta(hours=4), [Channel.PUSH, Channel.SMS])
    add_reminder(
        "Collect the parcel", this_hour + timedelta(hours=6, minutes=30), [Channel.PUSH, Channel.VOICE]
    )
    add_reminder("Renew parking permit", tomorrow.replace(hour=9), [Channel.PUSH, Channel.EMAIL])
    add_reminder("Water the plants", tomorrow.replace(hour=18), [Channel.PUSH], repeat_rule="FREQ=WEEKLY")
