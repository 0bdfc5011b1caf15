from datetime import timedelta

from fastapi import APIRouter
from pydantic import AwareDatetime, BaseModel

from belfry.money.exchange_rates.jobs import import_exchange_rates
from dev.runtime import clock, runtime

router = APIRouter(prefix="/clock")


class ClockState(BaseModel):
    now: AwareDatetime


@router.get("")
def get_time() -> ClockState:
    return ClockState(now=clock.now())


@router.get("/offset")
def get_offset_seconds() -> float:
    return clock.get_offset_seconds()


@router.put("", status_code=204)
def set_time(body: ClockState) -> None:
    clock.set_time(body.now)
    import_exchange_rates(runtime)


@router.post("/advance", status_code=204)
def advance_time(minutes: float) -> None:
    clock.set_time(clock.now() + timedelta(minutes=minutes))
