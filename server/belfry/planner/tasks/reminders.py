"""Makes a task's reminders follow its due date and its completion.

The reminder of an undated or overdue task has a time of its own instead of a lead.
"""

from datetime import date
from zoneinfo import ZoneInfo

from belfry.core.errors import ApiError
from belfry.core.runtime import Transaction
from belfry.core.schemas import MAX_INSTANT, MIN_INSTANT
from belfry.planner.tasks.models import Task
from belfry.reminders.models import Reminder
from belfry.reminders.schedules.lead_schedule import MAX_LEAD_DAYS, DayLead
from belfry.reminders.service import lock_source_reminders, reschedule_reminder
from belfry.reminders.source_changes import close_completed_occurrences, resume_source_escalations


def convert_own_times(transaction: Transaction, task: Task, previous: Task) -> None:
    """Give each one-off reminder a `lead` if `task` is due on a new date and is not overdue."""
    for reminder in lock_source_reminders(transaction, task.owner_id, task.id):
        if reminder.lead or reminder.repeat_rule or reminder.times_of_day:
            continue
        time_zone = reminder.time_zone
        previous_date = previous.get_due_date(time_zone)
        has_new_date = task.get_due_date(time_zone) not in (None, previous_date)
        if previous_date and has_new_date and not task.is_overdue(transaction.now, time_zone):
            local_time = reminder.due_at.astimezone(ZoneInfo(time_zone))
            day_count = max((previous_date - local_time.date()).days, 0)
            if day_count <= MAX_LEAD_DAYS:
                reminder.lead = DayLead(days=day_count, time=f"{local_time:%H:%M}").model_dump()


def close_reminders(transaction: Transaction, task: Task) -> None:
    for reminder in lock_source_reminders(transaction, task.owner_id, task.id):
        close_completed_occurrences(transaction, reminder)
        reminder.next_due_at = None


def resume_reminders(transaction: Transaction, task: Task) -> None:
    """Schedule the future sends again, and continue an escalation that the completion ended recently."""
    for reminder in lock_source_reminders(transaction, task.owner_id, task.id):
        _schedule_reminder(transaction, reminder)
    resume_source_escalations(transaction, task.owner_id, task.id)


def transfer_reminders(transaction: Transaction, source: Task, target: Task) -> None:
    """Attach the reminders of `source` to `target`. An own time moves by the days between their due dates."""
    for reminder in lock_source_reminders(transaction, source.owner_id, source.id):
        reminder.source_id = target.id
        source_date = _get_original_due_date(source, reminder.time_zone)
        target_date = target.get_due_date(reminder.time_zone)
        if reminder.lead is None and source_date and target_date:
            local_time = reminder.due_at.astimezone(ZoneInfo(reminder.time_zone))
            shift = target_date - source_date
            if reminder.repeat_rule is None:
                # A time that was set for an overdue task must not trail every later due date.
                today = transaction.now.astimezone(local_time.tzinfo).date()
                shift = max(min(shift, target_date - local_time.date()), today - local_time.date())
            reminder.due_at = local_time + shift
            if not MIN_INSTANT <= reminder.due_at < MAX_INSTANT:
                detail = (
                    f"due_date={target_date} moves reminder {reminder.id} to the year {reminder.due_at.year}"
                )
                raise ApiError("date_out_of_range", detail, "due_date")
        _schedule_reminder(transaction, reminder)


def _get_original_due_date(task: Task, time_zone: str) -> date | None:
    """Ignore a postponement, which an own time has not followed."""
    return min(filter(None, [task.scheduled_date, task.get_due_date(time_zone)]), default=None)


def _schedule_reminder(transaction: Transaction, reminder: Reminder) -> None:
    reschedule_reminder(transaction, reminder)
    if reminder.lead is None:
        reminder.next_due_at = reminder.own_schedule.find_due_time_after(transaction.now)
