import asyncio
from datetime import datetime

import pytest

from tests.support.api import get_error, read_account, submit_purchase, submit_receipt
from tests.support.keys import (
    AppleSigner,
    generate_ec_key,
    get_epoch_milliseconds,
    issue_certificate,
)
from tests.support.providers import refuse_connection
from tests.support.stores import StorePurchase, get_time_from_now

for_each_store = pytest.mark.parametrize("store", ["apple", "google"])


def create_signer_with_foreign_key():
    signer = AppleSigner()
    signer.key = generate_ec_key()
    return signer


@for_each_store
async def test_a_purchase_grants_pro_until_its_expiry(client, user, providers, store):
    purchase = providers.create_purchase(store, user.uid)

    account = (await submit_purchase(client, user, purchase)).json()

    assert account["isPro"] is True
    assert datetime.fromisoformat(account["proExpiresAt"]) == purchase.expires_at
    assert account["subscription"] == {"store": store, "willRenew": True}


@for_each_store
@pytest.mark.parametrize("end_purchase", [StorePurchase.expire, StorePurchase.revoke])
async def test_a_receipt_issued_before_the_purchase_ended_grants_nothing(
    client, user, providers, store, end_purchase
):
    purchase = providers.create_purchase(store, user.uid)
    receipt = purchase.get_receipt()
    end_purchase(purchase)

    assert (await submit_receipt(client, user, store, receipt)).json()["isPro"] is False


@for_each_store
async def test_refuses_a_purchase_that_the_store_does_not_know(client, user, store):
    response = await submit_purchase(client, user, StorePurchase(store, user.uid))

    assert get_error(response) == (422, "invalid_receipt")


@for_each_store
async def test_refuses_another_product(client, user, providers, store):
    purchase = providers.create_purchase(store, user.uid, product_id="other.product")

    assert get_error(await submit_purchase(client, user, purchase)) == (422, "invalid_receipt")


@for_each_store
@pytest.mark.parametrize("receipt", ["", "..", "a/../b?c", "e30.e30.\0"])
async def test_refuses_a_malformed_receipt_without_a_request(
    client, user, providers, store, receipt
):
    response = await submit_receipt(client, user, store, receipt)

    assert get_error(response) == (422, "invalid_receipt")
    assert providers.requests == []


@pytest.mark.parametrize(
    "changes",
    [
        {"signer": AppleSigner(root=issue_certificate("Root"))},
        {"signer": AppleSigner(leaf_oid=None)},
        {"signer": AppleSigner(intermediate_oid=None)},
        {"signer": AppleSigner(is_intermediate_authority=False)},
        {"signer": create_signer_with_foreign_key()},
        {"signedDate": get_epoch_milliseconds(get_time_from_now(days=-31))},
        {"bundleId": "app.other"},
        {"environment": "Xcode"},
    ],
)
async def test_refuses_an_apple_receipt_that_fails_verification(client, user, providers, changes):
    receipt = providers.create_purchase("apple", user.uid).sign_transaction(**changes)

    assert get_error(await submit_receipt(client, user, "apple", receipt)) == (
        422,
        "invalid_receipt",
    )


@for_each_store
async def test_the_receipt_of_another_account_grants_nothing(
    client, user, sign_in, providers, store
):
    buyer = await sign_in("kim@example.com")

    response = await submit_purchase(client, user, providers.create_purchase(store, buyer.uid))

    assert get_error(response) == (409, "receipt_owned_by_other_account")
    assert (await read_account(client, user))["isPro"] is False


@for_each_store
async def test_the_receipt_of_a_deleted_account_can_be_restored(
    client, user, sign_in, providers, store
):
    purchase = providers.create_purchase(store, user.uid)
    await submit_purchase(client, user, purchase)
    await client.delete("/account", headers=user.headers)

    assert (await submit_purchase(client, await sign_in(), purchase)).json()["isPro"] is True


async def test_concurrent_claims_of_an_ownerless_purchase_have_one_winner(
    client, sign_in, providers
):
    purchase = providers.create_purchase("apple", buyer_uid=None)
    users = [await sign_in(f"user{index}@example.com") for index in range(3)]

    responses = await asyncio.gather(*(submit_purchase(client, user, purchase) for user in users))

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


async def test_a_repurchase_for_another_account_moves_the_subscription(client, subscriber, sign_in):
    buyer = await sign_in("kim@example.com")
    subscriber.purchase.buyer_uid = buyer.uid

    assert (await submit_purchase(client, buyer, subscriber.purchase)).json()["isPro"] is True
    assert (await read_account(client, subscriber))["isPro"] is False


async def test_an_old_expired_purchase_does_not_end_a_current_one(client, subscriber, providers):
    old_purchase = providers.create_purchase("google", subscriber.uid)
    old_purchase.expire()

    assert (await submit_purchase(client, subscriber, old_purchase)).json()["isPro"] is True


@for_each_store
async def test_an_unreachable_store_gives_503(client, user, providers, store):
    providers.overrides[store] = refuse_connection

    response = await submit_purchase(client, user, providers.create_purchase(store, user.uid))

    assert get_error(response) == (503, "store_unavailable")


@pytest.mark.parametrize("is_app_released", [True, False])
async def test_accepts_a_sandbox_purchase_of_app_review(client, user, providers, is_app_released):
    if not is_app_released:
        providers.set_response("apple", 401)
    purchase = providers.create_purchase("apple", user.uid, environment="Sandbox")

    assert (await submit_purchase(client, user, purchase)).json()["isPro"] is True


async def test_apples_grace_period_extends_pro(client, user, providers):
    purchase = providers.create_purchase("apple", user.uid)
    purchase.expire()
    purchase.apple_status, purchase.grace_end = 4, get_time_from_now(days=6)

    account = (await submit_purchase(client, user, purchase)).json()

    assert account["isPro"] is True
    assert datetime.fromisoformat(account["proExpiresAt"]) == purchase.grace_end


@pytest.mark.parametrize(
    ("state", "expected"),
    [
        ("ACTIVE", True),
        ("CANCELED", True),
        ("IN_GRACE_PERIOD", True),
        ("PENDING", False),
        ("ON_HOLD", False),
        ("PAUSED", False),
    ],
)
async def test_grants_and_acknowledges_only_a_paid_play_state(
    client, user, providers, state, expected
):
    purchase = providers.create_purchase("google", user.uid, play_state=state)

    account = (await submit_purchase(client, user, purchase)).json()

    assert (account["isPro"], purchase.is_acknowledged) == (expected, expected)


async def test_a_play_token_belongs_to_the_owner_of_the_token_that_it_replaces(
    client, user, sign_in, providers
):
    first = providers.create_purchase("google", buyer_uid=None)
    await submit_purchase(client, user, first)
    second = providers.create_purchase(
        "google", None, play_fields={"linkedPurchaseToken": first.id}
    )

    response = await submit_purchase(client, await sign_in("kim@example.com"), second)

    assert response.status_code == 409


@pytest.fixture
async def cancelled_purchase(client, user, providers):
    """A Play subscription of `user` that lasts until its expiry and does not renew."""
    purchase = providers.create_purchase("google", user.uid, play_state="CANCELED")
    (await submit_purchase(client, user, purchase)).raise_for_status()
    return purchase


@pytest.fixture
def submit_resubscription(client, providers, cancelled_purchase):
    def submit_for_buyer(buyer, **state):
        purchase = providers.create_purchase(
            "google",
            buyer.uid,
            expires_at=cancelled_purchase.expires_at,
            play_fields={"linkedPurchaseToken": cancelled_purchase.id},
            **state,
        )
        return submit_purchase(client, buyer, purchase)

    return submit_for_buyer


async def test_a_play_resubscription_before_expiry_renews(user, submit_resubscription):
    account = (await submit_resubscription(user)).json()

    assert account["subscription"] == {"store": "google", "willRenew": True}


async def test_a_play_resubscription_for_another_account_moves_pro(
    client, user, sign_in, submit_resubscription
):
    await submit_resubscription(await sign_in("kim@example.com"))

    assert (await client.post("/billing/refresh", headers=user.headers)).json()["isPro"] is False


async def test_a_pending_play_resubscription_keeps_pro(user, submit_resubscription):
    assert (await submit_resubscription(user, play_state="PENDING")).json()["isPro"] is True
