"""Whom a message to a backup is about."""

from babel.lists import format_list

from belfry.core.protocols.channel_sender import BackupContent, BackupReason
from belfry.reminders.delivery.backups import has_retracted_follow_up, list_named_deliveries
from belfry.reminders.delivery.models import Delivery, DeliveryRole, DeliveryStatus
from belfry.reminders.delivery.rows import AnyDelivery, DeliveryRow
from belfry.reminders.delivery.states import was_recipient_asked

MAX_LISTED_NAMES = 3


def find_backup_content(delivery: AnyDelivery) -> BackupContent | None:
    if isinstance(delivery, DeliveryRow) or delivery.role is DeliveryRole.RECIPIENT:
        return None
    return build_backup_content(delivery)


def build_backup_content(backup: Delivery) -> BackupContent:
    named_deliveries = list_named_deliveries(backup)
    unanswered_deliveries = [item for item in named_deliveries if item.status is DeliveryStatus.EXHAUSTED]
    contacts = [delivery.contact for delivery in unanswered_deliveries[:MAX_LISTED_NAMES] if delivery.contact]
    return BackupContent(
        names=format_names([delivery.recipient_name for delivery in named_deliveries]),
        addresses=tuple((contact.name, contact.phone or contact.email or "") for contact in contacts),
        is_follow_up=backup.role is DeliveryRole.FOLLOW_UP,
        reason=_get_backup_reason(backup, named_deliveries),
    )


def _get_backup_reason(backup: Delivery, deliveries: list[Delivery]) -> BackupReason:
    if all(has_retracted_follow_up(backup, delivery) for delivery in deliveries):
        return BackupReason.RETRACTION
    asked_count = sum(map(was_recipient_asked, deliveries))
    if asked_count == len(deliveries):
        return BackupReason.NO_ANSWER
    return BackupReason.PARTLY_UNREACHABLE if asked_count else BackupReason.UNREACHABLE


def format_names(names: list[str]) -> str:
    if len(names) > MAX_LISTED_NAMES:
        names = [*names[: MAX_LISTED_NAMES - 1], f"{len(names) - MAX_LISTED_NAMES + 1} others"]
    return format_list(names, locale="en_GB")
