from belfry.entrypoints.production import create_production_runtime
from belfry.entrypoints.scheduling.scheduler import run_scheduler

if __name__ == "__main__":
    run_scheduler(create_production_runtime())
