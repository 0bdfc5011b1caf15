"""Identifies the sent message that a reply answers."""

from dataclasses import replace
from uuid import UUID

from sqlalchemy import select

from belfry.channels.inbound import InboundReply
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.models import Attempt


def find_message_id(transaction: Transaction, token: str) -> UUID | None:
    return transaction.session.scalar(select(Attempt.id).filter_by(token=token.lower()))


def resolve_sender(transaction: Transaction, reply: InboundReply) -> InboundReply:
    """Add the address of `reply.token`, or the token of the message that `reply` quotes."""
    if reply.address is None and reply.token and reply.token.isalnum():
        query = select(Attempt.address).filter_by(token=reply.token.lower())
        return replace(reply, address=transaction.session.scalar(query))
    if reply.token is None and reply.quoted_provider_ref:
        query = select(Attempt.token).filter_by(address=reply.address, provider_ref=reply.quoted_provider_ref)
        return replace(reply, token=transaction.session.scalar(query))
    return reply
