"""Rows are locked in one order: a reminder's source, a bill's space, the reminder, then its occurrences.

A confirmation starts from an attempt and can complete the source, so it takes the earlier locks here first.
"""

from sqlalchemy import ColumnElement, or_, select, tuple_
from sqlalchemy.orm import Session

from belfry.bills.confirmation import get_payment_space_id
from belfry.bills.models import Bill
from belfry.database import OwnedRecord, Record
from belfry.delivery.models import Attempt, Delivery, Occurrence
from belfry.habits.models import Habit
from belfry.reminders.models import Reminder, ReminderSource
from belfry.spaces.models import Space, SpaceMember
from belfry.tasks.models import Task

SOURCE_MODELS: dict[ReminderSource, type[OwnedRecord]] = {
    ReminderSource.TASK: Task,
    ReminderSource.HABIT: Habit,
    ReminderSource.BILL: Bill,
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
    bills = session.scalars(select(Bill).where(tuple_(Bill.owner_id, Bill.id).in_(source_keys))).all()
    space_ids = [get_payment_space_id(session, bill) for bill in bills]
    _lock_rows(session, Space, Space.id.in_(space_ids))
    # A bill's expense also updates the debt reminders of its space, whose source is a member.
    member_ids = session.scalars(select(SpaceMember.id).where(SpaceMember.space_id.in_(space_ids))).all()
    has_source = tuple_(Reminder.owner_id, Reminder.source_id).in_(source_keys)
    _lock_rows(session, Reminder, or_(has_source, Reminder.source_id.in_(member_ids)))


def _lock_rows(session: Session, model: type[Record], condition: ColumnElement[bool]) -> None:
    session.execute(select(model.id).where(condition).order_by(model.id).with_for_update(key_share=True))
