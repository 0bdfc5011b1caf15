from datetime import date
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from belfry.core.errors import ApiError
from belfry.core.schemas import CalendarDate, RequestSchema
from belfry.money.expenses.periods import Period, get_budget_month


class ExportFormat(StrEnum):
    PDF = "pdf"
    XLSX = "xlsx"


class ExportCreate(RequestSchema):
    """Takes either a calendar month, or a first and a last date."""

    space_id: UUID | None = Field(
        description="Null exports the personal expenses and the user's shares of shared spaces."
    )
    month: str | None = Field(default=None, pattern=r"^(19|20|21)[0-9]{2}-(0[1-9]|1[0-2])$")
    first_date: CalendarDate | None = None
    last_date: CalendarDate | None = None
    format: ExportFormat

    def get_period(self) -> Period:
        if self.month and not (self.first_date or self.last_date):
            return get_budget_month(date.fromisoformat(f"{self.month}-01"), start_day=1)
        if not self.month and self.first_date and self.last_date and self.first_date <= self.last_date:
            return Period(self.first_date, self.last_date)
        raise ApiError("invalid_period", "expected either month, or first_date <= last_date", "last_date")
