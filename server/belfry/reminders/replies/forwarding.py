"""Tells the owner about a reply: in the app, and by SMS or e-mail, since push cannot wake a closed app."""

from datetime import timedelta

from sqlalchemy import ColumnElement, func, select

from belfry.channels.inbound import MediaKind
from belfry.contacts.models import Contact
from belfry.core.protocols.push_sender import NotificationKind, PushMessage
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.models import OwnerNotice
from belfry.reminders.replies.answers import quote_text
from belfry.reminders.replies.models import Reply, ReplyOutcome

MAX_NOTICE_TEXT_LENGTH = 240
MAX_IMMEDIATE_NOTICES_PER_HOUR = 10
EXCESS_NOTICE_DELAY = timedelta(minutes=15)
"""Further notices about one address wait this long, and so share one message."""
MEDIA_NAMES = {
    MediaKind.IMAGE: "a picture",
    MediaKind.AUDIO: "a voice message",
    MediaKind.VIDEO: "a video",
    MediaKind.FILE: "a file",
    MediaKind.LOCATION: "a location",
}


def forward_reply(transaction: Transaction, reply: Reply, declined_event_text: str | None = None) -> None:
    assert reply.owner_id is not None
    reply.is_unread = True
    name = transaction.session.get_one(Contact, reply.contact_id).name if reply.contact_id else reply.address
    title = " to ".join(filter(None, [f"{name} {_describe_action(reply)}", declined_event_text]))
    quotation = quote_reply(reply)
    push_message = PushMessage(
        reply.owner_id, NotificationKind.REPLY, title, quotation, get_thread_link(reply)
    )
    transaction.runtime.push_sender.send(transaction, [push_message])

    is_immediate = _count_forwarded_replies(transaction, reply, hours=1) < MAX_IMMEDIATE_NOTICES_PER_HOUR
    transaction.session.add(
        OwnerNotice(
            owner_id=reply.owner_id,
            text=": ".join(filter(None, [title, quotation])),
            due_at=transaction.now if is_immediate else transaction.now + EXCESS_NOTICE_DELAY,
            is_reply=True,
        )
    )


def quote_reply(reply: Reply) -> str:
    return quote_text(reply.text, MAX_NOTICE_TEXT_LENGTH) if reply.text else ""


def get_thread_link(reply: Reply) -> str:
    return f"messages/{reply.contact_id}" if reply.contact_id else "messages"


def was_recipient_told(transaction: Transaction, reply: Reply) -> bool:
    """Return whether a reply to the same message was forwarded. One answer cannot loop with a responder."""
    is_same_delivery = Reply.delivery_id.is_not_distinct_from(reply.delivery_id)
    return _count_forwarded_replies(transaction, reply, is_same_delivery, hours=24) > 0


def _count_forwarded_replies(
    transaction: Transaction, reply: Reply, *conditions: ColumnElement[bool], hours: int
) -> int:
    query = select(func.count()).where(
        Reply.id != reply.id,
        Reply.address == reply.address,
        Reply.owner_id == reply.owner_id,
        Reply.outcome == ReplyOutcome.FORWARDED,
        Reply.received_at > transaction.now - timedelta(hours=hours),
        *conditions,
    )
    return transaction.session.scalars(query).one()


def _describe_action(reply: Reply) -> str:
    if reply.media_kind:
        return f"sent {MEDIA_NAMES[reply.media_kind]}"
    return "can't come" if reply.outcome is ReplyOutcome.DECLINED else "replied"
