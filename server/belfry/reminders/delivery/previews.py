"""Builds a reminder's messages from transient records, which never join the session."""

import secrets
from uuid import uuid4

from belfry.accounts.models import User
from belfry.channels.previews import MessagePreview, render_preview
from belfry.contacts.models import Contact
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.leases import TOKEN_BYTES
from belfry.reminders.delivery.messages import build_outbound_message
from belfry.reminders.delivery.models import Attempt, Delivery, Occurrence
from belfry.reminders.models import Reminder
from belfry.reminders.schemas import ReminderCreate
from belfry.reminders.sources import ReminderHooks


def preview_messages(transaction: Transaction, owner: User, fields: ReminderCreate) -> list[MessagePreview]:
    """Return what a contact in the owner's time zone would receive on each of `fields.channels`."""
    reminder = Reminder(owner=owner, **fields.model_dump())
    transaction.runtime.get_hooks(ReminderHooks).assign_sender_name(transaction.session, owner.id, reminder)
    delivery = Delivery(
        occurrence=Occurrence(reminder=reminder, scheduled_at=reminder.due_at),
        is_owner=False,
        contact=Contact(time_zone=owner.time_zone),
    )
    delivery.attempts = [
        Attempt(
            id=uuid4(), delivery=delivery, channel=channel, address="", token=secrets.token_hex(TOKEN_BYTES)
        )
        for channel in reminder.channels
    ]
    messages = [
        build_outbound_message(transaction, attempt, shows_reply_number=False)
        for attempt in delivery.attempts
    ]
    return [render_preview(transaction.runtime, message) for message in messages]
