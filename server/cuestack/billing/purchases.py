from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

import httpx
from pydantic import ValidationError

from cuestack.billing.models import StoreName
from cuestack.errors import ApiError, ErrorCode


@dataclass(frozen=True)
class Purchase:
    """A subscription's current state, as its store reports it."""

    store: StoreName
    id: str
    product_id: str
    is_entitled: bool
    will_renew: bool
    expires_at: datetime
    # The account that the app named when it made the purchase.
    buyer_uid: UUID | None
    replaced_id: str | None = None
    needs_acknowledgement: bool = False


class InvalidReceiptError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.INVALID_RECEIPT, message)


class StoreUnavailableError(ApiError):
    def __init__(self, store: StoreName, reason: str) -> None:
        super().__init__(ErrorCode.STORE_UNAVAILABLE, f"Store {store} is unavailable: {reason}.")


class Store(Protocol):
    """Every method raises InvalidReceiptError or StoreUnavailableError on failure."""

    def read_purchase_id(self, receipt: str) -> str: ...

    async def fetch_purchase(self, purchase_id: str) -> Purchase: ...

    async def acknowledge_purchase(self, purchase: Purchase) -> None: ...


@contextmanager
def convert_network_errors(store: StoreName) -> Iterator[None]:
    """Raise StoreUnavailableError for a failed request or a response of an unexpected shape."""
    try:
        yield
    except httpx.HTTPStatusError as error:
        raise StoreUnavailableError(store, f"HTTP {error.response.status_code}") from error
    except (httpx.HTTPError, OSError, ValidationError) as error:
        raise StoreUnavailableError(store, type(error).__name__) from error
