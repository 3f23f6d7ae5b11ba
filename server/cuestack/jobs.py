import asyncio
import logging
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from functools import partial

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from cuestack.billing.refresh import refresh_due_subscriptions
from cuestack.billing.stores import Stores
from cuestack.database import Database
from cuestack.engine import is_database_outage
from cuestack.relay.outbox import Outbox
from cuestack.retention import delete_expired_rows

logger = logging.getLogger(__name__)

Job = Callable[[], Awaitable[None]]


async def run_job(name: str, job: Job) -> None:
    try:
        await job()
    except asyncio.CancelledError:
        # Shutdown cancels a running job. Its leases expire and another process continues.
        pass
    except Exception as error:
        if not is_database_outage(error):
            raise
        logger.warning("Job %s is postponed: the database is unavailable", name)


@contextmanager
def schedule_jobs(database: Database, outbox: Outbox, stores: Stores) -> Iterator[None]:
    """Every process may run these jobs: each locks its rows with SKIP LOCKED."""
    jobs: list[tuple[str, int, Job]] = [
        ("outbox", 1, outbox.deliver_due_entries),
        ("subscriptions", 60, partial(refresh_due_subscriptions, database, stores)),
        ("retention", 60, partial(delete_expired_rows, database)),
    ]
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for name, interval_seconds, job in jobs:
        scheduler.add_job(
            partial(run_job, name, job),
            "interval",
            name=name,
            seconds=interval_seconds,
            next_run_time=datetime.now(UTC),
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
