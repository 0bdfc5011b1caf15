from sqlalchemy import select

from belfry.accounts.models import User
from belfry.contacts.models import Contact
from belfry.core.errors import ApiError
from belfry.core.records import apply_update, get_owned_records
from belfry.core.runtime import Transaction
from belfry.planner.events.models import Event
from belfry.reminders.schemas import MAX_RECIPIENT_COUNT
from belfry.teams import alerts
from belfry.teams.attendance.cancellations import cancel_former_member_rows, retain_due_cancellations
from belfry.teams.attendance.checks import queue_team_checks
from belfry.teams.attendance.event_changes import detach_attendees
from belfry.teams.member_changes import resume_cancelled_deliveries, update_sent_alert_recipients
from belfry.teams.models import Team, TeamAlert
from belfry.teams.schemas import TeamCreate, TeamUpdate


def create_team(transaction: Transaction, owner: User, fields: TeamCreate) -> Team:
    get_owned_records(transaction.session, Contact, owner.id, fields.member_ids, "member_ids")
    team = Team(owner_id=owner.id, **fields.model_dump())
    transaction.session.add(team)
    return team


def update_team(transaction: Transaction, owner: User, team: Team, update: TeamUpdate) -> None:
    previous_member_ids = set(team.member_ids)
    apply_update(team, update)
    if len(team.member_ids) > MAX_RECIPIENT_COUNT:
        detail = f"member_ids would have {len(team.member_ids)} ids; the limit is {MAX_RECIPIENT_COUNT}"
        raise ApiError("team_full", detail, "member_ids")
    get_owned_records(transaction.session, Contact, owner.id, team.member_ids, "member_ids")
    update_sent_alert_recipients(transaction, team, previous_member_ids ^ set(team.member_ids))
    resume_cancelled_deliveries(transaction, team)
    alerts.update_unfinished_alerts(transaction, owner, team)
    retain_due_cancellations(transaction, team, previous_member_ids - set(team.member_ids))
    queue_team_checks(transaction, team)


def delete_team(transaction: Transaction, team: Team) -> None:
    """Delete the team and its alerts. Its members remain contacts, and its events become personal."""
    session = transaction.session
    for alert in session.scalars(select(TeamAlert).filter_by(team_id=team.id)).all():
        alerts.delete_alert(transaction, alert)
    detach_attendees(transaction, Event.team_id == team.id)
    cancel_former_member_rows(transaction, team)
    session.delete(team)


def remove_contact_from_teams(transaction: Transaction, contact: Contact) -> None:
    owner = transaction.session.get_one(User, contact.owner_id)
    query = select(Team).where(Team.owner_id == owner.id, Team.member_ids.contains([contact.id]))
    for team in transaction.session.scalars(query.order_by(Team.id).with_for_update(key_share=True)).all():
        update_team(
            transaction, owner, team, TeamUpdate.model_validate({"member_ids": {"remove": [contact.id]}})
        )
