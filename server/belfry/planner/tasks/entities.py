from typing import Any

from belfry.planner.tasks.models import Task, TaskList, TaskStep
from belfry.planner.tasks.schemas import TaskListRecord, TaskRecord, TaskStepRecord
from belfry.sync.registry import SyncEntity, create_owned_entity

ENTITIES: list[SyncEntity[Any]] = [
    create_owned_entity(Task, TaskRecord),
    create_owned_entity(TaskList, TaskListRecord),
    create_owned_entity(TaskStep, TaskStepRecord),
]
