import asyncio
import json

import pytest

from tests.support.api import DEVICE_TOKEN, get_error, read_hook_path, register_token
from tests.support.providers import refuse_connection
from tests.support.webhooks import create_download, create_grab, create_health, create_listenarr


def get_result(response):
    return response.status_code, response.json()["status"]


async def test_pushes_to_every_device_of_the_account(client, post_webhook, providers, sign_in):
    await register_token(client, await sign_in(), "tablet-token", "fcm")
    await register_token(client, await sign_in("kim@example.com"), "other-account-token", "fcm")

    assert get_result(await post_webhook(create_grab())) == (200, "delivered")
    assert sorted(token for token, _data in providers.deliveries) == [DEVICE_TOKEN, "tablet-token"]


@pytest.mark.parametrize("secret", ["0" * 32, "short", "%00"])
async def test_an_unknown_secret_gets_404_whatever_the_body(client, secret):
    assert get_error(await client.post(f"/hook/{secret}", content="{")) == (404, "not_found")


@pytest.mark.parametrize(("method", "suffix"), [("PUT", ""), ("POST", "/"), ("POST", "%20")])
async def test_accepts_the_url_as_users_configure_it(client, subscriber, method, suffix):
    response = await client.request(method, subscriber.hook_path + suffix, json=create_grab())

    assert get_result(response) == (200, "delivered")


async def test_a_free_account_gets_402_and_no_push(client, user, providers):
    await register_token(client, user, DEVICE_TOKEN)

    response = await client.post(await read_hook_path(client, user), json=create_grab())

    assert get_error(response) == (402, "subscription_required")
    assert providers.deliveries == []


async def test_a_test_event_succeeds_without_a_push(post_webhook, providers):
    assert get_result(await post_webhook(create_grab(eventType="Test"))) == (200, "ignored")
    assert providers.deliveries == []


async def test_an_account_without_devices_succeeds(client, subscriber, post_webhook):
    await client.delete("/push/token", headers=subscriber.headers)

    assert get_result(await post_webhook(create_grab())) == (200, "no_devices")


@pytest.mark.parametrize("muted_event", ["grab", "download", "health"])
async def test_filters_only_the_muted_event(client, subscriber, post_webhook, muted_event):
    bodies = {"grab": create_grab(), "download": create_download(), "health": create_health()}
    preferences = {event: event != muted_event for event in bodies}
    await client.put("/relay/preferences", json=preferences, headers=subscriber.headers)

    results = {event: get_result(await post_webhook(body)) for event, body in bodies.items()}

    assert results == {**dict.fromkeys(bodies, (200, "delivered")), muted_event: (200, "muted")}


@pytest.mark.parametrize("content", ["", "{", "[]", "{}", '{"eventType": 3}', b"\xff", "[" * 9000])
async def test_a_malformed_body_gets_422(client, subscriber, content):
    response = await client.post(subscriber.hook_path, content=content)

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize(("byte_count", "expected_status"), [(2**20, 200), (2**20 + 1, 413)])
async def test_accepts_at_most_1_mb(client, subscriber, byte_count, expected_status):
    content = json.dumps(create_grab()).ljust(byte_count)

    assert (await client.post(subscriber.hook_path, content=content)).status_code == expected_status


@pytest.mark.parametrize(
    ("episode_count", "expected_status"), [(2000, 200), (2001, 422), (345_000, 422)]
)
async def test_accepts_at_most_2000_episodes(post_webhook, episode_count, expected_status):
    body = create_download(episodes=[{}] * episode_count, downloadId=None, fileCount=1)

    assert (await post_webhook(body)).status_code == expected_status


async def test_a_webhook_past_the_rate_limit_is_not_stored(
    post_webhook, settings, monkeypatch, run_sql
):
    monkeypatch.setattr(settings.limits, "webhooks_per_account_per_hour", 0)

    assert (await post_webhook(create_grab())).status_code == 429
    assert await run_sql("SELECT session_id FROM outbox_entries") == []


async def test_limits_webhooks_per_account(post_webhook, settings, monkeypatch):
    monkeypatch.setattr(settings.limits, "webhooks_per_account_per_hour", 2)

    responses = [await post_webhook(create_grab(eventType="Test")) for _ in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]


async def test_rotation_replaces_the_url(client, subscriber, post_webhook):
    await client.post("/relay/rotate-secret", headers=subscriber.headers)
    new_path = await read_hook_path(client, subscriber)

    assert (await post_webhook(create_grab())).status_code == 404
    assert (await client.post(new_path, json=create_grab())).status_code == 200


async def test_sends_a_test_notification(client, subscriber, providers):
    await client.post("/relay/test", headers=subscriber.headers)

    assert [data["title"] for _token, data in providers.deliveries] == ["Test notification"]


async def test_a_test_notification_requires_pro(client, user):
    assert (await client.post("/relay/test", headers=user.headers)).status_code == 402


async def test_a_repeated_webhook_notifies_once(post_webhook, providers):
    await post_webhook(create_grab())

    assert get_result(await post_webhook(create_grab())) == (200, "duplicate")
    assert len(providers.deliveries) == 1


async def test_concurrent_repeats_on_two_servers_notify_once(
    client, subscriber, start_replica, providers
):
    async with start_replica() as replica:
        servers = [client, replica] * 5
        await asyncio.gather(
            *(server.post(subscriber.hook_path, json=create_grab()) for server in servers)
        )

    assert len(providers.deliveries) == 1


@pytest.mark.parametrize("download_id", ["PACK", None])
async def test_a_season_import_of_40_webhooks_notifies_once(
    post_webhook, providers, retry_entries, download_id
):
    bodies = [create_download(number, downloadId=download_id) for number in range(40)]

    await asyncio.gather(*map(post_webhook, bodies))
    await retry_entries()

    assert len(providers.deliveries) == 1


@pytest.mark.parametrize(
    "bodies",
    [
        [create_grab(), create_download()],
        [create_grab(1, downloadId=None), create_grab(2, downloadId=None)],
        [create_download(1), create_download(2)],
        [create_download(number, downloadId=None, fileCount=1) for number in (1, 2)],
        [create_health(), create_health(type="RootFolderCheck")],
        [create_health(), create_health(level="error")],
        [create_health(), create_health(message="another indexer is failing")],
        [create_listenarr("[book-completed]")] * 2,
    ],
)
async def test_distinct_events_each_notify(post_webhook, providers, bodies):
    for body in bodies:
        await post_webhook(body)

    assert len(providers.deliveries) == 2


async def test_episodes_imported_by_hand_together_share_a_notification(
    post_webhook, providers, retry_entries
):
    for number in (1, 2):
        await post_webhook(create_download(number, downloadId=None))
    await retry_entries()

    assert [data["body"] for _token, data in providers.deliveries] == [
        "Harbor Lights · Season 2, several episodes"
    ]


async def test_episodes_imported_by_hand_apart_each_notify(post_webhook, providers, retry_entries):
    for number in (1, 2):
        await post_webhook(create_download(number, downloadId=None))
        await retry_entries()

    assert [data["episodeId"] for _token, data in providers.deliveries] == [1, 2]


async def test_an_episode_that_joins_a_group_during_its_attempt_is_sent_later(
    post_webhook, providers, retry_entries
):
    async def import_episode_and_deliver(request):
        providers.overrides.clear()
        await post_webhook(create_download(2, downloadId=None))
        return providers.handle_apns(request)

    await post_webhook(create_download(1, downloadId=None))
    providers.overrides["apns"] = import_episode_and_deliver
    await retry_entries()
    await retry_entries()

    assert providers.deliveries[-1][1]["body"] == "Harbor Lights · Season 2, several episodes"


async def test_a_device_gets_no_push_for_an_instance_that_it_muted(
    client, subscriber, sign_in, post_webhook, providers
):
    await register_token(client, subscriber, DEVICE_TOKEN, mutedInstanceIds=["tv"])
    await register_token(client, await sign_in(), "tablet-token", "fcm")

    await post_webhook(create_grab(), instance="tv")

    assert [token for token, _data in providers.deliveries] == ["tablet-token"]


@pytest.mark.parametrize("event_type", ["Grab", "Test"])
async def test_records_when_each_instance_sent_a_webhook(
    client, subscriber, post_webhook, event_type
):
    for instance in ("tv", "tv", "", "not an id"):
        await post_webhook(create_grab(eventType=event_type), instance=instance)

    endpoint = (await client.get("/relay", headers=subscriber.headers)).json()

    assert [arrival["instanceId"] for arrival in endpoint["arrivals"]] == ["tv"]


async def test_the_same_event_of_two_instances_notifies_twice(post_webhook, providers):
    await post_webhook(create_health(), instance="first")
    await post_webhook(create_health(), instance="second")

    assert [data["instanceId"] for _token, data in providers.deliveries] == ["first", "second"]


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(59, 1), (60, 2)])
async def test_a_flapping_health_check_notifies_once_an_hour(
    post_webhook, providers, run_sql, elapsed_minutes, expected_count
):
    await post_webhook(create_health())
    await post_webhook(create_health(eventType="HealthRestored"))
    await run_sql(
        f"UPDATE deduplication_keys SET expires_at = expires_at - interval '{elapsed_minutes} min'"
    )

    await post_webhook(create_health())

    assert len(providers.deliveries) == expected_count


async def test_stores_no_path_host_or_release_name(post_webhook, providers, dump_database):
    providers.overrides["apns"] = refuse_connection
    for body in (create_grab(), create_download(), create_health()):
        await post_webhook(body)

    dump = await dump_database()

    assert len(dump["outbox_entries"]) == 3
    assert "private" not in str(dump)


async def test_keeps_no_text_after_delivery(post_webhook, dump_database):
    await post_webhook(create_grab())

    assert "Harbor" not in str(await dump_database())
