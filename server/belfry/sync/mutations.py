from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from belfry.core.runtime import Transaction
from belfry.sync.models import AppliedMutation


class MutationReplayedError(Exception):
    """The write with this mutation id is already stored; the response is 204 again."""


def register_mutation(transaction: Transaction, user_id: UUID, mutation_id: UUID) -> bool:
    """Return False if `mutation_id` is already registered."""
    inserted_id = transaction.session.scalar(
        insert(AppliedMutation)
        .values(user_id=user_id, mutation_id=mutation_id, applied_at=transaction.now)
        .on_conflict_do_nothing()
        .returning(AppliedMutation.mutation_id)
    )
    return inserted_id is not None
