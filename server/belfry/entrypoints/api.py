import sys

from belfry.ai.service import get_ai_service
from belfry.assistant.service import start_warm_up
from belfry.entrypoints.app import create_app
from belfry.entrypoints.garbage_collection import tune_garbage_collector
from belfry.entrypoints.monitoring.access_log import AccessLogMiddleware
from belfry.entrypoints.production import create_production_runtime

THREAD_SWITCH_SECONDS = 0.0002
"""After each query, a request waits this long for the GIL while another one computes. The default is 5 ms."""

runtime = create_production_runtime()
app = create_app(runtime)
app.add_middleware(AccessLogMiddleware, routes=app.routes)
tune_garbage_collector()
sys.setswitchinterval(THREAD_SWITCH_SECONDS)
start_warm_up(get_ai_service(runtime.settings))
