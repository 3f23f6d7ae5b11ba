from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from cuestack.accounts.schemas import (
    AccountExport,
    DeduplicationRecord,
    PendingNotificationRecord,
    PushTokenRecord,
    SessionRecord,
    SubscriptionRecord,
)
from cuestack.accounts.service import describe_account
from cuestack.auth.models import DeviceSession
from cuestack.billing.models import Subscription
from cuestack.config import Settings
from cuestack.push.models import PushToken
from cuestack.relay.endpoints import describe_endpoint, lock_endpoint
from cuestack.relay.models import DeduplicationKey, OutboxEntry


async def build_export(db: AsyncSession, settings: Settings, account_uid: UUID) -> AccountExport:
    """Collect every row that references the account."""
    account = await describe_account(db, account_uid)
    endpoint = await lock_endpoint(db, account_uid)
    sessions = await db.scalars(select(DeviceSession).filter_by(account_uid=account_uid))
    tokens = await db.scalars(select(PushToken).filter_by(account_uid=account_uid))
    subscriptions = await db.scalars(select(Subscription).filter_by(account_uid=account_uid))
    keys = await db.scalars(select(DeduplicationKey).filter_by(account_uid=account_uid))
    entries = await db.scalars(
        select(OutboxEntry).join(PushToken).where(PushToken.account_uid == account_uid)
    )
    return AccountExport(
        exported_at=datetime.now(UTC),
        account=account,
        sessions=[SessionRecord.model_validate(row) for row in sessions],
        relay=describe_endpoint(settings, endpoint),
        push_tokens=[PushTokenRecord.model_validate(row) for row in tokens],
        subscriptions=[SubscriptionRecord.model_validate(row) for row in subscriptions],
        pending_notifications=[PendingNotificationRecord.model_validate(row) for row in entries],
        deduplication_keys=[
            DeduplicationRecord(key_hmac=row.key_hmac.hex(), expires_at=row.expires_at)
            for row in keys
        ],
    )
