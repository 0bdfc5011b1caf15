from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends
from fastapi.responses import HTMLResponse

from belfry.accounts.auth.dependencies import BearerCredentials, CurrentUser, MutatingUser, get_device_session
from belfry.accounts.models import User
from belfry.core.dependencies import CurrentRuntime, RequestTransaction
from belfry.invitations import creation, service
from belfry.invitations.landing_page import render_landing_page, set_opt_out
from belfry.invitations.schemas import (
    InvitationAcceptance,
    InvitationCreate,
    InvitationPreview,
    InvitationRecord,
)

router = APIRouter(tags=["invitations"])


def get_detached_user(runtime: CurrentRuntime, bearer: BearerCredentials) -> User:
    """Unlike `CurrentUser`, this holds no database connection for the rest of the request."""
    with runtime.begin_transaction() as transaction:
        return get_device_session(transaction, bearer).owner


@router.post("/invitations")
def create_invitation(
    runtime: CurrentRuntime, user: Annotated[User, Depends(get_detached_user)], body: InvitationCreate
) -> InvitationRecord:
    return InvitationRecord.model_validate(creation.create_invitation(runtime, user, body))


@router.delete("/invitations/{invitation_id}", status_code=204)
def revoke_invitation(transaction: RequestTransaction, user: MutatingUser, invitation_id: UUID) -> None:
    service.revoke_invitation(transaction, user.id, invitation_id)


@router.get("/invite/{code}/preview")
def preview_invitation(transaction: RequestTransaction, user: CurrentUser, code: str) -> InvitationPreview:
    return service.preview_invitation(transaction, user, code)


@router.post("/invite/{code}/accept", status_code=204)
def accept_invitation(
    transaction: RequestTransaction, user: CurrentUser, code: str, body: InvitationAcceptance
) -> None:
    service.accept_invitation(transaction, user, code, body.claimed_member_id)


@router.get("/invite/{code}", response_class=HTMLResponse)
def show_invitation_page(transaction: RequestTransaction, code: str) -> HTMLResponse:
    return render_landing_page(transaction, code)


@router.get("/invite/{code}/stop", response_class=HTMLResponse)
def show_invitation_opt_out_page(transaction: RequestTransaction, code: str) -> HTMLResponse:
    return render_landing_page(transaction, code, shows_opt_out=True)


@router.post("/invite/{code}/stop", response_class=HTMLResponse)
def opt_out_by_invitation(transaction: RequestTransaction, code: str) -> HTMLResponse:
    set_opt_out(transaction, code, is_opted_out=True)
    return render_landing_page(transaction, code, shows_opt_out=True)


@router.post("/invite/{code}/start", response_class=HTMLResponse)
def opt_in_by_invitation(transaction: RequestTransaction, code: str) -> HTMLResponse:
    set_opt_out(transaction, code, is_opted_out=False)
    return render_landing_page(transaction, code, shows_opt_out=True)
