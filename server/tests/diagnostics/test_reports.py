import json
from datetime import UTC, datetime

import pytest

from cuestack.diagnostics.summary import summarize_reports
from tests.support.api import get_error
from tests.support.reports import CRASH, REPORT, upload_report


async def test_stores_a_report_with_its_date(client, run_sql):
    assert (await upload_report(client)).status_code == 201

    [row] = await run_sql("SELECT received_on, content FROM diagnostic_reports")
    assert row.received_on == datetime.now(UTC).date()
    assert row.content["errors"] == [{"kind": "timeout", "service_type": "sonarr", "count": 3}]


@pytest.mark.parametrize(
    "changes",
    [
        {"deviceId": "abc"},
        {"crashes": [{**CRASH, "message": "failed"}]},
        {"crashes": [{**CRASH, "frames": ["http://nas.local/index.js"]}]},
        {"crashes": [{**CRASH, "screen": "/library/12"}]},
        {"crashes": [{**CRASH, "errorName": "sam@example.com"}]},
    ],
)
async def test_refuses_content_outside_the_allowlist(client, run_sql, changes):
    assert get_error(await upload_report(client, **changes)) == (422, "invalid_request")
    assert await run_sql("SELECT id FROM diagnostic_reports") == []


@pytest.mark.parametrize("content", [b"\xff\xfe", "{", "[" * 100_000])
async def test_refuses_a_file_that_is_not_json(client, content):
    assert get_error(await upload_report(client, content)) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(262_144, 201), (262_145, 413), (400_000, 413)]
)
async def test_accepts_at_most_256_kb(client, byte_count, expected_status):
    response = await upload_report(client, json.dumps(REPORT).ljust(byte_count))

    assert response.status_code == expected_status


async def test_limits_reports_per_address(client, settings, monkeypatch):
    monkeypatch.setattr(settings.limits, "reports_per_ip_per_hour", 1)

    assert [(await upload_report(client)).status_code for _ in range(2)] == [201, 429]


async def test_summarizes_reports(client, app):
    await upload_report(client)
    await upload_report(client, crashes=[])

    async with app.state.database.begin() as db:
        summary = await summarize_reports(db, 7)

    assert [line.strip() for line in summary.splitlines() if line] == [
        "Reports: 2 in 7 days",
        "2  ios 1.0.0",
        "Crashes",
        "1  ios 1.0.0 queue TypeError QueueRow",
        "Errors",
        "6  sonarr timeout",
        "Median duration (ms)",
        "420  library",
    ]
