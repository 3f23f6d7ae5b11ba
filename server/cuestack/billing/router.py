from uuid import UUID

from fastapi import APIRouter
from pydantic import Field
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from cuestack.accounts.schemas import AccountResponse
from cuestack.accounts.service import describe_account
from cuestack.auth.sessions import CurrentSession
from cuestack.billing.models import StoreName, Subscription
from cuestack.billing.refresh import refresh_subscription
from cuestack.billing.service import sync_purchase
from cuestack.billing.stores import StoresDep
from cuestack.config import Settings, SettingsDep
from cuestack.database import Database
from cuestack.errors import ApiError, ErrorCode
from cuestack.rate_limits.service import RateLimit, enforce_rate_limit
from cuestack.schemas import CamelModel

router = APIRouter(prefix="/billing", tags=["billing"])


class ReceiptRequest(CamelModel):
    store: StoreName
    receipt: str = Field(description="Apple's signed transaction or Google's purchase token")


class AppleNotificationRequest(CamelModel):
    signed_payload: str


async def count_store_check(db: AsyncSession, settings: Settings, account_uid: UUID) -> None:
    limit = RateLimit.STORE_CHECKS_PER_ACCOUNT_PER_HOUR
    await enforce_rate_limit(db, settings, limit, str(account_uid))


@router.post("/receipts")
async def submit_receipt(
    body: ReceiptRequest,
    db: Database,
    settings: SettingsDep,
    stores: StoresDep,
    session: CurrentSession,
) -> AccountResponse:
    """Verifies a purchase or a restore. An expired or revoked one gives `isPro: false`."""
    await count_store_check(db, settings, session.account_uid)
    await db.commit()
    purchase_id = stores.get_store(body.store).read_purchase_id(body.receipt)
    owner_uid = await sync_purchase(db, stores, body.store, purchase_id, session.account_uid)
    if owner_uid != session.account_uid:
        raise ApiError(
            ErrorCode.RECEIPT_OWNED_BY_OTHER_ACCOUNT, "The subscription belongs to another account."
        )
    return await describe_account(db, session.account_uid)


@router.post("/refresh")
async def refresh_subscriptions(
    db: Database, settings: SettingsDep, stores: StoresDep, session: CurrentSession
) -> AccountResponse:
    """Reads the account's subscriptions from their stores again."""
    await count_store_check(db, settings, session.account_uid)
    subscriptions = await db.scalars(
        select(Subscription).where(
            Subscription.account_uid == session.account_uid, Subscription.next_check_at.is_not(None)
        )
    )
    await db.commit()
    for subscription in subscriptions.all():
        await refresh_subscription(db, stores, subscription)
    return await describe_account(db, session.account_uid)


@router.post("/apple/notifications", status_code=204)
async def receive_apple_notification(
    body: AppleNotificationRequest, db: Database, stores: StoresDep
) -> None:
    """App Store Server Notifications V2. Apple repeats a notification that gets an error."""
    purchase_id = stores.get_app_store().read_notified_purchase_id(body.signed_payload)
    if purchase_id is not None:
        await sync_purchase(db, stores, "apple", purchase_id)
