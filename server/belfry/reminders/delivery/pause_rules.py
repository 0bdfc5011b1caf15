"""Which steps a pause stops. The app has the same rule in `pauses.ts`."""

from datetime import datetime

from belfry.reminders.delivery.models import Delivery
from belfry.reminders.models import MANAGED_SOURCES


def is_delivery_paused(delivery: Delivery, instant: datetime) -> bool:
    """A contact's pause does not stop team alerts or the messages about an event that they attend."""
    reminder, contact = delivery.occurrence.reminder, delivery.contact
    if reminder.source_kind in MANAGED_SOURCES or reminder.is_informational:
        return False
    return reminder.is_paused_at(instant) or (contact is not None and contact.is_paused_at(instant))


def is_due_step_paused(delivery: Delivery, now: datetime) -> bool:
    """A step that fell due during a pause stays paused if the engine reaches it after the pause."""
    if delivery.due_at is None or delivery.due_at > now:
        return False
    return is_delivery_paused(delivery, now) or is_delivery_paused(delivery, delivery.due_at)
