"""Applies an edit or deletion of a reminder to its occurrences. The caller holds the reminder's lock.

The app predicts the same changes; the test vectors `schedule-changes` and `source-moves` test both.
"""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import delete, or_, select

from belfry.contacts.models import Contact
from belfry.core.runtime import Transaction
from belfry.reminders.delivery import announcements, lifecycle, states
from belfry.reminders.delivery.actions.missed_actions import has_missed_answer
from belfry.reminders.delivery.alignment import Alignment, choose_alignment
from belfry.reminders.delivery.backups import list_started_backups
from belfry.reminders.delivery.models import Delivery, DeliveryStatus, Occurrence, OccurrenceStatus
from belfry.reminders.delivery.queries import IS_OPEN, lock_occurrences
from belfry.reminders.delivery.recipients import is_current_recipient
from belfry.reminders.models import Reminder
from belfry.reminders.sources import load_schedule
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
    for occurrence in occurrences:
        planned = schedule.find_occurrence(occurrence.key)
        due_at = planned.due_at if planned else occurrence.scheduled_at
        alignment = choose_alignment(transaction, occurrence, planned, is_next=planned == next_planned)
        is_rescheduled = alignment in (Alignment.REINSTATE, Alignment.REOPEN, Alignment.MOVE)
        if alignment is not Alignment.WITHDRAW and (is_rescheduled or not occurrence.has_expired(now)):
            occurrence.expires_at = schedule.find_due_time_after(max(due_at, earliest))
        match alignment:
            case Alignment.CANCEL:
                _cancel_occurrence(transaction, occurrence)
            case Alignment.WITHDRAW:
                _withdraw_occurrence(transaction, occurrence)
            case Alignment.REINSTATE:
                _reinstate_occurrence(transaction, occurrence, due_at, occurrences)
            case Alignment.REOPEN:
                _reopen_occurrence(transaction, occurrence, due_at)
            case Alignment.MOVE:
                _move_occurrence(transaction, occurrence, due_at)
    reminder.next_due_at = next_planned.due_at if next_planned else None
    if announcements.has_outdated_delivery(transaction, reminder):
        reminder.next_due_at = earliest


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
    """End the unconfirmed deliveries and expire the occurrence, or delete it if it has no delivery log."""
    deliveries = states.list_unconfirmed_deliveries(occurrence)
    if deliveries and not occurrence.has_attempts:
        transaction.session.delete(occurrence)
    elif deliveries:
        for delivery in deliveries:
            lifecycle.end_delivery(delivery, DeliveryStatus.CANCELLED, transaction.now)
        occurrence.expires_at = transaction.now
        lifecycle.refresh_occurrence(transaction, occurrence)


def _reinstate_occurrence(
    transaction: Transaction, occurrence: Occurrence, due_at: datetime, occurrences: Sequence[Occurrence]
) -> None:
    """Start the withdrawn deliveries at `due_at`, but resume those that would repeat their last message.

    A recipient whose answer had no effect during the withdrawal is asked again.
    """
    # A restart moves `scheduled_at`, from which the other deliveries would count their used channels.
    for delivery in occurrence.deliveries:
        delivery.sequence_start_at = states.get_sequence_start(delivery)
    for delivery in occurrence.deliveries:
        if delivery.status is not DeliveryStatus.CANCELLED or not is_current_recipient(delivery):
            continue
        last_attempt = announcements.find_last_attempt(delivery, occurrences)
        is_outdated = last_attempt and announcements.is_attempt_outdated(transaction, last_attempt, delivery)
        is_repetition = (
            not is_outdated and due_at <= transaction.now and states.list_sequence_attempts(delivery)
        )
        if is_repetition and not has_missed_answer(transaction, delivery):
            lifecycle.resume_delivery(delivery, transaction.now)
        else:
            occurrence.scheduled_at = due_at
            lifecycle.start_delivery(delivery)
    update_deliveries(transaction, occurrence)


def _reopen_occurrence(transaction: Transaction, occurrence: Occurrence, due_at: datetime) -> None:
    """Start every recipient again at `due_at`. The occurrence is kept only if it has a delivery log."""
    if not occurrence.has_attempts:
        transaction.session.delete(occurrence)
        return
    for delivery in filter(is_current_recipient, occurrence.deliveries):
        lifecycle.start_delivery(delivery)
    _move_occurrence(transaction, occurrence, due_at)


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
