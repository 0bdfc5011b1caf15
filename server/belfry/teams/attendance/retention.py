from datetime import datetime

from sqlalchemy import and_, or_, select

from belfry.core.runtime import Runtime
from belfry.reminders.delivery.models import Occurrence
from belfry.reminders.models import EVENT_SOURCES, Reminder
from belfry.sync.deletion import delete_rows
from belfry.teams.attendance.models import Attendance


def delete_attendance_history(runtime: Runtime, cutoff: datetime) -> None:
    """Keep the rows of appointments that took place, which hold the business's outcomes and payments."""
    is_old_message = and_(Reminder.source_kind.in_(EVENT_SOURCES), Reminder.event_at < cutoff)
    delete_rows(runtime, Occurrence, Occurrence.reminder_id.in_(select(Reminder.id).where(is_old_message)))
    delete_rows(runtime, Reminder, is_old_message)
    is_temporary = or_(Attendance.is_cancelled, Attendance.team_id.is_not(None))
    delete_rows(runtime, Attendance, and_(is_temporary, Attendance.start_at < cutoff))
