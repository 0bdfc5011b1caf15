"""Applies an edit or deletion of a reminder to its occurrences. The caller holds the reminder's lock.

The app predicts the same changes; `test-vectors/schedule-changes.json` tests both.
"""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import delete, or_, select

from belfry.contacts.models import Contact
from belfry.core.runtime import Transaction
from belfry.reminders.delivery import lifecycle, states
from belfry.reminders.delivery.backups import list_started_backups
from belfry.reminders.delivery.models import Delivery, DeliveryStatus, Occurrence, OccurrenceStatus
from belfry.reminders.delivery.queries import IS_OPEN, lock_occurrences
from belfry.reminders.delivery.recipients import is_current_recipient
from belfry.reminders.models import Reminder, SourceKind
from belfry.reminders.sources import find_source, load_schedule
from belfry.sync.tracking import track_changes

MAX_TIME_CHANGE = timedelta(hours=50)
"""From the start of a local date in the easternmost zone to its end in the westernmost."""


def align_occurrences(transaction: Transaction, reminder: Reminder, earliest: datetime) -> None:
    """Make the stored occurrences follow a changed schedule, which applies from `earliest` on."""
    schedule, now = load_schedule(transaction, reminder), transaction.now
    next_planned = next(schedule.iterate_occurrences(earliest), None)
    can_change = or_(
        Occurrence.scheduled_at > now - MAX_TIME_CHANGE,
        Occurrence.expires_at > now,
        Occurrence.expires_at.is_(None),
    )
    occurrences = lock_occurrences(transaction.session, Occurrence.reminder_id == reminder.id, can_change)
    last_sent = _find_last_sent_occurrence(occurrences)
    for occurrence in occurrences:
        planned = schedule.find_occurrence(occurrence.key)
        due_at = planned.due_at if planned else occurrence.scheduled_at
        # A move between two past times changes nothing that was or will be sent.
        is_moved = due_at != occurrence.scheduled_at and max(due_at, occurrence.scheduled_at) > now
        if reminder.lead and (planned is None or (is_moved and due_at < earliest)):
            _withdraw_occurrence(transaction, occurrence)
            continue
        is_reopened = (
            planned and due_at > now and _is_confirmation_obsolete(transaction, occurrence, is_moved)
        )
        if is_reopened and not occurrence.has_attempts:
            transaction.session.delete(occurrence)
            continue
        if is_reopened:
            for delivery in filter(is_current_recipient, occurrence.deliveries):
                lifecycle.start_delivery(delivery)
            is_moved = True
        is_upcoming = due_at > now or planned == next_planned
        has_source_returned = reminder.lead and is_upcoming and any(map(_is_withdrawn, occurrence.deliveries))
        if is_moved or has_source_returned or not occurrence.has_expired(now):
            occurrence.expires_at = schedule.find_due_time_after(max(due_at, earliest))
        if planned is None:
            _cancel_occurrence(transaction, occurrence)
        elif has_source_returned:
            _reinstate_occurrence(transaction, occurrence, due_at, was_sent_last=occurrence is last_sent)
        elif is_moved:
            _move_occurrence(transaction, occurrence, due_at)
    reminder.next_due_at = next_planned.due_at if next_planned else None


def cancel_open_occurrences(transaction: Transaction, reminder: Reminder) -> None:
    for occurrence in lock_occurrences(transaction.session, Occurrence.reminder_id == reminder.id, IS_OPEN):
        _cancel_occurrence(transaction, occurrence)


def update_open_deliveries(transaction: Transaction, reminder: Reminder) -> None:
    for occurrence in lock_occurrences(transaction.session, Occurrence.reminder_id == reminder.id, IS_OPEN):
        for delivery in occurrence.deliveries:
            if delivery.status is DeliveryStatus.ACKNOWLEDGED and delivery.ended_at:
                lifecycle.share_confirmation(occurrence, delivery.ended_at)
        update_deliveries(transaction, occurrence)


def update_deliveries(transaction: Transaction, occurrence: Occurrence) -> None:
    """Refresh `occurrence` and, if it is then open, give it the reminder's recipients and channels."""
    lifecycle.refresh_occurrence(transaction, occurrence)
    if not occurrence.is_open:
        return
    for delivery in occurrence.deliveries:
        match delivery.status, is_current_recipient(delivery):
            case DeliveryStatus.ACTIVE, True:
                _update_channels(delivery)
            case DeliveryStatus.ACTIVE | DeliveryStatus.EXHAUSTED, False:
                lifecycle.end_delivery(delivery, DeliveryStatus.CANCELLED, transaction.now)
            case DeliveryStatus.CANCELLED, True:
                _join_occurrence(delivery, transaction.now)
    for backup in list_started_backups(occurrence, DeliveryStatus.ACTIVE):
        _update_channels(backup)
    for contact in _list_missing_recipients(transaction, occurrence):
        _join_occurrence(lifecycle.add_delivery(occurrence, contact), transaction.now)
    lifecycle.refresh_occurrence(transaction, occurrence)


def delete_occurrences(transaction: Transaction, reminder: Reminder) -> None:
    query = select(Occurrence.id).filter_by(reminder_id=reminder.id).order_by(Occurrence.id).with_for_update()
    deleted_ids = transaction.session.scalars(
        delete(Occurrence).where(Occurrence.id.in_(query)).returning(Occurrence.id)
    )
    track_changes(
        transaction.session, Occurrence, [(reminder.owner_id, deleted_id) for deleted_id in deleted_ids]
    )


def _cancel_occurrence(transaction: Transaction, occurrence: Occurrence) -> None:
    """Stop an open occurrence. It is kept only if it has a delivery log."""
    if not occurrence.is_open:
        return
    if occurrence.has_attempts:
        lifecycle.cancel_deliveries(transaction, occurrence)
    else:
        transaction.session.delete(occurrence)


def _withdraw_occurrence(transaction: Transaction, occurrence: Occurrence) -> None:
    """End an unconfirmed occurrence whose source has left its date or moved into the past."""
    deliveries = states.list_unconfirmed_deliveries(occurrence)
    if deliveries and not occurrence.has_attempts:
        transaction.session.delete(occurrence)
    elif deliveries:
        for delivery in deliveries:
            lifecycle.end_delivery(delivery, DeliveryStatus.CANCELLED, transaction.now)
        occurrence.expires_at = transaction.now
        lifecycle.refresh_occurrence(transaction, occurrence)


def _is_withdrawn(delivery: Delivery) -> bool:
    """Unlike a skipped delivery, a withdrawn one ended at the instant when its occurrence expired."""
    return delivery.status is DeliveryStatus.CANCELLED and delivery.ended_at == delivery.occurrence.expires_at


def _find_last_sent_occurrence(occurrences: Sequence[Occurrence]) -> Occurrence | None:
    occurrences_by_attempt_time = {
        attempt.attempted_at: occurrence
        for occurrence in occurrences
        for delivery in occurrence.deliveries
        for attempt in delivery.attempts
    }
    return (
        occurrences_by_attempt_time[max(occurrences_by_attempt_time)] if occurrences_by_attempt_time else None
    )


def _reinstate_occurrence(
    transaction: Transaction, occurrence: Occurrence, due_at: datetime, was_sent_last: bool
) -> None:
    """Start the withdrawn deliveries at `due_at`, but resume those that would repeat their last message."""
    # A restart moves `scheduled_at`, from which the other deliveries would count their used channels.
    for delivery in occurrence.deliveries:
        delivery.sequence_start_at = states.get_sequence_start(delivery)
    for delivery in occurrence.deliveries:
        if delivery.status is not DeliveryStatus.CANCELLED or not is_current_recipient(delivery):
            continue
        if was_sent_last and due_at <= transaction.now and states.list_sequence_attempts(delivery):
            lifecycle.resume_delivery(delivery, transaction.now)
        else:
            occurrence.scheduled_at = due_at
            lifecycle.start_delivery(delivery)
    update_deliveries(transaction, occurrence)


def _is_confirmation_obsolete(transaction: Transaction, occurrence: Occurrence, is_moved: bool) -> bool:
    """Return whether a confirmed event has moved, or only the owner confirmed an open task or habit day."""
    kind = occurrence.reminder.source_kind
    if kind is SourceKind.EVENT:
        return is_moved and any(item.status in states.CONFIRMED_STATUSES for item in occurrence.deliveries)
    if kind not in (SourceKind.TASK, SourceKind.HABIT):
        return False
    is_confirmed_by_owner = occurrence.status is OccurrenceStatus.ACKNOWLEDGED and all(
        delivery.is_owner or delivery.status is not DeliveryStatus.ACKNOWLEDGED
        for delivery in occurrence.deliveries
    )
    source = find_source(transaction, occurrence.reminder) if is_confirmed_by_owner else None
    return source is not None and not source.is_completed(occurrence.local_date)


def _move_occurrence(transaction: Transaction, occurrence: Occurrence, due_at: datetime) -> None:
    """Start the unanswered deliveries again at `due_at`. A confirmation or skip stays."""
    deliveries = states.list_unconfirmed_deliveries(occurrence)
    if deliveries or not occurrence.has_attempts:
        occurrence.scheduled_at = due_at
    for delivery in deliveries:
        if not _keeps_snooze(delivery, due_at):
            lifecycle.start_delivery(delivery)
    update_deliveries(transaction, occurrence)


def _keeps_snooze(delivery: Delivery, due_at: datetime) -> bool:
    """A lead that moves to `due_at` replaces a snooze that ends before then."""
    is_replaced = delivery.occurrence.reminder.lead and states.get_sequence_start(delivery) < due_at
    return delivery.is_snoozed and not is_replaced


def _update_channels(delivery: Delivery) -> None:
    channels = states.list_unused_channels(delivery)
    if delivery.lease_expires_at is None:
        lifecycle.set_remaining_channels(delivery, channels)
        return
    if delivery.next_channel in channels:
        channels.remove(delivery.next_channel)
    delivery.later_channels = channels


def _join_occurrence(delivery: Delivery, now: datetime) -> None:
    """A new recipient starts at the first channel, and one who returns continues where they were."""
    occurrence = delivery.occurrence
    if occurrence.snoozed_until:
        lifecycle.snooze_delivery(delivery, occurrence.snoozed_until)
    elif occurrence.status is OccurrenceStatus.SCHEDULED:
        lifecycle.start_delivery(delivery)
    elif delivery.attempts:
        lifecycle.resume_delivery(delivery, now)
    else:
        lifecycle.start_delivery(delivery, now)


def _list_missing_recipients(transaction: Transaction, occurrence: Occurrence) -> list[Contact | None]:
    """Return the recipients without a delivery, with `None` for the owner."""
    reminder, deliveries = occurrence.reminder, occurrence.deliveries
    missing_ids = set(reminder.recipient_ids) - {delivery.contact_id for delivery in deliveries}
    contacts = transaction.session.scalars(select(Contact).where(Contact.id.in_(missing_ids)))
    is_owner_missing = reminder.includes_owner and not any(delivery.is_owner for delivery in deliveries)
    return [None, *contacts] if is_owner_missing else [*contacts]
