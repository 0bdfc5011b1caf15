from typing import Any, Generic, TypeVar
from uuid import UUID

from pydantic import BaseModel, create_model

from belfry.core.protocols.channel_sender import Channel
from belfry.entrypoints.entities import ENTITIES

SchemaT = TypeVar("SchemaT")


class EntityChanges(BaseModel, Generic[SchemaT]):
    records: list[SchemaT]
    deleted_ids: list[UUID]


_entity_fields: dict[str, Any] = {
    entity.model.__tablename__: (EntityChanges[entity.schema], None)  # type: ignore[name-defined]
    for entity in ENTITIES
}
# One optional field per synced entity, from which the app's record types are generated.
SyncChanges = create_model("SyncChanges", **_entity_fields)


class SyncPage(BaseModel):
    changes: SyncChanges
    cursor: str
    has_more: bool
    available_channels: list[Channel]
    sms_number: str | None
