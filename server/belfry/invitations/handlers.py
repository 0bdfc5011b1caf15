from collections.abc import Callable, Sequence
from dataclasses import dataclass
from functools import cache
from uuid import UUID

from sqlalchemy.orm import Session

from belfry.accounts.models import User
from belfry.domains import import_domain_modules
from belfry.invitations.models import InvitationTargetKind
from belfry.invitations.schemas import ClaimableMember
from belfry.runtime import Transaction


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
    """Connects invitations to one kind of target. A domain defines it as `invitations.INVITATION_HANDLER`."""

    target_kind: InvitationTargetKind
    find_target: Callable[[Session, UUID, UUID], InvitationTarget | None]
    """Given the target id and the inviter's id, return `None` unless that user may invite to it now."""
    add_user: Callable[[Transaction, UUID, User, UUID | None], object]
    """Given the target id, the invitee and the id of the member that they claim, grant the access."""
    list_claimable_members: Callable[[Session, UUID, UUID], list[ClaimableMember]] | None = None
    """Given the target id and the invitee's id, return the members without an account."""


@cache
def get_handlers() -> dict[InvitationTargetKind, InvitationHandler]:
    handlers = [module.INVITATION_HANDLER for module in import_domain_modules("invitations")]
    return {handler.target_kind: handler for handler in handlers}
