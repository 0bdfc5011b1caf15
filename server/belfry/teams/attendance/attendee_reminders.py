"""The reminders that precede an event for its team or its client."""

from datetime import datetime, timedelta
from uuid import UUID, uuid5

from belfry.accounts.models import User
from belfry.contacts.models import Contact
from belfry.core.errors import ApiError
from belfry.core.records import get_owned_records
from belfry.core.runtime import Transaction
from belfry.planner.events.models import Event
from belfry.reminders.delivery.reminder_changes import update_open_deliveries
from belfry.reminders.managed import MANAGED_SOURCES, save_managed_reminder
from belfry.reminders.models import Reminder
from belfry.reminders.schedules.lead_schedule import DayLead, Lead, MinuteLead
from belfry.reminders.schemas import MAX_ESCALATION_MINUTES, MIN_ESCALATION_MINUTES, ReminderCreate
from belfry.reminders.service import delete_reminder, lock_source_reminders
from belfry.teams.attendance.change_notices import format_location, get_location_notice_id, get_move_notice_id
from belfry.teams.models import Team

ALL_DAY_START_OFFSET = timedelta(hours=9)
"""The lead times of an all-day event count back from 09:00, so that nobody is messaged at midnight."""


def schedule_attendee_reminders(transaction: Transaction, event: Event) -> None:
    """Create, update and delete reminders to match the event's lead times and attendees."""
    attendee_ids = list_attendee_ids(transaction, event)
    reminders = lock_attendee_reminders(transaction, event)
    leads = _list_lead_minutes(event, reminders, transaction.now) if attendee_ids else []
    owner = transaction.session.get_one(User, event.owner_id)
    for lead_minutes in leads:
        stored = reminders.get(_get_reminder_id(event, lead_minutes))
        saved_at = stored.due_at if stored else transaction.now
        fields = _build_reminder_fields(event, attendee_ids, lead_minutes, saved_at)
        reminder = save_managed_reminder(transaction, owner, fields)
        reminder.event_at = event.start_at
        reminder.event_date = event.all_day_date
        reminders.pop(reminder.id, None)
    for notice_id in (get_move_notice_id(event), get_location_notice_id(event)):
        if attendee_ids and (notice := reminders.pop(notice_id, None)):
            notice.recipient_ids = attendee_ids
            update_open_deliveries(transaction, notice)
    for reminder in reminders.values():
        delete_reminder(transaction, reminder)


def delete_attendee_reminders(transaction: Transaction, event: Event) -> None:
    for reminder in lock_attendee_reminders(transaction, event).values():
        delete_reminder(transaction, reminder)


def lock_attendee_reminders(transaction: Transaction, event: Event) -> dict[UUID, Reminder]:
    reminders = lock_source_reminders(transaction, event.owner_id, event.id)
    return {reminder.id: reminder for reminder in reminders if reminder.source_kind in MANAGED_SOURCES}


def list_attendee_ids(transaction: Transaction, event: Event) -> list[UUID]:
    session = transaction.session
    if event.team_id and event.contact_id:
        raise ApiError("conflicting_attendees", "team_id and contact_id are mutually exclusive", "contact_id")
    # A flush would report an unknown id as a foreign key violation.
    with session.no_autoflush:
        if event.team_id:
            return get_owned_records(session, Team, event.owner_id, [event.team_id], "team_id")[0].member_ids
        if event.contact_id:
            get_owned_records(session, Contact, event.owner_id, [event.contact_id], "contact_id")
            return [event.contact_id]
    return []


def _get_reminder_id(event: Event, lead_minutes: int) -> UUID:
    return uuid5(event.id, str(lead_minutes))


def _list_lead_minutes(event: Event, reminders: dict[UUID, Reminder], now: datetime) -> list[int]:
    """Omit new leads that have passed. If that leaves none for an upcoming event, keep the shortest."""
    start_at = event.start_at + ALL_DAY_START_OFFSET if event.is_all_day else event.start_at
    leads = [
        minutes
        for minutes in dict.fromkeys(event.reminder_lead_minutes)
        if _get_reminder_id(event, minutes) in reminders or start_at - timedelta(minutes=minutes) >= now
    ]
    if leads or get_move_notice_id(event) in reminders or start_at <= now:
        return leads
    return sorted(event.reminder_lead_minutes)[:1]


def _build_lead(event: Event, lead_minutes: int) -> Lead:
    if not event.is_all_day:
        return MinuteLead(minutes=lead_minutes)
    offset = ALL_DAY_START_OFFSET - timedelta(minutes=lead_minutes)
    hour, minute = divmod(offset.seconds // 60, 60)
    return DayLead(days=-offset.days, time=f"{hour:02}:{minute:02}")


def _build_reminder_fields(
    event: Event, attendee_ids: list[UUID], lead_minutes: int, saved_at: datetime
) -> ReminderCreate:
    if not event.reminder_channels:
        raise ApiError(
            "channel_required", "reminder_lead_minutes needs reminder_channels", "reminder_channels"
        )
    # Every channel gets its turn before the event starts.
    gap_minutes = lead_minutes // (len(event.reminder_channels) + 1)
    return ReminderCreate(
        id=_get_reminder_id(event, lead_minutes),
        title=event.title,
        body=format_location(event),
        due_at=saved_at,
        time_zone=event.time_zone,
        lead=_build_lead(event, lead_minutes),
        channels=event.reminder_channels,
        escalation_minutes=min(max(gap_minutes, MIN_ESCALATION_MINUTES), MAX_ESCALATION_MINUTES),
        recipient_ids=attendee_ids,
        includes_owner=False,
        source_kind=event.reminder_source,
        source_id=event.id,
    )
