"""A history's rules. The app has the same ones; `test-vectors/outcomes.json` tests both."""

from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta

from belfry.reminders.delivery.models import DeliveryStatus
from belfry.reminders.delivery.states import CONFIRMED_STATUSES
from belfry.reminders.history.models import OutcomeKind

LATE_MINUTES = 30
KINDS_BY_STATUS = {
    DeliveryStatus.MISSED: OutcomeKind.NOT_SENT,
    DeliveryStatus.PAUSED: OutcomeKind.PAUSED,
    DeliveryStatus.CANCELLED: OutcomeKind.SKIPPED,
    DeliveryStatus.DECLINED: OutcomeKind.SKIPPED,
}


@dataclass(frozen=True)
class ConfirmationRate:
    confirmed_count: int
    asked_count: int

    @property
    def percentage(self) -> int | None:
        """Rounds half up, but is 100 only if nothing was missed."""
        if self.asked_count == 0:
            return None
        rounded = (200 * self.confirmed_count + self.asked_count) // (2 * self.asked_count)
        return rounded if self.confirmed_count == self.asked_count else min(rounded, 99)


def classify_delivery(
    status: DeliveryStatus, scheduled_at: datetime, ended_at: datetime, was_sent: bool
) -> OutcomeKind:
    if status in CONFIRMED_STATUSES:
        is_late = ended_at - scheduled_at > timedelta(minutes=LATE_MINUTES)
        return OutcomeKind.LATE if is_late else OutcomeKind.CONFIRMED
    if status is DeliveryStatus.EXHAUSTED:
        return OutcomeKind.MISSED if was_sent else OutcomeKind.NOT_SENT
    return KINDS_BY_STATUS[status]


def compute_rate(kinds: Iterable[OutcomeKind]) -> ConfirmationRate:
    """What was paused, skipped, not sent or confirmed by another recipient counts for nothing."""
    counts = Counter(kinds)
    confirmed_count = counts[OutcomeKind.CONFIRMED] + counts[OutcomeKind.LATE]
    return ConfirmationRate(confirmed_count, confirmed_count + counts[OutcomeKind.MISSED])
