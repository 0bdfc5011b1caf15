from datetime import datetime, time, timedelta
from typing import Any
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select

from belfry.accounts.models import User
from belfry.contacts.models import Contact
from belfry.contacts.schemas import ContactCreate
from belfry.contacts.service import create_contact
from belfry.core.protocols.channel_sender import Channel
from belfry.core.runtime import Transaction
from belfry.planner.events.schemas import EventCreate
from belfry.planner.events.service import create_event
from belfry.reminders.delivery.models import AcknowledgementMethod
from belfry.reminders.models import Reminder
from belfry.teams.alerts import create_alert
from belfry.teams.attendance.models import AttendanceAnswer
from belfry.teams.models import Team, TeamAlert, TeamKind
from belfry.teams.schemas import TeamAlertCreate, TeamCreate
from belfry.teams.service import create_team
from dev.attendance_history import add_attendance
from dev.delivery_history import add_past_occurrence

CHANNELS = [Channel.WHATSAPP, Channel.SMS]
PLAYER_ACKNOWLEDGEMENTS = {
    "Amara": AcknowledgementMethod.REPLY,
    "Felix": None,
    "Hana": AcknowledgementMethod.REPLY,
    "Marco": AcknowledgementMethod.REPLY,
    "Noor": None,
    "Theo": AcknowledgementMethod.REPLY,
}
MATCH_ANSWERS = {
    "Amara": (AttendanceAnswer.GOING, "Yes, but 10 min late"),
    "Hana": (AttendanceAnswer.GOING, None),
    "Noor": (AttendanceAnswer.NOT_GOING, "Sorry, at the dentist"),
    "Theo": (AttendanceAnswer.GOING, None),
}


def seed_records(transaction: Transaction, user: User) -> None:
    def add_player(name: str, index: int) -> Contact:
        fields = ContactCreate(id=uuid4(), name=name, phone=f"+1202555015{index}", time_zone=user.time_zone)
        return create_contact(transaction, user.id, fields)

    def add_team(name: str, kind: TeamKind, members: list[Contact]) -> Team:
        fields = TeamCreate(id=uuid4(), name=name, kind=kind, member_ids=[member.id for member in members])
        return create_team(transaction, user, fields)

    def add_alert(team: Team, message: str, **fields: Any) -> TeamAlert:
        request = TeamAlertCreate(id=uuid4(), team_id=team.id, message=message, channels=CHANNELS, **fields)
        return create_alert(transaction, user, request)

    session, zone = transaction.session, ZoneInfo(user.time_zone)
    midnight = datetime.combine(transaction.now.astimezone(zone), time.min, zone)

    relatives = session.scalars(
        select(Contact).where(Contact.owner_id == user.id, Contact.name.in_(["Dad", "Jonas"]))
    )
    family = add_team("Family", TeamKind.FAMILY, list(relatives))
    add_alert(
        family,
        "Dinner is at mine tonight, from 7. Bring nothing.",
        send_at=midnight + timedelta(days=2, hours=10),
    )

    players = [add_player(name, index) for index, name in enumerate(PLAYER_ACKNOWLEDGEMENTS)]
    club = add_team("Five-a-side", TeamKind.PROJECT, players)
    add_alert(club, "Subs for this term are due at the next match.", is_draft=True)
    alert = add_alert(
        club, "We've moved to pitch 2 for the rest of the month.", send_at=midnight - timedelta(hours=7)
    )
    reminder = session.get_one(Reminder, alert.id)
    add_past_occurrence(
        transaction,
        reminder,
        reminder.due_at,
        dict(zip(players, PLAYER_ACKNOWLEDGEMENTS.values(), strict=True)),
    )

    start_at = midnight + timedelta(days=3, hours=19)
    match = EventCreate(
        id=uuid4(),
        title="League match",
        location="Riverside, pitch 2",
        start_at=start_at,
        end_at=start_at + timedelta(hours=1),
        time_zone=user.time_zone,
        repeat_rule="FREQ=WEEKLY;COUNT=6",
        team_id=club.id,
        reminder_lead_minutes=[24 * 60],
        reminder_channels=CHANNELS,
    )
    event = create_event(transaction, user.id, match)
    for player in players:
        answer, comment = MATCH_ANSWERS.get(player.name, (None, None))
        add_attendance(transaction, event, player, answer, comment=comment)
