import logging
from uuid import UUID

from fastapi import APIRouter
from pydantic import Field
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from cuestack.accounts.schemas import AccountResponse
from cuestack.accounts.service import build_account_response
from cuestack.auth.sessions import BearerCredentials, CurrentSession
from cuestack.billing.models import StoreName, Subscription
from cuestack.billing.play_notifications import PubSubRequest
from cuestack.billing.purchases import InvalidReceiptError
from cuestack.billing.refresh import refresh_subscription, sync_purchase
from cuestack.billing.stores import StoresDep
from cuestack.config import Settings, SettingsDep
from cuestack.database import DatabaseDep
from cuestack.errors import ApiError, ErrorCode
from cuestack.rate_limits.service import RateLimit, enforce_rate_limit
from cuestack.schemas import CamelModel

logger = logging.getLogger(__name__)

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
    database: DatabaseDep,
    settings: SettingsDep,
    stores: StoresDep,
    session: CurrentSession,
) -> AccountResponse:
    """Verifies a purchase or a restore. An expired or revoked one gives `isPro: false`."""
    async with database.begin() as db:
        await count_store_check(db, settings, session.account_uid)
    purchase_id = stores.get_store(body.store).read_purchase_id(body.receipt)
    owner_uid = await sync_purchase(database, stores, body.store, purchase_id, session.account_uid)
    if owner_uid != session.account_uid:
        raise ApiError(
            ErrorCode.RECEIPT_OWNED_BY_OTHER_ACCOUNT, "The subscription belongs to another account."
        )
    async with database.begin() as db:
        return await build_account_response(db, session.account_uid)


@router.post("/refresh")
async def refresh_subscriptions(
    database: DatabaseDep, settings: SettingsDep, stores: StoresDep, session: CurrentSession
) -> AccountResponse:
    """Reads the account's subscriptions from their stores again."""
    query = select(Subscription).where(
        Subscription.account_uid == session.account_uid, Subscription.next_check_at.is_not(None)
    )
    async with database.begin() as db:
        await count_store_check(db, settings, session.account_uid)
        subscriptions = list(await db.scalars(query))
    for subscription in subscriptions:
        await refresh_subscription(database, stores, subscription)
    async with database.begin() as db:
        return await build_account_response(db, session.account_uid)


@router.post("/apple/notifications", status_code=204)
async def receive_apple_notification(
    body: AppleNotificationRequest, database: DatabaseDep, stores: StoresDep
) -> None:
    """App Store Server Notifications V2. Apple repeats a notification that gets an error."""
    purchase_id = stores.get_app_store().read_notified_purchase_id(body.signed_payload)
    if purchase_id is not None:
        await sync_purchase(database, stores, "apple", purchase_id)


@router.post("/google/notifications", status_code=204)
async def receive_google_notification(
    body: PubSubRequest, credentials: BearerCredentials, database: DatabaseDep, stores: StoresDep
) -> None:
    """Real-time Developer Notifications. Pub/Sub repeats a message that gets an error."""
    notifications = stores.get_play_notifications()
    await notifications.authenticate_sender(credentials.credentials if credentials else "")
    purchase_token = notifications.read_purchase_token(body.message)
    if purchase_token is None:
        return
    try:
        purchase_id = stores.get_store("google").read_purchase_id(purchase_token)
        await sync_purchase(database, stores, "google", purchase_id)
    except InvalidReceiptError as error:
        # A repeated message would fail too, so the response acknowledges it.
        logger.warning("A Play notification was ignored: %s", error.message)
