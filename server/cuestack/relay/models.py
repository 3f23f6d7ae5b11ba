import secrets
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, func
from sqlalchemy.dialects.postgresql import JSONB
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


class OutboxEntry(Base):
    """One notification that one device has not received yet."""

    __tablename__ = "outbox_entries"

    notification_id: Mapped[UUID] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("push_tokens.session_id", ondelete="CASCADE"), primary_key=True, index=True
    )
    notification: Mapped[dict[str, Any]] = mapped_column(JSONB)
    failure_count: Mapped[int] = mapped_column(server_default="0")
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class DeduplicationKey(Base):
    __tablename__ = "deduplication_keys"

    account_uid: Mapped[AccountUid] = mapped_column(primary_key=True)
    key_hmac: Mapped[bytes] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]
