"""Loads what the target space already holds, so that planning an import needs no database."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field, replace
from datetime import date
from decimal import Decimal
from statistics import mode
from uuid import UUID

from sqlalchemy import false, select
from sqlalchemy.orm import Session

from belfry.accounts.models import User
from belfry.imports.models import Import, ImportedRow, ImportKind
from belfry.imports.money.changes import StoredBalances, load_stored_balances
from belfry.imports.money.existing_records import (
    ExistingRecord,
    load_earlier_rates,
    load_matched_row_dates,
    load_outdated_records,
    load_personal_candidates,
    load_splitwise_candidates,
    load_statement_candidates,
)
from belfry.imports.reading.text import derive_name, normalize_text
from belfry.imports.records import EarlierRow, find_new_fingerprints, load_earlier_rows
from belfry.imports.rows import MatchedRecord
from belfry.imports.schemas import ImportRequest
from belfry.imports.splitwise import SplitwiseExport
from belfry.imports.statements.reader import Statement
from belfry.money.exchange_rates.service import RateTable, load_rate_table
from belfry.money.expenses.models import Category
from belfry.money.spaces.access import (
    build_membership_filter,
    get_active_member,
    get_personal_space,
    list_members,
)
from belfry.money.spaces.models import Space, SpaceKind, SpaceMember

EXPORT_SUFFIX_PATTERN = re.compile(r"[_ ]?(\d{4}-\d\d-\d\d[_ ]?)?export", re.IGNORECASE)
RECOGNITION_ROW_COUNT = 200

MoneyFile = Statement | SplitwiseExport


@dataclass(frozen=True)
class MoneyContext:
    currency: str
    space: Space | None = None
    """None if the import creates the space."""
    user_name: str = ""
    own_member_id: UUID | None = None
    members: Sequence[SpaceMember] = ()
    earlier_member_ids: Mapping[str, str] = field(default_factory=dict)
    """By the names in earlier files."""
    category_ids: Mapping[str, UUID] = field(default_factory=dict)
    """By name."""
    earlier_rows: Sequence[EarlierRow] = ()
    existing_records: Sequence[ExistingRecord] = ()
    matched_row_dates: Mapping[UUID, date] = field(default_factory=dict)
    personal_expenses: Sequence[ExistingRecord] = ()
    outdated_records: Mapping[UUID, MatchedRecord] = field(default_factory=dict)
    stored_balances: StoredBalances = field(default_factory=dict)
    earlier_rates: Mapping[str, Decimal] = field(default_factory=dict)
    """By currency, from earlier Splitwise files."""
    rates: RateTable = field(default_factory=lambda: RateTable({}))


def get_new_space_name(request: ImportRequest) -> str:
    """Splitwise names an export such as "flat-4b_2027-01-09_export.csv"."""
    file_name = EXPORT_SUFFIX_PATTERN.sub("", request.file_name).replace("-", " ").replace("_", " ")
    return request.options.new_space_name or derive_name(file_name[:1].upper() + file_name[1:], "Splitwise")


def find_target_space(session: Session, user: User, file: MoneyFile, request: ImportRequest) -> Space | None:
    """Return None for a new space. A Splitwise file goes by default to the space with its rows or name."""
    options, space = request.options, get_personal_space(session, user.id)
    if options.space_id:
        space = session.get_one(Space, get_active_member(session, user.id, options.space_id).space_id)
    if isinstance(file, Statement):
        return space
    if options.new_space_name:
        return None
    if space.kind is SpaceKind.SHARED:
        return space
    shared_spaces = select(Space).where(build_membership_filter(Space.id, user.id), Space.owner_id.is_(None))
    fingerprints = [row.fingerprint for row in file.rows[:RECOGNITION_ROW_COUNT]]
    target_ids = select(Import.target_id).join(ImportedRow).where(ImportedRow.fingerprint.in_(fingerprints))
    name = normalize_text(get_new_space_name(request))
    return session.scalar(shared_spaces.where(Space.id.in_(target_ids)).order_by(Space.created_at)) or next(
        (space for space in session.scalars(shared_spaces) if normalize_text(space.name) == name), None
    )


def find_main_currency(file: MoneyFile) -> str | None:
    return mode(row.currency for row in file.rows) if file.rows else None


def load_category_ids(session: Session, space_id: UUID) -> dict[str, UUID]:
    return dict(session.execute(select(Category.name, Category.id).filter_by(space_id=space_id)).all())


def load_money_context(session: Session, user: User, file: MoneyFile, space: Space | None) -> MoneyContext:
    dates = [row.date for row in file.rows] or [user.created_at.date()]
    currency = space.currency if space else find_main_currency(file) or user.base_currency
    context = MoneyContext(currency, user_name=user.name or "")
    if any(row.currency != currency for row in file.rows):
        context = replace(context, rates=load_rate_table(session, min(dates), max(dates)))
    if isinstance(file, SplitwiseExport):
        context = replace(context, personal_expenses=load_personal_candidates(session, user.id, dates))
    if space is None:
        return context
    # A purchase is the same one in whichever space the user has put it.
    is_own_statement = Import.owner_id == user.id if isinstance(file, Statement) else false()
    scope = (Import.target_id == space.id) | is_own_statement
    kind = ImportKind.STATEMENT if isinstance(file, Statement) else ImportKind.SPLITWISE
    earlier_rows = load_earlier_rows(session, file.rows, scope)
    new_fingerprints = find_new_fingerprints(file.rows, earlier_rows)
    new_dates = [row.date for row in file.rows if row.fingerprint in new_fingerprints]
    if isinstance(file, SplitwiseExport):
        stored_balances = load_stored_balances(session, space, file.rows, earlier_rows)
        context = replace(context, stored_balances=stored_balances)
        outdated_records = load_outdated_records(session, space, file.rows)
        if earlier_rows or _is_same_group(file, outdated_records):
            earlier_rates = load_earlier_rates(session, space)
            context = replace(context, outdated_records=outdated_records, earlier_rates=earlier_rates)
    mappings = select(Import.member_ids_by_name).filter_by(target_id=space.id, undone_at=None)
    return replace(
        context,
        space=space,
        own_member_id=get_active_member(session, user.id, space.id).id,
        members=list_members(session, space.id),
        earlier_member_ids={
            name: member_id
            for mapping in session.scalars(mappings.order_by(Import.created_at))
            for name, member_id in mapping.items()
        },
        category_ids=load_category_ids(session, space.id),
        earlier_rows=earlier_rows,
        matched_row_dates=load_matched_row_dates(session, kind, scope),
        existing_records=load_statement_candidates(session, user.id, space, new_dates)
        if isinstance(file, Statement)
        else load_splitwise_candidates(session, space, new_dates),
    )


def _is_same_group(file: SplitwiseExport, outdated_records: Mapping[UUID, MatchedRecord]) -> bool:
    """Return whether `file` has the description and date of most expenses in `outdated_records`."""
    entries = {MatchedRecord(row.description, row.date) for row in file.rows}
    expenses = {record for record in outdated_records.values() if record.note}
    return len(expenses & entries) > len(expenses - entries)
