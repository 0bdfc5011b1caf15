"""Identifies the sent message that a reply answers."""

from sqlalchemy import select

from belfry.core.runtime import Transaction
from belfry.reminders.delivery.models import Attempt
from belfry.reminders.delivery.recipient_actions import find_attempt_by_token


def find_token_address(transaction: Transaction, token: str) -> str | None:
    attempt = find_attempt_by_token(transaction, token)
    return attempt.address if attempt else None


def find_quoted_token(transaction: Transaction, address: str, provider_ref: str) -> str | None:
    return transaction.session.scalar(
        select(Attempt.token).filter_by(address=address, provider_ref=provider_ref)
    )
