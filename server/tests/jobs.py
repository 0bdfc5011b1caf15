from belfry.core.job import count_due_tasks
from belfry.reminders.delivery.jobs import JOBS as DELIVERY_JOBS
from belfry.reminders.replies.jobs import JOBS as REPLY_JOBS
from belfry.teams.attendance.jobs import JOBS as ATTENDANCE_JOBS

MAX_POLL_COUNT = 100


def run_due_jobs(runtime, jobs=(*ATTENDANCE_JOBS, *DELIVERY_JOBS, *REPLY_JOBS)):
    """Do the work of the scheduler and a worker in this process, until none of `jobs` is due."""
    for _ in range(MAX_POLL_COUNT):
        task_counts = count_due_tasks(runtime, jobs)
        due_jobs = [job for job in jobs if task_counts[job.name]]
        if not due_jobs:
            return
        for job in due_jobs:
            job.run(runtime)
    raise AssertionError(f"jobs still due after {MAX_POLL_COUNT} polls: {[job.name for job in due_jobs]}")
