from fastapi import APIRouter

from belfry.accounts.auth.dependencies import CurrentUser
from belfry.accounts.models import User
from belfry.core.dependencies import RequestTransaction
from belfry.core.protocols.channel_sender import Channel
from belfry.core.runtime import Transaction
from belfry.reminders.schemas import ChannelTestCreate, ReminderCreate
from belfry.reminders.service import create_reminder

CHANNEL_TESTS_PER_ACCOUNT = "5 per 15 minutes"


def create_test_reminder(transaction: Transaction, user: User, fields: ChannelTestCreate) -> None:
    """A test is an ordinary reminder, so it meets the same gateways, quotas and opt-outs, and has a log."""
    transaction.runtime.rate_limiter.enforce_limit("channel_tests", CHANNEL_TESTS_PER_ACCOUNT, str(user.id))
    reminder = ReminderCreate(
        id=fields.reminder_id,
        title="Test reminder",
        due_at=transaction.now,
        time_zone=user.time_zone,
        channels=[fields.channel],
        # The user expects the call now, also outside calling hours.
        is_urgent=fields.channel is Channel.VOICE,
    )
    create_reminder(transaction, user, reminder)


router = APIRouter(prefix="/account", tags=["account"])


@router.post("/channel-tests", status_code=204)
def create_channel_test(transaction: RequestTransaction, user: CurrentUser, body: ChannelTestCreate) -> None:
    create_test_reminder(transaction, user, body)
