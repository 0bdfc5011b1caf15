from dataclasses import replace
from datetime import datetime, time, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from belfry.accounts.models import User
from belfry.contacts.models import Contact
from belfry.contacts.schemas import ContactCreate
from belfry.contacts.service import create_contact
from belfry.core.channel_sender import Channel
from belfry.core.runtime import Transaction
from belfry.planner.events.schemas import EventCreate
from belfry.planner.events.service import create_event
from belfry.reminders.delivery.models import AcknowledgementMethod
from belfry.reminders.service import lock_source_reminders
from belfry.teams.business.schemas import BusinessProfileCreate
from belfry.teams.business.service import create_profile
from dev.delivery_history import add_past_occurrence

CLIENTS = [
    ("Elena Rossi", "+12025550161", "elena@example.com"),
    ("Omar Haddad", "+12025550162", None),
    ("Grace Liu", None, "grace@example.com"),
]


def seed_records(transaction: Transaction, user: User) -> None:
    def add_client(name: str, phone: str | None, email: str | None) -> Contact:
        fields = ContactCreate(
            id=uuid4(), name=name, phone=phone, email=email, time_zone=user.time_zone, is_client=True
        )
        return create_contact(transaction, user.id, fields)

    create_profile(
        transaction, user.id, BusinessProfileCreate(id=uuid4(), name="Fern Studio", category="Photography")
    )
    elena, omar, _ = (add_client(*details) for details in CLIENTS)
    transaction.session.flush()
    zone = ZoneInfo(user.time_zone)
    midnight = datetime.combine(transaction.now.astimezone(zone), time.min, zone)
    _add_appointment(transaction, elena, "Portrait session", midnight + timedelta(days=1, hours=10))
    _add_appointment(transaction, omar, "Product shoot", midnight + timedelta(days=4, hours=14))


def _add_appointment(transaction: Transaction, client: Contact, title: str, start_at: datetime) -> None:
    """Book it a week ago, with each reminder that has been due since then confirmed."""
    fields = EventCreate(
        id=uuid4(),
        title=title,
        location="4 Mill Lane",
        start_at=start_at,
        end_at=start_at + timedelta(hours=1),
        time_zone=client.time_zone,
        contact_id=client.id,
        reminder_lead_minutes=[48 * 60, 120],
        reminder_channels=[Channel.SMS],
    )
    create_event(replace(transaction, now=transaction.now - timedelta(weeks=1)), client.owner_id, fields)
    for reminder in lock_source_reminders(transaction, client.owner_id, fields.id):
        if reminder.due_at < transaction.now:
            add_past_occurrence(transaction, reminder, reminder.due_at, {client: AcknowledgementMethod.LINK})
