"""The text of notifications."""

import re

from cuestack.relay.payloads import Episode, WebhookPayload

# A check's own message can name paths, hosts and indexers, so the text comes from its type.
HEALTH_TEXTS = {
    "ApplicationLongTermStatusCheck": "A connected app has been unavailable for hours.",
    "ApplicationStatusCheck": "A connected app is unavailable.",
    "DownloadClientCheck": "A download client can't be reached.",
    "DownloadClientRootFolderCheck": "A download client saves into a root folder.",
    "DownloadClientStatusCheck": "A download client is unavailable.",
    "ImportListStatusCheck": "An import list is unavailable.",
    "ImportMechanismCheck": "Completed downloads aren't being imported.",
    "IndexerLongTermStatusCheck": "An indexer has been unavailable for hours.",
    "IndexerRssCheck": "No indexer is available for RSS sync.",
    "IndexerSearchCheck": "No indexer is available for searches.",
    "IndexerStatusCheck": "An indexer is unavailable.",
    "MountCheck": "A library folder is mounted read-only.",
    "NotificationStatusCheck": "A notification connection is failing.",
    "ProxyCheck": "The proxy can't be reached.",
    "RemotePathMappingCheck": "A download folder can't be accessed.",
    "RootFolderCheck": "A root folder is missing.",
    "SystemTimeCheck": "The server's clock is wrong.",
    "UpdateCheck": "An update is available or can't be installed.",
}


def describe_health_check(check_type: str) -> str:
    if check_type in HEALTH_TEXTS:
        return HEALTH_TEXTS[check_type]
    if re.fullmatch(r"[A-Za-z]{1,60}Check", check_type):
        return f"The {re.sub(r'(?<=[a-z])(?=[A-Z])', ' ', check_type).lower()} is failing."
    return "A health check is failing."


def describe_media(payload: WebhookPayload) -> str:
    parts = []
    if payload.series:
        parts = [payload.series.title, describe_episodes(payload)]
    elif movie := payload.movie:
        parts = [f"{movie.title} ({movie.year})" if movie.title and movie.year else movie.title]
    elif payload.artist:
        titles = [album.title for album in payload.named_albums]
        parts = [payload.artist.name, *(titles if len(titles) < 2 else [f"{len(titles)} albums"])]
    return " · ".join(part for part in [*parts, payload.release.quality] if part)


def describe_episodes(payload: WebhookPayload) -> str:
    episodes = payload.episodes
    season_numbers = {episode.season_number for episode in episodes}
    season = describe_season(*season_numbers) if len(season_numbers) == 1 else ""
    if len(episodes) > 1:
        return ", ".join(part for part in [season, f"{len(episodes)} episodes"] if part)
    # Only the first webhook of a pack's files notifies, so its text names the season.
    if not episodes or payload.is_season_pack:
        return season
    return describe_episode(episodes[0])


def describe_episode_group(payload: WebhookPayload) -> str:
    """The text for several webhooks with episodes of the same season as those of `payload`."""
    season = describe_season(payload.episodes[0].season_number)
    episodes = ", ".join(part for part in [season, "several episodes"] if part)
    return f"{payload.series.title} · {episodes}" if payload.series else episodes


def describe_season(season_number: int | None) -> str:
    if season_number is None:
        return ""
    return f"Season {season_number}" if season_number else "Specials"


def describe_episode(episode: Episode) -> str:
    if episode.season_number is None or episode.episode_number is None:
        return episode.title
    return f"S{episode.season_number:02d}E{episode.episode_number:02d} {episode.title}".strip()
