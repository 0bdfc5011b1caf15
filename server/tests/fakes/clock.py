from datetime import UTC, datetime, timedelta


class FakeClock:
    def __init__(self):
        self._now = datetime(2027, 1, 8, 9, 0, tzinfo=UTC)

    def now(self):
        return self._now

    def set_time(self, iso_instant):
        self._now = datetime.fromisoformat(iso_instant).astimezone(UTC)

    def advance_time(self, **duration):
        self._now += timedelta(**duration)
