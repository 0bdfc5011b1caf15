"""The dates of a series, and who attends each."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from functools import cache, cached_property
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from belfry.planner.events.models import Event
from belfry.planner.events.series import find_override, find_part, resolve_date
from belfry.planner.events.series_service import to_series_event
from belfry.planner.events.times import EventTimes
from belfry.teams.models import Team

MAX_ANNOUNCED_DATE_COUNT = 12
"""The dates in one booking confirmation. The app also runs test-vectors/event-announcements.json."""
ALL_DAY_START_OFFSET = timedelta(hours=9)
"""The lead times of an all-day event count back from 09:00, so that nobody is messaged at midnight."""


@dataclass(frozen=True)
class EventDate:
    event: Event
    original_date: date
    day_offset: int
    times: EventTimes
    attendee_ids: Sequence[UUID]

    @property
    def start_at(self) -> datetime:
        return self.times.start_at

    @property
    def all_day_date(self) -> date | None:
        return self.times.start_date if self.times.is_all_day else None

    @property
    def answer_deadline(self) -> datetime:
        return self.times.end_at if self.times.is_all_day else self.start_at

    @cached_property
    def reminder_times(self) -> list[datetime]:
        """A lead of a day or more is counted on the wall clock, across daylight saving."""
        local_start = self.start_at.astimezone(ZoneInfo(self.times.time_zone))
        if self.times.is_all_day:
            local_start += ALL_DAY_START_OFFSET
        leads = [timedelta(minutes=max(minutes, 1)) for minutes in self.event.reminder_lead_minutes]
        return [
            (local_start - lead).astimezone(UTC) if lead.days else local_start.astimezone(UTC) - lead
            for lead in leads
        ]

    @property
    def check_times(self) -> list[datetime]:
        """The check after the deadline can announce the next dates of a long series."""
        delay = ALL_DAY_START_OFFSET if self.times.is_all_day else timedelta()
        return [*self.reminder_times, self.answer_deadline + delay]

    def find_passed_reminder_time(self, now: datetime) -> datetime | None:
        return max((instant for instant in self.reminder_times if instant <= now), default=None)


class AttendedSeries:
    """A series as it is now. It has no events after its deletion."""

    def __init__(self, session: Session, owner_id: UUID, series_id: UUID) -> None:
        self.id, self.owner_id = series_id, owner_id
        self.events = session.scalars(select(Event).filter_by(owner_id=owner_id, series_id=series_id)).all()
        self.is_repeating = any(event.is_in_series for event in self.events)
        self.find_date = cache(self._find_date)
        self.find_team = cache(lambda team_id: session.get(Team, team_id) if team_id else None)

    def list_upcoming_dates(self, now: datetime) -> list[EventDate]:
        """Return the dates that can need a message now, and one more, earliest first."""
        dates = [
            event_date for event in self.events for event_date in self._iterate_upcoming_dates(event, now)
        ]
        return sorted(dates, key=lambda event_date: event_date.start_at)

    def _iterate_upcoming_dates(self, event: Event, now: datetime) -> Iterator[EventDate]:
        date_count = 0
        for occurrence in event.iterate_occurrences(now - (event.end_at - event.start_at)):
            event_date = self.find_date(occurrence.original_date, event.day_offset)
            if event_date and event_date.answer_deadline > now:
                yield event_date
                date_count += 1
                if date_count > MAX_ANNOUNCED_DATE_COUNT and not event_date.find_passed_reminder_time(now):
                    return

    def _find_date(self, original_date: date, day_offset: int) -> EventDate | None:
        """Return the occurrence that had `original_date` while its part had `day_offset`."""
        if not self.is_repeating:
            single_dates = (
                EventDate(
                    event,
                    event.times.start_date,
                    event.day_offset,
                    event.times,
                    self._list_attendee_ids(event),
                )
                for event in self.events
            )
            return next(single_dates, None)
        series = [to_series_event(event) for event in self.events]
        original_date = resolve_date(series, original_date, day_offset)
        part, override = find_part(series, original_date), find_override(series, original_date)
        if override:
            occurrence, times = override, override.times
        elif part and original_date not in part.excluded_dates:
            occurrence, times = part, part.times.move_to_date(original_date)
        else:
            return None
        event = next(event for event in self.events if event.id == occurrence.id)
        return EventDate(
            event, original_date, (part or occurrence).day_offset, times, self._list_attendee_ids(event)
        )

    def _list_attendee_ids(self, event: Event) -> Sequence[UUID]:
        if team := self.find_team(event.team_id):
            return team.member_ids
        return [event.contact_id] if event.contact_id else []
