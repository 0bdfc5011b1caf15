"""The owner reads a reply, and can overrule how it was interpreted."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from belfry.core.errors import NotFoundError
from belfry.core.runtime import Transaction
from belfry.notifications.models import Notification
from belfry.notifications.service import mark_notifications_read
from belfry.reminders.delivery import lifecycle, states
from belfry.reminders.delivery.actions.owner_actions import backdate_confirmation
from belfry.reminders.delivery.attendance_hooks import AttendanceHooks
from belfry.reminders.delivery.content.messages import is_event_reminder
from belfry.reminders.delivery.models import AcknowledgementMethod, Delivery, DeliveryStatus, Occurrence
from belfry.reminders.delivery.queries import lock_occurrences
from belfry.reminders.delivery.recipients import is_current_recipient
from belfry.reminders.replies.forwarding import get_thread_link
from belfry.reminders.replies.models import Reply, ReplyDecision, ReplyOutcome
from belfry.reminders.replies.schemas import ReplyReview
from belfry.reminders.replies.undo import apply_missed_answers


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


def review_reply(transaction: Transaction, owner_id: UUID, reply_id: UUID, review: ReplyReview) -> None:
    """Apply `review` to the deliveries that the reply answers. A `done` that cannot apply is `not_done`."""
    reply = transaction.session.scalar(select(Reply).filter_by(id=reply_id, owner_id=owner_id))
    if reply is None:
        raise NotFoundError("id", reply_id)
    delivery_ids = [reply.delivery_id, *reply.other_delivery_ids]
    occurrence_ids = select(Delivery.occurrence_id).where(Delivery.id.in_(delivery_ids))
    occurrences = lock_occurrences(transaction.session, Occurrence.id.in_(occurrence_ids))
    transaction.session.refresh(reply, with_for_update=True)
    deliveries = [
        delivery
        for occurrence in occurrences
        for delivery in occurrence.deliveries
        if delivery.id in delivery_ids and not delivery.is_owner
    ]
    if review.decision is ReplyDecision.DONE:
        saved_at = min(review.saved_at or transaction.now, transaction.now)
        for delivery in deliveries:
            _confirm_delivery(transaction, delivery, saved_at)
        is_done = any(delivery.status in states.CONFIRMED_STATUSES for delivery in deliveries)
        reply.decision = ReplyDecision.DONE if is_done else ReplyDecision.NOT_DONE
    else:
        _undo_reply(transaction, reply, deliveries)
    for occurrence in occurrences:
        lifecycle.refresh_occurrence(transaction, occurrence)
    mark_replies_read(transaction, owner_id, [reply.id])


def _confirm_delivery(transaction: Transaction, delivery: Delivery, saved_at: datetime) -> None:
    if delivery.status in (*states.CONFIRMED_STATUSES, DeliveryStatus.CANCELLED):
        return
    occurrence, method = delivery.occurrence, AcknowledgementMethod.APP
    if is_event_reminder(occurrence.reminder):
        hooks = transaction.runtime.get_hooks(AttendanceHooks)
        if hooks.has_declined(transaction, delivery) or not hooks.record_answer(
            transaction, delivery, True, method
        ):
            return
    affected_deliveries = [delivery, *states.list_answerable_deliveries(occurrence)]
    lifecycle.acknowledge_delivery(transaction, delivery, method)
    # `revert_answer` identifies an event's answer by the time at which its delivery ended.
    if not is_event_reminder(occurrence.reminder):
        backdate_confirmation(occurrence, affected_deliveries, saved_at)


def _undo_reply(transaction: Transaction, reply: Reply, deliveries: list[Delivery]) -> None:
    reopened_ids = []
    for delivery in deliveries:
        if _is_ended_by_reply(delivery, reply):
            _reopen_delivery(transaction, delivery)
            reopened_ids.append(delivery.occurrence_id)
        elif reply.outcome is ReplyOutcome.SNOOZED and reply.decision is None and delivery.is_snoozed:
            lifecycle.snooze_delivery(delivery, transaction.now)
    reply.decision = ReplyDecision.NOT_DONE
    if reopened_ids:
        apply_missed_answers(transaction, reopened_ids, since=reply.received_at)


def _reopen_delivery(transaction: Transaction, delivery: Delivery) -> None:
    reminder = delivery.occurrence.reminder
    if is_event_reminder(reminder):
        transaction.runtime.get_hooks(AttendanceHooks).revert_answer(transaction, delivery)
    for item in [*_list_deliveries_stopped_with(delivery), delivery]:
        lifecycle.resume_delivery(item, transaction.now)
        if reminder.is_informational:
            lifecycle.end_delivery(item, DeliveryStatus.INFORMED, transaction.now)
        elif item.status is DeliveryStatus.ACTIVE and not is_current_recipient(item):
            lifecycle.end_delivery(item, DeliveryStatus.CANCELLED, transaction.now)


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
