import math
from datetime import UTC, datetime, timedelta
from enum import StrEnum, auto
from ipaddress import IPv6Address, ip_address, ip_network
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import delete, text, update
from sqlalchemy.ext.asyncio import AsyncSession

from cuestack.config import Settings
from cuestack.errors import ApiError, ErrorCode
from cuestack.hashing import compute_hmac
from cuestack.rate_limits.models import RateLimitWindow


class RateLimit(StrEnum):
    """Each value is the name of its maximum in `LimitSettings`."""

    CODES_PER_EMAIL_PER_HOUR = auto()
    CODES_PER_EMAIL_PER_DAY = auto()
    CODES_PER_IP_PER_HOUR = auto()
    VERIFICATIONS_PER_IP_PER_HOUR = auto()
    REPORTS_PER_IP_PER_HOUR = auto()
    STORE_CHECKS_PER_ACCOUNT_PER_HOUR = auto()
    WEBHOOKS_PER_ACCOUNT_PER_HOUR = auto()

    @property
    def window(self) -> timedelta:
        return timedelta(days=1) if self.endswith("_per_day") else timedelta(hours=1)


COUNT_REQUEST = text("""
    INSERT INTO rate_limits AS stored (key_hmac, request_count, expires_at)
    VALUES (:key_hmac, 1, now() + :window)
    ON CONFLICT (key_hmac) DO UPDATE SET
        request_count = CASE WHEN stored.expires_at > now()
            THEN stored.request_count + 1 ELSE 1 END,
        expires_at = CASE WHEN stored.expires_at > now()
            THEN stored.expires_at ELSE excluded.expires_at END
    RETURNING request_count, expires_at
""")


async def enforce_rate_limit(
    db: AsyncSession, settings: Settings, limit: RateLimit, subject: str
) -> None:
    """Count one request of `subject` in a fixed window, and raise when it exceeds `limit`.

    The request counts only if the caller commits.
    """
    parameters = {"key_hmac": compute_hmac(settings, limit, subject), "window": limit.window}
    window = (await db.execute(COUNT_REQUEST, parameters)).one()
    if window.request_count > getattr(settings.limits, limit):
        seconds = max(1, math.ceil((window.expires_at - datetime.now(UTC)).total_seconds()))
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"The limit {limit} is exceeded. Retry in {seconds} s.",
            {"Retry-After": str(seconds)},
        )


async def refund_request(
    db: AsyncSession, settings: Settings, limit: RateLimit, subject: str
) -> None:
    await db.execute(
        update(RateLimitWindow)
        .where(RateLimitWindow.key_hmac == compute_hmac(settings, limit, subject))
        .values(request_count=RateLimitWindow.request_count - 1)
    )


async def delete_rate_limits(db: AsyncSession, settings: Settings, *subjects: str) -> None:
    keys = [compute_hmac(settings, limit, subject) for limit in RateLimit for subject in subjects]
    await db.execute(delete(RateLimitWindow).where(RateLimitWindow.key_hmac.in_(keys)))


async def get_client_network(request: Request) -> str:
    """Return the client's IPv4 address or IPv6 /64, since one subscriber controls a whole /64."""
    try:
        address = ip_address(request.client.host if request.client else "")
    except ValueError:
        return "unknown"
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or ip_network((address, 64), strict=False))
    return str(address)


ClientNetwork = Annotated[str, Depends(get_client_network)]
