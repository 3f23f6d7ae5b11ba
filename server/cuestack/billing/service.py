from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from cuestack.accounts.models import Account
from cuestack.billing.models import Subscription
from cuestack.billing.purchases import Purchase
from cuestack.database import acquire_lock
from cuestack.live.events import publish_account_change

MIN_CHECK_INTERVAL = timedelta(minutes=5)
MAX_CHECK_INTERVAL = timedelta(days=1)
# How long after expiry a store may still recover a failed payment.
RECOVERY_PERIOD = timedelta(days=60)


async def save_purchase(
    db: AsyncSession, purchase: Purchase, claimant_uid: UUID | None
) -> UUID | None:
    """Store `purchase` and update the accounts that it affects. Return the account that owns it."""
    store = purchase.store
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
    # FOR NO KEY UPDATE does not conflict with the FOR KEY SHARE lock that a webhook takes.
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


async def update_entitlement(db: AsyncSession, account_uid: UUID) -> bool:
    """Derive `is_pro` and `pro_expires_at` from the subscriptions, and return `is_pro`."""
    account = await lock_account(db, account_uid)
    if account is None:
        return False
    subscription = await find_current_subscription(db, account_uid)
    entitlement = (
        (subscription.is_entitled, subscription.expires_at) if subscription else (False, None)
    )
    if entitlement != (account.is_pro, account.pro_expires_at):
        account.is_pro, account.pro_expires_at = entitlement
        await publish_account_change(db, account_uid)
    return account.is_pro


async def end_entitlement(
    db: AsyncSession, subscription: Subscription, next_check_at: datetime | None
) -> None:
    await lock_account(db, subscription.account_uid)
    await db.execute(
        update(Subscription)
        .filter_by(store=subscription.store, purchase_id=subscription.purchase_id)
        .values(is_entitled=False, next_check_at=next_check_at)
    )
    await update_entitlement(db, subscription.account_uid)


async def lease_due_subscription(
    db: AsyncSession, *conditions: ColumnElement[bool]
) -> Subscription | None:
    """Postpone one due check, so that no other process starts it and a failed one is retried."""
    subscription = await db.scalar(
        select(Subscription)
        .where(Subscription.next_check_at <= func.now(), *conditions)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if subscription is not None:
        subscription.next_check_at = datetime.now(UTC) + MIN_CHECK_INTERVAL
    return subscription


async def find_current_subscription(db: AsyncSession, account_uid: UUID) -> Subscription | None:
    """Return the entitled subscription that ends last, or else the one that ended last."""
    return await db.scalar(
        select(Subscription)
        .where(Subscription.account_uid == account_uid)
        .order_by(Subscription.is_entitled.desc(), Subscription.expires_at.desc())
        .limit(1)
        .execution_options(populate_existing=True)
    )
