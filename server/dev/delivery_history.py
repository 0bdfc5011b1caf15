"""Finished deliveries for the sample account. They are stored directly, so nothing is sent."""

from collections.abc import Mapping
from datetime import datetime, timedelta

from belfry.contacts.models import Contact
from belfry.core.protocols.channel_sender import Channel, FailureReason
from belfry.core.repeats.recurrence import PlannedOccurrence
from belfry.core.runtime import Transaction
from belfry.reminders.delivery import lifecycle, states
from belfry.reminders.delivery.models import (
    AcknowledgementMethod,
    AttemptResult,
    Delivery,
    DeliveryStatus,
    Occurrence,
    OccurrenceStatus,
)
from belfry.reminders.delivery.steps import add_attempt
from belfry.reminders.history.models import OutcomeKind
from belfry.reminders.models import Reminder

LATE_CONFIRMATION_DELAY = timedelta(minutes=52)


def add_past_occurrence(
    transaction: Transaction,
    reminder: Reminder,
    scheduled_at: datetime,
    methods: Mapping[Contact, AcknowledgementMethod | None],
) -> Occurrence:
    """`methods` holds how each recipient confirmed, or `None` for one who did not answer."""
    planned = next(reminder.own_schedule.iterate_occurrences(scheduled_at))
    expires_at = reminder.own_schedule.find_due_time_after(scheduled_at)
    occurrence = lifecycle.create_occurrence(transaction, reminder, planned, expires_at, methods)
    for delivery, method in zip(occurrence.deliveries, methods.values(), strict=True):
        if method:
            record_acknowledgement(delivery, method, scheduled_at)
        else:
            record_exhaustion(delivery, scheduled_at)
    if all(methods.values()):
        occurrence.status = OccurrenceStatus.ACKNOWLEDGED
        occurrence.acknowledged_at = occurrence.deliveries[0].ended_at
    else:
        occurrence.status = OccurrenceStatus.EXHAUSTED
    if reminder.repeat_rule is None:
        reminder.next_due_at = None
    return occurrence


def add_past_outcome(
    transaction: Transaction,
    reminder: Reminder,
    planned: PlannedOccurrence,
    contact: Contact | None,
    kind: OutcomeKind,
) -> None:
    """`reminder` has one recipient: `contact`, or the owner if it is `None`."""
    expires_at = reminder.own_schedule.find_due_time_after(planned.due_at)
    occurrence = lifecycle.create_occurrence(
        transaction, reminder, planned, expires_at, [contact] if contact else []
    )
    [delivery] = occurrence.deliveries
    if kind is OutcomeKind.PAUSED:
        lifecycle.end_delivery(delivery, DeliveryStatus.PAUSED, planned.due_at)
        occurrence.status = OccurrenceStatus.PAUSED
    elif kind is OutcomeKind.MISSED:
        record_exhaustion(delivery, planned.due_at)
        occurrence.status = OccurrenceStatus.EXHAUSTED
    else:
        method = AcknowledgementMethod.LINK if contact else AcknowledgementMethod.APP
        record_acknowledgement(delivery, method, planned.due_at)
        if kind is OutcomeKind.LATE:
            delivery.ended_at = planned.due_at + LATE_CONFIRMATION_DELAY
        occurrence.status, occurrence.acknowledged_at = OccurrenceStatus.ACKNOWLEDGED, delivery.ended_at


def record_acknowledgement(delivery: Delivery, method: AcknowledgementMethod, sent_at: datetime) -> None:
    add_attempt(delivery, states.list_unused_channels(delivery)[0], AttemptResult.ACKNOWLEDGED, sent_at)
    lifecycle.end_delivery(
        delivery, DeliveryStatus.ACKNOWLEDGED, sent_at + states.get_escalation_gap(delivery) / 2
    )
    delivery.acknowledgement_method = method


def record_exhaustion(delivery: Delivery, sent_at: datetime) -> None:
    for channel in states.list_unused_channels(delivery):
        attempt = add_attempt(delivery, channel, AttemptResult.DELIVERED, sent_at)
        if channel is Channel.VOICE:
            attempt.result, attempt.failure_reason = AttemptResult.FAILED, FailureReason.NO_ANSWER
        sent_at += states.get_escalation_gap(delivery)
    lifecycle.end_delivery(delivery, DeliveryStatus.EXHAUSTED, sent_at)
