from functools import partial

from sqlalchemy import exists, select

from belfry.core.job import Job, process_all_batches
from belfry.core.runtime import Transaction
from belfry.reminders.replies.direct_sending import send_direct_messages
from belfry.reminders.replies.models import DirectMessage


def _count_sending_tasks(transaction: Transaction) -> int:
    has_due_message = exists().where(DirectMessage.due_at <= transaction.now)
    return 1 if transaction.session.scalar(select(has_due_message)) else 0


JOBS = [Job("send_direct_messages", partial(process_all_batches, send_direct_messages), _count_sending_tasks)]
