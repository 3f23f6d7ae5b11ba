import asyncio

import pytest

from cuestack.batching import Batcher


async def test_items_submitted_during_a_batch_share_the_next_one():
    started, released = asyncio.Event(), asyncio.Event()

    async def return_items(items):
        started.set()
        await released.wait()
        return items

    batcher = Batcher(return_items)
    submissions = [asyncio.create_task(batcher.submit(1))]
    await started.wait()
    submissions += [asyncio.create_task(batcher.submit(item)) for item in (2, 3)]
    released.set()

    assert await asyncio.gather(*submissions) == [[1], [2, 3], [2, 3]]


async def test_a_failed_batch_does_not_affect_the_next_one():
    async def invert_item(items):
        return 1 / items[0]

    batcher = Batcher(invert_item)
    with pytest.raises(ZeroDivisionError):
        await batcher.submit(0)

    assert await batcher.submit(2) == 0.5


async def submit_in_successive_iterations(is_busy):
    async def return_items(items):
        return items

    batcher = Batcher(return_items, lambda: is_busy)
    first_submission = asyncio.create_task(batcher.submit(1))
    # The first iteration of the event loop runs `submit`, and the second starts its batch.
    await asyncio.sleep(0)
    await asyncio.sleep(0)
    return await asyncio.gather(first_submission, batcher.submit(2))


async def test_a_batch_waits_for_further_items_while_the_process_is_busy(monkeypatch):
    monkeypatch.setattr("cuestack.batching.BUSY_DELAY_SECONDS", 0.5)

    assert await submit_in_successive_iterations(is_busy=True) == [[1, 2], [1, 2]]


async def test_a_batch_starts_at_once_while_the_process_is_not_busy():
    assert await submit_in_successive_iterations(is_busy=False) == [[1], [2]]
