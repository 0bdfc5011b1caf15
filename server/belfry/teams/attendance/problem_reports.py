"""Tells the owner of messages to attendees that never reached the delivery engine."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from belfry.accounts.models import User
from belfry.core.protocols.push_sender import NotificationKind, PushMessage
from belfry.core.runtime import Transaction
from belfry.planner.events.models import Event
from belfry.reminders.delivery.claiming.quarantines import report_problem_once
from belfry.reminders.delivery.notices.owner_notifications import format_owner_time
from belfry.teams.attendance.answers import describe_date
from belfry.teams.attendance.event_dates import AttendedSeries
from belfry.teams.attendance.models import Attendance
from belfry.teams.attendance.rows import RowsByKey
from belfry.teams.attendance.wording import format_cancellation_title

ERROR_TITLE = "An error stopped the messages about an event"
MISSED_TITLE = "A reminder was too late to send"
MISSED_CANCELLATION_TITLE = "A cancellation was too late to send"


def report_failed_check(transaction: Transaction, owner_id: UUID, series_id: UUID) -> None:
    session, series_key = transaction.session, {"owner_id": owner_id, "series_id": series_id}
    title = session.scalar(select(Event.title).filter_by(**series_key).order_by(Event.start_at.desc()))
    told_title = session.scalar(
        select(Attendance.told_title).filter_by(**series_key).where(Attendance.told_title.is_not(None))
    )
    if title or told_title:
        body = title or format_cancellation_title(told_title)
        link = f"events/{series_id}/attendance" if title else None
        message = PushMessage(owner_id, NotificationKind.DELIVERY_PROBLEM, ERROR_TITLE, body, link)
        report_problem_once(transaction, f"quarantined:{series_id}", message)


def report_missed_cancellation(transaction: Transaction, row: Attendance) -> None:
    owner = transaction.session.get_one(User, row.owner_id)
    time_text = format_owner_time(transaction, owner, row.told_all_day_date or row.start_at)
    body = f"{row.told_title} ({time_text})"
    message = PushMessage(owner.id, NotificationKind.DELIVERY_PROBLEM, MISSED_CANCELLATION_TITLE, body, None)
    report_problem_once(transaction, f"missed:{row.series_id}:{row.original_date}", message)


def report_missed_reminders(
    transaction: Transaction, series: AttendedSeries, rows: RowsByKey, check_due_at: datetime
) -> None:
    """Report a date with a missing answer whose reminder and start have both passed since `check_due_at`."""
    answered_keys = {key for key, row in rows.items() if row.answer}
    for event_date in series.list_upcoming_dates(check_due_at):
        keys = {(event_date.original_date, contact_id) for contact_id in event_date.attendee_ids}
        was_due = any(instant >= check_due_at for instant in event_date.reminder_times)
        if was_due and event_date.answer_deadline <= transaction.now and keys - answered_keys:
            owner = transaction.session.get_one(User, series.owner_id)
            body = describe_date(transaction, owner, event_date)
            link = f"events/{series.id}/attendance?date={event_date.original_date}"
            message = PushMessage(owner.id, NotificationKind.DELIVERY_PROBLEM, MISSED_TITLE, body, link)
            report_problem_once(transaction, f"missed:{series.id}:{event_date.original_date}", message)
