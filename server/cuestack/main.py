from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from cuestack.accounts.router import router as accounts_router
from cuestack.auth.router import router as auth_router
from cuestack.config import Settings
from cuestack.database import create_engine, create_session_factory
from cuestack.diagnostics.router import router as diagnostics_router
from cuestack.errors import ErrorResponse, add_error_handlers
from cuestack.health.router import router as health_router
from cuestack.logs import AccessLogMiddleware

MAX_BODY_BYTES = 64 * 1024
ROUTERS = [health_router, auth_router, accounts_router, diagnostics_router]


@asynccontextmanager
async def run_services(app: FastAPI) -> AsyncIterator[None]:
    engine = create_engine(app.state.settings)
    app.state.session_factory = create_session_factory(engine)
    yield
    await engine.dispose()


def create_api() -> FastAPI:
    """Return the routes without settings, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Cuestack",
        version="1.0.0",
        lifespan=run_services,
        max_body_size=MAX_BODY_BYTES,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
        # The interactive pages load scripts from a third party.
        docs=None,
    )
    for router in ROUTERS:
        app.include_router(router)
    add_error_handlers(app)
    return app


def create_app(settings: Settings) -> FastAPI:
    app = create_api()
    app.state.settings = settings
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.allowed_origins,
        allow_methods=["GET", "POST", "PUT", "DELETE"],
        allow_headers=["Authorization"],
        expose_headers=["Retry-After"],
    )
    app.add_middleware(ProxyHeadersMiddleware, trusted_hosts=settings.trusted_proxies)
    app.add_middleware(AccessLogMiddleware)
    return app
