"""Access to PostgreSQL.

A route or a job owns its transaction. A function that takes `db` runs inside its caller's
transaction and never commits. A function that takes `database` waits for another server (SMTP, a
store, a push provider), so it opens its own transactions and must be called outside one.
"""

from collections.abc import AsyncIterator, Mapping, Sequence
from contextlib import AbstractAsyncContextManager
from datetime import datetime
from typing import Annotated, Any, ClassVar

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import DateTime, Executable, MetaData, Row, Text, func, select
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker
from sqlalchemy.orm import DeclarativeBase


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


class Database:
    def __init__(self, engine: AsyncEngine) -> None:
        """`commit_statement` requires that `engine` is in autocommit mode."""
        self._autocommit_engine = engine
        self._session_factory = async_sessionmaker(
            engine.execution_options(isolation_level="READ COMMITTED"), expire_on_commit=False
        )

    def begin(self) -> AbstractAsyncContextManager[AsyncSession]:
        """Open a transaction that commits at the end of the block, or rolls back on an error."""
        return self._session_factory.begin()

    async def commit_statement(
        self, statement: Executable, parameters: Mapping[str, object] | None = None
    ) -> Sequence[Row[*tuple[Any, ...]]]:
        """Run `statement` as a transaction of its own, without round trips for BEGIN and COMMIT."""
        async with self._autocommit_engine.connect() as connection:
            result = await connection.execute(statement, parameters)
            return result.all() if result.returns_rows else []


async def acquire_lock(db: AsyncSession, name: str) -> None:
    """Hold the advisory lock `name` until the transaction ends. It can guard an absent row."""
    await db.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))


async def get_database(connection: HTTPConnection) -> Database:
    database: Database = connection.app.state.database
    return database


DatabaseDep = Annotated[Database, Depends(get_database)]


async def begin_transaction(database: DatabaseDep) -> AsyncIterator[AsyncSession]:
    async with database.begin() as db:
        yield db


# With scope="function" the commit precedes the response, so a failed commit gets an error response.
Transaction = Annotated[AsyncSession, Depends(begin_transaction, scope="function")]
