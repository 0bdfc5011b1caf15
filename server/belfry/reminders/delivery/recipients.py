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


def find_delivery_address(delivery: Delivery, channel: Channel) -> str | None:
    recipient = get_recipient(delivery)
    return get_address(recipient, channel) if recipient else None


def list_recipient_channels(delivery: Delivery) -> list[Channel]:
    """Return the reminder's channels and their retries, without push for a contact."""
    reminder = delivery.occurrence.reminder
    channels = [channel for channel in reminder.channels if delivery.is_owner or channel is not Channel.PUSH]
    return channels * (1 + reminder.retry_count)


def is_current_recipient(delivery: Delivery) -> bool:
    reminder = delivery.occurrence.reminder
    return reminder.includes_owner if delivery.is_owner else delivery.contact_id in reminder.recipient_ids
