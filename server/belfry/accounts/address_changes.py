"""Adds or replaces an address. A session is not enough, because each address can sign in."""

import logging
from datetime import timedelta

from belfry.accounts.auth.codes import consume_account_code, consume_code
from belfry.accounts.auth.schemas import CodeSubmission
from belfry.accounts.models import User
from belfry.accounts.service import set_verified_address, validate_unused_address
from belfry.channels.addresses import get_default_channel, is_email_address
from belfry.channels.sending import send_account_message
from belfry.core.errors import ApiError, ForbiddenError
from belfry.core.protocols.channel_sender import OutboundMessage
from belfry.core.runtime import Runtime, Transaction

logger = logging.getLogger(__name__)

SET_UP_INTERVAL = timedelta(minutes=30)
"""For this long, a new account adds its second address without a confirmation.

A later sign-in has no such exemption, because the added address could confirm the replacement of the first.
"""


class AddressChange(CodeSubmission):
    confirmation: CodeSubmission | None = None
    """A code for either of the account's current addresses."""


def change_address(
    transaction: Transaction, user: User, change: AddressChange, client_host: str
) -> list[OutboundMessage]:
    """Return the notices for the previous addresses, to send after the commit."""
    consume_code(transaction, change.address, change.code, client_host)
    if change.address in user.addresses:
        return []
    validate_unused_address(transaction, change.address)

    is_replacement = bool(user.email if is_email_address(change.address) else user.phone)
    if change.confirmation:
        consume_account_code(transaction, user, change.confirmation, client_host)
    elif is_replacement or transaction.now - user.created_at > SET_UP_INTERVAL:
        detail = "confirmation must have a code for a current address of the account"
        raise ForbiddenError("confirmation_required", detail, "confirmation")

    previous_addresses = user.addresses
    set_verified_address(user, change.address)
    is_revertible = any(address in user.addresses for address in previous_addresses)
    return [
        _build_notice(address, change.address, is_revertible=is_revertible) for address in previous_addresses
    ]


def send_notices(runtime: Runtime, notices: list[OutboundMessage]) -> None:
    for notice in notices:
        try:
            send_account_message(runtime, notice, has_account=True)
        except ApiError as error:
            logger.warning("address notice=%s not sent: %s", notice.id, error.code)


def _build_notice(previous_address: str, new_address: str, *, is_revertible: bool) -> OutboundMessage:
    """`new_address` is masked, because a lost number or mailbox may now be somebody else's."""
    if is_email_address(new_address):
        noun, description = "e-mail address", f"{new_address[0]}***@{new_address.rpartition('@')[2]}"
    else:
        noun, description = "phone number", f"the one ending in {new_address[-3:]}"
    advice = (
        "Not you? Open Settings in Belfry, change it and sign out other devices."
        if is_revertible
        else f"This {noun} no longer signs in to it."
    )
    return OutboundMessage(
        channel=get_default_channel(previous_address),
        address=previous_address,
        subject=f"Your Belfry account has a new {noun}",
        text=f"Belfry: The {noun} on your account is now {description}.\n{advice}",
    )
