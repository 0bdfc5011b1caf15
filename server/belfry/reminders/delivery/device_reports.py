"""Stores what a device has scheduled, and logs the notifications that it has shown."""

from belfry.accounts.auth.models import DeviceSession
from belfry.core.protocols.channel_sender import Channel
from belfry.core.runtime import Transaction
from belfry.notifications.schemas import DeviceReport, DeviceTrigger
from belfry.reminders.delivery import lifecycle
from belfry.reminders.delivery.models import (
    Attempt,
    AttemptResult,
    Delivery,
    DeliveryStatus,
    Occurrence,
    SkipReason,
)
from belfry.reminders.delivery.push_coverage import OPEN_APP_TIMEOUT, fires_near, is_trigger_for
from belfry.reminders.delivery.queries import lock_occurrences
from belfry.reminders.delivery.steps import add_attempt, finish_step
from belfry.sync.cursors import is_cursor_before


def record_device_report(transaction: Transaction, device: DeviceSession, report: DeviceReport) -> None:
    # A request that timed out on the device can arrive after its successor.
    if is_cursor_before(report.cursor, device.reported_cursor):
        return
    newly_shown_triggers = [
        trigger
        for trigger in report.triggers
        if trigger.is_shown and trigger.model_dump(mode="json") not in device.triggers
    ]
    if newly_shown_triggers:
        _correct_deliveries(transaction, device, newly_shown_triggers)
    device.allows_notifications = report.allows_notifications
    device.is_app_open = report.is_app_open
    device.reported_cursor = report.cursor
    device.scheduled_until = report.scheduled_until
    device.triggers = [trigger.model_dump(mode="json") for trigger in report.triggers]


def _correct_deliveries(
    transaction: Transaction, device: DeviceSession, triggers: list[DeviceTrigger]
) -> None:
    for occurrence in lock_occurrences(
        transaction.session,
        Occurrence.owner_id == device.owner_id,
        Occurrence.id.in_({trigger.occurrence_id for trigger in triggers}),
    ):
        for delivery in occurrence.all_deliveries:
            for trigger in triggers:
                if is_trigger_for(trigger, delivery):
                    _correct_delivery(transaction, delivery, trigger)


def _correct_delivery(transaction: Transaction, delivery: Delivery, trigger: DeviceTrigger) -> None:
    if delivery.status is DeliveryStatus.MISSED:
        add_attempt(delivery, Channel.PUSH, AttemptResult.DELIVERED, trigger.fire_at)
        delivery.status = DeliveryStatus.EXHAUSTED
        lifecycle.refresh_occurrence(transaction, delivery.occurrence)
    elif attempt := _find_unreported_attempt(delivery, trigger):
        attempt.result, attempt.skip_reason = AttemptResult.DELIVERED, None
        if _is_next_step_waiting(attempt):
            # Finishing the step again restores the gap.
            remaining_channels = filter(None, [delivery.next_channel, *delivery.later_channels])
            lifecycle.set_remaining_channels(delivery, [Channel.PUSH, *remaining_channels])
            finish_step(transaction, attempt)
        else:
            lifecycle.refresh_occurrence(transaction, delivery.occurrence)


def _find_unreported_attempt(delivery: Delivery, trigger: DeviceTrigger) -> Attempt | None:
    for attempt in reversed(delivery.attempts):
        # The first step of a reminder that was created offline runs when it reaches the server.
        is_late_first_step = attempt.step == 0 and fires_near(trigger, delivery.occurrence.scheduled_at)
        is_same_step = is_late_first_step or fires_near(trigger, attempt.attempted_at)
        is_unreported = attempt.result is AttemptResult.QUEUED or attempt.skip_reason is SkipReason.NOT_SHOWN
        if attempt.channel is Channel.PUSH and is_unreported and is_same_step:
            return attempt
    return None


def _is_next_step_waiting(attempt: Attempt) -> bool:
    """Return whether the delivery has not advanced, ended or been rescheduled since `attempt`."""
    delivery = attempt.delivery
    expected_due_times = (attempt.attempted_at, attempt.attempted_at + OPEN_APP_TIMEOUT)
    return attempt is delivery.attempts[-1] and delivery.due_at in expected_due_times
