from datetime import UTC, datetime, timedelta

import httpx
from pydantic import Field

from cuestack.config import FcmSettings
from cuestack.google_auth import GoogleClient
from cuestack.push.delivery import (
    TIME_TO_LIVE,
    Delivered,
    DeliveryResult,
    InvalidToken,
    PushEvent,
    Rejected,
    Unavailable,
)
from cuestack.schemas import LenientModel

SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
QUOTA_RETRY_SECONDS = 60


class FieldViolation(LenientModel):
    field: str = ""


class ErrorDetail(LenientModel):
    error_code: str = ""
    field_violations: list[FieldViolation] = Field(default_factory=list)


class ErrorStatus(LenientModel):
    details: list[ErrorDetail] = Field(default_factory=list)


class FcmError(LenientModel):
    error: ErrorStatus = ErrorStatus()


class FcmTransport:
    def __init__(self, http: httpx.AsyncClient, settings: FcmSettings) -> None:
        self._client = GoogleClient(http, settings, SCOPE)
        self._url = f"{settings.url}/v1/projects/{settings.project_id}/messages:send"

    async def send_event(self, event: PushEvent) -> DeliveryResult:
        notification = event.notification
        message = {
            "token": event.token,
            "notification": {"title": notification.title, "body": notification.body},
            # The keys that expo-notifications reads; `body` becomes the notification's data.
            "data": {
                "title": notification.title,
                "message": notification.body,
                "body": notification.model_dump_json(by_alias=True),
            },
            "android": {
                "priority": "HIGH",
                "ttl": f"{int(TIME_TO_LIVE.total_seconds())}s",
                # With the same tag, a repeated delivery replaces the first one on the device.
                "notification": {"channelId": notification.alert_type, "tag": str(notification.id)},
            },
        }
        response = await self._client.send_request("POST", self._url, {"message": message})
        return classify_response(response)


def classify_response(response: httpx.Response) -> DeliveryResult:
    status = response.status_code
    if response.is_success:
        return Delivered()
    if response.is_server_error or status == httpx.codes.TOO_MANY_REQUESTS:
        return Unavailable(f"HTTP {status}", get_retry_delay(response), response.is_server_error)

    details = FcmError.model_validate_json(response.content).error.details
    codes = [detail.error_code for detail in details if detail.error_code]
    fields = [violation.field for detail in details for violation in detail.field_violations]
    if "UNREGISTERED" in codes or "message.token" in fields:
        return InvalidToken(since=datetime.now(UTC))
    reason = " ".join([f"HTTP {status}", *codes])
    return Rejected(reason) if status == httpx.codes.BAD_REQUEST else Unavailable(reason)


def get_retry_delay(response: httpx.Response) -> timedelta:
    header = response.headers.get("Retry-After", "")
    minimum = QUOTA_RETRY_SECONDS if response.status_code == httpx.codes.TOO_MANY_REQUESTS else 0
    return timedelta(seconds=max(minimum, int(header) if header.isdecimal() else 0))
