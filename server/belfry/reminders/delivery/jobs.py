from collections.abc import Callable
from datetime import timedelta
from functools import partial

from belfry.core.job import Job, create_channel_jobs, process_all_batches
from belfry.core.protocols.channel_sender import Channel
from belfry.core.runtime import Runtime
from belfry.reminders.delivery import opening, steps
from belfry.reminders.delivery.notices import owner_notices
from belfry.reminders.delivery.queries import DUE_STEPS
from belfry.reminders.delivery.sending import dispatch

SEND_POLL_INTERVAL = timedelta(milliseconds=75)
"""A reminder waits for two polls: one that opens it, and one that sends its first step."""


def _create_send_job(channel: Channel, send_steps: Callable[[Runtime], int], queue: str) -> Job:
    run = partial(process_all_batches, send_steps)
    return Job(f"send_{channel}", run, DUE_STEPS[channel], SEND_POLL_INTERVAL, queue)


JOBS = [
    Job(
        "open_occurrences",
        partial(process_all_batches, opening.open_due_occurrences),
        opening.DUE_REMINDERS,
        SEND_POLL_INTERVAL,
        queue="delivery",
    ),
    _create_send_job(Channel.PUSH, steps.send_push_steps, queue="delivery"),
    Job(
        "expire_deliveries",
        partial(process_all_batches, steps.expire_unanswered_deliveries),
        DUE_STEPS[None],
        queue="delivery",
    ),
    Job(
        "route_owner_notices",
        partial(process_all_batches, owner_notices.route_owner_notices),
        owner_notices.DUE_NOTICES,
    ),
    *create_channel_jobs(owner_notices.send_owner_notices, owner_notices.ROUTED_NOTICES),
    # One queue per gateway, so that a slow gateway cannot delay another channel.
    *(
        _create_send_job(channel, partial(dispatch.send_due_steps, channel=channel), queue=channel.value)
        for channel in Channel
        if channel is not Channel.PUSH
    ),
]
