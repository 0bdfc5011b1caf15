"""Queues the owner's free text to a contact. `direct_sending` sends it."""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select

from belfry.accounts.models import User
from belfry.contacts.models import Contact
from belfry.contacts.opt_outs import is_opted_out
from belfry.core.errors import ApiError
from belfry.core.protocols.channel_sender import Channel
from belfry.core.records import get_owned_record
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.models import AttemptResult
from belfry.reminders.delivery.recipients import get_address
from belfry.reminders.delivery.sending.leases import TOKEN_BYTES
from belfry.reminders.delivery.states import MAX_LATENESS
from belfry.reminders.replies.models import DirectMessage, Reply
from belfry.reminders.replies.schemas import DirectMessageCreate
from belfry.reminders.validation import validate_channels

WHATSAPP_WINDOW = timedelta(hours=24)
"""WhatsApp delivers free text only for this long after the recipient's last message."""


def create_direct_message(transaction: Transaction, owner: User, fields: DirectMessageCreate) -> None:
    contact = get_owned_record(transaction.session, Contact, owner.id, fields.contact_id, "contact_id")
    if fields.saved_at and transaction.now - fields.saved_at > MAX_LATENESS:
        detail = f"saved_at={fields.saved_at} is more than {MAX_LATENESS} ago"
        raise ApiError("message_expired", detail, "saved_at")
    validate_channels(transaction, owner, [fields.channel])
    address = get_address(contact, fields.channel)
    if address is None:
        detail = f"contact_id={contact.id} has no address for channel={fields.channel}"
        raise ApiError("address_required", detail, "channel")
    if is_opted_out(transaction, address, owner.id):
        raise ApiError("opted_out", f"contact_id={contact.id} has opted out", "channel")
    if fields.channel is Channel.WHATSAPP and not _is_whatsapp_window_open(transaction, owner.id, address):
        detail = f"contact_id={contact.id} has sent no WhatsApp message in the last 24 hours"
        raise ApiError("whatsapp_window_closed", detail, "channel")
    transaction.session.add(
        DirectMessage(
            **fields.model_dump(),
            owner_id=owner.id,
            address=address,
            token=secrets.token_hex(TOKEN_BYTES),
            created_at=transaction.now,
            result=AttemptResult.SENDING,
            due_at=transaction.now,
        )
    )


def _is_whatsapp_window_open(transaction: Transaction, owner_id: UUID, address: str) -> bool:
    condition = exists().where(
        Reply.owner_id == owner_id,
        Reply.address == address,
        Reply.channel == Channel.WHATSAPP,
        ~Reply.is_from_page,
        Reply.sent_at > transaction.now - WHATSAPP_WINDOW,
    )
    return bool(transaction.session.scalar(select(condition)))
