"""Applies the replies that arrived between a mutation that closed or deleted a delivery and its Undo."""

from collections.abc import Collection
from dataclasses import replace
from datetime import datetime
from uuid import UUID

from sqlalchemy import select, tuple_

from belfry.core.bulk_statements import match_any
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.actions.missed_actions import accepts_missed_answer, apply_missed_actions
from belfry.reminders.delivery.models import Attempt, Delivery, Occurrence
from belfry.reminders.delivery.sent_messages import SentMessage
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

REPEATABLE_OUTCOMES = (ReplyOutcome.NO_EFFECT, ReplyOutcome.CONFIRMED, ReplyOutcome.SNOOZED)
"""A reply to a shared message has changed only the reminders that were open."""


def apply_missed_answers(transaction: Transaction, occurrence_ids: Collection[UUID], since: datetime) -> None:
    conversations = (
        select(Occurrence.owner_id, Attempt.address)
        .join_from(Attempt, Delivery)
        .join(Occurrence)
        .where(match_any(Occurrence.id, occurrence_ids))
    )
    query = (
        select(Reply)
        .where(tuple_(Reply.owner_id, Reply.address).in_(conversations), Reply.received_at >= since)
        .where(Reply.decision.is_(None), Reply.outcome.in_(REPEATABLE_OUTCOMES))
        .order_by(Reply.received_at)
    )
    for reply in transaction.session.scalars(query).all():
        _repeat_reply(replace(transaction, now=reply.applied_at or reply.received_at), reply, occurrence_ids)
    apply_missed_actions(transaction, occurrence_ids, since)


def _repeat_reply(transaction: Transaction, reply: Reply, occurrence_ids: Collection[UUID]) -> None:
    match = _find_match(transaction, reply)
    if match is None:
        return
    target, changed_ids = lock_target(transaction, match), _list_changed_delivery_ids(reply)
    missed_attempts = [
        attempt
        for attempt in target.attempts
        if attempt in target.open_attempts
        and attempt.delivery.occurrence_id in occurrence_ids
        and attempt.delivery_id not in changed_ids
        and accepts_missed_answer(attempt.delivery)
    ]
    if not missed_attempts:
        return
    alternatives = [attempt for attempt in target.open_attempts if attempt not in target.attempts]
    target = replace(target, open_attempts=[*missed_attempts, *alternatives])
    context = build_reply_context(transaction, reply, target, missed_attempts[0].delivery.contact)
    interpretation = interpret_stored_reply(reply, context)
    if interpretation.intent not in matching.NUMBERED_INTENTS:
        return
    result = apply_command(transaction, reply, target, interpretation)
    if result is None or not result.attempts:
        return
    attempt, *other_attempts = result.attempts
    reply.occurrence_id, reply.delivery_id = attempt.delivery.occurrence_id, attempt.delivery_id
    reply.other_delivery_ids = [*(other.delivery_id for other in other_attempts), *changed_ids]
    reply.outcome = result.outcome
    reply.applied_at = transaction.now if result.outcome is ReplyOutcome.CONFIRMED else None


def _list_changed_delivery_ids(reply: Reply) -> list[UUID]:
    if reply.delivery_id is None or reply.outcome is ReplyOutcome.NO_EFFECT:
        return []
    return [reply.delivery_id, *reply.other_delivery_ids]


def _find_match(transaction: Transaction, reply: Reply) -> Match | None:
    if reply.referenced_message_id:
        message = transaction.session.get(SentMessage, reply.referenced_message_id)
        return Match(message, is_explicit=True) if message else None
    messages = matching.list_recent_messages(transaction.session, reply.address, reply.received_at)
    return matching.match_message(messages, interpret_unmatched_reply(reply))
