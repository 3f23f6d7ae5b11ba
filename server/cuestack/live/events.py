"""Messages for open apps. PostgreSQL passes them to every server process on commit."""

from typing import Literal
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from cuestack.push.schemas import Notification
from cuestack.schemas import CamelModel

CHANNEL = "live_events"
NOTIFY = text("SELECT pg_notify(:channel, :payload)")


class ReadyMessage(CamelModel):
    type: Literal["ready"] = "ready"


class AccountChangedMessage(CamelModel):
    """The subscription, the sessions or the relay settings changed."""

    type: Literal["account_changed"] = "account_changed"


class NotificationMessage(CamelModel):
    type: Literal["notification"] = "notification"
    notification: Notification


class LiveEvent(CamelModel):
    account_uid: UUID
    message: AccountChangedMessage | NotificationMessage


async def publish_event(db: AsyncSession, event: LiveEvent) -> None:
    await db.execute(NOTIFY, {"channel": CHANNEL, "payload": event.model_dump_json()})


async def publish_account_change(db: AsyncSession, account_uid: UUID) -> None:
    await publish_event(db, LiveEvent(account_uid=account_uid, message=AccountChangedMessage()))
