"""Maps a webhook to a notification and to the identity under which it is deduplicated."""

import hashlib
import re
from codecs import BOM_UTF8
from dataclasses import dataclass
from datetime import timedelta

from pydantic import ValidationError

from cuestack.errors import ApiError, ErrorCode, create_validation_error
from cuestack.push.schemas import EventType, Notification
from cuestack.relay.notification_text import describe_health_check, describe_media
from cuestack.relay.payloads import WebhookPayload
from cuestack.text import clean_text

# These keep a notification within the 4096 bytes of APNs and FCM, whatever its script.
MAX_SENDER_LENGTH = 40
MAX_BODY_LENGTH = 200

REPEAT_WINDOW = timedelta(hours=24)
HEALTH_WINDOW = timedelta(hours=1)
BURST_WINDOW = timedelta(minutes=10)

MANAGER_NAMES = ("Sonarr", "Radarr", "Lidarr")
PROBLEM_TITLES = {
    "ManualInteractionRequired": "{sender} needs your attention",
    "DownloadFailure": "Download failed in {sender}",
    "ImportFailure": "Import failed in {sender}",
}
FALLBACK_BODY = "Open Cuestack for details."


@dataclass(frozen=True)
class Webhook:
    body: bytes
    user_agent: str
    # The `instance` query parameter.
    instance: str


@dataclass(frozen=True)
class Identity:
    """Events with equal `values` within `window` are one event."""

    values: tuple[str, ...]
    window: timedelta


@dataclass(frozen=True)
class RelayEvent:
    notification: Notification
    identity: Identity | None


def map_webhook(webhook: Webhook) -> RelayEvent | None:
    """Return None for a test event and for an event type that does not notify."""
    try:
        payload = WebhookPayload.model_validate_json(webhook.body.removeprefix(BOM_UTF8))
    except ValidationError as error:
        raise create_validation_error(error.errors()) from error
    if payload.event_type:
        return map_servarr_event(webhook, payload)
    if payload.username == "Listenarr":
        return map_listenarr_event(webhook, payload.content)
    raise ApiError(ErrorCode.INVALID_REQUEST, "eventType: Field required")


def map_servarr_event(webhook: Webhook, payload: WebhookPayload) -> RelayEvent | None:
    sender = get_sender_name(webhook, payload)
    media = describe_media(payload)
    scope = (webhook.instance or sender, payload.event_type)

    # Prowlarr repeats each grab that a manager makes through it.
    if payload.event_type == "Grab" and payload.source not in MANAGER_NAMES:
        identity = Identity((*scope, hash_body(webhook)), REPEAT_WINDOW)
        return create_event(webhook, "grab", f"Grabbed by {sender}", media, identity)
    if payload.event_type == "Download":
        identity = identify_download(webhook, payload, scope)
        return create_event(webhook, "download", f"Downloaded by {sender}", media, identity)
    if payload.event_type == "Health":
        title = f"{sender} health {'error' if payload.level == 'error' else 'warning'}"
        identity = Identity((*scope, payload.type), HEALTH_WINDOW)
        return create_event(webhook, "health", title, describe_health_check(payload.type), identity)
    if payload.event_type in PROBLEM_TITLES:
        title = PROBLEM_TITLES[payload.event_type].format(sender=sender)
        identity = identify_download(webhook, payload, scope)
        return create_event(webhook, "health", title, media, identity)
    return None


def map_listenarr_event(webhook: Webhook, content: str) -> RelayEvent | None:
    if content.endswith(" is downloading"):
        book = content.removesuffix(" is downloading")
        identity = Identity((webhook.instance, "Listenarr", book), BURST_WINDOW)
        return create_event(webhook, "grab", "Grabbed by Listenarr", book, identity)
    # These two bodies are the same for every book, so each request is a distinct event.
    if content == "[book-completed]":
        title, body = "Downloaded by Listenarr", "An audiobook is ready."
        return create_event(webhook, "download", title, body, identity=None)
    if content == "[Failed]":
        return create_event(webhook, "health", "Download failed in Listenarr", "", identity=None)
    return None


def identify_download(
    webhook: Webhook, payload: WebhookPayload, scope: tuple[str, ...]
) -> Identity:
    """Give every file of a pack the same identity."""
    media = payload.series or payload.movie or payload.artist
    media_id = str(media.id if media else 0)
    if payload.download_id:
        return Identity((*scope, media_id, payload.download_id.lower()), REPEAT_WINDOW)
    # A manual import has no download id; its files arrive in a burst.
    if payload.episodes:
        return Identity((*scope, media_id, str(payload.episodes[0].season_number)), BURST_WINDOW)
    return Identity((*scope, hash_body(webhook)), REPEAT_WINDOW)


def hash_body(webhook: Webhook) -> str:
    return hashlib.sha256(webhook.body).hexdigest()


def get_sender_name(webhook: Webhook, payload: WebhookPayload) -> str:
    # Sonarr 3 sends no instanceName.
    application = webhook.user_agent.partition("/")[0]
    fallback = application if application in (*MANAGER_NAMES, "Prowlarr") else "Your server"
    return clean_text(payload.instance_name, MAX_SENDER_LENGTH) or fallback


def create_event(
    webhook: Webhook, event: EventType, title: str, body: str, identity: Identity | None
) -> RelayEvent:
    # A mistyped parameter costs the link to the instance, not the notification.
    is_instance_id = re.fullmatch(r"[A-Za-z0-9_-]{1,64}", webhook.instance)
    notification = Notification(
        event=event,
        title=title,
        body=clean_text(body, MAX_BODY_LENGTH) or FALLBACK_BODY,
        instance_id=webhook.instance if is_instance_id else None,
    )
    return RelayEvent(notification, identity)
