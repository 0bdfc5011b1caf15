"""Words a batch of messages according to what their addresses were sent before, and logs them."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ARRAY, Text, Uuid, bindparam, exists, func, select

from belfry.core.channel_sender import Channel, OutboundMessage
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.messages import build_outbound_message
from belfry.reminders.delivery.models import Attempt
from belfry.reminders.delivery.reply_numbers import assign_reply_numbers
from belfry.reminders.delivery.sent_messages import (
    CONVERSATION_WINDOW,
    MessageOrigin,
    SentMessage,
    log_sent_messages,
)

INTRODUCING_CHANNELS = (Channel.SMS, Channel.EMAIL)
"""WhatsApp's templates and the call's script name Belfry in every message instead."""

_pairs = (
    func.unnest(bindparam("owner_ids", type_=ARRAY(Uuid)), bindparam("addresses", type_=ARRAY(Text)))
    .table_valued("owner_id", "address")
    .render_derived()
)
_has_message = exists().where(SentMessage.address == _pairs.c.address, ~SentMessage.has_failed)
SELECT_HISTORIES = select(
    _pairs.c.owner_id,
    _pairs.c.address,
    _has_message.where(
        SentMessage.owner_id == _pairs.c.owner_id, SentMessage.channel.in_(INTRODUCING_CHANNELS)
    ),
    _has_message.where(
        SentMessage.owner_id.is_distinct_from(_pairs.c.owner_id), SentMessage.sent_at > bindparam("since")
    ),
)


@dataclass(frozen=True, slots=True)
class AddressHistory:
    has_introduction: bool
    has_other_sender: bool


def prepare_messages(transaction: Transaction, attempts: Sequence[Attempt]) -> list[OutboundMessage]:
    """Return the message of each attempt. It shows its reply number if a bare DONE would be ambiguous."""
    ambiguous_addresses = assign_reply_numbers(transaction, attempts)
    keys = [(attempt.delivery.occurrence.owner_id, attempt.address) for attempt in attempts]
    histories = load_address_histories(transaction, set(keys))
    entries = []
    for attempt, key in zip(attempts, keys, strict=True):
        message = build_outbound_message(
            transaction,
            attempt,
            shows_reply_number=attempt.address in ambiguous_addresses or histories[key].has_other_sender,
            is_first_message=not histories[key].has_introduction,
        )
        origin = MessageOrigin(
            owner_id=attempt.delivery.occurrence.owner_id,
            sender_name=message.reminder.sender_name if message.reminder else None,
            is_to_owner=attempt.delivery.is_owner,
            delivery_id=attempt.delivery.id,
            reply_number=attempt.reply_number,
        )
        entries.append((message, origin))
    log_sent_messages(transaction, entries)
    return [message for message, _origin in entries]


def load_address_histories(
    transaction: Transaction, keys: Collection[tuple[UUID, str | None]]
) -> dict[tuple[UUID, str | None], AddressHistory]:
    """Return the history of each `(owner_id, address)` in `keys`."""
    parameters = {
        "owner_ids": [owner_id for owner_id, _address in keys],
        "addresses": [address for _owner_id, address in keys],
        "since": transaction.now - CONVERSATION_WINDOW,
    }
    rows = transaction.session.connection().execute(SELECT_HISTORIES, parameters)
    return {(owner_id, address): AddressHistory(*flags) for owner_id, address, *flags in rows}
