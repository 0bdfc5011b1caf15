"""What the engine needs from the features that reminders are attached to."""

from collections.abc import Callable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from functools import cache
from typing import ClassVar, Protocol, Self
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select
from sqlalchemy.orm import Session

from belfry.accounts.models import User
from belfry.core.database import Record
from belfry.core.protocols.channel_sender import TaskSummary
from belfry.core.records import OwnedT, lock_rows
from belfry.core.runtime import Transaction
from belfry.reminders.models import Reminder, SourceKind, build_own_schedule
from belfry.reminders.rows import AnyReminder, ReminderScheduleRow
from belfry.reminders.schedules.lead_schedule import Lead, LeadSchedule, LeadSource, SourceOccurrence
from belfry.reminders.schedules.reminder_schedule import EmptySchedule, ReminderSchedule

SourceKey = tuple[UUID, UUID | None]
"""A reminder's `owner_id` and `source_id`."""


LEAD_ADAPTER: TypeAdapter[Lead] = TypeAdapter(Lead)


class ReminderSource(LeadSource, Protocol):
    """The record that a reminder is attached to. The defaults suit one without dates or completion."""

    model: ClassVar[type[Record]]

    @classmethod
    def find_source(cls, session: Session, reminder: AnyReminder) -> Self | None:
        """Return the source of `reminder`, unless it is deleted or its owner may not read it."""

    @classmethod
    def find_replacement_id(cls, session: Session, reminder: AnyReminder) -> UUID | None:
        """Return the id of the record that `reminder.source_id` was merged into."""
        return None

    @classmethod
    def lock_records(cls, session: Session, keys: Sequence[SourceKey]) -> Sequence[UUID]:
        """Lock what `complete_record` changes. Return the `source_id` of other reminders that it updates."""
        return []

    def iterate_occurrences(self, first_date: date) -> Iterator[SourceOccurrence]:
        return iter(())

    def is_completed(self, day: date) -> bool:
        return False

    def is_skipped(self, day: date) -> bool:
        """Return whether `day` was left out rather than done."""
        return False

    def complete_record(self, transaction: Transaction, day: date) -> None:
        """Complete the occurrence on `day`, whose reminder the owner confirmed outside the app."""
        return

    def render_title(self, title: str) -> str:
        """Add the record's current state to the reminder's `title`, for a message."""
        return title


@dataclass(frozen=True)
class ReminderHooks:
    sources: Mapping[SourceKind | None, type[ReminderSource]]
    """In lock order."""
    assign_sender_name: Callable[[Session, UUID, Reminder], None]
    build_task_summary: Callable[[Transaction, User], TaskSummary]


def find_source(transaction: Transaction, reminder: AnyReminder) -> ReminderSource | None:
    if reminder.source_id is None:
        return None
    source_class = transaction.runtime.get_hooks(ReminderHooks).sources.get(reminder.source_kind)
    return source_class.find_source(transaction.session, reminder) if source_class else None


def find_source_record(session: Session, model: type[OwnedT], reminder: AnyReminder) -> OwnedT | None:
    record = session.get(model, reminder.source_id)
    return record if record and record.owner_id == reminder.owner_id else None


def resolve_source_id(transaction: Transaction, reminder: Reminder) -> None:
    """The source of a new `reminder` can be merged into another record while the request is queued."""
    if source_class := transaction.runtime.get_hooks(ReminderHooks).sources.get(reminder.source_kind):
        replacement_id = source_class.find_replacement_id(transaction.session, reminder)
        reminder.source_id = replacement_id or reminder.source_id


def lock_source_record(transaction: Transaction, reminder: Reminder) -> None:
    """Keep the source of a new `reminder` from being changed or deleted without it."""
    if source_class := transaction.runtime.get_hooks(ReminderHooks).sources.get(reminder.source_kind):
        lock_rows(transaction.session, source_class.model, source_class.model.id == reminder.source_id)


def preload_sources(transaction: Transaction, reminders: Sequence[AnyReminder]) -> None:
    """Keep the source records of `reminders` in the session's identity map, with one query per kind."""
    records = transaction.session.info.setdefault("source_records", [])
    for source_kind, source_class in transaction.runtime.get_hooks(ReminderHooks).sources.items():
        if source_ids := {
            reminder.source_id for reminder in reminders if reminder.source_kind is source_kind
        }:
            model = source_class.model
            records += transaction.session.scalars(select(model).where(model.id.in_(source_ids)))


def load_schedule(transaction: Transaction, reminder: Reminder | ReminderScheduleRow) -> ReminderSchedule:
    if reminder.lead is None:
        return build_own_schedule(
            reminder.due_at, reminder.time_zone, reminder.repeat_rule, reminder.times_of_day
        )
    source = find_source(transaction, reminder)
    if source is None:
        return EmptySchedule()

    @cache
    def list_source_leads() -> list[Lead]:
        query = select(Reminder.lead).filter_by(
            owner_id=reminder.owner_id, source_kind=reminder.source_kind, source_id=reminder.source_id
        )
        return [LEAD_ADAPTER.validate_python(lead) for lead in transaction.session.scalars(query) if lead]

    lead = LEAD_ADAPTER.validate_python(reminder.lead)
    return LeadSchedule(source, lead, reminder.due_at, reminder.time_zone, list_source_leads)
