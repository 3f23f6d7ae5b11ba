import json
from codecs import BOM_UTF8
from uuid import uuid4

import pytest

from cuestack.relay.mapping import Webhook, map_webhook
from tests.support.webhooks import (
    RELEASE,
    create_download,
    create_episode,
    create_grab,
    create_health,
    create_listenarr,
)

ACCOUNT_UID = uuid4()
MOVIE = {"instanceName": "Radarr 4K", "movie": {"id": 4, "title": "Paper Comet", "year": 2025}}
ARTIST = {"instanceName": "Lidarr", "artist": {"id": 2, "name": "The Examples"}}
ALBUM = {"id": 5, "title": "First Draft"}
PROWLARR_GRAB = {"eventType": "Grab", "instanceName": "Prowlarr", "host": "private.lan"}
FALLBACK = "Open Cuestack for details."


def map_body(body, user_agent="", instance=""):
    return map_webhook(Webhook(ACCOUNT_UID, json.dumps(body).encode(), user_agent, instance))


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        (
            create_grab(),
            ("grab", "Grabbed by Sonarr", "Harbor Lights · S02E03 Low Tide · WEBDL-1080p"),
        ),
        (
            create_download(episodes=[create_episode(number) for number in range(8)]),
            ("download", "Downloaded by Sonarr", "Harbor Lights · Season 2, 8 episodes"),
        ),
        (
            create_download(episodes=[create_episode(1, 1), create_episode(1, 2)]),
            ("download", "Downloaded by Sonarr", "Harbor Lights · 2 episodes"),
        ),
        (
            create_download(release={"releaseType": "seasonPack"}),
            ("download", "Downloaded by Sonarr", "Harbor Lights · Season 2"),
        ),
        (
            {"eventType": "Download", **MOVIE},
            ("download", "Downloaded by Radarr 4K", "Paper Comet (2025)"),
        ),
        (
            {"eventType": "Grab", **ARTIST, "albums": [ALBUM, ALBUM]},
            ("grab", "Grabbed by Lidarr", "The Examples · 2 albums"),
        ),
        (
            {"eventType": "Download", **ARTIST, "album": ALBUM},
            ("download", "Downloaded by Lidarr", "The Examples · First Draft"),
        ),
        (
            {**PROWLARR_GRAB, "source": "Prowlarr", "release": {"releaseTitle": "private"}},
            ("grab", "Grabbed by Prowlarr", FALLBACK),
        ),
        (create_health(), ("health", "Prowlarr health warning", "An indexer is unavailable.")),
        (
            create_health(level="error", type="RecyclingBinCheck"),
            ("health", "Prowlarr health error", "The recycling bin check is failing."),
        ),
        (
            create_health(type="/private/path"),
            ("health", "Prowlarr health warning", "A health check is failing."),
        ),
        (
            {"eventType": "ManualInteractionRequired", **MOVIE},
            ("health", "Radarr 4K needs your attention", "Paper Comet (2025)"),
        ),
        (
            {"eventType": "DownloadFailure", "instanceName": "Lidarr", "releaseTitle": "private"},
            ("health", "Download failed in Lidarr", FALLBACK),
        ),
        (
            create_listenarr("Paper Comet by A. Writer is downloading"),
            ("grab", "Grabbed by Listenarr", "Paper Comet by A. Writer"),
        ),
        (
            create_listenarr("[book-completed]"),
            ("download", "Downloaded by Listenarr", "An audiobook is ready."),
        ),
        (create_listenarr("[Failed]"), ("health", "Download failed in Listenarr", FALLBACK)),
    ],
)
def test_maps_a_webhook_to_a_notification(body, expected):
    notification = map_body(body).notification

    assert (notification.event, notification.title, notification.body) == expected


@pytest.mark.parametrize(
    "body",
    [
        create_grab(eventType="Test"),
        create_grab(eventType="Rename"),
        create_health(eventType="HealthRestored"),
        {"eventType": "AddedInAFutureVersion", "series": 3},
        {**PROWLARR_GRAB, "source": "Sonarr", "release": RELEASE},
        create_listenarr("[test]"),
        create_listenarr("Paper Comet has been added"),
    ],
)
def test_ignores_an_event_that_does_not_notify(body):
    assert map_body(body) is None


def test_a_notification_names_the_series_and_its_one_episode():
    notification = map_body(create_download(3)).notification

    assert notification.title_id == 7
    assert notification.episode_id == 3


def test_a_notification_of_several_episodes_names_none():
    body = create_download(episodes=[create_episode(1), create_episode(2)])

    assert map_body(body).notification.episode_id is None


def test_a_malformed_field_loses_only_that_field():
    body = create_grab(episodes=[{"seasonNumber": "x", "title": "Low Tide"}], release=None)

    assert map_body(body).notification.body == "Harbor Lights · Low Tide"


def test_names_a_sender_without_an_instance_name_by_its_user_agent():
    event = map_body(create_grab(instanceName=None), "Sonarr/3.0.10 (debian 12)")

    assert event.notification.title == "Grabbed by Sonarr"


def test_accepts_a_byte_order_mark():
    body = BOM_UTF8 + json.dumps(create_grab()).encode()

    assert map_webhook(Webhook(ACCOUNT_UID, body, "", "")).notification.event == "grab"


@pytest.mark.parametrize(("instance", "expected"), [("tv-1", "tv-1"), ("my tv", None), ("", None)])
def test_passes_on_only_a_valid_instance_id(instance, expected):
    assert map_body(create_grab(), instance=instance).notification.instance_id == expected
