from datetime import time

from belfry.core.schemas import RequestSchema, TimeOfDay


class Hours(RequestSchema):
    """A part of a day. Both bounds are inclusive."""

    start_time: TimeOfDay
    end_time: TimeOfDay

    def includes_time(self, clock_time: time) -> bool:
        return self.start_time <= f"{clock_time:%H:%M}" <= self.end_time


def create_hours(start_time: time, end_time: time) -> Hours:
    return Hours(start_time=f"{start_time:%H:%M}", end_time=f"{end_time:%H:%M}")
