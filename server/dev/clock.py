from datetime import UTC, datetime, timedelta

from redis import Redis


class DevClock:
    """The system clock plus an offset that all development processes share through Redis."""

    def __init__(self, redis: Redis, offset_key: str) -> None:
        self._redis = redis
        self._offset_key = offset_key

    def now(self) -> datetime:
        return datetime.now(UTC) + timedelta(seconds=self.get_offset_seconds())

    def get_offset_seconds(self) -> float:
        return float(self._redis.get(self._offset_key) or 0)

    def set_time(self, instant: datetime) -> None:
        self._redis.set(self._offset_key, (instant - datetime.now(UTC)).total_seconds())
