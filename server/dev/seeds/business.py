from datetime import datetime, time, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from belfry.accounts.models import User
from belfry.contacts.models import Contact
from belfry.contacts.schemas import ContactCreate
from belfry.contacts.service import create_contact
from belfry.core.protocols.channel_sender import Channel
from belfry.core.runtime import Transaction
from belfry.planner.events.models import Event
from belfry.planner.events.schemas import EventCreate, Fee
from belfry.planner.events.service import create_event
from belfry.teams.attendance.models import AppointmentOutcome, AttendanceAnswer, PaymentStatus
from belfry.teams.business.schemas import BusinessProfileCreate
from belfry.teams.business.service import create_profile
from dev.attendance_history import add_attendance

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
    elena, omar, grace = (add_client(*details) for details in CLIENTS)
    transaction.session.flush()
    zone = ZoneInfo(user.time_zone)
    midnight = datetime.combine(transaction.now.astimezone(zone), time.min, zone)
    going, attended = AttendanceAnswer.GOING, AppointmentOutcome.ATTENDED
    portraits = _add_appointment(
        transaction, elena, "Portrait session", midnight + timedelta(days=1, hours=10)
    )
    add_attendance(transaction, portraits, elena, going)
    shoot = _add_appointment(
        transaction, omar, "Product shoot", midnight + timedelta(days=4, hours=14), "FREQ=WEEKLY;COUNT=4"
    )
    add_attendance(transaction, shoot, omar)
    headshots = _add_appointment(transaction, grace, "Headshots", midnight + timedelta(days=1, hours=13))
    add_attendance(transaction, headshots, grace, AttendanceAnswer.NOT_GOING, comment="Can we do Thursday?")
    catalogue = _add_appointment(transaction, omar, "Catalogue shoot", midnight - timedelta(days=6, hours=10))
    add_attendance(
        transaction,
        catalogue,
        omar,
        going,
        outcome=attended,
        fee=catalogue.fee,
        payment_status=PaymentStatus.UNPAID,
    )
    viewing = _add_appointment(transaction, grace, "Print viewing", midnight - timedelta(hours=8))
    add_attendance(transaction, viewing, grace, going)


def _add_appointment(
    transaction: Transaction, client: Contact, title: str, start_at: datetime, repeat_rule: str | None = None
) -> Event:
    fields = EventCreate(
        id=uuid4(),
        title=title,
        location="4 Mill Lane",
        start_at=start_at,
        end_at=start_at + timedelta(hours=1),
        time_zone=client.time_zone,
        contact_id=client.id,
        reminder_lead_minutes=[48 * 60, 120],
        reminder_channels=[Channel.SMS if client.phone else Channel.EMAIL],
        repeat_rule=repeat_rule,
        fee=Fee(amount=9000, currency=transaction.session.get_one(User, client.owner_id).base_currency),
    )
    return create_event(transaction, client.owner_id, fields)
