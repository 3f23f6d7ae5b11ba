"""The webhook fields that the relay reads. Paths, hosts and release names are never decoded."""

from pydantic import Field

from cuestack.schemas import LenientModel


class Media(LenientModel):
    """A series, film, artist or album."""

    id: int = 0
    title: str = ""
    name: str = ""
    year: int = 0


class Episode(LenientModel):
    season_number: int | None = None
    episode_number: int | None = None
    title: str = ""


class Release(LenientModel):
    quality: str = ""
    release_type: str = ""


class WebhookPayload(LenientModel):
    # Sonarr, Radarr, Lidarr and Prowlarr
    event_type: str = ""
    instance_name: str = ""
    download_id: str = ""
    series: Media | None = None
    episodes: list[Episode] = Field(default_factory=list)
    movie: Media | None = None
    artist: Media | None = None
    album: Media | None = None
    albums: list[Media] = Field(default_factory=list)
    release: Release = Release()
    source: str = ""
    level: str = ""
    type: str = ""

    # Listenarr, which sends Discord's format
    username: str = ""
    content: str = ""
