from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from cuestack.auth.sessions import create_unauthorized_error
from cuestack.config import Settings
from cuestack.relay.models import CloudEndpoint
from cuestack.relay.schemas import EndpointResponse, NotificationPreferences


async def lock_endpoint(db: AsyncSession, account_uid: UUID) -> CloudEndpoint:
    """Raise 401 if another device deleted the account after this request was authenticated."""
    endpoint = await db.get(CloudEndpoint, account_uid, with_for_update=True)
    if endpoint is None:
        raise create_unauthorized_error()
    return endpoint


def get_preferences(endpoint: CloudEndpoint) -> NotificationPreferences:
    return NotificationPreferences(
        grab=endpoint.grab_enabled,
        download=endpoint.download_enabled,
        health=endpoint.health_enabled,
    )


def describe_endpoint(settings: Settings, endpoint: CloudEndpoint) -> EndpointResponse:
    return EndpointResponse(
        webhook_url=f"{settings.public_url}/hook/{endpoint.webhook_secret}",
        preferences=get_preferences(endpoint),
    )
