from belfry.spaces.access import build_membership_filter, create_space_entity, list_user_ids
from belfry.spaces.models import Space, SpaceActivity, SpaceMember
from belfry.spaces.schemas import SpaceActivityRecord, SpaceMemberRecord, SpaceRecord
from belfry.sync.registry import SyncEntity

ENTITIES = [
    SyncEntity(
        Space,
        SpaceRecord,
        build_read_filter=lambda user_id: build_membership_filter(Space.id, user_id),
        list_reader_ids=lambda session, space: list_user_ids(session, space.id),
    ),
    create_space_entity(SpaceMember, SpaceMemberRecord),
    create_space_entity(SpaceActivity, SpaceActivityRecord),
]
