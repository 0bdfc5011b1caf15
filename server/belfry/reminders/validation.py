from collections.abc import Iterable

from sqlalchemy import select

from belfry.accounts.models import User
from belfry.accounts.schemas import AccountUpdate
from belfry.contacts.backups import validate_backup_contacts
from belfry.contacts.models import Contact
from belfry.core.errors import ApiError, ConflictError, NotFoundError
from belfry.core.protocols.channel_sender import Channel
from belfry.core.records import get_owned_records
from belfry.core.repeats.rules import split_rule
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.recipients import get_address
from belfry.reminders.models import Reminder
from belfry.reminders.schemas import MAX_RECIPIENT_COUNT
from belfry.reminders.sources import find_source


def validate_schedule(transaction: Transaction, reminder: Reminder) -> None:
    if reminder.lead is None:
        _validate_own_schedule(reminder)
    elif reminder.repeat_rule or reminder.times_of_day:
        raise ApiError("conflicting_schedule", "lead excludes repeat_rule and times_of_day", "lead")
    elif find_source(transaction, reminder) is None:
        raise NotFoundError("source_id", reminder.source_id)


def _validate_own_schedule(reminder: Reminder) -> None:
    if reminder.times_of_day and split_rule(reminder.repeat_rule or "").get("FREQ") == "HOURLY":
        detail = f"repeat_rule={reminder.repeat_rule} and times_of_day are mutually exclusive"
        raise ApiError("invalid_repeat_rule", detail, "times_of_day")
    if reminder.own_schedule.find_due_time_from(reminder.due_at) is None:
        detail = f"repeat_rule={reminder.repeat_rule} ends before its first occurrence"
        raise ApiError("invalid_repeat_rule", detail, "repeat_rule")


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
    validate_backup_contacts(transaction.session, owner.id, reminder.backups, "backups")
    if not reminder.recipient_ids:
        if not reminder.includes_owner:
            detail = "recipient_ids is empty and includes_owner is false"
            raise ApiError("recipient_required", detail, "recipient_ids")
        return
    if len(reminder.recipient_ids) > MAX_RECIPIENT_COUNT:
        detail = f"recipient_ids would have more than {MAX_RECIPIENT_COUNT} ids"
        raise ApiError("too_many_recipients", detail, "recipient_ids")
    get_owned_records(transaction.session, Contact, owner.id, reminder.recipient_ids, "recipient_ids")
    if reminder.channels == [Channel.PUSH]:
        raise ApiError("push_only_for_contacts", "channels=[push] cannot reach recipient_ids", "channels")
    if owner.name is None:
        raise ApiError("name_required", "messages to recipient_ids need the account's name", "recipient_ids")


def validate_default_channels(transaction: Transaction, user: User, update: AccountUpdate) -> None:
    if "default_channels" in update.model_fields_set:
        validate_channels(transaction, user, set(update.default_channels) - set(user.default_channels))


def reject_contact_in_use(transaction: Transaction, contact: Contact) -> None:
    reminder_id = transaction.session.scalar(
        select(Reminder.id).where(
            Reminder.owner_id == contact.owner_id,
            Reminder.recipient_ids.contains([contact.id]),
            Reminder.next_due_at.is_not(None),
        )
    )
    if reminder_id:
        raise ConflictError(
            "contact_in_use", f"id={contact.id} is a recipient of reminder {reminder_id}", "id"
        )
