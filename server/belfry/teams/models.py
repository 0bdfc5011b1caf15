from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from belfry.core.database import OwnedRecord, create_enum_type
from belfry.core.protocols.channel_sender import Channel


class TeamKind(StrEnum):
    FAMILY = "family"
    BUSINESS = "business"
    PROJECT = "project"


class Team(OwnedRecord):
    __tablename__ = "teams"

    name: Mapped[str]
    kind: Mapped[TeamKind]
    member_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    """Ids of the owner's contacts."""


class TeamAlert(OwnedRecord):
    """A message to a team. Unless it is a draft, the reminder with the same id delivers it."""

    __tablename__ = "team_alerts"

    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id", ondelete="CASCADE"), index=True)
    message: Mapped[str]
    channels: Mapped[list[Channel]] = mapped_column(ARRAY(create_enum_type(Channel)))
    escalation_minutes: Mapped[int]
    is_urgent: Mapped[bool]
    send_at: Mapped[datetime | None]
    """Null only in a draft that has no scheduled time."""
    is_draft: Mapped[bool]
    is_ai_drafted: Mapped[bool]
