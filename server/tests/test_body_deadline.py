import asyncio
import logging
from contextlib import asynccontextmanager

import pytest

from tests.support.server import TIMEOUT_SECONDS, wait_until
from tests.support.webhooks import create_grab


@asynccontextmanager
async def start_upload(client, path):
    """Send the first byte of a 1,000-byte body, and yield the connection's reader."""
    reader, writer = await asyncio.open_connection(client.base_url.host, client.base_url.port)
    lines = [
        f"POST {path} HTTP/1.1",
        "Host: test",
        "Content-Type: application/x-www-form-urlencoded",
        "Content-Length: 1000",
        "",
        "a",
    ]
    writer.write("\r\n".join(lines).encode())
    try:
        yield reader
    finally:
        writer.close()


async def read_status_after_close(reader):
    response = await asyncio.wait_for(reader.read(), TIMEOUT_SECONDS)
    return int(response.split()[1])


@pytest.fixture(autouse=True)
def shorten_drain(monkeypatch):
    monkeypatch.setattr("cuestack.body_deadline.DRAIN_TIMEOUT_SECONDS", 0.05)


async def test_an_unfinished_upload_to_an_unknown_secret_is_refused_and_closed(client):
    async with start_upload(client, f"/hook/{'0' * 32}") as reader:
        assert await read_status_after_close(reader) == 404


@pytest.mark.parametrize("path", ["hook", "/auth/code", "/delete-account"])
async def test_an_unfinished_body_is_closed_at_its_deadline(client, subscriber, monkeypatch, path):
    monkeypatch.setattr("cuestack.body_deadline.BODY_TIMEOUT_SECONDS", 0.05)

    async with start_upload(client, subscriber.hook_path if path == "hook" else path) as reader:
        assert await read_status_after_close(reader) == 408


async def test_an_unfinished_upload_does_not_delay_the_next_webhook(
    client, subscriber, post_webhook
):
    async with start_upload(client, subscriber.hook_path):
        response = await asyncio.wait_for(post_webhook(create_grab()), TIMEOUT_SECONDS)

    assert response.json() == {"status": "delivered"}


async def test_a_disconnect_during_an_upload_logs_no_error(client, subscriber, caplog):
    with caplog.at_level(logging.INFO, "cuestack.access"):
        async with start_upload(client, subscriber.hook_path):
            pass
        await wait_until(lambda: "POST /hook/" in caplog.text)

    assert [record for record in caplog.records if record.levelno > logging.INFO] == []


async def test_a_complete_request_keeps_its_connection(post_webhook):
    assert "Connection" not in (await post_webhook(create_grab())).headers
