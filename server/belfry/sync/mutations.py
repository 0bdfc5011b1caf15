from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header
from sqlalchemy.dialects.postgresql import insert

from belfry.accounts.models import User
from belfry.auth.dependencies import CurrentUser
from belfry.dependencies import RequestTransaction
from belfry.runtime import Transaction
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


def record_mutation(
    transaction: RequestTransaction,
    user: CurrentUser,
    mutation_id: Annotated[UUID | None, Header(alias="Mutation-Id")] = None,
) -> User:
    if mutation_id and not register_mutation(transaction, user.id, mutation_id):
        raise MutationReplayedError
    return user


MutatingUser = Annotated[User, Depends(record_mutation)]
"""The caller of a route that the app's write queue may replay. Such a route responds with 204."""
