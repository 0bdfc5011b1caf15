from belfry.entrypoints.production import create_production_runtime
from belfry.scheduling.celery_app import create_celery_app

app = create_celery_app(create_production_runtime())
