import re
from typing import Literal, Self
from uuid import UUID, uuid4

from pydantic import Field, model_validator

from cuestack.push.models import ApnsEnvironment, TransportName
from cuestack.schemas import CamelModel

EventType = Literal["grab", "download", "health"]


class Notification(CamelModel):
    """The data of a push message and of a WebSocket `notification` message."""

    id: UUID = Field(default_factory=uuid4)
    event: EventType
    title: str
    body: str
    instance_id: str | None = None


class TokenRegistration(CamelModel):
    token: str = Field(pattern=r"^[A-Za-z0-9_:.-]+$", max_length=1024)
    transport: TransportName
    environment: ApnsEnvironment = "production"

    @model_validator(mode="after")
    def normalize_apns_token(self) -> Self:
        if self.transport == "apns":
            if not re.fullmatch(r"[0-9A-Fa-f]+", self.token):
                raise ValueError("token must be hexadecimal when transport is apns")
            self.token = self.token.lower()
        return self
