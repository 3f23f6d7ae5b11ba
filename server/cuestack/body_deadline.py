import asyncio
from contextlib import suppress

from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

BODY_TIMEOUT_SECONDS = 20
# Closing a socket that has unread data resets it, and the client can then lose the response.
DRAIN_TIMEOUT_SECONDS = 2


class BodyDeadlineMiddleware:
    """Answers 408 to a slow request body, and closes a connection whose body was not read."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or not has_body(Headers(scope=scope)):
            await self.app(scope, receive, send)
            return
        exchange = BodyExchange(receive, send)
        await self.app(scope, exchange.receive_before_deadline, exchange.send_response)


def has_body(headers: Headers) -> bool:
    return "transfer-encoding" in headers or headers.get("content-length", "0") != "0"


class BodyExchange:
    """The ASGI callables of one request that has a body."""

    def __init__(self, receive: Receive, send: Send) -> None:
        self._receive = receive
        self._send = send
        self._deadline: float | None = None
        self._is_body_read = False

    async def receive_before_deadline(self) -> Message:
        # The deadline starts at the first read, so that time in a queue does not count.
        if self._deadline is None:
            self._deadline = asyncio.get_running_loop().time() + BODY_TIMEOUT_SECONDS
        try:
            async with asyncio.timeout_at(self._deadline):
                return await self._receive_chunk()
        except TimeoutError as error:
            detail = f"The request body did not arrive within {BODY_TIMEOUT_SECONDS} s."
            raise HTTPException(408, detail) from error

    async def send_response(self, message: Message) -> None:
        if self._is_body_read or message.get("more_body"):
            await self._send(message)
        elif message["type"] == "http.response.start":
            MutableHeaders(scope=message)["Connection"] = "close"
            await self._send(message)
        else:
            # The client receives the whole response now. The last message closes the connection.
            await self._send({**message, "more_body": True})
            await self._drain_body()
            await self._send({"type": "http.response.body"})

    async def _receive_chunk(self) -> Message:
        message = await self._receive()
        self._is_body_read = not message.get("more_body")
        return message

    async def _drain_body(self) -> None:
        with suppress(TimeoutError):
            async with asyncio.timeout(DRAIN_TIMEOUT_SECONDS):
                while not self._is_body_read:
                    await self._receive_chunk()
