"""What the owner does with one date of a team event or an appointment."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from belfry.contacts.models import Contact
from belfry.core.errors import ApiError, ConflictError, NotFoundError
from belfry.core.records import apply_update
from belfry.core.runtime import Transaction
from belfry.planner.events.schemas import OccurrenceDate
from belfry.planner.events.series_service import resolve_series_id
from belfry.reminders.delivery import lifecycle, states
from belfry.reminders.delivery.models import AcknowledgementMethod, Occurrence
from belfry.reminders.delivery.queries import lock_occurrences
from belfry.teams.attendance.checks import queue_series_check
from belfry.teams.attendance.event_changes import validate_sender
from belfry.teams.attendance.event_dates import AttendedSeries, EventDate
from belfry.teams.attendance.models import Attendance
from belfry.teams.attendance.planning import plan_reminder
from belfry.teams.attendance.reconciliation import lock_series, reconcile_series
from belfry.teams.attendance.rows import lock_row, lock_series_rows
from belfry.teams.attendance.schemas import AttendanceChange, AttendanceRequest, KnownAnswer
from belfry.teams.attendance.sending import send_messages
from belfry.teams.business.fees import end_paid_reminders
from belfry.teams.reachability import validate_reachability

MIN_REQUEST_INTERVAL = timedelta(minutes=1)


def change_attendance(
    transaction: Transaction, owner_id: UUID, event_id: UUID, change: AttendanceChange
) -> None:
    series, event_date = _lock_date(transaction, owner_id, event_id, change, change.contact_id)
    row = lock_row(transaction, series, event_date, change.contact_id)
    if change.known_answer and _is_known_answer_outdated(change.known_answer, event_date, row):
        return
    if "answer" in change.changes.model_fields_set:
        row.set_answer(change.changes.answer, AcknowledgementMethod.APP, transaction.now)
        queue_series_check(transaction, row)
    apply_update(row, change.changes)
    row.fee = (row.fee or event_date.event.fee) if row.payment_status else None
    if row.payment_status and row.fee is None:
        raise ApiError("fee_required", f"payment_status={row.payment_status} needs a fee", "fee")
    end_paid_reminders(transaction, owner_id, change.contact_id)


def request_answers(
    transaction: Transaction, owner_id: UUID, event_id: UUID, request: AttendanceRequest
) -> None:
    """Message the selected attendees now. One whom the latest message did not reach gets that again."""
    series, event_date = _lock_date(transaction, owner_id, event_id, request, request.contact_id)
    _validate_request(transaction, event_date)
    reconcile_series(transaction, owner_id, series.id)
    rows = lock_series_rows(transaction, series, Attendance.original_date == event_date.original_date)
    rows_by_contact_id = {
        contact_id: row
        for contact_id in ([request.contact_id] if request.contact_id else event_date.attendee_ids)
        if _can_ask(transaction, request, row := rows.get((event_date.original_date, contact_id)))
    }
    if not rows_by_contact_id:
        detail = f"no selected attendee is without an answer and without a message in {MIN_REQUEST_INTERVAL}"
        raise ConflictError("nobody_to_remind", detail, "contact_id")
    contacts = transaction.session.scalars(select(Contact).where(Contact.id.in_(rows_by_contact_id))).all()
    validate_reachability(transaction, owner_id, contacts, event_date.event.reminder_channels)
    resent_ids = _resend_failed_messages(
        transaction, event_date, list(filter(None, rows_by_contact_id.values()))
    )
    messages = [
        plan_reminder(contact, event_date, rows_by_contact_id[contact.id])
        for contact in contacts
        if contact.id not in resent_ids
    ]
    send_messages(transaction, rows, messages)
    queue_series_check(transaction, event_date.event)


def _lock_date(
    transaction: Transaction,
    owner_id: UUID,
    event_id: UUID,
    selection: OccurrenceDate,
    contact_id: UUID | None,
) -> tuple[AttendedSeries, EventDate]:
    series = lock_series(transaction, owner_id, resolve_series_id(transaction.session, owner_id, event_id))
    if not series.events:
        raise NotFoundError("id", event_id)
    event_date = series.find_date(selection.original_date, selection.day_offset)
    if event_date is None:
        raise NotFoundError("original_date", selection.original_date)
    if contact_id and contact_id not in event_date.attendee_ids:
        raise NotFoundError("contact_id", contact_id)
    return series, event_date


def _is_known_answer_outdated(known_answer: KnownAnswer, event_date: EventDate, row: Attendance) -> bool:
    replied_at = None if row.is_answered_by_owner else row.answered_at
    return replied_at not in (None, known_answer.answered_at) or known_answer.start_at != event_date.start_at


def _validate_request(transaction: Transaction, event_date: EventDate) -> None:
    if event_date.answer_deadline <= transaction.now:
        detail = f"original_date={event_date.original_date} started at {event_date.start_at.isoformat()}"
        raise ConflictError("event_has_started", detail, "original_date")
    if not event_date.event.reminder_channels:
        raise ApiError("channel_required", "the event has no reminder_channels", "reminder_channels")
    validate_sender(transaction, event_date.event, set(event_date.event.reminder_channels))


def _can_ask(transaction: Transaction, request: AttendanceRequest, row: Attendance | None) -> bool:
    if row is None:
        return True
    is_recent = row.reminded_at is not None and transaction.now - row.reminded_at < MIN_REQUEST_INTERVAL
    return not is_recent and (row.answer is None or request.contact_id is not None)


def _resend_failed_messages(
    transaction: Transaction, event_date: EventDate, rows: Sequence[Attendance]
) -> set[UUID]:
    """Return the ids of the contacts whose delivery was restarted."""
    rows_by_delivery: dict[tuple[UUID | None, UUID | None], Attendance] = {
        (row.reminder_id, row.contact_id): row for row in rows
    }
    has_latest_message = Occurrence.reminder_id.in_({row.reminder_id for row in rows})
    resent_ids = set()
    for occurrence in lock_occurrences(transaction.session, has_latest_message):
        for delivery in states.list_unconfirmed_deliveries(occurrence):
            row = rows_by_delivery.get((occurrence.reminder_id, delivery.contact_id))
            if row and not (delivery.was_sent or occurrence.has_expired(transaction.now)):
                lifecycle.start_delivery(delivery, transaction.now)
                lifecycle.set_remaining_channels(delivery, event_date.event.reminder_channels)
                row.reminded_at = transaction.now
                resent_ids.add(row.contact_id)
        lifecycle.refresh_occurrence(transaction, occurrence)
    return resent_ids
