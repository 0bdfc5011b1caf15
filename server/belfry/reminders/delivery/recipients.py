from belfry.accounts.models import User
from belfry.contacts.models import Contact
from belfry.core.channel_sender import Channel
from belfry.reminders.delivery.models import Delivery

Recipient = User | Contact


def get_recipient(delivery: Delivery) -> Recipient | None:
    """Return `None` if the recipient was a contact that has been deleted."""
    return delivery.occurrence.reminder.owner if delivery.is_owner else delivery.contact


def get_address(recipient: Recipient, channel: Channel) -> str | None:
    return recipient.email if channel is Channel.EMAIL else recipient.phone


def list_recipient_channels(delivery: Delivery) -> list[Channel]:
    """Return the reminder's channels, without push for a contact."""
    channels = delivery.occurrence.reminder.channels
    return [channel for channel in channels if delivery.is_owner or channel is not Channel.PUSH]


def is_current_recipient(delivery: Delivery) -> bool:
    reminder = delivery.occurrence.reminder
    return reminder.includes_owner if delivery.is_owner else delivery.contact_id in reminder.recipient_ids
