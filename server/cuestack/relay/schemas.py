from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from cuestack.schemas import CamelModel

RelayStatus = Literal["delivered", "queued", "no_devices", "duplicate", "muted", "ignored"]
PreferenceName = Literal["grab", "download", "health", "attention", "requests"]

MAX_CLAIMED_EVENT_COUNT = 400
MAX_CHANGE_AGE_SECONDS = 10 * 365 * 24 * 3600


class BasicPreferences(CamelModel):
    """The preferences that version 1 of the app sends."""

    grab: bool
    download: bool
    health: bool


class NotificationPreferences(BasicPreferences):
    attention: bool
    requests: bool


class PreferenceChange(CamelModel):
    name: PreferenceName
    is_enabled: bool
    age_seconds: float = Field(
        ge=0,
        le=MAX_CHANGE_AGE_SECONDS,
        description="The time since the user made the change, which needs no synchronized clock",
    )


class PreferenceChangesRequest(CamelModel):
    changes: list[PreferenceChange] = Field(max_length=20)


class ArrivalRecord(CamelModel):
    instance_id: str
    arrived_at: datetime


class EndpointResponse(CamelModel):
    webhook_url: str
    preferences: NotificationPreferences
    preference_change_times: dict[str, datetime] = Field(
        description="By preference name. Empty until a device sets a preference"
    )
    arrivals: list[ArrivalRecord]


class RelayResponse(CamelModel):
    status: RelayStatus


class ClaimRequest(CamelModel):
    event_ids: Annotated[list[UUID], Field(max_length=MAX_CLAIMED_EVENT_COUNT)]
    max_age_seconds: float = Field(
        ge=0, le=MAX_CHANGE_AGE_SECONDS, description="An older push concerns an earlier occurrence"
    )


class PushReceipt(CamelModel):
    event_id: UUID
    pushed_at: datetime


class ClaimResponse(CamelModel):
    receipts: list[PushReceipt]
    cancelled_event_ids: list[UUID] = Field(
        description="The events that were in the outbox. An attempt in progress can still succeed"
    )
