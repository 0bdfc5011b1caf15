"""The recipient's page. GET changes nothing, because mail scanners and previews open links.

Each POST redirects to the page, so that a reload does not repeat it.
"""

from http import HTTPStatus
from typing import Annotated
from urllib.parse import quote

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse, RedirectResponse, Response

from belfry.core.dependencies import RequestTransaction
from belfry.core.errors import RateLimitError
from belfry.core.protocols.channel_sender import RecipientAction
from belfry.core.runtime import Transaction
from belfry.core.templating import PAGE_HEADERS
from belfry.recipient_page.actions import apply_link_action, has_start_changed, submit_message
from belfry.recipient_page.links import find_link
from belfry.recipient_page.rendering import (
    MAX_MESSAGE_LENGTH,
    PageView,
    RejectedMessage,
    render_recipient_page,
)
from belfry.reminders.delivery.content.messages import build_page_url
from belfry.teams.attendance.calendar_files import build_calendar_file

router = APIRouter(prefix="/ack/{token}", tags=["acknowledgement"], default_response_class=HTMLResponse)

FormText = Annotated[str, Form()]


@router.get("")
@router.head("", include_in_schema=False)
def show_confirmation_page(transaction: RequestTransaction, token: str, view: str = "") -> Response:
    return render_recipient_page(transaction, token, view)


@router.get("/stop")
def show_opt_out_page(transaction: RequestTransaction, token: str) -> Response:
    return render_recipient_page(transaction, token, PageView.OPT_OUT_QUESTION)


@router.get("/snooze", include_in_schema=False)
@router.get("/decline", include_in_schema=False)
@router.get("/unavailable", include_in_schema=False)
@router.get("/start", include_in_schema=False)
@router.get("/message", include_in_schema=False)
def redirect_form_address(transaction: RequestTransaction, token: str) -> Response:
    """A browser that restores a tab requests the address of its last form with GET."""
    return _redirect_to_page(transaction, token)


@router.get("/event.ics", response_class=Response)
def download_calendar_file(transaction: RequestTransaction, token: str) -> Response:
    link = find_link(transaction, token)
    content = build_calendar_file(transaction, link.attempt.delivery) if link and link.attempt else None
    if content is None:
        return _redirect_to_page(transaction, token)
    return Response(content, headers=PAGE_HEADERS, media_type="text/calendar")


@router.post("", status_code=HTTPStatus.SEE_OTHER)
def acknowledge_by_link(
    transaction: RequestTransaction,
    token: str,
    start_key: FormText = "",
    reply_number: Annotated[int | None, Form()] = None,
) -> Response:
    if start_key and has_start_changed(transaction, token, start_key):
        return _redirect_to_page(transaction, token, PageView.TIME_CHANGED)
    apply_link_action(transaction, token, RecipientAction.ACKNOWLEDGE, reply_number)
    return _redirect_to_page(transaction, token)


@router.post("/snooze", status_code=HTTPStatus.SEE_OTHER)
def snooze_by_link(transaction: RequestTransaction, token: str) -> Response:
    is_snoozed = apply_link_action(transaction, token, RecipientAction.SNOOZE)
    return _redirect_to_page(transaction, token, None if is_snoozed else PageView.SNOOZE_REFUSED)


@router.post("/unavailable", status_code=HTTPStatus.SEE_OTHER)
def decline_backup_request(transaction: RequestTransaction, token: str) -> Response:
    apply_link_action(transaction, token, RecipientAction.DECLINE)
    return _redirect_to_page(transaction, token)


@router.post("/stop", status_code=HTTPStatus.SEE_OTHER)
def opt_out_by_link(
    transaction: RequestTransaction,
    token: str,
    one_click_field: Annotated[str, Form(alias="List-Unsubscribe")] = "",
) -> Response:
    apply_link_action(transaction, token, RecipientAction.OPT_OUT)
    # RFC 8058 forbids a redirect in response to a mail program's one-click request.
    if one_click_field:
        return render_recipient_page(transaction, token)
    return _redirect_to_page(transaction, token)


@router.post("/start", status_code=HTTPStatus.SEE_OTHER)
def opt_in_by_link(transaction: RequestTransaction, token: str) -> Response:
    apply_link_action(transaction, token, RecipientAction.OPT_IN)
    return _redirect_to_page(transaction, token)


@router.post("/message", status_code=HTTPStatus.SEE_OTHER)
def send_message_by_link(
    transaction: RequestTransaction, token: str, text: FormText = "", form_id: FormText = ""
) -> Response:
    """A rejected `text` is shown again in its box, with the reason."""
    text = text.replace("\r\n", "\n").strip()
    if not text:
        rejected_message = RejectedMessage(text, "Write your message first.")
    elif len(text) > MAX_MESSAGE_LENGTH:
        rejected_message = RejectedMessage(text, f"Please keep it to {MAX_MESSAGE_LENGTH:,} characters.")
    else:
        return _submit_and_redirect(transaction, token, form_id, text, PageView.MESSAGE_SENT)
    return render_recipient_page(transaction, token, rejected_message=rejected_message)


@router.post("/decline", status_code=HTTPStatus.SEE_OTHER)
def decline_by_link(
    transaction: RequestTransaction, token: str, form_id: FormText = "", start_key: FormText = ""
) -> Response:
    """The refusal is a reply, so that it is forwarded and appears in the owner's thread."""
    if start_key and has_start_changed(transaction, token, start_key):
        return _redirect_to_page(transaction, token, PageView.TIME_CHANGED)
    return _submit_and_redirect(transaction, token, form_id, "I can't make it")


def _submit_and_redirect(
    transaction: Transaction, token: str, form_id: str, text: str, view: PageView | None = None
) -> Response:
    try:
        submit_message(transaction, token, form_id, text)
    except RateLimitError:
        reason = "Not sent: that's a lot of messages in an hour. Please try again later."
        rejected_message = RejectedMessage(text, reason, HTTPStatus.TOO_MANY_REQUESTS)
        return render_recipient_page(transaction, token, rejected_message=rejected_message)
    return _redirect_to_page(transaction, token, view)


def _redirect_to_page(transaction: Transaction, token: str, view: PageView | None = None) -> Response:
    url = build_page_url(transaction, quote(token, safe=""))
    return RedirectResponse(f"{url}?view={view}" if view else url, HTTPStatus.SEE_OTHER, PAGE_HEADERS)
