from datetime import time

from belfry.ai.dates.mentions import TIMES_BY_DAY_PART
from belfry.core.schemas import RequestSchema, TimeOfDay


class Hours(RequestSchema):
    """A part of a day. Both bounds are inclusive."""

    start_time: TimeOfDay
    end_time: TimeOfDay

    def includes_time(self, clock_time: time) -> bool:
        return self.start_time <= f"{clock_time:%H:%M}" <= self.end_time


def create_hours(start_time: time, end_time: time) -> Hours:
    return Hours(start_time=f"{start_time:%H:%M}", end_time=f"{end_time:%H:%M}")


HOURS_BY_DAY_PART_TIME = {
    TIMES_BY_DAY_PART["morning"]: create_hours(time.min, time(11, 59)),
    TIMES_BY_DAY_PART["afternoon"]: create_hours(time(12), time(17, 59)),
    TIMES_BY_DAY_PART["evening"]: create_hours(time(17), time.max),
    TIMES_BY_DAY_PART["night"]: create_hours(time(17), time.max),
}
