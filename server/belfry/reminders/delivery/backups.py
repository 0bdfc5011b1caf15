"""Reads the state of an occurrence's backups, which `lifecycle.refresh_occurrence` advances.

Backups follow the recipients who are contacts. The owner's own delivery neither starts nor delays them.
"""

from collections.abc import Sequence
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


def have_contacts_confirmed(occurrence: Occurrence) -> bool:
    statuses = {delivery.status for delivery in list_contact_deliveries(occurrence)}
    has_confirmation = not statuses.isdisjoint([DeliveryStatus.ACKNOWLEDGED, DeliveryStatus.STOPPED])
    return has_confirmation and statuses.isdisjoint([DeliveryStatus.ACTIVE, DeliveryStatus.EXHAUSTED])


def is_alert_resolved(occurrence: Occurrence) -> bool:
    """Unlike `have_contacts_confirmed`, a confirmation since the last alert waits for nobody's snooze."""
    alert_times = [attempt.attempted_at for backup in list_backups(occurrence) for attempt in backup.attempts]
    deliveries = list_contact_deliveries(occurrence)
    if any(delivery.status is DeliveryStatus.EXHAUSTED for delivery in deliveries):
        return False
    return have_contacts_confirmed(occurrence) or any(
        delivery.ended_at >= max(alert_times)
        for delivery in deliveries
        if alert_times and delivery.ended_at and delivery.status is DeliveryStatus.ACKNOWLEDGED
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
    started_ids = {backup.contact_id for backup in list_backups(occurrence) if backup.sequence_start_at}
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


def has_retracted_follow_up(backup: Delivery) -> bool:
    """Return whether `backup` was told of a confirmation that has been undone since."""
    return any(
        delivery.role is DeliveryRole.FOLLOW_UP
        and delivery.status is DeliveryStatus.CANCELLED
        and delivery.contact_id == backup.contact_id
        and any(map(may_have_arrived, delivery.attempts))
        for delivery in backup.occurrence.backup_deliveries
    )


def find_follow_up_channel(backup: Delivery) -> Channel | None:
    """Return a channel that reached `backup` after its last follow-up, preferably a written one."""
    follow_up_times = [
        follow_up.sequence_start_at
        for follow_up in list_follow_ups(backup.occurrence)
        if follow_up.contact_id == backup.contact_id and follow_up.sequence_start_at
    ]
    # The owner gets a push for every confirmation anyway.
    channels = [
        attempt.channel
        for attempt in backup.attempts
        if attempt.channel is not Channel.PUSH
        and may_have_arrived(attempt)
        and all(attempt.attempted_at > follow_up_time for follow_up_time in follow_up_times)
    ]
    return min(channels, key=lambda channel: channel is Channel.VOICE, default=None)


def preload_backup_contacts(transaction: Transaction, reminders: Sequence[Reminder]) -> None:
    """Keep the backups of `reminders` in the session's identity map, with one query."""
    backups = [backup for reminder in reminders for backup in reminder.backups]
    if contact_ids := set(list_backup_contact_ids(backups)):
        query = select(Contact).where(Contact.id.in_(contact_ids))
        transaction.session.info["backup_contacts"] = transaction.session.scalars(query).all()
