from datetime import timedelta

from belfry.channels.email.mailbox import find_imap_settings, read_email_replies
from belfry.channels.reply_order import delete_processed_replies
from belfry.scheduling.job import Job, create_periodic_job

JOBS = [
    Job(
        "read_email_replies",
        read_email_replies,
        count_due_tasks=lambda transaction: 1 if find_imap_settings(transaction.runtime) else 0,
        poll_interval=timedelta(seconds=20),
    ),
    create_periodic_job(delete_processed_replies, timedelta(hours=1)),
]
