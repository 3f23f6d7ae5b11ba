import logging
import os
import subprocess
import sys

import pytest

from cuestack.config import DatabaseSettings, Settings
from cuestack.database import get_database_url
from cuestack.logs import MessageFreeExceptionFormatter
from tests.support.api import EMAIL


def run_command(*arguments, **environment):
    return subprocess.run(
        [sys.executable, "-m", "cuestack", *arguments],
        env={"PATH": os.environ["PATH"], **environment},
        capture_output=True,
        text=True,
        timeout=60,
    )


def test_the_server_refuses_to_start_without_a_signing_secret():
    result = run_command("serve")

    assert result.returncode == 1
    assert "SIGNING_SECRET: Field required" in result.stderr


def test_reads_a_comma_separated_list(settings, monkeypatch):
    monkeypatch.setenv("ALLOWED_ORIGINS", "https://A.example/, https://b.example")

    loaded = Settings(**settings.model_dump(exclude={"allowed_origins"}))

    assert loaded.allowed_origins == ["https://a.example", "https://b.example"]


async def test_responses_are_not_cached(client, user):
    assert (await client.get("/relay", headers=user.headers)).headers["Cache-Control"] == "no-store"


def test_accepts_a_hosting_providers_database_url():
    settings = DatabaseSettings(database_url="postgres://user@db.example/app?sslmode=require")

    assert str(get_database_url(settings)) == "postgresql+asyncpg://user@db.example/app?ssl=require"


@pytest.mark.parametrize(
    ("origin", "expected_status"),
    [("https://app.cuestack.example", 200), ("https://x.example", 400)],
)
async def test_allows_only_the_configured_origins(client, origin, expected_status):
    headers = {
        "Origin": origin,
        "Access-Control-Request-Method": "DELETE",
        "Access-Control-Request-Headers": "authorization,content-type",
    }

    assert (await client.options("/account", headers=headers)).status_code == expected_status


async def test_refuses_a_body_over_64_kb(client):
    assert (await client.post("/auth/code", json={"email": "a" * 65536})).status_code == 413


async def test_the_access_log_has_no_path_of_an_unknown_route(client, caplog):
    with caplog.at_level(logging.INFO, "cuestack.access"):
        await client.post("/hook/secret/mistyped")

    assert "POST (no route) 404" in caplog.text
    assert "secret" not in caplog.text


def test_a_logged_exception_has_its_type_but_not_its_message():
    error = RuntimeError(EMAIL)
    error.__cause__ = KeyError(EMAIL)

    text = MessageFreeExceptionFormatter().formatException((RuntimeError, error, None))

    assert text.split() == ["RuntimeError", "KeyError"]
