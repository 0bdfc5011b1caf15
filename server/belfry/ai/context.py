"""What the interpreter knows about a user. `context_loader` reads it from the database."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from belfry.ai.assistant.commands import UnsupportedCommandError
from belfry.ai.dates.context import DateContext
from belfry.channels.sender import Channel


@dataclass(frozen=True)
class NamedRecord:
    id: UUID
    name: str


@dataclass(frozen=True)
class KnownContact(NamedRecord):
    time_zone: str


@dataclass(frozen=True)
class KnownSpace(NamedRecord):
    is_personal: bool
    currency: str
    categories: Sequence[NamedRecord]
    other_members: Sequence[NamedRecord] = ()


@dataclass(frozen=True)
class PastExpense:
    note: str
    category_name: str


@dataclass(frozen=True)
class UserContext:
    user_id: UUID
    dates: DateContext
    default_channels: Sequence[Channel]
    contacts: Sequence[KnownContact] = ()
    teams: Sequence[NamedRecord] = ()
    spaces: Sequence[KnownSpace] = ()
    expense_history: Sequence[PastExpense] = ()
    """Latest first."""

    @property
    def personal_space(self) -> KnownSpace:
        for space in self.spaces:
            if space.is_personal:
                return space
        raise UnsupportedCommandError("Your account has no space for expenses yet.")

    @property
    def shared_spaces(self) -> list[KnownSpace]:
        return [space for space in self.spaces if not space.is_personal]
