from cuestack.rate_limits.service import RULES, RateLimit
from tests.support.api import EMAIL, get_error


def post_email(client, email=EMAIL, address="203.0.113.1"):
    return client.post("/auth/code", json={"email": email}, headers={"X-Forwarded-For": address})


def test_every_limit_has_a_rule():
    assert set(RULES) == set(RateLimit)


async def test_limits_codes_per_email_across_addresses(client):
    responses = [await post_email(client, address=f"203.0.113.{index}") for index in range(6)]

    assert [response.status_code for response in responses] == [202] * 5 + [429]


async def test_a_refusal_says_when_to_retry(client, settings, monkeypatch):
    monkeypatch.setattr(settings.limits, "codes_per_email_per_hour", 1)
    await post_email(client)

    response = await post_email(client)

    assert get_error(response) == (429, "rate_limited")
    assert 3500 < int(response.headers["Retry-After"]) <= 3600


async def test_a_new_window_starts_after_expiry(client, settings, monkeypatch, run_sql):
    monkeypatch.setattr(settings.limits, "codes_per_email_per_hour", 1)
    await post_email(client)
    await run_sql("UPDATE rate_limits SET expires_at = now()")

    assert [(await post_email(client)).status_code for _ in range(2)] == [202, 429]


async def test_limits_codes_per_address_across_emails(client, settings, monkeypatch):
    monkeypatch.setattr(settings.limits, "codes_per_ip_per_hour", 1)
    await post_email(client)

    assert (await post_email(client, "kim@example.com")).status_code == 429
    assert (await post_email(client, "kim@example.com", "203.0.113.2")).status_code == 202


async def test_counts_an_ipv6_network_as_one_address(client, settings, monkeypatch):
    monkeypatch.setattr(settings.limits, "codes_per_ip_per_hour", 1)
    await post_email(client, address="2001:db8::1")

    assert (await post_email(client, address="2001:db8::2")).status_code == 429


async def test_limits_failed_verifications_per_address(client, settings, monkeypatch):
    monkeypatch.setattr(settings.limits, "verifications_per_ip_per_hour", 1)
    body = {"email": EMAIL, "code": "123456"}
    await client.post("/auth/verify", json=body)

    assert (await client.post("/auth/verify", json=body)).status_code == 429


async def test_ignores_the_forwarded_address_of_an_untrusted_peer(
    start_replica, settings, monkeypatch
):
    monkeypatch.setattr(settings.limits, "codes_per_ip_per_hour", 1)

    async with start_replica(trusted_proxies=[]) as direct_client:
        await post_email(direct_client, address="203.0.113.1")
        response = await post_email(direct_client, address="203.0.113.2")

    assert response.status_code == 429
