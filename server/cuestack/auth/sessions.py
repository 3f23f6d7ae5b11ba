from datetime import UTC, datetime, timedelta
from typing import Annotated
from uuid import UUID

import jwt
from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import ColumnElement, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from cuestack.accounts.models import Account
from cuestack.auth.models import DeviceSession
from cuestack.config import Settings, SettingsDep
from cuestack.database import DatabaseDep
from cuestack.errors import ApiError, ErrorCode
from cuestack.hashing import compute_hmac
from cuestack.live.events import publish_account_change
from cuestack.schemas import Platform

IDLE_TIMEOUT = timedelta(days=180)
LAST_USE_RESOLUTION = timedelta(hours=1)
MAX_SESSION_COUNT = 50


def get_token_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(compute_hmac(settings, "session"), "HS256")


def is_session_active() -> ColumnElement[bool]:
    return DeviceSession.last_used_at > func.now() - IDLE_TIMEOUT


def create_unauthorized_error() -> ApiError:
    return ApiError(
        ErrorCode.UNAUTHORIZED,
        "The session token is missing, invalid or revoked.",
        {"WWW-Authenticate": "Bearer"},
    )


async def create_session(
    db: AsyncSession, settings: Settings, account_uid: UUID, device_name: str, platform: Platform
) -> str:
    """Return the new session's token. Sessions past MAX_SESSION_COUNT end, oldest first.

    The token has no `exp` claim. It is valid until `last_used_at` is older than IDLE_TIMEOUT.
    """
    excess_session_ids = (
        select(DeviceSession.id)
        .where(DeviceSession.account_uid == account_uid)
        .order_by(DeviceSession.last_used_at.desc())
        .offset(MAX_SESSION_COUNT - 1)
    )
    await db.execute(delete(DeviceSession).where(DeviceSession.id.in_(excess_session_ids)))

    session = DeviceSession(account_uid=account_uid, device_name=device_name, platform=platform)
    db.add(session)
    await db.flush()
    await publish_account_change(db, account_uid)
    claims = {"sub": str(account_uid), "sid": str(session.id), "iat": datetime.now(UTC)}
    return jwt.encode(claims, get_token_key(settings))


async def authenticate_token(db: AsyncSession, settings: Settings, token: str) -> DeviceSession:
    """Return the active session of `token`, and update its time of last use."""
    try:
        claims = jwt.decode(
            token,
            get_token_key(settings),
            # A replica whose clock is behind the issuer's must still accept a new token.
            options={"require": ["sid"], "verify_iat": False},
        )
    except (jwt.InvalidTokenError, UnicodeError) as error:
        raise create_unauthorized_error() from error

    has_id = DeviceSession.id == UUID(claims["sid"])
    session = await db.scalar(select(DeviceSession).where(has_id, is_session_active()))
    if session is None:
        raise create_unauthorized_error()
    now = datetime.now(UTC)
    if now - session.last_used_at > LAST_USE_RESOLUTION:
        await db.execute(update(DeviceSession).where(has_id).values(last_used_at=now))
    return session


async def lock_session(db: AsyncSession, session: DeviceSession) -> None:
    """Keep the account and the session from being deleted until the transaction ends."""
    # An account deletion locks the account before its sessions. The same order prevents a deadlock.
    for column, value in ((Account.uid, session.account_uid), (DeviceSession.id, session.id)):
        query = select(column).where(column == value).with_for_update(read=True, key_share=True)
        if await db.scalar(query) is None:
            raise create_unauthorized_error()


async def list_sessions(db: AsyncSession, account_uid: UUID) -> list[DeviceSession]:
    query = (
        select(DeviceSession)
        .where(DeviceSession.account_uid == account_uid, is_session_active())
        .order_by(DeviceSession.last_used_at.desc())
    )
    return list(await db.scalars(query))


async def revoke_session(db: AsyncSession, account_uid: UUID, session_id: UUID) -> None:
    """Delete the session with its push token. An absent session is not an error."""
    await db.execute(
        delete(DeviceSession).where(
            DeviceSession.id == session_id, DeviceSession.account_uid == account_uid
        )
    )
    await publish_account_change(db, account_uid)


BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_current_session(
    database: DatabaseDep, settings: SettingsDep, credentials: BearerCredentials
) -> DeviceSession:
    """Authenticate in a transaction that ends before the route starts."""
    if credentials is None:
        raise create_unauthorized_error()
    async with database.begin() as db:
        return await authenticate_token(db, settings, credentials.credentials)


CurrentSession = Annotated[DeviceSession, Depends(get_current_session)]
