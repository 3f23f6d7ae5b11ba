"""At-least-once delivery.

An entry is committed before its first attempt and deleted after its last. The process that makes
an attempt holds a lease: it moves `next_attempt_at` past the attempt's end. If that process dies,
the lease expires and any other process retries the entry.
"""

import asyncio
import logging
from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Integer, Row, Uuid, any_, bindparam, delete, func, select, true, update
from sqlalchemy.dialects.postgresql import ARRAY, INTERVAL, insert

from cuestack.auth.models import DeviceSession
from cuestack.batching import Batcher
from cuestack.database import Database
from cuestack.engine import DATABASE_ERRORS, is_database_outage
from cuestack.push.delivery import Delivered, DeliveryResult, InvalidToken, PushEvent, Unavailable
from cuestack.push.gateway import PushGateway
from cuestack.push.models import PushToken
from cuestack.push.schemas import Notification
from cuestack.relay.models import DeliveryReceipt, OutboxEntry

logger = logging.getLogger(__name__)

LEASE = timedelta(seconds=15)
MIN_BACKOFF_SECONDS = 2
MAX_BACKOFF_SECONDS = 300
# Keeps the backoff from overflowing.
MAX_BACKOFF_EXPONENT = 16
MAX_ENTRY_AGE = timedelta(hours=24)
BATCH_SIZE = 50
# With this many pushes in progress, the process has other work while a batch waits for items.
BUSY_PUSH_COUNT = 8

is_attempted_entry = (OutboxEntry.notification_id == bindparam("entry_id")) & (
    OutboxEntry.session_id == bindparam("device_id")
)

backoff_seconds = func.least(
    MAX_BACKOFF_SECONDS,
    MIN_BACKOFF_SECONDS
    * func.power(2, func.least(OutboxEntry.failure_count, MAX_BACKOFF_EXPONENT)),
)
# The arguments are years, months, weeks, days, hours, minutes and seconds.
backoff = func.make_interval(0, 0, 0, 0, 0, 0, backoff_seconds)

SCHEDULE_RETRY = (
    update(OutboxEntry)
    .where(is_attempted_entry)
    .values(
        failure_count=OutboxEntry.failure_count + 1,
        next_attempt_at=func.now()
        + func.greatest(bindparam("retry_after", type_=INTERVAL), backoff),
    )
)

DELETE_ENTRY = delete(OutboxEntry).where(is_attempted_entry)

SESSION_IDS = bindparam("device_ids", type_=ARRAY(Uuid))

delivered = (
    func.unnest(
        bindparam("entry_ids", type_=ARRAY(Uuid)),
        SESSION_IDS,
        bindparam("event_counts", type_=ARRAY(Integer)),
    )
    .table_valued("notification_id", "session_id", "event_count")
    .render_derived("delivered")
)

# A locked row is being deleted or extended. Skipping it instead of waiting prevents a deadlock with
# the deletion of a session or a push token, which cascades to the entries.
existing_sessions = (
    select(DeviceSession.id)
    .where(DeviceSession.id == any_(SESSION_IDS))
    .with_for_update(read=True, key_share=True, skip_locked=True)
    .cte("existing_sessions")
)

# An entry that gained an event during the attempt stays, and is sent again after its lease.
unchanged_entries = (
    select(OutboxEntry.notification_id, OutboxEntry.session_id)
    .where(
        OutboxEntry.notification_id == delivered.c.notification_id,
        OutboxEntry.session_id == delivered.c.session_id,
        OutboxEntry.session_id == existing_sessions.c.id,
        func.cardinality(OutboxEntry.event_hmacs) == delivered.c.event_count,
    )
    .with_for_update(of=OutboxEntry, skip_locked=True)
    .cte("unchanged_entries")
)

deleted_entries = (
    delete(OutboxEntry)
    .where(
        OutboxEntry.notification_id == unchanged_entries.c.notification_id,
        OutboxEntry.session_id == unchanged_entries.c.session_id,
    )
    .returning(OutboxEntry.session_id, OutboxEntry.event_hmacs)
    .cte("deleted_entries")
)

REPLACE_ENTRIES_WITH_RECEIPTS = (
    insert(DeliveryReceipt)
    .from_select(
        ["session_id", "event_hmac", "is_pushed"],
        select(deleted_entries.c.session_id, func.unnest(deleted_entries.c.event_hmacs), true()),
    )
    .on_conflict_do_nothing()
)


@dataclass(frozen=True)
class LeasedEntry:
    notification_id: UUID
    event_count: int
    push_event: PushEvent


def read_leased_entry(notification: Notification, row: Row[*tuple[Any, ...]]) -> LeasedEntry:
    push_event = PushEvent(notification, row.session_id, row.token, row.transport, row.environment)
    return LeasedEntry(row.notification_id, len(row.event_hmacs), push_event)


class Outbox:
    def __init__(self, database: Database, gateway: PushGateway) -> None:
        self._database = database
        self._gateway = gateway
        self._deliveries = Batcher(self._record_deliveries, self.is_busy)
        self._failure_lock = asyncio.Lock()
        self._push_count = 0

    def is_busy(self) -> bool:
        return self._push_count >= BUSY_PUSH_COUNT

    async def deliver_due_entries(self) -> None:
        while entries := await lease_due_entries(self._database):
            await self.attempt_entries(entries)

    async def attempt_entries(self, entries: list[LeasedEntry]) -> list[DeliveryResult]:
        """Send `entries` concurrently and record the results."""
        return await asyncio.gather(*map(self._attempt_entry, entries))

    async def _send_push(self, event: PushEvent) -> DeliveryResult:
        self._push_count += 1
        try:
            return await self._gateway.deliver(event)
        finally:
            self._push_count -= 1

    async def _attempt_entry(self, entry: LeasedEntry) -> DeliveryResult:
        result = await self._send_push(entry.push_event)
        try:
            if isinstance(result, Delivered):
                await self._deliveries.submit(entry)
            else:
                # One statement at a time, so that an outage does not exhaust the connection pool.
                async with self._failure_lock:
                    await self._record_failure(entry, result)
        except DATABASE_ERRORS as error:
            if not is_database_outage(error):
                raise
            logger.warning("A result was not recorded. Its entry is retried after the lease.")
        return result

    async def _record_deliveries(self, entries: list[LeasedEntry]) -> None:
        parameters = {
            "entry_ids": [entry.notification_id for entry in entries],
            "device_ids": [entry.push_event.session_id for entry in entries],
            "event_counts": [entry.event_count for entry in entries],
        }
        await self._database.commit_statement(REPLACE_ENTRIES_WITH_RECEIPTS, parameters)

    async def _record_failure(self, entry: LeasedEntry, result: DeliveryResult) -> None:
        key = {"entry_id": entry.notification_id, "device_id": entry.push_event.session_id}
        if isinstance(result, Unavailable):
            parameters = {**key, "retry_after": result.retry_after}
            await self._database.commit_statement(SCHEDULE_RETRY, parameters)
            return
        await self._database.commit_statement(DELETE_ENTRY, key)
        if isinstance(result, InvalidToken):
            await self._database.commit_statement(
                delete(PushToken).where(
                    PushToken.token == entry.push_event.token,
                    PushToken.registered_at <= result.since,
                )
            )


async def lease_due_entries(database: Database) -> list[LeasedEntry]:
    due = (
        select(OutboxEntry.notification_id, OutboxEntry.session_id)
        .where(
            OutboxEntry.next_attempt_at <= func.now(),
            OutboxEntry.created_at > func.now() - MAX_ENTRY_AGE,
        )
        .order_by(OutboxEntry.next_attempt_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
        .cte("due")
    )
    rows = await database.commit_statement(
        update(OutboxEntry)
        .where(
            OutboxEntry.notification_id == due.c.notification_id,
            OutboxEntry.session_id == due.c.session_id,
            PushToken.session_id == due.c.session_id,
        )
        .values(next_attempt_at=func.now() + LEASE)
        .returning(OutboxEntry, PushToken.token, PushToken.transport, PushToken.environment)
    )
    return [read_leased_entry(Notification.model_validate(row.notification), row) for row in rows]
