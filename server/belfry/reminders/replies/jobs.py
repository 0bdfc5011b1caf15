from datetime import timedelta

from belfry.core.job import create_periodic_job
from belfry.reminders.replies.reply_order import delete_processed_replies

JOBS = [create_periodic_job(delete_processed_replies, timedelta(hours=1))]
