"""Proposed records. Apart from `kind`, a card's fields are those of the record's create schema."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from belfry.ai.schemas import Tone
from belfry.channels.schemas import ChannelList
from belfry.core.repeat_rules import RepeatRule
from belfry.core.schemas import CalendarDate, CurrencyCode, Instant, RequestSchema, TimeZoneName, Title
from belfry.money.expenses.models import SplitMode
from belfry.money.expenses.schemas import PaymentInput, PositiveAmount, ShareInput
from belfry.notes.schemas import NoteContent
from belfry.planner.tasks.models import TaskPriority
from belfry.reminders.schemas import EscalationMinutes
from belfry.teams.schemas import AlertChannels, AlertMessage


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
    due_date: CalendarDate | None
    due_at: Instant | None
    repeat_rule: RepeatRule | None
    priority: TaskPriority


class EventCard(BaseCard):
    kind: Literal["event"]
    title: Title
    start_at: Instant
    end_at: Instant
    is_all_day: bool
    time_zone: TimeZoneName
    repeat_rule: RepeatRule | None


class NoteCard(NoteContent, BaseCard):
    kind: Literal["note"]


class ExpenseCard(BaseCard):
    """To create the expense, add `rate` and `base_currency`."""

    kind: Literal["expense"]
    space_id: UUID
    amount: PositiveAmount = Field(description="In minor units of `currency`.")
    currency: CurrencyCode
    date: CalendarDate
    note: str
    category_id: UUID | None
    ai_category_confidence: float | None = Field(ge=0, le=1)
    split_mode: SplitMode
    payments: list[PaymentInput] = Field(min_length=1, max_length=1)
    shares: list[ShareInput]


class TeamAlertCard(BaseCard):
    """To create the alert, leave out `prompt` and `tone`, which are kept for redrafting `message`."""

    kind: Literal["team_alert"]
    team_id: UUID
    message: AlertMessage
    channels: AlertChannels
    send_at: Instant | None = Field(description="Null sends the alert on confirmation.")
    is_urgent: bool
    is_ai_drafted: Literal[True]
    prompt: AlertMessage
    tone: Tone


Card = Annotated[
    ReminderCard | TaskCard | EventCard | NoteCard | ExpenseCard | TeamAlertCard, Field(discriminator="kind")
]
