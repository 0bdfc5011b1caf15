"""Turns due reminders into occurrences with one delivery per recipient."""

from collections.abc import Mapping, Sequence
from itertools import chain
from typing import Any
from uuid import UUID

from sqlalchemy import Select, select

from belfry.contacts.models import Contact
from belfry.core.bulk_statements import bundle_columns, insert_rows, match_any, update_rows
from belfry.core.job import NOW, DueRows
from belfry.core.quarantine import RowFilter, process_due_rows
from belfry.core.repeats.recurrence import PlannedOccurrence
from belfry.core.runtime import Runtime, Transaction
from belfry.reminders.delivery import announcements, lifecycle, states
from belfry.reminders.delivery.claiming.fair_claims import limit_claim, limit_recipients
from belfry.reminders.delivery.claiming.groups import build_group_key
from belfry.reminders.delivery.claiming.quarantines import postpone_reminder
from belfry.reminders.delivery.models import Delivery, DeliveryRole, Occurrence
from belfry.reminders.delivery.pause_rules import is_due_step_paused
from belfry.reminders.delivery.queries import (
    IS_OPEN,
    build_opening_condition,
    load_deliveries,
    lock_occurrences,
)
from belfry.reminders.delivery.recipients import list_reminder_channels
from belfry.reminders.delivery.rows import ContactRow
from belfry.reminders.delivery.steps import expire_deliveries, log_fired_triggers
from belfry.reminders.models import Reminder
from belfry.reminders.rows import ReminderScheduleRow
from belfry.reminders.sources import find_source, load_schedule, preload_sources
from belfry.sync.tracking import track_changes

BATCH_SIZE = 500
DUE_REMINDERS = DueRows(Reminder.next_due_at, build_opening_condition(NOW))
LOCK_REMINDERS = select(bundle_columns(Reminder, ReminderScheduleRow)).with_for_update(
    skip_locked=True, key_share=True
)

DueOccurrences = Mapping[ReminderScheduleRow, PlannedOccurrence]


def open_due_occurrences(runtime: Runtime) -> int:
    """Open one batch and return its size."""
    return sum(process_due_rows(runtime, DUE_REMINDERS, BATCH_SIZE, _open_batch, postpone_reminder))


def _open_batch(transaction: Transaction, row_filter: RowFilter) -> int:
    conditions = (build_opening_condition(transaction.now), row_filter)
    due_rows = select(Reminder.id, Reminder.owner_id, Reminder.next_due_at).where(*conditions)
    claim = limit_claim(transaction.session, LOCK_REMINDERS.where(*conditions), due_rows, BATCH_SIZE)
    return open_reminders(transaction, claim)


def open_reminders(transaction: Transaction, claim: Select[Any]) -> int:
    """Open the reminders of `claim`, which extends `LOCK_REMINDERS`, and return their number."""
    session = transaction.session
    reminders = limit_recipients([ReminderScheduleRow(*values) for values in session.scalars(claim)])
    if not reminders:
        return 0
    _expire_superseded_occurrences(transaction, reminders)
    preload_sources(transaction, reminders)
    edited_ids = {reminder.id for reminder in reminders if _is_edited_event_lead(reminder)}
    due_occurrences = {
        reminder: planned for reminder in reminders if (planned := _advance_reminder(transaction, reminder))
    }
    due_times = [{"id": reminder.id, "next_due_at": reminder.next_due_at} for reminder in reminders]
    update_rows(session, Reminder, due_times)
    track_changes(session, Reminder, [(reminder.owner_id, reminder.id) for reminder in reminders])
    for reminder in _find_handled_reminders(transaction, due_occurrences):
        del due_occurrences[reminder]
    _insert_occurrences(transaction, due_occurrences)
    if edited_ids:
        announcements.restart_outdated_deliveries(transaction, edited_ids)
    return len(reminders)


def _is_edited_event_lead(reminder: ReminderScheduleRow) -> bool:
    """Return whether `reminder` is due because of an edit, whose time a lead stores in `due_at`."""
    return announcements.is_event_lead(reminder) and reminder.next_due_at == reminder.due_at


def _insert_occurrences(transaction: Transaction, due_occurrences: DueOccurrences) -> None:
    session, contacts = transaction.session, _load_contacts(transaction, due_occurrences)
    occurrences, deliveries, ids_with_pause = [], [], []
    for reminder, planned in due_occurrences.items():
        occurrence = lifecycle.build_occurrence_values(reminder, planned, reminder.next_due_at)
        occurrences.append(occurrence)
        recipients: list[ContactRow | None] = [None] if reminder.includes_owner else []
        recipients += [contacts[contact_id] for contact_id in contacts.keys() & reminder.recipient_ids]
        for contact in recipients:
            delivery = _build_first_step(occurrence["id"], reminder, planned, contact)
            deliveries.append(delivery)
            if reminder.paused_at or (contact and contact.paused_at):
                ids_with_pause.append(delivery["id"])
    insert_rows(session, Occurrence, occurrences)
    insert_rows(session, Delivery, deliveries)
    track_changes(session, Occurrence, [(values["owner_id"], values["id"]) for values in occurrences])
    if ids_with_pause:
        _end_paused_deliveries(transaction, ids_with_pause)


def _load_contacts(transaction: Transaction, due_occurrences: DueOccurrences) -> dict[UUID, ContactRow]:
    contact_ids = {contact_id for reminder in due_occurrences for contact_id in reminder.recipient_ids}
    if not contact_ids:
        return {}
    query = select(bundle_columns(Contact, ContactRow)).where(match_any(Contact.id, contact_ids))
    return {values.id: ContactRow(*values) for values in transaction.session.scalars(query)}


def _build_first_step(
    occurrence_id: UUID, reminder: ReminderScheduleRow, planned: PlannedOccurrence, contact: ContactRow | None
) -> dict[str, Any]:
    """Return the column values of a delivery to `contact`, or to the owner if it is `None`."""
    values = lifecycle.build_delivery_values(occurrence_id, contact, DeliveryRole.RECIPIENT)
    values["group_key"] = build_group_key(reminder, planned.due_at, values["contact_id"], values["role"])
    channels = list_reminder_channels(reminder, is_owner=contact is None)
    return values | lifecycle.build_step_values(planned.due_at, channels)


def _end_paused_deliveries(transaction: Transaction, delivery_ids: Sequence[UUID]) -> None:
    deliveries = load_deliveries(transaction.session, match_any(Delivery.id, delivery_ids))
    expire_deliveries(
        transaction, [delivery for delivery in deliveries if is_due_step_paused(delivery, transaction.now)]
    )


def _advance_reminder(transaction: Transaction, reminder: ReminderScheduleRow) -> PlannedOccurrence | None:
    """Return the occurrence that is due, if any, and set `next_due_at`, for the caller to store."""
    assert reminder.next_due_at is not None
    occurrences = load_schedule(transaction, reminder).iterate_occurrences(reminder.next_due_at)
    due, following = None, next(occurrences, None)
    if following and following.due_at <= transaction.now:
        due, following = following, next(occurrences, None)
    reminder.next_due_at = following.due_at if following else None
    return due


def _find_handled_reminders(
    transaction: Transaction, due_occurrences: DueOccurrences
) -> list[ReminderScheduleRow]:
    """Return the reminders whose due occurrence is already stored, or whose source is completed."""
    query = select(Occurrence.reminder_id, Occurrence.local_date, Occurrence.slot).where(
        match_any(Occurrence.reminder_id, [reminder.id for reminder in due_occurrences]),
        Occurrence.local_date.in_({planned.key.local_date for planned in due_occurrences.values()}),
    )
    stored_keys = set(transaction.session.execute(query))
    return [
        reminder
        for reminder, planned in due_occurrences.items()
        if (reminder.id, *planned.key) in stored_keys
        or ((source := find_source(transaction, reminder)) and source.is_completed(planned.key.local_date))
    ]


def _expire_superseded_occurrences(
    transaction: Transaction, reminders: Sequence[ReminderScheduleRow]
) -> None:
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
