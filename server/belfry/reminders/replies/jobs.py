from functools import partial

from belfry.core.job import Job, process_all_batches
from belfry.reminders.replies.answer_sending import DUE_ANSWERS, resend_answers
from belfry.reminders.replies.direct_sending import DUE_MESSAGES, send_direct_messages

JOBS = [
    Job("send_direct_messages", partial(process_all_batches, send_direct_messages), DUE_MESSAGES),
    Job("resend_answers", partial(process_all_batches, resend_answers), DUE_ANSWERS),
]
