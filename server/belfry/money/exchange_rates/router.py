from fastapi import APIRouter

from belfry.accounts.auth.dependencies import CurrentUser
from belfry.core.dependencies import RequestTransaction
from belfry.core.errors import ApiError
from belfry.core.protocols.rate_source import DailyRatesRecord
from belfry.core.schemas import CalendarDate
from belfry.money.exchange_rates import service

MAX_RANGE_DAYS = 366

router = APIRouter(tags=["exchange rates"])


@router.get("/exchange-rates")
def list_daily_rates(
    transaction: RequestTransaction, _user: CurrentUser, start: CalendarDate, end: CalendarDate
) -> list[DailyRatesRecord]:
    """Return the rates that can apply to the dates from `start` to `end`, both included."""
    if (end - start).days > MAX_RANGE_DAYS:
        raise ApiError(
            "range_too_long", f"end={end} is over {MAX_RANGE_DAYS} days after start={start}", "end"
        )
    days = service.list_daily_rates(transaction.session, start, end)
    return [DailyRatesRecord.model_validate(day) for day in days]
