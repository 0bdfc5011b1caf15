"""Refuses a request to message members or clients now if every attempt would be skipped."""

from collections.abc import Sequence
from itertools import product
from uuid import UUID

from belfry.channels.phone_policy import is_address_blocked
from belfry.contacts.models import Contact
from belfry.core.errors import ConflictError
from belfry.core.protocols.channel_sender import Channel
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.limits.quotas import get_remaining_units
from belfry.reminders.delivery.limits.skip_rules import OptOutSet, is_outside_calling_hours
from belfry.reminders.delivery.recipients import get_address


def validate_reachability(
    transaction: Transaction,
    owner_id: UUID,
    contacts: Sequence[Contact],
    channels: Sequence[Channel],
    *,
    is_urgent: bool = False,
) -> None:
    runtime, now = transaction.runtime, transaction.now
    channels_with_quota = [
        channel
        for channel in channels
        if get_remaining_units(runtime, owner_id, channel, now, is_bulk=not is_urgent) > 0
    ]
    addresses = [
        address
        for contact, channel in product(contacts, channels_with_quota)
        if (address := get_address(contact, channel))
        and not is_address_blocked(address, runtime.settings)
        and not is_outside_calling_hours(contact, channel, now, is_urgent=is_urgent)
    ]
    opt_outs = OptOutSet(transaction, addresses)
    if all(opt_outs.is_opted_out(address, owner_id) for address in addresses):
        detail = f"channels=[{', '.join(channels)}] can reach none of {len(contacts)} contacts at {now}"
        raise ConflictError("nobody_reachable", detail, "channels")
