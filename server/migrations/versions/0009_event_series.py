"""event series"""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

import sqlalchemy as sa
from alembic import op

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
    # No link between the events of a split series was stored, so they are recognised by title and dates.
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
    rule = dict(part.split("=") for part in (row.repeat_rule or "").split(";") if part)
    return StoredEvent(row.id, row.id, local_start, local_end, rule, set(row.excluded_dates))


def _link_next_part(part: StoredEvent, events: list[StoredEvent]) -> None:
    """A split ended `part` on the day before an occurrence, which may have moved by a few days."""
    # Only a rule with one date a week at most leaves free days before its end.
    is_sparse = part.rule["FREQ"] != "DAILY" and "," not in part.rule.get("BYDAY", "")
    min_shift = -MAX_MOVE if is_sparse else timedelta(0)
    candidates = [
        (event, shift)
        for event in events
        if event.rule and event.series_id == event.id and event.start_date > part.start_date
        if min_shift <= (shift := event.start_date - part.until_date - ONE_DAY) <= MAX_MOVE
    ]
    if len(candidates) == 1:
        [(next_part, shift)] = candidates
        next_part.series_id, next_part.day_offset = part.series_id, part.day_offset + shift.days


def _link_overrides(part: StoredEvent, events: list[StoredEvent]) -> None:
    """Pair each excluded date with the nearest single event."""
    free_dates = {each for each in part.excluded_dates if part.start_date <= each <= part.until_date}
    pairs = [(event, each) for event in events if not event.rule for each in free_dates]
    for event, excluded_date in sorted(pairs, key=lambda pair: (abs(pair[0].start_date - pair[1]), pair[1])):
        is_near = abs(event.start_date - excluded_date) <= MAX_MOVE
        if is_near and excluded_date in free_dates and event.original_date is None:
            event.series_id, event.original_date = part.series_id, excluded_date
            free_dates.remove(excluded_date)
