"""At-least-once delivery.

An entry is committed before its first attempt and deleted after its last. The process that makes
an attempt holds a lease: it moves `next_attempt_at` past the attempt's end. If that process dies,
the lease expires and any other process retries the entry.
"""

import asyncio
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Row, text
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from cuestack.push.delivery import DeliveryResult, InvalidToken, PushEvent, Unavailable
from cuestack.push.gateway import PushGateway
from cuestack.push.schemas import Notification

LEASE = timedelta(seconds=15)
MAX_BACKOFF = timedelta(minutes=5)
MAX_ENTRY_AGE = timedelta(hours=24)
BATCH_SIZE = 50

# Without a backlog the request itself makes the first attempt, so the entries start leased.
ENQUEUE = text("""
    WITH devices AS (
        SELECT session_id, token, transport, environment FROM push_tokens
        WHERE account_uid = :account_uid FOR KEY SHARE
    ), backlog AS (
        SELECT EXISTS (
            SELECT FROM outbox_entries JOIN devices USING (session_id) WHERE failure_count > 0
        ) AS has_backlog
    ), inserted AS (
        INSERT INTO outbox_entries (notification_id, session_id, notification, next_attempt_at)
        SELECT :notification_id, session_id, :notification,
            CASE WHEN has_backlog THEN now() ELSE now() + :lease END
        FROM devices, backlog
    )
    SELECT * FROM devices, backlog
""")

CLAIM_DUE = text("""
    WITH due AS (
        SELECT notification_id, session_id FROM outbox_entries
        WHERE next_attempt_at <= now() AND created_at + :max_age > now()
        ORDER BY next_attempt_at LIMIT :batch_size FOR UPDATE SKIP LOCKED
    )
    UPDATE outbox_entries AS entry SET next_attempt_at = now() + :lease
    FROM due JOIN push_tokens USING (session_id)
    WHERE (entry.notification_id, entry.session_id) = (due.notification_id, due.session_id)
    RETURNING entry.notification, entry.session_id, token, transport, environment
""")

# The delay doubles from 2 s. The exponent is capped so that the interval cannot overflow.
SCHEDULE_RETRY = text("""
    UPDATE outbox_entries SET
        failure_count = failure_count + 1,
        next_attempt_at = now() + greatest(
            :retry_after, least(:max_backoff, interval '2 s' * 2 ^ least(failure_count, 16))
        )
    WHERE notification_id = :notification_id AND session_id = :session_id
""")

DELETE_ENTRY = text("""
    DELETE FROM outbox_entries WHERE notification_id = :notification_id AND session_id = :session_id
""")

DELETE_TOKEN = text("DELETE FROM push_tokens WHERE token = :token AND registered_at <= :since")


async def enqueue_notification(
    db: AsyncSession, account_uid: UUID, notification: Notification
) -> tuple[list[PushEvent], bool]:
    """Add an entry for each device. Return their events, and whether they joined a backlog."""
    parameters = {
        "account_uid": account_uid,
        "notification_id": notification.id,
        "notification": notification.model_dump_json(),
        "lease": LEASE,
    }
    rows = (await db.execute(ENQUEUE, parameters)).all()
    events = [create_push_event(notification, row) for row in rows]
    return events, any(row.has_backlog for row in rows)


async def attempt_delivery(
    db: AsyncSession, gateway: PushGateway, events: list[PushEvent]
) -> list[DeliveryResult]:
    """Send leased `events` and commit the results. `db` must have no open transaction."""
    results = await asyncio.gather(*(gateway.deliver(event) for event in events))

    # Each statement commits alone. A transaction that held several entries could deadlock with
    # the deletion of a token, which cascades to them.
    connection = await db.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
    for event, result in zip(events, results, strict=True):
        await record_result(connection, event, result)
    await db.commit()
    return results


async def record_result(
    connection: AsyncConnection, event: PushEvent, result: DeliveryResult
) -> None:
    key = {"notification_id": event.notification.id, "session_id": event.session_id}
    if isinstance(result, Unavailable):
        delays = {"retry_after": result.retry_after, "max_backoff": MAX_BACKOFF}
        await connection.execute(SCHEDULE_RETRY, {**key, **delays})
        return
    await connection.execute(DELETE_ENTRY, key)
    if isinstance(result, InvalidToken):
        await connection.execute(DELETE_TOKEN, {"token": event.token, "since": result.since})


async def deliver_due_entries(db: AsyncSession, gateway: PushGateway) -> None:
    parameters = {"max_age": MAX_ENTRY_AGE, "batch_size": BATCH_SIZE, "lease": LEASE}
    while rows := (await db.execute(CLAIM_DUE, parameters)).all():
        await db.commit()
        events = [
            create_push_event(Notification.model_validate(row.notification), row) for row in rows
        ]
        await attempt_delivery(db, gateway, events)


def create_push_event(notification: Notification, device: Row[Any]) -> PushEvent:
    return PushEvent(
        notification, device.session_id, device.token, device.transport, device.environment
    )
