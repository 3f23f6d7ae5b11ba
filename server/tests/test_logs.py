import logging

from cuestack.logs import MessageFreeExceptionFormatter
from tests.support.api import EMAIL
from tests.support.server import wait_until


async def test_the_access_log_records_an_unhandled_error(start_replica, caplog, monkeypatch):
    monkeypatch.delattr("cuestack.pages.router.render_template")

    async with start_replica() as replica:
        with caplog.at_level(logging.INFO, "cuestack.access"):
            await replica.get("/privacy")

    assert "GET /privacy 500" in caplog.text


async def test_the_access_log_has_no_path_of_an_unknown_route(client, caplog):
    with caplog.at_level(logging.INFO, "cuestack.access"):
        await client.post("/hook/secret/mistyped")
        await wait_until(lambda: caplog.text)

    assert "POST (no route) 404" in caplog.text
    assert "secret" not in caplog.text


def test_a_logged_exception_has_its_type_but_not_its_message():
    error = RuntimeError(EMAIL)
    error.__cause__ = KeyError(EMAIL)

    text = MessageFreeExceptionFormatter().formatException((RuntimeError, error, None))

    assert text.split() == ["RuntimeError", "KeyError"]
