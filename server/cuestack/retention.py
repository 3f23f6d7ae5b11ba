from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, func, not_
from sqlalchemy.ext.asyncio import AsyncSession

from cuestack.auth.models import DeviceSession, SignInCode
from cuestack.auth.sessions import is_session_active
from cuestack.diagnostics.models import StoredReport
from cuestack.rate_limits.models import RateLimitWindow
from cuestack.relay.models import DeduplicationKey, OutboxEntry
from cuestack.relay.outbox import MAX_ENTRY_AGE

REPORT_RETENTION = timedelta(days=30)


async def delete_expired_rows(db: AsyncSession) -> None:
    """Enforce the retention periods of the data inventory. Safe to run in several processes."""
    cutoff_date = datetime.now(UTC).date() - REPORT_RETENTION
    for statement in (
        delete(StoredReport).where(StoredReport.received_on <= cutoff_date),
        delete(SignInCode).where(SignInCode.expires_at <= func.now()),
        delete(DeviceSession).where(not_(is_session_active())),
        delete(RateLimitWindow).where(RateLimitWindow.expires_at <= func.now()),
        delete(DeduplicationKey).where(DeduplicationKey.expires_at <= func.now()),
        delete(OutboxEntry).where(OutboxEntry.created_at <= func.now() - MAX_ENTRY_AGE),
    ):
        await db.execute(statement)
        await db.commit()
