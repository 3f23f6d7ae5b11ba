"""Reads subscriptions from their stores and saves the result."""

import logging
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement

from cuestack.billing.models import StoreName, Subscription
from cuestack.billing.purchases import InvalidReceiptError, StoreUnavailableError
from cuestack.billing.service import (
    MAX_CHECK_INTERVAL,
    RECOVERY_PERIOD,
    end_entitlement,
    lease_due_subscription,
    save_purchase,
    update_entitlement,
)
from cuestack.billing.stores import Stores
from cuestack.database import Database

logger = logging.getLogger(__name__)

# How long past its expiry a subscription stays entitled while its store is unreachable.
OUTAGE_GRACE_PERIOD = timedelta(days=3)


async def sync_purchase(
    database: Database,
    stores: Stores,
    store: StoreName,
    purchase_id: str,
    claimant_uid: UUID | None = None,
) -> UUID | None:
    """Save the store's current state of a purchase, and return the account that owns it.

    Reading the state from the store makes the result independent of the age of a receipt and of
    the order of notifications.
    """
    purchase = await stores.fetch_pro_purchase(store, purchase_id)
    async with database.begin() as db:
        owner_uid = await save_purchase(db, purchase, claimant_uid)
    if owner_uid is not None and purchase.needs_acknowledgement:
        try:
            await stores.get_store(store).acknowledge_purchase(purchase)
        except StoreUnavailableError as error:
            logger.warning("Acknowledgement is deferred to the next check: %s", error.message)
    return owner_uid


async def confirm_entitlement(
    database: Database,
    stores: Stores,
    account_uid: UUID,
    is_pro: bool,
    pro_expires_at: datetime | None,
) -> bool:
    """Return `is_pro`, after asking the store for a renewal if `pro_expires_at` has passed."""
    if not is_pro or pro_expires_at is None or pro_expires_at > datetime.now(UTC):
        return is_pro
    await refresh_due_subscriptions(database, stores, Subscription.account_uid == account_uid)
    async with database.begin() as db:
        return await update_entitlement(db, account_uid)


async def refresh_due_subscriptions(
    database: Database, stores: Stores, *conditions: ColumnElement[bool]
) -> None:
    while True:
        async with database.begin() as db:
            subscription = await lease_due_subscription(db, *conditions)
        if subscription is None:
            return
        try:
            await refresh_subscription(database, stores, subscription)
        except StoreUnavailableError as error:
            logger.warning("A subscription check failed: %s", error.message)
            if datetime.now(UTC) - subscription.expires_at > OUTAGE_GRACE_PERIOD:
                async with database.begin() as db:
                    await end_entitlement(db, subscription, subscription.next_check_at)


async def refresh_subscription(
    database: Database, stores: Stores, subscription: Subscription
) -> None:
    try:
        await sync_purchase(database, stores, subscription.store, subscription.purchase_id)
    except InvalidReceiptError as error:
        logger.warning("A stored subscription is no longer valid: %s", error.message)
        now = datetime.now(UTC)
        is_recoverable = now - subscription.expires_at < RECOVERY_PERIOD
        next_check_at = now + MAX_CHECK_INTERVAL if is_recoverable else None
        async with database.begin() as db:
            await end_entitlement(db, subscription, next_check_at)
