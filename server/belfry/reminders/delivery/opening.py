"""Turns due reminders into occurrences with one delivery per recipient."""

from bisect import bisect
from collections.abc import Mapping, Sequence
from itertools import accumulate, chain
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload
from sqlalchemy.orm.attributes import set_committed_value

from belfry.contacts.models import Contact
from belfry.core.bulk_statements import insert_records, match_any, update_rows
from belfry.core.job import NOW, DueRows
from belfry.core.quarantine import RowFilter, process_due_rows
from belfry.core.recurrence import PlannedOccurrence
from belfry.core.runtime import Runtime, Transaction
from belfry.reminders.delivery import lifecycle, states
from belfry.reminders.delivery.fair_claims import limit_claim
from belfry.reminders.delivery.models import Occurrence
from belfry.reminders.delivery.pause_rules import is_due_step_paused
from belfry.reminders.delivery.quarantines import postpone_reminder
from belfry.reminders.delivery.queries import IS_OPEN, build_opening_condition, lock_occurrences
from belfry.reminders.delivery.steps import log_fired_triggers
from belfry.reminders.models import Reminder
from belfry.reminders.sources import find_source, load_schedule, preload_sources
from belfry.sync.tracking import track_records

BATCH_SIZE = 250
MAX_BATCH_RECIPIENT_COUNT = 2000
DUE_REMINDERS = DueRows(Reminder.next_due_at, build_opening_condition(NOW))


def open_due_occurrences(runtime: Runtime) -> int:
    """Open one batch and return its size."""
    return sum(process_due_rows(runtime, DUE_REMINDERS, BATCH_SIZE, _open_batch, postpone_reminder))


def _open_batch(transaction: Transaction, row_filter: RowFilter) -> int:
    session, conditions = transaction.session, (build_opening_condition(transaction.now), row_filter)
    claim = (
        select(Reminder)
        .where(*conditions)
        .options(joinedload(Reminder.owner, innerjoin=True))
        .with_for_update(skip_locked=True, key_share=True, of=Reminder)
    )
    due_rows = select(Reminder.id, Reminder.owner_id, Reminder.next_due_at).where(*conditions)
    claimed_reminders = session.scalars(limit_claim(session, claim, due_rows, BATCH_SIZE)).all()
    recipient_totals = list(accumulate(len(reminder.recipient_ids) for reminder in claimed_reminders))
    reminders = claimed_reminders[: bisect(recipient_totals, MAX_BATCH_RECIPIENT_COUNT)]
    if reminders:
        _insert_occurrences(session, build_due_occurrences(transaction, reminders))
    return len(reminders)


def build_due_occurrences(transaction: Transaction, reminders: Sequence[Reminder]) -> list[Occurrence]:
    """Advance each of the locked `reminders`, and return their due occurrences, which are not stored yet."""
    _expire_superseded_occurrences(transaction, reminders)
    preload_sources(transaction, reminders)
    due_occurrences = {
        reminder: planned for reminder in reminders if (planned := _advance_reminder(transaction, reminder))
    }
    due_times = [{"id": reminder.id, "next_due_at": reminder.next_due_at} for reminder in reminders]
    update_rows(transaction.session, Reminder, due_times)
    track_records(transaction.session, reminders)
    handled_ids = _find_handled_reminder_ids(transaction, due_occurrences)
    contact_ids = {contact_id for reminder in reminders for contact_id in reminder.recipient_ids}
    query = select(Contact).where(match_any(Contact.id, contact_ids))
    contacts = {contact.id: contact for contact in transaction.session.scalars(query)}

    occurrences = []
    for reminder, planned in due_occurrences.items():
        if reminder.id not in handled_ids:
            recipients = [contacts[contact_id] for contact_id in contacts.keys() & reminder.recipient_ids]
            occurrences.append(
                lifecycle.build_occurrence(reminder, planned, reminder.next_due_at, recipients)
            )
    for occurrence in occurrences:
        _end_paused_deliveries(transaction, occurrence)
    return occurrences


def _insert_occurrences(session: Session, occurrences: Sequence[Occurrence]) -> None:
    insert_records(session, occurrences)
    insert_records(
        session, [delivery for occurrence in occurrences for delivery in occurrence.all_deliveries]
    )
    track_records(session, occurrences)


def _end_paused_deliveries(transaction: Transaction, occurrence: Occurrence) -> None:
    for delivery in occurrence.deliveries:
        if is_due_step_paused(delivery, transaction.now):
            lifecycle.expire_delivery(delivery, transaction.now)
            lifecycle.refresh_occurrence(transaction, occurrence)


def _advance_reminder(transaction: Transaction, reminder: Reminder) -> PlannedOccurrence | None:
    """Return the occurrence that is due, if any, and set `next_due_at`, for the caller to store."""
    assert reminder.next_due_at is not None
    occurrences = load_schedule(transaction, reminder).iterate_occurrences(reminder.next_due_at)
    due, following = None, next(occurrences, None)
    if following and following.due_at <= transaction.now:
        due, following = following, next(occurrences, None)
    set_committed_value(reminder, "next_due_at", following.due_at if following else None)
    return due


def _find_handled_reminder_ids(
    transaction: Transaction, due_occurrences: Mapping[Reminder, PlannedOccurrence]
) -> set[UUID]:
    """Return the reminders whose due occurrence is already stored, or whose source is completed."""
    session = transaction.session
    keys = {reminder.id: planned.key for reminder, planned in due_occurrences.items()}
    stored_keys = session.execute(
        select(Occurrence.reminder_id, Occurrence.local_date, Occurrence.slot).where(
            match_any(Occurrence.reminder_id, keys),
            Occurrence.local_date.in_({key.local_date for key in keys.values()}),
        )
    )
    handled_ids = {
        row.reminder_id for row in stored_keys if keys[row.reminder_id] == (row.local_date, row.slot)
    }
    for reminder, planned in due_occurrences.items():
        if (source := find_source(transaction, reminder)) and source.is_completed(planned.key.local_date):
            handled_ids.add(reminder.id)
    return handled_ids


def _expire_superseded_occurrences(transaction: Transaction, reminders: Sequence[Reminder]) -> None:
    occurrences = lock_occurrences(
        transaction.session,
        IS_OPEN,
        match_any(Occurrence.reminder_id, [reminder.id for reminder in reminders]),
        Occurrence.expires_at <= transaction.now,
    )
    log_fired_triggers(transaction, chain.from_iterable(map(states.list_active_deliveries, occurrences)))
    for occurrence in occurrences:
        for delivery in states.list_active_deliveries(occurrence):
            lifecycle.expire_delivery(delivery, transaction.now)
        lifecycle.refresh_occurrence(transaction, occurrence)
