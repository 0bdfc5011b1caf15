"""What one account, or one space, may store. docs/operations.md states the same figures."""

from belfry.contacts.models import Contact
from belfry.core.limits.usage_limits import LimitName, UsageLimit
from belfry.images.models import Image
from belfry.money.bills.models import Bill
from belfry.money.expenses.models import Category, Expense, Settlement
from belfry.money.spaces.models import SpaceMember
from belfry.notes.models import ActionItemDecision, Note
from belfry.planner.events.models import Event
from belfry.planner.habits.models import Habit
from belfry.planner.tasks.models import Task, TaskList, TaskStep
from belfry.reminders.models import Reminder
from belfry.teams.models import Team, TeamAlert

USAGE_LIMITS = [
    UsageLimit(LimitName.PHOTOS, Image.uploader_id, 5_000_000_000, size_attribute="byte_count"),
    # Tasks, events, bills and alerts have reminders of their own, which count here.
    UsageLimit(LimitName.REMINDERS, Reminder.owner_id, 100_000),
    UsageLimit(LimitName.TASKS, Task.owner_id, 100_000),
    UsageLimit(LimitName.TASK_STEPS, TaskStep.owner_id, 200_000),
    UsageLimit(LimitName.TASK_LISTS, TaskList.owner_id, 1_000),
    UsageLimit(LimitName.EVENTS, Event.owner_id, 50_000),
    UsageLimit(LimitName.HABITS, Habit.owner_id, 1_000),
    UsageLimit(LimitName.NOTES, Note.owner_id, 20_000),
    UsageLimit(LimitName.NOTE_SUGGESTIONS, ActionItemDecision.owner_id, 100_000),
    UsageLimit(LimitName.CONTACTS, Contact.owner_id, 10_000),
    UsageLimit(LimitName.TEAMS, Team.owner_id, 1_000),
    UsageLimit(LimitName.ALERTS, TeamAlert.owner_id, 20_000),
    UsageLimit(LimitName.BILLS, Bill.space_id, 1_000),
    UsageLimit(LimitName.SPACES, SpaceMember.user_id, 500, row_filter=SpaceMember.is_active),
    UsageLimit(LimitName.EXPENSES, Expense.space_id, 150_000),
    UsageLimit(LimitName.SETTLEMENTS, Settlement.space_id, 50_000),
    UsageLimit(LimitName.CATEGORIES, Category.space_id, 1_000),
]
