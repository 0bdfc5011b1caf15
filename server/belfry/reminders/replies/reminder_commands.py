"""Applies a confirmation, snooze or refusal to the reminder that a reply answers, if that is certain."""

from collections.abc import Sequence
from dataclasses import dataclass

from belfry.core.protocols.channel_sender import RecipientAction
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.actions.backup_actions import can_withdraw_take_over
from belfry.reminders.delivery.actions.recipient_actions import (
    RECIPIENT_SNOOZE_MINUTES,
    apply_recipient_action,
)
from belfry.reminders.delivery.attendance_hooks import AttendanceHooks
from belfry.reminders.delivery.backups import have_contacts_confirmed, names_all_unanswered, needs_backup
from belfry.reminders.delivery.content.backup_content import build_backup_content
from belfry.reminders.delivery.content.messages import is_event_reminder
from belfry.reminders.delivery.models import (
    AcknowledgementMethod,
    Attempt,
    Delivery,
    DeliveryRole,
)
from belfry.reminders.delivery.states import CONFIRMED_STATUSES
from belfry.reminders.replies import answers
from belfry.reminders.replies.answer_timing import is_attempt_meant, precedes_delivery
from belfry.reminders.replies.conversations import has_open_conversation
from belfry.reminders.replies.interpretation.interpreter import Interpretation, ReplyIntent
from belfry.reminders.replies.matching import Match
from belfry.reminders.replies.models import Reply, ReplyOutcome
from belfry.reminders.replies.targets import ReplyTarget, is_delivery_open


@dataclass(frozen=True)
class CommandResult:
    outcome: ReplyOutcome
    answer: str
    attempts: Sequence[Attempt] = ()
    """The attempts that the reply changed."""


def apply_command(
    transaction: Transaction, reply: Reply, target: ReplyTarget, interpretation: Interpretation
) -> CommandResult | None:
    """Return `None` if the owner has to decide what `reply` means."""
    intent, numbers, message = interpretation.intent, set(interpretation.numbers), target.match.message
    known_numbers = {message.reply_number, *(attempt.reply_number for attempt in target.attempts)}
    if message.delivery_id is None or not numbers <= known_numbers:
        return None
    meant_attempts = [item for item in target.attempts if not numbers or item.reply_number in numbers]
    if not meant_attempts:
        return _report_no_effect(transaction, target, "That reminder no longer needs an answer.")
    if len({attempt.delivery.role for attempt in meant_attempts}) > 1:
        return None

    attempts = [attempt for attempt in meant_attempts if attempt in target.open_attempts]
    attempt = (attempts or meant_attempts)[0]
    if target.match.numbered_messages and precedes_delivery(reply, attempt):
        return None
    is_backup = attempt.delivery.role is DeliveryRole.BACKUP
    is_certain = all(
        is_attempt_meant(transaction, reply, target.match, item) for item in attempts or [attempt]
    )
    has_alternatives = any(other not in target.attempts for other in target.open_attempts)
    if intent is ReplyIntent.DECLINE and not is_backup:
        return _decline_event(transaction, reply, attempt) if is_certain and not has_alternatives else None
    if intent is ReplyIntent.CONFIRM and is_event_reminder(attempt.delivery.occurrence.reminder):
        is_meant = is_certain and _is_acceptance_meant(
            transaction, reply, target.match, attempt, interpretation
        )
        return _accept_event(transaction, reply, target, attempt) if is_meant else None
    is_withdrawal = intent is ReplyIntent.DECLINE and any(
        can_withdraw_take_over(item.delivery) for item in meant_attempts
    )
    if not attempts and not is_withdrawal:
        if any(_revises_answer(item.delivery, interpretation) for item in meant_attempts):
            return None
        return _report_no_effect(transaction, target, _describe_closed_attempts(transaction, meant_attempts))
    if not is_certain or (has_alternatives and intent is ReplyIntent.DECLINE):
        return None
    if interpretation.is_acknowledgement and has_open_conversation(transaction, reply, target.match, attempt):
        return None
    keyword = "DONE" if intent is ReplyIntent.CONFIRM else "SNOOZE"
    if has_alternatives:
        question = answers.list_choices(transaction, "Which one? Reply", keyword, target.open_attempts)
        return CommandResult(ReplyOutcome.AMBIGUOUS, question)
    if is_backup:
        return _answer_as_backup(transaction, reply, target.attempts, interpretation)
    if interpretation.is_acknowledgement and _has_partial_answer(target):
        # This "ok" may only acknowledge Belfry's list of the reminders that are still open.
        question = answers.list_choices(transaction, "To confirm, reply", keyword, attempts)
        return CommandResult(ReplyOutcome.AMBIGUOUS, question)
    if intent is ReplyIntent.SNOOZE:
        minutes = interpretation.snooze_minutes or RECIPIENT_SNOOZE_MINUTES
        return _snooze_reminders(transaction, reply, attempts, minutes)
    return _confirm_reminders(transaction, reply, target, attempts)


def _has_partial_answer(target: ReplyTarget) -> bool:
    return any(
        item.delivery.acknowledgement_method is AcknowledgementMethod.REPLY for item in target.attempts
    )


def _describe_closed_attempts(transaction: Transaction, attempts: Sequence[Attempt]) -> str:
    deliveries = [attempt.delivery for attempt in attempts]
    if deliveries[0].role is DeliveryRole.BACKUP:
        is_done = all(have_contacts_confirmed(delivery.occurrence) for delivery in deliveries)
    else:
        is_done = all(delivery.status in CONFIRMED_STATUSES for delivery in deliveries)
    if is_done and not deliveries[0].occurrence.reminder.is_informational:
        return answers.describe_completion(transaction, attempts, "already done")
    verb = "need" if attempts[1:] else "needs"
    return f"{answers.describe_reminders(transaction, attempts)} no longer {verb} an answer."


def _revises_answer(delivery: Delivery, interpretation: Interpretation) -> bool:
    """Return whether a contact retracts their confirmation, or a backup follows up on their promise."""
    if delivery.is_owner or delivery.acknowledgement_method in (None, AcknowledgementMethod.APP):
        return False
    if delivery.role is DeliveryRole.BACKUP:
        return needs_backup(delivery.occurrence) and not interpretation.is_acknowledgement
    return interpretation.intent is ReplyIntent.SNOOZE


def _report_no_effect(transaction: Transaction, target: ReplyTarget, reason: str) -> CommandResult:
    if target.open_attempts:
        reason = answers.list_choices(
            transaction, f"{reason} To confirm, reply", "DONE", target.open_attempts
        )
    return CommandResult(ReplyOutcome.NO_EFFECT, reason)


def _is_acceptance_meant(
    transaction: Transaction, reply: Reply, match: Match, attempt: Attempt, interpretation: Interpretation
) -> bool:
    if transaction.runtime.get_hooks(AttendanceHooks).has_declined(transaction, attempt.delivery):
        # An "ok" after a refusal acknowledges Belfry's answer, not the event.
        return bool(interpretation.numbers) or reply.text.casefold().strip(".!") == "yes"
    return not (
        interpretation.is_acknowledgement and has_open_conversation(transaction, reply, match, attempt)
    )


def _accept_event(
    transaction: Transaction, reply: Reply, target: ReplyTarget, attempt: Attempt
) -> CommandResult | None:
    if alternatives := [other for other in target.open_attempts if other is not attempt]:
        question = answers.list_choices(transaction, "Which one? Reply", "YES", [attempt, *alternatives])
        return CommandResult(ReplyOutcome.AMBIGUOUS, question)
    if not apply_recipient_action(transaction, attempt, RecipientAction.ACKNOWLEDGE, _get_method(reply)):
        return None
    return CommandResult(ReplyOutcome.CONFIRMED, answers.describe_confirmation(transaction, [attempt]))


def _decline_event(transaction: Transaction, reply: Reply, attempt: Attempt) -> CommandResult | None:
    if not apply_recipient_action(transaction, attempt, RecipientAction.DECLINE, _get_method(reply)):
        return None
    description = answers.describe_reminder(transaction, attempt)
    answer = f"We've passed on that you can't come to {description}."
    return CommandResult(ReplyOutcome.DECLINED, answer, [attempt])


def _confirm_reminders(
    transaction: Transaction, reply: Reply, target: ReplyTarget, attempts: Sequence[Attempt]
) -> CommandResult:
    _apply_action(transaction, reply, attempts, RecipientAction.ACKNOWLEDGE)
    answer = answers.describe_confirmation(transaction, attempts)
    if remaining_attempts := [
        item for item in target.attempts if is_delivery_open(item.delivery, transaction.now)
    ]:
        answer = answers.list_choices(
            transaction, f"{answer} For the rest, reply", "DONE", remaining_attempts
        )
    return CommandResult(ReplyOutcome.CONFIRMED, answer, attempts)


def _snooze_reminders(
    transaction: Transaction, reply: Reply, attempts: Sequence[Attempt], minutes: int
) -> CommandResult | None:
    snoozed_attempts = _apply_action(transaction, reply, attempts, RecipientAction.SNOOZE, minutes)
    if not snoozed_attempts:
        return None
    answer = answers.describe_state(transaction, snoozed_attempts, f"snoozed for {minutes} minutes")
    return CommandResult(ReplyOutcome.SNOOZED, answer, snoozed_attempts)


def _answer_as_backup(
    transaction: Transaction, reply: Reply, attempts: Sequence[Attempt], interpretation: Interpretation
) -> CommandResult | None:
    """A backup checks on a person, so the answer covers the whole message."""
    if interpretation.intent is ReplyIntent.DECLINE:
        _apply_action(transaction, reply, attempts, RecipientAction.DECLINE)
        return CommandResult(ReplyOutcome.UNAVAILABLE, "Thanks for telling us that you can't check.")
    # The answer to a forwarded reply names everyone and asks for the reply number.
    if not interpretation.numbers and not all(map(names_all_unanswered, attempts)):
        return None
    names = build_backup_content(attempts[0].delivery).names
    _apply_action(transaction, reply, attempts, RecipientAction.ACKNOWLEDGE)
    return CommandResult(ReplyOutcome.TOOK_OVER, f"Thanks for checking on {names}. We won't ask anyone else.")


def _apply_action(
    transaction: Transaction,
    reply: Reply,
    attempts: Sequence[Attempt],
    action: RecipientAction,
    snooze_minutes: int = RECIPIENT_SNOOZE_MINUTES,
) -> list[Attempt]:
    """Return the `attempts` whose state allowed `action`."""
    return [
        attempt
        for attempt in attempts
        if apply_recipient_action(transaction, attempt, action, _get_method(reply), snooze_minutes)
    ]


def _get_method(reply: Reply) -> AcknowledgementMethod:
    return AcknowledgementMethod.LINK if reply.is_from_page else AcknowledgementMethod.REPLY
