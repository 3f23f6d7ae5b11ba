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
