import re
from uuid import UUID

from sqlalchemy import bindparam, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from cuestack.accounts.models import Account
from cuestack.billing.refresh import confirm_entitlement
from cuestack.billing.stores import Stores
from cuestack.config import Settings
from cuestack.errors import ApiError, ErrorCode
from cuestack.hashing import compute_hmac
from cuestack.live.events import LiveEvent, NotificationMessage, publish_event
from cuestack.push.delivery import Delivered, Unavailable
from cuestack.push.gateway import PushGateway
from cuestack.push.schemas import Notification
from cuestack.rate_limits.service import RateLimit, enforce_rate_limit
from cuestack.relay.endpoints import get_preferences
from cuestack.relay.mapping import Identity, RelayEvent
from cuestack.relay.models import CloudEndpoint
from cuestack.relay.outbox import attempt_delivery, enqueue_notification
from cuestack.relay.schemas import RelayStatus

# The lock makes a concurrent account deletion wait for the event, and then delete it too.
SELECT_ENDPOINT = (
    select(CloudEndpoint, Account)
    .join(Account)
    .where(CloudEndpoint.webhook_secret == bindparam("secret"))
    .with_for_update(of=Account, read=True, key_share=True)
)

# Returns a row only for a key that is new or expired.
CLAIM_KEY = text("""
    INSERT INTO deduplication_keys AS stored (account_uid, key_hmac, expires_at)
    VALUES (:account_uid, :key_hmac, now() + :window)
    ON CONFLICT (account_uid, key_hmac) DO UPDATE SET expires_at = excluded.expires_at
    WHERE stored.expires_at <= now()
    RETURNING true
""")


async def get_endpoint_by_secret(db: AsyncSession, secret: str) -> tuple[CloudEndpoint, Account]:
    secret = secret.strip().lower()
    if re.fullmatch(r"[0-9a-f]{32}", secret):
        row = (await db.execute(SELECT_ENDPOINT, {"secret": secret})).one_or_none()
        if row is not None:
            return row.CloudEndpoint, row.Account
    raise ApiError(ErrorCode.NOT_FOUND, "The webhook secret is unknown.")


async def authorize_relay(
    db: AsyncSession, settings: Settings, stores: Stores, account: Account
) -> None:
    if not await confirm_entitlement(db, stores, account):
        raise ApiError(ErrorCode.SUBSCRIPTION_REQUIRED, "The account has no active subscription.")
    limit = RateLimit.WEBHOOKS_PER_ACCOUNT_PER_HOUR
    await enforce_rate_limit(db, settings, limit, str(account.uid))


async def relay_event(
    db: AsyncSession,
    settings: Settings,
    gateway: PushGateway,
    endpoint: CloudEndpoint,
    event: RelayEvent,
) -> RelayStatus:
    if not getattr(get_preferences(endpoint), event.notification.event):
        return "muted"
    account_uid = endpoint.account_uid
    if event.identity and not await claim_identity(db, settings, account_uid, event.identity):
        return "duplicate"
    return await send_notification(db, gateway, account_uid, event.notification)


async def claim_identity(
    db: AsyncSession, settings: Settings, account_uid: UUID, identity: Identity
) -> bool:
    key_hmac = compute_hmac(settings, "event", str(account_uid), *identity.values)
    parameters = {"account_uid": account_uid, "key_hmac": key_hmac, "window": identity.window}
    return bool(await db.scalar(CLAIM_KEY, parameters))


async def send_notification(
    db: AsyncSession, gateway: PushGateway, account_uid: UUID, notification: Notification
) -> RelayStatus:
    """Commit the notification to the outbox and to open apps, then attempt its delivery."""
    events, has_backlog = await enqueue_notification(db, account_uid, notification)
    message = NotificationMessage(notification=notification)
    await publish_event(db, LiveEvent(account_uid=account_uid, message=message))
    await db.commit()
    if has_backlog:
        return "queued"

    results = await attempt_delivery(db, gateway, events)
    if any(isinstance(result, Unavailable) for result in results):
        raise ApiError(
            ErrorCode.PUSH_UNAVAILABLE,
            "The push gateway is unreachable. The event is stored and will be retried.",
        )
    return "delivered" if Delivered() in results else "no_devices"
