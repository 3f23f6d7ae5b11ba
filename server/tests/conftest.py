from contextlib import asynccontextmanager
from uuid import uuid4

import pytest
from sqlalchemy import make_url, text

from cuestack.config import DatabaseSettings, Settings
from cuestack.engine import create_engine_for_url, get_database_url
from cuestack.main import create_app
from cuestack.schema_management import create_database, drop_database, migrate_database
from cuestack.tables import metadata
from tests.support.api import (
    DEVICE_TOKEN,
    EMAIL,
    Subscriber,
    User,
    read_hook_path,
    register_token,
    submit_purchase,
)
from tests.support.mail import MailServer
from tests.support.providers import PROVIDER_SETTINGS, Providers
from tests.support.server import create_client, serve_app


@pytest.fixture(scope="session")
async def database_url():
    """Create a temporary database for this test run on the PostgreSQL server of DATABASE_URL."""
    base_url = make_url(DatabaseSettings().database_url.get_secret_value())
    url = base_url.set(database=f"cuestack_test_{uuid4().hex}").render_as_string(False)
    database_settings = DatabaseSettings(database_url=url)
    await create_database(database_settings)
    try:
        await migrate_database(database_settings)
        yield url
    finally:
        await drop_database(database_settings)


@pytest.fixture(scope="session")
async def mail_server():
    server = MailServer()
    await server.start()
    yield server
    server.stop()


@pytest.fixture(scope="session")
def settings(database_url, mail_server):
    return Settings(
        database_url=database_url,
        database_pool_size=5,
        signing_secret="test-signing-secret-of-32-characters",
        public_url="https://cuestack.example",
        operator_name="Example Operator",
        contact_email="privacy@cuestack.example",
        allowed_origins=["https://app.cuestack.example"],
        trusted_proxies=["127.0.0.1"],
        run_jobs=False,
        **PROVIDER_SETTINGS,
        smtp={
            "host": "127.0.0.1",
            "port": mail_server.port,
            "security": "none",
            "sender": "Cuestack <no-reply@cuestack.example>",
        },
    )


@pytest.fixture(scope="session")
def providers():
    return Providers()


@pytest.fixture(scope="session")
def app(settings, providers):
    return create_app(settings, providers.transport)


@pytest.fixture
def start_replica(client, settings, providers):
    """Start another server on the same database, and yield a client of it."""

    @asynccontextmanager
    async def serve_replica(**changes):
        replica = create_app(settings.model_copy(update=changes), providers.transport)
        async with serve_app(replica) as url, create_client(url) as replica_client:
            yield replica_client

    return serve_replica


@pytest.fixture(scope="session")
async def server_url(app):
    async with serve_app(app) as url:
        yield url


@pytest.fixture(scope="session")
async def engine(settings):
    engine = create_engine_for_url(get_database_url(settings))
    yield engine
    await engine.dispose()


@pytest.fixture(scope="session")
def run_sql(engine):
    """Commit one statement and return the rows that it produces."""

    async def execute_statement(statement, **parameters):
        async with engine.begin() as connection:
            result = await connection.execute(text(statement), parameters)
            return result.all() if result.returns_rows else []

    return execute_statement


@pytest.fixture(scope="session")
async def shared_client(server_url):
    async with create_client(server_url) as client:
        yield client


@pytest.fixture
async def client(shared_client, run_sql, mail_server, providers):
    """A client of the running server, whose database and fakes are reset."""
    deletions = " ".join(f"DELETE FROM {name};" for name in metadata.tables)
    await run_sql(f"DO $$ BEGIN {deletions} END $$")
    mail_server.reset()
    providers.reset()
    return shared_client


@pytest.fixture
def request_code(client, mail_server):
    async def request_and_read_code(email=EMAIL):
        (await client.post("/auth/code", json={"email": email})).raise_for_status()
        return mail_server.get_last_code()

    return request_and_read_code


@pytest.fixture
def sign_in(client, request_code):
    async def create_user(email=EMAIL, device_name="Pixel 9"):
        body = {"email": email, "deviceName": device_name, "platform": "android"}
        response = await client.post(
            "/auth/verify", json={**body, "code": await request_code(email)}
        )
        result = response.raise_for_status().json()
        return User(uid=result["account"]["uid"], token=result["token"])

    return create_user


@pytest.fixture
async def user(sign_in):
    return await sign_in()


@pytest.fixture
async def subscriber(client, user, providers):
    purchase = providers.create_purchase("apple", user.uid)
    (await submit_purchase(client, user, purchase)).raise_for_status()
    (await register_token(client, user, DEVICE_TOKEN)).raise_for_status()
    providers.requests.clear()
    return Subscriber(user.uid, user.token, await read_hook_path(client, user), purchase)


@pytest.fixture
def post_webhook(client, subscriber):
    return lambda body, **query: client.post(subscriber.hook_path, json=body, params=query)


@pytest.fixture
def run_job(app):
    return lambda job, *arguments: job(app.state.database, *arguments)


@pytest.fixture
def dump_database(run_sql):
    """Return the rows of each non-empty table, as text."""

    async def read_tables():
        tables = await run_sql("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        rows_by_table = {
            name: [row for (row,) in await run_sql(f"SELECT stored::text FROM {name} AS stored")]
            for (name,) in tables
            if name != "alembic_version"
        }
        return {name: rows for name, rows in rows_by_table.items() if rows}

    return read_tables
