"""Takes a reminder or a delivery that the engine cannot process out of its queue, and tells the owner."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import case, exists, func, literal, select, update

from belfry.core.database import run_after_rollback
from belfry.core.protocols.push_sender import NotificationKind, PushMessage
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.models import (
    Delivery,
    DeliveryStatus,
    Occurrence,
    OccurrenceStatus,
    OwnerNotice,
)
from belfry.reminders.delivery.states import MAX_LATENESS
from belfry.reminders.models import Reminder
from belfry.sync.tracking import track_changes, track_records

MIN_RETRY_DELAY = timedelta(minutes=1)
MAX_RETRY_DELAY = timedelta(minutes=15)
REPORT_INTERVAL = timedelta(days=1)
REPORT_TITLE = "An error stopped a reminder"


def postpone_reminder(transaction: Transaction, reminder_id: UUID) -> None:
    """Retry after a delay that doubles. A repeating reminder drops occurrences that are too late to send."""
    now = literal(transaction.now)
    retry_delay = func.least(func.greatest(now - Reminder.next_due_at, MIN_RETRY_DELAY), MAX_RETRY_DELAY)
    next_due_at = case(
        (Reminder.repeat_rule.is_(None), Reminder.next_due_at),
        else_=func.greatest(Reminder.next_due_at, transaction.now - MAX_LATENESS),
    )
    owner_id = transaction.session.scalar(
        update(Reminder)
        .where(Reminder.id == reminder_id, Reminder.next_due_at <= now)
        .values(next_due_at=next_due_at, quarantined_until=now + retry_delay)
        .returning(Reminder.owner_id)
    )
    if owner_id:
        track_changes(transaction.session, Reminder, [(owner_id, reminder_id)])
        _notify_owner(transaction, reminder_id)


def abandon_delivery(transaction: Transaction, delivery_id: UUID) -> None:
    session = transaction.session
    occurrence_id = select(Delivery.occurrence_id).filter_by(id=delivery_id).scalar_subquery()
    occurrence = session.scalar(select(Occurrence).filter_by(id=occurrence_id).with_for_update())
    if occurrence is None:
        return
    is_active = Delivery.status == DeliveryStatus.ACTIVE
    ended_id = session.scalar(
        update(Delivery)
        .where(Delivery.id == delivery_id, is_active)
        .values(status=DeliveryStatus.EXHAUSTED, ended_at=transaction.now)
        .values(due_at=None, lease_expires_at=None, throttled_since=None, is_snoozed=False)
        .returning(Delivery.id)
    )
    if ended_id is None:
        return
    has_active_delivery = exists().where(Delivery.occurrence_id == occurrence.id, is_active)
    if occurrence.is_open and not session.scalar(select(has_active_delivery)):
        occurrence.status, occurrence.snoozed_until = OccurrenceStatus.EXHAUSTED, None
    track_records(session, [occurrence])
    _notify_owner(transaction, occurrence.reminder_id)


def report_problem_once(transaction: Transaction, problem_key: str, message: PushMessage) -> None:
    """Send `message` in the app and as a notice, at most once in `REPORT_INTERVAL` for `problem_key`."""
    runtime = transaction.runtime
    marker_key = runtime.build_redis_key(problem_key)
    if not runtime.redis.set(marker_key, 1, nx=True, ex=REPORT_INTERVAL):
        return
    run_after_rollback(transaction.session, lambda: runtime.redis.delete(marker_key))
    runtime.push_sender.send(transaction, [message])
    text = f"{message.title}: {message.body}"
    transaction.session.add(OwnerNotice(owner_id=message.owner_id, text=text, due_at=transaction.now))


def _notify_owner(transaction: Transaction, reminder_id: UUID) -> None:
    query = select(Reminder.owner_id, Reminder.title).filter_by(id=reminder_id)
    owner_id, title = transaction.session.execute(query).one()
    message = PushMessage(
        owner_id, NotificationKind.DELIVERY_PROBLEM, REPORT_TITLE, title, f"reminders/{reminder_id}"
    )
    report_problem_once(transaction, f"quarantined:{reminder_id}", message)
