import asyncio

import pytest

from cuestack.hashing import compute_hmac
from cuestack.rate_limits.service import RateLimit
from cuestack.tables import metadata
from tests.support.api import DEVICE_TOKEN, EMAIL, register_token
from tests.support.providers import refuse_connection
from tests.support.webhooks import create_grab


@pytest.fixture
async def full_account(subscriber, post_webhook, providers, request_code):
    """A subscriber with a row in every table that can hold an account's data."""
    await post_webhook(create_grab(1), instance="tv")
    providers.overrides["apns"] = refuse_connection
    await post_webhook(create_grab())
    await request_code()
    return subscriber


async def test_deletion_leaves_no_row_of_the_account_in_any_table(
    client, full_account, dump_database, run_sql, settings
):
    address_limits = [RateLimit.CODES_PER_IP_PER_HOUR, RateLimit.VERIFICATIONS_PER_IP_PER_HOUR]
    address_keys = [compute_hmac(settings, limit, "127.0.0.1") for limit in address_limits]
    await run_sql("DELETE FROM rate_limits WHERE key_hmac = ANY(:keys)", keys=address_keys)
    assert set(await dump_database()) == set(metadata.tables) - {"diagnostic_reports"}

    await client.delete("/account", headers=full_account.headers)

    assert await dump_database() == {}


async def test_deletion_invalidates_every_session_and_the_webhook(
    client, subscriber, sign_in, post_webhook
):
    tablet = await sign_in()

    await client.delete("/account", headers=subscriber.headers)

    assert (await client.get("/account", headers=tablet.headers)).status_code == 401
    assert (await post_webhook(create_grab())).status_code == 404


async def test_deletion_keeps_other_accounts(client, user, sign_in):
    other_user = await sign_in("kim@example.com")

    await client.delete("/account", headers=user.headers)

    assert (await client.get("/account", headers=other_user.headers)).status_code == 200


async def test_deletion_during_webhooks_leaves_nothing(
    client, subscriber, post_webhook, dump_database
):
    requests = [post_webhook(create_grab(number)) for number in range(12)]
    requests.insert(4, client.delete("/account", headers=subscriber.headers))

    responses = await asyncio.gather(*requests)

    assert {response.status_code for response in responses} <= {200, 204, 404}
    assert set(await dump_database()) == {"rate_limits"}


async def test_a_request_that_races_with_deletion_gets_401(client, user):
    preferences = {"grab": False, "download": True, "health": True}
    requests = [
        client.delete("/account", headers=user.headers),
        *(register_token(client, user, DEVICE_TOKEN) for _ in range(3)),
        *(client.post("/relay/rotate-secret", headers=user.headers) for _ in range(3)),
        client.put("/relay/preferences", json=preferences, headers=user.headers),
        client.get("/account/export", headers=user.headers),
    ]

    responses = await asyncio.gather(*requests)

    assert {response.status_code for response in responses} <= {200, 204, 401}


async def test_the_export_holds_the_accounts_values(client, full_account):
    export = (await client.get("/account/export", headers=full_account.headers)).json()

    assert export["account"]["email"] == EMAIL
    assert export["sessions"][0]["deviceName"] == "Pixel 9"
    assert export["relay"]["webhookUrl"].endswith(full_account.hook_path)
    assert export["pushTokens"][0]["token"] == DEVICE_TOKEN
    assert export["subscriptions"][0]["purchaseId"] == full_account.purchase.id
    assert export["pendingNotifications"][0]["notification"]["title"] == "Grabbed by Sonarr"
    assert len(export["deduplicationKeys"]) == 2
    assert export["deliveryReceipts"][0]["isPushed"] is True
    assert export["relay"]["arrivals"][0]["instanceId"] == "tv"


async def test_the_export_holds_nothing_of_another_account(client, full_account, sign_in):
    other_user = await sign_in("kim@example.com")

    export = (await client.get("/account/export", headers=other_user.headers)).json()

    assert [key for key, value in export.items() if value] == [
        "exportedAt",
        "account",
        "sessions",
        "relay",
    ]
    assert len(export["sessions"]) == 1
