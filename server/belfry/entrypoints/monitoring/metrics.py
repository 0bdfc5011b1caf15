"""Delivery metrics. They are read from PostgreSQL, so they also show a scheduler or worker that is down."""

from typing import Any

from prometheus_client import CollectorRegistry, Gauge, generate_latest
from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Mapped

from belfry.core.protocols.channel_sender import Channel
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.models import Delivery, OwnerNotice
from belfry.reminders.models import Reminder
from belfry.reminders.replies.models import DirectMessage
from belfry.teams.attendance.models import AttendanceCheck


def render_metrics(transaction: Transaction) -> bytes:
    registry = CollectorRegistry()
    lag = Gauge(
        "belfry_delivery_lag_seconds", "Age of the oldest unfinished due step", ["stage"], registry=registry
    )
    backlog = Gauge("belfry_delivery_backlog", "Number of unfinished due steps", ["stage"], registry=registry)

    def measure_stage(stage: str, due_at: Mapped[Any], *conditions: ColumnElement[bool]) -> None:
        query = select(func.count(), func.min(due_at)).where(due_at <= transaction.now, *conditions)
        row_count, oldest_due_at = transaction.session.execute(query).one()
        backlog.labels(stage).set(row_count)
        lag.labels(stage).set((transaction.now - oldest_due_at).total_seconds() if oldest_due_at else 0)

    measure_stage("opening", Reminder.next_due_at, Reminder.quarantined_until.is_(None))
    measure_stage("quarantine", Reminder.next_due_at, Reminder.quarantined_until.is_not(None))
    for channel in Channel:
        measure_stage(channel, Delivery.due_at, Delivery.next_channel == channel)
    measure_stage("expiry", Delivery.due_at, Delivery.next_channel.is_(None))
    measure_stage("attendance", AttendanceCheck.due_at)
    measure_stage("owner_notices", OwnerNotice.due_at)
    measure_stage("direct_messages", DirectMessage.due_at)
    return generate_latest(registry)
