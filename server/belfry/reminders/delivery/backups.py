"""Reads the state of an occurrence's backups, which `lifecycle.refresh_occurrence` advances.

Backups follow the recipients who are contacts. The owner's own delivery neither starts nor delays them.
"""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from belfry.contacts.backups import list_backup_contact_ids
from belfry.contacts.models import Contact
from belfry.core.protocols.channel_sender import Channel, FailureReason
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.models import (
    AcknowledgementMethod,
    Attempt,
    Delivery,
    DeliveryRole,
    DeliveryStatus,
    Occurrence,
)
from belfry.reminders.delivery.pause_rules import was_paused_after_end
from belfry.reminders.delivery.recipients import get_backup_channels
from belfry.reminders.models import Reminder


def list_contact_deliveries(occurrence: Occurrence) -> list[Delivery]:
    return [
        delivery
        for delivery in occurrence.deliveries
        if not delivery.is_owner and delivery.status is not DeliveryStatus.CANCELLED
    ]


def list_unanswered_contacts(occurrence: Occurrence) -> list[Delivery]:
    return [
        delivery
        for delivery in list_contact_deliveries(occurrence)
        if delivery.status is DeliveryStatus.EXHAUSTED and not was_paused_after_end(delivery)
    ]


def needs_backup(occurrence: Occurrence) -> bool:
    """Return whether a contact has not answered, and the alert about them waits for no other contact."""
    deliveries = list_contact_deliveries(occurrence)
    return any(
        not any(_delays_alert(other, unanswered) for other in deliveries)
        for unanswered in list_unanswered_contacts(occurrence)
    )


def _delays_alert(other: Delivery, unanswered: Delivery) -> bool:
    """A contact who starts later, as after a snooze, delays it only if their answer would count for both."""
    occurrence = other.occurrence
    other_start = other.sequence_start_at or occurrence.scheduled_at
    starts_later = other_start > (unanswered.sequence_start_at or occurrence.scheduled_at)
    is_awaited = occurrence.reminder.is_one_acknowledgement_enough or not starts_later
    return other.status is DeliveryStatus.ACTIVE and is_awaited


def _filter_contacts(occurrence: Occurrence, *statuses: DeliveryStatus) -> list[Delivery]:
    return [delivery for delivery in list_contact_deliveries(occurrence) if delivery.status in statuses]


def _list_confirmed_contacts(occurrence: Occurrence) -> list[Delivery]:
    return _filter_contacts(occurrence, DeliveryStatus.ACKNOWLEDGED, DeliveryStatus.STOPPED)


def have_contacts_confirmed(occurrence: Occurrence) -> bool:
    unconfirmed_contacts = _filter_contacts(occurrence, DeliveryStatus.ACTIVE, DeliveryStatus.EXHAUSTED)
    return bool(_list_confirmed_contacts(occurrence)) and not unconfirmed_contacts


def _is_named_in(attempt: Attempt, delivery: Delivery) -> bool:
    return delivery.id in (attempt.named_delivery_ids or ())


def _list_alerts(backup: Delivery) -> list[Attempt]:
    """Return the alerts to the person of `backup`, which may be a follow-up."""
    return [
        alert
        for other in list_backups(backup.occurrence)
        if other.contact_id == backup.contact_id
        for alert in other.attempts
    ]


def names_all_unanswered(alert: Attempt) -> bool:
    """Return whether `alert` named every contact who is unanswered now."""
    return all(_is_named_in(alert, item) for item in list_unanswered_contacts(alert.delivery.occurrence))


def is_alert_resolved(backup: Delivery) -> bool:
    """Return whether the person of `backup`, which may be a follow-up, no longer needs to check.

    Unlike `have_contacts_confirmed`, ignore snoozes and pauses once a contact in their last alert confirms.
    """
    occurrence = backup.occurrence
    if list_unanswered_contacts(occurrence):
        return False
    last_alerts = _list_alerts(backup)[-1:]
    return have_contacts_confirmed(occurrence) or any(
        _is_named_in(alert, item) for alert in last_alerts for item in _list_confirmed_contacts(occurrence)
    )


def list_named_deliveries(backup: Delivery) -> list[Delivery]:
    """Return the recipients whom a message or page for `backup` is about now."""
    occurrence = backup.occurrence
    if is_alert_resolved(backup):
        return _list_confirmed_contacts(occurrence)
    return (
        list_unanswered_contacts(occurrence)
        or _filter_contacts(occurrence, DeliveryStatus.EXHAUSTED)
        or _filter_contacts(occurrence, DeliveryStatus.ACTIVE)
        or list_contact_deliveries(occurrence)
        or [delivery for delivery in occurrence.deliveries if not delivery.is_owner]
    )


def was_confirmed_in_app(occurrence: Occurrence) -> bool:
    methods = {delivery.acknowledgement_method for delivery in occurrence.deliveries}
    return methods <= {None, AcknowledgementMethod.APP}


def list_backups(occurrence: Occurrence) -> list[Delivery]:
    return [delivery for delivery in occurrence.backup_deliveries if delivery.role is DeliveryRole.BACKUP]


def list_started_backups(occurrence: Occurrence, status: DeliveryStatus) -> list[Delivery]:
    return [
        backup for backup in list_backups(occurrence) if backup.sequence_start_at and backup.status is status
    ]


def is_being_checked(occurrence: Occurrence) -> bool:
    return bool(list_started_backups(occurrence, DeliveryStatus.ACKNOWLEDGED))


def list_pending_backup_ids(occurrence: Occurrence) -> list[UUID | None]:
    """Return the `contact_id` of each backup that has not started, in order."""
    # The `contact_id` of a deleted contact is `None`, like the owner's.
    started_ids = {
        backup.contact_id
        for backup in list_backups(occurrence)
        if backup.sequence_start_at and (backup.is_owner or backup.contact_id)
    }
    return [
        contact_id for contact_id in get_backup_channels(occurrence.reminder) if contact_id not in started_ids
    ]


def list_follow_ups(occurrence: Occurrence) -> list[Delivery]:
    return [
        delivery
        for delivery in occurrence.backup_deliveries
        if delivery.role is DeliveryRole.FOLLOW_UP and delivery.status is not DeliveryStatus.CANCELLED
    ]


def may_have_arrived(attempt: Attempt) -> bool:
    return attempt.skip_reason is None and attempt.failure_reason in (None, FailureReason.TIMEOUT)


def list_undone_follow_ups(occurrence: Occurrence) -> list[Delivery]:
    unanswered_contacts = list_unanswered_contacts(occurrence)
    return [
        follow_up
        for follow_up in occurrence.backup_deliveries
        if any(
            _was_announced(follow_up, delivery) and not _was_retracted(follow_up, delivery)
            for delivery in unanswered_contacts
        )
    ]


def _was_retracted(follow_up: Delivery, delivery: Delivery) -> bool:
    """A retraction covers the contacts who were unanswered at its start, or whom an alert has named since."""
    if follow_up.status is not DeliveryStatus.CANCELLED:
        return False
    assert follow_up.ended_at is not None
    assert delivery.ended_at is not None
    return delivery.ended_at <= follow_up.ended_at or any(
        _is_named_in(alert, delivery) and alert.attempted_at > follow_up.attempts[0].attempted_at
        for alert in _list_alerts(follow_up)
    )


def _was_announced(follow_up: Delivery, delivery: Delivery) -> bool:
    return follow_up.role is DeliveryRole.FOLLOW_UP and any(
        may_have_arrived(attempt) and _is_named_in(attempt, delivery) for attempt in follow_up.attempts
    )


def has_retracted_follow_up(backup: Delivery, delivery: Delivery) -> bool:
    """Return whether the channels of `backup` last started to retract a confirmation of `delivery`."""
    return any(
        follow_up.status is DeliveryStatus.CANCELLED
        and follow_up.contact_id == backup.contact_id
        and follow_up.ended_at == backup.sequence_start_at
        and _was_announced(follow_up, delivery)
        for follow_up in backup.occurrence.backup_deliveries
    )


def find_follow_up_channel(backup: Delivery) -> Channel | None:
    """Return the channel of an alert to `backup` that needs a follow-up, preferably a written one."""
    # The owner gets a push for every confirmation anyway.
    alerts = [item for item in backup.attempts if item.channel is not Channel.PUSH and may_have_arrived(item)]
    channels = [
        alert.channel
        for alert in alerts
        for delivery in _list_confirmed_contacts(backup.occurrence)
        if _is_named_in(alert, delivery) and not _has_follow_up(backup, delivery, since=alert.attempted_at)
    ]
    return min(channels, key=lambda channel: channel is Channel.VOICE, default=None)


def _has_follow_up(backup: Delivery, delivery: Delivery, since: datetime) -> bool:
    """A follow-up without attempts counts, because it will name every confirmed contact."""
    return any(
        all(_is_named_in(attempt, delivery) for attempt in follow_up.attempts)
        for follow_up in list_follow_ups(backup.occurrence)
        if follow_up.contact_id == backup.contact_id
        and follow_up.sequence_start_at
        and follow_up.sequence_start_at >= since
    )


def preload_backup_contacts(transaction: Transaction, reminders: Sequence[Reminder]) -> None:
    """Keep the backups of `reminders` in the session's identity map, with one query."""
    backups = [backup for reminder in reminders for backup in reminder.backups]
    if contact_ids := set(list_backup_contact_ids(backups)):
        query = select(Contact).where(Contact.id.in_(contact_ids))
        transaction.session.info["backup_contacts"] = transaction.session.scalars(query).all()
