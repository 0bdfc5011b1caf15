"""Who may read and write a space's records: its active members."""

from collections.abc import Iterable, Sequence
from itertools import product
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Mapped, Session

from belfry.core.errors import NotFoundError
from belfry.core.schemas import ResponseSchema
from belfry.money.spaces.models import Space, SpaceMember, SpaceScopedRecord
from belfry.sync.registry import SyncEntity, get_entities
from belfry.sync.tracking import track_changes

SpaceScopedT = TypeVar("SpaceScopedT", bound=SpaceScopedRecord)


def build_membership_filter(space_id: Mapped[UUID], user_id: UUID) -> ColumnElement[bool]:
    return space_id.in_(
        select(SpaceMember.space_id)
        .where(SpaceMember.user_id == user_id, SpaceMember.is_active)
        .correlate(None)
    )


def list_space_readers(session: Session, space_ids: Iterable[UUID]) -> list[tuple[UUID, UUID]]:
    """Return `(user_id, space_id)` for each active member with an account."""
    rows = session.execute(
        select(SpaceMember.user_id, SpaceMember.space_id).where(
            SpaceMember.space_id.in_(space_ids), SpaceMember.is_active
        )
    )
    return [(user_id, space_id) for user_id, space_id in rows if user_id]


def list_user_ids(session: Session, space_id: UUID) -> list[UUID]:
    return [user_id for user_id, _space_id in list_space_readers(session, [space_id])]


def _list_record_readers(session: Session, records: Sequence[SpaceScopedRecord]) -> list[tuple[UUID, UUID]]:
    return [
        (user_id, record.id)
        for user_id, space_id in list_space_readers(session, {record.space_id for record in records})
        for record in records
        if record.space_id == space_id
    ]


def create_space_entity(model: type[SpaceScopedT], schema: type[ResponseSchema]) -> SyncEntity[SpaceScopedT]:
    return SyncEntity(
        model,
        schema,
        build_read_filter=lambda user_id: build_membership_filter(model.space_id, user_id),
        list_readers=_list_record_readers,
    )


def lock_space(session: Session, space_id: UUID) -> Space:
    """Serialize the writes to a space, so that each sees all earlier expenses and the current members."""
    space = session.get(Space, space_id, with_for_update={"key_share": True}, populate_existing=True)
    if space is None:
        raise NotFoundError("space_id", space_id)
    # The identity map's references are weak. This one saves each later `session.get` its query.
    session.info.setdefault("locked_spaces", set()).add(space)
    return space


def get_personal_space(session: Session, user_id: UUID) -> Space:
    return session.scalars(select(Space).where(Space.owner_id == user_id)).one()


def list_members(session: Session, space_id: UUID) -> Sequence[SpaceMember]:
    return session.scalars(
        select(SpaceMember)
        .where(SpaceMember.space_id == space_id)
        .order_by(SpaceMember.created_at, SpaceMember.name)
    ).all()


def find_member(session: Session, user_id: UUID, space_id: UUID) -> SpaceMember | None:
    return session.scalar(
        select(SpaceMember).where(SpaceMember.space_id == space_id, SpaceMember.user_id == user_id)
    )


def get_active_member(session: Session, user_id: UUID, space_id: UUID) -> SpaceMember:
    member = find_member(session, user_id, space_id)
    if member is None or not member.is_active:
        raise NotFoundError("space_id", space_id)
    return member


def lock_space_as_member(session: Session, user_id: UUID, space_id: UUID) -> tuple[Space, SpaceMember]:
    """Return the locked space and the member record of `user_id`, or raise `NotFoundError`."""
    return lock_space(session, space_id), get_active_member(session, user_id, space_id)


def lock_space_record(
    session: Session, model: type[SpaceScopedT], user_id: UUID, record_id: UUID
) -> tuple[SpaceScopedT, SpaceMember]:
    """Lock the record's space and return the record and the member record of `user_id`."""
    space_id = session.scalar(
        select(model.space_id).where(model.id == record_id, build_membership_filter(model.space_id, user_id))
    )
    if space_id is None:
        raise NotFoundError("id", record_id)
    _space, member = lock_space_as_member(session, user_id, space_id)
    # The transaction that held the lock may have deleted or moved the record.
    record = session.get(model, record_id)
    if record is None:
        raise NotFoundError("id", record_id)
    if record.space_id != space_id:
        session.expire(record)
        return lock_space_record(session, model, user_id, record_id)
    return record, member


def track_bulk_change(
    session: Session, model: type[SpaceScopedRecord], space_id: UUID, record_ids: Iterable[UUID]
) -> None:
    track_changes(session, model, product(list_user_ids(session, space_id), record_ids))


def track_space_history(session: Session, space_id: UUID, user_id: UUID) -> None:
    """Sync every record of the space to a user who gains access, or its tombstone to one who loses it."""
    track_changes(session, Space, [(user_id, space_id)])
    for entity in get_entities(session).values():
        if issubclass(entity.model, SpaceScopedRecord):
            record_ids = session.scalars(select(entity.model.id).where(entity.model.space_id == space_id))
            track_changes(session, entity.model, [(user_id, record_id) for record_id in record_ids])
