from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated, Any, ClassVar

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import URL, DateTime, MetaData, Text, event, func, make_url, select
from sqlalchemy.exc import DBAPIError, DisconnectionError, InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase
from sqlalchemy.pool import ConnectionPoolEntry

from cuestack.config import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 3
# Below the idle timeout of common load balancers, which drop a connection silently.
MAX_CONNECTION_AGE_SECONDS = 180
# SQLSTATE classes: connection exception, insufficient resources, operator intervention.
OUTAGE_SQLSTATE_CLASSES = ("08", "53", "57")

SessionFactory = async_sessionmaker[AsyncSession]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {str: Text, datetime: DateTime(timezone=True)}


def get_database_url(settings: DatabaseSettings) -> URL:
    return make_url(settings.database_url.get_secret_value()).set(drivername="postgresql")


def create_engine_for_url(url: URL, **options: object) -> AsyncEngine:
    # The driver parses the URL: SQLAlchemy's dialect rejects libpq parameters such as sslrootcert.
    connect_arguments = {
        "dsn": url.render_as_string(hide_password=False),
        "timeout": CONNECT_TIMEOUT_SECONDS,
    }
    return create_async_engine(
        "postgresql+asyncpg://", connect_args=connect_arguments, hide_parameters=True, **options
    )


def create_engine(settings: DatabaseSettings) -> AsyncEngine:
    engine = create_engine_for_url(
        get_database_url(settings),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_recycle=MAX_CONNECTION_AGE_SECONDS,
    )
    event.listen(engine.sync_engine, "checkout", reject_closed_connection)
    return engine


def reject_closed_connection(
    _connection: object, entry: ConnectionPoolEntry, _proxy: object
) -> None:
    """Make the pool replace a connection that PostgreSQL closed, as it does on a restart.

    The driver already knows this, whereas `pool_pre_ping` costs three round trips a transaction.
    """
    if entry.driver_connection is None or entry.driver_connection.is_closed():
        raise DisconnectionError


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


def is_database_outage(error: BaseException) -> bool:
    """Whether `error` means that PostgreSQL is unreachable, restarting or overloaded."""
    if isinstance(error, OSError | PoolTimeoutError | InterfaceError | OperationalError):
        return True
    # A refused connection attempt raises the driver's own exception, without SQLAlchemy's wrapper.
    driver_error = error.orig if isinstance(error, DBAPIError) else error
    return str(getattr(driver_error, "sqlstate", "")).startswith(OUTAGE_SQLSTATE_CLASSES)


async def acquire_lock(db: AsyncSession, name: str) -> None:
    """Exclude other transactions that use `name`, for a row that may not exist yet."""
    await db.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))


async def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    session_factory: SessionFactory = connection.app.state.session_factory
    return session_factory


async def open_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    session_factory = await get_session_factory(connection)
    async with session_factory() as db:
        yield db


SessionFactoryDep = Annotated[SessionFactory, Depends(get_session_factory)]
# The route commits; whatever it leaves uncommitted is rolled back. With scope="function" the
# session closes before the response is sent, so a failure to close it still gets an error response.
Database = Annotated[AsyncSession, Depends(open_session, scope="function")]
