import re
from collections.abc import Awaitable, Callable
from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from fastapi import Depends, Request
from sqlalchemy import Row, Text, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY

from cuestack.accounts.models import Account
from cuestack.batching import Batcher
from cuestack.billing.refresh import confirm_entitlement
from cuestack.billing.stores import Stores
from cuestack.config import Settings
from cuestack.database import Database
from cuestack.engine import CONNECTION_ERRORS
from cuestack.errors import ApiError, ErrorCode
from cuestack.push.delivery import Delivered, Unavailable
from cuestack.push.schemas import Notification
from cuestack.relay.endpoints import PREFERENCE_COLUMNS
from cuestack.relay.events import RelayEvent
from cuestack.relay.intake import count_webhook, store_event
from cuestack.relay.isolation import AttemptLimiter, WebhookQueues
from cuestack.relay.mapping import Webhook, map_webhook
from cuestack.relay.models import CloudEndpoint
from cuestack.relay.outbox import Outbox
from cuestack.relay.schemas import RelayStatus

SELECT_RECIPIENTS = (
    select(
        CloudEndpoint.webhook_secret,
        Account.uid,
        Account.is_pro,
        Account.pro_expires_at,
        *(column.label(name) for name, column in PREFERENCE_COLUMNS.items()),
    )
    .join_from(CloudEndpoint, Account)
    .where(CloudEndpoint.webhook_secret == any_(bindparam("secrets", type_=ARRAY(Text))))
)

# A row of SELECT_RECIPIENTS.
Recipient = Row[*tuple[Any, ...]]


class Relay:
    def __init__(
        self, settings: Settings, database: Database, stores: Stores, outbox: Outbox
    ) -> None:
        self._settings = settings
        self._database = database
        self._stores = stores
        self._outbox = outbox
        self._lookups = Batcher(self._select_recipients, outbox.is_busy)
        self._queues = WebhookQueues()
        self._attempts = AttemptLimiter()

    async def receive_webhook(
        self,
        secret: str,
        instance: str,
        user_agent: str,
        read_body: Callable[[], Awaitable[bytes]],
    ) -> RelayStatus:
        """Call `read_body` only for the secret of a subscriber."""
        secret = secret.strip().lower()
        async with self._queues.get_semaphore(secret):
            account = await self._find_recipient(secret)
            await self._require_pro(account.uid, account.is_pro, account.pro_expires_at)
            webhook = Webhook(account.uid, await read_body(), user_agent, instance)
            event = map_webhook(webhook)
            if event and getattr(account, event.notification.alert_type):
                return await self._relay_event(account.uid, event)
            await count_webhook(self._database, self._settings, account.uid, webhook.instance_id)
            return "muted" if event else "ignored"

    async def send_notification(self, account: Account, notification: Notification) -> RelayStatus:
        """Send `notification` to the account's devices, whatever its preferences."""
        await self._require_pro(account.uid, account.is_pro, account.pro_expires_at)
        return await self._relay_event(account.uid, RelayEvent(notification))

    async def _find_recipient(self, secret: str) -> Recipient:
        is_well_formed = re.fullmatch(r"[0-9a-f]{32}", secret)
        recipients = await self._lookups.submit(secret) if is_well_formed else {}
        if secret not in recipients:
            raise ApiError(ErrorCode.NOT_FOUND, "The webhook secret is unknown.")
        return recipients[secret]

    async def _select_recipients(self, secrets: list[str]) -> dict[str, Recipient]:
        try:
            rows = await self._database.commit_statement(SELECT_RECIPIENTS, {"secrets": secrets})
        except CONNECTION_ERRORS:
            # A webhook's sender never retries, and after a failover a new connection succeeds.
            rows = await self._database.commit_statement(SELECT_RECIPIENTS, {"secrets": secrets})
        return {row.webhook_secret: row for row in rows}

    async def _require_pro(self, uid: UUID, is_pro: bool, expires_at: datetime | None) -> None:
        if not await confirm_entitlement(self._database, self._stores, uid, is_pro, expires_at):
            message = "The account has no active subscription."
            raise ApiError(ErrorCode.SUBSCRIPTION_REQUIRED, message)

    async def _relay_event(self, account_uid: UUID, event: RelayEvent) -> RelayStatus:
        with self._attempts.reserve_attempt() as can_attempt:
            stored = await store_event(
                self._database, self._settings, account_uid, event, can_attempt
            )
            if not stored.is_new:
                return "duplicate"
            if stored.device_count > 0 and not stored.leased_entries:
                return "queued"
            results = await self._outbox.attempt_entries(stored.leased_entries)
        failures = [result for result in results if isinstance(result, Unavailable)]
        if any(failure.is_unreachable for failure in failures):
            raise ApiError(
                ErrorCode.PUSH_UNAVAILABLE,
                "The push gateway is unreachable. The event is stored and will be retried.",
            )
        if failures:
            return "queued"
        return "delivered" if Delivered() in results else "no_devices"


async def get_relay(request: Request) -> Relay:
    relay: Relay = request.app.state.relay
    return relay


RelayDep = Annotated[Relay, Depends(get_relay)]
