"""The production worker (as Celery's `--app`) and scheduler (as the main module), on the test's clock."""

from dataclasses import replace
from pathlib import Path

from belfry.core.protocols.channel_sender import Channel
from belfry.entrypoints.production import create_production_runtime
from belfry.entrypoints.scheduling.celery_app import create_celery_app
from belfry.entrypoints.scheduling.scheduler import run_scheduler
from tests.faults.clock import FileClock

# A send that the gateway holds must outlast the fault, however slow the machine is.
SMS_TIMEOUT_SECONDS = 300

runtime = replace(create_production_runtime(), clock=FileClock(Path.cwd()))
runtime.channel_senders[Channel.SMS].timeout_seconds = SMS_TIMEOUT_SECONDS
app = create_celery_app(runtime)

if __name__ == "__main__":
    run_scheduler(runtime)
