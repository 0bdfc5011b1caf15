from belfry.core.job import create_channel_jobs
from belfry.reminders.replies.answer_sending import DUE_ANSWERS, resend_answers
from belfry.reminders.replies.direct_sending import DUE_MESSAGES, send_direct_messages

JOBS = [
    *create_channel_jobs(send_direct_messages, DUE_MESSAGES),
    *create_channel_jobs(resend_answers, DUE_ANSWERS),
]
