"""The stable number that identifies a delivery in a reply such as "DONE 2"."""

import zlib
from collections import defaultdict
from collections.abc import Sequence
from datetime import timedelta
from itertools import count
from uuid import UUID

from sqlalchemy import or_, select, text

from belfry.core.runtime import Transaction
from belfry.reminders.delivery.lifecycle import LATE_ACKNOWLEDGEMENT_WINDOW, is_acknowledgeable
from belfry.reminders.delivery.models import Attempt, Delivery, DeliveryStatus
from belfry.reminders.delivery.sent_messages import CONVERSATION_WINDOW, SentMessage

MIN_RESERVATION_PERIOD = timedelta(hours=24)
LOCK_ADDRESSES = text("SELECT pg_advisory_xact_lock(key) FROM unnest(CAST(:keys AS bigint[])) AS key")


def assign_reply_numbers(transaction: Transaction, attempts: Sequence[Attempt]) -> dict[str | None, int]:
    """Set each attempt's `reply_number`, and return the number of open deliveries of each address.

    A number stays reserved after an acknowledgement, and after its reminder is deleted.
    """
    now = transaction.now
    addresses = {attempt.address for attempt in attempts if attempt.address}
    lock_keys = sorted(zlib.crc32(address.encode()) for address in addresses)
    with transaction.session.no_autoflush as session:
        session.execute(LOCK_ADDRESSES, {"keys": lock_keys})
        reservations = session.execute(
            select(SentMessage.address, SentMessage.reply_number, SentMessage.delivery_id)
            .add_columns(Delivery.status, Delivery.ended_at)
            .outerjoin(Delivery, Delivery.id == SentMessage.delivery_id)
            .where(SentMessage.address.in_(addresses), SentMessage.sent_at > now - CONVERSATION_WINDOW)
            .where(SentMessage.reply_number.is_not(None))
            .where(
                or_(
                    SentMessage.sent_at >= now - MIN_RESERVATION_PERIOD,
                    Delivery.status == DeliveryStatus.ACTIVE,
                    Delivery.ended_at >= now - LATE_ACKNOWLEDGEMENT_WINDOW,
                )
            )
        ).all()

    numbers_by_address: dict[str | None, dict[UUID, int]] = defaultdict(dict)
    open_ids_by_address: dict[str | None, set[UUID]] = defaultdict(set)
    for row in reservations:
        numbers_by_address[row.address][row.delivery_id] = row.reply_number
        if row.status and is_acknowledgeable(row.status, row.ended_at, now):
            open_ids_by_address[row.address].add(row.delivery_id)

    for attempt in attempts:
        numbers = numbers_by_address[attempt.address]
        unused_number = next(number for number in count(1) if number not in numbers.values())
        attempt.reply_number = numbers.setdefault(attempt.delivery.id, unused_number)
        open_ids_by_address[attempt.address].add(attempt.delivery.id)
    return {address: len(delivery_ids) for address, delivery_ids in open_ids_by_address.items()}
