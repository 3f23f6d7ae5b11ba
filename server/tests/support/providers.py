import asyncio
import json

import httpx
from jwt.algorithms import RSAAlgorithm

from tests.support.keys import APPLE_API_KEY, APPLE_ROOT_PEM, GOOGLE_KEY, encode_private_key
from tests.support.stores import APP_APPLE_ID, BUNDLE_ID, StorePurchase

PUSH_SUBSCRIPTION_EMAIL = "pubsub@cuestack.example"
GOOGLE_KEY_ID = "google-key"
APPLE_KEY_SETTINGS = {
    "key_id": "KEY",
    "private_key": encode_private_key(APPLE_API_KEY),
    "bundle_id": BUNDLE_ID,
}
GOOGLE_ACCOUNT_SETTINGS = {
    "client_email": "server@cuestack.example",
    "private_key": encode_private_key(GOOGLE_KEY),
    "token_url": "https://oauth.invalid/token",
}
PROVIDER_SETTINGS = {
    "apns": {
        **APPLE_KEY_SETTINGS,
        "team_id": "TEAM",
        "production_url": "https://apns.invalid",
        "sandbox_url": "https://apns-sandbox.invalid",
    },
    "fcm": {**GOOGLE_ACCOUNT_SETTINGS, "project_id": "project", "url": "https://fcm.invalid"},
    "app_store": {
        **APPLE_KEY_SETTINGS,
        "issuer_id": "ISSUER",
        "app_apple_id": APP_APPLE_ID,
        "root_certificate": APPLE_ROOT_PEM,
        "production_url": "https://apple.invalid",
        "sandbox_url": "https://apple-sandbox.invalid",
    },
    "play_store": {
        **GOOGLE_ACCOUNT_SETTINGS,
        "package_name": BUNDLE_ID,
        "url": "https://google.invalid",
        "notification_email": PUSH_SUBSCRIPTION_EMAIL,
        "signing_keys_url": "https://certs.invalid",
    },
}


def refuse_connection(_request):
    raise httpx.ConnectError("Connection refused")


async def never_respond(_request):
    await asyncio.Event().wait()


class Providers:
    """Apple's and Google's hosts, each named by the first label of its URL above."""

    def __init__(self):
        self.transport = httpx.MockTransport(self.handle_request)
        self.reset()

    def reset(self):
        self.requests = []
        # (device token, notification data) of each accepted push.
        self.deliveries = []
        self.purchases = {}
        # Host name -> function that replaces its handler.
        self.overrides = {}

    def set_response(self, host, status, **content):
        self.overrides[host] = lambda _request: httpx.Response(status, **content)

    def list_requests(self, host):
        return [request for request in self.requests if request.url.host == f"{host}.invalid"]

    def create_purchase(self, store, buyer_uid, **state):
        purchase = StorePurchase(store, buyer_uid, **state)
        self.purchases[purchase.id] = purchase
        return purchase

    def handle_request(self, request):
        self.requests.append(request)
        host = request.url.host.removesuffix(".invalid")
        handler = self.overrides.get(host) or getattr(self, f"handle_{host.partition('-')[0]}")
        return handler(request)

    def handle_oauth(self, _request):
        return httpx.Response(200, json={"access_token": "access-token", "expires_in": 3600})

    def handle_certs(self, _request):
        key = RSAAlgorithm.to_jwk(GOOGLE_KEY.public_key(), as_dict=True)
        return httpx.Response(200, json={"keys": [{**key, "kid": GOOGLE_KEY_ID, "alg": "RS256"}]})

    def handle_apns(self, request):
        self.deliveries.append((get_last_segment(request), json.loads(request.content)["body"]))
        return httpx.Response(200)

    def handle_fcm(self, request):
        message = json.loads(request.content)["message"]
        self.deliveries.append((message["token"], json.loads(message["data"]["body"])))
        return httpx.Response(200, json={"name": "message"})

    def handle_apple(self, request):
        purchase = self.purchases.get(get_last_segment(request))
        environment = "Sandbox" if "sandbox" in request.url.host else "Production"
        if purchase is None or purchase.environment != environment:
            return httpx.Response(404, json={"errorCode": 4040010})
        return httpx.Response(200, json=purchase.build_apple_response())

    def handle_google(self, request):
        purchase = self.purchases.get(get_last_segment(request).removesuffix(":acknowledge"))
        if purchase is None:
            return httpx.Response(400, json={"error": {"code": 400}})
        if request.method == "POST":
            purchase.is_acknowledged = True
            return httpx.Response(204)
        return httpx.Response(200, json=purchase.build_google_response())


def get_last_segment(request):
    return request.url.path.rpartition("/")[2]
