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

from sqlalchemy import Row, bindparam, delete, func, select, true, update
from sqlalchemy.dialects.postgresql import INTERVAL, insert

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

# An entry that gained an event during the attempt stays, and is sent again after its lease.
DELETE_ENTRY = delete(OutboxEntry).where(
    is_attempted_entry, OutboxEntry.event_hmacs == bindparam("attempted_hmacs")
)

delivered_entry = DELETE_ENTRY.returning(OutboxEntry.session_id, OutboxEntry.event_hmacs).cte()

REPLACE_ENTRY_WITH_RECEIPTS = (
    insert(DeliveryReceipt)
    .from_select(
        ["session_id", "event_hmac", "is_pushed"],
        select(delivered_entry.c.session_id, func.unnest(delivered_entry.c.event_hmacs), true()),
    )
    .on_conflict_do_nothing()
)


@dataclass(frozen=True)
class LeasedEntry:
    notification_id: UUID
    event_hmacs: list[bytes]
    push_event: PushEvent


def read_leased_entry(notification: Notification, row: Row[*tuple[Any, ...]]) -> LeasedEntry:
    push_event = PushEvent(notification, row.session_id, row.token, row.transport, row.environment)
    return LeasedEntry(row.notification_id, row.event_hmacs, push_event)


async def attempt_delivery(
    database: Database, gateway: PushGateway, entries: list[LeasedEntry]
) -> list[DeliveryResult]:
    """Send `entries` concurrently and record the results."""
    results = await asyncio.gather(*(gateway.deliver(entry.push_event) for entry in entries))
    try:
        # Each result is a transaction of its own. One that locked several entries could deadlock
        # with the deletion of a push token, which cascades to them.
        for entry, result in zip(entries, results, strict=True):
            await record_result(database, entry, result)
    except DATABASE_ERRORS as error:
        if not is_database_outage(error):
            raise
        logger.warning("A delivery result was not recorded. Its entry is retried after the lease.")
    return results


async def record_result(database: Database, entry: LeasedEntry, result: DeliveryResult) -> None:
    key = {"entry_id": entry.notification_id, "device_id": entry.push_event.session_id}
    if isinstance(result, Unavailable):
        await database.commit_statement(SCHEDULE_RETRY, {**key, "retry_after": result.retry_after})
        return
    statement = REPLACE_ENTRY_WITH_RECEIPTS if isinstance(result, Delivered) else DELETE_ENTRY
    await database.commit_statement(statement, {**key, "attempted_hmacs": entry.event_hmacs})
    if isinstance(result, InvalidToken):
        await database.commit_statement(
            delete(PushToken).where(
                PushToken.token == entry.push_event.token, PushToken.registered_at <= result.since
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


async def deliver_due_entries(database: Database, gateway: PushGateway) -> None:
    while entries := await lease_due_entries(database):
        await attempt_delivery(database, gateway, entries)
