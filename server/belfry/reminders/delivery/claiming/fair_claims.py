"""Keeps one account's backlog from delaying the due rows of the others."""

import math
from collections import Counter
from collections.abc import Sequence
from typing import Any, Protocol, TypeVar
from uuid import UUID

from sqlalchemy import Select, Uuid, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from belfry.core.bulk_statements import match_any

SelectT = TypeVar("SelectT", bound="Select[*tuple[Any, ...]]")

BACKLOG_ROWS_PER_ACCOUNT = 10
CANDIDATES_PER_ROW = 4
"""Other workers may have locked some of the candidates."""
MAX_BATCH_RECIPIENT_COUNT = 2000


class ClaimedRow(Protocol):
    @property
    def owner_id(self) -> UUID: ...

    @property
    def recipient_count(self) -> int: ...


ClaimedT = TypeVar("ClaimedT", bound=ClaimedRow)


def limit_claim(session: Session, claim: SelectT, due_rows: Select[Any, Any, Any], limit: int) -> SelectT:
    """Limit `claim` to the oldest of `due_rows`, which selects an id, an owner's id and a due time.

    If those rows are a few accounts' backlog, alternate between all accounts instead, the one with the fewest
    due rows first. Only this case reads every due row.
    """
    row_id, owner_id, due_at = due_rows.selected_columns
    oldest_rows = due_rows.order_by(due_at).limit(limit).subquery()
    counts = select(func.count(), func.count(oldest_rows.c.owner_id.distinct()))
    row_count, account_count = session.execute(counts).one()
    if row_count < limit or account_count > math.ceil(limit / BACKLOG_ROWS_PER_ACCOUNT):
        return claim.order_by(due_at).limit(limit)

    index_in_account = func.row_number().over(partition_by=owner_id, order_by=due_at)
    candidates = due_rows.order_by(index_in_account, func.count().over(partition_by=owner_id), due_at)
    candidate_ids = list(session.scalars(candidates.limit(limit * CANDIDATES_PER_ROW)))
    candidate_index = func.array_position(literal(candidate_ids, ARRAY(Uuid)), row_id)
    return claim.where(match_any(row_id, candidate_ids)).order_by(candidate_index).limit(limit)


def limit_recipients(rows: Sequence[ClaimedT]) -> list[ClaimedT]:
    """Keep about `MAX_BATCH_RECIPIENT_COUNT` recipients of `rows`, in equal shares per account."""
    if sum(row.recipient_count for row in rows) <= MAX_BATCH_RECIPIENT_COUNT:
        return list(rows)
    account_totals: Counter[UUID] = Counter()
    totals_and_rows = []
    for row in rows:
        account_totals[row.owner_id] += row.recipient_count
        totals_and_rows.append((account_totals[row.owner_id], row))
    kept_rows, recipient_count = [], 0
    for _total, row in sorted(totals_and_rows, key=lambda entry: entry[0]):
        if recipient_count < MAX_BATCH_RECIPIENT_COUNT:
            kept_rows.append(row)
            recipient_count += row.recipient_count
    return kept_rows
