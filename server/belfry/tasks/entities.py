from belfry.sync.registry import create_owned_entity
from belfry.tasks.models import Task
from belfry.tasks.schemas import TaskRecord

ENTITIES = [create_owned_entity(Task, TaskRecord)]
