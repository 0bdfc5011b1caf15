from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from http import HTTPStatus
from uuid import uuid4

from fastapi.responses import HTMLResponse

from belfry.channels.addresses import format_address
from belfry.contacts.opt_outs import has_opt_out
from belfry.core.protocols.channel_sender import ReminderContent
from belfry.core.runtime import Transaction
from belfry.core.templating import render_page
from belfry.recipient_page.backup_state import build_backup_state
from belfry.recipient_page.event_details import EventDetails, build_event_details
from belfry.recipient_page.links import find_link
from belfry.reminders.delivery.actions.recipient_actions import RECIPIENT_SNOOZE_MINUTES, is_bill_unpaid
from belfry.reminders.delivery.content.messages import (
    build_page_url,
    build_reminder_content,
    is_event_reminder,
)
from belfry.reminders.delivery.content.time_formats import format_time
from belfry.reminders.delivery.models import AcknowledgementMethod, Attempt, Delivery, DeliveryStatus
from belfry.reminders.delivery.recipients import get_recipient
from belfry.reminders.delivery.states import CONFIRMED_STATUSES, is_acknowledgeable, is_waiting_to_start
from belfry.reminders.delivery.step_plan import can_snooze
from belfry.teams.attendance.answers import find_booking

TEMPLATE_DIRECTORY = "recipient_page/templates"
MAX_MESSAGE_LENGTH = 1000


class PageView(StrEnum):
    """What the page shows beyond the stored state."""

    OPT_OUT_QUESTION = "stop"
    RESCHEDULE = "reschedule"
    MESSAGE_SENT = "sent"
    TIME_CHANGED = "moved"
    SNOOZE_REFUSED = "not-snoozed"


@dataclass(frozen=True)
class RejectedMessage:
    text: str
    reason: str
    status_code: int = HTTPStatus.UNPROCESSABLE_ENTITY


@dataclass(frozen=True)
class ReminderState:
    content: ReminderContent
    reply_number: int | None
    event: EventDetails | None
    status: DeliveryStatus
    is_confirmed_in_app: bool
    can_confirm: bool
    can_snooze: bool
    is_cancelled_event: bool
    snooze_end_text: str | None
    is_bill_unpaid: bool


def render_recipient_page(
    transaction: Transaction, token: str, view: str = "", rejected_message: RejectedMessage | None = None
) -> HTMLResponse:
    link = find_link(transaction, token)
    if link is None:
        return render_page(f"{TEMPLATE_DIRECTORY}/unknown_link.html", HTTPStatus.NOT_FOUND)
    message, backup = link.message, build_backup_state(transaction, link.attempts)
    reminders = [] if backup else [_build_reminder_state(transaction, attempt) for attempt in link.attempts]
    return render_page(
        f"{TEMPLATE_DIRECTORY}/page.html",
        rejected_message.status_code if rejected_message else HTTPStatus.OK,
        url=build_page_url(transaction, token),
        view=view,
        sender_name=message.sender_name,
        reminder=next(iter(reminders), None),
        reminders=reminders,
        backup=backup,
        has_stopped_sender=has_opt_out(transaction, message.address, link.owner_id),
        has_stopped_all=has_opt_out(transaction, message.address, owner_id=None),
        sms_number=transaction.runtime.settings.kannel_from_number,
        format_address=format_address,
        snooze_minutes=RECIPIENT_SNOOZE_MINUTES,
        form_id=uuid4(),
        max_message_length=MAX_MESSAGE_LENGTH,
        rejected_message=rejected_message,
    )


def _build_reminder_state(transaction: Transaction, attempt: Attempt) -> ReminderState:
    delivery, now = attempt.delivery, transaction.now
    booking = find_booking(transaction, delivery)
    can_confirm = is_acknowledgeable(delivery.status, delivery.ended_at, now)
    snooze_end = now + timedelta(minutes=RECIPIENT_SNOOZE_MINUTES)
    is_confirmed_by_owner = delivery.is_owner and delivery.status in CONFIRMED_STATUSES
    return ReminderState(
        content=build_reminder_content(transaction, attempt),
        reply_number=attempt.reply_number,
        event=build_event_details(booking, now) if booking else None,
        status=delivery.status,
        is_confirmed_in_app=delivery.acknowledgement_method is AcknowledgementMethod.APP,
        can_confirm=can_confirm,
        can_snooze=can_confirm and not delivery.is_snoozed and can_snooze(transaction, delivery, snooze_end),
        is_cancelled_event=booking is None and is_event_reminder(delivery.occurrence.reminder),
        snooze_end_text=_format_snooze_end(transaction, delivery),
        is_bill_unpaid=is_confirmed_by_owner and is_bill_unpaid(transaction, delivery.occurrence),
    )


def _format_snooze_end(transaction: Transaction, delivery: Delivery) -> str | None:
    """Return `None` unless a step will run at the end of a snooze, or at a moved occurrence's time."""
    recipient = get_recipient(delivery)
    if not (is_waiting_to_start(delivery, transaction.now) and delivery.due_at and recipient):
        return None
    if not can_snooze(transaction, delivery, delivery.due_at):
        return None
    return format_time(delivery.due_at, recipient.time_zone, transaction.now, recipient.phone)
