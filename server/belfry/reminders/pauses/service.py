from datetime import datetime

from sqlalchemy import ColumnElement

from belfry.contacts.models import Contact
from belfry.core.runtime import Transaction
from belfry.reminders.delivery import lifecycle, states
from belfry.reminders.delivery.models import Delivery, DeliveryStatus, Occurrence, OccurrenceStatus
from belfry.reminders.delivery.pause_rules import is_delivery_paused
from belfry.reminders.delivery.queries import lock_occurrences
from belfry.reminders.models import Reminder


def pause_reminder(transaction: Transaction, reminder: Reminder, until: datetime | None) -> None:
    reminder.start_pause(transaction.now, until)
    _stop_escalations(transaction, Occurrence.reminder_id == reminder.id)


def pause_contact(transaction: Transaction, contact: Contact, until: datetime | None) -> None:
    contact.start_pause(transaction.now, until)
    _stop_escalations(transaction, Occurrence.deliveries.any(Delivery.contact_id == contact.id))


def _stop_escalations(transaction: Transaction, condition: ColumnElement[bool]) -> None:
    """A snoozed delivery stays active, because the pause may be resumed before the snooze ends."""
    is_sending = Occurrence.status == OccurrenceStatus.SENDING
    for occurrence in lock_occurrences(transaction.session, is_sending, condition):
        for delivery in states.list_active_deliveries(occurrence):
            if not delivery.is_snoozed and is_delivery_paused(delivery, transaction.now):
                lifecycle.end_delivery(delivery, DeliveryStatus.PAUSED, transaction.now)
        lifecycle.refresh_occurrence(transaction, occurrence)
