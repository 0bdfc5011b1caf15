"""Describes a reminder's message for the quotas, before its text is built."""

from collections.abc import Sequence

from belfry.core.protocols.channel_sender import Channel
from belfry.reminders.delivery.limits.quotas import QuotaRequest, count_units
from belfry.reminders.delivery.rows import AnyAttempt
from belfry.reminders.models import SourceKind

MAX_PERSONAL_RECIPIENT_COUNT = 5
BULK_SOURCE_KINDS = (SourceKind.TEAM_ALERT, SourceKind.TEAM_EVENT, SourceKind.APPOINTMENT)
TEXT_OVERHEAD_LENGTH = 120
"""An estimate for the sender's name, the time, the link and the reply instructions."""


def build_quota_request(attempts: Sequence[AnyAttempt]) -> QuotaRequest:
    """`attempts` share one message, which has the id of the first."""
    attempt, reminders = attempts[0], [attempt.delivery.occurrence.reminder for attempt in attempts]
    sender_name = reminders[0].sender_name or reminders[0].owner.name or ""
    texts = [f"{reminder.heading or ''}{reminder.title}{reminder.body or ''}" for reminder in reminders]
    return QuotaRequest(
        attempt.id,
        reminders[0].owner_id,
        attempt.channel,
        attempt.address,
        unit_count=estimate_units(attempt.channel, sender_name, texts),
        is_bulk=all(
            is_bulk_send(reminder.recipient_count, reminder.source_kind, is_urgent=reminder.is_urgent)
            for reminder in reminders
        ),
    )


def estimate_units(channel: Channel, sender_name: str, texts: Sequence[str]) -> int:
    return count_units(channel, " ".join([sender_name.ljust(TEXT_OVERHEAD_LENGTH), *texts]))


def is_bulk_send(recipient_count: int, source_kind: SourceKind | None, *, is_urgent: bool) -> bool:
    return recipient_count > MAX_PERSONAL_RECIPIENT_COUNT or (
        source_kind in BULK_SOURCE_KINDS and not is_urgent
    )
