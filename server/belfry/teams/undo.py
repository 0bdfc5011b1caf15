from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from belfry.accounts.models import User
from belfry.contacts.models import Contact
from belfry.core.records import get_owned_records
from belfry.core.runtime import Transaction
from belfry.teams.alerts import update_unfinished_alerts
from belfry.teams.models import Team, TeamAlert


def validate_restored_team(transaction: Transaction, team: Team, _deleted_at: datetime) -> None:
    """`member_ids` has no foreign key."""
    get_owned_records(transaction.session, Contact, team.owner_id, team.member_ids, "member_ids")


def update_alerts_of_teams(
    transaction: Transaction, team_ids: Collection[UUID], _changed_at: datetime
) -> None:
    """Apply the restored members to the alerts that were saved after the undone mutation."""
    session = transaction.session
    query = select(Team).where(Team.id.in_(team_ids)).order_by(Team.id).with_for_update(key_share=True)
    for team in session.scalars(query).all():
        update_unfinished_alerts(transaction, session.get_one(User, team.owner_id), team)


def update_restored_alerts(
    transaction: Transaction, alert_ids: Collection[UUID], deleted_at: datetime
) -> None:
    """Apply the changes that their teams have had since `deleted_at`."""
    team_ids = transaction.session.scalars(select(TeamAlert.team_id).where(TeamAlert.id.in_(alert_ids)))
    update_alerts_of_teams(transaction, set(team_ids), deleted_at)
