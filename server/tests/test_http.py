import pytest


async def test_responses_are_not_cached(client, user):
    assert (await client.get("/relay", headers=user.headers)).headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize(
    ("origin", "expected_status"),
    [("https://app.cuestack.example", 200), ("https://x.example", 400)],
)
async def test_allows_only_the_configured_origins(client, origin, expected_status):
    headers = {
        "Origin": origin,
        "Access-Control-Request-Method": "DELETE",
        "Access-Control-Request-Headers": "authorization,content-type",
    }

    assert (await client.options("/account", headers=headers)).status_code == expected_status


async def test_refuses_a_body_over_64_kb(client):
    assert (await client.post("/auth/code", json={"email": "a" * 65536})).status_code == 413
