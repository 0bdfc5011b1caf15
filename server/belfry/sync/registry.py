from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any, Generic, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.orm import Session
from sqlalchemy.orm.interfaces import ORMOption

from belfry.database import OwnedRecord, Record
from belfry.domains import import_domain_modules
from belfry.records import OwnedT
from belfry.schemas import ResponseSchema

RecordT = TypeVar("RecordT", bound=Record)


@dataclass(frozen=True)
class SyncEntity(Generic[RecordT]):
    """A model that devices cache under its table name. A domain lists these in `entities.ENTITIES`."""

    model: type[RecordT]
    schema: type[ResponseSchema]
    build_read_filter: Callable[[UUID], ColumnElement[bool]]
    """Return the condition for the records that a user id may read."""
    list_readers: Callable[[Session, Sequence[RecordT]], Iterable[tuple[UUID, UUID]]]
    """Return `(user_id, record_id)` for each user whose devices must pull a change of one of the records."""
    load_options: Sequence[ORMOption] = ()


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


@cache
def get_entities() -> dict[str, SyncEntity[Any]]:
    return {
        entity.model.__tablename__: entity
        for module in import_domain_modules("entities")
        for entity in module.ENTITIES
    }
