"""Reads the state of deliveries and occurrences, which `lifecycle` changes."""

from datetime import datetime, timedelta

from belfry.core.protocols.channel_sender import Channel, FailureReason
from belfry.reminders.delivery import backups
from belfry.reminders.delivery.models import (
    Attempt,
    AttemptResult,
    Delivery,
    DeliveryRole,
    DeliveryStatus,
    Occurrence,
    OccurrenceStatus,
)
from belfry.reminders.delivery.pause_rules import is_due_step_paused
from belfry.reminders.delivery.recipients import list_recipient_channels
from belfry.reminders.delivery.rows import AnyAttempt, AnyDelivery

MAX_LATENESS = timedelta(hours=2)
LATE_ACKNOWLEDGEMENT_WINDOW = timedelta(hours=24)
CONFIRMED_STATUSES = {DeliveryStatus.ACKNOWLEDGED, DeliveryStatus.STOPPED, DeliveryStatus.INFORMED}
WITHDRAWN_STATUSES = {DeliveryStatus.CANCELLED, DeliveryStatus.DECLINED, DeliveryStatus.PAUSED}
FAILED_STATUSES = {OccurrenceStatus.EXHAUSTED, OccurrenceStatus.MISSED}
RESOLVED_STATUSES = {OccurrenceStatus.ACKNOWLEDGED, OccurrenceStatus.CANCELLED}


def is_acknowledgeable(status: DeliveryStatus, ended_at: datetime | None, now: datetime) -> bool:
    if ended_at is None:
        return True
    is_unconfirmed = status in (DeliveryStatus.EXHAUSTED, DeliveryStatus.DECLINED, DeliveryStatus.PAUSED)
    return is_unconfirmed and now - ended_at <= LATE_ACKNOWLEDGEMENT_WINDOW


def is_stale(delivery: AnyDelivery, now: datetime) -> bool:
    """Return whether the next step is paused or too late, or the reminder's next occurrence is due."""
    is_late = delivery.due_at is not None and now - delivery.due_at > MAX_LATENESS
    is_superseded = delivery.role is not DeliveryRole.FOLLOW_UP and delivery.occurrence.has_expired(now)
    return is_late or is_superseded or is_due_step_paused(delivery, now)


def is_withdrawn(delivery: Delivery) -> bool:
    """Unlike a skipped delivery, a withdrawn one ended at the instant when its occurrence expired."""
    return delivery.status is DeliveryStatus.CANCELLED and delivery.ended_at == delivery.occurrence.expires_at


def list_active_deliveries(occurrence: Occurrence) -> list[Delivery]:
    return [delivery for delivery in occurrence.deliveries if delivery.status is DeliveryStatus.ACTIVE]


def list_unconfirmed_deliveries(occurrence: Occurrence) -> list[Delivery]:
    ignored_statuses = CONFIRMED_STATUSES | WITHDRAWN_STATUSES
    return [delivery for delivery in occurrence.deliveries if delivery.status not in ignored_statuses]


def list_answerable_deliveries(occurrence: Occurrence) -> list[Delivery]:
    """Return the unconfirmed deliveries, and the paused ones whose recipient already has a message."""
    paused_deliveries = [
        delivery
        for delivery in occurrence.deliveries
        if delivery.status is DeliveryStatus.PAUSED and any(map(backups.may_have_arrived, delivery.attempts))
    ]
    return [*list_unconfirmed_deliveries(occurrence), *paused_deliveries]


def was_recipient_asked(delivery: Delivery) -> bool:
    has_missed_call = any(
        attempt.failure_reason in (FailureReason.BUSY, FailureReason.NO_ANSWER)
        for attempt in delivery.attempts
    )
    return not delivery.occurrence.reminder.is_informational and (delivery.was_sent or has_missed_call)


def list_unused_channels(delivery: Delivery) -> list[Channel]:
    channels = list_recipient_channels(delivery)
    for attempt in list_sequence_attempts(delivery):
        if attempt.channel in channels:
            channels.remove(attempt.channel)
    return channels


def find_fallback_channel(follow_up: Delivery) -> Channel | None:
    """Return the backup's next gateway channel, unless an attempt of `follow_up` may have arrived."""
    if any(map(backups.may_have_arrived, follow_up.attempts)):
        return None
    return next((channel for channel in list_unused_channels(follow_up) if channel is not Channel.PUSH), None)


def get_next_step_time(attempt: AnyAttempt) -> datetime:
    """The next step follows after the gap if the recipient may have been reached, otherwise at once."""
    is_refused = attempt.failure_reason in (FailureReason.REJECTED, FailureReason.GATEWAY_UNAVAILABLE)
    if attempt.result is AttemptResult.SKIPPED or is_refused:
        return attempt.attempted_at
    return attempt.attempted_at + get_escalation_gap(attempt.delivery)


def get_escalation_gap(delivery: AnyDelivery) -> timedelta:
    return timedelta(minutes=delivery.occurrence.reminder.escalation_minutes)


def get_sequence_start(delivery: Delivery) -> datetime:
    return delivery.sequence_start_at or delivery.occurrence.scheduled_at


def is_waiting_to_start(delivery: Delivery, now: datetime) -> bool:
    """Return whether `delivery` waits for the end of a snooze, or for the new time of a moved occurrence."""
    is_active = delivery.status is DeliveryStatus.ACTIVE
    return is_active and (delivery.is_snoozed or get_sequence_start(delivery) > now)


def list_sequence_attempts(delivery: Delivery) -> list[Attempt]:
    """Return the finished attempts since the channels last started."""
    start_at = get_sequence_start(delivery)
    return [
        attempt
        for attempt in delivery.attempts
        if attempt.attempted_at >= start_at and attempt.result is not AttemptResult.SENDING
    ]


def _list_failure_times(occurrence: Occurrence) -> list[datetime]:
    """Return when each unanswered contact's channels ended. An undo changes `ended_at`, but not this."""
    return [
        min(delivery.ended_at, get_next_step_time(delivery.attempts[-1]))
        for delivery in backups.list_unanswered_contacts(occurrence)
        if delivery.ended_at and delivery.attempts
    ]


def has_failed_while_cancelled(occurrence: Occurrence, now: datetime) -> bool:
    """Return whether a cancelled occurrence is being restored with a recent, unreported failure."""
    reported_at = occurrence.failure_reported_at
    return occurrence.status is OccurrenceStatus.CANCELLED and any(
        now - failed_at <= MAX_LATENESS and (reported_at is None or reported_at < failed_at)
        for failed_at in _list_failure_times(occurrence)
    )


def are_backups_outdated(occurrence: Occurrence) -> bool:
    """Return whether every backup must follow again: the contacts have restarted, or one more has failed."""
    if not backups.needs_backup(occurrence):
        return any(not delivery.is_owner for delivery in list_active_deliveries(occurrence))
    return any(
        backup.sequence_start_at and backup.sequence_start_at < failed_at
        for backup in backups.list_backups(occurrence)
        for failed_at in _list_failure_times(occurrence)
    )


def find_confirmation_time(occurrence: Occurrence) -> datetime | None:
    if occurrence.status is not OccurrenceStatus.ACKNOWLEDGED:
        return None
    return max(
        item.ended_at for item in occurrence.deliveries if item.ended_at and item.status in CONFIRMED_STATUSES
    )


def derive_occurrence_status(occurrence: Occurrence, now: datetime) -> OccurrenceStatus:
    if backups.list_started_backups(occurrence, DeliveryStatus.ACTIVE):
        return OccurrenceStatus.SENDING
    if active_deliveries := list_active_deliveries(occurrence):
        is_waiting = all(is_waiting_to_start(delivery, now) for delivery in active_deliveries)
        return OccurrenceStatus.SCHEDULED if is_waiting else OccurrenceStatus.SENDING
    statuses = {delivery.status for delivery in occurrence.deliveries} - WITHDRAWN_STATUSES
    if not statuses:
        is_paused = any(delivery.status is DeliveryStatus.PAUSED for delivery in occurrence.deliveries)
        return OccurrenceStatus.PAUSED if is_paused else OccurrenceStatus.CANCELLED
    if statuses <= CONFIRMED_STATUSES:
        return OccurrenceStatus.ACKNOWLEDGED
    return OccurrenceStatus.MISSED if statuses == {DeliveryStatus.MISSED} else OccurrenceStatus.EXHAUSTED
