from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from belfry.core.database import OwnedRecord


class InvitationTargetKind(StrEnum):
    SPACE = "space"
    NOTE = "note"


class Invitation(OwnedRecord):
    """Grants access to whoever has `code`. The owner is the inviter."""

    __tablename__ = "invitations"

    target_kind: Mapped[InvitationTargetKind]
    target_id: Mapped[UUID]
    code: Mapped[str] = mapped_column(unique=True)
    url: Mapped[str]
    address: Mapped[str | None]
    """Where the invitation was sent, which makes it single-use. Null for a link that the owner shares."""
    accepted_user_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    is_revoked: Mapped[bool] = mapped_column(default=False)
    expires_at: Mapped[datetime] = mapped_column(index=True)

    @property
    def acceptance_count(self) -> int:
        return len(self.accepted_user_ids)
