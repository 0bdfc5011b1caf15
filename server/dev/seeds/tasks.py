from datetime import date, timedelta
from typing import Any
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select

from belfry.accounts.models import User
from belfry.core.runtime import Transaction
from belfry.notes.models import Note
from belfry.planner.tasks.models import Task, TaskPriority
from belfry.planner.tasks.schemas import TaskCreate
from belfry.planner.tasks.service import create_task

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

    noon = now.replace(hour=12, minute=0)
    add_task("Send the invoices", priority=TaskPriority.HIGH, due_at=noon, estimate_minutes=30)
    packing_note_id = transaction.session.scalar(
        select(Note.id).filter_by(owner_id=user.id, title="Lisbon packing")
    )
    add_task("Renew passport", note_id=packing_note_id, priority=TaskPriority.HIGH, due_date=get_date(3))
    add_task("Return library books", due_date=get_date(-1))
    add_task("Book the car service", due_date=get_date(0))
    add_task("Take out the recycling", due_date=get_date(2), repeat_rule="FREQ=WEEKLY")
    add_task("Sort holiday photos", priority=TaskPriority.LOW)
    for days_ago, titles in enumerate(DONE_TITLES_BY_DAYS_AGO):
        for title in titles:
            add_task(title, due_date=get_date(-days_ago)).done_at = now - timedelta(days=days_ago)
