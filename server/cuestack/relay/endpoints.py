from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from cuestack.auth.sessions import create_unauthorized_error
from cuestack.config import Settings
from cuestack.relay.models import CloudEndpoint, WebhookArrival
from cuestack.relay.schemas import (
    ArrivalRecord,
    BasicPreferences,
    EndpointResponse,
    NotificationPreferences,
    PreferenceChange,
    PreferenceName,
)

PREFERENCE_COLUMNS: dict[PreferenceName, InstrumentedAttribute[bool]] = {
    "grab": CloudEndpoint.grab_enabled,
    "download": CloudEndpoint.download_enabled,
    "health": CloudEndpoint.health_enabled,
    "attention": CloudEndpoint.attention_enabled,
    "requests": CloudEndpoint.requests_enabled,
}


async def lock_endpoint(db: AsyncSession, account_uid: UUID) -> CloudEndpoint:
    """Raise 401 if another device deleted the account after this request was authenticated."""
    endpoint = await db.get(CloudEndpoint, account_uid, with_for_update=True)
    if endpoint is None:
        raise create_unauthorized_error()
    return endpoint


def apply_preference_change(endpoint: CloudEndpoint, change: PreferenceChange) -> None:
    """Ignore `change` if the same preference was changed later."""
    changed_at = datetime.now(UTC) - timedelta(seconds=change.age_seconds)
    change_times = endpoint.preference_change_times
    if (
        change.name in change_times
        and datetime.fromisoformat(change_times[change.name]) > changed_at
    ):
        return
    setattr(endpoint, PREFERENCE_COLUMNS[change.name].key, change.is_enabled)
    endpoint.preference_change_times = {**change_times, change.name: changed_at.isoformat()}


def convert_basic_preferences(
    endpoint: CloudEndpoint, preferences: BasicPreferences
) -> list[PreferenceChange]:
    """The health switch of version 1 of the app also controls the `attention` alerts."""
    values: dict[PreferenceName, bool] = {
        "grab": preferences.grab,
        "download": preferences.download,
        "health": preferences.health,
    }
    if preferences.health != endpoint.health_enabled:
        values["attention"] = preferences.health
    return [
        PreferenceChange(name=name, is_enabled=is_enabled, age_seconds=0)
        for name, is_enabled in values.items()
    ]


async def build_endpoint_response(
    db: AsyncSession, settings: Settings, endpoint: CloudEndpoint
) -> EndpointResponse:
    arrivals = await db.scalars(select(WebhookArrival).filter_by(account_uid=endpoint.account_uid))
    return EndpointResponse(
        webhook_url=f"{settings.public_url}/hook/{endpoint.webhook_secret}",
        preferences=NotificationPreferences.model_validate(
            {name: getattr(endpoint, column.key) for name, column in PREFERENCE_COLUMNS.items()}
        ),
        preference_change_times=endpoint.preference_change_times,
        arrivals=[ArrivalRecord.model_validate(arrival) for arrival in arrivals],
    )
