from datetime import datetime

import pytest

from cuestack.billing.refresh import refresh_due_subscriptions
from tests.support.api import get_error, read_account, submit_purchase
from tests.support.keys import AppleSigner, issue_certificate
from tests.support.providers import refuse_connection
from tests.support.stores import SIGNER, get_time_from_now
from tests.support.webhooks import create_grab


def post_notification(client, signed_payload):
    return client.post("/billing/apple/notifications", json={"signedPayload": signed_payload})


@pytest.fixture
def backdate_stored_expiry(run_sql):
    """Move the stored expiry into the past. The store's own state does not change."""

    async def move_expiry(days=0):
        expiry = get_time_from_now(days=-days, seconds=-1)
        await run_sql("UPDATE accounts SET pro_expires_at = :expiry", expiry=expiry)
        await run_sql(
            "UPDATE subscriptions SET expires_at = :expiry, next_check_at = :expiry", expiry=expiry
        )

    return move_expiry


@pytest.fixture
def run_daily_check(app, run_sql, run_job):
    async def run_check():
        await run_sql("UPDATE subscriptions SET next_check_at = next_check_at - interval '1 day'")
        await run_job(refresh_due_subscriptions, app.state.stores)

    return run_check


async def test_a_lapsed_subscription_gets_402_and_no_push(
    subscriber, backdate_stored_expiry, post_webhook, providers
):
    subscriber.purchase.expire()
    await backdate_stored_expiry()

    assert get_error(await post_webhook(create_grab())) == (402, "subscription_required")
    assert providers.deliveries == []


async def test_the_account_reports_a_lapse_with_its_date(
    client, subscriber, backdate_stored_expiry
):
    subscriber.purchase.expire()
    await backdate_stored_expiry()

    account = await read_account(client, subscriber)

    assert account["isPro"] is False
    assert datetime.fromisoformat(account["proExpiresAt"]) == subscriber.purchase.expires_at


async def test_a_renewal_found_at_expiry_is_not_a_lapse(backdate_stored_expiry, post_webhook):
    await backdate_stored_expiry()

    assert (await post_webhook(create_grab())).json() == {"status": "delivered"}


async def test_does_not_ask_the_store_before_expiry(post_webhook, providers):
    await post_webhook(create_grab())

    assert providers.list_requests("apple") == []


@pytest.mark.parametrize(("days_since_expiry", "expected"), [(2, True), (3, False)])
async def test_pro_outlasts_a_store_outage_by_three_days(
    client, subscriber, backdate_stored_expiry, providers, days_since_expiry, expected
):
    providers.overrides["apple"] = refuse_connection
    await backdate_stored_expiry(days_since_expiry)

    assert (await read_account(client, subscriber))["isPro"] is expected


async def test_asks_an_unreachable_store_once_for_many_webhooks(
    backdate_stored_expiry, post_webhook, providers
):
    providers.overrides["apple"] = refuse_connection
    await backdate_stored_expiry()

    for number in range(3):
        await post_webhook(create_grab(number))

    assert len(providers.list_requests("apple")) == 1


async def test_a_rejected_api_key_does_not_end_a_subscription(
    client, subscriber, providers, run_daily_check
):
    providers.set_response("apple", 401)

    await run_daily_check()

    assert (await read_account(client, subscriber))["isPro"] is True


async def test_the_daily_check_finds_a_play_refund(client, user, providers, run_daily_check):
    purchase = providers.create_purchase("google", user.uid)
    await submit_purchase(client, user, purchase)
    purchase.revoke()

    await run_daily_check()

    assert (await read_account(client, user))["isPro"] is False


async def test_the_daily_check_finds_a_recovered_payment(client, user, providers, run_daily_check):
    purchase = providers.create_purchase("google", user.uid, play_state="ON_HOLD")
    await submit_purchase(client, user, purchase)
    purchase.play_state = "ACTIVE"

    await run_daily_check()

    assert (await read_account(client, user))["isPro"] is True


async def test_the_daily_check_repeats_a_failed_acknowledgement(
    client, user, providers, run_daily_check
):
    purchase = providers.create_purchase("google", user.uid)
    providers.overrides["google"] = lambda request: (
        refuse_connection if request.method == "POST" else providers.handle_google
    )(request)
    (await submit_purchase(client, user, purchase)).raise_for_status()
    providers.overrides.clear()

    await run_daily_check()

    assert purchase.is_acknowledged


async def test_refresh_reads_the_store_before_expiry(client, subscriber):
    subscriber.purchase.revoke()

    response = await client.post("/billing/refresh", headers=subscriber.headers)

    assert response.json()["isPro"] is False


async def test_a_refund_notification_ends_pro(client, subscriber):
    subscriber.purchase.revoke()

    await post_notification(client, subscriber.purchase.sign_notification())

    assert (await read_account(client, subscriber))["isPro"] is False


async def test_a_late_notification_does_not_undo_a_refund(client, subscriber):
    renewal_notification = subscriber.purchase.sign_notification()
    subscriber.purchase.revoke()

    await post_notification(client, renewal_notification)

    assert (await read_account(client, subscriber))["isPro"] is False


async def test_a_notification_grants_pro_when_the_app_sent_no_receipt(client, user, providers):
    await post_notification(
        client, providers.create_purchase("apple", user.uid).sign_notification()
    )

    assert (await read_account(client, user))["isPro"] is True


async def test_a_notification_for_a_deleted_account_stores_nothing(client, subscriber, run_sql):
    await client.delete("/account", headers=subscriber.headers)

    response = await post_notification(client, subscriber.purchase.sign_notification())

    assert response.status_code == 204
    assert await run_sql("SELECT store FROM subscriptions") == []


async def test_accepts_a_notification_without_data(client):
    response = await post_notification(client, SIGNER.sign_payload({"notificationType": "TEST"}))

    assert response.status_code == 204


@pytest.mark.parametrize(
    "changes",
    [{"signer": AppleSigner(issue_certificate("Root"))}, {"appAppleId": 1}, {"bundleId": "other"}],
)
async def test_refuses_a_notification_that_fails_verification(client, subscriber, changes):
    response = await post_notification(client, subscriber.purchase.sign_notification(**changes))

    assert get_error(response) == (422, "invalid_receipt")
