"""Replies that could be for several accounts. Nobody sees their text until the recipient names one."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from string import ascii_uppercase

from sqlalchemy import select

from belfry.core.protocols.push_sender import NotificationKind, PushMessage
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.models import Delivery, Occurrence, OwnerNotice
from belfry.reminders.delivery.sent_messages import SentMessage
from belfry.reminders.delivery.states import is_acknowledgeable
from belfry.reminders.replies import answers, matching
from belfry.reminders.replies.consent import CONSENT_INTENTS, apply_consent_change
from belfry.reminders.replies.interpretation.interpreter import ReplyIntent
from belfry.reminders.replies.models import Reply, ReplyOutcome

QUESTION_VALIDITY = timedelta(hours=24)
CHOICE_FILLER_WORDS = {"it", "its", "s", "is", "was", "that", "for", "to", "please", "thanks", "reply"}


@dataclass(frozen=True)
class Choice:
    reply: Reply
    """The unmatched reply."""
    message: SentMessage
    """The chosen account's latest message before `reply`."""


def apply_unmatched_reply(
    transaction: Transaction, reply: Reply, intent: ReplyIntent, recent_messages: Sequence[SentMessage]
) -> str | None:
    """Set the outcome of `reply`, and return the answer to the recipient."""
    if intent is ReplyIntent.AUTOMATIC:
        reply.outcome = ReplyOutcome.AUTOMATIC
        return None
    if intent in CONSENT_INTENTS:
        return apply_consent_change(transaction, reply, intent)

    senders = matching.list_senders(
        recent_messages or matching.list_all_messages(transaction.session, reply.address)
    )
    candidates = sorted((message for message in senders if message.owner_id), key=answers.get_sender_name)
    lines = [answers.describe_senders(candidates)] if intent is ReplyIntent.HELP else []
    if candidates:
        _notify_waiting_owners(transaction, reply, recent_messages)
        reply.candidate_ids = [message.id for message in candidates]
        lines.append(_build_question(reply, dict(zip(ascii_uppercase, candidates, strict=False))))
    elif not reply.is_sender_verified:
        # Belfry never wrote to this address, and an answer to spam would go to a forged sender.
        return None
    elif not _list_unmatched_replies(transaction, reply.address, QUESTION_VALIDITY)[1:]:
        lines.append("We can't tell who your message is for, so nobody has seen it.")
    return "\n".join(lines) or None


def find_choice(transaction: Transaction, reply: Reply) -> Choice | None:
    """Return the account that `reply` names, by its letter or name, in answer to the latest question."""
    unmatched_reply = _find_questioned_reply(transaction, reply.address)
    words = _split_words(reply.text) - CHOICE_FILLER_WORDS
    if unmatched_reply is None or not words:
        return None
    messages = [
        message
        for letter, message in _load_candidates(transaction, unmatched_reply).items()
        if words <= {letter.casefold(), *_split_words(answers.get_sender_name(message), min_length=2)}
    ]
    return Choice(unmatched_reply, messages[0]) if len(messages) == 1 else None


def build_next_question(transaction: Transaction, address: str) -> str | None:
    reply = _find_questioned_reply(transaction, address)
    candidates = _load_candidates(transaction, reply) if reply else {}
    return _build_question(reply, candidates) if reply and candidates else None


def _list_unmatched_replies(transaction: Transaction, address: str, max_age: timedelta) -> Sequence[Reply]:
    return transaction.session.scalars(
        select(Reply)
        .filter_by(address=address, outcome=ReplyOutcome.UNMATCHED)
        .where(Reply.received_at > transaction.now - max_age)
        .order_by(Reply.received_at.desc())
    ).all()


def _find_questioned_reply(transaction: Transaction, address: str) -> Reply | None:
    replies = _list_unmatched_replies(transaction, address, QUESTION_VALIDITY)
    return next((reply for reply in replies if reply.candidate_ids), None)


def _load_candidates(transaction: Transaction, reply: Reply) -> dict[str, SentMessage]:
    """Return the messages that the question offered, by letter, without those of deleted accounts."""
    messages = [
        *matching.list_recent_messages(transaction.session, reply.address, reply.received_at),
        *transaction.session.scalars(select(SentMessage).where(SentMessage.id.in_(reply.candidate_ids))),
    ]
    messages_by_id = {message.id: message for message in messages if message.owner_id}
    return {
        letter: messages_by_id[message_id]
        for letter, message_id in zip(ascii_uppercase, reply.candidate_ids, strict=False)
        if message_id in messages_by_id
    }


def _build_question(reply: Reply, candidates: dict[str, SentMessage]) -> str:
    names = [answers.get_sender_name(message) for message in candidates.values()]
    lines = [f"Who is {answers.quote_text(reply.text) if reply.text else 'your message'} for? Reply"]
    for (letter, message), name in zip(candidates.items(), names, strict=True):
        needs_detail = names.count(name) > 1 and message.first_line
        lines.append(f"{letter} for {answers.quote_text(message.first_line) if needs_detail else name}")
    return "\n".join(lines)


def _split_words(text: str, min_length: int = 1) -> set[str]:
    return {word for word in re.findall(r"\w+", text.casefold()) if len(word) >= min_length}


def _notify_waiting_owners(transaction: Transaction, reply: Reply, messages: Sequence[SentMessage]) -> None:
    """Tell each account with an open delivery to the address, at most once an hour, and without the text."""
    if _list_unmatched_replies(transaction, reply.address, timedelta(hours=1))[1:]:
        return
    rows = transaction.session.execute(
        select(Occurrence.owner_id, Delivery.contact_id, Delivery.recipient_name)
        .add_columns(Delivery.status, Delivery.ended_at)
        .join(Occurrence.deliveries)
        .where(
            Delivery.id.in_({message.delivery_id for message in messages}), Delivery.contact_id.is_not(None)
        )
    )
    open_rows = {
        row.owner_id: row for row in rows if is_acknowledgeable(row.status, row.ended_at, transaction.now)
    }
    for row in open_rows.values():
        title = f"A reply from {row.recipient_name} couldn't be matched"
        body = "We've asked them who it is for."
        link = f"messages/{row.contact_id}"
        push_message = PushMessage(row.owner_id, NotificationKind.REPLY, title, body, link)
        transaction.runtime.push_sender.send(transaction, [push_message])
        transaction.session.add(
            OwnerNotice(owner_id=row.owner_id, text=f"{title}. {body}", due_at=transaction.now, is_reply=True)
        )
