import asyncio

import pytest
from pydantic import SecretStr
from sqlalchemy import make_url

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


@pytest.fixture
async def failed_over_client(database_proxy, start_replica, monkeypatch):
    """A client of a server whose pooled connections have all been dropped silently."""
    monkeypatch.setattr("cuestack.engine.RESPONSE_TIMEOUT_SECONDS", 2)
    async with start_replica(database_url=SecretStr(database_proxy.url)) as client:
        await asyncio.gather(*(client.get("/health") for _ in range(20)))
        database_proxy.drop_connections_silently()
        yield client


async def test_only_the_first_request_after_a_failover_gets_503(failed_over_client):
    responses = [await failed_over_client.get("/health") for _ in range(6)]

    assert [response.status_code for response in responses] == [503, 200, 200, 200, 200, 200]


async def test_the_first_webhook_after_a_failover_is_delivered(subscriber, failed_over_client):
    response = await failed_over_client.post(subscriber.hook_path, json=create_grab())

    assert response.json() == {"status": "delivered"}


async def test_a_blocked_statement_gives_503(user, start_replica, engine, monkeypatch):
    monkeypatch.setattr("cuestack.engine.STATEMENT_TIMEOUT_SECONDS", 0.5)
    async with start_replica() as replica, engine.begin() as connection:
        await connection.exec_driver_sql("LOCK TABLE sessions")

        response = await replica.get("/account", headers=user.headers)

    assert get_error(response) == (503, "database_unavailable")


async def test_an_exhausted_pool_gives_503(user, start_replica, engine, monkeypatch):
    monkeypatch.setattr("cuestack.engine.POOL_TIMEOUT_SECONDS", 0.1)
    async with start_replica(database_pool_size=2) as replica, engine.begin() as connection:
        await connection.exec_driver_sql("LOCK TABLE sessions")
        requests = [
            asyncio.create_task(replica.get("/account", headers=user.headers)) for _ in range(3)
        ]

        first_response = await next(asyncio.as_completed(requests))
        await connection.rollback()
        await asyncio.gather(*requests)

    assert get_error(first_response) == (503, "database_unavailable")


async def test_database_shutdowns_under_load_never_give_500(
    subscriber, start_replica, run_sql, database_url
):
    """`pg_terminate_backend` sends the message that a fast shutdown sends to every connection."""
    url = make_url(database_url).update_query_dict({"application_name": "replica"})
    statuses = set()

    async def send_requests(replica, index):
        for number in range(15):
            grab = create_grab(index * 100 + number)
            statuses.add((await replica.post(subscriber.hook_path, json=grab)).status_code)
            statuses.add((await replica.get("/relay", headers=subscriber.headers)).status_code)

    async with start_replica(database_url=SecretStr(url.render_as_string(False))) as replica:
        load = asyncio.gather(*(send_requests(replica, index) for index in range(6)))
        while not (await asyncio.wait([load], timeout=0.1))[0]:
            await run_sql("""
                SELECT pg_terminate_backend(pid) FROM pg_stat_activity
                WHERE datname = current_database() AND application_name = 'replica'
            """)
        await load

    assert statuses <= {200, 202, 503}


async def test_a_stored_event_is_accepted_when_its_result_cannot_be_recorded(
    subscriber, proxied_client, database_proxy, providers
):
    def deliver_and_stop_database(request):
        database_proxy.stop()
        return providers.handle_apns(request)

    providers.overrides["apns"] = deliver_and_stop_database

    assert (await proxied_client.post(subscriber.hook_path, json=create_grab())).status_code == 200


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
