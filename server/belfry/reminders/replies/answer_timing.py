"""Decides from a reply's time whether it certainly answers the message that it was matched to."""

from datetime import timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import exists, or_, select

from belfry.core.runtime import Transaction
from belfry.reminders.delivery.content.messages import is_event_reminder
from belfry.reminders.delivery.models import Attempt, Delivery, DeliveryStatus, Occurrence
from belfry.reminders.delivery.recipients import get_recipient
from belfry.reminders.models import Reminder
from belfry.reminders.replies import answers
from belfry.reminders.replies.matching import Match
from belfry.reminders.replies.models import Reply

MAX_CLOCK_SKEW = timedelta(seconds=30)
ANSWER_WINDOW = timedelta(hours=3)
"""An answer can be about a message this long after it was sent, or a reminder this long before it is due."""


def is_attempt_meant(transaction: Transaction, reply: Reply, match: Match, attempt: Attempt) -> bool:
    if match.numbered_messages:
        return not _is_number_due_again(reply, attempt) or _was_date_shown(transaction, reply, attempt)
    if match.is_explicit:
        return True
    if match.has_unknown_quotation or precedes_delivery(reply, attempt):
        return False
    is_event = is_event_reminder(attempt.delivery.occurrence.reminder)
    return is_event or _is_bare_answer_timely(transaction, reply, attempt)


def precedes_delivery(reply: Reply, attempt: Attempt) -> bool:
    return attempt.delivery.attempts[0].attempted_at > reply.sent_at + MAX_CLOCK_SKEW


def _is_bare_answer_timely(transaction: Transaction, reply: Reply, attempt: Attempt) -> bool:
    delivery, occurrence = attempt.delivery, attempt.delivery.occurrence
    age = reply.sent_at - attempt.attempted_at
    if age <= ANSWER_WINDOW:
        is_next_occurrence_nearer = occurrence.has_expired(reply.sent_at + age)
        return delivery.status is DeliveryStatus.ACTIVE or not is_next_occurrence_nearer
    time_zone = ZoneInfo((get_recipient(delivery) or occurrence.reminder).time_zone)
    message_date = attempt.attempted_at.astimezone(time_zone).date()
    if occurrence.expires_at and message_date != reply.sent_at.astimezone(time_zone).date():
        return False
    return not _has_later_reminder(transaction, reply, attempt)


def _has_later_reminder(transaction: Transaction, reply: Reply, attempt: Attempt) -> bool:
    """Return whether the recipient has a reminder due between `attempt` and `ANSWER_WINDOW` after `reply`."""
    delivery, until = attempt.delivery, reply.sent_at + ANSWER_WINDOW
    is_upcoming = exists().where(
        Reminder.owner_id == reply.owner_id,
        Reminder.includes_owner
        if delivery.is_owner
        else Reminder.recipient_ids.contains([delivery.contact_id]),
        Reminder.next_due_at <= until,
    )
    is_stored = exists().where(
        Occurrence.owner_id == reply.owner_id,
        Occurrence.id != delivery.occurrence_id,
        Occurrence.scheduled_at > attempt.attempted_at,
        Occurrence.scheduled_at <= until,
        Delivery.occurrence_id == Occurrence.id,
        Delivery.is_owner if delivery.is_owner else Delivery.contact_id == delivery.contact_id,
    )
    query = select(or_(is_upcoming, is_stored))
    return delivery.occurrence.has_expired(until) or bool(transaction.session.scalar(query))


def _is_number_due_again(reply: Reply, attempt: Attempt) -> bool:
    """A daily reminder has the same reply number every day."""
    occurrence, until = attempt.delivery.occurrence, reply.sent_at + ANSWER_WINDOW
    return occurrence.has_expired(until) and until - occurrence.scheduled_at >= timedelta(days=1)


def _was_date_shown(transaction: Transaction, reply: Reply, attempt: Attempt) -> bool:
    """Return whether a recent answer from Belfry named the occurrence of `attempt`."""
    has_answer = exists().where(
        Reply.address == reply.address,
        Reply.received_at >= reply.received_at - ANSWER_WINDOW,
        Reply.answer.contains(answers.describe_reminder(transaction, attempt), autoescape=True),
    )
    return bool(transaction.session.scalar(select(has_answer)))
