"""What the page shows to a backup."""

from collections.abc import Sequence
from dataclasses import dataclass

from belfry.core.protocols.channel_sender import ReminderContent
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.actions.backup_actions import can_take_over, can_withdraw_take_over
from belfry.reminders.delivery.backups import is_alert_resolved, is_being_checked, needs_backup
from belfry.reminders.delivery.content.messages import build_message_content
from belfry.reminders.delivery.models import Attempt, DeliveryRole, DeliveryStatus


@dataclass(frozen=True)
class BackupState:
    content: ReminderContent
    status: DeliveryStatus
    can_take_over: bool
    can_withdraw: bool
    is_being_checked: bool
    is_confirmed: bool


def build_backup_state(transaction: Transaction, attempts: Sequence[Attempt]) -> BackupState | None:
    """Return `None` unless `attempts` went to a backup. Unconfirmed reminders hide the confirmed ones."""
    if not attempts or attempts[0].delivery.role is DeliveryRole.RECIPIENT:
        return None
    unconfirmed_attempts = [item for item in attempts if not is_alert_resolved(item.delivery)]
    shown_attempts = unconfirmed_attempts or attempts
    backup = shown_attempts[0].delivery
    return BackupState(
        content=build_message_content(transaction, shown_attempts),
        status=backup.status,
        can_take_over=any(can_take_over(attempt.delivery, transaction.now) for attempt in attempts),
        can_withdraw=any(can_withdraw_take_over(attempt.delivery) for attempt in attempts),
        is_being_checked=needs_backup(backup.occurrence) and is_being_checked(backup.occurrence),
        is_confirmed=not unconfirmed_attempts,
    )
