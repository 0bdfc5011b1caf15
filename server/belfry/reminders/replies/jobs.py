from functools import partial

from belfry.core.job import NOW, DueRows, Job, process_all_batches
from belfry.reminders.replies.answer_sending import resend_answers
from belfry.reminders.replies.direct_sending import send_direct_messages
from belfry.reminders.replies.models import DirectMessage, Reply

JOBS = [
    Job(
        "send_direct_messages",
        partial(process_all_batches, send_direct_messages),
        DueRows(DirectMessage.due_at, DirectMessage.due_at <= NOW, max_task_count=1),
    ),
    Job(
        "resend_answers",
        partial(process_all_batches, resend_answers),
        DueRows(Reply.answer_due_at, Reply.answer_due_at <= NOW, max_task_count=1),
    ),
]
