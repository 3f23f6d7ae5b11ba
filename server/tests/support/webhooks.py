"""Webhook bodies. Every value that the relay must not keep contains "private"."""

SERIES = {"id": 7, "title": "Harbor Lights", "path": "/private/tv"}
RELEASE = {"quality": "WEBDL-1080p", "releaseTitle": "private.release", "indexer": "private"}


def create_episode(number, season_number=2):
    return {
        "id": number,
        "seasonNumber": season_number,
        "episodeNumber": number,
        "title": "Low Tide",
    }


def create_grab(episode_number=3, **changes):
    return {
        "eventType": "Grab",
        "instanceName": "Sonarr",
        "applicationUrl": "http://private.lan",
        "series": SERIES,
        "episodes": [create_episode(episode_number)],
        "release": RELEASE,
        "downloadId": f"private{episode_number}",
        **changes,
    }


def create_download(episode_number=3, **changes):
    fields = {"eventType": "Download", "release": {}, "episodeFile": {"path": "/private/file.mkv"}}
    return create_grab(episode_number, **{**fields, **changes})


def create_health(**changes):
    return {
        "eventType": "Health",
        "instanceName": "Prowlarr",
        "level": "warning",
        "type": "IndexerStatusCheck",
        "message": "private indexer is failing",
        **changes,
    }


def create_listenarr(content):
    return {"username": "Listenarr", "content": content, "avatar_url": "http://private.lan/a.png"}
