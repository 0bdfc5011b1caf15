"""The user's data that the interpreter takes as input. `context_loader` reads it from the database."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Literal
from uuid import UUID

from belfry.ai.context import NamedRecord, PastExpense
from belfry.ai.dates.context import DateContext
from belfry.core.protocols.channel_sender import Channel
from belfry.core.repeats.recurrence import Schedule
from belfry.money.expenses.models import SplitMode
from belfry.money.expenses.schemas import ShareInput

RecordKind = Literal["reminder", "task", "event", "habit", "bill", "contact"]
"""A contact stands for all of that person's reminders."""


@dataclass(frozen=True)
class KnownContact(NamedRecord):
    time_zone: str
    is_client: bool = False


@dataclass(frozen=True)
class KnownSpace(NamedRecord):
    is_personal: bool
    currency: str
    categories: Sequence[NamedRecord]
    own_member_id: UUID
    other_members: Sequence[NamedRecord] = ()
    default_split_mode: SplitMode = SplitMode.EQUAL
    default_shares: Sequence[ShareInput] = ()
    """Empty for an equal split among all members."""


@dataclass(frozen=True)
class SavedRecord(NamedRecord):
    """A record that a command can change. The `id` of an event is its `series_id`."""

    kind: RecordKind
    addressee_ids: Sequence[UUID] = ()
    """The contacts or the team that it is for."""
    schedules: Sequence[Schedule] = ()
    source_id: UUID | None = None
    """The task, habit, event or bill that a reminder is attached to."""
    is_paused: bool = False
    is_finished: bool = False
    currency: str | None = None

    def find_next_start(self, now: datetime) -> datetime | None:
        starts = filter(None, (schedule.find_occurrence_from(now) for schedule in self.schedules))
        return min((start.astimezone(now.tzinfo) for start in starts), default=None)


@dataclass(frozen=True)
class UserContext:
    dates: DateContext
    default_channels: Sequence[Channel]
    contacts: Sequence[KnownContact] = ()
    teams: Sequence[NamedRecord] = ()
    spaces: Sequence[KnownSpace] = ()
    expense_history: Sequence[PastExpense] = ()
    """Latest first."""
    saved_records: Sequence[SavedRecord] = ()

    @property
    def personal_space(self) -> KnownSpace:
        return next(space for space in self.spaces if space.is_personal)

    @property
    def shared_spaces(self) -> list[KnownSpace]:
        return [space for space in self.spaces if not space.is_personal]

    @property
    def other_members(self) -> list[NamedRecord]:
        return [member for space in self.spaces for member in space.other_members]

    @property
    def clients(self) -> list[KnownContact]:
        return [contact for contact in self.contacts if contact.is_client]

    @property
    def saved_events(self) -> list[SavedRecord]:
        return [record for record in self.saved_records if record.kind == "event"]

    @property
    def known_names(self) -> list[NamedRecord]:
        """The people, teams and shared spaces that a command can name."""
        return [*self.contacts, *self.other_members, *self.teams, *self.shared_spaces]
