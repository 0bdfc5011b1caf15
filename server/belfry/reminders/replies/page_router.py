"""The recipient's confirmation page. GET changes nothing, because mail scanners and previews open links."""

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from belfry.core.channel_sender import RecipientAction
from belfry.core.dependencies import RequestTransaction
from belfry.reminders.replies.confirmation_page import render_confirmation_page

router = APIRouter(prefix="/ack/{token}", tags=["acknowledgement"], default_response_class=HTMLResponse)


@router.get("")
@router.head("", include_in_schema=False)
def show_confirmation_page(transaction: RequestTransaction, token: str) -> HTMLResponse:
    return render_confirmation_page(transaction, token)


@router.get("/stop")
def show_opt_out_page(transaction: RequestTransaction, token: str) -> HTMLResponse:
    return render_confirmation_page(transaction, token, asks_to_opt_out=True)


@router.post("")
def acknowledge_by_link(transaction: RequestTransaction, token: str) -> HTMLResponse:
    return render_confirmation_page(transaction, token, RecipientAction.ACKNOWLEDGE)


@router.post("/snooze")
def snooze_by_link(transaction: RequestTransaction, token: str) -> HTMLResponse:
    return render_confirmation_page(transaction, token, RecipientAction.SNOOZE)


@router.post("/stop")
def opt_out_by_link(transaction: RequestTransaction, token: str) -> HTMLResponse:
    return render_confirmation_page(transaction, token, RecipientAction.OPT_OUT)


@router.post("/start")
def opt_in_by_link(transaction: RequestTransaction, token: str) -> HTMLResponse:
    return render_confirmation_page(transaction, token, RecipientAction.OPT_IN)
