"""Connections to PostgreSQL, their timeouts, and the errors that indicate an outage."""

import asyncpg
from sqlalchemy import URL, AdaptedConnection, ExceptionContext, NullPool, event, make_url
from sqlalchemy.exc import DBAPIError, DisconnectionError, SQLAlchemyError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from cuestack.config import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 3
# PostgreSQL enforces this one, and the connection stays usable.
STATEMENT_TIMEOUT_SECONDS = 3
# The driver enforces this one. It exceeds the statement timeout, so it fires only when the network
# has dropped the connection silently.
RESPONSE_TIMEOUT_SECONDS = 4
# Releases the locks of a transaction whose connection was dropped.
IDLE_TRANSACTION_TIMEOUT_SECONDS = 15
# Below the app's 10 s timeout, so that the app receives the 503.
POOL_TIMEOUT_SECONDS = 8
# Below the idle timeout of common load balancers, which drop a connection silently.
MAX_CONNECTION_AGE_SECONDS = 180
# The SQLSTATE classes connection exception, insufficient resources and operator intervention, and
# the codes of a write to a demoted primary, the idle transaction timeout and a deadlock.
OUTAGE_SQLSTATE_PREFIXES = ("08", "53", "57", "25006", "25P03", "40P01")
# The driver raises InternalClientError for a statement on a connection that has received
# PostgreSQL's shutdown message but is not closed yet.
CONNECTION_ERRORS = (OSError, asyncpg.InterfaceError, asyncpg.InternalClientError)
DATABASE_ERRORS = (*CONNECTION_ERRORS, asyncpg.PostgresError, SQLAlchemyError)


def get_database_url(settings: DatabaseSettings) -> URL:
    return make_url(settings.database_url.get_secret_value()).set(drivername="postgresql")


def create_engine_for_url(
    url: URL, response_timeout: float | None = None, **options: object
) -> AsyncEngine:
    # The driver parses the URL: SQLAlchemy's dialect rejects libpq parameters such as sslrootcert.
    connect_arguments = {
        "dsn": url.render_as_string(hide_password=False),
        "timeout": CONNECT_TIMEOUT_SECONDS,
        "command_timeout": response_timeout,
    }
    return create_async_engine(
        "postgresql+asyncpg://", connect_args=connect_arguments, hide_parameters=True, **options
    )


def create_command_engine(settings: DatabaseSettings) -> AsyncEngine:
    """Return an engine without a pool or statement timeouts, for migrations and reports."""
    return create_engine_for_url(get_database_url(settings), poolclass=NullPool)


def create_engine(settings: DatabaseSettings) -> AsyncEngine:
    """Default to autocommit, so that a webhook's statements need no change of isolation level."""
    engine = create_engine_for_url(
        get_database_url(settings),
        RESPONSE_TIMEOUT_SECONDS,
        isolation_level="AUTOCOMMIT",
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_recycle=MAX_CONNECTION_AGE_SECONDS,
    )
    event.listen(engine.sync_engine, "connect", set_session_timeouts)
    event.listen(engine.sync_engine, "checkout", reject_closed_connection)
    event.listen(engine.sync_engine, "handle_error", discard_pool_after_connection_error)
    event.listen(engine.sync_engine, "close", abort_connection)
    return engine


def set_session_timeouts(connection: AdaptedConnection, _entry: object) -> None:
    """Use SET, because PgBouncer refuses these settings as startup parameters."""
    commands = (
        f"SET statement_timeout = '{STATEMENT_TIMEOUT_SECONDS}s';"
        f"SET idle_in_transaction_session_timeout = '{IDLE_TRANSACTION_TIMEOUT_SECONDS}s'"
    )
    connection.run_async(lambda driver_connection: driver_connection.execute(commands))


def reject_closed_connection(connection: AdaptedConnection, _entry: object, _proxy: object) -> None:
    """Make the pool replace a connection that PostgreSQL closed, as it does on a restart.

    `is_closed` needs no round trip, whereas `pool_pre_ping` costs three for each checkout.
    """
    if connection.driver_connection.is_closed():
        raise DisconnectionError


def discard_pool_after_connection_error(context: ExceptionContext) -> None:
    """A failover drops every pooled connection, and each would otherwise fail one request."""
    if isinstance(get_driver_error(context.original_exception), CONNECTION_ERRORS):
        context.is_disconnect = True
        context.invalidate_pool_on_disconnect = True


def abort_connection(connection: AdaptedConnection, _entry: object) -> None:
    """Skip the graceful close, which waits for a reply that a dropped connection never sends."""
    connection.driver_connection.terminate()


def get_driver_error(error: BaseException) -> BaseException:
    """Return the asyncpg exception that SQLAlchemy's exceptions wrap, or else `error` itself."""
    if isinstance(error, DBAPIError) and error.orig is not None:
        error = error.orig
    return getattr(error, "driver_exception", None) or error


def is_database_outage(error: BaseException) -> bool:
    """Whether `error` means that PostgreSQL is unreachable, restarting or overloaded."""
    driver_error = get_driver_error(error)
    if isinstance(driver_error, (*CONNECTION_ERRORS, PoolTimeoutError)):
        return True
    return str(getattr(driver_error, "sqlstate", "")).startswith(OUTAGE_SQLSTATE_PREFIXES)
