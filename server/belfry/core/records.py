"""Operations that are the same for every record that belongs to one account."""

from collections.abc import Collection, Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from belfry.core.database import OwnedRecord, Record
from belfry.core.errors import NotFoundError
from belfry.core.schemas import PartialSchema
from belfry.core.set_changes import SetChange

OwnedT = TypeVar("OwnedT", bound=OwnedRecord)


def get_owned_records(
    session: Session, model: type[OwnedT], owner_id: UUID, record_ids: Collection[UUID], field: str = "id"
) -> Sequence[OwnedT]:
    """Raise `NotFoundError` for `field` unless `owner_id` owns every record in `record_ids`."""
    records = session.scalars(select(model).where(model.id.in_(record_ids), model.owner_id == owner_id)).all()
    if missing_ids := set(record_ids) - {record.id for record in records}:
        raise NotFoundError(field, min(missing_ids))
    return records


def get_owned_record(
    session: Session, model: type[OwnedT], owner_id: UUID, record_id: UUID, field: str = "id"
) -> OwnedT:
    """Return the record, locked until the transaction ends, or raise `NotFoundError` for `field`."""
    record = session.scalar(
        select(model)
        .where(model.id == record_id, model.owner_id == owner_id)
        .with_for_update(key_share=True, of=model)
    )
    if record is None:
        raise NotFoundError(field, record_id)
    return record


def apply_update(record: Record, update: PartialSchema) -> None:
    for name, value in update.model_dump(exclude_unset=True).items():
        if isinstance(change := getattr(update, name), SetChange):
            setattr(record, name, change.apply_to(getattr(record, name)))
        else:
            setattr(record, name, value)


def lock_rows(session: Session, model: type[Record], condition: ColumnElement[bool]) -> None:
    session.execute(select(model.id).where(condition).order_by(model.id).with_for_update(key_share=True))
