import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncEngine

from cuestack.live.events import CHANNEL, AccountChangedMessage, LiveEvent, NotificationMessage

logger = logging.getLogger(__name__)

HEARTBEAT_INTERVAL_SECONDS = 30
RECONNECT_DELAY_SECONDS = 1
MAX_QUEUED_MESSAGE_COUNT = 1000

Message = AccountChangedMessage | NotificationMessage


class LiveHub:
    """Forwards the NOTIFY payloads of all server processes to this process's WebSockets."""

    def __init__(self) -> None:
        self._queues: dict[UUID, set[asyncio.Queue[Message]]] = {}

    @contextmanager
    def subscribe(self, account_uid: UUID) -> Iterator[asyncio.Queue[Message]]:
        queue = asyncio.Queue[Message](MAX_QUEUED_MESSAGE_COUNT)
        self._queues.setdefault(account_uid, set()).add(queue)
        try:
            yield queue
        finally:
            self._queues[account_uid].remove(queue)
            if not self._queues[account_uid]:
                del self._queues[account_uid]

    async def listen_forever(self, engine: AsyncEngine) -> None:
        while True:
            try:
                await self._listen_until_disconnected(engine)
            except Exception as error:
                logger.warning("The LISTEN connection failed: %s", type(error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self, engine: AsyncEngine) -> None:
        async with engine.connect() as connection:
            driver = (await connection.get_raw_connection()).driver_connection
            assert driver is not None
            # The connection leaves the pool, so that it is closed instead of reused.
            await connection.run_sync(lambda sync_connection: sync_connection.detach())
            terminated = asyncio.Event()
            driver.add_termination_listener(lambda _connection: terminated.set())
            await driver.add_listener(CHANNEL, self._receive_payload)

            # An account may have changed while this process was not listening.
            for account_uid in self._queues:
                self._dispatch_message(account_uid, AccountChangedMessage())
            try:
                while True:
                    with suppress(TimeoutError):
                        await asyncio.wait_for(terminated.wait(), HEARTBEAT_INTERVAL_SECONDS)
                    # Raises if the connection is closed or was dropped silently.
                    await driver.execute("SELECT 1")
            finally:
                driver.terminate()

    def _receive_payload(self, _connection: object, _pid: int, _channel: str, payload: str) -> None:
        event = LiveEvent.model_validate_json(payload)
        self._dispatch_message(event.account_uid, event.message)

    def _dispatch_message(self, account_uid: UUID, message: Message) -> None:
        for queue in self._queues.get(account_uid, ()):
            # A full queue belongs to a client that stopped reading. Dropping bounds its memory.
            with suppress(asyncio.QueueFull):
                queue.put_nowait(message)


@asynccontextmanager
async def run_hub(engine: AsyncEngine) -> AsyncIterator[LiveHub]:
    hub = LiveHub()
    task = asyncio.create_task(hub.listen_forever(engine))
    try:
        yield hub
    finally:
        task.cancel()
        await asyncio.wait([task])
