import pytest

from tests.support.webhooks import create_download, create_health

BLOCKED_IMPORT = create_download(eventType="ManualInteractionRequired")


@pytest.fixture
def change_preference(client, subscriber):
    async def post_change(name, is_enabled, age_seconds=0):
        body = {"changes": [{"name": name, "isEnabled": is_enabled, "ageSeconds": age_seconds}]}
        path = "/relay/preferences/changes"
        return (await client.post(path, json=body, headers=subscriber.headers)).json()[
            "preferences"
        ]

    return post_change


@pytest.fixture
def put_basic_preferences(client, subscriber):
    async def put_preferences(**changes):
        body = {"grab": True, "download": True, "health": True, **changes}
        response = await client.put("/relay/preferences", json=body, headers=subscriber.headers)
        return response.json()["preferences"]

    return put_preferences


async def test_a_new_account_has_no_change_times(client, user):
    assert (await client.get("/relay", headers=user.headers)).json()["preferenceChangeTimes"] == {}


@pytest.mark.parametrize(("age_seconds", "expected"), [(60, True), (7200, False)])
async def test_the_latest_change_wins(change_preference, age_seconds, expected):
    await change_preference("grab", False, age_seconds=3600)

    assert (await change_preference("grab", True, age_seconds))["grab"] is expected


async def test_a_later_change_of_another_preference_does_not_win(change_preference):
    await change_preference("health", False)

    assert (await change_preference("grab", False, age_seconds=3600))["grab"] is False


@pytest.mark.parametrize(
    ("disabled_name", "expected_statuses"),
    [("attention", ["muted", "delivered"]), ("health", ["delivered", "muted"])],
)
async def test_attention_and_health_are_filtered_separately(
    change_preference, post_webhook, disabled_name, expected_statuses
):
    await change_preference(disabled_name, False)

    responses = [await post_webhook(body) for body in (BLOCKED_IMPORT, create_health())]

    assert [response.json()["status"] for response in responses] == expected_statuses


async def test_the_health_switch_of_app_version_1_also_sets_attention(put_basic_preferences):
    assert (await put_basic_preferences(health=False))["attention"] is False


async def test_another_switch_of_app_version_1_keeps_attention(
    change_preference, put_basic_preferences
):
    await change_preference("attention", False)

    assert (await put_basic_preferences(grab=False))["attention"] is False
