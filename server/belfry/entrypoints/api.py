from belfry.app import create_app
from belfry.entrypoints.production import create_production_runtime
from belfry.garbage_collection import tune_garbage_collector
from belfry.monitoring.access_log import AccessLogMiddleware

runtime = create_production_runtime()
app = create_app(runtime)
app.add_middleware(AccessLogMiddleware, routes=app.routes)
tune_garbage_collector()
runtime.ai.start_warm_up()
