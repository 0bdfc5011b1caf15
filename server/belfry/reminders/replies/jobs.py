from sqlalchemy import exists, or_, select

from belfry.core.job import Job, process_all_batches
from belfry.core.runtime import Runtime, Transaction
from belfry.reminders.replies.answer_sending import resend_answers
from belfry.reminders.replies.direct_sending import send_direct_messages
from belfry.reminders.replies.models import DirectMessage, Reply


def _count_sending_tasks(transaction: Transaction) -> int:
    has_due_message = or_(
        exists().where(DirectMessage.due_at <= transaction.now),
        exists().where(Reply.answer_due_at <= transaction.now),
    )
    return 1 if transaction.session.scalar(select(has_due_message)) else 0


def _send_due_messages(runtime: Runtime) -> None:
    process_all_batches(send_direct_messages, runtime)
    process_all_batches(resend_answers, runtime)


JOBS = [Job("send_conversation_messages", _send_due_messages, _count_sending_tasks)]
