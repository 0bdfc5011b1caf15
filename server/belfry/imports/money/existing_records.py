"""Loads the stored expenses and repayments with which the rows of a file are compared."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Select, Text, Uuid, cast, func, literal, or_, select
from sqlalchemy.orm import Session

from belfry.imports.models import Import, ImportedRow, ImportKind
from belfry.imports.rows import MatchedRecord, MoneyRow, RowKind
from belfry.money.expenses.models import Expense, Settlement
from belfry.money.spaces.access import get_personal_space
from belfry.money.spaces.models import Space, SpaceMember

DAY_OFFSETS = (0, -1, 1, -2, -3, -4)
"""From a row's date to the record's, likeliest first. A bank books a purchase up to a few days later."""


@dataclass(frozen=True)
class ExistingRecord:
    id: UUID
    kind: RowKind
    date: date
    amount: int
    currency: str
    note: str
    is_imported: bool
    """True if it came from the same kind of file."""


def load_splitwise_candidates(session: Session, space: Space, dates: Sequence[date]) -> list[ExistingRecord]:
    """Return the expenses and repayments of `space` that could match a row with one of `dates`."""
    if not dates:
        return []
    imported_ids = _load_imported_ids(session, ImportKind.SPLITWISE, [space.id])
    expenses = select(Expense.id, Expense.date, Expense.amount, Expense.currency, Expense.note).where(
        Expense.space_id == space.id, Expense.date.between(*_compute_date_range(dates))
    )
    settlements = select(Settlement.id, Settlement.date, Settlement.amount).where(
        Settlement.space_id == space.id, Settlement.date.between(*_compute_date_range(dates))
    )
    return [
        ExistingRecord(record_id, RowKind.EXPENSE, day, amount, currency, note, record_id in imported_ids)
        for record_id, day, amount, currency, note in session.execute(expenses)
    ] + [
        ExistingRecord(
            record_id, RowKind.SETTLEMENT, day, amount, space.currency, "", record_id in imported_ids
        )
        for record_id, day, amount in session.execute(settlements)
    ]


def load_statement_candidates(
    session: Session, user_id: UUID, space: Space, dates: Sequence[date]
) -> list[ExistingRecord]:
    """Return the expenses of `space` near `dates`, and whatever the user paid or repaid then in any space."""
    if not dates:
        return []
    members = session.scalars(select(SpaceMember).filter_by(user_id=user_id, is_active=True)).all()
    space_ids = [member.space_id for member in members]
    imported_ids = _load_imported_ids(session, ImportKind.STATEMENT, space_ids)
    is_payer = [Expense.payments.contains([{"member_id": str(member.id)}]) for member in members]
    member_ids = {str(member.id) for member in members}
    expenses = select(Expense.id, Expense.date, Expense.payments, Expense.currency, Expense.note).where(
        Expense.space_id.in_(space_ids),
        Expense.date.between(*_compute_date_range(dates)),
        or_(Expense.space_id == space.id, *is_payer),
    )
    settlements = (
        select(Settlement.id, Settlement.date, Settlement.amount, Space.currency, SpaceMember.name)
        .join_from(Settlement, SpaceMember, Settlement.to_member_id == SpaceMember.id)
        .join(Space, Settlement.space_id == Space.id)
        .where(Settlement.from_member_id.in_([member.id for member in members]))
        .where(Settlement.date.between(*_compute_date_range(dates)))
    )
    return [
        ExistingRecord(
            record_id,
            RowKind.EXPENSE,
            day,
            _compute_charge(payments, member_ids),
            currency,
            note,
            record_id in imported_ids,
        )
        for record_id, day, payments, currency, note in session.execute(expenses)
    ] + [
        # Every row of a statement is an expense.
        ExistingRecord(record_id, RowKind.EXPENSE, day, amount, currency, f"Repayment to {name}", False)
        for record_id, day, amount, currency, name in session.execute(settlements)
    ]


def load_personal_candidates(session: Session, user_id: UUID, dates: Sequence[date]) -> list[ExistingRecord]:
    """Return the personal expenses that could be the bank's record of a payment on one of `dates`."""
    first_date = min(dates) - timedelta(days=max(DAY_OFFSETS))
    last_date = max(dates) - timedelta(days=min(DAY_OFFSETS))
    expenses = select(Expense.id, Expense.date, Expense.amount, Expense.currency, Expense.note).where(
        Expense.space_id == get_personal_space(session, user_id).id,
        Expense.date.between(first_date, last_date),
    )
    return [
        ExistingRecord(record_id, RowKind.EXPENSE, day, amount, currency, note, False)
        for record_id, day, amount, currency, note in session.execute(expenses)
    ]


def load_outdated_records(
    session: Session, space: Space, rows: Sequence[MoneyRow]
) -> dict[UUID, MatchedRecord]:
    """Return the records from earlier Splitwise files that `rows` no longer has. A repayment has no note."""
    fingerprints = select(func.unnest(cast([row.fingerprint for row in rows], ARRAY(Text))))
    imported_ids = _select_imported_ids(ImportKind.SPLITWISE, [space.id])
    record_ids = session.scalars(imported_ids.where(ImportedRow.fingerprint.not_in(fingerprints))).all()
    ids = select(func.unnest(cast(record_ids, ARRAY(Uuid))))
    expenses = select(Expense.id, Expense.note, Expense.date).where(
        Expense.space_id == space.id, Expense.id.in_(ids)
    )
    settlements = select(Settlement.id, literal(""), Settlement.date).where(Settlement.id.in_(ids))
    records = session.execute(expenses.union_all(settlements).order_by("date"))
    return {record_id: MatchedRecord(note, day) for record_id, note, day in records}


def load_earlier_rates(session: Session, space: Space) -> dict[str, Decimal]:
    imported_ids = _select_imported_ids(ImportKind.SPLITWISE, [space.id])
    rates = (
        select(Expense.currency, func.mode().within_group(Expense.rate))
        .where(Expense.space_id == space.id, Expense.currency != space.currency, Expense.id.in_(imported_ids))
        .group_by(Expense.currency)
    )
    return dict(session.execute(rates).all())


def load_matched_row_dates(
    session: Session, kind: ImportKind, scope: ColumnElement[bool]
) -> dict[UUID, date]:
    """Return `Import.matched_row_dates` of the imports in `scope` that are not undone."""
    mappings = select(Import.matched_row_dates).filter_by(kind=kind, undone_at=None).where(scope)
    return {
        UUID(record_id): date.fromisoformat(day)
        for mapping in session.scalars(mappings)
        for record_id, day in mapping.items()
    }


def _compute_charge(payments: Sequence[Mapping[str, Any]], own_member_ids: set[str]) -> int:
    """Return the user's own payment, or the total if only others are recorded as payers."""
    own_payments = [payment for payment in payments if payment["member_id"] in own_member_ids]
    return sum(payment["amount"] for payment in own_payments or payments)


def _compute_date_range(dates: Sequence[date]) -> tuple[date, date]:
    return min(dates) + timedelta(days=min(DAY_OFFSETS)), max(dates) + timedelta(days=max(DAY_OFFSETS))


def _load_imported_ids(session: Session, kind: ImportKind, space_ids: Sequence[UUID]) -> set[UUID]:
    return set(session.scalars(_select_imported_ids(kind, space_ids)))


def _select_imported_ids(kind: ImportKind, space_ids: Sequence[UUID]) -> Select[UUID]:
    record_ids = select(ImportedRow.record_id).join(Import)
    return record_ids.where(Import.kind == kind, Import.target_id.in_(space_ids))
