from uuid import UUID

from belfry.accounts.models import User
from belfry.contacts.backups import get_backup_contact_id
from belfry.contacts.models import Contact
from belfry.core.protocols.channel_sender import Channel
from belfry.reminders.delivery.models import Attempt, Delivery, DeliveryRole
from belfry.reminders.delivery.rows import AnyDelivery, ContactRow
from belfry.reminders.models import Reminder
from belfry.reminders.rows import AnyReminder, OwnerRow

Recipient = User | Contact
AnyRecipient = Recipient | OwnerRow | ContactRow


def get_recipient(delivery: AnyDelivery) -> AnyRecipient | None:
    """Return `None` if the recipient was a contact that has been deleted."""
    return delivery.occurrence.reminder.owner if delivery.is_owner else delivery.contact


def get_address(recipient: AnyRecipient, channel: Channel) -> str | None:
    return recipient.email if channel is Channel.EMAIL else recipient.phone


def find_delivery_address(delivery: AnyDelivery, channel: Channel) -> str | None:
    recipient = get_recipient(delivery)
    return get_address(recipient, channel) if recipient else None


def get_backup_channels(reminder: Reminder) -> dict[UUID | None, list[Channel]]:
    """Return each backup's channels by `contact_id`, in order. A recipient cannot also be a backup."""
    return {
        contact_id: [Channel(name) for name in backup["channels"]]
        for backup in reminder.backups
        if (contact_id := get_backup_contact_id(backup)) not in reminder.recipient_ids
    }


def list_recipient_channels(delivery: AnyDelivery) -> list[Channel]:
    if isinstance(delivery, Delivery) and delivery.role is not DeliveryRole.RECIPIENT:
        return get_backup_channels(delivery.occurrence.reminder).get(delivery.contact_id, [])
    return list_reminder_channels(delivery.occurrence.reminder, is_owner=delivery.is_owner)


def list_reminder_channels(reminder: AnyReminder, *, is_owner: bool) -> list[Channel]:
    """Return the reminder's channels and their retries, without push for a contact."""
    channels = [channel for channel in reminder.channels if is_owner or channel is not Channel.PUSH]
    return channels * (1 + reminder.retry_count)


def is_current_recipient(delivery: Delivery) -> bool:
    reminder = delivery.occurrence.reminder
    return reminder.includes_owner if delivery.is_owner else delivery.contact_id in reminder.recipient_ids


def has_current_address(attempt: Attempt) -> bool:
    """False if the owner has since corrected the contact's address, so that a stranger may have `attempt`."""
    contact = attempt.delivery.contact
    return contact is None or get_address(contact, attempt.channel) == attempt.address
