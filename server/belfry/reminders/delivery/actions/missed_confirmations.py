"""Keeps a confirmation by link or keypad that arrives between a reminder's deletion and its Undo."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, or_, select, update

from belfry.core.protocols.channel_sender import Channel, RecipientAction
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.actions.recipient_actions import apply_recipient_action
from belfry.reminders.delivery.models import AcknowledgementMethod, Attempt, Delivery, Occurrence
from belfry.reminders.delivery.queries import lock_attempts
from belfry.reminders.delivery.recipients import has_current_address
from belfry.reminders.delivery.sent_messages import SentMessage
from belfry.reminders.delivery.source_locks import lock_attempt_sources


def record_missed_confirmation(
    transaction: Transaction, message_id: UUID, reply_numbers: Collection[int]
) -> None:
    """Mark the deleted reminders of a message: those with `reply_numbers`, or all if it is empty."""
    statement = update(SentMessage).where(
        or_(SentMessage.id == message_id, SentMessage.shared_message_id == message_id),
        SentMessage.delivery_id.is_not(None),
        ~exists().where(Attempt.id == SentMessage.id),
    )
    if reply_numbers:
        statement = statement.where(SentMessage.reply_number.in_(reply_numbers))
    transaction.session.execute(statement.values(missed_confirmation_at=transaction.now))


def apply_missed_confirmations(transaction: Transaction, reminder_id: UUID, deleted_at: datetime) -> None:
    query = (
        select(SentMessage.id)
        .join(Delivery, Delivery.id == SentMessage.delivery_id)
        .join(Occurrence, Occurrence.id == Delivery.occurrence_id)
        .where(Occurrence.reminder_id == reminder_id, SentMessage.owner_id == Occurrence.owner_id)
        .where(SentMessage.missed_confirmation_at >= deleted_at)
    )
    is_confirmed = Attempt.id.in_(transaction.session.scalars(query).all())
    lock_attempt_sources(transaction, is_confirmed)
    for attempt in filter(has_current_address, lock_attempts(transaction.session, is_confirmed)):
        is_call = attempt.channel is Channel.VOICE
        method = AcknowledgementMethod.KEYPAD if is_call else AcknowledgementMethod.LINK
        apply_recipient_action(transaction, attempt, RecipientAction.ACKNOWLEDGE, method)
