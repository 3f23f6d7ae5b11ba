"""Creates, migrates and drops the database."""

from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, NullPool, column, func, select, table
from sqlalchemy.ext.asyncio import AsyncEngine

from cuestack.config import DatabaseSettings
from cuestack.engine import create_command_engine, create_engine_for_url, get_database_url

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
MIGRATION_LOCK_ID = 1
DATABASES = table("pg_database", column("datname"))


def create_maintenance_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_engine_for_url(
        get_database_url(settings).set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
    )


async def create_database(settings: DatabaseSettings) -> None:
    """Create the database of `settings.database_url` unless it exists."""
    name = str(get_database_url(settings).database)
    async with create_maintenance_engine(settings).connect() as connection:
        if not await connection.scalar(select(DATABASES).filter_by(datname=name)):
            identifier = connection.dialect.identifier_preparer.quote(name)
            await connection.exec_driver_sql(f"CREATE DATABASE {identifier}")


async def drop_database(settings: DatabaseSettings) -> None:
    name = str(get_database_url(settings).database)
    async with create_maintenance_engine(settings).connect() as connection:
        identifier = connection.dialect.identifier_preparer.quote(name)
        await connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {identifier} WITH (FORCE)")


async def migrate_database(settings: DatabaseSettings) -> None:
    """Apply pending migrations. An advisory lock serializes replicas that start together."""
    async with create_command_engine(settings).begin() as connection:
        await connection.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_ID)))
        await connection.run_sync(upgrade_schema)


def upgrade_schema(connection: Connection) -> None:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", str(MIGRATIONS_DIRECTORY))
    command.upgrade(config, "head")
