import asyncio
from collections.abc import Awaitable, Callable
from typing import Generic, TypeVar

Item = TypeVar("Item")
Result = TypeVar("Result")

# PostgreSQL answers sooner than the process handles another request, so without this delay nearly
# every batch has one item, even under full load.
BUSY_DELAY_SECONDS = 0.02


class Batcher(Generic[Item, Result]):
    """Combines the items that are submitted while `run_batch` is running into its next call.

    Concurrent requests then share one SQL statement. While `is_busy` returns true, a batch also
    waits BUSY_DELAY_SECONDS for further items. Otherwise a request waits for no timer.
    """

    def __init__(
        self,
        run_batch: Callable[[list[Item]], Awaitable[Result]],
        is_busy: Callable[[], bool] = lambda: False,
    ) -> None:
        self._run_batch = run_batch
        self._is_busy = is_busy
        self._lock = asyncio.Lock()
        self._waiting_items: list[Item] = []
        self._next_run: asyncio.Task[Result] | None = None

    async def submit(self, item: Item) -> Result:
        """Return the result of the batch that includes `item`, or raise its error."""
        self._waiting_items.append(item)
        if self._next_run is None:
            self._next_run = asyncio.create_task(self._run_waiting_items())
        # The cancellation of one request must not cancel the batch of the others.
        return await asyncio.shield(self._next_run)

    async def _run_waiting_items(self) -> Result:
        if self._is_busy():
            await asyncio.sleep(BUSY_DELAY_SECONDS)
        async with self._lock:
            items, self._waiting_items, self._next_run = self._waiting_items, [], None
            return await self._run_batch(items)
