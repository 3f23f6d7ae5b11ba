from datetime import UTC, datetime, timedelta

from sqlalchemy import ColumnElement, delete, func, not_, select, tuple_

from cuestack.auth.models import DeviceSession, SignInCode
from cuestack.auth.sessions import is_session_active
from cuestack.database import Base, Database
from cuestack.diagnostics.models import StoredReport
from cuestack.rate_limits.models import RateLimitWindow
from cuestack.relay.models import DeduplicationKey, DeliveryReceipt, OutboxEntry, WebhookArrival
from cuestack.relay.outbox import MAX_ENTRY_AGE

REPORT_RETENTION = timedelta(days=30)
RECEIPT_RETENTION = timedelta(days=7)
ARRIVAL_RETENTION = timedelta(days=90)
# Keeps each DELETE within the statement timeout.
BATCH_SIZE = 5000


async def delete_expired_rows(database: Database) -> None:
    """Enforce the retention periods of the data inventory. Safe to run in several processes."""
    expiry_conditions: dict[type[Base], ColumnElement[bool]] = {
        StoredReport: StoredReport.received_on <= datetime.now(UTC).date() - REPORT_RETENTION,
        SignInCode: SignInCode.expires_at <= func.now(),
        DeviceSession: not_(is_session_active()),
        RateLimitWindow: RateLimitWindow.expires_at <= func.now(),
        DeduplicationKey: DeduplicationKey.expires_at <= func.now(),
        OutboxEntry: OutboxEntry.created_at <= func.now() - MAX_ENTRY_AGE,
        DeliveryReceipt: DeliveryReceipt.created_at <= func.now() - RECEIPT_RETENTION,
        WebhookArrival: WebhookArrival.arrived_at <= func.now() - ARRIVAL_RETENTION,
    }
    for model, is_expired in expiry_conditions.items():
        await delete_in_batches(database, model, is_expired)


async def delete_in_batches(
    database: Database, model: type[Base], condition: ColumnElement[bool]
) -> None:
    primary_key = list(model.__table__.primary_key)
    batch = (
        select(*primary_key).where(condition).limit(BATCH_SIZE).with_for_update(skip_locked=True)
    )
    statement = delete(model).where(tuple_(*primary_key).in_(batch)).returning(*primary_key)
    while len(await database.commit_statement(statement)) == BATCH_SIZE:
        pass
