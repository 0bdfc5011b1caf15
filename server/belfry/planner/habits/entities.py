from belfry.planner.habits.models import Habit
from belfry.planner.habits.schemas import HabitRecord
from belfry.sync.registry import create_owned_entity

ENTITIES = [create_owned_entity(Habit, HabitRecord)]
