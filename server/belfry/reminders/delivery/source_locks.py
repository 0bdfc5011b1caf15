"""Rows are locked in one order: a reminder's source, a bill's space, the reminder, then its occurrences.

A confirmation starts from an attempt and can complete the source, so it takes the earlier locks here first.
"""

from sqlalchemy import ColumnElement, or_, select, tuple_

from belfry.core.records import lock_rows
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.models import Attempt, Delivery, Occurrence
from belfry.reminders.models import Reminder
from belfry.reminders.sources import ReminderHooks


def lock_attempt_sources(transaction: Transaction, *conditions: ColumnElement[bool]) -> None:
    """Lock what confirming the attempts that match `conditions` can change, except their occurrences."""
    session = transaction.session
    sources = transaction.runtime.get_hooks(ReminderHooks).sources
    source_keys = session.execute(
        select(Reminder.owner_id, Reminder.source_id)
        .select_from(Attempt)
        .join(Delivery)
        .join(Occurrence)
        .join(Reminder)
        .where(Delivery.is_owner, Reminder.source_kind.in_(sources), *conditions)
    ).all()
    if not source_keys:
        return
    related_ids = [
        source_id for source in sources.values() for source_id in source.lock_records(session, source_keys)
    ]
    has_source = tuple_(Reminder.owner_id, Reminder.source_id).in_(source_keys)
    lock_rows(session, Reminder, or_(has_source, Reminder.source_id.in_(related_ids)))
