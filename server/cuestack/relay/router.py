from typing import Annotated, Any

from fastapi import APIRouter, Path, Request, Response
from sqlalchemy.ext.asyncio import AsyncSession

from cuestack.accounts.service import get_account
from cuestack.auth.sessions import CurrentSession, lock_session
from cuestack.config import Settings, SettingsDep
from cuestack.database import DatabaseDep, Transaction
from cuestack.live.events import publish_account_change
from cuestack.push.schemas import Notification
from cuestack.rate_limits.service import RateLimit, enforce_rate_limit
from cuestack.relay.claims import claim_events
from cuestack.relay.endpoints import (
    apply_preference_change,
    build_endpoint_response,
    convert_basic_preferences,
    lock_endpoint,
)
from cuestack.relay.models import CloudEndpoint, generate_webhook_secret
from cuestack.relay.payloads import WebhookPayload
from cuestack.relay.schemas import (
    BasicPreferences,
    ClaimRequest,
    ClaimResponse,
    EndpointResponse,
    PreferenceChangesRequest,
    RelayResponse,
    RelayStatus,
)
from cuestack.relay.service import RelayDep

MAX_WEBHOOK_BYTES = 1024 * 1024
QUEUED_RESPONSE: dict[int | str, dict[str, Any]] = {
    202: {"model": RelayResponse, "description": "The event is stored and is delivered later"}
}
# The route has no body parameter, so that the secret is checked before the body is read.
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


async def publish_endpoint(
    db: AsyncSession, settings: Settings, endpoint: CloudEndpoint
) -> EndpointResponse:
    await publish_account_change(db, endpoint.account_uid)
    return await build_endpoint_response(db, settings, endpoint)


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
    relay: RelayDep,
    instance: str = "",
) -> RelayResponse:
    """Relays an event of Sonarr, Radarr, Lidarr, Prowlarr or Listenarr to the account's devices."""
    user_agent = request.headers.get("User-Agent", "")
    status = await relay.receive_webhook(secret, instance, user_agent, request.body)
    return create_relay_response(response, status)


# A webhook can be configured with PUT. Its sender does not follow the redirect for a final slash.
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
    db: Transaction, settings: SettingsDep, session: CurrentSession
) -> EndpointResponse:
    endpoint = await lock_endpoint(db, session.account_uid)
    return await build_endpoint_response(db, settings, endpoint)


@router.post("/relay/preferences/changes")
async def change_preferences(
    body: PreferenceChangesRequest, db: Transaction, settings: SettingsDep, session: CurrentSession
) -> EndpointResponse:
    """Applies each change, unless the same preference has a later one."""
    endpoint = await lock_endpoint(db, session.account_uid)
    for change in body.changes:
        apply_preference_change(endpoint, change)
    return await publish_endpoint(db, settings, endpoint)


@router.put("/relay/preferences", deprecated=True)
async def update_preferences(
    body: BasicPreferences, db: Transaction, settings: SettingsDep, session: CurrentSession
) -> EndpointResponse:
    """Serves version 1 of the app."""
    endpoint = await lock_endpoint(db, session.account_uid)
    for change in convert_basic_preferences(endpoint, body):
        apply_preference_change(endpoint, change)
    return await publish_endpoint(db, settings, endpoint)


@router.post("/relay/rotate-secret")
async def rotate_webhook_secret(
    db: Transaction, settings: SettingsDep, session: CurrentSession
) -> EndpointResponse:
    """Replaces the webhook URL. The previous one answers 404 from now on."""
    endpoint = await lock_endpoint(db, session.account_uid)
    endpoint.webhook_secret = generate_webhook_secret()
    return await publish_endpoint(db, settings, endpoint)


@router.post("/relay/claims")
async def claim_unpushed_events(
    body: ClaimRequest, db: Transaction, settings: SettingsDep, session: CurrentSession
) -> ClaimResponse:
    """Returns the events that were pushed to this device. It must show the others itself."""
    await lock_session(db, session)
    account = await get_account(db, session.account_uid)
    await enforce_rate_limit(db, settings, RateLimit.CLAIMS_PER_ACCOUNT_PER_HOUR, str(account.uid))
    return await claim_events(db, settings, session.id, body, account.is_pro)


@router.post("/relay/test", responses=QUEUED_RESPONSE)
async def send_test_notification(
    response: Response, database: DatabaseDep, relay: RelayDep, session: CurrentSession
) -> RelayResponse:
    """Sends a notification to all of the account's devices, whatever its preferences."""
    async with database.begin() as db:
        account = await get_account(db, session.account_uid)
    notification = Notification(
        event="download", title="Test notification", body="Cloud push is working."
    )
    return create_relay_response(response, await relay.send_notification(account, notification))
