from belfry.app import create_app
from belfry.entrypoints.production import create_production_runtime

app = create_app(create_production_runtime())
