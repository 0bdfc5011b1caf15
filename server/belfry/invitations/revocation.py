from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from belfry.accounts.models import User
from belfry.invitations.models import Invitation, InvitationTargetKind


def revoke_usable_invitations(
    session: Session, target_kind: InvitationTargetKind, target_id: UUID, removed_user_id: UUID
) -> None:
    """Revoke the invitations that would readmit `removed_user_id`: shared links and those sent to them."""
    addresses = session.get_one(User, removed_user_id).addresses
    for invitation in session.scalars(
        select(Invitation)
        .filter_by(target_kind=target_kind, target_id=target_id, is_revoked=False)
        .where(or_(Invitation.address.is_(None), Invitation.address.in_(addresses)))
    ):
        invitation.is_revoked = True
