import asyncio
import logging
from collections.abc import Mapping
from typing import Annotated
from uuid import UUID

import httpx
from fastapi import Depends, Request
from pydantic import ValidationError
from sqlalchemy import delete, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cuestack.auth.models import DeviceSession
from cuestack.config import Settings
from cuestack.database import acquire_lock
from cuestack.errors import ApiError, ErrorCode
from cuestack.http_clients import HttpClients
from cuestack.push.apns import ApnsTransport
from cuestack.push.delivery import Delivered, DeliveryResult, PushEvent, PushTransport, Unavailable
from cuestack.push.fcm import FcmTransport
from cuestack.push.models import PushToken, TransportName
from cuestack.push.schemas import TokenRegistration

logger = logging.getLogger(__name__)

DELIVERY_TIMEOUT_SECONDS = 3


class PushGateway:
    """Keeps the devices' tokens and sends each event through its token's transport."""

    def __init__(self, transports: Mapping[TransportName, PushTransport]) -> None:
        self._transports = transports

    async def register(
        self, db: AsyncSession, session: DeviceSession, registration: TokenRegistration
    ) -> None:
        """Assign `registration.token` to `session`, and remove it from any other session."""
        if registration.transport not in self._transports:
            raise ApiError(
                ErrorCode.PUSH_UNAVAILABLE, f"transport {registration.transport} is not configured."
            )
        await acquire_lock(db, registration.token)
        await db.execute(
            delete(PushToken).where(
                PushToken.token == registration.token, PushToken.session_id != session.id
            )
        )
        values = {**registration.model_dump(), "registered_at": func.now()}
        await db.execute(
            insert(PushToken)
            .values(session_id=session.id, account_uid=session.account_uid, **values)
            .on_conflict_do_update(index_elements=[PushToken.session_id], set_=values)
        )

    async def unregister(self, db: AsyncSession, session_id: UUID) -> None:
        """Delete the session's token and the notifications that wait for it."""
        await db.execute(delete(PushToken).where(PushToken.session_id == session_id))

    async def deliver(self, event: PushEvent) -> DeliveryResult:
        """Make one attempt of at most DELIVERY_TIMEOUT_SECONDS. Failures are returned."""
        transport = self._transports.get(event.transport)
        if transport is None:
            return Unavailable("not configured")
        try:
            async with asyncio.timeout(DELIVERY_TIMEOUT_SECONDS):
                result = await transport.send_event(event)
        except (httpx.HTTPError, OSError, ValidationError) as error:
            result = Unavailable(
                type(error).__name__, is_unreachable=not isinstance(error, ValidationError)
            )
        if not isinstance(result, Delivered):
            logger.warning("Delivery through %s failed: %s", event.transport, result)
        return result


def create_gateway(settings: Settings, clients: HttpClients) -> PushGateway:
    transports: dict[TransportName, PushTransport] = {}
    if settings.apns:
        transports["apns"] = ApnsTransport(clients.apns, settings.apns)
    if settings.fcm:
        transports["fcm"] = FcmTransport(clients.fcm, settings.fcm)
    return PushGateway(transports)


async def get_gateway(request: Request) -> PushGateway:
    gateway: PushGateway = request.app.state.gateway
    return gateway


GatewayDep = Annotated[PushGateway, Depends(get_gateway)]
