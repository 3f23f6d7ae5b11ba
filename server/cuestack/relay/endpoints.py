from cuestack.config import Settings
from cuestack.relay.models import CloudEndpoint
from cuestack.relay.schemas import EndpointResponse, NotificationPreferences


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
