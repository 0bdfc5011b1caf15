from uuid import UUID

from sqlalchemy.orm import Session

from belfry.invitations.handlers import InvitationHandler, InvitationTarget
from belfry.invitations.models import InvitationTargetKind
from belfry.invitations.schemas import ClaimableMember
from belfry.money.spaces.access import find_member, list_members, list_user_ids
from belfry.money.spaces.members import add_user_to_space
from belfry.money.spaces.models import Space, SpaceKind


def find_space_target(session: Session, space_id: UUID, inviter_id: UUID) -> InvitationTarget | None:
    space, user_ids = session.get(Space, space_id), list_user_ids(session, space_id)
    if space is None or space.kind is SpaceKind.PERSONAL or inviter_id not in user_ids:
        return None
    return InvitationTarget(space.name, f'share expenses in "{space.name}"', f"spaces/{space.id}", user_ids)


def list_claimable_members(session: Session, space_id: UUID, invitee_id: UUID) -> list[ClaimableMember]:
    """A returning member gets their own record back, so they can claim no other."""
    if find_member(session, invitee_id, space_id):
        return []
    return [
        ClaimableMember.model_validate(member)
        for member in list_members(session, space_id)
        if member.is_active and member.user_id is None
    ]


INVITATION_HANDLER = InvitationHandler(
    InvitationTargetKind.SPACE, find_space_target, add_user_to_space, list_claimable_members
)
