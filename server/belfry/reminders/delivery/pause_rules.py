"""Which steps a pause stops. The app has the same rule in `pauses.ts`."""

from datetime import datetime

from belfry.reminders.delivery.models import Delivery, DeliveryRole
from belfry.reminders.delivery.rows import AnyDelivery
from belfry.reminders.models import MANAGED_SOURCES


def is_delivery_paused(delivery: AnyDelivery, instant: datetime) -> bool:
    """A contact's pause does not stop team alerts, event messages, or alerts to them as a backup."""
    reminder, contact = delivery.occurrence.reminder, delivery.contact
    is_recipient = delivery.role is DeliveryRole.RECIPIENT
    if reminder.source_kind in MANAGED_SOURCES or reminder.is_informational or not is_recipient:
        return False
    return reminder.is_paused_at(instant) or (contact is not None and contact.is_paused_at(instant))


def is_due_step_paused(delivery: AnyDelivery, now: datetime) -> bool:
    """A step that fell due during a pause stays paused if the engine reaches it after the pause."""
    if delivery.due_at is None or delivery.due_at > now:
        return False
    return is_delivery_paused(delivery, now) or is_delivery_paused(delivery, delivery.due_at)


def was_paused_after_end(delivery: Delivery) -> bool:
    """Return whether a pause started after the recipient's last channel, which stops their backups."""
    records = [delivery.occurrence.reminder, delivery.contact]
    start_times = [record.paused_at for record in records if record and record.paused_at]
    return delivery.ended_at is not None and any(start >= delivery.ended_at for start in start_times)
