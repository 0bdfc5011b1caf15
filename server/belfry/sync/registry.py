from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any, Generic, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.orm import Session
from sqlalchemy.orm.interfaces import ORMOption

from belfry.database import Record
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
    list_reader_ids: Callable[[Session, RecordT], Iterable[UUID]]
    """Return the ids of the users whose devices must pull a change of a record."""
    load_options: Sequence[ORMOption] = ()


def create_owned_entity(
    model: type[OwnedT], schema: type[ResponseSchema], load_options: Sequence[ORMOption] = ()
) -> SyncEntity[OwnedT]:
    return SyncEntity(
        model,
        schema,
        build_read_filter=lambda user_id: model.owner_id == user_id,
        list_reader_ids=lambda _session, record: [record.owner_id],
        load_options=load_options,
    )


@cache
def get_entities() -> dict[str, SyncEntity[Any]]:
    return {
        entity.model.__tablename__: entity
        for module in import_domain_modules("entities")
        for entity in module.ENTITIES
    }
