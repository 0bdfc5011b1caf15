"""The log of who wrote to which address, which replies and opt-out links are matched against."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ForeignKey, Index, bindparam, delete, false, func, or_, select, text, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, Session, mapped_column

from belfry.core.bulk_statements import build_recordset
from belfry.core.database import Record
from belfry.core.protocols.channel_sender import (
    Channel,
    FailureReason,
    OutboundMessage,
    SendError,
    SendResult,
)
from belfry.core.runtime import Transaction

CONVERSATION_WINDOW = timedelta(days=7)
"""A reply without a token or quotation can be for any account that wrote to its address in this period."""


class SentMessage(Record):
    """`id` is that of the outbound message. The row outlives its reminder, and is not synced.

    A message that carries several reminders has a row for each attempt, all with one `shared_message_id`.
    """

    __tablename__ = "sent_messages"
    __table_args__ = (
        Index(None, "address", "sent_at"),
        Index(None, "provider_ref", postgresql_where=text("provider_ref IS NOT NULL")),
        Index(None, "provider_address", postgresql_where=text("provider_address IS NOT NULL")),
        Index(None, "shared_message_id", postgresql_where=text("shared_message_id IS NOT NULL")),
    )

    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    """Null after the account's deletion. The row keeps a late reply from matching another account."""
    sender_name: Mapped[str | None]
    is_to_owner: Mapped[bool]
    channel: Mapped[Channel]
    address: Mapped[str]
    first_line: Mapped[str]
    token: Mapped[str | None] = mapped_column(unique=True)
    delivery_id: Mapped[UUID | None]
    """Null unless the message is a reminder."""
    reply_number: Mapped[int | None]
    shared_message_id: Mapped[UUID | None]
    sent_at: Mapped[datetime]
    has_failed: Mapped[bool] = mapped_column(server_default=false())
    provider_ref: Mapped[str | None]
    provider_address: Mapped[str | None]
    missed_confirmation_at: Mapped[datetime | None]
    """When the recipient confirmed by link or keypad while the delivery was closed or deleted."""
    missed_snooze_at: Mapped[datetime | None]


@dataclass(frozen=True, slots=True)
class MessageOrigin:
    owner_id: UUID
    sender_name: str | None = None
    is_to_owner: bool = False
    delivery_id: UUID | None = None
    reply_number: int | None = None
    shared_message_id: UUID | None = None


def log_sent_messages(
    transaction: Transaction, messages: Sequence[tuple[OutboundMessage, MessageOrigin]]
) -> None:
    """Call this before the send, because a reply can arrive before the gateway responds."""
    rows = [
        {
            "id": message.id,
            "owner_id": origin.owner_id,
            "sender_name": origin.sender_name,
            "is_to_owner": origin.is_to_owner,
            "channel": message.channel,
            "address": message.address,
            "first_line": message.text.partition("\n")[0],
            "token": content.token if (content := message.reminder or message.conversation) else None,
            "delivery_id": origin.delivery_id,
            "reply_number": origin.reply_number,
            "shared_message_id": origin.shared_message_id,
            "sent_at": transaction.now,
        }
        for message, origin in messages
    ]
    if rows:
        statement = insert(SentMessage).from_select(
            list(rows[0]), build_recordset(SentMessage, rows).select()
        )
        retry_columns = ("sent_at", "first_line", "reply_number", "shared_message_id", "has_failed")
        retry_values = {name: statement.excluded[name] for name in retry_columns}
        # A retry can regroup the attempts, and a link that was already sent must keep working.
        token = func.coalesce(statement.excluded.token, SentMessage.token)
        transaction.session.connection().execute(
            statement.on_conflict_do_update(index_elements=["id"], set_={**retry_values, "token": token})
        )


def log_send_outcomes(
    session: Session, outcomes: Sequence[tuple[OutboundMessage, SendResult | SendError]]
) -> None:
    failed_ids = [
        message.id
        for message, outcome in outcomes
        if isinstance(outcome, SendError) and outcome.reason is not FailureReason.TIMEOUT
    ]
    mark_messages_failed(session, failed_ids)
    # Only WhatsApp's replies refer to the gateway's own ids.
    if rows := [
        {
            "message_id": message.id,
            "provider_ref": outcome.provider_ref,
            "provider_address": outcome.provider_address,
        }
        for message, outcome in outcomes
        if message.channel is Channel.WHATSAPP and isinstance(outcome, SendResult)
    ]:
        session.connection().execute(
            update(SentMessage).where(SentMessage.id == bindparam("message_id")), rows
        )


def mark_messages_failed(session: Session, message_ids: Collection[UUID]) -> None:
    if message_ids:
        has_id = or_(SentMessage.id.in_(message_ids), SentMessage.shared_message_id.in_(message_ids))
        session.execute(update(SentMessage).where(has_id).values(has_failed=True))


def find_sent_message(transaction: Transaction, token: str) -> SentMessage | None:
    """Return `None` for an unknown `token`, and for a message of a deleted account."""
    if not token.isalnum():
        return None
    query = select(SentMessage).where(SentMessage.token == token.lower(), SentMessage.owner_id.is_not(None))
    return transaction.session.scalar(query)


def find_message_id(transaction: Transaction, token: str) -> UUID | None:
    message = find_sent_message(transaction, token)
    return message.id if message else None


def anonymize_sent_messages(session: Session, owner_id: UUID) -> None:
    session.execute(delete(SentMessage).filter_by(owner_id=owner_id, is_to_owner=True))
    statement = update(SentMessage).filter_by(owner_id=owner_id)
    session.execute(statement.values(owner_id=None, sender_name=None, first_line="", token=None))
