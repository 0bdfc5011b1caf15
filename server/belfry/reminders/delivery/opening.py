"""Turns due reminders into occurrences with one delivery per recipient."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from belfry.contacts.models import Contact
from belfry.core.runtime import Runtime, Transaction
from belfry.reminders.delivery import lifecycle
from belfry.reminders.delivery.models import Occurrence
from belfry.reminders.delivery.queries import IS_OPEN, lock_occurrences
from belfry.reminders.models import Reminder
from belfry.reminders.sources import ReminderHooks

BATCH_SIZE = 200


def open_due_occurrences(runtime: Runtime) -> int:
    """Open one batch and return its size."""
    with runtime.begin_transaction() as transaction:
        reminders = transaction.session.scalars(
            select(Reminder)
            .where(Reminder.next_due_at <= transaction.now)
            .order_by(Reminder.next_due_at)
            .limit(BATCH_SIZE)
            .options(joinedload(Reminder.owner, innerjoin=True))
            .with_for_update(skip_locked=True, key_share=True, of=Reminder)
        ).all()
        if reminders:
            open_occurrences(transaction, reminders)
        return len(reminders)


def open_occurrences(transaction: Transaction, reminders: Sequence[Reminder]) -> list[Occurrence]:
    """Create the next occurrence of each reminder. The caller holds the reminders' locks."""
    occurrences = _create_occurrences(transaction, reminders)
    _expire_superseded_occurrences(transaction, occurrences)
    return occurrences


def _create_occurrences(transaction: Transaction, reminders: Sequence[Reminder]) -> list[Occurrence]:
    session = transaction.session
    due_times = {reminder: reminder.next_due_at for reminder in reminders if reminder.next_due_at}
    occurrence_ids = [
        lifecycle.get_occurrence_id(reminder.id, due_at) for reminder, due_at in due_times.items()
    ]
    # The owner may have snoozed, skipped or acknowledged an occurrence before it was due.
    handled_ids = set(
        session.scalars(select(Occurrence.reminder_id).where(Occurrence.id.in_(occurrence_ids)))
    )
    for source_kind, source in transaction.runtime.get_hooks(ReminderHooks).sources.items():
        source_times = {
            reminder: due_at for reminder, due_at in due_times.items() if reminder.source_kind is source_kind
        }
        if source_times:
            handled_ids |= source.find_completed_reminder_ids(session, source_times)
    contact_ids = {contact_id for reminder in reminders for contact_id in reminder.recipient_ids}
    contacts = {
        contact.id: contact for contact in session.scalars(select(Contact).where(Contact.id.in_(contact_ids)))
    }

    occurrences = []
    for reminder, due_at in due_times.items():
        reminder.next_due_at = reminder.schedule.find_occurrence_after(due_at)
        if reminder.id not in handled_ids:
            recipients = [contacts[contact_id] for contact_id in contacts.keys() & reminder.recipient_ids]
            occurrences.append(lifecycle.create_occurrence(transaction, reminder, due_at, recipients))
    return occurrences


def _expire_superseded_occurrences(transaction: Transaction, new_occurrences: list[Occurrence]) -> None:
    new_times = {
        occurrence.reminder.id: occurrence.scheduled_at
        for occurrence in new_occurrences
        if occurrence.reminder.repeat_rule
    }
    if not new_times:
        return
    for occurrence in lock_occurrences(
        transaction.session,
        IS_OPEN,
        Occurrence.reminder_id.in_(new_times),
        Occurrence.id.not_in([occurrence.id for occurrence in new_occurrences]),
    ):
        if occurrence.scheduled_at < new_times[occurrence.reminder_id]:
            for delivery in lifecycle.list_active_deliveries(occurrence):
                lifecycle.expire_delivery(delivery, transaction.now)
            lifecycle.refresh_occurrence(transaction, occurrence)
