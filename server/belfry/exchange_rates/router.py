from fastapi import APIRouter

from belfry.auth.dependencies import CurrentUser
from belfry.dependencies import RequestTransaction
from belfry.errors import ApiError
from belfry.exchange_rates import service
from belfry.exchange_rates.schemas import DailyRatesRecord
from belfry.schemas import CalendarDate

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
