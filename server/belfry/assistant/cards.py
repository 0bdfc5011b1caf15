"""Proposed records. Apart from `kind`, a card's fields are those of the record's create schema."""

from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field

from belfry.ai.schemas import Tone
from belfry.assistant.context import RecordKind
from belfry.assistant.hours import Hours
from belfry.channels.schemas import ChannelList
from belfry.contacts.backups import BackupList
from belfry.core.repeats.rules import RepeatRule
from belfry.core.schemas import (
    CalendarDate,
    CurrencyCode,
    Instant,
    Name,
    RequestSchema,
    TimeOfDay,
    TimeZoneName,
    Title,
)
from belfry.money.bills.schemas import BillRepeatRule
from belfry.money.expenses.models import SplitMode
from belfry.money.expenses.schemas import PaymentInput, PositiveAmount, ShareInput
from belfry.notes.schemas import NoteContent
from belfry.planner.events.schemas import Fee
from belfry.planner.habits.models import HabitIcon
from belfry.planner.habits.schemas import Weekdays
from belfry.planner.tasks.models import TaskPriority
from belfry.reminders.schemas import EscalationMinutes, TimesOfDay
from belfry.teams.schemas import AlertChannels, AlertMessage

MAX_SHIFT_MINUTES = 366 * 24 * 60

CardFields = dict[str, Any]
ChangeAction = Literal["move", "complete", "snooze", "skip", "pause", "resume", "delete"]


class BaseCard(RequestSchema):
    id: UUID = Field(description="The id to create the record with, so that confirming twice writes once.")


class ReminderCard(BaseCard):
    kind: Literal["reminder"]
    title: Title
    due_at: Instant
    time_zone: TimeZoneName
    repeat_rule: RepeatRule | None = Field(description='A duration such as "for 7 days" is its UNTIL.')
    times_of_day: TimesOfDay = Field(default_factory=list, description="Empty for one time a day.")
    channels: ChannelList
    escalation_minutes: EscalationMinutes
    recipient_ids: list[UUID]
    includes_owner: bool
    backups: BackupList = Field(default_factory=list)
    is_urgent: bool


class TaskCard(BaseCard):
    kind: Literal["task"]
    title: Title
    due_date: CalendarDate | None
    due_at: Instant | None
    repeat_rule: RepeatRule | None
    priority: TaskPriority


class EventCard(BaseCard):
    """With `contact_id`, it is an appointment with that client."""

    kind: Literal["event"]
    title: Title
    start_at: Instant
    end_at: Instant
    is_all_day: bool
    time_zone: TimeZoneName
    repeat_rule: RepeatRule | None
    team_id: UUID | None = None
    contact_id: UUID | None = None
    fee: Fee | None = None


class HabitCard(BaseCard):
    kind: Literal["habit"]
    name: Title
    icon: HabitIcon
    weekdays: Weekdays
    times_per_week: int | None = Field(ge=1, le=6)
    start_date: CalendarDate
    reminder_time: TimeOfDay | None = Field(description="The time of the habit's reminder, if it has one.")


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


class BudgetCard(BaseCard):
    """Sets `monthly_budget` of a saved category. `id` only identifies the card."""

    kind: Literal["budget"]
    space_id: UUID
    category_id: UUID
    monthly_budget: PositiveAmount = Field(description="In minor units of the space's currency.")


class BillCard(BaseCard):
    kind: Literal["bill"]
    name: Name
    amount: PositiveAmount = Field(description="In minor units of `currency`.")
    currency: CurrencyCode
    space_id: UUID
    category_id: UUID | None
    first_due_date: CalendarDate
    repeat_rule: BillRepeatRule | None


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


class ChangeCard(BaseCard):
    """Holds only what the user said. The app applies it to its own, current version of the record."""

    kind: Literal["change"]
    action: ChangeAction
    target_kind: RecordKind
    target_id: UUID = Field(description="For an event, its `series_id`.")
    target_name: str
    date: CalendarDate | None = Field(description="The day of the occurrence, if the user named one.")
    hours: Hours | None = Field(description="When the occurrence is due, if the user said so.")
    new_date: CalendarDate | None = Field(description="For a pause, the day on which sending starts again.")
    new_time: TimeOfDay | None
    new_end_time: TimeOfDay | None
    shift_minutes: int | None = Field(ge=-MAX_SHIFT_MINUTES, le=MAX_SHIFT_MINUTES)
    amount: PositiveAmount | None = Field(description="What was paid for a bill, in its minor units.")


class RepaymentCard(BaseCard):
    kind: Literal["repayment"]
    space_id: UUID
    from_member_id: UUID
    to_member_id: UUID
    is_payer_stated: bool = Field(description="If false, the payer is whichever of the two owes the other.")
    amount: PositiveAmount | None = Field(description="In the space's minor units. Null is the whole debt.")
    date: CalendarDate


Card = Annotated[
    ReminderCard
    | TaskCard
    | EventCard
    | HabitCard
    | NoteCard
    | ExpenseCard
    | BudgetCard
    | BillCard
    | TeamAlertCard
    | ChangeCard
    | RepaymentCard,
    Field(discriminator="kind"),
]
