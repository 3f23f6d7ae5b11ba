from typing import Annotated, Any

from fastapi import APIRouter, Path, Request, Response

from cuestack.accounts.service import get_account
from cuestack.auth.sessions import CurrentSession
from cuestack.billing.stores import StoresDep
from cuestack.config import SettingsDep
from cuestack.database import Database
from cuestack.live.events import publish_account_change
from cuestack.push.gateway import GatewayDep
from cuestack.push.schemas import Notification
from cuestack.relay.endpoints import describe_endpoint, lock_endpoint
from cuestack.relay.mapping import Webhook, map_webhook
from cuestack.relay.models import generate_webhook_secret
from cuestack.relay.payloads import WebhookPayload
from cuestack.relay.schemas import (
    EndpointResponse,
    NotificationPreferences,
    RelayResponse,
    RelayStatus,
)
from cuestack.relay.service import (
    authorize_relay,
    get_endpoint_by_secret,
    relay_event,
    send_notification,
)

MAX_WEBHOOK_BYTES = 1024 * 1024
QUEUED_RESPONSE: dict[int | str, dict[str, Any]] = {
    202: {"model": RelayResponse, "description": "The event joined the account's backlog"}
}
# The route reads the body itself, so that an unknown secret gets 404 whatever the body is.
WEBHOOK_BODY = {
    "required": True,
    "content": {
        "application/json": {"schema": {"$ref": f"#/components/schemas/{WebhookPayload.__name__}"}}
    },
}

router = APIRouter(tags=["relay"])


def create_relay_response(response: Response, status: RelayStatus) -> RelayResponse:
    if status == "queued":
        response.status_code = 202
    return RelayResponse(status=status)


@router.post(
    "/hook/{webhookSecret}",
    max_body_size=MAX_WEBHOOK_BYTES,
    responses=QUEUED_RESPONSE,
    openapi_extra={"requestBody": WEBHOOK_BODY},
)
async def receive_webhook(
    secret: Annotated[str, Path(alias="webhookSecret")],
    request: Request,
    response: Response,
    db: Database,
    settings: SettingsDep,
    stores: StoresDep,
    gateway: GatewayDep,
    instance: str = "",
) -> RelayResponse:
    """Relays an event of Sonarr, Radarr, Lidarr, Prowlarr or Listenarr to the account's devices."""
    webhook = Webhook(await request.body(), request.headers.get("User-Agent", ""), instance)
    endpoint, account = await get_endpoint_by_secret(db, secret)
    await authorize_relay(db, settings, stores, account)
    event = map_webhook(webhook)
    status = await relay_event(db, settings, gateway, endpoint, event) if event else "ignored"
    await db.commit()
    return create_relay_response(response, status)


# The services offer PUT too, and drop an event instead of following a redirect for a final slash.
for path, methods in [
    ("/hook/{webhookSecret}", ["PUT"]),
    ("/hook/{webhookSecret}/", ["POST", "PUT"]),
]:
    router.add_api_route(
        path,
        receive_webhook,
        methods=methods,
        max_body_size=MAX_WEBHOOK_BYTES,
        include_in_schema=False,
    )


@router.get("/relay")
async def read_endpoint(
    db: Database, settings: SettingsDep, session: CurrentSession
) -> EndpointResponse:
    return describe_endpoint(settings, await lock_endpoint(db, session.account_uid))


@router.put("/relay/preferences")
async def update_preferences(
    body: NotificationPreferences, db: Database, settings: SettingsDep, session: CurrentSession
) -> EndpointResponse:
    endpoint = await lock_endpoint(db, session.account_uid)
    endpoint.grab_enabled = body.grab
    endpoint.download_enabled = body.download
    endpoint.health_enabled = body.health
    await publish_account_change(db, session.account_uid)
    await db.commit()
    return describe_endpoint(settings, endpoint)


@router.post("/relay/rotate-secret")
async def rotate_webhook_secret(
    db: Database, settings: SettingsDep, session: CurrentSession
) -> EndpointResponse:
    """Replaces the webhook URL. The previous one answers 404 from now on."""
    endpoint = await lock_endpoint(db, session.account_uid)
    endpoint.webhook_secret = generate_webhook_secret()
    await publish_account_change(db, session.account_uid)
    await db.commit()
    return describe_endpoint(settings, endpoint)


@router.post("/relay/test", responses=QUEUED_RESPONSE)
async def send_test_notification(
    response: Response,
    db: Database,
    settings: SettingsDep,
    stores: StoresDep,
    gateway: GatewayDep,
    session: CurrentSession,
) -> RelayResponse:
    """Sends a notification to all of the account's devices, whatever its preferences."""
    await authorize_relay(db, settings, stores, await get_account(db, session.account_uid))
    notification = Notification(
        event="download", title="Test notification", body="Cloud push is working."
    )
    status = await send_notification(db, gateway, session.account_uid, notification)
    return create_relay_response(response, status)
