"""Keeps a confirmation or snooze by link or keypad that arrives before an Undo reopens its delivery."""

from collections.abc import Collection
from dataclasses import replace
from datetime import datetime
from uuid import UUID

from sqlalchemy import any_, exists, or_, select, update

from belfry.core.bulk_statements import match_any
from belfry.core.protocols.channel_sender import Channel, RecipientAction
from belfry.core.runtime import Transaction
from belfry.reminders.delivery import states
from belfry.reminders.delivery.actions.recipient_actions import apply_recipient_action
from belfry.reminders.delivery.answerable_attempts import lock_answerable_attempts
from belfry.reminders.delivery.models import AcknowledgementMethod, Attempt, Delivery, DeliveryStatus
from belfry.reminders.delivery.sent_messages import SentMessage
from belfry.reminders.replies.models import Reply, ReplyOutcome

TIME_COLUMNS = {
    RecipientAction.SNOOZE: SentMessage.missed_snooze_at,
    RecipientAction.ACKNOWLEDGE: SentMessage.missed_confirmation_at,
}
CLOSED_STATUSES = {*states.CONFIRMED_STATUSES, DeliveryStatus.CANCELLED}


def record_missed_action(
    transaction: Transaction, message_id: UUID, action: RecipientAction, reply_numbers: Collection[int]
) -> None:
    """Mark a message's closed or deleted deliveries: those with `reply_numbers`, or all if it is empty."""
    if action not in TIME_COLUMNS:
        return
    statement = update(SentMessage).where(
        or_(SentMessage.id == message_id, SentMessage.shared_message_id == message_id),
        SentMessage.delivery_id.is_not(None),
        ~exists().where(Delivery.id == SentMessage.delivery_id, Delivery.status.not_in(CLOSED_STATUSES)),
    )
    if reply_numbers:
        statement = statement.where(SentMessage.reply_number.in_(reply_numbers))
    transaction.session.execute(statement.values({TIME_COLUMNS[action]: transaction.now}))


def has_missed_answer(transaction: Transaction, delivery: Delivery) -> bool:
    """Return whether a reply, link or keypad answer has had no effect since `delivery` ended."""
    has_reply = exists().where(
        Reply.owner_id == delivery.occurrence.owner_id,
        or_(Reply.delivery_id == delivery.id, any_(Reply.other_delivery_ids) == delivery.id),
        Reply.outcome == ReplyOutcome.NO_EFFECT,
        Reply.received_at >= delivery.ended_at,
    )
    has_action = exists().where(
        match_any(SentMessage.id, [attempt.id for attempt in delivery.attempts]),
        or_(*(time_column >= delivery.ended_at for time_column in TIME_COLUMNS.values())),
    )
    return bool(transaction.session.scalar(select(or_(has_reply, has_action))))


def accepts_missed_answer(delivery: Delivery) -> bool:
    """False for a backup, who was told that no check is needed, and so must be asked again."""
    return delivery in states.list_unconfirmed_deliveries(delivery.occurrence)


def apply_missed_actions(transaction: Transaction, occurrence_ids: Collection[UUID], since: datetime) -> None:
    for action, time_column in TIME_COLUMNS.items():
        query = (
            select(SentMessage.id, time_column)
            .join(Attempt, Attempt.id == SentMessage.id)
            .join(Delivery, Delivery.id == Attempt.delivery_id)
            .where(match_any(Delivery.occurrence_id, occurrence_ids), time_column >= since)
        )
        for attempt_id, action_time in transaction.session.execute(query).all():
            assert action_time is not None
            _apply_missed_action(replace(transaction, now=action_time), attempt_id, action)


def _apply_missed_action(transaction: Transaction, attempt_id: UUID, action: RecipientAction) -> None:
    for attempt in lock_answerable_attempts(transaction, Attempt.id == attempt_id):
        if accepts_missed_answer(attempt.delivery):
            is_call = attempt.channel is Channel.VOICE
            method = AcknowledgementMethod.KEYPAD if is_call else AcknowledgementMethod.LINK
            apply_recipient_action(transaction, attempt, action, method)
