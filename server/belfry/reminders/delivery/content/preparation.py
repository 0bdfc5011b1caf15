"""Words a batch of messages according to what their addresses were sent before, and logs them."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass, replace
from datetime import timedelta
from itertools import chain
from uuid import UUID

from sqlalchemy import ARRAY, Text, Uuid, bindparam, exists, func, select

from belfry.core.protocols.channel_sender import Channel, OutboundMessage
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.actions.recipient_actions import RECIPIENT_SNOOZE_MINUTES
from belfry.reminders.delivery.content.backup_content import find_backup_content
from belfry.reminders.delivery.content.messages import build_outbound_message
from belfry.reminders.delivery.content.reply_numbers import assign_reply_numbers
from belfry.reminders.delivery.models import DeliveryRole
from belfry.reminders.delivery.rows import AnyAttempt
from belfry.reminders.delivery.sent_messages import (
    CONVERSATION_WINDOW,
    MessageOrigin,
    SentMessage,
    log_sent_messages,
)
from belfry.reminders.delivery.step_plan import can_snooze

INTRODUCING_CHANNELS = (Channel.SMS, Channel.EMAIL)
"""WhatsApp's templates and the call's script name Belfry in every message instead."""
MAX_CALL_DURATION = timedelta(minutes=3)
MAX_LIST_LENGTH = 1200
MAX_WHATSAPP_LIST_LENGTH = 600
"""A longer list of reminders would be cut off in a template's parameter."""
ITEM_OVERHEAD_LENGTH = 30
"""Allows for an item's number, time and amount."""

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


def group_attempts(attempts: Sequence[AnyAttempt]) -> list[list[AnyAttempt]]:
    """Split one channel's `attempts` into those of each message, in the order of their titles."""
    groups_by_key: dict[object, list[list[AnyAttempt]]] = defaultdict(list)
    for attempt in sorted(
        attempts, key=lambda attempt: attempt.delivery.occurrence.reminder.title.casefold()
    ):
        delivery = attempt.delivery
        backup = find_backup_content(delivery)
        sender_name = delivery.occurrence.reminder.sender_name
        groups = groups_by_key[delivery.group_key or delivery.id, attempt.address, sender_name, backup]
        if groups and _fits_one_message([*groups[-1], attempt]):
            groups[-1].append(attempt)
        else:
            groups.append([attempt])
    claim_order = {attempt: index for index, attempt in enumerate(attempts)}
    return sorted(chain(*groups_by_key.values()), key=lambda group: claim_order[group[0]])


def prepare_messages(
    transaction: Transaction, groups: Sequence[Sequence[AnyAttempt]]
) -> list[OutboundMessage]:
    """Return the message of each group. It asks for its reply numbers if a bare DONE would be ambiguous."""
    open_counts = assign_reply_numbers(
        transaction,
        [attempt for attempt in chain(*groups) if attempt.delivery.role is not DeliveryRole.FOLLOW_UP],
    )
    keys = [(group[0].delivery.occurrence.owner_id, group[0].address) for group in groups]
    histories = load_address_histories(transaction, set(keys))
    messages, entries = [], []
    for group, key in zip(groups, keys, strict=True):
        has_other_reminders = open_counts.get(group[0].address, 0) > len(group)
        message = build_outbound_message(
            transaction,
            group,
            shows_reply_number=has_other_reminders or histories[key].has_other_sender,
            is_first_message=not histories[key].has_introduction,
        )
        if message.channel is Channel.VOICE:
            message = _add_snooze_offer(transaction, message, group)
        messages.append(message)
        for attempt in group:
            attempt.shared_message_id = message.id if len(group) > 1 else None
            entries.append(_build_log_entry(message, attempt))
    log_sent_messages(transaction, entries)
    return messages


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


def _add_snooze_offer(
    transaction: Transaction, call: OutboundMessage, attempts: Sequence[AnyAttempt]
) -> OutboundMessage:
    """A call responds to a key before the snooze is applied, so it must know the result in advance."""
    assert call.reminder is not None
    until = transaction.now + MAX_CALL_DURATION + timedelta(minutes=RECIPIENT_SNOOZE_MINUTES)
    offers_snooze = any(can_snooze(transaction, attempt.delivery, until) for attempt in attempts)
    return replace(call, reminder=replace(call.reminder, offers_snooze=offers_snooze))


def _fits_one_message(attempts: Sequence[AnyAttempt]) -> bool:
    reminders = [attempt.delivery.occurrence.reminder for attempt in attempts]
    length = sum(
        len(reminder.title) + len(reminder.body or "") + ITEM_OVERHEAD_LENGTH for reminder in reminders
    )
    return length <= (
        MAX_WHATSAPP_LIST_LENGTH if attempts[0].channel is Channel.WHATSAPP else MAX_LIST_LENGTH
    )


def _build_log_entry(message: OutboundMessage, attempt: AnyAttempt) -> tuple[OutboundMessage, MessageOrigin]:
    """Only the row of the message's first attempt gets its token."""
    delivery = attempt.delivery
    origin = MessageOrigin(
        owner_id=delivery.occurrence.owner_id,
        sender_name=message.reminder.sender_name if message.reminder else None,
        is_to_owner=delivery.is_owner,
        delivery_id=None if delivery.role is DeliveryRole.FOLLOW_UP else delivery.id,
        reply_number=attempt.reply_number,
        shared_message_id=attempt.shared_message_id,
    )
    return message if attempt.id == message.id else replace(message, id=attempt.id, reminder=None), origin
