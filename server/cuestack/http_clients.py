from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

import httpx

# Below DELIVERY_TIMEOUT_SECONDS, because only httpx's own timeout removes a dead connection from
# its pool.
PUSH_TIMEOUT_SECONDS = 2.5
STORE_TIMEOUT_SECONDS = 4
# Connections stay open for 10 minutes, because APNs blocks a provider that reconnects frequently.
PUSH_LIMITS = httpx.Limits(max_connections=100, keepalive_expiry=600)


@dataclass(frozen=True)
class HttpClients:
    apns: httpx.AsyncClient
    fcm: httpx.AsyncClient
    stores: httpx.AsyncClient


@asynccontextmanager
async def open_http_clients(
    transport: httpx.AsyncBaseTransport | None = None,
) -> AsyncIterator[HttpClients]:
    def create_push_client(allows_http1: bool) -> httpx.AsyncClient:
        return httpx.AsyncClient(
            http1=allows_http1,
            http2=True,
            limits=PUSH_LIMITS,
            timeout=PUSH_TIMEOUT_SECONDS,
            transport=transport,
        )

    async with (
        create_push_client(allows_http1=False) as apns,
        create_push_client(allows_http1=True) as fcm,
        httpx.AsyncClient(timeout=STORE_TIMEOUT_SECONDS, transport=transport) as stores,
    ):
        yield HttpClients(apns, fcm, stores)
