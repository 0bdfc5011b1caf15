"""Applies the replies that arrived between the deletion of a reminder and its Undo."""

from dataclasses import replace
from datetime import datetime

from sqlalchemy import select

from belfry.core.runtime import Transaction
from belfry.reminders.delivery.actions.missed_confirmations import apply_missed_confirmations
from belfry.reminders.delivery.sent_messages import SentMessage
from belfry.reminders.models import Reminder
from belfry.reminders.replies import matching
from belfry.reminders.replies.matching import Match
from belfry.reminders.replies.models import Reply, ReplyOutcome
from belfry.reminders.replies.outcomes import (
    build_reply_context,
    interpret_stored_reply,
    interpret_unmatched_reply,
)
from belfry.reminders.replies.reminder_commands import apply_command
from belfry.reminders.replies.targets import lock_target

REPEATABLE_OUTCOMES = (ReplyOutcome.NO_EFFECT, ReplyOutcome.CONFIRMED)
"""A reply to a shared message has confirmed only the reminders that existed."""


def apply_missed_replies(transaction: Transaction, reminder: Reminder, deleted_at: datetime) -> None:
    query = (
        select(Reply)
        .filter_by(owner_id=reminder.owner_id, decision=None)
        .where(Reply.received_at >= deleted_at, Reply.outcome.in_(REPEATABLE_OUTCOMES))
        .order_by(Reply.received_at)
    )
    for reply in transaction.session.scalars(query).all():
        _repeat_reply(replace(transaction, now=reply.applied_at or reply.received_at), reply, reminder)
    apply_missed_confirmations(transaction, reminder.id, deleted_at)


def _repeat_reply(transaction: Transaction, reply: Reply, reminder: Reminder) -> None:
    match = _find_match(transaction, reply)
    if match is None:
        return
    target = lock_target(transaction, match)
    deliveries = [attempt.delivery for attempt in target.open_attempts]
    if not any(delivery.occurrence.reminder_id == reminder.id for delivery in deliveries):
        return
    context = build_reply_context(transaction, reply, target, deliveries[0].contact)
    interpretation = interpret_stored_reply(reply, context)
    if interpretation.intent not in matching.NUMBERED_INTENTS:
        return
    result = apply_command(transaction, reply, target, interpretation)
    if result is None or not result.attempts:
        return
    attempt, *other_attempts = result.attempts
    previous_ids = [reply.delivery_id, *reply.other_delivery_ids] if reply.applied_at else []
    reply.occurrence_id, reply.delivery_id = attempt.delivery.occurrence_id, attempt.delivery_id
    reply.other_delivery_ids = [*(other.delivery_id for other in other_attempts), *filter(None, previous_ids)]
    reply.outcome = result.outcome
    reply.applied_at = transaction.now if result.outcome is ReplyOutcome.CONFIRMED else None


def _find_match(transaction: Transaction, reply: Reply) -> Match | None:
    if reply.referenced_message_id:
        message = transaction.session.get(SentMessage, reply.referenced_message_id)
        return Match(message, is_explicit=True) if message else None
    messages = matching.list_recent_messages(transaction.session, reply.address, reply.received_at)
    return matching.match_message(messages, interpret_unmatched_reply(reply))
