"""Makes reminders follow their source. The caller holds the source's lock."""

from collections.abc import Collection
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import select

from belfry.core.runtime import Transaction
from belfry.reminders.delivery import states
from belfry.reminders.delivery.actions.owner_actions import (
    acknowledge_deliveries,
    restore_occurrence,
    skip_deliveries,
)
from belfry.reminders.delivery.announcements import has_outdated_delivery
from belfry.reminders.delivery.models import OPEN_STATUSES, Occurrence, OccurrenceStatus
from belfry.reminders.delivery.queries import lock_occurrences
from belfry.reminders.models import MANAGED_SOURCES, Reminder
from belfry.reminders.replies.replaced_texts import record_replaced_text
from belfry.reminders.service import lock_source_reminders, reschedule_reminder
from belfry.reminders.sources import find_source, load_schedule


def reschedule_source_reminders(transaction: Transaction, owner_id: UUID, source_id: UUID) -> None:
    """Call it after any change of the record `source_id`."""
    for reminder in lock_source_reminders(transaction, owner_id, source_id):
        if reminder.source_kind in MANAGED_SOURCES:
            continue
        close_completed_occurrences(transaction, reminder)
        if reminder.lead:
            reschedule_reminder(transaction, reminder)


def reschedule_after_undo(
    transaction: Transaction, record_ids: Collection[UUID], changed_at: datetime
) -> None:
    """`record_ids` are restored reminders or sources, whose counterpart may have changed since."""
    query = select(Reminder).where(
        Reminder.id.in_(record_ids) | Reminder.source_id.in_(record_ids),
        Reminder.source_kind.not_in(MANAGED_SOURCES),
    )
    for reminder in transaction.session.scalars(
        query.order_by(Reminder.id).with_for_update(key_share=True)
    ).all():
        close_completed_occurrences(transaction, reminder)
        has_newer_lead = changed_at < reminder.due_at <= transaction.now
        if reminder.lead and (has_newer_lead or _has_stale_schedule(transaction, reminder)):
            reschedule_reminder(transaction, reminder)


def _has_stale_schedule(transaction: Transaction, reminder: Reminder) -> bool:
    """Return whether a sent message, an open occurrence or `next_due_at` no longer matches the source."""
    if has_outdated_delivery(transaction, reminder):
        return True
    schedule = load_schedule(transaction, reminder)
    query = select(Occurrence).filter_by(reminder_id=reminder.id).where(Occurrence.status.in_(OPEN_STATUSES))
    if not all(schedule.find_occurrence(occurrence.key) for occurrence in transaction.session.scalars(query)):
        return True
    earliest = min(transaction.now, reminder.next_due_at or transaction.now)
    planned = next(schedule.iterate_occurrences(earliest), None)
    return reminder.next_due_at != (planned.due_at if planned else None)


def resume_source_escalations(transaction: Transaction, owner_id: UUID, source_id: UUID) -> None:
    """Continue each escalation that a recent completion of `source_id` ended, if that has been undone."""
    for reminder in lock_source_reminders(transaction, owner_id, source_id):
        schedule, source = load_schedule(transaction, reminder), find_source(transaction, reminder)
        query = select(Occurrence).where(
            Occurrence.reminder_id == reminder.id,
            Occurrence.acknowledged_at >= transaction.now - states.MAX_LATENESS,
        )
        for key in [occurrence.key for occurrence in transaction.session.scalars(query)]:
            if source and not source.is_completed(key.local_date) and schedule.find_occurrence(key):
                restore_occurrence(transaction, reminder, key)


def restore_skipped_occurrences(transaction: Transaction, owner_id: UUID, source_id: UUID, day: date) -> None:
    """Call it when the record `source_id` no longer skips `day`."""
    for reminder in lock_source_reminders(transaction, owner_id, source_id):
        query = select(Occurrence).filter_by(
            reminder_id=reminder.id, local_date=day, status=OccurrenceStatus.CANCELLED
        )
        for occurrence in transaction.session.scalars(query).all():
            restore_occurrence(transaction, reminder, occurrence.key)


def rename_source_reminders(
    transaction: Transaction, owner_id: UUID, source_id: UUID, previous_title: str, title: str
) -> None:
    """A title that the user gave a reminder is kept."""
    if title != previous_title:
        for reminder in lock_source_reminders(transaction, owner_id, source_id):
            if reminder.title == previous_title:
                reminder.title = title
                record_replaced_text(transaction, reminder, previous_title, reminder.body)


def close_completed_occurrences(transaction: Transaction, reminder: Reminder) -> None:
    """Confirm or skip the open and the unanswered occurrences for which the source is completed."""
    query = select(Occurrence.id, Occurrence.local_date).where(
        Occurrence.reminder_id == reminder.id,
        Occurrence.status.in_([*OPEN_STATUSES, *states.FAILED_STATUSES]),
    )
    rows = transaction.session.execute(query).all()
    source = find_source(transaction, reminder)
    if completed_ids := [row.id for row in rows if source and source.is_completed(row.local_date)]:
        for occurrence in lock_occurrences(transaction.session, Occurrence.id.in_(completed_ids)):
            if source and source.is_skipped(occurrence.local_date):
                skip_deliveries(transaction, occurrence)
            else:
                deliveries = states.list_unconfirmed_deliveries(occurrence)
                acknowledge_deliveries(transaction, occurrence, deliveries)
