import asyncio
import time

import httpx
import jwt

from cuestack.config import GoogleAccountSettings
from cuestack.schemas import CamelModel

ASSERTION_LIFETIME_SECONDS = 3600
EXPIRY_MARGIN_SECONDS = 60


class TokenResponse(CamelModel):
    access_token: str
    expires_in: int


class GoogleClient:
    """Sends requests with a cached OAuth access token of a service account."""

    def __init__(self, http: httpx.AsyncClient, account: GoogleAccountSettings, scope: str) -> None:
        self._http = http
        self._account = account
        self._scope = scope
        self._key = jwt.Key.load(account.private_key.get_secret_value(), "RS256")
        self._lock = asyncio.Lock()
        self._access_token = ""
        self._renewal_time = 0.0

    async def send_request(self, method: str, url: str, body: object = None) -> httpx.Response:
        """Renew the access token and repeat the request once after a 401."""
        token = await self._get_access_token(rejected_token=None)
        response = await self._send_with_token(method, url, body, token)
        if response.status_code == httpx.codes.UNAUTHORIZED:
            token = await self._get_access_token(rejected_token=token)
            response = await self._send_with_token(method, url, body, token)
        return response

    async def _send_with_token(
        self, method: str, url: str, body: object, token: str
    ) -> httpx.Response:
        headers = {"Authorization": f"Bearer {token}"}
        return await self._http.request(method, url, json=body, headers=headers)

    async def _get_access_token(self, rejected_token: str | None) -> str:
        async with self._lock:
            if time.time() >= self._renewal_time or self._access_token == rejected_token:
                granted = await self._exchange_assertion()
                self._access_token = granted.access_token
                self._renewal_time = time.time() + granted.expires_in - EXPIRY_MARGIN_SECONDS
            return self._access_token

    async def _exchange_assertion(self) -> TokenResponse:
        issued_at = int(time.time())
        claims = {
            "iss": self._account.client_email,
            "scope": self._scope,
            "aud": self._account.token_url,
            "iat": issued_at,
            "exp": issued_at + ASSERTION_LIFETIME_SECONDS,
        }
        form = {
            "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
            "assertion": jwt.encode(claims, self._key),
        }
        response = await self._http.post(self._account.token_url, data=form)
        return TokenResponse.model_validate_json(response.raise_for_status().content)
