import asyncio

import pytest
from pydantic import SecretStr

from tests.support.api import EMAIL, get_error
from tests.support.database_proxy import DatabaseProxy
from tests.support.live import open_authenticated_socket, receive_message
from tests.support.server import wait_until
from tests.support.webhooks import create_grab


@pytest.fixture
async def database_proxy(database_url):
    proxy = DatabaseProxy(database_url)
    await proxy.start()
    yield proxy
    proxy.stop()


@pytest.fixture
async def proxied_client(database_proxy, start_replica):
    """A client of a server that has open connections through `database_proxy`."""
    async with start_replica(database_url=SecretStr(database_proxy.url)) as client:
        (await client.get("/health")).raise_for_status()
        yield client


def post_email(client):
    return client.post("/auth/code", json={"email": EMAIL})


async def test_a_database_outage_gives_503_and_does_not_sign_out(
    user, proxied_client, database_proxy
):
    database_proxy.stop()

    for path in ("/health", "/account"):
        response = await proxied_client.get(path, headers=user.headers)
        assert get_error(response) == (503, "database_unavailable")


async def test_the_first_request_after_a_database_restart_succeeds(
    subscriber, proxied_client, database_proxy
):
    database_proxy.stop()
    await database_proxy.start()

    assert (await proxied_client.post(subscriber.hook_path, json=create_grab())).status_code == 200


async def test_a_connection_lost_during_a_query_gives_503(
    user, proxied_client, database_proxy, engine, run_sql
):
    async with engine.begin() as connection:
        await connection.exec_driver_sql("LOCK TABLE sessions")
        request = asyncio.create_task(proxied_client.get("/account", headers=user.headers))
        await wait_until(
            lambda: run_sql("""
                SELECT pid FROM pg_stat_activity
                WHERE datname = current_database() AND wait_event_type = 'Lock'
            """)
        )
        database_proxy.stop()

        assert get_error(await request) == (503, "database_unavailable")


async def test_an_open_websocket_resumes_after_a_database_restart(
    subscriber, post_webhook, proxied_client, database_proxy
):
    async with open_authenticated_socket(proxied_client, subscriber) as socket:
        database_proxy.stop()
        await database_proxy.start()
        assert await receive_message(socket) == {"type": "account_changed"}

        await post_webhook(create_grab())

        assert (await receive_message(socket))["type"] == "notification"


async def test_an_smtp_outage_gives_503_and_does_not_use_up_the_rate_limit(client, mail_server):
    mail_server.stop()
    responses = [await post_email(client) for _ in range(6)]
    await mail_server.start()

    assert {get_error(response) for response in responses} == {(503, "mail_unavailable")}
    assert (await post_email(client)).status_code == 202


async def test_a_failed_resend_leaves_the_previous_code_valid(client, request_code, mail_server):
    code = await request_code()
    mail_server.recipient_reply = "451 Try again later"
    assert get_error(await post_email(client)) == (503, "mail_unavailable")

    response = await client.post("/auth/verify", json={"email": EMAIL, "code": code})

    assert response.status_code == 200


async def test_a_rejected_recipient_is_an_invalid_email(client, mail_server):
    mail_server.recipient_reply = "550 No such user"

    assert get_error(await post_email(client)) == (422, "invalid_email")


@pytest.mark.parametrize("reply", ["530 Authentication required", "550 5.7.1 Relaying denied"])
async def test_wrong_smtp_settings_are_not_an_invalid_email(client, mail_server, reply):
    mail_server.recipient_reply = reply

    assert get_error(await post_email(client)) == (503, "mail_unavailable")
