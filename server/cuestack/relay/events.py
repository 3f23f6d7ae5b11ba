"""What the relay derives from a webhook."""

import hashlib
from dataclasses import dataclass, field
from datetime import timedelta
from uuid import UUID, uuid4

from cuestack.config import Settings
from cuestack.hashing import compute_hmac
from cuestack.push.schemas import Notification


@dataclass(frozen=True)
class Identity:
    """Webhooks with equal `values` within `window` are duplicates."""

    values: tuple[str, ...]
    window: timedelta


def create_unique_identity() -> Identity:
    return Identity((str(uuid4()),), timedelta(0))


@dataclass(frozen=True)
class EventGroup:
    """Events with the same `id` that wait in the outbox together become one notification."""

    id: UUID
    # Replaces the notification's body when the group has several events.
    body: str


@dataclass(frozen=True)
class RelayEvent:
    notification: Notification
    identity: Identity = field(default_factory=create_unique_identity)
    # The events that the notification announces, as results of `create_event_id`.
    event_ids: list[UUID] = field(default_factory=list)
    group: EventGroup | None = None


def create_event_id(account_uid: UUID, *values: object) -> UUID:
    """The app derives the same id for the same event, in src/notifications/event-ids.ts."""
    text = "\n".join(map(str, [account_uid, *values]))
    return UUID(bytes=hashlib.sha256(text.encode()).digest()[:16])


def hash_event_id(settings: Settings, event_id: UUID) -> bytes:
    """An event id is an unkeyed hash of guessable values, so only its HMAC is kept."""
    return compute_hmac(settings, "event_id", str(event_id))
