"""Rechecks stored subscriptions with their stores."""

import logging
from datetime import UTC, datetime, timedelta

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from cuestack.accounts.models import Account
from cuestack.billing.models import Subscription
from cuestack.billing.purchases import InvalidReceiptError, StoreUnavailableError
from cuestack.billing.service import (
    MAX_CHECK_INTERVAL,
    MIN_CHECK_INTERVAL,
    RECOVERY_PERIOD,
    lock_account,
    sync_purchase,
    update_entitlement,
)
from cuestack.billing.stores import Stores

logger = logging.getLogger(__name__)

# How long past its expiry a subscription stays entitled while its store is unreachable.
OUTAGE_GRACE_PERIOD = timedelta(days=3)


async def confirm_entitlement(db: AsyncSession, stores: Stores, account: Account) -> bool:
    """Return `account.is_pro`. An expiry becomes a lapse only after the store confirms it."""
    if account.is_pro and account.pro_expires_at and account.pro_expires_at <= datetime.now(UTC):
        await refresh_due_subscriptions(db, stores, Subscription.account_uid == account.uid)
        await update_entitlement(db, account.uid)
        await db.commit()
    return account.is_pro


async def refresh_due_subscriptions(
    db: AsyncSession, stores: Stores, *conditions: ColumnElement[bool]
) -> None:
    query = (
        select(Subscription)
        .where(Subscription.next_check_at <= func.now(), *conditions)
        .limit(1)
        .with_for_update(skip_locked=True)
        .execution_options(populate_existing=True)
    )
    while subscription := await db.scalar(query):
        # Both a lease against other processes and the time of the retry if the store is down.
        subscription.next_check_at = datetime.now(UTC) + MIN_CHECK_INTERVAL
        await db.commit()
        try:
            await refresh_subscription(db, stores, subscription)
        except StoreUnavailableError as error:
            logger.warning("A subscription check failed: %s", error.message)
            if datetime.now(UTC) - subscription.expires_at > OUTAGE_GRACE_PERIOD:
                await end_entitlement(db, subscription, subscription.next_check_at)


async def refresh_subscription(
    db: AsyncSession, stores: Stores, subscription: Subscription
) -> None:
    try:
        await sync_purchase(db, stores, subscription.store, subscription.purchase_id)
    except InvalidReceiptError as error:
        logger.warning("A stored subscription is no longer valid: %s", error.message)
        now = datetime.now(UTC)
        is_recoverable = now - subscription.expires_at < RECOVERY_PERIOD
        await end_entitlement(
            db, subscription, now + MAX_CHECK_INTERVAL if is_recoverable else None
        )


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
    await db.commit()
