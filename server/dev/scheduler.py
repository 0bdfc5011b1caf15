from belfry.entrypoints.scheduling.scheduler import TICK_SECONDS, run_scheduler
from dev.runtime import runtime, settings

if __name__ == "__main__":
    run_scheduler(runtime, max(TICK_SECONDS, settings.min_poll_seconds))
