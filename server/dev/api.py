from belfry.app import create_app
from dev import accounts_router, clock_router, outbox_router
from dev.runtime import runtime

app = create_app(runtime)
runtime.ai.start_warm_up()
for module in (accounts_router, clock_router, outbox_router):
    app.include_router(module.router, prefix="/dev")
