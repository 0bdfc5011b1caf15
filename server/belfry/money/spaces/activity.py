from dataclasses import asdict, dataclass, field
from datetime import timedelta
from itertools import count
from uuid import UUID

from belfry.core.runtime import Transaction
from belfry.money.spaces.models import ActivityKind, Space, SpaceActivity, SpaceKind, SpaceMember


@dataclass(frozen=True)
class ActivityDetails:
    record_id: UUID | None = None
    member_ids: list[UUID] = field(default_factory=list)
    label: str = ""
    amount: int | None = None
    currency: str | None = None
    previous_amount: int | None = None
    previous_currency: str | None = None
    changed_fields: list[str] = field(default_factory=list)


def log_activity(
    transaction: Transaction, actor: SpaceMember, kind: ActivityKind, details: ActivityDetails
) -> None:
    """Append to the log of the actor's space. A personal space has no log."""
    if transaction.session.get_one(Space, actor.space_id).kind is SpaceKind.SHARED:
        # A device's queue is applied in one transaction, whose entries must keep their order.
        entry_index = next(transaction.session.info.setdefault("activity_indexes", count()))
        transaction.session.add(
            SpaceActivity(
                space_id=actor.space_id,
                actor_member_id=actor.id,
                kind=kind,
                created_at=transaction.now + timedelta(milliseconds=entry_index),
                **asdict(details),
            )
        )
