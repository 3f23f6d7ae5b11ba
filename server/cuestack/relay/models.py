import secrets
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, LargeBinary, func, true
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from cuestack.accounts.models import AccountUid
from cuestack.database import Base


def generate_webhook_secret() -> str:
    # Hexadecimal, because Listenarr changes its format for a URL that contains "ntfy".
    return secrets.token_hex(16)


class CloudEndpoint(Base):
    __tablename__ = "cloud_endpoints"

    account_uid: Mapped[AccountUid] = mapped_column(primary_key=True)
    webhook_secret: Mapped[str] = mapped_column(unique=True, default=generate_webhook_secret)
    grab_enabled: Mapped[bool] = mapped_column(default=True)
    download_enabled: Mapped[bool] = mapped_column(default=True)
    health_enabled: Mapped[bool] = mapped_column(default=True)
    attention_enabled: Mapped[bool] = mapped_column(server_default=true())
    requests_enabled: Mapped[bool] = mapped_column(server_default=true())
    # The ISO 8601 time of the last change of each preference. Empty until a device sets one.
    preference_change_times: Mapped[dict[str, str]] = mapped_column(JSONB, server_default="{}")


class OutboxEntry(Base):
    """One notification that one device has not received yet."""

    __tablename__ = "outbox_entries"

    # The notification's id, or the id of its `EventGroup`.
    notification_id: Mapped[UUID] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("push_tokens.session_id", ondelete="CASCADE"), primary_key=True, index=True
    )
    notification: Mapped[dict[str, Any]] = mapped_column(JSONB)
    # Each becomes a `DeliveryReceipt` when the notification is delivered.
    event_hmacs: Mapped[list[bytes]] = mapped_column(ARRAY(LargeBinary), server_default="{}")
    failure_count: Mapped[int] = mapped_column(server_default="0")
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class DeliveryReceipt(Base):
    """Records that one device was notified of one event. It outlasts the device's push token."""

    __tablename__ = "delivery_receipts"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), primary_key=True
    )
    event_hmac: Mapped[bytes] = mapped_column(primary_key=True)
    created_at: Mapped[datetime] = mapped_column(
        primary_key=True, index=True, server_default=func.now()
    )
    # False when the device claimed the event, to show the notification itself.
    is_pushed: Mapped[bool]


class DeduplicationKey(Base):
    __tablename__ = "deduplication_keys"

    account_uid: Mapped[AccountUid] = mapped_column(primary_key=True)
    key_hmac: Mapped[bytes] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]


class WebhookArrival(Base):
    """The time of the latest webhook with one value of the `instance` query parameter."""

    __tablename__ = "webhook_arrivals"

    account_uid: Mapped[AccountUid] = mapped_column(primary_key=True)
    instance_id: Mapped[str] = mapped_column(primary_key=True)
    arrived_at: Mapped[datetime]
