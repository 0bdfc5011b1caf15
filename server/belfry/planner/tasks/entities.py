from belfry.planner.tasks.models import Task
from belfry.planner.tasks.schemas import TaskRecord
from belfry.sync.registry import create_owned_entity

ENTITIES = [create_owned_entity(Task, TaskRecord)]
