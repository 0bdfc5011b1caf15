"""The stable number that identifies a delivery in a reply such as "DONE 2"."""

import zlib
from collections import defaultdict
from collections.abc import Sequence
from datetime import timedelta
from itertools import count
from uuid import UUID

from sqlalchemy import or_, select, text

from belfry.core.bulk_statements import match_any
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.models import Delivery, DeliveryStatus, Occurrence
from belfry.reminders.delivery.rows import AnyAttempt
from belfry.reminders.delivery.sent_messages import CONVERSATION_WINDOW, SentMessage
from belfry.reminders.delivery.states import LATE_ACKNOWLEDGEMENT_WINDOW, is_acknowledgeable

MIN_RESERVATION_PERIOD = timedelta(hours=24)
LOCK_ADDRESSES = text("SELECT pg_advisory_xact_lock(key) FROM unnest(CAST(:keys AS bigint[])) AS key")


def assign_reply_numbers(transaction: Transaction, attempts: Sequence[AnyAttempt]) -> dict[str | None, int]:
    """Set each attempt's `reply_number`, and return the count of open numbers of each address.

    A number stays reserved after an acknowledgement, and after its reminder is deleted. Only a later
    occurrence of the same reminder and slot inherits it, so a daily reminder has the same number every day.
    A delivery that restarts after another one took its number gets a new one.
    """
    now = transaction.now
    addresses = {attempt.address for attempt in attempts if attempt.address}
    lock_keys = sorted(zlib.crc32(address.encode()) for address in addresses)
    with transaction.session.no_autoflush as session:
        session.execute(LOCK_ADDRESSES, {"keys": lock_keys})
        reservations = session.execute(
            select(SentMessage.address, SentMessage.reply_number, SentMessage.delivery_id)
            .add_columns(Delivery.status, Delivery.ended_at, Delivery.role)
            .add_columns(Occurrence.reminder_id, Occurrence.slot)
            .outerjoin(Delivery, Delivery.id == SentMessage.delivery_id)
            .outerjoin(Occurrence, Occurrence.id == Delivery.occurrence_id)
            .where(match_any(SentMessage.address, addresses), SentMessage.sent_at > now - CONVERSATION_WINDOW)
            .where(SentMessage.reply_number.is_not(None))
            .where(
                or_(
                    SentMessage.sent_at >= now - MIN_RESERVATION_PERIOD,
                    Delivery.status == DeliveryStatus.ACTIVE,
                    Delivery.ended_at >= now - LATE_ACKNOWLEDGEMENT_WINDOW,
                )
            )
            .order_by(SentMessage.sent_at)
        ).all()

    numbers_by_address: dict[str | None, dict[UUID, int]] = defaultdict(dict)
    open_numbers_by_address: dict[str | None, set[int]] = defaultdict(set)
    numbers_by_series = {
        (row.address, row.reminder_id, row.slot, row.role): row.reply_number for row in reservations
    }
    last_delivery_ids = {(row.address, row.reply_number): row.delivery_id for row in reservations}
    for row in reservations:
        if row.delivery_id == last_delivery_ids[row.address, row.reply_number]:
            numbers_by_address[row.address][row.delivery_id] = row.reply_number
        if row.status and is_acknowledgeable(row.status, row.ended_at, now):
            open_numbers_by_address[row.address].add(row.reply_number)

    for attempt in attempts:
        delivery, numbers = attempt.delivery, numbers_by_address[attempt.address]
        reminder = delivery.occurrence.reminder
        series_key = (attempt.address, reminder.id, delivery.occurrence.slot, delivery.role)
        # Several dates of a source, such as an event or a bill, can await an answer at the same time.
        inherited_number = None if reminder.source_kind else numbers_by_series.get(series_key)
        used_numbers = set(numbers.values())
        unused_number = next(number for number in count(1) if number not in used_numbers)
        attempt.reply_number = numbers.setdefault(delivery.id, inherited_number or unused_number)
        open_numbers_by_address[attempt.address].add(numbers[delivery.id])
    return {address: len(open_numbers) for address, open_numbers in open_numbers_by_address.items()}
