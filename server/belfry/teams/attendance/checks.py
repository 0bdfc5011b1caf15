"""Queues a comparison of a series with what its attendees were told."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import or_, select

from belfry.core.runtime import Transaction
from belfry.planner.events.models import Event
from belfry.teams.attendance.models import Attendance, AttendanceCheck
from belfry.teams.models import Team


def queue_check(
    transaction: Transaction, owner_id: UUID, series_id: UUID, due_at: datetime | None = None
) -> None:
    check = AttendanceCheck(owner_id=owner_id, series_id=series_id, due_at=due_at or transaction.now)
    transaction.session.add(check)


def queue_series_check(transaction: Transaction, record: Event | Attendance) -> None:
    queue_check(transaction, record.owner_id, record.series_id)


def queue_team_checks(transaction: Transaction, team: Team) -> None:
    can_be_upcoming = or_(Event.repeat_rule.is_not(None), Event.end_at > transaction.now)
    query = select(Event.series_id).where(Event.team_id == team.id, can_be_upcoming).distinct()
    for series_id in transaction.session.scalars(query).all():
        queue_check(transaction, team.owner_id, series_id)
