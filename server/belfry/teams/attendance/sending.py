"""Hands planned messages to the delivery engine as one-off reminders, and records what they say."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import uuid4

from belfry.core.protocols.channel_sender import Channel
from belfry.core.runtime import Transaction
from belfry.reminders.delivery import lifecycle
from belfry.reminders.models import Reminder
from belfry.reminders.schemas import MAX_ESCALATION_MINUTES, MIN_ESCALATION_MINUTES
from belfry.teams.attendance.event_dates import EventDate
from belfry.teams.attendance.models import Attendance
from belfry.teams.attendance.planning import MessageContent, PlannedMessage
from belfry.teams.attendance.rows import RowsByKey, add_row
from belfry.teams.business.sender_names import find_sender_name
from belfry.teams.models import Team


def send_messages(transaction: Transaction, rows: RowsByKey, messages: Sequence[PlannedMessage]) -> None:
    messages_by_content = defaultdict(list)
    for message in messages:
        messages_by_content[message.content].append(message)
    for equal_messages in messages_by_content.values():
        reminder = _start_reminder(transaction, equal_messages)
        for message in equal_messages:
            for event_date in message.dates:
                key = (event_date.original_date, message.contact.id)
                rows[key] = rows.get(key) or add_row(transaction, event_date, message.contact.id)
                record_announcement(
                    rows[key], event_date, message.contact.time_zone, reminder.channels, transaction.now
                )
                rows[key].reminder_id = reminder.id


def record_announcement(
    row: Attendance, event_date: EventDate, time_zone: str, channels: list[Channel], now: datetime
) -> None:
    event = event_date.event
    row.told_title, row.told_location, row.told_channels = event.title, event.location, channels
    row.told_start_at, row.told_all_day_date = event_date.start_at, event_date.all_day_date
    row.told_time_zone = time_zone
    row.is_cancelled, row.reminded_at = False, now


def _start_reminder(transaction: Transaction, messages: Sequence[PlannedMessage]) -> Reminder:
    """Skip validation: the engine reports an unavailable channel."""
    content, contacts = messages[0].content, [message.contact for message in messages]
    reminder = Reminder(
        id=uuid4(),
        owner_id=contacts[0].owner_id,
        title=content.title,
        heading=content.heading,
        body=content.body,
        due_at=transaction.now.replace(microsecond=0),
        time_zone="UTC",
        times_of_day=[],
        channels=list(content.channels),
        escalation_minutes=_get_escalation_minutes(content, transaction.now),
        retry_count=0,
        recipient_ids=[contact.id for contact in contacts],
        includes_owner=False,
        is_one_acknowledgement_enough=False,
        is_urgent=False,
        is_informational=not content.needs_answer,
        event_at=content.start_at,
        event_date=content.all_day_date,
    )
    # A cancellation has no source, so that its log stays in Reminders after the event's deletion.
    for event_date in messages[0].dates[:1]:
        reminder.source_kind, reminder.source_id = (
            event_date.event.reminder_source,
            event_date.event.series_id,
        )
        reminder.event_original_date, reminder.event_day_offset = (
            event_date.original_date,
            event_date.day_offset,
        )
    # The whole team decides the sender, also of a message to those members who are clients.
    team = transaction.session.get(Team, content.team_id) if content.team_id else None
    audience_ids = team.member_ids if team else reminder.recipient_ids
    reminder.sender_name = find_sender_name(transaction.session, reminder.owner_id, audience_ids)
    transaction.session.add(reminder)
    planned = next(reminder.own_schedule.iterate_occurrences(reminder.due_at))
    expires_at = next((event_date.answer_deadline for event_date in messages[0].dates), None)
    lifecycle.create_occurrence(transaction, reminder, planned, expires_at, contacts)
    return reminder


def _get_escalation_minutes(content: MessageContent, now: datetime) -> int:
    """Every channel is tried before the event starts."""
    minutes = round((content.start_at - now) / timedelta(minutes=len(content.channels) + 1))
    return min(max(minutes, MIN_ESCALATION_MINUTES), MAX_ESCALATION_MINUTES)
