import pytest

from cuestack.relay.events import create_event_id
from tests.support.api import register_token
from tests.support.providers import refuse_connection
from tests.support.webhooks import create_download, create_grab, create_listenarr


@pytest.fixture
def claim_event(client, subscriber):
    """Claim the event with `values`, and return the number of its receipts."""

    async def count_receipts(*values, device=subscriber, max_age_seconds=3600):
        event_id = str(create_event_id(subscriber.uid, *values))
        body = {"eventIds": [event_id], "maxAgeSeconds": max_age_seconds}
        response = await client.post("/relay/claims", json=body, headers=device.headers)
        return len(response.raise_for_status().json()["receipts"])

    return count_receipts


async def test_a_pushed_event_has_a_receipt(post_webhook, claim_event):
    await post_webhook(create_grab(downloadId="ABC"))

    assert await claim_event("grab", "abc") == 1


async def test_a_push_has_the_id_of_its_event(subscriber, post_webhook, providers):
    await post_webhook(create_grab(downloadId="ABC"))

    [(_token, data)] = providers.deliveries
    assert data["id"] == str(create_event_id(subscriber.uid, "grab", "abc"))


async def test_a_claim_is_not_a_receipt(claim_event):
    await claim_event("grab", "abc")

    assert await claim_event("grab", "abc") == 0


async def test_a_receipt_outlasts_the_push_token(client, subscriber, post_webhook, claim_event):
    await post_webhook(create_grab(downloadId="abc"))
    await client.delete("/push/token", headers=subscriber.headers)

    assert await claim_event("grab", "abc") == 1


async def test_a_push_to_another_device_is_not_a_receipt(sign_in, post_webhook, claim_event):
    tablet = await sign_in()
    await post_webhook(create_grab(downloadId="abc"))

    assert await claim_event("grab", "abc", device=tablet) == 0


async def test_a_push_that_the_provider_rejected_has_no_receipt(
    post_webhook, providers, claim_event
):
    providers.set_response("apns", 400, json={"reason": "DeviceTokenNotForTopic"})
    await post_webhook(create_grab(downloadId="abc"))

    assert await claim_event("grab", "abc") == 0


async def test_a_push_older_than_the_maximum_age_is_not_a_receipt(post_webhook, claim_event):
    await post_webhook(create_grab(downloadId="abc"))

    assert await claim_event("grab", "abc", max_age_seconds=0) == 0


async def test_each_episode_of_a_group_has_a_receipt(post_webhook, retry_entries, claim_event):
    for number in (1, 2):
        await post_webhook(create_download(number, downloadId=None), instance="tv")
    await retry_entries()

    assert [await claim_event("tv", "download", 7, number) for number in (1, 2, 3)] == [1, 1, 0]


async def test_each_completed_audiobook_has_a_receipt(post_webhook, claim_event):
    for _ in range(2):
        await post_webhook(create_listenarr("[book-completed]"), instance="books")

    assert await claim_event("books", "download") == 2


async def test_a_claim_cancels_a_pending_push(post_webhook, providers, claim_event, retry_entries):
    providers.overrides["apns"] = refuse_connection
    await post_webhook(create_grab(1, downloadId="abc"))
    await post_webhook(create_grab(2, downloadId="other"))
    providers.overrides.clear()

    await claim_event("grab", "abc")
    await retry_entries()

    assert [data["episodeId"] for _token, data in providers.deliveries] == [2]


async def test_a_claim_names_the_push_that_it_cancelled(
    client, subscriber, post_webhook, providers
):
    providers.overrides["apns"] = refuse_connection
    await post_webhook(create_grab(downloadId="abc"))
    event_ids = [str(create_event_id(subscriber.uid, "grab", name)) for name in ("abc", "other")]

    body = {"eventIds": event_ids, "maxAgeSeconds": 60}
    response = await client.post("/relay/claims", json=body, headers=subscriber.headers)

    assert response.json()["cancelledEventIds"] == event_ids[:1]


async def test_a_later_webhook_is_pushed_only_to_devices_without_a_claim(
    client, sign_in, post_webhook, providers, claim_event
):
    await register_token(client, await sign_in(), "tablet-token", "fcm")
    await claim_event("download", "abc")

    await post_webhook(create_download(downloadId="abc"))

    assert [token for token, _data in providers.deliveries] == ["tablet-token"]
