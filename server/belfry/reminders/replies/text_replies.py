"""Text replies that carry no token, so the sender's address identifies the delivery: SMS and WhatsApp."""

import re
import unicodedata
from dataclasses import dataclass

from belfry.contacts import opt_outs
from belfry.core.channel_sender import RecipientAction
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.lifecycle import CONFIRMED_STATUSES, is_acknowledgeable
from belfry.reminders.delivery.messages import build_reminder_content
from belfry.reminders.delivery.models import AcknowledgementMethod, Attempt, AttemptResult, DeliveryStatus
from belfry.reminders.delivery.queries import lock_attempts
from belfry.reminders.delivery.recipient_actions import RECIPIENT_SNOOZE_MINUTES, apply_recipient_action
from belfry.reminders.delivery.reply_numbers import build_recent_message_condition
from belfry.reminders.delivery.source_locks import lock_attempt_sources

ACTIONS_BY_KEYWORD = {
    "done": RecipientAction.ACKNOWLEDGE,
    "snooze": RecipientAction.SNOOZE,
    "stop": RecipientAction.OPT_OUT,
    "stopall": RecipientAction.OPT_OUT,
    "unsubscribe": RecipientAction.OPT_OUT,
    "start": RecipientAction.OPT_IN,
    "unstop": RecipientAction.OPT_IN,
}
# One keyword, an optional number and optional thanks, with any punctuation except a question mark.
REPLY_PATTERN = re.compile(
    r"\W*(?P<keyword>[a-z]+)([^\w?]*(?P<number>[0-9]{1,4}))?([^\w?]+(thanks|thank you|thx|please))?[^\w?]*"
)
MAX_REPLY_LENGTH = 80


@dataclass(frozen=True)
class Reply:
    action: RecipientAction
    number: int | None


def parse_reply(text: str) -> Reply | None:
    text = unicodedata.normalize("NFKC", text.strip()).casefold()
    match = REPLY_PATTERN.fullmatch(text) if len(text) <= MAX_REPLY_LENGTH else None
    if match is None or match["keyword"] not in ACTIONS_BY_KEYWORD:
        return None
    return Reply(ACTIONS_BY_KEYWORD[match["keyword"]], int(match["number"]) if match["number"] else None)


def handle_reply(transaction: Transaction, address: str, text: str) -> str | None:
    """Apply a reply from `address` and return the answer to send.

    Text without a keyword gets no answer, which prevents loops with automatic responders.
    """
    reply = parse_reply(text)
    if reply is None:
        return None
    if reply.action is RecipientAction.OPT_OUT:
        opt_outs.add_opt_out(transaction, address, owner_id=None)
        return "Belfry: You won't get any more reminders. Reply START to get them again."
    if reply.action is RecipientAction.OPT_IN:
        opt_outs.opt_in_address(transaction, address)
        return "Belfry: You'll get reminders again. Reply STOP to opt out."

    attempts = _find_referenced_attempts(transaction, address, reply.number)
    if not attempts:
        return "Belfry: No reminder is waiting for that answer."
    if len(attempts) > 1:
        keyword = "DONE" if reply.action is RecipientAction.ACKNOWLEDGE else "SNOOZE"
        choices = [
            f"{keyword} {attempt.reply_number} for {_describe_reminder(transaction, attempt)}"
            for attempt in attempts
        ]
        return "\n".join(["Belfry: Which one? Reply", *choices])
    return _apply_reply(transaction, attempts[0], reply.action)


def _find_referenced_attempts(transaction: Transaction, address: str, number: int | None) -> list[Attempt]:
    """Return one attempt for each delivery that the reply may mean."""
    conditions = (Attempt.address == address, build_recent_message_condition(transaction.now))
    lock_attempt_sources(transaction, *conditions)
    recent_attempts = lock_attempts(transaction.session, *conditions)
    # The reply is logged on the delivery's latest attempt that did not fail.
    recent_attempts.sort(
        key=lambda attempt: (attempt.result is not AttemptResult.FAILED, attempt.attempted_at)
    )
    attempts = list({attempt.delivery_id: attempt for attempt in recent_attempts}.values())
    if number is not None:
        return [attempt for attempt in attempts if attempt.reply_number == number][-1:]

    open_attempts = [attempt for attempt in attempts if _is_open(transaction, attempt)]
    escalating_attempts = [
        attempt for attempt in attempts if attempt.delivery.status is DeliveryStatus.ACTIVE
    ]
    return escalating_attempts or open_attempts or attempts[-1:]


def _apply_reply(transaction: Transaction, attempt: Attempt, action: RecipientAction) -> str:
    description = _describe_reminder(transaction, attempt)
    if attempt.delivery.status in CONFIRMED_STATUSES:
        return f"Belfry: {description} is already done."
    if not _is_open(transaction, attempt):
        return f"Belfry: {description} no longer needs an answer."
    apply_recipient_action(transaction, attempt, action, AcknowledgementMethod.REPLY)
    if action is RecipientAction.SNOOZE:
        return f"Belfry: {description} is snoozed for {RECIPIENT_SNOOZE_MINUTES} minutes."
    return f"Belfry: Thanks, {description} is marked done."


def _is_open(transaction: Transaction, attempt: Attempt) -> bool:
    return is_acknowledgeable(attempt.delivery.status, attempt.delivery.ended_at, transaction.now)


def _describe_reminder(transaction: Transaction, attempt: Attempt) -> str:
    content = build_reminder_content(transaction, attempt)
    return f'"{content.title}" ({content.time_text})'
