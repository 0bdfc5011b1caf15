from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import select

from belfry.core.limits.usage_limits import LimitName, UsageLimiter
from belfry.core.runtime import Transaction
from belfry.money.spaces.access import build_membership_filter
from belfry.money.spaces.models import Space


class LimitUsage(BaseModel):
    name: LimitName
    maximum: int
    """Bytes for `photos`, otherwise records."""
    amounts: dict[UUID, int]
    """By the id of the account or, for a limit per space, of each space. Zeros are omitted."""


def list_usages(transaction: Transaction, user_id: UUID) -> list[LimitUsage]:
    session = transaction.session
    space_ids = session.scalars(select(Space.id).where(build_membership_filter(Space.id, user_id))).all()
    return [
        LimitUsage(
            name=name,
            maximum=limit.maximum,
            amounts=dict(session.execute(limit.build_usage_query([user_id, *space_ids])).all()),
        )
        for name, limit in transaction.runtime.get_hooks(UsageLimiter).limits.items()
    ]
