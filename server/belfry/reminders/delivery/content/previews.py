"""Builds a reminder's messages from transient records, which never join the session."""

import secrets
from uuid import uuid4

from sqlalchemy import select

from belfry.accounts.models import User
from belfry.channels.previews import MessagePreview, render_preview
from belfry.contacts.models import Contact
from belfry.core.protocols.channel_sender import Channel
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.content.messages import build_outbound_message
from belfry.reminders.delivery.content.preparation import load_address_histories
from belfry.reminders.delivery.models import Attempt, Delivery, DeliveryRole, Occurrence
from belfry.reminders.delivery.recipients import get_address
from belfry.reminders.delivery.sending.leases import TOKEN_BYTES
from belfry.reminders.models import Reminder
from belfry.reminders.schemas import ReminderCreate
from belfry.reminders.sources import ReminderHooks


def preview_messages(transaction: Transaction, owner: User, fields: ReminderCreate) -> list[MessagePreview]:
    """Return what a contact in the owner's country and zone would receive on each of `fields.channels`."""
    reminder = Reminder(owner=owner, **fields.model_dump())
    transaction.runtime.get_hooks(ReminderHooks).assign_sender_name(transaction.session, owner.id, reminder)
    delivery = Delivery(
        occurrence=Occurrence(reminder=reminder, scheduled_at=reminder.due_at),
        role=DeliveryRole.RECIPIENT,
        is_owner=False,
        contact=Contact(time_zone=owner.time_zone, phone=owner.phone),
    )
    delivery.attempts = [
        Attempt(
            id=uuid4(), delivery=delivery, channel=channel, address="", token=secrets.token_hex(TOKEN_BYTES)
        )
        for channel in reminder.channels
    ]
    messages = [
        build_outbound_message(
            transaction,
            [attempt],
            shows_reply_number=False,
            is_first_message=_has_new_recipient(transaction, owner, fields, attempt.channel),
        )
        for attempt in delivery.attempts
    ]
    return [render_preview(transaction.runtime, message) for message in messages]


def _has_new_recipient(
    transaction: Transaction, owner: User, fields: ReminderCreate, channel: Channel
) -> bool:
    contacts = transaction.session.scalars(select(Contact).where(Contact.id.in_(fields.recipient_ids)))
    keys = {(owner.id, address) for contact in contacts if (address := get_address(contact, channel))}
    return not all(history.has_introduction for history in load_address_histories(transaction, keys).values())
