"""What a backup can answer. Neither answer confirms the reminder."""

from datetime import datetime

from belfry.core.protocols.channel_sender import RecipientAction
from belfry.core.runtime import Transaction
from belfry.reminders.delivery import lifecycle, states
from belfry.reminders.delivery.backups import list_started_backups, names_all_unanswered, needs_backup
from belfry.reminders.delivery.models import (
    AcknowledgementMethod,
    Attempt,
    AttemptResult,
    Delivery,
    DeliveryRole,
    DeliveryStatus,
    OccurrenceStatus,
)
from belfry.reminders.delivery.notices.owner_notifications import notify_take_over, notify_withdrawal


def can_take_over(backup: Delivery, now: datetime) -> bool:
    is_open = states.is_acknowledgeable(backup.status, backup.ended_at, now)
    return is_open and backup.role is DeliveryRole.BACKUP and needs_backup(backup.occurrence)


def can_withdraw_take_over(backup: Delivery) -> bool:
    checking_backups = list_started_backups(backup.occurrence, DeliveryStatus.ACKNOWLEDGED)
    return backup in checking_backups and needs_backup(backup.occurrence)


def record_take_over(transaction: Transaction, backup: Delivery, method: AcknowledgementMethod) -> None:
    """Record that `backup` will check on the recipients, which stops the other backups."""
    lifecycle.end_delivery(backup, DeliveryStatus.ACKNOWLEDGED, transaction.now)
    backup.acknowledgement_method = method
    backup.sequence_start_at = backup.sequence_start_at or transaction.now
    if not backup.is_owner:
        notify_take_over(transaction, backup)
    lifecycle.refresh_occurrence(transaction, backup.occurrence)


def apply_backup_action(
    transaction: Transaction, attempt: Attempt, action: RecipientAction, method: AcknowledgementMethod
) -> bool:
    """Return False if `action` has no effect. A refusal starts the next backup at once."""
    backup = attempt.delivery
    if action is RecipientAction.ACKNOWLEDGE and can_take_over(backup, transaction.now):
        if method is AcknowledgementMethod.KEYPAD and not names_all_unanswered(attempt):
            _repeat_alert(transaction, attempt)
            return False
        attempt.result, attempt.failure_reason = AttemptResult.ACKNOWLEDGED, None
        record_take_over(transaction, backup, method)
        return True
    if action is RecipientAction.DECLINE and can_take_over(backup, transaction.now):
        lifecycle.end_delivery(backup, DeliveryStatus.DECLINED, transaction.now)
        lifecycle.refresh_occurrence(transaction, backup.occurrence)
        return True
    if action is RecipientAction.DECLINE and can_withdraw_take_over(backup):
        _withdraw_take_over(transaction, backup)
        return True
    return False


def _repeat_alert(transaction: Transaction, call: Attempt) -> None:
    """Ask the backup about the contacts who became unanswered during `call`, unless a later alert has."""
    backup = call.delivery
    if call is backup.attempts[-1]:
        lifecycle.start_delivery(backup, transaction.now)
        lifecycle.refresh_occurrence(transaction, backup.occurrence)


def _withdraw_take_over(transaction: Transaction, backup: Delivery) -> None:
    """Notify the owner, and resume the other backups if they stopped within `MAX_LATENESS`."""
    assert backup.ended_at is not None
    if transaction.now - backup.ended_at <= states.MAX_LATENESS:
        backup.occurrence.status = OccurrenceStatus.SENDING
    lifecycle.end_delivery(backup, DeliveryStatus.DECLINED, transaction.now)
    backup.acknowledgement_method = None
    if not backup.is_owner:
        notify_withdrawal(transaction, backup)
    lifecycle.refresh_occurrence(transaction, backup.occurrence)
