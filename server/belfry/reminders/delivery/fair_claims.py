"""Keeps one account's backlog from delaying the due rows of the others."""

import math
from typing import Any, TypeVar

from sqlalchemy import Select, Uuid, func, literal
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

SelectT = TypeVar("SelectT", bound="Select[*tuple[Any, ...]]")

BACKLOG_ROWS_PER_ACCOUNT = 10
CANDIDATES_PER_ROW = 4
"""Other workers may have locked some of the candidates."""


def limit_claim(session: Session, claim: SelectT, due_rows: Select[Any, Any, Any], limit: int) -> SelectT:
    """Limit `claim` to the oldest of `due_rows`, which selects an id, an owner's id and a due time.

    If those rows are a few accounts' backlog, alternate between all accounts instead, the one with the fewest
    due rows first. Only this case reads every due row.
    """
    row_id, owner_id, due_at = due_rows.selected_columns
    oldest_rows = session.execute(due_rows.order_by(due_at).limit(limit)).all()
    account_count = len({row.owner_id for row in oldest_rows})
    if len(oldest_rows) < limit or account_count > math.ceil(limit / BACKLOG_ROWS_PER_ACCOUNT):
        return claim.order_by(due_at).limit(limit)

    index_in_account = func.row_number().over(partition_by=owner_id, order_by=due_at)
    candidates = due_rows.order_by(index_in_account, func.count().over(partition_by=owner_id), due_at)
    candidate_ids = list(session.scalars(candidates.limit(limit * CANDIDATES_PER_ROW)))
    candidate_index = func.array_position(literal(candidate_ids, ARRAY(Uuid)), row_id)
    return claim.where(row_id.in_(candidate_ids)).order_by(candidate_index).limit(limit)
