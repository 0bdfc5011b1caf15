"""Reads the names and ids that the interpreter needs from the database."""

from collections import Counter, defaultdict
from collections.abc import Callable, Iterator, Sequence
from functools import cached_property
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from belfry.accounts.models import User
from belfry.ai.context import NamedRecord, PastExpense
from belfry.ai.dates.context import DateContext
from belfry.assistant.changes.record_loader import load_saved_records
from belfry.assistant.context import KnownContact, KnownSpace, UserContext
from belfry.contacts.models import Contact
from belfry.core.runtime import Runtime
from belfry.money.expenses.models import Category, Expense
from belfry.money.expenses.schemas import ShareInput
from belfry.money.spaces.access import build_membership_filter
from belfry.money.spaces.models import Space, SpaceKind, SpaceMember
from belfry.teams.models import Team

MAX_HISTORY_COUNT = 1500

RecordT = TypeVar("RecordT")


class _LazyRecords(Sequence[RecordT]):
    """Calls `load_records` on first use, in a transaction of its own."""

    def __init__(self, runtime: Runtime, load_records: Callable[[Session], list[RecordT]]) -> None:
        self._runtime = runtime
        self._load_records = load_records

    @cached_property
    def _records(self) -> list[RecordT]:
        with self._runtime.begin_transaction() as transaction:
            return self._load_records(transaction.session)

    def __getitem__(self, index: Any) -> Any:
        return self._records[index]

    def __iter__(self) -> Iterator[RecordT]:
        return iter(self._records)

    def __len__(self) -> int:
        return len(self._records)


def _load_contacts(session: Session, user_id: UUID) -> list[KnownContact]:
    """Contacts who share a name get their address added to it, so that an answer can tell them apart."""
    rows = session.execute(
        select(Contact.id, Contact.name, Contact.phone, Contact.email, Contact.time_zone, Contact.is_client)
        .where(Contact.owner_id == user_id)
        .order_by(Contact.name)
    ).all()
    name_counts = Counter(row.name.casefold() for row in rows)
    return [
        KnownContact(
            contact_id,
            name if name_counts[name.casefold()] == 1 else f"{name} ({phone or email})",
            time_zone,
            is_client,
        )
        for contact_id, name, phone, email, time_zone, is_client in rows
    ]


def _load_teams(session: Session, user_id: UUID) -> list[NamedRecord]:
    rows = session.execute(select(Team.id, Team.name).where(Team.owner_id == user_id).order_by(Team.name))
    return [NamedRecord(*row) for row in rows]


def load_categories(session: Session, user_id: UUID) -> dict[UUID, list[NamedRecord]]:
    """Return the categories of the user's spaces by space id. Any other space has none."""
    categories = defaultdict(list)
    for space_id, category_id, name in session.execute(
        select(Category.space_id, Category.id, Category.name).where(
            build_membership_filter(Category.space_id, user_id)
        )
    ):
        categories[space_id].append(NamedRecord(category_id, name))
    return categories


def _list_default_shares(space: Space, members: list[SpaceMember]) -> list[ShareInput]:
    """The default no longer applies once one of its members has left."""
    shares = [ShareInput.model_validate(share) for share in space.default_shares]
    return shares if {share.member_id for share in shares} <= {member.id for member in members} else []


def _load_spaces(session: Session, user_id: UUID) -> list[KnownSpace]:
    members_by_space = defaultdict(list)
    for space, member in session.execute(
        select(Space, SpaceMember)
        .join(SpaceMember)
        .where(build_membership_filter(Space.id, user_id), SpaceMember.is_active)
        .order_by(SpaceMember.created_at, SpaceMember.name)
    ):
        members_by_space[space].append(member)
    categories = load_categories(session, user_id)
    return [
        KnownSpace(
            id=space.id,
            name=space.name,
            is_personal=space.kind is SpaceKind.PERSONAL,
            currency=space.currency,
            categories=categories[space.id],
            own_member_id=next(member.id for member in members if member.user_id == user_id),
            other_members=[
                NamedRecord(member.id, member.name) for member in members if member.user_id != user_id
            ],
            default_split_mode=space.default_split_mode,
            default_shares=_list_default_shares(space, members),
        )
        for space, members in members_by_space.items()
    ]


def load_expense_history(session: Session, user_id: UUID) -> list[PastExpense]:
    rows = session.execute(
        select(Expense.note, Category.name)
        .join(Category, Expense.category_id == Category.id)
        .where(build_membership_filter(Expense.space_id, user_id), Expense.note != "")
        .order_by(Expense.created_at.desc())
        .limit(MAX_HISTORY_COUNT)
    )
    return [PastExpense(*row) for row in dict.fromkeys(rows)]


def load_user_context(runtime: Runtime, user: User, dates: DateContext) -> UserContext:
    """The two lists that can have thousands of records load lazily, because most messages need neither."""
    with runtime.begin_transaction() as transaction:
        return UserContext(
            dates=dates,
            default_channels=user.default_channels,
            contacts=_load_contacts(transaction.session, user.id),
            teams=_load_teams(transaction.session, user.id),
            spaces=_load_spaces(transaction.session, user.id),
            expense_history=_LazyRecords(runtime, lambda session: load_expense_history(session, user.id)),
            saved_records=_LazyRecords(
                runtime, lambda session: load_saved_records(session, user.id, dates.now)
            ),
        )
