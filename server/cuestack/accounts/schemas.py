from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import PlainSerializer

from cuestack.billing.models import StoreName
from cuestack.push.models import ApnsEnvironment, TransportName
from cuestack.push.schemas import Notification
from cuestack.relay.schemas import EndpointResponse
from cuestack.schemas import CamelModel, Platform

HexDigest = Annotated[bytes, PlainSerializer(lambda digest: digest.hex(), return_type=str)]


class SubscriptionSummary(CamelModel):
    store: StoreName
    will_renew: bool


class AccountResponse(CamelModel):
    uid: UUID
    email: str
    is_pro: bool
    pro_expires_at: datetime | None
    created_at: datetime
    subscription: SubscriptionSummary | None


class SessionRecord(CamelModel):
    id: UUID
    device_name: str
    platform: Platform
    created_at: datetime
    last_used_at: datetime


class SessionResponse(SessionRecord):
    is_current: bool


class PushTokenRecord(CamelModel):
    session_id: UUID
    token: str
    transport: TransportName
    environment: ApnsEnvironment
    muted_instance_ids: list[str]
    registered_at: datetime


class SubscriptionRecord(SubscriptionSummary):
    purchase_id: str
    is_entitled: bool
    expires_at: datetime
    next_check_at: datetime | None


class PendingNotificationRecord(CamelModel):
    session_id: UUID
    notification: Notification
    event_hmacs: list[HexDigest]
    failure_count: int
    next_attempt_at: datetime
    created_at: datetime


class DeduplicationRecord(CamelModel):
    key_hmac: HexDigest
    expires_at: datetime


class ReceiptRecord(CamelModel):
    session_id: UUID
    event_hmac: HexDigest
    is_pushed: bool
    created_at: datetime


class AccountExport(CamelModel):
    exported_at: datetime
    account: AccountResponse
    sessions: list[SessionRecord]
    relay: EndpointResponse
    push_tokens: list[PushTokenRecord]
    subscriptions: list[SubscriptionRecord]
    pending_notifications: list[PendingNotificationRecord]
    deduplication_keys: list[DeduplicationRecord]
    delivery_receipts: list[ReceiptRecord]
