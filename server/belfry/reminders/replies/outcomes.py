"""Decides the outcome of a reply whose account is known. A wrong confirmation is the worst result."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import or_, select

from belfry.contacts.models import Contact
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.attendance_hooks import AttendanceHooks
from belfry.reminders.delivery.content.messages import find_announced_time, is_event_reminder
from belfry.reminders.delivery.models import Attempt, DeliveryRole
from belfry.reminders.delivery.recipients import get_recipient
from belfry.reminders.delivery.sent_messages import SentMessage
from belfry.reminders.replies import answers
from belfry.reminders.replies.consent import CONSENT_INTENTS, apply_consent_change
from belfry.reminders.replies.forwarding import forward_reply, was_recipient_told
from belfry.reminders.replies.interpretation.interpreter import (
    Interpretation,
    ReplyContext,
    ReplyIntent,
    interpret_reply,
)
from belfry.reminders.replies.matching import NUMBERED_INTENTS, Match
from belfry.reminders.replies.models import Reply, ReplyOutcome
from belfry.reminders.replies.reminder_commands import apply_command
from belfry.reminders.replies.targets import ReplyTarget, lock_target

MAX_BARE_ANSWER_WORD_COUNT = 2
MAX_COMMENT_LENGTH = 200
EVENT_CONTEXT = ReplyContext(is_event=True)


def interpret_stored_reply(reply: Reply, context: ReplyContext | None = None) -> Interpretation:
    if reply.outcome is ReplyOutcome.AUTOMATIC:
        return Interpretation(ReplyIntent.AUTOMATIC)
    if reply.media_kind or not reply.is_sender_verified:
        return Interpretation(ReplyIntent.MESSAGE)
    return interpret_reply(reply.text, context or ReplyContext())


def interpret_unmatched_reply(reply: Reply) -> Interpretation:
    """A refusal needs the context of its message, unless it selects the message, as "NO 2" does."""
    event_answer = interpret_stored_reply(reply, EVENT_CONTEXT)
    is_numbered_refusal = event_answer.intent is ReplyIntent.DECLINE and event_answer.numbers
    return event_answer if is_numbered_refusal else interpret_stored_reply(reply)


def apply_matched_reply(
    transaction: Transaction, reply: Reply, match: Match, must_answer: bool = False
) -> str | None:
    """Give `reply` to the account of `match`, set its outcome, and return the answer to the recipient."""
    message = match.message
    target = lock_target(transaction, match)
    contact = _assign_reply(transaction, reply, target)
    interpretation = interpret_stored_reply(reply, build_reply_context(transaction, reply, target, contact))
    intent = interpretation.intent

    if intent is ReplyIntent.AUTOMATIC:
        reply.outcome = ReplyOutcome.AUTOMATIC
        return None
    if intent in CONSENT_INTENTS:
        is_cancellation, refusal = interpretation.is_cancellation, Interpretation(ReplyIntent.DECLINE)
        refusal_answer = _apply_command(transaction, reply, target, refusal) if is_cancellation else None
        consent_answer = apply_consent_change(transaction, reply, intent, message)
        return " ".join(filter(None, [refusal_answer, consent_answer])) or None
    if intent in NUMBERED_INTENTS and (answer := _apply_command(transaction, reply, target, interpretation)):
        has_comment = len(reply.text.split()) > MAX_BARE_ANSWER_WORD_COUNT and not interpretation.quotation
        if has_comment and reply.outcome is not ReplyOutcome.AMBIGUOUS:
            _record_event_comment(transaction, reply, target)
        return answer

    if intent is ReplyIntent.MESSAGE:
        _record_event_comment(transaction, reply, target)
    refusal_choices = _list_refusal_choices(transaction, reply, target)
    needs_answer = must_answer or intent is not ReplyIntent.MESSAGE or refusal_choices is not None
    lines = [_forward_unless_own(transaction, reply, message, needs_answer), refusal_choices]
    if intent is ReplyIntent.HELP:
        lines.insert(0, answers.describe_senders([message]))
    if intent is ReplyIntent.CONFIRM and target.open_attempts:
        lines.append(answers.list_choices(transaction, "To confirm, reply", "DONE", target.open_attempts))
    return "\n".join(filter(None, lines)) or None


def _assign_reply(transaction: Transaction, reply: Reply, target: ReplyTarget) -> Contact | None:
    message, contact = target.match.message, None
    if target.attempt:
        contact = target.attempt.delivery.contact
        open_attempts = [attempt for attempt in target.attempts if attempt in target.open_attempts]
        _link_deliveries(reply, open_attempts or target.attempts)
    if contact is None and not message.is_to_owner:
        has_address = or_(Contact.phone == reply.address, Contact.email == reply.address)
        query = select(Contact).where(Contact.owner_id == message.owner_id, has_address)
        contact = transaction.session.scalar(query)
    reply.owner_id, reply.is_from_owner = message.owner_id, message.is_to_owner
    reply.contact_id = contact.id if contact else None
    return contact


def _link_deliveries(reply: Reply, attempts: Sequence[Attempt]) -> None:
    reply.occurrence_id, reply.delivery_id = attempts[0].delivery.occurrence_id, attempts[0].delivery_id
    reply.other_delivery_ids = [attempt.delivery_id for attempt in attempts[1:]]


def build_reply_context(
    transaction: Transaction, reply: Reply, target: ReplyTarget, contact: Contact | None
) -> ReplyContext:
    mailbox_name = reply.address.rpartition("@")[0].replace(".", " ")
    contact_name = contact.name if contact else None
    names = tuple(filter(None, [target.match.message.sender_name, contact_name, mailbox_name]))
    if target.attempt is None:
        return ReplyContext(names=names)
    delivery = target.attempt.delivery
    reminder = delivery.occurrence.reminder
    context = ReplyContext(
        names=names,
        title=reminder.title,
        is_backup=delivery.role is DeliveryRole.BACKUP,
        has_several_reminders=len(target.attempts) > 1,
    )
    if not is_event_reminder(reminder):
        return context
    time_zone = ZoneInfo((get_recipient(delivery) or reminder).time_zone)
    event_time = find_announced_time(transaction, delivery.occurrence)
    event_date = event_time.astimezone(time_zone).date() if isinstance(event_time, datetime) else event_time
    return replace(
        context, is_event=True, event_date=event_date, today=reply.sent_at.astimezone(time_zone).date()
    )


def _apply_command(
    transaction: Transaction, reply: Reply, target: ReplyTarget, interpretation: Interpretation
) -> str | None:
    result = apply_command(transaction, reply, target, interpretation)
    if result is None:
        return None
    reply.outcome = result.outcome
    if result.attempts:
        _link_deliveries(reply, result.attempts)
    if result.outcome in (ReplyOutcome.CONFIRMED, ReplyOutcome.DECLINED):
        reply.applied_at = transaction.now
    if result.outcome is ReplyOutcome.DECLINED:
        hooks = transaction.runtime.get_hooks(AttendanceHooks)
        forward_reply(transaction, reply, hooks.describe_booking(transaction, result.attempts[0].delivery))
    return result.answer


def _list_refusal_choices(transaction: Transaction, reply: Reply, target: ReplyTarget) -> str | None:
    """Return `None` unless `reply` is a refusal that could mean more than one open message."""
    candidates = {*target.attempts, *target.open_attempts}
    attempts = [attempt for attempt in candidates if is_event_reminder(attempt.delivery.occurrence.reminder)]
    if not attempts or len(candidates) == 1:
        return None
    if interpret_stored_reply(reply, EVENT_CONTEXT).intent is not ReplyIntent.DECLINE:
        return None
    return answers.list_choices(transaction, "If you can't come, reply", "NO", attempts)


def _record_event_comment(transaction: Transaction, reply: Reply, target: ReplyTarget) -> None:
    if reply.text and target.attempt and is_event_reminder(target.attempt.delivery.occurrence.reminder):
        hooks = transaction.runtime.get_hooks(AttendanceHooks)
        hooks.record_comment(transaction, target.attempt.delivery, reply.text[:MAX_COMMENT_LENGTH])


def _forward_unless_own(
    transaction: Transaction, reply: Reply, message: SentMessage, needs_answer: bool
) -> str | None:
    if reply.is_from_owner:
        reply.outcome = ReplyOutcome.NO_EFFECT
        return "That changed nothing and went to nobody. To write to someone, open Messages in the app."
    is_answered = needs_answer or not was_recipient_told(transaction, reply)
    reply.outcome = ReplyOutcome.FORWARDED
    forward_reply(transaction, reply)
    return f"We've passed your message on to {answers.get_sender_name(message)}." if is_answered else None
