"""Records what an attendee answers by reply, link or keypad. The caller holds the occurrence's lock."""

from collections import Counter
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from belfry.accounts.models import User
from belfry.core.protocols.push_sender import NotificationKind, PushMessage
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.content.messages import get_reminder_link
from belfry.reminders.delivery.models import AcknowledgementMethod, Delivery, OwnerNotice
from belfry.reminders.delivery.notices.owner_notifications import MAX_SMALL_GROUP_SIZE, format_owner_time
from belfry.reminders.delivery.rows import AnyContact, AnyDelivery
from belfry.teams.attendance.checks import queue_series_check
from belfry.teams.attendance.event_dates import AttendedSeries, EventDate
from belfry.teams.attendance.models import Attendance, AttendanceAnswer, get_attendance_id
from belfry.teams.attendance.rows import lock_row


@dataclass(frozen=True)
class Booking:
    """The date that a message announced, as it is now."""

    series: AttendedSeries
    event_date: EventDate
    contact: AnyContact
    answer: AttendanceAnswer | None
    is_answered_by_owner: bool
    latest_reminder_id: UUID | None


def find_booking(transaction: Transaction, delivery: AnyDelivery) -> Booking | None:
    """Return `None` unless the recipient of `delivery` is still an attendee of its date."""
    reminder, contact = delivery.occurrence.reminder, delivery.contact
    if not (reminder.source_id and reminder.event_original_date and contact):
        return None
    series = AttendedSeries(transaction.session, reminder.owner_id, reminder.source_id)
    event_date = series.find_date(reminder.event_original_date, reminder.event_day_offset)
    if event_date is None or contact.id not in event_date.attendee_ids:
        return None
    row = transaction.session.get(
        Attendance, get_attendance_id(series.id, event_date.original_date, contact.id)
    )
    answer = row.answer if row and row.start_at == event_date.start_at else None
    is_answered_by_owner = row is not None and row.is_answered_by_owner
    return Booking(
        series, event_date, contact, answer, is_answered_by_owner, row.reminder_id if row else None
    )


def has_declined(transaction: Transaction, delivery: Delivery) -> bool:
    booking = find_booking(transaction, delivery)
    return booking is not None and booking.answer is AttendanceAnswer.NOT_GOING


def is_awaiting_answer(transaction: Transaction, delivery: Delivery) -> bool:
    booking = find_booking(transaction, delivery)
    return (
        booking is not None
        and booking.answer is None
        and booking.latest_reminder_id == delivery.occurrence.reminder_id
    )


def describe_booking(transaction: Transaction, delivery: Delivery) -> str | None:
    """Return text such as "Training (Fri 15 Jan, 18:00)", in the owner's time zone."""
    booking, owner = find_booking(transaction, delivery), delivery.occurrence.reminder.owner
    return describe_date(transaction, owner, booking.event_date) if booking else None


def record_answer(
    transaction: Transaction, delivery: Delivery, is_going: bool, method: AcknowledgementMethod
) -> bool:
    """Return False if the date has started or is cancelled, or if the recipient saw an outdated time."""
    booking, reminder = find_booking(transaction, delivery), delivery.occurrence.reminder
    if booking is None or booking.event_date.answer_deadline <= transaction.now:
        return False
    # The page shows the current time, whichever message links to it.
    if reminder.event_at != booking.event_date.start_at and method is not AcknowledgementMethod.LINK:
        return False
    answer = AttendanceAnswer.GOING if is_going else AttendanceAnswer.NOT_GOING
    row = _lock_booking_row(transaction, booking)
    if row.answer is not answer:
        row.set_answer(answer, method, transaction.now)
        _notify_owner(transaction, delivery, booking, row)
    if row.reminder_id != reminder.id:
        queue_series_check(transaction, row)
    return True


def revert_answer(transaction: Transaction, delivery: Delivery) -> None:
    """Clear the answer that ended `delivery`, unless it has been replaced since."""
    if booking := find_booking(transaction, delivery):
        row = _lock_booking_row(transaction, booking)
        if row.answered_at == delivery.ended_at:
            row.set_answer(None, None, transaction.now)
        queue_series_check(transaction, row)


def record_comment(transaction: Transaction, delivery: Delivery, comment: str) -> None:
    booking = find_booking(transaction, delivery)
    if booking and booking.event_date.times.end_at > transaction.now:
        _lock_booking_row(transaction, booking).comment = comment


def _lock_booking_row(transaction: Transaction, booking: Booking) -> Attendance:
    return lock_row(transaction, booking.series, booking.event_date, booking.contact.id)


def describe_date(transaction: Transaction, owner: User, event_date: EventDate) -> str:
    time_text = format_owner_time(transaction, owner, event_date.all_day_date or event_date.start_at)
    return f"{event_date.event.title} ({time_text})"


def _notify_owner(transaction: Transaction, delivery: Delivery, booking: Booking, row: Attendance) -> None:
    """A refusal by reply or on the page is forwarded as a reply instead."""
    reminder = delivery.occurrence.reminder
    body, title = describe_date(transaction, reminder.owner, booking.event_date), None
    if row.answer is AttendanceAnswer.GOING and not row.is_answered_by_owner:
        title = _describe_confirmation(transaction, booking)
    elif row.answer_method is AcknowledgementMethod.KEYPAD:
        title = f"{booking.contact.name} can't come"
        notice = OwnerNotice(
            owner_id=row.owner_id, text=f"{title}: {body}", due_at=transaction.now, is_reply=True
        )
        transaction.session.add(notice)
    if title:
        message = PushMessage(
            row.owner_id, NotificationKind.CONFIRMATION, title, body, get_reminder_link(reminder)
        )
        transaction.runtime.push_sender.send(transaction, [message])


def _describe_confirmation(transaction: Transaction, booking: Booking) -> str | None:
    """Report each confirmation of a small group, and only the totals of a large group."""
    attendee_ids = booking.event_date.attendee_ids
    if len(attendee_ids) <= MAX_SMALL_GROUP_SIZE:
        return f"{booking.contact.name} confirmed"
    counts = Counter(
        transaction.session.scalars(
            select(Attendance.answer)
            .filter_by(series_id=booking.series.id, original_date=booking.event_date.original_date)
            .where(Attendance.contact_id.in_(attendee_ids), Attendance.answer.is_not(None))
        )
    )
    if counts.total() < len(attendee_ids):
        return None
    return f"All have answered: {counts[AttendanceAnswer.GOING]} of {len(attendee_ids)} going"
