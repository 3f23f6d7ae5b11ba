import re
from typing import Annotated, Literal, Self
from uuid import UUID, uuid4

from pydantic import Field, model_validator

from cuestack.push.models import ApnsEnvironment, TransportName
from cuestack.schemas import CamelModel

EventType = Literal["grab", "download", "health"]
AlertType = Literal[EventType, "attention"]

INSTANCE_ID_PATTERN = r"^[A-Za-z0-9_-]{1,64}$"


class Notification(CamelModel):
    """The data of a push message and of a WebSocket `notification` message."""

    id: UUID = Field(default_factory=uuid4)
    event: EventType
    # Set on a `health` event about a download. Version 1 of the app knows only the three types.
    needs_attention: bool = False
    title: str
    body: str
    instance_id: str | None = None
    title_id: int | None = None
    episode_id: int | None = None

    @property
    def alert_type(self) -> AlertType:
        """The preference that controls the notification, and its channel on the device."""
        return "attention" if self.needs_attention else self.event


class TokenRegistration(CamelModel):
    token: str = Field(pattern=r"^[A-Za-z0-9_:.-]+$", max_length=1024)
    transport: TransportName
    environment: ApnsEnvironment = "production"
    muted_instance_ids: list[Annotated[str, Field(pattern=INSTANCE_ID_PATTERN)]] = Field(
        default_factory=list,
        max_length=200,
        description="Values of a webhook's `instance` parameter that this device gets no push for",
    )

    @model_validator(mode="after")
    def normalize_apns_token(self) -> Self:
        if self.transport == "apns":
            if not re.fullmatch(r"[0-9A-Fa-f]+", self.token):
                raise ValueError("token must be hexadecimal when transport is apns")
            self.token = self.token.lower()
        return self
