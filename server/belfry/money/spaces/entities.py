from typing import Any

from belfry.money.spaces.access import build_membership_filter, create_space_entity, list_space_readers
from belfry.money.spaces.models import Space, SpaceActivity, SpaceMember
from belfry.money.spaces.schemas import SpaceActivityRecord, SpaceMemberRecord, SpaceRecord
from belfry.sync.registry import SyncEntity

ENTITIES: list[SyncEntity[Any]] = [
    SyncEntity(
        Space,
        SpaceRecord,
        build_read_filter=lambda user_id: build_membership_filter(Space.id, user_id),
        list_readers=lambda session, spaces: list_space_readers(session, [space.id for space in spaces]),
    ),
    create_space_entity(SpaceMember, SpaceMemberRecord),
    create_space_entity(SpaceActivity, SpaceActivityRecord),
]
