"""Logging that records no email address, code, token, webhook secret or client address."""

import logging
import time
import traceback
from types import TracebackType

from starlette.types import ASGIApp, Message, Receive, Scope, Send

access_logger = logging.getLogger("cuestack.access")

ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]
)


class MessageFreeExceptionFormatter(logging.Formatter):
    """Omits an exception's message, which can quote a row, a recipient or a URL."""

    def formatException(self, ei: ExceptionInfo) -> str:  # noqa: N802
        lines = []
        error = ei[1]
        while error is not None:
            lines += [f"{type(error).__qualname__}\n", *traceback.format_tb(error.__traceback__)]
            error = error.__cause__
        return "".join(lines)


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(
        MessageFreeExceptionFormatter("%(asctime)s %(levelname)s %(name)s %(message)s")
    )
    # At INFO, httpx logs URLs that contain device tokens, and Uvicorn logs client addresses.
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.getLogger("cuestack").setLevel(logging.INFO)
    # APScheduler warns for each tick that it skips while the outbox job is still running.
    logging.getLogger("apscheduler.scheduler").setLevel(logging.ERROR)


class AccessLogMiddleware:
    """Logs the route's template, because the actual path can contain a webhook secret."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        start_time = time.perf_counter()
        # After an unhandled exception, an outer middleware sends the 500 response.
        status = 500

        async def send_and_record_status(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        finally:
            template = getattr(scope.get("route"), "path", "(no route)")
            duration_ms = (time.perf_counter() - start_time) * 1000
            access_logger.info("%s %s %d %.0f ms", scope["method"], template, status, duration_ms)
