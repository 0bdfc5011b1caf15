from belfry.app import create_app
from belfry.entrypoints.production import create_production_runtime
from belfry.monitoring.access_log import AccessLogMiddleware

app = create_app(create_production_runtime())
app.add_middleware(AccessLogMiddleware)
