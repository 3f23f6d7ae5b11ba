"""Drops the database of DATABASE_URL."""

import asyncio

from cuestack.config import DatabaseSettings
from cuestack.schema_management import drop_database

asyncio.run(drop_database(DatabaseSettings()))
