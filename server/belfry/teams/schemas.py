from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from belfry.channels.schemas import ContactChannels
from belfry.core.protocols.channel_sender import Channel
from belfry.core.schemas import Name, PartialSchema, RequestSchema, ResponseSchema
from belfry.core.set_changes import SetChange
from belfry.reminders.schemas import MAX_RECIPIENT_COUNT, EscalationMinutes, ReminderBody, ScheduledInstant
from belfry.teams.models import TeamKind


def _remove_duplicates(contact_ids: list[UUID]) -> list[UUID]:
    return list(dict.fromkeys(contact_ids))


MemberIds = Annotated[list[UUID], Field(max_length=MAX_RECIPIENT_COUNT), AfterValidator(_remove_duplicates)]
AlertMessage = Annotated[ReminderBody, StringConstraints(min_length=1)]
AlertChannels = Annotated[ContactChannels, Field(min_length=1)]


class TeamFields(RequestSchema):
    name: Name
    kind: TeamKind


class TeamCreate(TeamFields):
    id: UUID
    member_ids: MemberIds = Field(default=[])


class TeamUpdate(TeamFields, PartialSchema):
    member_ids: SetChange | MemberIds


class TeamRecord(ResponseSchema):
    id: UUID
    name: str
    kind: TeamKind
    member_ids: list[UUID]


class TeamAlertFields(RequestSchema):
    team_id: UUID
    message: AlertMessage
    channels: AlertChannels
    escalation_minutes: EscalationMinutes = 10
    is_urgent: bool = False
    send_at: ScheduledInstant | None = Field(default=None, description="Null sends the alert at once.")
    is_draft: bool = False
    is_ai_drafted: bool = False


class TeamAlertCreate(TeamAlertFields):
    id: UUID


class TeamAlertUpdate(TeamAlertFields, PartialSchema):
    pass


class TeamAlertRecord(ResponseSchema):
    id: UUID
    team_id: UUID
    message: str
    channels: list[Channel]
    escalation_minutes: int
    is_urgent: bool
    send_at: datetime | None
    is_draft: bool
    is_ai_drafted: bool
