from typing import Annotated

import httpx
from fastapi import Depends, Request

from cuestack.billing.app_store import AppStore
from cuestack.billing.models import StoreName
from cuestack.billing.play_notifications import PlayNotifications
from cuestack.billing.play_store import PlayStore
from cuestack.billing.purchases import InvalidReceiptError, Purchase, Store, StoreUnavailableError
from cuestack.config import Settings


class Stores:
    """The stores that the operator has configured."""

    def __init__(self, settings: Settings, http: httpx.AsyncClient) -> None:
        self._product_ids = settings.pro_product_ids
        self._app_store = AppStore(http, settings.app_store) if settings.app_store else None
        self._play_store = PlayStore(http, settings.play_store) if settings.play_store else None
        self._play_notifications = (
            PlayNotifications(http, settings.play_store, settings.public_url)
            if settings.play_store
            else None
        )

    def get_play_notifications(self) -> PlayNotifications:
        if self._play_notifications is None:
            raise StoreUnavailableError("google", "not configured")
        return self._play_notifications

    def get_app_store(self) -> AppStore:
        if self._app_store is None:
            raise StoreUnavailableError("apple", "not configured")
        return self._app_store

    def get_store(self, name: StoreName) -> Store:
        if name == "apple":
            return self.get_app_store()
        if self._play_store is None:
            raise StoreUnavailableError("google", "not configured")
        return self._play_store

    async def fetch_pro_purchase(self, name: StoreName, purchase_id: str) -> Purchase:
        purchase = await self.get_store(name).fetch_purchase(purchase_id)
        if purchase.product_id not in self._product_ids:
            raise InvalidReceiptError(f"Product {purchase.product_id} does not grant Pro.")
        return purchase


async def get_stores(request: Request) -> Stores:
    stores: Stores = request.app.state.stores
    return stores


StoresDep = Annotated[Stores, Depends(get_stores)]
