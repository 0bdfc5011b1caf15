"""Every job that the scheduler polls and the workers run."""

from belfry.account_data import retention
from belfry.channels import jobs as channels_jobs
from belfry.exports import jobs as exports_jobs
from belfry.images import jobs as images_jobs
from belfry.invitations import jobs as invitations_jobs
from belfry.money.bills import jobs as bills_jobs
from belfry.money.exchange_rates import jobs as exchange_rates_jobs
from belfry.notes import jobs as notes_jobs
from belfry.reminders.delivery import jobs as delivery_jobs
from belfry.reminders.replies import jobs as replies_jobs
from belfry.teams.attendance import jobs as attendance_jobs

JOBS = [
    *attendance_jobs.JOBS,
    *bills_jobs.JOBS,
    *channels_jobs.JOBS,
    *delivery_jobs.JOBS,
    *exchange_rates_jobs.JOBS,
    *exports_jobs.JOBS,
    *images_jobs.JOBS,
    *invitations_jobs.JOBS,
    *notes_jobs.JOBS,
    *replies_jobs.JOBS,
    *retention.JOBS,
]
