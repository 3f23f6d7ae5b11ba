from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Protocol
from uuid import UUID

from cuestack.push.models import ApnsEnvironment, TransportName
from cuestack.push.schemas import Notification

# How long APNs and FCM keep a notification for a device that is offline.
TIME_TO_LIVE = timedelta(days=1)


@dataclass(frozen=True)
class PushEvent:
    """One notification for one device."""

    notification: Notification
    session_id: UUID
    token: str
    transport: TransportName
    environment: ApnsEnvironment


@dataclass(frozen=True)
class Delivered:
    pass


@dataclass(frozen=True)
class InvalidToken:
    """The token has been invalid since `since`. A later registration of it stays valid."""

    since: datetime


@dataclass(frozen=True)
class Rejected:
    """The provider will never accept this request."""

    reason: str


@dataclass(frozen=True)
class Unavailable:
    """A failure that is retried: an outage, throttling, or a setting that can be corrected."""

    reason: str
    retry_after: timedelta = timedelta(0)
    # True for a network error or a 5xx status, false when the provider refused this request.
    is_unreachable: bool = False


DeliveryResult = Delivered | InvalidToken | Rejected | Unavailable


class PushTransport(Protocol):
    async def send_event(self, event: PushEvent) -> DeliveryResult: ...
