from belfry.entrypoints.scheduling.scheduler import run_scheduler
from dev.runtime import runtime

if __name__ == "__main__":
    run_scheduler(runtime)
