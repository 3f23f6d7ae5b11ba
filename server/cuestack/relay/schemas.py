from typing import Literal

from cuestack.schemas import CamelModel

RelayStatus = Literal["delivered", "queued", "no_devices", "duplicate", "muted", "ignored"]


class NotificationPreferences(CamelModel):
    grab: bool
    download: bool
    health: bool


class EndpointResponse(CamelModel):
    webhook_url: str
    preferences: NotificationPreferences


class RelayResponse(CamelModel):
    status: RelayStatus
