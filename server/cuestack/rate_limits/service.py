import math
from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from enum import StrEnum, auto
from ipaddress import IPv6Address, ip_address, ip_network
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import (
    Interval,
    LargeBinary,
    Select,
    bindparam,
    case,
    delete,
    func,
    literal,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.sql.dml import ReturningInsert

from cuestack.config import LimitSettings, Settings
from cuestack.errors import ApiError, ErrorCode
from cuestack.hashing import compute_hmac
from cuestack.rate_limits.models import RateLimitWindow


class RateLimit(StrEnum):
    """The value is part of the stored key of a counter."""

    CODES_PER_EMAIL_PER_HOUR = auto()
    CODES_PER_EMAIL_PER_DAY = auto()
    CODES_PER_IP_PER_HOUR = auto()
    VERIFICATIONS_PER_IP_PER_HOUR = auto()
    REPORTS_PER_IP_PER_HOUR = auto()
    STORE_CHECKS_PER_ACCOUNT_PER_HOUR = auto()
    WEBHOOKS_PER_ACCOUNT_PER_HOUR = auto()
    CLAIMS_PER_ACCOUNT_PER_HOUR = auto()


@dataclass(frozen=True)
class Rule:
    window: timedelta
    get_max_count: Callable[[LimitSettings], int]


HOUR = timedelta(hours=1)
DAY = timedelta(days=1)
RULES = {
    RateLimit.CODES_PER_EMAIL_PER_HOUR: Rule(HOUR, lambda limits: limits.codes_per_email_per_hour),
    RateLimit.CODES_PER_EMAIL_PER_DAY: Rule(DAY, lambda limits: limits.codes_per_email_per_day),
    RateLimit.CODES_PER_IP_PER_HOUR: Rule(HOUR, lambda limits: limits.codes_per_ip_per_hour),
    RateLimit.VERIFICATIONS_PER_IP_PER_HOUR: Rule(
        HOUR, lambda limits: limits.verifications_per_ip_per_hour
    ),
    RateLimit.REPORTS_PER_IP_PER_HOUR: Rule(HOUR, lambda limits: limits.reports_per_ip_per_hour),
    RateLimit.STORE_CHECKS_PER_ACCOUNT_PER_HOUR: Rule(
        HOUR, lambda limits: limits.store_checks_per_account_per_hour
    ),
    RateLimit.WEBHOOKS_PER_ACCOUNT_PER_HOUR: Rule(
        HOUR, lambda limits: limits.webhooks_per_account_per_hour
    ),
    RateLimit.CLAIMS_PER_ACCOUNT_PER_HOUR: Rule(
        HOUR, lambda limits: limits.claims_per_account_per_hour
    ),
}

# A new counter. `get_counter_parameters` returns the values of its parameters.
NEW_COUNTER = select(
    bindparam("counter_hmac", type_=LargeBinary),
    literal(1),
    func.now() + bindparam("counter_window", type_=Interval),
)


def build_counter_upsert(
    new_counter: Select[bytes, int, datetime],
) -> ReturningInsert[int, datetime]:
    """Insert `new_counter`, or increment the stored one if its window has not expired."""
    statement = insert(RateLimitWindow).from_select(
        ["key_hmac", "request_count", "expires_at"], new_counter
    )
    is_current = RateLimitWindow.expires_at > func.now()
    return statement.on_conflict_do_update(
        index_elements=["key_hmac"],
        set_={
            "request_count": case((is_current, RateLimitWindow.request_count + 1), else_=1),
            "expires_at": case(
                (is_current, RateLimitWindow.expires_at), else_=statement.excluded.expires_at
            ),
        },
    ).returning(RateLimitWindow.request_count, RateLimitWindow.expires_at)


COUNT_REQUEST = build_counter_upsert(NEW_COUNTER)


def get_counter_parameters(settings: Settings, limit: RateLimit, subject: str) -> dict[str, object]:
    return {
        "counter_hmac": compute_hmac(settings, limit, subject),
        "counter_window": RULES[limit].window,
    }


def get_max_count(settings: Settings, limit: RateLimit) -> int:
    return RULES[limit].get_max_count(settings.limits)


def check_counter(
    settings: Settings, limit: RateLimit, request_count: int, expires_at: datetime
) -> None:
    if request_count > get_max_count(settings, limit):
        seconds = max(1, math.ceil((expires_at - datetime.now(UTC)).total_seconds()))
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"The limit {limit} is exceeded. Retry in {seconds} s.",
            {"Retry-After": str(seconds)},
        )


async def enforce_rate_limit(
    db: AsyncSession, settings: Settings, limit: RateLimit, subject: str
) -> None:
    """Count one request of `subject` in a fixed window, and raise when it exceeds `limit`.

    The request counts only if the transaction commits.
    """
    connection = await db.connection()
    result = await connection.execute(
        COUNT_REQUEST, get_counter_parameters(settings, limit, subject)
    )
    check_counter(settings, limit, *result.one())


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
    """Return the client's IPv4 address or IPv6 /64, which is one customer's allocation."""
    try:
        address = ip_address(request.client.host if request.client else "")
    except ValueError:
        return "unknown"
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or ip_network((address, 64), strict=False))
    return str(address)


ClientNetwork = Annotated[str, Depends(get_client_network)]
