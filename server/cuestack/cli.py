"""The operator's commands."""

import argparse
import asyncio
import gc
import logging
import sys

import uvicorn
from fastapi import FastAPI
from pydantic import ValidationError

from cuestack.config import DatabaseSettings, Settings
from cuestack.database import Database
from cuestack.diagnostics.summary import summarize_reports
from cuestack.engine import DATABASE_ERRORS, create_command_engine, get_database_url
from cuestack.logs import configure_logging
from cuestack.main import create_app
from cuestack.schema_management import create_database, migrate_database

logger = logging.getLogger(__name__)

MAX_WEBSOCKET_MESSAGE_BYTES = 4096
# Exceeds a reverse proxy's idle timeout, so that the proxy closes an idle connection first. A
# webhook that the proxy sends on a connection that the server is closing is lost.
KEEP_ALIVE_SECONDS = 620
# At CPython's default of 700, each collection traverses the objects of the requests in progress.
GC_ALLOCATION_THRESHOLD = 50_000


def create_server_config(app: FastAPI, host: str, port: int) -> uvicorn.Config:
    # The app has its own access log and applies TRUSTED_PROXIES itself.
    return uvicorn.Config(
        app,
        host=host,
        port=port,
        log_config=None,
        access_log=False,
        proxy_headers=False,
        server_header=False,
        # Responses carry session tokens and webhook secrets, which no HTTP cache may keep.
        headers=[("Cache-Control", "no-store")],
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
    )


def run_server(host: str, port: int) -> None:
    configure_logging()
    app = create_app(Settings())
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    logger.info("Starting on %s port %d", host, port)
    uvicorn.Server(create_server_config(app, host, port)).run()


async def run_migration(settings: DatabaseSettings, should_create: bool) -> None:
    if should_create:
        await create_database(settings)
    await migrate_database(settings)


async def print_summary(settings: DatabaseSettings, day_count: int) -> None:
    async with Database(create_command_engine(settings)).begin() as db:
        print(await summarize_reports(db, day_count))


def parse_arguments(argv: list[str] | None) -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="cuestack")
    commands = parser.add_subparsers(dest="command", required=True)

    serve = commands.add_parser("serve", help="run one server process")
    serve.add_argument("--host", default="127.0.0.1")
    serve.add_argument("--port", type=int, default=8000)

    migrate = commands.add_parser("migrate", help="apply pending database migrations")
    migrate.add_argument("--create", action="store_true", help="create the database if absent")

    summarize = commands.add_parser("summarize-diagnostics", help="summarize recent reports")
    summarize.add_argument("--days", type=int, default=30)
    return parser.parse_args(argv)


def main(argv: list[str] | None = None) -> None:
    arguments = parse_arguments(argv)
    try:
        if arguments.command == "serve":
            run_server(arguments.host, arguments.port)
        elif arguments.command == "migrate":
            asyncio.run(run_migration(DatabaseSettings(), arguments.create))
        else:
            asyncio.run(print_summary(DatabaseSettings(), arguments.days))
    except ValidationError as error:
        problems = [
            f"{'__'.join(map(str, item['loc'])).upper()}: {item['msg']}" for item in error.errors()
        ]
        sys.exit("\n  ".join(["Invalid settings:", *problems]))
    except DATABASE_ERRORS as error:
        url = get_database_url(DatabaseSettings()).difference_update_query(["password"])
        sys.exit(f"Cannot use PostgreSQL at DATABASE_URL={url}: {error}")
