from datetime import timedelta

from belfry.channels.email.mailbox import find_imap_settings, read_email_replies
from belfry.core.job import Job

JOBS = [
    Job(
        "read_email_replies",
        read_email_replies,
        due_work=lambda transaction: 1 if find_imap_settings(transaction.runtime) else 0,
        poll_interval=timedelta(seconds=20),
    ),
]
