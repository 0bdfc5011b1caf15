"""Announces a contact's upcoming dates again after the owner changes their phone, e-mail or time zone."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, case, exists, func, select
from sqlalchemy.orm import aliased

from belfry.contacts.models import Contact
from belfry.core.protocols.channel_sender import Channel
from belfry.core.runtime import Transaction
from belfry.reminders.delivery import lifecycle
from belfry.reminders.delivery.models import Attempt, AttemptResult, Delivery, Occurrence
from belfry.reminders.delivery.queries import lock_occurrences
from belfry.reminders.models import Reminder
from belfry.teams.attendance.cancellations import IS_CANCELLATION
from belfry.teams.attendance.checks import queue_check
from belfry.teams.attendance.event_dates import EventDate
from belfry.teams.attendance.models import Attendance, AttendanceAnswer
from belfry.teams.attendance.rows import RowsByKey
from belfry.teams.replaced_addresses import mark_replies_undone

MAY_HAVE_ARRIVED = Attempt.result.not_in([AttemptResult.FAILED, AttemptResult.SKIPPED])


def clear_address_answers(transaction: Transaction, contact: Contact, addresses: Collection[str]) -> None:
    """Clear each answer and comment on an upcoming date that may have come from one of `addresses`."""
    preceding_attempts = (
        select(Attempt.id)
        .join(Delivery, Delivery.id == Attempt.delivery_id)
        .join(Occurrence, Occurrence.id == Delivery.occurrence_id)
        .join(Reminder, Reminder.id == Occurrence.reminder_id)
        .where(
            Delivery.contact_id == contact.id,
            Reminder.source_id == Attendance.series_id,
            Reminder.event_original_date == Attendance.original_date,
            Attempt.address.in_(addresses),
            Attempt.attempted_at <= func.coalesce(Attendance.answered_at, transaction.now),
            MAY_HAVE_ARRIVED,
        )
    )
    for row in _lock_clearable_rows(transaction, contact, preceding_attempts.exists()):
        _clear_answer(transaction, contact, row)
        row.comment = None


def clear_previous_zone_answers(transaction: Transaction, contact: Contact, time_zone: str) -> None:
    """Clear the answers to the told times that have another wall-clock time in `time_zone`."""
    for row in _lock_clearable_rows(transaction, contact, Attendance.answer.is_not(None)):
        if row.has_untold_zone_change(time_zone):
            _clear_answer(transaction, contact, row)


def announce_contact_change(transaction: Transaction, contact: Contact) -> None:
    _resend_misdirected_cancellations(transaction, contact)
    queue_contact_checks(transaction, contact)


def queue_contact_checks(transaction: Transaction, contact: Contact) -> None:
    rows = transaction.session.scalars(select(Attendance).filter_by(contact_id=contact.id)).all()
    for series_id in {row.series_id for row in rows if row.is_told_time_upcoming(transaction.now)}:
        queue_check(transaction, contact.owner_id, series_id)


def rebook_misdirected_rows(transaction: Transaction, dates: Collection[EventDate], rows: RowsByKey) -> None:
    """Cancel the rows that only a previous address was told of, so that the same check books them again."""
    told_rows = [
        row
        for event_date in dates
        if event_date.event.reminder_lead_minutes
        for contact_id in event_date.attendee_ids
        if (row := rows.get((event_date.original_date, contact_id)))
        and row.reminder_id
        and row.answer is not AttendanceAnswer.NOT_GOING
        and not row.has_untold_move(transaction.now)
    ]
    is_latest_message = Reminder.id.in_({row.reminder_id for row in told_rows})
    misdirected_keys = _find_misdirected_deliveries(transaction, is_latest_message) if told_rows else set()
    for row in told_rows:
        if (row.reminder_id, row.contact_id) in misdirected_keys:
            row.is_cancelled = True


def _resend_misdirected_cancellations(transaction: Transaction, contact: Contact) -> None:
    """Omit a cancellation that precedes another message about a date, which may have reversed it."""
    has_later_message = exists().where(
        Attendance.contact_id == contact.id, Attendance.reminded_at >= Reminder.due_at
    )
    keys = _find_misdirected_deliveries(
        transaction,
        Contact.id == contact.id,
        IS_CANCELLATION,
        Reminder.event_at > transaction.now,
        ~has_later_message,
    )
    reminder_ids = [reminder_id for reminder_id, _ in keys]
    for occurrence in lock_occurrences(transaction.session, Occurrence.reminder_id.in_(reminder_ids)):
        [delivery] = [each for each in occurrence.deliveries if each.contact_id == contact.id]
        if not occurrence.has_expired(transaction.now):
            lifecycle.start_delivery(delivery, transaction.now)
            lifecycle.refresh_occurrence(transaction, occurrence)


def _lock_clearable_rows(
    transaction: Transaction, contact: Contact, condition: ColumnElement[bool]
) -> list[Attendance]:
    """Return the contact's upcoming rows that match `condition`, except those that the owner answered."""
    query = select(Attendance).filter_by(contact_id=contact.id).where(condition)
    return [
        row
        for row in transaction.session.scalars(query.order_by(Attendance.id).with_for_update())
        if row.is_told_time_upcoming(transaction.now) and not row.is_answered_by_owner
    ]


def _clear_answer(transaction: Transaction, contact: Contact, row: Attendance) -> None:
    if row.answer:
        mark_replies_undone(transaction, contact, row.answered_at)
        row.set_answer(None, None, transaction.now)
        row.reminded_at = None


def _find_misdirected_deliveries(
    transaction: Transaction, *conditions: ColumnElement[bool]
) -> set[tuple[UUID, UUID]]:
    """Return `(reminder_id, contact_id)` of the deliveries that were last tried at a replaced address."""
    current_address = case((Attempt.channel == Channel.EMAIL, Contact.email), else_=Contact.phone)
    retry = aliased(Attempt)
    is_retried = exists().where(
        retry.delivery_id == Attempt.delivery_id, retry.channel == Attempt.channel, retry.step > Attempt.step
    )
    query = (
        select(Occurrence.reminder_id, Contact.id)
        .join(Reminder, Reminder.id == Occurrence.reminder_id)
        .join(Delivery, Delivery.occurrence_id == Occurrence.id)
        .join(Contact, Contact.id == Delivery.contact_id)
        .join(Attempt, Attempt.delivery_id == Delivery.id)
        .where(*conditions)
        .group_by(Occurrence.reminder_id, Contact.id)
        .having(func.bool_or(Attempt.address.is_distinct_from(current_address) & ~is_retried))
        .having(func.count().filter(Attempt.address == current_address, MAY_HAVE_ARRIVED) == 0)
    )
    return set(transaction.session.execute(query))
