import os
import subprocess
import sys

import pytest
from pydantic import ValidationError
from sqlalchemy import make_url, text

from cuestack.config import ApnsSettings, DatabaseSettings, Settings
from cuestack.engine import create_engine
from tests.support.keys import APPLE_API_KEY, GOOGLE_KEY, encode_private_key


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


@pytest.mark.parametrize(
    ("location", "value"),
    [
        (("apns", "private_key"), "AuthKey.p8"),
        (("apns", "private_key"), encode_private_key(GOOGLE_KEY)),
        (("fcm", "private_key"), encode_private_key(APPLE_API_KEY)),
        (("app_store", "root_certificate"), "AppleRootCA-G3.cer"),
        (("smtp", "sender"), "Cuestack"),
        (("database_url",), "mysql://db.example/app"),
        (("database_url",), "postgresql://db.example:port/app"),
        (("allowed_origins",), "app.example"),
        (("allowed_origins",), "https://example.com/app"),
        (("trusted_proxies",), "nginx"),
        (("trusted_proxies",), "10.0.0.1/8"),
    ],
    ids=lambda value: "__".join(value) if isinstance(value, tuple) else "invalid",
)
def test_names_an_invalid_setting(settings, location, value):
    values = settings.model_dump()
    group = values[location[0]] if len(location) == 2 else values
    group[location[-1]] = value

    with pytest.raises(ValidationError) as raised:
        Settings(**values)

    assert [error["loc"] for error in raised.value.errors()] == [location]


def test_reads_a_pem_value_whose_newlines_are_escaped(settings):
    pem = encode_private_key(APPLE_API_KEY)

    loaded = ApnsSettings(**{**dict(settings.apns), "private_key": pem.replace("\n", "\\n")})

    assert loaded.private_key.get_secret_value() == pem


def test_reads_a_comma_separated_list(settings, monkeypatch):
    monkeypatch.setenv("ALLOWED_ORIGINS", "https://A.example/, https://b.example")

    loaded = Settings(**settings.model_dump(exclude={"allowed_origins"}))

    assert loaded.allowed_origins == ["https://a.example", "https://b.example"]


async def test_accepts_a_database_url_with_libpq_parameters(database_url):
    parameters = {"sslmode": "prefer", "application_name": "relay"}
    url = make_url(database_url).set(drivername="postgres").update_query_dict(parameters)
    engine = create_engine(DatabaseSettings(database_url=url.render_as_string(False)))

    async with engine.connect() as connection:
        application_name = await connection.scalar(text("SHOW application_name"))
    await engine.dispose()

    assert application_name == "relay"
