"""Two weeks of Gran's tablets with a hospital stay, a course that is under way, and Maya's own history."""

from datetime import datetime, time, timedelta
from itertools import takewhile
from typing import Any
from uuid import uuid4
from zoneinfo import ZoneInfo

from belfry.accounts.models import User
from belfry.contacts.models import Contact
from belfry.contacts.schemas import ContactCreate
from belfry.contacts.service import create_contact
from belfry.core.protocols.channel_sender import Channel
from belfry.core.runtime import Transaction
from belfry.reminders.history.models import OutcomeKind
from belfry.reminders.models import Reminder
from belfry.reminders.schemas import ReminderCreate, TimeSlot
from belfry.reminders.service import create_reminder, delete_reminder
from dev.delivery_history import add_past_outcome

HOSPITAL_DAY_OFFSETS = range(-8, -5)
EXCEPTIONS = {
    (-11, 20): OutcomeKind.MISSED,
    (-10, 7): OutcomeKind.LATE,
    (-4, 8): OutcomeKind.LATE,
    (-3, 7): OutcomeKind.MISSED,
    (-3, 14): OutcomeKind.MISSED,
}
"""By the number of days from today and the hour."""


def seed_records(transaction: Transaction, user: User) -> None:
    time_zone = ZoneInfo(user.time_zone)
    today = transaction.now.astimezone(time_zone).date()

    def add_reminder(
        title: str, contact: Contact | None, day_offset: int, *times: str, **fields: Any
    ) -> Reminder:
        request = ReminderCreate(
            id=uuid4(),
            title=title,
            due_at=datetime.combine(today + timedelta(day_offset), time.fromisoformat(times[0]), time_zone),
            time_zone=user.time_zone,
            times_of_day=[TimeSlot(slot=slot, time=text) for slot, text in enumerate(times)],
            channels=[Channel.SMS, Channel.VOICE] if contact else [Channel.PUSH],
            recipient_ids=[contact.id] if contact else [],
            includes_owner=contact is None,
            saved_at=transaction.now,
            **{"repeat_rule": "FREQ=DAILY", **fields},
        )
        reminder = create_reminder(transaction, user, request)
        occurrences = reminder.own_schedule.iterate_occurrences(reminder.due_at)
        for planned in takewhile(lambda planned: planned.due_at != reminder.next_due_at, occurrences):
            offset, hour = (planned.key.local_date - today).days, planned.due_at.astimezone(time_zone).hour
            kind = EXCEPTIONS.get((offset, hour), OutcomeKind.CONFIRMED)
            is_paused = contact is not None and offset in HOSPITAL_DAY_OFFSETS
            add_past_outcome(
                transaction, reminder, planned, contact, OutcomeKind.PAUSED if is_paused else kind
            )
        return reminder

    gran_fields = ContactCreate(id=uuid4(), name="Gran", phone="+12025550177", time_zone=user.time_zone)
    gran = create_contact(transaction, user.id, gran_fields)
    add_reminder("Heart tablets", gran, -13, "08:00", "20:00")
    course_rule = f"FREQ=DAILY;UNTIL={today + timedelta(days=4):%Y%m%d}"
    add_reminder("Antibiotic", gran, -5, "08:00", "14:00", "20:00", repeat_rule=course_rule)
    walk = add_reminder("Short walk", gran, 1, "11:00")
    walk.start_pause(transaction.now, datetime.combine(today + timedelta(days=5), time.min, time_zone))
    add_reminder("Vitamin D", None, -13, "07:30")

    # A deleted course remains only in reports.
    finished_course = add_reminder("Ear drops", gran, -25, "08:00", repeat_rule="FREQ=DAILY;COUNT=3")
    delete_reminder(transaction, finished_course)
