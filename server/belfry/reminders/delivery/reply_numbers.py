"""The stable number that identifies a delivery in a reply such as "DONE 2"."""

import zlib
from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from itertools import count
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select, text

from belfry.core.runtime import Transaction
from belfry.reminders.delivery.lifecycle import LATE_ACKNOWLEDGEMENT_WINDOW, is_acknowledgeable
from belfry.reminders.delivery.models import Attempt, Delivery

MAX_MESSAGE_AGE = timedelta(days=7)
LOCK_ADDRESSES = text("SELECT pg_advisory_xact_lock(key) FROM unnest(CAST(:keys AS bigint[])) AS key")


def build_recent_message_condition(now: datetime) -> ColumnElement[bool]:
    """Match the attempts that a reply may refer to. Their numbers stay reserved after an acknowledgement."""
    return and_(
        Attempt.reply_number.is_not(None),
        Attempt.attempted_at > now - MAX_MESSAGE_AGE,
        or_(Delivery.ended_at.is_(None), Delivery.ended_at >= now - LATE_ACKNOWLEDGEMENT_WINDOW),
    )


def assign_reply_numbers(transaction: Transaction, attempts: Sequence[Attempt]) -> set[str | None]:
    """Set each attempt's `reply_number`, and return the addresses that have several open deliveries."""
    addresses = {attempt.address for attempt in attempts if attempt.address}
    lock_keys = sorted(zlib.crc32(address.encode()) for address in addresses)
    with transaction.session.no_autoflush as session:
        session.execute(LOCK_ADDRESSES, {"keys": lock_keys})
        recent_messages = session.execute(
            select(Attempt.address, Attempt.reply_number, Delivery.id, Delivery.status, Delivery.ended_at)
            .join(Delivery)
            .where(Attempt.address.in_(addresses), build_recent_message_condition(transaction.now))
        ).all()

    numbers_by_address: dict[str | None, dict[UUID, int]] = defaultdict(dict)
    open_ids_by_address: dict[str | None, set[UUID]] = defaultdict(set)
    for message in recent_messages:
        numbers_by_address[message.address][message.id] = message.reply_number
        if is_acknowledgeable(message.status, message.ended_at, transaction.now):
            open_ids_by_address[message.address].add(message.id)

    for attempt in attempts:
        numbers = numbers_by_address[attempt.address]
        unused_number = next(number for number in count(1) if number not in numbers.values())
        attempt.reply_number = numbers.setdefault(attempt.delivery.id, unused_number)
        open_ids_by_address[attempt.address].add(attempt.delivery.id)
    return {address for address, delivery_ids in open_ids_by_address.items() if len(delivery_ids) > 1}
