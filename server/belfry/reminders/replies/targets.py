"""Locks the deliveries that a reply could answer."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, or_, select

from belfry.core.runtime import Transaction
from belfry.reminders.delivery.actions.backup_actions import can_take_over
from belfry.reminders.delivery.answerable_attempts import lock_answerable_attempts
from belfry.reminders.delivery.attendance_hooks import AttendanceHooks
from belfry.reminders.delivery.content.messages import is_event_reminder
from belfry.reminders.delivery.models import Attempt, Delivery, DeliveryRole, DeliveryStatus, Occurrence
from belfry.reminders.delivery.queries import build_message_condition
from belfry.reminders.delivery.sent_messages import CONVERSATION_WINDOW, SentMessage
from belfry.reminders.delivery.states import is_acknowledgeable
from belfry.reminders.models import EVENT_SOURCES, Reminder
from belfry.reminders.replies.answer_timing import ANSWER_WINDOW
from belfry.reminders.replies.matching import Match


@dataclass(frozen=True)
class ReplyTarget:
    match: Match
    attempts: list[Attempt]
    """Those of the matched messages, by reply number. Empty if they carry no reminder that still exists."""
    open_attempts: list[Attempt]
    """One per delivery that the reply could mean: the open ones of `attempts`, and unanswered others."""

    @property
    def attempt(self) -> Attempt | None:
        """The first of `attempts`, preferably an open one."""
        return min(self.attempts, key=lambda attempt: attempt not in self.open_attempts, default=None)


def lock_target(transaction: Transaction, match: Match) -> ReplyTarget:
    message = match.message
    message_ids = {item.shared_message_id or item.id for item in [message, *match.numbered_messages]}
    condition = or_(*map(build_message_condition, message_ids))
    if not match.is_explicit:
        condition = or_(condition, Attempt.id.in_(_list_unanswered_ids(transaction, message)))
    attempts = sorted(
        lock_answerable_attempts(transaction, condition),
        key=lambda item: (item.reply_number or 0, item.attempted_at),
    )
    # The occurrences of a repeating reminder share a number, which means the latest of them.
    matched_attempts = list(
        {
            item.reply_number: item for item in attempts if (item.shared_message_id or item.id) in message_ids
        }.values()
    )
    candidates = [item for item in attempts if _is_candidate(transaction, item.delivery, matched_attempts)]
    # A matched attempt comes last, so that it represents its delivery.
    open_attempts = {
        attempt.delivery_id: attempt
        for attempt in [*candidates, *matched_attempts]
        if is_delivery_open(attempt.delivery, transaction.now)
    }
    return ReplyTarget(match, matched_attempts, list(open_attempts.values()))


def is_delivery_open(delivery: Delivery, now: datetime) -> bool:
    if delivery.role is DeliveryRole.RECIPIENT:
        return is_acknowledgeable(delivery.status, delivery.ended_at, now)
    return can_take_over(delivery, now)


def _list_unanswered_ids(transaction: Transaction, message: SentMessage) -> Sequence[UUID]:
    """Return the ids of the attempts up to `message` that are escalating or ask about an upcoming event.

    Within `ANSWER_WINDOW`, a person's own reminder and their alert as a backup also compete after they end.
    """
    message_role = select(Delivery.role).filter_by(id=message.delivery_id).correlate(None).scalar_subquery()
    is_recent_in_other_role = and_(
        Delivery.status == DeliveryStatus.EXHAUSTED,
        Delivery.role != message_role,
        SentMessage.sent_at >= transaction.now - ANSWER_WINDOW,
    )
    is_event_question = and_(
        Delivery.status == DeliveryStatus.EXHAUSTED,
        Reminder.source_kind.in_(EVENT_SOURCES),
        Reminder.event_at > transaction.now,
    )
    return transaction.session.scalars(
        select(SentMessage.id)
        .join(Delivery, Delivery.id == SentMessage.delivery_id)
        .join(Occurrence, Occurrence.id == Delivery.occurrence_id)
        .join(Reminder, Reminder.id == Occurrence.reminder_id)
        .where(SentMessage.address == message.address, SentMessage.owner_id == message.owner_id)
        .where(SentMessage.sent_at.between(message.sent_at - CONVERSATION_WINDOW, message.sent_at))
        .where(~SentMessage.has_failed)
        .where(or_(Delivery.ended_at.is_(None), is_recent_in_other_role, is_event_question))
    ).all()


def _is_candidate(transaction: Transaction, delivery: Delivery, matched_attempts: Sequence[Attempt]) -> bool:
    """After its escalation, an event's question is an alternative only to another message about an event.

    Any other ended delivery is an alternative only to a message in another role.
    """
    if delivery.ended_at is None:
        return True
    if not is_event_reminder(delivery.occurrence.reminder):
        return all(attempt.delivery.role is not delivery.role for attempt in matched_attempts)
    reminders = [attempt.delivery.occurrence.reminder for attempt in matched_attempts]
    is_about_event = any(is_event_reminder(reminder) or reminder.is_informational for reminder in reminders)
    return is_about_event and transaction.runtime.get_hooks(AttendanceHooks).is_awaiting_answer(
        transaction, delivery
    )
