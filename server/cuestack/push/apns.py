import time
from datetime import UTC, datetime

import httpx
import jwt

from cuestack.config import ApnsSettings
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

# APNs refuses a provider token older than 60 minutes, and renewals less than 20 minutes apart.
PROVIDER_TOKEN_LIFETIME_SECONDS = 50 * 60
INVALID_TOKEN_REASONS = {"Unregistered", "ExpiredToken", "BadDeviceToken"}
PERMANENT_REASONS = {"DeviceTokenNotForTopic", "PayloadTooLarge", "BadPath"}


class ApnsError(LenientModel):
    reason: str = ""
    timestamp: datetime | None = None


class ApnsTransport:
    def __init__(self, http: httpx.AsyncClient, settings: ApnsSettings) -> None:
        self._http = http
        self._settings = settings
        self._key = jwt.Key.load(settings.private_key.get_secret_value(), "ES256")
        self._renew_provider_token()

    async def send_event(self, event: PushEvent) -> DeliveryResult:
        if time.time() - self._issued_at > PROVIDER_TOKEN_LIFETIME_SECONDS:
            self._renew_provider_token()
        provider_token = self._provider_token
        result = await self._post_event(event)
        if result == Unavailable("ExpiredProviderToken"):
            # A concurrent delivery may already have renewed the provider token.
            if self._provider_token == provider_token:
                self._renew_provider_token()
            result = await self._post_event(event)
        return result

    def _renew_provider_token(self) -> None:
        self._issued_at = int(time.time())
        claims = {"iss": self._settings.team_id, "iat": self._issued_at}
        self._provider_token = jwt.encode(claims, self._key, headers={"kid": self._settings.key_id})

    async def _post_event(self, event: PushEvent) -> DeliveryResult:
        settings, notification = self._settings, event.notification
        url = settings.sandbox_url if event.environment == "sandbox" else settings.production_url
        # Unlike `post`, `Request` omits httpx's default headers, which APNs does not read.
        request = httpx.Request(
            "POST",
            f"{url}/3/device/{event.token}",
            headers={
                "authorization": f"bearer {self._provider_token}",
                "apns-topic": settings.bundle_id,
                "apns-push-type": "alert",
                "apns-expiration": str(int(time.time() + TIME_TO_LIVE.total_seconds())),
                # A repeated delivery replaces the first one on the device.
                "apns-collapse-id": str(notification.id),
            },
            json={
                "aps": {
                    "alert": {"title": notification.title, "body": notification.body},
                    "sound": "default",
                    "thread-id": notification.alert_type,
                },
                # expo-notifications exposes only this key as the notification's data.
                "body": notification.model_dump(mode="json", by_alias=True),
            },
        )
        return classify_response(await self._http.send(request))


def classify_response(response: httpx.Response) -> DeliveryResult:
    if response.is_success:
        return Delivered()
    if response.is_server_error:
        return Unavailable(f"HTTP {response.status_code}", is_unreachable=True)
    error = ApnsError.model_validate_json(response.content)
    if error.reason in INVALID_TOKEN_REASONS:
        return InvalidToken(since=error.timestamp or datetime.now(UTC))
    if error.reason in PERMANENT_REASONS:
        return Rejected(error.reason)
    return Unavailable(error.reason)
