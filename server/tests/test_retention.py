import pytest

from cuestack.retention import delete_expired_rows
from tests.support.providers import refuse_connection
from tests.support.reports import upload_report
from tests.support.server import wait_until
from tests.support.webhooks import create_grab


@pytest.fixture(autouse=True)
async def fill_tables(client, post_webhook, providers, request_code):
    await post_webhook(create_grab(1), instance="tv")
    providers.overrides["apns"] = refuse_connection
    await post_webhook(create_grab())
    await request_code()
    await upload_report(client)


@pytest.mark.parametrize(
    ("table", "column", "retained_age", "remaining_time"),
    [
        ("diagnostic_reports", "received_on", "29 days", "1 day"),
        ("sign_in_codes", "expires_at", "9 minutes", "1 minute"),
        ("sessions", "last_used_at", "179 days", "1 day"),
        ("rate_limits", "expires_at", "23 hours", "1 hour"),
        ("deduplication_keys", "expires_at", "23 hours", "1 hour"),
        ("outbox_entries", "created_at", "23 hours", "1 hour"),
        ("delivery_receipts", "created_at", "6 days", "1 day"),
        ("webhook_arrivals", "arrived_at", "89 days", "1 day"),
    ],
)
async def test_deletes_rows_at_the_end_of_their_retention(
    run_sql, run_job, table, column, retained_age, remaining_time
):
    async def has_rows_after(duration):
        await run_sql(f"UPDATE {table} SET {column} = {column} - interval '{duration}'")
        await run_job(delete_expired_rows)
        return bool(await run_sql(f"SELECT {column} FROM {table}"))

    assert await has_rows_after(retained_age)
    assert not await has_rows_after(remaining_time)


async def test_deletes_more_rows_than_one_batch(run_sql, run_job, monkeypatch):
    monkeypatch.setattr("cuestack.retention.BATCH_SIZE", 2)
    await run_sql("UPDATE rate_limits SET expires_at = now()")

    await run_job(delete_expired_rows)

    assert await run_sql("SELECT key_hmac FROM rate_limits") == []


async def test_the_scheduler_enforces_retention(run_sql, start_replica):
    async def is_table_empty():
        return await run_sql("SELECT expires_at FROM sign_in_codes") == []

    await run_sql("UPDATE sign_in_codes SET expires_at = now()")

    async with start_replica(run_jobs=True):
        await wait_until(is_table_empty)
