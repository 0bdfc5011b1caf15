from datetime import UTC, datetime, timedelta


class FileClock:
    """The system clock plus an offset that processes share through a file, which survives every fault."""

    def __init__(self, directory):
        self._offset_path = directory / "clock_offset"

    def now(self):
        return datetime.now(UTC) + self._read_offset()

    def advance_time(self, **duration):
        temporary_path = self._offset_path.with_suffix(".tmp")
        temporary_path.write_text(str((self._read_offset() + timedelta(**duration)).total_seconds()))
        temporary_path.replace(self._offset_path)

    def _read_offset(self):
        return timedelta(seconds=float(self._offset_path.read_text()) if self._offset_path.exists() else 0)
