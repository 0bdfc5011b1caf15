from belfry.accounts.models import User
from belfry.accounts.schemas import UserRecord
from belfry.sync.registry import SyncEntity

ENTITIES = [
    SyncEntity(
        User,
        UserRecord,
        build_read_filter=lambda user_id: User.id == user_id,
        list_readers=lambda _session, users: [(user.id, user.id) for user in users],
    )
]
