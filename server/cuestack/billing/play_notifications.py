"""Google Play's Real-time Developer Notifications, which a Pub/Sub push subscription posts."""

import asyncio
import math
import time
from base64 import b64decode

import httpx
import jwt
from pydantic import ValidationError

from cuestack.billing.purchases import StoreUnavailableError, convert_network_errors
from cuestack.config import PlayStoreSettings
from cuestack.errors import ApiError, ErrorCode
from cuestack.schemas import CamelModel

NOTIFICATION_PATH = "/billing/google/notifications"
TOKEN_ISSUERS = ["https://accounts.google.com", "accounts.google.com"]
CLOCK_SKEW_SECONDS = 60
KEY_LIFETIME_SECONDS = 3600
# Limits the downloads that tokens with an unknown key id can cause.
MIN_KEY_DOWNLOAD_INTERVAL_SECONDS = 60


class PubSubMessage(CamelModel):
    data: str = ""


class PubSubRequest(CamelModel):
    message: PubSubMessage


class PurchaseReference(CamelModel):
    purchase_token: str


class DeveloperNotification(CamelModel):
    package_name: str
    subscription_notification: PurchaseReference | None = None
    voided_purchase_notification: PurchaseReference | None = None


class KeySet(CamelModel):
    keys: list[dict[str, object]]


class PlayNotifications:
    def __init__(
        self, http: httpx.AsyncClient, settings: PlayStoreSettings, public_url: str
    ) -> None:
        self._http = http
        self._settings = settings
        # Pub/Sub's default audience is the endpoint's URL.
        self._audience = public_url + NOTIFICATION_PATH
        self._lock = asyncio.Lock()
        self._keys: dict[object, jwt.PyJWK] = {}
        self._download_time = -math.inf

    async def authenticate_sender(self, token: str) -> None:
        """Raise 401 unless Google issued `token` to the push subscription's service account."""
        expected_email = self._settings.notification_email
        if expected_email is None:
            raise StoreUnavailableError("google", "PLAY_STORE__NOTIFICATION_EMAIL is not set")
        try:
            claims = jwt.decode(
                token,
                await self._get_key(jwt.get_unverified_header(token).get("kid")),
                algorithms=["RS256"],
                audience=self._audience,
                issuer=TOKEN_ISSUERS,
                leeway=CLOCK_SKEW_SECONDS,
                options={"require": ["exp"]},
            )
        except (jwt.PyJWTError, UnicodeError) as error:
            raise create_sender_error() from error
        if claims.get("email") != expected_email or claims.get("email_verified") is not True:
            raise create_sender_error()

    def read_purchase_token(self, message: PubSubMessage) -> str | None:
        """Return None for a test notification, one of another app, and any other message."""
        try:
            notification = DeveloperNotification.model_validate_json(b64decode(message.data))
        except (ValidationError, ValueError):
            return None
        if notification.package_name != self._settings.package_name:
            return None
        purchase = (
            notification.subscription_notification or notification.voided_purchase_notification
        )
        return purchase.purchase_token if purchase else None

    async def _get_key(self, key_id: str | None) -> jwt.PyJWK:
        async with self._lock:
            max_age = (
                KEY_LIFETIME_SECONDS if key_id in self._keys else MIN_KEY_DOWNLOAD_INTERVAL_SECONDS
            )
            if time.monotonic() - self._download_time > max_age:
                await self._download_keys()
        if key_id not in self._keys:
            raise create_sender_error()
        return self._keys[key_id]

    async def _download_keys(self) -> None:
        with convert_network_errors("google"):
            response = await self._http.get(self._settings.signing_keys_url)
            key_set = KeySet.model_validate_json(response.raise_for_status().content)
        self._keys = {key.get("kid"): jwt.PyJWK(key) for key in key_set.keys}
        self._download_time = time.monotonic()


def create_sender_error() -> ApiError:
    return ApiError(
        ErrorCode.UNAUTHORIZED,
        "The bearer token is not a Google identity token of the push subscription.",
        {"WWW-Authenticate": "Bearer"},
    )
