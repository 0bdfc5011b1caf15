from belfry.app import create_app
from belfry.entrypoints.production import create_production_runtime
from belfry.monitoring.access_log import AccessLogMiddleware

runtime = create_production_runtime()
app = create_app(runtime)
runtime.ai.start_warm_up()
app.add_middleware(AccessLogMiddleware, routes=app.routes)
