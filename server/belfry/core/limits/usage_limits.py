"""Enforces the record and storage limits that `entrypoints.usage_limits` declares.

Records that the ORM adds or moves during a user's own write are checked on flush. Call `enforce_usage_limit`
before a bulk insert. Workers and recipients are never refused, and a user's confirmations have a reserve.
"""

from collections import Counter
from collections.abc import Collection, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass, field
from enum import StrEnum
from threading import Lock
from typing import Any
from uuid import UUID

from cachetools import LRUCache
from sqlalchemy import Select, SQLColumnExpression, column, event, func, inspect, select, true
from sqlalchemy.orm import QueryableAttribute, Session

from belfry.core.errors import ForbiddenError
from belfry.core.runtime import Transaction

RECOUNTS_PER_LIMIT = 100
"""A process counts again after it has added a hundredth of a limit, which bounds its overshoot."""
MAX_CACHED_ALLOWANCES = 50_000
RESERVED_RECORD_COUNT = 20_000
RESERVE_KEY = "usage_limit_reserve"


class LimitName(StrEnum):
    ALERTS = "alerts"
    BILLS = "bills"
    CATEGORIES = "categories"
    CONTACTS = "contacts"
    EVENTS = "events"
    EXPENSES = "expenses"
    HABITS = "habits"
    NOTE_SUGGESTIONS = "note_suggestions"
    NOTES = "notes"
    PHOTOS = "photos"
    REMINDERS = "reminders"
    SETTLEMENTS = "settlements"
    SPACES = "spaces"
    TASK_LISTS = "task_lists"
    TASK_STEPS = "task_steps"
    TASKS = "tasks"
    TEAMS = "teams"


@dataclass(frozen=True)
class UsageLimit:
    name: LimitName
    scope_column: QueryableAttribute[Any]
    """Holds the id of the account or space that a row counts for."""
    maximum: int
    size_attribute: str | None = None
    """Without it, each row counts as 1."""
    row_filter: SQLColumnExpression[bool] = field(default_factory=true)

    def build_usage_query(self, scope_ids: Collection[UUID]) -> Select[UUID, int]:
        """Select the id and the usage of each scope that has a row."""
        usage = func.sum(column(self.size_attribute)) if self.size_attribute else func.count()
        return (
            select(self.scope_column, usage)
            .where(self.scope_column.in_(scope_ids), self.row_filter)
            .group_by(self.scope_column)
        )


class UsageLimiter:
    """A count gives the process an allowance, which later writes use up without a query or a row lock."""

    def __init__(self, limits: Sequence[UsageLimit]) -> None:
        self.limits = {limit.name: limit for limit in limits}
        self._limits_by_model = {limit.scope_column.class_: limit for limit in limits}
        self._allowances: LRUCache[tuple[LimitName, UUID], int] = LRUCache(MAX_CACHED_ALLOWANCES)
        self._lock = Lock()

    def watch_session(self, session: Session) -> None:
        """A repeated call has no effect."""
        event.listen(session, "before_flush", self._check_added_records)

    def consume_allowance(self, session: Session, name: LimitName, scope_id: UUID, amount: int) -> None:
        with self._lock:
            if amount <= (allowance := self._allowances.get((name, scope_id), 0)):
                self._allowances[name, scope_id] = allowance - amount
                return
        limit = self.limits[name]
        usage = dict(session.execute(limit.build_usage_query([scope_id])).all()).get(scope_id, 0)
        if usage + amount > limit.maximum + session.info.get(RESERVE_KEY, 0):
            detail = f"{name}: usage={usage} plus amount={amount} exceeds maximum={limit.maximum}"
            raise ForbiddenError(f"{name}_limit_reached", detail)
        with self._lock:
            self._allowances[name, scope_id] = min(
                max(0, limit.maximum - usage - amount), limit.maximum // RECOUNTS_PER_LIMIT
            )

    def _check_added_records(self, session: Session, *_arguments: object) -> None:
        amounts: Counter[tuple[LimitName, UUID]] = Counter()
        for record in [*session.new, *session.dirty]:
            if limit := self._limits_by_model.get(type(record)):
                size = getattr(record, limit.size_attribute) if limit.size_attribute else 1
                for scope_id in filter(None, inspect(record).attrs[limit.scope_column.key].history.added):
                    amounts[limit.name, scope_id] += size
        for (name, scope_id), amount in amounts.items():
            self.consume_allowance(session, name, scope_id, amount)


@contextmanager
def use_limit_reserve(session: Session) -> Iterator[None]:
    """Let the block's records exceed a limit by `RESERVED_RECORD_COUNT`.

    A refused confirmation would leave its reminder escalating.
    """
    session.flush()
    session.info[RESERVE_KEY] = RESERVED_RECORD_COUNT
    try:
        yield
        session.flush()
    finally:
        del session.info[RESERVE_KEY]


def enforce_usage_limit(transaction: Transaction, name: LimitName, scope_id: UUID, amount: int) -> None:
    """Raise `ForbiddenError` unless the account or space `scope_id` may have `amount` more records."""
    transaction.runtime.get_hooks(UsageLimiter).consume_allowance(transaction.session, name, scope_id, amount)
