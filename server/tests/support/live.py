import asyncio
import json
from contextlib import asynccontextmanager

from websockets.asyncio.client import connect

from tests.support.server import TIMEOUT_SECONDS


def open_socket(client):
    return connect(str(client.base_url.copy_with(scheme="ws", path="/live")), proxy=None)


async def receive_message(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), TIMEOUT_SECONDS))


@asynccontextmanager
async def open_authenticated_socket(client, user):
    async with open_socket(client) as socket:
        await socket.send(json.dumps({"token": user.token}))
        assert await receive_message(socket) == {"type": "ready"}
        yield socket
