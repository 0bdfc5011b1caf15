"""A conversation with Dad about his past reminders. It is stored directly, so nothing is sent."""

import secrets
from datetime import timedelta

from sqlalchemy import select

from belfry.accounts.models import User
from belfry.contacts.models import Contact
from belfry.core.protocols.channel_sender import Channel
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.models import AcknowledgementMethod, AttemptResult, Delivery, Occurrence
from belfry.reminders.delivery.sending.leases import TOKEN_BYTES
from belfry.reminders.replies.models import DirectMessage, ReplacedText, Reply, ReplyOutcome


def seed_records(transaction: Transaction, user: User) -> None:
    session = transaction.session
    dad = session.scalars(select(Contact).filter_by(owner_id=user.id, name="Dad")).one()
    delivery = session.scalars(
        select(Delivery).filter_by(contact_id=dad.id, acknowledgement_method=AcknowledgementMethod.REPLY)
    ).one()
    assert delivery.ended_at is not None
    confirmed_at = delivery.ended_at
    route = {"owner_id": user.id, "contact_id": dad.id, "channel": Channel.SMS, "address": dad.phone}

    def add_reply(text: str, delay_minutes: int, outcome: ReplyOutcome, **fields: object) -> None:
        sent_at = confirmed_at + timedelta(minutes=delay_minutes)
        ids = {"occurrence_id": delivery.occurrence_id, "delivery_id": delivery.id}
        session.add(
            Reply(text=text, sent_at=sent_at, received_at=sent_at, outcome=outcome, **route, **ids, **fields)
        )

    session.add(
        ReplacedText(
            owner_id=user.id,
            reminder_id=session.get_one(Occurrence, delivery.occurrence_id).reminder_id,
            title="Tablets",
            replaced_at=confirmed_at - timedelta(days=30),
        )
    )
    add_reply("all done love x", 0, ReplyOutcome.CONFIRMED, applied_at=confirmed_at)
    add_reply(
        "Only four left in the box",
        3,
        ReplyOutcome.FORWARDED,
        answer=f"We've passed your message on to {user.name}.",
    )
    session.add(
        DirectMessage(
            text="I'll collect the new ones on Monday",
            token=secrets.token_hex(TOKEN_BYTES),
            created_at=confirmed_at + timedelta(minutes=10),
            result=AttemptResult.DELIVERED,
            **route,
        )
    )
    add_reply("Can you get my eye drops too?", 14, ReplyOutcome.FORWARDED, is_unread=True)
