import json
import time
from base64 import b64encode

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from tests.support.api import get_error, read_account, submit_purchase
from tests.support.keys import GOOGLE_KEY
from tests.support.providers import GOOGLE_KEY_ID, PUSH_SUBSCRIPTION_EMAIL, refuse_connection
from tests.support.stores import BUNDLE_ID

PATH = "/billing/google/notifications"


def sign_token(key=GOOGLE_KEY, key_id=GOOGLE_KEY_ID, **changes):
    claims = {
        "iss": "https://accounts.google.com",
        "aud": f"https://cuestack.example{PATH}",
        "email": PUSH_SUBSCRIPTION_EMAIL,
        "email_verified": True,
        "exp": int(time.time()) + 3600,
        **changes,
    }
    return jwt.encode(claims, jwt.Key.load(key, "RS256"), headers={"kid": key_id})


def post_notification(client, token=None, **fields):
    data = b64encode(json.dumps({"packageName": BUNDLE_ID, **fields}).encode()).decode()
    headers = {"Authorization": f"Bearer {token or sign_token()}"}
    return client.post(PATH, json={"message": {"data": data}}, headers=headers)


def notify_purchase(client, purchase, **options):
    reference = {"notificationType": 4, "purchaseToken": purchase.id}
    return post_notification(client, subscriptionNotification=reference, **options)


@pytest.fixture
def purchase(user, providers):
    return providers.create_purchase("google", user.uid)


async def test_a_purchase_that_the_app_never_sent_grants_pro(client, user, purchase):
    await notify_purchase(client, purchase)

    assert (await read_account(client, user))["isPro"] is True


async def test_a_resubscription_in_the_play_store_is_acknowledged(client, user, providers):
    identifiers = {"obfuscatedExternalAccountId": user.uid}
    fields = {"outOfAppPurchaseContext": {"expiredExternalAccountIdentifiers": identifiers}}
    purchase = providers.create_purchase("google", None, play_fields=fields)

    await notify_purchase(client, purchase)

    assert purchase.is_acknowledged


async def test_a_refund_ends_pro(client, user, purchase):
    await submit_purchase(client, user, purchase)
    purchase.revoke()

    await post_notification(client, voidedPurchaseNotification={"purchaseToken": purchase.id})

    assert (await read_account(client, user))["isPro"] is False


@pytest.mark.parametrize(
    "changes",
    [
        {"key": rsa.generate_private_key(65537, 2048)},
        {"key_id": "unknown"},
        {"iss": "https://issuer.example"},
        {"aud": "https://other.example"},
        {"email": "other@cuestack.example"},
        {"email_verified": False},
        {"exp": 1},
    ],
    ids=lambda changes: next(iter(changes)),
)
async def test_refuses_a_token_that_fails_verification(client, purchase, providers, changes):
    response = await notify_purchase(client, purchase, token=sign_token(**changes))

    assert get_error(response) == (401, "unauthorized")
    assert providers.list_requests("google") == []


async def test_refuses_a_request_without_a_token(client):
    assert get_error(await client.post(PATH, json={"message": {}})) == (401, "unauthorized")


@pytest.mark.parametrize(
    "fields",
    [
        {"testNotification": {"version": "1.0"}},
        {"packageName": "other.app", "subscriptionNotification": {"purchaseToken": "token"}},
        {"subscriptionNotification": {"purchaseToken": "unknown"}},
    ],
)
async def test_accepts_a_message_that_concerns_no_subscription(client, fields):
    assert (await post_notification(client, **fields)).status_code == 204


async def test_an_unreachable_store_makes_pubsub_repeat_the_message(client, purchase, providers):
    providers.overrides["google"] = refuse_connection

    assert get_error(await notify_purchase(client, purchase)) == (503, "store_unavailable")


async def test_unknown_key_ids_download_the_keys_once(start_replica, purchase, providers):
    async with start_replica() as replica:
        for key_id in ("first", "second"):
            await notify_purchase(replica, purchase, token=sign_token(key_id=key_id))

    assert len(providers.list_requests("certs")) == 1
