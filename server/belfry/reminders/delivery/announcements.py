"""Reminds a contact again whose last message stated a start that the event no longer has.

The engine applies the rule after the edit, so that a move that is reversed first changes no delivery.
The app predicts it in `announcements.ts`; the test vector `source-moves` tests both.
"""

from collections.abc import Collection, Iterable, Sequence
from datetime import UTC, date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from belfry.core.repeats.recurrence import OccurrenceKey, PlannedOccurrence
from belfry.core.runtime import Transaction
from belfry.reminders.delivery import lifecycle, states
from belfry.reminders.delivery.models import Attempt, Delivery, DeliveryStatus, Occurrence
from belfry.reminders.delivery.pause_rules import is_delivery_paused
from belfry.reminders.delivery.queries import lock_occurrences
from belfry.reminders.delivery.recipients import is_current_recipient
from belfry.reminders.delivery.rows import AnyDelivery
from belfry.reminders.models import Reminder, SourceKind
from belfry.reminders.rows import AnyReminder
from belfry.reminders.schedules.lead_schedule import (
    MAX_DATE_DIFFERENCE,
    SourceOccurrence,
    find_source_occurrence,
)
from belfry.reminders.sources import find_source, load_schedule


def is_event_lead(reminder: AnyReminder) -> bool:
    return reminder.source_kind is SourceKind.EVENT and reminder.lead is not None


def find_event_start(transaction: Transaction, delivery: AnyDelivery) -> str | None:
    """Return the `Attempt.announced_start` of a message that `delivery` sends now."""
    occurrence = delivery.occurrence
    if delivery.is_owner or not is_event_lead(occurrence.reminder):
        return None
    event = _find_event_occurrence(transaction, occurrence.reminder, occurrence.local_date)
    if event is None:
        return None
    return f"{event.start_at.astimezone(UTC):%Y-%m-%dT%H:%M:%SZ}" if event.start_at else str(event.local_date)


def find_last_attempt(delivery: Delivery, occurrences: Iterable[Occurrence]) -> Attempt | None:
    """Return the last attempt of `occurrences` to the recipient of `delivery`."""
    deliveries = _list_recipient_deliveries(delivery, occurrences)
    attempts = [other.attempts[-1] for other in deliveries if other.attempts]
    return max(attempts, key=lambda attempt: attempt.attempted_at, default=None)


def is_attempt_outdated(transaction: Transaction, attempt: Attempt, delivery: Delivery) -> bool:
    """Return whether `attempt` stated another start than `delivery` would, or else another date."""
    if attempt.announced_start is None:
        return attempt.delivery.occurrence.local_date != delivery.occurrence.local_date
    return attempt.announced_start != find_event_start(transaction, delivery)


def has_outdated_delivery(transaction: Transaction, reminder: Reminder) -> bool:
    if not (is_event_lead(reminder) and reminder.recipient_ids):
        return False
    return bool(_lock_outdated_deliveries(transaction, [reminder.id]))


def restart_outdated_deliveries(transaction: Transaction, reminder_ids: Collection[UUID]) -> None:
    """The caller holds the locks of `reminder_ids`."""
    for delivery in _lock_outdated_deliveries(transaction, reminder_ids):
        occurrence = delivery.occurrence
        transaction.session.add(occurrence)
        schedule = load_schedule(transaction, occurrence.reminder)
        occurrence.expires_at = schedule.find_due_time_after(transaction.now)
        lifecycle.start_delivery(delivery, transaction.now)
        lifecycle.refresh_occurrence(transaction, occurrence)


def _lock_outdated_deliveries(transaction: Transaction, reminder_ids: Collection[UUID]) -> list[Delivery]:
    """The last message can be from any reminder of the same event, so their occurrences are locked too."""
    sources = select(Reminder.owner_id, Reminder.source_id).where(Reminder.id.in_(reminder_ids)).subquery()
    event_reminder_ids = select(Reminder.id).where(
        Reminder.owner_id == sources.c.owner_id,
        Reminder.source_id == sources.c.source_id,
        Reminder.source_kind == SourceKind.EVENT,
    )
    occurrences = lock_occurrences(
        transaction.session,
        Occurrence.reminder_id.in_(event_reminder_ids),
        Occurrence.local_date >= transaction.now.date() - MAX_DATE_DIFFERENCE,
    )
    reminders = {occurrence.reminder for occurrence in occurrences if occurrence.reminder_id in reminder_ids}
    deliveries = [
        delivery
        for occurrence in occurrences
        if occurrence.reminder in reminders
        for delivery in _list_outdated_deliveries(transaction, occurrence, occurrences)
    ]
    for reminder in reminders:
        if unopened := _build_unopened_occurrence(transaction, reminder, occurrences):
            unopened.deliveries = _list_outdated_deliveries(transaction, unopened, occurrences)
            deliveries += unopened.deliveries
    return deliveries


def _build_unopened_occurrence(
    transaction: Transaction, reminder: Reminder, occurrences: Sequence[Occurrence]
) -> Occurrence | None:
    """Return an unsaved occurrence for the next date: a schedule opens only the last passed lead."""
    source, now = find_source(transaction, reminder), transaction.now
    events = source.iterate_occurrences(now.date() - MAX_DATE_DIFFERENCE) if source else iter(())
    day = next((event.local_date for event in events if _is_ahead(event, reminder, now)), None)
    stored = [occurrence for occurrence in occurrences if occurrence.reminder is reminder]
    if day is None or any(occurrence.local_date == day for occurrence in stored):
        return None
    planned = PlannedOccurrence(OccurrenceKey(day, 0), reminder.due_at)
    values = lifecycle.build_occurrence_values(reminder, planned, expires_at=None)
    unopened = Occurrence(**values, reminder=reminder, deliveries=[], backup_deliveries=[])
    for contact in {item.contact for occurrence in stored for item in occurrence.deliveries if item.contact}:
        lifecycle.add_delivery(unopened, contact)
    return unopened


def _list_outdated_deliveries(
    transaction: Transaction, occurrence: Occurrence, occurrences: Sequence[Occurrence]
) -> list[Delivery]:
    reminder, now = occurrence.reminder, transaction.now
    event = _find_event_occurrence(transaction, reminder, occurrence.local_date)
    planned = load_schedule(transaction, reminder).find_occurrence(occurrence.key)
    if not (event and _is_ahead(event, reminder, now) and planned and planned.due_at <= now):
        return []
    related = _list_related_occurrences(transaction, occurrence, occurrences)
    return [delivery for delivery in occurrence.deliveries if _needs_restart(transaction, delivery, related)]


def _is_ahead(event: SourceOccurrence, reminder: Reminder, now: datetime) -> bool:
    if event.start_at:
        return event.start_at > now
    return event.local_date >= now.astimezone(ZoneInfo(reminder.time_zone)).date()


def _list_related_occurrences(
    transaction: Transaction, occurrence: Occurrence, occurrences: Sequence[Occurrence]
) -> list[Occurrence]:
    """Return the event's occurrences for the same date, and for the dates that it has left.

    The latter do not count for an expired `occurrence`, which another date of its series has superseded.
    A date that was deleted from a series is not one that the event has left.
    """
    reminder, has_expired = occurrence.reminder, occurrence.has_expired(transaction.now)
    source = find_source(transaction, reminder)

    def is_former_date(day: date) -> bool:
        if has_expired or source is None or source.is_skipped(day):
            return False
        return find_source_occurrence(source, day) is None

    return [
        other
        for other in occurrences
        if other.reminder.source_id == reminder.source_id and other.reminder.lead
        if other.local_date == occurrence.local_date or is_former_date(other.local_date)
    ]


def _needs_restart(transaction: Transaction, delivery: Delivery, related: Sequence[Occurrence]) -> bool:
    """Of several reminders, only the one with the last attempt restarts, unless one is starting anyway."""
    is_skipped = delivery.status is DeliveryStatus.CANCELLED and not states.is_withdrawn(delivery)
    attempt = find_last_attempt(delivery, related)
    if attempt is None or is_skipped or delivery.is_owner or not is_current_recipient(delivery):
        return False
    if is_delivery_paused(delivery, transaction.now):
        return False
    is_starting = any(
        other.due_at and other.due_at <= transaction.now and not other.attempts
        for other in _list_recipient_deliveries(delivery, related)
    )
    is_same_reminder = attempt.delivery.occurrence.reminder_id == delivery.occurrence.reminder_id
    return is_same_reminder and not is_starting and is_attempt_outdated(transaction, attempt, delivery)


def _list_recipient_deliveries(delivery: Delivery, occurrences: Iterable[Occurrence]) -> list[Delivery]:
    return [
        other
        for occurrence in occurrences
        for other in occurrence.deliveries
        if (other.is_owner, other.contact_id) == (delivery.is_owner, delivery.contact_id)
    ]


def _find_event_occurrence(
    transaction: Transaction, reminder: AnyReminder, day: date
) -> SourceOccurrence | None:
    source = find_source(transaction, reminder)
    return find_source_occurrence(source, day) if source else None
