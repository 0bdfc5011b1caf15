"""What a recipient will be sent if they do not answer.

The app plans the same steps; `test-vectors/step-plans.json` tests both, and the engine's sends.
"""

from dataclasses import dataclass
from datetime import datetime

from belfry.core.protocols.channel_sender import Channel
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.limits.skip_rules import OptOutSet, find_rule_violation
from belfry.reminders.delivery.models import Delivery, SkipReason
from belfry.reminders.delivery.pause_rules import is_delivery_paused
from belfry.reminders.delivery.push_coverage import has_notifying_device
from belfry.reminders.delivery.recipients import (
    find_delivery_address,
    is_current_recipient,
    list_recipient_channels,
)
from belfry.reminders.delivery.rows import AnyDelivery
from belfry.reminders.delivery.states import get_escalation_gap, is_waiting_to_start


@dataclass(frozen=True, slots=True)
class Step:
    channel: Channel
    due_at: datetime
    skip_reason: SkipReason | None


def plan_delivery_steps(transaction: Transaction, delivery: AnyDelivery, start_at: datetime) -> list[Step]:
    """Return the steps of the recipient's whole sequence. A skipped step takes no time."""
    channels = list_recipient_channels(delivery)
    addresses = {channel: find_delivery_address(delivery, channel) for channel in channels}
    opt_outs = OptOutSet(transaction, list(addresses.values()))
    steps, due_at, is_paused = [], start_at, False
    for channel in channels:
        skip_reason = None
        # A paused step ends the delivery.
        is_paused = is_paused or is_delivery_paused(delivery, due_at)
        if delivery.occurrence.has_expired(due_at):
            skip_reason = SkipReason.SUPERSEDED
        elif is_paused:
            skip_reason = SkipReason.PAUSED
        elif channel is not Channel.PUSH:
            skip_reason = find_rule_violation(
                transaction, delivery, channel, addresses[channel], due_at, opt_outs
            )
        elif not has_notifying_device(transaction.session, delivery.occurrence.owner_id):
            skip_reason = SkipReason.NOT_SHOWN
        steps.append(Step(channel, due_at, skip_reason))
        if skip_reason is None:
            due_at += get_escalation_gap(delivery)
    return steps


def can_snooze(transaction: Transaction, delivery: AnyDelivery, until: datetime) -> bool:
    """Return whether the recipient would be sent anything after a snooze that ends at `until`."""
    if isinstance(delivery, Delivery):
        is_moved_past_snooze = not delivery.is_snoozed and is_waiting_to_start(delivery, until)
        if is_moved_past_snooze or not is_current_recipient(delivery):
            return False
    return any(step.skip_reason is None for step in plan_delivery_steps(transaction, delivery, until))
