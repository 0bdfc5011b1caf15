"""Compares the rows of a Splitwise file with the records that an earlier file created for them.

A fingerprint does not say who paid, and a record can be edited or moved after its import.
"""

from collections import Counter, defaultdict
from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from belfry.imports.records import EarlierRow
from belfry.imports.rows import MoneyRow, RowStatus
from belfry.money.expenses.models import Expense, Settlement
from belfry.money.spaces.models import Space

StoredBalances = Mapping[UUID, Mapping[str, int]]
"""By record id and then by member id, in the currency of the record's row if it has one."""


def load_stored_balances(
    session: Session, space: Space, rows: Sequence[MoneyRow], earlier_rows: Sequence[EarlierRow]
) -> StoredBalances:
    rows_by_fingerprint = {row.fingerprint: row for row in rows}
    rows_by_record_id = {row.record_id: rows_by_fingerprint[row.fingerprint] for row in earlier_rows}
    balances: dict[UUID, Counter[str]] = defaultdict(Counter)
    expenses = select(Expense.id, Expense.currency, Expense.payments, Expense.shares)
    for record_id, currency, payments, shares in session.execute(expenses.filter_by(space_id=space.id)):
        row = rows_by_record_id.get(record_id)
        if row is None or row.currency == currency:
            balances[record_id].update({payment["member_id"]: payment["amount"] for payment in payments})
            balances[record_id].subtract({share["member_id"]: share["amount"] for share in shares})
    for settlement in session.scalars(select(Settlement).filter_by(space_id=space.id)):
        row = rows_by_record_id.get(settlement.id)
        # A settlement stores only its converted amount.
        amount = row.amount if row and row.currency != space.currency else settlement.amount
        balances[settlement.id].update(
            {str(settlement.from_member_id): amount, str(settlement.to_member_id): -amount}
        )
    return balances


def sort_unchanged_rows_first(
    rows: Sequence[MoneyRow],
    earlier_rows: Sequence[EarlierRow],
    member_ids: Sequence[str],
    stored_balances: StoredBalances,
) -> list[MoneyRow]:
    """Return the order in which rows that differ only in their payer claim `earlier_rows`."""
    unmatched = Counter(
        (row.fingerprint, *_list_balances(row.record_id, member_ids, stored_balances)) for row in earlier_rows
    )
    unchanged_numbers = set()
    for row in rows:
        key = (row.fingerprint, *map(row.get_balance, range(len(member_ids))))
        if unmatched[key]:
            unmatched[key] -= 1
            unchanged_numbers.add(row.number)
    return sorted(rows, key=lambda row: row.number not in unchanged_numbers)


def mark_changed_rows(
    rows: Sequence[MoneyRow], member_ids: Sequence[str], stored_balances: StoredBalances
) -> None:
    """`member_ids` has the order of the file's people. Rows with one fingerprint are compared as a group."""
    duplicates = [row for row in rows if row.status is RowStatus.DUPLICATE]
    unmatched = defaultdict(list)
    for row in duplicates:
        unmatched[row.fingerprint].append(_list_balances(row.earlier_record_id, member_ids, stored_balances))
    for row in duplicates:
        balances = [row.get_balance(index) for index in range(len(member_ids))]
        if balances in unmatched[row.fingerprint]:
            unmatched[row.fingerprint].remove(balances)
        else:
            row.status = RowStatus.CHANGED
    for row in duplicates:
        if row.status is RowStatus.CHANGED:
            row.stored_balances = unmatched[row.fingerprint].pop()


def set_matched_balances(
    rows: Sequence[MoneyRow], member_ids: Sequence[str], stored_balances: StoredBalances
) -> None:
    for row in rows:
        if row.status is RowStatus.LIKELY_MATCH:
            row.stored_balances = _list_balances(row.earlier_record_id, member_ids, stored_balances)


def _list_balances(
    record_id: UUID | None, member_ids: Sequence[str], stored_balances: StoredBalances
) -> list[int]:
    by_member_id = stored_balances.get(record_id, {}) if record_id else {}
    return [by_member_id.get(member_id, 0) for member_id in member_ids]
