"""The webhook fields that the relay reads. It ignores paths, hosts and release names."""

from codecs import BOM_UTF8
from typing import Annotated

from pydantic import Field
from pydantic_core import from_json

from cuestack.errors import ApiError, ErrorCode
from cuestack.schemas import LenientModel

MAX_LIST_LENGTH = 2000

# Servarr's ids are 32-bit. The bound limits the size of a notification.
RecordId = Annotated[int, Field(ge=0, lt=2**31)]


class Media(LenientModel):
    """A series, movie, artist or album."""

    id: RecordId = 0
    title: str = ""
    name: str = ""
    year: int = 0


class Episode(LenientModel):
    id: RecordId = 0
    season_number: int | None = None
    episode_number: int | None = None
    title: str = ""


class Release(LenientModel):
    quality: str = ""
    release_type: str = ""


class Embed(LenientModel):
    title: str = ""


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
    # Only Sonarr's `onImportComplete` sends it.
    file_count: int = 0
    source: str = ""
    level: str = ""
    type: str = ""
    # A health check's message. It is only hashed, because it can name paths and hosts.
    message: str = ""

    # Listenarr, which sends Discord's format
    username: str = ""
    content: str = ""
    embeds: list[Embed] = Field(default_factory=list)

    @property
    def title_id(self) -> int | None:
        media = self.series or self.movie or self.artist
        return media.id if media and media.id else None

    @property
    def named_albums(self) -> list[Media]:
        return [self.album] if self.album else self.albums

    @property
    def part_ids(self) -> list[int]:
        return [episode.id for episode in self.episodes] or [
            album.id for album in self.named_albums
        ]

    @property
    def is_season_pack(self) -> bool:
        return self.release.release_type == "seasonPack"


def parse_payload(body: bytes) -> WebhookPayload:
    """Check the list lengths before validation, which costs microseconds for each item."""
    try:
        document = from_json(body.removeprefix(BOM_UTF8))
    except ValueError as error:
        raise ApiError(ErrorCode.INVALID_REQUEST, "body: Invalid JSON") from error
    if not isinstance(document, dict):
        raise ApiError(ErrorCode.INVALID_REQUEST, "body: Input should be an object")
    for name in ("episodes", "albums", "embeds"):
        if isinstance(items := document.get(name), list) and len(items) > MAX_LIST_LENGTH:
            message = f"{name}: List should have at most {MAX_LIST_LENGTH} items"
            raise ApiError(ErrorCode.INVALID_REQUEST, message)
    return WebhookPayload.model_validate(document)
