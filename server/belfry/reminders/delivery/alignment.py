"""Decides what a change of schedule means for a stored occurrence. `reminder_changes` applies it."""

from enum import Enum, auto

from belfry.core.repeats.recurrence import PlannedOccurrence
from belfry.core.runtime import Transaction
from belfry.reminders.delivery import states
from belfry.reminders.delivery.models import DeliveryStatus, Occurrence, OccurrenceStatus
from belfry.reminders.models import SourceKind
from belfry.reminders.sources import find_source


class Alignment(Enum):
    KEEP = auto()
    CANCEL = auto()
    """The reminder's own schedule no longer has the occurrence."""
    WITHDRAW = auto()
    """The source has left the date or moved into the past."""
    REINSTATE = auto()
    """The source has returned after a withdrawal."""
    REOPEN = auto()
    """A confirmation no longer applies."""
    MOVE = auto()


def choose_alignment(
    transaction: Transaction, occurrence: Occurrence, planned: PlannedOccurrence | None, is_next: bool
) -> Alignment:
    """`planned` is the occurrence under the new schedule. `is_next` includes a lead that is due at once."""
    reminder, now = occurrence.reminder, transaction.now
    if planned is None:
        return Alignment.WITHDRAW if reminder.lead else Alignment.CANCEL
    # A move between two past times keeps the occurrence; `announcements` tells the contacts.
    is_moved = (
        planned.due_at != occurrence.scheduled_at and max(planned.due_at, occurrence.scheduled_at) > now
    )
    if reminder.lead and is_moved and planned.due_at < reminder.due_at:
        return Alignment.WITHDRAW
    if planned.due_at > now and _is_confirmation_obsolete(transaction, occurrence, is_moved):
        return Alignment.REOPEN
    is_upcoming = planned.due_at > now or is_next
    if reminder.lead and is_upcoming and any(map(states.is_withdrawn, occurrence.deliveries)):
        return Alignment.REINSTATE
    return Alignment.MOVE if is_moved else Alignment.KEEP


def _is_confirmation_obsolete(transaction: Transaction, occurrence: Occurrence, is_moved: bool) -> bool:
    """Return whether a confirmed event has moved, or only the owner confirmed an open task or habit day."""
    kind = occurrence.reminder.source_kind
    if kind is SourceKind.EVENT:
        return is_moved and any(item.status in states.CONFIRMED_STATUSES for item in occurrence.deliveries)
    if kind not in (SourceKind.TASK, SourceKind.HABIT):
        return False
    is_confirmed_by_owner = occurrence.status is OccurrenceStatus.ACKNOWLEDGED and all(
        delivery.is_owner or delivery.status is not DeliveryStatus.ACKNOWLEDGED
        for delivery in occurrence.deliveries
    )
    source = find_source(transaction, occurrence.reminder) if is_confirmed_by_owner else None
    return source is not None and not source.is_completed(occurrence.local_date)
