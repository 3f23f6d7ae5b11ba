import asyncio
import contextlib
import inspect

import httpx
import uvicorn

from cuestack.cli import create_server_config

TIMEOUT_SECONDS = 10


async def wait_until(predicate):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            result = predicate()
            if await result if inspect.isawaitable(result) else result:
                return
            await asyncio.sleep(0.01)


def create_client(url):
    return httpx.AsyncClient(base_url=url, timeout=30, trust_env=False)


class SignalFreeServer(uvicorn.Server):
    """Installs no signal handlers, so that pytest receives SIGINT."""

    def capture_signals(self):
        return contextlib.nullcontext()


@contextlib.asynccontextmanager
async def serve_app(app):
    """Serve `app` on a free loopback port in the current event loop, and yield its URL."""
    server = SignalFreeServer(create_server_config(app, "127.0.0.1", 0))
    task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started or task.done())
    try:
        yield f"http://127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}"
    finally:
        server.should_exit = True
        await task
