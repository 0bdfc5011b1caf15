from collections.abc import Callable, Iterable, Mapping, Sequence
from dataclasses import dataclass
from typing import Any, Generic, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Select
from sqlalchemy.orm import Session
from sqlalchemy.orm.interfaces import ORMOption

from belfry.core.database import OwnedRecord, Record
from belfry.core.records import OwnedT
from belfry.core.runtime import Transaction
from belfry.core.schemas import ResponseSchema

RecordT = TypeVar("RecordT", bound=Record)


@dataclass(frozen=True)
class SyncEntity(Generic[RecordT]):
    """A model that devices cache under its table name. `entrypoints.entities` lists them."""

    model: type[RecordT]
    schema: type[ResponseSchema]
    build_read_filter: Callable[[UUID], ColumnElement[bool]]
    """Return the condition for the records that a user id may read."""
    list_readers: Callable[[Session, Sequence[RecordT]], Iterable[tuple[UUID, UUID]]]
    """Return `(user_id, record_id)` for each user whose devices must pull a change of one of the records."""
    load_options: Sequence[ORMOption] = ()
    load_records: Callable[[Transaction, Select[Any]], Mapping[UUID, ResponseSchema]] | None = None
    """Run a query for `model` and return the records by id, if `schema` needs more than the rows."""


def list_owners(_session: Session, records: Sequence[OwnedRecord]) -> list[tuple[UUID, UUID]]:
    return [(record.owner_id, record.id) for record in records]


def create_owned_entity(
    model: type[OwnedT], schema: type[ResponseSchema], load_options: Sequence[ORMOption] = ()
) -> SyncEntity[OwnedT]:
    return SyncEntity(
        model,
        schema,
        build_read_filter=lambda user_id: model.owner_id == user_id,
        list_readers=list_owners,
        load_options=load_options,
    )


def get_entities(session: Session) -> dict[str, SyncEntity[Any]]:
    """Return the synced entities by table name."""
    entities: dict[str, SyncEntity[Any]] = session.info["sync_entities"]
    return entities
