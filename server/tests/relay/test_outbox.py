import asyncio
import time

import pytest

from tests.support.api import DEVICE_TOKEN, get_error, register_token
from tests.support.providers import never_respond, refuse_connection
from tests.support.server import wait_until
from tests.support.webhooks import create_grab


@pytest.fixture
async def failed_response(post_webhook, providers):
    """The response to an event that was sent while APNs is unreachable. APNs stays unreachable."""
    providers.overrides["apns"] = refuse_connection
    return await post_webhook(create_grab(1))


async def test_an_unreachable_gateway_gives_503(failed_response):
    assert get_error(failed_response) == (503, "push_unavailable")


async def test_an_attempt_ends_after_three_seconds(post_webhook, providers):
    providers.overrides["apns"] = never_respond
    start_time = time.monotonic()

    response = await post_webhook(create_grab())

    assert response.status_code == 503
    assert time.monotonic() - start_time < 6


async def test_the_outbox_is_busy_only_while_pushes_are_in_progress(
    app, post_webhook, providers, monkeypatch
):
    monkeypatch.setattr("cuestack.relay.outbox.BUSY_PUSH_COUNT", 1)
    busy_states = []

    def record_busy_state(request):
        busy_states.append(app.state.outbox.is_busy())
        return providers.handle_apns(request)

    providers.overrides["apns"] = record_busy_state

    await post_webhook(create_grab())

    assert busy_states == [True]
    assert not app.state.outbox.is_busy()


async def test_a_further_event_joins_the_backlog(failed_response, post_webhook, providers):
    response = await post_webhook(create_grab(2))

    assert (response.status_code, response.json()) == (202, {"status": "queued"})
    assert len(providers.requests) == 1


async def test_an_attempt_in_progress_is_not_a_backlog(post_webhook):
    responses = await asyncio.gather(*(post_webhook(create_grab(number)) for number in range(5)))

    assert {response.status_code for response in responses} == {200}


async def test_delivers_the_backlog_after_the_outage(
    failed_response, post_webhook, providers, retry_entries, run_sql
):
    await post_webhook(create_grab(2))
    providers.overrides.clear()

    await retry_entries()

    assert len(providers.deliveries) == 2
    assert await run_sql("SELECT session_id FROM outbox_entries") == []


async def test_a_resent_event_is_not_queued_twice(
    failed_response, post_webhook, providers, retry_entries
):
    await post_webhook(create_grab(1))
    providers.overrides.clear()

    await retry_entries()

    assert len(providers.deliveries) == 1


async def test_retries_only_the_device_that_failed(
    client, sign_in, post_webhook, providers, retry_entries
):
    await register_token(client, await sign_in(), "tablet-token", "fcm")
    providers.overrides["apns"] = refuse_connection
    await post_webhook(create_grab())
    providers.overrides.clear()

    await retry_entries()

    assert [token for token, _data in providers.deliveries] == ["tablet-token", DEVICE_TOKEN]


@pytest.mark.parametrize(("failure_count", "expected_seconds"), [(1, 4), (4, 32), (5000, 300)])
async def test_the_delay_doubles_up_to_five_minutes(
    failed_response, retry_entries, run_sql, failure_count, expected_seconds
):
    await run_sql("UPDATE outbox_entries SET failure_count = :count", count=failure_count)

    await retry_entries()

    [(delay,)] = await run_sql("SELECT next_attempt_at - now() FROM outbox_entries")
    assert delay.total_seconds() == pytest.approx(expected_seconds, abs=1.9)


async def test_does_not_retry_after_24_hours(failed_response, providers, retry_entries, run_sql):
    await run_sql("UPDATE outbox_entries SET created_at = now() - interval '24 hours'")
    providers.overrides.clear()

    await retry_entries()

    assert providers.deliveries == []


async def test_another_process_takes_over_an_attempt_only_after_its_lease(
    post_webhook, providers, run_outbox, retry_entries
):
    released = asyncio.Event()

    async def respond_when_released(request):
        await released.wait()
        return refuse_connection(request)

    providers.overrides["apns"] = respond_when_released
    stalled_request = asyncio.create_task(post_webhook(create_grab()))
    await wait_until(lambda: providers.requests)
    providers.overrides.clear()

    await run_outbox()
    count_during_lease = len(providers.deliveries)
    await retry_entries()
    released.set()
    await stalled_request

    assert count_during_lease == 0
    assert len(providers.deliveries) == 1


async def test_concurrent_jobs_deliver_each_entry_once(
    failed_response, post_webhook, providers, run_sql, run_outbox, monkeypatch
):
    monkeypatch.setattr("cuestack.relay.outbox.BATCH_SIZE", 3)
    for number in range(2, 21):
        await post_webhook(create_grab(number))
    await run_sql("UPDATE outbox_entries SET next_attempt_at = now()")
    providers.overrides.clear()

    await asyncio.gather(run_outbox(), run_outbox(), run_outbox())

    ids = [data["id"] for _token, data in providers.deliveries]
    assert len(ids) == len(set(ids)) == 20


async def test_the_scheduler_runs_the_outbox(failed_response, providers, run_sql, start_replica):
    await run_sql("UPDATE outbox_entries SET next_attempt_at = now()")
    providers.overrides.clear()

    async with start_replica(run_jobs=True):
        await wait_until(lambda: providers.deliveries)

    assert len(providers.deliveries) == 1
