import json
import time

import httpx
import jwt
import pytest

from tests.support.api import DEVICE_TOKEN, register_token
from tests.support.keys import APPLE_API_KEY
from tests.support.webhooks import create_grab, create_health

# (status of the webhook, tokens that remain, outbox entries that remain)
TOKEN_DROPPED = (200, 0, 0)
EVENT_DROPPED = (200, 1, 0)
EVENT_RETRIED = (202, 1, 1)
GATEWAY_UNREACHABLE = (503, 1, 1)


def create_fcm_error(code, field=None):
    details = [{"errorCode": code}, {"fieldViolations": [{"field": field}] if field else []}]
    return {"json": {"error": {"details": details}}}


def create_apns_error(reason, **fields):
    return {"json": {"reason": reason, **fields}}


def fail_once(providers, host, response):
    def respond_once(_request):
        del providers.overrides[host]
        return response

    providers.overrides[host] = respond_once


@pytest.fixture
def use_transport(client, subscriber):
    return lambda transport, **fields: register_token(
        client, subscriber, DEVICE_TOKEN, transport, **fields
    )


async def test_signs_apns_requests_with_one_cached_provider_token(post_webhook, providers):
    await post_webhook(create_grab(1))
    await post_webhook(create_grab(2))

    [authorization] = {request.headers["authorization"] for request in providers.requests}
    key = jwt.Key.load(APPLE_API_KEY.public_key(), "ES256")
    token = jwt.decode_complete(authorization.removeprefix("bearer "), key)
    assert (token["header"]["kid"], token["payload"]["iss"]) == ("KEY", "TEAM")


async def test_renews_the_provider_token_by_age(post_webhook, providers, monkeypatch):
    await post_webhook(create_grab(1))
    monkeypatch.setattr("cuestack.push.apns.PROVIDER_TOKEN_LIFETIME_SECONDS", -1)
    await post_webhook(create_grab(2))

    assert len({request.headers["authorization"] for request in providers.requests}) == 2


async def test_sends_an_apns_alert_that_replaces_its_own_repeat(post_webhook, providers):
    await post_webhook(create_health())

    [request] = providers.requests
    payload = json.loads(request.content)
    assert payload["aps"]["alert"] == {
        "title": "Prowlarr health warning",
        "body": "An indexer is unavailable.",
    }
    assert request.headers["apns-collapse-id"] == payload["body"]["id"]


async def test_sends_an_fcm_message_on_the_channel_of_its_event(
    use_transport, post_webhook, providers
):
    await use_transport("fcm")

    await post_webhook(create_health())

    message = json.loads(providers.list_requests("fcm")[0].content)["message"]
    notification_id = json.loads(message["data"]["body"])["id"]
    assert message["android"]["notification"] == {"channelId": "health", "tag": notification_id}


async def test_a_sandbox_token_goes_to_the_sandbox_host(use_transport, post_webhook, providers):
    await use_transport("apns", environment="sandbox")

    await post_webhook(create_grab())

    assert len(providers.list_requests("apns-sandbox")) == 1


@pytest.mark.parametrize("transport", ["apns", "fcm"])
async def test_the_longest_text_fits_the_payload_limit(
    use_transport, post_webhook, providers, transport
):
    await use_transport(transport)
    text = "🎬" * 5000

    await post_webhook(create_grab(instanceName=text, series={"title": text}), instance="i" * 64)

    assert len(providers.list_requests(transport)[0].content) <= 4096


@pytest.mark.parametrize(
    ("transport", "status", "content", "expected"),
    [
        (
            "apns",
            410,
            create_apns_error("Unregistered", timestamp=(time.time() + 3600) * 1000),
            TOKEN_DROPPED,
        ),
        (
            "apns",
            410,
            create_apns_error("Unregistered", timestamp=(time.time() - 3600) * 1000),
            EVENT_DROPPED,
        ),
        ("apns", 400, create_apns_error("BadDeviceToken"), TOKEN_DROPPED),
        ("apns", 400, create_apns_error("DeviceTokenNotForTopic"), EVENT_DROPPED),
        ("apns", 403, create_apns_error("InvalidProviderToken"), EVENT_RETRIED),
        ("apns", 429, create_apns_error("TooManyRequests"), EVENT_RETRIED),
        ("apns", 400, {"text": "<html>"}, EVENT_RETRIED),
        ("fcm", 404, create_fcm_error("UNREGISTERED"), TOKEN_DROPPED),
        ("fcm", 400, create_fcm_error("INVALID_ARGUMENT", "message.token"), TOKEN_DROPPED),
        ("fcm", 400, create_fcm_error("INVALID_ARGUMENT", "message.data"), EVENT_DROPPED),
        ("fcm", 404, {"json": {"error": {}}}, EVENT_RETRIED),
        ("fcm", 403, create_fcm_error("SENDER_ID_MISMATCH"), EVENT_RETRIED),
        ("apns", 503, create_apns_error("ServiceUnavailable"), GATEWAY_UNREACHABLE),
        ("fcm", 502, {"text": "<html>"}, GATEWAY_UNREACHABLE),
    ],
)
async def test_handles_a_provider_error(
    use_transport, post_webhook, providers, run_sql, transport, status, content, expected
):
    await use_transport(transport)
    providers.set_response(transport, status, **content)

    response = await post_webhook(create_grab())

    [counts] = await run_sql(
        "SELECT (SELECT count(*) FROM push_tokens), (SELECT count(*) FROM outbox_entries)"
    )
    assert (response.status_code, *counts) == expected


@pytest.mark.parametrize(
    ("transport", "response"),
    [
        ("apns", httpx.Response(403, **create_apns_error("ExpiredProviderToken"))),
        ("fcm", httpx.Response(401, json={})),
    ],
)
async def test_renews_expired_credentials_within_one_attempt(
    use_transport, post_webhook, providers, transport, response
):
    await use_transport(transport)
    fail_once(providers, transport, response)

    assert (await post_webhook(create_grab())).json() == {"status": "delivered"}


async def test_honors_retry_after(use_transport, post_webhook, providers, run_sql):
    await use_transport("fcm")
    providers.set_response("fcm", 429, headers={"Retry-After": "900"})

    await post_webhook(create_grab())

    [(delay,)] = await run_sql("SELECT next_attempt_at - now() FROM outbox_entries")
    assert delay.total_seconds() == pytest.approx(900, abs=10)
