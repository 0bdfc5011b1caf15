"""Tells a reminder's owner how it ended."""

from collections.abc import Iterable
from datetime import date, datetime, timedelta

from sqlalchemy import delete, or_, select

from belfry.accounts.models import User
from belfry.core.bulk_statements import match_any
from belfry.core.date_formats import format_date_with_weekday
from belfry.core.protocols.push_sender import NotificationKind, PushMessage
from belfry.core.runtime import Transaction
from belfry.notifications.models import Notification
from belfry.reminders.delivery import backups
from belfry.reminders.delivery.content.backup_content import build_backup_content, format_names
from belfry.reminders.delivery.content.messages import (
    find_announced_time,
    get_reminder_link,
    is_event_reminder,
)
from belfry.reminders.delivery.content.time_formats import format_time
from belfry.reminders.delivery.models import (
    OPEN_STATUSES,
    Delivery,
    DeliveryRole,
    DeliveryStatus,
    Occurrence,
    OccurrenceStatus,
    OwnerNotice,
    SkipReason,
)
from belfry.reminders.delivery.states import FAILED_STATUSES, RESOLVED_STATUSES, was_recipient_asked

NOTICE_BUNDLING_DELAY = timedelta(minutes=1)
MAX_SMALL_GROUP_SIZE = 3
OWN_FAILURE_TITLE = "A reminder couldn't be sent"
COVERAGE_WARNING_TITLE = "Your phone may not be showing reminders"
COVERAGE_WARNING_INTERVAL = timedelta(days=7)
FAILED_DELIVERY_STATUSES = (DeliveryStatus.EXHAUSTED, DeliveryStatus.MISSED)


def notify_confirmation(transaction: Transaction, delivery: Delivery) -> None:
    """Report each confirmation of a small group, and only the last one of a large group."""
    title = _describe_confirmation(delivery)
    reminder = delivery.occurrence.reminder
    # `AttendanceHooks.record_answer` reports the answers to an event.
    if title is None or is_event_reminder(reminder):
        return
    message = PushMessage(
        reminder.owner_id,
        NotificationKind.CONFIRMATION,
        title=title,
        body=reminder.title,
        link=get_reminder_link(reminder),
    )
    transaction.runtime.push_sender.send(transaction, [message])


def update_failure_notices(
    transaction: Transaction, occurrence: Occurrence, previous_status: OccurrenceStatus
) -> None:
    """Report a new failure to the owner, or discard the queued notices of one that has been resolved."""
    is_resolved = occurrence.status in RESOLVED_STATUSES or backups.have_contacts_confirmed(occurrence)
    if previous_status in OPEN_STATUSES and _has_failed(occurrence):
        _notify_failure(transaction, occurrence)
    elif is_resolved and (previous_status in FAILED_STATUSES or occurrence.failure_reported_at):
        _discard_failure_notices(transaction, occurrence)
    elif previous_status in RESOLVED_STATUSES and occurrence.failure_reported_at:
        # An undo gives the failed deliveries a new `ended_at`, which is not a new failure.
        occurrence.failure_reported_at = transaction.now


def _has_failed(occurrence: Occurrence) -> bool:
    """A contact's failure does not wait for the end of someone else's snooze."""
    active_backups = backups.list_started_backups(occurrence, DeliveryStatus.ACTIVE)
    if active_backups or backups.is_being_checked(occurrence):
        return False
    if occurrence.status is OccurrenceStatus.SCHEDULED:
        return backups.needs_backup(occurrence)
    return occurrence.status in FAILED_STATUSES


def _notify_failure(transaction: Transaction, occurrence: Occurrence) -> None:
    """Notify in the app now, and queue a notice by e-mail or SMS, since push cannot wake a closed app."""
    is_missed = occurrence.status is OccurrenceStatus.MISSED
    title = "A reminder was too late to send" if is_missed else _describe_failure(occurrence.deliveries)
    if title and not _is_failure_reported(occurrence):
        occurrence.failure_reported_at = transaction.now
        _report_problem(transaction, occurrence, title)


def _discard_failure_notices(transaction: Transaction, occurrence: Occurrence) -> None:
    """Delete the obsolete notices about `occurrence`, except one that a worker is claiming."""
    notice_ids = (
        select(OwnerNotice.id)
        .filter_by(owner_id=occurrence.owner_id, occurrence_id=occurrence.id)
        .with_for_update(skip_locked=True)
    )
    if occurrence.status not in RESOLVED_STATUSES:
        notice_ids = notice_ids.where(~OwnerNotice.text.startswith(OWN_FAILURE_TITLE))
    transaction.session.execute(delete(OwnerNotice).where(OwnerNotice.id.in_(notice_ids)))


def remove_from_failure_notice(transaction: Transaction, delivery: Delivery) -> None:
    """Rewrite or delete the queued notice that names `delivery`, before its recipient is confirmed."""
    occurrence = delivery.occurrence
    if occurrence.failure_reported_at is None:
        return
    prefix = f"{_describe_failure(occurrence.deliveries)}: "
    title = _describe_failure([other for other in occurrence.deliveries if other is not delivery])
    query = (
        select(OwnerNotice)
        .filter_by(owner_id=occurrence.owner_id, occurrence_id=occurrence.id)
        .where(OwnerNotice.text.startswith(prefix, autoescape=True))
        .with_for_update(skip_locked=True)
    )
    for notice in transaction.session.scalars(query).all():
        if title:
            notice.text = f"{title}: {notice.text.removeprefix(prefix)}"
        else:
            transaction.session.delete(notice)


def warn_of_uncovered_pushes(transaction: Transaction, ended_deliveries: Iterable[Delivery]) -> None:
    """Skip the owners with an unread or recent warning, because each later occurrence ends the same way."""
    occurrences_by_owner_id = {
        delivery.occurrence.owner_id: delivery.occurrence
        for delivery in ended_deliveries
        if _is_uncovered(delivery)
    }
    if not occurrences_by_owner_id:
        return
    is_recent = Notification.created_at > transaction.now - COVERAGE_WARNING_INTERVAL
    query = select(Notification.owner_id).where(
        match_any(Notification.owner_id, occurrences_by_owner_id),
        Notification.title == COVERAGE_WARNING_TITLE,
        or_(Notification.read_at.is_(None), is_recent),
    )
    warned_owner_ids = set(transaction.session.scalars(query))
    for owner_id, occurrence in occurrences_by_owner_id.items():
        if owner_id not in warned_owner_ids:
            _report_problem(transaction, occurrence, COVERAGE_WARNING_TITLE)


def notify_take_over(transaction: Transaction, backup: Delivery) -> None:
    title = f"{backup.recipient_name} is checking on {build_backup_content(backup).names}"
    _report_problem(transaction, backup.occurrence, title)


def notify_withdrawal(transaction: Transaction, backup: Delivery) -> None:
    title = f"{backup.recipient_name} can no longer check on {build_backup_content(backup).names}"
    _report_problem(transaction, backup.occurrence, title)


def _report_problem(transaction: Transaction, occurrence: Occurrence, title: str) -> None:
    reminder = occurrence.reminder
    time_text = format_owner_time(transaction, reminder.owner, find_announced_time(transaction, occurrence))
    body = ": ".join(filter(None, [reminder.heading, f"{reminder.title} ({time_text})"]))
    message = PushMessage(
        reminder.owner_id, NotificationKind.DELIVERY_PROBLEM, title, body, get_reminder_link(reminder)
    )
    transaction.runtime.push_sender.send(transaction, [message])
    transaction.session.add(
        OwnerNotice(
            owner_id=reminder.owner_id,
            occurrence_id=occurrence.id,
            text=f"{title}: {body}",
            due_at=transaction.now + NOTICE_BUNDLING_DELAY,
        )
    )


def format_owner_time(transaction: Transaction, owner: User, start: datetime | date) -> str:
    if isinstance(start, datetime):
        return format_time(start, owner.time_zone, transaction.now, owner.phone)
    return format_date_with_weekday(start)


def _describe_confirmation(delivery: Delivery) -> str | None:
    occurrence = delivery.occurrence
    statuses = [
        other.status for other in occurrence.deliveries if other.status is not DeliveryStatus.CANCELLED
    ]
    if len(statuses) <= MAX_SMALL_GROUP_SIZE or occurrence.reminder.is_one_acknowledgement_enough:
        return f"{delivery.recipient_name} confirmed"
    return f"All {len(statuses)} confirmed" if set(statuses) == {DeliveryStatus.ACKNOWLEDGED} else None


def _describe_failure(all_deliveries: list[Delivery]) -> str | None:
    """Return `None` if only the owner did not answer, or had no phone that covered the push."""
    deliveries = [item for item in all_deliveries if item.status in FAILED_DELIVERY_STATUSES]
    names_by_result: dict[str, list[str]] = {"didn't confirm": [], "couldn't be reached": []}
    for delivery in deliveries:
        if not delivery.is_owner:
            result = "didn't confirm" if was_recipient_asked(delivery) else "couldn't be reached"
            names_by_result[result].append(delivery.recipient_name)
    if parts := [f"{format_names(names)} {result}" for result, names in names_by_result.items() if names]:
        return "; ".join(parts)
    if all(was_recipient_asked(delivery) or _is_uncovered(delivery) for delivery in deliveries):
        return None
    return OWN_FAILURE_TITLE


def _is_failure_reported(occurrence: Occurrence) -> bool:
    """Return whether every failed delivery to a contact had ended by `failure_reported_at`."""
    end_times = [
        delivery.ended_at
        for delivery in occurrence.all_deliveries
        if delivery.status in FAILED_DELIVERY_STATUSES and delivery.ended_at and not delivery.is_owner
    ]
    if not end_times or occurrence.failure_reported_at is None:
        return False
    return max(end_times) <= occurrence.failure_reported_at


def _is_uncovered(delivery: Delivery) -> bool:
    """Return whether no phone covered a recipient's push, and every other step was skipped too."""
    skip_reasons = {attempt.skip_reason for attempt in delivery.attempts}
    is_exhausted = delivery.role is DeliveryRole.RECIPIENT and delivery.status is DeliveryStatus.EXHAUSTED
    return is_exhausted and SkipReason.NOT_SHOWN in skip_reasons and None not in skip_reasons
