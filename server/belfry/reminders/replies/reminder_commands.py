"""Applies a confirmation, snooze or refusal to the reminder that a reply answers, if that is certain."""

from dataclasses import dataclass
from datetime import timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import and_, or_, select

from belfry.core.channel_sender import RecipientAction
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.attendance_hooks import AttendanceHooks
from belfry.reminders.delivery.lifecycle import CONFIRMED_STATUSES, is_acknowledgeable
from belfry.reminders.delivery.messages import is_event_reminder
from belfry.reminders.delivery.models import AcknowledgementMethod, Attempt, Delivery, DeliveryStatus
from belfry.reminders.delivery.queries import lock_attempts
from belfry.reminders.delivery.recipient_actions import RECIPIENT_SNOOZE_MINUTES, apply_recipient_action
from belfry.reminders.delivery.recipients import get_recipient
from belfry.reminders.delivery.sent_messages import CONVERSATION_WINDOW, SentMessage
from belfry.reminders.delivery.source_locks import lock_attempt_sources
from belfry.reminders.replies import answers
from belfry.reminders.replies.conversations import has_open_conversation
from belfry.reminders.replies.interpretation.interpreter import Interpretation, ReplyIntent
from belfry.reminders.replies.matching import Match
from belfry.reminders.replies.models import Reply, ReplyOutcome

MAX_CLOCK_SKEW = timedelta(seconds=30)


@dataclass(frozen=True)
class ReplyTarget:
    match: Match
    attempt: Attempt | None
    """`None` if the matched message is not a reminder, or its reminder was deleted."""
    open_attempts: list[Attempt]
    """One per delivery that the reply could mean: that of `attempt` if it is open, and those escalating."""


@dataclass(frozen=True)
class CommandResult:
    outcome: ReplyOutcome
    answer: str


def lock_target(transaction: Transaction, match: Match) -> ReplyTarget:
    message = match.message
    condition = Attempt.id == message.id
    if not match.is_explicit:
        escalating_ids = transaction.session.scalars(
            select(SentMessage.id)
            .join(Delivery, and_(Delivery.id == SentMessage.delivery_id, Delivery.ended_at.is_(None)))
            .where(SentMessage.address == message.address, SentMessage.owner_id == message.owner_id)
            .where(SentMessage.sent_at.between(message.sent_at - CONVERSATION_WINDOW, message.sent_at))
            .where(~SentMessage.has_failed)
        ).all()
        condition = or_(condition, Attempt.id.in_(escalating_ids))
    lock_attempt_sources(transaction, condition)
    # The matched attempt comes last, so that it represents its delivery.
    attempts = sorted(lock_attempts(transaction.session, condition), key=lambda item: item.id == message.id)
    open_attempts = {
        attempt.delivery_id: attempt
        for attempt in attempts
        if is_acknowledgeable(attempt.delivery.status, attempt.delivery.ended_at, transaction.now)
    }
    matched_attempt = next((attempt for attempt in attempts if attempt.id == message.id), None)
    return ReplyTarget(match, matched_attempt, list(open_attempts.values()))


def apply_command(
    transaction: Transaction, reply: Reply, target: ReplyTarget, interpretation: Interpretation
) -> CommandResult | None:
    """Return `None` if the owner has to decide what `reply` means."""
    attempt, intent, message = target.attempt, interpretation.intent, target.match.message
    if message.delivery_id is None or interpretation.numbers not in ((), (message.reply_number,)):
        return None
    if attempt is None:
        return _report_no_effect(transaction, target, "That reminder no longer needs an answer.")

    is_certain = target.match.is_explicit or _is_latest_message_meant(reply, target.match, attempt)
    has_alternatives = any(other is not attempt for other in target.open_attempts)
    reminder = attempt.delivery.occurrence.reminder
    if intent is ReplyIntent.DECLINE:
        return _decline_event(transaction, reply, attempt) if is_certain and not has_alternatives else None
    if intent is ReplyIntent.CONFIRM and is_event_reminder(reminder):
        is_meant = is_certain and _is_acceptance_meant(
            transaction, reply, target.match, attempt, interpretation
        )
        return _accept_event(transaction, reply, target, attempt) if is_meant else None
    if attempt not in target.open_attempts:
        is_done = attempt.delivery.status in CONFIRMED_STATUSES and not reminder.is_informational
        state = "is already done" if is_done else "no longer needs an answer"
        return _report_no_effect(
            transaction, target, f"{answers.describe_reminder(transaction, attempt)} {state}."
        )
    if not is_certain:
        return None
    if interpretation.is_acknowledgement and has_open_conversation(transaction, reply, target.match, attempt):
        return None
    if has_alternatives:
        keyword = "DONE" if intent is ReplyIntent.CONFIRM else "SNOOZE"
        question = answers.list_choices(transaction, "Which one? Reply", keyword, target.open_attempts)
        return CommandResult(ReplyOutcome.AMBIGUOUS, question)
    if intent is ReplyIntent.SNOOZE:
        minutes = interpretation.snooze_minutes or RECIPIENT_SNOOZE_MINUTES
        return _snooze_reminder(transaction, reply, attempt, minutes)
    apply_recipient_action(transaction, attempt, RecipientAction.ACKNOWLEDGE, _get_method(reply))
    return CommandResult(ReplyOutcome.CONFIRMED, answers.describe_confirmation(transaction, attempt))


def _is_latest_message_meant(reply: Reply, match: Match, attempt: Attempt) -> bool:
    """A bare answer cannot mean a reminder that followed it, or an earlier day's run of a repeating one."""
    delivery = attempt.delivery
    if match.has_unknown_quotation or delivery.attempts[0].attempted_at > reply.sent_at + MAX_CLOCK_SKEW:
        return False
    reminder = delivery.occurrence.reminder
    has_successor = delivery.occurrence.expires_at is not None
    if delivery.status is DeliveryStatus.ACTIVE or not has_successor:
        return True
    time_zone = ZoneInfo((get_recipient(delivery) or reminder).time_zone)
    return attempt.attempted_at.astimezone(time_zone).date() == reply.sent_at.astimezone(time_zone).date()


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
    return CommandResult(ReplyOutcome.CONFIRMED, answers.describe_confirmation(transaction, attempt))


def _decline_event(transaction: Transaction, reply: Reply, attempt: Attempt) -> CommandResult | None:
    if not apply_recipient_action(transaction, attempt, RecipientAction.DECLINE, _get_method(reply)):
        return None
    description = answers.describe_reminder(transaction, attempt)
    return CommandResult(ReplyOutcome.DECLINED, f"We've passed on that you can't come to {description}.")


def _snooze_reminder(
    transaction: Transaction, reply: Reply, attempt: Attempt, minutes: int
) -> CommandResult | None:
    if not apply_recipient_action(transaction, attempt, RecipientAction.SNOOZE, _get_method(reply), minutes):
        return None
    description = answers.describe_reminder(transaction, attempt)
    return CommandResult(ReplyOutcome.SNOOZED, f"{description} is snoozed for {minutes} minutes.")


def _get_method(reply: Reply) -> AcknowledgementMethod:
    return AcknowledgementMethod.LINK if reply.is_from_page else AcknowledgementMethod.REPLY
