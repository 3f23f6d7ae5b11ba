"""Limits how much of one process a burst of webhooks can occupy."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from weakref import WeakValueDictionary

# More than one, so that a stalled upload does not delay the account's other webhooks.
MAX_CONCURRENT_WEBHOOKS_PER_SECRET = 2
# With the outbox job's batch, this stays within the 100 streams of one HTTP/2 connection. An
# attempt that waited for a stream would time out although the push provider is healthy.
MAX_CONCURRENT_ATTEMPTS = 48


class WebhookQueues:
    """Webhooks with one secret wait for each other, before their bodies are read."""

    def __init__(self) -> None:
        # A semaphore is removed when no request refers to it.
        self._semaphores = WeakValueDictionary[str, asyncio.Semaphore]()

    def get_semaphore(self, secret: str) -> asyncio.Semaphore:
        semaphore = asyncio.Semaphore(MAX_CONCURRENT_WEBHOOKS_PER_SECRET)
        return self._semaphores.setdefault(secret, semaphore)


class AttemptLimiter:
    """Counts the delivery attempts of requests. The outbox job makes those past the limit."""

    def __init__(self) -> None:
        self._attempt_count = 0

    @contextmanager
    def reserve_attempt(self) -> Iterator[bool]:
        """Yield whether the request may attempt its delivery."""
        if self._attempt_count >= MAX_CONCURRENT_ATTEMPTS:
            yield False
            return
        self._attempt_count += 1
        try:
            yield True
        finally:
            self._attempt_count -= 1
