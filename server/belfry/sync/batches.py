"""The body of `POST /sync/mutations`, and the staging of a queue that needs several of them."""

import json
from typing import Annotated, Any, Literal, Self
from uuid import UUID

from pydantic import BaseModel, BeforeValidator, Field, model_validator
from pydantic_core import PydanticCustomError
from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from belfry.core.errors import ConflictError, ErrorResponse, UnavailableError
from belfry.core.runtime import Transaction
from belfry.core.schemas import RequestSchema
from belfry.sync.models import StagedBatch

MAX_REQUEST_COUNT = 500
MAX_PART_COUNT = 10
LONG_QUEUE_REQUEST_COUNT = 20


def _convert_to_lower_case(value: object) -> object:
    return value.lower() if isinstance(value, str) else value


class MutationRequest(RequestSchema):
    method: Annotated[Literal["post", "put", "patch", "delete"], BeforeValidator(_convert_to_lower_case)]
    url: str = Field(pattern=r"^(/[A-Za-z0-9_.-]+)+$", max_length=200)
    body: Any = None
    ignores_missing: bool = Field(default=False, description="A 404 response skips only this request.")


class Mutation(RequestSchema):
    id: UUID
    requests: list[MutationRequest] = Field(min_length=1, max_length=MAX_REQUEST_COUNT)
    depends_on: list[UUID] = Field(
        default=[], description="If one of these earlier mutations is not applied, this one gets status 424."
    )
    is_undoable: bool = False


class QueuePart(RequestSchema):
    """One of several batches that commit together. All but the last are only stored, and have no results."""

    queue_id: UUID
    index: int = Field(ge=0, lt=MAX_PART_COUNT)
    is_last: bool


class MutationBatch(RequestSchema):
    mutations: list[Mutation] = Field(max_length=MAX_REQUEST_COUNT)
    part: QueuePart | None = None

    @model_validator(mode="after")
    def _validate_request_count(self) -> Self:
        if sum(len(mutation.requests) for mutation in self.mutations) > MAX_REQUEST_COUNT:
            raise PydanticCustomError(
                "too_long", "expected at most {limit} requests", {"limit": MAX_REQUEST_COUNT}
            )
        return self


class MutationResult(BaseModel):
    id: UUID
    status: int = Field(description="204, or the status of the request that made the mutation roll back.")
    error: ErrorResponse | None = None


class MutationResults(BaseModel):
    results: list[MutationResult]


def stage_batch(transaction: Transaction, session_id: UUID, part: QueuePart, body: bytes) -> None:
    values = {"queue_id": part.queue_id, "body": body, "staged_at": transaction.now}
    transaction.session.execute(
        insert(StagedBatch)
        .values(session_id=session_id, part_index=part.index, **values)
        .on_conflict_do_update(index_elements=["session_id", "part_index"], set_=values)
    )


def pop_staged_mutations(transaction: Transaction, session_id: UUID, last_part: QueuePart) -> list[Mutation]:
    rows = transaction.session.execute(
        delete(StagedBatch)
        .filter_by(session_id=session_id, queue_id=last_part.queue_id)
        .returning(StagedBatch.part_index, StagedBatch.body)
    )
    bodies = dict(rows.all())
    if sorted(bodies) != list(range(last_part.index)):
        detail = f"part.index={last_part.index} does not follow the stored indexes {sorted(bodies)}"
        raise ConflictError("missing_part", detail, "part.index")
    return [
        mutation
        for index in sorted(bodies)
        for mutation in MutationBatch.model_validate(json.loads(bodies[index])).mutations
    ]


def is_long_queue(mutations: list[Mutation]) -> bool:
    return sum(len(mutation.requests) for mutation in mutations) >= LONG_QUEUE_REQUEST_COUNT


def lock_long_queue(transaction: Transaction, user_id: UUID) -> None:
    """Allow one long queue per account in all API processes, so that its retries cannot occupy each one."""
    key = func.hashtextextended(f"queue:{user_id}", 0)
    if not transaction.session.scalar(select(func.pg_try_advisory_xact_lock(key))):
        raise UnavailableError("queue_in_progress", "another long queue of this account is being applied")
