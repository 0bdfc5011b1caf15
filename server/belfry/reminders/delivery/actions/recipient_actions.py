"""What a recipient can do with one message, by link, reply, button or keypad."""

from datetime import timedelta
from uuid import UUID

from belfry.contacts import opt_outs
from belfry.core.protocols.channel_sender import RecipientAction
from belfry.core.runtime import Transaction
from belfry.reminders.delivery import lifecycle, states
from belfry.reminders.delivery.actions.backup_actions import apply_backup_action
from belfry.reminders.delivery.answerable_attempts import lock_answerable_attempts
from belfry.reminders.delivery.attendance_hooks import AttendanceHooks
from belfry.reminders.delivery.content.messages import is_event_reminder
from belfry.reminders.delivery.models import (
    AcknowledgementMethod,
    Attempt,
    AttemptResult,
    DeliveryRole,
    DeliveryStatus,
    Occurrence,
)
from belfry.reminders.delivery.notices.opt_out_notices import record_opt_out
from belfry.reminders.delivery.queries import build_message_condition
from belfry.reminders.delivery.step_plan import can_snooze
from belfry.reminders.models import SourceKind
from belfry.reminders.sources import find_source

RECIPIENT_SNOOZE_MINUTES = 15


def lock_message_attempts(transaction: Transaction, message_id: UUID) -> list[Attempt]:
    """Return the attempts of a sent message by reply number, with their occurrences and sources locked."""
    attempts = lock_answerable_attempts(transaction, build_message_condition(message_id))
    return sorted(attempts, key=lambda attempt: attempt.reply_number or 0)


def apply_recipient_action(
    transaction: Transaction,
    attempt: Attempt,
    action: RecipientAction,
    method: AcknowledgementMethod,
    snooze_minutes: int = RECIPIENT_SNOOZE_MINUTES,
) -> bool:
    """Apply `action` to the delivery of `attempt`, and return False if its state does not allow that.

    `attempt` comes from `lock_answerable_attempts`.
    """
    assert attempt.address is not None
    delivery = attempt.delivery
    is_consent_change = action in (RecipientAction.OPT_OUT, RecipientAction.OPT_IN)
    if delivery.role is not DeliveryRole.RECIPIENT and not is_consent_change:
        return apply_backup_action(transaction, attempt, action, method)
    is_open = states.is_acknowledgeable(delivery.status, delivery.ended_at, transaction.now)
    snooze_end = transaction.now + timedelta(minutes=snooze_minutes)
    match action:
        case RecipientAction.ACKNOWLEDGE | RecipientAction.DECLINE if is_event_reminder(
            delivery.occurrence.reminder
        ):
            return _answer_event(transaction, attempt, action is RecipientAction.ACKNOWLEDGE, method)
        case RecipientAction.ACKNOWLEDGE if is_open:
            attempt.result, attempt.failure_reason = AttemptResult.ACKNOWLEDGED, None
            lifecycle.acknowledge_delivery(transaction, delivery, method)
        case RecipientAction.SNOOZE if is_open and can_snooze(transaction, delivery, snooze_end):
            lifecycle.snooze_delivery(delivery, snooze_end)
        case RecipientAction.OPT_OUT:
            record_opt_out(transaction, attempt.address, delivery.occurrence.owner_id)
        case RecipientAction.OPT_IN:
            opt_outs.remove_opt_out(transaction, attempt.address, delivery.occurrence.owner_id)
        case _:
            return False
    lifecycle.refresh_occurrence(transaction, delivery.occurrence)
    if action is RecipientAction.ACKNOWLEDGE and delivery.is_owner:
        source = find_source(transaction, delivery.occurrence.reminder)
        if source:
            source.complete_record(transaction, delivery.occurrence.local_date)
    return True


def is_bill_unpaid(transaction: Transaction, occurrence: Occurrence) -> bool:
    """Confirming a bill's reminder does not pay the bill if that needs input, such as an exchange rate."""
    return occurrence.reminder.source_kind is SourceKind.BILL and _is_source_open(transaction, occurrence)


def is_amount_owed(transaction: Transaction, occurrence: Occurrence) -> bool:
    """Confirming the reminder of a fee or a debt does not record its payment."""
    is_payment_request = occurrence.reminder.source_kind in (SourceKind.FEE, SourceKind.DEBT)
    return is_payment_request and _is_source_open(transaction, occurrence)


def _is_source_open(transaction: Transaction, occurrence: Occurrence) -> bool:
    source = find_source(transaction, occurrence.reminder)
    return source is not None and not source.is_completed(occurrence.local_date)


def _answer_event(
    transaction: Transaction, attempt: Attempt, is_going: bool, method: AcknowledgementMethod
) -> bool:
    delivery = attempt.delivery
    if not transaction.runtime.get_hooks(AttendanceHooks).record_answer(
        transaction, delivery, is_going, method
    ):
        return False
    if is_going:
        attempt.result, attempt.failure_reason = AttemptResult.ACKNOWLEDGED, None
        lifecycle.acknowledge_delivery(transaction, delivery, method)
    else:
        lifecycle.end_delivery(delivery, DeliveryStatus.DECLINED, transaction.now)
        delivery.acknowledgement_method = None
    lifecycle.refresh_occurrence(transaction, delivery.occurrence)
    return True
