import asyncio

import pytest

from tests.support.api import submit_purchase
from tests.support.live import open_authenticated_socket, open_socket, receive_message
from tests.support.server import TIMEOUT_SECONDS
from tests.support.webhooks import create_health


async def wait_for_close_code(socket):
    await asyncio.wait_for(socket.wait_closed(), TIMEOUT_SECONDS)
    return socket.close_code


async def test_sends_an_event_that_another_server_relayed(client, subscriber, start_replica):
    async with open_authenticated_socket(client, subscriber) as socket, start_replica() as replica:
        await replica.post(f"{subscriber.hook_path}?instance=tv-1", json=create_health())

        notification = (await receive_message(socket))["notification"]

    assert notification["body"] == "An indexer is unavailable."
    assert notification["instanceId"] == "tv-1"


async def test_reports_a_subscription_change(client, user, providers):
    async with open_authenticated_socket(client, user) as socket:
        await submit_purchase(client, user, providers.create_purchase("apple", user.uid))

        assert await receive_message(socket) == {"type": "account_changed"}


async def test_does_not_send_the_events_of_another_account(client, sign_in, post_webhook):
    other_user = await sign_in("kim@example.com")
    async with open_authenticated_socket(client, other_user) as socket:
        await post_webhook(create_health())
        await client.post("/relay/rotate-secret", headers=other_user.headers)

        assert await receive_message(socket) == {"type": "account_changed"}


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/sign-out"), ("DELETE", "/account")])
async def test_closes_when_the_session_ends(client, user, method, path):
    async with open_authenticated_socket(client, user) as socket:
        await client.request(method, path, headers=user.headers)

        assert await wait_for_close_code(socket) == 4401


@pytest.mark.parametrize(
    ("message", "expected_code"), [('{"token": "wrong"}', 4401), ("text", 1008), (b"\0", 1008)]
)
async def test_closes_after_an_invalid_first_message(client, message, expected_code):
    async with open_socket(client) as socket:
        await socket.send(message)

        assert await wait_for_close_code(socket) == expected_code


async def test_closes_when_no_token_arrives(client, monkeypatch):
    monkeypatch.setattr("cuestack.live.router.AUTHENTICATION_TIMEOUT_SECONDS", 0.05)

    async with open_socket(client) as socket:
        assert await wait_for_close_code(socket) == 1008
