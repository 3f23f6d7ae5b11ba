import asyncio

import pytest

from tests.support.api import read_hook_path, register_token, submit_purchase
from tests.support.server import wait_until
from tests.support.webhooks import create_grab


@pytest.fixture
async def other_account_hook_path(client, sign_in, providers):
    """The webhook path of a second subscriber, whose device uses FCM."""
    user = await sign_in("kim@example.com")
    await submit_purchase(client, user, providers.create_purchase("apple", user.uid))
    await register_token(client, user, "quiet-token", "fcm")
    return await read_hook_path(client, user)


async def test_an_account_whose_webhooks_are_blocked_leaves_connections_for_others(
    client, subscriber, post_webhook, other_account_hook_path, engine, run_sql
):
    async with engine.begin() as connection:
        await connection.exec_driver_sql(
            f"SELECT FROM accounts WHERE uid = '{subscriber.uid}' FOR UPDATE"
        )
        flood = asyncio.gather(*(post_webhook(create_grab(number)) for number in range(30)))
        waiting_query = """
            SELECT pid FROM pg_stat_activity
            WHERE datname = current_database() AND wait_event_type = 'Lock'
        """
        await wait_until(lambda: run_sql(waiting_query))

        response = await client.post(other_account_hook_path, json=create_grab())
        waiting_count = len(await run_sql(waiting_query))
    await flood

    assert response.json() == {"status": "delivered"}
    assert waiting_count <= 2


async def test_a_burst_of_one_account_is_delivered_without_an_error(post_webhook, providers):
    responses = await asyncio.gather(*(post_webhook(create_grab(number)) for number in range(100)))

    assert {response.status_code for response in responses} == {200}
    assert len(providers.deliveries) == 100


async def test_an_event_past_the_attempt_limit_gets_202_and_is_delivered_by_the_job(
    post_webhook, providers, run_outbox, monkeypatch
):
    monkeypatch.setattr("cuestack.relay.isolation.MAX_CONCURRENT_ATTEMPTS", 0)

    response = await post_webhook(create_grab())
    await run_outbox()

    assert response.status_code == 202
    assert len(providers.deliveries) == 1
