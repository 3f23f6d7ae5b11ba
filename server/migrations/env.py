import asyncio

from alembic import context
from sqlalchemy import Connection

from cuestack.config import DatabaseSettings
from cuestack.engine import create_command_engine
from cuestack.tables import metadata


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_run_migrations() -> None:
    async with create_command_engine(DatabaseSettings()).begin() as connection:
        await connection.run_sync(run_migrations)


# `cuestack migrate` passes its own connection; the `alembic` command does not.
if shared_connection := context.config.attributes.get("connection"):
    run_migrations(shared_connection)
else:
    asyncio.run(connect_and_run_migrations())
