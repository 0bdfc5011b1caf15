"""Typed questions, which the app answers from its own copy of the user's data."""

from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from belfry.assistant.hours import Hours
from belfry.core.schemas import ResponseSchema

AgendaItemKind = Literal["reminder", "task", "event", "bill", "habit"]
AgendaPosition = Literal["first", "last", "next", "previous"]


class QueryPeriod(ResponseSchema):
    first_day: date
    last_day: date


class AgendaQuery(ResponseSchema):
    kind: Literal["agenda"]
    period: QueryPeriod | None = Field(description="Null asks for everything that is open or upcoming.")
    item_kind: AgendaItemKind | None
    search_text: str | None = Field(description="Words to look for in the items' titles.")
    is_overdue_only: bool
    hours: Hours | None
    position: AgendaPosition | None = Field(
        description="Asks for one item. Next and previous count from now."
    )
    is_to_do_list: bool = Field(description="Adds the overdue tasks and the habits that are due.")


class FreeTimeQuery(ResponseSchema):
    kind: Literal["free_time"]
    period: QueryPeriod
    hours: Hours | None
    duration_minutes: int | None = Field(description="The shortest gap that counts.")


class PersonQuery(ResponseSchema):
    """Asks what became of a contact's reminders."""

    kind: Literal["person"]
    contact_id: UUID
    period: QueryPeriod
    hours: Hours | None
    search_text: str | None


class AttendanceQuery(ResponseSchema):
    kind: Literal["attendance"]
    period: QueryPeriod | None = Field(description="Null asks about the next date.")
    hours: Hours | None
    attendee_ids: list[UUID] = Field(description="The teams or contacts that the question names.")
    search_text: str | None


class NextTaskQuery(ResponseSchema):
    kind: Literal["next_task"]


class ExpenseFilter(ResponseSchema):
    """Matches an expense with any of these. A name identifies a category across spaces."""

    category_names: list[str]
    note_texts: list[str]


class SpendingQuery(ResponseSchema):
    kind: Literal["spending"]
    period: QueryPeriod
    space_ids: list[UUID] = Field(min_length=1, description="Several spaces count the user's own shares.")
    included: ExpenseFilter = Field(description="If empty, every expense is included.")
    excluded: ExpenseFilter


class BudgetQuery(ResponseSchema):
    kind: Literal["budget"]
    period: QueryPeriod = Field(description="A whole month.")
    space_id: UUID
    category_names: list[str]


class BalancesQuery(ResponseSchema):
    kind: Literal["balances"]
    space_id: UUID | None = Field(description="Null asks about every shared space.")
    member_ids: list[UUID] = Field(description="The members that the question names. Empty means everyone.")
    contact_ids: list[UUID] = Field(description="The clients that it names, whose unpaid fees it asks about.")


class NoteSearchQuery(ResponseSchema):
    kind: Literal["note_search"]
    search_text: str = Field(description="Empty asks for the latest notes.")


Query = Annotated[
    AgendaQuery
    | FreeTimeQuery
    | PersonQuery
    | AttendanceQuery
    | NextTaskQuery
    | SpendingQuery
    | BudgetQuery
    | BalancesQuery
    | NoteSearchQuery,
    Field(discriminator="kind"),
]
