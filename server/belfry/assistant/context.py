"""The user's data that the interpreter takes as input. `context_loader` reads it from the database."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from belfry.ai.context import NamedRecord, PastExpense
from belfry.ai.dates.context import DateContext
from belfry.core.channel_sender import Channel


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


@dataclass(frozen=True)
class UserContext:
    dates: DateContext
    default_channels: Sequence[Channel]
    contacts: Sequence[KnownContact] = ()
    teams: Sequence[NamedRecord] = ()
    spaces: Sequence[KnownSpace] = ()
    expense_history: Sequence[PastExpense] = ()
    """Latest first."""

    @property
    def personal_space(self) -> KnownSpace:
        return next(space for space in self.spaces if space.is_personal)

    @property
    def shared_spaces(self) -> list[KnownSpace]:
        return [space for space in self.spaces if not space.is_personal]

    @property
    def known_names(self) -> list[NamedRecord]:
        """The people, teams and shared spaces that a command can name."""
        members = [member for space in self.spaces for member in space.other_members]
        return [*self.contacts, *members, *self.teams, *self.shared_spaces]
