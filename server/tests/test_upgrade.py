"""A database of release 1 upgrades with its rows intact, and the server then serves it."""

from pathlib import Path
from uuid import uuid4

import asyncpg
import pytest
from pydantic import SecretStr
from sqlalchemy import make_url

from cuestack.config import DatabaseSettings
from cuestack.schema_management import create_database, drop_database, migrate_database
from tests.support.api import DEVICE_TOKEN, User
from tests.support.server import wait_until
from tests.support.webhooks import create_grab

DUMP = (Path(__file__).parent / "fixtures" / "revision_0001.sql").read_text(encoding="utf-8")
# The dump's first account, which switched health alerts off, and the token that release 1 issued.
SUBSCRIBER = User(
    uid="3f0d9edd-6e32-45d4-b1e9-8902f837762f",
    token=(
        "eyJhbGciOiJIUzI1NiIsInR5cCI6IkpXVCJ9.eyJzdWIiOiIzZjBkOWVkZC02ZTMyLTQ1ZDQtYjFlOS04OTAyZjgzNz"
        "c2MmYiLCJzaWQiOiI1ODJlYjlhMy1kMGZjLTQ2MTUtYTdjNy1iYmU0MzJkNzFiNDgiLCJpYXQiOjE3OTk2MjEwNTl9"
        ".hrDRF6Fa2Mo5JfbnC-7KR08hkszvsoCjhCZZ5DxHVKg"
    ),
)
HOOK_PATH = "/hook/5e026602d745af7b66de401ba3a691c8"
# Makes the dump's rows current, whatever today's date is.
RENEW_TIMESTAMPS = """
    UPDATE public.sessions SET last_used_at = now();
    UPDATE public.accounts SET pro_expires_at = now() + interval '1 day';
    UPDATE public.subscriptions SET next_check_at = now() + interval '1 day';
    UPDATE public.deduplication_keys SET expires_at = now() + interval '1 day';
    UPDATE public.outbox_entries SET created_at = now(), next_attempt_at = now();
"""


@pytest.fixture
async def old_database(database_url):
    """Yield the settings of a database that holds the dump, and a connection to it."""
    url = make_url(database_url).set(database=f"cuestack_test_{uuid4().hex}")
    settings = DatabaseSettings(database_url=url.render_as_string(False))
    await create_database(settings)
    connection = await asyncpg.connect(url.render_as_string(False))
    try:
        await connection.execute(DUMP)
        yield settings, connection
    finally:
        await connection.close()
        await drop_database(settings)


@pytest.fixture
async def start_upgraded_server(old_database, start_replica):
    settings, connection = old_database
    await connection.execute(RENEW_TIMESTAMPS)
    await migrate_database(settings)
    url = SecretStr(settings.database_url.get_secret_value())
    return lambda **changes: start_replica(database_url=url, **changes)


async def test_every_value_of_every_row_is_unchanged(old_database):
    settings, connection = old_database
    tables = await connection.fetch("""
        SELECT table_name, string_agg(column_name, ', ') FROM information_schema.columns
        WHERE table_schema = 'public' AND table_name <> 'alembic_version' GROUP BY table_name
    """)
    queries = [
        f"SELECT {columns} FROM public.{name} ORDER BY {columns}" for name, columns in tables
    ]
    rows_before = [await connection.fetch(query) for query in queries]

    await migrate_database(settings)

    assert all(rows_before)
    assert [await connection.fetch(query) for query in queries] == rows_before


async def test_an_account_keeps_its_alerts_and_gains_none(start_upgraded_server):
    async with start_upgraded_server() as client:
        endpoint = (await client.get("/relay", headers=SUBSCRIBER.headers)).json()

    assert endpoint["preferences"] == {
        "grab": True,
        "download": True,
        "health": False,
        "attention": False,
        "requests": False,
    }
    assert set(endpoint["preferenceChangeTimes"]) == {"grab", "download", "health"}


async def test_a_pending_notification_is_delivered(start_upgraded_server, providers):
    async with start_upgraded_server(run_jobs=True):
        await wait_until(lambda: providers.deliveries)

    [(token, data)] = providers.deliveries
    assert token == DEVICE_TOKEN
    assert data["title"] == "Grabbed by Sonarr"


async def test_a_webhook_url_keeps_working(start_upgraded_server):
    async with start_upgraded_server() as client:
        response = await client.post(HOOK_PATH, json=create_grab(4))

    assert response.json() == {"status": "queued"}


async def test_an_event_from_before_the_upgrade_is_still_a_duplicate(start_upgraded_server):
    async with start_upgraded_server() as client:
        response = await client.post(HOOK_PATH, json=create_grab(), params={"instance": "tv-1"})

    assert response.json() == {"status": "duplicate"}
