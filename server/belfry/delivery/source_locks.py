"""Rows are locked in one order: a reminder's source record, the reminder, then its occurrences.

A confirmation starts from an attempt and can complete the source, so it takes the earlier locks here first.
"""

from sqlalchemy import ColumnElement, select, tuple_
from sqlalchemy.orm import Session

from belfry.database import OwnedRecord, Record
from belfry.delivery.models import Attempt, Delivery, Occurrence
from belfry.habits.models import Habit
from belfry.reminders.models import Reminder, ReminderSource
from belfry.tasks.models import Task

SOURCE_MODELS: dict[ReminderSource, type[OwnedRecord]] = {
    ReminderSource.TASK: Task,
    ReminderSource.HABIT: Habit,
}


def lock_attempt_sources(session: Session, *conditions: ColumnElement[bool]) -> None:
    """Lock what confirming the attempts that match `conditions` can change, except their occurrences."""
    source_keys = session.execute(
        select(Reminder.owner_id, Reminder.source_id)
        .select_from(Attempt)
        .join(Delivery)
        .join(Occurrence)
        .join(Reminder)
        .where(Delivery.is_owner, Reminder.source_kind.in_(SOURCE_MODELS), *conditions)
    ).all()
    if not source_keys:
        return
    for model in SOURCE_MODELS.values():
        _lock_rows(session, model, tuple_(model.owner_id, model.id).in_(source_keys))
    _lock_rows(session, Reminder, tuple_(Reminder.owner_id, Reminder.source_id).in_(source_keys))


def _lock_rows(session: Session, model: type[Record], condition: ColumnElement[bool]) -> None:
    session.execute(select(model.id).where(condition).order_by(model.id).with_for_update(key_share=True))
