"""Completes the task, habit or bill of a reminder that its owner confirmed outside the app."""

from zoneinfo import ZoneInfo

from sqlalchemy import select

from belfry.bills.confirmation import confirm_bill
from belfry.bills.models import Bill
from belfry.bills.schemas import BillConfirmation
from belfry.delivery.models import Occurrence
from belfry.habits.models import Habit
from belfry.habits.schemas import HabitCheckIn
from belfry.habits.service import set_check_in
from belfry.reminders.models import ReminderSource
from belfry.runtime import Transaction
from belfry.tasks.models import Task
from belfry.tasks.schemas import TaskCompletion
from belfry.tasks.service import complete_task
from belfry.tasks.successor import build_successor


def complete_source(transaction: Transaction, occurrence: Occurrence) -> None:
    reminder = occurrence.reminder
    match reminder.source_kind:
        # An occurrence before `due_at` was sent for the task that the reminder was transferred from.
        case ReminderSource.TASK if occurrence.scheduled_at >= reminder.due_at:
            _complete_task(transaction, occurrence)
        case ReminderSource.HABIT:
            _check_in_habit(transaction, occurrence)
        case ReminderSource.BILL:
            _pay_bill(transaction, occurrence)


def _complete_task(transaction: Transaction, occurrence: Occurrence) -> None:
    owner = occurrence.reminder.owner
    query = select(Task).filter_by(id=occurrence.reminder.source_id, owner_id=owner.id)
    if task := transaction.session.scalar(query.with_for_update(key_share=True)):
        today = transaction.now.astimezone(ZoneInfo(owner.time_zone)).date()
        successor = build_successor(task, today, owner.time_zone)
        complete_task(
            transaction, owner.id, task.id, TaskCompletion(done_at=transaction.now, next_task=successor)
        )


def _check_in_habit(transaction: Transaction, occurrence: Occurrence) -> None:
    reminder = occurrence.reminder
    query = select(Habit.id).filter_by(id=reminder.source_id, owner_id=reminder.owner_id)
    if habit_id := transaction.session.scalar(query):
        due_date = occurrence.scheduled_at.astimezone(ZoneInfo(reminder.time_zone)).date()
        set_check_in(transaction, reminder.owner_id, habit_id, HabitCheckIn(date=due_date, status="done"))


def _pay_bill(transaction: Transaction, occurrence: Occurrence) -> None:
    reminder = occurrence.reminder
    query = select(Bill).filter_by(id=reminder.source_id, owner_id=reminder.owner_id)
    if bill := transaction.session.scalar(query):
        confirmation = BillConfirmation(
            reminder_date=occurrence.scheduled_at.astimezone(ZoneInfo(reminder.time_zone)).date(),
            paid_on=transaction.now.astimezone(ZoneInfo(reminder.owner.time_zone)).date(),
        )
        confirm_bill(transaction, bill, confirmation)
