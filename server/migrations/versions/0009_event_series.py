"""Link the parts and overrides of event series.

No link was stored, so they are recognised by title and dates. A wrong link would let "All events" delete an
unrelated event, so an event on another date than expected is linked only if nothing else about it differs.
"""

from collections import defaultdict
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

import sqlalchemy as sa
from alembic import op

from belfry.core.repeats.recurrence import Schedule
from belfry.core.repeats.rules import join_rule, split_rule

revision = "0009"
down_revision = "0008"

ONE_DAY = timedelta(days=1)
MAX_MOVE = timedelta(days=6)


@dataclass
class StoredEvent:
    id: UUID
    series_id: UUID
    local_start: datetime
    local_end: datetime
    location: str | None
    rule: dict[str, str]
    excluded_dates: set[date]
    original_date: date | None = None
    day_offset: int = 0

    @property
    def start_date(self) -> date:
        return self.local_start.date()

    @property
    def until_date(self) -> date:
        return date.fromisoformat(self.rule["UNTIL"]) if "UNTIL" in self.rule else date.max

    @property
    def details(self) -> tuple[time, timedelta, str | None]:
        return self.local_start.time(), self.local_end - self.local_start, self.location

    def find_pattern_date(self, earliest: date) -> date | None:
        """Return the first date of the rule from `earliest` on, ignoring its `UNTIL`."""
        pattern = join_rule({name: value for name, value in self.rule.items() if name != "UNTIL"})
        schedule = Schedule(datetime.combine(self.start_date, time(), UTC), "UTC", pattern)
        instant = schedule.find_occurrence_from(datetime.combine(earliest, time(), UTC))
        return instant.date() if instant else None


def upgrade() -> None:
    op.add_column("events", sa.Column("local_start", sa.DateTime()))
    op.add_column("events", sa.Column("local_end", sa.DateTime()))
    op.add_column("events", sa.Column("series_id", sa.Uuid()))
    op.add_column("events", sa.Column("original_date", sa.Date()))
    op.add_column("events", sa.Column("day_offset", sa.Integer(), server_default="0", nullable=False))
    _fill_columns(op.get_bind())
    for name in ("local_start", "local_end", "series_id"):
        op.alter_column("events", name, nullable=False)
    op.create_index(op.f("events_series_id_index"), "events", ["series_id"])


def _fill_columns(connection: sa.Connection) -> None:
    groups = defaultdict(list)
    for row in connection.execute(sa.text("SELECT * FROM events ORDER BY start_at, id")):
        groups[row.owner_id, row.title, row.team_id, row.contact_id].append(_read_event(row))
    statement = sa.text(
        "UPDATE events SET local_start = :local_start, local_end = :local_end, series_id = :series_id,"
        " original_date = :original_date, day_offset = :day_offset WHERE id = :id"
    )
    for events in groups.values():
        for part in events:
            if part.rule:
                _link_next_part(part, events)
                _link_overrides(part, events)
        connection.execute(statement, [vars(event) for event in events])


def _read_event(row: sa.Row[Any]) -> StoredEvent:
    zone = ZoneInfo(row.time_zone)
    local_start = row.start_at.astimezone(zone).replace(tzinfo=None)
    local_end = row.end_at.astimezone(zone).replace(tzinfo=None)
    if row.is_all_day:
        local_start = datetime.combine(local_start, time())
        local_end = datetime.combine((row.end_at - timedelta.resolution).astimezone(zone), time()) + ONE_DAY
    rule = split_rule(row.repeat_rule) if row.repeat_rule else {}
    return StoredEvent(row.id, row.id, local_start, local_end, row.location, rule, set(row.excluded_dates))


def _is_replacement(event: StoredEvent, part: StoredEvent, original_date: date) -> bool:
    distance = abs(event.start_date - original_date)
    return not distance or (distance <= MAX_MOVE and event.details == part.details)


def _link_next_part(part: StoredEvent, events: list[StoredEvent]) -> None:
    """A split ended `part` on the day before an occurrence, which may have moved by a few days."""
    if part.until_date == date.max:
        return
    split_date = part.until_date + ONE_DAY
    candidates = [
        event
        for event in events
        if event.rule and event.series_id == event.id and event.start_date > part.start_date
        if _is_replacement(event, part, split_date)
        if part.find_pattern_date(min(event.start_date, split_date)) == split_date
    ]
    if len(candidates) == 1:
        [next_part] = candidates
        next_part.series_id = part.series_id
        next_part.day_offset = part.day_offset + (next_part.start_date - split_date).days


def _link_overrides(part: StoredEvent, events: list[StoredEvent]) -> None:
    """Pair each excluded date with the nearest single event that can have replaced it."""
    free_dates = {each for each in part.excluded_dates if part.start_date <= each <= part.until_date}
    pairs = [
        (event, each)
        for event in events
        for each in free_dates
        if not event.rule and _is_replacement(event, part, each)
    ]
    for event, excluded_date in sorted(pairs, key=lambda pair: (abs(pair[0].start_date - pair[1]), pair[1])):
        if excluded_date in free_dates and event.original_date is None:
            event.series_id, event.original_date = part.series_id, excluded_date
            free_dates.remove(excluded_date)
