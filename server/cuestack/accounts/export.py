from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from cuestack.accounts.schemas import (
    AccountExport,
    DeduplicationRecord,
    PendingNotificationRecord,
    PushTokenRecord,
    ReceiptRecord,
    SessionRecord,
    SubscriptionRecord,
)
from cuestack.accounts.service import build_account_response
from cuestack.auth.models import DeviceSession
from cuestack.billing.models import Subscription
from cuestack.config import Settings
from cuestack.push.models import PushToken
from cuestack.relay.endpoints import build_endpoint_response, lock_endpoint
from cuestack.relay.models import DeduplicationKey, DeliveryReceipt, OutboxEntry


async def build_export(db: AsyncSession, settings: Settings, account_uid: UUID) -> AccountExport:
    """Collect every row that references the account."""
    account = await build_account_response(db, account_uid)
    endpoint = await lock_endpoint(db, account_uid)
    sessions = await db.scalars(select(DeviceSession).filter_by(account_uid=account_uid))
    tokens = await db.scalars(select(PushToken).filter_by(account_uid=account_uid))
    subscriptions = await db.scalars(select(Subscription).filter_by(account_uid=account_uid))
    keys = await db.scalars(select(DeduplicationKey).filter_by(account_uid=account_uid))
    entries = await db.scalars(
        select(OutboxEntry).join(PushToken).where(PushToken.account_uid == account_uid)
    )
    receipts = await db.scalars(
        select(DeliveryReceipt).join(DeviceSession).where(DeviceSession.account_uid == account_uid)
    )
    return AccountExport(
        exported_at=datetime.now(UTC),
        account=account,
        sessions=[SessionRecord.model_validate(row) for row in sessions],
        relay=await build_endpoint_response(db, settings, endpoint),
        push_tokens=[PushTokenRecord.model_validate(row) for row in tokens],
        subscriptions=[SubscriptionRecord.model_validate(row) for row in subscriptions],
        pending_notifications=[PendingNotificationRecord.model_validate(row) for row in entries],
        deduplication_keys=[DeduplicationRecord.model_validate(row) for row in keys],
        delivery_receipts=[ReceiptRecord.model_validate(row) for row in receipts],
    )
