"""Which steps a pause stops. The app has the same rule in `pauses.ts`."""

from datetime import datetime

from belfry.reminders.delivery.models import Delivery, DeliveryRole
from belfry.reminders.delivery.rows import AnyDelivery
from belfry.reminders.models import MANAGED_SOURCES


def is_delivery_paused(delivery: AnyDelivery, instant: datetime) -> bool:
    reminder, contact = delivery.occurrence.reminder, delivery.contact
    if _is_exempt_from_pauses(delivery):
        return False
    return reminder.is_paused_at(instant) or (contact is not None and contact.is_paused_at(instant))


def is_due_step_paused(delivery: AnyDelivery, now: datetime) -> bool:
    """A step that fell due during a pause stays paused if the engine reaches it after the pause."""
    if delivery.due_at is None or delivery.due_at > now:
        return False
    return is_delivery_paused(delivery, now) or is_delivery_paused(delivery, delivery.due_at)


def was_paused_after_end(delivery: Delivery) -> bool:
    """Return whether a pause started after the recipient's last channel, which stops their backups."""
    start_times = _list_pause_start_times(delivery)
    return delivery.ended_at is not None and any(start >= delivery.ended_at for start in start_times)


def has_pause_started_between(delivery: Delivery, start_at: datetime, end_at: datetime) -> bool:
    """`end_at` is exclusive. The pause may have been resumed since."""
    if _is_exempt_from_pauses(delivery):
        return False
    return any(start_at <= paused_at < end_at for paused_at in _list_pause_start_times(delivery))


def _is_exempt_from_pauses(delivery: AnyDelivery) -> bool:
    """A contact's pause does not stop team alerts, event messages, or alerts to them as a backup."""
    reminder = delivery.occurrence.reminder
    is_recipient = delivery.role is DeliveryRole.RECIPIENT
    return reminder.source_kind in MANAGED_SOURCES or reminder.is_informational or not is_recipient


def _list_pause_start_times(delivery: Delivery) -> list[datetime]:
    records = [delivery.occurrence.reminder, delivery.contact]
    return [record.paused_at for record in records if record and record.paused_at]
