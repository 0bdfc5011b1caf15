from datetime import date, timedelta
from typing import Any
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select

from belfry.accounts.models import User
from belfry.core.runtime import Transaction
from belfry.notes.models import Note
from belfry.planner.tasks.lists import create_task_list
from belfry.planner.tasks.models import Task, TaskListColor, TaskPriority
from belfry.planner.tasks.schemas import TaskCreate, TaskListCreate, TaskStepCreate
from belfry.planner.tasks.service import create_task
from belfry.planner.tasks.steps import create_step

PASSPORT_STEP_TITLES = ["Get new photos", "Fill in the form", "Post the old passport"]
DONE_TITLES_BY_DAYS_AGO = [
    ["Reply to the landlord", "Order printer ink", "Confirm the venue"],
    ["Send the logo drafts", "Pay the phone bill"],
    ["Back up the laptop", "Book a haircut"],
]


def seed_records(transaction: Transaction, user: User) -> None:
    now = transaction.now.astimezone(ZoneInfo(user.time_zone)).replace(second=0, microsecond=0)

    def get_date(day_offset: int) -> date:
        return now.date() + timedelta(days=day_offset)

    def add_task(title: str, **fields: Any) -> Task:
        return create_task(transaction, user.id, TaskCreate(id=uuid4(), title=title, **fields))

    def add_list(name: str, color: TaskListColor) -> UUID:
        return create_task_list(transaction, user.id, TaskListCreate(id=uuid4(), name=name, color=color)).id

    def add_steps(task: Task, titles: list[str], done_count: int = 0) -> None:
        for index, title in enumerate(titles):
            step = TaskStepCreate(
                id=uuid4(), task_id=task.id, title=title, position=index, is_done=index < done_count
            )
            create_step(transaction, user.id, step)

    work_id, home_id = add_list("Work", TaskListColor.BLUE), add_list("Household", TaskListColor.ORANGE)
    noon = now.replace(hour=12, minute=0)
    add_task(
        "Send the invoices", priority=TaskPriority.HIGH, due_at=noon, estimate_minutes=30, list_id=work_id
    )
    packing_note_id = transaction.session.scalar(
        select(Note.id).filter_by(owner_id=user.id, title="Lisbon packing")
    )
    passport = add_task(
        "Renew passport",
        description="It must be valid for three months after the trip.",
        list_id=home_id,
        note_id=packing_note_id,
        priority=TaskPriority.HIGH,
        due_date=get_date(3),
    )
    add_steps(passport, PASSPORT_STEP_TITLES, done_count=1)
    add_task("Return library books", due_date=get_date(-1))
    add_task("Book the car service", due_date=get_date(0))
    recycling = add_task(
        "Take out the recycling", due_date=get_date(2), repeat_rule="FREQ=WEEKLY", list_id=home_id
    )
    add_steps(recycling, ["Paper", "Glass"])
    add_task("Sort holiday photos", priority=TaskPriority.LOW)
    for days_ago, titles in enumerate(DONE_TITLES_BY_DAYS_AGO):
        for title in titles:
            add_task(title, due_date=get_date(-days_ago)).done_at = now - timedelta(days=days_ago)
