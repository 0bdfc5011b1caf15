from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from belfry.accounts.models import User
from belfry.core.errors import ApiError
from belfry.core.protocols.push_sender import NotificationKind, PushMessage
from belfry.core.records import get_owned_record
from belfry.core.runtime import Transaction
from belfry.invitations.codes import normalize_code
from belfry.invitations.handlers import InvitationTarget, get_handler
from belfry.invitations.models import Invitation
from belfry.invitations.schemas import InvitationPreview

LOOKUPS_PER_ACCOUNT = "30 per 10 minutes"


def get_display_name(user: User) -> str:
    return user.name or "Someone"


def lock_invitation(session: Session, code: str) -> Invitation | None:
    return session.scalar(select(Invitation).filter_by(code=normalize_code(code)).with_for_update())


def find_open_target(
    transaction: Transaction, invitation: Invitation, user_id: UUID | None = None
) -> InvitationTarget | None:
    """Return the target if `user_id` has access to it, or may gain access through `invitation`."""
    handler = get_handler(transaction, invitation.target_kind)
    target = handler.find_target(transaction.session, invitation.target_id, invitation.owner_id)
    if target is None or user_id in target.user_ids:
        return target
    # Someone who joined by a link and was removed must not return by the same link.
    is_used = invitation.acceptance_count if invitation.address else user_id in invitation.accepted_user_ids
    return None if is_used or invitation.is_revoked or invitation.expires_at <= transaction.now else target


def preview_invitation(transaction: Transaction, user: User, code: str) -> InvitationPreview:
    session = transaction.session
    invitation, target = _get_open_invitation(transaction, user, code)
    list_members = get_handler(transaction, invitation.target_kind).list_claimable_members
    return InvitationPreview(
        inviter_name=get_display_name(session.get_one(User, invitation.owner_id)),
        target_kind=invitation.target_kind,
        target_name=target.name,
        target_link=target.link,
        has_access=user.id in target.user_ids,
        claimable_members=list_members(session, invitation.target_id, user.id) if list_members else [],
    )


def accept_invitation(
    transaction: Transaction, user: User, code: str, claimed_member_id: UUID | None
) -> None:
    invitation, target = _get_open_invitation(transaction, user, code)
    if user.id in target.user_ids:
        return
    get_handler(transaction, invitation.target_kind).add_user(
        transaction, invitation.target_id, user, claimed_member_id
    )
    invitation.accepted_user_ids = [*invitation.accepted_user_ids, user.id]
    message = PushMessage(
        invitation.owner_id,
        NotificationKind.SHARING,
        title=f"{get_display_name(user)} accepted your invitation",
        body=target.name,
        link=target.link,
    )
    transaction.runtime.push_sender.send(transaction, [message])


def revoke_invitation(transaction: Transaction, owner_id: UUID, invitation_id: UUID) -> None:
    """The row stays, so that the opt-out link in its message keeps working."""
    get_owned_record(transaction.session, Invitation, owner_id, invitation_id).is_revoked = True


def _get_open_invitation(
    transaction: Transaction, user: User, code: str
) -> tuple[Invitation, InvitationTarget]:
    transaction.runtime.rate_limiter.enforce_limit("invitation_lookups", LOOKUPS_PER_ACCOUNT, str(user.id))
    invitation = lock_invitation(transaction.session, code)
    if invitation and (target := find_open_target(transaction, invitation, user.id)):
        return invitation, target
    raise ApiError("invalid_invitation", "code is unknown, expired, revoked or already used", "code")
