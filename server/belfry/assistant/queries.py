"""Typed questions, which the app answers from its own copy of the user's data."""

from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from belfry.core.schemas import ResponseSchema

AgendaItemKind = Literal["reminder", "task", "event", "bill"]


class QueryPeriod(ResponseSchema):
    first_day: date
    last_day: date


class AgendaQuery(ResponseSchema):
    kind: Literal["agenda"]
    period: QueryPeriod | None = Field(description="Null asks for everything that is open or upcoming.")
    item_kind: AgendaItemKind | None
    search_text: str | None = Field(description="Words to look for in the items' titles.")
    is_overdue_only: bool


class NextTaskQuery(ResponseSchema):
    kind: Literal["next_task"]


class SpendingQuery(ResponseSchema):
    kind: Literal["spending"]
    period: QueryPeriod
    space_id: UUID
    category_id: UUID | None


class BudgetQuery(ResponseSchema):
    kind: Literal["budget"]
    space_id: UUID
    category_id: UUID | None


class BalancesQuery(ResponseSchema):
    kind: Literal["balances"]
    space_id: UUID | None = Field(description="Null asks about every shared space.")
    member_ids: list[UUID] = Field(description="The members that the question names. Empty means everyone.")


class NoteSearchQuery(ResponseSchema):
    kind: Literal["note_search"]
    search_text: str = Field(description="Empty asks for the latest notes.")


Query = Annotated[
    AgendaQuery | NextTaskQuery | SpendingQuery | BudgetQuery | BalancesQuery | NoteSearchQuery,
    Field(discriminator="kind"),
]
