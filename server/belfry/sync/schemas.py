from typing import Any, Generic, TypeVar
from uuid import UUID

from pydantic import BaseModel, create_model

from belfry.channels.sender import Channel
from belfry.sync.registry import get_entities

SchemaT = TypeVar("SchemaT")


class EntityChanges(BaseModel, Generic[SchemaT]):
    records: list[SchemaT]
    deleted_ids: list[UUID]


_entity_fields: dict[str, Any] = {
    name: (EntityChanges[entity.schema], None)  # type: ignore[name-defined]
    for name, entity in get_entities().items()
}
# One optional field per registered entity, from which the app's record types are generated.
SyncChanges = create_model("SyncChanges", **_entity_fields)


class SyncPage(BaseModel):
    changes: SyncChanges
    cursor: int
    has_more: bool
    available_channels: list[Channel]
