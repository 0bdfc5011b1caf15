from uuid import UUID

from fastapi import APIRouter

from belfry.accounts.auth.dependencies import CurrentUser, MutatingUser
from belfry.channels.previews import MessagePreview
from belfry.core.dependencies import RequestTransaction
from belfry.core.records import get_owned_record
from belfry.teams import alerts, service
from belfry.teams.models import Team, TeamAlert
from belfry.teams.schemas import TeamAlertCreate, TeamAlertFields, TeamAlertUpdate, TeamCreate, TeamUpdate

router = APIRouter(tags=["teams"])


@router.post("/teams", status_code=204)
def create_team(transaction: RequestTransaction, user: MutatingUser, body: TeamCreate) -> None:
    service.create_team(transaction, user, body)


@router.patch("/teams/{team_id}", status_code=204)
def update_team(transaction: RequestTransaction, user: MutatingUser, team_id: UUID, body: TeamUpdate) -> None:
    service.update_team(
        transaction, user, get_owned_record(transaction.session, Team, user.id, team_id), body
    )


@router.delete("/teams/{team_id}", status_code=204)
def delete_team(transaction: RequestTransaction, user: MutatingUser, team_id: UUID) -> None:
    service.delete_team(transaction, get_owned_record(transaction.session, Team, user.id, team_id))


@router.post("/team-alerts", status_code=204)
def create_alert(transaction: RequestTransaction, user: MutatingUser, body: TeamAlertCreate) -> None:
    alerts.create_alert(transaction, user, body)


@router.post("/team-alerts/previews")
def preview_alert(
    transaction: RequestTransaction, user: CurrentUser, body: TeamAlertFields
) -> list[MessagePreview]:
    """Return what a member would receive on each channel. Nothing is stored or sent."""
    return alerts.preview_alert(transaction, user, body)


@router.patch("/team-alerts/{alert_id}", status_code=204)
def update_alert(
    transaction: RequestTransaction, user: MutatingUser, alert_id: UUID, body: TeamAlertUpdate
) -> None:
    """Edit a draft or a scheduled alert. Setting `is_draft` cancels the scheduled send."""
    alerts.update_alert(transaction, user, alert_id, body)


@router.delete("/team-alerts/{alert_id}", status_code=204)
def delete_alert(transaction: RequestTransaction, user: MutatingUser, alert_id: UUID) -> None:
    alerts.delete_alert(transaction, get_owned_record(transaction.session, TeamAlert, user.id, alert_id))


@router.post("/team-alerts/{alert_id}/resend", status_code=204)
def resend_alert(transaction: RequestTransaction, user: CurrentUser, alert_id: UUID) -> None:
    alerts.resend_alert(transaction, user, alert_id)
