"""`/live`: the client sends `{"token": ...}`, then receives the messages of `live.events`.

The token is a message because a browser cannot set headers, and proxies log URLs.
"""

import asyncio
from collections.abc import Coroutine
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from pydantic import ValidationError

from cuestack.auth.sessions import authenticate_token
from cuestack.config import SettingsDep
from cuestack.database import DatabaseDep
from cuestack.engine import is_database_outage
from cuestack.errors import ApiError
from cuestack.live.events import AccountChangedMessage, ReadyMessage
from cuestack.live.hub import LiveHub
from cuestack.schemas import CamelModel

AUTHENTICATION_TIMEOUT_SECONDS = 10
CLOSE_UNAUTHORIZED = 4401

router = APIRouter()


class AuthenticationMessage(CamelModel):
    token: str


@router.websocket("/live")
async def stream_events(websocket: WebSocket, database: DatabaseDep, settings: SettingsDep) -> None:
    hub: LiveHub = websocket.app.state.hub

    async def get_account_uid(token: str) -> UUID:
        async with database.begin() as db:
            return (await authenticate_token(db, settings, token)).account_uid

    async def forward_messages(token: str) -> None:
        with hub.subscribe(await get_account_uid(token)) as queue:
            await send_message(websocket, ReadyMessage())
            while True:
                message = await queue.get()
                if isinstance(message, AccountChangedMessage):
                    # Raises if the change was the revocation of this session.
                    await get_account_uid(token)
                await send_message(websocket, message)

    await websocket.accept()
    try:
        token = await receive_token(websocket)
        await run_until_disconnected(websocket, forward_messages(token))
    except WebSocketDisconnect:
        pass
    except ApiError as error:
        raise WebSocketException(CLOSE_UNAUTHORIZED) from error
    except Exception as error:
        if is_database_outage(error):
            raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER) from error
        raise


async def receive_token(websocket: WebSocket) -> str:
    try:
        message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        return AuthenticationMessage.model_validate_json(message.get("text") or "").token
    except (TimeoutError, ValidationError) as error:
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION) from error


async def send_message(websocket: WebSocket, message: CamelModel) -> None:
    await websocket.send_text(message.model_dump_json(by_alias=True))


async def run_until_disconnected(
    websocket: WebSocket, coroutine: Coroutine[None, None, None]
) -> None:
    async def wait_for_disconnect() -> None:
        while (await websocket.receive())["type"] != "websocket.disconnect":
            pass

    tasks = [asyncio.create_task(coroutine), asyncio.create_task(wait_for_disconnect())]
    try:
        finished, _pending = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
        finished.pop().result()
    finally:
        for task in tasks:
            task.cancel()
