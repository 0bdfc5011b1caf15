from belfry.entrypoints.scheduling.celery_app import create_celery_app
from dev.runtime import runtime

app = create_celery_app(runtime)
