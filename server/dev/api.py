from belfry.ai.service import get_ai_service
from belfry.assistant.service import start_warm_up
from belfry.entrypoints.app import create_app
from belfry.entrypoints.garbage_collection import tune_garbage_collector
from dev import accounts_router, clock_router, outbox_router
from dev.runtime import runtime

app = create_app(runtime)
tune_garbage_collector()
start_warm_up(get_ai_service(runtime.settings))
for module in (accounts_router, clock_router, outbox_router):
    app.include_router(module.router, prefix="/dev")
