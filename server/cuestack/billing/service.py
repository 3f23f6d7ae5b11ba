import logging
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from cuestack.accounts.models import Account
from cuestack.billing.models import StoreName, Subscription
from cuestack.billing.purchases import Purchase, StoreUnavailableError
from cuestack.billing.stores import Stores
from cuestack.database import acquire_lock
from cuestack.live.events import publish_account_change

logger = logging.getLogger(__name__)

MIN_CHECK_INTERVAL = timedelta(minutes=5)
MAX_CHECK_INTERVAL = timedelta(days=1)
# How long after expiry a store may still recover a failed payment.
RECOVERY_PERIOD = timedelta(days=60)


async def sync_purchase(
    db: AsyncSession,
    stores: Stores,
    store: StoreName,
    purchase_id: str,
    claimant_uid: UUID | None = None,
) -> UUID | None:
    """Commit the store's current state of a purchase, and return the account that owns it.

    Reading the state from the store makes the result independent of the age of a receipt and of
    the order of notifications. Call it outside a transaction: it waits for the store.
    """
    purchase = await stores.fetch_pro_purchase(store, purchase_id)

    await acquire_lock(db, purchase.id)
    stored = await db.get(Subscription, (store, purchase.id), populate_existing=True)
    previous_owner_uid = stored.account_uid if stored else None
    replaced_owner_uid = await db.scalar(
        select(Subscription.account_uid).filter_by(store=store, purchase_id=purchase.replaced_id)
    )
    owner_uid = await lock_first_account(
        db, purchase.buyer_uid, previous_owner_uid, replaced_owner_uid, claimant_uid
    )
    if owner_uid is not None:
        await db.merge(create_subscription(purchase, owner_uid))
        if replaced_owner_uid is not None and purchase.is_entitled:
            await end_replaced_subscription(db, purchase, replaced_owner_uid)
    for account_uid in sorted(filter(None, {previous_owner_uid, replaced_owner_uid, owner_uid})):
        await update_entitlement(db, account_uid)
    await db.commit()

    if owner_uid is not None and purchase.needs_acknowledgement:
        try:
            await stores.get_store(store).acknowledge_purchase(purchase)
        except StoreUnavailableError as error:
            logger.warning("Acknowledgement is deferred to the next check: %s", error.message)
    return owner_uid


async def end_replaced_subscription(db: AsyncSession, purchase: Purchase, owner_uid: UUID) -> None:
    """Play can report a replaced token as valid until its expiry, so it is not checked again."""
    await lock_account(db, owner_uid)
    await db.execute(
        update(Subscription)
        .filter_by(store=purchase.store, purchase_id=purchase.replaced_id)
        .values(
            is_entitled=False,
            will_renew=False,
            expires_at=func.least(Subscription.expires_at, func.now()),
            next_check_at=None,
        )
    )


async def lock_first_account(db: AsyncSession, *account_uids: UUID | None) -> UUID | None:
    """Return the first of `account_uids` whose account still exists."""
    for uid in account_uids:
        if uid is not None and await lock_account(db, uid):
            return uid
    return None


async def lock_account(db: AsyncSession, account_uid: UUID) -> Account | None:
    # FOR NO KEY UPDATE: webhooks, which only reference the row, do not wait for it.
    return await db.get(
        Account, account_uid, with_for_update={"key_share": True}, populate_existing=True
    )


def create_subscription(purchase: Purchase, account_uid: UUID) -> Subscription:
    return Subscription(
        store=purchase.store,
        purchase_id=purchase.id,
        account_uid=account_uid,
        is_entitled=purchase.is_entitled,
        will_renew=purchase.will_renew,
        expires_at=purchase.expires_at,
        next_check_at=get_next_check_time(purchase),
    )


def get_next_check_time(purchase: Purchase) -> datetime | None:
    """Check daily and at expiry; after a lapse, at growing intervals until recovery is over."""
    now = datetime.now(UTC)
    if purchase.is_entitled:
        return min(purchase.expires_at, now + MAX_CHECK_INTERVAL)
    time_since_expiry = now - purchase.expires_at
    if time_since_expiry > RECOVERY_PERIOD:
        return None
    return now + min(max(abs(time_since_expiry), MIN_CHECK_INTERVAL), MAX_CHECK_INTERVAL)


async def update_entitlement(db: AsyncSession, account_uid: UUID) -> None:
    """Derive `is_pro` and `pro_expires_at` from the subscriptions. Nothing else sets them."""
    account = await lock_account(db, account_uid)
    if account is None:
        return
    subscription = await find_current_subscription(db, account_uid)
    entitlement = (
        (subscription.is_entitled, subscription.expires_at) if subscription else (False, None)
    )
    if entitlement != (account.is_pro, account.pro_expires_at):
        account.is_pro, account.pro_expires_at = entitlement
        await publish_account_change(db, account_uid)


async def find_current_subscription(db: AsyncSession, account_uid: UUID) -> Subscription | None:
    """Return the entitled subscription that ends last, or else the one that ended last."""
    return await db.scalar(
        select(Subscription)
        .where(Subscription.account_uid == account_uid)
        .order_by(Subscription.is_entitled.desc(), Subscription.expires_at.desc())
        .limit(1)
        .execution_options(populate_existing=True)
    )
