"""The text of reminder messages."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import date, datetime

from belfry.accounts.models import User
from belfry.core.date_formats import format_upcoming_date
from belfry.core.protocols.channel_sender import (
    Channel,
    ConversationContent,
    OutboundMessage,
    ReminderContent,
    ResponseKind,
)
from belfry.core.protocols.push_sender import NotificationKind, PushMessage
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.attendance_hooks import AttendanceHooks
from belfry.reminders.delivery.content.backup_content import build_backup_content, find_backup_content
from belfry.reminders.delivery.content.shared_content import describe_reply_options, merge_contents
from belfry.reminders.delivery.content.time_formats import format_time
from belfry.reminders.delivery.models import Delivery, DeliveryRole, Occurrence
from belfry.reminders.delivery.recipients import get_recipient
from belfry.reminders.delivery.rows import AnyAttempt, AnyDelivery, OccurrenceRow
from belfry.reminders.models import EVENT_SOURCES, Reminder, SourceKind
from belfry.reminders.rows import AnyReminder, ReminderContentRow
from belfry.reminders.schedules.lead_schedule import SourceOccurrence, find_source_occurrence
from belfry.reminders.sources import ReminderHooks, find_source


def is_event_reminder(reminder: AnyReminder) -> bool:
    """Return whether the recipients of `reminder` are asked to attend, and so can decline."""
    return reminder.source_kind in EVENT_SOURCES


def get_reminder_link(reminder: Reminder) -> str:
    match reminder.source_kind:
        case SourceKind.TEAM_ALERT:
            return f"team-alerts/{reminder.source_id}"
        case SourceKind.TEAM_EVENT | SourceKind.APPOINTMENT:
            return f"events/{reminder.source_id}/attendance?date={reminder.event_original_date}"
        case _:
            return f"reminders/{reminder.id}"


def build_reminder_content(transaction: Transaction, attempt: AnyAttempt) -> ReminderContent:
    assert attempt.token is not None
    delivery = attempt.delivery
    reminder = delivery.occurrence.reminder
    acknowledge_url = build_page_url(transaction, attempt.token)
    is_alert = reminder.source_kind is SourceKind.TEAM_ALERT
    time_text = _format_delivery_time(transaction, delivery)
    is_send_time = is_alert or _has_source_left_date(transaction, delivery)
    return ReminderContent(
        sender_name=None if delivery.is_owner else reminder.sender_name or reminder.owner.name,
        title=": ".join(filter(None, [reminder.heading, render_title(transaction, reminder)])),
        body=reminder.body,
        # A bare time would read as the time of whatever the message announces.
        time_text=f"Sent {time_text}" if is_send_time else time_text,
        token=attempt.token,
        acknowledge_url=acknowledge_url,
        opt_out_url=f"{acknowledge_url}/stop",
        is_alert=is_alert,
        response_kind=_get_response_kind(reminder),
        backup=find_backup_content(delivery),
    )


def build_message_content(transaction: Transaction, attempts: Sequence[AnyAttempt]) -> ReminderContent:
    return merge_contents(
        [(attempt.reply_number or 0, build_reminder_content(transaction, attempt)) for attempt in attempts]
    )


def build_outbound_message(
    transaction: Transaction,
    attempts: Sequence[AnyAttempt],
    shows_reply_number: bool,
    is_first_message: bool = False,
) -> OutboundMessage:
    """The message has the id and the token of the first of `attempts`."""
    attempt = attempts[0]
    assert attempt.address is not None
    content = build_message_content(transaction, attempts)
    reminder = attempt.delivery.occurrence.reminder
    if reminder.includes_task_summary and attempt.delivery.is_owner and attempt.channel is Channel.EMAIL:
        owner = transaction.session.get_one(User, reminder.owner_id)
        task_summary = transaction.runtime.get_hooks(ReminderHooks).build_task_summary(transaction, owner)
        content = replace(content, task_summary=task_summary)
    if is_event_reminder(reminder) and attempt.channel is Channel.EMAIL:
        hooks = transaction.runtime.get_hooks(AttendanceHooks)
        content = replace(content, calendar_file=hooks.build_calendar_file(transaction, attempt.delivery))
    if is_first_message and content.sender_name:
        content = replace(content, introduction=build_introduction(content.sender_name, attempt.channel))
    heading = content.backup.heading if content.backup else None
    subject = ": ".join(filter(None, [content.sender_name or "Belfry", heading, content.title]))
    lines = [
        f"{subject} ({content.time_text})",
        content.body,
        *(item.text for item in content.items),
        describe_reply_options(content, attempt.reply_number if shows_reply_number else None),
        content.introduction or "STOP to opt out",
    ]
    return OutboundMessage(
        id=attempt.id,
        channel=attempt.channel,
        address=attempt.address,
        subject=subject,
        text="\n".join(filter(None, lines)),
        reminder=content,
        validity_minutes=reminder.escalation_minutes,
    )


def build_push_message(transaction: Transaction, delivery: Delivery) -> PushMessage:
    reminder = delivery.occurrence.reminder
    if delivery.role is DeliveryRole.BACKUP:
        return PushMessage(
            reminder.owner_id,
            NotificationKind.DELIVERY_PROBLEM,
            title=build_backup_content(delivery).heading,
            body=f"{render_title(transaction, reminder)} ({_format_delivery_time(transaction, delivery)})",
            link=get_reminder_link(reminder),
            device_key=f"{delivery.occurrence.id}:backup",
        )
    return PushMessage(
        reminder.owner_id,
        NotificationKind.REMINDER,
        title=render_title(transaction, reminder),
        body=" · ".join(filter(None, [_format_delivery_time(transaction, delivery), reminder.body])),
        link=get_reminder_link(reminder),
        device_key=str(delivery.occurrence.id),
    )


def build_introduction(sender_name: str, channel: Channel) -> str:
    """An e-mail's footer explains the opt-out instead, because the server may have no mailbox for replies."""
    text = f"{sender_name} uses Belfry to write to you."
    return text if channel is Channel.EMAIL else f"{text} Reply HELP for help, STOP to opt out."


def build_conversation_content(transaction: Transaction, token: str) -> ConversationContent:
    return ConversationContent(token, opt_out_url=f"{build_page_url(transaction, token)}/stop")


def build_page_url(transaction: Transaction, token: str) -> str:
    return f"{transaction.runtime.settings.public_url.rstrip('/')}/ack/{token}"


def render_title(transaction: Transaction, reminder: Reminder | ReminderContentRow) -> str:
    source = find_source(transaction, reminder)
    return source.render_title(reminder.title) if source else reminder.title


def find_announced_time(transaction: Transaction, occurrence: Occurrence | OccurrenceRow) -> datetime | date:
    """Return the current time of what `occurrence` announces, or its date if it lasts all day."""
    reminder = occurrence.reminder
    announced = _find_announced_occurrence(transaction, occurrence)
    if announced and announced.is_deadline:
        return announced.start_at or announced.local_date
    return reminder.event_date or reminder.event_at or occurrence.scheduled_at


def _find_announced_occurrence(
    transaction: Transaction, occurrence: Occurrence | OccurrenceRow
) -> SourceOccurrence | None:
    source = find_source(transaction, occurrence.reminder) if occurrence.reminder.lead else None
    return find_source_occurrence(source, occurrence.local_date) if source else None


def _has_source_left_date(transaction: Transaction, delivery: AnyDelivery) -> bool:
    """True once a repeating task or a bill has advanced past the date of the ended `delivery`."""
    if not (isinstance(delivery, Delivery) and delivery.ended_at and delivery.occurrence.reminder.lead):
        return False
    return _find_announced_occurrence(transaction, delivery.occurrence) is None


def _get_response_kind(reminder: Reminder | ReminderContentRow) -> ResponseKind:
    if reminder.is_informational:
        return ResponseKind.NONE
    return ResponseKind.YES_OR_NO if is_event_reminder(reminder) else ResponseKind.DONE


def _format_delivery_time(transaction: Transaction, delivery: AnyDelivery) -> str:
    occurrence = delivery.occurrence
    announced_time = find_announced_time(transaction, occurrence)
    if not isinstance(announced_time, datetime):
        return format_upcoming_date(announced_time, transaction.now)
    recipient = get_recipient(delivery)
    time_zone, phone = (recipient or occurrence.reminder).time_zone, recipient.phone if recipient else None
    return format_time(announced_time, time_zone, transaction.now, phone)
