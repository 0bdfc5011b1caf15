from fastapi.middleware.cors import CORSMiddleware

from belfry.app import create_app
from dev import accounts_router, clock_router, outbox_router
from dev.runtime import runtime

app = create_app(runtime)
runtime.ai.start_warm_up()
for module in (accounts_router, clock_router, outbox_router):
    app.include_router(module.router, prefix="/dev")

# The browser preview has another origin than the API; a phone needs no CORS.
app.add_middleware(
    CORSMiddleware,
    allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
    allow_methods=["*"],
    allow_headers=["*"],
)
