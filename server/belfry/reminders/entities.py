from belfry.reminders.models import Reminder
from belfry.reminders.schemas import ReminderRecord
from belfry.sync.registry import create_owned_entity

ENTITIES = [create_owned_entity(Reminder, ReminderRecord)]
