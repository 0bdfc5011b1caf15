"""Decides which messages one attendee needs now. It changes nothing."""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from belfry.contacts.models import Contact
from belfry.core.protocols.channel_sender import Channel
from belfry.reminders.delivery.states import MAX_LATENESS
from belfry.teams.attendance.event_dates import MAX_ANNOUNCED_DATE_COUNT, EventDate
from belfry.teams.attendance.models import Attendance, AttendanceAnswer
from belfry.teams.attendance.wording import (
    NoticeFormatter,
    format_cancellation_title,
    format_location,
    get_notice_heading,
)


@dataclass(frozen=True)
class MessageContent:
    """Attendees with equal content share one reminder."""

    title: str
    body: str | None
    start_at: datetime
    all_day_date: date | None
    channels: tuple[Channel, ...]
    needs_answer: bool
    team_id: UUID | None
    heading: str | None = None


@dataclass(frozen=True)
class PlannedMessage:
    contact: Contact
    content: MessageContent
    dates: Sequence[EventDate]
    """The dates that it announces; none in a cancellation. An answer applies to the first."""


@dataclass(frozen=True)
class AttendeeState:
    contact: Contact
    upcoming_dates: Sequence[EventDate]
    rows_by_date: Mapping[date, Attendance]
    cancelled_rows: Sequence[Attendance]
    """The dates that the contact still expects, earliest first."""
    rebooked_starts: Collection[datetime]
    """The contact's dates in other series with the same title."""
    is_series: bool
    """Also true after the deletion of a repeating event."""
    now: datetime

    def find_row(self, event_date: EventDate) -> Attendance | None:
        return self.rows_by_date.get(event_date.original_date)


def plan_messages(state: AttendeeState) -> list[PlannedMessage]:
    """Return one notice for everything that is new or no longer true, and the reminders that are due."""
    new_dates = _list_new_dates(state)
    dates = [
        event_date
        for event_date in state.upcoming_dates
        if event_date in new_dates or _is_outdated(state, event_date)
    ]
    reminders = [
        plan_reminder(state.contact, event_date, state.find_row(event_date))
        for event_date in state.upcoming_dates
        if event_date not in dates and _is_reminder_due(state, event_date)
    ]
    if dates:
        return [_plan_change_notice(state, dates), *reminders]
    return [_plan_cancellation(state), *reminders] if state.cancelled_rows else reminders


def plan_reminder(contact: Contact, event_date: EventDate, row: Attendance | None) -> PlannedMessage:
    content = MessageContent(
        title=event_date.event.title,
        body=format_location(event_date),
        start_at=event_date.start_at,
        all_day_date=event_date.all_day_date,
        channels=tuple(event_date.event.reminder_channels),
        needs_answer=row is None or row.answer is None,
        team_id=event_date.event.team_id,
    )
    return PlannedMessage(contact, content, [event_date])


def _is_outdated(state: AttendeeState, event_date: EventDate) -> bool:
    row = state.find_row(event_date)
    if row is None or row.told_start_at is None:
        return False
    told_values = (row.told_start_at, row.told_location)
    return (
        row.is_cancelled
        or told_values != (event_date.start_at, event_date.event.location)
        or row.has_untold_zone_change(state.contact.time_zone)
    )


def _list_new_dates(state: AttendeeState) -> list[EventDate]:
    """Return the dates that need a booking confirmation. A long series gets one when the last runs out."""
    dates = list(state.upcoming_dates[:MAX_ANNOUNCED_DATE_COUNT])
    told_dates = [
        event_date for event_date in dates if (row := state.find_row(event_date)) and row.told_start_at
    ]
    if told_dates and len(state.upcoming_dates) > MAX_ANNOUNCED_DATE_COUNT:
        dates = dates[: dates.index(told_dates[-1])]
    return [
        event_date
        for event_date in dates
        if event_date not in told_dates and has_booking_confirmation(event_date)
    ]


def has_booking_confirmation(event_date: EventDate) -> bool:
    """A single team event is announced only by its reminders."""
    event = event_date.event
    return bool(event.reminder_lead_minutes and (event.contact_id or event.is_in_series))


def _is_reminder_due(state: AttendeeState, event_date: EventDate) -> bool:
    row, due_at = state.find_row(event_date), event_date.find_passed_reminder_time(state.now)
    if due_at is None or (row and row.answer is AttendanceAnswer.NOT_GOING):
        return False
    if row and any(instant and instant >= due_at for instant in (row.reminded_at, row.answered_at)):
        return False
    # A new long lead would otherwise send one message for each date that it covers.
    return event_date == state.upcoming_dates[0] or state.now - due_at <= MAX_LATENESS


def _plan_change_notice(state: AttendeeState, dates: Sequence[EventDate]) -> PlannedMessage:
    first_date, row = dates[0], state.find_row(dates[0])
    has_new_time = row is not None and (
        row.told_start_at not in (None, first_date.start_at)
        or row.has_untold_zone_change(state.contact.time_zone)
    )
    is_answer_due = has_new_time or first_date.find_passed_reminder_time(state.now) is not None
    formatter = NoticeFormatter(state.contact, state.upcoming_dates, state.now)
    content = MessageContent(
        heading=get_notice_heading(first_date, row, state.contact.time_zone),
        title=first_date.event.title,
        body=formatter.build_change_body(dates, row, _list_withdrawn_rows(state, dates)),
        start_at=first_date.start_at,
        all_day_date=first_date.all_day_date,
        channels=tuple(first_date.event.reminder_channels or (row.told_channels if row else [])),
        needs_answer=is_answer_due and (row is None or row.answer is None),
        team_id=first_date.event.team_id,
    )
    return PlannedMessage(state.contact, content, dates)


def _list_withdrawn_rows(state: AttendeeState, dates: Sequence[EventDate]) -> list[Attendance]:
    """A notice that does not open with a move also cancels the previous times of its later `dates`."""
    moved_rows = [
        row for event_date in dates if (row := state.find_row(event_date)) and row.has_untold_move(state.now)
    ]
    if state.find_row(dates[0]) in moved_rows:
        return list(state.cancelled_rows)
    starts = {event_date.start_at for event_date in state.upcoming_dates}
    return [*(row for row in moved_rows if row.told_start_at not in starts), *state.cancelled_rows]


def _plan_cancellation(state: AttendeeState) -> PlannedMessage:
    row = state.cancelled_rows[0]
    formatter = NoticeFormatter(state.contact, state.upcoming_dates, state.now)
    content = MessageContent(
        title=format_cancellation_title(row.told_title),
        body=formatter.build_cancellation_body(state.cancelled_rows, state.rebooked_starts, state.is_series),
        start_at=row.told_start_at or row.start_at,
        all_day_date=row.told_all_day_date,
        channels=tuple(row.told_channels),
        needs_answer=False,
        team_id=row.team_id,
    )
    return PlannedMessage(state.contact, content, dates=[])
