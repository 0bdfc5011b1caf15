import pytest
from sqlalchemy import func, select

from belfry.channels.inbound import InboundReply
from belfry.core.channel_sender import Channel
from belfry.entrypoints.jobs import JOBS
from belfry.reminders.replies.models import ProcessedReply
from belfry.reminders.replies.receiving import receive_reply
from belfry.reminders.replies.reply_order import delete_processed_replies
from tests.reminders.helpers import DAD_PHONE


@pytest.mark.parametrize(("age_days", "expected_row_count"), [(7, 1), (9, 0)])
def test_reply_is_stored_only_while_a_gateway_can_repeat_it(runtime, clock, age_days, expected_row_count):
    receive_reply(runtime, InboundReply(Channel.SMS, "1", DAD_PHONE, "DONE", clock.now()))
    clock.advance_time(days=age_days)

    delete_processed_replies(runtime)

    with runtime.begin_transaction() as transaction:
        assert transaction.session.scalar(select(func.count(ProcessedReply.id))) == expected_row_count


def count_mailbox_tasks(runtime):
    [job] = [job for job in JOBS if job.name == "read_email_replies"]
    with runtime.begin_transaction() as transaction:
        return job.count_due_tasks(transaction)


def test_mailbox_is_polled_when_imap_is_configured(smtp_server, runtime):
    assert count_mailbox_tasks(runtime) == 1


def test_mailbox_is_not_polled_without_imap(runtime):
    assert count_mailbox_tasks(runtime) == 0
