"""The owner reads a reply, and can overrule how it was interpreted."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from belfry.core.errors import NotFoundError
from belfry.core.runtime import Transaction
from belfry.notifications.models import Notification
from belfry.notifications.service import mark_notifications_read
from belfry.reminders.delivery import lifecycle, states
from belfry.reminders.delivery.attendance_hooks import AttendanceHooks
from belfry.reminders.delivery.content.messages import is_event_reminder
from belfry.reminders.delivery.models import AcknowledgementMethod, Delivery, DeliveryStatus, Occurrence
from belfry.reminders.delivery.queries import lock_occurrences
from belfry.reminders.replies.forwarding import get_thread_link
from belfry.reminders.replies.models import Reply, ReplyDecision, ReplyOutcome


def mark_replies_read(transaction: Transaction, owner_id: UUID, reply_ids: Collection[UUID]) -> None:
    query = select(Reply).where(Reply.owner_id == owner_id, Reply.id.in_(reply_ids), Reply.is_unread)
    replies = transaction.session.scalars(query).all()
    for reply in replies:
        reply.is_unread = False
    notification_ids = transaction.session.scalars(
        select(Notification.id).where(
            Notification.owner_id == owner_id,
            Notification.link.in_({get_thread_link(reply) for reply in replies}),
        )
    )
    mark_notifications_read(transaction, owner_id, list(notification_ids))


def review_reply(transaction: Transaction, owner_id: UUID, reply_id: UUID, decision: ReplyDecision) -> None:
    """Apply `decision` to the deliveries that the reply answers."""
    reply = transaction.session.scalar(select(Reply).filter_by(id=reply_id, owner_id=owner_id))
    if reply is None:
        raise NotFoundError("id", reply_id)
    delivery_ids = [reply.delivery_id, *reply.other_delivery_ids]
    occurrence_ids = select(Delivery.occurrence_id).where(Delivery.id.in_(delivery_ids))
    occurrences = lock_occurrences(transaction.session, Occurrence.id.in_(occurrence_ids))
    transaction.session.refresh(reply, with_for_update=True)
    for occurrence in occurrences:
        for delivery in occurrence.deliveries:
            if delivery.id in delivery_ids and not delivery.is_owner:
                _apply_decision(transaction, reply, delivery, decision)
        lifecycle.refresh_occurrence(transaction, occurrence)
    reply.decision = decision
    mark_replies_read(transaction, owner_id, [reply.id])


def _apply_decision(
    transaction: Transaction, reply: Reply, delivery: Delivery, decision: ReplyDecision
) -> None:
    if is_event_reminder(delivery.occurrence.reminder) and reply.outcome is not ReplyOutcome.SNOOZED:
        _apply_event_decision(transaction, reply, delivery, decision)
    elif decision is ReplyDecision.DONE:
        if delivery.status not in (*states.CONFIRMED_STATUSES, DeliveryStatus.CANCELLED):
            lifecycle.acknowledge_delivery(transaction, delivery, AcknowledgementMethod.APP)
    elif _is_ended_by_reply(delivery, reply):
        for ended_delivery in [*_list_deliveries_stopped_with(delivery), delivery]:
            lifecycle.resume_delivery(ended_delivery, transaction.now)
    elif reply.outcome is ReplyOutcome.SNOOZED and reply.decision is None and delivery.is_snoozed:
        lifecycle.snooze_delivery(delivery, transaction.now)


def _apply_event_decision(
    transaction: Transaction, reply: Reply, delivery: Delivery, decision: ReplyDecision
) -> None:
    hooks = transaction.runtime.get_hooks(AttendanceHooks)
    if decision is ReplyDecision.DONE:
        if hooks.record_answer(transaction, delivery, True, AcknowledgementMethod.APP):
            lifecycle.acknowledge_delivery(transaction, delivery, AcknowledgementMethod.APP)
    elif _is_ended_by_reply(delivery, reply):
        hooks.revert_answer(transaction, delivery)
        lifecycle.resume_delivery(delivery, transaction.now)
        if delivery.occurrence.reminder.is_informational:
            lifecycle.end_delivery(delivery, DeliveryStatus.INFORMED, transaction.now)


def _is_ended_by_reply(delivery: Delivery, reply: Reply) -> bool:
    """An Undo that was queued offline must not reverse a later answer."""
    if reply.decision is ReplyDecision.DONE:
        return delivery.acknowledgement_method is AcknowledgementMethod.APP
    return reply.decision is None and reply.applied_at is not None and delivery.ended_at == reply.applied_at


def _list_deliveries_stopped_with(delivery: Delivery) -> list[Delivery]:
    return [
        other
        for other in delivery.occurrence.deliveries
        if other.status is DeliveryStatus.STOPPED and other.ended_at == delivery.ended_at
    ]
