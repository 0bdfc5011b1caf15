from collections.abc import Iterable

from belfry.accounts.models import User
from belfry.channels.sender import Channel
from belfry.contacts.models import Contact
from belfry.delivery.recipients import get_address
from belfry.errors import ApiError
from belfry.records import get_owned_records
from belfry.reminders.models import Reminder
from belfry.runtime import Transaction


def validate_channels(transaction: Transaction, owner: User, channels: Iterable[Channel]) -> None:
    """Require a gateway, and the owner's matching verified address, for every channel except push."""
    for channel in channels:
        if channel is Channel.PUSH:
            continue
        if channel not in transaction.runtime.channel_senders:
            raise ApiError("channel_unavailable", f"channel={channel} has no gateway", "channels")
        if get_address(owner, channel) is None:
            code = "email_not_verified" if channel is Channel.EMAIL else "phone_not_verified"
            raise ApiError(code, f"channel={channel} needs a verified address on the account", "channels")


def validate_recipients(transaction: Transaction, owner: User, reminder: Reminder) -> None:
    if not reminder.recipient_ids:
        if not reminder.includes_owner:
            detail = "recipient_ids is empty and includes_owner is false"
            raise ApiError("recipient_required", detail, "recipient_ids")
        return
    get_owned_records(transaction.session, Contact, owner.id, reminder.recipient_ids, "recipient_ids")
    if reminder.channels == [Channel.PUSH]:
        raise ApiError("push_only_for_contacts", "channels=[push] cannot reach recipient_ids", "channels")
    if owner.name is None:
        raise ApiError("name_required", "messages to recipient_ids need the account's name", "recipient_ids")
