from collections.abc import Callable
from dataclasses import dataclass

from belfry.core.runtime import Transaction
from belfry.reminders.delivery.models import AcknowledgementMethod, Delivery
from belfry.reminders.delivery.rows import AnyDelivery


@dataclass(frozen=True)
class AttendanceHooks:
    """An event's reminder only asks. The answer belongs to the date that the delivery announced."""

    record_answer: Callable[[Transaction, Delivery, bool, AcknowledgementMethod], bool]
    """Takes whether the recipient is going, and returns False if the date takes no answer."""
    revert_answer: Callable[[Transaction, Delivery], None]
    record_comment: Callable[[Transaction, Delivery, str], None]
    has_declined: Callable[[Transaction, Delivery], bool]
    is_awaiting_answer: Callable[[Transaction, Delivery], bool]
    """Returns whether the delivery is the latest message about a date that has no answer."""
    describe_booking: Callable[[Transaction, Delivery], str | None]
    build_calendar_file: Callable[[Transaction, AnyDelivery], str | None]
