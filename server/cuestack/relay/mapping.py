"""Maps a webhook to a notification, its deduplication identity and its event ids."""

import hashlib
import re
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from cuestack.errors import ApiError, ErrorCode
from cuestack.push.schemas import INSTANCE_ID_PATTERN, EventType, Notification
from cuestack.relay.events import EventGroup, Identity, RelayEvent, create_event_id
from cuestack.relay.notification_text import (
    describe_episode_group,
    describe_health_check,
    describe_media,
)
from cuestack.relay.payloads import WebhookPayload, parse_payload
from cuestack.text import clean_text

# These keep a notification within the 4096 bytes of APNs and FCM, even in 4-byte characters.
MAX_SENDER_LENGTH = 40
MAX_BODY_LENGTH = 200
# Keeps a WebSocket message within the 8000 bytes of a NOTIFY payload.
MAX_EVENT_ID_COUNT = 120

REPEAT_WINDOW = timedelta(hours=24)
HEALTH_WINDOW = timedelta(hours=1)
BOOK_GRAB_WINDOW = timedelta(minutes=10)

MANAGER_NAMES = ("Sonarr", "Radarr", "Lidarr")
FALLBACK_BODY = "Open Cuestack for details."


@dataclass(frozen=True)
class Webhook:
    account_uid: UUID
    body: bytes
    user_agent: str
    # The `instance` query parameter.
    instance: str

    @property
    def instance_id(self) -> str | None:
        """None for a malformed parameter. The notification is then sent without an instance."""
        return self.instance if re.fullmatch(INSTANCE_ID_PATTERN, self.instance) else None

    def create_scoped_id(self, *values: object) -> UUID:
        """Return an event id for `values` that are unique only within the sending instance."""
        return create_event_id(self.account_uid, self.instance_id or "", *values)


@dataclass(frozen=True)
class MediaEventType:
    # The app's name of the event, which is part of the event id.
    kind: str
    event: EventType
    title: str


MEDIA_EVENT_TYPES = {
    "Grab": MediaEventType("grab", "grab", "Grabbed by {sender}"),
    "Download": MediaEventType("download", "download", "Downloaded by {sender}"),
    "DownloadFailure": MediaEventType("failure", "health", "Download failed in {sender}"),
    "ImportFailure": MediaEventType("import_blocked", "health", "Import failed in {sender}"),
    "ManualInteractionRequired": MediaEventType(
        "import_blocked", "health", "{sender} needs your attention"
    ),
}
# Listenarr sends the same `content` for every book.
ANONYMOUS_BOOK_EVENTS = {
    "[book-completed]": (MEDIA_EVENT_TYPES["Download"], "An audiobook is ready."),
    "[Failed]": (MEDIA_EVENT_TYPES["DownloadFailure"], ""),
}


def map_webhook(webhook: Webhook) -> RelayEvent | None:
    """Return None for a test event and for an event type that does not notify."""
    payload = parse_payload(webhook.body)
    if payload.event_type == "Health":
        return map_health_event(webhook, payload)
    # Prowlarr repeats each grab that a manager makes through it, with the manager as `source`.
    if payload.event_type in MEDIA_EVENT_TYPES and payload.source not in MANAGER_NAMES:
        return map_media_event(webhook, payload)
    if payload.event_type:
        return None
    if payload.username == "Listenarr":
        return map_listenarr_event(webhook, payload)
    raise ApiError(ErrorCode.INVALID_REQUEST, "eventType: Field required")


def map_health_event(webhook: Webhook, payload: WebhookPayload) -> RelayEvent:
    sender = get_sender_name(webhook, payload)
    level = "error" if payload.level == "error" else "warning"
    problem = ("health", payload.type, level, payload.message.strip())
    event_id = webhook.create_scoped_id(*problem)
    notification = Notification(
        # Without an instance id, two senders of one problem have the same event id.
        id=event_id if webhook.instance_id else uuid4(),
        event="health",
        title=f"{sender} health {level}",
        body=describe_health_check(payload.type),
        instance_id=webhook.instance_id,
    )
    identity = Identity((webhook.instance or sender, *problem), HEALTH_WINDOW)
    return RelayEvent(notification, identity, [event_id])


def map_media_event(webhook: Webhook, payload: WebhookPayload) -> RelayEvent:
    event_type = MEDIA_EVENT_TYPES[payload.event_type]
    sender = get_sender_name(webhook, payload)
    event_ids = list_event_ids(webhook, payload, event_type.kind)
    notification = create_notification(webhook, event_type, sender, describe_media(payload))
    notification.id = event_ids[0] if event_ids else notification.id
    notification.title_id = payload.title_id
    is_one_episode = len(payload.episodes) == 1 and not payload.is_season_pack
    notification.episode_id = (payload.episodes[0].id or None) if is_one_episode else None

    scope = (webhook.instance or sender, payload.event_type)
    if payload.download_id and event_type.kind != "grab":
        # Every file of a pack has its own webhook, with the pack's download id.
        values = (*scope, str(payload.title_id or 0), payload.download_id.lower())
        return RelayEvent(notification, Identity(values, REPEAT_WINDOW), event_ids)
    identity = Identity((*scope, hashlib.sha256(webhook.body).hexdigest()), REPEAT_WINDOW)
    return RelayEvent(notification, identity, event_ids, find_episode_group(webhook, payload))


def list_event_ids(webhook: Webhook, payload: WebhookPayload, kind: str) -> list[UUID]:
    """A download id identifies the event. Without one, each episode or album is an event."""
    if payload.download_id:
        return [create_event_id(webhook.account_uid, kind, payload.download_id.lower())]
    if payload.title_id is None:
        return []
    part_ids = payload.part_ids[:MAX_EVENT_ID_COUNT] or [0]
    return [webhook.create_scoped_id(kind, payload.title_id, part_id) for part_id in part_ids]


def find_episode_group(webhook: Webhook, payload: WebhookPayload) -> EventGroup | None:
    """A manual import sends one webhook per file, unless the webhook has `onImportComplete`."""
    if payload.event_type != "Download" or not payload.episodes or payload.file_count:
        return None
    season_number = payload.episodes[0].season_number
    return EventGroup(
        id=webhook.create_scoped_id(payload.instance_name, payload.title_id, season_number),
        body=clean_text(describe_episode_group(payload), MAX_BODY_LENGTH),
    )


def map_listenarr_event(webhook: Webhook, payload: WebhookPayload) -> RelayEvent | None:
    if payload.content.endswith(" is downloading"):
        book = payload.content.removesuffix(" is downloading")
        book_title = payload.embeds[0].title if payload.embeds else book
        notification = create_notification(webhook, MEDIA_EVENT_TYPES["Grab"], "Listenarr", book)
        notification.id = webhook.create_scoped_id("grab", book_title)
        identity = Identity((webhook.instance, "Listenarr", book), BOOK_GRAB_WINDOW)
        return RelayEvent(notification, identity, [notification.id])
    if payload.content in ANONYMOUS_BOOK_EVENTS:
        event_type, body = ANONYMOUS_BOOK_EVENTS[payload.content]
        notification = create_notification(webhook, event_type, "Listenarr", body)
        # All books share this event id, and the app counts its receipts.
        return RelayEvent(notification, event_ids=[webhook.create_scoped_id(event_type.kind)])
    return None


def get_sender_name(webhook: Webhook, payload: WebhookPayload) -> str:
    # Sonarr 3 sends no instanceName.
    application = webhook.user_agent.partition("/")[0]
    fallback = application if application in (*MANAGER_NAMES, "Prowlarr") else "Your server"
    return clean_text(payload.instance_name, MAX_SENDER_LENGTH) or fallback


def create_notification(
    webhook: Webhook, event_type: MediaEventType, sender: str, body: str
) -> Notification:
    return Notification(
        event=event_type.event,
        needs_attention=event_type.event == "health",
        title=event_type.title.format(sender=sender),
        body=clean_text(body, MAX_BODY_LENGTH) or FALLBACK_BODY,
        instance_id=webhook.instance_id,
    )
