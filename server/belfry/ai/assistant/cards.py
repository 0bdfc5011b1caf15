"""Proposed records. Apart from `kind`, a card's fields are named as in the record's create schema."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from belfry.channels.schemas import ChannelList
from belfry.reminders.repeat_rules import RepeatRule
from belfry.reminders.schemas import EscalationMinutes
from belfry.schemas import CalendarDate, CurrencyCode, Instant, RequestSchema, TimeZoneName, Title

Priority = Literal["high", "medium", "low"]
Tone = Literal["friendly", "formal", "urgent"]
CardText = Annotated[str, StringConstraints(max_length=600)]


class BaseCard(RequestSchema):
    id: UUID = Field(description="The id to create the record with, so that confirming twice writes once.")


class ReminderCard(BaseCard):
    kind: Literal["reminder"]
    title: Title
    due_at: Instant
    time_zone: TimeZoneName
    repeat_rule: RepeatRule | None
    channels: ChannelList
    escalation_minutes: EscalationMinutes
    recipient_ids: list[UUID]
    includes_owner: bool
    is_urgent: bool


class TaskCard(BaseCard):
    kind: Literal["task"]
    title: Title
    due_at: Instant | None
    priority: Priority


class EventCard(BaseCard):
    kind: Literal["event"]
    title: Title
    start_at: Instant
    end_at: Instant


class NoteCard(BaseCard):
    kind: Literal["note"]
    title: CardText
    body: CardText
    checklist_texts: list[CardText]


class ExpenseCard(BaseCard):
    kind: Literal["expense"]
    space_id: UUID
    amount: int = Field(gt=0, description="In minor units of `currency`.")
    currency: CurrencyCode
    date: CalendarDate
    note: CardText | None
    category_id: UUID | None
    ai_category_confidence: float | None
    payer_id: UUID
    participant_ids: list[UUID] = Field(description="The users who share the expense.")
    percentages: list[int] | None = Field(description="One per participant, or null for an equal split.")


class TeamAlertCard(BaseCard):
    kind: Literal["team_alert"]
    team_id: UUID
    message: CardText
    channels: ChannelList
    send_at: Instant | None = Field(description="Null sends the alert on confirmation.")
    prompt: CardText = Field(description="What `message` was drafted from, for a change of tone.")
    tone: Tone


Card = Annotated[
    ReminderCard | TaskCard | EventCard | NoteCard | ExpenseCard | TeamAlertCard, Field(discriminator="kind")
]
