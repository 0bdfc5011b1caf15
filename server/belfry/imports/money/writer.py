"""Writes and removes the expenses and repayments of an import.

They are history, so they bypass the notifications, budget warnings and unusual-charge checks of new ones.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from belfry.accounts.models import User
from belfry.core.errors import ApiError
from belfry.core.limits.usage_limits import LimitName, enforce_usage_limit
from belfry.core.runtime import Transaction
from belfry.imports.models import Import
from belfry.imports.money.context import MoneyContext, MoneyFile, load_category_ids
from belfry.imports.records import delete_unchanged_records, insert_records
from belfry.imports.rows import MoneyRow, RowKind
from belfry.imports.schemas import ImportPreview, PreviewPerson
from belfry.money.bills.models import Bill
from belfry.money.debt_reminders.scheduled import report_cleared_debts
from belfry.money.exchange_rates.service import RateTable
from belfry.money.expenses.models import Expense, Settlement, SplitMode
from belfry.money.expenses.money import convert_amount
from belfry.money.expenses.schemas import MAX_AMOUNT, ExpenseCost, PaymentInput, ShareInput
from belfry.money.expenses.splits import compute_cost
from belfry.money.spaces.access import (
    get_active_member,
    list_members,
    lock_space_as_member,
    track_bulk_change,
)
from belfry.money.spaces.activity import ActivityDetails, log_activity
from belfry.money.spaces.members import create_member, deactivate_member
from belfry.money.spaces.models import ActivityKind, Space, SpaceMember
from belfry.money.spaces.schemas import SpaceCreate, SpaceMemberCreate
from belfry.money.spaces.service import create_shared_space


@dataclass(frozen=True)
class _RecordBuilder:
    space: Space
    own_member_id: UUID
    member_ids: list[UUID]
    """By the index of the person in the file."""
    default_split: tuple[SplitMode, list[ShareInput]]
    category_ids: dict[str, UUID]
    fixed_rates: dict[str, Decimal | None]
    daily_rates: RateTable

    def build_expense(self, row: MoneyRow) -> dict[str, Any]:
        paid_amounts = {self.member_ids[index]: amount for index, amount in row.paid_amounts.items()}
        split_mode, shares = self._build_split(row)
        cost = ExpenseCost(
            amount=row.amount,
            currency=row.currency,
            rate=self._get_rate(row),
            base_currency=self.space.currency,
            split_mode=split_mode,
            payments=[
                PaymentInput(member_id=member_id, amount=amount)
                for member_id, amount in (paid_amounts or {self.own_member_id: row.amount}).items()
            ],
            shares=shares,
        )
        return {
            "note": row.description,
            "category_id": self.category_ids.get(row.category_name),
            "ai_category_confidence": row.category_confidence,
            **compute_cost(cost),
        }

    def build_settlement(self, row: MoneyRow) -> dict[str, Any]:
        [from_index], [to_index] = row.paid_amounts, row.owed_amounts
        amount = convert_amount(row.amount, row.currency, self._get_rate(row), self.space.currency)
        if amount > MAX_AMOUNT:
            raise ApiError(
                "invalid_amount", f"row {row.number}: amount={amount} exceeds {MAX_AMOUNT}", "rates"
            )
        return {
            "from_member_id": self.member_ids[from_index],
            "to_member_id": self.member_ids[to_index],
            "amount": max(amount, 1),
        }

    def _build_split(self, row: MoneyRow) -> tuple[SplitMode, list[ShareInput]]:
        if not row.owed_amounts:
            return self.default_split
        is_equal = len(set(row.owed_amounts.values())) == 1
        return SplitMode.EQUAL if is_equal else SplitMode.CUSTOM, [
            ShareInput(member_id=self.member_ids[index], weight=1 if is_equal else abs(amount))
            for index, amount in row.owed_amounts.items()
        ]

    def _get_rate(self, row: MoneyRow) -> Decimal:
        if row.currency == self.space.currency:
            return Decimal(1)
        rate = self.fixed_rates[row.currency] or self.daily_rates.find_rate(
            row.currency, self.space.currency, row.date
        )
        if rate is None:
            raise ApiError("rate_required", f"no rate for currency={row.currency} on {row.date}", "rates")
        return rate


def write_money_import(
    transaction: Transaction, record: Import, file: MoneyFile, preview: ImportPreview, context: MoneyContext
) -> None:
    """The space of `context` must be locked."""
    session = transaction.session
    space = context.space or _create_space(transaction, record, context.currency)
    actor = get_active_member(session, record.owner_id, space.id)
    people = preview.splitwise.people if preview.splitwise else []
    builder = _RecordBuilder(
        space=space,
        own_member_id=actor.id,
        member_ids=[_resolve_member_id(transaction, record, actor, person) for person in people],
        default_split=resolve_default_split(space, list_members(session, space.id)),
        category_ids=load_category_ids(session, space.id),
        fixed_rates={rate.currency: rate.rate for rate in preview.rates},
        daily_rates=context.rates,
    )
    record.member_ids_by_name = {
        person.name: str(member_id) for person, member_id in zip(people, builder.member_ids, strict=True)
    }
    record.matched_row_dates = {
        str(row.earlier_record_id): row.date.isoformat() for row in file.rows if row.is_accepted_match
    }
    with report_cleared_debts(transaction, space.id):
        for kind, model, limit_name, build_values in (
            (RowKind.EXPENSE, Expense, LimitName.EXPENSES, builder.build_expense),
            (RowKind.SETTLEMENT, Settlement, LimitName.SETTLEMENTS, builder.build_settlement),
        ):
            rows = [row for row in file.rows if row.is_selected and row.kind is kind]
            enforce_usage_limit(transaction, limit_name, space.id, len(rows))
            values = [_build_common_values(transaction, space, row) | build_values(row) for row in rows]
            track_bulk_change(
                session, model, space.id, insert_records(session, record.id, kind, rows, values)
            )
    log_activity(transaction, actor, ActivityKind.FILE_IMPORTED, ActivityDetails(amount=record.row_count))


def undo_money_import(transaction: Transaction, record: Import) -> None:
    session = transaction.session
    space, actor = lock_space_as_member(session, record.owner_id, record.target_id)
    deleted_count = 0
    with report_cleared_debts(transaction, space.id):
        for kind, model in ((RowKind.EXPENSE, Expense), (RowKind.SETTLEMENT, Settlement)):
            record_ids = delete_unchanged_records(session, record.id, kind)
            track_bulk_change(session, model, space.id, record_ids)
            deleted_count += len(record_ids)
    log_activity(transaction, actor, ActivityKind.IMPORT_UNDONE, ActivityDetails(amount=deleted_count))
    if record.created_ids:
        _remove_unused_members(transaction, record, actor)


def _create_space(transaction: Transaction, record: Import, currency: str) -> Space:
    enforce_usage_limit(transaction, LimitName.SPACES, record.owner_id, 1)
    record.created_ids = [record.target_id]
    fields = SpaceCreate(id=record.target_id, name=record.target_name, currency=currency, member_id=uuid4())
    return create_shared_space(transaction, transaction.session.get_one(User, record.owner_id), fields)


def _resolve_member_id(
    transaction: Transaction, record: Import, actor: SpaceMember, person: PreviewPerson
) -> UUID:
    if isinstance(person.choice, UUID):
        return person.choice
    if person.choice == "you":
        return actor.id
    fields = SpaceMemberCreate(id=uuid4(), space_id=actor.space_id, name=person.name)
    record.created_ids = [*record.created_ids, fields.id]
    return create_member(transaction, record.owner_id, fields).id


def resolve_default_split(space: Space, members: Sequence[SpaceMember]) -> tuple[SplitMode, list[ShareInput]]:
    """The expense editor has the same rule; both run test-vectors/default-splits.json."""
    active_ids = [member.id for member in members if member.is_active]
    shares = [ShareInput.model_validate(share) for share in space.default_shares]
    if shares and all(share.member_id in active_ids for share in shares):
        return space.default_split_mode, shares
    return SplitMode.EQUAL, [ShareInput(member_id=member_id, weight=1) for member_id in active_ids]


def _build_common_values(transaction: Transaction, space: Space, row: MoneyRow) -> dict[str, Any]:
    record_id = uuid4()
    return {
        "id": record_id,
        "version": record_id,
        "space_id": space.id,
        "date": row.date,
        "created_at": transaction.now,
    }


def _remove_unused_members(transaction: Transaction, record: Import, actor: SpaceMember) -> None:
    """Remove the created members that nothing refers to, and a created space that is empty and not shared."""
    session = transaction.session
    used_ids = _list_used_member_ids(session, actor.space_id)
    for member in list_members(session, actor.space_id):
        if member.id in record.created_ids and member.user_id is None and str(member.id) not in used_ids:
            deactivate_member(transaction, actor, member)
    has_bills = session.scalar(select(exists().where(Bill.space_id == actor.space_id)))
    is_alone = not any(
        member.is_active for member in list_members(session, actor.space_id) if member is not actor
    )
    if actor.space_id in record.created_ids and is_alone and not used_ids and not has_bills:
        deactivate_member(transaction, actor, actor)


def _list_used_member_ids(session: Session, space_id: UUID) -> set[str]:
    expenses = session.execute(select(Expense.payments, Expense.shares).filter_by(space_id=space_id))
    settlements = session.execute(
        select(Settlement.from_member_id, Settlement.to_member_id).filter_by(space_id=space_id)
    )
    bills = session.scalars(select(Bill).filter_by(space_id=space_id)).all()
    return {
        *(part["member_id"] for payments, shares in expenses for part in [*payments, *shares]),
        *(str(member_id) for member_ids in settlements for member_id in member_ids),
        *(share["member_id"] for bill in bills for share in bill.shares),
        *(str(bill.payer_member_id) for bill in bills if bill.payer_member_id),
        *(share["member_id"] for share in session.get_one(Space, space_id).default_shares),
    }
