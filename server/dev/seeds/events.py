from datetime import datetime, time, timedelta
from typing import Any
from uuid import uuid4
from zoneinfo import ZoneInfo

from belfry.accounts.models import User
from belfry.core.runtime import Transaction
from belfry.planner.events.schemas import EventCreate
from belfry.planner.events.service import create_event


def seed_records(transaction: Transaction, user: User) -> None:
    zone = ZoneInfo(user.time_zone)
    midnight = datetime.combine(transaction.now.astimezone(zone), time.min, zone)

    def add_event(title: str, start_offset: timedelta, hour_count: float, **fields: Any) -> None:
        start_at = midnight + start_offset
        end_at = start_at + timedelta(hours=hour_count)
        request = EventCreate(
            id=uuid4(), title=title, start_at=start_at, end_at=end_at, time_zone=user.time_zone, **fields
        )
        create_event(transaction, user.id, request)

    add_event("Design review", timedelta(hours=10), 1)
    add_event("Dentist", timedelta(hours=10.5), 1, location="12 Harbour Street")
    add_event("Lunch with Priya", timedelta(days=1, hours=12.5), 1.5, location="Market hall")
    add_event("Night train", timedelta(days=4, hours=22), 9)
    add_event("Design conference", timedelta(days=5), 48, is_all_day=True)
    add_event(
        "Pottery class", timedelta(days=2, hours=18.5), 1.5, location="Arts centre", repeat_rule="FREQ=WEEKLY"
    )
    add_event("Dad's birthday", timedelta(days=9), 24, is_all_day=True, repeat_rule="FREQ=YEARLY")
    add_event("Family reunion", timedelta(days=12), 24, is_all_day=True)
