import asyncio

import pytest

from tests.support.api import DEVICE_TOKEN, get_error, register_token


@pytest.fixture
def list_tokens(run_sql):
    return lambda: run_sql("SELECT token, account_uid::text FROM push_tokens")


async def test_a_new_token_replaces_that_of_the_device(client, user, list_tokens):
    await register_token(client, user, "aa")
    await register_token(client, user, "BB")

    assert await list_tokens() == [("bb", user.uid)]


async def test_a_token_moves_to_the_account_that_registered_it_last(
    client, user, sign_in, list_tokens
):
    next_user = await sign_in("kim@example.com")
    await register_token(client, user, DEVICE_TOKEN)

    await register_token(client, next_user, DEVICE_TOKEN)

    assert await list_tokens() == [(DEVICE_TOKEN, next_user.uid)]


async def test_concurrent_registrations_leave_one_owner(client, user, sign_in, list_tokens):
    users = [user, await sign_in("kim@example.com")] * 3

    responses = await asyncio.gather(*(register_token(client, owner, "aa") for owner in users))

    assert {response.status_code for response in responses} == {204}
    assert len(await list_tokens()) == 1


async def test_signing_out_removes_the_token(client, subscriber, list_tokens):
    await client.post("/auth/sign-out", headers=subscriber.headers)

    assert await list_tokens() == []


@pytest.mark.parametrize("token", ["", "../other", "not-hexadecimal", "a" * 1025])
async def test_refuses_a_malformed_apns_token(client, user, token):
    assert get_error(await register_token(client, user, token)) == (422, "invalid_request")


async def test_refuses_a_token_whose_transport_is_not_configured(user, start_replica):
    async with start_replica(apns=None) as replica:
        response = await register_token(replica, user, DEVICE_TOKEN)

    assert get_error(response) == (503, "push_unavailable")
