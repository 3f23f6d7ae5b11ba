from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager

import httpx
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from cuestack.accounts.router import router as accounts_router
from cuestack.auth.router import router as auth_router
from cuestack.billing.router import router as billing_router
from cuestack.billing.stores import Stores
from cuestack.body_deadline import BodyDeadlineMiddleware
from cuestack.config import Settings
from cuestack.database import Database
from cuestack.diagnostics.router import router as diagnostics_router
from cuestack.engine import create_engine
from cuestack.errors import ErrorResponse, add_error_handlers
from cuestack.health.router import router as health_router
from cuestack.http_clients import open_http_clients
from cuestack.jobs import schedule_jobs
from cuestack.live.hub import run_hub
from cuestack.live.router import router as live_router
from cuestack.logs import AccessLogMiddleware
from cuestack.pages.router import router as pages_router
from cuestack.push.gateway import create_gateway
from cuestack.push.router import router as push_router
from cuestack.relay.outbox import Outbox
from cuestack.relay.router import router as relay_router
from cuestack.relay.service import Relay

MAX_BODY_BYTES = 64 * 1024
# Routes are matched in order, and the relay receives most requests.
ROUTERS = [
    relay_router,
    health_router,
    auth_router,
    accounts_router,
    diagnostics_router,
    push_router,
    billing_router,
    live_router,
    pages_router,
]


@asynccontextmanager
async def run_services(app: FastAPI) -> AsyncIterator[None]:
    state = app.state
    async with AsyncExitStack() as stack:
        engine = create_engine(state.settings)
        stack.push_async_callback(engine.dispose)
        clients = await stack.enter_async_context(open_http_clients(state.http_transport))

        state.database = Database(engine)
        state.gateway = create_gateway(state.settings, clients)
        state.stores = Stores(state.settings, clients.stores)
        state.outbox = Outbox(state.database, state.gateway)
        state.relay = Relay(state.settings, state.database, state.stores, state.outbox)
        state.hub = await stack.enter_async_context(run_hub(engine))
        if state.settings.run_jobs:
            stack.enter_context(schedule_jobs(state.database, state.outbox, state.stores))
        yield


def create_api() -> FastAPI:
    """Return the routes without settings, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Cuestack",
        version="2.0.0",
        lifespan=run_services,
        max_body_size=MAX_BODY_BYTES,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
        # The OpenAPI document is not served: export_openapi.py writes it to openapi.json.
        openapi_url=None,
    )
    for router in ROUTERS:
        app.include_router(router)
    add_error_handlers(app)
    return app


def create_app(
    settings: Settings, http_transport: httpx.AsyncBaseTransport | None = None
) -> FastAPI:
    """`http_transport` carries the requests to Apple and Google; the default is the network."""
    app = create_api()
    app.state.settings = settings
    app.state.http_transport = http_transport
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.allowed_origins,
        allow_methods=["GET", "POST", "PUT", "DELETE"],
        allow_headers=["Authorization"],
        expose_headers=["Retry-After"],
    )
    app.add_middleware(ProxyHeadersMiddleware, trusted_hosts=settings.trusted_proxies)
    app.add_middleware(AccessLogMiddleware)
    app.add_middleware(BodyDeadlineMiddleware)
    return app
