from datetime import timedelta

from fastapi import APIRouter
from pydantic import AwareDatetime, BaseModel

from dev.runtime import clock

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


@router.post("/advance", status_code=204)
def advance_time(minutes: float) -> None:
    clock.set_time(clock.now() + timedelta(minutes=minutes))
