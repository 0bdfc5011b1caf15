from sqlalchemy import and_

from belfry.invitations.models import Invitation
from belfry.invitations.schemas import InvitationRecord
from belfry.sync.registry import SyncEntity, list_owners

ENTITIES = [
    SyncEntity(
        Invitation,
        InvitationRecord,
        build_read_filter=lambda user_id: and_(Invitation.owner_id == user_id, ~Invitation.is_revoked),
        list_readers=list_owners,
    )
]
