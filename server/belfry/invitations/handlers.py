from collections.abc import Callable, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.orm import Session

from belfry.accounts.models import User
from belfry.core.runtime import Transaction
from belfry.invitations.models import InvitationTargetKind
from belfry.invitations.schemas import ClaimableMember


@dataclass(frozen=True)
class InvitationTarget:
    name: str
    purpose: str
    """Completes the sentence "Maya invited you to"."""
    link: str
    """The deep link path, such as `spaces/<id>`."""
    user_ids: Sequence[UUID]
    """The users who have access now."""


@dataclass(frozen=True)
class InvitationHandler:
    """Connects invitations to one kind of target."""

    target_kind: InvitationTargetKind
    find_target: Callable[[Session, UUID, UUID], InvitationTarget | None]
    """Given the target id and the inviter's id, return `None` unless that user may invite to it now."""
    add_user: Callable[[Transaction, UUID, User, UUID | None], object]
    """Given the target id, the invitee and the id of the member that they claim, grant the access."""
    list_claimable_members: Callable[[Session, UUID, UUID], list[ClaimableMember]] | None = None
    """Given the target id and the invitee's id, return the members without an account."""


@dataclass(frozen=True)
class InvitationHooks:
    handlers: Sequence[InvitationHandler]


def get_handler(transaction: Transaction, target_kind: InvitationTargetKind) -> InvitationHandler:
    handlers = transaction.runtime.get_hooks(InvitationHooks).handlers
    return next(handler for handler in handlers if handler.target_kind == target_kind)
