from celery.signals import setup_logging

from belfry.entrypoints.production import create_production_runtime
from belfry.entrypoints.scheduling.celery_app import create_celery_app

runtime = create_production_runtime()
app = create_celery_app(runtime)


@setup_logging.connect
def keep_logging_configuration(**_arguments: object) -> None:
    """Celery replaces the log handlers unless this signal has a receiver."""
