import jwt
import pytest

from tests.support.api import get_error


async def list_sessions(client, user):
    return (await client.get("/account/sessions", headers=user.headers)).json()


async def get_status(client, user):
    return (await client.get("/account", headers=user.headers)).status_code


async def test_a_request_without_a_token_is_unauthorized(client):
    assert get_error(await client.get("/account")) == (401, "unauthorized")


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.from_secret("k" * 32), "HS256"), (None, "none")]
)
async def test_a_token_without_our_signature_is_unauthorized(client, user, key, algorithm):
    claims = jwt.decode(user.token, options={"verify_signature": False})
    user.token = jwt.encode(claims, key, algorithm)

    assert await get_status(client, user) == 401


async def test_signing_out_revokes_only_that_session(client, sign_in):
    phone, tablet = await sign_in(), await sign_in()

    await client.post("/auth/sign-out", headers=phone.headers)

    assert (await get_status(client, phone), await get_status(client, tablet)) == (401, 200)


async def test_lists_devices_and_marks_the_current_one(client, sign_in):
    phone = await sign_in(device_name="Phone")
    await sign_in(device_name="Tablet")

    sessions = await list_sessions(client, phone)

    assert {row["deviceName"]: row["isCurrent"] for row in sessions} == {
        "Phone": True,
        "Tablet": False,
    }


async def test_shortens_a_long_device_name_and_drops_control_characters(client, sign_in):
    user = await sign_in(device_name="Sam\0\n" + "x" * 100)

    [session] = await list_sessions(client, user)

    assert session["deviceName"] == f"Sam {'x' * 55}…"


async def test_revokes_another_device(client, sign_in):
    phone = await sign_in()
    [session] = await list_sessions(client, phone)
    tablet = await sign_in()

    await client.delete(f"/account/sessions/{session['id']}", headers=tablet.headers)

    assert await get_status(client, phone) == 401


async def test_cannot_revoke_a_session_of_another_account(client, user, sign_in):
    [session] = await list_sessions(client, user)
    other_user = await sign_in("kim@example.com")

    await client.delete(f"/account/sessions/{session['id']}", headers=other_user.headers)

    assert await get_status(client, user) == 200


async def test_a_session_expires_after_180_idle_days(client, user, run_sql):
    await run_sql("UPDATE sessions SET last_used_at = now() - interval '180 days'")

    assert await get_status(client, user) == 401


async def test_use_extends_a_session(client, user, run_sql):
    await run_sql("UPDATE sessions SET last_used_at = now() - interval '179 days'")

    await get_status(client, user)

    assert await run_sql("SELECT last_used_at > now() - interval '1 min' FROM sessions") == [
        (True,)
    ]


async def test_a_session_beyond_the_limit_ends_the_least_recently_used(
    client, sign_in, monkeypatch
):
    monkeypatch.setattr("cuestack.auth.sessions.MAX_SESSION_COUNT", 2)

    users = [await sign_in() for _ in range(3)]

    assert [await get_status(client, user) for user in users] == [401, 200, 200]
