"""Messages for open apps. PostgreSQL passes them to every server process on commit."""

from typing import Literal
from uuid import UUID

from pydantic import Field
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from cuestack.push.schemas import Notification
from cuestack.schemas import CamelModel

CHANNEL = "live_events"


class ReadyMessage(CamelModel):
    type: Literal["ready"] = "ready"


class AccountChangedMessage(CamelModel):
    """The subscription, the sessions or the relay settings changed."""

    type: Literal["account_changed"] = "account_changed"


class NotificationMessage(CamelModel):
    type: Literal["notification"] = "notification"
    notification: Notification
    event_ids: list[UUID] = Field(default_factory=list)


class LiveEvent(CamelModel):
    account_uid: UUID
    message: AccountChangedMessage | NotificationMessage


async def publish_account_change(db: AsyncSession, account_uid: UUID) -> None:
    event = LiveEvent(account_uid=account_uid, message=AccountChangedMessage())
    await db.execute(select(func.pg_notify(CHANNEL, event.model_dump_json())))
