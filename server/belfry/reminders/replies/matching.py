"""Finds who sent a reply, and which sent message, and so which account, it answers."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from belfry.accounts.models import User
from belfry.channels.inbound import InboundReply
from belfry.core.runtime import Transaction
from belfry.invitations.creation import VALIDITY_DAYS
from belfry.invitations.models import Invitation
from belfry.reminders.delivery.sent_messages import CONVERSATION_WINDOW, SentMessage, find_sent_message
from belfry.reminders.replies.interpretation.interpreter import Interpretation, ReplyIntent

NUMBERED_INTENTS = (ReplyIntent.CONFIRM, ReplyIntent.SNOOZE, ReplyIntent.DECLINE)


@dataclass(frozen=True)
class Match:
    message: SentMessage
    is_explicit: bool = False
    """True if a token, a quotation or a reply number names `message`; otherwise it is only the latest."""
    has_unknown_quotation: bool = False
    """True if the reply quotes a message that is not in the log, such as one of Belfry's answers."""
    numbered_messages: Sequence[SentMessage] = ()
    """The latest message of each reply number, if the reply gives numbers."""


def find_referenced_message(transaction: Transaction, inbound: InboundReply) -> SentMessage | None:
    if inbound.token:
        return find_sent_message(transaction, inbound.token)
    if inbound.quoted_provider_ref:
        is_quoted = SentMessage.provider_ref == inbound.quoted_provider_ref
        return _find_latest_message(transaction.session, is_quoted)
    return None


def resolve_sender_address(session: Session, inbound: InboundReply) -> str | None:
    """Prefer the reading of the gateway's sender id that Belfry has written to."""
    message = None
    if inbound.provider_address:
        message = _find_latest_message(session, SentMessage.provider_address == inbound.provider_address)
    if message is None and inbound.alternative_addresses:
        readings = [inbound.address, *inbound.alternative_addresses]
        message = _find_latest_message(session, SentMessage.address.in_(readings))
    return message.address if message else inbound.address


def list_recent_messages(session: Session, address: str, until: datetime) -> list[SentMessage]:
    """Return what `address` got in the `CONVERSATION_WINDOW` before `until`, newest first."""
    since = until - CONVERSATION_WINDOW
    query = select(SentMessage).where(
        SentMessage.address == address, SentMessage.sent_at.between(since, until), ~SentMessage.has_failed
    )
    messages = [*session.scalars(query), *_list_invitations(session, address, since, until)]
    return sorted(messages, key=lambda message: (message.sent_at, message.delivery_id is None), reverse=True)


def list_all_messages(session: Session, address: str) -> Sequence[SentMessage]:
    """Return everything in the log that `address` got, newest first."""
    return session.scalars(
        select(SentMessage)
        .where(SentMessage.address == address, ~SentMessage.has_failed)
        .order_by(SentMessage.sent_at.desc())
    ).all()


def list_senders(messages: Iterable[SentMessage]) -> list[SentMessage]:
    """Return the first message of each account in `messages`."""
    return list({message.owner_id: message for message in reversed(list(messages))}.values())


def match_message(
    messages: Sequence[SentMessage], interpretation: Interpretation, has_unknown_reference: bool = False
) -> Match | None:
    """Return the one of `messages`, which are newest first, that a reply answers, if one account fits."""
    named_messages = _list_named_messages(messages, interpretation)
    if len(list_senders(named_messages or messages)) != 1:
        return None
    if named_messages:
        numbered_messages = named_messages if interpretation.numbers else []
        return Match(named_messages[0], is_explicit=True, numbered_messages=numbered_messages)
    return Match(messages[0], has_unknown_quotation=has_unknown_reference or bool(interpretation.quotation))


def _list_named_messages(
    messages: Sequence[SentMessage], interpretation: Interpretation
) -> list[SentMessage]:
    if quotation := interpretation.quotation:
        linked_messages = [message for message in messages if message.token and message.token in quotation]
        return linked_messages or [message for message in messages if _is_quoted(message, quotation)]
    if interpretation.intent in NUMBERED_INTENTS:
        messages_by_number = {message.reply_number: message for message in reversed(messages)}
        if messages_by_number.keys() >= set(interpretation.numbers):
            return [messages_by_number[number] for number in interpretation.numbers]
    return []


def _is_quoted(message: SentMessage, quotation: str) -> bool:
    """Phones shorten a quotation, and can replace its line breaks."""
    quoted_text, first_line = " ".join(quotation.split()).rstrip(".… "), " ".join(message.first_line.split())
    return bool(quoted_text and first_line) and (
        quoted_text.startswith(first_line) or first_line.startswith(quoted_text)
    )


def _find_latest_message(session: Session, condition: ColumnElement[bool]) -> SentMessage | None:
    return session.scalar(select(SentMessage).where(condition).order_by(SentMessage.sent_at.desc()).limit(1))


def _list_invitations(session: Session, address: str, since: datetime, until: datetime) -> list[SentMessage]:
    """Invitations come from the same number. They are returned as messages that are not stored."""
    validity = timedelta(days=VALIDITY_DAYS)
    rows = session.execute(
        select(Invitation.id, Invitation.owner_id, Invitation.expires_at, User.name)
        .join(User, User.id == Invitation.owner_id)
        .where(Invitation.address == address)
        .where(Invitation.expires_at.between(since + validity, until + validity))
    )
    return [
        SentMessage(
            id=row.id,
            owner_id=row.owner_id,
            sender_name=row.name,
            is_to_owner=False,
            address=address,
            first_line="",
            sent_at=row.expires_at - validity,
        )
        for row in rows
    ]
