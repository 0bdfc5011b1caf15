from belfry.ai.service import get_ai_service
from belfry.assistant.service import start_warm_up
from belfry.entrypoints.app import create_app
from belfry.entrypoints.garbage_collection import tune_garbage_collector
from belfry.entrypoints.monitoring.access_log import AccessLogMiddleware
from belfry.entrypoints.production import create_production_runtime

runtime = create_production_runtime()
app = create_app(runtime)
app.add_middleware(AccessLogMiddleware, routes=app.routes)
tune_garbage_collector()
start_warm_up(get_ai_service(runtime.settings))
