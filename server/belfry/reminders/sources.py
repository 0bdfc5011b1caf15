"""What the engine needs from the features that reminders are attached to."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from sqlalchemy.orm import Session

from belfry.accounts.models import User
from belfry.core.channel_sender import TaskSummary
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.models import Occurrence
from belfry.reminders.models import Reminder, SourceKind

SourceKey = tuple[UUID, UUID | None]
"""A reminder's `owner_id` and `source_id`."""


class ReminderSource(Protocol):
    """One kind of record that a confirmation of its reminder completes."""

    def lock_records(self, session: Session, keys: Sequence[SourceKey]) -> Sequence[UUID]:
        """Lock what `complete_record` changes; return the source ids of other reminders it updates."""

    def find_completed_reminder_ids(
        self, session: Session, due_times: Mapping[Reminder, datetime]
    ) -> set[UUID]:
        """Return the ids of the reminders that have nothing left to announce at their due time."""

    def complete_record(self, transaction: Transaction, occurrence: Occurrence) -> None:
        """Complete the record whose `occurrence` the owner confirmed outside the app."""


@dataclass(frozen=True)
class ReminderHooks:
    sources: Mapping[SourceKind | None, ReminderSource]
    """In lock order."""
    assign_sender_name: Callable[[Session, UUID, Reminder], None]
    build_task_summary: Callable[[Transaction, User], TaskSummary]
